const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_FORMAT = { month: 'short', day: 'numeric' } as const;
const DATE_FORMAT = { ...DAY_FORMAT, year: 'numeric' } as const;

/** Returns the time of a match from today, the day of one from this year, and else its full date. */
export function formatShortMatchTime(date: Date, now = new Date(), locale?: string): string {
  if (date.toDateString() === now.toDateString()) return date.toLocaleString(locale, TIME_FORMAT);
  const isThisYear = date.getFullYear() === now.getFullYear();
  return date.toLocaleString(locale, isThisYear ? DAY_FORMAT : DATE_FORMAT);
}

export function formatFullMatchTime(date: Date): string {
  return date.toLocaleString(undefined, { ...DATE_FORMAT, ...TIME_FORMAT });
}
