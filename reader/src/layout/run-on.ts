import type { Block, Paragraph } from './blocks';
import { centreY } from './geometry';
import { BULLET, DATE_IN_SENTENCE, DATE_LED, isProse, OPEN_START, plain, SENTENCE_END } from './marks';
import { joinWrapped } from './paragraphs';
import { inFlow } from './pieces';

/** A sentence that stops short at the foot of a column or page, and text at the head of the next that completes it. */
function runsOn(last: Paragraph, next: Paragraph): boolean {
  const [end, start] = [last.glyphs.at(-1), next.glyphs[0]];
  if (!end || !start || last.vertical !== next.vertical || Math.abs(last.size - next.size) > 0.2) return false;
  const lastPage = last.page + (last.pageTurn === undefined ? 0 : 1);
  const turnsPage = next.page === last.page + 1 && last.pageTurn === undefined;
  const turnsColumn =
    next.page === lastPage && centreY(inFlow(start.box, next.vertical)) < inFlow(end.box, last.vertical).y;
  if (!turnsPage && !turnsColumn) return false;
  const [before, after] = [plain(last.text.slice(-80)), plain(next.text.slice(0, 200))];
  if (OPEN_START.test(after) && !SENTENCE_END.test(before)) return true;
  if (
    before.length < 10 ||
    SENTENCE_END.test(before) ||
    (/[)」]$/.test(before) && !/\(.\)$/.test(before)) ||
    BULLET.test(next.text)
  )
    return false;
  if (DATE_LED.test(after) && !DATE_IN_SENTENCE.test(after) && !/[\d月]$/.test(before)) return false;
  return isProse(before) && /[、。,.を]/.test(before) && /。|[a-z]\./.test(after);
}

export function joinRunOns(blocks: Block[]): Block[] {
  const joined: Block[] = [];
  /** The rest of an article that ran on is still under that article's heading. */
  const regions = new Map<number, number>();
  for (const block of blocks) {
    const index = joined.findLastIndex((other) => other.type === 'table' || !other.aside);
    const last = joined[index];
    if (block.type === 'table' || block.aside || last?.type !== 'paragraph' || !runsOn(last, block)) {
      joined.push(block.type === 'table' ? block : { ...block, region: regions.get(block.region) ?? block.region });
      continue;
    }
    const glyphs = [...last.glyphs];
    joinWrapped(glyphs, block.glyphs, last.vertical);
    const start = glyphs.length - block.glyphs.length;
    const text = last.text.padEnd(start) + block.text;
    const turn = block.page > last.page && last.pageTurn === undefined ? { pageTurn: start } : {};
    joined[index] = { ...last, text, glyphs, ...turn };
    regions.set(block.region, last.region);
  }
  return joined;
}
