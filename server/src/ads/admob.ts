import { verify } from 'node:crypto';
import { unescape as percentDecoded } from 'node:querystring';
import { Id } from '@otayori/core/wire/values';
import * as z from 'zod';
import { Failure } from '../http/failure';
import type { Services } from '../services';
import { rewardView } from './views';

const PublishedKeys = z.object({ keys: z.array(z.object({ keyId: z.number(), pem: z.string() })) });

/** AdMob rotates its keys, and asks that they be kept for at most a day. */
const KEYS_MS = 12 * 3_600_000;
/** An unknown key makes us look again, but a stranger cannot make us do so more often than this. */
const LOOK_AGAIN_MS = 60_000;

/** The signature and the key's id are always the last two parameters, and all before them is signed. */
const SIGNED_QUERY = /^(.*)&signature=([\w%=-]+)&key_id=(\d+)$/s;

async function fetchKeys(url: string): Promise<Map<string, string>> {
  const response = await fetch(url, { signal: AbortSignal.timeout(5000) });
  const { keys } = PublishedKeys.parse(await response.json());
  return new Map(keys.map(({ keyId, pem }) => [String(keyId), pem]));
}

/** Gives the function that takes the query string of AdMob's server-side verification callback. */
export function createAdmobVerifier(services: Services): (query: string) => Promise<void> {
  const { settings, clock, log } = services;
  const { admobKeysUrl, admobUnitIds } = settings.ads;
  // A callback names `ca-app-pub-…/1234567890` by its last part.
  const ourUnits = Object.values(admobUnitIds).flatMap((unit) => unit?.split('/').at(-1) ?? []);
  let published: { at: number; keys: Promise<Map<string, string>> } | undefined;

  async function keyOf(keyId: string): Promise<string | undefined> {
    const known = await published?.keys.then(
      (keys) => keys.has(keyId),
      () => false,
    );
    if (!published || clock.now() - published.at > (known ? KEYS_MS : LOOK_AGAIN_MS)) {
      published = { at: clock.now(), keys: fetchKeys(admobKeysUrl) };
    }
    const keys = await published.keys.catch((err: unknown) => {
      log.warn({ err }, 'could not fetch AdMob’s keys');
      throw new Failure('UNAVAILABLE', 'AdMob’s keys could not be fetched.');
    });
    return keys.get(keyId);
  }

  return async (query) => {
    const [, encoded = '', signature = '', keyId] = SIGNED_QUERY.exec(query) ?? [];
    const key = settings.ads.provider === 'admob' && keyId && (await keyOf(keyId));
    // AdMob signs the query as it reads once decoded.
    const content = percentDecoded(encoded);
    if (!key || !verify('sha256', Buffer.from(content), key, Buffer.from(percentDecoded(signature), 'base64url'))) {
      throw new Failure('AD_INVALID', 'This callback is not signed by AdMob.');
    }
    // The same keys sign every publisher's callbacks. Of a repeated name the first counts, which is AdMob's own.
    const signed = new URLSearchParams(content);
    const viewId = Id.safeParse(signed.get('custom_data')).data;
    if (viewId && ourUnits.includes(signed.get('ad_unit') ?? '')) await rewardView(services, viewId, 'admob');
  };
}
