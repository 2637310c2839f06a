import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixture, photograph, printed } from '../../test/photograph';
import { greyOf, percentiles, rowsOf } from './bitmap';
import { findBlobs } from './blobs';
import { decodePicture } from './decode';
import { flatten } from './flatten';
import { skewOf } from './skew';
import { isTall, slices } from './slice';

const LETTER = await printed(fixture('notices/sports-day-date-change.pdf'));
const flattened = async (sheet, scene) =>
  (await flatten(await decodePicture(await photograph(sheet, scene)))).inColour();

/** The letter with a blue dot near each corner, beyond all its text. */
function dotted() {
  const { width, height } = LETTER;
  const data = Uint8Array.from(LETTER.data);
  for (const [left, top] of [
    [50, 50],
    [width - 70, 50],
    [50, height - 70],
    [width - 70, height - 70],
  ]) {
    for (let at = 0; at < 400; at++)
      data.set([0, 0, 255], ((top + Math.floor(at / 20)) * width + left + (at % 20)) * 3);
  }
  return { ...LETTER, data };
}

function dotsOn({ data, width, height }) {
  const blue = Uint8Array.from({ length: width * height }, (_, at) => Number(data[at * 3 + 2] > data[at * 3] + 70));
  return findBlobs({ data: blue, width, height, channels: 1 }).filter(({ area }) => area > 100).length;
}

test.each([
  ['a wooden table', {}],
  ['a table nearly as white as the paper', { table: [225, 225, 222] }],
  ['a steep angle', { degrees: -24, fill: 0.6, tilt: 0.2 }],
])('a sheet is cut out square and without its shadow: %s', async (_, scene) => {
  const page = await flattened(LETTER, { shadow: 0.5, ...scene });
  const grey = greyOf(page);
  expect(page.height / page.width).toBeCloseTo(Math.SQRT2, 1);
  expect(Math.abs(skewOf(grey))).toBeLessThan(0.006);
  expect(percentiles(rowsOf(grey, grey.height - 150, grey.height - 20).data, [0.05])[0]).toBeGreaterThan(215);
});

test('a crop never cuts what is printed, even where no edge can be seen', async () => {
  const scenes = fc.record({
    degrees: fc.integer({ min: -7, max: 7 }),
    shadow: fc.constantFrom(0, 0.55),
    table: fc.constantFrom([255, 255, 255], [240, 240, 240], [30, 30, 30]),
  });
  const sheet = dotted();
  await fc.assert(
    fc.asyncProperty(scenes, async (scene) => void expect(dotsOn(await flattened(sheet, scene))).toBe(4)),
    { seed: 3, numRuns: 4 },
  );
});

test('a scan or a screenshot is left as it is', async () => {
  expect((await flatten(LETTER)).inColour()).toBe(LETTER);
});

test('a tall screenshot is sliced between its lines, and no row is lost', () => {
  const body = rowsOf(LETTER, 500, 1300);
  const tall = { ...body, height: body.height * 9, data: Buffer.concat(Array(9).fill(body.data)) };
  const pieces = slices(tall);
  expect([isTall(tall), isTall({ width: 1170, height: 2532 })]).toEqual([true, false]);
  expect(Buffer.compare(Buffer.concat(pieces.map(({ data }) => data)), tall.data)).toBe(0);
  for (const piece of pieces) expect(piece.height).toBeLessThanOrEqual(2400);
  for (const piece of pieces.slice(1))
    expect(greyOf(rowsOf(piece, 0, 1)).data.filter((level) => level < 128).length).toBeLessThan(15);
});
