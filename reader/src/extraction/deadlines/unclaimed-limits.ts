import { DEADLINE_WORD } from '../../language/paperwork';
import { BRINGING } from '../../language/requests';
import { isThing } from '../../language/things';
import { clausesOf, isDeadline } from '../clauses';
import { type Day, lastDayOf } from '../days';
import type { Finding, Notice } from '../finding';
import type { Statement } from '../outline/statement';
import { NO_SPAN, type Span } from '../span';
import { ANY_OBJECT, deadlineNamed, paperIn } from './paper-names';

/** A bare まで may only end a period: 15日まで行います. */
const BY_THEN = /までに|[中内]に|\bby\b/i;
/** 20日までにお知らせします: the limit is the school's own. */
const OWN_PROMISE =
  /(?:お知らせ|ご?連絡|お[届渡返]け?し?|配[布付]|発送|郵送|通知|決定|掲示)(?:いた)?(?:し|する予定で)ま?す|\bwe(?: will|'ll)\b/i;

const MEASURE = /\d(?:[a-z]+|[枚個本冊部点])$/;

interface Limit {
  statement: Statement;
  day: Day;
  words: Span | null;
}

function limitsIn(statement: Statement): Limit[] {
  const { row, span } = statement;
  const inProse = clausesOf(statement)
    .filter((clause) => {
      const text = span.text.slice(clause.start, clause.end);
      return isDeadline(clause) && (BY_THEN.test(text) || DEADLINE_WORD.test(text)) && !OWN_PROMISE.test(text);
    })
    .map((clause) => ({ statement, day: clause.day, words: paperIn(statement, ANY_OBJECT, clause) }));
  const isDueRow =
    row?.statements[0] === statement && (row.label?.field === 'deadline' || DEADLINE_WORD.test(span.text));
  return isDueRow ? [{ statement, day: row.day, words: paperIn(statement, ANY_OBJECT) }, ...inProse] : inProse;
}

/** A missed deadline costs a family more than a needless one, so a last day that gave no item is offered with a doubt. */
export function readUnclaimedLimits(notice: Notice, found: readonly Finding[]): Finding[] {
  const isClaimed = ({ statement, day }: Limit): boolean =>
    found.some(
      (each) =>
        (each.kind === 'submit' || each.statement.section === statement.section || each.kind === 'bring') &&
        [each.day?.date, each.day?.endDate].includes(lastDayOf(day).date),
    );
  return notice.statements
    .flatMap(limitsIn)
    .filter((limit) => !isClaimed(limit))
    .map(({ statement, day, words }) => {
      // A size or a count names nothing: 各1枚を.
      const name = words && !MEASURE.test(words.text) ? words : NO_SPAN;
      const isBrought = isThing(name.text) && BRINGING.test(statement.span.text);
      return {
        ...deadlineNamed(name, NO_SPAN, statement, notice),
        kind: isBrought ? 'bring' : 'submit',
        day: lastDayOf(day),
        doubt: 'maybeNotAnItem',
      };
    });
}
