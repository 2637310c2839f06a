import { PAST, QUESTION, RULED_OUT, SUPPLIED } from '../../language/cues';
import { endsInEvent, isEventName } from '../../language/events';
import { HANDING_IN } from '../../language/paperwork';
import { anyOf, everywhere, madeOf, type Stretch } from '../../language/pattern';
import { ASIDE, isEnglish, LIST_PARTICLE, type Phrase } from '../../language/phrases';
import { BRINGING, DESCRIBING, MAYBE_BRINGING, NOT_AFTER_ALL, OTHER_VERB, PREPARING } from '../../language/requests';
import { endsInThing, isThing, NO_THING } from '../../language/things';
import { clausesOf, within } from '../clauses';
import { nameAt, wordsAt } from '../naming';
import type { Statement } from '../outline/statement';
import { slice, stretchesOf } from '../span';
import { englishThings } from './thing-english';
import type { Thing } from './thing-lists';

/** A thing, and where in its sentence it is asked for. */
export interface AskedThing extends Thing {
  at: number;
}

interface Request extends Stretch {
  /** Only a known thing can be its object. */
  isWeak: boolean;
}

/** After an object, a verb that makes it part of the next noun: くつを入れる袋, 名前を書いた. */
const MODIFIES_NEXT = /^〼*[をがの][\p{sc=Han}ぁ-ん]{1,7}?[たるうくむぶすだい](?=[名\p{sc=Han}ァ-ヺ]|もの|ため)/u;
const QUANTITY_END = /[\d一二三]+(?:枚|本|個|組|足|着|冊|合|つ|まい|日分)(?:ずつ|程度)?$/;
/** What may stand between a thing and its verb: a count, a day, a place, an adverb. */
const ADVERBS = madeOf(
  /[〼〓、 \d一二三枚本個組つ冊人朝にはのへごお園]|ずつ|程度|ほど|必ず|忘れずに|毎日|各自?|全員|再度|まで|当日|学校|担任|子様|子さん/,
);
/** What ends the part of a sentence that a topic governs. */
const TOPIC_ENDS = /ので|ため[、に]|ますが|ですが|ません|不要|なし|なく/;
/** ズボンに名前を書いて, リュックに入れて */
const THING_WITH_NI = /^〼*には?(?:必ず|大きく|すべて)?(?:名前|なまえ|記名)/;
const BAG_FILLED = /^(?:.*リュック.*|.*バッグ)に(?:入れ|まとめ)/;

function requestsIn(statement: Statement): Request[] {
  const { span, skeleton } = statement;
  const all = stretchesOf(span.text, anyOf([BRINGING, MAYBE_BRINGING, /(?<=に)まとめ/]))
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

function isAsked({ span }: Statement, request: Request): boolean {
  const after = span.text.slice(request.end).replace(ASIDE, '');
  return /^お?忘れ/.test(span.text.slice(request.start)) || !NOT_AFTER_ALL.test(after);
}

const bareWords = (statement: Statement, phrase: Phrase): string =>
  wordsAt(statement, phrase).replace(QUANTITY_END, '');
const isKnown = (name: string): boolean =>
  endsInThing(name) || (isThing(name) && !isEventName(name) && !NO_THING.test(name) && !/[費代料金]$/.test(name));
const isPossible = (name: string): boolean =>
  name.length >= 2 && !/^[\d一二三]人/.test(name) && !NO_THING.test(name) && !endsInEvent(name);

/** Whether a phrase is an object of the request, and not of some verb on the way to it. */
function isObjectOf(statement: Statement, phrase: Phrase, request: Request): boolean {
  const { span, skeleton } = statement;
  const name = bareWords(statement, phrase);
  const between = skeleton.slice(phrase.end, request.start);
  const gap = between.replace(/^〼* ?〓*(?:など|等|のみ|だけ)?[をもはがでのに]?/, '');
  const isDirect = ADVERBS.test(gap);
  const onlyPrepares = !OTHER_VERB.test(
    span.text
      .slice(request.start - gap.length, request.start)
      .replace(ASIDE, '')
      .replace(everywhere(PREPARING), ''),
  );
  if (!isDirect && MODIFIES_NEXT.test(between)) return false;
  if (!isKnown(name))
    return (
      !request.isWeak &&
      isPossible(name) &&
      (/^[をも]$/.test(phrase.particle) || between === 'の' || between === 'のご') &&
      (isDirect || (phrase.particle === 'を' && onlyPrepares && !/を/.test(gap)))
    );
  switch (phrase.particle) {
    case 'は':
    case 'について':
      return !TOPIC_ENDS.test(gap) && (!request.isWeak || !/を/.test(gap.replace(everywhere(PREPARING), '')));
    case 'が':
      return isDirect || /^(?:あり|あれ|ござい|ない|足り)/.test(gap);
    case 'に':
      return THING_WITH_NI.test(between) || BAG_FILLED.test(span.text.slice(phrase.start, request.end));
    case 'で':
      return isDirect && gap.length <= 1 && !HANDING_IN.test(span.text.slice(request.start, request.end));
    case 'の':
      return isDirect && gap.length <= 1;
    default:
      return /^[をも 、]?$/.test(phrase.particle) && onlyPrepares;
  }
}

/** The phrases that a request asks for: its objects, and whatever is listed with them. */
function objectsOf(statement: Statement, request: Request, from: number): Phrase[] {
  const phrases = within({ start: from, end: request.start }, statement.phrases)
    .map((phrase) => (phrase.end > request.start ? { ...phrase, end: request.start, particle: 'を' } : phrase))
    .filter((phrase) => bareWords(statement, phrase));
  const chosen: Phrase[] = [];
  for (const phrase of phrases.toReversed()) {
    const name = bareWords(statement, phrase);
    const toNext = chosen[0] && statement.skeleton.slice(phrase.end, chosen[0].start).replaceAll('〼', '');
    const isListed =
      toNext !== undefined &&
      LIST_PARTICLE.test(phrase.particle) &&
      (isKnown(name) ? !OTHER_VERB.test(toNext) : isPossible(name) && toNext.length <= 1);
    const listsOn =
      /^[とや・]$/.test(phrase.particle) || (phrase.particle === '、' && !chosen.length && phrase !== phrases.at(-1));
    if (isListed || (!listsOn && isObjectOf(statement, phrase, request))) chosen.unshift(phrase);
  }
  const known = chosen.filter((phrase) => isKnown(bareWords(statement, phrase)));
  const isDoneTo = (phrase: Phrase): boolean =>
    phrase.particle === 'を' && !known.includes(phrase) && known.some(({ particle }) => particle === 'は');
  const isShown = /^ご?提示/.test(statement.span.text.slice(request.start));
  if (chosen.length || (request.isWeak && !isShown)) return chosen.filter((phrase) => !isDoneTo(phrase));
  // コンパスを使うので、持参してください
  const used = statement.skeleton
    .slice(0, request.start)
    .search(/(?:使[いう]|使用|必要|配|持ち帰|お渡し)[^、]{0,5}(?:ので|ため)/);
  if (used > from) return objectsOf(statement, { start: used, end: used, isWeak: true }, from);
  const spoken = phrases.filter(
    (phrase) =>
      /^[のを]$/.test(phrase.particle) &&
      isKnown(bareWords(statement, phrase)) &&
      !TOPIC_ENDS.test(statement.skeleton.slice(phrase.end, request.start)),
  );
  if (spoken.length) return spoken;
  return phrases
    .filter(
      (phrase) =>
        phrase.particle === 'は' &&
        isPossible(bareWords(statement, phrase)) &&
        !TOPIC_ENDS.test(statement.skeleton.slice(phrase.end, request.start)),
    )
    .slice(-1);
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

function namedThings(statement: Statement, requests: Request[]): AskedThing[] {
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
    (phrase) => /^(?:[をはがとや、]|について)$/.test(phrase.particle) && isKnown(bareWords(statement, phrase)),
  );
  return RULED_OUT.test(statement.span.text) || SUPPLIED.test(statement.span.text.replace(/配[布付]し/, ''))
    ? []
    : known.map((phrase) => thingAt(statement, phrase, 0));
}

/** The things that a sentence asks to be brought or worn. */
export function askedThings(statement: Statement): AskedThing[] {
  const { text } = statement.span;
  if (PAST.test(text) || QUESTION.test(text)) return [];
  return isEnglish(text) ? englishThings(statement.span) : namedThings(statement, requestsIn(statement));
}
