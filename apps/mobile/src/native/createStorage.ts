import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME, type KeyValueStorage } from '@/services/records/KeyValueStorage';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
