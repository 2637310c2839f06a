import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { Variables } from './variables';

test('with nothing set, the server is private to its machine, backs itself up and shows no metrics', () => {
  expect(readSettings({ PORT: '', HOST: ' ', OTAYORI_DATA_DIR: '/srv/otayori' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    databaseUrl: null,
    backupDir: '/srv/otayori/backups',
    metricsToken: null,
    proxies: 0,
    ads: { provider: 'sponsor' },
    push: { expo: null },
  });
});

test('every wrong setting is named at once, and no value is repeated', () => {
  const wrong = {
    PORT: 'eighty',
    OTAYORI_ADS: 'no',
    DATABASE_URL: 'mysql://me:hunter2@db/x',
    OTAYORI_PUBLIC_URL: 'https://a.example/app',
  };

  expect(() => readSettings(wrong)).toThrow(
    new RegExp(
      '^PORT must be a whole number from 0 to 65535.\nOTAYORI_PUBLIC_URL must have no path.\n' +
        'DATABASE_URL must be an address such as postgres://user:password@host/otayori.\nOTAYORI_ADS must be one of: [a-z, ]+.$',
    ),
  );
});

test.for([
  [{ OTAYORI_ROLE: 'worker' }, 'OTAYORI_ROLE=worker needs DATABASE_URL'],
  [{ OTAYORI_S3_URL: 'https://s3.example.org/b', OTAYORI_S3_ACCESS_KEY: 'a' }, 'needs OTAYORI_S3_SECRET_KEY'],
  [{ OTAYORI_ADS: 'admob' }, 'needs OTAYORI_ADMOB_IOS_UNIT'],
])('a setting that lacks its companion is refused: %o', ([environment, fault]) => {
  expect(() => readSettings(environment)).toThrow(fault);
});

test('a server on PostgreSQL makes nightly backups only when asked', () => {
  const DATABASE_URL = 'postgres://db.example.org/otayori';

  expect(readSettings({ DATABASE_URL }).backupDir).toBeNull();
  expect(readSettings({ DATABASE_URL, OTAYORI_BACKUP_DIR: '/mnt/other' }).backupDir).toBe('/mnt/other');
});

test('PostgreSQL can be reached through its socket', () => {
  const DATABASE_URL = 'postgresql:///otayori?host=/run/postgresql';

  expect(readSettings({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});

test('the manual describes every setting', () => {
  const manual = readFileSync(new URL('../../../docs/running.md', import.meta.url), 'utf8');

  expect(Object.keys(Variables.shape).filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
