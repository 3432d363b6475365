import { expect, it } from 'vitest';
import { createSleepTimer, getRemainingSeconds, parseTimerMinutes } from './sleepTimer.ts';

it('counts real time across a time zone change', () => {
  const timer = createSleepTimer(30, new Date('2027-03-01T23:50:00+01:00'));
  expect(getRemainingSeconds(timer, new Date('2027-03-01T18:00:00-05:00'))).toBe(20 * 60);
});

it.each([
  ['1', 1],
  ['240', 240],
  [' 045 ', 45],
  ['４５', 45],
  ['٤٥', 45],
  ['۴۵', 45],
])('reads "%s" as %i minutes', (input, expected) => {
  expect(parseTimerMinutes(input)).toBe(expected);
});

it.each(['0', '241', '1.5', '1,5', '', ' ', '-5', '1e2', '0x10', '1 5'])(
  'refuses "%s"',
  (input) => {
    expect(parseTimerMinutes(input)).toBeNull();
  },
);
