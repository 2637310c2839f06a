import { addDays } from '@otayori/core/dates';
import { PAST } from '../../language/cues';
import { CLOSURE, EARLY_DISMISSAL, isEventName } from '../../language/events';
import type { Finding, Notice } from '../finding';
import { subjectOf, wordsAt } from '../naming';
import type { Occasions } from '../occasions';
import type { Statement } from '../outline/statement';
import { type Span, slice } from '../span';
import { eventsIn } from './event-names';

/** Words that date a sentence by another event, and how many days after that event they mean. */
const DATED_BY_EVENT: [RegExp, number][] = [
  [/の(?:翌日|次の日)(?:は|から)/, 1],
  [/の(?:前日|前の日)は/, -1],
  [/期間中|当日|この日|の日は|同日|上記.{0,3}日間/, 0],
];
/** 総会終了後、同日11:15より行います */
const SAME_DAY = /同日|終了後|引き続き/;

/** The short day or closure that a sentence names, or the further event that it holds on the same day. */
function nameIn(statement: Statement, after: number, days: number): Span | undefined {
  const { span, phrases, times, section } = statement;
  const signs = days ? [EARLY_DISMISSAL, CLOSURE] : [EARLY_DISMISSAL];
  const phrase = phrases.find(
    (each) => each.start >= after && signs.some((sign) => sign.test(wordsAt(statement, each))),
  );
  if (phrase) return slice(span, phrase.start, phrase.end);
  if (!SAME_DAY.test(span.text) || !times.length) return undefined;
  const [named] = eventsIn(statement).filter(({ announced, name }) => announced && isEventName(name.text));
  const heading = section.statements[0] === statement ? subjectOf(section.heading) : null;
  return named?.name ?? (heading && isEventName(heading.text) ? heading : undefined);
}

/** Events that are dated only by another: 面談期間中は4時間授業です, 大会の翌日は部活お休みです. */
export function readUndatedEvents(notice: Notice, occasions: Occasions): Finding[] {
  return notice.statements.flatMap((statement): Finding[] => {
    const { span, days, row, times } = statement;
    const isOpen =
      statement.isSentence && !days.length && !row && !PAST.test(span.text) && !/場合|ありません/.test(span.text);
    const [marker, offset = 0] =
      DATED_BY_EVENT.find(([sign]) => sign.test(span.text)) ?? (SAME_DAY.test(span.text) ? [SAME_DAY] : []);
    const at = isOpen && marker ? span.text.search(marker) : -1;
    const name = at >= 0 ? nameIn(statement, at, offset) : undefined;
    const occasion = name && occasions.of(statement, span.text.slice(0, at + 3));
    if (!name || !occasion) return [];
    const { date, endDate } = occasion.day;
    const day = offset ? { date: addDays(offset > 0 ? (endDate ?? date) : date, offset), endDate: null } : occasion.day;
    return [{ kind: 'event', name, day, statement, times, notes: [], parent: occasion.event }];
  });
}
