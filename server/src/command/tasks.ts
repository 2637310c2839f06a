import { writeArchive } from '../backup/archive';
import { allEntries, type Holdings } from '../backup/snapshot';
import { linkDeviceFor, listMembers } from '../devices/operator-link';
import type { Services } from '../services';

export type OperatorServices = Holdings & Pick<Services, 'db' | 'log'>;

async function* json(value: Promise<unknown>): AsyncIterable<Uint8Array> {
  yield Buffer.from(JSON.stringify(await value));
}

/** What a command may need of the database, whether it opens that itself or has to ask the server that holds it. */
export const TASKS = {
  archive: (services) => writeArchive(allEntries(services)),
  members: (services) => json(listMembers(services)),
  link: (services, userId) =>
    json(linkDeviceFor(services, userId).then((link) => ({ ...link, publicUrl: services.settings.publicUrl }))),
} satisfies Record<string, (services: OperatorServices, argument: string) => AsyncIterable<Uint8Array>>;

export type Task = keyof typeof TASKS;
