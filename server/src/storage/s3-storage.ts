import { AwsClient } from 'aws4fetch';
import type { S3Settings } from '../settings/settings';
import { checkedKey, DiskFull, type Storage, type StoredFile } from './storage';

const ANSWER_MS = 60_000;
const AT_ONCE = 16;

export function s3Storage({ url, region, accessKey, secretKey }: S3Settings): Storage {
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region,
    service: 's3',
    retries: 3,
  });

  /** Null where the key is not there. A missing bucket is an error. */
  async function call(method: string, path: string, body?: Uint8Array): Promise<Response | null> {
    // The limit is on the answer's beginning: a download lasts as long as its reader takes.
    const late = new AbortController();
    const timer = setTimeout(() => late.abort(), ANSWER_MS);
    const request = { method, body: body as Uint8Array<ArrayBuffer> | undefined, signal: late.signal };
    const response = await client.fetch(`${url}/${path}`, request).finally(() => clearTimeout(timer));
    if (response.ok) return response;
    const code = element(await response.text(), 'Code');
    if (code === 'NoSuchKey') return null;
    if (response.status === 507) throw new DiskFull('The S3 store is full');
    throw new Error(`The S3 store answered ${method} with ${response.status} ${code}`);
  }

  async function* list(prefix: string): AsyncIterable<StoredFile> {
    const query = new URLSearchParams({ 'list-type': '2', prefix: checkedKey(prefix) });
    for (let more = true; more; ) {
      const page = (await (await call('GET', `?${query}`))?.text()) ?? '';
      for (const entry of page.split('<Contents>').slice(1)) {
        const modifiedAt = Date.parse(element(entry, 'LastModified'));
        yield { key: element(entry, 'Key'), bytes: Number(element(entry, 'Size')), modifiedAt };
      }
      more = element(page, 'IsTruncated') === 'true';
      query.set('continuation-token', element(page, 'NextContinuationToken'));
    }
  }

  async function remove(key: string): Promise<void> {
    await (await call('DELETE', checkedKey(key)))?.arrayBuffer();
  }

  return {
    async put(key, bytes) {
      await (await call('PUT', checkedKey(key), bytes))?.arrayBuffer();
    },
    async get(key) {
      const response = await call('GET', checkedKey(key));
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async stream(key) {
      const response = await call('GET', checkedKey(key));
      return response?.body ? { bytes: Number(response.headers.get('content-length')), body: response.body } : null;
    },
    remove,
    async removeUnder(prefix) {
      const keys: string[] = [];
      for await (const { key } of list(prefix)) keys.push(key);
      while (keys.length > 0) await Promise.all(keys.splice(0, AT_ONCE).map(remove));
    },
    list,
  };
}

/** Keys hold no character that XML escapes, so the few fields that are needed can be read as they stand. */
function element(xml: string, name: string): string {
  return new RegExp(`<${name}>([^<]*)<`).exec(xml)?.[1] ?? '';
}
