import type { Grammar } from './types.ts';

export const et: Grammar = {
  stem: (word) =>
    word
      .replace(/^(.{3,}?)(dest|dega|st|ga|de|id|d|t)$/, '$1')
      .replace(/([kpt])\1/g, '$1')
      .replace(/^(.{3,}?)[aeiu]+$/, '$1')
      .replace(/g$/, 'k')
      .replace(/b$/, 'p')
      .replace(/d$/, 't'),
  joinsNouns: true,
  fillers: `kuhu, kuidas, mis, mida, kas, ma, see, on, ole, käib, käivad, läheb, visata, viskan,
    panna, viia, teha, sorteerida, vana, vanad, kasutatud, väike, midagi`,
  links: 'koos, nt',
  conjunctions: 'ja, ning, või',
  destinations: '',
  negations: 'ei, mitte, pole, ilma',
  substances: {
    plastic: 'plast, plastik, plastmass',
    glass: 'klaas',
    metal: 'metall, teras, alumiinium, plekk',
    paper: 'paber, papp, kartong',
    wood: 'puit, puu',
    textile: 'riie, tekstiil',
    ceramic: 'keraamiline, portselan, savi',
    rubber: 'kumm, silikoon',
    leather: 'nahk',
    stone: 'kivi, betoon',
    foam: 'vahtplast, penoplast',
    bioplastic: 'biolagunev',
  },
  states: {
    powered: 'elektri, elektriline, patarei, aku',
    not_empty: 'täis, poolik',
    dirty: 'määrdunud, rasvane',
    worn_out: 'katki, katkine, kulunud',
    large: 'suur',
    no_deposit: 'pandita',
    empty: 'tühi, tühjad',
    clean: 'puhas, puhtad',
    unpowered: 'manuaalne',
  },
};
