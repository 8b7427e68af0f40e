import type { Graph, Value } from './graph.ts';

/** Tokens of shape [1, count, width], and how many patches each stands for, [1, count, 1]. */
export type Patches = { tokens: Value; sizes: Value; count: number };

const TOKEN_AXIS = { axis: 1 };

const range = (length: number): number[] => Array.from({ length }, (_, index) => index);

/**
 * Token merging (Bolya and others, 2023): much of a photo is the same background, so later layers
 * need fewer tokens. Each even token finds the odd one whose attention key is most like its own, and
 * the `merges` closest are averaged into their partners. `count` must be even.
 */
export function mergeTokens(graph: Graph, patches: Patches, keys: Value, merges: number): Patches {
  const half = patches.count / 2;
  const pick = (rows: Value, indices: Value): Value =>
    graph.op('Gather', [rows, indices], TOKEN_AXIS);
  const evens = graph.integers(range(half).map((index) => 2 * index));
  const odds = graph.integers(range(half).map((index) => 2 * index + 1));

  const directions = graph.op('LpNormalization', [keys]);
  const evenColumns = graph.op('Transpose', [pick(directions, evens)], { perm: [0, 2, 1] });
  const likeness = graph.op('MatMul', [pick(directions, odds), evenColumns]);

  const closeness = graph.op('ReduceMax', [likeness, graph.integers([0, 1])], { keepdims: 0 });
  const [, closestFirst] = graph.opPair('TopK', [closeness, graph.integers([half])]);
  const [merged, kept] = graph.opPair('Split', [
    closestFirst,
    graph.integers([merges, half - merges]),
  ]);
  // A row for each odd token, with a 1 for each even token that joins it.
  const joins = graph.op(
    'Hardmax',
    [graph.op('Gather', [likeness, merged], { axis: 2 })],
    TOKEN_AXIS,
  );

  function addToPartners(rows: Value): Value {
    const evenRows = pick(rows, evens);
    const joining = graph.op('MatMul', [joins, pick(evenRows, merged)]);
    const partners = graph.op('Add', [pick(rows, odds), joining]);
    return graph.op('Concat', [pick(evenRows, kept), partners], TOKEN_AXIS);
  }

  const sums = addToPartners(graph.op('Mul', [patches.tokens, patches.sizes]));
  const sizes = addToPartners(patches.sizes);
  return { tokens: graph.op('Div', [sums, sizes]), sizes, count: patches.count - merges };
}

/** Makes a token that stands for several patches draw as much attention as they would have. */
export function attentionBias(graph: Graph, { sizes, count }: Patches, queryCount: number): Value {
  const row = graph.op('Reshape', [graph.op('Log', [sizes]), graph.integers([count])]);
  return graph.op('Expand', [row, graph.integers([1, 1, queryCount, count])]);
}
