import { addDays } from '@otayori/core/dates';
import { BRINGING, CONTACT } from '../language/cues';
import { FORM, PAYMENT } from '../language/paperwork';
import { isThing } from '../language/things';
import { type Clause, clausesOf } from './clauses';
import { type Calendar, findDays } from './days';
import { asksForPaperwork } from './deadlines';
import type { Finding, Notice } from './finding';
import { isNote } from './line-roles';
import type { Occasion, Occasions } from './occasions';
import { slice } from './span';
import type { Statement } from './statement';
import { listedThings } from './thing-lists';
import { type AskedThing, askedThings } from './thing-prose';

/** A sentence that announces a list: 持ち物は次のとおりです, please send your child with: */
const LIST_FOLLOWS =
  /(?:次|以下|下記|左記)の(?:とおり|通り|もの|物|品|持ち物)|(?:the following|with|bring|need|wear)[^.]{0,20}:$/i;
const LIST_IN_SENTENCE =
  /(?:持ち物|持って(?:くる|いく)(?:もの|物)|必要な(?:もの|物)|服装)(?:は|として)、?(.{2,}?)(?:です|になります|となります|を|$)/d;

const announcesList = ({ span }: Statement): boolean =>
  LIST_FOLLOWS.test(span.text) && (BRINGING.test(span.text) || /持ち物|:$/.test(span.text));

/** The sentence that announces the list in which a statement stands. */
function leadOf(statement: Statement, notice: Notice): Statement | undefined {
  const earlier = notice.statements.slice(Math.max(0, statement.order - 30), statement.order);
  const lead = earlier.findLast(
    (each) => (each.isSentence && each.line.bullet !== statement.line.bullet) || announcesList(each),
  );
  const sameLine = earlier.filter((each) => each.line === lead?.line);
  return sameLine.find((each) => announcesList(each) && each.section === statement.section);
}

function thingsOf(statement: Statement, lead: Statement | undefined): AskedThing[] {
  const { span, label, line } = statement;
  if (label?.field === 'leaveAtHome' || announcesList(statement)) return [];
  const inList = label?.field === 'bring' || (lead !== undefined && !label && !statement.row);
  const told = LIST_IN_SENTENCE.exec(span.text)?.indices?.[1];
  if (told) return listedThings(slice(span, ...told)).map((thing) => ({ ...thing, at: told[0] }));
  const isNoteInLine =
    isNote(line) || line.span.text.slice(0, Math.max(0, line.span.text.indexOf(span.text))).includes('※');
  const asked = !inList || statement.isSentence || isNoteInLine ? askedThings(statement) : [];
  const isList =
    inList &&
    !asked.length &&
    !isNoteInLine &&
    !CONTACT.test(span.text) &&
    !/(?:ます|ません|ください|ましょう|です)/.test(statement.skeleton);
  if (!isList) return statement.row && !statement.isSentence && statement.label === statement.row.label ? [] : asked;
  const things = listedThings(span).map((thing) => ({
    ...thing,
    notes: [...thing.notes, ...(line.remark ? [line.remark] : [])],
    at: 0,
  }));
  const isFarOn = !line.label && !line.hanging && !line.bullet;
  return isFarOn && !things.some(({ name }) => isThing(name.text)) ? [] : things;
}

const holds = ({ role }: Clause): boolean => role !== 'former' && role !== 'idle' && role !== 'rain';

function occasionOf(
  statement: Statement,
  things: AskedThing[],
  at: number,
  occasions: Occasions,
  calendar: Calendar,
): Occasion | null {
  const clauses = clausesOf(statement).filter(holds);
  const clause = clauses.findLast(({ day }) => day.start < at) ?? clauses[0];
  const day = clause?.day ?? findDays(statement.label?.qualifier.text ?? '', calendar)[0];
  const lastDay = day && clause?.role !== 'plain' && clause ? { ...day, date: day.endDate ?? day.date } : day;
  if (lastDay)
    return { day: lastDay, event: clause?.role === 'limit' ? undefined : occasions.on(lastDay, statement.span.text) };
  const words = things.reduce(
    (text, { name }) => text.replace(name.text, ' '),
    statement.isSentence ? statement.span.text : '',
  );
  const occasion = occasions.of(statement, words);
  return occasion && /前日(?:まで)?に/.test(words)
    ? { ...occasion, day: { date: addDays(occasion.day.date, -1), endDate: null } }
    : occasion;
}

/** Things to bring or wear, from lists and from prose, each on the day of the event that it belongs to. */
export function readThings(notice: Notice, occasions: Occasions, calendar: Calendar): Finding[] {
  return notice.statements.flatMap((statement) => {
    const lead = statement.isSentence ? undefined : leadOf(statement, notice);
    const isDeadline = clausesOf(statement).some((clause) => asksForPaperwork(statement, clause));
    const things = thingsOf(statement, lead).filter(
      ({ name }) => !isDeadline || !(FORM.test(name.text) || PAYMENT.test(name.text) || statement.days.length === 1),
    );
    return things.map(({ name, notes, at }): Finding => {
      const occasion = occasionOf(lead ?? statement, things, lead ? Infinity : at, occasions, calendar);
      const day = occasion && { ...occasion.day, endDate: null };
      const doubt = occasion?.guessed
        ? 'guessedDate'
        : isThing(name.text) || statement.label?.field === 'bring'
          ? undefined
          : 'maybeNotAnItem';
      return { kind: 'bring', name, notes, statement, day, times: [], parent: occasion?.event, doubt };
    });
  });
}
