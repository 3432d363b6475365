import { NativeModules } from 'react-native';

export const storePurchases = [];

NativeModules.StoreBilling = {
  getProducts: async (productIds) =>
    productIds.map((productId) => ({ productId, displayPrice: '$1.99' })),
  getPurchases: async () => storePurchases,
  async purchaseProduct(productId) {
    const token = `token-${storePurchases.length}`;
    storePurchases.push({ productId, token, state: 'active', isFinished: false });
    return 'purchased';
  },
  async finishPurchase(token) {
    storePurchases.find((purchase) => purchase.token === token).isFinished = true;
  },
  syncPurchases: async () => true,
  onPurchasesChanged: () => ({ remove() {} }),
};
