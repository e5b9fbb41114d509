/** The API paths that each kind of write makes stale, for the `invalidates` option. */

export const INVENTORY_PATHS = ['/inventory', '/home'];

/** Everything that reads the books. */
const LEDGER_PATHS = ['/ledger', '/accounts', '/reports'];

/** An entry may move stock, and posting or reversing a sale changes its opportunity or its bundle's figures. */
export const FINANCE_PATHS = [...LEDGER_PATHS, ...INVENTORY_PATHS, '/opportunities', '/bundle-items'];

/** Winning an opportunity, or undoing a win, also moves stock and drafts a sale. */
export const OPPORTUNITY_PATHS = ['/opportunities', ...LEDGER_PATHS, ...INVENTORY_PATHS];

/** Closing an item may also move stock and record a sale. */
export const BUNDLE_ITEM_PATHS = ['/bundle-items', ...LEDGER_PATHS, ...INVENTORY_PATHS];

export const DEVICE_PATHS = ['/devices', '/home'];

/** A run drafts and posts journals, and marks overtime as paid. */
export const PAYROLL_PATHS = ['/payroll', '/payslips', '/requests', '/home', ...LEDGER_PATHS];

/** A new request, a decision or a cancellation. A decision also marks its notice as read. */
export const REQUEST_PATHS = ['/requests', '/leave', '/attendance', '/calendar', '/notices', '/home'];

/** A change of leave balances or leave types. */
export const BALANCE_PATHS = ['/leave', '/requests', '/home'];

/** A holiday change also recounts the leave that covers it. */
export const HOLIDAY_PATHS = ['/holidays', ...REQUEST_PATHS];

export const GEOFENCE_PATHS = ['/geofences', '/home'];

export const TIMESHEET_PATHS = ['/timesheets', '/tasks', '/projects', '/home'];

export const TASK_PATHS = ['/estimations', ...TIMESHEET_PATHS];

export const MEETING_PATHS = ['/meetings', '/calendar', '/home'];

export const NOTICE_PATHS = ['/notices', '/home'];

/** Roles decide who approves a request. */
export const LOGIN_PATHS = ['/users', '/one-time-logins', '/employees', '/requests', '/audit-log', '/home', '/me'];

/** A person appears in teams, pickers, balances and payroll. */
export const PEOPLE_PATHS = [
  ...LOGIN_PATHS,
  '/directory',
  '/leave',
  '/attendance',
  '/timesheets',
  '/letters/recipients',
  '/payroll',
];

/** The timezone, the working week and the modules change every dated figure. */
export const ORGANISATION_PATHS = ['/organisation', '/me', '/audit-log', ...REQUEST_PATHS];
