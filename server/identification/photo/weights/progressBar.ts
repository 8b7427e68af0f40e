import { Presets, SingleBar } from 'cli-progress';

export type Progress = { start: () => void; update: (percent: number) => void; stop: () => void };

/** Draws on standard error: in place on a terminal, and as a line every few seconds in a log. */
export function createProgressBar(onUpdate?: (percent: number) => void): Progress {
  const bar = new SingleBar(
    {
      format: 'Downloading the photo model {bar} {percentage}%',
      noTTYOutput: true,
      notTTYSchedule: 5000,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  return {
    start: () => bar.start(100, 0),
    update(percent) {
      bar.update(percent);
      onUpdate?.(percent);
    },
    stop: () => bar.stop(),
  };
}
