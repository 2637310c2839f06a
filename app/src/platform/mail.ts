// How the service worker hands things to the page. It is a cache, so they wait for a page that is still starting.

export const MAILBOX = 'mailbox';
export type MailKind = 'tap' | 'share';
