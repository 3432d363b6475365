import { useStore } from 'zustand';
import { permissionState } from './simulatedPermissions';

export function PermissionsPanel() {
  const { microphone, mediaLibrary, settingsOpenCount } = useStore(permissionState);
  return (
    <section>
      <h2>Permissions</h2>
      <p>System settings opened: {settingsOpenCount}</p>
      <button onClick={() => permissionState.setState({ microphone: !microphone })}>
        {microphone ? 'Deny microphone' : 'Allow microphone'}
      </button>
      <button onClick={() => permissionState.setState({ mediaLibrary: !mediaLibrary })}>
        {mediaLibrary ? 'Deny media library' : 'Allow media library'}
      </button>
    </section>
  );
}
