/** Reads a list as the data files and tables write it: "a|b". */
export function splitList(list: string): string[] {
  return list
    .split('|')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Reads "key:value|key:value". */
export function splitPairs(list: string): Record<string, string> {
  return Object.fromEntries(splitList(list).map((pair) => pair.split(':')));
}
