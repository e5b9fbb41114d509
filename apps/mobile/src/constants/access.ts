import type { Me } from '@crewfold/api-client';

export type Role = Me['roles'][number];
export type ModuleKey = Me['organisation']['enabledModules'][number];

/** A user passes with any one of `roles` while any one of `modules` is enabled. An omitted list allows all. */
export interface AccessRule {
  roles?: readonly Role[];
  modules?: readonly ModuleKey[];
}

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  manager: 'Manager',
  hr: 'HR',
  sales: 'Sales',
  accountant: 'Accountant',
  operator: 'Operator',
  admin: 'Admin',
};

export function formatRoles(roles: readonly Role[]): string {
  return roles.map((role) => ROLE_LABELS[role]).join(', ');
}

export const BUNDLE_MODULES = ['factory', 'retail', 'hospitality', 'education', 'construction'] as const;

/** What the app shows to whom. The server enforces the same rules on every request. */
export const ACCESS = {
  everyone: {},
  admin: { roles: ['admin'] },
  approvals: { roles: ['manager', 'hr'] },
  attendance: { modules: ['attendance'] },
  bundles: { roles: ['operator'], modules: BUNDLE_MODULES },
  crm: { roles: ['sales'], modules: ['crm'] },
  devices: { roles: ['admin', 'operator'], modules: ['factory'] },
  editHolidays: { roles: ['hr'] },
  estimations: { roles: ['sales'], modules: ['projects'] },
  finance: { roles: ['accountant'], modules: ['finance'] },
  geofences: { roles: ['hr'], modules: ['attendance'] },
  groupTimesheets: { roles: ['manager'], modules: ['timesheets'] },
  inventory: { roles: ['sales', 'accountant', 'operator'], modules: ['crm', 'finance', ...BUNDLE_MODULES] },
  issueLetters: { roles: ['hr'], modules: ['letters'] },
  leave: { modules: ['hr'] },
  letters: { modules: ['letters'] },
  logins: { roles: ['hr', 'admin'] },
  manageProjects: { roles: ['manager', 'sales'], modules: ['projects'] },
  payroll: { roles: ['hr'], modules: ['payroll'] },
  payslips: { modules: ['payroll'] },
  people: { roles: ['hr'], modules: ['hr'] },
  projects: { modules: ['projects'] },
  requests: { modules: ['hr', 'attendance'] },
  teamAttendance: { roles: ['manager', 'hr'], modules: ['attendance'] },
  timesheets: { modules: ['timesheets'] },
} as const satisfies Record<string, AccessRule>;

export function isAllowed(user: Me, { roles, modules }: AccessRule): boolean {
  const hasRole = roles?.some((role) => user.roles.includes(role)) ?? true;
  const hasModule = modules?.some((moduleKey) => user.organisation.enabledModules.includes(moduleKey)) ?? true;
  return hasRole && hasModule;
}
