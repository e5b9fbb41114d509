import type { Home, HomeFigures } from '@crewfold/api-client';

import { replyWith } from '../replies';

export function createHomeFigures(overrides: Partial<HomeFigures> = {}): HomeFigures {
  return {
    annualLeaveDays: null,
    ...overrides,
  };
}

export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    today: '2027-03-08',
    attendance: { openCheckIn: null, todayMinutes: 0, week: [], todayEvents: [] },
    approvals: null,
    figures: createHomeFigures(),
    ...overrides,
  };
}

export const dashboardHandlers = [replyWith<Home>('get', '/home', createHome())];
