import { floatsOf, type Graph, wiringOf } from './onnx';

/** Makes a network take one channel instead of three equal ones, each of which its makers would multiply by its gain. */
export function takeGrey(graph: Graph, gains = [1, 1, 1]): void {
  const { weightsAt, add } = wiringOf(graph);
  const first = graph.nodes.find(({ op }) => op === 'Conv')!;
  const kernel = weightsAt(first.inputs[1]);
  const [outputs, , rows, columns] = kernel.dims as [number, number, number, number];
  const area = rows * columns;
  const grey = new Float32Array(outputs * area);
  floatsOf(kernel).forEach((weight, at) => {
    const plane = Math.floor(at / area);
    grey[Math.floor(plane / 3) * area + (at % area)]! += weight * gains[plane % 3]!;
  });
  first.inputs[1] = add('grey', [outputs, 1, rows, columns], grey);
}
