import { closeSync, openSync, readSync, statSync } from 'node:fs';

const LENGTH_BYTES = 8;

export type Weight = { values: Float32Array; shape: number[] };
export type ReadWeight = (name: string) => Weight;

type Header = Record<string, { shape: number[]; data_offsets?: [number, number] }>;

/**
 * Reads float32 weights one at a time, so that the file is never in memory whole. Positions are
 * counted from the file's end, where the vision weights lie both in the publisher's file and in our
 * download, which leaves out the text weights before them.
 */
export function openSafetensors(file: string): ReadWeight {
  const headerBytes = new DataView(readBytes(file, 0, LENGTH_BYTES)).getUint32(0, true);
  const header: Header = JSON.parse(
    new TextDecoder().decode(readBytes(file, LENGTH_BYTES, headerBytes)),
  );
  const dataBytes = Math.max(...Object.values(header).map((entry) => entry.data_offsets?.[1] ?? 0));
  const dataStart = statSync(file).size - dataBytes;

  return (name) => {
    const entry = header[name];
    if (!entry?.data_offsets) throw new Error(`The model has no weight named ${name}.`);
    const [start, end] = entry.data_offsets;
    const values = new Float32Array(readBytes(file, dataStart + start, end - start));
    return { values, shape: entry.shape };
  };
}

function readBytes(file: string, position: number, length: number): ArrayBuffer {
  const bytes = new Uint8Array(length);
  const descriptor = openSync(file, 'r');
  try {
    readSync(descriptor, bytes, { position });
  } finally {
    closeSync(descriptor);
  }
  return bytes.buffer;
}
