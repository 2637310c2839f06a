import { type CryptoKey, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';

/** A token names one session of one device, and is checked against that device whenever it is used. */
export interface Pass {
  deviceId: string;
  session: number;
}

export const SESSION_AUDIENCE = 'session';
const SESSION_SECONDS = 3600;

function sign({ secrets, clock }: Services, pass: Pass, audience: string, seconds: number): Promise<string> {
  return new SignJWT({ session: pass.session })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(pass.deviceId)
    .setAudience(audience)
    .setExpirationTime(Math.floor(clock.now() / 1000) + seconds)
    .sign(secrets.signingKey);
}

export function sessionToken(services: Services, pass: Pass): Promise<string> {
  return sign(services, pass, SESSION_AUDIENCE, SESSION_SECONDS);
}

/** A URL that needs no header. It opens this one path, and only while the device still could. */
export async function signedUrl(caller: Pass & { services: Services }, path: string, minutes = 15): Promise<string> {
  return `${path}?token=${await sign(caller.services, caller, path, minutes * 60)}`;
}

/** Null where the token is forged, expired or meant for something else. */
export async function readToken(
  token: string,
  key: CryptoKey,
  audience: string,
  now: number,
): Promise<(Pass & { expiresAt: number }) | null> {
  const options = { algorithms: ['HS256'], audience, currentDate: new Date(now) };
  const verified = await jwtVerify<{ sub: string; session: number; exp: number }>(token, key, options).catch(
    () => null,
  );
  return (
    verified && {
      deviceId: verified.payload.sub,
      session: verified.payload.session,
      expiresAt: verified.payload.exp * 1000,
    }
  );
}
