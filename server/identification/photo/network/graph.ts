import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;

const IR_VERSION = 9;
const RUNTIME_DOMAIN = 'com.microsoft';
const RUNTIME_OPERATORS = ['DynamicQuantizeMatMul', 'FastGelu', 'MultiHeadAttention'];
const OPERATOR_SETS = [
  { domain: '', version: 20 },
  { domain: RUNTIME_DOMAIN, version: 1 },
];

/** The name of a tensor in a graph. */
export type Value = string;
type Attribute = number | number[] | string;
type Attributes = Record<string, Attribute>;

export const INPUT: Value = 'input';
export const OUTPUT: Value = 'output';

/** Writes an ONNX model with one float input and one float output. */
export class Graph {
  private readonly nodes: Onnx.INodeProto[] = [];
  private readonly constants: Onnx.ITensorProto[] = [];

  /** Adds one of the operators at https://onnx.ai/onnx/operators. */
  op(opType: string, input: Value[], attributes: Attributes = {}): Value {
    const output = `${opType}_${this.nodes.length}`;
    this.addNode(opType, input, [output], attributes);
    return output;
  }

  /** Adds an operator that has two outputs. */
  opPair(opType: string, input: Value[], attributes: Attributes = {}): [Value, Value] {
    const name = `${opType}_${this.nodes.length}`;
    const outputs: [Value, Value] = [`${name}_first`, `${name}_second`];
    this.addNode(opType, input, outputs, attributes);
    return outputs;
  }

  floats(values: Float32Array, shape = [values.length]): Value {
    return this.addConstant(FLOAT, values, shape);
  }

  bytes(values: Int8Array, shape: number[]): Value {
    return this.addConstant(INT8, values, shape);
  }

  integers(values: number[]): Value {
    return this.addConstant(INT64, BigInt64Array.from(values, BigInt), [values.length]);
  }

  /** The model that computes `result` from INPUT. */
  encode(result: Value): Uint8Array {
    const type = { tensorType: { elemType: FLOAT } };
    const graph = {
      name: 'network',
      node: [...this.nodes, { opType: 'Identity', input: [result], output: [OUTPUT] }],
      initializer: this.constants,
      input: [{ name: INPUT, type }],
      output: [{ name: OUTPUT, type }],
    };
    return ModelProto.encode({ irVersion: IR_VERSION, opsetImport: OPERATOR_SETS, graph }).finish();
  }

  private addNode(opType: string, input: Value[], output: Value[], attributes: Attributes): void {
    const domain = RUNTIME_OPERATORS.includes(opType) ? RUNTIME_DOMAIN : '';
    const attribute = Object.entries(attributes).map(([name, value]) => toAttribute(name, value));
    this.nodes.push({ opType, domain, input, output, attribute });
  }

  private addConstant(dataType: number, values: ArrayBufferView, dims: number[]): Value {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.constants.push({ name, dataType, dims, rawData });
    return name;
  }
}

function toAttribute(name: string, value: Attribute): Onnx.IAttributeProto {
  const types = AttributeProto.AttributeType;
  if (Array.isArray(value)) return { name, type: types.INTS, ints: value };
  if (typeof value === 'string') return { name, type: types.STRING, s: Buffer.from(value) };
  if (Number.isInteger(value)) return { name, type: types.INT, i: value };
  return { name, type: types.FLOAT, f: value };
}
