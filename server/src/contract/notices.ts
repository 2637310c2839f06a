import { LIMITS } from '@otayori/core/limits';
import { Language } from '@otayori/core/wire/account';
import { EditTimes, ItemPatch, NewItem, NewNotice, NoticePatch, PlannedFile } from '@otayori/core/wire/edits';
import { TextRun } from '@otayori/core/wire/reading';
import { ActionItem, Notice, NoticeFile, Page } from '@otayori/core/wire/rows';
import { Day, Id, text } from '@otayori/core/wire/values';
import * as z from 'zod';
import { ById, Done, type Endpoints } from './endpoint';

export const NoticeWithUploads = z.object({
  notice: Notice,
  uploads: z.array(z.object({ url: z.string(), index: z.int() })),
});
export type NoticeWithUploads = z.infer<typeof NoticeWithUploads>;

export const NoticeDetail = Notice.extend({
  items: z.array(ActionItem),
  pages: z.array(Page.extend({ url: z.string(), thumbnailUrl: z.string() })),
  files: z.array(NoticeFile.extend({ url: z.string() })),
});
export type NoticeDetail = z.infer<typeof NoticeDetail>;

const SearchResult = z.object({
  noticeId: Id,
  title: z.string(),
  snippet: z.string(),
  highlights: z.array(z.object({ start: z.int(), end: z.int() })),
  hits: z.int(),
  noticeDate: Day.nullable(),
});

const ByFile = ById.extend({ index: z.string().regex(/^\d$/) });
const ImageSize = z.enum(['full', 'thumbnail']);
export type ImageSize = z.infer<typeof ImageSize>;
const onNotice = { access: 'member', params: ById, answer: Notice } as const;
const onItem = { access: 'member', params: ById, answer: ActionItem } as const;

export const noticeEndpoints = {
  'POST /notices': {
    summary: 'Register a notice and get its upload URLs; repeating it gives fresh ones for the files still missing',
    access: 'member',
    body: NewNotice,
    answer: NoticeWithUploads,
    errors: ['AD_REQUIRED', 'FILE_TOO_LARGE', 'QUOTA_EXCEEDED', 'ID_TAKEN', 'RATE_LIMITED'],
  },
  'PUT /uploads/:id': {
    summary: 'Upload a file of exactly the announced length; the last one starts the reading',
    access: 'link',
    params: ById,
    body: 'bytes',
    answer: z.object({ notice: Notice }),
    errors: ['FILE_TOO_LARGE', 'TOO_MANY_PAGES', 'PDF_PASSWORD', 'FILE_UNREADABLE', 'DELETED', 'RATE_LIMITED'],
  },
  'POST /notices/sample': {
    summary: 'Draw an invented notice and read it, at no cost',
    access: 'member',
    body: z.object({ id: Id, language: Language }),
    answer: Notice,
    errors: ['QUOTA_EXCEEDED', 'ID_TAKEN', 'RATE_LIMITED'],
  },
  'PUT /notices/:id/files/:index': {
    ...onNotice,
    summary: 'Replace one file of a notice that is uploading or has failed',
    params: ByFile,
    body: PlannedFile,
    answer: NoticeWithUploads,
    errors: ['FILE_TOO_LARGE', 'QUOTA_EXCEEDED', 'DELETED', 'WRONG_STATE'],
  },
  'DELETE /notices/:id/files/:index': {
    ...onNotice,
    summary: 'Go on without one file of a notice that is uploading or has failed',
    params: ByFile,
    errors: ['DELETED', 'WRONG_STATE'],
  },
  'POST /notices/:id/upload-failed': {
    ...onNotice,
    summary: 'Say that the device gave up uploading',
    errors: ['DELETED'],
  },
  'POST /notices/:id/retry': {
    ...onNotice,
    summary: 'Resume a failed upload, or read a failed notice again',
    answer: NoticeWithUploads,
    errors: ['DELETED', 'RATE_LIMITED'],
  },
  'POST /notices/:id/reread': {
    ...onNotice,
    summary: 'Read a notice again, keeping what members made of it',
    errors: ['DELETED', 'WRONG_STATE', 'RATE_LIMITED'],
  },
  'GET /notices/:id': { ...onNotice, summary: 'A notice with its items and signed URLs', answer: NoticeDetail },
  'GET /notices/:id/text-runs': {
    ...onNotice,
    summary: 'Where a notice’s text stands on its pages',
    answer: z.object({ runs: z.array(TextRun) }),
  },
  'PATCH /notices/:id': {
    ...onNotice,
    summary: 'Edit a notice',
    body: NoticePatch.extend(EditTimes.shape),
    errors: ['DELETED'],
  },
  'POST /notices/:id/confirm': {
    ...onNotice,
    summary: 'Confirm a read notice, and tell the family',
    errors: ['DELETED', 'WRONG_STATE'],
  },
  'POST /notices/:id/seen': { ...onNotice, summary: 'Note that the member has seen a notice' },
  'DELETE /notices/:id': { ...onNotice, summary: 'Move a notice to the trash' },
  'POST /notices/:id/restore': { ...onNotice, summary: 'Take a notice out of the trash', errors: ['AD_REQUIRED'] },
  'POST /notices/:id/erase': {
    ...onNotice,
    summary: 'Delete a notice in the trash for ever, with its files',
    answer: Done,
    errors: ['WRONG_STATE'],
  },
  'GET /pages/:id/image': {
    summary: 'A clean page',
    access: 'member',
    params: ById,
    query: z.object({ size: ImageSize.default('full') }),
    answer: ['image/jpeg'],
  },
  'GET /links/pages/:id/:size': {
    summary: 'A clean page, by signed URL',
    access: 'link',
    params: ById.extend({ size: ImageSize }),
    answer: ['image/jpeg'],
  },
  'GET /links/files/:id': {
    summary: 'An original file, by signed URL',
    access: 'link',
    params: ById,
    answer: ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'application/pdf', 'text/plain'],
  },
  'POST /items': {
    summary: 'Add an item, to a notice or with no paper',
    access: 'member',
    body: NewItem.extend(EditTimes.shape),
    answer: ActionItem,
    errors: ['NOT_FOUND', 'DELETED', 'ID_TAKEN', 'LIMIT_REACHED'],
  },
  'PATCH /items/:id': {
    ...onItem,
    summary: 'Edit or tick an item; the last write wins for each field',
    body: ItemPatch.extend(EditTimes.shape),
    errors: ['DELETED'],
  },
  'DELETE /items/:id': { ...onItem, summary: 'Delete an item' },
  'POST /items/:id/restore': { ...onItem, summary: 'Bring back a deleted item', errors: ['LIMIT_REACHED'] },
  'GET /search': {
    summary: 'Search the family’s notices',
    access: 'member',
    query: z.object({ q: text(LIMITS.searchQueryMin, LIMITS.searchQueryMax) }),
    answer: z.object({ results: z.array(SearchResult) }),
  },
} as const satisfies Endpoints;
