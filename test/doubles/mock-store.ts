import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY_MS } from '@catkin/core/time/instants';

/** Not 30 days, so that tests can tell the store's own expiry. */
export const MONTH_MS = 31 * DAY_MS;

/** A store's server on loopback. A subclass's `answer(request)` gives `[status, body]`. */
export class MockStore {
  /** The path of every request. */
  asked = [];
  /** Given a request and the way to answer it properly, returns the answer to send instead. */
  interfere = null;

  constructor(clock) {
    this.clock = clock;
  }

  async start() {
    this.server = createServer(async (request, response) => {
      this.asked.push(request.url);
      const answer = () => this.answer(request);
      const [status, body] = await (this.interfere ? this.interfere(request, answer) : answer());
      response.writeHead(status).end(typeof body === 'object' ? JSON.stringify(body) : body);
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
    return this;
  }

  goDown(status = 503, body = 'Service Unavailable') {
    this.interfere = () => [status, body];
  }

  comeBack() {
    this.interfere = null;
  }

  async stop() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }
}
