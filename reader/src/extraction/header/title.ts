import { findDates } from '../../language/dates';
import { isEventName } from '../../language/events';
import {
  ADDRESSEE,
  EMPTY_HEADING,
  OFFICE_HOLDER,
  ORGANISATION,
  ORNAMENT,
  PERIODICAL,
  TITLE_WORD,
} from '../../language/headings';
import { madeOf, pattern, words } from '../../language/pattern';
import { findTimes } from '../../language/times';
import { bestOf, weightOf } from '../evidence';
import { sharedWord } from '../naming';
import { isSentence } from '../outline/lines';
import { confidenceOf, slice } from '../span';
import type { Candidate } from './masthead';

/** Large words that are no title: a flyer's banner, a stamp. */
const BANNER = madeOf(
  pattern`[^\p{L}]|${words('参加 チーム 募集 募集中 受付中 無料 入場 申込 不要 開催 決定 至急 必見 限定 予告 歓迎 重要 回覧 家庭数 保存 保存版 事務連絡 以上 記 者 第 回 大')}`,
);
const NEWSLETTER = /だより|通信/;
/** A group chat bears its name and the number of its members: < FCはやて U-10 (24). */
const CHAT_GROUP = /^[<く‹←]? ?(?:\d{1,3}\+? )?(?!受信|メール|inbox)([^< く].{2,30}?) ?\(\d{1,3}\)[^\p{L}]{0,8}$/diu;

function couldBeTitle({ paragraph, span }: Candidate): boolean {
  const text = span.text.replace(ORNAMENT, '').trim();
  if (
    paragraph.page > 1 ||
    text.length > 60 ||
    !/\p{L}.*\p{L}/u.test(text) ||
    /。|@|https?:|\.jp|^No\.? ?\d+$/.test(text)
  )
    return false;
  const isDate = findDates(text).some(({ start, end }) => end - start > text.length / 2);
  return !isDate && !BANNER.test(text) && !ADDRESSEE.test(text) && (!OFFICE_HOLDER.test(text) || TITLE_WORD.test(text));
}

/** A title's words come back in the text; those of a catchphrase, or of lettering that was misread, do not. */
function echoesOf({ paragraph, span }: Candidate, candidates: Candidate[]): number {
  const others = paragraph.size > 1.5 ? candidates.filter((other) => other.paragraph !== paragraph) : [];
  return others.filter((other) => sharedWord(span.text, other.span.text) >= (span.text.length > 8 ? 5 : 4)).length;
}

function scoreOf(candidate: Candidate, candidates: Candidate[]): number {
  if (!couldBeTitle(candidate)) return 0;
  const { paragraph, span, depth } = candidate;
  const text = span.text.replace(ORNAMENT, '').trim();
  const isWorded = TITLE_WORD.test(text) || isEventName(text);
  const byLooks =
    3 * Math.min(paragraph.size - 1, 1.5) - depth - (paragraph.size > 2 ? 2 : 5) * Math.max(0, depth - 0.2);
  return weightOf([
    [true, 1 + byLooks + 0.7 * Math.min(3, echoesOf(candidate, candidates))],
    [isWorded, 1],
    [
      TITLE_WORD.test(text),
      EMPTY_HEADING.test(text.replace(ORGANISATION, '')) && paragraph.size < 1.1
        ? -1
        : EMPTY_HEADING.test(text)
          ? 0
          : 1,
    ],
    [NEWSLETTER.test(text), 1],
    [(ORGANISATION.exec(text)?.[0].length ?? 0) >= text.length - 1, -2],
    [isSentence(text) && !isWorded, -1.5],
    [text.length < 4, -1],
    [text.endsWith(':') || (/^【[^】]*[】\]]$/.test(text) && paragraph.size < 1.2), -2],
    [findTimes(text).length, -2],
    [confidenceOf(span) < 0.5, -1.5],
    [paragraph.page > 0, -2],
  ]);
}

export function mainTitleOf(candidates: Candidate[]): Candidate | undefined {
  return bestOf(candidates, (candidate) => scoreOf(candidate, candidates));
}

/** A masthead's parts stand side by side or one above the other: 3年 学年だより, はばたき, 5月号. */
export function partsOfTitle(title: Candidate, candidates: Candidate[]): Candidate[] {
  const at = candidates.indexOf(title);
  const { box, size, vertical } = title.paragraph;
  const leastSize = PERIODICAL.test(title.span.text) ? 1.5 : Math.max(0.85 * size, 1.25);
  return candidates.slice(Math.max(0, at - 2), at + 3).filter((other) => {
    const {
      span: { text },
      paragraph,
    } = other;
    const gap = Math.max(paragraph.box.y - box.y - box.height, box.y - paragraph.box.y - paragraph.box.height);
    const isPart = NEWSLETTER.test(text) || /^\d+月号$/.test(text) || paragraph.size > leastSize;
    return (
      other === title ||
      (isPart &&
        !vertical &&
        gap < 0.7 * box.height &&
        text.length <= 24 &&
        !findTimes(text).length &&
        !/\d\/\d/.test(text) &&
        couldBeTitle(other) &&
        !ORGANISATION.test(text))
    );
  });
}

export function chatGroupOf(candidates: Candidate[]): Candidate | undefined {
  return candidates.slice(0, 4).flatMap((candidate) => {
    const name = CHAT_GROUP.exec(candidate.span.text)?.indices?.[1];
    return name && candidate.depth < 0.12 && !TITLE_WORD.test(candidate.span.text)
      ? [{ ...candidate, span: slice(candidate.span, ...name) }]
      : [];
  })[0];
}
