import type { Capture } from '../../data/captures/capture';
import type { NoticeRow } from '../../data/replica/rows';
import type { WordedCode } from '../../i18n/problems';

export type Stage = 'draft' | 'queued' | 'uploading' | 'adRequired' | 'reading' | 'refused' | 'failed' | 'ready';

/** A sheet between the shutter and Save, whether it is still on this device, on the server, or both. */
export interface Waiting {
  id: string;
  stage: Stage;
  /** Why it is refused or failed. */
  problem: WordedCode | null;
  capture: Capture | undefined;
  notice: NoticeRow | undefined;
}

const NOTICE_STAGES = {
  uploading: 'uploading',
  processing: 'reading',
  failed: 'failed',
  ready: 'ready',
  confirmed: 'ready',
} as const;

/** The device knows more than the server for as long as it still has the capture. */
export function waitingOf(capture: Capture | undefined, notice: NoticeRow | undefined): Waiting | null {
  if (capture) {
    const stage = capture.state === 'sent' ? 'reading' : capture.state;
    const problem = capture.errorCode ?? capture.files.find(({ errorCode }) => errorCode)?.errorCode ?? null;
    return { id: capture.id, stage, problem, capture, notice };
  }
  if (!notice || notice.deletedAt) return null;
  const refusal = notice.files.find(({ state }) => state === 'refused')?.errorCode ?? null;
  const stage = notice.status === 'uploading' && refusal ? 'refused' : NOTICE_STAGES[notice.status];
  return { id: notice.id, stage, problem: notice.errorCode ?? refusal, capture, notice };
}

/** In the order in which they were added: the server has the earlier ones. */
export function waitingList(captures: Capture[], unreviewed: NoticeRow[]): Waiting[] {
  const captureOf = new Map(captures.map((capture) => [capture.id, capture]));
  const noticeOf = new Map(unreviewed.map((notice) => [notice.id, notice]));
  return [...new Set([...noticeOf.keys(), ...captureOf.keys()])].flatMap(
    (id) => waitingOf(captureOf.get(id), noticeOf.get(id)) ?? [],
  );
}

export const isStuck = ({ stage }: Waiting): boolean => stage === 'refused' || stage === 'failed';
export const isUnderWay = ({ stage }: Waiting): boolean => ['queued', 'uploading', 'reading'].includes(stage);
export const batchOf = ({ capture, notice }: Waiting): string | null => capture?.batchId ?? notice?.batchId ?? null;

/** A capture may hold only the pages that were retaken; the notice knows of the rest. */
export function filesOf({ capture, notice }: Waiting): { index: number; errorCode: WordedCode | null }[] {
  const files = [...(notice?.files ?? []), ...(capture?.files ?? [])];
  return [...new Map(files.map((file) => [file.index, file])).values()].sort((a, b) => a.index - b.index);
}
