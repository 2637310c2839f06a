/** `join` carries an invite code, `link` a one-time code that adds a device. */
export type LinkKind = 'join' | 'link';

/** Opens the web app. The last parameter makes LINE leave its own browser, whose storage is thrown away. */
export function webLink(kind: LinkKind, server: string, code: string): string {
  return `${server.replace(/\/+$/, '')}/${kind}?code=${encodeURIComponent(code)}&openExternalBrowser=1`;
}

/** Opens the phone app, and tells it which server the family is on. */
export function appLink(kind: LinkKind, server: string, code: string): string {
  return `otayori://${kind}?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;
}

/** A code as it is compared, however it was typed or pasted: ａｂｃｄ－２３４５, or the whole link. */
export function plainCode(typed: string): string {
  const code = /[?&]code=([^&#\s]+)/.exec(typed)?.[1] ?? typed;
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
}
