import type { Survey } from '../ocr/survey';
import type { RefusalCode } from '../refusal';
import type { Tasks } from './tasks';

export interface Request {
  task: keyof Tasks;
  args: unknown[];
}

export type Answer = { value: unknown } | { code?: RefusalCode; message: string; stack?: string };

/** `bloated` asks for a fresh process: a huge file has left this one holding much of its cap. */
export type Reply = Answer & { bloated: boolean };

/** Sent in mid-task, so that other processes can read a page's lines while this one draws and encodes it. */
export interface HandOver {
  survey: Survey;
}

/** The signal with which a process ends itself past its memory cap, so that its parent can tell why. */
export const OUT_OF_MEMORY = 'SIGUSR2';
