import type { TextRun } from '@otayori/core/wire/reading';
import { and, eq, isNull } from 'drizzle-orm';
import type { ImageSize, NoticeDetail } from '../contract/notices';
import type { Membership } from '../devices/caller';
import { signedUrl } from '../devices/tokens';
import { found } from '../http/failure';
import { items, notices, pages, textRuns } from '../schema/notices';
import { originalKey } from '../storage/keys';
import type { FamilyScope } from '../sync/family-scope';
import { originalName } from './file-names';
import { filesOf, findFile, findNotice, noticeState, visibleNotices } from './notice-rows';

export interface Download {
  key: string;
  mime: string;
  name?: string;
}

export async function noticeDetail(member: Membership, id: string): Promise<NoticeDetail> {
  const notice = await findNotice(member, id);
  const [itemRows, files] = await Promise.all([
    member.db
      .select()
      .from(items)
      .where(and(eq(items.noticeId, id), isNull(items.deletedAt)))
      .orderBy(items.position, items.id),
    filesOf(member, id),
  ]);
  const link = (path: string): Promise<string> => signedUrl(member, `/api/links/${path}`);
  return {
    ...notice,
    items: itemRows,
    pages: await Promise.all(
      notice.pages.map(async (page) => ({
        ...page,
        url: await link(`pages/${page.id}/full`),
        thumbnailUrl: await link(`pages/${page.id}/thumbnail`),
      })),
    ),
    files: await Promise.all(files.map(async (file) => ({ ...file, url: await link(`files/${file.id}`) }))),
  };
}

export async function textRunsOf(scope: FamilyScope, id: string): Promise<TextRun[]> {
  await noticeState(scope, id);
  const [row] = await scope.db.select().from(textRuns).where(eq(textRuns.noticeId, id));
  return row?.runs ?? [];
}

export async function pageImage(scope: FamilyScope, id: string, size: ImageSize): Promise<Download> {
  const [page] = await scope.db
    .select({ key: size === 'full' ? pages.storagePath : pages.thumbnailPath, mime: pages.mime })
    .from(pages)
    .innerJoin(notices, eq(notices.id, pages.noticeId))
    .where(visibleNotices(scope, eq(pages.id, id)));
  return found(page, 'page');
}

export async function originalFile(scope: FamilyScope, id: string): Promise<Download> {
  const planned = await findFile(scope, id);
  // Until it has arrived, its type is only what the device claimed.
  const file = found(planned.sha256 ? planned : undefined, 'file');
  const notice = await findNotice(scope, file.noticeId);
  return { key: originalKey(scope.familyId, notice.id, file.index), mime: file.mime, name: originalName(notice, file) };
}
