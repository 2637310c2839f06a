import { randomUUID } from 'node:crypto';
import type { Allowance } from '@otayori/core/wire/account';
import { and, eq, isNull } from 'drizzle-orm';
import type { AdView } from '../contract/account';
import type { Caller } from '../devices/caller';
import { Failure, found } from '../http/failure';
import { adViews } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import type { Services } from '../services';
import { allowanceOf, holdGrant } from './allowance';

const SPONSOR_SECONDS = 5;

const gateIsOff = (): Failure => new Failure('WRONG_STATE', 'This server shows no ads: notices can be added freely.');

/** A new sponsor card ends the user's unfinished one, so five seconds earn one credit however many are opened. */
export async function startView({ services, userId }: Caller): Promise<AdView> {
  const { provider, sponsorText, sponsorUrl, admobUnitIds } = services.settings.ads;
  if (provider === 'off') throw gateIsOff();
  const id = randomUUID();
  await services.db.transaction(async (tx) => {
    await holdGrant(tx, userId);
    await tx
      .delete(adViews)
      .where(and(eq(adViews.userId, userId), eq(adViews.provider, 'sponsor'), isNull(adViews.grantedAt)));
    await tx.insert(adViews).values({ id, userId, provider, startedAt: instantAt(services.clock.now()) });
  });
  if (provider === 'sponsor') return { id, provider, seconds: SPONSOR_SECONDS, text: sponsorText, url: sponsorUrl };
  const adUnitIds = { android: admobUnitIds.android ?? undefined, ios: admobUnitIds.ios ?? undefined };
  return { id, provider, seconds: 0, text: null, url: null, adUnitIds };
}

/** A view earns one credit, however often it is reported. */
export async function rewardView({ db, clock }: Services, id: string, provider: AdView['provider']): Promise<void> {
  const unrewarded = and(eq(adViews.id, id), eq(adViews.provider, provider), isNull(adViews.grantedAt));
  await db.transaction(async (tx) => {
    const [view] = await tx.select().from(adViews).where(unrewarded);
    if (!view) return;
    await holdGrant(tx, view.userId);
    const rewarded = await tx
      .update(adViews)
      .set({ grantedAt: instantAt(clock.now()) })
      .where(unrewarded)
      .returning();
    if (rewarded.length) await holdGrant(tx, view.userId, 1);
  });
}

/** The server times its own sponsor card. An AdMob view is rewarded by AdMob's callback alone. */
export async function completeView(caller: Caller, id: string): Promise<Allowance> {
  const { services, userId } = caller;
  const [row] = await services.db
    .select()
    .from(adViews)
    .where(and(eq(adViews.id, id), eq(adViews.userId, userId)));
  const { provider, startedAt, grantedAt } = found(row, 'ad view');
  if (!grantedAt) {
    if (provider !== 'sponsor' || services.clock.now() < Date.parse(startedAt) + SPONSOR_SECONDS * 1000) {
      throw new Failure('AD_NOT_FINISHED', 'The ad has not been watched to its end yet.');
    }
    await rewardView(services, id, 'sponsor');
  }
  const allowance = await allowanceOf(caller);
  if (!allowance) throw gateIsOff();
  return allowance;
}
