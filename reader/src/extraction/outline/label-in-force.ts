import { isEventName } from '../../language/events';
import { FORM } from '../../language/paperwork';
import { BRINGING } from '../../language/requests';
import { endsInThing, OTHER_LIST } from '../../language/things';
import { findTimes } from '../../language/times';
import type { DatedPart } from './dated-lines';
import { follows, isNote, isThingLine } from './line-roles';
import { isSentence, type Line, type LineLabel } from './lines';
import type { Section, Statement } from './statement';
import { unworded } from './tables/columns';

/** Labels whose value may run on over several lines. The others do so only where the label stands on a line alone. */
const LIST_FIELDS = ['bring', 'leaveAtHome', 'handIn', 'when'];

/** What lies around a line when the outline comes to it. */
export interface Surroundings {
  previous: Line | undefined;
  next: Line | undefined;
  section: Section;
  inRow: boolean;
  awaitsValue: boolean;
  /** The heading or title, and the last few statements. */
  textAbove: string;
}

/** A list of things with no label of its own is asked for by the sentence over it: 19日までに持たせてください。 */
function withLead(label: LineLabel, line: Line, { statements }: Section): LineLabel {
  if (label.field !== 'bring' || label.span.text || line.hanging || line.day) return label;
  const above = statements.findLast((each) => each.isSentence || each.row);
  return above?.days.length && BRINGING.test(above.span.text) ? { ...label, lead: above.order } : label;
}

/** Two lines of things in a row are a list, with or without a label. */
function startsThingList(line: Line, { next, inRow, section, textAbove }: Surroundings): boolean {
  const isBareThing = (each?: Line): boolean =>
    isThingLine(each) && !each?.bullet && !isEventName(each?.span.text ?? '');
  return !inRow && !section.isSlip && isBareThing(line) && isBareThing(next) && !OTHER_LIST.test(textAbove);
}

/** The label that governs each line in turn: its own, or the one over its list. */
export class LabelInForce {
  label: LineLabel | null = null;
  private standsAlone = false;
  /** It is one row's own, and ends with that row. */
  private hangs = false;
  /** The list that a labelled entry interrupts for one line: 参加費, among what is to be handed in. */
  private interrupted: LineLabel | null = null;

  /** Whether a line is the value that the label, or the sentence that announced a list, still waits for. */
  awaits(line: Line, previous: Line | undefined, last: Statement | undefined): boolean {
    if (!this.label || this.label.field === 'remark') return false;
    if (this.label.field === 'hour' && findTimes(line.span.text).length === 0) return false;
    return (last !== undefined && this.label.lead === last.order) || Boolean(previous?.label && !previous.span.text);
  }

  enter(line: Line, isDated: boolean, around: Surroundings): void {
    if (line.label) this.take(line.label, line, isDated, around);
    else if (line.day || (!line.hanging && !around.awaitsValue)) {
      if (!this.runsOnTo(line, around)) this.label = null;
      if (!this.label && startsThingList(line, around)) this.label = withLead(unworded('bring'), line, around.section);
    }
  }

  leave(): void {
    if (this.interrupted) [this.label, this.standsAlone, this.interrupted] = [this.interrupted, true, null];
  }

  /** A dated line ends a list of things or papers, unless it is one more member of it. */
  meetDays(parts: DatedPart[], line: Line, last: Statement | undefined): void {
    const field = this.label?.field ?? '';
    if (line.label || line.hanging || !['bring', 'leaveAtHome', 'place', 'handIn'].includes(field)) return;
    const names = parts.map(({ words }) => words.text);
    const isMember = (name: string): boolean =>
      endsInThing(name) || FORM.test(name) || (field === 'handIn' && this.standsAlone && !isEventName(name));
    const isFirstValue = !last?.span.text && !names.some(isEventName);
    if (!isFirstValue && (this.hangs || !names.every(isMember))) this.label = null;
  }

  private take(label: LineLabel, line: Line, isDated: boolean, { section, inRow }: Surroundings): void {
    const over = this.standsAlone ? this.label : null;
    if (over?.field === 'handIn' && label.field === 'fee' && isDated) this.interrupted = over;
    // The cells of a packing list repeat the label that stands over the table.
    const repeats = over?.field === label.field && !label.qualifier.text && line.span.text !== '';
    if (!repeats) [this.label, this.standsAlone] = [withLead(label, line, section), !line.span.text];
    this.hangs = line.hanging && inRow;
  }

  private runsOnTo(line: Line, { previous, next }: Surroundings): boolean {
    const field = this.label?.field ?? '';
    const isList = LIST_FIELDS.includes(field) || (this.standsAlone && ['deadline', 'hour'].includes(field));
    const isNear = previous && (follows(line, previous) || line.paragraph.region !== previous.paragraph.region);
    const isMoreThings = field === 'bring' && (isThingLine(line) || isThingLine(next));
    const endsList = isSentence(line.span.text) && !isNote(line) && !line.bullet;
    return isList && (isNear || isMoreThings) && !endsList && !line.day;
  }
}
