import type { Language } from '@otayori/core/wire/account';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, stamps } from './columns';
import { children, families, familyId } from './families';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey(),
    displayName: text('display_name').notNull().default(''),
    familyId: uuid('family_id').references(() => families.id, { onDelete: 'set null' }),
    joinedAt: instant('joined_at'),
    /** The family's cursor at joining, which orders members even within one millisecond. */
    seniority: integer('seniority').notNull().default(0),
    reminderLeadDays: integer('reminder_lead_days').notNull().default(1),
    reminderHour: integer('reminder_hour').notNull().default(20),
    recoveryHash: text('recovery_hash').unique(),
    recoveryCodeSaved: boolean('recovery_code_saved').notNull().default(false),
    createdAt: instant('created_at').notNull(),
    stamps: stamps(),
  },
  (user) => [index('users_family').on(user.familyId)],
);
export type UserRow = typeof users.$inferSelect;

const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const devices = pgTable(
  'devices',
  {
    id: uuid('id').primaryKey(),
    /** Null once revoked. The row stays, so that its credential is refused instead of opening a new account. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    subHash: text('sub_hash').notNull().unique(),
    name: text('name').notNull().default(''),
    language: text('language').$type<Language>().notNull().default('ja'),
    /** Named by each token, and raised at sign-out to end those already issued. */
    session: integer('session').notNull().default(0),
    pushKind: text('push_kind').$type<'web' | 'expo'>(),
    /** A Web Push endpoint or an Expo token. Unique, so that one phone is never told twice. */
    pushToken: text('push_token').unique(),
    pushKeys: jsonb('push_keys').$type<{ p256dh: string; auth: string }>(),
    /** When the server next looks for reminders to send to this web device. */
    remindAt: instant('remind_at'),
    /** What it has been reminded of, for the days still ahead. */
    reminded: text('reminded').array().notNull().default([]),
    createdAt: instant('created_at').notNull(),
    lastSeenAt: instant('last_seen_at').notNull(),
  },
  (device) => [
    index('devices_user').on(device.userId),
    index('devices_remind_at').on(device.remindAt).where(sql`${device.remindAt} is not null`),
  ],
);
export type DeviceRow = typeof devices.$inferSelect;

export const deviceLinks = pgTable(
  'device_links',
  {
    codeHash: text('code_hash').primaryKey(),
    userId: userId(),
    expiresAt: instant('expires_at').notNull(),
    /** The hashed credential that used it, which alone may repeat the call. */
    usedBy: text('used_by'),
  },
  (link) => [index('device_links_user').on(link.userId)],
);

export const adGrants = pgTable('ad_grants', {
  userId: userId().primaryKey(),
  /** The day that `freeUsed` counts. Credits last from day to day. */
  date: date('date').notNull(),
  freeUsed: integer('free_used').notNull().default(0),
  adCredits: integer('ad_credits').notNull().default(0),
});

export const adViews = pgTable(
  'ad_views',
  {
    id: uuid('id').primaryKey(),
    userId: userId(),
    provider: text('provider').$type<'sponsor' | 'admob'>().notNull(),
    startedAt: instant('started_at').notNull(),
    grantedAt: instant('granted_at'),
  },
  (view) => [index('ad_views_user').on(view.userId), index('ad_views_started').on(view.startedAt)],
);

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    id: uuid('id').primaryKey(),
    familyId: familyId(),
    userId: userId(),
    childId: uuid('child_id').references(() => children.id, { onDelete: 'cascade' }),
    language: text('language').$type<Language>().notNull(),
    /** Stored rather than signed, so that a subscribed calendar survives new server secrets. */
    secret: text('secret').notNull().unique(),
    createdAt: instant('created_at').notNull(),
  },
  (feed) => [
    index('calendar_feeds_family').on(feed.familyId),
    index('calendar_feeds_user').on(feed.userId),
    index('calendar_feeds_child').on(feed.childId),
  ],
);

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  resetsAt: instant('resets_at').notNull(),
});
