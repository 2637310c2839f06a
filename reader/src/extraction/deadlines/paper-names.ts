import { ORNAMENT } from '../../language/headings';
import { BARE_NAME, ENGLISH_PAPERWORK, FORM, PAYMENT, WORK } from '../../language/paperwork';
import { anyOf, pattern, type Stretch, words } from '../../language/pattern';
import { ASIDE, LIST_PARTICLE, type Phrase } from '../../language/phrases';
import { NO_THING } from '../../language/things';
import { clausesOf, isDeadline, within } from '../clauses';
import type { Finding, Notice } from '../finding';
import { nameAt, subjectOf, wordsAt } from '../naming';
import type { Statement } from '../outline/statement';
import { join, NO_SPAN, type Span, slice, stretchesOf, trim, without, withWord } from '../span';

/** Words at a deadline that are no part of what is due. */
const DUE_WORDS = anyOf([
  /の? ?(?:提出|最終)?(?:締切|期限)日?時?(?:です)?|必着|厳守|消印有効|まで(?:に.*)?|期間|(?<=.{2}) ?を?提出(?:日|のこと)?|[はを] *$/,
  /\((?:全員|厳守)?\)|[「」『』<>【】]|\b(?:deadline|due|return(?:ed)?|no later than|by|on)\b:?/,
  ORNAMENT,
]);
/** The verb of a deadline, which names it where nothing else does. */
const ACTION = pattern`${words('申込 申請 応募 エントリー 予約 注文 回答 返信 出欠 引落 口座振替 振込 集金 支払 納入 提出 連絡 申し出 届け出 受付 募集')}|\b(?:rsvp|regist(?:er|ration)|sign[- ]up|apply|pay|reply)\b`;
const NO_PAPER = pattern`^${words('毎月 今月 来月 下記 上記 以下 別紙 担任 事務 事務室 職員室 窓口 期限 締切 締切日 期日 現金 釣り銭 釣銭 手数料 振込手数料 残高 都合 ご都合 必要事項 連絡帳 結果 詳細 無料 提出 お願い 人数 旨 有無')}$`;
/** お申込ください is a verb, though 申込 may be a noun. */
const ALSO_A_VERB = /^[おご]?(?:申込|提出|回答|集金|入金|返事|登録|予約|申請|注文)$/;
/** 預かり保育を利用される方は */
const WISHED_FOR = /^〼*[をにへの]ご?(?:希望|利用|購入|参加|注文)(?:を?ご?希望)?(?:され|する|の方|者)/;

/** A heading over one side of the notice's subject, which is no subject itself: ゲーム方法, 競技ルール. */
const HOW_IT_GOES =
  /(?:方法|ルール|規則|内容|注意|事項|資格|条件|流れ|ながれ|こと|予定|日程|スケジュール|手続き?|には)$/;

/** How sure a phrase must be to count as what is due. */
export const SURELY_PAPER = 4;
export const LIKELY_PAPER = 3;
export const ANY_OBJECT = 1;

export function isPaperwork(name: string): boolean {
  return (FORM.test(name) || PAYMENT.test(name) || ENGLISH_PAPERWORK.test(name)) && !NO_PAPER.test(name);
}

function weigh(statement: Statement, phrase: Phrase): number {
  const name = wordsAt(statement, phrase);
  const isObject = /^(?:[をはがも]|について)$/.test(phrase.particle);
  if (/人数$/.test(name) && /^を[^、]*(?:お知らせ|ご連絡|ご回答)/.test(statement.span.text.slice(phrase.end)))
    return SURELY_PAPER;
  // スポーツ保険の800円
  if (!isPaperwork(name) && !NO_PAPER.test(name) && /^の[\d,]+円[をは、]/.test(statement.span.text.slice(phrase.end)))
    return LIKELY_PAPER;
  if (NO_PAPER.test(name) || (NO_THING.test(name) && !isPaperwork(name)) || name.length < 2 || phrase.particle === '-')
    return 0;
  // 結果ははがきでお知らせします
  if (/^で(?:お知らせ|ご?連絡|通知)(?:いた)?します/.test(statement.span.text.slice(phrase.end))) return 0;
  // 積立金を除く残金, 証書を受け取ったお子さま
  if (/^〼*を(?:除く|含む|受け取った|入れる|書いた)/.test(statement.skeleton.slice(phrase.end))) return 0;
  if (isPaperwork(name) && (isObject || !ALSO_A_VERB.test(name))) {
    return SURELY_PAPER + (isObject ? 1.5 : phrase.particle === 'の' ? 0 : 0.5) + (BARE_NAME.test(name) ? 0 : 0.75);
  }
  return WORK.test(name.replace(/[\d一二三四五][首点枚部]$/, ''))
    ? LIKELY_PAPER + (isObject ? 0.5 : 0) + (phrase.particle === 'は' ? 0.25 : 0)
    : isObject
      ? ANY_OBJECT
      : 0;
}

/** The paper or payment that a sentence names, with those listed beside it: 保健調査票と問診票. */
export function paperIn(statement: Statement, least: number, stretch?: Stretch): Span | null {
  const phrases = stretch ? within(stretch, statement.phrases) : statement.phrases;
  const weights = phrases.map((phrase) => weigh(statement, phrase));
  const best = weights.lastIndexOf(Math.max(...weights));
  if ((weights[best] ?? 0) < least) return null;
  const isLinked = (at: number): boolean =>
    LIST_PARTICLE.test(phrases[at]?.particle ?? '') && Math.min(weights[at] ?? 0, weights[at + 1] ?? 0) >= LIKELY_PAPER;
  let [first, last] = [best, best];
  while (isLinked(first - 1)) first--;
  // 調査票と、結核の問診票
  const beyond = phrases[first - 2];
  const isListedBefore =
    phrases[first - 1]?.particle === 'の' && beyond?.particle === 'と' && (weights[first - 2] ?? 0) >= LIKELY_PAPER;
  while (isLinked(last)) last++;
  // 同意書と、災害時の名簿
  const isListedAfter =
    phrases[last]?.particle === 'と' &&
    phrases[last + 1]?.particle === 'の' &&
    (weights[last + 2] ?? 0) >= LIKELY_PAPER;
  return join(
    [
      ...(isListedBefore ? [beyond] : []),
      ...phrases.slice(first, last + 1),
      ...(isListedAfter ? phrases.slice(last + 2, last + 3) : []),
    ].map((phrase) => nameAt(statement, phrase)),
    '・',
  );
}

/** The paper that the lines just before were about, unless they gave it a deadline of its own. */
export function paperBefore(statement: Statement, notice: Notice): Span | null {
  const earlier = notice.statements.slice(Math.max(0, statement.order - 3), statement.order).reverse();
  const open = earlier.filter(
    (each) => each.section === statement.section && !each.row && !clausesOf(each).some(isDeadline),
  );
  return (
    open.map((each) => paperIn(each, each.line === statement.line ? LIKELY_PAPER : SURELY_PAPER)).find(Boolean) ?? null
  );
}

/** 5月9日締切。申込用紙をポストへ: the paper may follow its day. */
function paperAfter(statement: Statement, notice: Notice): Span | null {
  const next = notice.statements[statement.order + 1];
  return next?.line === statement.line && !next.days.length ? paperIn(next, SURELY_PAPER) : null;
}

/** What the sentence offers to those who want it. */
export function wishIn(statement: Statement): Span | null {
  const wished = statement.phrases.find(({ end }) => WISHED_FOR.test(statement.skeleton.slice(end)));
  const name = wished && nameAt(statement, wished);
  return name && !BARE_NAME.test(name.text) ? name : null;
}

const tidy = (span: Span): Span => trim(without(span, DUE_WORDS), ' :、。・-—()');

/** A deadline named by its own words, else by its label, heading or verb. A name that says nothing alone gets a subject. */
export function deadlineNamed(ownWords: Span, labelWords: Span, statement: Statement, notice: Notice): Finding {
  const [own, label, wish] = [tidy(ownWords), tidy(labelWords), wishIn(statement)];
  const { section, span } = statement;
  const heading = subjectOf(section.heading);
  const action = stretchesOf(span.text, ACTION).map(({ start, end }) => slice(span, start, end))[0];
  const fee = statement.label?.field === 'fee' ? statement.label.span : null;
  const feeAbove = notice.statements[statement.order - 1]?.label;
  const telling = [label, fee].filter((each) => each && !BARE_NAME.test(each.text));
  const headed = heading && isPaperwork(heading.text) ? heading : null;
  const name =
    [
      BARE_NAME.test(own.text) ? telling[0] : null,
      own,
      ...telling,
      wish && action,
      headed,
      paperBefore(statement, notice),
      label,
      fee,
      action,
      paperAfter(statement, notice),
      statement.label?.field === 'deadline' ? tidy(statement.label.span) : null,
      feeAbove?.field === 'fee' ? feeAbove.span : null,
    ].find((each) => each?.text) ?? NO_SPAN;
  const base = { kind: 'submit' as const, statement, borrowedName: !own.text, day: null, times: [], notes: [] };
  if (!BARE_NAME.test(name.text.replace(ASIDE, ''))) return { ...base, name };

  const isTellingHeading =
    heading &&
    (notice.isPeriodical || !notice.subject || (heading.text.length > 2 && !/\d/.test(heading.text))) &&
    !BARE_NAME.test(heading.text) &&
    !(notice.subject && (section.isSlip || HOW_IT_GOES.test(heading.text)));
  const subject = wish ?? (isTellingHeading ? heading : (notice.subject ?? heading));
  const plain = /^(?:受付|募集)$/.test(name.text) ? withWord(name, '(申込)') : name;
  return subject?.text.includes(name.text || '\0')
    ? { ...base, name: subject }
    : { ...base, name: plain, subject: subject ?? undefined };
}
