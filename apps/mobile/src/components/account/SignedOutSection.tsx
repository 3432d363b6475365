import LogIn from 'lucide-react-native/icons/log-in';
import { CardSection } from '@/components/ui/CardSection';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/useAppStore';
import { PROVIDER_NAMES } from './providerNames';

export function SignedOutSection() {
  const signInMethods = useAppStore('account', (state) => state.signInMethods);
  const signIn = useAppStore('account', (state) => state.signIn);
  const pendingProvider = useAppStore('account', (state) => state.pendingProvider);
  if (signInMethods.length === 0) return null;

  return (
    <CardSection
      title="Account"
      footnote="Signing in is optional. Your songs, mixes, presets and history stay on this phone."
    >
      {signInMethods.map((method) => (
        <ListRow
          key={method.provider}
          label={`Sign in with ${PROVIDER_NAMES[method.provider]}`}
          icon={LogIn}
          color="accent"
          disabled={pendingProvider !== null}
          loading={method.provider === pendingProvider}
          onPress={() => void signIn(method)}
        />
      ))}
    </CardSection>
  );
}
