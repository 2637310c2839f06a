import * as z from 'zod';
import { Day, Time } from './values';

/** In pixels of the clean page. */
export const Box = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Box = z.infer<typeof Box>;

/** A place on the paper. `page` counts the notice's clean pages from 0; a tall screenshot has several. */
export const Place = z.object({ page: z.int().min(0), box: Box });
export type Place = z.infer<typeof Place>;

export const ItemKind = z.enum(['event', 'bring', 'submit']);
export type ItemKind = z.infer<typeof ItemKind>;

/** What sets an entry apart from an ordinary one. A thing to bring on a rain date has that role too. */
export const ItemRole = z.enum(['rainDate', 'routine', 'closure', 'earlyDismissal']);
export type ItemRole = z.infer<typeof ItemRole>;

/** Whom an item is for. A child who fits any grade or any class is meant. */
export const Audience = z.object({
  /** 0歳児 is -5, 年少 -2, 年長 0, 小1 to 小6 are 1 to 6, 中1 is 7, 高3 is 12. */
  grades: z.array(z.int()),
  /** Named nursery classes, such as ひよこ組. */
  classes: z.array(z.string()),
  /** The school year in which the grades hold (新1年生 in March is April's); null means that of the item's date. */
  schoolYear: z.int().nullable(),
});
export type Audience = z.infer<typeof Audience>;

export const DoubtReason = z.enum([
  'weekdayMismatch',
  'unclearText',
  'guessedDate',
  'noDate',
  'maybeNotAnItem',
  'notInText',
]);
export type DoubtReason = z.infer<typeof DoubtReason>;

/** `dates` are the other days that the paper may mean, offered as one-tap answers. */
export const Doubt = z.object({ reason: DoubtReason, dates: z.array(Day) });
export type Doubt = z.infer<typeof Doubt>;

export const ReadItem = z.object({
  kind: ItemKind,
  title: z.string(),
  date: Day.nullable(),
  endDate: Day.nullable(),
  time: Time.nullable(),
  note: z.string().nullable(),
  amountYen: z.int().nullable(),
  /** Index in `items` of the event that a thing, a deadline or a rain date belongs to. */
  parent: z.int().nullable(),
  role: ItemRole.nullable(),
  audience: Audience.nullable(),
  /** The earlier date, where the notice says that it changed. */
  movedFrom: Day.nullable(),
  doubt: Doubt.nullable(),
  place: Place.nullable(),
});
export type ReadItem = z.infer<typeof ReadItem>;

/**
 * A stretch of `fullText` that stands on one printed line. UTF-16 unit `start + i` lies between `edges[i]` and
 * `edges[i + 1]`: x coordinates, or y coordinates in vertical text.
 */
export const TextRun = Place.extend({ start: z.int(), vertical: z.boolean(), edges: z.array(z.int()) });
export type TextRun = z.infer<typeof TextRun>;

export const OcrEngine = z.enum(['ppocr', 'tesseract']);
export type OcrEngine = z.infer<typeof OcrEngine>;

/** Where a page's characters came from: an OCR engine, a PDF's text layer, or pasted text. */
export const TextSource = z.enum([...OcrEngine.options, 'pdf', 'text']);
export type TextSource = z.infer<typeof TextSource>;

export const Reading = z.object({
  title: z.string(),
  issuer: z.string().nullable(),
  noticeDate: Day.nullable(),
  fullText: z.string(),
  items: z.array(ReadItem),
  /** Whom the whole notice addresses (3年生 学年だより), if it says. */
  audience: Audience.nullable(),
  /** The weakest source among the pages. */
  engine: TextSource,
  textRuns: z.array(TextRun),
});
export type Reading = z.infer<typeof Reading>;
