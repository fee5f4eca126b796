import { addressOf } from '@moto/contract/address-of';
import { MINUTE, SECOND } from '@moto/contract/policy';
import type { ProblemBody } from '@moto/contract/problems';
import type { RequestOf, ResponseOf, Route } from '@moto/contract/routes';
import { nanoid } from '@reduxjs/toolkit';
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';
import type { ImageSource } from 'expo-image';
import { serverUrl } from '@/environment/server';
import { store } from '@/store/store';
import { ApiError } from './errors';
import { revalidateWithETags } from './etags';
import { formPart, saveFile, type PickedFile } from './files';
import { endSession, expiredSession } from './session';

export interface CallOptions {
  /** Give one to make a request repeatable across restarts. Otherwise each call has its own. */
  idempotencyKey?: string;
  /** For a route that takes an upload. */
  file?: PickedFile;
  signal?: AbortSignal;
  /** For a session other than the current one. */
  token?: string;
}

export type Call<Key extends Route> = RequestOf<Key> & CallOptions;
type CallArguments<Key extends Route> = object extends RequestOf<Key> ? [call?: Call<Key>] : [call: Call<Key>];
type AnyCall = CallOptions & { params?: Record<string, unknown>; query?: unknown; body?: unknown };

export const http = create({ baseURL: serverUrl, timeout: 10 * SECOND });
axiosRetry(http, {
  retries: 2,
  shouldResetTimeout: true,
  retryCondition: (error) => (error.response ? isProxyFailure(error.response) : !isCancel(error)),
  retryDelay: (attempt) => attempt * 300,
});
revalidateWithETags(http);

const currentToken = (): string | null => store.getState().session.token;
const bearer = (token: string | null): Record<string, string> => (token ? { Authorization: `Bearer ${token}` } : {});

/** A proxy in front of a stopped server answers with a page of its own, which counts as no answer. */
function problemIn(data: unknown): ProblemBody | undefined {
  try {
    const body: unknown = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return body && typeof body === 'object' && 'code' in body ? (body as ProblemBody) : undefined;
  } catch {
    return undefined;
  }
}

function isProxyFailure({ status, data }: AxiosResponse): boolean {
  return [502, 503, 504].includes(status) && !problemIn(data);
}

async function multipart(file: PickedFile): Promise<AxiosRequestConfig> {
  const data = new FormData();
  data.append('file', await formPart(file), file.name);
  return { data, timeout: 2 * MINUTE };
}

async function request(route: Route, call: AnyCall = {}, config: AxiosRequestConfig = {}): Promise<unknown> {
  const { method, path } = addressOf(route, call.params);
  const token = call.token ?? currentToken();
  try {
    const response = await http.request<unknown>({
      method,
      url: path,
      params: call.query,
      data: call.body,
      signal: call.signal,
      headers: {
        ...bearer(token),
        ...(method === 'POST' && { 'Idempotency-Key': call.idempotencyKey ?? nanoid() }),
        // Left alone, axios would label an empty POST as a form.
        ...(call.file ? { 'Content-Type': 'multipart/form-data' } : !call.body && { 'Content-Type': false }),
      },
      ...(call.file && (await multipart(call.file))),
      ...config,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError<unknown>(error)) throw error;
    if (error.response?.status === 401 && token && token === currentToken()) {
      expiredSession.set('idle');
      void endSession();
    }
    throw new ApiError(problemIn(error.response?.data));
  }
}

/** `api('POST /orders/:id/accept', { params: { id }, body })`. Rejects with an `ApiError`. */
export function api<Key extends Route>(route: Key, ...[call]: CallArguments<Key>): Promise<ResponseOf<Key>> {
  return request(route, call) as Promise<ResponseOf<Key>>;
}

/** Fetches a route's answer as a file: a download on the web, the share sheet on a phone. */
export async function download<Key extends Route>(
  fileName: string,
  route: Key,
  ...[call]: CallArguments<Key>
): Promise<void> {
  const bytes = await request(route, call, { responseType: 'arraybuffer', timeout: MINUTE });
  await saveFile(fileName, new Uint8Array(bytes as ArrayBuffer));
}

export function authorisedImage(path: string): ImageSource {
  return { uri: serverUrl + path, headers: bearer(currentToken()) };
}
