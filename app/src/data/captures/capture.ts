import type { CalendarDate } from '@otayori/core/dates';
import type { FailureCode, SourceType } from '@otayori/core/wire/rows';
import type { ProblemCode } from '../problem';

export interface CaptureFile {
  /** Its place among the notice's files. */
  index: number;
  /** Its name in the device's file store. */
  name: string;
  mime: string;
  bytes: number;
  state: 'waiting' | 'sent' | 'refused';
  errorCode: ProblemCode | FailureCode | null;
  /** A retake that the server has not been told of. */
  replaces?: boolean;
}

/** A notice on its way to the server. It is stored, with its files, until the server has them all. */
export interface StoredCapture {
  /** Also the notice's id. */
  id: string;
  order: number;
  batchId: string | null;
  sourceType: SourceType;
  capturedOn: CalendarDate;
  createdAt: string;
  state: 'draft' | 'queued' | 'adRequired' | 'refused' | 'failed' | 'sent';
  errorCode: CaptureFile['errorCode'];
  files: CaptureFile[];
  /** The server has the notice. */
  registered: boolean;
  /** Only those that the server answered: a tunnel is no failure. */
  failures: number;
}

export interface Capture extends Omit<StoredCapture, 'state'> {
  state: StoredCapture['state'] | 'uploading';
  /** From 0 to 1. */
  progress: number;
}

/** The upload under way, and how much of its present file has left. */
export type Activity = { id: string; sentBytes: number } | null;

export function shownCapture(capture: StoredCapture, activity: Activity): Capture {
  const bytesOf = (files: CaptureFile[]): number => files.reduce((sum, file) => sum + file.bytes, 0);
  const active = capture.state === 'queued' && activity?.id === capture.id;
  const sent = bytesOf(capture.files.filter((file) => file.state !== 'waiting')) + (active ? activity.sentBytes : 0);
  const progress = Math.min(1, sent / Math.max(1, bytesOf(capture.files)));
  return { ...capture, state: active ? 'uploading' : capture.state, progress };
}
