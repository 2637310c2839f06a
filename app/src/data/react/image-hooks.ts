import type { Page } from '@otayori/core/wire/rows';
import useSWR from 'swr';
import type { CaptureFile } from '../captures/capture';
import { type ImageSize, imageName } from '../images/page-images';
import { useEngine } from './DataProvider';

/** A local address. After a failure it keeps trying while the picture is on screen. */
export function usePageImage(page: Page | undefined, size: ImageSize): { uri: string | null; failed: boolean } {
  const { images } = useEngine();
  const { data, error } = useSWR(page && imageName(page, size), () => page && images.uriOf(page, size), {
    revalidateOnFocus: false,
  });
  return { uri: data ?? null, failed: !data && error !== undefined };
}

export function useCaptureImage(file: CaptureFile | undefined): string | null {
  const { files } = useEngine().platform;
  const name = file?.mime.startsWith('image/') ? file.name : null;
  return useSWR(name, files.uri, { revalidateOnFocus: false }).data ?? null;
}
