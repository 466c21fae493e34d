import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { reportRequestOutcome } from '../offline/connection';
import { getAdapters, type SourceFile } from '../platform/adapters';
import { ApiError, hasErrorCode } from './apiError';
import type { components, paths } from './generated/api';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;
/** An upload may take any time, but it fails once it has made no progress for this long. */
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

interface Credentials {
  token: string;
  onRejected: () => void;
}

let credentials: Credentials | undefined;

export function setApiUrl(apiUrl: string) {
  httpClient.defaults.baseURL = apiUrl.replace(/\/$/, '');
}

export function buildApiUrl(path: string) {
  return `${httpClient.defaults.baseURL}${path}`;
}

export function setCredentials(next: Credentials | undefined) {
  credentials = next;
}

export function buildAuthHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

async function execute<Result>(config: AxiosRequestConfig): Promise<Result> {
  const sentCredentials = config.headers?.Authorization ? undefined : credentials;
  try {
    const headers = { ...buildAuthHeaders(), ...config.headers };
    const response = await httpClient.request<Result>({ ...config, headers });
    // A Wi-Fi sign-in page answers any request with 200 and HTML.
    if (response.status !== 204 && typeof response.data !== 'object')
      throw ApiError.createUnreachable();
    reportRequestOutcome(true);
    return response.data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const response = isAxiosError(cause) ? cause.response : undefined;
    reportRequestOutcome(response !== undefined);
    if (!response) throw ApiError.createUnreachable();
    const error = ApiError.createFromResponse(response.status, response.data);
    // A late 401 for an earlier user's token must not sign the current user out.
    if (hasErrorCode(error, 'unauthenticated') && sentCredentials === credentials)
      credentials?.onRejected();
    throw error;
  }
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<T> = { content: { 'application/json': T } };
type ResultOf<Operation> = Operation extends { responses: { 200: JsonContent<infer T> } }
  ? T
  : void;
type ParametersOf<Operation> = Operation extends { parameters: infer T }
  ? Omit<T, 'header' | 'cookie'>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer T> }
  ? { body: T }
  : unknown;

/** The query parameters of a GET route. */
export type QueryOf<P extends PathWith<'get'>> = paths[P]['get'] extends {
  parameters: { query?: infer T };
}
  ? NonNullable<T>
  : never;

export interface RequestOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Replaces the signed-in user's token. */
  token?: string;
}

interface RequestParts extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function buildConfig(method: Method, route: string, parts: RequestParts): AxiosRequestConfig {
  return {
    method,
    url: route.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(parts.path?.[name] ?? '')
    ),
    params: parts.query,
    data: parts.body,
    signal: parts.signal,
    timeout: parts.timeoutMs,
    headers: {
      ...(parts.idempotencyKey && { 'Idempotency-Key': parts.idempotencyKey }),
      ...(parts.token && { Authorization: `Bearer ${parts.token}` }),
    },
  };
}

/** Calls a route of openapi.json. Rejects with ApiError. */
export function sendRequest<M extends Method, P extends PathWith<M>>(
  method: M,
  route: P,
  parts: ParametersOf<paths[P][M]> & BodyOf<paths[P][M]> & RequestOptions
): Promise<ResultOf<paths[P][M]>> {
  return execute(buildConfig(method, route, parts as RequestParts));
}

export interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Posts `file` as the multipart part "file". Rejects with ApiError. */
export async function sendUpload<P extends PathWith<'post'>>(
  route: P,
  file: SourceFile,
  parts: ParametersOf<paths[P]['post']> & UploadOptions
): Promise<ResultOf<paths[P]['post']>> {
  const { signal, onProgress } = parts as UploadOptions;
  const transport = await getAdapters().files.prepareUpload(file);
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();
  const config = buildConfig('post', route, {
    ...(parts as RequestParts),
    signal: controller.signal,
    timeoutMs: 0,
  });
  try {
    return await execute({
      ...config,
      ...transport,
      // Without this header, axios labels a React Native form as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(progress ?? 0);
      },
    });
  } catch (error) {
    throw isCancel(error) && !signal?.aborted ? ApiError.createUnreachable() : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
