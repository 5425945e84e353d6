import { AxiosError } from 'axios';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { HttpError } from './HttpError';
import { createInMemorySocket } from './inMemorySocket';

const ROUTES_DIRECTORY = path.join(__dirname, 'routes');

/** Returns the `:name` parameters of `pattern`, or null when `request` does not match it. */
function matchRoute(pattern, request) {
  const match = request.match(
    `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  );
  return match && { ...match.groups };
}

/**
 * Stands in for the API: it stores and returns data, and has no business rules.
 * Each file in routes/ exports `createState()` and `routes`, which maps
 * 'METHOD /path/:name' to `handler({state, params, query, body})`.
 */
export function createInMemoryServer(initialState) {
  const modules = readdirSync(ROUTES_DIRECTORY).map(name =>
    require(path.join(ROUTES_DIRECTORY, name)),
  );
  const state = Object.assign(
    {},
    ...modules.map(module => module.createState()),
    initialState,
  );
  const routes = Object.assign({}, ...modules.map(module => module.routes));
  const requests = [];

  function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, query: config.params, body, token: config.token });
    const pattern =
      route in routes
        ? route
        : Object.keys(routes).find(key => matchRoute(key, route));
    if (!pattern) {
      throw new HttpError(404, {
        code: 'not_found',
        message: `No in-memory route matches ${route}.`,
      });
    }
    const params = matchRoute(pattern, route);
    return routes[pattern]({ state, params, query: config.params ?? {}, body });
  }

  async function httpAdapter(config) {
    try {
      const data = JSON.stringify(await handleRequest(config));
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const response = error.status
        ? { status: error.status, data: error.body, headers: {} }
        : undefined;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        response,
      );
    }
  }

  const socket = createInMemorySocket(state);

  return {
    state,
    requests,
    socket,
    transport: {
      baseUrl: 'http://api.test',
      httpAdapter,
      createSocket: socket.createClient,
    },

    /** Replaces the handler of `pattern`. */
    setRoute(pattern, handler) {
      routes[pattern] = handler;
    },

    /** Makes `pattern` fail, and returns a function that restores it. Status 0 is no response. */
    failRoute(pattern, status, body) {
      const handler = routes[pattern];
      routes[pattern] = () => {
        throw new HttpError(status, body);
      };
      return () => {
        routes[pattern] = handler;
      };
    },
  };
}
