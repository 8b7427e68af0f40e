/** Writes one line. Never pass it a URL, a body, a position or a network address. */
export type Log = (line: string) => void;
