import * as z from 'zod';
import { Audience, Doubt, ItemKind, ItemRole, Place, TextSource } from './reading';
import { Colour, Day, Id, Instant, Time } from './values';

// The rows that a family shares. Every device holds a replica of them, so none holds a secret of one member or a signed URL.

export const Family = z.object({
  id: Id,
  name: z.string(),
  ownerId: Id,
  inviteCode: z.string(),
  inviteExpiresAt: Instant,
  timeZone: z.string(),
  createdAt: Instant,
});
export type Family = z.infer<typeof Family>;

export const Member = z.object({ id: Id, displayName: z.string(), joinedAt: Instant });
export type Member = z.infer<typeof Member>;

export const SourceType = z.enum(['photo', 'screenshot', 'pdf', 'text']);
export type SourceType = z.infer<typeof SourceType>;

export const NoticeStatus = z.enum(['uploading', 'processing', 'ready', 'confirmed', 'failed']);
export type NoticeStatus = z.infer<typeof NoticeStatus>;

/** Why a notice failed, or why one of its files was refused. */
export const FailureCode = z.enum([
  'UPLOAD',
  'TIMEOUT',
  'READING',
  'NO_TEXT',
  'FILE_TOO_LARGE',
  'TOO_MANY_PAGES',
  'PDF_PASSWORD',
  'FILE_UNREADABLE',
]);
export type FailureCode = z.infer<typeof FailureCode>;

/** An uploaded original. */
export const NoticeFile = z.object({
  index: z.int(),
  mime: z.string(),
  bytes: z.int(),
  state: z.enum(['missing', 'stored', 'refused']),
  errorCode: FailureCode.nullable(),
});
export type NoticeFile = z.infer<typeof NoticeFile>;

/** A clean page. `version` rises when its picture changes, so `id` and `version` name an image for ever. */
export const Page = z.object({
  id: Id,
  index: z.int(),
  fileIndex: z.int(),
  version: z.int(),
  mime: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Page = z.infer<typeof Page>;

export const Notice = z.object({
  id: Id,
  familyId: Id,
  /** Null once that account is deleted. */
  createdBy: Id.nullable(),
  sourceType: SourceType,
  title: z.string(),
  issuer: z.string().nullable(),
  noticeDate: Day.nullable(),
  capturedOn: Day,
  status: NoticeStatus,
  /** A second reading is under way, or `errorCode` says why it failed; `status` and the items stay meanwhile. */
  rereading: z.boolean(),
  fullText: z.string(),
  pageCount: z.int(),
  errorCode: FailureCode.nullable(),
  engine: TextSource.nullable(),
  audience: Audience.nullable(),
  /** Sheets added in one go share a batch, and one family push. */
  batchId: Id.nullable(),
  duplicateOf: Id.nullable(),
  pinned: z.boolean(),
  tagIds: z.array(Id),
  childIds: z.array(Id),
  seenBy: z.array(Id),
  files: z.array(NoticeFile),
  pages: z.array(Page),
  createdAt: Instant,
  updatedAt: Instant,
  deletedAt: Instant.nullable(),
});
export type Notice = z.infer<typeof Notice>;

export const ActionItem = z.object({
  id: Id,
  /** Null for an item that has no paper. */
  noticeId: Id.nullable(),
  familyId: Id,
  kind: ItemKind,
  title: z.string(),
  date: Day.nullable(),
  endDate: Day.nullable(),
  time: Time.nullable(),
  allDay: z.boolean(),
  /** The days of the week (0 is Sunday) on which a weekly thing is needed; empty for any other item. */
  weekdays: z.array(z.int().min(0).max(6)),
  note: z.string().nullable(),
  amountYen: z.int().nullable(),
  done: z.boolean(),
  doneBy: Id.nullable(),
  /** Who ticked it for one child or one week: see `tickKey`. */
  ticks: z.record(z.string(), Id),
  /** Null follows the notice: see `childrenOf`. */
  childIds: z.array(Id).nullable(),
  assigneeId: Id.nullable(),
  parentId: Id.nullable(),
  role: ItemRole.nullable(),
  audience: Audience.nullable(),
  /** A parent took it back from the folded rows. */
  kept: z.boolean(),
  movedFrom: Day.nullable(),
  doubt: Doubt.nullable(),
  place: Place.nullable(),
  /** Its order on the paper. */
  position: z.int(),
  source: z.enum(['ai', 'user']),
  updatedAt: Instant,
  deletedAt: Instant.nullable(),
});
export type ActionItem = z.infer<typeof ActionItem>;

export const Tag = z.object({
  id: Id,
  familyId: Id,
  name: z.string(),
  color: Colour,
  /** Set on the tombstone of a tag that was created under a name already taken. */
  mergedInto: Id.nullable(),
  deletedAt: Instant.nullable(),
});
export type Tag = z.infer<typeof Tag>;

export const Child = z.object({
  id: Id,
  familyId: Id,
  name: z.string(),
  color: Colour,
  /** The school year in which `grade` and the first of `classNames` hold; both advance each April. */
  schoolYear: z.int(),
  /** On the scale of `Audience`. */
  grade: z.int().nullable(),
  /** That year's nursery class, then those of the following years, as far as they are known. */
  classNames: z.array(z.string()),
  /** Schools and lessons, matched against a notice's issuer. */
  places: z.array(z.string()),
  createdAt: Instant,
  deletedAt: Instant.nullable(),
});
export type Child = z.infer<typeof Child>;

/** The answer of `GET /notices?since=`. Deleted rows come with `deletedAt` set. */
export const Changes = z.object({
  /** Opaque. */
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was absent or no longer holds: drop the replica before applying this page. */
  reset: z.boolean(),
  /** These two come whole whenever either changed. */
  family: Family.optional(),
  members: z.array(Member).optional(),
  notices: z.array(Notice),
  items: z.array(ActionItem),
  tags: z.array(Tag),
  children: z.array(Child),
  /** Ids of rows that left no row behind, such as a notice whose only file was refused. */
  gone: z.array(Id),
});
export type Changes = z.infer<typeof Changes>;
