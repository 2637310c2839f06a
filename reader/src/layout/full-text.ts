import type { TextRun } from '@otayori/core/wire/reading';
import type { Block, Paragraph } from './blocks';
import { bottomOf, boxAround, centreX, overlapY, rightOf, runsOf } from './geometry';
import { inFlow } from './pieces';

/** One paragraph or table row a line, with where each stretch of it stands on the paper. */
export function fullTextOf(blocks: Block[]): { fullText: string; textRuns: TextRun[] } {
  const lines = blocks.flatMap((block) =>
    block.type === 'paragraph'
      ? [[block]]
      : runsOf(block.cells, (last, next) => last.row === next.row).map((row) => row.flatMap((cell) => cell.paragraphs)),
  );
  let fullText = '';
  const textRuns: TextRun[] = [];
  for (const line of lines) {
    for (const [index, paragraph] of line.entries()) {
      if (fullText !== '') fullText += index === 0 ? '\n' : ' ';
      for (const run of runsIn(paragraph, fullText.length)) textRuns.push(run);
      fullText += paragraph.text;
    }
  }
  return { fullText, textRuns };
}

function runsIn({ glyphs, vertical, page, pageTurn = Infinity }: Paragraph, offset: number): TextRun[] {
  const units = glyphs.map(({ box }, index) => ({ box, along: inFlow(box, vertical), index }));
  return runsOf(
    units,
    (last, next) =>
      next.index !== pageTurn &&
      overlapY(last.along, next.along) > 0 &&
      centreX(next.along) >= last.along.x - last.along.height,
  ).map((run) => {
    const box = boxAround(run);
    const first = run[0]?.index ?? 0;
    let edge = -Infinity;
    const edges = [...run.map(({ along }) => along.x), vertical ? bottomOf(box) : rightOf(box)].map((at) => {
      edge = Math.max(edge, Math.round(at));
      return edge;
    });
    const [x, y, width, height] = [Math.round(box.x), Math.round(box.y), Math.round(box.width), Math.round(box.height)];
    return {
      page: page + (first >= pageTurn ? 1 : 0),
      box: { x, y, width, height },
      start: offset + first,
      vertical,
      edges,
    };
  });
}
