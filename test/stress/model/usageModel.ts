export const USE_LIMIT = 10;
const VIP_CACHE_DURATION_MS = 168 * 60 * 60 * 1000;

const createZeroCounts = () => ({ music: 0, recognize: 0, noise: 0, metronome: 0 });

/** Returns the app's counts for today. The app itself reads the date only when it needs it. */
export function readUseCounts(app) {
  const { date, counts } = app.usage.getState().usage;
  const isToday = new Date(`${date}T12:00`).toDateString() === new Date().toDateString();
  return isToday ? { ...counts } : createZeroCounts();
}

/** Counts the starts that succeeded, where the app reserves a use and refunds it. */
export function createUsageModel() {
  const model = {
    counts: createZeroCounts(),
    /** When the store last confirmed a subscription. */
    vipCheckTimeMs: -Infinity,
    /** The song taps of the current step, which count only if a song then sounds. */
    taps: null,

    isVip: () => Date.now() - model.vipCheckTimeMs <= VIP_CACHE_DURATION_MS,
    canStart: (feature) => model.isVip() || model.counts[feature] < USE_LIMIT,
    resetCounts: () => (model.counts = createZeroCounts()),

    /** Returns a function that takes the use off the same day's count. */
    countUse(feature) {
      const { counts } = model;
      const cost = model.isVip() ? 0 : 1;
      counts[feature] += cost;
      return () => (counts[feature] -= cost);
    },
  };
  return model;
}
