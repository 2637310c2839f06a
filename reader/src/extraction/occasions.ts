import { CLOSURE } from '../language/events';
import type { Day } from './days';
import type { Finding, Notice } from './finding';
import { sharedWord, subjectOf } from './naming';
import type { Statement } from './statement';

/** The day that an undated statement speaks of, and the event on it. */
export interface Occasion {
  day: Day;
  event?: Finding;
  /** Taken from the notice as a whole, and from nothing near the statement. */
  guessed?: boolean;
}

/** More days than this in a row are a schedule, to whose last or first day the next line has no tie. */
const LONGEST_PROGRAMME = 4;
const POINTS_BACK = /当日|本番|この日|その日|初日|その際|on the day|that day/i;

/** Finds the event that a statement is about, from its words, its neighbours, its heading and the notice's title. */
export class Occasions {
  private readonly events: Finding[];
  private readonly notice: Notice;

  constructor(findings: readonly Finding[], notice: Notice) {
    this.events = findings.filter(({ kind, role, day }) => kind === 'event' && role !== 'rainDate' && day);
    this.notice = notice;
  }

  /** The event that a text names. Of 運動会 and 運動会総練習, 運動会 names the first. */
  named(text: string): Finding | undefined {
    const scored = this.events.map((event) => {
      const shared = Math.max(sharedWord(event.name.text, text), sharedWord(event.subject?.text ?? '', text));
      return { event, score: shared && shared + shared / event.name.text.length };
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
    const held = this.events.filter(({ name }) => !CLOSURE.test(name.text));
    if (this.notice.isPeriodical) return undefined;
    return (
      this.named(this.notice.subject?.text ?? '') ??
      held.find(({ statement }) => statement.label?.field === 'when') ??
      held[0]
    );
  }

  /** The event last spoken of in the statement's section, or the first of a short run of rows. */
  private before(statement: Statement): Finding | undefined {
    const earlier = this.events
      .filter((event) => event.statement.section === statement.section && event.statement.order <= statement.order)
      .sort((a, b) => a.statement.order - b.statement.order);
    const last = earlier.at(-1);
    if (!last?.statement.row) return earlier.find((event) => event.statement === last?.statement);
    const start = this.notice.statements
      .slice(0, last.statement.order)
      .findLastIndex(({ row, label }) => !row || label?.field === 'bring');
    const run = earlier.filter((event) => event.statement.order > start);
    return run.length > LONGEST_PROGRAMME && (this.notice.isPeriodical || !last.borrowedName) ? undefined : run[0];
  }

  /** `words` are the statement's words that may name an event: all but the things that it asks for. */
  of(statement: Statement, words: string): Occasion | null {
    const at = (event?: Finding, guessed = false): Occasion | null =>
      event?.day ? { day: event.day, event, guessed } : null;
    if (statement.row)
      return { day: statement.row.day, event: this.on(statement.row.day, statement.row.statements[0]?.span.text) };
    const neighbours = this.notice.statements
      .slice(Math.max(0, statement.order - 3), statement.order)
      .filter(({ line }) => line === statement.line);
    const headed = this.named(subjectOf(statement.section.heading)?.text ?? '');
    const near = this.before(statement);
    const own = this.named(`${statement.label?.qualifier.text ?? ''} ${words}`);
    const isNearer =
      own &&
      near &&
      sharedWord(near.name.text, words) >= sharedWord(own.name.text, words) &&
      !statement.label?.qualifier.text;
    const inLine = near?.statement.line === statement.line ? near : undefined;
    const mentioned = neighbours.flatMap(({ days }) => days).findLast((day) => POINTS_BACK.test(words) || this.on(day));
    const later = this.events.find(
      (event) => event.statement.section === statement.section && !event.statement.row?.inCalendar,
    );
    const isOwnSection = statement.section.statements.filter(({ row }) => row).length <= LONGEST_PROGRAMME;
    const isApart = statement.section.heading !== null && subjectOf(statement.section.heading) !== null;
    return (
      at(isNearer ? near : own) ??
      at(inLine) ??
      (mentioned ? { day: mentioned, event: this.on(mentioned) } : null) ??
      at(neighbours.map(({ span }) => this.named(span.text)).findLast(Boolean)) ??
      at(near && !(near.statement.isSentence && !isApart && !this.notice.isPeriodical) ? near : undefined) ??
      at(headed) ??
      at(isOwnSection && isApart ? later : undefined) ??
      at(this.main(), isApart || this.events.length > LONGEST_PROGRAMME)
    );
  }
}
