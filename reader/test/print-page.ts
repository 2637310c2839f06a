import type { TextSource } from '@otayori/core/wire/reading';
import { boxAround } from '../src/layout/geometry';
import type { PageText, Rule, TextLine } from '../src/page';

export const EM = 20;
const LEADING = 32;
const PADDING = 8;
const MARGIN = 80;

/** Something to print, which draws itself at a place. A string is one or more lines. */
interface Print {
  width: number;
  height: number;
  draw(x: number, y: number, page: Pick<PageText, 'lines' | 'rules'>): void;
}
type Part = Print | string;

const advance = (letter: string): number => (/[ -~]/.test(letter) ? 0.5 : 1);
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const printOf = (part: Part): Print =>
  typeof part === 'string' ? under(...part.split('\n').map((line) => type(line))) : part;

/** One line, with any furigana above it at the given offsets in ems. */
export function type(text: string, { size = 1, furigana = {} as Record<number, string> } = {}): Print {
  const em = EM * size;
  return {
    width: sum([...text].map(advance)) * em,
    height: LEADING * size,
    draw(x, y, page) {
      let left = x;
      const top = y + ((LEADING - EM) * size) / 2;
      const glyphs = [...text].map((letter) => {
        const box = { x: left, y: top, width: advance(letter) * em, height: em };
        left += box.width;
        return { text: letter, box, confidence: 1 };
      });
      if (text.trim()) page.lines.push({ glyphs, box: boxAround(glyphs), vertical: false });
      for (const [at, reading] of Object.entries(furigana))
        type(reading, { size: size / 2 }).draw(x + Number(at) * em, top - 0.7 * em, page);
    },
  };
}

/** Vertical lines, from right to left. */
export function downwards(text: string): Print {
  const columns = text.split('\n');
  return {
    width: columns.length * LEADING,
    height: Math.max(...columns.map(({ length }) => length)) * EM + LEADING,
    draw(x, y, page) {
      columns.forEach((column, index) => {
        const left = x + (columns.length - 1 - index) * LEADING;
        const glyphs = [...column].map((letter, row) => ({
          text: letter,
          box: { x: left, y: y + row * EM, width: EM, height: EM },
          confidence: 1,
        }));
        page.lines.push({ glyphs, box: boxAround(glyphs), vertical: true });
      });
    },
  };
}

export function under(...parts: Part[]): Print {
  const prints = parts.map(printOf);
  return {
    width: Math.max(...prints.map(({ width }) => width)),
    height: sum(prints.map(({ height }) => height)),
    draw(x, y, page) {
      for (const [index, print] of prints.entries())
        print.draw(x, y + sum(prints.slice(0, index).map(({ height }) => height)), page);
    },
  };
}

export function beside(...parts: Part[]): Print {
  const prints = parts.map(printOf);
  const lefts = prints.map((_, index) => sum(prints.slice(0, index).map(({ width }) => width + 2 * EM)));
  return {
    width: (lefts.at(-1) ?? 0) + (prints.at(-1)?.width ?? 0),
    height: Math.max(...prints.map(({ height }) => height)),
    draw(x, y, page) {
      for (const [index, print] of prints.entries()) print.draw(x + (lefts[index] ?? 0), y, page);
    },
  };
}

/** A row is its cells between bars. A cell of `^` is merged with the one above, and `<` with the one before. */
export function table(rows: string[], { across = true, down = true, spare = 2 } = {}): Print {
  const texts = rows.map((row) => row.split('|'));
  const cells = texts.map((row) => row.map((text) => printOf(/^[<^]$/.test(text) ? '' : text)));
  const widths = (texts[0] ?? []).map((_, column) => {
    const widest = Math.max(
      EM,
      ...cells.map((row, at) => (texts[at]?.[column + 1] === '<' ? 0 : (row[column]?.width ?? 0))),
    );
    return widest + 2 * PADDING + (widest > 3 * EM ? spare * EM : 0);
  });
  const heights = cells.map((row) => Math.max(...row.map(({ height }) => height)) + PADDING);
  return {
    width: sum(widths),
    height: sum(heights) + LEADING,
    draw(x, y, page) {
      cells.forEach((row, at) => {
        row.forEach((cell, column) => {
          const [x1, y1] = [x + sum(widths.slice(0, column)), y + LEADING / 2 + sum(heights.slice(0, at))];
          const [x2, y2] = [x1 + (widths[column] ?? 0), y1 + (heights[at] ?? 0)];
          cell.draw(x1 + PADDING, y1 + PADDING / 2, page);
          const sides: [boolean, Rule][] = [
            [across && texts[at]?.[column] !== '^', { x1, y1, x2, y2: y1 }],
            [across && at === cells.length - 1, { x1, y1: y2, x2, y2 }],
            [down && texts[at]?.[column] !== '<', { x1, y1, x2: x1, y2 }],
            [down && column === row.length - 1, { x1: x2, y1, x2, y2 }],
          ];
          page.rules.push(...sides.flatMap(([drawn, rule]) => (drawn ? rule : [])));
        });
      });
    },
  };
}

export const framed = (text: string): Print => table([text], { spare: 0 });

/** An invented page with exact boxes, as a PDF's text layer or a perfect OCR would give it. */
export function printPage(parts: Part[], source: TextSource = 'pdf'): PageText {
  const print = under(...parts);
  const page = { lines: [] as TextLine[], rules: [] as Rule[] };
  print.draw(MARGIN, MARGIN, page);
  const height = print.height + 2 * MARGIN;
  return { width: Math.max(print.width + 2 * MARGIN, 0.7 * height), height, source, ...page };
}
