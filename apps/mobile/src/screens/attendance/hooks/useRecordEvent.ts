import { useIsOnline } from '../../../hooks';
import { useServices, type LocalFile } from '../../../services';
import { useOfflineQueue } from '../../../services/queue';
import { createId } from '../../../utils/createId';
import type { EventType } from '../attendanceEntries';
import { attendanceKind } from '../attendanceQueue';
import { recordClockReading } from '../clockGuard';

const NO_POSITION_MESSAGE = "We couldn't find your location. Move into the open and try again.";
const CLOCK_MESSAGE = "Your phone's clock has been set back. Correct the date and time, or go online, and try again.";

export type RecordingResult = { eventId: string } | { refusalMessage: string };

/** Returns a function that adds the position to a selfie and queues the event. Online, the queue sends it at once. */
export function useRecordEvent(type: EventType) {
  const { files, location } = useServices();
  const queue = useOfflineQueue();
  const isOnline = useIsOnline();

  return async function recordEvent(selfie: LocalFile): Promise<RecordingResult> {
    const position = await location.getPosition().catch(() => null);
    if (!position) {
      return { refusalMessage: NO_POSITION_MESSAGE };
    }
    const capturedAt = new Date();
    if (!(await recordClockReading({ nowMs: capturedAt.getTime(), isOnline }))) {
      return { refusalMessage: CLOCK_MESSAGE };
    }
    const eventId = createId();
    const selfieKey = await files.persistFile(selfie);
    try {
      await queue.enqueueItem(attendanceKind, eventId, {
        ...position,
        type,
        capturedAt: capturedAt.toISOString(),
        selfieKey,
        faceVerificationId: createId(),
        isSelfieUploaded: false,
      });
    } catch (error) {
      await files.deletePersistedFile(selfieKey);
      throw error;
    }
    return { eventId };
  };
}
