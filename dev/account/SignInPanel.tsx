import { useStore } from 'zustand';
import { SIGN_IN_OUTCOMES, signInState } from './testSignIn';

export function SignInPanel() {
  const selectedOutcome = useStore(signInState, (state) => state.outcome);
  return (
    <section>
      <h2>Test sign-in</h2>
      <p>The provider’s dialog: {selectedOutcome}</p>
      {SIGN_IN_OUTCOMES.map((outcome) => (
        <button key={outcome} onClick={() => signInState.setState({ outcome })}>
          {outcome} sign-in
        </button>
      ))}
    </section>
  );
}
