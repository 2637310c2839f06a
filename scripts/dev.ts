import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { askedToStop } from '../server/src/command/asked-to-stop';
import { freePort } from '../server/test/free-port';
import { ROOT } from './freshness';

// `npm run dev`: the server from its sources, restarted at each change, and Metro with fast refresh, behind one address.

const port = Number(process.env.PORT || 8787);
const address = `http://localhost:${port}`;
const [serverPort, metroPort] = await Promise.all([freePort(), freePort()]);
const targetOf = ({ url = '' }: IncomingMessage) =>
  url.startsWith('/api/') ? { host: '127.0.0.1', port: serverPort } : { host: 'localhost', port: metroPort };

const proxy = createServer((incoming, outgoing) => {
  const { method, url: path, headers } = incoming;
  const forwarded = request({ ...targetOf(incoming), method, path, headers }, (answer) => {
    outgoing.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    pipeline(answer, outgoing, () => {});
  });
  forwarded.on('error', () => {
    if (outgoing.headersSent) outgoing.destroy();
    else outgoing.writeHead(503, { refresh: '1' }).end('Starting…');
  });
  incoming.pipe(forwarded);
});
proxy.on('upgrade', (incoming, socket, head) => {
  const target = connect(targetOf(incoming));
  const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  target.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  target.write(head);
  pipeline(socket, target, socket, () => {});
});
await once(proxy.listen(port, process.env.HOST || '127.0.0.1'), 'listening');

function run(tool: string, args: string[], cwd: string, env: Record<string, string>): ChildProcess {
  const script = createRequire(join(cwd, 'package.json')).resolve(tool);
  const stdio = ['ignore', 'inherit', 'inherit'] as const;
  return spawn(process.execPath, [script, ...args], {
    cwd,
    stdio: [...stdio],
    env: { ...env, ...process.env, PORT: env.PORT },
  });
}

const children = [
  run('tsx/cli', ['watch', '--clear-screen=false', 'server/src/command/main.ts', 'serve'], ROOT, {
    PORT: String(serverPort),
    OTAYORI_PUBLIC_URL: address,
  }),
  run('expo/bin/cli', ['start', '--port', String(metroPort)], join(ROOT, 'app'), {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  }),
];

await Promise.race([askedToStop(process.ppid), ...children.map((child) => once(child, 'exit'))]);
proxy.close().closeAllConnections();
await Promise.all(children.filter((child) => child.kill()).map((child) => once(child, 'exit')));
