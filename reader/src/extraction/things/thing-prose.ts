import { PAST, QUESTION, RULED_OUT, SUPPLIED } from '../../language/cues';
import { anyOf } from '../../language/pattern';
import { ASIDE, isEnglish, type Phrase } from '../../language/phrases';
import { BRINGING, DESCRIBING, INSTRUCTING, MAYBE_BRINGING, NOT_AFTER_ALL } from '../../language/requests';
import { clausesOf } from '../clauses';
import { nameAt } from '../naming';
import type { Statement } from '../outline/statement';
import { slice, stretchesOf } from '../span';
import { englishThings } from './thing-english';
import type { Thing } from './thing-lists';
import { bareWords, instructedObjects, isKnownThing, objectsOf, type ThingRequest } from './thing-objects';

/** A thing, and where in its sentence it is asked for. */
export interface AskedThing extends Thing {
  at: number;
  isHinted?: boolean;
}

/** 14日はお弁当の日です asks for a packed lunch without a verb of bringing. */
const LUNCH_DAY = /お?弁当(?=の日(?:です|[はと]|にな)|です|[とに]なります)/;
const REQUEST = anyOf([BRINGING, MAYBE_BRINGING]);

function requestsIn(statement: Statement): ThingRequest[] {
  const { span, skeleton } = statement;
  const all = stretchesOf(span.text, REQUEST)
    .filter(({ start }) => skeleton[start] !== '〼')
    .map((stretch) => ({ ...stretch, isWeak: span.text.slice(stretch.start).search(BRINGING) !== 0 }));
  // 寄贈品は30日までに玄関の箱へ。
  const isCutShort =
    !all.length &&
    clausesOf(statement).some(({ role }) => role === 'limit') &&
    !/ます|です/.test(span.text) &&
    !isEnglish(span.text);
  return isCutShort ? [{ start: span.text.length, end: span.text.length, isWeak: true }] : all;
}

function isAsked({ span }: Statement, request: ThingRequest): boolean {
  const after = span.text.slice(request.end).replace(ASIDE, '');
  return /^お?忘れ/.test(span.text.slice(request.start)) || !NOT_AFTER_ALL.test(after);
}

function thingAt(statement: Statement, phrase: Phrase, at: number): AskedThing {
  const { span, skeleton } = statement;
  const whole = statement.phrases.find(({ start, end }) => start === phrase.start && end === phrase.end);
  const name = whole ? nameAt(statement, whole) : slice(span, phrase.start, phrase.end);
  const described = DESCRIBING.exec(span.text.slice(0, phrase.start))?.[0].length ?? 0;
  const aside = /^〼+/.exec(skeleton.slice(phrase.end))?.[0].length ?? 0;
  const notes = aside ? [slice(span, phrase.end + 1, phrase.end + aside - 1)] : [];
  return { name: described ? slice(span, phrase.start - described, phrase.end) : name, notes, at };
}

/** ズボンまたはスカート is one thing to tick. */
function withAlternatives({ skeleton }: Statement, phrases: Phrase[]): Phrase[] {
  const isEither = (first?: Phrase, second?: Phrase): boolean =>
    Boolean(first && second && /^(?:か|または)$/.test(skeleton.slice(first.end, second.start)));
  return phrases.flatMap((phrase, at) => {
    const previous = phrases[at - 1];
    if (isEither(phrase, phrases[at + 1])) return [];
    return [previous && isEither(previous, phrase) ? { ...phrase, start: previous.start } : phrase];
  });
}

function namedThings(statement: Statement, requests: ThingRequest[]): AskedThing[] {
  let from = 0;
  return requests.flatMap((request) => {
    const supplied = stretchesOf(
      statement.span.text.slice(0, request.end + 6).replace(/配[布付]し/, '   '),
      SUPPLIED,
    ).at(-1);
    const objects = objectsOf(statement, request, Math.max(from, supplied?.end ?? 0));
    const asked = isAsked(statement, request);
    if (objects.length || !asked) from = request.end;
    const named = objects.filter((phrase) => objects.length === 1 || bareWords(statement, phrase) !== '荷物');
    return asked ? withAlternatives(statement, named).map((phrase) => thingAt(statement, phrase, request.start)) : [];
  });
}

/** 記名して、9日までに持たせてください names nothing, and means the things of the sentence before. */
export function asksWithoutNaming(statement: Statement): boolean {
  const requests = requestsIn(statement);
  // 20日までにお願いします
  const hasLimit = /までにお願い/.test(statement.span.text) && !/[をは]/.test(statement.skeleton);
  const plain = requests.find((request) => (!request.isWeak || hasLimit) && isAsked(statement, request));
  return plain !== undefined && !PAST.test(statement.span.text) && !namedThings(statement, requests).length;
}

/** The known things that a sentence speaks of without asking for them. */
export function thingsSpokenOf(statement: Statement): AskedThing[] {
  const known = statement.phrases.filter(
    (phrase) => /^(?:[をはがとや、]|について)$/.test(phrase.particle) && isKnownThing(bareWords(statement, phrase)),
  );
  return RULED_OUT.test(statement.span.text) || SUPPLIED.test(statement.span.text.replace(/配[布付]し/, ''))
    ? []
    : known.map((phrase) => thingAt(statement, phrase, 0));
}

/** The things that a sentence asks to be brought or worn. */
export function askedThings(statement: Statement): AskedThing[] {
  const { text } = statement.span;
  if (PAST.test(text) || QUESTION.test(text)) return [];
  if (isEnglish(text)) return englishThings(statement.span);
  const named = namedThings(statement, requestsIn(statement));
  if (named.length || !statement.isSentence || !statement.days.length || /ありません|中止/.test(text)) return named;
  return stretchesOf(text, LUNCH_DAY).map(({ start, end }) => ({
    name: slice(statement.span, start, end),
    notes: [],
    at: start,
  }));
}

/** Things that a sentence may be asking for, with a verb that no table knows. They count only on a sure day. */
export function hintedThings(statement: Statement): AskedThing[] {
  const { text } = statement.span;
  if (!statement.isSentence || !INSTRUCTING.test(text) || SUPPLIED.test(text) || RULED_OUT.test(text)) return [];
  return instructedObjects(statement).map((phrase) => ({ ...thingAt(statement, phrase, text.length), isHinted: true }));
}
