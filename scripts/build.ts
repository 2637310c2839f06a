import { join } from 'node:path';
import { buildBundle } from './build-bundle';
import { buildWeb } from './build-web';
import { ROOT, unlessFresh } from './freshness';

// `npm run build [-- bundle]`: makes server/dist, leaving alone what is up to date.

const DIST = join(ROOT, 'server/dist');
const LIBRARIES = ['package-lock.json', 'scripts', 'core/src'];
const servesNoWeb = process.env.OTAYORI_WEB_DIR || process.env.OTAYORI_ROLE === 'worker';
const wantsWeb = !process.argv.includes('bundle') && !(servesNoWeb && process.env.npm_lifecycle_event === 'prestart');

await unlessFresh('bundle', [...LIBRARIES, 'reader/src', 'server/src'], join(DIST, 'otayori.js'), () =>
  buildBundle(DIST),
);
if (wantsWeb) {
  const app = [
    'src',
    'assets',
    'public',
    'scripts',
    'service-worker',
    'index.ts',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
  ];
  const inputs = [...LIBRARIES, ...app.map((path) => `app/${path}`)];
  await unlessFresh('web', inputs, join(DIST, 'web/index.html'), () => buildWeb(join(DIST, 'web')));
}
