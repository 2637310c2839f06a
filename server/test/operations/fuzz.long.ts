import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { needs, onPath } from '../needs';
import { ROOT } from './command';

test('schemathesis finds no request that the API answers with a 500', (context) => {
  needs(context, process.env.SCHEMATHESIS ?? onPath('schemathesis'), 'schemathesis');

  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'test:fuzz'], { cwd: ROOT, encoding: 'utf8' });

  expect(status, stdout).toBe(0);
});
