import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fullFamily, type Holdings } from './full-family';
import { spawnServer } from './spawn-server';

// Runs schemathesis (`pip install schemathesis`; on PATH or in SCHEMATHESIS) against a server of its own.
// Usage: npm run test:fuzz [-- EXAMPLES_PER_ROUTE]

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
  'negative_data_rejection',
  'ignored_auth',
];

/** Each would shut the fuzzer out of the rest, so it gets a family of its own. */
const FINAL = ['POST /api/auth/signout', 'POST /api/family/leave', 'DELETE /api/me', 'DELETE /api/me/devices/{id}'];

/** Random ids find nothing, so a second pass gives each route a real one. */
function realIds({ ids, urls }: Holdings): string {
  const byPrefix = {
    notices: ids.notice,
    items: ids.item,
    tags: ids.tag,
    children: ids.child,
    pages: ids.page,
    ads: ids.adView,
  };
  const signed = urls.flatMap((route) => {
    const [, prefix, id, token] = /\/api\/([a-z/]+[a-z])(?:\/([\da-f-]{36}))?(?:\/full)?\?token=(.+)/.exec(route) ?? [];
    return token ? [[prefix, `token = "${token}", "path.size" = "full"${id ? `, "path.id" = "${id}"` : ''}`]] : [];
  });
  return [...Object.entries(byPrefix).map(([prefix, id]) => [prefix, `"path.id" = "${id}"`]), ...signed]
    .map(([prefix, values]) => `[[operations]]\ninclude-path-regex = "^/api/${prefix}"\nparameters = { ${values} }\n`)
    .join('\n');
}

const folder = await mkdtemp(join(tmpdir(), 'otayori-fuzz-'));
const server = await spawnServer({ env: { OTAYORI_RATE_LIMITS: 'off', OTAYORI_PUSH_HOSTS: 'push.invalid' } });

async function fuzz(selection: string[], configOf: (holdings: Holdings) => string = () => ''): Promise<void> {
  const { owner, ...holdings } = await fullFamily(server, Buffer.from('上履き'), 'たなか');
  await writeFile(join(folder, 'schemathesis.toml'), configOf(holdings));
  const options = [
    ['--checks', CHECKS.join(',')],
    ['--header', `Authorization: Bearer ${owner.token}`],
    ['--max-examples', process.argv[2] ?? '50'],
    ['--request-timeout', '30'],
    ['--suppress-health-check', 'all'],
  ];
  const command = ['run', `${server.url}/api/openapi.json`, ...options.flat(), ...selection];
  const [status] = await once(
    spawn(process.env.SCHEMATHESIS ?? 'schemathesis', command, { cwd: folder, stdio: 'inherit' }),
    'exit',
  );
  if (status !== 0) process.exitCode = 1;
  if (selection.includes('--exclude-name') && (await owner.call('GET /notices')).code) {
    throw new Error('The fuzzer shut itself out, and so tested little. Add the route that did it to FINAL.');
  }
}

try {
  // The live channel never ends its answer.
  const ordinary = [...FINAL, 'GET /api/live'].flatMap((name) => ['--exclude-name', name]);
  const singleCalls = ['--phases', 'coverage,fuzzing'];
  await fuzz([...ordinary, ...singleCalls]);
  await fuzz([...ordinary, ...singleCalls, '--exclude-method', 'DELETE'], realIds);
  for (const name of FINAL) await fuzz(['--include-name', name, ...singleCalls]);
} finally {
  await server.stop();
  await rm(folder, { recursive: true });
}
