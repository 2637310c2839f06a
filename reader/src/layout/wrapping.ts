import type { Box } from '@otayori/core/wire/reading';
import { monthIn } from '../language/dates';
import { endsInThing } from '../language/things';
import { bottomOf, boxAround, overlapX, rightOf } from './geometry';
import type { Line } from './lines';
import * as marks from './marks';
import { FULL_WIDTH, textOf } from './pieces';

/** The room that lines have. In a cell it is known; elsewhere the longest line is all that shows it. */
export interface Measure {
  box: Box;
  known: boolean;
}

/** The break between a paragraph's lines so far and the line under them. */
interface Break {
  head: Line;
  last: Line;
  next: Line;
  /** `last` is the paragraph's only line so far. */
  first: boolean;
  /** The text of the last few lines. */
  before: string;
  /** The next word would not have fitted on the last line. */
  full: boolean;
  hanging: boolean;
  indented: boolean;
  measure: Measure;
}

const isBulleted = (line: Line): boolean => marks.BULLET.test(textOf(line.glyphs.slice(0, 5)));
const startsEntry = ({ text }: Line): boolean => marks.DATE_LED.test(text) && !marks.DATE_IN_SENTENCE.test(text);
const isPunctuated = (text: string): boolean => /[、。]|[a-z][,.] /.test(text.replace(/\([^()]*\)/g, ''));
const isWide = ({ box, em }: Line, ems: number): boolean => box.width > ems * em;

function isLabelled({ text, gapped, stops: [stop = Infinity], box, em }: Line): boolean {
  // Letters for the youngest put a gap after every phrase.
  return (
    marks.LABEL_LED.test(text) ||
    marks.isLabel(/^(\S{2,6}) /.exec(text)?.[1] ?? '') ||
    (gapped && stop - box.x < 10 * em && !/^\S*[、。]|^\S+[てでをにはが] /.test(text))
  );
}

/** Whether `next` stands under the value of a labelled line. */
export function hangsFrom(head: Line, next: Line): boolean {
  const under = (stop: number): boolean => next.box.x > stop - 1.1 * head.em && next.box.x < stop + 1.6 * head.em;
  return next.box.x - head.box.x > 1.5 * head.em && head.stops.some(under);
}

/** The first sign that applies decides whether the lines are joined. */
const SIGNS: [joins: boolean, applies: (at: Break) => boolean][] = [
  // 水筒（中身は／お茶）
  [true, ({ before, next }) => marks.hasOpenBracket(before) && /^[^(「『]*[)」』]/.test(next.text)],
  // 水筒・帽子／・タオル
  [true, ({ full, head, last, next }) => full && /^・/.test(next.text) && !isBulleted(head) && /.・/.test(last.text)],
  // Oct／20. Each slot
  [
    true,
    ({ full, last, next }) =>
      full &&
      /\b[A-Z][a-z]{2,8}\.?$/.test(last.text) &&
      monthIn(last.text.slice(-10)) !== null &&
      /^\d/.test(next.text),
  ],
  [false, ({ next }) => isBulleted(next)],
  // さくら保育園 2026.12.24／19日の会は…
  [false, ({ first, last }) => first && marks.DATELINE.test(last.text)],
  [true, ({ next }) => marks.OPEN_START.test(next.text)],
  // 5月／22日
  [
    true,
    ({ full, head, last, next }) =>
      full && marks.CUT_NUMBER.test(`${last.text}\n${next.text}`) && !(startsEntry(head) && startsEntry(next)),
  ],
  [
    false,
    ({ last, next, hanging }) =>
      isLabelled(next) && !hanging && !(last.text.endsWith('、') && marks.isProse(next.text)),
  ],
  // 水泳／帽, 課題テ／スト
  [true, ({ full, measure, last, next }) => (full || measure.known) && marks.cutsWord(last.text, next.text)],
  // Right-aligned or centred, above the body.
  [false, ({ head, next, before }) => next.box.x < head.box.x - 2.5 * head.em && !isPunctuated(before)],
  [true, ({ last }) => marks.OPEN_END.test(last.text)],
  // 12月28日〜／1月4日
  [
    true,
    ({ last, next }) =>
      /[\d日)][~〜]$/.test(last.text) &&
      /^\d+[月日/(:時]\S*$|^\d+[月/]/.test(next.text) &&
      !/[:時]\S*$/.test(last.text),
  ],
  [
    false,
    ({ head, last, next, before, hanging }) =>
      startsEntry(next) &&
      (startsEntry(head) ||
        hanging ||
        !marks.isProse(before) ||
        (before.endsWith('。') && !isPunctuated(next.text) && next.box.width < 0.8 * last.box.width)),
  ],
  [false, ({ first, last }) => first && (marks.HEADING.test(last.text) || marks.headsList(last.text))],
  // 水筒、タオル／予約は15日まで
  [
    false,
    ({ last, next, before }) =>
      endsInThing(last.text) &&
      /[、・/ ]/.test(last.text) &&
      !/[をはが。]/.test(before) &&
      !/^[ぁ-ん(・/a-z]/.test(next.text) &&
      !endsInThing(next.text.split(/[、・/ (]/)[0] ?? ''),
  ],
  // あおぞら幼稚園 園長／遠足のお知らせ
  [
    false,
    ({ first, last, next }) =>
      first && last.gapped && !/[ぁ-ん]$|[、。]/.test(last.text) && marks.HEADING.test(next.text),
  ],
  // A heading is short, and the paragraph under it begins with an indent.
  [
    false,
    ({ first, last, next, indented, full }) =>
      first && indented && !full && next.box.x < last.box.x + 1.6 * last.em && next.box.width > last.box.width,
  ],
  // The next line of a block that is set flush right.
  [
    false,
    ({ last, next, hanging, before }) => !hanging && next.box.x > last.box.x + 4 * last.em && !isPunctuated(before),
  ],
  // A sentence may happen to end with the line.
  [
    true,
    ({ full, first, head, last, next, indented, hanging }) =>
      full &&
      !(first && next.box.y - bottomOf(last.box) > 1.1 * last.em) &&
      !indented &&
      !hanging &&
      !isBulleted(head) &&
      isWide(last, 11) &&
      /[。.]$/.test(last.text) &&
      marks.isProse(next.text) &&
      !marks.HEADING.test(next.text),
  ],
  [false, ({ last }) => marks.SENTENCE_END.test(last.text) || /[:~〜]$/.test(last.text)],
  // A mail or a flyer breaks its lines by hand, after a particle.
  [
    true,
    ({ last, next }) =>
      marks.PARTICLE_END.test(last.text) &&
      last.text.length > 4 &&
      marks.isProse(next.text) &&
      next.box.y - bottomOf(last.box) < 1.1 * last.em,
  ],
  // ・水筒（お茶）／次の項目
  [
    false,
    ({ last, next, before }) =>
      /[^月火水木金土日]\)$/.test(last.text) && !isPunctuated(before) && !/^[ぁ-ん]/.test(next.text),
  ],
  [
    true,
    ({ full, measure, before, next }) =>
      measure.known && ((full && marks.isProse(before + next.text)) || /^[~〜ぁ-ん]$/.test(next.text)),
  ],
  [
    true,
    ({ full, measure, last, next }) =>
      measure.known &&
      (full
        ? isWide(last, 5.5) || next.text.length === 1 || (isWide(last, 3.5) && !marks.endsName(last.text))
        : /^\p{sc=Han}$/u.test(next.text) && /\d.$/.test(last.text)) &&
      !/^[(\d]/.test(next.text) &&
      !/[)\d]$/.test(last.text),
  ],
  // □そろばん　□受験票／電卓は使えません。
  [
    false,
    ({ first, head, last, next }) =>
      first &&
      isBulleted(head) &&
      !isPunctuated(last.text) &&
      last.text.split(last.text.charAt(0)).length > 3 &&
      marks.isProse(next.text),
  ],
  // A signature, set flush right.
  [
    false,
    ({ first, last, measure, before }) => first && last.box.width < 0.45 * measure.box.width && !isPunctuated(before),
  ],
  [
    true,
    ({ full, last, before, next }) =>
      full && isWide(last, /[ぁ-んa-z]/.test(before) ? 7 : 13) && marks.isProse(before + next.text),
  ],
  // 水筒、帽子、レジャー／シート
  [true, ({ full, last, indented }) => full && !indented && isWide(last, 12) && /.[、・/,]/.test(last.text)],
  // Text that runs round a picture ends short of the margin, line after line.
  [
    true,
    ({ first, head, last, next, indented, before }) =>
      !indented &&
      (!last.gapped || isPunctuated(before)) &&
      isWide(last, 11) &&
      marks.isProse(before) &&
      marks.isProse(next.text) &&
      (first ? !isBulleted(head) && rightOf(next.box) < rightOf(last.box) + 1.5 * last.em : isPunctuated(before)),
  ],
];

function isFull(line: Line, next: Line, { box, known }: Measure): boolean {
  const word = /^[!-~]+/.exec(next.text)?.[0].length ?? 0;
  const needed = Math.max(known ? 1.1 : 2.1, 0.6 * word + 0.5) * line.em;
  const spare = rightOf(box) - rightOf(line.box);
  // Centred text has as much room on its left.
  return spare + (known ? Math.min(Math.max(0, line.box.x - box.x), spare) : 0) < needed;
}

/** Whether `next` carries on the paragraph whose lines so far are `run`. */
export function continues(run: readonly Line[], next: Line, measure: Measure, exact: boolean): boolean {
  const [head, last] = [run[0], run.at(-1)];
  if (!head || !last) return false;
  if (last.wrapped) return true;
  const { em } = last;
  const gap = next.box.y - bottomOf(last.box);
  const above = run.at(-2);
  const widestGap = above ? last.box.y - bottomOf(above.box) + 0.7 * em : (isPunctuated(last.text) ? 2 : 1.5) * em;
  // OCR measures Latin type and short lines poorly.
  const rough = next.text.length < 6 || !FULL_WIDTH.test(next.text) || !FULL_WIDTH.test(last.text);
  const alike = Math.max(em, next.em) < (rough && !exact ? 1.6 : 1.28) * Math.min(em, next.em);
  const isHeading = exact && em > 1.07 * next.em && !isPunctuated(last.text);
  if (!alike || isHeading || gap > widestGap || gap < -0.6 * em || overlapX(boxAround(run.slice(-2)), next.box) < -em)
    return false;
  const first = run.length === 1;
  const hanging = hangsFrom(head, next);
  const at: Break = {
    head,
    last,
    next,
    first,
    before: run
      .slice(-3)
      .map((line) => line.text)
      .join(''),
    full: last.wrapped === undefined && isFull(last, next, measure),
    hanging,
    indented: next.box.x > last.box.x + 0.6 * em && !hanging && !(first && isBulleted(head)),
    measure,
  };
  return SIGNS.find(([, applies]) => applies(at))?.[0] ?? false;
}
