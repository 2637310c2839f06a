import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A phone's own way to the server. Playwright's offline mode spares service workers and open streams; this does not. */
export async function networkTo(server) {
  const sockets = new Set();
  let cut = false;
  const relay = createServer((near) => {
    if (cut) return near.destroy();
    const far = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  relay.unref();
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    async airplaneMode(context, on) {
      cut = on;
      if (on) for (const socket of sockets) socket.destroy();
      await context.setOffline(on);
    },
  };
}
