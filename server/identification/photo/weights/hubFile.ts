import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

export const MODEL_NAME = 'google/siglip2-base-patch16-224';
const REVISION = '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';

/** A stretch of a file. */
export type Part = { start: number; bytes: number; sha256: string };

/** The parts that we need of one of the publisher's files. They are saved one after the other. */
export type HubFile = { name: string; savedAs: string; parts: Part[] };

export function addressOf(file: HubFile, hubUrl: string): string {
  return `${hubUrl.replace(/\/$/, '')}/${MODEL_NAME}/resolve/${REVISION}/${file.name}`;
}

export function totalBytes(parts: Part[]): number {
  return parts.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Where the parts lie in the saved file. */
export function savedParts({ parts }: HubFile): Part[] {
  return parts.map((part, index) => ({ ...part, start: totalBytes(parts.slice(0, index)) }));
}

/** Whether the file holds these parts, and ends with the last of them. */
export async function holdsParts(file: string, parts: Part[]): Promise<boolean> {
  for (const part of parts) {
    const end = part === parts.at(-1) ? Infinity : part.start + part.bytes - 1;
    const hash = createHash('sha256');
    await pipeline(createReadStream(file, { start: part.start, end }), hash);
    if (hash.digest('hex') !== part.sha256) return false;
  }
  return true;
}
