import { addDays, addMonths, type CalendarDate, calendarDate, partsOf } from '@otayori/core/dates';
import { type DateStyle, findDates } from '../language/dates';
import { isEventName } from '../language/events';
import { labelOf } from '../language/fields';
import {
  ADDRESSEE,
  EMPTY_HEADING,
  OFFICE_HOLDER,
  ORGANISATION,
  ORNAMENT,
  PERIODICAL,
  TITLE_WORD,
} from '../language/headings';
import { madeOf } from '../language/pattern';
import { findTimes } from '../language/times';
import type { Paragraph } from '../layout/blocks';
import { isSentence, labelIn } from './lines';
import { sharedWord } from './naming';
import { confidenceOf, join, NO_SPAN, type Span, slice, spanOf, split, stretchesOf, trim, without } from './span';

export interface Header {
  title: Span | null;
  issuer: Span | null;
  noticeDate: CalendarDate | null;
  /** The paragraphs that say only these, and hold no item. */
  used: Set<Paragraph>;
}

interface Candidate {
  paragraph: Paragraph;
  span: Span;
  /** From 0 at the start of the first page to 1 at its end; more on later pages. */
  depth: number;
}

const best = <T>(scored: [T, number][]): T | undefined =>
  scored.filter(([, score]) => score > 0).sort((a, b) => b[1] - a[1])[0]?.[0];
const ISSUED = /発行|公開日?|更新日?|掲載日?|配信|送信|投稿|作成|受信|配[布付]|^date:|sent:|posted|published/i;
const MASTHEAD_OWNER = /(?:^|[ 覧])([^ 覧]{2,10}(?:公民館|児童館|図書館|センター))だより/d;
/** Large words on a flyer that are not its title. */
const BANNER = madeOf(
  /[^\p{L}]|参加|チーム|大?募集中?|受付中|無料|入場|申込|不要|開催|決定|至急|必見|限定|予告|歓迎|[者第回大]/u,
);
const ISSUE_NUMBER = /(?:No|vol)\.? ?\d+|第? ?[\d一二三四五六七八九十]+ ?号/i;

function noticeDateOf(
  candidates: Candidate[],
  capturedOn: CalendarDate,
  style: DateStyle,
): [CalendarDate, Paragraph] | undefined {
  const { year: thisYear } = partsOf(capturedOn);
  return best(
    candidates.flatMap(({ paragraph, span: { text }, depth }, at): [[CalendarDate, Paragraph], number][] => {
      const [mention] = isSentence(text) || text.length > 70 ? [] : findDates(text, style);
      if (!mention?.month || mention.until || mention.others.length) return [];
      const years = mention.year ? [mention.year] : [thisYear + 1, thisYear, thisYear - 1];
      const date = years
        .map((year) => calendarDate(year, mention.month ?? 0, mention.day))
        .find((each) => each && each > '1900' && each <= addDays(capturedOn, 10));
      const rest = (text.slice(0, mention.start) + text.slice(mention.end))
        .replace(ISSUE_NUMBER, '')
        .replace(ORGANISATION, '');
      const [isIssued, isAlone] = [ISSUED.test(rest), !/\p{L}{2}/u.test(rest.replace(/午[前後]|[ap]m/i, ''))];
      const isLabelled =
        ['when', 'deadline'].includes(labelOf(candidates[at - 1]?.span.text ?? '')?.field ?? '') && !isIssued;
      if (!date || isLabelled || (!mention.year && date < addMonths(capturedOn, -2))) return [];
      const isEventLike =
        date > capturedOn && (mention.weekday !== undefined || findTimes(text).length > 0 || paragraph.size > 1.3);
      const isMasthead =
        (date <= capturedOn && depth < 0.15 && (Boolean(mention.year) || date > addDays(capturedOn, -8))) ||
        ISSUE_NUMBER.test(text) ||
        PERIODICAL.test(rest) ||
        OFFICE_HOLDER.test(rest) ||
        ADDRESSEE.test(rest.trim());
      const score =
        (isIssued ? 3 : isAlone || isMasthead ? 2 : -2) +
        (mention.year ? 2 : 0) -
        (isEventLike ? 3 : 0) -
        (depth < 0.25 ? depth : mention.year || isIssued ? 2 : 9);
      return [[[date, paragraph], score]];
    }),
  );
}

function issuerOf(candidates: Candidate[], title: Paragraph | undefined): Span | undefined {
  // 中央公民館だより is the paper of 中央公民館.
  const masthead = candidates.find(({ paragraph }) => paragraph === title)?.span ?? NO_SPAN;
  const owner = MASTHEAD_OWNER.exec(masthead.text)?.indices?.[1];
  if (owner) return slice(masthead, ...owner);
  return best(
    candidates.flatMap(({ paragraph, span, depth }, at): [Span, number][] => {
      const { text } = span;
      if (isSentence(text) || /^(?:場所|会場|ところ|行き?先|協賛|後援|共催|協力)/.test(text)) return [];
      if (labelIn(candidates[at - 1]?.span ?? NO_SPAN)?.field === 'place') return [];
      const body = without(
        without(
          span,
          /^.{0,24}?(?:発行[者元]?|主催|差出人|送信者|from|問合せ先?)[ :;】]+|(?:令和 ?|\bR|\b20)[\d元][\d.年月日/ ]+(?:度|発行)?|©/i,
          ' ',
        ),
        ORNAMENT,
        ' ',
      );
      return stretchesOf(body.text, ORGANISATION).map(({ start, end }) => {
        const [name, after] = [slice(body, start, end), body.text.slice(end)];
        const isSchool = /学校|[稚育も]園|保育所|school|academy/i.test(name.text);
        const isAlone = (body.text.slice(0, start) + after).replace(ISSUE_NUMBER, '').trim() === '';
        const score =
          2 +
          (isSchool ? 2 : 0) +
          (isAlone || OFFICE_HOLDER.test(after.slice(0, 6)) || /^長/.test(after) ? 2 : 0) +
          (/発行|主催|差出人|from/i.test(text) && start < 4 ? 3 : 0) +
          (/立|PTA|父母/.test(name.text) ? 0.5 : 0) -
          ((ADDRESSEE.test(text) && after.length < 9) ||
          /^の|^保護者|^ ?(?:校庭|園庭|体育館|ホール|グラウンド|にて|\d階)/.test(after) ||
          (/^[ぁ-ん]{0,4}の/.test(name.text) && name.text.length < 7)
            ? 4
            : 0) -
          (paragraph === title && !isSchool ? 2.5 : 0) -
          (findDates(text).some(({ year }) => !year) && !ISSUED.test(text) ? 3 : 0) -
          Math.min(depth, 0.4) * 4;
        return [trim(name), score];
      });
    }),
  );
}

/** A title's words come back in the text; those of a catchphrase, or of lettering that was misread, do not. */
function echoesOf({ paragraph, span }: Candidate, candidates: Candidate[]): number {
  const others = paragraph.size > 1.5 ? candidates.filter((other) => other.paragraph !== paragraph) : [];
  return Math.min(
    3,
    others.filter((other) => sharedWord(span.text, other.span.text) >= Math.min(5, Math.max(4, span.text.length / 2)))
      .length,
  );
}

function titleScore({ paragraph, span: { text }, depth: place }: Candidate): number {
  const depth = place % 1;
  const bare = text.replace(ORNAMENT, '').trim();
  const letters = bare.match(/\p{L}/gu)?.length ?? 0;
  if (
    BANNER.test(bare) ||
    letters < 2 ||
    bare.length > 60 ||
    bare.includes('。') ||
    place >= 2 ||
    ADDRESSEE.test(bare) ||
    /@|https?:|\.jp/.test(bare)
  )
    return 0;
  const isOrganisation = (ORGANISATION.exec(bare)?.[0].length ?? 0) >= bare.length - 1;
  const isDate = findDates(bare).some(({ start, end }) => end - start > bare.length / 2);
  const isStamp = /^(?:記|重要|回覧|家庭数|保存版?|至急|事務連絡|以上)$/.test(bare.replaceAll(' ', ''));
  if (isDate || isStamp || (OFFICE_HOLDER.test(bare) && !TITLE_WORD.test(bare))) return 0;
  const wording = TITLE_WORD.test(bare) ? (EMPTY_HEADING.test(bare) ? 1 : 2) : isEventName(bare) ? 1 : 0;
  return (
    1 +
    3 * Math.min(paragraph.size - 1, 1.5) +
    wording +
    (/だより|通信/.test(bare) ? 1 : 0) -
    (isOrganisation ? 2 : 0) -
    (isSentence(bare) && !wording ? 1.5 : 0) -
    (letters < 4 ? 1 : 0) -
    (paragraph.size > 2 ? 2 : 5) * Math.max(0, depth - 0.2) -
    place -
    (place >= 1 ? 1 : 0)
  );
}

/** A masthead's parts stand side by side or one above the other: 3年 学年だより, はばたき, 5月号. */
function wholeTitle(title: Candidate, candidates: Candidate[]): Candidate[] {
  const at = candidates.indexOf(title);
  const { box } = title.paragraph;
  return candidates.slice(Math.max(0, at - 2), at + 3).filter((other) => {
    if (other === title) return true;
    const { text } = other.span;
    const gap = Math.max(
      other.paragraph.box.y - box.y - box.height,
      box.y - other.paragraph.box.y - other.paragraph.box.height,
    );
    const isPart =
      /だより|通信|^\d+月号$/.test(text) ||
      (PERIODICAL.test(title.span.text)
        ? other.paragraph.size > 1.5
        : other.paragraph.size > 0.85 * title.paragraph.size && title.paragraph.size > 1.25);
    return (
      isPart &&
      !title.paragraph.vertical &&
      gap < 0.7 * box.height &&
      text.length <= 24 &&
      titleScore(other) > 0 &&
      !ORGANISATION.test(text)
    );
  });
}

/** A group chat bears its name and the number of its members: < FCはやて U-10 (24). */
function chatGroupOf(candidates: Candidate[]): Candidate | undefined {
  return candidates.slice(0, 4).flatMap((candidate) => {
    const name = /^[<く‹←]? ?(?:\d{1,3}\+? )?(?!受信|メール|inbox)([^< く].{2,30}?) ?\(\d{1,3}\)[^\p{L}]{0,8}$/diu.exec(
      candidate.span.text,
    )?.indices?.[1];
    return name && candidate.depth < 0.12 && !TITLE_WORD.test(candidate.span.text)
      ? [{ ...candidate, span: slice(candidate.span, ...name) }]
      : [];
  })[0];
}

export function readHeader(
  paragraphs: readonly Paragraph[],
  pageHeight: number,
  capturedOn: CalendarDate,
  style: DateStyle,
): Header {
  const firstPage = paragraphs.filter(({ page }) => page === 0);
  const candidates = paragraphs.map((paragraph, at) => {
    const byOrder = at / Math.max(firstPage.length, 12);
    return {
      paragraph,
      span: spanOf(paragraph),
      depth:
        paragraph.page +
        (paragraph.vertical
          ? Math.min(byOrder, 0.99)
          : Math.min(paragraph.page ? 1 : byOrder, paragraph.box.y / pageHeight, 0.99)),
    };
  });
  const group = chatGroupOf(candidates);
  const [noticeDate = null, dateline] = noticeDateOf(candidates, capturedOn, style) ?? [];
  if (group)
    return {
      title: group.span,
      issuer: group.span,
      noticeDate,
      used: new Set([group.paragraph, dateline ?? group.paragraph]),
    };
  const title = best(
    candidates.map((candidate) => [
      candidate,
      titleScore(candidate) > 0
        ? titleScore(candidate) +
          0.7 * echoesOf(candidate, candidates) +
          (confidenceOf(candidate.span) < 0.5 ? -1.5 : 0)
        : 0,
    ]),
  );
  const parts = title ? wholeTitle(title, candidates) : [];
  const issuer = issuerOf(candidates, title?.paragraph) ?? null;
  const isOwnWord = (word: Span): boolean =>
    word.text !== issuer?.text && !findDates(word.text).some(({ year }) => year);
  const words = split(without(join(parts.map(({ span }) => span)), ORNAMENT, ' '), / /).filter(isOwnWord);
  const holdsNoItem = ({ span }: Candidate): boolean => !findDates(span.text).length;
  const nicknames = PERIODICAL.test(title?.span.text ?? '')
    ? candidates.slice(0, 4).filter((each) => each.paragraph.size > 1.6 && !isEventName(each.span.text))
    : [];
  const used = [
    ...[...nicknames, ...parts].filter(holdsNoItem).map(({ paragraph }) => paragraph),
    ...(dateline ? [dateline] : []),
  ];
  return { title: words.length ? join(words) : null, issuer, noticeDate, used: new Set(used) };
}
