import { getDefaultTimes, getMovedEnd } from '../meetingTimes';

it.each([
  [null, '09:00', '10:00'],
  ['10:05', '10:30', '11:30'],
  ['10:30', '11:00', '12:00'],
  ['23:45', '23:30', '23:59'],
])('at %s, proposes %s to %s', (currentTime, start, end) => {
  expect(getDefaultTimes(currentTime)).toEqual({ start, end });
});

it('keeps the duration when the start moves', () => {
  expect(getMovedEnd({ start: '09:00', end: '09:45' }, '14:30')).toBe('15:15');
});

it('uses one hour when the previous end was not after the start', () => {
  expect(getMovedEnd({ start: '09:00', end: '08:00' }, '14:30')).toBe('15:30');
});
