import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

// Jest and Playwright load this file too, so it imports nothing of the server and uses no `import.meta`.

export interface SpawnOptions {
  /** Settings, such as `OTAYORI_ADS`, `OTAYORI_WEB_DIR` or `PORT` (by default a free one). */
  env?: Record<string, string | undefined>;
  /** The instant from which the clock runs. */
  now?: string;
  /** Real OCR and extraction. Otherwise see stand-in-reader.ts. */
  realReader?: boolean;
}

export interface SpawnedServer {
  url: string;
  now(): Promise<number>;
  moveClock(ms: number): Promise<void>;
  setClock(instant: string): Promise<void>;
  /** Runs the scheduled tasks now: those named, or reminders and the purge. */
  runSchedules(...names: string[]): Promise<void>;
  /** Resolves when no job is waiting or under way. */
  settled(): Promise<void>;
  logs(): Promise<string[]>;
  /** Runs SQL on its database, and gives the rows. */
  query(statement: string): Promise<unknown[]>;
  stop(): Promise<void>;
}

const ENTRY = 'server/test/server-process.ts';

/** `startTestServer` in a process of its own. With `OTAYORI_DATA_DIR` in `env`, a second one finds the first one's data. */
export async function spawnServer(options: SpawnOptions = {}): Promise<SpawnedServer> {
  let root = process.cwd();
  while (!existsSync(join(root, ENTRY)) && root !== dirname(root)) root = dirname(root);
  const child = fork(join(root, ENTRY), [JSON.stringify(options)], { cwd: root, execArgv: ['--import', 'tsx'] });

  const answers = new Map<number, { resolve(value: never): void; reject(error: Error): void }>();
  const nextAnswer = <Value>() =>
    new Promise<Value>((resolve, reject) => answers.set(answers.size, { resolve, reject }));
  child.on('message', ({ id, value, error }: { id: number; value: never; error?: string }) =>
    error ? answers.get(id)?.reject(new Error(error)) : answers.get(id)?.resolve(value),
  );
  const ended = new Promise<void>((resolve) =>
    child.once('exit', () => {
      for (const { reject } of answers.values()) reject(new Error('The test server ended'));
      resolve();
    }),
  );
  const remote =
    <Value>(method: string) =>
    (...args: unknown[]): Promise<Value> => {
      child.send({ id: answers.size, method, args });
      return nextAnswer();
    };

  return {
    url: await nextAnswer(),
    now: remote('now'),
    moveClock: remote('moveClock'),
    setClock: remote('setClock'),
    runSchedules: remote('runSchedules'),
    settled: remote('settled'),
    logs: remote('logs'),
    query: remote('query'),
    stop() {
      if (child.connected) child.disconnect();
      return ended;
    },
  };
}
