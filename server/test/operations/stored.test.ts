import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import { call, newCredential, Person } from '../people';
import { buildCommand, otayori, ROOT } from './command';
import { newServer } from './servers';

beforeAll(buildCommand);

const STORED = join(ROOT, 'server/fixtures/stored');
const SLOW = 180_000;

describe.for(readdirSync(STORED))('what version %s stored', (version) => {
  const stored = (name) => join(STORED, version, name);
  const { sub, feed, original, rows } = JSON.parse(readFileSync(stored('expected.json'), 'utf8'));

  async function expectFamily(server) {
    const parent = await new Person(server, sub).signIn();
    expect(await parent.pull()).toMatchObject(rows);
    const { files, pages } = await parent.read(rows.notices[0].id);
    expect(String(await parent.ok(`GET ${files[0].url}`))).toBe(original);
    expect((await parent.ok(`GET ${pages[0].url}`)).subarray(0, 2)).toEqual(Buffer.of(0xff, 0xd8));
    expect(String((await call(server, `GET ${feed}`)).body)).toContain('BEGIN:VCALENDAR');
  }

  test(
    'its data folder opens, and while it is served the operator can back it up and let a member back in',
    async () => {
      const server = await newServer({ OTAYORI_METRICS_TOKEN: '' });
      const input = brotliDecompressSync(readFileSync(stored('data-folder.tar.br')));
      execFileSync('tar', ['-x', '-C', server.settings.OTAYORI_DATA_DIR], { input });

      await expectFamily(await server.start());

      const archive = join(scratchFolder(), 'new.tar');
      await otayori(['backup', archive], server.settings);
      expect(String(execFileSync('tar', ['-tf', archive]))).toContain(`/notices/${rows.notices[0].id}/0\n`);
      const [member] = rows.members;
      const [, code] = /Code: (\S+)/.exec(await otayori(['link-device', member.displayName], server.settings));
      expect((await call(server, 'POST /auth/link', { sub: newCredential(), code })).body.user.id).toBe(member.id);
      await expect(otayori(['restore', archive], server.settings)).rejects.toThrow('Another Otayori is using');
      expect((await call(server, `GET ${server.url}/metrics`)).status).toBe(404);
    },
    SLOW,
  );

  test(
    'its archive is restored',
    async () => {
      const server = await newServer();

      await otayori(['restore', stored('archive.tar')], server.settings);

      await expectFamily(await server.start());
    },
    SLOW,
  );
});
