import { floatsOf, type Graph, nodeOf, weightsOf, wiringOf } from './onnx';

/**
 * The last pooling takes the three rows that are left of a 48-pixel line. With a row of padding, which it ignores,
 * it also takes the two of a 32-pixel line, which the network reads as well for two thirds of the work.
 */
export function allowLowLines({ nodes }: Graph): void {
  const pooling = nodes.find(({ op }) => op === 'AveragePool')!;
  pooling.attributes.find(({ name }) => name === 'pads')!.ints = [0, 0, 1, 0];
}

/** Keeps the classes whose prior is above zero, and adds the log of that prior to each one's bias. */
export function weighClasses(graph: Graph, priors: number[]): void {
  const kept = [...priors.keys()].filter((index) => priors[index]! > 0);
  graph.weights = graph.weights.map((weights) => {
    if (weights.dims.at(-1) !== priors.length) return weights;
    const all = floatsOf(weights);
    const some = new Float32Array((all.length / priors.length) * kept.length);
    for (let row = 0, at = 0; row < all.length; row += priors.length) {
      for (const index of kept)
        some[at++] = all[row + index]! + (weights.dims.length === 1 ? Math.log(priors[index]!) : 0);
    }
    return weightsOf(weights.name, [...weights.dims.slice(0, -1), kept.length], some);
  });
}

/**
 * Thousands of likelihoods for each column would keep the garbage collector busy. The network gives instead a
 * `shortlist` of classes (the blank, the space, then each column's likeliest) and every column's `likelihoods` of those.
 */
export function shortlistClasses(graph: Graph, space: number): void {
  const all = graph.nodes.findLast(({ op }) => op === 'Softmax')!.outputs[0]!;
  const always = wiringOf(graph).add('always', [1, 2], BigInt64Array.of(0n, BigInt(space)));
  graph.nodes.push(
    nodeOf('ArgMax', [all], 'likeliest', { axis: 2, keepdims: 0 }),
    nodeOf('Concat', [always, 'likeliest'], 'shortlist', { axis: 1 }),
    nodeOf('Gather', [all, 'shortlist'], 'likelihoods', { axis: 2 }),
  );
  graph.outputs = [{ name: 'shortlist' }, { name: 'likelihoods' }];
}
