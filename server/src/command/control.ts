import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sha256 } from '../backup/archive';
import { OperatorError } from '../operator-error';
import { type OperatorServices, TASKS, type Task } from './tasks';

// Only one process can open the embedded database, so commands ask the running server. It listens for them on a
// loopback port of its own, and obeys whoever can read the token in the data folder.

const controlFile = (dataDir: string): string => join(dataDir, 'control.json');
const digest = (text = ''): string => sha256(Buffer.from(text));

export async function openControl(services: OperatorServices): Promise<{ close(): Promise<void> }> {
  const { settings, log } = services;
  const token = randomBytes(32).toString('hex');
  const server = createServer((request, response) => {
    const [, task = '', argument = ''] = request.url?.split('/') ?? [];
    if (digest(request.headers.authorization) !== digest(token) || !Object.hasOwn(TASKS, task)) {
      return void response.writeHead(403).end();
    }
    pipeline(TASKS[task as Task](services, argument), response).catch((err) =>
      log.error({ err, task }, 'a command failed'),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(controlFile(settings.dataDir), JSON.stringify({ port, token }), { mode: 0o600 }).catch((err) =>
    log.warn({ err }, 'commands cannot reach this server'),
  );
  return {
    async close() {
      server.close().closeAllConnections();
      await rm(controlFile(settings.dataDir), { force: true });
    },
  };
}

export async function* askServer(dataDir: string, task: Task, argument: string): AsyncIterable<Uint8Array> {
  try {
    const { port, token } = JSON.parse(await readFile(controlFile(dataDir), 'utf8'));
    const request = get({ host: '127.0.0.1', port, path: `/${task}/${argument}`, headers: { authorization: token } });
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    if (response.statusCode !== 200) throw new Error(`status ${response.statusCode}`);
    yield* response;
  } catch (error) {
    const reason = (error as Error).message;
    throw new OperatorError(
      `The server that is using ${dataDir} did not finish this (${reason}). See its log, or try again.`,
    );
  }
}
