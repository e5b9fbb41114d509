import type { Page } from '@playwright/test';

import { MARINA_SITE } from '../../dev/app/src/fakes/deviceState';
import type { Company } from './Company';
import { pressButton } from './preview';

export async function addMarinaSite(company: Company): Promise<void> {
  await company.admin.post('/geofences', { name: 'Marina site', ...MARINA_SITE, radiusM: 200 });
}

/** From Home, as a user without an enrolled face: enrols it, and stops at the check-in camera. */
export async function enrolFace(page: Page): Promise<void> {
  await pressButton(page, /^Check in$/);
  await pressButton(page, 'Open camera');
  await pressButton(page, 'Take selfie');
  await pressButton(page, /^Check in/);
}
