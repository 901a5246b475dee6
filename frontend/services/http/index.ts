export { ApiError, type ApiErrorCode, getErrorCode, toApiError } from './apiError';
export { getErrorMessage } from './errorMessages';
export { createHttpClient, type HttpClient, type HttpRequest } from './httpClient';
