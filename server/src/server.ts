import { setMaxListeners } from 'node:events';
import { planBackgroundWork } from './background';
import { openBackupFolder } from './backup/nightly';
import type { Database } from './database/database';
import { type JobRunner, openJobs } from './jobs/jobs';
import { listen } from './listen';
import { openMetrics } from './observability/metrics';
import { createPushSender } from './push/push-sender';
import { resumeReadings } from './reading/resume';
import { withWorkersEngine } from './reading/workers-engine';
import type { Services } from './services';
import { loadSecrets } from './settings/secrets';
import { openStorage } from './storage/open-storage';
import { claimStorage } from './storage/owner';

/** What differs between a real server and a test's. Whoever opened these closes them. */
export type Parts = Pick<Services, 'settings' | 'clock' | 'log' | 'pageReader' | 'noticeReader'> &
  Partial<Pick<Services, 'push' | 'storage'>> & { database: Database };

export interface RunningServer {
  services: Services & { jobs: JobRunner };
  port: number;
  /** Ends live channels, and lets requests and jobs under way finish for `graceMs`. */
  stop(graceMs: number): Promise<void>;
}

export async function startServer({ database, ...parts }: Parts): Promise<RunningServer> {
  const { settings, log } = parts;
  const { db, pool, signals } = database;
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const metrics = openMetrics();
  const working = settings.role !== 'api';
  const jobs = openJobs(database, { embedded: !settings.databaseUrl, working }, log, metrics);
  const storage = parts.storage ?? (await openStorage(settings));
  const secrets = await loadSecrets(db);
  const base = { ...parts, db, pool, signals, metrics, jobs, storage, secrets, stopping: stopping.signal };
  const services = { ...base, pageReader: withWorkersEngine(base), push: parts.push ?? createPushSender(base) };

  try {
    await claimStorage(services);
    if (working && settings.backupDir) await openBackupFolder(services, settings.backupDir);
    planBackgroundWork(services);
    await jobs.start();
    if (working) await resumeReadings(services);
    const listener = await listen(services);
    const stop = async (graceMs: number): Promise<void> => {
      stopping.abort();
      await Promise.all([listener.close(graceMs), jobs.stop(graceMs)]);
    };
    return { services, port: listener.port, stop };
  } catch (error) {
    await jobs.stop(0);
    throw error;
  }
}
