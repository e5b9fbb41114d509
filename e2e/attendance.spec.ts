import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PaginatedAttendanceEventList } from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { addMarinaSite, enrolFace } from './support/attendance';
import type { Company, Person } from './support/Company';
import { REAL_MATCHER_API_PORT, REAL_MATCHER_API_URL, SERVER_ENVIRONMENT, SERVER_SCRIPT } from './support/environment';
import { expect, test } from './support/fixtures';
import { findText, openPreview, pressButton, setDevice, signInAs } from './support/preview';

async function openCheckInCamera(page: Page, company: Company): Promise<Person> {
  await addMarinaSite(company);
  const worker = await company.addPerson({ name: 'Omar Saleh' });
  await signInAs(page, worker);
  await enrolFace(page);
  return worker;
}

async function fetchEvents(worker: Person) {
  const { results } = await worker.get<PaginatedAttendanceEventList>('/attendance');
  return results.map(({ status, reason }) => ({ status, reason }));
}

test('acceptance 2: Check-in accepted', async ({ page, company }) => {
  const worker = await openCheckInCamera(page, company);

  await pressButton(page, 'Take selfie');

  await expect(findText(page, 'Accepted')).toBeVisible();
  expect(await fetchEvents(worker)).toEqual([{ status: 'accepted', reason: null }]);
});

test('acceptance 3: Check-in outside fence', async ({ page, company }) => {
  const worker = await openCheckInCamera(page, company);
  await setDevice(page, { position: 'outside' });

  await pressButton(page, 'Take selfie');

  await expect(findText(page, 'Outside geofence')).toBeVisible();
  expect(await fetchEvents(worker)).toEqual([{ status: 'rejected', reason: 'outside geofence' }]);
});

test('acceptance 12: Offline check-in', async ({ page, company }) => {
  const worker = await openCheckInCamera(page, company);
  await setDevice(page, { isOnline: false });

  await pressButton(page, 'Take selfie');
  await expect(findText(page, 'Pending sync')).toBeVisible();
  await page.reload();
  await expect(findText(page, /1 check-in is waiting/)).toBeVisible();
  expect(await fetchEvents(worker)).toEqual([]);

  await setDevice(page, { isOnline: true });
  await expect.poll(() => fetchEvents(worker)).toEqual([{ status: 'accepted', reason: null }]);
  await expect(findText(page, /Checked in .* Marina site/)).toBeVisible();
});

test('denied location shows the settings prompt and sends nothing', async ({ page, company }) => {
  const worker = await openCheckInCamera(page, company);
  await setDevice(page, { locationPermission: 'denied' });
  await page.reload();

  await pressButton(page, /^Check in$/);

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await fetchEvents(worker)).toEqual([]);
});

test.describe('with the real face matcher', () => {
  const fixturesDirectory = process.env.FACE_FIXTURES_DIRECTORY;
  let server: ReturnType<typeof spawn>;

  function readPortrait(name: string): string {
    return `data:image/jpeg;base64,${readFileSync(path.join(String(fixturesDirectory), name), 'base64')}`;
  }

  test.describe.configure({ mode: 'default' });

  test.beforeAll(async () => {
    const env = { ...process.env, ...SERVER_ENVIRONMENT };
    server = spawn(SERVER_SCRIPT, ['daphne', '--port', String(REAL_MATCHER_API_PORT), 'config.asgi:application'], {
      env: { ...env, FACE_MATCHER: 'crewfold.attendance.faces.dlib_matcher.DlibFaceMatcher' },
      stdio: 'ignore',
    });
    await expect(() => fetch(`${REAL_MATCHER_API_URL}/api/v1/health`)).toPass({ timeout: 60_000 });
  });

  test.afterAll(() => server.kill());

  test.beforeEach(async ({ page }) => {
    await openPreview(page, REAL_MATCHER_API_URL);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  if (fixturesDirectory) {
    test('another person is rejected, and the enrolled one accepted', async ({ page, company }) => {
      await setDevice(page, { selfieDataUrl: readPortrait('person_a_1.jpg') });
      await openCheckInCamera(page, company);

      await setDevice(page, { selfieDataUrl: readPortrait('person_d_1.jpg') });
      await pressButton(page, 'Take selfie');
      await expect(findText(page, 'Face not recognised')).toBeVisible();

      await setDevice(page, { selfieDataUrl: readPortrait('person_a_2.jpg') });
      await pressButton(page, 'Try again');
      await pressButton(page, 'Take selfie');
      await expect(findText(page, 'Accepted')).toBeVisible();
    });
  }

  test('a photo without a face is not enrolled', async ({ page, company }) => {
    const icon = readFileSync(path.join(__dirname, '../apps/mobile/assets/icon.png'), 'base64');
    await setDevice(page, { selfieDataUrl: `data:image/png;base64,${icon}` });
    await signInAs(page, company.admin);

    await pressButton(page, /^Check in$/);
    await pressButton(page, 'Open camera');
    await pressButton(page, 'Take selfie');

    await expect(findText(page, /No face found/)).toBeVisible();
  });
});
