import type { PushMessage } from '@otayori/core/wire/account';
import { MAILBOX, type MailKind } from '../src/platform/mail';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-web.mjs. */
declare const BUILD: { version: string; files: string[] };

const PREFIX = 'app-';
const CACHE = PREFIX + BUILD.version;
const SHELL = '/index.html';

async function store(): Promise<void> {
  const cache = await caches.open(CACHE);
  // A file whose name holds its hash comes from the HTTP cache, if the page has fetched it already.
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

/** The version before this one stays, since a page that is still open may yet ask for one of its routes. */
async function takeOver(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function stored(request: Request, path: string): Promise<Response> {
  const wanted = request.mode === 'navigate' && !BUILD.files.includes(path) ? SHELL : path;
  const found =
    (await caches.match(wanted, { cacheName: CACHE, ignoreVary: true })) ??
    (await caches.match(wanted, { ignoreVary: true }));
  return found ?? fetch(request);
}

async function leaveMail(kind: MailKind, mail: Response): Promise<void> {
  await (await caches.open(MAILBOX)).put(`/${MAILBOX}/${kind}/${crypto.randomUUID()}`, mail);
  new BroadcastChannel(MAILBOX).postMessage(kind);
}

async function receiveShare(request: Request): Promise<Response> {
  await leaveMail('share', new Response(await request.formData()));
  return Response.redirect('/', 303);
}

async function openApp(data: PushMessage['data']): Promise<void> {
  await leaveMail('tap', new Response(JSON.stringify(data)));
  const [open] = await self.clients.matchAll({ type: 'window' });
  await (open ? open.focus() : self.clients.openWindow('/'));
}

self.addEventListener('install', (event) => event.waitUntil(store()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || pathname.startsWith('/api/') || pathname === '/metrics') return;
  if (request.method === 'GET') event.respondWith(stored(request, pathname));
  else if (pathname === '/share-target') event.respondWith(receiveShare(request));
});

self.addEventListener('push', (event) => {
  if (!event.data) return;
  const { title, body, data }: PushMessage = event.data.json();
  event.waitUntil(
    self.registration.showNotification(title, { body, data, icon: '/icons/192.png', badge: '/icons/badge.png' }),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
