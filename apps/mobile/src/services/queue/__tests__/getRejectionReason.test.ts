import { toApiError } from '@crewfold/api-client';
import { AxiosError, type AxiosResponse } from 'axios';

import { getRejectionReason } from '../getRejectionReason';

function createHttpError(status: number, data: unknown = { code: 'failure', message: 'Reason' }) {
  return toApiError(new AxiosError('failure', undefined, undefined, undefined, { status, data } as AxiosResponse));
}

it.each([400, 403, 404, 409, 413, 422])('treats status %i as final', (status) => {
  expect(getRejectionReason(createHttpError(status))).toBe('Reason');
});

it.each([
  ['a network failure', toApiError(new AxiosError('Network Error'))],
  ['an expired token', createHttpError(401)],
  ['throttling', createHttpError(429)],
  ['a server failure', createHttpError(500)],
  ["a captive portal's page", createHttpError(403, '<html></html>')],
  ['a required password change', createHttpError(403, { code: 'password_change_required', message: 'Reason' })],
])('treats %s as retryable', (_description, error) => {
  expect(getRejectionReason(error)).toBeNull();
});
