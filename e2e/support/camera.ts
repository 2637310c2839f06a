import { open, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const FRAME = { width: 1800, height: 2400 };
const FRAME_BYTES = 1_000_000;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** Every frame has one length and one header, so that it can be swapped in place under a running camera. */
async function frameOf(picture) {
  const jpeg = await picture
    .resize({ ...FRAME, fit: 'contain' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
  return Buffer.concat([jpeg.subarray(0, -2), Buffer.alloc(FRAME_BYTES - jpeg.length), END_OF_IMAGE]);
}

/** Chromium's camera plays this file, which it keeps mapped in memory. */
export async function fakeCamera(path) {
  await writeFile(path, await frameOf(sharp({ create: { ...FRAME, channels: 3, background: '#888' } })));
  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`],
    async pointAt(photo) {
      const frame = await frameOf(sharp(photo));
      const file = await open(path, 'r+');
      await file.write(frame).finally(() => file.close());
    },
  };
}
