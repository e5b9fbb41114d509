import {
  FAKE_API_URL,
  fakeServer,
  getApiUrl,
  recordRequests,
  replyWithError,
  replyWithNetworkError,
  setUpFakeServer,
  TOKENS,
} from '@crewfold/fake-server';
import { http, HttpResponse } from 'msw';

import { configureApiClient, downloadFile, getHome, getMe, getTokens, setTokens, signIn } from '..';

const options = {
  apiUrl: `${FAKE_API_URL}/`,
  isOnline: () => true,
  onTokensRefreshed: jest.fn(),
  onSessionExpired: jest.fn(),
};

function expireAccessToken() {
  fakeServer.use(
    http.get(getApiUrl('/*'), ({ request }) =>
      request.headers.get('Authorization') === `Bearer ${TOKENS.access}`
        ? HttpResponse.json({ code: 'not_signed_in', detail: 'expired', message: 'Sign in' }, { status: 401 })
        : undefined,
    ),
  );
}

setUpFakeServer();

beforeEach(() => {
  jest.clearAllMocks();
  configureApiClient(options);
  setTokens(TOKENS);
});

describe('authentication', () => {
  it('sends the access token as a bearer token', async () => {
    const requests = recordRequests('get', '/me');
    await getMe();
    expect(requests[0]?.authorization).toBe('Bearer access-token');
  });

  it('shares one refresh between concurrent 401s', async () => {
    expireAccessToken();
    const refreshRequests = recordRequests('post', '/auth/refresh');
    await Promise.all([getMe(), getHome(), getMe()]);
    expect(refreshRequests).toHaveLength(1);
  });

  it('reports the refreshed tokens', async () => {
    expireAccessToken();
    await getMe();
    expect(options.onTokensRefreshed).toHaveBeenCalledWith({ ...TOKENS, access: 'refreshed-access-token' });
  });

  it('ends the session once when the refresh token is refused', async () => {
    expireAccessToken();
    fakeServer.use(replyWithError('post', '/auth/refresh', 401));
    await Promise.allSettled([getMe(), getHome()]);
    expect(options.onSessionExpired).toHaveBeenCalledTimes(1);
    expect(getTokens()).toBeNull();
  });

  it.each([
    ['a network error', replyWithNetworkError('post', '/auth/refresh')],
    ['a 503', replyWithError('post', '/auth/refresh', 503)],
  ])('keeps the session when the refresh fails with %s', async (_, handler) => {
    expireAccessToken();
    fakeServer.use(handler);
    await expect(getMe()).rejects.toThrow();
    expect(options.onSessionExpired).not.toHaveBeenCalled();
    expect(getTokens()).toEqual(TOKENS);
  });

  it("does not repeat a request with the next user's token", async () => {
    expireAccessToken();
    const requests = recordRequests('get', '/me');
    const pendingRequest = getMe();
    setTokens({ access: 'other-access-token', refresh: 'other-refresh-token' });
    await expect(pendingRequest).rejects.toMatchObject({ status: 401 });
    expect(requests).toHaveLength(1);
  });

  it('does not refresh after a failed sign-in', async () => {
    setTokens(null);
    fakeServer.use(replyWithError('post', '/auth/login', 401, { code: 'invalid_credentials' }));
    const refreshRequests = recordRequests('post', '/auth/refresh');
    await expect(signIn({ organisationCode: 'a', username: 'b', password: 'c' })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect(refreshRequests).toHaveLength(0);
  });
});

describe('errors', () => {
  it("exposes the server's error body", async () => {
    const error = { code: 'out_of_range', message: 'Too many', fields: { days: ['Too many'] } };
    fakeServer.use(replyWithError('get', '/me', 422, error));
    await expect(getMe()).rejects.toMatchObject({ ...error, status: 422 });
  });

  it('gives a general message for a response without an error body', async () => {
    fakeServer.use(http.get(getApiUrl('/me'), () => HttpResponse.text('<h1>Bad gateway</h1>', { status: 502 })));
    await expect(getMe()).rejects.toMatchObject({ status: 502, message: 'Something went wrong. Try again.' });
  });

  it('fails without sending while offline', async () => {
    configureApiClient({ ...options, isOnline: () => false });
    const requests = recordRequests('get', '/me');
    await expect(getMe()).rejects.toMatchObject({ message: 'Connection needed', status: null });
    expect(requests).toHaveLength(0);
  });
});

describe('downloadFile', () => {
  it('returns the bytes with their name and type', async () => {
    const headers = {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment; filename="a.csv"',
    };
    fakeServer.use(http.get(getApiUrl('/export'), () => new HttpResponse('a,b', { headers })));
    const { bytes, ...file } = await downloadFile('/export');
    expect({ ...file, text: Buffer.from(bytes).toString() }).toEqual({
      name: 'a.csv',
      mimeType: 'text/csv',
      text: 'a,b',
    });
  });

  it('decodes the error body of a refused download', async () => {
    fakeServer.use(replyWithError('get', '/export', 403, { message: 'Not allowed' }));
    await expect(downloadFile('/export')).rejects.toMatchObject({ status: 403, message: 'Not allowed' });
  });
});
