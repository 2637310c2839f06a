import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../operator-error';

// An archive is a plain tar file, described in docs/backup.md. Each entry carries its SHA-256 as a pax comment, and
// the last one counts the others, so an archive that is damaged or cut short is never taken for whole.

export interface Entry {
  name: string;
  bytes: Uint8Array;
}

const END = 'end.json';
/** More than any file or batch of rows that is ever written. */
const ENTRY_BYTES = 512 * 2 ** 20;

export const sha256 = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');
export const jsonEntry = (name: string, value: unknown): Entry => ({ name, bytes: Buffer.from(JSON.stringify(value)) });
export const jsonOf = <Value>({ bytes }: Entry): Value => JSON.parse(Buffer.from(bytes).toString());

export async function* writeArchive(entries: AsyncIterable<Entry>): AsyncIterable<Uint8Array> {
  const tar = pack();
  const add = ({ name, bytes }: Entry): Promise<unknown> =>
    new Promise((resolve, reject) => {
      const header = { name, mode: 0o600, pax: { comment: sha256(bytes) } };
      const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
      tar.entry(header, content, (error) => (error ? reject(error) : resolve(null)));
    });
  const fill = async (): Promise<void> => {
    let count = 0;
    for await (const entry of entries) {
      await add(entry);
      count += 1;
    }
    await add(jsonEntry(END, { entries: count }));
    tar.finalize();
  };
  fill().catch((error) => tar.destroy(error));
  yield* tar as AsyncIterable<Uint8Array>;
}

export async function* readArchive(source: AsyncIterable<Uint8Array>): AsyncIterable<Entry> {
  const damaged = (how: string) => new OperatorError(`This is no whole Otayori archive: ${how}.`);
  const tar = extract();
  const input = Readable.from(source).on('error', (error) => tar.destroy(new OperatorError(error.message)));
  input.pipe(tar);
  let count = 0;
  try {
    for await (const stream of tar) {
      const { name, size = 0, pax } = stream.header as typeof stream.header & { pax?: { comment?: string } };
      if (!pax?.comment || size > ENTRY_BYTES) throw damaged('it was not written by "otayori backup"');
      const chunks: Uint8Array[] = [];
      for await (const chunk of stream as AsyncIterable<Uint8Array>) chunks.push(chunk);
      const entry = { name, bytes: Buffer.concat(chunks) };
      if (sha256(entry.bytes) !== pax.comment) throw damaged(`${name} is damaged`);
      if (name === END && jsonOf<{ entries: number }>(entry).entries === count) return;
      count += 1;
      yield entry;
    }
  } catch (error) {
    throw error instanceof OperatorError ? error : damaged('it is cut short, or is no tar file');
  } finally {
    input.destroy();
  }
  throw damaged('it is cut short');
}
