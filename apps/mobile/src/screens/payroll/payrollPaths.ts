/** What a change to a run makes stale. */
export const PAYROLL_PATHS = ['/payroll', '/payslips', '/home'] as const;
