import type { Bundle, BundleField, BundleItem, BundleKind, BundleSummary } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

function createField(field: Pick<BundleField, 'key' | 'label' | 'type'> & Partial<BundleField>): BundleField {
  return {
    hint: '',
    isRequired: false,
    isRequiredToClose: false,
    isSummary: false,
    isFixed: false,
    defaultFrom: null,
    isMultiline: false,
    isPhone: false,
    maxLength: null,
    minValue: null,
    maxValue: null,
    decimalPlaces: null,
    unit: '',
    defaultDayOffset: null,
    choices: {},
    defaultChoice: null,
    kind: null,
    statuses: [],
    within: null,
    hasPrices: false,
    addsStock: false,
    ...field,
  };
}

const BILL_KIND: BundleKind = {
  key: 'bill',
  name: 'Bill',
  pluralName: 'Bills',
  icon: 'receipt-text-outline',
  statusLabels: { open: 'On hold', in_progress: 'At the till', closed: 'Billed' },
  startLabel: 'Resume',
  closeLabel: 'Charge',
  titleLabel: 'Customer',
  defaultTitle: 'Walk-in customer',
  titleFrom: null,
  dataFields: [
    createField({ key: 'lines', label: 'Items', type: 'lines', hasPrices: true, isRequired: true }),
    createField({ key: 'payment', label: 'Payment', type: 'choice', choices: { cash: 'Cash', card: 'Card' } }),
  ],
  closing: { warning: 'The sale is recorded.', hasReceipt: true },
  isCatalogue: false,
};

/** The real registry has no such kind: the screens must work from its description alone. */
const RENTAL_KIND: BundleKind = {
  ...BILL_KIND,
  key: 'rental',
  name: 'Rental',
  pluralName: 'Rentals',
  statusLabels: { open: 'Reserved', in_progress: 'Out', closed: 'Back' },
  startLabel: 'Hand out',
  closeLabel: 'Take back',
  defaultTitle: '',
  dataFields: [
    createField({ key: 'deposit', label: 'Deposit', type: 'money', isRequired: true }),
    createField({ key: 'dueDate', label: 'Due', type: 'date', isSummary: true }),
    createField({ key: 'phone', label: 'Phone', type: 'text', isPhone: true }),
    createField({ key: 'taxRate', label: 'Tax rate', type: 'number' }),
    createField({ key: 'manualUrl', label: 'Manual', type: 'url' }),
  ],
  closing: { warning: 'The deposit is returned.', hasReceipt: false },
};

export function createFakeBundleItem(overrides: Partial<BundleItem> = {}): BundleItem {
  return {
    id: 'bundle-item-1',
    bundle: 'retail',
    kind: 'rental',
    code: 'RE-0001',
    title: 'Rashed Interiors',
    status: 'open',
    data: { deposit: 200, manualUrl: 'https://manuals.example/drill' },
    references: [],
    amount: null,
    amountNote: '',
    taxAmount: 0,
    total: null,
    progress: null,
    isOverdue: false,
    isReadOnly: false,
    createdAt: '2027-03-01T05:00:00Z',
    closedAt: null,
    ...overrides,
  };
}

export const bundleHandlers = [
  replyWith<Bundle>('get', '/bundles/:id', { key: 'retail', kinds: [BILL_KIND, RENTAL_KIND] }),
  replyWith<BundleSummary>('get', '/bundle-items/summary', {
    figures: [{ label: 'Sales today', value: 157.5, isMoney: true }],
    counts: [{ kind: 'rental', openCount: 3, inProgressCount: 0, overdueCount: 1 }],
  }),
  replyWithPage('/bundle-items', [createFakeBundleItem()]),
  replyWith('post', '/bundle-items', createFakeBundleItem()),
  replyWith('get', '/bundle-items/:id', createFakeBundleItem()),
  replyWith('patch', '/bundle-items/:id', createFakeBundleItem()),
  replyWith('get', '/bundle-items/:id/receipt', { html: '<p>Receipt</p>', fileName: 'receipt-b-0001.pdf' }),
];
