import type { Directory, File } from 'expo-file-system';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function listIfPresent(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
}
