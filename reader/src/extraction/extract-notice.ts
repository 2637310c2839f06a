import type { CalendarDate } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { Reading, TextSource } from '@otayori/core/wire/reading';
import { findAudience, firstGradeOffsetOf } from '../language/audience';
import { cleanText } from '../language/clean';
import { dateStyleOf, monthIn, schoolYearIn } from '../language/dates';
import { PERIODICAL, STAMP } from '../language/headings';
import { type Block, paragraphsOf } from '../layout/blocks';
import { layOut } from '../layout/lay-out';
import type { PageText } from '../page';
import { readSchedule } from '../schedule/read-schedule';
import type { Calendar } from './days';
import { readProseDeadlines, readUndatedDeadlines } from './deadlines/deadlines';
import { addFees } from './deadlines/fees';
import { readPaperLists } from './deadlines/paper-lists';
import { readUnclaimedLimits } from './deadlines/unclaimed-limits';
import { addDetails, addParents } from './events/details';
import { readProgramme } from './events/programme';
import { readProseEvents } from './events/prose-events';
import { readUndatedEvents } from './events/undated-events';
import type { Finding, Notice } from './finding';
import { type Header, readHeader } from './header/header';
import { storable } from './items/item-titles';
import { itemsOf } from './items/items';
import { merge } from './items/merge';
import { mendPage } from './mend-page';
import { subjectOf } from './naming';
import { Occasions } from './occasions';
import { calendarLines } from './outline/calendar-lines';
import { type Line, linesOf } from './outline/lines';
import { outlineOf } from './outline/outline';
import { tableLines } from './outline/tables/table-lines';
import { readRows } from './rows/rows';
import { NO_SPAN, printed, without } from './span';
import { readThings } from './things/things';

const WEAKEST_FIRST: TextSource[] = ['tesseract', 'ppocr', 'pdf', 'text'];

function bodyLines(blocks: Block[], header: Header, calendar: Calendar): Line[] {
  const { entries, used, notes } = readSchedule(blocks, calendar);
  const isMenu = /献立|menu/i.test(header.title?.text ?? '');
  return blocks.flatMap((block, at) => {
    if (used.has(block))
      return [
        ...calendarLines(
          entries.filter((entry) => entry.block === block),
          isMenu,
        ),
        ...(notes.get(block) ?? []).flatMap((note) => linesOf(note)),
      ];
    if (block.type === 'table') {
      const lead = blocks.slice(Math.max(0, at - 2), at).map((above) => (above.type === 'paragraph' ? above.text : ''));
      return tableLines(block, lead.join(' ')).filter(({ paragraph }) => !header.used.has(paragraph));
    }
    return block.aside || header.used.has(block) ? [] : linesOf(block);
  });
}

/** Days before the notice was written are reports. An undated notice counts as written at its capture, unless all of it lies before. */
function stillToCome(findings: Finding[], { noticeDate, capturedOn, wholeYear }: Calendar): Finding[] {
  const isFrom =
    (first: CalendarDate) =>
    ({ day }: Finding) =>
      !day || (day.endDate ?? day.date) >= first;
  const isCurrent = findings.some((finding) => finding.day && isFrom(capturedOn)(finding));
  if (wholeYear && !isCurrent) return findings;
  return noticeDate || isCurrent ? findings.filter(isFrom(noticeDate ?? capturedOn)) : findings;
}

function findItems(notice: Notice, calendar: Calendar): Finding[] {
  const dated = merge(
    stillToCome([...readRows(notice), ...readProseEvents(notice), ...readProseDeadlines(notice)], calendar),
  );
  const occasions = new Occasions(dated, notice);
  const programme = readProgramme(notice, occasions);
  addDetails(
    dated,
    {
      ...notice,
      statements: notice.statements.filter((each) => !programme.some(({ statement }) => statement === each)),
    },
    occasions,
  );
  addParents(dated, occasions);
  const undated = [
    ...programme,
    ...readUndatedEvents(notice, occasions),
    ...readUndatedDeadlines(notice, occasions),
    ...readPaperLists(notice, dated, occasions),
    ...readThings(notice, occasions, calendar),
  ];
  const found = [...dated, ...undated];
  const all = merge(stillToCome([...found, ...readUnclaimedLimits(notice, found)], calendar));
  addFees(all, notice);
  return all;
}

/** Reads a notice from the text of its pages. docs/reading.md describes the steps. */
export function extractNotice(pages: PageText[], capturedOn: CalendarDate): Reading {
  const { blocks, fullText, textRuns } = layOut(pages.map(mendPage));
  const text = cleanText(fullText);
  const style = dateStyleOf(text);
  const paragraphs = blocks.flatMap(paragraphsOf).filter(({ aside }) => !aside);
  const header = readHeader(paragraphs, pages[0]?.height ?? 1, capturedOn, style);
  const title = header.title?.text ?? '';
  const isPeriodical = PERIODICAL.test(title) && !/について/.test(title);
  const calendar: Calendar = {
    ...style,
    capturedOn,
    noticeDate: header.noticeDate,
    schoolYear: schoolYearIn(title) ?? schoolYearIn(text.slice(0, 200)),
    wholeYear: /年間/.test(title),
    month: isPeriodical ? monthIn(title) : null,
  };
  const outline = outlineOf(bodyLines(blocks, header, calendar), calendar, title);
  const { sections, rows, statements } = outline;
  const notice = { sections, rows, statements, isPeriodical, subject: isPeriodical ? null : subjectOf(header.title) };
  const issuer = printed(header.issuer ?? NO_SPAN);
  const context = { firstGradeOffset: firstGradeOffsetOf(issuer), today: header.noticeDate ?? capturedOn };
  return {
    title:
      storable(printed(without(header.title ?? NO_SPAN, STAMP)), LIMITS.noticeTitle) ||
      storable(issuer, LIMITS.noticeTitle) ||
      storable(fullText, 20) ||
      capturedOn,
    issuer: storable(issuer, LIMITS.issuer) || null,
    noticeDate: header.noticeDate,
    fullText,
    items: itemsOf(findItems(notice, calendar), context),
    audience: findAudience(header.addressee?.text ?? '', context) ?? findAudience(title, context),
    engine: WEAKEST_FIRST.find((source) => pages.some((page) => page.source === source)) ?? 'text',
    textRuns,
  };
}
