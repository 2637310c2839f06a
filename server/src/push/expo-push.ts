import type { PushMessage } from '@otayori/core/wire/account';
import * as z from 'zod';
import type { Queue } from '../jobs/queue';
import type { Services } from '../services';
import type { Settings } from '../settings/settings';
import { type Delivery, KEEP_SECONDS, post } from './push-service';
import { clearInvalidToken } from './targets';

// Expo answers a push with a ticket at once. What Apple or Google said of it is in a receipt, to be fetched later.

type Ticket = { ticketId: string; token: string };

export const EXPO_RECEIPTS: Queue<Ticket> = { name: 'expo-receipts', retries: 2 };
const RECEIPT_SECONDS = 30 * 60;

const Outcome = z.object({
  status: z.string(),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
const Tickets = z.object({ data: z.tuple([Outcome]) });
const Receipts = z.object({ data: z.record(z.string(), Outcome) });

const appIsGone = (outcome?: z.infer<typeof Outcome>): boolean => outcome?.details?.error === 'DeviceNotRegistered';

async function askExpo(
  url: string | URL,
  { accessToken }: NonNullable<Settings['push']['expo']>,
  body: unknown,
): Promise<unknown> {
  const headers = {
    'content-type': 'application/json',
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
  };
  return (await post(url, headers, JSON.stringify(body))).json();
}

export async function sendExpoPush(
  { settings, jobs, db }: Pick<Services, 'settings' | 'jobs' | 'db'>,
  token: string,
  message: PushMessage,
): Promise<Delivery> {
  const { expo } = settings.push;
  if (!expo) return 'failed';
  // `_contentAvailable` wakes the iOS app to pull, so that it schedules the new notice's reminders.
  const push = {
    to: token,
    ...message,
    ttl: KEEP_SECONDS,
    priority: 'high',
    sound: 'default',
    _contentAvailable: true,
  };
  const [ticket] = Tickets.parse(await askExpo(expo.url, expo, [push])).data;
  if (ticket.status !== 'ok' || !ticket.id) return appIsGone(ticket) ? 'invalid' : 'failed';
  await jobs.send(db, EXPO_RECEIPTS, { ticketId: ticket.id, token }, { afterSeconds: RECEIPT_SECONDS });
  return 'sent';
}

export async function checkExpoReceipt(services: Services, { ticketId, token }: Ticket): Promise<void> {
  const { expo } = services.settings.push;
  if (!expo) return;
  const { data } = Receipts.parse(await askExpo(new URL('getReceipts', expo.url), expo, { ids: [ticketId] }));
  if (appIsGone(data[ticketId])) await clearInvalidToken(services, token);
}
