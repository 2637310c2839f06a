import { findDates } from '../language/dates';
import { isEventName } from '../language/events';
import { EMPTY_HEADING, ORNAMENT, TITLE_WORD } from '../language/headings';
import { ASIDE } from '../language/phrases';
import { isThing } from '../language/things';
import { findTimes } from '../language/times';
import { isSentence, type Line } from './lines';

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

/** Where a line stands, as far as telling a heading from an entry needs it. */
export interface Neighbours {
  previous?: Line;
  next?: Line;
  /** The line before is a label that still waits for its value. */
  awaitsValue: boolean;
  inThingList: boolean;
  inRow: boolean;
}

/** A heading is short and no sentence; its type, its wording or what follows it tells it from an entry of a list. */
export function isHeading(line: Line, { previous, next, awaitsValue, inThingList, inRow }: Neighbours): boolean {
  const text = wordsOf(line);
  if (line.label || line.day || !text || text.length > (/^[ -~]+$/.test(text) ? 60 : 30)) return false;
  if (findDates(text).length && !/予定|行事/.test(text)) return false;
  if (line.heading) return !(inThingList && !isEventName(text) && !TITLE_WORD.test(text) && !EMPTY_HEADING.test(text));
  if (line.hanging || isNote(line) || text.includes('。') || findTimes(text).length) return false;
  const isLarger = line.paragraph.size >= LARGE_TYPE && line.paragraph.size > 1.08 * (next?.paragraph.size ?? 1);
  if (isSentence(text) && !/^[^、]{2,16}(?:ます|しょう|う!?|!)$/.test(text)) return false;
  if (awaitsValue) return false;
  const sameBullet = previous?.bullet.replace(/[\d①-⑳]/g, '0') === line.bullet.replace(/[\d①-⑳]/g, '0');
  if (inThingList && (isThing(text) || (sameBullet && line.bullet !== '' && !previous?.label)))
    return TITLE_WORD.test(text);
  if (
    isLarger ||
    (!isSentence(text) &&
      (EMPTY_HEADING.test(text) || /(?:について|お知らせ|お願い|ご案内|予定|から|より|[方様]へ)$/.test(text)))
  )
    return true;
  if (!next || /^[・•\-□☐]/.test(line.bullet)) return false;
  const leadsText = isSentence(next.span.text) || next.label !== null;
  if (HEADING_BULLET.test(line.bullet)) return next.bullet !== line.bullet && !(inRow && sameBullet);
  if (isSentence(text) || (inRow && previous && follows(line, previous) && !(leadsText && follows(next, line))))
    return false;
  return (leadsText && !isNote(next)) || (hasFigures(next.span.text) && isEventName(text) && !inRow);
}
