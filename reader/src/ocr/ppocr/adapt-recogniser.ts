import { floatsOf, type Graph, weightsOf } from './onnx';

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
  const kept = priors.flatMap((prior, index) => (prior > 0 ? [index] : []));
  graph.weights = graph.weights.map((weights) => {
    if (weights.dims.at(-1) !== priors.length) return weights;
    const all = floatsOf(weights);
    const some = new Float32Array((all.length / priors.length) * kept.length);
    for (let at = 0; at < some.length; at++) {
      const index = kept[at % kept.length]!;
      some[at] = all[Math.floor(at / kept.length) * priors.length + index]!;
      if (weights.dims.length === 1) some[at]! += Math.log(priors[index]!);
    }
    return weightsOf(weights.name, [...weights.dims.slice(0, -1), kept.length], some);
  });
}
