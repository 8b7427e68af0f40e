import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ModelError } from '../ModelError.ts';
import { fetchPart } from './fetchPart.ts';
import { addressOf, holdsParts, savedParts, totalBytes, type HubFile } from './hubFile.ts';
import type { Progress } from './progressBar.ts';

export type Source = { modelDir: string; hubUrl: string; progress: Progress; signal: AbortSignal };

/** Gives the path of a checked copy of the file, and downloads it if it is missing or damaged. */
export async function ensureDownloaded(file: HubFile, source: Source): Promise<string> {
  const saved = path.join(source.modelDir, file.savedAs);
  if (existsSync(saved) && (await holdsParts(saved, savedParts(file)))) return saved;

  // Servers may share the folder, so each download has a name of its own until it is checked.
  const unfinishedPrefix = `${file.savedAs}.unfinished-`;
  const unfinished = path.join(source.modelDir, unfinishedPrefix + randomUUID());
  await mkdir(source.modelDir, { recursive: true });
  try {
    await writeFile(unfinished, fetchParts(file, source));
    if (!(await holdsParts(unfinished, savedParts(file)))) {
      throw new ModelError('The download from the model hub does not match its checksum.');
    }
    await rename(unfinished, saved);
  } finally {
    await rm(unfinished, { force: true });
  }

  // A process that was killed while it downloaded could not clear up after itself.
  for (const name of await readdir(source.modelDir)) {
    if (name.startsWith(unfinishedPrefix))
      await rm(path.join(source.modelDir, name), { force: true });
  }
  return saved;
}

async function* fetchParts(file: HubFile, source: Source): AsyncGenerator<Uint8Array> {
  const { hubUrl, progress, signal } = source;
  let receivedBytes = 0;
  progress.start();
  try {
    for (const part of file.parts) {
      for await (const chunk of fetchPart(addressOf(file, hubUrl), part, signal)) {
        receivedBytes += chunk.length;
        progress.update(Math.floor((100 * receivedBytes) / totalBytes(file.parts)));
        yield chunk;
      }
    }
  } finally {
    progress.stop();
  }
}
