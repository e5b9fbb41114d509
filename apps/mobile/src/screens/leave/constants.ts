/** The API paths that a change of balances or leave types makes stale. */
export const BALANCE_PATHS = ['/leave', '/requests', '/home'];

/** A holiday change also recounts the leave that covers it. */
export const HOLIDAY_PATHS = ['/holidays', '/calendar', '/attendance', ...BALANCE_PATHS];

export const MAX_YEARLY_DAYS = 366;
