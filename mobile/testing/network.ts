// A faked server. Requests and answers are held to the contract, so a fixture cannot drift from the real API.
import { serverEvents, type ServerEvent, type ServerEventData } from '@moto/contract/events';
import { problemStatuses, type ProblemCode } from '@moto/contract/problems';
import type { RouteSpec } from '@moto/contract/route';
import { routes, type ResponseOf, type Route } from '@moto/contract/routes';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/services/api';

export interface Received {
  route: Route;
  body: any;
  query: any;
  headers: Record<string, unknown>;
}

/** A view, a refusal's code, `network` for no answer at all, or `proxy` for a proxy's own error page. */
type Answer<Key extends Route> = ResponseOf<Key> | ProblemCode | 'network' | 'proxy';
export type Answers = { [Key in Route]?: Answer<Key> | ((request: Received) => Answer<Key>) };

let socket: FakeSocket | undefined;

class FakeSocket extends EventTarget {
  readyState = 1;
  constructor() {
    super();
    // eslint-disable-next-line @typescript-eslint/no-this-alias -- the test speaks through the newest one
    socket = this;
    server.socketsOpened++;
  }
  send() {}
  close() {
    this.readyState = 3;
  }
}

export const server = {
  answers: {} as Answers,
  received: [] as Received[],
  socketsOpened: 0,
  requestsTo: (route: Route) => server.received.filter((request) => request.route === route),
  emit<Name extends ServerEvent>(event: Name, data: ServerEventData<Name>) {
    const frame = JSON.stringify({ event, data: serverEvents[event].parse(data) });
    socket!.dispatchEvent(Object.assign(new Event('message'), { data: frame }));
  },
};

function routeOf({ method = '', url }: InternalAxiosRequestConfig): Route {
  const asked = `${method.toUpperCase()} ${url}`;
  const keys = Object.keys(routes) as Route[];
  return (
    keys.find((key) => key === asked) ??
    keys.find((key) => new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(asked))!
  );
}

function checked(schema: RouteSpec['body'] | string, value: unknown, route: Route): unknown {
  const result = typeof schema === 'object' ? schema.safeParse(value) : undefined;
  // eslint-disable-next-line no-console -- a logged error fails the test, where a thrown one would be a toast
  if (result?.error) console.error(`${route} breaks the contract: ${result.error.message}`);
  return result?.data;
}

http.defaults.adapter = async (config) => {
  const route = routeOf(config);
  const spec: RouteSpec = routes[route];
  const body = checked(spec.body, typeof config.data === 'string' ? JSON.parse(config.data) : {}, route);
  const request = { route, body, query: config.params, headers: config.headers.toJSON() };
  server.received.push(request);

  const given = server.answers[route] ?? 'not_found';
  const answer = typeof given === 'function' ? given(request) : given;
  const response = { config, headers: {}, statusText: '', status: 200 };
  if (answer === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (answer === 'proxy') {
    const page = { status: 502, statusText: '', data: 'Bad Gateway', headers: {}, config };
    throw new AxiosError('Bad Gateway', undefined, config, undefined, page);
  }
  if (typeof answer !== 'string') return { ...response, data: checked(spec.response, answer, route) };
  const status = problemStatuses[answer];
  throw new AxiosError(answer, undefined, config, {}, { ...response, status, data: { code: answer, status } });
};

Object.assign(globalThis, { WebSocket: FakeSocket });
