import { ApiError } from '@crewfold/api-client';
import { createCheckInEvent } from '@crewfold/fake-server';

import type { FileService } from '../../../services';
import {
  createMemoryStorage,
  flushPromises,
  reconnectQueue,
  startQueue,
} from '../../../services/queue/__tests__/queueFixtures';
import { attendanceKind, createAttendanceHandler, type AttendanceHandlerOptions } from '../attendanceQueue';

type Api = AttendanceHandlerOptions['api'];
/** Wraps each side effect of one app process. */
type RunEffect = <Result>(effect: () => Promise<Result>) => Promise<Result>;

const CAPTURED_AT = '2027-03-08T03:00:00.000Z';
const SENT_AT = '2027-03-08T08:00:00.000Z';

function createApiError(status: number, code: string, message = code) {
  return new ApiError({ code, detail: code, message }, status);
}

/** What outlives an app process: the phone's storage and the server's records. */
function createEnvironment() {
  const storage = createMemoryStorage();
  const selfieKeys = new Set<string>();
  const verificationIds = new Set<string | undefined>();
  const eventIds: (string | undefined)[] = [];

  const verifyFace = jest.fn<ReturnType<Api['verifyFace']>, Parameters<Api['verifyFace']>>(async ({ id = '' }) => {
    verificationIds.add(id);
    return { id, faceScore: 0.9, reason: null };
  });
  const createEvent = jest.fn<ReturnType<Api['createAttendanceEvent']>, Parameters<Api['createAttendanceEvent']>>(
    async ({ id, faceVerificationId }) => {
      if (!eventIds.includes(id)) {
        if (!verificationIds.delete(faceVerificationId)) {
          throw createApiError(409, 'face_verification_expired');
        }
        eventIds.push(id);
      }
      return createCheckInEvent({ id });
    },
  );

  function startProcess(runEffect: RunEffect = (effect) => effect()) {
    const files: FileService = {
      persistFile: jest.fn(),
      deleteFile: jest.fn(),
      createUploadPart: async () => new Blob(),
      getPersistedFile: async (key) => (selfieKeys.has(key) ? { uri: key, name: key, mimeType: 'image/jpeg' } : null),
      deletePersistedFile: (key) => runEffect(async () => void selfieKeys.delete(key)),
    };
    const handler = createAttendanceHandler({
      api: {
        verifyFace: (body) => runEffect(() => verifyFace(body)),
        createAttendanceEvent: (body) => runEffect(() => createEvent(body)),
      },
      files,
      getNow: () => new Date(SENT_AT),
      onAccepted: jest.fn(),
      onRejected: jest.fn(),
    });
    return startQueue({
      handlers: [handler],
      storage: { ...storage, setItem: (key, value) => runEffect(() => storage.setItem(key, value)) },
    });
  }

  async function queueEvents(...types: ('in' | 'out')[]) {
    const queue = await startProcess();
    for (const type of types) {
      selfieKeys.add(`${type}.jpg`);
      await queue.enqueueItem(attendanceKind, type, {
        type,
        lat: 25,
        lng: 55,
        accuracyM: 12,
        isMocked: false,
        capturedAt: CAPTURED_AT,
        selfieKey: `${type}.jpg`,
        faceVerificationId: `${type}-verification`,
        isSelfieUploaded: false,
      });
    }
    await flushPromises();
    return queue;
  }

  return { selfieKeys, verificationIds, eventIds, verifyFace, createEvent, startProcess, queueEvents };
}

it('sends the capture time with the time of the attempt', async () => {
  const { queueEvents, createEvent } = createEnvironment();

  await reconnectQueue(await queueEvents('in'));

  expect(createEvent).toHaveBeenCalledWith({
    id: 'in',
    type: 'in',
    lat: 25,
    lng: 55,
    accuracyM: 12,
    isMocked: false,
    faceVerificationId: 'in-verification',
    capturedAt: CAPTURED_AT,
    sentAt: SENT_AT,
  });
});

it('does not upload the selfie again when only the event failed', async () => {
  const { queueEvents, createEvent, verifyFace } = createEnvironment();
  createEvent.mockRejectedValueOnce(createApiError(503, 'unavailable'));
  const queue = await queueEvents('in');
  await reconnectQueue(queue);

  await queue.replayItems();

  expect(createEvent).toHaveBeenCalledTimes(2);
  expect(verifyFace).toHaveBeenCalledTimes(1);
});

it('uploads the selfie under a new id when its verification has expired', async () => {
  const { queueEvents, createEvent, verifyFace, eventIds } = createEnvironment();
  createEvent.mockRejectedValueOnce(createApiError(409, 'face_verification_expired'));

  await reconnectQueue(await queueEvents('in'));

  expect(new Set(verifyFace.mock.calls.map(([body]) => body.id)).size).toBe(2);
  expect(eventIds).toEqual(['in']);
});

it.each([
  ['an expired token', createApiError(401, 'not_authenticated')],
  ['a verification that expires twice', createApiError(409, 'face_verification_expired')],
])('keeps the event and its selfie after %s', async (_description, error) => {
  const { queueEvents, createEvent, selfieKeys } = createEnvironment();
  createEvent.mockRejectedValue(error);
  const queue = await queueEvents('in');

  await reconnectQueue(queue);

  expect(queue.getSnapshot().items).toMatchObject([{ status: 'pending' }]);
  expect([...selfieKeys]).toEqual(['in.jpg']);
});

it("stores the server's reason for a rejection", async () => {
  const { queueEvents, createEvent } = createEnvironment();
  createEvent.mockRejectedValueOnce(createApiError(422, 'attendance_rejected', 'outside geofence'));
  const queue = await queueEvents('in');

  await reconnectQueue(queue);

  expect(queue.getSnapshot().items).toMatchObject([{ status: 'rejected', reason: 'outside geofence' }]);
});

it('rejects an event whose selfie is missing', async () => {
  const { queueEvents, selfieKeys } = createEnvironment();
  const queue = await queueEvents('in');
  selfieKeys.clear();

  await reconnectQueue(queue);

  expect(queue.getSnapshot().items).toMatchObject([{ status: 'rejected', reason: expect.stringContaining('selfie') }]);
});

describe.each([false, true])('a killed replay, with verifications expiring meanwhile: %s', (hasExpired) => {
  // Each of the two events takes five side effects: upload, store progress, post, delete the selfie, store the outcome.
  const effectIndexes = Array.from({ length: 10 }, (_, index) => index);

  it.each(effectIndexes)('records each event once when killed right after side effect %i', async (lastEffectIndex) => {
    const { queueEvents, startProcess, eventIds, selfieKeys, verificationIds } = createEnvironment();
    await queueEvents('in', 'out');
    let effectCount = 0;
    const killedQueue = await startProcess(async (effect) => {
      const result = await effect();
      effectCount += 1;
      return effectCount > lastEffectIndex ? new Promise<never>(() => undefined) : result;
    });
    await reconnectQueue(killedQueue);
    if (hasExpired) {
      verificationIds.clear();
    }

    const restartedQueue = await startProcess();
    await reconnectQueue(restartedQueue);

    expect(effectCount).toBe(lastEffectIndex + 1);
    expect(eventIds).toEqual(['in', 'out']);
    expect(restartedQueue.getSnapshot().items).toEqual([]);
    expect(selfieKeys.size).toBe(0);
  });
});
