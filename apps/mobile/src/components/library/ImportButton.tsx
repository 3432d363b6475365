import FilePlus from 'lucide-react-native/icons/file-plus';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { SkippedFilesSheet } from './SkippedFilesSheet';

export function ImportButton(props: Pick<ButtonProps, 'variant' | 'size' | 'style'>) {
  const { isImporting, progress, importFiles } = useAppStore('songImport', (state) => state);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const progressLabel = progress && `${progress.fileNumber} of ${progress.fileCount}`;

  async function handlePress() {
    const skippedFiles = await importFiles();
    if (skippedFiles.length > 0) openOverlay(<SkippedFilesSheet files={skippedFiles} />);
  }

  return (
    <Button
      label={progressLabel ?? 'Import files'}
      aria-label={progressLabel ? `Importing ${progressLabel}` : undefined}
      icon={FilePlus}
      loading={isImporting}
      onPress={() => void handlePress()}
      {...props}
    />
  );
}
