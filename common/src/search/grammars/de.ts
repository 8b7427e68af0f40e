import type { Grammar } from './types.ts';

export const de: Grammar = {
  stem: (word) =>
    word
      .replace(/([aou])e/g, '$1')
      .replace(/^(.{3,}?)(ern|en|er|es|em|e|s)$/, '$1')
      .replace(/(..el)n$/, '$1')
      .replace(/(...)(er|en|s)$/, '$1'),
  joinsNouns: true,
  fillers: `der, die, das, den, dem, des, ein, eine, einen, einem, einer, mein, meine, meinen,
    meinem, meiner, diese, dieser, dieses, ich, man, wir, es, ist, sind, wird, werden,
    habe, hat, kann, darf, soll, muss, wo, wohin, wohin mit, was, wie, welche, welchen,
    welche tonne, welchen müll, kommt, kommen, gehört, gehören, hin, rein, weg, werfe,
    werfen, wegwerfen, entsorge, entsorgen, entsorgt, mache, tun, recyceln, bitte, alt,
    alte, alter, altes, alten, gebraucht, gebrauchte, benutzt, benutzte, abgelaufene,
    klein, kleine, kleiner, noch, ganz, sehr, etwas, z b, usw`,
  links: 'aus, für, von, vom, mit, in, im, und, oder',
  destinations: 'in den, in die, ins, zum',
  negations: 'nicht, kein, keine, keinen, ohne, außer',
  substances: {
    plastic: 'plastik, kunststoff',
    glass: 'glas, gläsern',
    metal: 'metall, stahl, edelstahl, alu, aluminium, blech, eisen, kupfer, messing',
    paper: 'papier, pappe, karton',
    wood: 'holz, hölzern, bambus',
    textile: 'stoff, textil, baumwolle, wolle',
    ceramic: 'keramik, porzellan, ton, steingut',
    rubber: 'gummi, silikon, latex',
    leather: 'leder',
    stone: 'stein, beton, marmor',
    foam: 'styropor, schaumstoff',
    bioplastic: 'kompostierbar, bioplastik, biologisch abbaubar',
  },
  states: {
    powered: `elektrisch, elektro, elektronisch, batterie, batteriebetrieben, akku, digital, led,
    usb`,
    not_empty: 'voll, halbvoll, halb leer, fast leer, rest, restinhalt, inhalt',
    dirty: 'schmutzig, verschmutzt, fettig, dreckig, ölig',
    worn_out: 'kaputt, zerbrochen, zerrissen, defekt',
    large: 'groß, sperrig',
    no_deposit: 'ohne pfand, pfandfrei',
    empty: 'leer, restentleert, entleert',
    clean: 'sauber',
    unpowered: 'manuell',
  },
};
