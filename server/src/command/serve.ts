import { parseArgs } from 'node:util';
import { systemClock } from '@otayori/core/clock';
import { openDatabase } from '../database/database';
import { openLog } from '../observability/log';
import { startServer } from '../server';
import { readSettings } from '../settings/settings';
import { askedToStop } from './asked-to-stop';
import { openControl } from './control';
import { startReader } from './start-reader';
import { lanAddress, startUpLines } from './start-up-lines';

/** Within the ten seconds that Docker waits before it kills. */
const GRACE_MS = 8000;

export async function serve(args: string[]): Promise<void> {
  const parent = process.ppid;
  const { lan = false } = parseArgs({ args, options: { lan: { type: 'boolean' } } }).values;
  const settings = readSettings(lan ? { ...process.env, HOST: process.env.HOST || '0.0.0.0' } : process.env);
  if (lan) settings.publicUrl ??= lanAddress(settings);
  const log = openLog(settings.logLevel ?? (process.stderr.isTTY ? 'warn' : 'info'));
  process.on('unhandledRejection', (err) => log.error({ err }, 'a promise failed with nobody waiting'));

  const [reader, database] = await Promise.all([startReader(settings), openDatabase(settings, log)]);
  const stopRequest = askedToStop(parent);
  const server = await startServer({ settings, log, database, clock: systemClock, ...reader });
  const control = settings.databaseUrl ? null : await openControl(server.services);
  console.log(startUpLines(settings, server.port, lan));

  await stopRequest;
  log.info('stopping');
  await Promise.all([server.stop(GRACE_MS), control?.close()]);
  await Promise.all([reader.pageReader.close(), database.close()]);
}
