import { RULED_OUT } from '../../language/cues';
import { ENGLISH_PAPERWORK } from '../../language/paperwork';
import type { Stretch } from '../../language/pattern';
import { ENGLISH_BRINGING, ENGLISH_BROUGHT } from '../../language/requests';
import { isThing } from '../../language/things';
import { type Span, slice, stretchesOf, trim, without } from '../span';
import { listedThings, type Thing } from './thing-lists';

/** Where a list of things gives way to the rest of the sentence: a hat and a towel | on Friday. */
const LIST_END =
  /[.;:!]|,? \b(?:to|for|on|by|so|as|because|if|when|that|which|each|every|from|at|in|but|is|are|will)\b(?![^(]*\))|$/i;
const PLAIN_REQUEST = /^(?:bring|wear|pack|send in|.*forget)/i;

function thingsAfter(span: Span, { start, end }: Stretch): Thing[] {
  const verb = span.text.slice(start, end);
  const lead = span.text.slice(0, start).split(/[,;]/).at(-1) ?? '';
  if (RULED_OUT.test(lead.slice(-24)) && !/forget/.test(verb)) return [];
  const rest = trim(slice(span, end), ' :');
  const things = listedThings(slice(rest, 0, rest.text.search(LIST_END)));
  return PLAIN_REQUEST.test(verb) || things.some(({ name }) => isThing(name.text))
    ? things.filter(({ name }) => !ENGLISH_PAPERWORK.test(name.text))
    : [];
}

function thingsBefore(span: Span, { start, end }: Stretch): Thing[] {
  const subject = slice(span, span.text.lastIndexOf(':', start) + 1, start);
  const things = RULED_OUT.test(subject.text) ? [] : listedThings(without(subject, /^(?:all|donations of) /i));
  return things.filter(
    ({ name }) =>
      !ENGLISH_PAPERWORK.test(name.text) && (isThing(name.text) || /brought|worn/.test(span.text.slice(start, end))),
  );
}

/** The things that an English sentence asks to be brought or worn. */
export function englishThings(span: Span): (Thing & { at: number })[] {
  const found = (request: RegExp, thingsOf: typeof thingsAfter): (Thing & { at: number })[] =>
    stretchesOf(span.text, request).flatMap((stretch) =>
      thingsOf(span, stretch).map((thing) => ({ ...thing, at: stretch.start })),
    );
  return [...found(ENGLISH_BRINGING, thingsAfter), ...found(ENGLISH_BROUGHT, thingsBefore)];
}
