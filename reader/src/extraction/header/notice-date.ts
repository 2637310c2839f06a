import { addDays, addMonths, type CalendarDate, calendarDate, partsOf } from '@otayori/core/dates';
import { type DateStyle, findDates } from '../../language/dates';
import { ADDRESSEE, OFFICE_HOLDER, ORGANISATION, PERIODICAL } from '../../language/headings';
import { findTimes } from '../../language/times';
import { bestOf, weightOf } from '../evidence';
import { isSentence, labelIn } from '../outline/lines';
import { type Candidate, ISSUE_NUMBER } from './masthead';

const ISSUED = /発行|公開日?|更新日?|掲載日?|配信|送信|投稿|作成|受信|配[布付]|^date:|sent:|posted|published/i;
/** A newsletter may bear the first of the month and go home some days before. */
const POSTDATED_DAYS = 10;

interface Dateline {
  candidate: Candidate;
  date: CalendarDate;
  score: number;
}

function datelineOf(candidate: Candidate, capturedOn: CalendarDate, style: DateStyle): Dateline[] {
  const {
    paragraph,
    span: { text },
    depth,
    previous,
  } = candidate;
  const [mention] = text.length > 70 || isSentence(text) ? [] : findDates(text, style);
  if (!mention?.month || mention.until || mention.others.length) return [];
  const { year, month, day, weekday } = mention;
  const thisYear = partsOf(capturedOn).year;
  const dates = (year ? [year] : [thisYear + 1, thisYear, thisYear - 1]).map((each) => calendarDate(each, month, day));
  const date = dates.find((each) => each && each > '1900' && each <= addDays(capturedOn, POSTDATED_DAYS));
  if (!date || (!year && date < addMonths(capturedOn, -2))) return [];

  const rest = (text.slice(0, mention.start) + text.slice(mention.end))
    .replace(ISSUE_NUMBER, '')
    .replace(ORGANISATION, '');
  const isIssued = ISSUED.test(rest);
  const isAtTop = paragraph.page === 0 && depth < 0.25;
  const isAlone = !/\p{L}{2}/u.test(rest.replace(/午[前後]|[ap]m/i, ''));
  const isJustPast = date <= capturedOn && depth < 0.15 && (year || date > addDays(capturedOn, -8));
  const inMasthead =
    isJustPast ||
    ISSUE_NUMBER.test(text) ||
    [PERIODICAL, OFFICE_HOLDER, ADDRESSEE].some((word) => word.test(rest.trim()));
  const label = previous && labelIn(previous.span)?.field;
  const score = weightOf([
    [isIssued, 3],
    [!isIssued, isAlone || inMasthead ? 2 : -2],
    [year, 2],
    [!isIssued && (label === 'when' || label === 'deadline'), -9],
    [date > capturedOn && (weekday !== undefined || findTimes(text).length || paragraph.size > 1.3), -3],
    [!isAtTop, year || isIssued ? -2 : -9],
  ]);
  return [{ candidate, date, score: score - depth }];
}

/** The day on which the notice was written: a date that stands alone or in the masthead, and is not after the capture. */
export function noticeDateOf(
  candidates: Candidate[],
  capturedOn: CalendarDate,
  style: DateStyle,
): Dateline | undefined {
  return bestOf(
    candidates.flatMap((candidate) => datelineOf(candidate, capturedOn, style)),
    ({ score }) => score,
  );
}
