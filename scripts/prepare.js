import { execSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';

// npm runs this before it packs or installs the package, and also after `npm ci` in a checkout.
// There the build can wait for `npm start`. It is plain JavaScript because tsx may not be installed.

const { npm_command: command, npm_config_global: global, INIT_CWD: typedIn = '' } = process.env;
const fillsCheckout = ['ci', 'install', 'update'].includes(command) && !global && typedIn.startsWith(process.cwd());
if (!fillsCheckout) {
  const dist = 'server/dist';
  const earlier = existsSync(dist) ? readdirSync(dist).filter((name) => name.endsWith('.js')) : [];
  for (const name of earlier) rmSync(`${dist}/${name}`);
  // `npm pack` prints its file's name on standard output, and scripts rely on that.
  execSync('npm run --silent build', { stdio: ['ignore', process.stderr, process.stderr] });
}
