import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/useAppStore';
import { useCurrentOverlay } from './OverlayContext';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'label' | 'icon' | 'color'>;

/** A row that closes its sheet and then opens `dialog`. */
export function SheetMenuItem({ dialog, ...props }: RowProps & { dialog: ReactElement }) {
  const { closeOverlay } = useCurrentOverlay();
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  function handlePress() {
    closeOverlay();
    openOverlay(dialog);
  }

  return <ListRow onPress={handlePress} {...props} />;
}
