import { LIMITS } from '@otayori/core/limits';
import { ItemKind, ItemRole } from '@otayori/core/wire/reading';
import { text } from '@otayori/core/wire/values';
import * as z from 'zod';

/** The model is never asked for a year: the page or the year rule gives it. */
const MonthAndDay = z.object({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) });
export type MonthAndDay = z.infer<typeof MonthAndDay>;

/** `quote` comes first, so that the model has copied its evidence before it concludes from it. */
const AnsweredItem = z.object({
  quote: text(0, 200),
  kind: ItemKind,
  title: text(1, LIMITS.itemTitle),
  date: MonthAndDay.nullable(),
  lastDay: MonthAndDay.nullable(),
  time: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }).nullable(),
  note: text(0, 200).nullable(),
  amountYen: z.int().min(0).max(LIMITS.amountYen).nullable(),
  forWhom: text(0, 40).nullable(),
  eventTitle: text(0, LIMITS.itemTitle).nullable(),
  role: ItemRole.nullable(),
});
export type AnsweredItem = z.infer<typeof AnsweredItem>;

export const Answer = z.object({
  title: text(1, LIMITS.noticeTitle),
  issuer: text(0, LIMITS.issuer).nullable(),
  noticeDate: MonthAndDay.nullable(),
  items: z.array(AnsweredItem).max(LIMITS.itemsPerNotice),
});
export type Answer = z.infer<typeof Answer>;
