import type { Grammar } from './types.ts';

export const lt: Grammar = {
  stem: (word) =>
    word
      .replace(/^(.{3,}?)i?(omis|emis|ams|ais|as|is|ys|us|os|es|ai|ui|a|e|i|o|u|y)$/, '$1')
      .replace(/c$/, 't')
      .replace(/dz$/, 'd'),
  joinsNouns: false,
  fillers: `kur, kaip, ką, ar, man, aš, yra, mesti, išmesti, dėti, daryti, rūšiuoti, priduoti,
    galima, reikia, senas, sena, seni, senus, naudotas, naudota, mažas, kažkas`,
  links: 'iš, su, nuo, ir, arba, pvz',
  destinations: '',
  negations: 'ne, be, nėra',
  substances: {
    plastic: 'plastikas, plastikinis',
    glass: 'stiklas, stiklinis',
    metal: 'metalas, metalinis, aliuminis',
    paper: 'popierius, popierinis, kartonas, kartoninis',
    wood: 'medis, medinis',
    textile: 'tekstilė, medžiaginis',
    ceramic: 'keramika, keraminis, porcelianas',
    rubber: 'guma, guminis',
    leather: 'oda, odinis',
    stone: 'akmuo, akmeninis',
    foam: 'putplastis',
    bioplastic: 'kompostuojamas, bioplastikas',
  },
  states: {
    powered: 'elektrinis, elektroninis, baterija',
    not_empty: 'pilnas, netuščias, likučiai',
    dirty: 'nešvarus, riebaluotas, purvinas',
    worn_out: 'sudužęs, suplyšęs, sugedęs',
    large: 'didelis',
    no_deposit: 'be užstato',
    empty: 'tuščias',
    clean: 'švarus',
    unpowered: 'rankinis',
  },
};
