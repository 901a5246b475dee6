import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type ApiError, type HttpClient, type HttpRequest, toApiError } from '@/services/http';

/** The serialisable part of an `ApiError`. */
export type QueryError = Pick<ApiError, 'code' | 'status' | 'fields'>;

const sendQuery: BaseQueryFn<string | HttpRequest, unknown, QueryError> = async (
  query,
  { extra, signal },
) => {
  const { http } = extra as { http: HttpClient };
  const request = typeof query === 'string' ? { url: query } : query;
  try {
    return { data: await http.request({ ...request, signal }) };
  } catch (error) {
    const { code, status, fields } = toApiError(error);
    return { error: { code, status, fields } };
  }
};

/** Features add their endpoints with `injectEndpoints`. The cache is emptied when a session ends. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: sendQuery,
  tagTypes: ['Billing'],
  endpoints: () => ({}),
});
