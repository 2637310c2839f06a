import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { drawSampleNotice } from '@otayori/reader/typeset/sample-notice';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { newFamily } from '../people';
import { otayori, ROOT } from './command';
import { newServer } from './servers';

/** `TEST_NODES` names further `node` programs to try, separated as in PATH. */
const NODES = [process.execPath, ...(process.env.TEST_NODES?.split(delimiter) ?? [])];

async function npm(cwd: string, ...args: string[]): Promise<string> {
  // As typed at a prompt: `npm run` passes its own project's settings down.
  const typed = Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD$|NODE_ENV$|VITEST|TEST$)/.test(name));
  const env = { ...Object.fromEntries(typed), ONNXRUNTIME_NODE_INSTALL: 'skip' };
  return (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

async function expectWorking(program: string): Promise<void> {
  const photo = await drawSampleNotice({ language: 'ja', today: '2026-05-11' });
  const file = join(scratchFolder(), 'notice.jpg');
  await writeFile(file, photo);
  for (const node of NODES) {
    const settings = { PATH: `${dirname(node)}${delimiter}${process.env.PATH}` };
    const read = JSON.parse(await otayori(['read', file], settings, [program]));
    expect(read.items.length).toBeGreaterThan(1);

    const server = await (await newServer(settings, [program, 'serve'])).start();
    expect(await (await fetch(`${server.url}/join`)).text()).toMatch(/<script src="\/_expo\//);
    expect(await (await newFamily(server)).addNotice(photo)).toMatchObject({ status: 'ready', title: read.title });
    expect(await server.end('SIGTERM')).toBe(0);
  }
}

test('a signal to npm alone stops the server that "npm start" began', async () => {
  const server = await (await newServer({ HOME: process.env.HOME }, ['npm', '--prefix', ROOT, 'start'])).start();

  await server.end('SIGTERM');

  await expect.poll(() => server.output, { timeout: 30_000 }).toContain('"msg":"stopping"');
});

test('installed from a tarball, the command reads and serves', async () => {
  const folder = scratchFolder();
  const tarball = (await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)).trim();
  await npm(folder, 'install', '--global', '--prefix', folder, '--no-audit', `./${tarball}`);

  await expectWorking(join(folder, 'bin/otayori'));
});

test('installed from a git address, the last commit reads and serves', async () => {
  const folder = scratchFolder();
  await npm(folder, 'install', '--prefix', folder, '--no-audit', `git+${pathToFileURL(ROOT)}`);

  await expectWorking(join(folder, 'node_modules/.bin/otayori'));
});
