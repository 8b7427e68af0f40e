import type { Grammar } from './types.ts';

/** Plural and genitive first, so that "kirjat" then loses whatever "kirja" would. */
const dropEndings = (word: string): string =>
  word
    .replace(/(...)[tn]$/, '$1')
    .replace(/(..[aeiouy])(ssa|sta|lla|lle|lta)$/, '$1')
    .replace(/(..[eouy])ja$/, '$1')
    .replace(/(..(?:k[ao]|ppa))ita$/, '$1')
    .replace(/(...)(et|[eio]i)ta$/, '$1');

/** The parts that change when an ending is added: pakkaus, pakkaukset; puhelin, puhelimet. */
const dropChangingPart = (word: string): string =>
  word
    .replace(/(..[eiouy])ks(e|ia?)$/, '$1')
    .replace(/(..[aeiouy])s$/, '$1')
    .replace(/(...i)(me|mia?|nta)$/, '$1')
    .replace(/(...[aeiouy])ne$/, '$1s');

/** A final o, u or y stays, since it tells pullo from pulla and savu from savi. */
const dropVowels = (word: string): string => word.replace(/^(.{3,}?)[aei]+$/, '$1');

/** Consonant gradation: sukka, sukat; kenkä, kengät; kampa, kammat; pelti, pellit. */
const levelGradation = (word: string): string =>
  word
    .replace(/([kpt])\1/g, '$1')
    .replace(/ng/g, 'nk')
    .replace(/mm([ouy]?)$/, 'mp$1')
    .replace(/([lnr])\1([ouy]?)$/, '$1t$2');

export const fi: Grammar = {
  stem: (word) =>
    levelGradation(dropVowels(dropChangingPart(dropEndings(word.replaceAll('d', 't'))))),
  joinsNouns: true,
  fillers: `mihin, mihinkä, mihinkäs, minne, minnekä, missä, miten, kuinka, mitä, mikä, mitkä,
    kuuluu, kuuluvat, kuuluuko, kuuluvatko, kuuluisi, menee, menevät, meneekö, käy, käykö,
    kelpaako, sopiiko, laitan, laitetaan, laittaa, laitanko, laitetaanko, laittaisin, pistän,
    pistää, pistetään, panen, panna, pannaan, lajitellaan, lajittelen, lajitella, lajittelu,
    lajitellaanko, kierrätän, kierrättää, kierrätetään, kierrätys, hävitän, hävittää,
    hävitetään, hävitys, hävittäminen, heitän, heittää, heitetään, heitänkö, vien, viedä,
    viedään, toimitan, toimittaa, palautan, palauttaa, pakata, pakataan, teen, tehdä, tehdään, pääsen, pääsee,
    eroon, pois, voi, voin, voiko, voinko, voisi, saa, saan, saako, saanko, pitää, pitäisi,
    pitäis, pitääkö, täytyy, tulee, haluan, haluaisin, en tiedä, en tarvitse, kiitos, hei, moi,
    apua, on, onko, ovat, oli, ole, oo, oleva, olevat, olevan, mennyt, menneet, menneen, meni,
    jäänyt, jääneet, jääneen, toimiva, toimivat, toimii, tehty, tehdyt, valmistettu, se, sen,
    sitä, ne, niitä, tämä, tämän, tätä, tää, tän, nämä, nää, näitä, tuo, toi, joka, jotka, minä,
    mä, mun, minun, minulla, mulla, meidän, meillä, oma, jokin, joku, jotain, jotakin, kaikki,
    muu, muut, muita, yksi, kaksi, pari, muutama, paljon, vähän, hieman, kasa, määrä, määrät,
    erä, erät, myös, vielä, jo, nyt, enää, aivan, ihan, täysin, kokonaan, tosi, erittäin, mutta,
    ym, yms, jne, tms, vanha, vanhat, vanhan, vanhaa, vanhoja, vanhalle, vanhoille, vanhasta,
    vanhoista, käytetty, käytetyt, käytetyn, käytettyä, käytettyjä, uusi, uudet, uuden,
    vanhentunut, vanhentuneet, vanhentuneen, vanhentuneita, vanhentunutta, tarpeeton,
    tarpeettomat, turha, turhat, ylimääräinen, ylimääräiset, tavallinen, tavalliset, eilinen,
    eilisen, ehjä, ehjät, ehjän, käyttökelpoinen, käyttökelpoiset, hyväkuntoinen,
    hyväkuntoiset, kuihtunut, kuihtuneet, nahistunut, pieni, pienet, pienen, pientä, pieniä,
    pieneksi, pikku, ohut, paksu, pehmeä, kova, pala, palat, paloja, palanen, palaset, pätkä,
    pätkät, punainen, punaiset, punaisen, sininen, siniset, sinisen, vihreä, vihreät, vihreän,
    keltainen, keltaiset, musta, mustat, mustan, valkoinen, valkoiset, valkoisen, ruskea,
    ruskeat, ruskean, harmaa, pinkki, kirkas, kirkkaat, läpinäkyvä, värillinen, värilliset,
    kodin, keittiön, puutarhan, pihan, lasten, sarja, sarjat, setti, jämä, jämät, jäte, jätteet,
    jätettä, tuote, tuotteet, tarvike, tarvikkeet, esine, esineet, tavara, tavarat, materiaali`,
  links: `vai, eli, jossa, joissa, jonka, joiden, josta, esim, esimerkiksi, kuten,
    kanssa, sisältää, sis`,
  conjunctions: 'ja, tai, sekä',
  destinations: `roskiin, roskikseen, roskakoriin, jäteastiaan, kierrätykseen, keräykseen,
    sekajätteeseen, sekajätteisiin, sekajätettä, energiajätteeseen, energiajätettä,
    biojätteeseen, biojätteisiin, biojätettä, bioon, kompostiin, muovinkeräykseen,
    muovikeräykseen, muovijätteeseen, muoviin, muoveihin, paperinkeräykseen, paperikeräykseen,
    kartonkikeräykseen, kartonginkeräykseen, kartonkiin, pahvinkeräykseen, pahveihin,
    lasinkeräykseen, lasikeräykseen, lasiin, metallinkeräykseen, metallikeräykseen, metalliin,
    poistotekstiiliin, vaatekeräykseen, pullonpalautukseen, ekopisteeseen, ekopisteelle,
    jäteasemalle, kaatopaikalle, apteekkiin, viemäriin, pönttöön, vessanpönttöön`,
  negations: 'ei, eivät, eikä, ilman, paitsi',
  substances: {
    plastic: 'muovi, muovinen, kovamuovi, kovamuovinen, melamiini, pleksi, polyeteeni',
    glass: 'lasi, lasinen',
    metal: `metalli, metallinen, teräs, teräksinen, rosteri, rosterinen, alumiini, alumiininen,
    rauta, rautainen, valurauta, valurautainen, pelti, peltinen, kupari, kuparinen, messinki,
    messinkinen, pronssi, pronssinen, sinkki, tinainen, hopeinen, emali, emalinen, emaloitu`,
    paper: 'paperi, paperinen, pahvi, pahvinen, kartonki, kartonkinen',
    wood: 'puu, puinen, puuta, bambu, bambuinen, vanerinen, rottinki, rottinkinen',
    textile: `kangas, kankainen, tekstiili, puuvilla, puuvillainen, villainen, pellava,
    pellavainen, silkkinen, juutti`,
    ceramic: 'keramiikka, keraaminen, posliini, posliininen, savi, savinen, kivitavara',
    rubber: 'kumi, kuminen, silikoni, silikoninen, lateksinen',
    leather: 'nahka, nahkainen, mokkanahka',
    stone: 'kivi, kivinen, betoni, betoninen, marmori, marmorinen, graniitti',
    foam: 'styroksi, styrox, styroksinen, vaahtomuovi, vaahtomuovinen, solumuovi',
    bioplastic: 'biohajoava, biomuovi, biomuovinen, kompostoituva, kompostoitava, maatuva',
  },
  states: {
    powered: `sähkö, sähköinen, sähkökäyttöinen, sähkötoiminen, elektroninen, paristo,
    paristoilla, paristokäyttöinen, paristotoiminen, paristollinen, pattereilla,
    patterikäyttöinen, akku, akkukäyttöinen, akullinen, ladattava, langaton, langattomat,
    digitaalinen, digi, äly, usb, led, bluetooth, aurinkokenno, vilkkuva, puhuva, valaistu,
    lämmitettävä, moottoroitu, kauko-ohjattava, radio-ohjattava`,
    not_empty: `täysi, täydet, täynnä, täysinäinen, vajaa, puolillaan, puolitäysi, puolityhjä,
    melkein tyhjä, lähes tyhjä, jäljellä, avaamaton, avaamattomat, käyttämätön, käyttämättömät,
    sisältöä, hölskyvä`,
    dirty: `likainen, likaantunut, rasvainen, öljyinen, tahrainen, tahriintunut, sotkuinen,
    homeinen, homehtunut, homehtuneet, märkä, märät, kastunut, kostea`,
    worn_out: `rikki, rikkinäinen, rikkoutunut, rikkoutuneet, hajonnut, hajonneet, särkynyt,
    särkyneet, haljennut, kulunut, kuluneet, loppuun kulunut, revennyt, revenneet, reikäinen,
    risainen, käyttökelvoton, käyttökelvottomat, huonokuntoinen, vaurioitunut`,
    large: 'iso, suuri, isokokoinen, suurikokoinen, kookas',
    no_deposit: 'pantiton, pantittomat, ilman panttia, ei panttia, ulkomainen, ulkomailta tuotu',
    empty: 'tyhjä, tyhjennetty, tyhjentynyt, loppunut',
    clean: 'puhdas, huuhdeltu, pesty, puhdistettu',
    unpowered: 'käsikäyttöinen, mekaaninen, manuaalinen, sähkötön',
  },
};
