/** Expo's loader, which fetches each script once. */
declare const __loadBundleAsync: (path: string) => Promise<void>;

/**
 * Await it before any `import()`. What the screens that load on demand have in common is a quarter of the app's code,
 * and Home needs none of it, so scripts/build-web.mjs leaves only its address in the page.
 */
export async function loadSharedCode(): Promise<void> {
  const path = document.querySelector('meta[name=shared-code]')?.getAttribute('content');
  if (path) await __loadBundleAsync(path);
}
