import { type CryptoKey, jwtVerify, SignJWT } from 'jose';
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

/** Null where the token is forged, expired or meant for something else. */
export function readToken(
  token: string,
  key: CryptoKey,
  audience: string,
  now: number,
): Promise<(Claims & { exp: number }) | null> {
  return jwtVerify<Claims & { exp: number }>(token, key, {
    algorithms: ['HS256'],
    audience,
    currentDate: new Date(now),
  }).then(
    ({ payload }) => payload,
    () => null,
  );
}
