import type { CalendarDate } from '@otayori/core/dates';
import type { Draft } from '../draft';
import { Occasions } from '../occasions';
import { NO_SPAN } from '../span';
import { type Anchor, traitsOf } from './anchor';
import { type Column, languageColumns, printColumns, ruleColumns } from './features';
import type { Token, Tokens } from './tokens';

/** All that the network is given of a notice, in training and in use. Every list of lists is column by column. */
export interface Inputs {
  columns: Record<string, Column>;
  /** For each token, the ordinal of its statement, paragraph, section and so on; -1 where it has none. */
  places: number[][];
  /** For each token, the token that heads its column or section, the one that leads its row, and its statement's last. */
  heads: number[][];
  /** For each token, the days that the rules give it, as indices of `dates`; -1 for none. */
  hints: number[][];
  /** The days to choose from. The first is no day. */
  dates: (CalendarDate | null)[];
  /** Each anchor's token, source token and index of `dates`. */
  anchors: number[][];
  traits: string[][];
}

/** Numbers the keys in the order in which they first come. */
function ordinals(keys: unknown[]): number[] {
  const seen = new Map<unknown, number>();
  return keys.map((key) => {
    if (key === null || key === undefined) return -1;
    if (!seen.has(key)) seen.set(key, seen.size);
    return seen.get(key) as number;
  });
}

function placesOf(tokens: Tokens, anchors: Anchor[]): number[][] {
  const { list } = tokens;
  const statements = list.map((_, at) => tokens.statementOf(at));
  const blocks = ordinals(list.map(({ passage }) => passage.block));
  const inTable = (side: 'row' | 'column'): number[] =>
    list.map(({ passage: { cell } }, at) => (cell ? 1000 * (blocks[at] ?? 0) + cell[side] : -1));
  const dated = new Set(anchors.filter(({ kind }) => kind === 'written' || kind === 'cell').map(({ at }) => at));
  let datesSoFar = 0;
  return [
    list.map((_, at) => at),
    ordinals(statements),
    ordinals(list.map(({ passage }) => passage)),
    ordinals(statements.map(({ section }) => section)),
    ordinals(statements.map(({ row }) => row)),
    ordinals(list.map(({ passage }) => passage.block.region)),
    inTable('row'),
    inTable('column'),
    list.map((_, at) => (dated.has(at) ? ++datesSoFar : datesSoFar)),
  ];
}

function headsOf(tokens: Tokens): number[][] {
  const lastOfCell = new Map(tokens.list.map(({ passage }, at) => [passage.cell, at]));
  const cellAt = ({ passage: { block } }: Token, row: number, column: number): number | undefined => {
    const cell =
      block.type === 'table' &&
      block.cells.find(
        (each) =>
          each.row <= row &&
          row < each.row + each.rowSpan &&
          each.column <= column &&
          column < each.column + each.columnSpan,
      );
    return cell ? lastOfCell.get(cell) : undefined;
  };
  const ends = new Map(
    tokens.statements.map((each) => [
      each,
      [each.section.heading, each.label?.span].map((span) => tokens.of(span ?? NO_SPAN).at(-1)),
    ]),
  );
  const heads = tokens.list.map((token, at) => {
    const { cell } = token.passage;
    const [heading, label] = ends.get(tokens.statementOf(at)) ?? [];
    return cell
      ? [cell.row ? cellAt(token, 0, cell.column) : heading, cell.column ? cellAt(token, cell.row, 0) : undefined]
      : [heading, label];
  });
  const lastOf = new Map(tokens.list.map((_, at) => [tokens.statementOf(at), at]));
  return [
    ...[0, 1].map((side) => heads.map((each) => each[side] ?? -1)),
    tokens.list.map((_, at) => lastOf.get(tokens.statementOf(at)) ?? at),
  ];
}

function hintsOf({ findings, notice }: Draft, tokens: Tokens, dates: Inputs['dates']): number[][] {
  const occasions = new Occasions(findings, notice);
  const spokenOf = new Map(
    notice.statements.map((each) => [each, occasions.of(each, each.isSentence ? each.span.text : '')?.day.date]),
  );
  const byName = new Map(findings.flatMap(({ name, day }) => tokens.of(name).map((at) => [at, day?.date ?? null])));
  const byStatement = new Map(findings.map(({ statement, day }) => [statement, day?.date ?? null]));
  const indices = (dateAt: (at: number) => CalendarDate | null | undefined): number[] =>
    tokens.list.map((_, at) => dates.indexOf(dateAt(at) as CalendarDate));
  return [
    indices((at) => byName.get(at)),
    indices((at) => byStatement.get(tokens.statementOf(at))),
    indices((at) => spokenOf.get(tokens.statementOf(at))),
    indices((at) => tokens.statementOf(at).row?.day.date),
  ];
}

export function inputsOf(draft: Draft, tokens: Tokens, anchors: Anchor[]): Inputs {
  const dates = [...new Set(anchors.map(({ day }) => day?.date ?? null))];
  return {
    columns: { ...printColumns(tokens), ...languageColumns(draft, tokens), ...ruleColumns(draft, tokens, anchors) },
    places: placesOf(tokens, anchors),
    heads: headsOf(tokens),
    hints: hintsOf(draft, tokens, dates),
    dates,
    anchors: [
      anchors.map(({ at }) => at),
      anchors.map(({ source }) => source),
      anchors.map(({ day }) => dates.indexOf(day?.date ?? null)),
    ],
    traits: traitsOf(anchors, draft),
  };
}
