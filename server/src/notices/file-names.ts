import type { Notice, NoticeFile } from '@otayori/core/wire/rows';

const ENDINGS: Record<string, string> = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
  'image/heic': '.heic',
  'application/pdf': '.pdf',
  'text/plain': '.txt',
};

/** Three bytes a character, this leaves room for the rest of a name within 255 bytes. */
const NAME_LENGTH = 50;

/** 「2026-05-02 遠足のお知らせ」, with nothing that a file system refuses or takes for a path. */
export function fileStem({
  title,
  noticeDate,
  capturedOn,
}: Pick<Notice, 'title' | 'noticeDate' | 'capturedOn'>): string {
  const plain = title.replace(/[\p{Cc}\p{Cf}\s/\\:*?"<>|]+|\.{2,}/gu, ' ');
  return `${noticeDate ?? capturedOn} ${[...plain.trim()].slice(0, NAME_LENGTH).join('')}`.replace(/[. ]+$/, '');
}

export function originalName(notice: Notice, { index, mime }: Pick<NoticeFile, 'index' | 'mime'>): string {
  return `${fileStem(notice)}${notice.files.length > 1 ? ` (${index + 1})` : ''}${ENDINGS[mime] ?? ''}`;
}
