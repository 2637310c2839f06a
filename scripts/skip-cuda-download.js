import { readFileSync, writeFileSync } from 'node:fs';

// onnxruntime-node's install script downloads CUDA files that are never used, and fails behind a firewall. npm 11 skips
// it through "allowScripts". npm 10 knows no such field, but runs no script that the lock file does not announce.
// npm runs this whenever it has changed the dependencies.

const lock = JSON.parse(readFileSync('package-lock.json', 'utf8'));
const entry = lock.packages['node_modules/onnxruntime-node'];
if (entry.hasInstallScript) {
  delete entry.hasInstallScript;
  writeFileSync('package-lock.json', `${JSON.stringify(lock, null, 2)}\n`);
}
