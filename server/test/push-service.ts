import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';

/** A browser's push service on the loopback address, with one subscription. It decrypts what it is sent. */
export async function startPushService(onMessage = async (_text) => {}) {
  const privateKey = createECDH('prime256v1');
  const keys = { p256dh: privateKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const service = { messages: [], status: 201 };
  const server = createServer(async (request, response) => {
    const text = ece
      .decrypt(await buffer(request), { version: 'aes128gcm', privateKey, authSecret: keys.auth })
      .toString();
    service.messages.push(JSON.parse(text));
    await onMessage(text);
    response.writeHead(service.status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(service, {
    subscription: { endpoint: `http://127.0.0.1:${server.address().port}/push`, keys },
    stop: () => server.close().closeAllConnections(),
  });
}
