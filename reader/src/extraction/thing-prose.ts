import { BRINGING, NOT_AFTER_ALL, PAST, RULED_OUT, SUPPLIED, WEARING } from '../language/cues';
import { isEventName } from '../language/events';
import { HANDING_IN } from '../language/paperwork';
import { anyOf, type Stretch } from '../language/pattern';
import { ASIDE, isEnglish, LIST_PARTICLE, type Phrase } from '../language/phrases';
import { isThing, NO_THING } from '../language/things';
import { nameAt, wordsAt } from './naming';
import { slice, stretchesOf } from './span';
import type { Statement } from './statement';
import { listedThings, type Thing } from './thing-lists';

/** A thing, and where in its sentence it is asked for. */
export interface AskedThing extends Thing {
  at: number;
}

const REQUEST = anyOf([BRINGING, WEARING, /(?<=まで[にの][^。]{0,12})(?:提出|お出し|出して|お届け|お願い)/]);
/** Requests that are as often about something else, and so count only for a known thing. */
const WEAK_REQUEST =
  /^(?:お?忘れ|必要|いります|要ります|使|集め|登|お越し|ご?参加|来|き|集合|おいで|提出|お出し|出して|お届け|お願い|ご?準備|返却|お戻し|戻して|届けて|運|搬入)/;
/** What comes before this is the reason or the occasion, not the request. */
const REASON_END = /(?:ので|ため(?:に|、)|ますが|ですが|ますから|ですから|ません[がの]?、|不要で|なく、)/;
/** After an object, a verb that makes it part of the next noun: くつを入れる袋, 名前を書いた. */
const MODIFIES_NEXT = /^〼*[をがの][\p{sc=Han}ぁ-ん]{1,7}?[たるうくむぶすだい](?=[名\p{sc=Han}ァ-ヺ]|もの|ため)/u;
const QUANTITY_END = /[\d一二三]+(?:枚|本|個|組|足|着|冊|つ|まい)(?:ずつ|程度)?$/;

function thingsBefore(statement: Statement, request: Stretch, from: number): Phrase[] {
  const { skeleton, span } = statement;
  const verb = span.text.slice(request.start, request.end);
  const isWeak = WEAK_REQUEST.test(verb);
  const reasonEnd = stretchesOf(skeleton.slice(0, request.start), REASON_END).at(-1)?.end ?? 0;
  const wordsOf = (phrase: Phrase): string => wordsAt(statement, phrase).replace(QUANTITY_END, '');
  const isKnown = (phrase: Phrase): boolean =>
    isThing(wordsOf(phrase)) && !(isEventName(wordsOf(phrase)) && !isThing(wordsOf(phrase).slice(-3)));
  const ownVerb = (phrase: Phrase): boolean =>
    phrase.end + 8 < request.start || !span.text.slice(phrase.end, request.start).match(/^.{0,2}$/);

  const pick = (start: number, knownOnly: boolean): Phrase[] => {
    const phrases = statement.phrases
      .filter((phrase) => phrase.start >= start && phrase.start < request.start)
      .map((phrase) => (phrase.end > request.start ? { ...phrase, end: request.start, particle: 'を' } : phrase))
      .filter(
        (phrase) =>
          wordsOf(phrase) && !(ownVerb(phrase) && MODIFIES_NEXT.test(skeleton.slice(phrase.end, request.start))),
      );
    const takes = WEARING.test(`で${verb}`) ? /^[をはもで]$/ : /^(?:[をはもが]|について)$/;
    const isObject = (phrase: Phrase): boolean =>
      takes.test(phrase.particle) ||
      (phrase.particle === 'に' &&
        /^〼*には?(?:必ず|大きく|すべて)?(?:名前|なまえ|記名)/.test(skeleton.slice(phrase.end))) ||
      (phrase.particle === 'の' && request.start - phrase.end <= 2) ||
      (isKnown(phrase) && /^[ 、]$/.test(phrase.particle));
    const isPossible = (phrase: Phrase): boolean =>
      !NO_THING.test(wordsOf(phrase)) && !isEventName(wordsOf(phrase)) && wordsOf(phrase).length >= 2;
    const known = phrases.filter((phrase) => isObject(phrase) && isKnown(phrase));
    const direct = phrases.findLast(
      (phrase) =>
        /^[をもの]$/.test(phrase.particle) &&
        isObject(phrase) &&
        isPossible(phrase) &&
        /^〼*.(?:[、\d各一-三必忘]|ご|$|ずつ|[枚本個組つずれに毎日〓まで])*$/.test(
          skeleton.slice(phrase.end, request.start),
        ),
    );
    const topic =
      known.length || direct
        ? undefined
        : ['は', 'を']
            .map((particle) => phrases.findLast((phrase) => phrase.particle === particle && isPossible(phrase)))
            .find(Boolean);
    const chosen = new Set([
      ...known,
      ...(knownOnly ? [] : [direct ?? topic].filter((phrase) => phrase !== undefined)),
    ]);
    for (const phrase of [...phrases].reverse()) {
      const next = phrases.find((each) => each.start > phrase.start && chosen.has(each));
      const gap = next ? skeleton.slice(phrase.end, next.start).replaceAll('〼', '') : '';
      const isListed =
        next &&
        LIST_PARTICLE.test(phrase.particle) &&
        (isKnown(phrase) || (isPossible(phrase) && gap.length <= 1 && !knownOnly));
      if (isListed) chosen.add(phrase);
    }
    return phrases.filter((phrase) => chosen.has(phrase));
  };
  const own = pick(Math.max(from, reasonEnd), isWeak);
  return own.length ? own : pick(from, true);
}

/** 記名して持たせてください names nothing: the thing is that of the sentence before. */
function spokenOf(previous: Statement, at: number): AskedThing[] {
  if (RULED_OUT.test(previous.span.text) || askedThings(previous).length) return [];
  const thing = previous.phrases.findLast(
    (phrase) => /^(?:[をはが]|について)$/.test(phrase.particle) && isThing(wordsAt(previous, phrase)),
  );
  return thing ? [{ name: nameAt(previous, thing), notes: [], at }] : [];
}

const ENGLISH_REQUEST =
  /\b(?:bring(?:s|ing)?(?: in| along)?|wear(?:s|ing)?|pack|needs?|(?:send|come|arrive|meet)\b(?:[^.;]|\.\d|[ap]\.m\.){0,50}? with|send(?: in)?|dress(?:ed)? (?:up )?in|(?:don['’]t|not) forget|remember|come in)\b(?! to\b)/i;
const ENGLISH_LIST_END =
  /[.;:!]|,? \b(?:to|for|on|by|so|as|because|if|when|that|which|each|every|from|at|in|but|is|are|will)\b(?![^(]*\))|$/i;

function englishThings({ span }: Statement): AskedThing[] {
  return stretchesOf(span.text, ENGLISH_REQUEST).flatMap(({ start, end }) => {
    const lead = span.text.slice(0, start).split(/[,;]/).at(-1) ?? '';
    if (RULED_OUT.test(lead.slice(-24)) && !/forget/.test(span.text.slice(start, end))) return [];
    const rest = slice(span, end + (/^:/.test(span.text.slice(end)) ? 1 : 0));
    const things = listedThings(slice(rest, 0, rest.text.search(ENGLISH_LIST_END)));
    const isSure =
      /^(?:bring|wear|pack)/i.test(span.text.slice(start, end)) || things.some(({ name }) => isThing(name.text));
    return isSure ? things.map((thing) => ({ ...thing, at: start })) : [];
  });
}

/** The things that a sentence asks to be brought or worn. */
export function askedThings(statement: Statement, previous?: Statement): AskedThing[] {
  const { span, skeleton } = statement;
  if (PAST.test(span.text)) return [];
  if (isEnglish(span.text)) return englishThings(statement);
  const requests = stretchesOf(span.text, REQUEST).filter(
    ({ start }) => skeleton[start] !== '〼' || /^〼+$/.test(skeleton),
  );
  const found = requests.flatMap((request, at) => {
    const after = span.text.slice(request.end).replace(ASIDE, '');
    const isAsked = /^お?忘れ/.test(span.text.slice(request.start)) || !NOT_AFTER_ALL.test(after);
    const supplied = stretchesOf(span.text.slice(0, request.end + 4), SUPPLIED).at(-1);
    const from = Math.max(requests[at - 1]?.end ?? 0, supplied?.end ?? 0);
    const isHandedIn = HANDING_IN.test(after) && request.end - request.start < 3;
    return isAsked && !isHandedIn
      ? thingsBefore(statement, request, from).map((phrase) => ({ phrase, at: request.start }))
      : [];
  });
  const [request] = requests;
  const isOpen =
    request &&
    !found.length &&
    !WEAK_REQUEST.test(span.text.slice(request.start)) &&
    !NOT_AFTER_ALL.test(span.text.slice(request.end));
  if (isOpen && previous?.line === statement.line && !/[をも]/.test(skeleton.slice(0, request.start).slice(-6)))
    return spokenOf(previous, request.start);
  return found.flatMap(({ phrase, at }) => {
    const whole = statement.phrases.find(({ start }) => start === phrase.start) as Phrase;
    const name = whole.end === phrase.end ? nameAt(statement, whole) : slice(span, phrase.start, phrase.end);
    const aside = /^〼+/.exec(skeleton.slice(phrase.end))?.[0].length ?? 0;
    const notes = aside ? [slice(span, phrase.end + 1, phrase.end + aside - 1)] : [];
    return [{ name, notes, at }];
  });
}
