import { FALLBACK_TIME, planReminders } from '@otayori/core/agenda/reminders';
import { instantOf, wallClockAt } from '@otayori/core/clock';
import { addDays, wallTime } from '@otayori/core/dates';
import { and, between, eq, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { datedEntries } from '../items/entries';
import { type DeviceRow, devices, type UserRow, users } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import { families } from '../schema/families';
import { items } from '../schema/notices';
import type { Services } from '../services';
import { tellDevice } from './tell-device';

// A browser cannot schedule a notification, so the server keeps its web devices' reminders. Phones keep their own.

/** A reminder that the server slept through for longer is left to the morning's fallback. */
const LATE_MS = 59 * 60_000;
const DEVICES_PER_ROUND = 500;
const AT_ONCE = 32;

interface Due {
  device: DeviceRow;
  user: UserRow | null;
  family: { id: string; timeZone: string } | null;
}

/** Reminders fall only on the user's hour and on the morning's fallback. */
function nextMoment(now: number, timeZone: string, reminderHour: number): number {
  const today = wallClockAt(now, timeZone).date;
  const moments = [today, addDays(today, 1)].flatMap((date) =>
    [wallTime(reminderHour), FALLBACK_TIME].map((time) => instantOf({ date, time }, timeZone)),
  );
  return Math.min(...moments.filter((moment) => moment > now));
}

async function remind(services: Services, { device, user, family }: Due, now: number): Promise<void> {
  const { db } = services;
  const dueAt = device.remindAt ?? instantAt(now);
  // Only the process that moves `remindAt` on may send, so a reminder goes once across processes and restarts.
  const claim = async (fields: Partial<DeviceRow>): Promise<boolean> => {
    const claimed = await db
      .update(devices)
      .set(fields)
      .where(and(eq(devices.id, device.id), eq(devices.remindAt, dueAt)))
      .returning({ id: devices.id });
    return claimed.length > 0;
  };
  if (!user || !family) return void (await claim({ remindAt: null }));

  const { timeZone } = family;
  const since = Math.max(Date.parse(dueAt) - 1, now - LATE_MS);
  const today = wallClockAt(since, timeZone).date;
  const where = between(items.date, today, addDays(today, user.reminderLeadDays + 1));
  const entries = await datedEntries({ db, familyId: family.id, userId: user.id }, where);
  // A cover ends with its item's day.
  const told = device.reminded.filter((cover) => cover.slice(-today.length) >= today);
  const context = { ...user, now: since, timeZone, language: device.language, told: new Set(told) };
  const due = planReminders(entries, context).filter(({ at }) => at <= now);
  const reminded = [...new Set([...told, ...due.flatMap(({ covers }) => covers)])];
  if (!(await claim({ remindAt: instantAt(nextMoment(now, timeZone, user.reminderHour)), reminded }))) return;

  const deliveries = await Promise.all(due.map(({ message }) => tellDevice(services, device, message)));
  // What did not arrive was not told, so the morning's fallback says it.
  if (deliveries.includes('failed')) await db.update(devices).set({ reminded: told }).where(eq(devices.id, device.id));
}

export async function sendDueReminders(services: Services, signal?: AbortSignal): Promise<void> {
  const limit = pLimit(AT_ONCE);
  const now = services.clock.now();
  while (!signal?.aborted) {
    const due = await services.db
      .select({ device: devices, user: users, family: { id: families.id, timeZone: families.timeZone } })
      .from(devices)
      .leftJoin(users, eq(users.id, devices.userId))
      .leftJoin(families, eq(families.id, users.familyId))
      .where(lte(devices.remindAt, instantAt(now)))
      .orderBy(devices.remindAt)
      .limit(DEVICES_PER_ROUND);
    await limit.map(due, (one) => remind(services, one, now));
    if (due.length < DEVICES_PER_ROUND) return;
  }
}
