import type { StoreDependencies } from '../StoreDependencies';

export function createAccountStores(_dependencies: StoreDependencies) {
  return {};
}
