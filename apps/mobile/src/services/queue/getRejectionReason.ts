import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

const REJECTION_STATUSES = new Set([400, 403, 404, 409, 413, 422]);
const RETRYABLE_CODES = new Set(['password_change_required']);

/**
 * Returns the server's reason when `error` is its final answer to a queued write, and null when a retry may succeed.
 * A response without the API's error body comes from a proxy or a captive portal, and is never final.
 */
export function getRejectionReason(error: unknown): string | null {
  if (!isAxiosError(error) || !error.response || !REJECTION_STATUSES.has(error.response.status)) {
    return null;
  }
  const body = errorBodySchema.safeParse(error.response.data);
  return body.success && !RETRYABLE_CODES.has(body.data.code) ? body.data.message : null;
}
