import { expect, it } from 'vitest';
import { formatShortMatchTime } from './matchTime';

const NOW = new Date(2030, 2, 5, 18, 0);

it.each([
  [new Date(2030, 2, 5, 14, 7), '14:07'],
  [new Date(2030, 2, 4, 23, 59), '4 Mar'],
  [new Date(2029, 2, 5, 14, 7), '5 Mar 2029'],
])('formats %s as %s', (date, expected) => {
  expect(formatShortMatchTime(date, NOW, 'en-GB')).toBe(expected);
});
