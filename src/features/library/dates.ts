const LOCALE = 'en-GB';
const MONTHS_PER_YEAR = 12;

/** Returns the count of months from year 0 to `timestamp`, in the device's time zone. */
export function getMonthIndex(timestamp: string): number {
  const date = new Date(timestamp);
  return date.getFullYear() * MONTHS_PER_YEAR + date.getMonth();
}

export function getMonthStart(monthIndex: number): Date {
  return new Date(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR);
}

/** Returns "January" for a month of the current year, and "January 2026" for any other. */
export function formatMonth(monthIndex: number, now = new Date()): string {
  const date = getMonthStart(monthIndex);
  const name = date.toLocaleDateString(LOCALE, { month: 'long' });
  return date.getFullYear() === now.getFullYear() ? name : `${name} ${date.getFullYear()}`;
}

/** Returns "Today", "Yesterday" or a date such as "7 Jan". */
export function formatDay(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return date.toLocaleDateString(LOCALE, { day: 'numeric', month: 'short' });
}
