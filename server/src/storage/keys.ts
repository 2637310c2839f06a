export const FAMILIES = 'families/';

export const familyPrefix = (familyId: string): string => `${FAMILIES}${familyId}/`;

export const noticePrefix = (familyId: string, noticeId: string): string =>
  `${familyPrefix(familyId)}notices/${noticeId}/`;

/** The uploaded file. Its clean pages, thumbnails and text lie beside it, under this key with an ending. */
export const originalKey = (familyId: string, noticeId: string, fileIndex: number): string =>
  `${noticePrefix(familyId, noticeId)}${fileIndex}`;
