import type { Answer, FileStore, Upload } from '../data/ports';
import { indexedDb } from './indexed-db';

const FILES = 'files';

/** `fetch` reports no progress for what it sends. */
function put(blob: Blob, { url, mime, signal, onProgress }: Upload): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.setRequestHeader('content-type', mime);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload got no answer'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Holds bytes, not Blobs: Safari's private windows refuse those, and a picked file's may only point at the original. */
export function openFileStore(): FileStore {
  const database = indexedDb('otayori-files', (db) => void db.createObjectStore(FILES));
  const urls = new Map<string, string>();

  async function blobOf(name: string): Promise<Blob | null> {
    const file: { bytes: ArrayBuffer; mime: string } | undefined = await (await database()).get(FILES, name);
    return file ? new Blob([file.bytes], { type: file.mime }) : null;
  }

  return {
    async write(name, { source, mime }) {
      if (typeof source === 'string') throw new TypeError('A browser has no file URIs');
      const bytes = source instanceof Blob ? await source.arrayBuffer() : source;
      const tx = (await database()).transaction(FILES, 'readwrite', { durability: 'strict' });
      await Promise.all([tx.store.put({ bytes, mime }, name), tx.done]);
    },
    async uri(name) {
      const blob = urls.has(name) ? null : await blobOf(name);
      if (blob && !urls.has(name)) urls.set(name, URL.createObjectURL(blob));
      return urls.get(name) ?? null;
    },
    list: async () => (await (await database()).getAllKeys(FILES)).map(String),
    async remove(names) {
      for (const name of names) {
        URL.revokeObjectURL(urls.get(name) ?? '');
        urls.delete(name);
      }
      const tx = (await database()).transaction(FILES, 'readwrite');
      await Promise.all([...names.map((name) => tx.store.delete(name)), tx.done]);
    },
    async upload(name, upload) {
      const blob = await blobOf(name);
      if (!blob) throw new Error('The file is no longer on this device');
      return put(blob, upload);
    },
  };
}
