import type { Song } from '@tactwell/core/library';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetMenuItem } from '@/components/overlay/SheetMenuItem';
import { useAppStore } from '@/hooks/useAppStore';
import { RenameSongDialog } from './RenameSongDialog';

const DELETION_NOTES = {
  imported: 'Tactwell’s copy of the file will be deleted too.',
  scanned: 'The file stays on your phone.',
};

export function SongSheet({ song }: { song: Song }) {
  const deleteSong = useAppStore('library', (state) => state.deleteSong);
  const deleteDialog = (
    <ConfirmDialog
      title="Delete song?"
      message={`“${song.title}” will be removed from your library. ${DELETION_NOTES[song.source]}`}
      confirmLabel="Delete"
      onConfirm={() => deleteSong(song.id)}
    />
  );

  return (
    <Sheet title={song.title}>
      <SheetMenuItem label="Rename" icon={Pencil} dialog={<RenameSongDialog song={song} />} />
      <SheetMenuItem label="Delete" icon={Trash} color="error" dialog={deleteDialog} />
    </Sheet>
  );
}
