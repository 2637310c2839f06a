import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { serverSecrets } from '../schema/secrets';

export interface Secrets {
  /** Signs sessions and URLs. */
  signingKey: Uint8Array;
  /** Web Push's key pair, in base64url. */
  vapid: { publicKey: string; privateKey: string };
}

/** Made at the first start and kept in the database, where every process and every backup finds the same ones. */
export async function loadSecrets(db: Tx): Promise<Secrets> {
  const keep = async (name: string, fresh: string): Promise<string> => {
    await db.insert(serverSecrets).values({ name, value: fresh }).onConflictDoNothing();
    const [kept] = await db.select().from(serverSecrets).where(eq(serverSecrets.name, name));
    return kept?.value ?? fresh;
  };
  return {
    signingKey: Buffer.from(await keep('signingKey', randomBytes(32).toString('hex')), 'hex'),
    vapid: JSON.parse(await keep('vapid', JSON.stringify(newVapidKeys()))),
  };
}

function newVapidKeys(): Secrets['vapid'] {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x = '', y = '', d = '' } = privateKey.export({ format: 'jwk' });
  const point = Buffer.concat([Buffer.of(4), Buffer.from(x, 'base64url'), Buffer.from(y, 'base64url')]);
  return { publicKey: point.toString('base64url'), privateKey: d };
}
