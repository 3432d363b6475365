import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { networkState } from './simulatedNetwork';

export function NetworkPanel() {
  const { isOnline } = useStore(networkState);
  return (
    <PanelSection title="Network" status={isOnline ? 'online' : 'offline'}>
      <button onClick={() => networkState.setState({ isOnline: !isOnline })}>
        {isOnline ? 'Go offline' : 'Go online'}
      </button>
    </PanelSection>
  );
}
