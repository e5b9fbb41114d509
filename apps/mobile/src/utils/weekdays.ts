export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The values are ISO weekdays: 1 is Monday. */
export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));

/** "Mon to Fri", or "Mon, Wed, Fri". `weekdays` is sorted. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
  const isUnbroken = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isUnbroken && names.length > 2 ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
