const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Hermes hands each Intl call to native code, which is too slow for the rows of a scrolling list.

export const formatDay = (date: Date): string =>
  `${DAYS[date.getDay()]} ${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;

export function formatTimeOfDay(date: Date, uses24HourClock: boolean): string {
  const hours = date.getHours();
  const minutes = String(date.getMinutes()).padStart(2, '0');
  if (uses24HourClock) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

export const formatMoment = (date: Date, uses24HourClock: boolean): string =>
  `${formatDay(date)}, ${formatTimeOfDay(date, uses24HourClock)}`;

/** By the calendar, so that a day of 23 or 25 hours still counts as one. */
export const isDaysAfter = (date: Date, now: Date, days: number): boolean =>
  formatDay(date) === formatDay(new Date(now.getFullYear(), now.getMonth(), now.getDate() + days));

export function nameOfDay(date: Date, now: Date): string {
  if (isDaysAfter(date, now, 0)) return 'Today';
  return isDaysAfter(date, now, -1) ? 'Yesterday' : formatDay(date);
}
