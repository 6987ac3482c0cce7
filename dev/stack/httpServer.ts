import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Listens on loopback. With `port` 0, the operating system chooses a free port. */
export async function startHttpServer(listener: RequestListener, port = 0): Promise<RunningServer> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: formatLoopbackUrl((server.address() as AddressInfo).port),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns a port that was free a moment ago, for a child process that needs it as a setting. */
export async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => undefined);
  await server.stop();
  return Number(new URL(server.url).port);
}
