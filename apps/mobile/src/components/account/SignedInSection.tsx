import type { Account } from '@tactwell/core/account';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { CardSection } from '@/components/ui/CardSection';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/useAppStore';
import { PROVIDER_NAMES } from './providerNames';

export function SignedInSection({ account }: { account: Account }) {
  const signOut = useAppStore('account', (state) => state.signOut);
  const deleteAccount = useAppStore('account', (state) => state.deleteAccount);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  function handleDelete() {
    openOverlay(
      <ConfirmDialog
        title="Delete account?"
        message="Your account will be deleted for good. Everything on this phone stays, and a VIP subscription continues until you cancel it in the store."
        confirmLabel="Delete"
        onConfirm={deleteAccount}
      />,
    );
  }

  return (
    <CardSection title="Account" footnote="Signing out keeps everything on this phone.">
      <ListRow
        testID="account-name"
        label={account.displayName ?? 'Signed in'}
        icon={User}
        value={PROVIDER_NAMES[account.provider]}
      />
      <ListRow label="Sign out" icon={LogOut} onPress={() => void signOut()} />
      <ListRow label="Delete account" icon={Trash} color="error" onPress={handleDelete} />
    </CardSection>
  );
}
