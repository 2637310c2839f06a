import { useEffect, useState } from 'react';
import type { PickedFile } from '../data/ports';
import { chooseFiles } from './file-input.web';

/** Desktop browsers do not count HEIC among images. */
export const pickImages = (most: number): Promise<PickedFile[]> =>
  chooseFiles({ accept: 'image/jpeg,image/png,image/heic,image/heif,.heic,.heif', multiple: most > 1 });

export const pickPdfs = (): Promise<PickedFile[]> => chooseFiles({ accept: 'application/pdf,.pdf', multiple: true });

export function usePreview({ source }: PickedFile): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!(source instanceof Blob)) return;
    const created = URL.createObjectURL(source);
    setUri(created);
    return () => URL.revokeObjectURL(created);
  }, [source]);
  return uri;
}
