import { flushSync } from 'react-dom';
import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { dateState } from './simulatedDate';

const BACKGROUND_DURATION_MS = 100;

/** react-native-web derives AppState from the document's visibility. */
function leaveAndReturnToApp(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  flushSync(() => document.dispatchEvent(new Event('visibilitychange')));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, BACKGROUND_DURATION_MS);
}

function setOffsetDays(offsetDays: number): void {
  dateState.setState({ offsetDays });
  leaveAndReturnToApp();
}

export function DatePanel() {
  const { offsetDays } = useStore(dateState);
  return (
    <PanelSection title="Date" status={offsetDays === 0 ? 'today' : `today + ${offsetDays}`}>
      <button onClick={() => setOffsetDays(offsetDays + 1)}>Add a day</button>
      <button onClick={() => setOffsetDays(0)}>Reset the date</button>
      <button onClick={leaveAndReturnToApp}>Leave and return</button>
    </PanelSection>
  );
}
