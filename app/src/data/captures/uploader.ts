import { LIMITS } from '@otayori/core/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { watchdog } from '../pacing';
import type { FileStore } from '../ports';
import { codeOf, isPassing, leaveForLater, Problem, type ProblemCode } from '../problem';
import type { Client } from '../server/client';
import type { AnswerOf } from '../server/routes';
import { problemOf, type Transport } from '../server/transport';
import type { StoredList } from '../stored-list';
import type { Activity, CaptureFile, StoredCapture } from './capture';

type Plan = AnswerOf<'POST /notices'>;

/** Long enough for the server to look at a large file before it answers. */
const STALL_MS = 45_000;
const FILE_REFUSALS: ProblemCode[] = ['FILE_TOO_LARGE', 'TOO_MANY_PAGES', 'PDF_PASSWORD', 'FILE_UNREADABLE'];
const NOTICE_REFUSALS: ProblemCode[] = [...FILE_REFUSALS, 'QUOTA_EXCEEDED', 'INVALID_INPUT', 'WRONG_STATE', 'ID_TAKEN'];

interface Parts {
  list: StoredList<StoredCapture>;
  files: FileStore;
  client: Client;
  transport: Transport;
}

/** Takes one capture to the server. Every step can be repeated, so it may be cut off anywhere and started again. */
export class Uploader {
  readonly activity: StoreApi<Activity> = createStore<Activity>(() => null);
  private readonly parts: Parts;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Rejects where the capture stays queued and is to be tried again. */
  async upload(capture: StoredCapture): Promise<void> {
    const { id } = capture;
    try {
      const { notice, uploads } = await this.announce(capture);
      // A refusal whose answer was lost.
      for (const { index, name, state } of capture.files) {
        const errorCode = notice.files.find((file) => file.index === index)?.errorCode;
        if (errorCode && state === 'waiting') await this.mark(id, name, { state: 'refused', errorCode });
      }
      for (const { url, index } of uploads) {
        const file = this.parts.list.find(id)?.files.find((candidate) => candidate.index === index);
        if (file?.state === 'waiting' && !file.replaces) await this.send(id, file, url);
      }
      await this.parts.list.update(id, outcomeOf);
    } catch (error) {
      await this.failed(id, error);
    } finally {
      this.activity.setState(null, true);
    }
  }

  /** Brings the server's list of the notice's files in line with the device's, and gets URLs for those it lacks. */
  private async announce({ id, sourceType, capturedOn, batchId, files, registered }: StoredCapture): Promise<Plan> {
    const { client, list } = this.parts;
    const slot = (index: number): { id: string; index: string } => ({ id, index: String(index) });
    let plan: Plan | undefined;
    if (!registered) {
      const planned = files.map(({ mime, bytes }) => ({ mime, bytes }));
      const json = { id, sourceType, capturedOn, batchId: batchId ?? undefined, files: planned };
      plan = await client.call('POST /notices', { json });
      // An earlier call, whose answer was lost, may have announced pages that were dropped since.
      for (const { index } of plan.notice.files.slice(files.length).reverse())
        await client.call('DELETE /notices/:id/files/:index', { param: slot(index) });
      await list.update(id, () => ({ registered: true }));
    }
    const known = plan?.notice.files;
    for (const { index, name, mime, bytes, replaces } of files) {
      if (known ? known[index]?.bytes !== bytes : replaces)
        plan = await client.call('PUT /notices/:id/files/:index', { param: slot(index), json: { mime, bytes } });
      if (replaces) await this.mark(id, name, { replaces: false });
    }
    return plan ?? client.call('POST /notices/:id/retry', { param: { id } });
  }

  private async send(id: string, { name, mime }: CaptureFile, url: string): Promise<void> {
    const { files, client, list, transport } = this.parts;
    const dog = watchdog(STALL_MS, transport.stopped);
    const onProgress = (sentBytes: number): void => {
      dog.allow(list.find(id) ? STALL_MS : 0);
      this.activity.setState({ id, sentBytes }, true);
    };
    onProgress(0);
    const answer = await files
      .upload(name, { url: client.absolute(url), mime, signal: dog.signal, onProgress })
      .catch(async (cause) => {
        throw new Problem((await files.list()).includes(name) ? 'OFFLINE' : 'FILE_UNREADABLE', cause);
      })
      .finally(dog.release);
    this.activity.setState({ id, sentBytes: 0 }, true);
    if (answer.status === 200) return this.mark(id, name, { state: 'sent' });
    const problem = problemOf(answer);
    const errorCode = problem.code === 'BODY_TOO_LARGE' ? 'FILE_TOO_LARGE' : problem.code;
    if (!FILE_REFUSALS.includes(errorCode)) throw problem;
    await this.mark(id, name, { state: 'refused', errorCode });
  }

  private async failed(id: string, error: unknown): Promise<void> {
    const { list, client } = this.parts;
    const code = codeOf(error);
    const capture = list.find(id);
    if (!capture) return;
    if (isPassing(code)) throw error;
    if (code === 'AD_REQUIRED') return list.update(id, () => ({ state: 'adRequired' }));
    if (code === 'DELETED') return list.update(id, () => ({ state: 'sent' }));
    if (NOTICE_REFUSALS.includes(code)) return list.update(id, () => ({ state: 'refused', errorCode: code }));
    if (capture.failures < LIMITS.uploadRetries) {
      await list.update(id, () => ({ failures: capture.failures + 1, ...(code === 'NOT_FOUND' && afresh(capture)) }));
      throw error;
    }
    await client.call('POST /notices/:id/upload-failed', { param: { id } }).catch(leaveForLater);
    await list.update(id, () => ({ state: 'failed', errorCode: 'UPLOAD' }));
  }

  private mark(id: string, name: string, change: Partial<CaptureFile>): Promise<void> {
    return this.parts.list.update(id, ({ files }) => ({
      files: files.map((file) => (file.name === name ? { ...file, ...change } : file)),
    }));
  }
}

/** The server has dropped the unfinished notice, so all of it goes again. */
function afresh({ files }: StoredCapture): Partial<StoredCapture> {
  return { registered: false, files: files.map((file, index) => ({ ...file, index, state: 'waiting' })) };
}

function outcomeOf({ files }: StoredCapture): Partial<StoredCapture> {
  if (files.some((file) => file.replaces)) return {};
  const refused = files.find((file) => file.state === 'refused');
  return refused ? { state: 'refused', errorCode: refused.errorCode } : { state: 'sent' };
}
