import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { expireSession, selectToken } from '../store/session';
import { createOfflineError, createResponseError } from './ApiError';

const TIMEOUT_MS = 15_000;

/** Each call resolves to the response body, or rejects with an ApiError. */
export const client = axios.create({
  timeout: TIMEOUT_MS,
  // Arrays repeat their key: `type=project&type=research`.
  paramsSerializer: { indexes: null },
});

const successListeners = new Set();

/** Calls `listener('METHOD /path')` after each successful request. Returns the unsubscribe function. */
export function addSuccessListener(listener) {
  successListeners.add(listener);
  return () => {
    successListeners.delete(listener);
  };
}

function handleResponse({ config, data }) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  successListeners.forEach(listener => listener(route));
  return data;
}

/** Resolves a path that the API returned, such as an `avatarUrl`. */
export function getApiUrl(path) {
  return client.getUri({ url: path });
}

/**
 * Points `client` at the transport and the store's session. A request can
 * override the session with the `token` option; null sends no token.
 */
export function configureClient(transport, store) {
  const getToken = () => selectToken(store.getState());

  function prepareRequest(config) {
    if (!onlineManager.isOnline()) {
      throw createOfflineError();
    }
    config.token = config.token === undefined ? getToken() : config.token;
    if (config.token) {
      config.headers.Authorization = `Bearer ${config.token}`;
    }
    return config;
  }

  function handleError(error) {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    if (!error.response) {
      throw createOfflineError();
    }
    const { token } = error.config;
    // A late response to an earlier session must not end the current one.
    if (error.response.status === 401 && token && token === getToken()) {
      store.dispatch(expireSession());
    }
    throw createResponseError(error.response);
  }

  client.defaults.baseURL = transport.baseUrl;
  client.defaults.adapter = transport.httpAdapter;
  client.interceptors.request.clear();
  client.interceptors.request.use(prepareRequest);
  client.interceptors.response.clear();
  client.interceptors.response.use(handleResponse, handleError);
}
