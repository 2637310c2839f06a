import { backUpNightly } from './backup/nightly';
import { vacuum } from './database/vacuum';
import { checkExpoReceipt, EXPO_RECEIPTS } from './push/expo-push';
import { FAMILY_ALERTS, sendDueBatchAlerts, sendFamilyAlert } from './push/family-alerts';
import { sendDueReminders } from './push/reminders';
import { concludeReading } from './reading/conclude';
import { CONCLUDE, READ_PAGE } from './reading/queues';
import { readPage } from './reading/read-page';
import { resumeReadings } from './reading/resume';
import type { Services } from './services';
import { sweepOrphans } from './storage/sweep';
import { purge } from './trash/purge';

/** Everything that the server does with no request waiting for it. */
export function planBackgroundWork(services: Services): void {
  const { jobs, settings, pageReader } = services;
  const slots = pageReader.capacity;
  jobs.work(READ_PAGE, ({ pageReadingId }, job) => readPage(services, pageReadingId, job), { slots });
  jobs.work(CONCLUDE, ({ noticeId }, { signal }) => concludeReading(services, noticeId, signal));
  if (settings.push.expo) jobs.work(EXPO_RECEIPTS, (ticket) => checkExpoReceipt(services, ticket));
  jobs.work(FAMILY_ALERTS, (alert) => sendFamilyAlert(services, alert));

  jobs.every('remind', '* * * * *', (signal) =>
    Promise.all([sendDueReminders(services, signal), sendDueBatchAlerts(services)]),
  );
  jobs.every('resume-readings', '*/5 * * * *', () => resumeReadings(services));
  jobs.every('purge', '7 * * * *', (signal) => purge(services, signal));
  jobs.every('sweep', '40 4 * * *', (signal) => sweepOrphans(services, signal));
  const { backupDir } = settings;
  if (backupDir) jobs.every('back-up', '10 3 * * *', (signal) => backUpNightly(services, backupDir, signal));
  if (!settings.databaseUrl) jobs.every('vacuum', '*/15 * * * *', () => vacuum(services.pool));
}
