import { findDates } from '../../language/dates';
import { ADDRESSEE, OFFICE_HOLDER, ORGANISATION, ORNAMENT } from '../../language/headings';
import { isEnglish } from '../../language/phrases';
import { bestOf, weightOf } from '../evidence';
import { isSentence, labelIn } from '../outline/lines';
import { type Span, slice, stretchesOf, trim, without } from '../span';
import { type Candidate, ISSUE_NUMBER } from './masthead';

/** 中央公民館だより is the paper of 中央公民館. */
const MASTHEAD_OWNER = /(?:^|[ 覧])([^ 覧]{2,10}(?:公民館|児童館|図書館|センター))だより/d;
const ISSUED_BY = /発行|主催|差出人|送信者|\bfrom\b/i;
/** What stands before a name and is no part of it: 主催:, 令和8年度, ©. */
const BEFORE_NAME =
  /^.{0,24}?(?:発行[者元]?|主催|差出人|送信者|from|問合せ先?)[ :;】]+|^主催|(?:令和 ?|\bR|\b20)[\d元][\d.年月日/ ]+(?:度|発行)?|©/i;
const NAMES_ANOTHER = /^(?:場所|会場|ところ|行き?先|協賛|後援|共催|協力|講師)/;
/** After a name, what makes it a place or an addressee: ○○小学校 体育館. */
const AS_PLACE = /^の|^保護者|^ ?(?:校庭|園庭|体育館|ホール|グラウンド|にて|\d階)/;
/** Beside the notice's date, a word with such an ending is its issuer. */
const ANY_BODY = /[^\s\d]{2,16}[園校室所館会部団](?![^ ])/;
/** アトリエくじら 代表 鯨岡 */
const BEFORE_ITS_HEAD = /^[^\s\d]{4,20}(?= (?:代表|主宰|[会館園校所塾]長) )/;
/** The schools on a flyer's map are set smaller than any imprint. */
const MAP_LABEL_SIZE = 0.55;
const SCHOOL = /学校|[稚育も]園|保育所|school|academy/i;

function namesIn(
  { paragraph, span, depth, previous }: Candidate,
  isDateline: boolean,
  title?: Candidate,
): { name: Span; score: number }[] {
  const { text } = span;
  if (
    text.length > 80 ||
    paragraph.size < MAP_LABEL_SIZE ||
    isSentence(text) ||
    NAMES_ANOTHER.test(text) ||
    (previous && labelIn(previous.span)?.field === 'place')
  )
    return [];
  const body = without(without(span, BEFORE_NAME, ' '), ORNAMENT, ' ');
  const known = stretchesOf(body.text, ORGANISATION);
  const guessed = stretchesOf(body.text, isDateline ? ANY_BODY : BEFORE_ITS_HEAD);
  return (known.length > 0 ? known : guessed).map(({ start, end }) => {
    const [name, after] = [trim(slice(body, start, end)), body.text.slice(end)];
    const isAlone = (body.text.slice(0, start) + after).replace(ISSUE_NUMBER, '').trim() === '';
    const isSchool = SCHOOL.test(name.text);
    const score = weightOf([
      [true, 2 - 4 * (paragraph.page ? 0.4 : Math.min(depth, 0.4))],
      [isSchool, 2],
      [isAlone || after.startsWith('長') || OFFICE_HOLDER.test(after.slice(0, 6)), 2],
      [start < 4 && (ISSUED_BY.test(text) || /^(?:主催|発行)/.test(previous?.span.text ?? '')), 3],
      [/立|PTA|母の会/.test(name.text), 0.5],
      [
        (ADDRESSEE.test(text) && after.length < 9) || AS_PLACE.test(after) || /^[ぁ-ん]{0,4}の.{2}$/.test(name.text),
        -4,
      ],
      [paragraph === title?.paragraph && !isSchool, -2.5],
      [isEnglish(name.text) && !/^[A-Z].* [A-Z]/.test(name.text), -5],
      [findDates(text).some(({ year }) => !year) && !ISSUED_BY.test(text) && !isDateline, -3],
      [isDateline, 1],
    ]);
    return { name, score };
  });
}

/** The organisation that the notice comes from, never the person who signs it. */
export function issuerOf(candidates: Candidate[], title?: Candidate, dateline?: Candidate): Span | null {
  const owner = MASTHEAD_OWNER.exec(title?.span.text ?? '')?.indices?.[1];
  if (title && owner) return slice(title.span, ...owner);
  return (
    bestOf(
      candidates.flatMap((candidate) => namesIn(candidate, candidate === dateline, title)),
      ({ score }) => score,
    )?.name ?? null
  );
}
