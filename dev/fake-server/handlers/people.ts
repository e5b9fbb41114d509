import type {
  AuditEntry,
  Colleague,
  Employee,
  Me,
  Organisation,
  OrganisationName,
  PeopleSummary,
  TokenPair,
  User,
} from '@crewfold/api-client';

import { replyWith, replyWithNoContent, replyWithPage } from '../replies';

export const TOKENS: TokenPair = { access: 'access-token', refresh: 'refresh-token' };

export function createOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    id: 'organisation-1',
    code: 'alnoor',
    name: 'Al Noor Contracting',
    address: '',
    phone: '',
    email: '',
    currency: 'AED',
    timezone: 'Asia/Dubai',
    enabledModules: ['hr', 'attendance', 'timesheets', 'payroll', 'letters', 'crm', 'projects', 'finance'],
    workingDays: [1, 2, 3, 4, 5, 6],
    maxShiftHours: 16,
    ...overrides,
  };
}

export function createColleague(overrides: Partial<Colleague> = {}): Colleague {
  return { id: 'employee-2', name: 'Layla Haddad', department: 'Projects', jobTitle: 'Project manager', ...overrides };
}

export function createMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    orgId: 'organisation-1',
    employeeId: 'employee-1',
    username: 'omar',
    roles: ['employee'],
    mustChangePassword: false,
    isFaceEnrolled: true,
    faceRefPath: 'faces/user-1.jpg',
    name: 'Omar Saleh',
    employeeNumber: 'E-001',
    department: 'Projects',
    jobTitle: 'Site engineer',
    email: '',
    phone: '',
    joinDate: '2024-02-01',
    manager: createColleague(),
    organisation: createOrganisation(),
    ...overrides,
  };
}

export function createEmployeeRecord(overrides: Partial<Employee> = {}): Employee {
  return {
    id: 'employee-4',
    employeeNumber: '1004',
    name: 'Bilal Khan',
    department: 'Facade',
    jobTitle: 'Foreman',
    email: '',
    phone: '',
    managerId: 'employee-2',
    managerName: 'Layla Haddad',
    status: 'active',
    recruitStage: null,
    joinDate: '2024-02-01',
    exitDate: null,
    exitReason: null,
    successorId: null,
    successorName: null,
    workingDays: null,
    monthlyBasic: 4800,
    monthlyAllowances: 0,
    iban: '',
    openingGratuity: 0,
    createdAt: '2024-01-10T09:00:00+04:00',
    ...overrides,
  };
}

export function createLogin(overrides: Partial<User> = {}): User {
  return {
    id: 'user-4',
    employeeId: 'employee-4',
    name: 'Bilal Khan',
    department: 'Facade',
    employeeStatus: 'active',
    username: 'bilal',
    roles: ['employee'],
    isActive: true,
    mustChangePassword: false,
    isFaceEnrolled: true,
    ...overrides,
  };
}

export function createAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: 'entry-1',
    createdAt: '2027-03-08T09:00:00+04:00',
    actorName: 'Noor Farouk',
    category: 'people',
    action: 'Changed profile',
    subject: 'Bilal Khan',
    subjectId: 'employee-4',
    before: null,
    after: null,
    ...overrides,
  };
}

export const peopleHandlers = [
  replyWith<PeopleSummary>('get', '/employees/summary', {
    activeCount: 1,
    leavingCount: 0,
    exitedCount: 0,
    candidateCount: 0,
    stageCounts: { applied: 0, interview: 0, offer: 0, hired: 0 },
    departments: [{ name: 'Facade', activeCount: 1 }],
  }),
  replyWithPage<Employee>('/employees', [createEmployeeRecord()]),
  replyWith<Employee>('post', '/employees', createEmployeeRecord()),
  replyWith<Employee>('get', '/employees/:id', createEmployeeRecord()),
  replyWith<Employee>('patch', '/employees/:id', createEmployeeRecord()),
  replyWithPage('/employees/:id/pay-rates', []),
  replyWithPage<User>('/users', [createLogin()]),
  replyWith<User>('post', '/users', createLogin()),
  replyWithPage<Colleague>('/users/eligible-employees', [createColleague({ id: 'employee-3', name: 'Priya Nair' })]),
  replyWith<User>('get', '/users/:id', createLogin()),
  replyWith<Organisation>('patch', '/organisation', createOrganisation()),
  replyWithNoContent('post', '/auth/password-reset'),
  replyWith<OrganisationName>('post', '/auth/org', { code: 'alnoor', name: 'Al Noor Contracting' }),
  replyWith<TokenPair>('post', '/auth/login', TOKENS),
  replyWith<TokenPair>('post', '/auth/refresh', { ...TOKENS, access: 'refreshed-access-token' }),
  replyWith<TokenPair>('post', '/auth/password', { access: 'new-access-token', refresh: 'new-refresh-token' }),
  replyWithNoContent('post', '/auth/logout'),
  replyWith<Me>('get', '/me', createMe()),
  replyWithPage<Colleague>('/directory', [
    createColleague(),
    createColleague({ id: 'employee-3', name: 'Priya Nair', jobTitle: 'Draughtsperson' }),
  ]),
];
