import type { Row, Section, Statement } from './statement';

/** A day on which something happens, as against a deadline or a rain date beside it. */
const isOccasion = ({ isLimit, label, inCalendar }: Row): boolean =>
  !isLimit && !inCalendar && (!label || label.field === 'when');

function isIndented({ line: { paragraph } }: Statement, row: Row): boolean {
  const first = row.statements[0]?.line.paragraph ?? paragraph;
  const indent = paragraph.vertical ? paragraph.box.y - first.box.y : paragraph.box.x - first.box.x;
  return first.region === paragraph.region && indent > 0.7 * (paragraph.glyphs[0]?.box.height ?? 0);
}

/** Gives a 持ち物 to the entry above it, where it is indented under that entry or where several entries each have one. */
export function attachThings({ statements }: Section): void {
  const lists = new Map<Row, Statement[]>();
  let above: Row | undefined;
  for (const statement of statements) {
    const { row, label, line } = statement;
    if (row?.statements[0] === statement && isOccasion(row) && line !== above?.statements[0]?.line) above = row;
    if (above && !row && label?.field === 'bring' && label.span.text && !label.qualifier.text)
      lists.set(above, [...(lists.get(above) ?? []), statement]);
  }
  for (const [row, list] of lists) {
    if (lists.size === 1 && !(row.nameLeads && isIndented(list[0] as Statement, row))) continue;
    for (const statement of list.filter(({ days }) => days.length === 0)) {
      statement.row = row;
      row.statements.push(statement);
    }
  }
}
