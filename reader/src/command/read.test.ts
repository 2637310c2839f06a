import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { startHub } from '../../test/hub';
import { fixture, photograph, printed } from '../../test/photograph';
import { scratchFolder } from '../../test/scratch';
import { runRead } from './read';

const pathOf = (name) => fileURLToPath(new URL(`../../fixtures/awkward/${name}`, import.meta.url));
const CLEAN = pathOf('readable/clean.pdf');

async function read(argv, env = {}) {
  const printedOn = { stdout: '', stderr: '' };
  const stream = (name) => ({ write: (text) => (printedOn[name] += text) });
  const status = await runRead(argv, {
    env: { OTAYORI_OCR_CORES: '1', ...env },
    stdout: stream('stdout'),
    stderr: stream('stderr'),
  });
  return {
    status,
    errors: printedOn.stderr.split('\n').slice(0, -1),
    readings: printedOn.stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line)),
  };
}

function saved(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

test('several files are one notice', async () => {
  const { status, errors, readings } = await read([
    '--captured-on',
    '2026-10-01',
    CLEAN,
    saved('more.txt', '雨天の場合は中止です。'),
  ]);
  expect([status, errors]).toEqual([0, []]);
  expect(readings).toMatchObject([
    { title: 'いもほり遠足のお知らせ', noticeDate: '2026-10-01', fullText: expect.stringMatching(/軍手.*雨天/s) },
  ]);
});

test('with --each every file is a notice, in order, and a refused one stops no other', async () => {
  const mail = saved('mail.txt', '参観日のお知らせ\n5月8日に授業参観を行います。');
  const { status, errors, readings } = await read([
    '--each',
    '--captured-on',
    '2030-04-20',
    CLEAN,
    pathOf('refused/password.pdf'),
    'nowhere.jpg',
    mail,
  ]);
  expect(status).toBe(1);
  expect(errors).toEqual([
    expect.stringMatching(/password\.pdf: .*needs a password/),
    'nowhere.jpg: There is no such file.',
  ]);
  expect(readings.map(({ items }) => items.find(({ kind }) => kind === 'event').date)).toEqual([
    '2026-10-21',
    '2030-05-08',
  ]);
});

test('behind a firewall the built-in engine reads, and says so', async () => {
  const hub = await startHub((_, response) => response.writeHead(403).end());
  const photo = saved('photo.jpg', await photograph(await printed(fixture('awkward/readable/clean.pdf'))));
  const { errors, readings } = await read([photo], { OTAYORI_MODELS: scratchFolder(), HF_ENDPOINT: hub.url });
  expect(errors).toEqual([expect.stringMatching(/built-in engine.*403/)]);
  expect(readings[0].engine).toBe('tesseract');
  expect(readings[0].items).toContainEqual(expect.objectContaining({ kind: 'submit', date: '2026-10-09' }));
});

test.each([
  [[], {}, /Name a file/],
  [['--captured-on', '2026-02-30', CLEAN], {}, /--captured-on/],
  [[CLEAN], { OTAYORI_OCR: 'best' }, /OTAYORI_OCR must/],
  [[CLEAN], { OTAYORI_MODELS: CLEAN }, /OTAYORI_MODELS must/],
  [[CLEAN], { OTAYORI_OCR_CORES: '0' }, /OTAYORI_OCR_CORES must/],
])('a wrong command or setting is named: %#', async (argv, env, complaint) => {
  const { status, errors } = await read(argv, env);
  expect([status, errors[0]]).toEqual([2, expect.stringMatching(complaint)]);
});
