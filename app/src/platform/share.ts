import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { Problem } from '../data/problem';
import { OUTGOING_FOLDER, type OutgoingFile, safeFileName } from './outgoing-file';
import { systemDialog } from './system-dialog';

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await systemDialog(() => Share.share({ message: text }));
  return 'shared';
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  // The other app may still be reading a file when the sheet closes, so it stays until the next is shared.
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, safeFileName(outgoing.name));
  if ('text' in outgoing) file.write(outgoing.text);
  else await File.downloadFileAsync(outgoing.url, file).catch((cause) => Promise.reject(new Problem('OFFLINE', cause)));
  await systemDialog(() => shareAsync(file.uri, { mimeType: outgoing.mime }));
}

/** A phone saves to Files or Drive through the share sheet. */
export function saveDownload(url: string, name: string): Promise<void> {
  return shareFile({ url, name, mime: 'application/zip' });
}
