import { cleanText } from '../language/clean';
import { weekdayIn } from '../language/weekdays';
import type { DateContext } from '../language/years';
import type { Block, Paragraph } from '../layout/blocks';
import { paragraphBetween } from '../layout/place';
import { daysFrom, type ScheduleEntry } from './entry';
import { commonest } from './fields';
import { captionOf, dateOf, startingMonth, withMonths } from './months';

/** 2 水 きゅうしょく, and the same once OCR has dropped the spaces. */
const DAY_AND_WEEKDAY =
  /^(\d{1,2}) ?([月火水木金土日])(?!曜|[の号分](?:予定|行事|よてい|$)|(?<=\d月)$| ?[(\d]{1,2}[日)月火水木金土]) ?/;
/** A line that adds to the entry above. */
const DETAIL = /^[(※]|^(?:午[前後]|ご[ぜご]ん?)? ?\d{1,2} ?[:時じ]/;
const FEWEST_DAYS = 4;

interface ListedDay {
  day: number;
  weekday: number;
  blocks: Paragraph[];
  paragraphs: Paragraph[];
}

function daysFromBlock(blocks: Block[], start: number): ListedDay[] {
  const days: ListedDay[] = [];
  for (let index = start, block = blocks[index]; block?.type === 'paragraph'; block = blocks[++index]) {
    const text = cleanText(block.text);
    const [mark, day, name = ''] = DAY_AND_WEEKDAY.exec(text) ?? [];
    const last = days.at(-1);
    if (mark) {
      const paragraphs = mark.length < text.length ? [paragraphBetween(block, mark.length)] : [];
      days.push({ day: Number(day), weekday: weekdayIn(name) ?? 0, blocks: [block], paragraphs });
    } else if (last && (block.hanging || DETAIL.test(text)) && !text.includes('。')) {
      last.blocks.push(block);
      last.paragraphs.push(block);
    } else break;
  }
  return days;
}

/** Lines that begin with a bare day and its weekday. That the weekdays keep step with the days tells them from 4月 and 3日. */
export function readDayList(
  blocks: Block[],
  start: number,
  context: DateContext,
): { entries: ScheduleEntry[]; used: Block[] } | null {
  const days = daysFromBlock(blocks, start);
  const inStep = commonest(days.map(({ day, weekday }) => (day - weekday + 7) % 7))?.count ?? 0;
  if (days.length < FEWEST_DAYS || inStep < 0.5 * days.length || new Set(days.map(({ weekday }) => weekday)).size < 2)
    return null;
  const marks = days.map(({ day, weekday }) => ({ mark: { day, weekday }, stated: null }));
  const month = startingMonth(captionOf(blocks, start).month, (each) => withMonths(marks, each), context);
  const entries = withMonths(marks, month).flatMap((written, index) => {
    const [date, { paragraphs = [], blocks: [block] = [] } = {}] = [dateOf(written, context), days[index]];
    return date && block && paragraphs.length > 0
      ? [{ ...daysFrom(date, written), paragraphs, headings: [], block }]
      : [];
  });
  return { entries, used: days.flatMap((day) => day.blocks) };
}
