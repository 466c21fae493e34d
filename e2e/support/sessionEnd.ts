import type { DemoServer } from './demoServer';

/** Moves the server's clock past the home school of every demo session. Call it before opening a phone. */
export function endAllSessions(server: DemoServer) {
  return server.setClock('2027-06-15T09:00:00+08:00');
}
