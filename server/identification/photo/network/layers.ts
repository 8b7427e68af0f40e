import type { Graph, Value } from './graph.ts';
import type { Linear } from './linear.ts';
import type { ReadWeight } from './safetensors.ts';

/** The numbers in a token, and in the vector of a photo or a phrase. */
export const WIDTH = 768;
export const LAYER_COUNT = 12;
const HEAD_COUNT = 12;
const NORM_EPSILON = 1e-6;
const OMITTED: Value = '';

type Attention = { queries: Value; keys: Value; values: Value; bias?: Value };

/** The parts that the vision and text networks share. A `name` is a prefix of weights' names. */
export class Layers {
  private readonly graph: Graph;
  private readonly read: ReadWeight;
  private readonly addLinear: Linear;

  constructor(graph: Graph, read: ReadWeight, addLinear: Linear) {
    this.graph = graph;
    this.read = read;
    this.addLinear = addLinear;
  }

  constant(name: string): Value {
    const { values, shape } = this.read(name);
    return this.graph.floats(values, shape);
  }

  linear(tokens: Value, name: string): Value {
    const weight = this.read(`${name}.weight`).values;
    const bias = this.read(`${name}.bias`).values;
    return this.addLinear(this.graph, tokens, { weight, bias });
  }

  norm(tokens: Value, name: string): Value {
    const inputs = [tokens, this.constant(`${name}.weight`), this.constant(`${name}.bias`)];
    return this.graph.op('LayerNormalization', inputs, { epsilon: NORM_EPSILON });
  }

  attend({ queries, keys, values, bias = OMITTED }: Attention, name: string): Value {
    const inputs = [queries, keys, values, OMITTED, OMITTED, bias];
    const attended = this.graph.op('MultiHeadAttention', inputs, { num_heads: HEAD_COUNT });
    return this.linear(attended, `${name}.out_proj`);
  }

  /** The first half of an encoder layer. */
  addSelfAttention(tokens: Value, name: string, bias?: Value): { tokens: Value; keys: Value } {
    const normed = this.norm(tokens, `${name}.layer_norm1`);
    const queries = this.linear(normed, `${name}.self_attn.q_proj`);
    const keys = this.linear(normed, `${name}.self_attn.k_proj`);
    const values = this.linear(normed, `${name}.self_attn.v_proj`);
    const attended = this.attend({ queries, keys, values, bias }, `${name}.self_attn`);
    return { tokens: this.graph.op('Add', [tokens, attended]), keys };
  }

  /** The second half of an encoder layer. */
  addPerceptron(tokens: Value, name: string, normName = 'layer_norm2'): Value {
    const hidden = this.linear(this.norm(tokens, `${name}.${normName}`), `${name}.mlp.fc1`);
    const output = this.linear(this.graph.op('FastGelu', [hidden]), `${name}.mlp.fc2`);
    return this.graph.op('Add', [tokens, output]);
  }
}
