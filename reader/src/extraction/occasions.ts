import { PAST } from '../language/cues';
import { isClosure } from '../language/events';
import { announcedField } from '../language/fields';
import { clausesOf } from './clauses';
import type { Day } from './days';
import type { Finding, Notice } from './finding';
import { isNote } from './line-roles';
import { namedBy, sharedWord, subjectOf } from './naming';
import type { Section, Statement } from './statement';

/** The day that an undated statement speaks of, and the event on it. */
export interface Occasion {
  day: Day;
  event?: Finding;
  /** Taken from the notice as a whole, and from nothing near the statement. */
  guessed?: boolean;
}

/** More days than this in a row are a schedule, to whose last or first day the next line has no tie. */
const LONGEST_PROGRAMME = 4;
const REHEARSAL = /予行|練習(?!試合)|リハーサル|説明会|事前|準備|振替|代休/;
const POINTS_BACK = /当日|本番|この日|その日|初日|その際|on the day|that day/i;

const occasionAt = (event?: Finding, guessed = false): Occasion | null =>
  event?.day ? { day: event.day, event, guessed } : null;

/** Finds the event that a statement is about, from its words, its neighbours, its heading and the notice's title. */
export class Occasions {
  private readonly events: Finding[];
  private readonly notice: Notice;

  constructor(findings: readonly Finding[], notice: Notice) {
    this.events = findings
      .filter(({ kind, role, day }) => kind === 'event' && role !== 'rainDate' && day)
      .sort((a, b) => a.statement.order - b.statement.order);
    this.notice = notice;
  }

  /** The event that a text names. Of 運動会 and 運動会総練習, 運動会 names the first. */
  named(text: string): Finding | undefined {
    const scored = this.events.map((event) => {
      const shared = Math.max(namedBy(event.name.text, text), namedBy(event.subject?.text ?? '', text));
      const isRehearsal = REHEARSAL.test(event.name.text) && !REHEARSAL.test(text);
      return { event, score: shared && shared + shared / event.name.text.length - (isRehearsal ? 1.5 : 0) };
    });
    return scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0]?.event;
  }

  /** The event of a day; of several, the one that the text names. */
  on(day: Day, text = ''): Finding | undefined {
    const sameDay = this.events.filter((event) => event.day?.date === day.date);
    return sameDay.find(({ name }) => sharedWord(name.text, text)) ?? sameDay.find(({ role }) => role !== 'routine');
  }

  /** What a letter is about: the event of its title, or else its first. */
  main(): Finding | undefined {
    const held = this.events.filter(({ name }) => !isClosure(name.text));
    if (this.notice.isPeriodical) return undefined;
    return (
      this.named(this.notice.subject?.text ?? '') ??
      held.find(({ statement }) => statement.label?.field === 'when') ??
      held[0]
    );
  }

  /** The event last spoken of in the statement's section, or the first of a short run of rows. */
  private before(statement: Statement): Finding | undefined {
    const earlier = this.events.filter(
      (event) => event.statement.section === statement.section && event.statement.order <= statement.order,
    );
    const last = earlier.at(-1);
    if (
      last &&
      !last.statement.row &&
      statement.line.label === null &&
      statement.label?.field === 'bring' &&
      earlier[0]?.statement.row
    )
      return earlier[0];
    if (!last?.statement.row) return earlier.find((event) => event.statement === last?.statement);
    const start = this.notice.statements
      .slice(0, last.statement.order)
      .findLastIndex(({ row, label }) => !row || label?.field === 'bring');
    const run = earlier.filter((event) => event.statement.order > start);
    const areSessions = run.every(
      (event) => event.borrowedName || event.subject || sharedWord(event.name.text, last.name.text),
    );
    if (areSessions) return run[0];
    const rowsGoOn = statement.section.statements.some(({ order, row }) => order > statement.order && row);
    const isApart = last.statement.order < statement.order - 2 || isNote(statement.line);
    if (rowsGoOn && !isApart) return last;
    return run.length > LONGEST_PROGRAMME
      ? undefined
      : (run.find((event) => event === this.main()) ?? (this.notice.isPeriodical ? last : run[0]));
  }

  /** What the sentences just before, in the same paragraph, spoke of. */
  private inParagraph(statement: Statement, words: string): Occasion | null {
    const neighbours = this.notice.statements
      .slice(Math.max(0, statement.order - 4), statement.order)
      .filter(({ line }) => line === statement.line);
    for (const neighbour of neighbours.reverse()) {
      const day = clausesOf(neighbour).find(({ role }) => role === 'plain')?.day;
      if (day && (this.on(day) || POINTS_BACK.test(words) || !neighbour.days[1]))
        return { day, event: this.on(day, neighbour.span.text) };
      const named = PAST.test(neighbour.span.text) ? null : occasionAt(this.named(neighbour.span.text));
      if (named) return named;
    }
    return null;
  }

  /** The event of the statement's section. Under a heading such as お願い or 持ち物, that of the whole letter or of the section before. */
  private inSection(statement: Statement): Occasion | null {
    const { section } = statement;
    const subject = subjectOf(section.heading);
    const near = this.before(statement);
    const lead = section.statements.findLast(
      (each) => each.order < statement.order && each.days.length > 0 && announcedField(each.span.text),
    );
    if (lead?.days[0] && statement.label) return { day: lead.days[0], event: this.on(lead.days[0]) };
    const isTitled = this.named(this.notice.subject?.text ?? '') !== undefined;
    if (near && (subject || !isTitled || near.statement.row)) return occasionAt(near);
    const isShort = ({ statements }: Section): boolean =>
      new Set(statements.map(({ row }) => row)).size <= LONGEST_PROGRAMME + 1;
    const firstOf = (each?: Section): Finding | undefined =>
      each && isShort(each) ? this.events.find((event) => event.statement.section === each) : undefined;
    const own = subject && (this.named(subject.text) ?? firstOf(section));
    if (own) return occasionAt(own);
    const main = this.main();
    if (main) return occasionAt(main, subject !== null || this.events.length > LONGEST_PROGRAMME);
    const isLabelled = !subject && statement.label !== null && !section.heading;
    return occasionAt(
      isLabelled ? firstOf(this.notice.sections[this.notice.sections.indexOf(section) - 1]) : undefined,
      true,
    );
  }

  /** `words` are the statement's words that may name an event: all but the things that it asks for. */
  of(statement: Statement, words: string): Occasion | null {
    const { row, label } = statement;
    if (row) return { day: row.day, event: this.on(row.day, row.statements[0]?.span.text) };
    const own = this.named(`${label?.qualifier.text ?? ''} ${words}`);
    const near = this.before(statement);
    const isNearer =
      own && near && !label?.qualifier.text && namedBy(near.name.text, words) >= namedBy(own.name.text, words);
    return occasionAt(isNearer ? near : own) ?? this.inParagraph(statement, words) ?? this.inSection(statement);
  }
}
