import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startHub } from '../../test/hub';
import { scratchFolder } from '../../test/scratch';
import { ensureModels } from './download';

const BYTES = Buffer.alloc(300_000, 'weights');
const FILE = { name: 'inference.onnx', bytes: BYTES.length, sha256: createHash('sha256').update(BYTES).digest('hex') };
const MODEL = { name: 'Reader', revision: 'abc123', files: [FILE] };

const download = (modelsDir, hubUrl, onProgress = (_received, _total) => {}) =>
  ensureModels({ models: [MODEL], modelsDir, hubUrl, onProgress, signal: new AbortController().signal });

test('the pinned revision is fetched once, through a redirect, with its progress', async () => {
  const hub = await startHub((path, response) =>
    path === '/store' ? response.end(BYTES) : response.writeHead(302, { location: '/store' }).end(),
  );
  const folder = scratchFolder();
  const progress = [];
  await download(folder, `${hub.url}/`, (received, total) => progress.push(received / total));
  await download(folder, hub.url);
  expect(hub.requests).toEqual(['/PaddlePaddle/Reader/resolve/abc123/inference.onnx', '/store']);
  expect(progress.at(-1)).toBe(1);
  expect(readFileSync(join(folder, 'Reader/inference.onnx')).equals(BYTES)).toBe(true);
});

test.each([
  ['ends early', /cut off or altered/, (response) => response.end(BYTES.subarray(1))],
  ['is altered', /cut off or altered/, (response) => response.end(Buffer.alloc(BYTES.length, 'other'))],
  ['loses its connection', /terminated/, (response) => response.write(BYTES.subarray(9), () => response.destroy())],
  ['runs on too long', /longer/, (response) => response.write(Buffer.concat([BYTES, BYTES]))],
  ['is forbidden', /answered 403/, (response) => response.writeHead(403).end()],
  ['gets no answer', /did not answer in time/, () => {}],
])('a download that %s leaves no file', async (_, reason, answer) => {
  const hub = await startHub((_path, response) => answer(response));
  const folder = scratchFolder();
  await expect(download(folder, hub.url)).rejects.toThrow(reason);
  expect(readdirSync(folder)).toEqual([]);
});

test('a file that was damaged on disk is fetched again', async () => {
  const hub = await startHub((_, response) => response.end(BYTES));
  const folder = scratchFolder();
  mkdirSync(join(folder, 'Reader'));
  writeFileSync(join(folder, 'Reader/inference.onnx'), BYTES.subarray(1));
  await download(folder, hub.url);
  expect(readFileSync(join(folder, 'Reader/inference.onnx')).equals(BYTES)).toBe(true);
});
