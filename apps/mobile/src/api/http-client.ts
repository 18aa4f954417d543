import { CanceledError, create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, NetworkError, type ApiErrorBody } from '@/lib/errors';
import { useSessionStore } from './session-store';

const API_PREFIX = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

interface HttpClientOptions {
  apiUrl: string;
  onUnauthorized: () => void;
  onNetworkError: () => void;
}

let listeners: Omit<HttpClientOptions, 'apiUrl'> | undefined;

export function configureHttpClient({ apiUrl, ...options }: HttpClientOptions): void {
  httpClient.defaults.baseURL = apiUrl + API_PREFIX;
  listeners = options;
}

function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** A proxy's error page and a failed download have no JSON body, so they keep only their status. */
function createApiError({ status, data, config }: AxiosResponse<Partial<ApiErrorBody> | undefined>): ApiError {
  return new ApiError({
    statusCode: status,
    code: data?.code ?? 'unknown',
    message: data?.message ?? `Request to ${config.url} failed with status ${status}`,
    fieldErrors: data?.fieldErrors,
    limit: data?.limit,
  });
}

/** Sends every API request; the generated client calls it. Rejects with `ApiError` or `NetworkError`. */
export async function sendRequest<Data>(config: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<Data> {
  const token = getSessionToken();
  const response = await httpClient
    .request({
      ...config,
      ...(config.data instanceof FormData && { timeout: FILE_TRANSFER_TIMEOUT_MS }),
      ...options,
      headers: { ...config.headers, ...options?.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      validateStatus: null,
    })
    .catch((error: Error) => {
      if (isCancel(error)) throw error;
      listeners?.onNetworkError();
      throw new NetworkError(`Request to ${config.url} got no response: ${error.message}`);
    });

  // A late response must not reach the cache, or end the session, of the next user.
  if (token !== getSessionToken()) throw new CanceledError(`Session changed during the request to ${config.url}`);
  if (response.status === 401 && token) listeners?.onUnauthorized();
  if (response.status >= 400) throw createApiError(response);
  return response.data;
}

/** Returns request options that report an upload's progress from 0 to 1. */
export function trackUploadProgress(onProgress: (fraction: number) => void): AxiosRequestConfig {
  return { onUploadProgress: ({ progress = 0 }) => onProgress(progress) };
}
