import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings/settings';
import { writeDurably } from '../storage/durable-file';
import { runTask } from './run-task';
import { typedPath } from './typed-path';

export async function backup(args: string[]): Promise<void> {
  const stamp = new Date().toISOString().replace(/:|\..*/g, '');
  const [name = `otayori-${stamp}Z.tar`, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
  if (extra.length > 0) throw new OperatorError('Name one file: otayori backup [FILE]');
  const path = typedPath(name);
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Name a new file.`);

  await runTask(readSettings(process.env), ['archive'], (archive) => writeDurably(path, archive));
  console.log(`Wrote ${path} (${((await stat(path)).size / 2 ** 20).toFixed(1)} MB).`);
}
