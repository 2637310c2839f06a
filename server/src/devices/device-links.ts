import { plainCode } from '@otayori/core/links';
import { eq } from 'drizzle-orm';
import type { NewDevice } from '../contract/account';
import { Failure } from '../http/failure';
import { deviceLinks } from '../schema/accounts';
import { instantAt } from '../schema/columns';
import type { Services } from '../services';
import { hashOf, inGroups, randomCode } from './codes';
import { addDevice, type Session } from './devices';

const CODE_LENGTH = 12;
const LINK_MINUTES = 15;

export async function createDeviceLink(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  minutes = LINK_MINUTES,
): Promise<{ code: string; expiresAt: string }> {
  const code = randomCode(CODE_LENGTH);
  const expiresAt = instantAt(clock.now() + minutes * 60_000);
  await db.insert(deviceLinks).values({ codeHash: hashOf(code), userId, expiresAt });
  return { code: inGroups(code), expiresAt };
}

export function followDeviceLink(services: Services, code: string, credential: NewDevice): Promise<Session> {
  const thisLink = eq(deviceLinks.codeHash, hashOf(plainCode(code)));
  const usedBy = hashOf(credential.sub);
  return services.db.transaction(async (tx) => {
    const [link] = await tx.select().from(deviceLinks).where(thisLink).for('update');
    if (!link || (link.usedBy ?? usedBy) !== usedBy)
      throw new Failure('CODE_UNKNOWN', 'This link is not known, or was already used.');
    if (Date.parse(link.expiresAt) <= services.clock.now()) throw new Failure('CODE_EXPIRED', 'Code expired');
    await tx.update(deviceLinks).set({ usedBy }).where(thisLink);
    return addDevice(services, tx, link.userId, credential);
  });
}
