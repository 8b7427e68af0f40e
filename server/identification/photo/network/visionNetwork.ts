// Why this folder exists: Google publishes SigLIP 2 as safetensors, which ONNX Runtime cannot load,
// and the usual int8 conversion ruins its accuracy. So the network is described here, and filled from
// the publisher's own weights at each start. `npm run test:model` holds it to PyTorch's output.

import { Graph, INPUT, type Value } from './graph.ts';
import { LAYER_COUNT, Layers, WIDTH } from './layers.ts';
import { int8Linear } from './linear.ts';
import { attentionBias, mergeTokens, type Patches } from './mergeTokens.ts';
import type { ReadWeight } from './safetensors.ts';

export const PHOTO_SIZE_PX = 224;
const PATCH_SIZE_PX = 16;
const PATCH_COUNT = (PHOTO_SIZE_PX / PATCH_SIZE_PX) ** 2;

// Merging earlier than this strays from the full network, and merging later saves little.
const MERGING_LAYERS = [5, 6, 7, 8];
const MERGES_PER_LAYER = 32;

/** An ONNX model from RGB pixels of shape [1, 224, 224, 3], each 0 to 255, to the photo's vector. */
export function describeVisionNetwork(readWeight: ReadWeight): Uint8Array {
  const read: ReadWeight = (name) => readWeight(`vision_model.${name}`);
  const graph = new Graph();
  const layers = new Layers(graph, read, int8Linear);

  let patches = cutIntoPatches(graph, layers);
  for (let layer = 0; layer < LAYER_COUNT; layer++) {
    const name = `encoder.layers.${layer}`;
    const isMerged = patches.count < PATCH_COUNT;
    const bias = isMerged ? attentionBias(graph, patches, patches.count) : undefined;
    const { tokens, keys } = layers.addSelfAttention(patches.tokens, name, bias);
    patches = { ...patches, tokens };
    if (MERGING_LAYERS.includes(layer)) {
      patches = mergeTokens(graph, patches, keys, MERGES_PER_LAYER);
    }
    patches = { ...patches, tokens: layers.addPerceptron(patches.tokens, name) };
  }
  return graph.encode(pool(graph, layers, read, patches));
}

function cutIntoPatches(graph: Graph, layers: Layers): Patches {
  const midGrey = graph.floats(Float32Array.of(255 / 2));
  const centred = graph.op('Div', [graph.op('Sub', [INPUT, midGrey]), midGrey]);
  const planes = graph.op(
    'Conv',
    [
      graph.op('Transpose', [centred], { perm: [0, 3, 1, 2] }),
      layers.constant('embeddings.patch_embedding.weight'),
      layers.constant('embeddings.patch_embedding.bias'),
    ],
    { strides: [PATCH_SIZE_PX, PATCH_SIZE_PX] },
  );
  const columns = graph.op('Reshape', [planes, graph.integers([1, WIDTH, PATCH_COUNT])]);
  const rows = graph.op('Transpose', [columns], { perm: [0, 2, 1] });
  return {
    tokens: graph.op('Add', [rows, layers.constant('embeddings.position_embedding.weight')]),
    sizes: graph.floats(new Float32Array(PATCH_COUNT).fill(1), [1, PATCH_COUNT, 1]),
    count: PATCH_COUNT,
  };
}

/** One learnt probe attends to every token. */
function pool(graph: Graph, layers: Layers, read: ReadWeight, patches: Patches): Value {
  // The weights for queries, keys and values are stored as three parts of one matrix.
  const weight = read('head.attention.in_proj_weight').values;
  const bias = read('head.attention.in_proj_bias').values;
  const project = (input: Value, part: number): Value =>
    int8Linear(graph, input, {
      weight: weight.subarray(part * WIDTH * WIDTH, (part + 1) * WIDTH * WIDTH),
      bias: bias.subarray(part * WIDTH, (part + 1) * WIDTH),
    });

  const tokens = layers.norm(patches.tokens, 'post_layernorm');
  const attention = {
    queries: project(layers.constant('head.probe'), 0),
    keys: project(tokens, 1),
    values: project(tokens, 2),
    bias: attentionBias(graph, patches, 1),
  };
  return layers.addPerceptron(layers.attend(attention, 'head.attention'), 'head', 'layernorm');
}
