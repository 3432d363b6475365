import type { PlanDependencies } from '../StoreDependencies';
import { createAdStore } from './adStore';
import { createEntitlementStore } from './entitlementStore';
import { createPurchaseStore } from './purchaseStore';
import { createUsageStore } from './usageStore';

export function createPlanStores(dependencies: PlanDependencies) {
  const entitlement = createEntitlementStore(dependencies);
  return {
    entitlement,
    purchase: createPurchaseStore(dependencies, entitlement),
    ads: createAdStore(dependencies, entitlement),
    usage: createUsageStore({
      records: dependencies.records,
      getCurrentDate: dependencies.services.getCurrentDate,
      isVip: entitlement.getState().checkIsVip,
    }),
  };
}
