import type { AudioSession } from '@/services/audio/audioSession';
import type { Records } from '@/services/records/records';
import type { Services } from '@/services/Services';
import type { UsageStore } from './plan/usageStore';
import type { ToastStore } from './toastStore';

/** What every tool's stores are built from. */
export interface StoreDependencies {
  services: Services;
  records: Records;
  audioSession: AudioSession;
  usage: UsageStore;
  toast: ToastStore;
}

/** What the stores behind the use gate are built from. */
export type PlanDependencies = Omit<StoreDependencies, 'usage'>;
