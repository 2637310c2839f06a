import { onTestFinished, type TestContext } from 'vitest';
import { scratchFolder } from '../../../reader/test/scratch';
import type { Environment } from '../../src/settings/settings';
import { freePort } from '../free-port';
import { needs, onPath } from '../needs';
import { startS3Server } from '../s3-server';
import { createPostgresDatabase } from '../test-database';
import { ServerProcess } from './command';

/** A server with a port and, unless given one, a data folder of its own. It is killed when the test ends. */
export async function newServer(settings: Environment = {}, command?: string[]): Promise<ServerProcess> {
  const dataDir = settings.OTAYORI_DATA_DIR ?? scratchFolder();
  const server = new ServerProcess({ ...settings, PORT: String(await freePort()), OTAYORI_DATA_DIR: dataDir }, command);
  onTestFinished(async () => void (await server.end()));
  return server;
}

/** The address of a PostgreSQL database that lasts as long as the test. */
export async function newDatabase(): Promise<string> {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return url;
}

/** The settings for a bucket that lasts as long as the test. */
export async function newBucket(context: TestContext): Promise<Environment> {
  const { settings, stop } = await startS3Server(needs(context, onPath('weed'), "SeaweedFS's weed"));
  onTestFinished(stop);
  return {
    OTAYORI_S3_URL: settings.url,
    OTAYORI_S3_ACCESS_KEY: settings.accessKey,
    OTAYORI_S3_SECRET_KEY: settings.secretKey,
  };
}
