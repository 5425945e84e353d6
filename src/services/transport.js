import { io } from 'socket.io-client';

/** How the app reaches the API at `baseUrl`. */
export function createTransport(baseUrl) {
  return {
    baseUrl,
    httpAdapter: 'xhr',
    createSocket: options => io(baseUrl, options),
  };
}
