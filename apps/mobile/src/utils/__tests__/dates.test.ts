import { formatDateRange, formatInTimezone, formatRelativeDate, toTimestamp } from '../dates';

const TODAY = '2027-03-08';

it("shows a timestamp in the organisation's timezone", () => {
  expect(formatInTimezone('2027-03-31T21:30:00Z', 'Asia/Dubai', 'd MMMM HH:mm')).toBe('1 April 01:30');
});

it("reads a date and time in the organisation's timezone", () => {
  expect(toTimestamp('2027-04-01', '01:30', 'Asia/Dubai')).toBe('2027-03-31T21:30:00.000Z');
});

it.each([
  ['2027-03-15', '2027-03-15', '15 March'],
  ['2027-03-15', '2027-03-17', '15 to 17 March'],
  ['2027-03-30', '2027-04-02', '30 March to 2 April'],
  ['2026-05-03', '2026-05-04', '3 to 4 May 2026'],
  ['2027-12-30', '2028-01-02', '30 December 2027 to 2 January 2028'],
])('formats the range from %s to %s', (from, to, expected) => {
  expect(formatDateRange(from, to, TODAY)).toBe(expected);
});

it.each([
  ['2027-03-07', 'Yesterday'],
  ['2027-03-08', 'Today'],
  ['2027-03-10', 'Wednesday 10 March'],
])('formats %s relative to today', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});
