import { Child } from './child';
import type { HandOver, Request } from './messages';
import type { Tasks } from './tasks';

export interface PoolOptions {
  size: number;
  memoryMb: number;
  /** Each process ends after one task, which is the only way to get a WebAssembly decoder's memory back. */
  singleUse?: boolean;
}

export interface RunOptions {
  signal?: AbortSignal;
  /** Lower goes first. A page's later steps keep its rank, so it is finished before newer pages are begun. */
  rank?: number;
  /** Too short a task to be worth starting one more process for. */
  brief?: boolean;
  onHandOver?: (handOver: HandOver) => void;
}

interface Job {
  request: Request;
  rank: number;
  brief: boolean;
  onHandOver?: RunOptions['onHandOver'];
  child?: Child;
  resolve(value: unknown): void;
  reject(reason: unknown): void;
}

/** Child processes, started when first needed, kept warm, and replaced when they die or are killed. */
export class Pool {
  private readonly children = new Set<Child>();
  private readonly busy = new Set<Child>();
  private waiting: Job[] = [];
  private closed = false;
  private warmUp?: () => Request;

  constructor(private readonly options: PoolOptions) {}

  get size(): number {
    return this.options.size;
  }

  /** Aborting takes the task out of the queue, or kills the process that has it. */
  async run<Name extends keyof Tasks>(
    task: Name,
    args: Parameters<Tasks[Name]>,
    { signal, rank = 0, brief = false, onHandOver }: RunOptions = {},
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    signal?.throwIfAborted();
    if (this.closed) throw closedError();
    let abort = () => {};
    const done = new Promise((resolve, reject) => {
      const job: Job = { request: { task, args }, rank, brief, onHandOver, resolve, reject };
      abort = () => {
        this.waiting = this.waiting.filter((other) => other !== job);
        job.child?.kill(signal?.reason);
        reject(signal?.reason);
      };
      this.waiting.splice(this.waiting.findLastIndex((other) => other.rank <= rank) + 1, 0, job);
    });
    signal?.addEventListener('abort', abort);
    this.dispatch();
    return (await done.finally(() => signal?.removeEventListener('abort', abort))) as Awaited<ReturnType<Tasks[Name]>>;
  }

  /** Starts every process with this task, and from now on does the same for each that takes a dead one's place. */
  async keepWarm<Name extends keyof Tasks>(task: Name, args: () => Parameters<Tasks[Name]>): Promise<void> {
    await Promise.all(Array.from({ length: this.size }, () => this.run(task, args())));
    this.warmUp = () => ({ task, args: args() });
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const job of this.waiting.splice(0)) job.reject(closedError());
    for (const child of this.children) child.kill(closedError());
    await Promise.all([...this.children].map((child) => child.ended));
  }

  private dispatch(): void {
    for (const job of [...this.waiting]) {
      const idle = [...this.children].find((one) => one.alive && !this.busy.has(one));
      const child = idle ?? (job.brief && this.children.size > 0 ? undefined : this.startChild());
      if (!child) continue;
      this.waiting.splice(this.waiting.indexOf(job), 1);
      void this.work(child, job);
    }
  }

  private startChild(): Child | undefined {
    if (this.children.size >= this.size) return undefined;
    const child = new Child(this.options.memoryMb);
    this.children.add(child);
    void child.ended.then(() => {
      this.children.delete(child);
      // One that never answered may never do so, and replacing it unasked would go on for ever.
      if (child.hasAnswered && !this.closed) this.replace();
      this.dispatch();
    });
    return child;
  }

  private replace(): void {
    const child = this.warmUp && this.startChild();
    if (child && this.warmUp)
      void this.work(child, { request: this.warmUp(), rank: 0, brief: false, resolve() {}, reject() {} });
  }

  private async work(child: Child, job: Job): Promise<void> {
    this.busy.add(child);
    job.child = child;
    await child.ask(job.request, job.onHandOver).then(job.resolve, job.reject);
    job.child = undefined;
    if (this.options.singleUse) child.kill();
    // The caller's next step gets into the queue first, and so ahead of newer pages.
    setImmediate(() => {
      this.busy.delete(child);
      this.dispatch();
    });
  }
}

const closedError = () => new Error('The reader was closed.');
