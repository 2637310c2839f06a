import type { PushMessage } from '@otayori/core/wire/account';
import type { Services } from '../services';
import { type DeviceSignal, deviceTopic } from '../sync/topics';
import { sendExpoPush } from './expo-push';
import type { Delivery } from './push-service';
import { sendWebPush, type WebAddress } from './web-push';

export type PushAddress =
  { channel: 'live'; deviceId: string } | ({ channel: 'web' } & WebAddress) | { channel: 'expo'; token: string };

export interface PushSender {
  send(push: PushMessage & { to: PushAddress }): Promise<Delivery>;
}

/** Push services take 4 KB, and a character has up to four bytes. */
const BODY_CHARACTERS = 700;

export function createPushSender(
  services: Pick<Services, 'db' | 'jobs' | 'signals' | 'settings' | 'secrets'>,
): PushSender {
  return {
    async send({ to, title, body, data }) {
      const message = { title, body: [...body].slice(0, BODY_CHARACTERS).join(''), data };
      if (to.channel === 'web') return sendWebPush(services, to, message);
      if (to.channel === 'expo') return sendExpoPush(services, to.token, message);
      await services.signals.send(services.db, deviceTopic(to.deviceId), {
        kind: 'push',
        message,
      } satisfies DeviceSignal);
      return 'sent';
    },
  };
}
