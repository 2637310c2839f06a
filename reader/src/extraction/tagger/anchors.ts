import { findLooseDates } from '../../language/loose-dates';
import { type Day, lastDayOf } from '../days';
import type { Draft } from '../draft';
import { Occasions } from '../occasions';
import { NO_SPAN, type Span, slice, spanOf } from '../span';
import type { Anchor } from './anchor';
import { echoesOf, signEchoesOf } from './echoes';
import type { Token, Tokens } from './tokens';

/** A date's own day, the last day of its period, and the further days of its list. */
function readingsOf(anchor: Anchor, { others = [] }: Day & { others?: Day[] }): Anchor[] {
  return [
    anchor,
    ...(anchor.day?.endDate ? [{ ...anchor, day: lastDayOf(anchor.day), reading: 'last' }] : []),
    ...others.map((day) => ({ ...anchor, day, reading: 'listed' })),
  ];
}

function datedAnchors({ notice, entries }: Draft, tokens: Tokens): Anchor[] {
  const anchorsAt = (span: Span, day: Day, kind: Anchor['kind']): Anchor[] => {
    const [at] = tokens.of(span);
    return at === undefined ? [] : readingsOf({ day, kind, reading: 'same', at, source: at }, day);
  };
  const anchors = [
    ...tokens.statements.flatMap(({ span, days }) =>
      days.flatMap((day) => anchorsAt(slice(span, day.start, day.end), day, 'written')),
    ),
    ...notice.rows.flatMap(({ day, dateSpan, statements }) => {
      const entry = statements.find(({ span }) => span.text)?.span ?? statements[0]?.line.label?.span;
      return dateSpan.text ? anchorsAt(dateSpan, day, 'written') : anchorsAt(entry ?? NO_SPAN, day, 'cell');
    }),
  ];
  const anchored = new Set(anchors.map(({ at }) => tokens.list[at]?.passage.cell));
  const passedOver = entries
    .flatMap(({ date, endDate, paragraphs }) =>
      paragraphs.slice(0, 1).flatMap((paragraph) => anchorsAt(spanOf(paragraph), { date, endDate }, 'cell')),
    )
    .filter(({ at }) => !anchored.has(tokens.list[at]?.passage.cell) && !tokens.statementOf(at).row);
  return [...anchors, ...passedOver].sort((a, b) => a.at - b.at);
}

/** Loose words count from today, from the date before them, from an event named beside them, or from the main event. */
function looseAnchors(draft: Draft, tokens: Tokens, dated: Anchor[], echoes: Anchor[]): Anchor[] {
  const { calendar, findings, notice } = draft;
  const today = calendar.noticeDate ?? calendar.capturedOn;
  const { main } = new Occasions(findings, notice);
  const ahead = dated.filter(({ day }) => (day?.date ?? '') >= today);
  const written = new Set(ahead.map(({ at }) => at));
  const datedTables = new Set(dated.map(({ at }) => tokens.list[at]?.passage.block));
  // The bare numbers and weekdays of a table whose days are known add nothing.
  const isRead = (at: number): boolean => {
    const { cell, span, block } = (tokens.list[at] as Token).passage;
    return cell !== undefined && span.text.length < 4 && datedTables.has(block);
  };
  return tokens.statements.flatMap((statement) => {
    return findLooseDates(statement.span.text).flatMap(({ start, end, fromToday, readings }) => {
      const [at] = tokens.of(slice(statement.span, start, end));
      const date = statement.days.find((day) => day.start <= start && start < day.end);
      if (
        at === undefined ||
        isRead(at) ||
        date?.month ||
        (date && /\(.\)/.test(statement.span.text.slice(start, date.end)))
      )
        return [];
      const beside = echoes.findLast((echo) => echo.at < at && tokens.statementOf(echo.at) === statement);
      const before = ahead.findLast((anchor) => anchor.at < at - (date ? start - date.start : 0));
      const origins = [
        { tie: 'today', from: fromToday ? today : null, source: at },
        { tie: 'before', from: before?.day?.date, source: before?.at },
        { tie: 'beside', from: beside?.day?.date, source: beside?.source },
        { tie: 'main', from: fromToday && written.size > 4 ? null : main?.day?.date, source: at },
      ];
      return origins.flatMap(({ tie, from, source = at }) =>
        Object.entries(readings).flatMap(([reading, reckon]): Anchor[] => {
          const reckoned = from && reckon(from);
          return reckoned && reckoned >= today && reckoned !== date?.date
            ? [{ day: { date: reckoned, endDate: null }, kind: 'loose', reading, at, source, tie }]
            : [];
        }),
      );
    });
  });
}

/** Every day that an item of the notice may have, each at the places that speak for it. The first is no day. */
export function anchorsOf(draft: Draft, tokens: Tokens): Anchor[] {
  const [dated, echoes] = [datedAnchors(draft, tokens), echoesOf(draft, tokens)];
  const dates = new Set(dated.map(({ day }) => day?.date));
  const workedOut = draft.findings.flatMap(({ day, name, statement }): Anchor[] => {
    const [at] = [...tokens.of(name), ...tokens.of(statement.span)];
    return day && !dates.has(day.date) && at !== undefined
      ? [{ day, kind: 'rule', reading: 'same', at, source: at }]
      : [];
  });
  return [
    { day: null, kind: 'none', reading: 'same', at: 0, source: 0 },
    ...dated,
    ...workedOut,
    ...echoes.flatMap((echo) => readingsOf(echo, { ...(echo.day as Day), others: [] })),
    ...signEchoesOf(tokens, dated),
    ...looseAnchors(draft, tokens, dated, echoes),
  ];
}
