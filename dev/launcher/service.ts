import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type Service = {
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
};

type Options = {
  name: string;
  cwd: string;
  nodeArgs: string[];
  env: NodeJS.ProcessEnv;
  /** What the process prints once it takes requests. */
  readyLine: RegExp;
};

/** Runs a Node process and prints its lines under its name. */
export function startService({ name, cwd, nodeArgs, env, readyLine }: Options): Service {
  const child = spawn(process.execPath, nodeArgs, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');

  const ready = new Promise<void>((resolve) => {
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', (line) => {
        if (line.trim()) console.log(`[${name}] ${line}`);
        if (readyLine.test(line)) resolve();
      });
    }
  });

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  return { ready, exited, stop };
}
