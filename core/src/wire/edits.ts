import * as z from 'zod';
import { LIMITS } from '../limits';
import { ItemKind, ItemRole } from './reading';
import { SourceType } from './rows';
import { Colour, Day, Id, Instant, Time, text } from './values';

// What a member may write. Forms and routes validate with these same schemas.

/** Both on the device's clock. Every patch and every creation may carry them. */
export const EditTimes = z.object({ editedAt: Instant.optional(), sentAt: Instant.optional() });
export type EditTimes = z.infer<typeof EditTimes>;

const MOST_SWITCHES = 250;

/** Members of a set to turn on or off. Each merges alone, so two parents' tags or ticks add up. */
function switches(key: z.ZodString | z.ZodUUID) {
  return z.record(key, z.boolean()).refine((record) => Object.keys(record).length <= MOST_SWITCHES, 'Too many entries');
}

const NoticeFields = z.object({
  title: text(1, LIMITS.noticeTitle),
  issuer: text(0, LIMITS.issuer).nullable(),
  noticeDate: Day.nullable(),
  pinned: z.boolean(),
  /** Null says that it is no duplicate after all. */
  duplicateOf: z.null(),
  tags: switches(Id),
  children: switches(Id),
});
export const NoticePatch = NoticeFields.partial();
export type NoticePatch = z.infer<typeof NoticePatch>;

export const PlannedFile = z.object({ mime: text(1, 100), bytes: z.int().min(0) });
export type PlannedFile = z.infer<typeof PlannedFile>;

export const NewNotice = z.object({
  id: Id,
  sourceType: SourceType,
  capturedOn: Day.optional(),
  batchId: Id.optional(),
  files: z.array(PlannedFile).min(1).max(LIMITS.photoPages),
});
export type NewNotice = z.infer<typeof NewNotice>;

const ItemFields = z.object({
  kind: ItemKind,
  title: text(1, LIMITS.itemTitle),
  date: Day.nullable(),
  endDate: Day.nullable(),
  time: Time.nullable(),
  allDay: z.boolean(),
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  note: text(0, LIMITS.itemNote).nullable(),
  amountYen: z.int().min(0).max(LIMITS.amountYen).nullable(),
  done: z.boolean(),
  ticks: switches(
    z
      .string()
      .regex(/^([0-9a-f-]{36})?(@\d{4}-\d{2}-\d{2})?$/)
      .min(1),
  ),
  childIds: z.array(Id).max(LIMITS.children).nullable(),
  assigneeId: Id.nullable(),
  parentId: Id.nullable(),
  role: ItemRole.nullable(),
  kept: z.boolean(),
  /** Null settles the doubt. */
  doubt: z.null(),
  /** Null settles the offer to move an earlier notice's item. */
  movedFrom: z.null(),
});
export const ItemPatch = ItemFields.partial();
export type ItemPatch = z.infer<typeof ItemPatch>;

export const NewItem = ItemPatch.required({ kind: true, title: true }).extend({ id: Id, noticeId: Id.nullish() });
export type NewItem = z.infer<typeof NewItem>;

export const TagFields = z.object({ name: text(1, LIMITS.tagName), color: Colour });
export const TagPatch = TagFields.partial();
export type TagPatch = z.infer<typeof TagPatch>;
export const NewTag = TagFields.extend({ id: Id });
export type NewTag = z.infer<typeof NewTag>;

export const ChildFields = z.object({
  name: text(1, LIMITS.childName),
  color: Colour,
  schoolYear: z.int().min(2000).max(2199),
  grade: z.int().min(-6).max(12).nullable(),
  classNames: z.array(text(1, LIMITS.childName)).max(7),
  places: z.array(text(1, LIMITS.issuer)).max(LIMITS.placesPerChild),
});
export const ChildPatch = ChildFields.partial();
export type ChildPatch = z.infer<typeof ChildPatch>;
export const NewChild = ChildFields.extend({ id: Id });
export type NewChild = z.infer<typeof NewChild>;

export const FamilyName = text(1, LIMITS.familyName);
export const DisplayName = text(1, LIMITS.displayName);
