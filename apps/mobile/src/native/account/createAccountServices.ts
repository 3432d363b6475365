import type { AccountServices } from '@/services/account/AccountServices';

export function createAccountServices(): AccountServices {
  return {};
}
