import type { CalendarMonth, Meeting } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';
import { createColleague } from './people';

export function createMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    id: 'meeting-1',
    title: 'Handover review',
    start: '2027-03-08T10:00:00Z',
    end: '2027-03-08T11:00:00Z',
    location: '',
    notes: '',
    isCancelled: false,
    organiser: createColleague(),
    invitees: [],
    inviteeIds: [],
    ...overrides,
  };
}

export function createCalendarMonth(overrides: Partial<CalendarMonth> = {}): CalendarMonth {
  return { meetings: [], holidays: [], leave: [], ...overrides };
}

export const meetingHandlers = [
  replyWith<CalendarMonth>('get', '/calendar', createCalendarMonth()),
  replyWithPage<Meeting>('/meetings', []),
  replyWith<Meeting>('post', '/meetings', createMeeting()),
  replyWith<Meeting>('get', '/meetings/:id', createMeeting()),
  replyWith<Meeting>('patch', '/meetings/:id', createMeeting()),
  replyWith<Meeting>('post', '/meetings/:id/cancel', createMeeting({ isCancelled: true })),
];
