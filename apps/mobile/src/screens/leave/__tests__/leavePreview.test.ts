import { createLeaveBalance, NATIONAL_DAY } from '@crewfold/fake-server';

import { previewLeave } from '../leavePreview';

const CALENDAR = { workingDays: [1, 2, 3, 4, 5, 6], holidays: [NATIONAL_DAY] };

function previewRange(from: string, to: string, balance = createLeaveBalance()) {
  return previewLeave({ from, to, halfDay: false }, balance, CALENDAR);
}

it('skips the weekend and holidays', () => {
  expect(previewRange('2027-12-01', '2027-12-06')).toMatchObject({ days: 4, holidays: [NATIONAL_DAY] });
});

it('counts a half day as 0.5', () => {
  const dates = { from: '2027-03-08', to: '2027-03-08', halfDay: true };
  expect(previewLeave(dates, createLeaveBalance(), CALENDAR).days).toBe(0.5);
});

it('leaves out the days that pending requests reserve', () => {
  expect(previewRange('2027-03-08', '2027-03-10', createLeaveBalance({ pendingDays: 4 })).daysLeft).toBe(5);
});

it('needs no balance for unpaid leave', () => {
  expect(previewRange('2027-03-08', '2027-03-10', createLeaveBalance({ isPaid: false, days: 0 })).problem).toBeNull();
});

it('refuses dates without a working day', () => {
  expect(previewRange('2027-03-07', '2027-03-07').problem).toBe('There is no working day in these dates.');
});

it('refuses more than a year', () => {
  expect(previewRange('2027-03-08', '2028-03-08').problem).toBe('One request can cover up to a year.');
});
