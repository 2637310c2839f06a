import type { CalendarDate } from '@otayori/core/dates';
import { pipelineOf } from '../intake/resample';
import { loadPdfium } from '../pdf/pdfium';
import { type Canvas, type Colour, type Drawing, type Lettering, openCanvas } from './canvas';
import { SAMPLE_LETTERS, type SampleLetter } from './sample-letters';
import { wrap } from './wrap';

/** A4 at 150 dots an inch. */
const [WIDTH, HEIGHT] = [1240, 1754];
const MARGIN = 110;
const BODY = 32;
const LEADING = 56;
const INK: Colour = [34, 34, 36];
const ACCENT: Colour = [30, 98, 80];
const TINT: Colour = [236, 245, 240];
const STAMP: Colour = [178, 48, 40];

/** An invented letter with dates in the coming week, as a JPEG, for a newcomer who has no notice at hand. */
export async function drawSampleNotice(options: { language: 'ja' | 'en'; today: CalendarDate }): Promise<Uint8Array> {
  const canvas = openCanvas(await loadPdfium());
  const page = canvas.draw(drawingOf(SAMPLE_LETTERS[options.language](options.today), canvas));
  canvas.close();
  return pipelineOf(page).jpeg({ quality: 90 }).toBuffer();
}

function drawingOf(letter: SampleLetter, { widthOf }: Canvas): Drawing {
  const drawing: Drawing = { width: WIDTH, height: HEIGHT, panels: [], letterings: [] };
  const measure = WIDTH - 2 * MARGIN;
  let y = 100;
  const panel = (x: number, top: number, width: number, height: number, colour: Colour): void => {
    drawing.panels.push({ box: { x, y: top, width, height }, colour });
  };
  /** `align` is 0 for the left margin, 0.5 for the centre and 1 for the right margin. */
  const write = (text: string, align: number, style: Partial<Lettering> = {}): void => {
    const size = style.size ?? BODY;
    const x = MARGIN + align * (measure - widthOf(text) * size);
    drawing.letterings.push({ text, x, y, size, colour: INK, weight: 'regular', ...style });
  };
  const writeLines = (text: string): void => {
    for (const line of wrap(text, measure / BODY, widthOf)) {
      write(line, 0);
      y += LEADING;
    }
  };

  panel(0, 0, WIDTH, 26, ACCENT);
  write(letter.mark, 0, { colour: STAMP, weight: 'bold' });
  write(letter.date, 1);
  y += 1.4 * LEADING;
  write(letter.addressee, 0);
  y += LEADING;
  write(letter.issuer, 1);

  y += 2.4 * LEADING;
  panel(MARGIN, y - 40, measure, 140, TINT);
  write(letter.title, 0.5, { size: 60, colour: ACCENT, weight: 'bold' });
  y += 3.2 * LEADING;
  writeLines(letter.greeting);

  y += 1.2 * LEADING;
  for (const [label, value] of letter.details) {
    write(label, 0, { colour: ACCENT, weight: 'bold' });
    write(value, 0, { x: MARGIN + 5 * BODY });
    panel(MARGIN, y + BODY + 28, measure, 2, [205, 220, 213]);
    y += 1.6 * LEADING;
  }

  y += LEADING;
  write(letter.requestsHeading, 0, { size: 38, colour: ACCENT, weight: 'bold' });
  y += 1.4 * LEADING;
  for (const request of letter.requests) {
    writeLines(request);
    y += 0.5 * LEADING;
  }

  y = HEIGHT - 130;
  write(letter.disclaimer, 0.5, { size: 26, colour: STAMP });
  return drawing;
}
