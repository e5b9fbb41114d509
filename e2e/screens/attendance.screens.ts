import type { PositionPreset } from '../../dev/app/src/fakes/deviceState';
import { addMarinaSite, enrolFace } from '../support/attendance';
import { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { findText, pressButtons, setDevice, signInAs } from '../support/preview';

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

/** Captures the result of a check-in in an organisation of its own, because it changes data. */
function defineResultScreen(status: 'Accepted' | 'Rejected', position: PositionPreset): void {
  defineScreen(`check-in-${status.toLowerCase()}`, {
    async open(page) {
      const company = await Company.create();
      await addMarinaSite(company);
      await signInAs(page, company.admin);
      await setDevice(page, { position });
      await enrolFace(page);
      await pressButtons(page, 'Take selfie');
      await findText(page, new RegExp(`^${status}$`)).waitFor();
    },
  });
}

defineResultScreen('Accepted', 'inside');
defineResultScreen('Rejected', 'outside');

defineScreen('home-rejected-check-in', {
  async open(page) {
    const company = await Company.create();
    await signInAs(page, await company.addPerson({ name: 'Omar Saleh' }));
    await enrolFace(page);
    await setDevice(page, { isOnline: false });
    await pressButtons(page, 'Take selfie', 'Done');
    await setDevice(page, { isOnline: true });
    await findText(page, /was rejected/).waitFor();
  },
});
