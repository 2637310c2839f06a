import { CONTACT, RULED_OUT } from '../../language/cues';
import { announcedField } from '../../language/fields';
import { HANDING_IN, WORK } from '../../language/paperwork';
import { isEnglish } from '../../language/phrases';
import { MAYBE_BRINGING } from '../../language/requests';
import { isThing, OTHER_LIST } from '../../language/things';
import { clausesOf, isDeadline } from '../clauses';
import { type Calendar, dayMeant, findDays, lastDayOf } from '../days';
import { asksForPaperwork } from '../deadlines/deadlines';
import { isPaperwork } from '../deadlines/paper-names';
import type { Finding, Notice } from '../finding';
import type { Occasion, Occasions } from '../occasions';
import { isNote, isThingLine } from '../outline/line-roles';
import type { Statement } from '../outline/statement';
import { NO_SPAN, slice } from '../span';
import { listedThings, type Thing, thingsInRun } from './thing-lists';
import { type AskedThing, askedThings, asksWithoutNaming, hintedThings, thingsSpokenOf } from './thing-prose';

/** 持ち物は水筒と帽子です */
const LIST_IN_SENTENCE =
  /(?:持ち物|持って(?:くる|いく)(?:もの|物)|必要な(?:もの|物)|服装|手荷物|(?:用意|準備)(?:する(?:もの|物)|(?:して)?いただく(?:もの|物|の)))(?:は|として)、?(.{2,}?)(?:。|です|になります|となります|を(?![ぁ-ん入]{1,3}[くるう][^。、])|$)/d;
/** Advice for every day, which is no item. */
const EVERY_DAY = /毎日|毎朝|いつも|日頃|日ごろ|常に|普段|every day|daily|always/i;
const VERB = /ます|ません|ください|ましょう|です/;

const placed = (things: Thing[], at = 0): AskedThing[] => things.map((thing) => ({ ...thing, at }));

/** The things of a line under 持ち物. Its last member may trail off into a remark. */
function labelledThings({ span, skeleton, line }: Statement, next?: Statement): AskedThing[] {
  // 手荷物, over a row of tick boxes
  if (!line.bullet && !line.label && /^[□☐☑]/.test(next?.line.bullet ?? '') && !/[、 □]/.test(span.text)) return [];
  const members = skeleton.replace(/^([^はをが]*[、 ☑□])[^、☑□]*$/, '$1');
  const isRuledOut = !line.label && /[はも][^、]{0,9}$/.test(skeleton) && RULED_OUT.test(skeleton);
  if (isRuledOut || VERB.test(members) || CONTACT.test(span.text.replace('携帯電話', ''))) return [];
  const things = listedThings(span).map((thing) => ({ ...thing, notes: [...thing.notes, line.remark ?? NO_SPAN] }));
  const isFarOn = !line.label && !line.hanging && !line.bullet;
  return isFarOn && !things.some(({ name }) => isThing(name.text)) ? [] : placed(things);
}

function thingsOf(statement: Statement, notice: Notice): AskedThing[] {
  const { span, label, line, row, section, order } = statement;
  const [previous, next] = [notice.statements[order - 1], notice.statements[order + 1]];
  if (
    (announcedField(span.text) && (isEnglish(span.text) || !/着用|を着/.test(span.text))) ||
    (label?.field === 'leaveAtHome' && !statement.isSentence)
  )
    return [];
  const told = LIST_IN_SENTENCE.exec(span.text)?.indices?.[1];
  if (told && !/は/.test(statement.skeleton.slice(...told))) return placed(listedThings(slice(span, ...told)), told[0]);

  const isRemark =
    isNote(line) || line.span.text.slice(0, Math.max(0, line.span.text.indexOf(span.text))).includes('※');
  if (label?.field === 'bring' && !isRemark) {
    const asked = statement.isSentence ? askedThings(statement) : [];
    if (!asked.length && hintedThings(statement).length) return hintedThings(statement);
    return asked.length ? asked : labelledThings(statement, next);
  }
  // The words at a row's day have been read as its entry.
  if (row && !statement.isSentence && label === row.label) return [];
  const mayBeList =
    !statement.isSentence &&
    !section.isSlip &&
    (!label || label.field === 'when') &&
    !OTHER_LIST.test(
      `${section.heading?.text}${notice.statements.slice(Math.max(0, order - 3), order).map((each) => each.span.text)}`,
    );
  const run = mayBeList && !MAYBE_BRINGING.test(span.text) ? thingsInRun(span) : [];
  if (run.length) return placed(run);
  const isBulletedList =
    /^[□☐☑]/.test(line.bullet) ||
    (line.bullet !== '' &&
      [previous, next].some((each) => each?.line.bullet === line.bullet && isThingLine(each.line)));
  if (mayBeList && isBulletedList && isThingLine(line)) return labelledThings(statement);
  if (next?.line === line && next.days.length && asksWithoutNaming(next)) return [];
  if (previous?.line !== line || !asksWithoutNaming(statement)) {
    const asked = askedThings(statement);
    return asked.length ? asked : hintedThings(statement);
  }
  const earlier = askedThings(previous);
  return placed(earlier.length ? earlier : thingsSpokenOf(previous), span.text.length);
}

/** The day in the statement or its label, else that of the event which it is about. */
function occasionOf(
  statement: Statement,
  things: AskedThing[],
  at: number,
  occasions: Occasions,
  calendar: Calendar,
): Occasion | null {
  const clauses = clausesOf(statement).filter((each) => each.role === 'plain' || isDeadline(each));
  const clause = clauses.findLast(({ day }) => day.start < at) ?? clauses[0];
  if (clause && isDeadline(clause)) return { day: lastDayOf(clause.day) };
  const names = things.map(({ name }) => name.text);
  const words = names.reduce(
    (text, name) => text.replace(name, ' '),
    statement.label?.field === 'bring' && !statement.isSentence ? '' : statement.span.text,
  );
  const day = clause?.day ?? findDays(statement.label?.qualifier.text ?? '', calendar)[0];
  const occasion = day ? { day, event: occasions.on(day, words) } : occasions.of(statement, words, names.join(' '));
  return (
    occasion && {
      ...occasion,
      day: dayMeant(
        occasion.day,
        clause ? statement.span.text.slice(clause.day.end) : `${statement.label?.qualifier.text}${words}`,
      ),
    }
  );
}

/** Things to bring or wear, from lists and from prose, each on the day of the event that it belongs to. */
export function readThings(notice: Notice, occasions: Occasions, calendar: Calendar): Finding[] {
  return notice.statements.flatMap((statement) => {
    const lead = statement.isSentence || statement.row ? undefined : notice.statements[statement.label?.lead ?? -1];
    const isForPaper = clausesOf(statement).some((clause) => asksForPaperwork(statement, clause, notice));
    const isHandedIn = ({ name }: AskedThing): boolean =>
      isForPaper
        ? isPaperwork(name.text) || WORK.test(name.text) || statement.days.length === 1
        : (isPaperwork(name.text) && (HANDING_IN.test(statement.span.text) || /までに/.test(statement.span.text))) ||
          (WORK.test(name.text) && /提出|日に.*集めます/.test(statement.span.text) && !statement.days.length);
    const things = thingsOf(statement, notice).filter((thing) => !isHandedIn(thing));
    return things.flatMap(({ name, notes, at, isHinted }): Finding[] => {
      const occasion = occasionOf(lead ?? statement, things, lead ? Infinity : at, occasions, calendar);
      const { day = null, event: parent, guessed, otherDates } = occasion ?? {};
      if (isHinted ? !day || guessed : !day && EVERY_DAY.test(statement.span.text)) return [];
      return [
        {
          kind: 'bring',
          name,
          notes,
          statement,
          day,
          times: [],
          parent,
          doubt: guessed ? 'guessedDate' : isHinted ? 'maybeNotAnItem' : undefined,
          otherDates,
        },
      ];
    });
  });
}
