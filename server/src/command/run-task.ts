import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock } from '@otayori/core/clock';
import { openDatabase } from '../database/database';
import { FolderInUse } from '../database/folder-lock';
import { openLog } from '../observability/log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings/settings';
import { openStorage } from '../storage/open-storage';
import { askServer } from './control';
import { type OperatorServices, TASKS, type Task } from './tasks';

export async function withServices<Result>(
  settings: Settings,
  use: (services: OperatorServices) => Promise<Result>,
): Promise<Result> {
  const log = openLog(settings.logLevel ?? 'warn');
  const { db, pool, close } = await openDatabase(settings, log);
  try {
    return await use({ settings, log, db, pool, clock: systemClock, storage: await openStorage(settings) });
  } finally {
    await close();
  }
}

/** Runs the task here, or in the server where one holds the embedded database. */
export async function runTask<Result>(
  settings: Settings,
  [task, argument = '']: [Task, string?],
  use: (answer: AsyncIterable<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, 'database'))) {
    throw new OperatorError(
      `${settings.dataDir} holds no Otayori data. Set OTAYORI_DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  return withServices(settings, (services) => use(TASKS[task](services, argument))).catch((error) => {
    if (error instanceof FolderInUse) return use(askServer(settings.dataDir, task, argument));
    throw error;
  });
}
