import { createHmac } from 'node:crypto';
import type { Services } from '../services';
import { isDiskFull, type Storage } from './storage';

const OWNER = 'owner';

/**
 * Marks the store as this database's, unless it is another's. A server that is started on the wrong database, or on a
 * new one, would otherwise take every family's files for orphans.
 */
export async function claimStorage({
  storage,
  secrets,
  log,
}: Pick<Services, 'storage' | 'secrets' | 'log'>): Promise<boolean> {
  const ours = createHmac('sha256', secrets.signingKey).update('owner of the store').digest();
  const marked = await storage.get(OWNER);
  if (!marked) {
    return storage.put(OWNER, ours).then(
      () => true,
      (error) => (isDiskFull(error) ? false : Promise.reject(error)),
    );
  }
  if (ours.equals(marked)) return true;
  log.warn(
    `The stored files belong to another database, so none is swept. If that one is gone for good, delete "${OWNER}" there.`,
  );
  return false;
}

/** After a restore the files are the restored database's, which claims them at its next start. */
export const releaseStorage = (storage: Storage): Promise<void> => storage.remove(OWNER);
