import type { Queue } from '../jobs/queue';

// A reading's own failures are counted in attempts.ts. These retries are for a server that died or a disk that is full,
// which is no fault of the notice.
const retries = 1000;

export const READ_PAGE: Queue<{ pageReadingId: string }> = { name: 'read-page', retries };

/** Keyed by the notice, so that two workers never read one notice's items at once. */
export const CONCLUDE: Queue<{ noticeId: string }> = { name: 'conclude-reading', sameKey: 'inTurn', retries };
