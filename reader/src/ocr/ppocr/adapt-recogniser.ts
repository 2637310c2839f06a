import { floatsOf, type Graph, nodeOf, wiringOf } from './onnx';
import { integerProduct } from './quantise';

/**
 * The last pooling takes the three rows that are left of a 48-pixel line. With a row of padding, which it ignores,
 * it also takes the two of a 32-pixel line, which the network reads as well for two thirds of the work.
 */
export function allowLowLines({ nodes }: Graph): void {
  const pooling = nodes.find(({ op }) => op === 'AveragePool')!;
  pooling.attributes.find(({ name }) => name === 'pads')!.ints = [0, 0, 1, 0];
}

/** Redoes the last layer in integers, for the classes whose prior is above zero, with its log added to each one's bias. */
export function weighClasses(graph: Graph, priors: number[]): void {
  const { makerOf, weightsAt, replace } = wiringOf(graph);
  const sum = makerOf(graph.nodes.findLast(({ op }) => op === 'Softmax')!.inputs[0]);
  const product = makerOf(sum.inputs[0]);
  const [weights, biases] = [floatsOf(weightsAt(product.inputs[1])), floatsOf(weightsAt(sum.inputs[1]))];
  const kept = [...priors.keys()].filter((index) => priors[index]! > 0);
  const inputs = weights.length / priors.length;
  const matrix = new Float32Array(kept.length * inputs);
  for (let input = 0; input < inputs; input++) {
    const row = weights.subarray(input * priors.length, (input + 1) * priors.length);
    // What all classes share changes no likelihood, and would only coarsen the integers.
    const shared = meanOf(row);
    for (let at = 0; at < kept.length; at++) matrix[at * inputs + input] = row[kept[at]!]! - shared;
  }
  const bias = Float32Array.from(kept, (index) => biases[index]! + Math.log(priors[index]!));
  replace(sum, [integerProduct(graph, { matrix, bias }, product.inputs[0]!, sum.outputs[0]!)]);
}

function meanOf(values: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < values.length; at++) sum += values[at]!;
  return sum / values.length;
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
