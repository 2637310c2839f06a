import type { CalendarDate } from '@otayori/core/dates';
import { cleanText } from '../language/clean';
import { dateStyleOf, monthIn, schoolYearIn } from '../language/dates';
import { PERIODICAL } from '../language/headings';
import { type Block, paragraphsOf } from '../layout/blocks';
import { type Layout, layOut } from '../layout/lay-out';
import type { PageText } from '../page';
import type { ScheduleEntry } from '../schedule/entry';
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
import { merge } from './items/merge';
import { mendPage } from './mend-page';
import { subjectOf } from './naming';
import { Occasions } from './occasions';
import { calendarLines } from './outline/calendar-lines';
import { type Line, linesOf } from './outline/lines';
import { outlineOf } from './outline/outline';
import { tableLines } from './outline/tables/table-lines';
import { readRows } from './rows/rows';
import { readThings } from './things/things';

/** A notice as the rules read it, before the tagger has its say. */
export interface Draft extends Layout {
  header: Header;
  calendar: Calendar;
  /** All that its calendars hold, lessons and dishes too. */
  entries: ScheduleEntry[];
  notice: Notice;
  findings: Finding[];
}

function bodyLines(blocks: Block[], header: Header, { entries, used, notes }: ReturnType<typeof readSchedule>): Line[] {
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
export function stillToCome(findings: Finding[], { noticeDate, capturedOn, wholeYear }: Calendar): Finding[] {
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
  addParents(dated, dated, occasions);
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

export function draftOf(pages: PageText[], capturedOn: CalendarDate): Draft {
  const layout = layOut(pages.map(mendPage));
  const { blocks, fullText } = layout;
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
  const schedule = readSchedule(blocks, calendar);
  const outline = outlineOf(bodyLines(blocks, header, schedule), calendar, title);
  const { sections, rows, statements } = outline;
  const notice = { sections, rows, statements, isPeriodical, subject: isPeriodical ? null : subjectOf(header.title) };
  return { ...layout, header, calendar, entries: schedule.entries, notice, findings: findItems(notice, calendar) };
}
