import { MAILBOX, type MailKind } from './mail';

export async function takeMail(kind: MailKind): Promise<Response[]> {
  const cache = await caches.open(MAILBOX);
  const taken: Response[] = [];
  for (const request of await cache.keys()) {
    const mail = request.url.includes(`/${kind}/`) ? await cache.match(request) : undefined;
    // Of two open tabs, the one whose deletion succeeds has it.
    if (mail && (await cache.delete(request))) taken.push(mail);
  }
  return taken;
}

/** Calls `look` now, and whenever mail may have come for the tab that is in front. */
export function watchMail(look: () => Promise<void>): () => void {
  if (!isSecureContext) return () => {};
  const lookIfVisible = (): void => void (document.visibilityState === 'visible' && look());
  const channel = new BroadcastChannel(MAILBOX);
  channel.onmessage = lookIfVisible;
  document.addEventListener('visibilitychange', lookIfVisible);
  lookIfVisible();
  return () => {
    channel.close();
    document.removeEventListener('visibilitychange', lookIfVisible);
  };
}
