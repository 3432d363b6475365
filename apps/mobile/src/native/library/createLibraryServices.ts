import type { LibraryServices } from '@/services/library/LibraryServices';

export function createLibraryServices(): LibraryServices {
  return {};
}
