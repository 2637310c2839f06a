import { partsOf } from '@otayori/core/dates';
import { RAIN } from '../../language/cues';
import { monthIn } from '../../language/dates';
import { EVENT_WORD, isEventName } from '../../language/events';
import { announcedField } from '../../language/fields';
import { CUT_LINE, IDLE_HEADING, ORNAMENT } from '../../language/headings';
import { FORM } from '../../language/paperwork';
import { blotted } from '../../language/pattern';
import { isEnglish } from '../../language/phrases';
import { type Calendar, findDays } from '../days';
import { subjectOf } from '../naming';
import { NO_SPAN, type Span, slice, trim, without } from '../span';
import { datedAsidesOf, datedPartsOf, entryAndRemarks, withDitto } from './dated-lines';
import { LabelInForce } from './label-in-force';
import { continuesRow, headsText, isHeading, isNote } from './line-roles';
import { isSentence, type Line } from './lines';
import { attachThings } from './row-fields';
import { type Row, type Section, type Statement, sentencesOf, statementOf } from './statement';

/** The notice as its writer built it: sections under headings, rows at days, and statements in them. */
export interface Outline {
  sections: Section[];
  rows: Row[];
  statements: Statement[];
}

const SLIP_TITLE = /[書票]$|^[a-z ]*\b(?:slip|form)$/i;
/** (~26日), (through 11/6), (6日まで) */
const LAST_DAY_ASIDE = /^(?:~|through|until|to) ?〓+(?:まで)?$|^〓+まで$/;

/** 参加承諾書……同上 */
const SAME_DAY = /[ …・.]+(?:同上|〃)$/;

const bulletKind = ({ bullet }: Line): string =>
  bullet.replace(/\d+|[①-⑳]/g, '0').replace(/\p{Extended_Pictographic}\uFE0F?/gu, '☺');

/** Walks down the lines, and keeps track of the heading, the label, the day and the month that govern each. */
class Outliner implements Outline {
  readonly sections: Section[] = [];
  readonly rows: Row[] = [];
  readonly statements: Statement[] = [];
  private section: Section = { heading: null, isSlip: false, statements: [] };
  private headingLine: Line | null = null;
  private readonly inForce = new LabelInForce();
  private row: Row | null = null;
  private month: number | null = null;
  private readonly issue: Calendar;
  private readonly title: string;

  constructor(issue: Calendar, title: string) {
    this.title = title;
    this.issue = issue;
    this.sections.push(this.section);
  }

  private get calendar(): Calendar {
    const rowMonth = this.row?.inCalendar ? partsOf(this.row.day.date).month : null;
    return { ...this.issue, month: rowMonth ?? this.month ?? this.issue.month };
  }

  private rowIsHeaded(line: Line): boolean {
    const [[first], subject] = [this.section.statements, subjectOf(this.section.heading)];
    return (
      first?.row != null &&
      (first.row === this.row || Boolean(this.row?.statements[0]?.span.text)) &&
      !first.row.label &&
      !/\p{L}{3}/u.test(first.skeleton) &&
      subject !== null &&
      (isEventName(subject.text) || !isEventName(line.span.text))
    );
  }

  /** A date alone on its line, whose name is still to come. */
  private rowAwaitsName(line: Line): boolean {
    return (
      this.row !== null &&
      !this.row.label &&
      !this.rowIsHeaded(line) &&
      this.row.statements.every(({ span }) => !span.text)
    );
  }

  read(line: Line, previous: Line | undefined, next: Line | undefined): void {
    const awaitsValue = this.inForce.awaits(line, previous, this.statements.at(-1));
    if (previous && line.paragraph.page !== previous.paragraph.page && this.section.isSlip) this.open(null, false);
    if (CUT_LINE.test(line.bullet + line.span.text.slice(0, 60)) && !isSentence(line.span.text)) {
      this.open(null, true);
      if (!/[書票]|まで/.test(line.span.text)) return;
    }
    // 11月, alone or before its entries.
    const month = line.day || line.label ? undefined : /^\d{1,2}月(?:$| (?=[^\d(]{2}.*\d日))/.exec(line.span.text)?.[0];
    if (month) {
      [this.month, this.row] = [monthIn(month), null];
      if (month !== line.span.text) this.read({ ...line, span: slice(line.span, month.length) }, previous, next);
      return;
    }
    const inThingList = this.inForce.label?.field === 'bring' || this.inForce.label?.field === 'handIn';
    if (
      isHeading(line, {
        previous,
        next,
        awaitsValue,
        inThingList,
        inRow: this.row !== null,
        rowAwaitsName: this.rowAwaitsName(line),
        rowIsHeaded: this.rowIsHeaded(line),
        lastHeading: this.headingLine,
      })
    ) {
      this.open(line.label?.span ?? line.span, this.section.isSlip);
      this.headingLine = line;
      if (/持ち物|(?:用意|準備|持って)[ぁ-ん]{2,7}(?:もの|物)/.test(line.span.text))
        this.inForce.label = { field: 'bring', span: line.span, qualifier: line.span };
      return;
    }
    if (this.startsAfresh(line, previous, awaitsValue)) this.open(null, this.section.isSlip);
    if (
      IDLE_HEADING.test(this.section.heading?.text ?? '') &&
      !isSentence(line.span.text) &&
      !line.day &&
      !EVENT_WORD.test(line.span.text)
    )
      return;

    const { rest, asides } = isSentence(line.span.text)
      ? { rest: line.span, asides: [] }
      : datedAsidesOf(line.span, this.calendar, line.day !== undefined);
    const [only, second] = datedPartsOf(rest, this.calendar);
    if (only && !second && headsText(line, only, previous, next)) this.open(only.words, this.section.isSlip);
    const textAbove = `${this.section.heading?.text ?? this.title}${this.statements.slice(-3).map(({ span }) => span.text)}`;
    this.inForce.enter(line, only !== undefined, {
      previous,
      next,
      awaitsValue,
      textAbove,
      section: this.section,
      inRow: this.row !== null,
    });
    this.month = monthIn(line.label?.qualifier.text ?? '') ?? this.month;
    this.keepRow(line, previous);
    for (const [at, part] of entryAndRemarks(rest, this.calendar).entries()) this.add(part, line, at === 0);
    for (const aside of asides) this.addAside(aside, line);
    this.inForce.leave();
  }

  /** Prose in another box, or a label set like the headings (8 持ち物), is no longer under the last heading. */
  private startsAfresh(line: Line, previous: Line | undefined, awaitsValue: boolean): boolean {
    const isBlank = !this.section.statements.length && !IDLE_HEADING.test(this.section.heading?.text ?? '');
    if (!previous || line.hanging || awaitsValue || isBlank) return false;
    const like = this.headingLine;
    const leavesList =
      line.paragraph.region !== previous.paragraph.region &&
      this.rows.filter(({ section }) => section === this.section).length > 2;
    if (line.label?.field === 'bring' && leavesList) return true;
    if (line.label)
      return like !== null && !line.span.text && line.bullet !== '' && bulletKind(like) === bulletKind(line);
    return (
      line.paragraph.region !== previous.paragraph.region &&
      (isSentence(line.span.text) || IDLE_HEADING.test(this.section.heading?.text ?? '')) &&
      !isNote(line) &&
      !line.day &&
      (!this.row || this.row.inCalendar)
    );
  }

  private open(written: Span | null, inSlip: boolean): void {
    const heading = written && trim(without(written, ORNAMENT), ' ~-=【】<>〈〉《》[]');
    const text = heading?.text ?? '';
    this.section = {
      heading,
      isSlip: inSlip || (this.statements.length > 3 && SLIP_TITLE.test(text) && (FORM.test(text) || isEnglish(text))),
      statements: [],
    };
    this.sections.push(this.section);
    [this.inForce.label, this.row, this.month] = [null, null, monthIn(text)];
  }

  private keepRow(line: Line, previous: Line | undefined): void {
    if (line.day) {
      if (this.row?.day !== line.day)
        this.openRow({ day: line.day, label: null, isLimit: false, inCalendar: true, dateSpan: NO_SPAN });
    } else if (this.row && (this.row.inCalendar || !previous || !continuesRow(line, previous, this.row))) {
      this.row = null;
    }
  }

  private openRow(row: Omit<Row, 'section' | 'statements'>): void {
    this.row = { ...row, section: this.section, statements: [] };
    this.rows.push(this.row);
  }

  private addAside(aside: Span, line: Line): void {
    const days = findDays(aside.text, this.calendar);
    const lastDay = days[0]?.date ?? '';
    if (this.row && lastDay > this.row.day.date && LAST_DAY_ASIDE.test(blotted(aside.text, days)))
      this.row.day.endDate = lastDay;
    else if (/\p{L}/u.test(blotted(aside.text, days))) this.add(aside, line, false);
  }

  /** A note or an aside within a line is not `leading`, and leaves the line's own row open. */
  private add(span: Span, line: Line, leading: boolean): void {
    const parts = datedPartsOf(span, this.calendar);
    const lineRow = this.row;
    const above = this.rows.at(-1);
    // Under 10月6日までに出すもの each line is due on that day.
    const [due] =
      this.inForce.label?.field === 'handIn' ? findDays(this.inForce.label.qualifier.text, this.calendar) : [];
    if (due && !parts.length && span.text && !isSentence(span.text))
      this.openRow({ day: due, label: this.inForce.label, isLimit: true, inCalendar: false, dateSpan: NO_SPAN });
    if (!parts.length && above?.section === this.section && SAME_DAY.test(span.text)) {
      this.openRow({ ...above, dateSpan: NO_SPAN });
      this.state(without(span, SAME_DAY), line);
    } else if (!parts.length) this.state(span, line);
    if (parts.length) this.inForce.meetDays(parts, line, this.statements.at(-1));
    for (const { day, dateSpan, words, isLimit, nameLeads } of parts) {
      this.openRow({ day, dateSpan, isLimit, nameLeads, label: this.inForce.label, inCalendar: false });
      this.month = day.month ?? this.month;
      this.state(withDitto(words, above?.statements[0]?.span), line);
    }
    if (!leading || line.day) this.row = lineRow;
  }

  private state(span: Span, line: Line): void {
    // A sentence under a whole schedule is not about the month of its last row.
    const isUnderSchedule = !this.row && this.rows.filter(({ section }) => section === this.section).length > 4;
    let calendar = isUnderSchedule
      ? { ...this.issue, month: monthIn(this.section.heading?.text ?? '') ?? this.issue.month }
      : this.calendar;
    const unbracketed = /^\([^()]*\)$/.test(span.text) && isSentence(span.text) ? slice(span, 1, -1) : span;
    for (const sentence of span.text ? sentencesOf(unbracketed) : [span]) {
      const setting = {
        line,
        label: this.inForce.label,
        section: this.section,
        row: this.row,
        order: this.statements.length,
      };
      // 3月は、4日にお別れ会を予定しています。
      const month = monthIn(/^\d{1,2}月(?=に?は)/.exec(sentence.text)?.[0] ?? '') ?? calendar.month;
      const statement = statementOf(sentence, setting, { ...calendar, month });
      for (const list of [this.statements, this.section.statements, this.row?.statements]) list?.push(statement);
      const named = statement.days.findLast(
        (day) => day.month && day.date >= (calendar.noticeDate ?? calendar.capturedOn),
      );
      calendar = {
        ...calendar,
        month: named?.month ?? calendar.month,
        lastNamed: RAIN.test(sentence.text)
          ? calendar.lastNamed
          : (named?.endDate ?? named?.date ?? calendar.lastNamed),
      };
      const field = announcedField(sentence.text);
      if (field) this.inForce.label = { field, span: NO_SPAN, qualifier: NO_SPAN, lead: statement.order };
    }
  }
}

export function outlineOf(lines: readonly Line[], calendar: Calendar, title: string): Outline {
  const outliner = new Outliner(calendar, title);
  for (const [at, line] of lines.entries()) outliner.read(line, lines[at - 1], lines[at + 1]);
  for (const section of outliner.sections) attachThings(section);
  return outliner;
}
