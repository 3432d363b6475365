import type { Plan } from '@tactwell/core/plan';
import type { Feature } from '@tactwell/core/usage';

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  weekly: { name: 'Weekly', period: 'week' },
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const FEATURE_LABELS: Record<Feature, string> = {
  music: 'Music',
  recognize: 'Recognize',
  noise: 'Noise',
  metronome: 'Metronome',
};
