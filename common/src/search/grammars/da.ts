import type { Grammar } from './types.ts';

export const da: Grammar = {
  stem: (word) =>
    word
      .replace(/aa/g, 'a')
      .replace(/oe(?=..)/g, 'o')
      .replace(/^(.{3,}?)(erne|ene|er|en|et|e|s)$/, '$1')
      .replace(/(..)(.)\2$/, '$1$2'),
  joinsNouns: true,
  fillers: `en, et, den, det, de, min, mit, mine, jeg, man, vi, er, har, kan, skal, må, hvor,
    hvad, hvordan, hen, ud, smider, smide, smides, sorterer, sortere, sorteres, gør,
    gammel, gammelt, gamle, brugt, brugte, lille, små, helt, noget`,
  links: 'af, for, fra, med, i, på, til, og, eller',
  destinations: 'smides i, komme i, sorteres som',
  negations: 'ikke, uden, ingen',
  substances: {
    plastic: 'plast, plastik',
    glass: 'glas',
    metal: 'metal, stål, aluminium, jern',
    paper: 'papir, pap, karton',
    wood: 'træ, bambus',
    textile: 'stof, tekstil, bomuld',
    ceramic: 'keramik, porcelæn',
    rubber: 'gummi, silikone',
    leather: 'læder',
    stone: 'sten, beton',
    foam: 'flamingo',
    bioplastic: 'komposterbar, bioplast',
  },
  states: {
    powered: 'elektrisk, el, elektronisk, batteri',
    not_empty: 'fuld, halvfuld, rester',
    dirty: 'beskidt, snavset, fedtet',
    worn_out: 'ødelagt, slidt, knust, i stykker',
    large: 'stor, stort',
    no_deposit: 'uden pant',
    empty: 'tom, tomt',
    clean: 'ren, rent',
    unpowered: 'manuel',
  },
};
