import type { Platform } from '../ports';
import { codeOf, leaveForLater, Problem } from '../problem';
import { serverAddressOf } from '../server/address';
import { readJson, type Transport } from '../server/transport';
import type { Identity } from './identity';

interface Parting {
  /** Without it, changes or captures that cannot be sent now reject with `UNSENT_CHANGES`. */
  discardUnsent?: boolean;
}

export interface Session {
  signIn(): Promise<void>;
  recover(code: string): Promise<void>;
  link(code: string): Promise<void>;
  setAddress(typed: string): Promise<void>;
  createFamily(fields: { name: string; displayName?: string }): Promise<void>;
  joinFamily(fields: { code: string; displayName?: string }): Promise<void>;
  leaveFamily(options?: Parting & { deleteFamily?: boolean }): Promise<void>;
  signOut(options: Parting & { forget: boolean }): Promise<void>;
  deleteAccount(): Promise<void>;
  refreshMe(): Promise<void>;
}

interface Parts {
  platform: Platform;
  transport: Transport;
  identity: Identity;
  /** Tries to send all that waits, and says whether nothing is left. */
  sendAll(): Promise<boolean>;
}

export function createSession({ platform, transport, identity, sendAll }: Parts): Session {
  const { credentials, client, refresh } = identity;
  const status = (): string => identity.store.getState().status;

  async function requireSent({ discardUnsent }: Parting): Promise<void> {
    if (status() === 'inFamily' && !discardUnsent && !(await sendAll())) throw new Problem('UNSENT_CHANGES');
  }

  async function addDevice(way: 'recover' | 'link', code: string): Promise<void> {
    await requireSent({});
    await credentials.addDevice(way, code);
    await refresh();
  }

  async function enterFamily(request: Promise<unknown>): Promise<void> {
    const wasOutside = status() === 'noFamily';
    await request.catch((error) => {
      // An earlier try worked, and its answer was lost.
      if (!(wasOutside && codeOf(error) === 'ALREADY_IN_FAMILY')) throw error;
    });
    await refresh();
  }

  async function requireOtayori(address: string): Promise<void> {
    const health = await transport.send(`${address}/api/health`, {}, readJson<object>).catch(() => null);
    if (!health) throw new Problem('SERVER_ADDRESS');
  }

  return {
    async signIn() {
      await credentials.signIn();
      await refresh();
    },
    recover: (code) => addDevice('recover', code),
    link: (code) => addDevice('link', code),
    async setAddress(typed) {
      const address = serverAddressOf(typed);
      if (address === credentials.address) return;
      if (status() === 'inFamily') throw new Problem('ALREADY_IN_FAMILY');
      await requireOtayori(address);
      await credentials.moveTo(address);
      await identity.end({ forget: false });
    },
    createFamily: (fields) =>
      enterFamily(client.call('POST /families', { json: { ...fields, timeZone: platform.timeZone() } })),
    joinFamily: (fields) => enterFamily(client.call('POST /families/join', { json: fields })),
    async leaveFamily({ deleteFamily, ...parting } = {}) {
      if (!deleteFamily) await requireSent(parting);
      await identity.whileLeaving(() => client.call('POST /family/leave', { json: { deleteFamily } }).then(refresh));
    },
    async signOut({ forget, ...parting }) {
      await requireSent(parting);
      await identity.whileLeaving(async () => {
        const told = client.call('POST /auth/signout', { json: { forget } });
        // Only the server can revoke the credential and its cookie; a plain sign-out also works offline.
        await (forget ? told : told.catch(leaveForLater));
        await identity.end({ forget });
      });
    },
    deleteAccount: () =>
      identity.whileLeaving(() => client.call('DELETE /me').then(() => identity.end({ forget: true }))),
    refreshMe: refresh,
  };
}
