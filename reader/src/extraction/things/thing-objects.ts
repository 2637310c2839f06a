import { RULED_OUT } from '../../language/cues';
import { endsInEvent, isEventName } from '../../language/events';
import { HANDING_IN } from '../../language/paperwork';
import { everywhere, madeOf, type Stretch } from '../../language/pattern';
import { ASIDE, LIST_PARTICLE, type Phrase } from '../../language/phrases';
import { OTHER_VERB, PREPARING, STAYS_HOME } from '../../language/requests';
import { endsInThing, isThing, NO_THING } from '../../language/things';
import { within } from '../clauses';
import { wordsAt } from '../naming';
import type { Statement } from '../outline/statement';

export interface ThingRequest extends Stretch {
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
const REASON_TO_BRING = /(?:使[いう]|使用|必要|配|持ち帰|お渡し|確認)[^、]{0,5}(?:ので|ため)/;
/** Weak requests that may still leave their thing unsaid, since it has just been named. */
const RETURNING = /^(?:ご?提示|お?戻し|返却|お越し|ご来)/;
const PREPARING_VERBS = everywhere(PREPARING);
const BAG_FILLED = /^(?:.*リュック.*|.*バッグ)に(?:入れ|まとめ)/;

export const bareWords = (statement: Statement, phrase: Phrase): string =>
  wordsAt(statement, phrase).replace(QUANTITY_END, '');
export const isKnownThing = (name: string): boolean =>
  endsInThing(name) || (isThing(name) && !isEventName(name) && !NO_THING.test(name) && !/[費代料金]$/.test(name));
const isPossible = (name: string): boolean =>
  name.length >= 2 && !/^[\d一二三]人/.test(name) && !NO_THING.test(name) && !endsInEvent(name);

/** Whether a phrase is an object of the request, and not of some verb on the way to it. */
function isObjectOf(statement: Statement, phrase: Phrase, request: ThingRequest): boolean {
  const { span, skeleton } = statement;
  const name = bareWords(statement, phrase);
  const between = skeleton.slice(phrase.end, request.start);
  const gap = between.replace(/^〼* ?〓*(?:など|等|のみ|だけ)?[をもはがでのに]?/, '');
  const isDirect = ADVERBS.test(gap);
  const onlyPrepares = !OTHER_VERB.test(
    span.text
      .slice(request.start - gap.length, request.start)
      .replace(ASIDE, '')
      .replace(PREPARING_VERBS, ''),
  );
  if (!isDirect && MODIFIES_NEXT.test(between)) return false;
  if (!isKnownThing(name))
    return (
      !request.isWeak &&
      isPossible(name) &&
      (/^[をも]$/.test(phrase.particle) || between === 'の' || between === 'のご') &&
      (isDirect || /^\d+[枚本個組つ冊]と/.test(gap) || (phrase.particle === 'を' && onlyPrepares && !/を/.test(gap)))
    );
  switch (phrase.particle) {
    case 'は':
    case 'について':
      return !TOPIC_ENDS.test(gap) && (!request.isWeak || !/を/.test(gap.replace(PREPARING_VERBS, '')));
    case 'が':
      return isDirect || /^(?:あり|あれ|ござい|ない|足り)/.test(gap);
    case 'に':
      return THING_WITH_NI.test(between) || BAG_FILLED.test(span.text.slice(phrase.start, request.end));
    case 'で':
      return isDirect && gap.length <= 1 && !HANDING_IN.test(span.text.slice(request.start, request.end));
    case 'の':
      return (isDirect && gap.length <= 1) || /^\d[点つ][がを]$/.test(gap);
    case 'には':
      return /^には[^、]{1,8}を$/.test(between) && span.text.startsWith('入れて', request.start);
    default:
      return /^[をも 、]?$/.test(phrase.particle) && onlyPrepares;
  }
}

/** The phrases that a request asks for: its objects, and whatever is listed with them. */
export function objectsOf(statement: Statement, request: ThingRequest, from: number): Phrase[] {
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
      (isKnownThing(name) || (isPossible(name) && phrase.particle === 'と')
        ? !OTHER_VERB.test(toNext.replace(/ても[よいか良]/, ''))
        : isPossible(name) && toNext.length <= 1);
    const listsOn =
      /^[とや・]$/.test(phrase.particle) || (phrase.particle === '、' && !chosen.length && phrase !== phrases.at(-1));
    if (isListed || (!listsOn && isObjectOf(statement, phrase, request))) chosen.unshift(phrase);
  }
  const known = chosen.filter((phrase) => isKnownThing(bareWords(statement, phrase)));
  const isDoneTo = (phrase: Phrase): boolean =>
    phrase.particle === 'を' && !known.includes(phrase) && known.some(({ particle }) => particle === 'は');
  if (chosen.length) return chosen.filter((phrase) => !isDoneTo(phrase));
  return request.isWeak && !RETURNING.test(statement.span.text.slice(request.start))
    ? []
    : impliedObjects(statement, request, phrases, from);
}

/** A request without an object means the thing that its sentence has spoken of: コンパスを使うので、持参してください. */
function impliedObjects(statement: Statement, request: ThingRequest, phrases: Phrase[], from: number): Phrase[] {
  const { skeleton } = statement;
  const used = skeleton.slice(0, request.start).search(REASON_TO_BRING);
  const inReason = used > from ? objectsOf(statement, { start: used, end: used, isWeak: true }, from) : [];
  if (inReason.length) return inReason;
  // 水筒と、体をふくものを: the last member of a list may be no noun.
  const listed = phrases.filter(
    (phrase) =>
      LIST_PARTICLE.test(phrase.particle) &&
      isKnownThing(bareWords(statement, phrase)) &&
      !OTHER_VERB.test(skeleton.slice(phrase.end, request.start)),
  );
  if (listed.length) return listed;
  const upToRequest = ({ end }: Phrase): string => skeleton.slice(end, request.start);
  const spoken = phrases.filter(
    (phrase) =>
      /^[のをは]$/.test(phrase.particle) &&
      isKnownThing(bareWords(statement, phrase)) &&
      !RULED_OUT.test(upToRequest(phrase)),
  );
  const near = spoken.filter((phrase) => phrase.particle === 'は' || !TOPIC_ENDS.test(upToRequest(phrase)));
  if (near.length || request.isWeak) return near;
  return phrases
    .filter(
      (phrase) =>
        phrase.particle === 'は' && isPossible(bareWords(statement, phrase)) && !TOPIC_ENDS.test(upToRequest(phrase)),
    )
    .slice(-1);
}

/** The known things that an instruction with some other verb is about: 保護者証を首から下げてください. */
export function instructedObjects(statement: Statement): Phrase[] {
  const { span, phrases, days } = statement;
  const isDated = days.some(({ end }) => /^(?:の朝|まで|の間)?に(?!は)/.test(span.text.slice(end)));
  const object = phrases.findLast(
    (phrase) =>
      (/^[をも]$/.test(phrase.particle) || (isDated && phrase.particle === 'は')) &&
      isKnownThing(bareWords(statement, phrase)),
  );
  if (
    !object ||
    STAYS_HOME.test(span.text.slice(object.end).replace(ASIDE, '')) ||
    MODIFIES_NEXT.test(statement.skeleton.slice(object.end))
  )
    return [];
  const afterParticle = statement.skeleton.indexOf(object.particle, object.end) + 1;
  return objectsOf(statement, { start: afterParticle, end: afterParticle, isWeak: true }, 0).filter(
    (phrase) => phrase === object || LIST_PARTICLE.test(phrase.particle),
  );
}
