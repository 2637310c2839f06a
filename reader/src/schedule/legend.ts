import { cleanText } from '../language/clean';
import { CLOSURE, EARLY_DISMISSAL, PACKED_LUNCH } from '../language/events';
import type { Block, Paragraph } from '../layout/blocks';
import { paragraphBetween } from '../layout/place';
import type { DatedText } from './entry';

/** ★…お弁当の日, ※◆印は午前保育です, ○＝体操服. */
const KEY =
  /(?<=^|[ ※(、。])([★☆●○◎◆◇■□▲△▼▽♪♥♡*]|[【[〔].[】\]〕]|\p{Extended_Pictographic}) ?(?:(?:印|マーク)?(?:の日)?は、?|[…‥:=→]+|・・+) ?/gu;
const ASKS = /持って|持たせ|持参|着用|服/;
const BLOCKS_AROUND = 6;

/** The entries that a calendar gives by a sign alone, and the lines near it that explain the signs. */
export function readLegend(blocks: Block[], index: number, texts: DatedText[]): { texts: DatedText[]; used: Block[] } {
  const near = blocks.slice(Math.max(0, index - BLOCKS_AROUND), index + BLOCKS_AROUND + 1);
  const found = near.flatMap((block) => {
    if (block.type === 'table') return [];
    const text = cleanText(block.text);
    const keys = [...text.matchAll(KEY)];
    return keys.flatMap((key, at) => {
      const meaning: Paragraph = paragraphBetween(block, key.index + key[0].length, keys[at + 1]?.index);
      const matters = [PACKED_LUNCH, CLOSURE, EARLY_DISMISSAL, ASKS].some((sign) => sign.test(cleanText(meaning.text)));
      const marked = texts.filter(
        ({ paragraphs }) => matters && paragraphs.some((paragraph) => cleanText(paragraph.text).includes(key[1] ?? '')),
      );
      return marked.map((entry) => ({
        block,
        whole: (keys[0]?.index ?? 0) <= 1,
        text: { ...entry, paragraphs: [meaning], headings: [] },
      }));
    });
  });
  return { texts: found.map(({ text }) => text), used: found.filter(({ whole }) => whole).map(({ block }) => block) };
}
