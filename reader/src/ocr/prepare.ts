import type { Box } from '@otayori/core/wire/reading';
import type { Bitmap } from '../intake/bitmap';
import { encodePage, type PageImages } from '../intake/encode';
import { flatten } from '../intake/flatten';
import { bitmapOf, pipelineOf } from '../intake/resample';
import { isTall, slices } from '../intake/slice';
import { warped } from '../intake/warp';
import { bentSpot } from './bend';
import type { Engine } from './engine';
import { type Correction, type Survey, surveyPage } from './survey';

/** A clean page whose lines are cut out, and wait to be read. */
export interface PreparedPage {
  images: PageImages;
  survey: Survey;
}

function corrected(page: Bitmap, { width, height }: Survey, { turns, bend }: Correction): Bitmap {
  if (turns === 0 && !bend) return page;
  return warped(page, width, height, (straightX, straightY) => {
    const [x, y] = bentSpot(bend, false, [straightX, straightY]);
    if (turns === 0) return { x, y };
    if (turns === 2) return { x: width - x, y: height - y };
    return turns === 1 ? { x: y, y: width - x } : { x: height - y, y: x };
  });
}

/** One page for a photo or a scan, and several for a tall screenshot. */
export async function preparePicture(picture: Bitmap, engine: Engine): Promise<PreparedPage[]> {
  const tall = isTall(picture);
  const prepared: PreparedPage[] = [];
  for (const page of tall ? slices(picture) : [await flatten(picture)]) {
    const [survey, correction] = await surveyPage(page, engine, { square: tall });
    const clean = corrected(page, survey, correction);
    prepared.push({ survey, images: await encodePage(() => pipelineOf(clean)) });
  }
  return prepared;
}

/** The text in some parts of an upright page, in the pixels of the whole page. */
export async function surveyParts(page: Bitmap, parts: Box[], engine: Engine): Promise<Survey> {
  const whole: Survey = { width: page.width, height: page.height, strips: [], rules: [] };
  for (const { x, y, width, height } of parts) {
    const part = await bitmapOf(pipelineOf(page).extract({ left: x, top: y, width, height }), 3);
    const share = (width * height) / (page.width * page.height);
    const [{ strips, rules }] = await surveyPage(part, engine, { square: true, share });
    whole.rules.push(...rules.map(({ x1, y1, x2, y2 }) => ({ x1: x1 + x, y1: y1 + y, x2: x2 + x, y2: y2 + y })));
    for (const { bitmap, shape, pieces } of strips) {
      const [along, across] = shape.vertical ? [y, x] : [x, y];
      whole.strips.push({
        bitmap,
        shape: { ...shape, start: shape.start + along, end: shape.end + along, middle: shape.middle + across },
        pieces: pieces.map((piece) => ({ ...piece, start: piece.start + along })),
      });
    }
  }
  return whole;
}
