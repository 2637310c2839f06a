import { EVENT_WORD, endsInEvent, isRoutine, LESSON } from '../language/events';
import { labelOf } from '../language/fields';
import { anyOf, everywhere, matchesOf, stretchOf } from '../language/pattern';
import { respelled } from '../language/spelling';
import { endsInThing, THING_WORD } from '../language/things';

/** How lines begin and end. All of these are tried on NFKC text, in which ① is 1 and （ is (. */

export const plain = (text: string): string => text.normalize('NFKC').replaceAll('·', '・').trim();

/** ・水筒, ※雨天時, ①はじめに, 1. 日時, (2) 場所, 【持ち物】. Tried on the printed text. */
export const BULLET =
  /^(?:[・･·•●○〇◎◯■□◆◇★☆※＊*▼▽▲△▶►♪✓✔√☐☑◦‣①-⑳❶-❿⑴-⒇【〈《＜]|\p{Extended_Pictographic}|[-–] |[一二三四五六七八九]、|[\d０-９]{1,2}[.．)）](?![\d０-９])|[(（][\d０-９]{1,2}[)）])/u;

const NUMBER = '[\\d〇一二三四五六七八九十]{1,3}';
const ENGLISH_DAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*[.,]? ?\\d';
/** 3/12(金), 5日(土), 十月八日, 12(水), 2にち, Mon 15 Feb. */
export const DATE_LED = new RegExp(
  `^(?:${NUMBER} ?(?:[月/] ?${NUMBER}|日|にち|がつ|\\([月火水木金土日]|月(?: |$)|[火水木金土])|${ENGLISH_DAY})`,
);
/** The date is followed by a particle, so it is part of a sentence: 12日(金)までに. */
export const DATE_IN_SENTENCE =
  /^(?:[\d〇一二三四五六七八九十月日/ ]|がつ|にち)+(?:\(.{1,3}\))? ?(?!がつ|にち)(?:まで|から|より|[にはのをでとがも、。,])/;
/** A line of the masthead, which ends in the day of issue. */
export const DATELINE = /^[^、。]*(?:20\d\d|令和 ?\d+) ?[年./] ?\d{1,2} ?[月./] ?\d{1,2}日?$/;
/** 持ち物:水筒, 年少…水あそび, Time: 9 am. */
export const LABEL_LED = /^[^\d\s、。:.]{1,8} ?(?::|\.\.\.)/;

/** 。 or a polite ending that a teacher left without one. */
export const SENTENCE_END =
  /(?:[。!?♪]|[a-z)]\.|ます|です|ません|ください|下さい|ましょう|ました)[)」』\p{Extended_Pictographic}]*$/u;
/** What cannot end a line that is complete. */
export const OPEN_END =
  /(?:[、(「『&]|[^・]・|(?<!^(?:Dear|Hello|Hi|Yours|Sincerely|Warmly|Regards|Best|Kind|Thank)\b.*),)$/;
/** A date, an hour or a sum that is cut in two: 5月／22日, 午前／9時. */
export const CUT_NUMBER = /(?:\d月|[\d/]|午[前後]|令和|\d時)\n\d+[日時分年円月]|\d\n[月日時分円年]|\d[/:]\n\d/;
/** 遠足について, ☆ 今月のねらい ☆. */
export const HEADING =
  /^[^、。]*(?:について|に向けて|お知らせ|おしらせ|お願い|おねがい|ご案内|の予定|よてい|[方様]へ|[】〉》>])$|^([^\p{L}\p{N}]).*\1$/u;
/** What cannot begin a line that is new. */
export const OPEN_START =
  /^(?:[、。,)」』ーっゃゅょッャュョんを]|[にはがのでとへも][^ぁ-ん ]|[ぁ-ん]{1,2}。|\([月火水木金土日]\)|ました|ません|まで|です|ます|ください|ので、|こと、|か\?|\([^)]*\)[、・])/;
/** A particle, though not the tail of a heading such as もってくるもの or 遠足について. */
export const PARTICLE_END =
  /(?:[をにはがへやでとのてし]|から|より)(?<!もの|こと|まで|ついて|なし|ひと|かたへ|方へ|様へ|さまへ|さんへ|らし|から|より)$/;

/** Running text, as against a list's entries and labels, which are nearly all nouns. */
export function isProse(text: string): boolean {
  const hiragana = text.match(/[ぁ-ん]/g)?.length ?? 0;
  if (text.includes('。') || (text.match(/\b[a-z]{2,}\b/g)?.length ?? 0) >= 4) return true;
  return hiragana >= 3 && hiragana >= 0.2 * text.length && /[をはがにでての、]/.test(text);
}

/** 持ち物, ばしょ: a field's name and nothing else. */
export function isLabel(text: string): boolean {
  return labelOf(respelled(text))?.qualifierLength === 0;
}

const KNOWN_WORD = everywhere(anyOf([EVENT_WORD, THING_WORD]));

/** Whether a word that schools use stands across the break between two lines. */
export function cutsWord(before: string, after: string): boolean {
  const end = before.slice(-8);
  // 引き落／とし is respelled as one word.
  const [head, tail] = [end.slice(-3), after.slice(0, 2)];
  if (/^[ぁ-ん]{2}$/.test(tail) && respelled(head + tail).length < (respelled(head) + respelled(tail)).length)
    return true;
  return matchesOf(end + after.slice(0, 8), KNOWN_WORD)
    .map(stretchOf)
    .some((word) => word.start < end.length && end.length < word.end);
}

/** Whether a line could be a whole entry of a list. */
export function endsName(text: string): boolean {
  return endsInEvent(text) || endsInThing(text) || isRoutine(text) || LESSON.test(text) || /[日員年組金]$/.test(text);
}

/** 学校で購入するもの, over its list. */
export function headsList(text: string): boolean {
  return !/[をはが、]/.test(text) && ['bring', 'leaveAtHome', 'handIn'].includes(labelOf(respelled(text))?.field ?? '');
}

export function hasOpenBracket(text: string): boolean {
  return /[(「『][^)」』]{0,40}$/.test(text);
}

/** 〃 and what OCR makes of it, or an arrow: the same as the cell before. */
export const DITTO = /^(?:[〃″"”'々↓⇓⇩→⇒|｜│]+|[―─—ー-]{2,}[→>]?|同上|同左|[〜～~nIDlクⅡ]|II|11|ノノ|ll)$/;
