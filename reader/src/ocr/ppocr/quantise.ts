import { floatsOf, type Graph, type Node, nodeOf, RUNTIME_OPS, wiringOf } from './onnx';

/** Processors without VNNI add each two neighbouring products in 16 bits, so it is a pair of weights that must fit 8. */
const LARGEST_PAIR = 127;
/** Narrower layers spend more on changing their values' layout than integers save. */
const FEWEST_CHANNELS = 96;
const CHANNELS_LAST = { perm: [0, 2, 3, 1] };
const CHANNELS_FIRST = { perm: [0, 3, 1, 2] };

/** A product with a matrix, and a bias. The matrix has a row for each output. */
interface Layer {
  matrix: Float32Array;
  bias: Float32Array;
}

/** The layer as a product of integer matrices, over values whose channels come last. */
export function integerProduct(graph: Graph, { matrix, bias }: Layer, input: string, output: string): Node {
  const [outputs, inputs] = [bias.length, matrix.length / bias.length];
  const integers = new Int8Array(matrix.length);
  const scales = new Float32Array(outputs);
  for (let row = 0; row < outputs; row++) {
    let largest = 1e-12;
    for (let at = row * inputs; at < (row + 1) * inputs; at += 2)
      largest = Math.max(
        largest,
        Math.abs(matrix[at]! + matrix[at + 1]!),
        Math.abs(matrix[at]!),
        Math.abs(matrix[at + 1]!),
      );
    const scale = largest / LARGEST_PAIR;
    for (let at = 0; at < inputs; at++)
      integers[at * outputs + row] = Math.floor(matrix[row * inputs + at]! / scale + 0.5);
    scales[row] = scale;
  }
  const { add } = wiringOf(graph);
  const operands = [
    input,
    add(`${output}/matrix`, [inputs, outputs], integers),
    add(`${output}/scales`, [outputs], scales),
    '',
    add(`${output}/bias`, [outputs], bias),
  ];
  return nodeOf(`${RUNTIME_OPS}:DynamicQuantizeMatMul`, operands, output);
}

/** Most of both networks' work is in blocks of a 1×1 convolution, a GELU and another. These are redone in integers. */
export function quantiseBlocks(graph: Graph): void {
  const { makerOf, userOf, weightsAt, replace } = wiringOf(graph);
  // A convolution's bias is its own third input, or an addition after it.
  const endOf = (convolution: Node) => (convolution.inputs[2] ? convolution : userOf(convolution));
  const layerOf = (convolution: Node): Layer => ({
    matrix: floatsOf(weightsAt(convolution.inputs[1])),
    bias: floatsOf(weightsAt(endOf(convolution).inputs.at(-1))),
  });

  // A GELU is spelt out as Div, Erf, Add, Mul, Mul. Its quicker form differs by less than the integers do.
  for (const erf of graph.nodes.filter(({ op }) => op === 'Erf')) {
    const before = makerOf(makerOf(erf.inputs[0]).inputs[0]);
    const widen = before.op === 'Conv' ? before : makerOf(before.inputs[0]);
    const narrow = userOf(userOf(userOf(userOf(erf))));
    if (weightsAt(widen.inputs[1]).dims[1]! < FEWEST_CHANNELS) continue;
    const input = widen.inputs[0]!;
    // Where the block's input is added to its result, doing so before the layout changes back spares two more changes.
    const shortcut = userOf(endOf(narrow)).inputs.includes(input);
    const last = shortcut ? userOf(endOf(narrow)) : endOf(narrow);
    const step = (number: number) => `${last.outputs[0]}/${number}`;
    replace(last, [
      nodeOf('Transpose', [input], step(1), CHANNELS_LAST),
      integerProduct(graph, layerOf(widen), step(1), step(2)),
      nodeOf(`${RUNTIME_OPS}:FastGelu`, [step(2)], step(3)),
      integerProduct(graph, layerOf(narrow), step(3), step(4)),
      nodeOf('Add', [step(1), step(4)], step(5)),
      nodeOf('Transpose', [step(shortcut ? 5 : 4)], last.outputs[0]!, CHANNELS_FIRST),
    ]);
  }
}
