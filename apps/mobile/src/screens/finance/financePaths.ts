/** Everything that a change to the books can make stale. */
export const FINANCE_PATHS = ['/ledger', '/accounts', '/reports', '/inventory', '/home'];
