/** A direction in the space that photos and phrases share. */
export type Vector = Float32Array;

/** For two vectors of length 1, this is the cosine of the angle between them. */
export function dot(a: Vector, b: Vector): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

/** The same direction, with length 1. */
export function normalise(vector: Vector): Vector {
  const length = Math.sqrt(dot(vector, vector));
  return vector.map((value) => value / length);
}
