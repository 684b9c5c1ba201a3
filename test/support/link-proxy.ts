import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_ADDRESS } from '../../dev/stack/stack';
import { stack } from './stack';

/**
 * An HTTP proxy between one browser context and the stack, which simulates a phone's network link.
 * The app's own files are always served, because a phone has its bundle installed.
 */
export class LinkProxy {
  readonly #server = createServer((incoming, response) => this.#forwardRequest(incoming, response));
  /** The backend responses in progress. Data for any other response is discarded. */
  readonly #openResponses = new Set<ServerResponse>();
  readonly #queuedTransfers: (() => void)[] = [];
  readonly #firestoreChunks: Buffer[] = [];
  #state: 'open' | 'disconnected' | 'stalled' = 'open';

  async listen(): Promise<void> {
    await once(this.#server.listen(0, LOOPBACK_ADDRESS), 'listening');
  }

  async close(): Promise<void> {
    this.#server.close().closeAllConnections();
    await once(this.#server, 'close');
  }

  /** The `proxy` option for a browser context. */
  get proxy(): { server: string } {
    const { port } = this.#server.address() as AddressInfo;
    return { server: `http://${LOOPBACK_ADDRESS}:${port}` };
  }

  /** Resets open connections and refuses new ones until `restore`. */
  disconnect(): void {
    this.#state = 'disconnected';
    this.#openResponses.forEach((response) => response.destroy());
    this.#openResponses.clear();
  }

  /** Holds requests and responses, without any error, until `restore` delivers them. */
  stall(): void {
    this.#state = 'stalled';
  }

  /** Silently discards all further data on open connections. New connections are unaffected. */
  dropOpenConnections(): void {
    this.#openResponses.clear();
  }

  restore(): void {
    this.#state = 'open';
    this.#queuedTransfers.splice(0).forEach((transfer) => transfer());
  }

  /** The number of documents that Firestore has sent over this link. */
  countDocumentReads(): number {
    return Buffer.concat(this.#firestoreChunks).toString().split('"documentChange"').length - 1;
  }

  #forwardRequest(incoming: IncomingMessage, response: ServerResponse): void {
    const url = new URL(incoming.url ?? '/', 'http://invalid');
    const port = Number(url.port);
    const isStackRequest = url.hostname === stack.host && Object.values(stack.ports).includes(port);
    const isAppRequest = port === stack.ports.app;
    if (!isStackRequest || (this.#state === 'disconnected' && !isAppRequest)) {
      response.destroy();
      return;
    }

    if (!isAppRequest) this.#openResponses.add(response);
    const relay = (transfer: () => void): void =>
      isAppRequest ? transfer() : this.#relayTransfer(response, transfer);
    const upstream = request(url, {
      method: incoming.method,
      headers: incoming.headers,
      agent: false,
    });
    upstream.on('response', (upstreamResponse) => {
      relay(() => response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers));
      upstreamResponse.on('data', (chunk: Buffer) => {
        if (port === stack.ports.firestore) this.#firestoreChunks.push(chunk);
        relay(() => response.write(chunk));
      });
      upstreamResponse.on('end', () => relay(() => response.end()));
    });
    upstream.on('error', () => relay(() => response.destroy()));
    response.on('close', () => {
      this.#openResponses.delete(response);
      upstream.destroy();
    });
    relay(() => incoming.pipe(upstream));
  }

  #relayTransfer(response: ServerResponse, transfer: () => void): void {
    if (!this.#openResponses.has(response)) return;
    if (this.#state === 'open') transfer();
    else this.#queuedTransfers.push(() => this.#relayTransfer(response, transfer));
  }
}
