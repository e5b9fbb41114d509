import type { Colleague, Me, Organisation, OrganisationName, TokenPair } from '@crewfold/api-client';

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

export const peopleHandlers = [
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
