/** A UK postcode in capitals: SW1A 1AA has the outcode SW1A and the incode 1AA. */
export type Postcode = { outcode: string; incode: string | null };

const POSTCODE = /^([A-Z]{1,2}\d[A-Z\d]?|GIR)(\d[A-Z]{2})?$/i;

// Without its space, the half-typed "E1 1" would read as E11, which is another part of London.
const HALF_TYPED = /\d\s+\d[A-Z]?$/i;

/** Reads a whole postcode or an outcode alone, in any case and spacing. Null if it is neither. */
export function parsePostcode(text: string): Postcode | null {
  const [, outcode, incode] = POSTCODE.exec(text.replace(/\s/g, '')) ?? [];
  if (!outcode || HALF_TYPED.test(text.trim())) return null;
  return { outcode: outcode.toUpperCase(), incode: incode?.toUpperCase() ?? null };
}
