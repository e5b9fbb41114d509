import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButtons } from '../support/preview';

/** Returns a function that presses, in turn, the buttons whose names start with `names`. */
function followPath(...names: string[]) {
  return (page: Page) => pressButtons(page, ...names.map((name) => new RegExp(`^${name}`)));
}

function defineOperatorScreen(name: string, path: string[], apiPath?: string): void {
  defineScreen(`bundles-${name}`, { username: 'yusuf', open: followPath(...path), apiPath });
}

defineOperatorScreen('factory', ['Manufacturing'], '/bundle-items/summary');
defineOperatorScreen('retail', ['Retail']);
defineOperatorScreen('hospitality', ['Hospitality']);
defineOperatorScreen('education', ['Education']);
defineOperatorScreen('construction', ['Construction']);
defineOperatorScreen('bookings', ['Hospitality', 'Bookings'], '/bundle-items');
defineOperatorScreen('booking', ['Hospitality', 'Bookings', 'Amira Said']);
defineOperatorScreen('check-out', ['Hospitality', 'Bookings', 'Amira Said', 'Check out']);
defineOperatorScreen('rooms', ['Hospitality', 'Rooms']);
defineOperatorScreen('booking-form', ['Hospitality', 'Bookings', 'Add a booking']);
defineOperatorScreen('work-order', ['Manufacturing', 'Work orders', 'Windows for the site']);
defineOperatorScreen('course', ['Education', 'Courses', 'Working at height']);
defineOperatorScreen('enrolment', ['Education', 'Enrolments', 'Adel Karimi']);
defineOperatorScreen('claims', ['Construction', 'Progress claims']);
defineOperatorScreen('counter-catalogue', ['Retail', 'New bill'], '/inventory');
defineOperatorScreen('counter', ['Retail', 'New bill', 'Cement OPC', 'One more', 'Scan a barcode']);

defineScreen('devices', { username: 'noor', open: followPath('Devices'), apiPath: '/devices' });
defineScreen('device', { username: 'noor', open: followPath('Devices', 'Air compressor') });
defineScreen('device-history', {
  username: 'noor',
  open: followPath('Devices', 'Air compressor', 'History'),
  apiPath: '/devices/*/readings',
});
defineScreen('device-limits', { username: 'noor', open: followPath('Devices', 'Air compressor', 'Limits') });
defineScreen('device-form', { username: 'noor', open: followPath('Devices', 'Register a device') });
