import { Presets, SingleBar } from 'cli-progress';

/** Told the current step and the share of it that is done, from 0 to 1. */
export type Progress = (step: string, share: number) => void;

const LOG_EVERY_MS = 10_000;

/** Runs `work` under a bar on standard error. Without a terminal, the bar is an occasional line. */
export async function withProgressBar<Result>(
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {step}',
      clearOnComplete: true,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: LOG_EVERY_MS,
    },
    Presets.shades_classic,
  );
  bar.start(100, 0, { step: 'Reading' });
  try {
    return await work((step, share) => bar.update(Math.floor(share * 100), { step }));
  } finally {
    bar.stop();
  }
}
