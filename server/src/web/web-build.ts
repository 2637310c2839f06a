import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

/** Expo puts a hash of the content into these files' names. */
const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//;

/** The app runs only its own scripts and talks only to this server. Nothing upgrades requests: plain HTTP must work too. */
const policy = (https: boolean) =>
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      mediaSrc: ['blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
    xFrameOptions: 'DENY',
    strictTransportSecurity: https && 'max-age=31536000',
    // Over plain HTTP, browsers log an error for these two.
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
  });

/** Serves the app's web build. A path that names no file is a screen, and gets the app itself. */
export function webBuild(root: string, publicUrl: string | null): Hono {
  const web = new Hono().use(policy(publicUrl?.startsWith('https:') ?? false));
  if (!existsSync(join(root, 'index.html'))) {
    return web.get('*', (c) => c.text('This server has no web build. "npm run build" makes it.', 404));
  }
  const app = serveStatic({ root, path: 'index.html', precompressed: true });
  return web
    .use(async (c, next) => {
      await next();
      const forever = c.res.ok && NAMED_BY_CONTENT.test(c.req.path);
      c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      c.header('Vary', 'Accept-Encoding');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', async (c, next) => (/\.\w+$/.test(c.req.path) ? c.text('Not found', 404) : app(c, next)));
}
