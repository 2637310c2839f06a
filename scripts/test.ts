import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { chromiumPath } from '../e2e/support/chromium';
import { LACKS_MODEL } from '../reader/test/models';
import { onPath } from '../server/test/needs';
import { ROOT } from './freshness';

// `npm test [-- --all]`: every quick suite, and with `--all` the rest of what CI checks.
// What this machine cannot run is named and skipped, except in CI, where it fails.

interface Suite {
  name: string;
  command: string;
  env?: Record<string, string>;
  lacks?: string | false;
  onlyWithAll?: true;
}

const LOGS = join(ROOT, 'test-results');

const lacksBrowser = !chromiumPath() && 'Chromium (on PATH, or named by CHROMIUM)';
const lacksModel = LACKS_MODEL && 'the PP-OCR model (in the folder that OTAYORI_MODELS names)';
const BROWSER = 'npm run build && npm run test:browser -- --workers=50%';
const browserWith = (engine: string): Suite['env'] => ({
  OTAYORI_OCR: engine,
  OTAYORI_WEB_DIR: join(ROOT, 'server/dist/web'),
  E2E_RESULTS: join(LOGS, engine),
});

/** Two at a time, each on half the cores, so that none is idle while a suite starts, waits or ends. Longest first. */
const PARALLEL_SUITES: Suite[] = [
  { name: 'browser, with PP-OCR', command: BROWSER, env: browserWith('ppocr'), lacks: lacksBrowser || lacksModel },
  { name: 'core, reader, server and sync', command: 'vitest run --maxWorkers=50%' },
  { name: 'phone screens', command: 'npm test --workspace app -- --maxWorkers=50%' },
  { name: 'the API on PostgreSQL', command: 'npm run test:postgres -- --maxWorkers=50%', onlyWithAll: true },
  {
    name: 'browser, with the built-in engine',
    command: `${BROWSER} --grep @each-engine`,
    env: browserWith('tesseract'),
    lacks: lacksBrowser,
  },
  // Last, because packing replaces the built command, which the server's tests run.
  { name: 'the installed tarball', command: 'npm run test:install', onlyWithAll: true },
];

/** One after another, beside those. */
const SMALL_SUITES: Suite[] = [
  { name: 'lint', command: 'npm run lint', onlyWithAll: true },
  {
    name: 'lint of the Python',
    command: 'ruff check --no-cache . && ruff format --no-cache --check reader/training/*.py',
    lacks: !onPath('ruff') && 'ruff',
    onlyWithAll: true,
  },
  { name: 'push and reader against mocks', command: 'npm run test:mocks' },
  { name: 'types', command: 'npm run types', onlyWithAll: true },
  { name: 'phone projects and bundles', command: 'npm run check:phones --workspace app', onlyWithAll: true },
];

/** Its output goes to a file and is printed at its end, so that it is not mixed with another suite's. */
async function run({ name, command, env, lacks }: Suite): Promise<{ failed: boolean; line: string }> {
  if (lacks) return { failed: Boolean(process.env.CI), line: `skipped  ${name}: needs ${lacks}` };
  console.log(`started  ${name}`);
  const started = performance.now();
  const log = join(LOGS, `${name.replace(/\W+/g, '-')}.log`);
  const output = openSync(log, 'w');
  const child = spawn(command, {
    shell: true,
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
  });
  closeSync(output);
  const [status] = await once(child, 'exit');
  const line = `${status === 0 ? 'passed' : 'FAILED'}   ${name} (${Math.round((performance.now() - started) / 1000)} s)`;
  console.log(`\n== ${name}\n${readFileSync(log)}\n${line}`);
  return { failed: status !== 0, line };
}

const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values;
const runAll = (suites: Suite[], atOnce: number) =>
  pLimit(atOnce).map(
    suites.filter(({ onlyWithAll }) => all || !onlyWithAll),
    run,
  );

mkdirSync(LOGS, { recursive: true });
const results = (await Promise.all([runAll(PARALLEL_SUITES, 2), runAll(SMALL_SUITES, 1)])).flat();
console.log(`\n${results.map(({ line }) => line).join('\n')}`);
process.exitCode = Number(results.some(({ failed }) => failed));
