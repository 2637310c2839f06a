import { LIMITS } from '@otayori/core/limits';
import type { Box } from '@otayori/core/wire/reading';
import type { Bitmap } from '../intake/bitmap';
import type { PageText } from '../page';
import { type Character, charactersOf } from './characters';
import { withPage } from './document';
import { drawingsOf } from './drawings';
import type { Pdfium } from './pdfium';
import { linesOf } from './text-lines';
import { believable, needsWholeOcr, partsForOcr } from './trust';
import { render, viewOf } from './view';

/** Drawn type is crisp at a size at which a scan is not, and drawing and encoding are most of a text page's cost. */
const TEXT_PAGE_SIDE = 2000;

export interface PdfPage {
  pixels: Bitmap;
  /** Null where the page has no layer to trust. Its pixels are then a scan, which may lie sideways or askew. */
  text: PageText | null;
  /** The parts of a trusted page that may hold more text, in whole pixels. See `withRecognised`. */
  ocrParts: Box[];
}

/** Draws a page, upright by its text, and reads its text layer. Throws a `Refusal` where the file is at fault. */
export function readPdfPage(pdfium: Pdfium, file: Uint8Array, index: number): PdfPage {
  return withPage(pdfium, file, index, (page) => {
    const look = (quarterTurns: number) => {
      const view = viewOf(pdfium, page, TEXT_PAGE_SIDE, quarterTurns);
      const drawings = drawingsOf(pdfium, page, view);
      return { view, drawings, characters: charactersOf(pdfium, page, view, drawings.hiddenText) };
    };
    const asSaved = look(0);
    const turns = turnsToUpright(asSaved.characters);
    const { view, drawings, characters } = turns === 0 ? asSaved : look(turns);
    const believed = believable(characters);
    if (needsWholeOcr(characters, believed, drawings, view)) {
      return {
        pixels: render(pdfium, page, viewOf(pdfium, page, LIMITS.cleanPageSide, turns)),
        text: null,
        ocrParts: [],
      };
    }
    const kept = new Set(believed);
    const unread = characters.filter((character) => !kept.has(character));
    return {
      pixels: render(pdfium, page, view),
      text: { width: view.width, height: view.height, source: 'pdf', lines: linesOf(believed), rules: drawings.rules },
      ocrParts: partsForOcr(drawings, unread, view),
    };
  });
}

function turnsToUpright(characters: Character[]): number {
  const turned = [1, 2, 3].find(
    (turns) => characters.filter(({ quarterTurns }) => quarterTurns === turns).length > 0.7 * characters.length,
  );
  return turned ? 4 - turned : 0;
}
