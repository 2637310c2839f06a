import { wallClockAt } from '@otayori/core/clock';
import type { CalendarDate } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import type { Allowance } from '@otayori/core/wire/account';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../database/database';
import type { Caller } from '../devices/caller';
import { DEFAULT_TIME_ZONE, todayOf } from '../families/time-zone';
import { Failure } from '../http/failure';
import { adGrants } from '../schema/accounts';
import type { NoticeRow } from '../schema/notices';
import type { Change, MemberChange } from '../sync/family-scope';

type Grant = typeof adGrants.$inferSelect;

const unused = (userId: string): Grant => ({ userId, date: '1970-01-01', freeUsed: 0, adCredits: 0 });

/** The day only moves forwards, so changing the family's time zone back and forth gains nothing. */
const grantOn = (today: CalendarDate, grant: Grant): Grant =>
  today > grant.date ? { ...grant, date: today, freeUsed: 0 } : grant;

/** Adds credits and holds the user's row until `tx` ends, so that two requests cannot spend or earn the same thing. */
export async function holdGrant(tx: Tx, userId: string, credits = 0): Promise<Grant> {
  const [grant = unused(userId)] = await tx
    .insert(adGrants)
    .values({ ...unused(userId), adCredits: credits })
    .onConflictDoUpdate({ target: adGrants.userId, set: { adCredits: sql`${adGrants.adCredits} + ${credits}` } })
    .returning();
  return grant;
}

export async function allowanceOf({ services, userId, family }: Caller): Promise<Allowance | null> {
  const { db, clock, settings } = services;
  const { provider } = settings.ads;
  if (provider === 'off') return null;
  const [grant = unused(userId)] = await db.select().from(adGrants).where(eq(adGrants.userId, userId));
  const { freeUsed, adCredits } = grantOn(wallClockAt(clock.now(), family?.timeZone ?? DEFAULT_TIME_ZONE).date, grant);
  return { freeLeft: LIMITS.freeNoticesPerDay - freeUsed, adCredits, provider };
}

/** Takes a free registration of the day on which the server gets the notice, or else a credit. */
export async function chargeRegistration(change: MemberChange): Promise<NoticeRow['charge']> {
  const { services, db, userId } = change;
  if (services.settings.ads.provider === 'off') return null;
  const { date, freeUsed, adCredits } = grantOn(todayOf(change), await holdGrant(db, userId));
  const free = freeUsed < LIMITS.freeNoticesPerDay;
  if (!free && !adCredits) {
    throw new Failure(
      'AD_REQUIRED',
      `Today’s ${LIMITS.freeNoticesPerDay} free notices are used. Watch an ad to add another.`,
    );
  }
  await db
    .update(adGrants)
    .set(free ? { date, freeUsed: freeUsed + 1 } : { adCredits: adCredits - 1 })
    .where(eq(adGrants.userId, userId));
  return free ? { freeOn: date } : { credit: true };
}

export async function refundRegistration({ db }: Change, { charge, createdBy }: NoticeRow): Promise<void> {
  if (!charge || !createdBy) return;
  if ('credit' in charge) await holdGrant(db, createdBy, 1);
  if ('freeOn' in charge) {
    await db
      .update(adGrants)
      .set({ freeUsed: sql`${adGrants.freeUsed} - 1` })
      .where(and(eq(adGrants.userId, createdBy), eq(adGrants.date, charge.freeOn)));
  }
}
