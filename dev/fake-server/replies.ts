import type { ErrorBody } from '@crewfold/api-client';
import { http, HttpResponse, type HttpHandler, type JsonBodyType } from 'msw';

/** A reserved name that resolves nowhere. msw answers every request to it. */
export const FAKE_API_URL = 'http://api.crewfold.test';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** `path` is relative to the API's base path, and may hold parameters: `/leave/:id`. */
export function getApiUrl(path: string): string {
  return `${FAKE_API_URL}/api/v1${path}`;
}

export function replyWith<Body extends object>(method: HttpMethod, path: string, body: Body): HttpHandler {
  return http[method](getApiUrl(path), () => HttpResponse.json(body as JsonBodyType));
}

export function replyWithNoContent(method: HttpMethod, path: string): HttpHandler {
  return http[method](getApiUrl(path), () => new HttpResponse(null, { status: 204 }));
}

export function replyWithPage<Item>(path: string, results: Item[]): HttpHandler {
  return replyWith('get', path, { results, next: null });
}

export function replyWithError(
  method: HttpMethod,
  path: string,
  status: number,
  error: Partial<ErrorBody> = {},
): HttpHandler {
  const body: ErrorBody = { code: 'refused', detail: `canned ${status} reply`, message: 'Refused', ...error };
  return http[method](getApiUrl(path), () => HttpResponse.json(body, { status }));
}

export function replyWithNetworkError(method: HttpMethod, path: string): HttpHandler {
  return http[method](getApiUrl(path), () => HttpResponse.error());
}
