import * as FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useCaptureImage, usePageImage } from '../../data/react/image-hooks';
import { Snapshot } from '../pages/Snapshot';
import type { Waiting } from './waiting';

/** One of a waiting sheet's files: the device's own picture while it has one, else the server's page. */
export function WaitingPicture({
  waiting,
  index,
  width,
}: {
  waiting: Waiting;
  index?: number;
  width?: number;
}): ReactNode {
  const isWanted = (at: number): boolean => index === undefined || at === index;
  const own = useCaptureImage(waiting.capture?.files.find((file) => isWanted(file.index)));
  const page = usePageImage(
    waiting.notice?.pages.find(({ fileIndex }) => isWanted(fileIndex)),
    'thumbnail',
  );
  return <Snapshot uri={own ?? page.uri} icon={FileText} width={width} />;
}
