import type { StoreDependencies } from '../StoreDependencies';
import { createAccountStore } from './accountStore';

export function createAccountStores(dependencies: StoreDependencies) {
  return { account: createAccountStore(dependencies) };
}
