import type { Context } from 'hono';
import type { Membership } from '../devices/caller';
import { found } from '../http/failure';
import { limitRate } from '../http/rate-limits';
import type { Routes } from '../http/routes';
import { streamed } from '../http/streamed';
import { changeAs, type MemberChange } from '../sync/family-scope';
import { type Download, noticeDetail, originalFile, pageImage, textRunsOf } from './detail';
import type { WholeNotice } from './notice-rows';
import { confirmNotice, editNotice, markSeen, readAgain } from './notices';

function onNotice(act: (change: MemberChange, id: string) => Promise<WholeNotice>): Routes['POST /notices/:id/seen'] {
  return (member, { params }) => changeAs(member, (change) => act(change, params.id));
}

const percentEncoded = (name: string): string =>
  encodeURIComponent(name).replace(/['()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

async function send({ services }: Membership, http: Context, { key, mime, name }: Download): Promise<Response> {
  const { body, bytes } = found((await services.storage.stream(key)) ?? undefined, 'file');
  return streamed(http, body, {
    'content-type': mime === 'text/plain' ? 'text/plain; charset=utf-8' : mime,
    'content-length': String(bytes),
    ...(name && { 'content-disposition': `attachment; filename*=UTF-8''${percentEncoded(name)}` }),
  });
}

export const noticeRoutes = {
  'GET /notices/:id': (member, { params }) => noticeDetail(member, params.id),
  'GET /notices/:id/text-runs': async (member, { params }) => ({ runs: await textRunsOf(member, params.id) }),
  'PATCH /notices/:id': (member, { params, body }) => changeAs(member, (change) => editNotice(change, params.id, body)),
  'POST /notices/:id/confirm': onNotice(confirmNotice),
  'POST /notices/:id/seen': onNotice(markSeen),
  'POST /notices/:id/reread': async (member, request) => {
    await limitRate(member.services, 'freeReading', member.userId);
    return onNotice(readAgain)(member, request);
  },
  'GET /pages/:id/image': async (member, { params, query, http }) =>
    send(member, http, await pageImage(member, params.id, query.size)),
  'GET /links/pages/:id/:size': async (member, { params, http }) =>
    send(member, http, await pageImage(member, params.id, params.size)),
  'GET /links/files/:id': async (member, { params, http }) => send(member, http, await originalFile(member, params.id)),
} satisfies Partial<Routes>;
