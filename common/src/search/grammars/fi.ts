import type { Grammar } from './types.ts';

export const fi: Grammar = {
  stem: (word) =>
    word
      .replace(/^(.{3,}?)(ssa|sta|lla|lle|lta|ja|t|n)$/, '$1')
      .replace(/(...)(ne|se)$/, '$1s')
      .replace(/([kpt])\1/g, '$1')
      .replace(/^(.{3,}?)[aeiouy]+$/, '$1'),
  joinsNouns: true,
  fillers: `mihin, minne, miten, mitä, mikä, kuuluu, kuuluvat, laitan, laitetaan, laittaa,
    lajitellaan, lajittelen, heitän, vien, voi, voin, voiko, saako, on, ole, se, tämä,
    vanha, vanhat, vanhan, käytetty, käytetyt, pieni, jokin, jotain`,
  links: 'ja, tai, jossa, joissa, esim',
  destinations: '',
  negations: 'ei, ilman',
  substances: {
    plastic: 'muovi, muovinen',
    glass: 'lasi, lasinen',
    metal: 'metalli, metallinen, teräs, alumiini, rauta, emali',
    paper: 'paperi, paperinen, pahvi, pahvinen, kartonki',
    wood: 'puu, puinen, puuta',
    textile: 'kangas, kankainen, tekstiili',
    ceramic: 'keramiikka, keraaminen, posliini',
    rubber: 'kumi, kuminen, silikoni',
    leather: 'nahka, nahkainen',
    stone: 'kivi, betoni',
    foam: 'styroksi, styrox',
    bioplastic: 'biohajoava, biomuovi',
  },
  states: {
    powered: 'sähkö, sähköinen, elektroninen, paristo, akku',
    not_empty: 'täysi, vajaa',
    dirty: 'likainen, rasvainen',
    worn_out: 'rikki, rikkinäinen, kulunut',
    large: 'iso, suuri',
    no_deposit: 'pantiton',
    empty: 'tyhjä',
    clean: 'puhdas',
    unpowered: 'käsikäyttöinen',
  },
};
