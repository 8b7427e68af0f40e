import { readFileSync } from 'node:fs';
import { Tokenizer } from '@huggingface/tokenizers';
import { Graph, INPUT } from '../../server/identification/photo/network/graph.ts';
import { LAYER_COUNT, Layers, WIDTH } from '../../server/identification/photo/network/layers.ts';
import type { Linear } from '../../server/identification/photo/network/linear.ts';
import {
  openSafetensors,
  type ReadWeight,
} from '../../server/identification/photo/network/safetensors.ts';
import { loadNetwork } from '../../server/identification/photo/network/session.ts';
import type { Vector } from '../../server/identification/photo/vectors.ts';

// The model was trained on captions padded to this length, and reads its result off the last token.
const TOKEN_COUNT = 64;
const PADDING_ID = 0;

export type TextFiles = { weightsFile: string; tokenizerFile: string };
export type EmbedCaption = (caption: string) => Promise<Vector>;

export async function loadTextNetwork(files: TextFiles, threads: number): Promise<EmbedCaption> {
  const readWeight = openSafetensors(files.weightsFile);
  const read: ReadWeight = (name) => readWeight(`text_model.${name}`);
  const run = await loadNetwork(describeTextNetwork(read), threads);
  const tokenizer = new Tokenizer(JSON.parse(readFileSync(files.tokenizerFile, 'utf8')), {});
  const tokenTable = read('embeddings.token_embedding.weight').values;

  return (caption) => {
    const { ids } = tokenizer.encode(caption);
    if (ids.length > TOKEN_COUNT) throw new Error(`"${caption}" is too long for the model.`);

    const tokens = new Float32Array(TOKEN_COUNT * WIDTH);
    for (let position = 0; position < TOKEN_COUNT; position++) {
      const id = ids[position] ?? PADDING_ID;
      tokens.set(tokenTable.subarray(id * WIDTH, (id + 1) * WIDTH), position * WIDTH);
    }
    return run(tokens, [1, TOKEN_COUNT, WIDTH]);
  };
}

/** Phrases are embedded once, so they get full precision. */
const floatLinear: Linear = (graph, tokens, { weight, bias }) => {
  const rows = graph.floats(weight, [bias.length, weight.length / bias.length]);
  const product = graph.op('MatMul', [tokens, graph.op('Transpose', [rows])]);
  return graph.op('Add', [product, graph.floats(bias)]);
};

function describeTextNetwork(read: ReadWeight): Uint8Array {
  const graph = new Graph();
  const layers = new Layers(graph, read, floatLinear);

  let tokens = graph.op('Add', [INPUT, layers.constant('embeddings.position_embedding.weight')]);
  for (let layer = 0; layer < LAYER_COUNT; layer++) {
    const name = `encoder.layers.${layer}`;
    tokens = layers.addPerceptron(layers.addSelfAttention(tokens, name).tokens, name);
  }
  const last = graph.op('Gather', [tokens, graph.integers([-1])], { axis: 1 });
  return graph.encode(layers.linear(layers.norm(last, 'final_layer_norm'), 'head'));
}
