import type { FilePicker } from '@/services/library/LibraryServices';
import { writeBlob } from './browserFileStorage';

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'audio/*';
    input.multiple = true;
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickAudioFiles: async () =>
    (await chooseFiles()).map((file) => ({
      name: file.name,
      size: file.size,
      copyTo: (path) => writeBlob(path, file),
    })),
  deleteTemporaryCopies: () => Promise.resolve(),
};
