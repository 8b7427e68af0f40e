import type { Grammar } from './types.ts';

export const sv: Grammar = {
  stem: (word) =>
    word
      .replace(/^(.{3,}?)(arna|erna|orna|ar|er|or|en|et|an|na|a|e|s)$/, '$1')
      .replace(/(...)e([lr])$/, '$1$2'),
  joinsNouns: true,
  fillers: `en, ett, den, det, de, min, mitt, mina, jag, man, vi, är, har, kan, ska, får, var,
    vart, vad, hur, slänger, slänga, slängs, kastar, kasta, sorterar, sortera, sorteras,
    lämnar, gör, gammal, gammalt, gamla, använd, använda, liten, små, helt, något`,
  links: 'av, för, från, med, i, på, till, och, eller',
  destinations: 'slängas i, sorteras som',
  negations: 'inte, ej, utan, ingen, inga',
  substances: {
    plastic: 'plast',
    glass: 'glas',
    metal: 'metall, stål, aluminium, plåt, järn, koppar',
    paper: 'papper, pappers, papp, kartong',
    wood: 'trä, bambu',
    textile: 'tyg, textil, bomull',
    ceramic: 'keramik, porslin',
    rubber: 'gummi, silikon',
    leather: 'läder, skinn',
    stone: 'sten, betong',
    foam: 'frigolit',
    bioplastic: 'komposterbar, bioplast',
  },
  states: {
    powered: 'elektrisk, elektriskt, el, elektronisk, batteri, batteridriven',
    not_empty: 'full, halvfull, rester, kvar',
    dirty: 'smutsig, flottig, kladdig',
    worn_out: 'trasig, trasigt, utsliten, sönder',
    large: 'stor, stort',
    no_deposit: 'utan pant',
    empty: 'tom, tomt, tomma',
    clean: 'ren, rent',
    unpowered: 'manuell',
  },
};
