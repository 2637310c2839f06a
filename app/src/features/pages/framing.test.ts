import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cropAround } from './framing';

const part = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const side = fc.integer({ min: 200, max: 2400 });
const SLACK = 1e-6;

test('a crop holds the whole of its line and nothing but page, wherever the line stands', () => {
  fc.assert(
    fc.property(side, side, part, part, part, part, (width, height, x, y, across, down) => {
      const box = { x: x * width, y: y * height, width: (1 - x) * across * width, height: (1 - y) * down * height };
      const crop = cropAround(box, { width, height });
      const edges = [
        [0, crop.x, box.x, box.x + box.width, crop.x + crop.width, width],
        [0, crop.y, box.y, box.y + box.height, crop.y + crop.height, height],
      ];
      for (const line of edges) expect(line.every((edge, at) => edge + SLACK >= (line[at - 1] ?? 0))).toBe(true);
    }),
    { seed: 1 },
  );
});
