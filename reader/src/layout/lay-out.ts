import type { TextRun } from '@otayori/core/wire/reading';
import type { PageText } from '../page';
import { arrange } from './arrange';
import { asidePieces, isScreenshot, markAsides } from './asides';
import type { Block } from './blocks';
import { fullTextOf } from './full-text';
import { withoutFurigana } from './furigana';
import { figureOf, withHeadingRow } from './lattice';
import { lineOf } from './lines';
import { paragraphOf, type Sheet } from './paragraphs';
import { bodySize, type Piece, piecesOf } from './pieces';
import { downRulesOf, figuresOf, rulingOf } from './rules';
import { joinRunOns } from './run-on';
import { withShelvedTables } from './shelves';
import { withWallCalendar } from './wall-calendar';

export interface Layout {
  /** In reading order. */
  blocks: Block[];
  fullText: string;
  textRuns: TextRun[];
}

/** In ems: how far apart two rules may be and still touch, in a file and in a picture. */
const SLACK = { exact: 0.2, pictured: 0.45 };

export function layOut(pages: PageText[]): Layout {
  const screenshot = pages.some(isScreenshot);
  let regions = 0;
  const newRegion = (): number => ++regions;
  const blocks = joinRunOns(
    markAsides(
      pages.flatMap((page, index) => layOutPage(page, index, screenshot, newRegion)),
      pages,
    ),
  );
  return { blocks, ...fullTextOf(blocks) };
}

function layOutPage(text: PageText, page: number, screenshot: boolean, newRegion: () => number): Block[] {
  const exact = text.source === 'pdf' || text.source === 'text';
  const em = bodySize(piecesOf(text, []));
  const slack = em * (exact ? SLACK.exact : SLACK.pictured);
  const ruling = rulingOf(text, em, slack, exact);
  const sheet: Sheet = { page, em, exact, ruling, newRegion };
  const pieces = withoutFurigana(piecesOf(text, downRulesOf(ruling)), exact);
  const drawn = figuresOf(ruling, slack).map((strokes) => withHeadingRow(figureOf(strokes, em), pieces, em));
  const figures = withWallCalendar(withShelvedTables(drawn, pieces, ruling, em), pieces, ruling, em);
  const asides = screenshot ? asidePieces(pieces, figures, text, em) : new Set<Piece>();
  // The main text is region 0 on every page, so that a heading still governs after the page turns.
  return [
    ...arrange(
      pieces.filter((piece) => !asides.has(piece)),
      figures,
      sheet,
      0,
    ),
    ...[...asides].map((piece) => ({
      ...paragraphOf([lineOf([piece], false)], { sheet, region: 0, vertical: false }),
      aside: true,
    })),
  ];
}
