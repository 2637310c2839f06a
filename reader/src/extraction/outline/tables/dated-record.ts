import { findAudience } from '../../../language/audience';
import { findDates } from '../../../language/dates';
import { BROUGHT, PLACE } from '../../../language/entries';
import type { Field } from '../../../language/fields';
import { APPLYING } from '../../../language/paperwork';
import { findTimes } from '../../../language/times';
import { join, NO_SPAN, type Span, slice, without, withWord } from '../../span';
import { type Line, type LineLabel, linesOf } from '../lines';
import { type Column, unworded, type Value } from './columns';
import { type Content, contentOf, listsThings, TICK } from './content';
import type { Slot } from './grid';

const fieldOf = ({ column }: Value): Field | undefined => column.label?.field;
const spansOf = (values: Value[]): Span[] => values.map(({ span }) => span);
const TELLING: Content[] = ['event', 'paper'];
/** Columns of these never name a row. */
const NAMELESS: Content[] = [
  'lesson',
  'dish',
  'month',
  'weekday',
  'hour',
  'sum',
  'place',
  'step',
  'audience',
  'sentence',
];

/** A cell's paragraphs as lines under a label. */
export function cellLines({ paragraphs }: Slot, label: LineLabel | null, hanging: boolean): Line[] {
  return paragraphs.flatMap((paragraph, at) =>
    linesOf(paragraph, undefined, { label: at ? null : label, hanging: hanging || at > 0 }),
  );
}

/** Words that are put together from cells, as a line that stands where the first cell does. */
export function lineAt({ paragraphs: [paragraph] }: Slot, span: Span, given: Partial<Line>): Line[] {
  return paragraph ? linesOf(paragraph, span, given) : [];
}

/** The cells that say what a row is: those headed as names, else those that name an event or a paper, else its first words. */
function namesIn(values: Value[]): Value[] {
  const headed = values.filter((value) => ['name', 'handIn'].includes(fieldOf(value) ?? ''));
  const open = values.filter((value) => !value.column.label || (fieldOf(value) === 'aside' && value === values[0]));
  const telling = open.filter(({ content, column }) => TELLING.includes(content) && !NAMELESS.includes(column.content));
  if (headed.length > 0)
    return headed.some(({ content }) => TELLING.includes(content)) ? headed : [...headed, ...telling];
  const first = open.find(({ content, column }) => !NAMELESS.includes(column.content) && !NAMELESS.includes(content));
  const isName = (value: Value): boolean =>
    telling.includes(value) ||
    (value === first && (value.content !== 'things' || (!telling.length && !value.column.heading.text)));
  const names = open.filter(isName);
  return names.length > 0 ? names : open.filter(({ content }) => TELLING.includes(content)).slice(0, 1);
}

/** A day with the month that stands before it, its weekday, and the day that it replaces. */
function writtenDay(day: Value, values: Value[]): Span {
  const month = values.find(({ content, column }) => content === 'month' || column.content === 'month');
  const needsMonth = month && findDates(day.span.text)[0]?.month === undefined;
  const weekday = values
    .slice(values.indexOf(day) + 1)
    .slice(0, 1)
    .filter(({ content }) => content === 'weekday');
  const former = values.find((value) => fieldOf(value) === 'formerly')?.span ?? NO_SPAN;
  const own = join([
    join([needsMonth ? withWord(without(month.span, / ?月/), '月') : NO_SPAN, day.span], ''),
    ...spansOf(weekday),
  ]);
  return join([slice(former, 0, findDates(former.text)[0]?.end ?? 0), own], '→');
}

/** What a heading adds to the name at its days: 説明会, 回収, or the class whose day it is. */
function addedBy({ heading, label }: Column, isOneOfSeveral: boolean): Span {
  const words = label ? (label.field === 'when' ? label.qualifier : NO_SPAN) : heading;
  const isTelling = TELLING.includes(contentOf(words.text)) || (isOneOfSeveral && !findAudience(words.text));
  return isTelling ? words : NO_SPAN;
}

/** The cells beside a name, as labelled lines under it. What none of them explains is a note. */
function detailsOf(values: Value[], isDue: boolean): { details: Line[]; notes: Value[] } {
  const notes: Value[] = [];
  const details = values.flatMap((value) => {
    const { span, content, column } = value;
    const field = fieldOf(value);
    if (content === 'mark')
      return TICK.test(span.text) && listsThings(column.heading.text)
        ? lineAt(value, column.heading, { label: unworded('bring'), hanging: true })
        : [];
    if (field && field !== 'remark' && field !== 'place') return cellLines(value, column.label, true);
    if (field !== 'place' && !isDue && listsThings(span.text)) return cellLines(value, unworded('bring'), true);
    if (content === 'sum') return cellLines(value, unworded('fee'), true);
    if (content === 'sentence' || (content !== 'step' && /\d|弁当/.test(span.text)) || BROUGHT.test(span.text))
      return cellLines(value, column.label, true);
    notes.push(value);
    return [];
  });
  return { details, notes };
}

/** A record reads as a dated line for each of its days, with the other cells hanging under the first. */
export function datedRecord(values: Value[], listsPapers: boolean): Line[] {
  const days = values.filter(
    (value) => value.content === 'day' && !['formerly', 'remark'].includes(fieldOf(value) ?? ''),
  );
  const rest = values.filter(
    (value) => !days.includes(value) && fieldOf(value) !== 'formerly' && !['weekday', 'month'].includes(value.content),
  );
  const worded = rest.filter(({ content }) => content !== 'mark');
  const names = namesIn(worded);
  const unlabelled = worded.filter((value) => !names.includes(value) && !value.column.label);
  const whom = worded.filter(
    (value) => fieldOf(value) === 'audience' || (!fieldOf(value) && value.content === 'audience'),
  );
  const steps = names.length > 0 ? [] : unlabelled.filter(({ content }) => content === 'step');
  const timed = unlabelled.filter(({ span, content }) => content !== 'sentence' && findTimes(span.text).length > 0);
  // An hour under 懇談会 is that of a second event on the day.
  const further = timed.filter(({ column }) => contentOf(column.heading.text) === 'event');
  const hours = timed.filter((value) => !further.includes(value));
  const subject = names.some((name) => fieldOf(name) === 'handIn')
    ? unlabelled.filter(({ content }) => content === 'lesson')
    : [];
  const name = join([join([...spansOf(subject), join(spansOf(names))], 'の'), ...spansOf(steps)]);

  const labelOf = (day: Value): LineLabel | null => {
    if (fieldOf(day) === 'deadline' || fieldOf(day) === 'rainDate') return day.column.label;
    return listsPapers && days.length === 1 && !names.some(({ content }) => content === 'event' || content === 'things')
      ? unworded('deadline')
      : null;
  };
  const plain = days.filter((day) => !labelOf(day));
  const told = [...names, ...whom, ...steps, ...timed, ...subject];
  const { details, notes } = detailsOf(
    rest.filter((value) => !told.includes(value)),
    plain.length === 0,
  );
  // Things for a lesson, or under 持ってくる日, are wanted on a day that has no event.
  const isForThings =
    !name.text &&
    values.some(
      ({ column }) => column.content === 'lesson' || /(?:持って[くい]る|持参|使う|使用)日/.test(column.heading.text),
    ) &&
    details.some(({ label }) => label?.field === 'bring');
  const asked = days.filter(({ column }) => days.length === 1 || !/配[布付]日?$/.test(column.heading.text));
  return asked.flatMap((day) => {
    const label = labelOf(day);
    const isMain = day === (plain[0] ?? days[0]);
    const date = join([writtenDay(day, values), ...(isMain || !label ? spansOf(hours) : [])]);
    // Beside an event's own day, its deadline is that of the application.
    const applies = label && plain.length > 0 && names.length > 0 && APPLYING.test(label.span.text);
    const words = join(
      [name, applies ? label.span : addedBy(day.column, plain.length > 1 && !label)],
      applies ? 'の' : ' ',
    );
    const leadsWithDay =
      findDates(day.span.text)[0]?.start === 0 && !/まで|に/.test(day.span.text) && !PLACE.test(day.span.text);
    const audience = [...whom.map(({ span }) => span.text), day.whom].join(' ');
    const lines = lineAt(day, join(leadsWithDay ? [date, words] : [words, date]), {
      label: label ?? (isForThings ? unworded('bring') : null),
      hanging: false,
      audience,
      remark: isMain ? join(spansOf(notes)) : undefined,
    });
    const later = (isMain ? further : []).flatMap((hour) =>
      lineAt(hour, join([writtenDay(day, values), hour.span, hour.column.heading]), { hanging: false, audience }),
    );
    return [...lines, ...details.filter((line) => isMain || (!label && line.label?.field === 'hour')), ...later];
  });
}
