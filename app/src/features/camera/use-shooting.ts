import { LIMITS } from '@otayori/core/limits';
import { useState } from 'react';
import type { Capture } from '../../data/captures/capture';
import { newId } from '../../data/ids';
import type { PickedFile } from '../../data/ports';
import { useCaptures } from '../../data/react/capture-hooks';
import { useEngine } from '../../data/react/DataProvider';

export interface Shooting {
  /** The notice being shot is last. The one before it is held back too, so that a wrong "next notice" can be undone. */
  drafts: Capture[];
  /** How many notices are already on their way. */
  sent: number;
  full: boolean;
  /** Gives the notice and the page, both from 1, that the photo became. */
  keep(photo: PickedFile, startsNotice: boolean): Promise<{ notice: number; page: number }>;
  remove(draft: Capture, index: number): Promise<void>;
  submit(): Promise<void>;
  discard(): Promise<void>;
}

/** Every photo is stored as it is taken, so a camera that is opened again goes on where the last one stopped. */
export function useShooting(): Shooting {
  const { captures } = useEngine();
  const drafts = useCaptures().filter(({ state }) => state === 'draft');
  const [sent, setSent] = useState(0);
  const current = drafts.at(-1);
  const full = current?.files.length === LIMITS.photoPages;
  return {
    drafts,
    sent,
    full,
    async keep(photo, startsNotice) {
      if (current && !startsNotice && !full) {
        await captures.addPage(current.id, photo);
        return { notice: sent + drafts.length, page: current.files.length + 1 };
      }
      await captures.add({ sourceType: 'photo', files: [photo], batchId: current?.batchId ?? newId(), draft: true });
      for (const { id } of drafts.slice(0, -1)) {
        await captures.submit(id);
        setSent((count) => count + 1);
      }
      return { notice: sent + drafts.length + 1, page: 1 };
    },
    remove: ({ id, files }, index) => (files.length > 1 ? captures.dropPage(id, index) : captures.discard(id)),
    async submit() {
      for (const { id } of drafts) await captures.submit(id);
    },
    async discard() {
      for (const { id } of drafts) await captures.discard(id);
    },
  };
}
