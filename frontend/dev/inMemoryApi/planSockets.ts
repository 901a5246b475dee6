import type { OpenSocket, SocketHandlers } from '@/services/live/socket';
import type { LiveHello, LiveMessage } from '@/types/sharing';

export interface InMemorySockets {
  /** Pass it as `Services.openSocket`. */
  openSocket: OpenSocket;
  /** The first messages of the plan's open sockets. */
  getHellos(planId: string): LiveHello[];
  /** Sends `message` on every open socket of the plan. */
  broadcast(planId: string, message: LiveMessage): void;
  /** Ends the plan's sockets with no message, as a lost connection does. */
  dropSockets(planId: string): void;
}

interface Connection {
  planId: string;
  hello: LiveHello;
  handlers: SocketHandlers;
}

/** `answerHello` gives a new socket's first message. */
export function createInMemorySockets(
  answerHello: (planId: string, hello: LiveHello) => LiveMessage,
): InMemorySockets {
  const connections = new Set<Connection>();
  const getConnections = (planId: string): Connection[] =>
    [...connections].filter((connection) => connection.planId === planId);

  return {
    openSocket(url, handlers) {
      const connection: Connection = { planId: url.split('/').at(-2) ?? '', hello: {}, handlers };
      connections.add(connection);
      void Promise.resolve().then(() => connections.has(connection) && handlers.onOpen());
      return {
        send(text) {
          connection.hello = JSON.parse(text);
          handlers.onMessage(JSON.stringify(answerHello(connection.planId, connection.hello)));
        },
        close: () => void connections.delete(connection),
      };
    },
    getHellos: (planId) => getConnections(planId).map(({ hello }) => hello),
    broadcast(planId, message) {
      for (const { handlers } of getConnections(planId)) handlers.onMessage(JSON.stringify(message));
    },
    dropSockets(planId) {
      for (const { handlers } of getConnections(planId)) handlers.onClose();
    },
  };
}
