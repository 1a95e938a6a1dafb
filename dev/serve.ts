import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv, { type Options } from 'sirv';

/** Serves a folder on this machine, with range requests. Port 0 takes a free one. */
export async function serve(folder: string, port: number, options?: Options) {
  const server = createServer(sirv(folder, { etag: true, ...options })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
