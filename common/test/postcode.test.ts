import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePostcode } from '../src/postcode.ts';

const SEEDED = { seed: 4 };

const postcodes = fc.record({
  outcode: fc.stringMatching(/^[A-Z]{1,2}[0-9][A-Z0-9]?$/),
  incode: fc.stringMatching(/^[0-9][A-Z]{2}$/),
});
const keystrokes = fc.array(
  fc.record({
    letterCase: fc.constantFrom('toLowerCase', 'toUpperCase'),
    gap: fc.constantFrom('', ' ', '  ', '\t', '\u00a0'),
  }),
  { minLength: 7, maxLength: 7 },
);

test('a whole postcode reads the same in any case and spacing', () => {
  fc.assert(
    fc.property(postcodes, keystrokes, (postcode, keys) => {
      const typed = [...(postcode.outcode + postcode.incode)]
        .map((character, index) => keys[index].gap + character[keys[index].letterCase]())
        .join('');

      expect(parsePostcode(typed)).toEqual(postcode);
    }),
    SEEDED,
  );
});

test('an outcode alone has no incode', () => {
  fc.assert(
    fc.property(postcodes, ({ outcode }) => {
      expect(parsePostcode(` ${outcode.toLowerCase()} `)).toEqual({ outcode, incode: null });
    }),
    SEEDED,
  );
});

test('a postcode cut off within its second half is never read as another outcode', () => {
  fc.assert(
    fc.property(postcodes, fc.constantFrom(1, 2), ({ outcode, incode }, length) => {
      expect(parsePostcode(`${outcode} ${incode.slice(0, length)}`)).toBeNull();
    }),
    SEEDED,
  );
});

test.each(['', 'London', '12345', 'SW1A 1AAA', 'SW1A-1AA', 'D02 X285', 'ſW1A 1AA'])(
  '"%s" is not a postcode',
  (text) => {
    expect(parsePostcode(text)).toBeNull();
  },
);
