import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { chromiumPath } from '../e2e/support/chromium';
import { LACKS_MODEL } from '../reader/test/models';
import { ROOT } from './freshness';

// `npm test`: every quick suite. What this machine cannot run is named and skipped, except in CI, where it fails.

interface Suite {
  name: string;
  command: string;
  env?: Record<string, string>;
  lacks?: string | false;
}

const lacksBrowser = !chromiumPath() && 'Chromium (on PATH, or named by CHROMIUM)';
const lacksModel = LACKS_MODEL && 'the PP-OCR model (in the folder that OTAYORI_MODELS names)';
const browser = (engine: string): Suite['env'] => ({
  OTAYORI_OCR: engine,
  OTAYORI_WEB_DIR: join(ROOT, 'server/dist/web'),
});

const SUITES: Suite[] = [
  { name: 'build', command: 'npm run --silent build' },
  { name: 'core, reader, server and sync', command: 'vitest run' },
  { name: 'push and reader against mocks', command: 'npm run --silent test:mocks' },
  { name: 'phone screens', command: 'npm test --silent --workspace app' },
  {
    name: 'browser, with PP-OCR',
    command: 'npm run --silent test:browser',
    env: browser('ppocr'),
    lacks: lacksBrowser || lacksModel,
  },
  {
    name: 'browser, with the built-in engine',
    command: 'npm run --silent test:browser -- --grep @each-engine',
    env: browser('tesseract'),
    lacks: lacksBrowser,
  },
];

function run({ name, command, env, lacks }: Suite): { failed: boolean; line: string } {
  if (lacks) return { failed: Boolean(process.env.CI), line: `skipped  ${name}: needs ${lacks}` };
  console.log(`\n== ${name}`);
  const started = performance.now();
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', cwd: ROOT, env: { ...process.env, ...env } });
  const seconds = Math.round((performance.now() - started) / 1000);
  return { failed: status !== 0, line: `${status === 0 ? 'passed' : 'FAILED'}   ${name} (${seconds} s)` };
}

const results = SUITES.map(run);
console.log(`\n${results.map(({ line }) => line).join('\n')}`);
process.exitCode = Number(results.some(({ failed }) => failed));
