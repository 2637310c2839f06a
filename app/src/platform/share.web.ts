import { Problem } from '../data/problem';
import { copyText } from './clipboard';
import { type OutgoingFile, safeFileName } from './outgoing-file';

const DOWNLOAD_START_MS = 60_000;

/** False where the browser has no share sheet, or refuses it. Closing the sheet counts as an answer. */
async function offered(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (await offered({ text })) return 'shared';
  await copyText(text);
  return 'copied';
}

async function contentOf(outgoing: OutgoingFile): Promise<BlobPart> {
  if ('text' in outgoing) return outgoing.text;
  const response = await fetch(outgoing.url, { cache: 'no-store' }).catch(() => null);
  if (!response?.ok) throw new Problem('OFFLINE');
  return response.blob();
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = new File([await contentOf(outgoing)], safeFileName(outgoing.name), { type: outgoing.mime });
  if (await offered({ files: [file] })) return;
  const url = URL.createObjectURL(file);
  await saveDownload(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS);
}

export async function saveDownload(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: safeFileName(name) }).click();
}
