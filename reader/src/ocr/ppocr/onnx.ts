import protobuf from 'protobufjs';

/** As much of ONNX's format as the two models use. What is left out, such as the shapes of values, is dropped. */
const SCHEMA = `
  syntax = "proto2";
  message Model { optional int32 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
  message Opset { optional string domain = 1; optional int32 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Weights weights = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
    repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int32 i = 3; optional bytes s = 4;
    repeated int32 ints = 8; optional int32 type = 20;
  }
  message Weights { repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes data = 9; }
  message Port { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; }`;

export interface Node {
  op: string;
  domain?: string;
  inputs: string[];
  outputs: string[];
  attributes: { name: string; type: number; i?: number; ints?: number[] }[];
}

export interface Weights {
  name: string;
  type: number;
  dims: number[];
  data: Uint8Array;
}

export interface Graph {
  nodes: Node[];
  weights: Weights[];
  outputs: { name: string; type?: object }[];
}

/** The domain of onnxruntime's own operators. */
export const RUNTIME_OPS = 'com.microsoft';
const ELEMENT = { Float32Array: 1, Int8Array: 3, BigInt64Array: 7 };
const ATTRIBUTE = { int: 2, ints: 7 };

export function floatsOf({ data }: Weights): Float32Array {
  return new Float32Array(new Uint8Array(data).buffer);
}

function weightsOf(name: string, dims: number[], values: Float32Array | Int8Array | BigInt64Array): Weights {
  return { name, dims, type: ELEMENT[values[Symbol.toStringTag]], data: new Uint8Array(values.buffer) };
}

/** An `op` may begin with its domain and a colon. */
export function nodeOf(
  op: string,
  inputs: string[],
  output: string,
  attributes: Record<string, number | number[]> = {},
): Node {
  const [name, domain] = op.split(':').reverse() as [string, string?];
  return {
    op: name,
    domain,
    inputs,
    outputs: [output],
    attributes: Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: ATTRIBUTE.ints, ints: value } : { name, type: ATTRIBUTE.int, i: value },
    ),
  };
}

/** Ways to walk a graph, and to add weights to it. */
export function wiringOf(graph: Graph) {
  return {
    makerOf: (value?: string) => graph.nodes.find(({ outputs }) => outputs[0] === value)!,
    userOf: (node: Node) => graph.nodes.find(({ inputs }) => inputs.includes(node.outputs[0]!))!,
    weightsAt: (name?: string) => graph.weights.find((weights) => weights.name === name)!,
    add(...weights: Parameters<typeof weightsOf>): string {
      graph.weights.push(weightsOf(...weights));
      return weights[0];
    },
    replace: (node: Node, nodes: Node[]) => graph.nodes.splice(graph.nodes.indexOf(node), 1, ...nodes),
  };
}

/** Takes out the nodes that only pass a value on, and then whatever no output depends on. */
function tidy(graph: Graph): void {
  const passed = new Map(
    graph.nodes.filter(({ op }) => op === 'Identity').map((node) => [node.outputs[0]!, node.inputs[0]!]),
  );
  const sourceOf = (name: string): string => (passed.has(name) ? sourceOf(passed.get(name)!) : name);
  for (const node of graph.nodes) node.inputs = node.inputs.map(sourceOf);
  const needed = new Set(graph.outputs.map(({ name }) => name));
  const kept: Node[] = [];
  for (const node of graph.nodes.toReversed()) {
    if (!node.outputs.some((name) => needed.delete(name))) continue;
    kept.push(node);
    for (const name of node.inputs) needed.add(name);
  }
  graph.nodes = kept.reverse();
  graph.weights = graph.weights.filter(({ name }) => needed.has(name));
}

/** A model file with these changes made to its graph. The file on disk stays as its makers published it. */
export function editedModel(file: Uint8Array, ...edits: ((graph: Graph) => void)[]): Uint8Array {
  const format = protobuf.parse(SCHEMA).root.lookupType('Model');
  const model = format.decode(file) as unknown as { graph: Graph; opsets: object[] };
  model.opsets.push({ domain: RUNTIME_OPS, version: 1 });
  tidy(model.graph);
  for (const edit of edits) edit(model.graph);
  tidy(model.graph);
  return format.encode(model).finish();
}
