import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../data/ports';
import { systemDialog } from './system-dialog';

/** The size and type are the copy's: a picker may describe the original that it converted. */
function copyAt(uri: string, name: string | null | undefined, mime: string | undefined): PickedFile {
  const file = new File(uri);
  return { mime: file.type || (mime ?? ''), bytes: file.size, name: name ?? undefined, source: uri };
}

/** The system's picker needs no permission. Empty where the user backs out. */
export async function pickImages(most: number): Promise<PickedFile[]> {
  const { assets } = await systemDialog(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
      // Anything less makes the picker encode the picture again.
      quality: 1,
    }),
  );
  return (assets ?? []).map(({ uri, fileName, mimeType }) => copyAt(uri, fileName, mimeType));
}

export async function pickPdfs(): Promise<PickedFile[]> {
  const { assets } = await systemDialog(() =>
    getDocumentAsync({ type: 'application/pdf', multiple: true, copyToCacheDirectory: true }),
  );
  return (assets ?? []).map(({ uri, name, mimeType }) => copyAt(uri, name, mimeType));
}

/** An address from which a picked picture can be drawn. */
export function usePreview({ source }: PickedFile): string | null {
  return typeof source === 'string' ? source : null;
}
