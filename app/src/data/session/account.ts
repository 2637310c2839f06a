import type { Allowance, Device } from '@otayori/core/wire/account';
import { newId } from '../ids';
import type { Platform } from '../ports';
import { leaveForLater } from '../problem';
import type { AnswerOf } from '../server/routes';
import type { Identity } from './identity';

export type AdView = AnswerOf<'POST /ads/views'>;
export type CalendarFeed = AnswerOf<'POST /calendar-feeds'>;

/** What needs the server there and then. Changed rows are pulled before a call resolves, and URLs are absolute. */
export interface Account {
  recoveryCode(): Promise<string>;
  deviceLink(): Promise<{ code: string; expiresAt: string }>;
  devices(): Promise<Device[]>;
  revokeDevice(id: string): Promise<void>;
  patchFamily(fields: { name?: string; timeZone?: string }): Promise<void>;
  newInviteCode(): Promise<void>;
  removeMember(id: string): Promise<void>;
  addSample(): Promise<string>;
  reread(noticeId: string): Promise<void>;
  originals(noticeId: string): Promise<{ url: string; mime: string; index: number }[]>;
  startAd(): Promise<AdView>;
  completeAd(viewId: string): Promise<Allowance>;
  feeds(): Promise<CalendarFeed[]>;
  addFeed(childId?: string): Promise<CalendarFeed>;
  deleteFeed(id: string): Promise<void>;
  exportUrl(): Promise<string>;
}

export function createAccount(platform: Platform, identity: Identity, refresh: () => Promise<void>): Account {
  const { client } = identity;
  const located = <Link extends { url: string }>(link: Link): Link => ({ ...link, url: client.absolute(link.url) });
  return {
    recoveryCode: async () => (await client.call('POST /me/recovery-code')).code,
    deviceLink: () => client.call('POST /me/device-links'),
    devices: async () => (await client.call('GET /me/devices')).devices,
    revokeDevice: (id) => client.call('DELETE /me/devices/:id', { param: { id } }).then(refresh),
    patchFamily: (json) => client.call('PATCH /family', { json }).then(refresh),
    newInviteCode: () => client.call('POST /family/invite-code').then(refresh),
    removeMember: (id) => client.call('DELETE /family/members/:id', { param: { id } }).then(refresh),
    async addSample() {
      const { id } = await client.call('POST /notices/sample', {
        json: { id: newId(), language: platform.language() },
      });
      await refresh();
      return id;
    },
    reread: (id) => client.call('POST /notices/:id/reread', { param: { id } }).then(refresh),
    async originals(id) {
      const { files } = await client.call('GET /notices/:id', { param: { id } });
      return files.filter((file) => file.state === 'stored').map(located);
    },
    startAd: () => client.call('POST /ads/views'),
    async completeAd(id) {
      const allowance = await client.call('POST /ads/views/:id/complete', { param: { id } });
      await identity.refresh().catch(leaveForLater);
      return allowance;
    },
    feeds: async () => (await client.call('GET /calendar-feeds')).feeds.map(located),
    addFeed: (childId) =>
      client.call('POST /calendar-feeds', { json: { childId, language: platform.language() } }).then(located),
    async deleteFeed(id) {
      await client.call('DELETE /calendar-feeds/:id', { param: { id } });
    },
    exportUrl: async () => located(await client.call('POST /export/links')).url,
  };
}
