import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Position } from '@binocle/common';
import type { Stage } from './stage.ts';

/** One state of the app, and the way to it. Each file in scenes/ exports a list, `scenes`. */
export type Scene = {
  name: string;
  /** The app opens on Home in this region, Berlin if none is given. Null is a first launch. */
  regionId?: string | null;
  /** Where the phone is. Without it, location is denied. */
  position?: Position;
  cameraDenied?: boolean;
  play: (stage: Stage) => Promise<unknown>;
};

/** The scenes whose names start with one of the prefixes. */
export async function loadScenes(prefixes: string[]): Promise<Scene[]> {
  const files = readdirSync(path.join(import.meta.dirname, 'scenes'));
  const modules = await Promise.all(files.map((file) => import(`./scenes/${file}`)));
  const all: Scene[] = modules.flatMap((module) => module.scenes);

  const unknown = prefixes.find((prefix) => !all.some(({ name }) => name.startsWith(prefix)));
  if (unknown) {
    const names = all.map(({ name }) => name).join(', ');
    throw new Error(`No scene starts with "${unknown}". The scenes are: ${names}.`);
  }
  return all.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}
