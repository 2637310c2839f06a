import type { Reading } from '@otayori/core/wire/reading';
import type { NoticeReader } from '@otayori/reader/notice-reader';
import type { CleanPage } from '@otayori/reader/page';
import type { PageReader } from '@otayori/reader/page-reader';

/** One white pixel. */
const JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVN//2Q==',
  'base64',
);

/** A clean page on which the file's first bytes stand as one line of text. */
export function standInPage(file: Uint8Array): CleanPage {
  const box = { x: 0, y: 0, width: 10, height: 10 };
  const printed = Buffer.from(file.subarray(0, 2000)).toString().replaceAll('\0', '');
  const glyphs = [...printed].map((text) => ({ text, box, confidence: 1 }));
  const lines = [{ glyphs, box, vertical: false }];
  return { jpeg: JPEG, thumbnail: JPEG, text: { width: 1700, height: 2400, source: 'ppocr', lines, rules: [] } };
}

/** Admits anything as a photo, and reads it at once. */
export function standInPageReader(changes: Partial<PageReader> = {}): PageReader {
  return {
    capacity: 2,
    engine: () => 'ppocr',
    admit: async (bytes) => ({ mime: 'image/jpeg', pageCount: 1, bytes }),
    readPage: async (file) => [standInPage(file)],
    close: async () => {},
    ...changes,
  };
}

const BLANK = { endDate: null, time: null, note: null, amountYen: null, parent: null, role: null };
const UNPLACED = { audience: null, movedFrom: null, doubt: null, place: null };

/** Finds the same invented notice on any pages. Its text is what stands on them. */
export const standInNoticeReader: NoticeReader = {
  read: async (pages): Promise<Reading> => ({
    title: '遠足のお知らせ',
    issuer: 'さくら保育園',
    noticeDate: '2025-05-02',
    fullText: pages
      .flatMap(({ text }) => text.lines.map(({ glyphs }) => glyphs.map((g) => g.text).join('')))
      .join('\n'),
    items: [{ ...BLANK, ...UNPLACED, kind: 'bring', title: '水筒', date: '2025-05-16' }],
    audience: null,
    engine: 'ppocr',
    textRuns: [],
  }),
};
