import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Model, ModelFile } from './catalogue';

/** How long the hub may say nothing. With the time to start a process, a dead hub costs a start under 5 s. */
const SILENCE_MS = 4000;

export interface Download {
  models: Model[];
  modelsDir: string;
  hubUrl: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes: number): void;
}

async function isIntact(path: string, { sha256 }: ModelFile): Promise<boolean> {
  const hash = createHash('sha256');
  return pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash).then(
    () => hash.digest('hex') === sha256,
    () => false,
  );
}

async function fetchFile(
  url: string,
  file: ModelFile,
  signal: AbortSignal,
  onBytes: (count: number) => void,
): Promise<Buffer> {
  const stop = new AbortController();
  const silence = setTimeout(() => stop.abort(new Error(`${new URL(url).host} did not answer in time`)), SILENCE_MS);
  try {
    const response = await fetch(url, { signal: AbortSignal.any([signal, stop.signal]) });
    if (!response.ok || !response.body) throw new Error(`${new URL(url).host} answered ${response.status}`);
    const chunks: Uint8Array[] = [];
    let received = 0;
    for await (const chunk of response.body) {
      silence.refresh();
      received += chunk.length;
      if (received > file.bytes) throw new Error(`${file.name} is longer than it should be`);
      chunks.push(chunk);
      onBytes(chunk.length);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(silence);
    stop.abort();
  }
}

/** A file gets its name only once it is whole and has its checksum, so a reader never meets any other. */
async function store(path: string, file: ModelFile, bytes: Buffer): Promise<void> {
  if (createHash('sha256').update(bytes).digest('hex') !== file.sha256) {
    throw new Error(`${file.name} arrived cut off or altered (its checksum is wrong)`);
  }
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Resolves once every file of the models is in the folder with its checksum, fetching those that are not. */
export async function ensureModels({ models, modelsDir, hubUrl, signal, onProgress }: Download): Promise<void> {
  const wanted = models.flatMap(({ name, revision, files }) =>
    files.map((file) => ({
      file,
      path: join(modelsDir, name, file.name),
      url: `${hubUrl.replace(/\/+$/, '')}/PaddlePaddle/${name}/resolve/${revision}/${file.name}`,
    })),
  );
  const intact = await Promise.all(wanted.map(({ path, file }) => isIntact(path, file)));
  const missing = wanted.filter((_, index) => !intact[index]);
  const total = missing.reduce((sum, { file }) => sum + file.bytes, 0);
  let received = 0;
  for (const { file, path, url } of missing) {
    const bytes = await fetchFile(url, file, signal, (count) => {
      received += count;
      onProgress(received, total);
    });
    await store(path, file, bytes);
  }
}
