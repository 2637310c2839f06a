import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, seq, stamps } from './columns';

export const families = pgTable('families', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  ownerId: uuid('owner_id').notNull(),
  inviteCode: text('invite_code').notNull().unique(),
  inviteExpiresAt: instant('invite_expires_at').notNull(),
  timeZone: text('time_zone').notNull(),
  createdAt: instant('created_at').notNull(),
  /** Raised under this row's lock by every change, so changes commit in its order. */
  cursor: bigint('cursor', { mode: 'number' }).notNull().default(1),
  /** The cursor when the family itself or its members last changed. */
  seq: seq(),
  /** Tombstones up to here are purged, so an older cursor cannot catch up. */
  purgedSeq: bigint('purged_seq', { mode: 'number' }).notNull().default(0),
  /** Part of every cursor. A restore draws a new one, since the counter then repeats itself. */
  epoch: uuid('epoch').notNull().defaultRandom(),
  stamps: stamps(),
});
export type FamilyRow = typeof families.$inferSelect;

export const familyId = () =>
  uuid('family_id')
    .notNull()
    .references(() => families.id, { onDelete: 'cascade' });

export const tags = pgTable(
  'tags',
  {
    id: uuid('id').primaryKey(),
    familyId: familyId(),
    name: text('name').notNull(),
    /** The name without regard to case or width. */
    nameKey: text('name_key').notNull(),
    color: text('color').notNull(),
    mergedInto: uuid('merged_into'),
    deletedAt: instant('deleted_at'),
    seq: seq(),
    stamps: stamps(),
  },
  (tag) => [
    index('tags_changes').on(tag.familyId, tag.seq),
    uniqueIndex('tags_name').on(tag.familyId, tag.nameKey).where(sql`${tag.deletedAt} is null`),
    index('tags_trash').on(tag.deletedAt).where(sql`${tag.deletedAt} is not null`),
  ],
);
export type TagRow = typeof tags.$inferSelect;

export const children = pgTable(
  'children',
  {
    id: uuid('id').primaryKey(),
    familyId: familyId(),
    name: text('name').notNull(),
    color: text('color').notNull(),
    schoolYear: integer('school_year').notNull(),
    grade: integer('grade'),
    classNames: text('class_names').array().notNull(),
    places: text('places').array().notNull(),
    createdAt: instant('created_at').notNull(),
    deletedAt: instant('deleted_at'),
    seq: seq(),
    stamps: stamps(),
  },
  (child) => [
    index('children_changes').on(child.familyId, child.seq),
    index('children_trash').on(child.deletedAt).where(sql`${child.deletedAt} is not null`),
  ],
);
export type ChildRow = typeof children.$inferSelect;

/** The tombstone of a row that was removed outright. */
export const goneRows = pgTable(
  'gone_rows',
  { familyId: familyId(), id: uuid('id').notNull(), deletedAt: instant('deleted_at').notNull(), seq: seq() },
  (gone) => [
    primaryKey({ columns: [gone.familyId, gone.id] }),
    index('gone_rows_changes').on(gone.familyId, gone.seq),
    index('gone_rows_trash').on(gone.deletedAt),
  ],
);
