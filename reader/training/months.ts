import { calendarDate, weekdayOf } from '@otayori/core/dates';

const WEEKDAYS = [...'日月火水木金土'];

const row = (cells: string[], tag = 'td'): string =>
  `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;

/** A whole month as a wall calendar (`grid`), a row a day (`days`), or two half-months side by side (`halves`). */
export function monthTable(shape: string, yearAndMonth: string, lines: string[]): string {
  const [year = 0, month = 0] = yearAndMonth.split('-').map(Number);
  const days = Array.from({ length: 31 }, (_, at) => calendarDate(year, month, at + 1)).flatMap((date, at) => {
    const entries = lines.filter((line) => Number.parseInt(line, 10) === at + 1);
    const text = entries.map((line) => line.replace(/^\s*\d+\s*/, '')).join('<br>');
    return date ? [{ day: String(at + 1), weekday: weekdayOf(date), text }] : [];
  });
  if (shape === 'grid') {
    const cells = [...Array(days[0]?.weekday).fill(''), ...days.map(({ day, text }) => `${day}<br>${text}`)];
    const weeks = Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
      row(WEEKDAYS.map((_, at) => cells[7 * week + at] ?? '')),
    );
    return `<table class=grid>${row(WEEKDAYS, 'th')}${weeks.join('')}</table>`;
  }
  const cellsOf = (at: number): string[] => {
    const { day = '', weekday = -1, text = '' } = days[at] ?? {};
    return [day, WEEKDAYS[weekday] ?? '', text];
  };
  const starts = shape === 'halves' ? [0, 16] : [0];
  const rows = days.slice(0, starts[1]).map((_, at) => row(starts.flatMap((start) => cellsOf(start + at))));
  const headings = starts.flatMap(() => ['日', '曜', '行事予定']);
  return `<table class=month>${row(headings, 'th')}${rows.join('')}</table>`;
}
