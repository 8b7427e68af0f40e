import type { Graph, Value } from './graph.ts';

const MAX_BYTE = 127;

/** `weight` has one row for each entry of `bias`. */
export type LinearWeights = { weight: Float32Array; bias: Float32Array };

/** Adds a linear layer to the graph. */
export type Linear = (graph: Graph, tokens: Value, weights: LinearWeights) => Value;

/**
 * A few tokens hold values hundreds of times the rest, and on one scale for all the rest would round
 * to zero. So each token is divided by its own peak before it is rounded, and multiplied back after.
 */
export const int8Linear: Linear = (graph, tokens, { weight, bias }) => {
  const peaks = graph.op('ReduceMax', [graph.op('Abs', [tokens]), graph.integers([-1])]);
  const { columns, scales } = quantise(weight, bias.length);
  const product = graph.op('DynamicQuantizeMatMul', [
    graph.op('Div', [tokens, peaks]),
    graph.bytes(columns, [weight.length / bias.length, bias.length]),
    graph.floats(scales),
  ]);
  return graph.op('Add', [graph.op('Mul', [product, peaks]), graph.floats(bias)]);
};

/** Turns each row of floats into a column of bytes with a scale of its own. */
function quantise(
  weight: Float32Array,
  outputs: number,
): { columns: Int8Array; scales: Float32Array } {
  const inputs = weight.length / outputs;
  const columns = new Int8Array(weight.length);
  const scales = new Float32Array(outputs);

  for (let output = 0; output < outputs; output++) {
    const row = weight.subarray(output * inputs, (output + 1) * inputs);
    const scale = largestOfPairs(row) / MAX_BYTE;
    scales[output] = scale;
    for (let input = 0; input < inputs; input++) {
      columns[input * outputs + output] = Math.round((row[input] ?? 0) / scale);
    }
  }
  return { columns, scales };
}

/** AVX2 adds neighbouring products in 16 bits, so a pair's sum must fit a byte as each weight does. */
function largestOfPairs(row: Float32Array): number {
  let largest = 0;
  for (let index = 0; index < row.length; index += 2) {
    const first = row[index] ?? 0;
    const second = row[index + 1] ?? 0;
    largest = Math.max(largest, Math.abs(first), Math.abs(second), Math.abs(first + second));
  }
  return largest;
}
