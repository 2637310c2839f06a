import { cleanText } from '../language/clean';
import { findDates } from '../language/dates';
import type { DateContext } from '../language/years';
import type { Paragraph } from '../layout/blocks';
import { paragraphBetween } from '../layout/place';
import { type DayMark, dayMarkOf, monthOfCell } from './day-marks';
import { type DatedText, daysFrom } from './entry';
import { commonest, type Field, type Fields, headingsOver } from './fields';
import { dateOf, monthAfter, spanning } from './months';

/** Each cell of the column that names the months, with its month. One that OCR missed follows from the others. */
function monthColumn(fields: Fields, column: number): Map<Field, number> {
  const cells = fields.all.filter(
    (field) => field.column === column && field.columnSpan < fields.columns && field.text.length <= 12,
  );
  const monthOf = ({ text }: Field): number | null =>
    /^\d{1,2}$/.test(text) && Number(text) <= 12 ? Number(text) : monthOfCell(text);
  const named = cells.flatMap((field, index) => {
    const month = monthOf(field);
    return month ? [{ field, month, start: monthAfter(month, -index) }] : [];
  });
  const run = commonest(named.map(({ start }) => start));
  const saysSo = cells.some(({ text }) => /月|[a-z]{3}/i.test(text)) || named.length >= 5;
  if (!run || named.length < 2 || !saysSo) return new Map();
  if (run.count < 0.7 * named.length)
    return new Map(
      named
        .filter(({ field }) => !/^\d+$/.test(field.text) || run.count >= 3)
        .map(({ field, month }) => [field, month]),
    );
  const body = cells.map((field, index) => [field, monthAfter(run.value, index)] as const);
  return new Map(body.filter(([field]) => monthOf(field) || (field.row > 0 && field.text.length <= 2)));
}

/** The entries of a month's cell: 8日(水) 始業式 a line, several a line, or 始業式(8日), 入園式(10日). */
function entriesIn(paragraphs: Paragraph[]): { mark: DayMark; paragraphs: Paragraph[] }[] {
  const entries: { mark: DayMark; paragraphs: Paragraph[] }[] = [];
  for (const paragraph of paragraphs) {
    const text = cleanText(paragraph.text);
    const leading = dayMarkOf(paragraph);
    const dates = findDates(text);
    if (leading) {
      const starts = dates
        .filter(({ start }) => start > 2 && /[ 、/]/.test(text[start - 1] ?? ''))
        .map(({ start }) => start);
      [0, ...starts].forEach((start, index) => {
        const mark = dayMarkOf(paragraphBetween(paragraph, start, starts[index]));
        if (mark) entries.push({ mark, paragraphs: mark.rest ? [mark.rest] : [] });
      });
      continue;
    }
    const bracketed = [...text.matchAll(/\((\d{1,2})(?:[~・]\d{1,2})*\)/g)].map((match) => ({
      day: Number(match[1]),
      start: match.index,
      end: match.index + match[0].length,
    }));
    const trailing = dates.length > 0 ? dates : bracketed;
    let from = 0;
    for (const { start, end, ...written } of trailing) {
      const name = /^[\s、,/)・]*(.*?)[\s(:…]*$/d.exec(text.slice(from, start))?.indices?.[1] ?? [0, 0];
      if (name[1] > name[0])
        entries.push({
          mark: { ...written, bare: false, rest: null },
          paragraphs: [paragraphBetween(paragraph, from + name[0], from + name[1])],
        });
      from = end;
    }
    // (雨天順延) and 9:30開始 belong to the line above, but 中旬 遠足 is an entry without a day.
    const last = entries.at(-1);
    if (trailing.length === 0 && last && (last.paragraphs.length === 0 || /^[(※\d]/.test(text)))
      last.paragraphs.push(paragraph);
  }
  return entries;
}

/** A table with a row or a box for each month, whose entries give only their days. */
export function readYearPlan(fields: Fields, notice: DateContext): DatedText[] | null {
  const months = new Map(
    Array.from({ length: fields.columns }, (_, column) => [...monthColumn(fields, column)]).flat(),
  );
  const cells = fields.all.flatMap((field) => {
    if (months.has(field)) return [];
    const [top, ...under] = field.paragraphs;
    const own = top && under.length > 0 ? monthOfCell(cleanText(top.text)) : null;
    if (own) return [{ field, month: own, paragraphs: under, headings: [] }];
    const before = Array.from({ length: field.column }, (_, column) => fields.at(field.row, column)).findLast(
      (other) => other && months.has(other),
    );
    const month = before && months.get(before);
    if (!month) return [];
    const firstRow = Math.min(
      ...[...months.keys()].filter(({ column }) => column === before.column).map(({ row }) => row),
    );
    return [
      {
        field,
        month,
        paragraphs: field.paragraphs,
        headings: headingsOver(fields, field.column, firstRow).at(-1)?.paragraphs ?? [],
      },
    ];
  });
  const context = spanning(new Set(cells.map(({ month }) => month)).size, notice);
  const texts = cells.flatMap(({ month, paragraphs, headings }) =>
    entriesIn(paragraphs).flatMap(({ mark, paragraphs: named }) => {
      const date = dateOf({ month, ...mark }, context);
      return date && named.length > 0 ? [{ ...daysFrom(date, mark), paragraphs: named, headings }] : [];
    }),
  );
  return texts.length >= 3 ? texts : null;
}
