import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './freshness';

/**
 * The `otayori` command, its reader process and its database thread, side by side, with the tagger's weights.
 * Libraries stay in node_modules. An earlier build's chunks stay too, since a server that is still running loads them on demand.
 */
export async function buildBundle(outdir: string): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      otayori: 'server/src/command/main.ts',
      'pglite-thread': 'server/src/database/pglite-thread.ts',
      'reader-process': 'reader/src/processes/reader-process.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    charset: 'utf8',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
  await cp(join(ROOT, 'reader/src/extraction/tagger/weights'), join(outdir, 'weights'), { recursive: true });
}
