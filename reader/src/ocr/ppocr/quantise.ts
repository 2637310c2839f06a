import { floatsOf, type Graph, type Node, RUNTIME_OPS, type Weights, weightsOf } from './onnx';

/** Seven bits: processors without VNNI add pairs of products in 16 bits, which eight would overflow. */
const LARGEST = 63;
/** Narrower layers spend more on changing their values' layout than integers save. */
const FEWEST_CHANNELS = 96;
const INTS = 7;

/** A 1×1 convolution with its bias, be that its own third input or an addition after it. */
interface Layer {
  input: string;
  output: string;
  kernel: Weights;
  bias: Weights;
}

function transposition(input: string, output: string, order: number[]): Node {
  return {
    op: 'Transpose',
    inputs: [input],
    outputs: [output],
    attributes: [{ name: 'perm', type: INTS, ints: order }],
  };
}

/** The layer as a product of integer matrices, over values whose channels come last. */
function integerProduct(graph: Graph, { kernel, bias }: Layer, input: string, output: string): Node {
  const [outputs, inputs] = kernel.dims as [number, number];
  const floats = floatsOf(kernel);
  const integers = new Int8Array(floats.length);
  const scales = new Float32Array(outputs).map((_, column) => {
    const row = floats.subarray(column * inputs, (column + 1) * inputs);
    let largest = 1e-12;
    for (let at = 0; at < inputs; at++) largest = Math.max(largest, Math.abs(row[at]!));
    for (let at = 0; at < inputs; at++) integers[at * outputs + column] = Math.round((row[at]! * LARGEST) / largest);
    return largest / LARGEST;
  });
  const added = [
    weightsOf(`${output}/kernel`, [inputs, outputs], integers),
    weightsOf(`${output}/scales`, [outputs], scales),
    weightsOf(`${output}/bias`, [outputs], floatsOf(bias)),
  ];
  graph.weights.push(...added);
  const [kernelName, scalesName, biasName] = added.map(({ name }) => name) as [string, string, string];
  return {
    op: 'DynamicQuantizeMatMul',
    domain: RUNTIME_OPS,
    inputs: [input, kernelName, scalesName, '', biasName],
    outputs: [output],
    attributes: [],
  };
}

/** Most of both networks' work is in blocks of a 1×1 convolution, a GELU and another. These are redone in integers. */
export function quantiseBlocks(graph: Graph): void {
  const weights = new Map(graph.weights.map((one) => [one.name, one]));
  const makerOf = (name?: string) => graph.nodes.find(({ outputs }) => outputs[0] === name)!;
  const userOf = (node: Node) => graph.nodes.find(({ inputs }) => inputs.includes(node.outputs[0]!))!;
  const layerAt = (convolution: Node): Layer => {
    const last = convolution.inputs[2] ? convolution : userOf(convolution);
    const [kernel, bias] = [weights.get(convolution.inputs[1]!)!, weights.get(last.inputs.at(-1)!)!];
    return { input: convolution.inputs[0]!, output: last.outputs[0]!, kernel, bias };
  };

  // A GELU is spelt out as Div, Erf, Add, Mul, Mul.
  for (const erf of graph.nodes.filter(({ op }) => op === 'Erf')) {
    const before = makerOf(makerOf(erf.inputs[0]).inputs[0]);
    const widen = layerAt(before.op === 'Conv' ? before : makerOf(before.inputs[0]));
    const narrow = layerAt(userOf(userOf(userOf(userOf(erf)))));
    if (widen.kernel.dims[1]! < FEWEST_CHANNELS) continue;
    const step = (number: number) => `${narrow.output}/${number}`;
    graph.nodes.splice(
      graph.nodes.indexOf(makerOf(narrow.output)),
      1,
      transposition(widen.input, step(1), [0, 2, 3, 1]),
      integerProduct(graph, widen, step(1), step(2)),
      { op: 'Gelu', domain: RUNTIME_OPS, inputs: [step(2)], outputs: [step(3)], attributes: [] },
      integerProduct(graph, narrow, step(3), step(4)),
      transposition(step(4), narrow.output, [0, 3, 1, 2]),
    );
  }
}
