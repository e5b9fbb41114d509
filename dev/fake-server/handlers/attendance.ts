import type {
  AttendanceEvent,
  AttendanceSummary,
  FaceEnrolment,
  FaceVerification,
  Geofence,
  NewAttendanceEventRequest,
} from '@crewfold/api-client';
import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { http, HttpResponse } from 'msw';

import { getApiUrl, replyWith, replyWithError, replyWithPage } from '../replies';

export function createMarinaGeofence(overrides: Partial<Geofence> = {}): Geofence {
  return {
    id: 'geofence-1',
    orgId: 'organisation-1',
    name: 'Marina site',
    lat: 25.0805,
    lng: 55.1403,
    radiusM: 200,
    ...overrides,
  };
}

export function createCheckInEvent(overrides: Partial<AttendanceEvent> = {}): AttendanceEvent {
  return {
    id: 'event-1',
    employeeId: 'employee-1',
    type: 'in',
    at: '2027-03-08T07:52:00+04:00',
    receivedAt: '2027-03-08T07:52:00+04:00',
    shiftDate: '2027-03-08',
    status: 'accepted',
    reason: null,
    isOffline: false,
    isManual: false,
    lat: 25.081,
    lng: 55.1403,
    accuracyM: 12,
    geofenceId: 'geofence-1',
    geofenceName: 'Marina site',
    distanceM: 50,
    faceScore: 0.93,
    ...overrides,
  };
}

/** A Monday-to-Saturday week around `today`, with no hours. */
export function createAttendanceSummary(
  overrides: Partial<AttendanceSummary> = {},
  today = '2027-03-08',
): AttendanceSummary {
  const week = Array.from({ length: 7 }, (_, dayIndex) => ({
    date: format(addDays(startOfISOWeek(parseISO(today)), dayIndex), 'yyyy-MM-dd'),
    isWorkingDay: dayIndex < 6,
    minutes: 0,
    isMissingCheckOut: false,
  }));
  return { openCheckIn: null, todayMinutes: 0, week, todayEvents: [], ...overrides };
}

export const attendanceHandlers = [
  replyWithPage<Geofence>('/geofences', [createMarinaGeofence()]),
  replyWithPage<AttendanceEvent>('/attendance', []),
  replyWithError('get', '/attendance/:id', 404),
  replyWith<FaceEnrolment>('post', '/face/enrol', { isFaceEnrolled: true }),
  replyWith<FaceVerification>('post', '/face/verify', { id: 'verification-1', faceScore: 0.93, reason: null }),
  http.post<never, NewAttendanceEventRequest>(getApiUrl('/attendance'), async ({ request }) => {
    const { id, type, capturedAt } = await request.json();
    return HttpResponse.json(createCheckInEvent({ id, type, at: capturedAt }), { status: 201 });
  }),
];
