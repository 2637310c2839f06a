import { monthIn } from '../language/dates';
import { CUT_LINE, IDLE_HEADING, ORNAMENT } from '../language/headings';
import { FORM } from '../language/paperwork';
import { datedAsidesOf, datedPartsOf } from './dated-lines';
import type { Calendar } from './days';
import { follows, isHeading, isNote } from './line-roles';
import { isSentence, type Line, type LineLabel } from './lines';
import { NO_SPAN, type Span, trim, without } from './span';
import { type Row, type Section, type Statement, sentencesOf, statementOf } from './statement';

/** The notice as its writer built it: sections under headings, rows at days, and statements in them. */
export interface Outline {
  sections: Section[];
  rows: Row[];
  statements: Statement[];
}

/** Labels whose value may run on over several lines. */
const LIST_FIELDS = ['bring', 'leaveAtHome', 'handIn', 'when', 'deadline', 'hour'];
const SLIP_TITLE = /\b(?:slip|form)\b/i;

/** Walks down the lines, and keeps track of the heading, the label, the day and the month that govern each. */
class Outliner implements Outline {
  readonly sections: Section[] = [];
  readonly rows: Row[] = [];
  readonly statements: Statement[] = [];
  private section: Section = { heading: null, isSlip: false, statements: [] };
  private label: LineLabel | null = null;
  private row: Row | null = null;
  private month: number | null = null;
  private readonly issue: Calendar;

  constructor(issue: Calendar) {
    this.issue = issue;
    this.sections.push(this.section);
  }

  private get calendar(): Calendar {
    return { ...this.issue, month: this.month ?? this.issue.month };
  }

  read(line: Line, previous: Line | undefined, next: Line | undefined): void {
    const awaitsValue = Boolean(previous?.label && !previous.span.text && previous.label.field !== 'remark');
    if (!line.label && line.span.text.length < 60 && CUT_LINE.test(line.span.text.replace(/[-・….─]/g, ''))) {
      this.open(null, true);
      return;
    }
    if (previous && line.paragraph.page !== previous.paragraph.page)
      this.section.isSlip &&= this.section.statements.length === 0;
    const neighbours = {
      previous,
      next,
      awaitsValue,
      inThingList: this.label?.field === 'bring',
      inRow: this.row !== null,
    };
    if (isHeading(line, neighbours)) {
      this.open(trim(without(line.span, ORNAMENT), ' ~-=【】<>〈〉《》[]'), this.section.isSlip);
      return;
    }
    const movesOn = previous && line.paragraph.region !== previous.paragraph.region && !line.hanging && !awaitsValue;
    if (
      movesOn &&
      isSentence(line.span.text) &&
      this.section.statements.length &&
      this.row === null &&
      !line.label &&
      !isNote(line)
    )
      this.open(null, this.section.isSlip);
    if (IDLE_HEADING.test(this.section.heading?.text ?? '') && !isSentence(line.span.text)) return;

    this.keepLabel(line, previous, awaitsValue);
    this.keepRow(line, previous);
    const { rest, asides } = isSentence(line.span.text)
      ? { rest: line.span, asides: [] }
      : datedAsidesOf(line.span, this.calendar);
    for (const [at, part] of rest.text.includes('※') ? sentencesOf(rest).entries() : [rest].entries())
      this.add(part, line, at === 0);
    for (const aside of asides) this.add(aside, line, false);
  }

  private open(heading: Span | null, inSlip: boolean): void {
    const text = heading?.text ?? '';
    const isSlip =
      inSlip ||
      (this.statements.length > 3 &&
        ((/[書票]$/.test(text) && FORM.test(text)) || SLIP_TITLE.test(text)) &&
        !/について/.test(text));
    this.section = { heading, isSlip, statements: [] };
    this.sections.push(this.section);
    [this.label, this.row, this.month] = [null, null, monthIn(text)];
  }

  private keepLabel(line: Line, previous: Line | undefined, awaitsValue: boolean): void {
    if (line.label) {
      this.label = line.label;
      this.month = monthIn(line.label.qualifier.text) ?? this.month;
    } else if (!line.hanging && !awaitsValue) {
      const runsOn =
        previous &&
        LIST_FIELDS.includes(this.label?.field ?? '') &&
        !line.day &&
        (follows(line, previous) || line.paragraph.region !== previous.paragraph.region);
      const endsList = isSentence(line.span.text) && !isNote(line) && !line.bullet;
      if (!runsOn || endsList) this.label = null;
    }
  }

  private keepRow(line: Line, previous: Line | undefined): void {
    if (line.day) {
      if (this.row?.day !== line.day)
        this.openRow({ day: line.day, label: null, isLimit: false, inCalendar: true, dateSpan: NO_SPAN });
      return;
    }
    const isBracketed = /^\(.*\)$/.test(line.span.text);
    const isMore =
      previous &&
      follows(line, previous) &&
      !isNote(line) &&
      !line.label &&
      (isBracketed || !isSentence(line.span.text) || this.row?.statements.every(({ span }) => !span.text));
    if (this.row?.inCalendar || !(line.hanging || isMore)) this.row = null;
  }

  private openRow(row: Omit<Row, 'section' | 'statements'>): void {
    this.row = { ...row, section: this.section, statements: [] };
    this.rows.push(this.row);
  }

  /** A note or an aside within a line is `leading: false`, and leaves the line's own row open. */
  private add(span: Span, line: Line, leading: boolean): void {
    const parts = datedPartsOf(span, this.calendar);
    const lineRow = this.row;
    if (!parts.length) this.state(span, line);
    for (const { day, dateSpan, words, isLimit } of parts) {
      this.openRow({ day, dateSpan, isLimit, label: this.label, inCalendar: false });
      this.month = day.month ?? this.month;
      this.state(words, line);
    }
    if (!leading) this.row = lineRow;
  }

  private state(span: Span, line: Line): void {
    let calendar = this.calendar;
    for (const sentence of span.text ? sentencesOf(span) : [span]) {
      const setting = { line, label: this.label, section: this.section, row: this.row, order: this.statements.length };
      const statement = statementOf(sentence, setting, calendar);
      for (const list of [this.statements, this.section.statements, this.row?.statements]) list?.push(statement);
      const named = statement.days.findLast(
        (day) => day.month && day.date >= (calendar.noticeDate ?? calendar.capturedOn),
      );
      calendar = { ...calendar, month: named?.month ?? calendar.month };
    }
  }
}

export function outlineOf(lines: readonly Line[], calendar: Calendar): Outline {
  const outliner = new Outliner(calendar);
  for (const [at, line] of lines.entries()) outliner.read(line, lines[at - 1], lines[at + 1]);
  return outliner;
}
