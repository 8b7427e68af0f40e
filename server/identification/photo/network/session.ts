import { normalise, type Vector } from '../vectors.ts';
import { INPUT, OUTPUT } from './graph.ts';

export type RunNetwork = (input: Float32Array, shape: number[]) => Promise<Vector>;

/** Loads an ONNX model. Running it blocks the thread, although it gives a promise. */
export async function loadNetwork(model: Uint8Array, threads: number): Promise<RunNetwork> {
  // The runtime reads this as it is imported, and its telemetry is on by default.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');

  const session = await InferenceSession.create(model, {
    intraOpNumThreads: threads,
    extra: {
      session: {
        // Otherwise idle threads keep their cores busy after each run.
        force_spinning_stop: '1',
        // Work is handed out in smaller pieces, so one slow core holds the others up less.
        dynamic_block_base: '4',
      },
    },
  });

  return async (input, shape) => {
    const outputs = await session.run({ [INPUT]: new Tensor(input, shape) });
    return normalise(outputs[OUTPUT]?.data as Float32Array);
  };
}
