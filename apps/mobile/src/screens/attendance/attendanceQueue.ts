import { ApiError, type AttendanceEvent, type createAttendanceEvent, type verifyFace } from '@crewfold/api-client';
import { z } from 'zod';

import type { FileService } from '../../services';
import { getRejectionReason, type QueueHandler, type QueueKind, type SendContext } from '../../services/queue';
import { createId } from '../../utils/createId';

const MISSING_SELFIE_REASON = 'the selfie is no longer on this phone';

const payloadSchema = z.object({
  type: z.enum(['in', 'out']),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  isMocked: z.boolean(),
  /** By the phone's clock. The server uses only its difference from `sentAt`. */
  capturedAt: z.string(),
  selfieKey: z.string(),
  faceVerificationId: z.string(),
  isSelfieUploaded: z.boolean(),
});

export type QueuedEvent = z.infer<typeof payloadSchema>;

export const attendanceKind: QueueKind<QueuedEvent> = {
  name: 'attendance',
  getLabel: ({ type }) => ({ singular: `check-${type}`, plural: `check-${type}s` }),
  payloadSchema,
};

export interface AttendanceHandlerOptions {
  api: { verifyFace: typeof verifyFace; createAttendanceEvent: typeof createAttendanceEvent };
  files: FileService;
  getNow: () => Date;
  /** Called before the item leaves the queue, so that the event is never missing from the screen. */
  onAccepted: (event: AttendanceEvent) => void;
  onRejected: () => void;
}

class MissingSelfieError extends Error {}

/** Sends an event in two requests: the selfie, then the event that refers to its verification. */
export function createAttendanceHandler(options: AttendanceHandlerOptions): QueueHandler<QueuedEvent> {
  const { api, files, getNow, onAccepted, onRejected } = options;

  async function uploadSelfie(payload: QueuedEvent, { signal, savePayload }: SendContext<QueuedEvent>) {
    const selfie = await files.getPersistedFile(payload.selfieKey);
    if (!selfie) {
      throw new MissingSelfieError(`No file is stored under selfieKey=${payload.selfieKey}`);
    }
    await api.verifyFace({ id: payload.faceVerificationId, selfie: await files.createUploadPart(selfie) }, signal);
    await savePayload({ ...payload, isSelfieUploaded: true });
  }

  async function postEvent(payload: QueuedEvent, context: SendContext<QueuedEvent>) {
    const { selfieKey, isSelfieUploaded, ...fields } = payload;
    if (!isSelfieUploaded) {
      await uploadSelfie(payload, context);
    }
    return api.createAttendanceEvent({ ...fields, id: context.id, sentAt: getNow().toISOString() }, context.signal);
  }

  async function postEventRenewingVerification(payload: QueuedEvent, context: SendContext<QueuedEvent>) {
    try {
      return await postEvent(payload, context);
    } catch (error) {
      if (!isVerificationExpired(error)) {
        throw error;
      }
      const renewedPayload = { ...payload, faceVerificationId: createId(), isSelfieUploaded: false };
      await context.savePayload(renewedPayload);
      return postEvent(renewedPayload, context);
    }
  }

  return {
    kind: attendanceKind,
    async send(payload, context) {
      try {
        const event = await postEventRenewingVerification(payload, context);
        if (!context.signal.aborted) {
          onAccepted(event);
        }
        return { status: 'accepted' };
      } catch (error) {
        const reason = error instanceof MissingSelfieError ? MISSING_SELFIE_REASON : getRejectionReason(error);
        // A renewed verification also expires if the app is suspended between the two requests.
        if (reason === null || isVerificationExpired(error)) {
          throw error;
        }
        onRejected();
        return { status: 'rejected', reason };
      }
    },
    releasePayload: ({ selfieKey }) => files.deletePersistedFile(selfieKey),
  };
}

function isVerificationExpired(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'face_verification_expired';
}
