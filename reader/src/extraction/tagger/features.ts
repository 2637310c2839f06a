import { findAmounts } from '../../language/amounts';
import { CONTACT, IF_NEEDED, PAST } from '../../language/cues';
import { CLOSURE, DISH, ENGLISH_EVENT_WORD, EVENT_WORD, isEventName, isRoutine, LESSON } from '../../language/events';
import { WORK } from '../../language/paperwork';
import { matchesOf, type Stretch, stretchOf } from '../../language/pattern';
import { BRINGING } from '../../language/requests';
import { endsInThing, NO_THING, THING_WORD } from '../../language/things';
import { clausesOf } from '../clauses';
import { isPaperwork } from '../deadlines/paper-names';
import type { Draft } from '../draft';
import { doubtOf } from '../items/doubt';
import type { Statement } from '../outline/statement';
import { NO_SPAN, type Span, slice } from '../span';
import { type Anchor, howFarAhead } from './anchor';
import type { Token, Tokens } from './tokens';

/** A value for each token; '' where there is nothing to say. */
export type Column = string[];

const SCRIPTS = [
  /\p{sc=Han}/u,
  /[ぁ-ん]/,
  /[ァ-ヺー]/,
  /^[A-Z]{2}/,
  /[A-Z]/,
  /[a-z]/,
  /\d/,
  /\p{Extended_Pictographic}/u,
];
const VOCABULARIES = {
  thing: THING_WORD,
  event: EVENT_WORD,
  english: ENGLISH_EVENT_WORD,
  closure: CLOSURE,
  dish: DISH,
};
const WORDS = new Intl.Segmenter('ja', { granularity: 'word' });
const NOUN_CLASSES: [string, (noun: string) => boolean][] = [
  ['paper', isPaperwork],
  ['thing', endsInThing],
  ['routine', isRoutine],
  ['event', isEventName],
  ['work', (noun) => WORK.test(noun)],
  ['lesson', (noun) => LESSON.test(noun)],
  ['abstract', (noun) => NO_THING.test(noun)],
];

/** Figures say nothing by their value, and are known by their length alone. */
const wordOf = ({ text }: Token): string => text.toLowerCase().replace(/\d/g, '0').slice(0, 12);

/** How a token stands to its neighbour: what ends between the two. */
function breakBetween(first?: Token, second?: Token): string {
  if (!first || !second) return 'notice';
  const [a, b] = [first.passage, second.passage];
  if (a === b) return first.end < second.start ? 'space' : '';
  if (a.block !== b.block) return a.block.region === b.block.region ? 'block' : 'region';
  return a.cell === b.cell ? 'paragraph' : a.cell?.row === b.cell?.row ? 'cell' : 'row';
}

/** What is printed, and how. */
export function printColumns({ list }: Tokens): Record<string, Column> {
  const column = (valueAt: (token: Token, at: number) => unknown): Column =>
    list.map((token, at) => String(valueAt(token, at)));
  return {
    word: column(wordOf),
    pair: column((token, at) => {
      const next = list[at + 1];
      return `${wordOf(token)} ${next?.passage === token.passage ? wordOf(next) : ''}`;
    }),
    ending: column(({ text }) => (text.length > 3 ? text.toLowerCase().replace(/\d/g, '').slice(-2) : '')),
    script: column(({ text }) => SCRIPTS.findIndex((script) => script.test(text))),
    before: column((token, at) => breakBetween(list[at - 1], token)),
    after: column((token, at) => breakBetween(token, list[at + 1])),
    size: column(({ passage }) => [0.88, 1.06, 1.25, 1.7].findIndex((most) => passage.paragraph.size < most)),
    length: column(({ passage }) => Math.min(7, Math.floor(Math.log2(passage.span.text.length)))),
    setting: column(({ passage: { cell, paragraph } }) =>
      cell ? `${Math.min(cell.row, 1)} ${Math.min(cell.column, 2)}` : `${paragraph.aside} ${paragraph.hanging}`,
    ),
  };
}

/** Starts a column, and paints spans into it. A span's first token is marked, so that neighbours stay apart. */
function painted(tokens: Tokens, spans: (readonly [Span | null | undefined, string])[]): Column {
  const column = tokens.list.map(() => '');
  for (const [span, value] of spans)
    for (const [nth, at] of tokens.of(span ?? NO_SPAN).entries()) column[at] = nth ? value : `^${value}`;
  return column;
}

/** What the word tables, the date parser and the outline know of each token. */
export function languageColumns(draft: Draft, tokens: Tokens): Record<string, Column> {
  const { header, notice } = draft;
  const inStatements = (find: (statement: Statement) => (readonly [Stretch, string])[]) =>
    tokens.statements.flatMap((statement) =>
      find(statement).map(([{ start, end }, value]) => [slice(statement.span, start, end), value] as const),
    );
  const byStatement = (valueFor: (statement: Statement) => string): Column => {
    const values = new Map(tokens.statements.map((statement) => [statement, valueFor(statement)]));
    return tokens.list.map((_, at) => values.get(tokens.statementOf(at)) ?? '');
  };
  return {
    figure: painted(tokens, [
      ...inStatements(({ span, days, times }) => [
        ...findAmounts(span.text).map((amount) => [amount, 'yen'] as const),
        ...times.map((time) => [time, time.role] as const),
        ...days.map((day) => [day, `day ${howFarAhead(day, draft)}`] as const),
      ]),
      ...notice.rows.map(({ dateSpan, day }) => [dateSpan, `day ${howFarAhead(day, draft)}`] as const),
    ]),
    clause: painted(
      tokens,
      inStatements((statement) => clausesOf(statement).map((clause) => [clause, clause.role] as const)),
    ),
    known: painted(
      tokens,
      inStatements(({ span }) =>
        Object.entries(VOCABULARIES).flatMap(([name, words]) =>
          matchesOf(span.text, words).map((match) => [stretchOf(match), name] as const),
        ),
      ),
    ),
    noun: painted(
      tokens,
      inStatements(({ span, phrases }) =>
        phrases.map((phrase) => {
          const noun = span.text.slice(phrase.start, phrase.end);
          return [phrase, NOUN_CLASSES.find(([, holds]) => holds(noun))?.[0] ?? 'noun'] as const;
        }),
      ),
    ),
    part: painted(tokens, [
      ...notice.sections.map(({ heading }) => [heading, 'heading'] as const),
      ...notice.statements.map(({ line }) => [line.label?.span, 'label'] as const),
      ...notice.statements.map(({ line }) => [line.remark, 'remark'] as const),
      [header.addressee, 'addressee'],
      [header.issuer, 'issuer'],
      [header.title, notice.isPeriodical ? 'periodical' : 'title'],
    ]),
    field: byStatement(({ label, section }) => (section.isSlip ? 'slip' : (label?.field ?? ''))),
    row: byStatement(({ row, isSentence }) =>
      [isSentence, row?.inCalendar, row && howFarAhead(row.day, draft) === 'past'].join(),
    ),
    segment: painted(
      tokens,
      inStatements(({ span }) =>
        [...WORDS.segment(span.text)].map(
          ({ index, segment }) =>
            [{ start: index, end: index + segment.length }, `${Math.min(segment.length, 4)}`] as const,
        ),
      ),
    ),
    dated: byStatement((statement) => [...new Set(clausesOf(statement).map(({ role }) => role))].sort().join()),
    tone: byStatement(({ span }) => [PAST, BRINGING, IF_NEEDED, CONTACT].map((cue) => +cue.test(span.text)).join('')),
  };
}

/** What the rules took for items. */
export function ruleColumns({ findings }: Draft, tokens: Tokens, anchors: Anchor[]): Record<string, Column> {
  const kinds = new Map(anchors.slice(1).map(({ at, kind }) => [at, kind]));
  return {
    anchor: tokens.list.map((_, at) => kinds.get(at) ?? ''),
    found: painted(tokens, [
      ...findings.flatMap(({ notes }) => notes.map((note) => [note, 'note'] as const)),
      ...findings.map(({ subject }) => [subject, 'subject'] as const),
      ...findings.map(({ name, kind }) => [name, kind] as const),
    ]),
    doubt: painted(
      tokens,
      findings.map((finding) => [finding.name, `${finding.role} ${doubtOf(finding)?.reason}`] as const),
    ),
    foundIn: painted(
      tokens,
      findings.map(({ statement, kind }) => [statement.span, kind] as const),
    ),
  };
}
