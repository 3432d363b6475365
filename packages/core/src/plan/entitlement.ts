import { z } from 'zod';
import { defineRecord } from '../records/index.ts';
import { DAY_MS, timestampSchema } from '../time/index.ts';

export const PLANS = ['weekly', 'monthly', 'yearly'] as const;

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

const entitlementSchema = z.object({
  isVip: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  /** Null for a Google Play subscription too, because Play gives the device no expiry. */
  expiresAt: timestampSchema.nullable(),
  lastCheckedAt: timestampSchema,
});

export type Plan = (typeof PLANS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface PlanOffer {
  plan: Plan;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
}

export type BillingResult =
  | { status: 'completed'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

export function createFreeEntitlement(checkedAt: Date): Entitlement {
  return { isVip: false, plan: null, expiresAt: null, lastCheckedAt: checkedAt.getTime() };
}

export function createVipEntitlement(
  plan: Plan,
  expiresAt: Date | null,
  checkedAt: Date,
): Entitlement {
  return {
    isVip: true,
    plan,
    expiresAt: expiresAt?.getTime() ?? null,
    lastCheckedAt: checkedAt.getTime(),
  };
}

export const entitlementRecord = defineRecord({
  key: 'entitlement',
  label: 'VIP status',
  schema: entitlementSchema,
  defaultValue: createFreeEntitlement(new Date(0)),
});

/** Ignores `expiresAt`, because only the store knows whether the subscription renewed. */
export function isVipAt({ isVip, lastCheckedAt }: Entitlement, now: Date): boolean {
  return isVip && now.getTime() - lastCheckedAt <= MAX_CACHE_AGE_MS;
}
