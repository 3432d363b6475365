import type { RecordError } from './records';

export function getRecordErrorMessage({ type, label }: RecordError): string {
  switch (type) {
    case 'damaged':
      return `Part of your ${label} was damaged and has been set aside`;
    case 'newerVersion':
      return `Update Tactwell to open and save your ${label}`;
    case 'readFailed':
      return `Couldn’t open your ${label}. Restart Tactwell to try again.`;
    case 'writeFailed':
      return `Couldn’t save your ${label}. Check your phone’s free space.`;
  }
}
