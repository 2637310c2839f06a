import { findAmounts } from '../../../language/amounts';
import { findAudience } from '../../../language/audience';
import { findDates } from '../../../language/dates';
import { HANDED_IN, HOUR_WORDS, PLACE, STEP } from '../../../language/entries';
import { DISH, endsInEvent, isEventName, LESSON } from '../../../language/events';
import { DEADLINE_WORD, DEBIT } from '../../../language/paperwork';
import { blotted, everywhere, madeOf } from '../../../language/pattern';
import { ASIDE } from '../../../language/phrases';
import { endsInThing } from '../../../language/things';
import { findTimes } from '../../../language/times';
import { weekdayIn } from '../../../language/weekdays';
import { commonest } from '../../../schedule/fields';
import { isPaperwork } from '../../deadlines/paper-names';
import { isSentence } from '../lines';

/** ○, 要: the column's heading applies to this row. */
export const TICK = /^(?:[○◯〇◎●Oo0有要✓]|あり|必要|いる|持参|yes)$/i;
/** A tick box, a row's number, a dash, a quantity, a yes or a no. */
const MARK =
  /^[^\p{L}]{0,3}$|^\d{1,3}(?:[組式枚本個足着冊袋箱こつ]|まい|セット|c?m)$|^[ロ口レOoXx〇一ー有無要]$|^(?:あり|なし|必要|不要|いる|いらない|未定|yes|no)$/iu;
/^(?:第?[\d一二三]+(?:回目?|期|次|部|日目|学期|週目?|月分)|(?:step|ステップ|week) ?\d+|[A-Z](?:コース|日程|班)|[前後][期半])$/i;
const IS_STEP = madeOf(STEP);
const AUDIENCE = madeOf(
  /全(?:学年|員|校|園児|児童|クラス)?|新?[小中]?[\d・~、,]+(?:年生?|歳児?|組)(?:以上|以下)?|年[少中長]組?|[低中高]学年|(?:希望|該当)者|保護者|[小中]学生|[男女]子|[^ ・、]{1,5}(?:組|ぐみ)|のみ|だれでも|\ball\b|(?:years?|grades?) [\d-]+|[ ・、()]/iu,
);

const QUANTITY = /[\d一二三]+[^\d]{0,3}$/;

export const wordsIn = (text: string): string[] =>
  text
    .replace(ASIDE, '')
    .split(/[、・□,]|(?<![a-z]) /i)
    .map((word) => word.trim())
    .filter(Boolean);

/** 水筒・帽子・せんたくばさみ1こ: a cell that names things and says nothing of them. */
export function listsThings(text: string): boolean {
  const words = wordsIn(text);
  const isBare = !isSentence(text) && !/持参|持って|なし|あり|不要|配[布付]|返却|わすれ|忘れ|別紙/.test(text);
  return (
    isBare &&
    words.filter((word) => endsInThing(word.replace(QUANTITY, '')) && !endsInEvent(word)).length > 0.45 * words.length
  );
}

const isOnly = (text: string, figures: Parameters<typeof blotted>[1]): boolean =>
  figures.length > 0 &&
  !/\p{L}{3}/u.test(blotted(text, figures).replace(ASIDE, '').replace(everywhere(HOUR_WORDS), ''));
const bare = (text: string): string => text.replace(ASIDE, '').trim();

/** The first that fits wins. */
const SIGNS = [
  ['day', (text) => findDates(text).length > 0],
  ['month', (text) => /^\d{1,2} ?月$/.test(text)],
  ['mark', (text) => MARK.test(text)],
  ['weekday', (text) => weekdayIn(text) !== null],
  ['hour', (text) => isOnly(text, findTimes(text))],
  ['sum', (text) => isOnly(text, findAmounts(text)) || /^(?:[$£€] ?[\d,.]+|\d{1,3},\d{3})$/.test(text)],
  ['step', (text) => IS_STEP.test(text)],
  ['audience', (text) => AUDIENCE.test(text)],
  ['sentence', isSentence],
  ['lesson', (text) => LESSON.test(text)],
  ['things', (text) => wordsIn(text).filter(endsInThing).length > 1 && listsThings(text)],
  [
    'paper',
    (text) =>
      (isPaperwork(bare(text)) && !endsInEvent(bare(text))) ||
      [HANDED_IN, DEADLINE_WORD, DEBIT].some((sign) => sign.test(text)),
  ],
  ['place', (text) => PLACE.test(bare(text))],
  ['event', isEventName],
  ['things', listsThings],
  ['dish', (text) => DISH.test(text)],
  ['audience', (text) => text.length < 12 && findAudience(text) !== null],
] as const satisfies readonly (readonly [string, (text: string) => boolean])[];

/** What a cell holds, whatever its column is headed. */
export type Content = (typeof SIGNS)[number][0] | 'words';

export function contentOf(text: string): Content {
  return SIGNS.find(([, fits]) => fits(text))?.[0] ?? 'words';
}

/** What at least half of a column's filled cells hold. */
export function usualContent(contents: readonly Content[]): Content {
  const filled = contents.filter((content) => content !== 'mark');
  const usual = commonest(filled.filter((content) => content !== 'words'));
  return usual && 2 * usual.count >= filled.length ? usual.value : filled.length > 0 ? 'words' : 'mark';
}
