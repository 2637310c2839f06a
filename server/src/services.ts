import type { Clock } from '@otayori/core/clock';
import type { NoticeReader } from '@otayori/reader/notice-reader';
import type { PageReader } from '@otayori/reader/page-reader';
import type { Pool } from 'pg';
import type { Db } from './database/database';
import type { Signals } from './database/signals';
import type { Jobs } from './jobs/jobs';
import type { Log } from './observability/log';
import type { Metrics } from './observability/metrics';
import type { PushSender } from './push/push-sender';
import type { Secrets } from './settings/secrets';
import type { Settings } from './settings/settings';
import type { Storage } from './storage/storage';

/** Everything outside the process that a feature may touch. */
export interface Services {
  settings: Settings;
  secrets: Secrets;
  clock: Clock;
  log: Log;
  metrics: Metrics;
  /** The embedded database has one connection: inside a transaction use the transaction, never this. */
  db: Db;
  pool: Pool;
  signals: Signals;
  storage: Storage;
  jobs: Jobs;
  pageReader: PageReader;
  noticeReader: NoticeReader;
  push: PushSender;
  /** Aborted when the server begins to stop, so that long-lived responses end. */
  stopping: AbortSignal;
}
