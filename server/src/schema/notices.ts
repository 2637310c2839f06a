import type {
  Audience,
  Doubt,
  ItemKind,
  ItemRole,
  Place,
  ReadItem,
  TextRun,
  TextSource,
} from '@otayori/core/wire/reading';
import type { FailureCode, NoticeFile, NoticeStatus, SourceType } from '@otayori/core/wire/rows';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, longText, seq, stamps } from './columns';
import { familyId, tags } from './families';

/** What a later reading knows an item by, whatever members have made of it since. */
export type ReadAs = Pick<ReadItem, 'kind' | 'title' | 'date'>;

export const notices = pgTable(
  'notices',
  {
    id: uuid('id').primaryKey(),
    familyId: familyId(),
    createdBy: uuid('created_by').references(() => users.id, { onDelete: 'set null' }),
    sourceType: text('source_type').$type<SourceType>().notNull(),
    title: text('title').notNull(),
    issuer: text('issuer'),
    noticeDate: date('notice_date'),
    capturedOn: date('captured_on').notNull(),
    status: text('status').$type<NoticeStatus>().notNull(),
    rereading: boolean('rereading').notNull().default(false),
    /** Raised whenever a reading is asked for. A reading of an earlier round is stale, and is not applied. */
    round: integer('round').notNull().default(0),
    /** False until its files have first arrived; only its creator sees it till then. */
    shared: boolean('shared').notNull().default(false),
    fullText: longText('full_text').notNull().default(''),
    pageCount: integer('page_count').notNull(),
    errorCode: text('error_code').$type<FailureCode>(),
    engine: text('engine').$type<TextSource>(),
    audience: jsonb('audience').$type<Audience>(),
    batchId: uuid('batch_id'),
    duplicateOf: uuid('duplicate_of'),
    pinned: boolean('pinned').notNull().default(false),
    childIds: uuid('child_ids').array().notNull().default([]),
    seenBy: uuid('seen_by').array().notNull().default([]),
    /** Read items that were deleted and have since been purged. A later reading leaves them out. */
    dismissed: jsonb('dismissed').$type<ReadAs[]>().notNull().default([]),
    /** What the ad gate took for it, to give back if it is refused: a day's free registration, or a credit. */
    charge: jsonb('charge').$type<{ freeOn: string } | { credit: true } | { refunded: true }>(),
    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
    deletedAt: instant('deleted_at'),
    seq: seq(),
    stamps: stamps(),
  },
  (notice) => [
    index('notices_changes').on(notice.familyId, notice.seq),
    index('notices_recent').on(notice.familyId, notice.createdAt, notice.id),
    index('notices_creator').on(notice.createdBy),
    index('notices_batch').on(notice.batchId).where(sql`${notice.batchId} is not null`),
    index('notices_trash').on(notice.deletedAt).where(sql`${notice.deletedAt} is not null`),
    index('notices_unshared').on(notice.updatedAt).where(sql`not ${notice.shared}`),
    index('notices_reading').on(notice.updatedAt).where(sql`${notice.status} = 'processing' or ${notice.rereading}`),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

const noticeId = () => uuid('notice_id').references(() => notices.id, { onDelete: 'cascade' });

/** The uploaded originals, each at `families/{familyId}/notices/{noticeId}/{index}`. Dropping one leaves a gap. */
export const noticeFiles = pgTable(
  'notice_files',
  {
    noticeId: noticeId().notNull(),
    index: integer('index').notNull(),
    /** New whenever the slot is planned anew, so that an old upload URL or reading cannot land in it. */
    id: uuid('id').notNull().unique(),
    familyId: familyId(),
    mime: text('mime').notNull(),
    /** As announced, which the upload must match. The stored file may be shorter by its location data. */
    bytes: integer('bytes').notNull(),
    state: text('state').$type<NoticeFile['state']>().notNull().default('missing'),
    errorCode: text('error_code').$type<FailureCode>(),
    /** A PDF's pages; 1 for anything else. */
    pageCount: integer('page_count').notNull().default(1),
    /** SHA-256 of the stored file, in hex. */
    sha256: text('sha256'),
  },
  (file) => [
    primaryKey({ columns: [file.noticeId, file.index] }),
    index('notice_files_content').on(file.familyId, file.sha256),
  ],
);
export type FileRow = typeof noticeFiles.$inferSelect;

export const pages = pgTable(
  'pages',
  {
    id: uuid('id').primaryKey(),
    noticeId: noticeId().notNull(),
    index: integer('index').notNull(),
    fileIndex: integer('file_index').notNull(),
    version: integer('version').notNull(),
    storagePath: text('storage_path').notNull(),
    thumbnailPath: text('thumbnail_path').notNull(),
    mime: text('mime').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
  },
  (page) => [index('pages_notice').on(page.noticeId, page.index)],
);
export type PageRow = typeof pages.$inferSelect;

/** Where a notice's text stands on its pages. It is several times the text's size and seldom read, so it lies apart. */
export const textRuns = pgTable('text_runs', {
  noticeId: noticeId().primaryKey(),
  runs: jsonb('runs').$type<TextRun[]>().notNull(),
});

export const noticeTags = pgTable(
  'notice_tags',
  {
    noticeId: noticeId().notNull(),
    tagId: uuid('tag_id')
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  (link) => [primaryKey({ columns: [link.noticeId, link.tagId] }), index('notice_tags_tag').on(link.tagId)],
);

export const items = pgTable(
  'items',
  {
    id: uuid('id').primaryKey(),
    noticeId: noticeId(),
    familyId: familyId(),
    kind: text('kind').$type<ItemKind>().notNull(),
    title: text('title').notNull(),
    date: date('date'),
    endDate: date('end_date'),
    time: text('time'),
    allDay: boolean('all_day').notNull(),
    weekdays: jsonb('weekdays').$type<number[]>().notNull(),
    note: text('note'),
    amountYen: integer('amount_yen'),
    done: boolean('done').notNull(),
    doneBy: uuid('done_by'),
    ticks: jsonb('ticks').$type<Record<string, string>>().notNull(),
    childIds: uuid('child_ids').array(),
    assigneeId: uuid('assignee_id'),
    parentId: uuid('parent_id'),
    role: text('role').$type<ItemRole>(),
    audience: jsonb('audience').$type<Audience>(),
    kept: boolean('kept').notNull(),
    movedFrom: date('moved_from'),
    doubt: jsonb('doubt').$type<Doubt>(),
    place: jsonb('place').$type<Place>(),
    position: integer('position').notNull(),
    source: text('source').$type<'ai' | 'user'>().notNull(),
    readAs: jsonb('read_as').$type<ReadAs>(),
    updatedAt: instant('updated_at').notNull(),
    deletedAt: instant('deleted_at'),
    seq: seq(),
    stamps: stamps(),
  },
  (item) => [
    index('items_changes').on(item.familyId, item.seq),
    index('items_notice').on(item.noticeId),
    index('items_agenda').on(item.familyId, item.date),
    index('items_paperless').on(item.familyId).where(sql`${item.noticeId} is null`),
    index('items_trash').on(item.deletedAt).where(sql`${item.deletedAt} is not null`),
  ],
);
export type ItemRow = typeof items.$inferSelect;

/** The one family push of a stack of sheets. */
export const batchAlerts = pgTable(
  'batch_alerts',
  {
    familyId: familyId(),
    batchId: uuid('batch_id').notNull(),
    confirmedBy: uuid('confirmed_by').notNull(),
    /** Null once it is sent. */
    dueAt: instant('due_at'),
  },
  (alert) => [
    primaryKey({ columns: [alert.familyId, alert.batchId] }),
    index('batch_alerts_due').on(alert.dueAt).where(sql`${alert.dueAt} is not null`),
  ],
);
