import type { SendOutcome } from '../types';
import {
  createFakeClock,
  createMemoryStorage,
  createNoteHandler,
  enqueueNotes,
  flushPromises,
  getItemIds,
  noteKind,
  reconnectQueue,
  startQueue,
} from './queueFixtures';

async function setUpQueue() {
  const handler = createNoteHandler();
  const storage = createMemoryStorage();
  const clock = createFakeClock();
  const onError = jest.fn();
  const queue = await startQueue({ handlers: [handler], storage, clock, onError });
  const getSentIds = () => handler.send.mock.calls.map(([, context]) => context.id);
  return { queue, handler, storage, clock, onError, getSentIds };
}

describe('storage', () => {
  it('keeps items across a restart', async () => {
    const { queue, storage } = await setUpQueue();
    await enqueueNotes(queue, 'a', 'b');
    queue.stop();

    expect(getItemIds(await startQueue({ storage }))).toEqual(['a', 'b']);
  });

  it("hides one user's items from another", async () => {
    const { queue, storage } = await setUpQueue();
    await enqueueNotes(queue, 'a');

    expect(getItemIds(await startQueue({ storage, userId: 'user-2' }))).toEqual([]);
  });

  it('ignores a repeated id', async () => {
    const { queue } = await setUpQueue();
    await enqueueNotes(queue, 'a', 'a');

    expect(getItemIds(queue)).toEqual(['a']);
  });

  it('sends nothing that it could not store', async () => {
    const { queue, storage, getSentIds } = await setUpQueue();
    await reconnectQueue(queue);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await expect(queue.enqueueItem(noteKind, 'a', { text: 'a' })).rejects.toThrow('disk full');
    await queue.replayItems();

    expect(getSentIds()).toEqual([]);
  });

  it('keeps the stored items when the first read fails', async () => {
    const { queue, storage } = await setUpQueue();
    await enqueueNotes(queue, 'a');
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database locked'));
    const restartedQueue = await startQueue({ storage });

    await enqueueNotes(restartedQueue, 'b');

    expect(getItemIds(restartedQueue)).toEqual(['a', 'b']);
  });

  it('keeps a copy of an unreadable stored value', async () => {
    const storage = createMemoryStorage();
    await storage.setItem('offline-queue/user-1', '[{"id":');

    await enqueueNotes(await startQueue({ storage }), 'a');

    expect(await storage.getItem('offline-queue/user-1/unreadable')).toBe('[{"id":');
  });
});

describe('replay', () => {
  it('sends nothing while offline', async () => {
    const { queue, getSentIds } = await setUpQueue();
    await enqueueNotes(queue, 'a');

    expect(getSentIds()).toEqual([]);
  });

  it('sends each item once and in order on reconnect', async () => {
    const { queue, getSentIds } = await setUpQueue();
    await enqueueNotes(queue, 'a', 'b', 'c');

    queue.setOnline(true);
    await Promise.all([queue.replayItems(), queue.replayItems()]);

    expect(getSentIds()).toEqual(['a', 'b', 'c']);
    expect(getItemIds(queue)).toEqual([]);
  });

  it('holds later items behind one that failed', async () => {
    const { queue, handler, getSentIds } = await setUpQueue();
    handler.send.mockRejectedValue(new Error('timeout'));
    await enqueueNotes(queue, 'a', 'b');

    await reconnectQueue(queue);

    expect(getSentIds()).toEqual(['a']);
  });

  it('doubles the retry delay up to two minutes', async () => {
    const { queue, handler, clock } = await setUpQueue();
    handler.send.mockRejectedValue(new Error('timeout'));
    await enqueueNotes(queue, 'a');
    await reconnectQueue(queue);

    const delays: number[] = [];
    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1) {
      delays.push(...clock.getDelays());
      clock.fireTimers();
      await flushPromises();
    }

    expect(delays).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 64_000, 120_000, 120_000]);
  });

  it('skips the backoff on reconnect', async () => {
    const { queue, handler } = await setUpQueue();
    handler.send.mockRejectedValueOnce(new Error('timeout'));
    await enqueueNotes(queue, 'a');
    await reconnectQueue(queue);

    queue.setOnline(false);
    await reconnectQueue(queue);

    expect(getItemIds(queue)).toEqual([]);
  });

  it('continues when releasing a payload fails', async () => {
    const { queue, handler, getSentIds } = await setUpQueue();
    handler.releasePayload.mockRejectedValue(new Error('file locked'));
    await enqueueNotes(queue, 'a', 'b');

    await reconnectQueue(queue);

    expect(getSentIds()).toEqual(['a', 'b']);
  });
});

describe('rejection', () => {
  async function setUpRejectedItem() {
    const context = await setUpQueue();
    context.handler.send.mockResolvedValueOnce({ status: 'rejected', reason: 'Too long' });
    await enqueueNotes(context.queue, 'a', 'b');
    await reconnectQueue(context.queue);
    return context;
  }

  it('keeps a rejected item with its reason across a restart', async () => {
    const { storage } = await setUpRejectedItem();

    const restartedQueue = await startQueue({ storage });

    expect(restartedQueue.getSnapshot().items).toMatchObject([{ id: 'a', status: 'rejected', reason: 'Too long' }]);
  });

  it('sends later items, and never the rejected one again', async () => {
    const { queue, getSentIds } = await setUpRejectedItem();

    await queue.replayItems();

    expect(getSentIds()).toEqual(['a', 'b']);
  });

  it('removes a dismissed rejection', async () => {
    const { queue } = await setUpRejectedItem();

    await queue.dismissItem('a');

    expect(getItemIds(queue)).toEqual([]);
  });

  it('does not dismiss a pending item', async () => {
    const { queue } = await setUpQueue();
    await enqueueNotes(queue, 'a');

    await queue.dismissItem('a');

    expect(getItemIds(queue)).toEqual(['a']);
  });

  it('rejects an item of an unknown kind without blocking later ones', async () => {
    const { queue } = await setUpQueue();
    await queue.enqueueItem({ ...noteKind, name: 'removed-kind' }, 'a', { text: 'a' });
    await enqueueNotes(queue, 'b');

    await reconnectQueue(queue);

    expect(queue.getSnapshot().items).toMatchObject([{ id: 'a', status: 'rejected' }]);
  });
});

describe('sign-out', () => {
  async function setUpRequestInProgress() {
    const context = await setUpQueue();
    let resolveSend: (outcome: SendOutcome) => void = () => undefined;
    context.handler.send.mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)));
    await enqueueNotes(context.queue, 'a', 'b');
    await reconnectQueue(context.queue);
    return { ...context, resolveSend };
  }

  it('aborts the request in progress', async () => {
    const { queue, handler } = await setUpRequestInProgress();

    queue.stop();

    expect(handler.send.mock.lastCall?.[1].signal.aborted).toBe(true);
  });

  it('sends no further item', async () => {
    const { queue, resolveSend, getSentIds } = await setUpRequestInProgress();

    queue.stop();
    resolveSend({ status: 'accepted' });
    await flushPromises();

    expect(getSentIds()).toEqual(['a']);
  });

  it("does not overwrite the next sign-in's items with a late response", async () => {
    const { queue, storage, resolveSend } = await setUpRequestInProgress();
    queue.stop();
    await enqueueNotes(await startQueue({ storage }), 'c');

    resolveSend({ status: 'accepted' });
    await flushPromises();

    expect(getItemIds(await startQueue({ storage }))).toEqual(['a', 'b', 'c']);
  });

  it('cancels a scheduled retry', async () => {
    const { queue, handler, clock } = await setUpQueue();
    handler.send.mockRejectedValue(new Error('timeout'));
    await enqueueNotes(queue, 'a');
    await reconnectQueue(queue);

    queue.stop();

    expect(clock.getDelays()).toEqual([]);
  });
});
