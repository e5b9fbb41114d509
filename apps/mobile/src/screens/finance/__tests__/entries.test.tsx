import type { LedgerEntryDetail } from '@crewfold/api-client';
import {
  createFakeLedgerEntry,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute, type RenderOptions } from '../../../__tests__/renderApp';

const ACCOUNTANT: RenderOptions = { user: { roles: ['accountant'] } };
const CEMENT_LINE = { inventoryItemId: 'item-1', name: 'Cement', sku: 'CEM-50', unit: 'bags', qty: 2, unitPrice: 17.5 };
const ACTION_NAMES = /^(Edit draft|Post entry|Delete draft|Record a payment|Reverse entry)$/;

function renderEntry(screenName: 'EntryDetail' | 'EntryForm', overrides: Partial<LedgerEntryDetail>) {
  fakeServer.use(replyWith('get', '/ledger/:id', createFakeLedgerEntry(overrides)));
  return renderRoute('Finance', { screen: screenName, params: { id: 'entry-1' } }, ACCOUNTANT);
}

async function renderSaleOfCement() {
  const { user } = await renderRoute('Finance', { screen: 'EntryForm', params: { kind: 'sale' } }, ACCOUNTANT);
  await user.press(await screen.findByRole('button', { name: 'Add an item' }));
  await user.press(await screen.findByRole('radio', { name: /^Cement/ }));
  return user;
}

describe('the sale form', () => {
  it('totals the items and the tax while typing', async () => {
    const user = await renderSaleOfCement();

    await user.paste(screen.getByLabelText('Quantity'), '2,5');
    await user.paste(screen.getByLabelText('Tax rate'), '5');

    expect(screen.getByText('AED 45.94')).toBeOnTheScreen();
  });

  it("shows a prefilled price with the currency's decimals", async () => {
    await renderSaleOfCement();

    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('17.50');
  });

  it('leaves a price as typed until its field loses focus', async () => {
    const user = await renderSaleOfCement();

    await user.type(screen.getByLabelText('Amount before tax'), '12.5', { skipBlur: true });

    expect(screen.getByLabelText('Amount before tax')).toHaveDisplayValue('12.5');
  });

  it('says where items are added while there are none', async () => {
    fakeServer.use(replyWithPage('/inventory', []));
    const { user } = await renderRoute('Finance', { screen: 'EntryForm', params: { kind: 'sale' } }, ACCOUNTANT);

    await user.press(await screen.findByRole('button', { name: 'Add an item' }));

    expect(await screen.findByText(/under Inventory/)).toBeOnTheScreen();
  });

  it('warns when a quantity exceeds the stock', async () => {
    const user = await renderSaleOfCement();

    await user.paste(screen.getByLabelText('Quantity'), '41');

    expect(screen.getByText(/Only 40 bags in stock/)).toBeOnTheScreen();
  });

  it('keeps its lines when the server blocks the sale', async () => {
    const message = 'Not enough Cement: 0 bags left, and this needs 1.';
    fakeServer.use(replyWithError('post', '/ledger', 422, { code: 'insufficient_stock', message }));
    const user = await renderSaleOfCement();

    await user.press(screen.getByRole('button', { name: 'Save draft' }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it('keeps an amount that differs from the total of the items', async () => {
    const requests = recordRequests('patch', '/ledger/:id');
    const { user } = await renderEntry('EntryForm', { amount: 30, lines: [CEMENT_LINE] });

    await user.press(await screen.findByRole('button', { name: 'Save draft' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ amount: 30, lines: [{ qty: 2, unitPrice: 17.5 }] }));
  });
});

it("leaves a purchased item's price for the supplier's", async () => {
  const { user } = await renderRoute('Finance', { screen: 'EntryForm', params: { kind: 'purchase' } }, ACCOUNTANT);

  await user.press(await screen.findByRole('button', { name: 'Add an item' }));
  await user.press(await screen.findByRole('radio', { name: /^Cement/ }));

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
});

it("sends only the bookkeeping fields of an opportunity's draft", async () => {
  const requests = recordRequests('patch', '/ledger/:id');
  const { user } = await renderEntry('EntryForm', { source: 'opportunity', lines: [CEMENT_LINE] });

  await user.paste(await screen.findByLabelText('Tax rate'), '5');
  await user.press(screen.getByRole('button', { name: 'Save draft' }));

  const { date, reference, account, paymentAccount } = createFakeLedgerEntry();
  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ date, reference, account, paymentAccount, taxRate: 5, status: 'draft' }),
  );
});

it('shows what a journal still needs to balance', async () => {
  const { user } = await renderEntry('EntryForm', { kind: 'journal' });

  await user.paste((await screen.findAllByLabelText('Credit'))[1]!, '900');

  expect(screen.getByText('Still to credit')).toBeOnTheScreen();
  expect(screen.getByText('AED 100.00')).toBeOnTheScreen();
});

it("starts a journal's new line with the amount that balances it", async () => {
  const { user } = await renderEntry('EntryForm', { kind: 'journal' });
  await user.paste((await screen.findAllByLabelText('Credit'))[1]!, '900');

  await user.press(screen.getByRole('button', { name: 'Add a line' }));

  expect(screen.getAllByLabelText('Credit')[2]).toHaveDisplayValue('100.00');
});

it('says that nothing is left to post', async () => {
  fakeServer.use(replyWithPage('/ledger', []));

  await renderRoute('Finance', { screen: 'Entries', params: { filter: 'draft' } }, ACCOUNTANT);

  expect(await screen.findByText('Nothing to post')).toBeOnTheScreen();
});

describe('an entry', () => {
  it.each<[string, Partial<LedgerEntryDetail>, string[]]>([
    ['a draft', {}, ['Edit draft', 'Delete draft', 'Post entry']],
    ["an opportunity's draft", { source: 'opportunity' }, ['Edit draft', 'Post entry']],
    ["a workspace's draft", { source: 'bundle' }, ['Post entry']],
    ["payroll's draft", { kind: 'journal', source: 'payroll' }, []],
    ['an unpaid sale', { status: 'posted', outstanding: 1000 }, ['Reverse entry', 'Record a payment']],
    [
      'a paid sale',
      {
        status: 'posted',
        relatedEntries: [createFakeLedgerEntry({ id: 'entry-2', kind: 'journal', settlesId: 'entry-1' })],
      },
      [],
    ],
    ['a reversed sale', { status: 'posted', reversedAmount: 1000 }, []],
  ])('offers only the actions of %s', async (_, overrides, expectedNames) => {
    await renderEntry('EntryDetail', overrides);

    await screen.findByText('Dune Towers');

    const names = screen
      .queryAllByRole('button', { name: ACTION_NAMES })
      .map((button) => button.props.accessibilityLabel);
    expect(names).toEqual(expectedNames);
  });

  it('is not posted when the confirmation is cancelled', async () => {
    const requests = recordRequests('post', '/ledger/:id/post');
    const { user } = await renderEntry('EntryDetail', {});

    await user.press(await screen.findByRole('button', { name: 'Post entry' }));
    await user.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(requests).toHaveLength(0);
  });
});
