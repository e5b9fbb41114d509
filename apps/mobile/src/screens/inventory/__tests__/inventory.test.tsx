import { createFakeInventoryItem, fakeServer, recordRequests, replyWithPage } from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute, type RenderOptions } from '../../../__tests__/renderApp';

const SALESPERSON: RenderOptions = { user: { roles: ['sales'] } };

it('marks an item that is low', async () => {
  fakeServer.use(replyWithPage('/inventory', [createFakeInventoryItem({ qty: 3, isLow: true })]));

  await renderRoute('Inventory', { screen: 'InventoryHome' }, SALESPERSON);

  expect(await screen.findByRole('button', { name: /^Cement.*3 bags, Low stock$/ })).toBeOnTheScreen();
});

it('sends a stock count with its reason', async () => {
  const requests = recordRequests('post', '/inventory/:id/adjust');
  const { user } = await renderRoute('Inventory', { screen: 'ItemDetail', params: { id: 'item-1' } }, SALESPERSON);

  await user.press(await screen.findByRole('button', { name: 'Adjust stock' }));
  await user.press(await screen.findByRole('radio', { name: 'Set to count' }));
  await user.paste(screen.getByLabelText('Quantity'), '37,5');
  await user.paste(screen.getByLabelText('Reason'), 'Monthly count');
  await user.press(screen.getByRole('button', { name: 'Save adjustment' }));

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ mode: 'count', qty: 37.5, reason: 'Monthly count' }));
});

it('refuses a user without an inventory role', async () => {
  await renderRoute('Inventory', { screen: 'InventoryHome' }, { user: { roles: ['employee'] } });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
