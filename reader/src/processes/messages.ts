import type { RefusalCode } from '../refusal';

export interface Request {
  task: string;
  args: unknown[];
}

export type Answer = { value: unknown } | { code?: RefusalCode; message: string; stack?: string };

/** The signal with which a process ends itself past its memory cap, so that its parent can tell why. */
export const OUT_OF_MEMORY = 'SIGUSR2';
