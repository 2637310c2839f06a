import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Refusal } from '../refusal';
import { type HandOver, OUT_OF_MEMORY, type Reply, type Request } from './messages';

/** glibc's allocator is to reuse a page's bitmaps for the next page, in one heap, instead of mapping fresh memory. */
const MALLOC = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(32 << 20),
  MALLOC_TRIM_THRESHOLD_: String(128 << 20),
};

/**
 * Every core has a process of its own, so a collector's helper threads would only take time from those. A heap that
 * starts small is collected in full several times a page, and each time loses compiled code that must be made again.
 */
const COLLECTOR = ['--single-threaded-gc', '--min-semi-space-size=16', '--initial-old-space-size=128'];

function start(memoryMb: number): ChildProcess {
  const extension = extname(fileURLToPath(import.meta.url));
  const loader =
    extension === '.ts' ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];
  return fork(new URL(`./reader-process${extension}`, import.meta.url), [String(memoryMb)], {
    execArgv: [...loader, ...COLLECTOR],
    serialization: 'advanced',
    // What decoders print may quote the file, and must reach neither the logs nor the command's output.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    env: { ...process.env, ...MALLOC, ORT_DISABLE_TELEMETRY: '1', VIPS_CONCURRENCY: '1' },
  });
}

/** A process that does one task at a time. A thread would not do: ending one during inference aborts its process. */
export class Child {
  /** Settles once the process is gone. */
  readonly ended: Promise<void>;
  alive = true;
  hasAnswered = false;
  private readonly process: ChildProcess;
  private pending?: {
    resolve(value: unknown): void;
    reject(error: unknown): void;
    onHandOver?: (handOver: HandOver) => void;
  };

  constructor(memoryMb: number) {
    this.process = start(memoryMb);
    this.process.on('message', (reply: Reply | HandOver) => {
      if ('survey' in reply) return this.pending?.onHandOver?.(reply);
      this.hasAnswered = true;
      if ('value' in reply) this.pending?.resolve(reply.value);
      else if (reply.code) this.pending?.reject(new Refusal(reply.code, reply.message));
      else this.pending?.reject(Object.assign(new Error(reply.message), { stack: reply.stack }));
      if (reply.bloated) this.kill();
    });
    this.ended = new Promise((resolve) => {
      this.process.on('error', (error) => {
        this.kill(error);
        resolve();
      });
      this.process.on('exit', (status, signal) => {
        this.kill(
          signal === OUT_OF_MEMORY
            ? new Refusal(
                'FILE_TOO_LARGE',
                `This file needs more than ${memoryMb} MB of memory to open. Save a smaller copy.`,
              )
            : new Error(`A reader process ended unexpectedly (${signal ?? `status ${status}`}).`),
        );
        resolve();
      });
    });
  }

  ask(request: Request, onHandOver?: (handOver: HandOver) => void): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.pending = { resolve, reject, onHandOver };
      this.process.send(request);
    });
  }

  /** Ends the process at once. The task in hand rejects with `reason`. */
  kill(reason?: unknown): void {
    this.alive = false;
    this.pending?.reject(reason);
    this.process.kill('SIGKILL');
  }
}
