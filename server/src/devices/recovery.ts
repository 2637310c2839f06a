import { plainCode } from '@otayori/core/links';
import { eq } from 'drizzle-orm';
import type { NewDevice } from '../contract/account';
import { Failure } from '../http/failure';
import { users } from '../schema/accounts';
import type { Services } from '../services';
import type { Caller } from './caller';
import { hashOf, inGroups, randomCode } from './codes';
import { addDevice, type Session } from './devices';

/** 99 bits: it never expires, and its hash may lie in a backup. */
const CODE_LENGTH = 20;

/** Only its hash is kept, so it can be shown just this once. */
export async function newRecoveryCode({ services, userId }: Caller): Promise<string> {
  const code = randomCode(CODE_LENGTH);
  await services.db
    .update(users)
    .set({ recoveryHash: hashOf(code), recoveryCodeSaved: false })
    .where(eq(users.id, userId));
  return inGroups(code);
}

export function recover(services: Services, code: string, credential: NewDevice): Promise<Session> {
  return services.db.transaction(async (tx) => {
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.recoveryHash, hashOf(plainCode(code))));
    if (!user) throw new Failure('CODE_UNKNOWN', 'This recovery code is not known.');
    return addDevice(services, tx, user.id, credential);
  });
}
