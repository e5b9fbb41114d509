import {
  createFakeBundleItem,
  createOrganisation,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderRoute } from '../../../__tests__/renderApp';

const OPERATOR = {
  user: { roles: ['operator' as const], organisation: createOrganisation({ enabledModules: ['retail'] }) },
};
const RENTALS = { bundle: 'retail', kind: 'rental' } as const;

function renderItem() {
  return renderRoute('Bundles', { screen: 'BundleItem', params: { bundle: 'retail', id: 'bundle-item-1' } }, OPERATOR);
}

function renderEditForm() {
  return renderRoute('Bundles', { screen: 'BundleItemForm', params: { ...RENTALS, id: 'bundle-item-1' } }, OPERATOR);
}

it('shows a tile only for an enabled bundle', async () => {
  await renderApp(OPERATOR);

  expect(await screen.findByRole('button', { name: /^Retail/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Hospitality/ })).toBeNull();
});

it("captions a kind's tile with its counts, in its own status words", async () => {
  await renderRoute('Bundles', { screen: 'BundleHub', params: { bundle: 'retail' } }, OPERATOR);

  expect(await screen.findByText('1 overdue, 3 reserved')).toBeOnTheScreen();
});

it('says "Not allowed" when the server refuses the bundle', async () => {
  fakeServer.use(replyWithError('get', '/bundles/:id', 403, { message: 'Not allowed' }));

  await renderRoute('Bundles', { screen: 'BundleHub', params: { bundle: 'education' } }, OPERATOR);

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('marks an overdue item in the list', async () => {
  fakeServer.use(replyWithPage('/bundle-items', [createFakeBundleItem({ isOverdue: true })]));

  await renderRoute('Bundles', { screen: 'BundleItemList', params: RENTALS }, OPERATOR);

  expect(await screen.findByRole('button', { name: /^Rashed Interiors.*Overdue$/ })).toBeOnTheScreen();
});

it("builds a form from the kind's fields, and sends typed values", async () => {
  const requests = recordRequests('post', '/bundle-items');
  const { user } = await renderRoute('Bundles', { screen: 'BundleItemForm', params: RENTALS }, OPERATOR);

  await user.paste(await screen.findByLabelText('Customer'), 'Fatima');
  await user.paste(screen.getByLabelText('Deposit'), '12,5');
  await user.press(screen.getByRole('button', { name: 'Add rental' }));

  await screen.findByText('Rental added');
  expect(requests[0]?.body).toMatchObject({ ...RENTALS, title: 'Fatima', data: { deposit: 12.5, dueDate: null } });
});

it('sends only the changed fields of an edit', async () => {
  const requests = recordRequests('patch', '/bundle-items/:id');
  const { user } = await renderEditForm();

  await user.paste(await screen.findByLabelText('Deposit'), '300');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Rental saved');
  expect(requests[0]?.body).toEqual({ title: 'Rashed Interiors', data: { deposit: 300 } });
});

it("shows the server's refusal and keeps the input", async () => {
  fakeServer.use(replyWithError('patch', '/bundle-items/:id', 422, { fields: { 'data.deposit': ['Too low.'] } }));
  const { user } = await renderEditForm();

  await user.paste(await screen.findByLabelText('Deposit'), '1');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText('Too low.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('1.00');
});

it('asks before closing an item that has effects', async () => {
  const requests = recordRequests('patch', '/bundle-items/:id');
  const { user } = await renderItem();

  await user.press(await screen.findByRole('button', { name: 'Take back' }));

  expect(await screen.findByText(/The deposit is returned/)).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it('offers no change to a read-only item', async () => {
  fakeServer.use(replyWith('get', '/bundle-items/:id', createFakeBundleItem({ status: 'closed', isReadOnly: true })));

  await renderItem();

  await screen.findByText('Rashed Interiors');
  expect(screen.queryByRole('button', { name: /^(Edit|More actions|Take back)$/ })).toBeNull();
});

it("opens an item's linked material", async () => {
  const { user, services } = await renderItem();
  const openUrl = jest.spyOn(services.system, 'openUrl');

  await user.press(await screen.findByRole('button', { name: /^Open manual/ }));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://manuals.example/drill'));
});

it('keeps the tiles when the figures fail', async () => {
  fakeServer.use(replyWithError('get', '/bundle-items/summary', 422));

  await renderRoute('Bundles', { screen: 'BundleHub', params: { bundle: 'retail' } }, OPERATOR);

  expect(await screen.findByText('The figures could not be loaded.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Rentals/ })).toBeOnTheScreen();
});

it("starts a new item with the last one's tax rate", async () => {
  fakeServer.use(replyWithPage('/bundle-items', [createFakeBundleItem({ data: { taxRate: 5 } })]));

  await renderRoute('Bundles', { screen: 'BundleItemForm', params: RENTALS }, OPERATOR);

  expect(await screen.findByLabelText('Tax rate')).toHaveDisplayValue('5');
});

it('states the total before it is charged', async () => {
  fakeServer.use(replyWith('get', '/bundle-items/:id', createFakeBundleItem({ amount: 90, total: 90 })));
  const { user } = await renderItem();

  await user.press(await screen.findByRole('button', { name: 'Take back' }));

  expect(await screen.findByText(/^The total is AED.90\.00\./)).toBeOnTheScreen();
});

it("dials an item's phone number", async () => {
  fakeServer.use(replyWith('get', '/bundle-items/:id', createFakeBundleItem({ data: { phone: '050 555 0101' } })));
  const { user, services } = await renderItem();
  const dialPhoneNumber = jest.spyOn(services.system, 'dialPhoneNumber');

  await user.press(await screen.findByRole('button', { name: /^Call/ }));

  expect(dialPhoneNumber).toHaveBeenCalledWith('050 555 0101');
});

it('asks how a charge is paid, and for nothing else, when it closes the item', async () => {
  const lines = [{ inventoryItemId: 'item-1', qty: 2, unitPrice: 45 }];
  const bill = createFakeBundleItem({ kind: 'bill', data: { lines, payment: 'cash' }, amount: 90, total: 90 });
  fakeServer.use(replyWith('get', '/bundle-items/:id', bill));
  const requests = recordRequests('patch', '/bundle-items/:id');
  const { user } = await renderItem();

  await user.press(await screen.findByRole('button', { name: 'Charge' }));
  await user.press(await screen.findByRole('radio', { name: 'Card' }));
  expect(screen.queryByLabelText('Quantity')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Charge' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ title: bill.title, status: 'closed', data: { payment: 'card' } }),
  );
});
