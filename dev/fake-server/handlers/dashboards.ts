import type { Home, HomeFigures } from '@crewfold/api-client';

import { replyWith } from '../replies';
import { createAttendanceSummary } from './attendance';

export function createHomeFigures(overrides: Partial<HomeFigures> = {}): HomeFigures {
  return {
    unreadNoticeCount: 0,
    draftEntryCount: null,
    lowStockCount: null,
    openOpportunityCount: null,
    factoryFigure: null,
    retailFigure: null,
    hospitalityFigure: null,
    educationFigure: null,
    constructionFigure: null,
    deviceCount: null,
    teamSize: null,
    teamCheckedInCount: null,
    annualLeaveDays: null,
    latestPayslipMonth: null,
    draftPayrollMonth: null,
    postedPayrollMonth: null,
    letterCount: null,
    activeEmployeeCount: null,
    loginCount: null,
    hasSite: null,
    hasHolidays: null,
    hasColleagues: null,
    hasYearlyLeave: null,
    ownOpenTaskCount: null,
    activeProjectCount: null,
    weekLoggedHours: null,
    ...overrides,
  };
}

export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    today: '2027-03-08',
    attendance: createAttendanceSummary(),
    approvals: null,
    nextMeeting: null,
    figures: createHomeFigures(),
    ...overrides,
  };
}

export const dashboardHandlers = [replyWith<Home>('get', '/home', createHome())];
