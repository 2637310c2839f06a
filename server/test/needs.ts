import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { TestContext } from 'vitest';

/** Skips the test by name where something that it needs is missing. In CI nothing may be missing. */
export function needs<Thing>(
  { skip }: Pick<TestContext, 'skip'>,
  thing: Thing | undefined | false,
  what: string,
): Thing {
  if (thing) return thing;
  if (process.env.CI) throw new Error(`CI must provide ${what}`);
  return skip(`needs ${what}`);
}

export function onPath(program: string): string | undefined {
  return process.env.PATH?.split(delimiter)
    .map((folder) => join(folder, program))
    .find(existsSync);
}
