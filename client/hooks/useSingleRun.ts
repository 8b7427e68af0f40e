import { useRef } from 'react';

/** Ignores a second tap that comes before the first has ended, or even redrawn the screen. */
export function useSingleRun<Input extends unknown[]>(
  mutateAsync: (...input: Input) => Promise<unknown>,
): (...input: Input) => void {
  const isRunning = useRef(false);

  function finish(): void {
    isRunning.current = false;
  }

  return (...input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    // The mutation holds any error for the screen to show.
    mutateAsync(...input).then(finish, finish);
  };
}
