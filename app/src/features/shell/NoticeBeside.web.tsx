import { lazy } from 'react';

/** Fetched when a notice is first opened beside a list, so that Home starts without the page viewer. */
export const NoticeBeside = lazy(async () => ({ default: (await import('../notice/NoticeDetail')).NoticeDetail }));
