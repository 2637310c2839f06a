import { OTHER_LIST } from '../../../language/things';
import { join } from '../../span';
import type { Line } from '../lines';
import { type Column, type Records, unworded, type Value } from './columns';
import { contentOf, wordsIn } from './content';
import { cellLines } from './dated-record';

/** The columns that list things. Of 大きいかばん | 着替え, the first only groups the other: it repeats itself, or the other's cells are lists. */
function thingColumns({ columns, rows }: Records): Column[] {
  const textsIn = (column: Column): string[] =>
    rows.flat().flatMap((value) => (value.column === column ? value.span.text : []));
  const variety = (column: Column): number => new Set(textsIn(column).flatMap(wordsIn)).size;
  const listing = columns.filter(
    ({ label, content }) => label?.field === 'bring' || (content === 'things' && (!label || label.field === 'name')),
  );
  const headed = listing.filter(({ label }) => label);
  return headed.length > 0
    ? headed
    : listing.filter((column, at) => at > 0 || variety(column) > 0.6 * variety(listing[1] ?? column));
}

/** The lines of a table without days that lists things, each with its row's remark, grade and event; else null. */
export function packingLines(records: Records, lead: string): Line[] | null {
  const listing = thingColumns(records);
  const isAsked = listing.some(({ label }) => label?.field === 'bring');
  const isPriced = records.columns.some(({ content }) => content === 'sum');
  if (
    listing.length === 0 ||
    (!isAsked &&
      (isPriced ||
        OTHER_LIST.test(
          lead +
            records.rows
              .slice(0, 1)
              .flat()
              .map(({ span, column }) => column.heading.text + span.text),
        )))
  )
    return null;
  const isListed = ({ column }: Value): boolean => listing.includes(column);
  return records.rows.flatMap((values) =>
    values.flatMap((value, at) => {
      const { column, content } = value;
      if (column.label?.field === 'leaveAtHome') return cellLines(value, column.label, false);
      if (!isListed(value) || content === 'mark') return [];
      const before = values.slice(0, at).filter((other) => !isListed(other));
      if (before.some(({ asLabel, span }) => asLabel?.field === 'leaveAtHome' || /ない$|不要|禁止/.test(span.text)))
        return [];
      const next = values.slice(at + 1).find((other) => other.content !== 'mark');
      const occasion = [...before.map(({ span }) => span), column.heading].filter(
        ({ text }) => contentOf(text) === 'event',
      );
      const own =
        column.label?.field === 'bring'
          ? column.label
          : before.find(({ asLabel }) => asLabel?.field === 'bring')?.asLabel;
      const label = { ...(own ?? unworded('bring')), qualifier: join([...occasion, ...(own ? [own.qualifier] : [])]) };
      const whom = values.filter((other) => other.content === 'audience').map(({ span }) => span.text);
      const given = {
        remark: next && !isListed(next) && next.content !== 'audience' ? next.span : undefined,
        audience: [...whom, value.whom].join(' '),
      };
      return cellLines(value, label, false).map((line) => ({ ...line, ...given }));
    }),
  );
}
