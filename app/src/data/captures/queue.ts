import type { Allowance } from '@otayori/core/wire/account';
import { newId } from '../ids';
import { oneAtATime } from '../pacing';
import type { PickedFile, Platform } from '../ports';
import { leaveForLater, Problem } from '../problem';
import type { Client } from '../server/client';
import type { Transport } from '../server/transport';
import { type StoredList, storedList } from '../stored-list';
import type { CaptureFile, StoredCapture } from './capture';
import { Uploader } from './uploader';

const PREFIX = 'capture-';

/** The captures that this device holds, and their files. A file is stored before the record that names it. */
export class CaptureQueue {
  readonly list: StoredList<StoredCapture>;
  readonly uploader: Uploader;
  private readonly platform: Platform;
  private readonly turns = oneAtATime();

  constructor(platform: Platform, client: Client, transport: Transport) {
    this.platform = platform;
    this.list = storedList('captures', platform);
    this.uploader = new Uploader({ list: this.list, files: platform.files, client, transport });
  }

  inState(state: StoredCapture['state']): StoredCapture[] {
    return this.list.store.getState().filter((capture) => capture.state === state);
  }

  /** Quick shots keep their order, and a sweep never meets a file whose record is still to be written. */
  inTurn(work: () => Promise<void>): Promise<void> {
    return this.turns(() => this.platform.tabs.exclusively('capture-files', work));
  }

  async withFiles(picked: PickedFile[], record: (kept: CaptureFile[]) => Promise<void>): Promise<void> {
    await this.inTurn(async () => {
      const kept: CaptureFile[] = [];
      for (const file of picked) {
        const name = PREFIX + newId();
        const mime = file.mime || 'application/octet-stream';
        await this.platform.files.write(name, file).catch((cause) => Promise.reject(new Problem('DEVICE_FULL', cause)));
        kept.push({ index: kept.length, name, mime, bytes: file.bytes, state: 'waiting', errorCode: null });
      }
      await record(kept);
    }).finally(() => void this.sweep().catch(leaveForLater));
  }

  /** Uploads what is queued, oldest first. Rejects where the rest has to wait. */
  async send(afterEach: () => void): Promise<void> {
    if (this.inState('queued').length === 0) return;
    await this.platform.tabs.exclusively('uploads', async () => {
      await this.list.load();
      for (let [capture] = this.inState('queued'); capture; [capture] = this.inState('queued')) {
        await this.uploader.upload(capture);
        afterEach();
      }
    });
  }

  /** Queues again as many of those that wait for an ad as the allowance now covers. */
  async release(allowance: Allowance | null): Promise<void> {
    const ahead = this.inState('queued').filter((capture) => !capture.registered).length;
    const room = allowance ? Math.max(0, allowance.freeLeft + allowance.adCredits - ahead) : undefined;
    const released = this.inState('adRequired').slice(0, room);
    await Promise.all(released.map(({ id }) => this.list.update(id, () => ({ state: 'queued' }))));
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.list.remove(ids);
    await this.sweep();
  }

  async wipe(): Promise<void> {
    await this.list.clear();
    await this.sweep();
  }

  /** Removes the files that no capture names. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      const { files } = this.platform;
      const stored = await files.list();
      await this.list.load();
      const named = new Set(this.list.store.getState().flatMap((capture) => capture.files.map((file) => file.name)));
      await files.remove(stored.filter((name) => name.startsWith(PREFIX) && !named.has(name)));
    });
  }
}
