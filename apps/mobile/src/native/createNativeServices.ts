import type { Services } from '@/services/Services';
import { audioPlatform } from './audioPlatform';
import { createId } from './createId';
import { createStorage } from './createStorage';

export function createNativeServices(): Services {
  return { storage: createStorage(), audioPlatform, createId };
}
