import { beforeAll, test } from 'vitest';
import { buildCommand } from './command';
import { surviveKills } from './kills';
import { newDatabase, newServer } from './servers';

beforeAll(buildCommand);

const seed = Number(process.env.SEED ?? Date.now() % 1_000_000);
const PHOTO_EVERY = 8;

test(`a hundred kills on the embedded database lose nothing (SEED=${seed})`, async ({ annotate }) => {
  await annotate(`${await surviveKills(await newServer(), 100, seed, PHOTO_EVERY)} notices checked`);
});

test(`ten kills on PostgreSQL lose nothing (SEED=${seed})`, async ({ annotate }) => {
  const server = await newServer({ DATABASE_URL: await newDatabase() });
  await annotate(`${await surviveKills(server, 10, seed, PHOTO_EVERY)} notices checked`);
});
