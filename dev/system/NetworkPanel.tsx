import { useStore } from 'zustand';
import { networkState } from './simulatedNetwork';

export function NetworkPanel() {
  const { isOnline } = useStore(networkState);
  return (
    <section>
      <h2>Network</h2>
      <button onClick={() => networkState.setState({ isOnline: !isOnline })}>
        {isOnline ? 'Go offline' : 'Go online'}
      </button>
    </section>
  );
}
