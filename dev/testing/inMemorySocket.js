import { EventEmitter } from 'node:events';
import { HttpError } from './HttpError';
import { socketEvents } from './routes/workspace';

const cloneJson = value => JSON.parse(JSON.stringify(value));

/** Implements the part of socket.io-client's Socket that the app uses. */
class InMemoryClient extends EventEmitter {
  connected = false;
  active = false;
  rooms = new Set();

  constructor(options, server) {
    super();
    this.options = options;
    this.server = server;
  }

  async connect() {
    this.active = true;
    ({ token: this.token } = await new Promise(this.options.auth));
    if (this.active && !this.connected) {
      this.server.acceptClient(this);
    }
  }

  disconnect() {
    this.active = false;
    this.close('io client disconnect');
  }

  close(reason) {
    if (this.connected) {
      this.connected = false;
      this.rooms.clear();
      this.emit('disconnect', reason);
    }
  }

  timeout(timeoutMs) {
    const emitWithAck = (event, payload) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(reject, timeoutMs, new Error('timed out'));
        this.server.handleEvent(this, event, cloneJson(payload)).then(ack => {
          if (ack) {
            clearTimeout(timer);
            resolve(cloneJson(ack));
          }
        });
      });
    return { emitWithAck };
  }
}

/** Stands in for the Socket.IO server: it stores each event and echoes it to the room. */
export function createInMemorySocket(state) {
  const clients = [];
  const receivedEvents = [];
  const nextFaults = new Map();
  let handshakeError;

  function acceptClient(client) {
    if (handshakeError) {
      // Socket.IO keeps retrying only when the server did not answer.
      client.active = !handshakeError.data;
      client.emit('connect_error', handshakeError);
    } else {
      client.connected = true;
      client.emit('connect');
    }
  }

  /** Emits to the room of `payload.collaborationId`, or to the member without one. */
  function broadcast(event, payload) {
    const { collaborationId } = payload;
    clients
      .filter(client => client.connected)
      .filter(client => !collaborationId || client.rooms.has(collaborationId))
      .forEach(client => client.emit(event, cloneJson(payload)));
  }

  async function handleEvent(client, event, payload) {
    await Promise.resolve();
    receivedEvents.push({ event, payload, token: client.token });
    const fault = nextFaults.get(event);
    nextFaults.delete(event);
    if (fault === 'request_lost') {
      return undefined;
    }
    if (fault instanceof HttpError) {
      return { ok: false, error: { status: fault.status, ...fault.body } };
    }
    const data = socketEvents[event]({ state, payload, client, broadcast });
    return fault === 'acknowledgement_lost' ? undefined : { ok: true, data };
  }

  return {
    receivedEvents,
    broadcast,

    createClient(options) {
      clients.push(new InMemoryClient(options, { acceptClient, handleEvent }));
      return clients.at(-1);
    },

    /** `fault` is 'request_lost', 'acknowledgement_lost' or the HttpError to answer with. */
    failNextEvent(event, fault) {
      nextFaults.set(event, fault);
    },

    /** Makes handshakes fail, and returns a function that restores them. Status 0 is no response. */
    failHandshakes(status) {
      handshakeError = { data: status ? { status } : undefined };
      return () => {
        handshakeError = undefined;
      };
    },

    /** Closes every connection with one of Socket.IO's disconnect reasons. */
    closeClients(reason) {
      clients.forEach(client => client.close(reason));
    },
  };
}
