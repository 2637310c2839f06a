import { wallClockAt } from '@otayori/core/clock';
import { signedUrl } from '../devices/tokens';
import { limitRate } from '../http/rate-limits';
import type { Routes } from '../http/routes';
import { streamed } from '../http/streamed';
import { familyZip } from './family-zip';

const download: Routes['GET /export'] = async (member, { http }) => {
  await limitRate(member.services, 'export', member.userId);
  const today = wallClockAt(member.services.clock.now(), member.family.timeZone).date;
  return streamed(http, await familyZip(member), {
    'content-type': 'application/zip',
    'content-disposition': `attachment; filename="otayori-${today}.zip"`,
  });
};

export const exportRoutes = {
  'GET /export': download,
  'GET /links/export': download,
  'POST /export/links': async (member) => ({ url: await signedUrl(member, '/api/links/export', 5) }),
} satisfies Partial<Routes>;
