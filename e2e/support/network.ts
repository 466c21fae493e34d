import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyServer } from 'http-proxy-3';
import sirv from 'sirv';

/** `drop` loses the request, `lose-response` lets the server handle it first, and `error` answers 500. */
type Fault = 'drop' | 'lose-response' | 'error' | { delayMs: number };

/** One phone's link: it serves the preview, and passes everything else to the API unless told to fail. */
export async function startNetwork(apiUrl: string) {
  const servePreview = sirv('dev/dist');
  const proxy = createProxyServer({ target: apiUrl });
  const sockets = new Set<Duplex>();
  const requests: string[] = [];
  let faults: { pattern: RegExp; fault: Fault }[] = [];
  let pause: { pattern: RegExp; resumed: Promise<void> } | undefined;
  let isConnected = true;

  proxy.on('error', (_error, request) => request.socket.destroy());

  async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    if (pause?.pattern.test(requestLine)) await pause.resumed;
    const fault = isConnected
      ? faults.find(({ pattern }) => pattern.test(requestLine))?.fault
      : 'drop';
    if (fault === 'drop') return void request.socket.destroy();
    if (fault === 'error') return void response.writeHead(500).end();
    if (fault === 'lose-response') {
      const losingProxy = createProxyServer({ target: apiUrl, selfHandleResponse: true });
      return losingProxy
        .on('proxyRes', () => request.socket.destroy())
        .web(request, response, () => undefined);
    }
    if (fault) await sleep(fault.delayMs);
    proxy.web(request, response);
  }

  const server = createServer((request, response) =>
    servePreview(request, response, () => void forwardRequest(request, response))
  );
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => undefined);
    if (!isConnected) return void socket.destroy();
    sockets.add(socket);
    proxy.ws(request, socket, head);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Every API request so far, as "GET /path?query". */
    requests,
    /** Airplane mode. The app itself can still restart. */
    disconnect,
    /** Applies `fault` to the requests whose "METHOD /path" matches, until `restore`. */
    injectFault(pattern: RegExp, fault: Fault) {
      faults.push({ pattern, fault });
    },
    /** Keeps the matching requests pending until the returned function is called. */
    pauseRequests(pattern: RegExp) {
      let resumeRequests = () => {};
      pause = { pattern, resumed: new Promise((resolve) => (resumeRequests = resolve)) };
      return resumeRequests;
    },
    restore() {
      isConnected = true;
      faults = [];
    },
    close() {
      disconnect();
      server.close();
      server.closeAllConnections();
    },
  };
}
