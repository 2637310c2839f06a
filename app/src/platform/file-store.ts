import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileStore } from '../data/ports';
import { OUTGOING_FOLDER } from './outgoing-file';

/** In the cache folder. The first three are named by Expo's modules. */
const STRAYS = ['Camera', 'ImagePicker', 'DocumentPicker', OUTGOING_FOLDER];

/** Among the documents, since the system empties the cache folder at will, and a queued capture may be the only copy. */
export function openFileStore(): FileStore {
  const folder = new Directory(Paths.document, 'files');
  folder.create({ idempotent: true });
  const fileOf = (name: string): File => new File(folder, name);
  return {
    async write(name, { source }) {
      const file = fileOf(name);
      if (typeof source === 'string') await new File(source).copy(file, { overwrite: true });
      else file.write('arrayBuffer' in source ? new Uint8Array(await source.arrayBuffer()) : source);
    },
    uri: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
    list: async () => folder.list().map((file) => file.name),
    async remove(names) {
      for (const file of names.map(fileOf)) if (file.exists) file.delete();
    },
    removeStrays() {
      void Image.clearDiskCache();
      for (const stray of STRAYS.map((name) => new Directory(Paths.cache, name))) if (stray.exists) stray.delete();
    },
    upload: (name, { url, mime, signal, onProgress }) =>
      fileOf(name).upload(url, {
        httpMethod: 'PUT',
        headers: { 'content-type': mime },
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),
  };
}
