import { startPushService } from '../../server/test/push-service';

/** Runs in the page. Chromium cannot subscribe without Google's push service, so it is handed the test's own. */
function subscribeTo({ endpoint, keys }) {
  const bytesOf = (key) =>
    Uint8Array.from(atob(key.replaceAll('-', '+').replaceAll('_', '/')), (unit) => unit.charCodeAt(0));
  PushManager.prototype.subscribe = async () => ({ endpoint, getKey: (name) => bytesOf(keys[name]).buffer });
}

/** Lets a phone take Web Push: what the server encrypts reaches its real service worker. Gives what that has shown. */
export async function allowPush({ page, context }) {
  const devtools = await context.newCDPSession(page);
  const registration = new Promise((found) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [one] }) => one && found(one)),
  );
  await devtools.send('ServiceWorker.enable');
  const service = await startPushService(async (data) => {
    const { registrationId, scopeURL } = await registration;
    await devtools.send('ServiceWorker.deliverPushMessage', { origin: new URL(scopeURL).origin, registrationId, data });
  });
  context.once('close', service.stop);
  await context.grantPermissions(['notifications', 'camera']);
  await context.addInitScript(subscribeTo, service.subscription);
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/me/push') && response.ok()),
    page.reload(),
  ]);
  return {
    messages: service.messages,
    shown: () =>
      page.evaluate(async () => {
        const notifications = await (await navigator.serviceWorker.ready).getNotifications();
        return notifications.map(({ title, body }) => `${title}\n${body}`).join('\n');
      }),
  };
}
