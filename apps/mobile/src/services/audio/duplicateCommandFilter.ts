import type { AudioSystemEvent, FocusHolder } from '@tactwell/core/audioSession';

/** On iOS both audio libraries report each remote command. Reports this close are one press. */
const DUPLICATE_WINDOW_MS = 300;

/** The events that must not be applied twice. */
const FILTERED_TYPES: AudioSystemEvent['type'][] = ['remotePlay', 'remoteToggle'];

/** Returns a predicate that is true for the second library's report of the same press. */
export function createDuplicateCommandFilter() {
  let firstReport: { source: FocusHolder; timeMs: number } | undefined;

  return function isDuplicateCommand({ type }: AudioSystemEvent, source: FocusHolder): boolean {
    if (!FILTERED_TYPES.includes(type)) return false;
    const timeMs = Date.now();
    const isDuplicate =
      firstReport !== undefined &&
      firstReport.source !== source &&
      Math.abs(timeMs - firstReport.timeMs) < DUPLICATE_WINDOW_MS;
    firstReport = isDuplicate ? undefined : { source, timeMs };
    return isDuplicate;
  };
}
