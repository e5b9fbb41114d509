import { ApiError, UNEXPECTED_ERROR_CODE } from '@crewfold/api-client';

const REJECTION_STATUSES = new Set<number | null>([400, 403, 404, 409, 413, 422]);
// A response without the API's error body comes from a proxy or a captive portal, and is never final.
const RETRYABLE_CODES = new Set(['password_change_required', UNEXPECTED_ERROR_CODE]);

/** Returns the server's reason when `error` is its final answer to a queued write, and null when a retry may succeed. */
export function getRejectionReason(error: unknown): string | null {
  const isFinal = error instanceof ApiError && REJECTION_STATUSES.has(error.status) && !RETRYABLE_CODES.has(error.code);
  return isFinal ? error.message : null;
}
