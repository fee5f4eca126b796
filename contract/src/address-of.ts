import type { RouteKey } from './route';

/** The method and path of a route, with its `:params` filled in. */
export function addressOf(key: RouteKey, params: Record<string, unknown> = {}): { method: string; path: string } {
  const [method = '', pattern = ''] = key.split(' ');
  return { method, path: pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name]))) };
}
