import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { createConnectionError, toApiError, type ApiError } from './ApiError';

const BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 90_000;

export interface Tokens {
  access: string;
  refresh: string;
}

export interface ApiClientOptions {
  /** The server's address, without the base path. */
  apiUrl: string;
  isOnline: () => boolean;
  onTokensRefreshed: (tokens: Tokens) => void;
  /** Called once when the server refuses the refresh token. */
  onSessionExpired: () => void;
}

/** Compared by identity, so that a request never continues under a later sign-in. */
interface Session {
  tokens: Tokens;
  pendingRefresh: Promise<void> | null;
}

// `indexes: null` writes an array as `status=a&status=b`, the form that Django reads.
const axiosInstance = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

let options: ApiClientOptions | null = null;
let activeSession: Session | null = null;

export function configureApiClient(clientOptions: ApiClientOptions): void {
  options = clientOptions;
  axiosInstance.defaults.baseURL = clientOptions.apiUrl.replace(/\/+$/, '') + BASE_PATH;
}

export function setTokens(tokens: Tokens | null): void {
  activeSession = tokens && { tokens, pendingRefresh: null };
}

export function getTokens(): Tokens | null {
  return activeSession?.tokens ?? null;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

async function refreshAccessToken(session: Session): Promise<void> {
  try {
    const { refresh } = session.tokens;
    const { data } = await axiosInstance.post<Pick<Tokens, 'access'>>('/auth/refresh', { refresh });
    session.tokens = { access: data.access, refresh };
    if (session === activeSession) {
      options?.onTokensRefreshed(session.tokens);
    }
  } catch (error) {
    // Only a 401 ends the session. A timeout or a 5xx says nothing about the token.
    if (isUnauthorized(error) && session === activeSession) {
      activeSession = null;
      options?.onSessionExpired();
    }
    throw error;
  } finally {
    session.pendingRefresh = null;
  }
}

function sendWithToken<T>(config: AxiosRequestConfig, accessToken: string): Promise<AxiosResponse<T>> {
  return axiosInstance.request<T>({
    ...config,
    headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
  });
}

async function sendInSession<T>(config: AxiosRequestConfig, session: Session): Promise<AxiosResponse<T>> {
  const sentTokens = session.tokens;
  try {
    return await sendWithToken<T>(config, sentTokens.access);
  } catch (error) {
    if (!isUnauthorized(error) || session !== activeSession) {
      throw error;
    }
    // Concurrent 401s share one refresh, and a late 401 reuses the token that it produced.
    if (session.tokens === sentTokens) {
      await (session.pendingRefresh ??= refreshAccessToken(session));
    }
    if (session !== activeSession) {
      throw error;
    }
    return sendWithToken<T>(config, session.tokens.access);
  }
}

async function getResponse<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  if (options?.isOnline() === false) {
    throw createConnectionError(`${config.method} ${config.url} was not sent: the device is offline`);
  }
  try {
    return await (activeSession ? sendInSession<T>(config, activeSession) : axiosInstance.request<T>(config));
  } catch (error) {
    throw isCancel(error) ? error : toApiError(error);
  }
}

/** Sends every request of the generated client. Rejects with an `ApiError` unless it was cancelled. */
export async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
  const timeout = config.data instanceof FormData ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const response = await getResponse<T>({ timeout, ...config });
  return response.data;
}

export interface DownloadedFile {
  bytes: ArrayBuffer;
  mimeType: string;
  /** The name in the response's Content-Disposition header, if it has one. */
  name: string | null;
}

/** Fetches a binary response as bytes. The generated functions return a Blob, which a phone cannot save. */
export async function downloadFile(path: string, params?: object): Promise<DownloadedFile> {
  const { data, headers } = await getResponse<ArrayBuffer>({
    url: path,
    method: 'GET',
    params,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return {
    bytes: data,
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    name: /filename="([^"]+)"/.exec(String(headers['content-disposition']))?.[1] ?? null,
  };
}

/** Orval types the error of every generated hook with this alias. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<_Body> = ApiError;
