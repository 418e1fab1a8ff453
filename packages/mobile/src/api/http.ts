import { ERROR_CODES, toFieldErrorCode } from '@saybill/shared';
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type Method } from 'axios';
import { z } from 'zod';
import { ApiError, isOutOfReach } from './api-error';

const DEFAULT_TIMEOUT_MS = 15_000;
/** For files, and for mail: longer than the server waits for its mail server. */
export const SLOW_TIMEOUT_MS = 90_000;

/** For a form that holds a file. */
export const AS_UPLOAD = {
  // On a phone axios would label the form as URL-encoded, which Android refuses to send.
  headers: { 'Content-Type': 'multipart/form-data' },
  timeout: SLOW_TIMEOUT_MS,
};

/** A browser's file, or a file on the phone as React Native's FormData takes it. */
export type Upload = Blob | { uri: string; name: string; type: string };

export interface Credentials {
  token: string;
  onUnauthorized: () => void;
}

export interface HttpSettings {
  baseUrl: string;
  credentials?: Credentials;
  /** Called when a request fails in a way that suggests the server is out of reach. */
  onNoAnswer?: () => void;
}

export interface CallOptions {
  signal?: AbortSignal;
}

export type Http = <Reply>(
  method: Method,
  path: string,
  config?: AxiosRequestConfig,
) => Promise<Reply>;

// Lenient about codes, since the server may be newer than the app.
const refusalSchema = z.object({
  code: z.enum(ERROR_CODES).catch('internal'),
  fields: z.record(z.string(), z.string().transform(toFieldErrorCode)).optional(),
  current: z.unknown().optional(),
  request_id: z.string(),
});

/** A request for a file gets its refusal as bytes too. */
function readRefusal(body: unknown): z.infer<typeof refusalSchema> | undefined {
  try {
    const isBytes = body instanceof ArrayBuffer || body instanceof Uint8Array;
    return refusalSchema.parse(isBytes ? JSON.parse(new TextDecoder().decode(body)) : body);
  } catch {
    return undefined;
  }
}

function toApiError(cause: unknown): ApiError {
  if (isCancel(cause)) return new ApiError('cancelled');
  if (!isAxiosError(cause)) return new ApiError('internal', { cause });
  if (cause.code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!cause.response?.status) return new ApiError('unreachable');

  const { status, headers, data } = cause.response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  const refusal = readRefusal(data);
  // Without our error shape, the answer came from a proxy or a Wi-Fi sign-in page.
  const code = refusal?.code ?? (status === 413 ? 'too_large' : 'unavailable');
  return new ApiError(code, { ...refusal, status, retryAfterSeconds });
}

export function createHttp({ baseUrl, credentials, onNoAnswer }: HttpSettings): Http {
  const instance = create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    // A page of HTML with status 200 must not pass for a saved change.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  return async <Reply>(method: Method, url: string, config?: AxiosRequestConfig) => {
    try {
      return (await instance.request<Reply>({ ...config, method, url })).data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code === 'unauthorized') credentials?.onUnauthorized();
      if (isOutOfReach(error)) onNoAnswer?.();
      throw error;
    }
  };
}
