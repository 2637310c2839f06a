import type { PushMessage } from '@otayori/core/wire/account';
import { takeMail, watchMail } from './mailbox';

/** The service worker gets the tap, and leaves it for the page, which may not be open yet. */
export function watchNotificationTaps(onTap: (data: PushMessage['data']) => void): () => void {
  return watchMail(async () => {
    const tap = (await takeMail('tap')).at(-1);
    if (tap) onTap(await tap.json());
  });
}
