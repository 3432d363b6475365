import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export const DATABASE_NAME = 'tactwell';

export type KeyValueStorage = Pick<AsyncStorage, 'getAllKeys' | 'getItem' | 'setItem'>;
