import { isAxiosError } from 'axios';

export const CONNECTION_NEEDED_CODE = 'connection_needed';
export const UNEXPECTED_ERROR_CODE = 'unexpected_error';

/** User-facing messages by camelCase field name. */
export type FieldErrors = Record<string, string[]>;

interface ErrorBody {
  code: string;
  detail: string;
  message: string;
  fields?: FieldErrors;
}

/** The only error that a request rejects with, cancellation aside. `message` is safe to show to the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly detail: string;
  readonly fields: FieldErrors;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(body: ErrorBody, status: number | null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.detail = body.detail;
    this.fields = body.fields ?? {};
    this.status = status;
  }

  get isConnectionError(): boolean {
    return this.code === CONNECTION_NEEDED_CODE;
  }
}

export function createConnectionError(detail: string): ApiError {
  return new ApiError({ code: CONNECTION_NEEDED_CODE, detail, message: 'Connection needed' }, null);
}

function createUnexpectedError(detail: string, status: number | null): ApiError {
  return new ApiError({ code: UNEXPECTED_ERROR_CODE, detail, message: 'Something went wrong. Try again.' }, status);
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** A failed download carries its JSON error body as bytes. */
function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || ArrayBuffer.isView(data))) {
    return data;
  }
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return null;
  }
}

/** Converts any thrown value. A response without the API's error body gets `UNEXPECTED_ERROR_CODE`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return createUnexpectedError(String(error), null);
  }
  if (!error.response) {
    return createConnectionError(error.message);
  }
  const body = decodeBody(error.response.data);
  return isErrorBody(body)
    ? new ApiError(body, error.response.status)
    : createUnexpectedError(error.message, error.response.status);
}
