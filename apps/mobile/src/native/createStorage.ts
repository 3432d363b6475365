import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { logFailure } from '@/services/logging';
import { DATABASE_NAME, type KeyValueStorage } from '@/services/records/KeyValueStorage';

/**
 * The iOS database is under Application Support. async-storage sets the exclusion itself, but on a
 * URL without the `file` scheme, where it has no effect.
 */
function excludeDatabaseFromBackup(): void {
  mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  }).catch((error: unknown) => logFailure('exclude the database from backups', error));
}

export function createStorage(): KeyValueStorage {
  if (Platform.OS === 'ios') excludeDatabaseFromBackup();
  return createAsyncStorage(DATABASE_NAME);
}
