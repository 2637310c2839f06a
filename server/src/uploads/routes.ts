import type { NoticeWithUploads } from '../contract/notices';
import type { Membership } from '../devices/caller';
import { signedUrl } from '../devices/tokens';
import { bodyChunks } from '../http/input';
import { limitRate } from '../http/rate-limits';
import type { Routes } from '../http/routes';
import { filesOf, type WholeNotice } from '../notices/notice-rows';
import { changeAs, type MemberChange } from '../sync/family-scope';
import { dropFile, failUpload, replaceFile, retryNotice } from './files';
import { createReceiver } from './receive';
import { registerNotice } from './register';
import { createSampler } from './sample';

const UPLOAD_MINUTES = 60;

async function withUploads(
  member: Membership,
  work: (change: MemberChange) => Promise<WholeNotice>,
): Promise<NoticeWithUploads> {
  const { notice, files } = await changeAs(member, async (change) => {
    const notice = await work(change);
    return { notice, files: notice.deletedAt ? [] : await filesOf(change, notice.id) };
  });
  const uploads = files
    .filter(({ state }) => state === 'missing')
    .map(async ({ id, index }) => ({ index, url: await signedUrl(member, `/api/uploads/${id}`, UPLOAD_MINUTES) }));
  return { notice, uploads: await Promise.all(uploads) };
}

export function uploadRoutes() {
  const receive = createReceiver();
  const addSample = createSampler();
  return {
    'POST /notices': async (member, { body }) => {
      await limitRate(member.services, 'notice', member.userId);
      return withUploads(member, (change) => registerNotice(change, body, member));
    },
    'PUT /uploads/:id': async (member, { params, http }) => {
      await limitRate(member.services, 'upload', member.userId);
      const length = http.req.header('content-length');
      const upload = { length: length === undefined ? null : Number(length), chunks: bodyChunks(http) };
      return { notice: await receive(member, params.id, upload) };
    },
    'POST /notices/sample': async (member, { body }) => {
      await limitRate(member.services, 'freeReading', member.userId);
      return addSample(member, body.id, body.language);
    },
    'PUT /notices/:id/files/:index': (member, { params, body }) =>
      withUploads(member, (change) => replaceFile(change, params.id, Number(params.index), body)),
    'DELETE /notices/:id/files/:index': (member, { params }) =>
      changeAs(member, (change) => dropFile(change, params.id, Number(params.index))),
    'POST /notices/:id/upload-failed': (member, { params }) =>
      changeAs(member, (change) => failUpload(change, params.id)),
    'POST /notices/:id/retry': async (member, { params }) => {
      await limitRate(member.services, 'freeReading', member.userId);
      return withUploads(member, (change) => retryNotice(change, params.id));
    },
  } satisfies Partial<Routes>;
}
