import type { ItemKind } from '@otayori/core/wire/reading';
import { findAmounts } from '../../language/amounts';
import { findAudience } from '../../language/audience';
import { RULED_OUT } from '../../language/cues';
import {
  BROUGHT,
  DISMISSAL_HOUR,
  HANDED_IN,
  HOUR_WORDS,
  NO_NAME,
  ONLY_DUE,
  PLACE,
  SIDE_REMARK,
} from '../../language/entries';
import { EARLY_DISMISSAL, isEventName, isRoutine, PACKED_LUNCH } from '../../language/events';
import { ORNAMENT } from '../../language/headings';
import { BARE_NAME, DEADLINE_WORD, DEBIT, ENGLISH_PAPERWORK, FORM } from '../../language/paperwork';
import { blotted } from '../../language/pattern';
import { ASIDE, isEnglish } from '../../language/phrases';
import { endsInThing, THING_WORD } from '../../language/things';
import { findTimes, type TimeMention } from '../../language/times';
import { isPaperwork } from '../deadlines/paper-names';
import { around, join, NO_SPAN, type Span, slice, split, stretchesOf, trim, without } from '../span';

/** One thing that a list or a calendar names at a day. */
export interface Piece {
  kind: ItemKind;
  name: Span;
  times: TimeMention[];
  notes: Span[];
}

const LONGEST_JOINT_NAME = 22;
const CHUNK_BREAK = / (?!〼)|[、/]|(?<=\))(?=[^ のはがをに・~])/;
const ENGLISH_CHUNK_BREAK = / [-–—] |;|: /;

function isThings(words: string): boolean {
  if (!endsInThing(words) || isEventName(words) || FORM.test(words)) return false;
  return (words.length <= 8 && THING_WORD.test(words)) || words.split(/[・と]/).filter(endsInThing).length > 1;
}

function kindOf(text: string): ItemKind {
  const bare = text.replace(ASIDE, '').trim();
  if (/due back/i.test(text) && !ENGLISH_PAPERWORK.test(text)) return 'bring';
  if (DEADLINE_WORD.test(text) || DEBIT.test(text) || HANDED_IN.test(bare) || /\((?:回収|提出)日?\)/.test(text))
    return 'submit';
  return !RULED_OUT.test(bare) && (BROUGHT.test(bare) || PACKED_LUNCH.test(bare) || isThings(bare)) ? 'bring' : 'event';
}

function withoutFigures(span: Span): Span {
  const hours = findTimes(span.text);
  const figures = [...hours, ...stretchesOf(blotted(span.text, hours), HOUR_WORDS), ...findAmounts(span.text)];
  const rest = around(
    span,
    figures.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start),
  );
  return trim(join(rest.map((part) => trim(part))), ' ~、,/・:-–');
}

/** Brackets hold an hour, things, a remark, or more of the name: (8:00開所), (長ぐつ・軍手), (雨天中止), (科学館). */
function roleOfAside(text: string): 'things' | 'remark' | 'name' {
  if (BROUGHT.test(text) || text.split(/[・、,]/).every((word) => endsInThing(word) && !isEventName(word)))
    return 'things';
  return SIDE_REMARK.test(text) || findTimes(text).length || findAmounts(text).length || text.length > 14
    ? 'remark'
    : 'name';
}

/** The words between two spaces or commas, and the things in their brackets. */
function readChunk(chunk: Span, times: TimeMention[]): Piece[] {
  const asides = stretchesOf(chunk.text, ASIDE).map((stretch) => {
    const inner = slice(chunk, stretch.start + 1, stretch.end - 1);
    return { ...stretch, inner, role: roleOfAside(inner.text) };
  });
  const inners = (wanted: string): Span[] => asides.filter(({ role }) => role === wanted).map(({ inner }) => inner);
  const words = join(
    around(
      chunk,
      asides.filter(({ role }) => role !== 'name'),
    ),
    '',
  );
  const name = DISMISSAL_HOUR.test(words.text) ? words : withoutFigures(words);
  const things = inners('things').map((thing): Piece => ({ kind: 'bring', name: thing, times: [], notes: [] }));
  return [
    { kind: kindOf(name.text), name: NO_NAME.test(name.text) ? NO_SPAN : name, times, notes: inners('remark') },
    ...things,
  ];
}

function chunksOf(written: Span): Piece[] {
  const span = without(written, ORNAMENT, ' ');
  const times = findTimes(span.text);
  const guide = blotted(span.text, times).replace(ASIDE, (aside) => `${'〼'.repeat(aside.length - 1)})`);
  const chunks = split(span, isEnglish(guide) ? ENGLISH_CHUNK_BREAK : CHUNK_BREAK, guide);
  // The hours are read in the whole line, where 午後 carries over and 開演 may stand before a space.
  return chunks.flatMap((chunk) => readChunk(chunk, times.splice(0, findTimes(chunk.text).length)));
}

/** Whether a piece is an item of its own beside the one before, and not the rest of that one's name. */
function standsApart(piece: Piece, previous: Piece): boolean {
  const [a, b] = [previous.name.text, piece.name.text];
  if (!a || !b || DISMISSAL_HOUR.test(b) || (ONLY_DUE.test(b) && !isEventName(a))) return false;
  if (piece.kind === 'bring' || previous.kind === 'bring') return true;
  if (piece.kind !== previous.kind) {
    const [event, due] = piece.kind === 'event' ? [b, a] : [a, b];
    return (
      isEventName(event) &&
      !isPaperwork(event) &&
      (!BARE_NAME.test(due.replace(/[^\p{L}]/gu, '')) || /集金|引落|振替/.test(due))
    );
  }
  if (/ため$|[のとやにへは]$/.test(a) || isEnglish(a)) return false;
  if (piece.kind === 'submit') return !BARE_NAME.test(a) && !BARE_NAME.test(b);
  if (isRoutine(a) !== isRoutine(b)) return Math.min(a.length, b.length) > 2;
  if (![a, b].every((name) => isEventName(name.replace(ASIDE, '')) || isRoutine(name))) return false;
  const hasOwnHour = previous.times.some(({ role }) => role !== 'end');
  return hasOwnHour || Boolean(findAudience(a) ?? findAudience(b)) || a.length + b.length > LONGEST_JOINT_NAME;
}

function joined(first: Piece, second: Piece): Piece {
  const isRepeat = DISMISSAL_HOUR.test(second.name.text) && EARLY_DISMISSAL.test(first.name.text);
  const name = isRepeat ? first.name : join([first.name, second.name]);
  const isDue = [first.kind, second.kind, kindOf(name.text)].includes('submit');
  const kind = isDue ? 'submit' : first.name.text ? first.kind : second.kind;
  return { kind, name, times: [...first.times, ...second.times], notes: [...first.notes, ...second.notes] };
}

/**
 * Reads the words at one day of a list or a calendar: 大掃除、4時間授業(12:15下校) 弁当持参.
 * The first piece is never a thing: where the words name only things or hours, it has no name.
 */
export function piecesOf(spans: readonly Span[]): Piece[] {
  const pieces: Piece[] = [{ kind: 'event', name: NO_SPAN, times: [], notes: [] }];
  const things: Piece[] = [];
  let previous: Piece | undefined;
  for (const chunk of spans.flatMap(chunksOf)) {
    const last = pieces.at(-1) as Piece;
    if (chunk.kind === 'bring') things.push(chunk);
    else if (previous?.kind === 'bring' && !standsApart(chunk, previous) && chunk.kind === 'submit')
      pieces.push(joined(things.pop() as Piece, chunk));
    else if (last.name.text && PLACE.test(chunk.name.text) && !isEventName(chunk.name.text))
      pieces[pieces.length - 1] = joined(last, { ...chunk, name: NO_SPAN, notes: [chunk.name, ...chunk.notes] });
    else if (standsApart(chunk, last)) pieces.push(chunk);
    else pieces[pieces.length - 1] = joined(last, chunk);
    previous = chunk;
  }
  return [...pieces, ...things];
}
