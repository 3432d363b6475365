import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'label' | 'value' | 'onPress'>;

/** One choice of a list, with a check mark if it is the current one. */
export function RadioRow({ checked, ...props }: RowProps & { checked: boolean }) {
  return (
    <ListRow
      accessibilityRole="radio"
      aria-checked={checked}
      color={checked ? 'accent' : 'textPrimary'}
      {...props}
    >
      {checked && <Icon icon={Check} color="accent" />}
    </ListRow>
  );
}
