import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { Credential } from '../contract/account';

// Safari erases an idle site's storage after 7 days, but spares cookies that the server set.

const NAME = 'otayori_device';
/** Browsers send it to sign-in alone, so no other route can be made to act on it. */
const PATH = '/api/auth/signin';
/** The longest that browsers allow. Each sign-in starts it anew. */
const DAYS = 400;

export function keepCredential(http: Context, sub: string): void {
  // Browsers name the page's origin on every POST, whatever proxies stand between.
  const secure = http.req.header('origin')?.startsWith('https:') ?? false;
  const value = Buffer.from(sub).toString('base64url');
  setCookie(http, NAME, value, { path: PATH, httpOnly: true, sameSite: 'Strict', secure, maxAge: DAYS * 86_400 });
}

export function keptCredential(http: Context): string | undefined {
  return Credential.safeParse(Buffer.from(getCookie(http, NAME) ?? '', 'base64url').toString()).data;
}

export function forgetCredential(http: Context): void {
  deleteCookie(http, NAME, { path: PATH });
}
