import { capitaliseText } from '../../utils/text';
import type { AttendanceEntry } from './attendanceEntries';
import { formatDistance } from './geofenceStatus';

export const EVENT_TEXT = {
  in: { action: 'Check in', noun: 'Check-in', past: 'Checked in' },
  out: { action: 'Check out', noun: 'Check-out', past: 'Checked out' },
} as const;

const OUTSIDE_GEOFENCE_REASON = 'outside geofence';

/** Keyed by the server's rejection reasons. */
const ADVICE_BY_REASON: Record<string, string> = {
  [OUTSIDE_GEOFENCE_REASON]: 'Move inside a work site, then try again.',
  'location accuracy too low': 'Move into the open and wait a moment, then try again.',
  'location accuracy unknown': 'Move into the open and wait a moment, then try again.',
  'mocked location': 'Turn off the app that changes your location, then try again.',
  'face not recognised': 'Take off sunglasses or a mask, face the light, and try again.',
  'no face found': 'Fit your face in the oval, in good light, and try again.',
  'more than one face': 'Make sure that nobody else is in the picture, then try again.',
  'phone clock was changed': 'Set your date and time to automatic, then try again.',
  'already checked in': 'Your shift is already running.',
  'not checked in': 'You have no open shift to close.',
};

export function formatReason(reason: string | null): string {
  return capitaliseText(reason ?? '');
}

/** False when the shift is already in the state that the event asked for. */
export function canRetry(reason: string | null): boolean {
  return reason !== 'already checked in' && reason !== 'not checked in';
}

export function getAdvice(reason: string | null): string {
  return ADVICE_BY_REASON[reason ?? ''] ?? 'Try again, or tell your manager if it keeps happening.';
}

/** The line under an event's title, such as "Marina site" or "Outside geofence · 500 m away". */
export function describeEntry({
  status,
  reason,
  distanceM,
  geofenceName,
  isOffline,
  isManual,
}: AttendanceEntry): string {
  if (status === 'pending_sync') {
    return 'Saved on this phone';
  }
  if (isManual && status === 'accepted') {
    return `Manual entry · ${reason}`;
  }
  const isOutside = reason === OUTSIDE_GEOFENCE_REASON && distanceM !== null;
  const parts = [
    status === 'rejected' ? formatReason(reason) : geofenceName,
    isOutside && `${formatDistance(distanceM)} away`,
    isOffline && 'recorded offline',
  ];
  return parts.filter(Boolean).join(' · ');
}
