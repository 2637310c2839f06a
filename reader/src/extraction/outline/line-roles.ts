import { findAmounts } from '../../language/amounts';
import { findDates } from '../../language/dates';
import { PLACE } from '../../language/entries';
import { isEventName } from '../../language/events';
import { announcedField } from '../../language/fields';
import { EMPTY_HEADING, IDLE_HEADING, ORNAMENT, TITLE_WORD } from '../../language/headings';
import { blotted } from '../../language/pattern';
import { ASIDE } from '../../language/phrases';
import { endsInThing } from '../../language/things';
import { findTimes } from '../../language/times';
import { listedThings, thingsInRun } from '../things/thing-lists';
import type { DatedPart } from './dated-lines';
import { isSentence, type Line } from './lines';
import type { Row } from './statement';

const LARGE_TYPE = 1.13;
const HEADING_BULLET = /[■◆◎●◇○〇★☆▼▶♪\d①-⑳]|\p{Extended_Pictographic}/u;
const NOTE_BULLET = /[※*]/;

const wordsOf = (line: Line): string =>
  line.span.text
    .replace(ASIDE, '')
    .replace(ORNAMENT, '')
    .replace(/^[ ~-]+|[ ~-]+$/g, '');
const hasFigures = (text: string): boolean => findDates(text).length + findTimes(text).length > 0;

/** Whether a line stands right under another, or beside it in vertical text. */
export function follows(line: Line, previous: Line): boolean {
  const [a, b] = [previous.paragraph, line.paragraph];
  const em = a.glyphs[0]?.box.height ?? a.box.height;
  const gap = a.vertical ? a.box.x - (b.box.x + b.box.width) : b.box.y - (a.box.y + a.box.height);
  return a.page === b.page && gap < 1.6 * em;
}

export function isNote(line: Line): boolean {
  return NOTE_BULLET.test(line.bullet);
}

/** A line of a packing list. */
export function isThingLine(line?: Line): boolean {
  return (
    line !== undefined &&
    !line.label &&
    !line.day &&
    !isSentence(line.span.text) &&
    !hasFigures(line.span.text) &&
    listedThings(line.span).some(({ name }) => endsInThing(name.text))
  );
}

/** A date, perhaps with its hours, and no name. */
function isDayAlone({ span: { text }, label, day }: Line): boolean {
  const dates = findDates(text);
  return (
    !label &&
    !day &&
    dates[0]?.start === 0 &&
    !/\p{L}{3}/u.test(
      blotted(text, [...dates, ...findTimes(text)])
        .replace(ASIDE, '')
        .replace(/集合|開始|[くぐ]らい|ごろ|から|まで/g, ''),
    )
  );
}

/** Where a line stands, as far as telling a heading from an entry needs it. */
export interface Neighbours {
  previous?: Line;
  next?: Line;
  /** The line before is a label that still waits for its value. */
  awaitsValue: boolean;
  inThingList: boolean;
  inRow: boolean;
  rowAwaitsName: boolean;
  /** The open row is a date under its own heading, so the page goes name, date, name, date. */
  rowIsHeaded: boolean;
  lastHeading: Line | null;
}

/** A heading is short and no sentence; its type, its wording or what follows it tells it from an entry of a list. */
export function isHeading(
  line: Line,
  { previous, next, awaitsValue, inThingList, inRow, rowAwaitsName, rowIsHeaded, lastHeading }: Neighbours,
): boolean {
  const text = wordsOf(line);
  if (
    line.label &&
    !line.span.text &&
    (line.label.field === 'remark' || /行事|予定/.test(line.label.span.text)) &&
    line.label.field !== 'when'
  )
    return true;
  if (line.label || line.day || !text || text.length > (/^[ -~]+$/.test(text) ? 60 : 30)) return false;
  if (findDates(line.span.text).length && !/(?:予定|行事)表?$/.test(text.replace(/[\d/~ 月日]+$/, ''))) return false;
  if (announcedField(text) || /^(?:明日|あした|あさって|明後日)(?!の|へ|に向)/.test(text)) return false;
  if (IDLE_HEADING.test(text) && !isSentence(text)) return true;
  if (line.heading) return !(inThingList && !isEventName(text) && !TITLE_WORD.test(text) && !EMPTY_HEADING.test(text));
  if (
    line.hanging ||
    isNote(line) ||
    findAmounts(text).length ||
    thingsInRun(line.span).length ||
    text.includes('。') ||
    findTimes(text).length
  )
    return false;
  const isLarger = line.paragraph.size >= LARGE_TYPE && line.paragraph.size > 1.08 * (next?.paragraph.size ?? 1);
  if (isLarger && isSentence(text) && !/ました|、/.test(text)) return true;
  if (/お願いします|ください/.test(text)) return false;
  if (isSentence(text) && !/^[^、]{2,16}(?:ます|しょう|う!?|!)$/.test(text)) return false;
  const isMarkedAlike = /[■◆◎●◇▼▶]/.test(line.bullet) && line.bullet === lastHeading?.bullet;
  if (
    next &&
    next.bullet !== line.bullet &&
    !isSentence(text) &&
    !isThingLine(line) &&
    (isMarkedAlike || (HEADING_BULLET.test(line.bullet) && next.label?.field === 'when' && !next.bullet))
  )
    return true;
  if (awaitsValue || (rowAwaitsName && previous && follows(line, previous))) return false;
  // A card goes name, date, place, and then its other fields.
  const isInCard = inRow && !line.bullet && !isLarger && previous !== undefined && follows(line, previous);
  if (
    isInCard &&
    ((PLACE.test(text) && !isEventName(text)) ||
      (next?.label &&
        next.label.field !== 'when' &&
        !isEventName(text) &&
        !TITLE_WORD.test(text) &&
        !EMPTY_HEADING.test(text)))
  )
    return false;
  if (inThingList && isThingLine(next) && line.paragraph.size < LARGE_TYPE && !isEventName(text)) return false;
  if (next && isDayAlone(next) && follows(next, line) && !line.bullet.startsWith('・') && !isSentence(text))
    return rowIsHeaded || !(inRow && previous && follows(line, previous));
  const sameBullet = previous?.bullet.replace(/[\d①-⑳]/g, '0') === line.bullet.replace(/[\d①-⑳]/g, '0');
  // ② 会場 ③ 講師 ④ 費用
  if (
    sameBullet &&
    previous &&
    follows(line, previous) &&
    !isLarger &&
    /[\d①-⑳]/.test(line.bullet) &&
    /[\d①-⑳]/.test(next?.bullet ?? '') &&
    !isSentence(previous.span.text) &&
    !isSentence(next?.span.text ?? '') &&
    !TITLE_WORD.test(text)
  )
    return false;
  if (inThingList && (endsInThing(text) || (sameBullet && line.bullet !== '' && !previous?.label)))
    return TITLE_WORD.test(text);
  if (
    isLarger ||
    (!isSentence(text) &&
      (EMPTY_HEADING.test(text) || /(?:について|お知らせ|お願い|ご案内|予定|の行事|から|より|[方様]へ)$/.test(text)))
  )
    return true;
  if (!next || /^[・•\-□☐]/.test(line.bullet)) return false;
  const leadsText = isSentence(next.span.text) || next.label !== null;
  if (HEADING_BULLET.test(line.bullet)) return next.bullet !== line.bullet && !(inRow && sameBullet);
  if (isSentence(text) || (inRow && previous && follows(line, previous) && !(leadsText && follows(next, line))))
    return false;
  return (
    (leadsText && !isNote(next)) ||
    (hasFigures(next.span.text) &&
      !inRow &&
      (isEventName(text) ||
        (text.length <= 16 && findDates(next.span.text).length > 0 && isSentence(previous?.span.text ?? '。'))))
  );
}

/** 親子遠足(5月22日) over a paragraph is that paragraph's heading, as well as an entry. */
export function headsText(line: Line, { words }: DatedPart, previous?: Line, next?: Line): boolean {
  if (line.label || line.hanging || line.day || !next || isSentence(line.span.text) || !/\p{L}{2}/u.test(words.text))
    return false;
  const endsList =
    previous !== undefined &&
    !isSentence(previous.span.text) &&
    (findDates(previous.span.text).length > 0 || previous.label !== null);
  const isSetOff =
    line.heading ||
    line.paragraph.size >= LARGE_TYPE ||
    HEADING_BULLET.test(line.bullet) ||
    /について/.test(words.text) ||
    !line.span.text.endsWith(words.text.slice(-2));
  return (
    !endsList &&
    isSetOff &&
    isEventName(words.text.replace(/について| .*/g, '')) &&
    (isSentence(next.span.text) || next.label !== null) &&
    !isNote(next)
  );
}

/** The next line of a list's entry is indented, in brackets, an hour, or the words that a lone date waits for. */
export function continuesRow(line: Line, previous: Line, row: Row): boolean {
  if (line.hanging) return true;
  if (!follows(line, previous) || isNote(line) || line.label || row.section.isSlip) return false;
  const { text } = line.span;
  if (/^\(.*\)$/.test(text) || row.statements.every(({ span }) => !span.text)) return true;
  const [first, own] = [row.statements[0]?.line.paragraph ?? line.paragraph, line.paragraph];
  const indent = own.vertical ? own.box.y - first.box.y : own.box.x - first.box.x;
  return !isSentence(text) && (indent > 1.5 * (own.glyphs[0]?.box.height ?? 0) || findTimes(text)[0]?.start === 0);
}
