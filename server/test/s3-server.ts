import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';
import type { S3Settings } from '../src/settings/settings';
import { freePort } from './free-port';

/** SeaweedFS on loopback, with one bucket and one key. */
export async function startS3Server(weed: string): Promise<{ settings: S3Settings; stop(): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'otayori-test-'));
  const credentials = { accessKey: 'test-access', secretKey: 'test-secret' };
  const identity = { name: 'test', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await Promise.all(names.map(freePort));
  const options = [
    ...names.map((name, index) => `-${name}=${ports[index]}`),
    ...['-s3', '-s3.config=s3.json', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.port.iceberg=0'],
    ...['-master.volumeSizeLimitMB=64', '-master.telemetry=false'],
  ];
  const server = spawn(weed, ['server', ...options], { cwd: folder, stdio: 'ignore' });
  const exit = once(server, 'exit');
  const stop = async (): Promise<void> => {
    server.kill('SIGKILL');
    await exit;
    await rm(folder, { recursive: true, force: true });
  };

  const url = `http://127.0.0.1:${ports[0]}/otayori`;
  const client = new AwsClient({
    accessKeyId: 'test-access',
    secretAccessKey: 'test-secret',
    service: 's3',
    retries: 0,
  });
  const ready = async (): Promise<void> => {
    await client.fetch(url, { method: 'PUT' });
    if (!(await client.fetch(`${url}/ready`, { method: 'PUT', body: 'x'.repeat(5000) })).ok)
      throw new Error('Not ready');
  };
  await vi
    .waitFor(ready, { timeout: 50_000, interval: 200 })
    .catch((error) => stop().then(() => Promise.reject(error)));
  return { settings: { url, region: 'us-east-1', ...credentials }, stop };
}
