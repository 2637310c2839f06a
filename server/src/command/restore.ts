import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { restore } from '../backup/restore';
import { isInUseElsewhere } from '../database/signals';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings/settings';
import { withServices } from './run-task';
import { typedPath } from './typed-path';

export async function restoreArchive(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { replace: { type: 'boolean' } },
  });
  const [name, ...extra] = positionals;
  if (!name || extra.length > 0) throw new OperatorError('Name one archive: otayori restore [--replace] FILE');
  const path = typedPath(name);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file ${path}.`);

  const { takenAt, families, notices, files } = await withServices(readSettings(process.env), async (services) => {
    if (await isInUseElsewhere(services.pool))
      throw new OperatorError('Another Otayori is using this database. Stop it first.');
    return restore(services, path, values.replace ?? false);
  });
  console.log(`Restored the backup of ${takenAt}. Families: ${families}, notices: ${notices}, files: ${files}.`);
}
