import type {
  Colleague,
  Holiday,
  LeaveBalance,
  LeaveType,
  OvertimePreview,
  RequestDetail,
  WorkingCalendar,
} from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';
import { createColleague } from './people';

/** Priya's pending leave. A detail also serves as a row of the list. */
export function createRequest(overrides: Partial<RequestDetail> = {}): RequestDetail {
  return {
    id: 'request-1',
    kind: 'leave',
    employeeId: 'employee-3',
    employeeName: 'Priya Nair',
    jobTitle: 'Draughtsperson',
    startDate: '2027-03-15',
    endDate: '2027-03-17',
    reason: 'Family visit',
    status: 'pending',
    createdAt: '2027-03-04T08:00:00Z',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    refuseReason: null,
    cancelledAt: null,
    cancelledByName: null,
    canDecide: true,
    canCancel: false,
    balanceAfter: 9,
    awayNames: [],
    approverNames: ['Layla Haddad'],
    teamAbsences: [],
    leave: { type: 'annual', typeName: 'Annual', halfDay: false, days: 3 },
    overtime: null,
    correction: null,
    ...overrides,
  };
}

export function createLeaveBalance(overrides: Partial<LeaveBalance> = {}): LeaveBalance {
  const days = { yearlyDays: 30, days: 12, pendingDays: 0, takenDays: 18 };
  return { employeeId: 'employee-1', type: 'annual', name: 'Annual', isPaid: true, ...days, ...overrides };
}

export const NATIONAL_DAY: Holiday = { id: 'holiday-1', date: '2027-12-02', name: 'National Day' };

export const ANNUAL_LEAVE_TYPE: LeaveType = {
  id: 'leave-type-1',
  code: 'annual',
  name: 'Annual',
  isPaid: true,
  isAllocated: true,
  yearlyDays: 30,
  carryForwardCap: null,
};

export const requestHandlers = [
  replyWithPage<RequestDetail>('/requests', []),
  replyWithPage<Colleague>('/requests/approvers', [createColleague()]),
  replyWithPage<LeaveBalance>('/leave/balances', [createLeaveBalance()]),
  replyWithPage<LeaveType>('/leave/types', [ANNUAL_LEAVE_TYPE]),
  replyWithPage<Holiday>('/holidays', [NATIONAL_DAY]),
  replyWith<WorkingCalendar>('get', '/leave/calendar', { workingDays: [1, 2, 3, 4, 5, 6], holidays: [NATIONAL_DAY] }),
  replyWith<OvertimePreview>('get', '/overtime/preview', { hours: 4, endDate: '2027-03-08', leaveDays: 0.5, pay: 625 }),
];
