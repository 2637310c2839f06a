import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { ServerProcess } from './command';
import { Evenings } from './evenings';

/** Kills the server at seeded moments of its work, and now and then of its start too. Gives the notices that were added. */
export async function surviveKills(
  server: ServerProcess,
  kills: number,
  seed: number,
  photoEvery?: number,
): Promise<number> {
  const moment = fc.noBias(fc.record({ working: fc.integer({ min: 100, max: 2500 }), starting: fc.nat(10_000) }));
  const evenings = new Evenings(server, photoEvery).begin(3);
  for (const { working, starting } of fc.sample(moment, { seed, numRuns: kills })) {
    if (starting < 1500) {
      server.launch();
      await sleep(starting);
      await server.end();
    }
    await server.start();
    // On a slow machine every kill would otherwise cut short the same few readings.
    if (working % 3 === 0)
      await expect.poll(() => evenings.count, { timeout: 240_000 }).toBeGreaterThan(evenings.count);
    await sleep(working);
    await server.end();
  }
  await server.start();
  await evenings.endAndCheck();
  expect(server.output).not.toContain('an attempt to read failed');
  return evenings.count;
}
