import {
  createFakeBundleItem,
  createOrganisation,
  fakeServer,
  recordRequests,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

function renderCounter(cameraPermission: 'granted' | 'denied' = 'granted') {
  const user = { roles: ['operator' as const], organisation: createOrganisation({ enabledModules: ['retail'] }) };
  return renderRoute('Bundles', { screen: 'Counter' }, { user, device: { cameraPermission } });
}

it("totals the quantities with the last bill's tax rate", async () => {
  fakeServer.use(replyWithPage('/bundle-items', [createFakeBundleItem({ kind: 'bill', data: { taxRate: 5 } })]));
  const { user } = await renderCounter();

  await user.press(await screen.findByRole('button', { name: /^Cement/ }));
  await user.press(screen.getByRole('button', { name: 'One more Cement' }));

  expect(screen.getByRole('button', { name: /^Charge AED.36\.75$/ })).toBeOnTheScreen();
});

it('adds one more when a barcode on the bill is scanned', async () => {
  const { user } = await renderCounter();
  await user.press(await screen.findByRole('button', { name: /^Cement/ }));

  await user.press(screen.getByRole('button', { name: 'Scan a barcode' }));
  await user.type(await screen.findByLabelText('Barcode'), '6', { submitEditing: true });

  expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
});

it('names a barcode that no item has', async () => {
  fakeServer.use(replyWithPage('/inventory', []));
  const { user } = await renderCounter();

  await user.press(await screen.findByRole('button', { name: 'Scan a barcode' }));
  await user.type(await screen.findByLabelText('Barcode'), '6', { submitEditing: true });

  expect(await screen.findByText('No item has the barcode 6.')).toBeOnTheScreen();
});

it('links to the settings when the camera is denied', async () => {
  const { user } = await renderCounter('denied');

  await user.press(await screen.findByRole('button', { name: 'Scan a barcode' }));

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('closes the bill in one request, and offers its receipt', async () => {
  const requests = recordRequests('post', '/bundle-items');
  const { user } = await renderCounter();

  await user.press(await screen.findByRole('button', { name: /^Cement/ }));
  await user.press(screen.getByRole('button', { name: /^Charge/ }));

  expect(await screen.findByRole('button', { name: 'Share receipt' })).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({
    status: 'closed',
    data: { lines: [{ inventoryItemId: 'item-1', qty: 1 }] },
  });
});

it('keeps the bill when stock is short', async () => {
  fakeServer.use(replyWithError('post', '/bundle-items', 422, { fields: { lines: ['Not enough Cement.'] } }));
  const { user } = await renderCounter();

  await user.press(await screen.findByRole('button', { name: /^Cement/ }));
  await user.press(screen.getByRole('button', { name: /^Charge/ }));

  expect(await screen.findByText('Not enough Cement.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Cement')).toHaveDisplayValue('1');
});

it('adds to a started bill without a search', async () => {
  const { user } = await renderCounter();
  await user.press(await screen.findByRole('button', { name: /^Cement/ }));

  await user.press(screen.getByRole('button', { name: 'Add an item' }));
  await user.press(await screen.findByRole('radio', { name: /^Cement/ }));

  expect(screen.getByLabelText('Quantity of Cement')).toHaveDisplayValue('2');
});
