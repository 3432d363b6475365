import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

export const storeBilling = {
  getPurchases: jest.fn(async () => []),
  finishPurchase: jest.fn(async () => {}),
  syncPurchases: async () => true,
  onPurchasesChanged: () => ({ remove() {} }),
};

NativeModules.StoreBilling = storeBilling;
