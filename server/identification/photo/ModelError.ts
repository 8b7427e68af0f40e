/** A failure of the photo model whose message names no path, so that `/health` may repeat it. */
export class ModelError extends Error {}
