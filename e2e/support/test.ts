import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { spawnServer } from '../../server/test/spawn-server';
import { fakeCamera } from './camera';
import { phoneOf } from './phone';

export { expect };

/** A file of reader/fixtures. */
export const fixture = (path) => fileURLToPath(new URL(`../../reader/fixtures/${path}`, import.meta.url));

/** Stands for a server's name on a home network: plain HTTP, and no secure context. */
export const LAN_HOST = 'otayori.test';

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  reducedMotion: 'reduce',
};

export const test = base.extend({
  /** Settings of the server. Tests that share them share a server, so prefer the default and `GATE_ON`. */
  settings: [{ OTAYORI_ADS: 'off' }, { scope: 'worker', option: true }],

  /** The instant at which a test starts, on the server and on every phone. */
  now: ['2026-05-07T10:00:00+09:00', { option: true }],

  camera: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'otayori-camera-'));
      await use(await fakeCamera(join(folder, 'frame.mjpeg')));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, camera }, use) =>
      use({
        ...launchOptions,
        args: [...launchOptions.args, ...camera.flags, `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
      }),
    { scope: 'worker' },
  ],

  /** The real server with the real reader. */
  server: [
    async ({ settings }, use) => {
      const env = {
        OTAYORI_RATE_LIMITS: 'off',
        OTAYORI_PUSH_HOSTS: '127.0.0.1',
        OTAYORI_WEB_DIR: process.env.OTAYORI_WEB_DIR,
        ...settings,
      };
      const server = await spawnServer({ realReader: true, env });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens a new browser profile, with any of Playwright's context options. An uncaught error in it fails the test. */
  openPhone: async ({ browser, server, now }, use, testInfo) => {
    await server.setClock(now);
    const pages = [];
    const errors = [];
    await use(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, permissions: ['camera'], ...options });
      await context.clock.setSystemTime(await server.now());
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      pages.push(page);
      return phoneOf(page, { url: options.baseURL ?? server.url });
    });
    for (const [at, page] of pages.entries()) {
      if (testInfo.errors.length && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`phone-${at}.png`) });
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },

  /** The owner of a new family, on Home. */
  mother: async ({ openPhone }, use) => {
    const phone = await openPhone();
    await use({ ...phone, family: await phone.createFamily() });
  },

  /** A second member of that family, on Home. */
  father: async ({ openPhone, mother }, use) => {
    const phone = await openPhone();
    await phone.joinFamily(mother.family);
    await use(phone);
  },
});

export const GATE_ON = { OTAYORI_ADS: 'sponsor' };
