import { createGroupTimesheet, createTimesheetEntry } from '@crewfold/api-client';

import { createMemoryStorage, reconnectQueue, startQueue } from '../../../services/queue/__tests__/queueFixtures';
import { createTimesheetHandlers, groupEntryKind, quickEntryKind } from '../timesheetQueue';

jest.mock('@crewfold/api-client', () => ({
  ...jest.requireActual('@crewfold/api-client'),
  createGroupTimesheet: jest.fn(),
  createTimesheetEntry: jest.fn(),
}));

/** Wraps each side effect of one app process. */
type RunEffect = <Result>(effect: () => Promise<Result>) => Promise<Result>;

const ENTRY = {
  work: { projectId: null, projectName: null, taskId: null, taskTitle: null },
  date: '2027-03-08',
  note: '',
};

/** What outlives an app process: the phone's storage, and the server's records, which it keys by id. */
function createEnvironment() {
  const storage = createMemoryStorage();
  const recordIds = new Set<string | undefined>();

  function startProcess(runEffect: RunEffect = (effect) => effect()) {
    const createRecord = ({ id }: { id?: string }) => runEffect(async () => void recordIds.add(id));
    (createTimesheetEntry as jest.Mock).mockImplementation(createRecord);
    (createGroupTimesheet as jest.Mock).mockImplementation(createRecord);
    return startQueue({
      handlers: createTimesheetHandlers(() => runEffect(async () => undefined)),
      storage: { ...storage, setItem: (key, value) => runEffect(() => storage.setItem(key, value)) },
    });
  }

  return { startProcess, recordIds };
}

// Each of the two items takes three side effects: post, refresh the queries, store the outcome.
it.each([0, 1, 2, 3, 4, 5])('records each item once when killed right after side effect %i', async (lastIndex) => {
  const { startProcess, recordIds } = createEnvironment();
  const queue = await startProcess();
  await queue.enqueueItem(quickEntryKind, 'quick', { ...ENTRY, hours: 8 });
  await queue.enqueueItem(groupEntryKind, 'group', { ...ENTRY, entries: [{ employeeId: 'employee-1', hours: 8 }] });
  let effectCount = 0;
  const killedQueue = await startProcess(async (effect) => {
    const result = await effect();
    effectCount += 1;
    return effectCount > lastIndex ? new Promise<never>(() => undefined) : result;
  });
  await reconnectQueue(killedQueue);

  const restartedQueue = await startProcess();
  await reconnectQueue(restartedQueue);

  expect(effectCount).toBe(lastIndex + 1);
  expect([...recordIds]).toEqual(['quick', 'group']);
  expect(restartedQueue.getSnapshot().items).toEqual([]);
});
