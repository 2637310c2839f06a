import type { Entry } from '@otayori/core/agenda/entries';
import { nestThings } from '@otayori/core/agenda/groups';
import { type CalendarDate, partsOf, weekdayOf } from '@otayori/core/dates';
import type { Child } from '@otayori/core/wire/rows';
import { common } from '../../i18n/common';
import { language } from '../../i18n/strings';
import { kindName, shortDate, span, weekdayName, yen } from '../../i18n/wording';
import { LIGHT } from '../../ui/theme';
import { timeOf } from '../agenda/EntryFacts';
import { t as agenda } from '../agenda/strings';
import { t } from './strings';
import type { Days } from './use-days';

// In millimetres. The table is shorter than A4 less its margins, since printers differ in what they leave blank.
const TABLE = { width: 186, height: 240, dateColumn: 18 };
const CELL_PADDING = 1.5;
const LEAST_ROW = 15;
const LINE_HEIGHT = 1.4;
const LARGEST_TYPE = 4.2;

const escaped = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function wordsOf(entry: Entry): string {
  const { item, done, unchecked } = entry;
  return [
    item.kind !== 'event' && (done ? '☑' : '☐'),
    item.kind === 'submit' && `[${kindName(item.kind)}]`,
    item.role && item.role !== 'routine' && `[${agenda(item.role)}]`,
    timeOf(entry),
    item.title,
    item.amountYen && yen(item.amountYen),
    unchecked && `(${common('unchecked')})`,
  ]
    .filter(Boolean)
    .join(' ')
    .replace(/^([☐☑]) /, '$1\u00a0');
}

interface Paragraph {
  text: string;
  bold: boolean;
}

/** Each deadline and event has a line; things to bring run on in one. */
function paragraphsOf(entries: Entry[]): Paragraph[] {
  const runOn = (things: Entry[]): Paragraph[] =>
    things.length ? [{ text: things.map(wordsOf).join('　'), bold: false }] : [];
  const rows = nestThings(entries);
  const isThing = ({ item }: Entry): boolean => item.kind === 'bring';
  return [
    ...rows.flatMap(({ entry, things }) =>
      isThing(entry) ? [] : [{ text: wordsOf(entry), bold: true }, ...runOn(things)],
    ),
    ...runOn(rows.map(({ entry }) => entry).filter(isThing)),
  ];
}

/** Generous: a Latin letter is taken as 0.62 of a kanji, and a line as a character short of full. Things are
 * not broken across lines, which may leave half of each line empty.
 */
function heightOf(cell: Paragraph[], width: number, type: number): number {
  const ems = (text: string): number => [...text].reduce((sum, character) => sum + (character <= '~' ? 0.62 : 1), 0);
  const lines = cell.reduce(
    (sum, { text, bold }) => sum + Math.ceil((ems(text) * (bold ? 1 : 2)) / Math.max(1, 0.9 * (width / type) - 1)),
    0,
  );
  return Math.max(LEAST_ROW, lines * type * LINE_HEIGHT + 2 * CELL_PADDING + 1);
}

/** The largest type at which the whole week is still one sheet. */
function typeSizeFor(rows: Paragraph[][][], columns: number): number {
  const width = (TABLE.width - TABLE.dateColumn) / columns - 2 * CELL_PADDING;
  const fits = (type: number): boolean =>
    rows.reduce((sum, cells) => sum + Math.max(...cells.map((cell) => heightOf(cell, width, type))), 0) <=
    TABLE.height - 12;
  let type = LARGEST_TYPE;
  while (!fits(type)) type *= 0.95;
  return type;
}

function dayHeading(date: CalendarDate): string {
  const [{ month, day }, weekday] = [partsOf(date), weekdayOf(date)];
  return `<th class="day d${weekday}"><small>${month}/</small>${day}<br><small>${weekdayName(weekday)}</small></th>`;
}

/** A page for the fridge: a row for each day, and a column for each child who has anything that week. */
export function weekSheet(days: Days, children: Child[], familyName: string): string {
  const dates = [...days.keys()];
  const all = [...days.values()].flat();
  const busy = [...children, null].filter((child) => all.some((entry) => entry.child === child));
  const columns = busy.length ? busy : [null];
  const rows = [...days.values()].map((entries) =>
    columns.map((child) => paragraphsOf(entries.filter((entry) => entry.child === child))),
  );
  const title = span(shortDate(dates[0] ?? ''), shortDate(dates.at(-1) ?? ''));
  const cellOf = (cell: Paragraph[]): string =>
    `<td>${cell.map(({ text, bold }) => `<p${bold ? ' class="bold"' : ''}>${escaped(text)}</p>`).join('')}</td>`;
  const nameOf = (child: Child | null): string =>
    `<th style="border-bottom:1mm solid ${escaped(child?.color ?? LIGHT.edge)}">${escaped(child?.name ?? t('wholeFamily'))}</th>`;
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${title}</title><style>
@page { size: A4; margin: 12mm }
body { width: ${TABLE.width}mm; margin: 0; color: ${LIGHT.ink}; font-family: "Hiragino Sans", "Noto Sans CJK JP", sans-serif }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; height: 14mm; font-size: 3.5mm }
h1, .day { font-family: "Hiragino Mincho ProN", "Noto Serif CJK JP", serif }
h1 { margin: 0; font-size: 7mm; white-space: nowrap }
table { width: 100%; height: ${TABLE.height}mm; border-collapse: collapse; table-layout: fixed }
th, td { padding: ${CELL_PADDING}mm; border-bottom: 0.2mm solid ${LIGHT.edge}; text-align: left; vertical-align: top; overflow-wrap: anywhere }
thead th { height: 6mm; font-size: 4mm; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
td { border-left: 0.2mm solid ${LIGHT.rule}; font-size: ${typeSizeFor(rows, columns.length).toFixed(2)}mm; line-height: ${LINE_HEIGHT} }
.day { border-right: 0.3mm solid ${LIGHT.margin}; font-size: 6.5mm; line-height: 0.8; text-align: right }
small { font-size: 3.2mm } .d0 { color: ${LIGHT.red} } .d6 { color: ${LIGHT.accent} } p { margin: 0; word-break: keep-all } .bold { font-weight: 700; word-break: normal }
</style><header><h1>${title}</h1>${escaped(familyName)}</header>
<table><thead><tr><th style="width:${TABLE.dateColumn - 2 * CELL_PADDING}mm"></th>${columns.map(nameOf).join('')}</tr></thead>
${dates.map((date, index) => `<tr>${dayHeading(date)}${rows[index]?.map(cellOf).join('')}</tr>`).join('\n')}</table></html>`;
}
