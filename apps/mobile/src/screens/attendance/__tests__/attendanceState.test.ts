import type { AttendanceSummary } from '@crewfold/api-client';
import { createCheckInEvent, createAttendanceSummary } from '@crewfold/fake-server';

import type { QueueItem } from '../../../services/queue';
import type { QueuedEvent } from '../attendanceQueue';
import { applyAcceptedEvent, deriveAttendanceState } from '../attendanceState';

/** `localTime` is `MM-DDTHH:mm` of 2027 in Dubai. */
function toTimestamp(localTime: string): string {
  return `2027-${localTime}:00+04:00`;
}

function createQueueItem(
  type: 'in' | 'out',
  localTime: string,
  status: QueueItem['status'] = 'pending',
): QueueItem<QueuedEvent> {
  const payload = { type, capturedAt: toTimestamp(localTime) } as QueuedEvent;
  return { id: `${type}-${localTime}`, kind: 'attendance', status, reason: null, payload };
}

function createOpenShift(localTime: string): AttendanceSummary {
  const shiftDate = `2027-${localTime.slice(0, 5)}`;
  const event = createCheckInEvent({ id: `in-${localTime}`, at: toTimestamp(localTime), shiftDate });
  return createAttendanceSummary({ openCheckIn: event, todayEvents: [event] }, shiftDate);
}

function deriveState(localTime: string, summary: AttendanceSummary, queueItems: QueueItem<QueuedEvent>[] = []) {
  const organisation = { timezone: 'Asia/Dubai', maxShiftHours: 16 };
  return deriveAttendanceState({ summary, queueItems, nowMs: Date.parse(toTimestamp(localTime)), organisation });
}

const emptySummary = createAttendanceSummary({}, '2027-03-08');

it("counts an open shift in today's minutes", () => {
  expect(deriveState('03-08T11:10', createOpenShift('03-08T07:52'))).toMatchObject({
    nextType: 'out',
    openMinutes: 198,
    todayMinutes: 198,
  });
});

it('keeps a night shift open past midnight, on the date of its check-in', () => {
  const state = deriveState('04-01T00:30', createOpenShift('03-31T20:00'));

  expect(state).toMatchObject({ nextType: 'out', todayMinutes: 0 });
  expect(state.week.find((day) => day.date === '2027-03-31')?.minutes).toBe(270);
});

it('offers a check-in once the shift has passed its limit', () => {
  expect(deriveState('03-09T07:00', createOpenShift('03-08T07:00')).nextType).toBe('in');
});

it('opens a shift for a pending check-in', () => {
  expect(deriveState('03-08T08:00', emptySummary, [createQueueItem('in', '03-08T07:00')]).nextType).toBe('out');
});

it('opens no shift for a rejected check-in', () => {
  expect(deriveState('03-08T08:00', emptySummary, [createQueueItem('in', '03-08T07:00', 'rejected')]).nextType).toBe(
    'in',
  );
});

it('closes the shift for a pending check-out', () => {
  const state = deriveState('03-08T18:00', createOpenShift('03-08T07:00'), [createQueueItem('out', '03-08T15:00')]);

  expect(state).toMatchObject({ nextType: 'in', todayMinutes: 480 });
});

it('lists an event once when both the server and the queue have it', () => {
  const state = deriveState('03-08T08:00', createOpenShift('03-08T07:00'), [createQueueItem('in', '03-08T07:00')]);

  expect(state.entries).toMatchObject([{ status: 'accepted' }]);
});

it("shows nothing of last week's cached summary", () => {
  const checkOut = createCheckInEvent({
    id: 'out',
    type: 'out',
    at: toTimestamp('03-08T15:00'),
    shiftDate: '2027-03-08',
  });

  const state = deriveState('03-15T07:00', applyAcceptedEvent(createOpenShift('03-08T07:00'), checkOut));

  expect(state.entries).toEqual([]);
  expect(state.week[0]).toMatchObject({ date: '2027-03-15', minutes: 0 });
});

it('applies an accepted check-out to the summary once', () => {
  const checkOut = createCheckInEvent({
    id: 'out',
    type: 'out',
    at: toTimestamp('03-08T15:00'),
    shiftDate: '2027-03-08',
  });

  const summary = applyAcceptedEvent(applyAcceptedEvent(createOpenShift('03-08T07:00'), checkOut), checkOut);

  expect(summary.todayEvents).toHaveLength(2);
  expect(summary.week[0]?.minutes).toBe(480);
});
