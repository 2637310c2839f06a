import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fixture } from '../../test/photograph';
import { Pool } from './pool';

const TEXT = Buffer.from('明日は遠足です。');
const LONG_TEXT = Buffer.from('遠足のお知らせ\n'.repeat(1900));

function openPool(options = {}) {
  const pool = new Pool({ size: 1, memoryMb: 1000, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

const pidsOf = (args) => String(spawnSync('pgrep', args).stdout).split('\n').filter(Boolean).map(Number);
const childrenOf = (parent) => pidsOf(['-P', String(parent), '-f', 'reader-process']);
const isRunning = (pid) => /^[^Z]/.test(String(spawnSync('ps', ['-o', 'stat=', '-p', String(pid)]).stdout).trim());

test('a process stays warm, and a refusal crosses over with its code', async () => {
  const pool = openPool();
  await pool.run('admit', [TEXT]);
  const before = childrenOf(process.pid);
  await expect(pool.run('admit', [fixture('awkward/refused/password.pdf')])).rejects.toMatchObject({
    name: 'Refusal',
    code: 'PDF_PASSWORD',
  });
  expect(childrenOf(process.pid)).toEqual(before);
});

test.each(['aborted', 'killed'])(
  'a process that is %s in mid-task fails that task alone, and is replaced',
  async (fate) => {
    const pool = openPool();
    await pool.run('admit', [TEXT]);
    const [pid] = childrenOf(process.pid);
    await new Promise(setImmediate);
    const deadline = new AbortController();
    const [doomed, next] = [pool.run('drawText', [LONG_TEXT], { signal: deadline.signal }), pool.run('admit', [TEXT])];
    if (fate === 'aborted') deadline.abort(new Error('too late'));
    else process.kill(pid, 'SIGKILL');
    await expect(doomed).rejects.toThrow(fate === 'aborted' ? 'too late' : /ended unexpectedly/);
    expect(await next).toMatchObject({ mime: 'text/plain' });
    expect(isRunning(pid)).toBe(false);
  },
);

test('a page that was begun earlier goes first, and one that is given up leaves the queue', async () => {
  const pool = openPool();
  const order = [];
  const queued = new AbortController();
  const run = (rank, signal?) =>
    pool.run('admit', [TEXT], { rank, signal }).then(
      () => order.push(rank),
      () => {},
    );
  const all = [run(5), run(9), run(3, queued.signal), run(1)];
  queued.abort();
  await Promise.all(all);
  expect(order).toEqual([5, 1, 9]);
});

test('a file that drives a process past its memory cap is refused', async () => {
  await expect(openPool({ memoryMb: 20 }).run('drawText', [LONG_TEXT])).rejects.toMatchObject({
    code: 'FILE_TOO_LARGE',
    message: expect.stringContaining('20 MB'),
  });
});

test('no process outlives a parent that is killed', async () => {
  const script = `const { Pool } = await import(${JSON.stringify(new URL('./pool.ts', import.meta.url))});
    await new Pool({ size: 1, memoryMb: 1000 }).run('admit', [Buffer.from('text')]); console.log('ready');`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  await once(parent.stdout, 'data');
  const orphans = childrenOf(parent.pid);
  parent.kill('SIGKILL');
  expect(orphans).toHaveLength(1);
  await vi.waitFor(() => expect(orphans.filter(isRunning)).toEqual([]), 20_000);
});
