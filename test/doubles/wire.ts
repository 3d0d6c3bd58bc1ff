import { once } from 'node:events';
import { createServer, request } from 'node:http';

/** A loopback relay to a server. `fault(route)` can lose a request or its reply, or answer in the server's place. */
export async function openWire(targetUrl) {
  const server = createServer((incoming, outgoing) => {
    const route = `${incoming.method} ${incoming.url.split('?')[0]}`;
    const fault = wire.fault(route);
    wire.routes.push(route);
    if (fault === 'loseRequest') return outgoing.destroy();
    if (fault === 'silence') return undefined;
    if (fault === 'captivePortal') return outgoing.end('<html>Welcome to the hotel</html>');
    const { method, headers } = incoming;
    const forwarded = request(new URL(incoming.url, targetUrl), { method, headers }, (reply) => {
      if (fault === 'loseReply') reply.resume().on('end', () => outgoing.destroy());
      else reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
    });
    return incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const wire = {
    url: `http://127.0.0.1:${server.address().port}`,
    routes: [],
    fault: (_route) => undefined,
    cut: () => (wire.fault = () => 'loseRequest'),
    mend: () => (wire.fault = () => undefined),
    close: () => server.close().closeAllConnections(),
  };
  return wire;
}
