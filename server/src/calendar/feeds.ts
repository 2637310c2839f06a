import { randomBytes, randomUUID } from 'node:crypto';
import { calendarOf } from '@otayori/core/agenda/calendar';
import type { Language } from '@otayori/core/wire/account';
import { eq } from 'drizzle-orm';
import { liveChildren } from '../children/children';
import type { CalendarFeed } from '../contract/family';
import type { Membership } from '../devices/caller';
import { found } from '../http/failure';
import { datedEntries } from '../items/entries';
import { calendarFeeds } from '../schema/accounts';
import { children, families } from '../schema/families';
import type { Services } from '../services';
import { type MemberChange, owned } from '../sync/family-scope';

type FeedRow = typeof calendarFeeds.$inferSelect;

function addressed(
  { settings }: Services,
  { id, childId, secret }: Pick<FeedRow, 'id' | 'childId' | 'secret'>,
): CalendarFeed {
  return { id, childId, url: `${settings.publicUrl ?? ''}/api/calendars/${secret}/otayori.ics` };
}

/** Feeds are a member's own, so that removing the member ends exactly theirs. */
export async function feedsOf(
  member: Pick<Membership, 'services' | 'db' | 'familyId' | 'userId'>,
): Promise<CalendarFeed[]> {
  const rows = await member.db
    .select()
    .from(calendarFeeds)
    .where(owned(member, calendarFeeds, eq(calendarFeeds.userId, member.userId)))
    .orderBy(calendarFeeds.createdAt);
  return rows.map((feed) => addressed(member.services, feed));
}

/** A member has one address for the family and one for each child. Asking again gives the same one. */
export async function openFeed(
  change: MemberChange,
  childId: string | null,
  language: Language,
): Promise<CalendarFeed> {
  const { services, db, familyId, userId, at } = change;
  if (childId)
    found(
      (await liveChildren(change)).find(({ id }) => id === childId),
      'child',
    );
  const existing = (await feedsOf(change)).find((feed) => feed.childId === childId);
  if (existing) {
    await db.update(calendarFeeds).set({ language }).where(eq(calendarFeeds.id, existing.id));
    return existing;
  }
  const feed = {
    id: randomUUID(),
    familyId,
    userId,
    childId,
    language,
    secret: randomBytes(24).toString('base64url'),
    createdAt: at,
  };
  await db.insert(calendarFeeds).values(feed);
  return addressed(services, feed);
}

export async function revokeFeed(member: Membership, id: string): Promise<void> {
  const own = owned(member, calendarFeeds, eq(calendarFeeds.userId, member.userId), eq(calendarFeeds.id, id));
  found((await member.db.delete(calendarFeeds).where(own).returning())[0], 'calendar feed');
}

/** A child's feed holds what is theirs, and what is nobody's in particular. */
export async function feedCalendar({ db }: Services, secret: string): Promise<string> {
  const [row] = await db
    .select({ feed: calendarFeeds, family: families, childName: children.name })
    .from(calendarFeeds)
    .innerJoin(families, eq(families.id, calendarFeeds.familyId))
    .leftJoin(children, eq(children.id, calendarFeeds.childId))
    .where(eq(calendarFeeds.secret, secret));
  const { feed, family, childName } = found(row, 'calendar feed');
  const entries = await datedEntries({ db, familyId: family.id, userId: null });
  return calendarOf(
    entries.filter(({ child }) => !feed.childId || !child || child.id === feed.childId),
    { name: childName ?? family.name, timeZone: family.timeZone, language: feed.language },
  );
}
