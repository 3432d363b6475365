import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { permissionState } from './simulatedPermissions';

export function PermissionsPanel() {
  const { microphone, mediaLibrary, settingsOpenCount } = useStore(permissionState);
  return (
    <PanelSection
      title="Permissions"
      status={microphone && mediaLibrary ? 'allowed' : 'restricted'}
    >
      <p>System settings opened: {settingsOpenCount}</p>
      <button onClick={() => permissionState.setState({ microphone: !microphone })}>
        {microphone ? 'Deny microphone' : 'Allow microphone'}
      </button>
      <button onClick={() => permissionState.setState({ mediaLibrary: !mediaLibrary })}>
        {mediaLibrary ? 'Deny media library' : 'Allow media library'}
      </button>
    </PanelSection>
  );
}
