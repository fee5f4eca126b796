import type { AxiosInstance } from 'axios';

const ANSWERS_KEPT = 5;
const NOT_MODIFIED = 304;

/**
 * Lets the server skip an answer that has not changed, such as a menu. The answers are kept in memory, because the
 * system's HTTP cache would write their addresses, which hold coordinates, to disk.
 */
export function revalidateWithETags(http: AxiosInstance): void {
  const answers = new Map<string, { etag: string; data: unknown }>();
  const offered = new WeakMap<object, unknown>();

  http.interceptors.request.use((config) => {
    const known = config.method === 'get' ? answers.get(http.getUri(config)) : undefined;
    if (!known) return config;
    config.headers.set('If-None-Match', known.etag);
    config.validateStatus = (status) => status === 200 || status === NOT_MODIFIED;
    offered.set(config, known.data);
    return config;
  });

  http.interceptors.response.use((response) => {
    const { config, status, headers } = response;
    if (status === NOT_MODIFIED) return { ...response, data: offered.get(config) };
    if (config.method !== 'get' || config.responseType || typeof headers.etag !== 'string') return response;
    answers.set(http.getUri(config), { etag: headers.etag, data: response.data });
    for (const oldest of [...answers.keys()].slice(0, -ANSWERS_KEPT)) answers.delete(oldest);
    return response;
  });
}
