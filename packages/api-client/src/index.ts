export { ApiError, CONNECTION_NEEDED_CODE, UNEXPECTED_ERROR_CODE, toApiError, type FieldErrors } from './ApiError';
export { configureApiClient, downloadFile, getTokens, sendRequest, setTokens, type Tokens } from './httpClient';
export * from './generated';
