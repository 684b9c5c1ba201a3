import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { ServiceName, Stack } from '../stack/stack';

export interface Closeable {
  close(): Promise<void>;
}

/** Serves `handler` on the port of `service`. Closing also ends open connections. */
export async function startHttpServer(
  stack: Stack,
  service: ServiceName,
  handler: RequestListener,
): Promise<Closeable> {
  const server = createServer(handler).listen(stack.ports[service], stack.bindAddress);
  await once(server, 'listening');
  return {
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
