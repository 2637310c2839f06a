/** Rejects on plain HTTP. The development server has no service worker. */
export async function serviceWorker(): Promise<ServiceWorkerRegistration> {
  if (__DEV__ || !navigator.serviceWorker) throw new Error('This page can have no service worker');
  return navigator.serviceWorker.register('/sw.js');
}
