import { NativeModules } from 'react-native';

const valueByKey = new Map();

NativeModules.RNAsyncStorage = {
  async getKeys(databaseName) {
    return [...valueByKey.keys()].map((key) => key.slice(`${databaseName}/`.length));
  },
  async getValues(databaseName, keys) {
    return keys.map((key) => ({ key, value: valueByKey.get(`${databaseName}/${key}`) ?? null }));
  },
  async setValues(databaseName, entries) {
    for (const { key, value } of entries) valueByKey.set(`${databaseName}/${key}`, value);
    return entries;
  },
};

export function getStoredValues() {
  return [...valueByKey.values()];
}
