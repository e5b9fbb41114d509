import { defineScreen } from '../support/defineScreen';
import { findText, pressButtons, setDevice } from '../support/preview';

defineScreen('attendance', { username: 'omar', open: (page) => pressButtons(page, /^Attendance/) });
defineScreen('attendance-history', {
  username: 'omar',
  apiPath: '/attendance',
  open: (page) => pressButtons(page, /^Attendance/, 'History'),
});
defineScreen('attendance-month', {
  username: 'omar',
  apiPath: '/attendance/month',
  open: (page) => pressButtons(page, /^Attendance/, 'My month'),
});
defineScreen('attendance-correction', {
  username: 'omar',
  open: (page) => pressButtons(page, /^Attendance/, 'My month', /^\w{3} \d+ \w{3}/),
});
defineScreen('check-in', { username: 'omar', open: (page) => pressButtons(page, 'Check in') });
defineScreen('face-enrolment', { username: 'joy', open: (page) => pressButtons(page, 'Check in') });
defineScreen('team', {
  username: 'layla',
  apiPath: '/attendance/team',
  open: (page) => pressButtons(page, /^Team/, 'Previous day'),
});
defineScreen('team-manual-shift', {
  username: 'layla',
  open: (page) => pressButtons(page, /^Team/, 'More actions', /^Record attendance/),
});
defineScreen('selfie-review', {
  username: 'noor',
  apiPath: '/attendance/review',
  open: (page) => pressButtons(page, /^Team/, 'More actions', /^Review selfies/),
});
defineScreen('selfie-review-sheet', {
  username: 'noor',
  open: (page) => pressButtons(page, /^Team/, 'More actions', /^Review selfies/, /Rejected$/),
});
defineScreen('sites', { username: 'noor', apiPath: '/geofences', open: (page) => pressButtons(page, /^Sites/) });
defineScreen('sites-empty', { username: 'admin', open: (page) => pressButtons(page, /^Sites/) });
defineScreen('site-form', { username: 'noor', open: (page) => pressButtons(page, /^Sites/, /^Marina site/) });
defineScreen('attendance-history-empty', {
  username: 'admin',
  open: (page) => pressButtons(page, /^Attendance/, 'History'),
});
defineScreen('selfie-review-empty', {
  username: 'admin',
  open: (page) => pressButtons(page, /^Team/, 'More actions', /^Review selfies/),
});
defineScreen('check-in-pending', {
  username: 'omar',
  async open(page) {
    await pressButtons(page, 'Check in');
    await page.getByRole('button', { name: 'Take selfie' }).waitFor();
    await setDevice(page, { isOnline: false });
    await pressButtons(page, 'Take selfie');
    await findText(page, 'Pending sync').waitFor();
  },
});
