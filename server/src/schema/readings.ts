import type { FailureCode } from '@otayori/core/wire/rows';
import { boolean, integer, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { notices } from './notices';

/** One uploaded page (a picture, or a page of a PDF) on its way through the reader. Its id names the files made from it. */
export const pageReadings = pgTable(
  'page_readings',
  {
    id: uuid('id').primaryKey(),
    noticeId: uuid('notice_id')
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    fileId: uuid('file_id').notNull(),
    pageIndex: integer('page_index').notNull(),
    /** The notice's round when it was queued, or when its failure was reported. */
    round: integer('round').notNull(),
    /** The sizes of its clean pages, once it is read. */
    sizes: jsonb('sizes').$type<{ width: number; height: number }[]>(),
    failure: jsonb('failure').$type<{ code: FailureCode; fileAtFault: boolean }>(),
    /** The notice has failed on it, so the next round reads it again. */
    reported: boolean('reported').notNull().default(false),
  },
  (page) => [unique('page_readings_page').on(page.noticeId, page.fileId, page.pageIndex)],
);
export type PageReadingRow = typeof pageReadings.$inferSelect;
