import type { GroupTimesheetResult, Timecard, TimecardState, TimesheetEntry, Work } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

const WORK: Work = { projectId: 'project-1', projectName: 'Marina Tower', taskId: 'task-1', taskTitle: 'Fix brackets' };

export function createLoggedEntry(overrides: Partial<TimesheetEntry> = {}): TimesheetEntry {
  return {
    ...WORK,
    id: 'entry-1',
    employeeId: 'employee-1',
    date: '2027-03-08',
    hours: 8,
    note: '',
    source: 'quick',
    syncedToSheet: false,
    ...overrides,
  };
}

export function createTimecard(overrides: Partial<Timecard> = {}): Timecard {
  return {
    name: 'March.xlsx',
    syncStatus: 'idle',
    syncedAt: null,
    unsyncedEntryCount: 0,
    deletedEntryCount: 0,
    createdAt: '2027-03-01T09:00:00+04:00',
    ...overrides,
  };
}

export const timesheetHandlers = [
  replyWithPage('/timesheets', []),
  replyWith('post', '/timesheets', createLoggedEntry()),
  replyWithPage('/timesheets/suggestions', [WORK]),
  replyWithPage('/timesheets/team', []),
  replyWith<GroupTimesheetResult>('post', '/timesheets/group', { entryCount: 1 }),
  replyWith<TimecardState>('get', '/timesheets/timecard', { timecard: null }),
  replyWith('get', '/timesheets/:id', createLoggedEntry()),
];
