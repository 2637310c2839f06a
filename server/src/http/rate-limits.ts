import { eq, sql } from 'drizzle-orm';
import { rateLimits } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import type { Services } from '../services';
import { Failure } from './failure';

/** The first three count an address, the rest a user. */
const RATES = {
  signIn: { most: 200, minutes: 1 },
  joinGuess: { most: 30, minutes: 10 },
  recoveryGuess: { most: 30, minutes: 10 },
  deviceLink: { most: 30, minutes: 60 },
  notice: { most: 2000, minutes: 60 },
  upload: { most: 3000, minutes: 60 },
  /** Readings that the ad gate does not count: retries, second readings and samples. */
  freeReading: { most: 200, minutes: 60 },
  adView: { most: 300, minutes: 60 },
  export: { most: 30, minutes: 60 },
} as const;
type Rate = keyof typeof RATES;

/** Counted in the database, so that every process shares the count and a restart does not clear it. */
export async function limitRate({ db, clock, settings }: Services, rate: Rate, who: string): Promise<void> {
  if (!settings.rateLimits) return;
  const { most, minutes } = RATES[rate];
  const now = clock.now();
  const over = sql`${rateLimits.resetsAt} <= ${instantAt(now)}`;
  const resetsAt = instantAt(now + minutes * 60_000);
  const [window] = await db
    .insert(rateLimits)
    .values({ key: `${rate} ${who}`, count: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${over} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${over} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  if (window && window.count > most) {
    const seconds = Math.ceil((Date.parse(window.resetsAt) - now) / 1000);
    throw new Failure('RATE_LIMITED', `Too many tries. Try again in ${seconds} seconds.`, seconds);
  }
}

/** Counts only the guesses that miss. Each is counted first, so that a burst cannot outrun the count. */
export async function limitGuesses<Result>(
  services: Services,
  rate: Rate,
  who: string,
  guess: () => Promise<Result>,
): Promise<Result> {
  await limitRate(services, rate, who);
  const forgive = () =>
    services.db
      .update(rateLimits)
      .set({ count: sql`greatest(0, ${rateLimits.count} - 1)` })
      .where(eq(rateLimits.key, `${rate} ${who}`));
  const result = await guess().catch(async (error: unknown) => {
    if (error instanceof Failure && error.code !== 'CODE_UNKNOWN') await forgive();
    throw error;
  });
  await forgive();
  return result;
}
