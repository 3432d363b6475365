import FolderSearch from 'lucide-react-native/icons/folder-search';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { ScanPermissionSheet } from './ScanPermissionSheet';

export function ScanButton(props: Pick<ButtonProps, 'variant' | 'size' | 'style'>) {
  const isScanning = useAppStore('songScan', (state) => state.isScanning);
  const scanDevice = useAppStore('songScan', (state) => state.scanDevice);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  async function handlePress() {
    const { isPermissionDenied } = await scanDevice();
    if (isPermissionDenied) openOverlay(<ScanPermissionSheet />);
  }

  return (
    <Button
      label="Scan device"
      icon={FolderSearch}
      loading={isScanning}
      onPress={() => void handlePress()}
      {...props}
    />
  );
}
