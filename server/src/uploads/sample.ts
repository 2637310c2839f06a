import { wallClockAt } from '@otayori/core/clock';
import type { Language } from '@otayori/core/wire/account';
import { LRUCache } from 'lru-cache';
import type { Membership } from '../devices/caller';
import { filesOf, type WholeNotice } from '../notices/notice-rows';
import { changeAs } from '../sync/family-scope';
import { storeFile } from './files';
import { registerNotice } from './register';

/** Gives the function that adds an invented notice, with dates in the coming week. It goes through the real reader. */
export function createSampler(): (member: Membership, id: string, language: Language) => Promise<WholeNotice> {
  const drawn = new LRUCache<string, Uint8Array, { language: Language; today: string }>({
    max: 6,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      // Loaded on demand, since it brings PDFium and a font into this process.
      const { drawSampleNotice } = await import('@otayori/reader/typeset/sample-notice');
      return drawSampleNotice(context);
    },
  });

  return async (member, id, language) => {
    const today = wallClockAt(member.services.clock.now(), member.family.timeZone).date;
    const bytes = await drawn.forceFetch(`${language} ${today}`, { context: { language, today } });
    const file = { mime: 'image/jpeg', bytes: bytes.length } as const;
    return changeAs(member, async (change) => {
      const notice = await registerNotice(change, { id, sourceType: 'photo', files: [file] }, { language, free: true });
      const [planned] = await filesOf(change, id);
      // Any other change wrote it earlier: the call is a repeat, and the notice stays as it is.
      return planned && notice.seq === change.seq
        ? storeFile(change, planned.id, { ...file, bytes, pageCount: 1 })
        : notice;
    });
  };
}
