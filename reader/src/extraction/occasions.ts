import type { CalendarDate } from '@otayori/core/dates';
import { GIVING, PAST } from '../language/cues';
import { ALSO_CALLED, GOES_WITH, isClosure, isRoutine, REHEARSAL } from '../language/events';
import { announcedField } from '../language/fields';
import { clausesOf } from './clauses';
import type { Day } from './days';
import { bestOf } from './evidence';
import type { Finding, Notice } from './finding';
import { namedBy, sharedWord, subjectOf } from './naming';
import { isNote } from './outline/line-roles';
import type { Section, Statement } from './outline/statement';

/** The day that an undated statement speaks of, and the event on it. */
export interface Occasion {
  day: Day;
  event?: Finding;
  /** Nothing near the statement ties it to this day, or another day is almost as likely. */
  guessed?: boolean;
  otherDates?: CalendarDate[];
}

/** What ties a statement to an event, and how strongly. The strongest sum wins. */
const WEIGHT = {
  namedByItsLabel: 10,
  namedByIt: 10,
  inItsParagraph: 9,
  namedByItsHeading: 6,
  inParagraphBefore: 5,
  sameSection: 4,
  titleOfTheNotice: 4,
  rightUnderItsRow: 3.5,
  laterInSection: 2.5,
  firstOfTheLetter: 2,
  sectionBefore: 2,
  usualForIt: 1,
  unlikelyKind: -2.5,
};
const LEAST_TIE = 2;
const CLEAR_LEAD = 2.5;
/** More days than this in a row are a schedule, to whose last or first day the next line has no tie. */
const LONGEST_PROGRAMME = 4;

/** 第1回の持ち物(第2回も同じ) is first of all about the first. */
const LIKEWISE = /[^ (]*も(?:同じ|同様|共通).*/;

/** How well a text names an event. Of 運動会 and 運動会総練習, 運動会 names the first. */
function naming({ name, subject }: Finding, text: string): number {
  if (ALSO_CALLED.some(([said, event]) => said.test(text) && event.test(name.text))) return 2;
  const shared = Math.max(namedBy(name.text, text), namedBy(subject?.text ?? '', text));
  const isRehearsal = REHEARSAL.test(name.text) && !REHEARSAL.test(text);
  return shared && Math.min(shared, 6) + shared / name.text.length - (isRehearsal ? 1.5 : 0);
}

/** Finds the event that a statement is about, from its words, its neighbours, its heading and the notice's title. */
export class Occasions {
  private readonly events: Finding[];
  private readonly notice: Notice;
  private readonly schedules: Set<Section>;
  private readonly titled: Finding | undefined;
  private readonly first: Finding | undefined;

  constructor(findings: readonly Finding[], notice: Notice) {
    this.events = findings
      .filter(({ kind, role, day }) => kind === 'event' && role !== 'rainDate' && day)
      .sort((a, b) => a.statement.order - b.statement.order);
    this.notice = notice;
    const dayCount = ({ statements }: Section): number =>
      new Set(statements.map(({ row }) => row?.day.date).filter(Boolean)).size;
    this.schedules = new Set(notice.sections.filter((section) => dayCount(section) > LONGEST_PROGRAMME));
    this.titled = this.named(notice.subject?.text ?? '');
    const held = notice.isPeriodical ? [] : this.events.filter(({ name }) => !isClosure(name.text));
    this.first = held.find(({ statement }) => statement.label?.field === 'when') ?? held[0];
  }

  /** The event that the title names, or else a letter's first. */
  get main(): Finding | undefined {
    return this.titled ?? this.first;
  }

  /** The event that a text names. */
  named(text: string): Finding | undefined {
    return bestOf(this.events, (event) => naming(event, text));
  }

  /** The event of a day; of several, the one that the text names. */
  on(day: Day, text = ''): Finding | undefined {
    const sameDay = this.events.filter((event) => event.day?.date === day.date);
    return bestOf(sameDay, (event) => naming(event, text)) ?? sameDay.find(({ name }) => !isRoutine(name.text));
  }

  /**
   * The row that a statement stands right under. After a bare run of sessions (第1回, 第2回) that is the first of them;
   * after a whole schedule it is none.
   */
  private rowAbove(statement: Statement): Finding | undefined {
    const rows = this.events.filter((each) => each.statement.section === statement.section && each.statement.row);
    const last = rows.findLast((each) => each.statement.order < statement.order);
    if (!last || isNote(statement.line) || statement.order - last.statement.order > 6) return undefined;
    const start = this.notice.statements.slice(0, last.statement.order).findLastIndex(({ row }) => !row);
    const run = rows.filter((each) => each.statement.order > start && each.statement.order <= last.statement.order);
    const areSessions = run.every(
      (each) => each.borrowedName || each.subject || sharedWord(each.name.text, last.name.text),
    );
    if (areSessions) return run[0];
    return last !== rows.at(-1) || run.length <= 2 ? last : undefined;
  }

  /** The tie that comes from the section in which an event stands. */
  private bySection(event: Finding, statement: Statement): number {
    const { section, order, row } = event.statement;
    if (row && !event.borrowedName && this.schedules.has(section)) return 0;
    if (section === statement.section)
      return order > statement.order
        ? WEIGHT.laterInSection
        : WEIGHT.sameSection + (row ? 0 : 0.5 / (statement.order - order + 1));
    const isNext = this.notice.statements[(statement.section.statements[0]?.order ?? 0) - 1]?.section === section;
    return isNext && statement.label && !subjectOf(statement.section.heading) ? WEIGHT.sectionBefore : 0;
  }

  /** The day that a neighbouring sentence speaks of: its own date, or that of the event which it names. */
  private daySpokenOf(neighbour: Statement, isOwnLine: boolean): Day | null {
    const { text } = neighbour.span;
    // 18日に作品を持ち帰ります。袋を持たせてください。
    const needsSomething = isOwnLine && /持ち帰ります|回収|この日/.test(text);
    const dated = clausesOf(neighbour).find(
      ({ role }) => role === 'plain' || (needsSomething && role !== 'former' && role !== 'limit'),
    )?.day;
    if (dated) return this.on(dated) || needsSomething || !GIVING.test(text) ? dated : null;
    return PAST.test(text) ? null : (this.named(text)?.day ?? null);
  }

  /** Days that the sentences around a statement speak of. The nearest one before counts in full, and earlier ones by half. */
  private inParagraph(statement: Statement): { day: Day; tie: number }[] {
    const { order, line, label, section } = statement;
    const lead = label && section.statements.findLast((each) => each.order < order && announcedField(each.span.text));
    const isNear = (each: Statement): boolean =>
      each.section === section && each.isSentence && (each.line === line || (!line.bullet && !label));
    const earlier = this.notice.statements
      .slice(Math.max(0, order - 4), order)
      .filter(isNear)
      .reverse()
      .flatMap((each) => {
        const day = this.daySpokenOf(each, each.line === line);
        return day ? [{ day, tie: each.line === line ? WEIGHT.inItsParagraph : WEIGHT.inParagraphBefore }] : [];
      })
      .map(({ day, tie }, at) => ({ day, tie: at ? tie / 2 : tie }));
    const next = this.notice.statements[order + 1];
    const later = next?.line === line && next.days.length ? this.daySpokenOf(next, true) : null;
    const announced = lead ? (lead.days[0] ?? this.named(lead.span.text)?.day) : null;
    return [
      ...earlier,
      ...(later ? [{ day: later, tie: WEIGHT.laterInSection }] : []),
      ...(announced ? [{ day: announced, tie: WEIGHT.namedByIt }] : []),
    ];
  }

  /** `words` are the statement's words that may name an event, which the `things` that it asks for are not. */
  of(statement: Statement, words: string, things = ''): Occasion | null {
    const { row, label, section } = statement;
    if (row) return { day: row.day, event: this.on(row.day, row.statements[0]?.span.text) };
    const [own, heading] = [
      `${label?.qualifier.text.replace(LIKEWISE, '') ?? ''} ${words}`,
      subjectOf(section.heading)?.text.replace(LIKEWISE, '') ?? '',
    ];
    const above = this.rowAbove(statement);
    const spoken = this.inParagraph(statement);
    const paragraphTie = (day: Day | null): number =>
      Math.max(0, ...spoken.filter((each) => each.day.date === day?.date).map(({ tie }) => tie));
    const ties = this.events.map((event) => {
      const [byWords, byHeading] = [naming(event, own), naming(event, heading)];
      const { text } = event.name;
      const tie =
        (byWords > 0 ? WEIGHT.namedByIt + 2 * byWords : 0) +
        (label && naming(event, label.qualifier.text.replace(LIKEWISE, '')) > 0 ? WEIGHT.namedByItsLabel : 0) +
        (byHeading > 0 ? WEIGHT.namedByItsHeading + byHeading / 2 : 0) +
        paragraphTie(event.day) +
        this.bySection(event, statement) +
        (event === above
          ? WEIGHT.rightUnderItsRow +
            (this.schedules.has(section) && (label || !statement.isSentence || !spoken.length) ? WEIGHT.sameSection : 0)
          : 0) +
        (event === this.titled ? WEIGHT.titleOfTheNotice : event === this.first ? WEIGHT.firstOfTheLetter : 0) +
        (GOES_WITH.some(([thing, kind]) => thing.test(things) && kind.test(text))
          ? WEIGHT.usualForIt * (label ? 2 : 1)
          : 0) +
        (isClosure(text) || (isRoutine(text) && !event.borrowedName) || (event.doubt && event !== this.titled)
          ? WEIGHT.unlikelyKind
          : 0);
      return { day: event.day as Day, event, tie };
    });
    const eventless = spoken
      .filter(({ day }) => !this.on(day))
      .map(({ day, tie }) => ({ day, event: undefined, tie: tie + WEIGHT.sameSection }));
    const [best, ...others] = [...ties, ...eventless].sort((a, b) => b.tie - a.tie);
    if (!best || best.tie < LEAST_TIE) return null;
    const rival = others.find(
      ({ day, event }) => day.date !== best.day.date && event?.name.text !== best.event?.name.text,
    );
    return {
      day: best.day,
      event: best.event,
      otherDates: rival && rival.tie >= LEAST_TIE ? [rival.day.date] : [],
      guessed: best.tie - (rival?.tie ?? 0) < CLEAR_LEAD,
    };
  }
}
