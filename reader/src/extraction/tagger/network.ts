import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Inputs } from './inputs';

/** A stretch of tokens, with both ends included. */
export type Run = readonly [first: number, last: number];
type Rows = number[][];

export type Tagging = {
  /** For each token: outside any name, then first and further token of an event, a thing and a deadline. */
  tags: Rows;
  /** For each token: none, title, issuer, dateline. */
  parts: Rows;
  /** For each token: the chance that its item is one which parents may not want, such as a public holiday. */
  optional: Rows;
};

export type Linking = {
  /** For each name: the chance of each of the inputs' `dates`. These add up to 1. */
  days: Rows;
  /** The same, where each stands alone, for a name that has several days. */
  alsoDays: Rows;
  /** For each name: how much each anchor speaks for its day. */
  weights: Rows;
  /** For each anchor: the chance that it dates an event, a thing and a deadline. */
  holds: Rows;
};

export type Network = (inputs: Inputs) => Promise<{ tagging: Tagging; link(names: Run[]): Promise<Linking> }>;

/** For each column, the number of each value that training met. */
export type Vocabulary = Map<string, Map<string, number>>;

/** Neighbouring names are weighed together against the anchors nearest to them, so that the work grows as the text does. */
const NAMES_AT_ONCE = 12;
const MOST_ANCHORS = 120;
const SESSION = { intraOpNumThreads: 1, interOpNumThreads: 1, enableCpuMemArena: false };

function tensorOf(rows: readonly (readonly number[])[]): Tensor {
  const width = rows[0]?.length ?? 0;
  const data = new Int32Array(rows.length * width);
  for (const [at, row] of rows.entries()) data.set(row, at * width);
  return new Tensor('int32', data, [rows.length, width]);
}

function rowsOf(tensor: Tensor | undefined): Rows {
  const { data, dims } = tensor as Tensor;
  const [rows = 0, width = 1] = dims;
  const values = Array.from(data as Float32Array);
  return Array.from({ length: rows }, (_, row) => values.slice(row * width, (row + 1) * width));
}

/** The first anchor, which stands for no day, is near everything. */
function anchorsNear(names: Run[], places: number[]): number[] {
  const distances = places.map((at, anchor) =>
    anchor ? Math.min(...names.map(([first]) => Math.abs(at - first))) : -1,
  );
  return [...places.keys()].sort((a, b) => (distances[a] ?? 0) - (distances[b] ?? 0)).slice(0, MOST_ANCHORS);
}

/** Loads an encoder and its linker, as reader/training/export.py wrote them. */
export async function openNetwork(folder: string, vocabulary: Vocabulary): Promise<Network> {
  const open = (name: string) => InferenceSession.create(join(folder, `${name}.onnx`), SESSION);
  const [encoder, linker] = await Promise.all([open('encoder'), open('linker')]);
  const idsOf = (column: string, values: string[]): number[] => {
    const ids = vocabulary.get(column);
    return values.map((value) => ids?.get(value) ?? 0);
  };

  return async ({ columns: { pair = [], ...columns }, heads, places, hints, dates, anchors, traits }) => {
    const { states, tags, parts, optional } = await encoder.run({
      values: tensorOf(Object.entries(columns).map(([name, values]) => idsOf(name, values))),
      pairs: tensorOf([idsOf('pair', pair)]),
      heads: tensorOf(heads),
    });
    const notice = { states: states as Tensor, places: tensorOf(places), hints: tensorOf(hints) };
    const traitIds = traits.map((each) => idsOf('trait', each));
    const score = (names: Run[], among: number[]) =>
      linker.run({
        ...notice,
        anchors: tensorOf(anchors.map((column) => among.map((anchor) => column[anchor] ?? 0))),
        traits: tensorOf(among.map((anchor) => traitIds[anchor] ?? [])),
        names: tensorOf(names),
      });
    const everyDay = (row: number[] = []): number[] => dates.map((_, day) => row[day] ?? 0);

    async function link(names: Run[]): Promise<Linking> {
      const distinct = [...new Map(names.map((run) => [String(run), run])).values()].sort(([a], [b]) => a - b);
      const answers = new Map<string, Record<'days' | 'alsoDays' | 'weights', number[]>>();
      for (let from = 0; from < distinct.length; from += NAMES_AT_ONCE) {
        const batch = distinct.slice(from, from + NAMES_AT_ONCE);
        const among = anchorsNear(batch, anchors[0] ?? []);
        const scores = await score(batch, among);
        const [days, alsoDays, weights] = [scores.days, scores.alsoDays, scores.weights].map(rowsOf);
        for (const [row, run] of batch.entries()) {
          const weighed = traits.map(() => Number.NEGATIVE_INFINITY);
          for (const [nth, anchor] of among.entries()) weighed[anchor] = weights?.[row]?.[nth] ?? 0;
          answers.set(String(run), {
            days: everyDay(days?.[row]),
            alsoDays: everyDay(alsoDays?.[row]),
            weights: weighed,
          });
        }
      }
      const rows = (key: 'days' | 'alsoDays' | 'weights'): Rows =>
        names.map((run) => answers.get(String(run))?.[key] ?? []);
      // What an anchor holds depends on no name, but the linker needs one to run.
      const { holds } = await score([[0, 0]], [...traits.keys()]);
      return { days: rows('days'), alsoDays: rows('alsoDays'), weights: rows('weights'), holds: rowsOf(holds) };
    }

    return { tagging: { tags: rowsOf(tags), parts: rowsOf(parts), optional: rowsOf(optional) }, link };
  };
}
