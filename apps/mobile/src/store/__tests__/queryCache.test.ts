import { isPersistedKey } from '../queryCache';

it.each(['/home', '/leave/balances', '/todos'])('persists %s', (path) => {
  expect(isPersistedKey([path])).toBe(true);
});

it.each([
  '/payslips/1',
  '/payroll/runs',
  '/employees/1',
  '/overtime',
  '/leavers',
  '/attendance/review/1/selfie',
  '/attendance/team',
])('does not persist %s', (path) => {
  expect(isPersistedKey([path])).toBe(false);
});

it('does not persist search results', () => {
  expect(isPersistedKey(['/projects', { search: 'tower' }, 'paged'])).toBe(false);
});
