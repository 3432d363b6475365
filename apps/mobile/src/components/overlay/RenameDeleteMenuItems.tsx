import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { ConfirmDialog } from './ConfirmDialog';
import { NameDialog } from './NameDialog';
import { SheetMenuItem } from './SheetMenuItem';

interface RenameDeleteMenuItemsProps {
  itemType: 'preset' | 'mix';
  name: string;
  maxNameLength: number;
  onRename: (name: string) => Promise<boolean>;
  onDelete: () => Promise<boolean>;
}

/** The sheet rows that rename and delete saved settings. */
export function RenameDeleteMenuItems({
  itemType,
  name,
  maxNameLength,
  onRename,
  onDelete,
}: RenameDeleteMenuItemsProps) {
  return (
    <>
      <SheetMenuItem
        label="Rename"
        icon={Pencil}
        dialog={
          <NameDialog
            title={`Rename ${itemType}`}
            initialName={name}
            maxLength={maxNameLength}
            onSave={onRename}
          />
        }
      />
      <SheetMenuItem
        label="Delete"
        icon={Trash}
        color="error"
        dialog={
          <ConfirmDialog
            title={`Delete ${itemType}?`}
            message={`“${name}” will be deleted. Your current settings stay as they are.`}
            confirmLabel="Delete"
            onConfirm={onDelete}
          />
        }
      />
    </>
  );
}
