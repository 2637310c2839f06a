import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Services } from '../services';

/** A token names one session of one device, and is checked against that device whenever it is used. */
export interface Pass {
  deviceId: string;
  session: number;
}

type Claims = { sub: string; session: number; family?: string };

export const SESSION_AUDIENCE = 'session';
const SESSION_SECONDS = 3600;

function sign({ secrets, clock }: Services, claims: Claims, audience: string, seconds: number): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setExpirationTime(Math.floor(clock.now() / 1000) + seconds)
    .sign(secrets.signingKey);
}

export function sessionToken(services: Services, { deviceId, session }: Pass): Promise<string> {
  return sign(services, { sub: deviceId, session }, SESSION_AUDIENCE, SESSION_SECONDS);
}

/** A URL that needs no header. It opens this one path, and only while the device is signed in and in this family. */
export async function signedUrl(
  { services, deviceId, session, familyId }: Pass & { services: Services; familyId: string },
  path: string,
  minutes = 15,
): Promise<string> {
  return `${path}?token=${await sign(services, { sub: deviceId, session, family: familyId }, path, minutes * 60)}`;
}

/** About 5 MB. */
const REMEMBERED_TOKENS = 10_000;

type Verified = Claims & { aud: string; exp: number };

/** Gives the function that reads a token: null where it is forged, expired or meant for something else. */
export function createTokenReader({
  secrets,
  clock,
}: Services): (token: string, audience: string) => Promise<Verified | null> {
  const key = crypto.subtle.importKey(
    'raw',
    new Uint8Array(secrets.signingKey),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );
  // An open app sends one token hundreds of times, and checking its signature is a large part of what a poll costs.
  const verified = new LRUCache<string, Verified>({ max: REMEMBERED_TOKENS });

  return async (token, audience) => {
    const now = clock.now();
    if (!verified.has(token)) {
      const options = { algorithms: ['HS256'], currentDate: new Date(now) };
      const checked = await jwtVerify<Verified>(token, await key, options).catch(() => null);
      if (checked) verified.set(token, checked.payload);
    }
    const claims = verified.get(token);
    return claims?.aud === audience && now < claims.exp * 1000 ? claims : null;
  };
}
