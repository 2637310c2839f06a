import { type CalendarDate, partsOf, wallTime } from '@otayori/core/dates';
import { runsOf } from '@otayori/core/family/likeness';
import { placesOfMatch } from '@otayori/core/search/boxes';
import { foldText, foldWithOffsets } from '@otayori/core/search/fold';
import type { Doubt, ReadItem, Reading } from '@otayori/core/wire/reading';
import { findAmounts } from '../language/amounts';
import { findAudience, firstGradeOffsetOf } from '../language/audience';
import { cleanText } from '../language/clean';
import { dateStyleOf, findDates, schoolYearIn, type WrittenDay } from '../language/dates';
import { findTimes } from '../language/times';
import { type DateContext, resolveDay, resolveDayAfter } from '../language/years';
import type { Answer, AnsweredItem, MonthAndDay } from './answer';

/** The share of a title's letter pairs that the page must print; a title may join words that stand apart. */
const PRINTED_TITLE = 0.5;

/** What the page's text prints, to hold the model's answer against. */
function evidenceOf({ fullText, items }: Reading) {
  const text = cleanText(fullText);
  const mentions = findDates(text, dateStyleOf(text));
  return {
    ...foldWithOffsets(fullText),
    pairs: runsOf(fullText, 2),
    days: mentions.flatMap((mention): WrittenDay[] => [
      mention,
      ...mention.others,
      ...(mention.until ? [mention.until] : []),
    ]),
    // A grid or 「来週の火曜日」 gives a date that no words spell out.
    derivedDates: items.flatMap(({ date }) => date ?? []),
    times: new Set(findTimes(text).flatMap(({ time, until }) => [time, until])),
    amounts: new Set(findAmounts(text).map(({ yen }) => yen)),
    schoolYear: schoolYearIn(text),
  };
}
type Evidence = ReturnType<typeof evidenceOf>;

const sameDay = (a: WrittenDay, b: MonthAndDay): boolean => a.month === b.month && a.day === b.day;

/** The day as the page prints it, with the year and weekday that stand there. */
function printed({ month, day }: MonthAndDay, { days }: Evidence): WrittenDay | undefined {
  const whole = days.find((written) => sameDay(written, { month, day }));
  return whole ?? (days.some((written) => !written.month && written.day === day) ? { month, day } : undefined);
}

function groundItem(
  answered: AnsweredItem,
  evidence: Evidence,
  context: DateContext,
  base: Reading,
): Omit<ReadItem, 'parent' | 'audience'> {
  const written = answered.date && printed(answered.date, evidence);
  const derived = evidence.derivedDates.find((date) => answered.date && sameDay(partsOf(date), answered.date));
  const day = answered.date && resolveDay(written ?? answered.date, context);
  const date = (written ? null : derived) ?? day?.date ?? null;
  const time = answered.time && wallTime(answered.time.hour, answered.time.minute);
  const quote = foldText(answered.quote);
  const at = quote ? evidence.folded.indexOf(quote) : -1;
  const match = { start: evidence.starts[at] ?? 0, end: evidence.ends[at + quote.length - 1] ?? 0 };
  const pairs = [...runsOf(answered.title, 2)];
  const supported =
    at >= 0 &&
    pairs.filter((pair) => evidence.pairs.has(pair)).length >= PRINTED_TITLE * pairs.length &&
    (!answered.date || written || derived) &&
    (!time || evidence.times.has(time)) &&
    (!answered.amountYen || evidence.amounts.has(answered.amountYen));
  const reason: Doubt['reason'] | null = !supported
    ? 'notInText'
    : !date
      ? 'noDate'
      : day?.weekdayMismatch
        ? 'weekdayMismatch'
        : null;
  return {
    kind: answered.kind,
    title: answered.title,
    date,
    endDate: (date && answered.lastDay && resolveDayAfter(date, answered.lastDay)?.date) ?? null,
    time,
    note: answered.note || null,
    amountYen: answered.amountYen,
    role: answered.role,
    movedFrom:
      base.items.find((item) => item.date === date && item.kind === answered.kind && item.movedFrom)?.movedFrom ?? null,
    doubt: reason && { reason, dates: [] },
    place: (at >= 0 && placesOfMatch(match, base.textRuns)[0]) || null,
  };
}

/** Puts the model's dates through the year rule, and marks each item that the page's text does not support. */
export function ground(answer: Answer, base: Reading, capturedOn: CalendarDate): Reading {
  const evidence = evidenceOf(base);
  const undated: DateContext = { capturedOn, noticeDate: null, schoolYear: evidence.schoolYear, month: null };
  const issued = answer.noticeDate && printed(answer.noticeDate, evidence);
  const noticeDate = (issued && resolveDay(issued, undated)?.date) ?? null;
  const school = { firstGradeOffset: firstGradeOffsetOf(answer.issuer ?? ''), today: noticeDate ?? capturedOn };
  // A small model repeats itself.
  const distinct = [...new Map(answer.items.map((item) => [JSON.stringify(item), item])).values()];
  const items = distinct.map((answered): ReadItem => {
    const parent = distinct.findIndex(
      (other) =>
        other !== answered && other.kind === 'event' && !other.eventTitle && other.title === answered.eventTitle,
    );
    return {
      ...groundItem(answered, evidence, { ...undated, noticeDate }, base),
      parent: parent < 0 ? null : parent,
      audience: answered.forWhom ? findAudience(cleanText(answered.forWhom), school) : null,
    };
  });
  return { ...base, title: answer.title, issuer: answer.issuer || null, noticeDate, items };
}
