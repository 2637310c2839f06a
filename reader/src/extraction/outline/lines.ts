import { SENTENCE_END } from '../../language/cues';
import { findDates } from '../../language/dates';
import { SESSION } from '../../language/entries';
import { isClosure } from '../../language/events';
import { type Field, labelOf } from '../../language/fields';
import { BULLET, ORNAMENT } from '../../language/headings';
import { ASIDE, isEnglish } from '../../language/phrases';
import { findTimes } from '../../language/times';
import type { Paragraph } from '../../layout/blocks';
import type { Day } from '../days';
import { join, NO_SPAN, type Span, slice, spanOf, stretchesOf, trim, without } from '../span';

export interface LineLabel {
  field: Field;
  span: Span;
  /** The words that say whose label it is: 遠足の, (初回から). */
  qualifier: Span;
  /** Where a sentence stands for the label (次の物をお持ちください), its place among the statements. */
  lead?: number;
}

/** A paragraph, a part of one, or a table's cell, less its bullet and label. */
export interface Line {
  span: Span;
  paragraph: Paragraph;
  bullet: string;
  label: LineLabel | null;
  /** It belongs to the line before. */
  hanging: boolean;
  /** Known to be a heading from its brackets or its place. */
  heading?: boolean;
  /** What a packing list says beside the thing. */
  remark?: Span;
  /** Whom a table's row or column is for. */
  audience?: string;
  /** The day that its place in a calendar gives it. */
  day?: Day;
}

const EDGES = ' ? \\/:;…‥・=→⇒▶【】[]<>〈〉《》〔〕';
/** 【持ち物】, <11月の予定>, ◆おうちの方へ◆, 遠足について; each with more text after it. */
const RUN_IN_HEADING =
  /^(?:[【[<〈《〔][^【】[\]<>〈〉《》〔〕]{1,24}[】\]>〉》〕]|[^。、 ]{2,20}?(?:[◆■★☆●◇]|(?:について|のお知らせ|のお願い)[ :…]))/;
/** Where a label may end: at a colon, a leader, a space, or the digits of its value. */
const LABEL_END = /[:;…‥→⇒】\]>〉》]|・・| |(?<=\D)(?=\d|令和)|(?<=[a-z]) ?[-—] |$/;
/** Where a second label may start within a line. */
const INNER_START = /[【<〈《[]|(?=一、)|(?<=[ 。/(※★●■◆])(?=[^ \d])/;

export function isSentence(text: string): boolean {
  const bare = text.replace(ASIDE, '').replace(ORNAMENT, '').trim();
  return (
    bare.includes('。') ||
    /[ぁ-ん]{2}\?$/.test(bare) ||
    SENTENCE_END.test(bare || text) ||
    (bare.match(/ [a-z]+/g)?.length ?? 0) >= 8
  );
}

/** The label that a span is, brackets and all. */
export function labelIn(span: Span): LineLabel | null {
  const whole = trim(without(span, ORNAMENT), EDGES);
  const bare = trim(without(whole, ASIDE));
  const label = labelOf(bare.text);
  if (
    !label ||
    (!/(?:もの|物|書類|こと)$/.test(bare.text) &&
      label.field !== 'bring' &&
      findDates(bare.text).length + findTimes(bare.text).length > 0)
  )
    return null;
  const asides = stretchesOf(whole.text, ASIDE).map(({ start, end }) => slice(whole, start + 1, end - 1));
  return { field: label.field, span: bare, qualifier: join([slice(bare, 0, label.qualifierLength), ...asides]) };
}

function leadingLabel(span: Span): { label: LineLabel; value: Span } | null {
  const head = span.text.slice(0, 40).replace(ASIDE, (aside) => 'x'.repeat(aside.length));
  for (const { start, end } of stretchesOf(head, LABEL_END)) {
    const label =
      start > 1 && (start < head.length || head.length === span.text.length) ? labelIn(slice(span, 0, start)) : null;
    if (!label) continue;
    const isMarked = /[^ ]/.test(head.slice(start, end)) || start === span.text.length;
    if (start === end && start < span.text.length && isSentence(span.text)) continue;
    // English labels are everyday words, and "Please bring a hat" is a sentence.
    if (
      !isMarked &&
      ((/[a-z]$/i.test(label.span.text) && isEnglish(span.text) && /[a-z]/.test(label.span.text)) ||
        /\d/.test(label.qualifier.text.slice(0, 1)))
    )
      continue;
    return { label, value: trim(slice(span, end), ' :;…‥・】]>〉》') };
  }
  return null;
}

/** 日時 5月22日 場所 体育館 holds two fields. A label inside a line needs a colon or brackets, unless the line began with one. */
function secondLabelAt(value: Span, afterLabel: boolean): number | undefined {
  return stretchesOf(value.text, INNER_START)
    .map(({ start }) => start)
    .find((start) => {
      const found =
        start > 0
          ? leadingLabel(slice(value, start + (value.text.startsWith('一、', start) ? 2 : 0), start + 44))
          : null;
      if (!found || found.label.qualifier.text.includes(' ') || found.label.span.text.includes(' ')) return false;
      const isMarked = /^[【<〈《[]|^[^ ]{2,12} ?:/.test(value.text.slice(start, start + 16).replace(/\d:\d/g, ''));
      const isBracketed = value.text[start - 1] === '(';
      if (/\([^)]*$/.test(value.text.slice(0, start - 1))) return false;
      if (found.label.field === 'bring') return found.value.text !== '';
      return !isBracketed && found.label.field !== 'hour' && found.value.text !== '' && (isMarked || afterLabel);
    });
}

function partsOf(span: Span, line: Line): Line[] {
  const bullet = BULLET.exec(span.text)?.[0] ?? '';
  const body = slice(span, bullet.length);
  const own = { ...line, bullet: bullet.trim() };
  const found = leadingLabel(body);
  // In a calendar 給食費引落日 is the entry itself.
  const field =
    line.day && found?.label.field !== 'bring' && (!found?.value.text || found.label.qualifier.text) ? null : found;
  const runIn = field ? undefined : RUN_IN_HEADING.exec(body.text)?.[0];
  // 【1日目】10月23日 and 【振替休業日】10月26日 are entries, and head nothing.
  const name = trim(slice(body, 0, runIn?.length ?? 0), EDGES);
  const after = trim(slice(body, runIn?.length ?? 0));
  if (
    runIn &&
    (SESSION.test(name.text) || isClosure(name.text)) &&
    findDates(after.text)[0]?.start === 0 &&
    !isSentence(after.text)
  )
    return partsOf(join([name, after]), line);
  if (runIn && !line.day) {
    const heading = { ...own, span: name, heading: true };
    return after.text ? [heading, ...partsOf(after, line)] : [heading];
  }
  const value = field?.value ?? body;
  const second = secondLabelAt(value, Boolean(field));
  const first = {
    ...own,
    span: trim(slice(value, 0, second), ' (/'.slice(0, second ? 3 : 1)),
    label: field?.label ?? line.label,
  };
  return second ? [first, ...partsOf(slice(value, second), { ...line, hanging: true })] : [first];
}

/** A paragraph's lines: one, or several where it holds a heading and its text, or two fields. */
export function linesOf(paragraph: Paragraph, span = spanOf(paragraph), given: Partial<Line> = {}): Line[] {
  const line = { span: NO_SPAN, paragraph, bullet: '', label: null, hanging: paragraph.hanging ?? false, ...given };
  return partsOf(span, line).filter((part) => part.span.text || part.label);
}
