import type { PushMessage } from '@otayori/core/wire/account';
import { generateRequestDetails } from 'web-push';
import * as z from 'zod';
import type { Services } from '../services';
import { type DeviceSignal, deviceTopic } from '../sync/topics';
import { isPushHost } from './push-hosts';

export type PushAddress =
  | { channel: 'live'; deviceId: string }
  | { channel: 'web'; token: string; keys: { p256dh: string; auth: string } }
  | { channel: 'expo'; token: string };

/** `invalid` says that the address will never work again. */
export type Delivery = 'sent' | 'invalid' | 'failed';

export interface PushSender {
  send(push: PushMessage & { to: PushAddress }): Promise<Delivery>;
}

type Address<Channel> = Extract<PushAddress, { channel: Channel }>;

const ANSWER_MS = 10_000;
/** A phone that is off for longer finds the news in the app. */
const KEEP_SECONDS = 12 * 3600;
/** Push services take 4 KB, and a character has up to four bytes. */
const BODY_CHARACTERS = 700;

const post = (
  url: string,
  headers: Record<string, string>,
  body: string | Uint8Array<ArrayBuffer>,
): Promise<Response> =>
  fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal: AbortSignal.timeout(ANSWER_MS) });

/** Encrypted for the one browser, so the push service learns nothing of the family. */
async function sendWebPush(
  { settings, secrets }: Pick<Services, 'settings' | 'secrets'>,
  { token, keys }: Address<'web'>,
  message: PushMessage,
): Promise<Delivery> {
  if (!isPushHost(token, settings.push.hosts)) return 'invalid';
  // Apple's service refuses a contact that is neither mailto: nor https:, or that is on localhost.
  const subject =
    settings.push.contact ??
    (settings.publicUrl?.startsWith('https:') ? settings.publicUrl : 'mailto:otayori@example.org');
  const { headers, body } = generateRequestDetails({ endpoint: token, keys }, JSON.stringify(message), {
    TTL: KEEP_SECONDS,
    urgency: 'high',
    vapidDetails: { subject, ...secrets.vapid },
  });
  const response = await post(token, headers, new Uint8Array(body));
  await response.body?.cancel();
  if (response.ok) return 'sent';
  return response.status === 404 || response.status === 410 ? 'invalid' : 'failed';
}

const ExpoTicket = z.object({
  data: z.object({ status: z.string(), details: z.object({ error: z.string().optional() }).optional() }),
});

async function sendExpoPush(
  { settings }: Pick<Services, 'settings'>,
  { token }: Address<'expo'>,
  message: PushMessage,
): Promise<Delivery> {
  const { expo } = settings.push;
  if (!expo) return 'failed';
  const headers = {
    'content-type': 'application/json',
    ...(expo.accessToken && { authorization: `Bearer ${expo.accessToken}` }),
  };
  // `_contentAvailable` wakes the iOS app to pull, so that it schedules the new notice's reminders.
  const push = {
    to: token,
    ...message,
    ttl: KEEP_SECONDS,
    priority: 'high',
    sound: 'default',
    _contentAvailable: true,
  };
  const { data } = ExpoTicket.parse(await (await post(expo.url, headers, JSON.stringify(push))).json());
  if (data.status === 'ok') return 'sent';
  return data.details?.error === 'DeviceNotRegistered' ? 'invalid' : 'failed';
}

export function createPushSender(services: Pick<Services, 'db' | 'signals' | 'settings' | 'secrets'>): PushSender {
  return {
    async send({ to, title, body, data }) {
      const message = { title, body: [...body].slice(0, BODY_CHARACTERS).join(''), data };
      if (to.channel === 'web') return sendWebPush(services, to, message);
      if (to.channel === 'expo') return sendExpoPush(services, to, message);
      await services.signals.send(services.db, deviceTopic(to.deviceId), {
        kind: 'push',
        message,
      } satisfies DeviceSignal);
      return 'sent';
    },
  };
}
