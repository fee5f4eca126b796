// The real server, filled as for the browser's tour of the screens, in place of the faked one.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { AxiosError, type AxiosAdapter } from 'axios';
import { http } from '@/services/api';
import type { Credentials } from '@/store/session';

/** A stop of e2e/screens/stops.ts. */
export interface Stop {
  screen: string;
  link: string;
  shows: string;
  /** Whether the browser does something there before it opens the sheets. */
  acts: boolean;
  opens?: (string | RegExp)[];
  browserOnly?: boolean;
}

interface Tour {
  session: Credentials;
  stops: Stop[];
}

/** Under a native preset, axios has no adapter that reaches the network. */
const adapterFor =
  (baseURL: string): AxiosAdapter =>
  async (config) => {
    const options = { method: config.method, headers: config.headers.toJSON(true) as never, agent: false };
    const [answer] = await once(request(http.getUri({ ...config, baseURL }), options).end(config.data), 'response');
    const response = { config, status: answer.statusCode, statusText: '', headers: {}, data: await text(answer) };
    if (response.status < 400) return response;
    throw new AxiosError(response.data, undefined, config, {}, response);
  };

export async function startTourServer() {
  const child = fork(require.resolve('../../e2e/screens/serve-tours.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const { url, tours } = await new Promise<{ url: string; tours: Tour[] }>((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The tours’ server ended')));
  });
  http.defaults.adapter = adapterFor(url);
  return { tours, stop: () => child.disconnect() };
}
