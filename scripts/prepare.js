import { execSync } from 'node:child_process';

// npm runs this before it packs or installs the package, and also after `npm ci` in a checkout.
// There the build can wait for `npm start`. It is plain JavaScript because tsx may not be installed.

const { npm_command: command, npm_config_global: global, INIT_CWD: typedIn = '' } = process.env;
const fillsCheckout = ['ci', 'install', 'update'].includes(command) && !global && typedIn.startsWith(process.cwd());
// `npm pack` prints its file's name on standard output, and scripts rely on that.
if (!fillsCheckout) execSync('npm run --silent build', { stdio: ['ignore', process.stderr, process.stderr] });
