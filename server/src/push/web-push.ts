import type { PushMessage } from '@otayori/core/wire/account';
import { generateRequestDetails } from 'web-push';
import type { Services } from '../services';
import { isPushHost } from './push-hosts';
import { type Delivery, KEEP_SECONDS, post } from './push-service';

export interface WebAddress {
  /** The subscription's endpoint. */
  token: string;
  keys: { p256dh: string; auth: string };
}

/** Encrypted for the one browser, so the push service learns nothing of the family. */
export async function sendWebPush(
  { settings: { push, publicUrl }, secrets }: Pick<Services, 'settings' | 'secrets'>,
  { token, keys }: WebAddress,
  message: PushMessage,
): Promise<Delivery> {
  if (!isPushHost(token, push.hosts)) return 'invalid';
  // The contact must be a mailto: or https: address, and Apple's service refuses one on localhost.
  const subject = push.contact ?? (publicUrl?.startsWith('https:') ? publicUrl : 'mailto:otayori@example.org');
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
