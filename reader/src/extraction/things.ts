import { addDays } from '@otayori/core/dates';
import { CONTACT } from '../language/cues';
import { announcedField } from '../language/fields';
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
import { listedThings, thingsInRun } from './thing-lists';
import { type AskedThing, askedThings } from './thing-prose';

const LIST_IN_SENTENCE =
  /(?:持ち物|持って(?:くる|いく)(?:もの|物)|必要な(?:もの|物)|服装)(?:は|として)、?(.{2,}?)(?:です|になります|となります|を|$)/d;

function thingsOf(statement: Statement, notice: Notice): AskedThing[] {
  const { span, label, line } = statement;
  if (label?.field === 'leaveAtHome' && !statement.isSentence) return [];
  if (announcedField(span.text)) return [];
  const inList = label?.field === 'bring';
  const mayBeList =
    !inList &&
    !statement.isSentence &&
    !statement.row &&
    !statement.section.isSlip &&
    (!label || label.field === 'when');
  if (
    mayBeList &&
    thingsInRun(span).length &&
    !/回収|販売|景品|忘れ物|落とし物|持ち帰|献立|禁止/.test(
      `${statement.section.heading?.text}${notice.statements[statement.order - 1]?.span.text}`,
    )
  )
    return thingsInRun(span).map((thing) => ({ ...thing, at: 0 }));
  const told = LIST_IN_SENTENCE.exec(span.text)?.indices?.[1];
  if (told) return listedThings(slice(span, ...told)).map((thing) => ({ ...thing, at: told[0] }));
  const isRemark =
    isNote(line) || line.span.text.slice(0, Math.max(0, line.span.text.indexOf(span.text))).includes('※');
  const asked =
    !inList || statement.isSentence || isRemark ? askedThings(statement, notice.statements[statement.order - 1]) : [];
  const isList =
    inList &&
    !asked.length &&
    !isRemark &&
    !CONTACT.test(span.text.replace(/携帯電話/, '')) &&
    !/ます|ません|ください|ましょう|です/.test(statement.skeleton.replace(/^([^はをが]*[、 ☑□])[^、☑□]*$/, '$1'));
  // The words at a row's day have been read as its entry.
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

/** A legend such as "★はお弁当の日です" speaks of every day that bears its mark. */
function markedDays({ line }: Statement, notice: Notice): Occasion[] {
  const mark = [...line.bullet][0];
  if (!mark || line.day || !/^(?:[…=:は]|・・|印|マーク|の(?:日|ついた|付いた))/.test(line.span.text)) return [];
  const marked = notice.rows.filter((row) => row.statements.some((each) => each.line.paragraph.text.includes(mark)));
  return marked.map(({ day }) => ({ day }));
}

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
  const words = things.reduce(
    (text, { name }) => text.replace(name.text, ' '),
    statement.isSentence ? statement.span.text : '',
  );
  const isDue = clause !== undefined && clause.role !== 'plain';
  const occasion = day
    ? {
        day: { ...day, date: isDue ? (day.endDate ?? day.date) : day.date },
        event: isDue ? undefined : occasions.on(day, words),
      }
    : occasions.of(statement, words);
  const isEarlier = occasion && !isDue && /前日(?:まで)?に/.test(words);
  return isEarlier ? { ...occasion, day: { date: addDays(occasion.day.date, -1), endDate: null } } : occasion;
}

/** Things to bring or wear, from lists and from prose, each on the day of the event that it belongs to. */
export function readThings(notice: Notice, occasions: Occasions, calendar: Calendar): Finding[] {
  return notice.statements.flatMap((statement) => {
    const lead = statement.isSentence || statement.row ? undefined : notice.statements[statement.label?.lead ?? -1];
    const isDeadline = clausesOf(statement).some((clause) => asksForPaperwork(statement, clause));
    const isPaper = ({ name }: AskedThing): boolean =>
      FORM.test(name.text) || PAYMENT.test(name.text) || statement.days.length === 1;
    const things = thingsOf(statement, notice).filter((thing) => !(isDeadline && isPaper(thing)));
    const marked = things.length ? markedDays(statement, notice) : [];
    return things.flatMap(({ name, notes, at }) => {
      const days = marked.length
        ? marked
        : [occasionOf(lead ?? statement, things, lead ? Infinity : at, occasions, calendar)];
      return days.map((occasion): Finding => {
        const isSure = isThing(name.text) || statement.label?.field === 'bring';
        const doubt = occasion?.guessed ? 'guessedDate' : isSure ? undefined : 'maybeNotAnItem';
        return {
          kind: 'bring',
          name,
          notes,
          statement,
          day: occasion && { ...occasion.day, endDate: null },
          times: [],
          parent: occasion?.event,
          doubt,
        };
      });
    });
  });
}
