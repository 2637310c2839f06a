import { resolve } from 'node:path';

/** `npm run` moves to the package's folder, and keeps the folder in which it was typed in INIT_CWD. */
export function typedPath(path: string): string {
  const { npm_lifecycle_event: script, INIT_CWD: typedIn = '' } = process.env;
  return script === 'otayori' ? resolve(typedIn, path) : resolve(path);
}
