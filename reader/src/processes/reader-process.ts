import { Worker } from 'node:worker_threads';
import { Refusal } from '../refusal';
import { type Answer, type HandOver, OUT_OF_MEMORY, type Reply, type Request } from './messages';
import { createTasks, type Tasks } from './tasks';

const BLOATED = 0.65;

// The watch runs on a thread of its own, since a decoder that is stuck never returns to the event loop.
const WATCH = `
  const { parent, cap } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGKILL');
    if (process.memoryUsage.rss() > cap) process.kill(process.pid, '${OUT_OF_MEMORY}');
  }, 100);`;
const workerData = { parent: process.ppid, cap: Number(process.argv[2]) * 2 ** 20 };
new Worker(WATCH, { eval: true, execArgv: [], workerData }).unref();

// Ctrl-C and service managers signal the whole group, and the parent may want to finish its readings first.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

// A long message leaves only while the event loop turns, so the task waits until it has.
const send = (message: Reply | HandOver) => new Promise<void>((sent) => process.send?.(message, () => sent()));
const tasks = createTasks((survey) => send({ survey })) as Record<
  keyof Tasks,
  (...args: unknown[]) => Promise<unknown>
>;

async function answer({ task, args }: Request): Promise<Answer> {
  try {
    return { value: await tasks[task](...args) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
  }
}

process.on('message', async (request: Request) => {
  await send({ ...(await answer(request)), bloated: process.memoryUsage.rss() > workerData.cap * BLOATED });
});
