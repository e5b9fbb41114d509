import { describePendingItems } from '../describePendingItems';
import type { QueueItem } from '../types';
import { noteKind } from './queueFixtures';

const note: QueueItem = { id: 'a', kind: 'note', payload: { text: 'a' }, status: 'pending', reason: null };

it.each<[string, QueueItem[], string | null]>([
  ['only rejected items', [{ ...note, status: 'rejected' }], null],
  ['one item', [note], '1 note is waiting to sync.'],
  ['several items of one kind', [note, note], '2 notes are waiting to sync.'],
  ['items of different kinds', [note, { ...note, kind: 'other' }], '2 items are waiting to sync.'],
])('describes %s', (_description, items, expected) => {
  expect(describePendingItems(items, [noteKind])).toBe(expected);
});
