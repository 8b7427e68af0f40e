/** A fault of the file or the options. Its message tells the maintainer the cause and the fix. */
export class ImportError extends Error {}
