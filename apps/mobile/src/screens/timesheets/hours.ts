import { formatHours, parseHours } from '../../utils/numbers';

const MAX_DAILY_HOURS = 24;
export const HOURS_RULES = { min: 0.25, max: MAX_DAILY_HOURS, maxDecimals: 2, parse: parseHours };
/** Has the colon of "7:30", which the decimal keypads lack. Android shows its ordinary keyboard. */
export const HOURS_KEYBOARD = 'numbers-and-punctuation';

/** Rounds to the hundredths that the server stores, which drops binary error. */
export function sumHours(entries: readonly { hours: number }[]): number {
  return Math.round(100 * entries.reduce((sum, { hours }) => sum + hours, 0)) / 100;
}

/** Returns why `hours` do not fit into a day that already has `loggedHours`, or null when they do. */
export function describeDailyExcess(hours: number, loggedHours: number): string | null {
  const total = sumHours([{ hours }, { hours: loggedHours }]);
  return total > MAX_DAILY_HOURS
    ? `That makes ${formatHours(total)} on this day, and a day holds ${MAX_DAILY_HOURS} at most.`
    : null;
}
