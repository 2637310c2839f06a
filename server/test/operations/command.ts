import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '../../src/settings/settings';

// The built `otayori` command, run as an operator runs it.

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const BUILT = [process.execPath, `${ROOT}server/dist/otayori.js`];
const METRICS_TOKEN = 'a-token-for-the-scraper';

export async function buildCommand(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/build.ts', 'bundle'], { cwd: ROOT });
}

const environmentWith = (settings: Environment): Environment => ({
  PATH: process.env.PATH,
  OTAYORI_OCR: 'tesseract',
  OTAYORI_OCR_CORES: '1',
  OTAYORI_RATE_LIMITS: 'off',
  OTAYORI_METRICS_TOKEN: METRICS_TOKEN,
  ...settings,
});

/** Gives what it printed. Where it fails, the error's `stderr` and `code` say how. */
export async function otayori(
  args: string[],
  settings: Environment,
  [program = '', ...before] = BUILT,
): Promise<string> {
  return (await promisify(execFile)(program, [...before, ...args], { env: environmentWith(settings) })).stdout;
}

export const residentMb = (pid: number): number =>
  Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)])) / 1024);

/** `otayori serve` on the `PORT` of its settings. It can be started again after it has ended. */
export class ServerProcess {
  readonly url: string;
  output = '';
  #child: ChildProcess | undefined;
  #exit: Promise<unknown[]> = Promise.resolve([]);

  constructor(
    readonly settings: Environment,
    readonly command = [...BUILT, 'serve'],
  ) {
    this.url = `http://127.0.0.1:${settings.PORT}`;
  }

  get pid(): number {
    return this.#child?.pid ?? Number.NaN;
  }

  launch(): this {
    const [program = '', ...args] = this.command;
    const child = spawn(program, args, { env: environmentWith(this.settings) });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (this.output += text));
    this.#child = child;
    this.#exit = once(child, 'exit');
    return this;
  }

  async healthy(): Promise<this> {
    const isUp = (response: Response) => response.arrayBuffer().then(() => response.ok);
    while (!(await fetch(`${this.url}/api/health`).then(isUp, () => false))) {
      if (this.#child?.exitCode !== null || this.#child.signalCode)
        throw new Error(`The server ended:\n${this.output.slice(-3000)}`);
      await sleep(25);
    }
    return this;
  }

  start(): Promise<this> {
    return this.launch().healthy();
  }

  /** `name` is a metric with its labels, less the `otayori_` that all begin with. */
  async metric(name: string): Promise<number> {
    const response = await fetch(`${this.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
    const line = (await response.text()).split('\n').find((each) => each.startsWith(`otayori_${name} `));
    return Number(line?.split(' ').at(-1) ?? 0);
  }

  /** Gives the exit status, or null where the signal ended it. */
  async end(signal: NodeJS.Signals = 'SIGKILL'): Promise<unknown> {
    this.#child?.kill(signal);
    return (await this.#exit)[0];
  }
}
