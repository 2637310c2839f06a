import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Tree } from './judge';
import { type Network, openNetwork, type Vocabulary } from './network';

/** What was learnt from marked notices. docs/training.md says how. */
export interface Tagger {
  network: Network;
  trees: Tree[];
}

/** The bundle has this folder beside it too. */
export const WEIGHTS = fileURLToPath(new URL('./weights', import.meta.url));

const readJson = async <T>(file: string): Promise<T> => JSON.parse(await readFile(file, 'utf8'));

function meanOf<T extends Record<string, number[][]>>(all: T[]): T {
  const means = Object.entries(all[0] ?? {}).map(([key, rows]) => [
    key,
    rows.map((row, y) =>
      row.map((_, x) => all.reduce((sum, each) => sum + (each[key]?.[y]?.[x] ?? 0), 0) / all.length),
    ),
  ]);
  return Object.fromEntries(means);
}

/** Networks that began from different random weights err differently, so their mean is right more often than any. */
export async function openNetworks(folder: string): Promise<Network> {
  const known = await readJson<Record<string, Record<string, number>>>(join(folder, 'vocabulary.json'));
  const vocabulary: Vocabulary = new Map(
    Object.entries(known).map(([name, ids]) => [name, new Map(Object.entries(ids))]),
  );
  const members = (await readdir(folder)).filter((name) => name.startsWith('network-'));
  const networks = await Promise.all(members.map((name) => openNetwork(join(folder, name), vocabulary)));
  return async (inputs) => {
    const answers = await Promise.all(networks.map((network) => network(inputs)));
    return {
      tagging: meanOf(answers.map(({ tagging }) => tagging)),
      link: async (names) => meanOf(await Promise.all(answers.map(({ link }) => link(names)))),
    };
  };
}

export async function openTagger(folder = WEIGHTS): Promise<Tagger> {
  const [network, trees] = await Promise.all([openNetworks(folder), readJson<Tree[]>(join(folder, 'judge.json'))]);
  return { network, trees };
}
