import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { SIGN_IN_OUTCOMES, signInState } from './testSignIn';

export function SignInPanel() {
  const selectedOutcome = useStore(signInState, (state) => state.outcome);
  return (
    <PanelSection title="Test sign-in" status={selectedOutcome}>
      <p>How Apple’s or Google’s dialog ends.</p>
      {SIGN_IN_OUTCOMES.map((outcome) => (
        <button key={outcome} onClick={() => signInState.setState({ outcome })}>
          {outcome} sign-in
        </button>
      ))}
    </PanelSection>
  );
}
