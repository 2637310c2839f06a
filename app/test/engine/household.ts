import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { type SpawnedServer, type SpawnOptions, spawnServer } from '../../../server/test/spawn-server';
import type { Engine } from '../../src/data/engine';
import type { PickedFile } from '../../src/data/ports';
import { TestDevice } from './test-device';

export interface Member {
  device: TestDevice;
  app: Engine;
}

export const eventually = <Result>(check: () => Result | Promise<Result>): Promise<Result> =>
  vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** The stand-in reader takes a file's bytes for the text on its page. */
export function photo(text: string): PickedFile {
  const source = new TextEncoder().encode(text);
  return { mime: 'image/jpeg', bytes: source.length, source };
}

export async function readNotice({ app }: Member, text = '遠足のお知らせ'): Promise<string> {
  const id = await app.captures.add({ sourceType: 'photo', files: [photo(text)] });
  await eventually(() => expect(app.replica.rows.get('notices', id)?.status).toBe('ready'));
  return id;
}

/** Starts the real server for a file of tests, and closes each test's devices after it. */
export function useHousehold(options: SpawnOptions = {}) {
  let server: SpawnedServer;
  const devices: TestDevice[] = [];
  beforeAll(async () => {
    server = await spawnServer({ ...options, env: { OTAYORI_RATE_LIMITS: 'off', ...options.env } });
  });
  afterEach(() => devices.splice(0).forEach((device) => void device.close()));
  afterAll(() => server.stop());

  async function newDevice(): Promise<Member> {
    const device = new TestDevice(server.url);
    devices.push(device);
    return { device, app: await device.open() };
  }

  /** The founder of a family, or someone who joins `inviter`'s. */
  async function newMember(inviter?: Member): Promise<Member> {
    const member = await newDevice();
    const { session, refresh } = member.app;
    const code = inviter?.app.replica.store.getState().position?.family?.inviteCode;
    await session.signIn();
    await (code ? session.joinFamily({ code }) : session.createFamily({ name: 'Tanaka-ke' }));
    await refresh();
    return member;
  }

  return { server: () => server, newDevice, newMember };
}

export async function restart(member: Member): Promise<void> {
  member.device.close();
  member.app = await member.device.open();
}
