import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { CalendarDate } from '@otayori/core/dates';
import type { ItemKind } from '@otayori/core/wire/reading';

/** Words of a notice that are an item's name, or a part of its header. docs/training.md gives the notation. */
export interface Mark {
  kind: ItemKind | 'title' | 'issuer' | 'dateline';
  words: string;
  /** As MM-DD. Empty where the notice gives no day. */
  days: string[];
  time: string | null;
  isOptional: boolean;
  /** The item is marked elsewhere too. */
  isRepeat: boolean;
}

export interface MarkedNotice {
  /** A hash of the source, so that what is derived from it can be cached. */
  id: string;
  layout: string;
  capturedOn: CalendarDate;
  /** The source, with each mark's words in a link whose address lists the marks that cover them. */
  body: string;
  marks: Mark[];
}

export const MARK_ADDRESS = 'https://marks.invalid/';

const KINDS: Record<string, Mark['kind']> = {
  e: 'event',
  b: 'bring',
  s: 'submit',
  title: 'title',
  from: 'issuer',
  on: 'dateline',
};
const DAYS = '(?:\\d{1,2}/\\d{1,2}(?:,\\d{1,2}/\\d{1,2})*|-)';
const OPENING = `\\{(?:(?<item>[ebs])(?<flags>[?=]*) (?:(?<days>${DAYS}) )?(?:(?<time>\\d{1,2}:\\d\\d) (?!\\}))?|(?<part>title|from) |(?<dateline>on) [\\d-]{10} )`;
const PIECE = new RegExp(`${OPENING}|(?<closing>\\})|(?<words>[^{}]+)|\\{`, 'g');

const padded = (figures: string, separator: string): string =>
  figures
    .split(/\D/)
    .map((part) => part.padStart(2, '0'))
    .join(separator);

function markedOf(source: string): Pick<MarkedNotice, 'body' | 'marks'> {
  const marks: Mark[] = [];
  const open: Mark[] = [];
  let body = '';
  for (const piece of source.matchAll(PIECE)) {
    const { item, flags = '', days, time, part, dateline, closing, words } = piece.groups ?? {};
    const kind = KINDS[item ?? part ?? dateline ?? ''];
    if (kind) {
      const written = days?.split(',').flatMap((day) => (day === '-' ? [] : [padded(day, '-')]));
      const mark = {
        kind,
        words: '',
        days: written ?? (item ? (marks.at(-1)?.days ?? []) : []),
        time: time ? padded(time, ':') : null,
        isOptional: flags.includes('?'),
        isRepeat: flags.includes('='),
      };
      marks.push(mark);
      open.push(mark);
    } else if (words && !(open.length && words.includes('\n'))) {
      for (const mark of open) mark.words += words;
      const address = MARK_ADDRESS + open.map((mark) => marks.indexOf(mark)).join(',');
      body += open.length ? `<a href="${address}">${words}</a>` : words;
    } else if (!closing || !open.pop()) {
      throw new Error(`A mark is broken near: ${source.slice(Math.max(0, piece.index - 30), piece.index + 30)}`);
    }
  }
  return { body, marks };
}

export function noticeOf(source: string): MarkedNotice {
  const [, layout, capturedOn, text] = /^(\w+) (\d{4}-\d\d-\d\d) *\n(.*)$/s.exec(source) ?? [];
  if (!layout || !capturedOn || !text) throw new Error(`A notice lacks its layout and day: ${source.slice(0, 40)}`);
  const id = createHash('sha1').update(source.trim()).digest('hex').slice(0, 12);
  return { id, layout, capturedOn, ...markedOf(text.trim()) };
}

export function sourcesIn(file: string): string[] {
  return readFileSync(file, 'utf8').split(/^=== /m).slice(1);
}
