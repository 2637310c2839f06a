import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import type { PickedFile } from '../data/ports';
import type { ViewfinderProps } from './camera-types';
import { chooseFiles } from './file-input.web';

export const openCameraSettings: (() => Promise<void>) | null = null;

/** Asked for no size, a browser gives 640×480, on which no print can be read. */
const WANTED: MediaTrackConstraints = { facingMode: 'environment', width: { ideal: 3264 }, height: { ideal: 2448 } };

async function frameOf(video: HTMLVideoElement): Promise<PickedFile> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.9));
  // Safari frees a canvas late, and refuses new ones past a total size that a stack of sheets would reach.
  canvas.width = 0;
  if (!blob) throw new Error('The camera gave no picture');
  return { mime: blob.type, bytes: blob.size, source: blob };
}

export function Viewfinder({ ref, label, onState }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    // Plain HTTP has no `mediaDevices`.
    if (!navigator.mediaDevices) return onState('system');
    const opening = navigator.mediaDevices.getUserMedia({ video: WANTED });
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => onState('system'));
      },
      (error: DOMException) => onState(error.name === 'NotAllowedError' ? 'denied' : 'system'),
    );
    return () => {
      opening.then(
        (stream) => {
          for (const track of stream.getTracks()) track.stop();
        },
        () => {},
      );
    };
  }, [onState]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const stream = video.current?.srcObject as MediaStream | null | undefined;
      if (video.current && stream?.active) return frameOf(video.current);
      const [photo] = await chooseFiles({ accept: 'image/*', capture: 'environment' });
      return photo ?? null;
    },
  }));

  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      muted
      playsInline
      onPlaying={() => onState('live')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
