import type { Allowance, Me, ServerInfo, User } from '@otayori/core/wire/account';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesced } from '../pacing';
import type { Platform } from '../ports';
import { leaveForLater, Problem } from '../problem';
import { parsed } from '../replica/stored-replica';
import { Client } from '../server/client';
import type { Transport } from '../server/transport';
import { Credentials } from './credentials';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'noFamily' | 'inFamily';
  user: User | null;
  allowance: Allowance | null;
  server: ServerInfo | null;
  address: string;
  /** Why the user is no longer signed in, or no longer in the family, where it was not their own doing. */
  ended: null | 'revoked' | 'removed';
}

/** `unsent` is the outbox and the captures; `pulled` is all that the server can give again. */
export type Wipe = (what: 'pulled' | 'pulled and unsent') => Promise<void>;

const NOBODY = { status: 'signedOut', user: null, allowance: null, server: null } as const;
const statusOf = ({ user }: Me): SessionState['status'] => (user.familyId ? 'inFamily' : 'noFamily');

/** Who uses this device. What the device stores belongs to one server, user and family, and is wiped for any other. */
export class Identity {
  readonly store: StoreApi<SessionState>;
  readonly credentials: Credentials;
  readonly client: Client;
  private leaving = false;
  private readonly platform: Platform;
  private readonly wipe: Wipe;

  constructor(platform: Platform, transport: Transport, wipe: Wipe) {
    this.platform = platform;
    this.wipe = wipe;
    this.store = createStore<SessionState>(() => ({ ...NOBODY, status: 'starting', address: '', ended: null }));
    this.credentials = new Credentials(platform, transport);
    this.client = new Client(transport, {
      address: () => this.credentials.address,
      token: () => this.credentials.token,
      renew: this.renew,
    });
  }

  /** Gives the stored state without showing it, so that the caller can have the rows ready first. */
  async read(): Promise<SessionState> {
    const [records] = await Promise.all([this.platform.storage.get('meta', ['me']), this.credentials.load()]);
    const [me] = parsed<Me>(records);
    const { address, token } = this.credentials;
    return { ...(me && token ? { ...me, status: statusOf(me) } : NOBODY), address, ended: null };
  }

  readonly refresh = coalesced(async () => {
    if (!this.credentials.token) return;
    const me = await this.client.call('GET /me');
    if (this.credentials.token) await this.become(me);
  });

  /**
   * For the user's own leaving, signing out or deletion. The server ends the live channel and the token before it
   * answers, and meanwhile that must be neither taken for a removal nor mended by signing in again.
   */
  async whileLeaving(work: () => Promise<void>): Promise<void> {
    // Renews the token now, if its hour is up.
    await this.refresh().catch(leaveForLater);
    this.leaving = true;
    await work().finally(() => {
      this.leaving = false;
    });
  }

  async end(options: { forget: boolean; ended?: 'revoked' }): Promise<void> {
    const { storage, tabs } = this.platform;
    await this.credentials.signOut(options.forget);
    await storage.write({ remove: [{ table: 'meta', key: 'me' }] });
    // After a revocation the unsent changes wait: they go out if the same user comes back with a code.
    await this.wipe(options.ended ? 'pulled' : 'pulled and unsent');
    this.store.setState({ ...NOBODY, address: this.credentials.address, ended: options.ended ?? null });
    tabs.tell({ changed: 'session' });
  }

  private readonly renew = coalesced(async () => {
    if (this.leaving) throw new Problem('UNAUTHENTICATED');
    if (await this.credentials.renew(this.store.getState().user?.id)) return;
    await this.end({ forget: true, ended: 'revoked' });
    throw new Problem('DEVICE_REVOKED');
  });

  private async become(me: Me): Promise<void> {
    const { storage, tabs } = this.platform;
    const before = this.store.getState();
    const json = JSON.stringify(me);
    if (json === JSON.stringify({ user: before.user, allowance: before.allowance, server: before.server })) return;
    const owner = JSON.stringify([this.credentials.address, me.user.id, me.user.familyId]);
    const [last] = await storage.get('meta', ['owner']);
    if (last?.json !== owner) await this.wipe('pulled and unsent');
    await storage.write({
      put: [
        { table: 'meta', key: 'owner', json: owner },
        { table: 'meta', key: 'me', json },
      ],
    });
    const status = statusOf(me);
    const removed = before.status === 'inFamily' && status === 'noFamily' && before.user?.id === me.user.id;
    const ended = status === before.status ? before.ended : removed && !this.leaving ? 'removed' : null;
    this.store.setState({ ...me, status, ended });
    if (last?.json !== owner || status !== before.status) tabs.tell({ changed: 'session' });
  }
}
