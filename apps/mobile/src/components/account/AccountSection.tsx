import { useAppStore } from '@/hooks/useAppStore';
import { SignedInSection } from './SignedInSection';
import { SignedOutSection } from './SignedOutSection';

export function AccountSection() {
  const account = useAppStore('account', (state) => state.account);
  return account ? <SignedInSection account={account} /> : <SignedOutSection />;
}
