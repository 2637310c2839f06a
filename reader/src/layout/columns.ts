import type { Box } from '@otayori/core/wire/reading';
import { alignedTable } from './aligned-table';
import { bottomOf, boxAround, centreY, overlapY, rightOf, type Stroke } from './geometry';
import { type Atom, type Gutter, guttersOf, trimmed } from './gutters';
import { rowsOf } from './lines';
import { BULLET, DATE_IN_SENTENCE, DATE_LED, isLabel, isProse, LABEL_LED, plain } from './marks';

export interface Columns {
  above: Atom[];
  left: Atom[];
  right: Atom[];
  below: Atom[];
  /** One list that is set in two columns, under one heading. */
  oneList: boolean;
}

interface Row {
  box: Box;
  printed: string;
  text: string;
}

function textRows(atoms: Atom[]): Row[] {
  return rowsOf(atoms.filter((atom) => atom.piece)).map((row) => {
    const printed = row.map((atom) => atom.piece?.text).join(' ');
    return { box: boxAround(row), printed, text: plain(printed) };
  });
}

const share = (rows: Row[], test: (row: Row) => boolean): number => rows.filter(test).length / (rows.length || 1);
/** A date with something after it, or a day's number and weekday: not a date that is a label or a value by itself. */
const isEntry = ({ text }: Row): boolean =>
  DATE_LED.test(text) &&
  !DATE_IN_SENTENCE.test(text) &&
  /[^\d\s月火水木金土日曜祝時分午前後年()/:~〜・,.-]/.test(text.replace(/^[A-Za-z]{3,9}\b|\b[A-Z][a-z]{2}\b/g, ''));
const isDay = ({ text }: Row): boolean => /^\d{1,2}日? ?\(?[月火水木金土日](?![\d曜])/.test(text);

/** Each label on the left has its value under it, and another heading beside it. */
function areCards(lefts: Row[], rights: Row[]): boolean {
  const heads = lefts.filter(({ text }) => isLabel(text));
  const isHeaded = ({ box }: Row): boolean =>
    rights.some((row) => overlapY(box, row.box) > -box.height && /^\D{2,8}$/.test(row.text));
  return (
    heads.length >= 1 &&
    lefts.length >= 2 * heads.length + 2 &&
    heads.every(isHeaded) &&
    !lefts.some(({ text }) => DATE_LED.test(text))
  );
}

/** Whether the two sides are read one after the other. If not, they are labels and values, or a table, and read across. */
function readDown(left: Atom[], right: Atom[], em: number): 'columns' | 'list' | null {
  const [lefts, rights] = [textRows(left), textRows(right)];
  if (
    overlapY(boxAround(left), boxAround(right)) <= 0 ||
    (boxAround(left).width < 2 * em && left.some((atom) => atom.piece))
  )
    return null;
  const beside = (atoms: Atom[], others: Atom[]): boolean =>
    atoms.some((atom) => !atom.piece && others.some((other) => overlapY(atom.box, other.box) > 0));
  const labels = share(lefts, ({ box }) => box.width < 8 * em) === 1 && left.every((atom) => atom.piece);
  if (beside(left, right) || (beside(right, left) && !labels)) return 'columns';
  if (lefts.length < 2 || rights.length < 2) return null;

  const both = (test: (row: Row) => boolean): boolean => share(lefts, test) >= 0.5 && share(rights, test) > 0.5;
  const [top] = rights;
  if (both(isEntry) || (both(isDay) && lefts.length > 4))
    return top && (isEntry(top) || isDay(top) || top.text.startsWith('日')) ? 'list' : 'columns';
  // ② 会場　③ 講師: numbers that count across are read across.
  const before = top && /^[②-⑳]/.test(top.printed) && lefts.find(({ box }) => overlapY(box, top.box) > 0);
  if (before && Number.parseInt(before.text, 10) + 1 === Number(top.printed.charAt(0).normalize('NFKC'))) return null;
  // The end of a word under a row of tick boxes shows that the row ran on across the gap.
  const isTail = ({ text }: Row): boolean => /^[ぁ-んー]{1,2}\)?$/.test(text);
  if (
    lefts.some(isTail) &&
    !rights.some(({ text }) => isProse(text) && text.includes('。')) &&
    BULLET.test(top?.printed ?? '')
  )
    return null;
  const bulleted = ({ printed }: Row): boolean => BULLET.test(printed);
  const marker = (rows: Row[]): string | undefined => rows.findLast(bulleted)?.printed[0]?.replace(/[①-⑳\d]/, '1');
  if (both(bulleted) && (!labels || marker(lefts) === marker(rights)))
    return top && bulleted(top) && marker(lefts) === marker(rights) ? 'list' : 'columns';
  if (areCards(lefts, rights)) return 'columns';
  // A crease that hides a letter in two lines leaves a narrow gap in both.
  if (labels || (rights.length < 3 && boxAround(right).x - rightOf(boxAround(left)) < 2 * em)) return null;
  const level = (row: Row): boolean => lefts.some(({ box }) => Math.abs(centreY(box) - centreY(row.box)) < 0.35 * em);
  const sentences = lefts.filter(({ box, text }) => box.width > 8 * em && isProse(text) && !DATE_LED.test(text));
  const alongside = rights.filter((row) => lefts.some(({ box }) => overlapY(box, row.box) > -0.3 * em));
  const wide = boxAround(rights).width > 6 * em && alongside.length >= 2;
  if (!wide) return null;
  if (
    sentences.length >= 2 &&
    sentences.length >= 0.3 * lefts.length &&
    sentences.some(({ text }) => text.includes('。') || /[a-z]/.test(text))
  )
    return 'columns';
  if (
    share(rights, bulleted) >= 0.5 ||
    share(rights, ({ text }) => LABEL_LED.test(text)) > 0.5 ||
    (share(rights, isEntry) >= 0.6 && sentences.length > 0)
  )
    return 'columns';
  const wordy = (rows: Row[]): boolean =>
    rows.filter(({ text }) => isProse(text) && !DATE_LED.test(text)).length >= Math.max(3, 0.5 * rows.length);
  // A column of articles, beside one that is mostly a list.
  const isArticles = rights.filter(({ text }) => text.includes('。')).length >= 4 && sentences.length > 0;
  if (wordy(rights) && (wordy(lefts) || isArticles)) return 'columns';
  if (top && lefts[0] && bulleted(top) && top.printed[0] === lefts[0].printed[0]) return 'columns';
  return Math.min(lefts.length, rights.length) >= 4 &&
    share(rights, level) < 0.4 &&
    share(lefts, ({ box }) => rights.some((row) => overlapY(box, row.box) > 0.7 * em)) < 0.6
    ? 'columns'
    : null;
}

/** Labels over rows that each reach across the gutter. */
function isHeadedTable(around: Atom[][], em: number): boolean {
  const isSpread = ({ length }: Atom[]): boolean => length > 1;
  const bands = around.slice(around.findIndex(isSpread), around.findLastIndex(isSpread) + 1);
  const isRow = (band: Atom[]): boolean =>
    band.length > 1 && band.every(({ piece }) => piece && !piece.text.includes('。'));
  const isLabelled = bands[0]?.some(({ piece }) => isLabel(plain(piece?.text ?? '')));
  return Boolean(isLabelled) && bands.every(isRow) && alignedTable(bands, em)?.bandCount === bands.length;
}

/** The tallest stretch of bands that is set in columns, cut at one gutter. A rule across the gutter ends it. */
export function columnsOf(bands: Atom[][], dividers: Stroke[], em: number): Columns | null {
  const heightOf = ({ first, last }: Gutter): number =>
    bottomOf(boxAround(bands[last] ?? [])) - boxAround(bands[first] ?? []).y;
  const gutters = guttersOf(bands, dividers, em).map((gutter) => ({ gutter, height: heightOf(gutter) }));
  gutters.sort((a, b) => b.height - a.height || b.gutter.right - b.gutter.left - (a.gutter.right - a.gutter.left));
  for (const candidate of gutters) {
    const { first, last, edges } = trimmed(bands, candidate.gutter);
    const side = (isLeft: boolean): Atom[] =>
      bands
        .slice(first, last + 1)
        .flatMap((band, index) => band.filter(({ box }) => box.x < (edges.get(first + index) ?? 0) === isLeft));
    const [left, right] = [side(true), side(false)];
    const verdict =
      left.length > 0 &&
      right.length > 0 &&
      !isHeadedTable(bands.slice(first, last + 1), em) &&
      readDown(left, right, em);
    if (verdict)
      return {
        above: bands.slice(0, first).flat(),
        left,
        right,
        below: bands.slice(last + 1).flat(),
        oneList: verdict === 'list',
      };
  }
  return null;
}
