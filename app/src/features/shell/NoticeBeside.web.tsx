import { lazy } from 'react';
import { loadSharedCode } from '../../platform/shared-code';

/** Fetched when a notice is first opened beside a list, so that Home starts without the page viewer. */
export const NoticeBeside = lazy(async () => {
  await loadSharedCode();
  return { default: (await import('../notice/NoticeDetail')).NoticeDetail };
});
