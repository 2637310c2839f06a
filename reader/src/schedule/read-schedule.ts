import { addDays, daysBetween } from '@otayori/core/dates';
import type { DateContext } from '../language/years';
import { type Block, type Paragraph, paragraphsOf, type Table } from '../layout/blocks';
import { DATE_LED, DITTO, plain } from '../layout/marks';
import { paragraphBetween } from '../layout/place';
import { readDayList } from './day-list';
import { readDayTable, readWeekTable } from './day-table';
import type { DatedText, ScheduleEntry } from './entry';
import { fieldsOf } from './fields';
import { readLegend } from './legend';
import { readMonthGrid } from './month-grid';
import { type Caption, captionOf } from './months';
import { readYearPlan } from './year-plan';

export interface Schedule {
  /** By table, then by day. */
  entries: ScheduleEntry[];
  used: Set<Block>;
  /** The sentences in those tables that belong to no day, such as a note in the spare squares of a month. */
  notes: Map<Block, Paragraph[]>;
}

const TIMETABLED =
  /^[^。、]{0,14}(?:テスト|考査|試験|面談|懇談会?)(?=の?[ ]?(?:時間割|日程|割り?当|お知らせ|について))/;

/** Finds the tables in which a text's place gives its day. */
export function readSchedule(blocks: Block[], context: DateContext): Schedule {
  const schedule: Schedule = { entries: [], used: new Set(), notes: new Map() };
  blocks.forEach((block, index) => {
    const list = schedule.used.has(block) ? null : readDayList(blocks, index, context);
    for (const entry of list?.entries ?? []) schedule.entries.push(entry);
    for (const line of list?.used ?? []) schedule.used.add(line);
    const texts = block.type === 'table' && readTable(block, captionOf(blocks, index), context);
    if (!texts) return;
    const legend = readLegend(blocks, index, texts);
    for (const key of legend.used) schedule.used.add(key);
    const byDay = [...occasionOf(blocks[index - 1], texts), ...texts, ...legend.texts].sort((a, b) =>
      daysBetween(b.date, a.date),
    );
    for (const text of withDittos(byDay)) schedule.entries.push({ ...text, block });
    const dated = new Set(texts.flatMap(({ paragraphs }) => paragraphs.flatMap(({ glyphs }) => glyphs)));
    const isNote = ({ text, glyphs }: Paragraph): boolean =>
      text.length > (DATE_LED.test(plain(text)) ? 24 : 10) && !glyphs.some((glyph) => dated.has(glyph));
    schedule.used.add(block);
    schedule.notes.set(block, paragraphsOf(block).filter(isNote));
  });
  return schedule;
}

/** 期末テストの時間割 or 個人面談の日程 over a few days' slots: the heading is the event, and the slots are none. */
function occasionOf(heading: Block | undefined, texts: DatedText[]): DatedText[] {
  const end = heading?.type === 'paragraph' ? TIMETABLED.exec(heading.text)?.[0].length : undefined;
  const [date, ...later] = [...new Set(texts.map((text) => text.date))].sort();
  if (heading?.type !== 'paragraph' || !end || !date || later.length > 6) return [];
  return [
    {
      date,
      endDate: later.at(-1) ?? null,
      weekdayMismatch: false,
      paragraphs: [paragraphBetween(heading, 0, end)],
      headings: [],
    },
  ];
}

function readTable(table: Table, caption: Caption, context: DateContext): DatedText[] | null {
  const [down, across] = [fieldsOf(table, false), fieldsOf(table, true)];
  const some = (texts: DatedText[] | null): DatedText[] | null => (texts?.length ? texts : null);
  return (
    readMonthGrid(down, caption, context) ??
    some(readDayTable(down, caption, context, 'own')) ??
    readYearPlan(down, context) ??
    readYearPlan(across, context) ??
    some(readDayTable(across, caption, context, 'shared')) ??
    readWeekTable(across, caption, context) ??
    readWeekTable(down, caption, context) ??
    some(readDayTable(down, caption, context, 'shared'))
  );
}

/** A ditto on the next day lengthens the entry above it; on a later day or for other grades, it repeats it. */
function withDittos(texts: DatedText[]): DatedText[] {
  const latest = new Map<Paragraph | number | undefined, DatedText>();
  const namesGrades = ({ paragraphs: [first] }: DatedText): boolean =>
    /^[\d・~]+年生?$/.test(plain(first?.text ?? '').replace('〜', '~'));
  return texts.flatMap((text) => {
    const column = text.headings.at(-1) ?? text.column;
    const above = latest.get(column);
    const own = text.paragraphs.filter((paragraph) => !DITTO.test(paragraph.text.replace(/ ?[(（].*[)）]$/, '')));
    const repeats = above !== undefined && own.length < text.paragraphs.length;
    const lengthens =
      repeats &&
      addDays(above.endDate ?? above.date, 1) === text.date &&
      !texts.some((other) => other.date === text.date && namesGrades(other));
    if (lengthens) above.endDate = text.endDate ?? text.date;
    const entry = { ...text, paragraphs: repeats && !lengthens ? [...above.paragraphs, ...own] : own };
    if (entry.paragraphs.length === 0) return [];
    if (!lengthens) latest.set(column, entry);
    return [entry];
  });
}
