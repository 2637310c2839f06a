import type { Box } from '@otayori/core/wire/reading';
import { type Bitmap, greyOf } from '../intake/bitmap';
import { encodePage, type PageImages } from '../intake/encode';
import { alreadyFlat, flatten } from '../intake/flatten';
import { bitmapOf, pipelineOf } from '../intake/resample';
import { isTall, slices } from '../intake/slice';
import type { Warp } from '../intake/warp';
import { bentSpot } from './bend';
import type { Engine } from './engine';
import { type Correction, type Survey, surveyPage } from './survey';

/** Turns and straightens a flat page to match its survey, if it needs that. */
function warpOf({ width, height }: Survey, { turns, bend }: Correction): Warp | undefined {
  if (turns === 0 && !bend) return undefined;
  const sourceOf = (straightX: number, straightY: number) => {
    const [bentX, bentY] = bentSpot(bend, false, [straightX, straightY]);
    // Beyond the sheet's edge lies the table.
    const [x, y] = [Math.min(Math.max(bentX, 0), width), Math.min(Math.max(bentY, 0), height)];
    if (turns === 0) return { x, y };
    if (turns === 2) return { x: width - x, y: height - y };
    return turns === 1 ? { x: y, y: width - x } : { x: height - y, y: x };
  };
  return { width, height, sourceOf };
}

/** One page for a photo or a scan, and several for a tall screenshot. Each is handed over to be read before it is drawn. */
export async function preparePicture(
  picture: Bitmap,
  engine: Engine,
  handOver: (survey: Survey) => Promise<void>,
): Promise<PageImages[]> {
  const tall = isTall(picture);
  const images: PageImages[] = [];
  for (const page of tall ? slices(picture).map(alreadyFlat) : [await flatten(picture)]) {
    const [survey, correction] = await surveyPage(page.grey, engine, { square: tall });
    await handOver(survey);
    images.push(await encodePage(page.inColour(warpOf(survey, correction))));
  }
  return images;
}

/** The text in some parts of an upright page, in the pixels of the whole page. */
export async function surveyParts(page: Bitmap, parts: Box[], engine: Engine): Promise<Survey> {
  const whole: Survey = { width: page.width, height: page.height, strips: [], rules: [] };
  for (const { x, y, width, height } of parts) {
    const part = await bitmapOf(pipelineOf(page).extract({ left: x, top: y, width, height }), 3);
    const share = (width * height) / (page.width * page.height);
    const [{ strips, rules }] = await surveyPage(greyOf(part), engine, { square: true, share });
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
