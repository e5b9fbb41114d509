import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButtons } from '../support/preview';

function openInventory(...buttons: RegExp[]) {
  return (page: Page) => pressButtons(page, /^Inventory/, ...buttons);
}

defineScreen('inventory', { username: 'meera', apiPath: '/inventory', open: openInventory() });
defineScreen('inventory-item', { username: 'meera', open: openInventory(/^Cement/) });
defineScreen('inventory-adjustment', { username: 'meera', open: openInventory(/^Cement/, /^Adjust stock/) });
defineScreen('inventory-item-form', { username: 'meera', open: openInventory(/^Add an item/) });
defineScreen('inventory-import', { username: 'meera', open: openInventory(/^Import or export/) });
