import { wallClockAt } from '@otayori/core/clock';
import type { SourceType } from '@otayori/core/wire/rows';
import { newId } from '../ids';
import type { Edits } from '../outbox/edits';
import type { PickedFile, Platform } from '../ports';
import { leaveForLater, Problem } from '../problem';
import type { Replica } from '../replica/replica';
import type { Client } from '../server/client';
import type { CaptureFile, StoredCapture } from './capture';
import { requireAcceptable } from './intake';
import type { CaptureQueue } from './queue';

export interface NewCapture {
  sourceType: SourceType;
  files: PickedFile[];
  batchId?: string;
  /** It waits for `submit`. */
  draft?: boolean;
}

/** What a member does with notices on their way in. Nothing is created for a file that is past a limit. */
export interface Captures {
  /** Gives the notice's id once the files are safely stored. */
  add(capture: NewCapture): Promise<string>;
  addPage(id: string, file: PickedFile): Promise<void>;
  submit(id: string): Promise<void>;
  replacePage(id: string, index: number, file: PickedFile): Promise<void>;
  dropPage(id: string, index: number): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

interface Parts {
  platform: Platform;
  queue: CaptureQueue;
  replica: Replica;
  client: Client;
  edits: Edits;
  refresh(): Promise<void>;
}

const QUEUED = { state: 'queued', errorCode: null, failures: 0 } as const;
const requeued = ({ state }: StoredCapture): Partial<StoredCapture> => (state === 'draft' ? {} : QUEUED);

export function createCaptures({ platform, queue, replica, client, edits, refresh }: Parts): Captures {
  const { list } = queue;

  function blank(id: string, sourceType: SourceType, files: CaptureFile[]): StoredCapture {
    const now = platform.clock.now();
    const timeZone = replica.store.getState().position?.family?.timeZone ?? platform.timeZone();
    const times = { capturedOn: wallClockAt(now, timeZone).date, createdAt: new Date(now).toISOString() };
    return { id, order: list.nextOrder(), batchId: null, sourceType, files, registered: false, ...times, ...QUEUED };
  }

  function existing(id: string): StoredCapture {
    const capture = list.find(id);
    if (!capture) throw new Problem('NOT_FOUND');
    return capture;
  }

  async function discard(id: string): Promise<void> {
    // Even if unregistered: the server may have got a call whose answer was lost.
    if (!['draft', 'adRequired'].includes(list.find(id)?.state ?? '')) edits.deleteNotice(id);
    await queue.remove([id]);
  }

  return {
    async add({ sourceType, files, batchId = null, draft }) {
      requireAcceptable(files, files.length);
      const id = newId();
      const state = draft ? 'draft' : 'queued';
      try {
        await queue.withFiles(files, (kept) => list.put({ ...blank(id, sourceType, kept), batchId, state }));
      } catch (error) {
        // The user is told that it was not added, so it must not go on from memory.
        await list.remove([id]).catch(leaveForLater);
        throw error;
      }
      return id;
    },
    async addPage(id, file) {
      requireAcceptable([file], 1);
      await queue.withFiles([file], (kept) => {
        const { files, state } = existing(id);
        requireAcceptable([file], files.length + 1);
        if (state !== 'draft') throw new Problem('WRONG_STATE');
        return list.update(id, () => ({ files: [...files, ...kept].map((page, index) => ({ ...page, index })) }));
      });
    },
    submit: (id) => queue.inTurn(() => list.update(id, ({ state }) => (state === 'draft' ? QUEUED : {}))),
    async replacePage(id, index, file) {
      requireAcceptable([file], 1);
      await queue.withFiles([file], (kept) => {
        const notice = replica.rows.get('notices', id);
        const capture = list.find(id) ?? (notice && { ...blank(id, notice.sourceType, []), registered: true });
        if (!capture) throw new Problem('NOT_FOUND');
        const others = capture.files.filter((page) => page.index !== index);
        const files = [...others, ...kept.map((page) => ({ ...page, index, replaces: true }))];
        return list.put({ ...capture, ...requeued(capture), files: files.sort((a, b) => a.index - b.index) });
      });
    },
    async dropPage(id, index) {
      const capture = list.find(id);
      const others = capture?.files.filter((page) => page.index !== index) ?? [];
      if (others.length === 0 && (replica.rows.get('notices', id)?.files.length ?? 0) <= 1) return discard(id);
      if (capture && !capture.registered) {
        await list.update(id, () => ({
          ...requeued(capture),
          files: others.map((page, at) => ({ ...page, index: at })),
        }));
        return queue.sweep();
      }
      await client.call('DELETE /notices/:id/files/:index', { param: { id, index: String(index) } });
      await list.update(id, () => ({ ...QUEUED, files: others }));
      await refresh();
    },
    async retry(id) {
      if (list.find(id)) return list.update(id, requeued);
      // Only the device that took the pages has them.
      if (replica.rows.get('notices', id)?.files.some((file) => file.state === 'missing'))
        throw new Problem('WRONG_STATE');
      await client.call('POST /notices/:id/retry', { param: { id } });
      await refresh();
    },
    discard,
  };
}
