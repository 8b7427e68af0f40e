import type { Grammar } from './types.ts';

/** Common nouns whose plural has a stem of its own, alone or at the end of a compound. */
const restoreSingularStem = (word: string): string =>
  word
    .replace(/([dt])me/g, '$1e') // seade, seadmed
    .replace(/(es|sid)eme/g, '$1e') // ese, esemed
    .replace('mahkme', 'mahe')
    .replace(/kaan[ei]/, 'kaasi')
    .replace('kinda', 'kinna')
    .replace('killu', 'kildu')
    .replace('leiva', 'leiba')
    .replace('riiete', 'riide')
    .replace(/auad?$/, 'aud') // laud, lauad
    .replace(/nahad?$/, 'nahk')
    .replace(/jalad$/, 'jalg')
    .replace(/noad?$/, 'nuga')
    .replace(/saed?$/, 'saag')
    .replace(/varred?$/, 'vars')
    .replace(/([^aeiou][aeiu])ne$/, '$1se'); // katkine, katkised

/** The ending -ga means "with". These keep it, as "akuga" is a state of the item and no battery. */
const STATE_WITH_GA = /^(aku|.*patarei(de)?|juhte|mootori|puldi|tulede|sisu|jaagi|jaakide)ga$/;

const dropWithEnding = (word: string): string =>
  STATE_WITH_GA.test(word) ? word : word.replace(/(..[aeiou])ga$/, '$1');

/** Evens out kott and kotid, leht and lehed, hari and harjad. */
const levelConsonants = (word: string): string =>
  word
    .replace(/([kptsf])\1/g, '$1')
    .replaceAll('ht', 'h')
    .replace(/([^aeiou])j/g, '$1');

/**
 * Endings are cut for as long as there are any, since "hügieeniside" itself looks like a genitive
 * plural. The t of -ta, "without", stays: "pandita" is the opposite of "pandiga".
 */
const dropEndings = (word: string): string =>
  word
    .replace(/(^[aeiou][^aeiou][aeiu]|ei|ou|[^o]o)(d|de|sid)$/, '$1')
    .replace(/(kee|oo|uu)d$/, '$1')
    .replace(/(iku|ja|masina|raamatu)s?t$/, '$1')
    .replace(/(..[^aeiou][au])te(d|id|st)?$/, '$1')
    .replace(/^(.{2,}?[^aeiou])([aeiu]d|it(?!a$)|as|[ei]st)*([aeiu]|[aeu]id?)?$/, '$1');

/** Evens out kaabel and kaablid, purk and purgid, karp and karbid, pult and puldid. */
const levelStemEnd = (word: string): string =>
  word
    .replace(/(.[^aeiou])[ae]([lnr])$/, '$1$2')
    .replace(/g$/, 'k')
    .replace(/b$/, 'p')
    .replace(/d$/, 't');

export const et: Grammar = {
  stem: (word) =>
    levelStemEnd(dropEndings(levelConsonants(dropWithEnding(restoreSingularStem(word))))),
  joinsNouns: true,
  fillers: `kuhu, kuhugi, kus, kuidas, mis, mida, mille, millisesse, millisse, milline,
    missugusesse, kas, ma, mina, mul, minu, mu, me, meie, meil, sa, oma, see, seda, selle, sellega,
    need, neid, nende, nendega, on, oli, oleks, ole, olla, käib, käivad, läheb, lähevad, läheks,
    kuulub, kuuluvad, sobib, sobivad, visata, viskan, viskama, viska, visatakse, panna, panen,
    panema, pannakse, viia, viima, viiakse, ma viin, kuhu viin, anda, annan, andma, teha, teen,
    tegema, tehakse, sorteerida, sorteerin, sorteerima, sorteeritakse, sorteerimine, sortida,
    sordin, sortimine, utiliseerida, utiliseerimine, hävitada, taaskasutada, äraviskamine,
    äraandmine, äravedu, vastuvõtt, võetakse, võtab, vastu, vabaneda, lahti, saada, saab, saan,
    saaks, võib, võin, võiks, tohib, tohin, peab, pean, peaks, peaksin, tuleb, tuleks, tahan,
    tahaks, taha, vaja, tea, ei tea, ei taha, pole vaja, enam, ära, välja, minema, üle, palun,
    aitäh, tere, hei, vana, vanad, vanu, vanast, vanade, vanaga, vanadega, vanadest, uus, uued,
    kasutatud, tarvitatud, aegunud, vananenud, riknenud, mädanenud, mäda, kuivanud, närtsinud,
    kõlbmatu, kõlbmatud, mittevajalik, mittevajalikud, ülearune, tavaline, tavalised, tavalist,
    terve, terved, korralik, korralikud, kasutuskõlblik, kasutuskõlblikud, kantud, kuiv, kuivad,
    külm, jahtunud, tahke, tahked, toores, toored, keedetud, praetud, küpsetatud, külmutatud,
    värske, niidetud, langenud, kokku, volditud, kokkuvolditud, kokkupressitud, kodune, kodused,
    väike, väikesed, väiksed, väikest, väikse, väiksem, väiksemad, pisike, pisikesed, mini, õhuke,
    paks, pikk, väga, üsna, täiesti, täitsa, veel, juba, lihtsalt, ainult, aga, kuid, ka, siis,
    nüüd, jne, jms, jm, jt, vms, muu, muud, teised, kõik, igasugused, erinevad, mingi, mõni, mõned,
    üks, kaks, paar, palju, natuke, veidi, hunnik, tükk, tükid, tükke, jupp, jupid, komplekt,
    tehtud, valmistatud, midagi, asi, asjad, asju, ese, esemed, esemeid, toode, tooted, materjal,
    materjalid, jäätmed, jäätmeid, jääk, jäägid, jääke, ülejääk, ülejäägid, jäänused, prügi, praht,
    osa, osad, detailid, sisaldav, sisaldavad, punane, punased, sinine, sinised, roheline,
    rohelised, kollane, kollased, must, mustad, valge, valged, pruun, pruunid, hall, roosa, lilla,
    läbipaistev, läbipaistvad, värviline, värvilised, värvilisest, värvitu, värvitust, kaanega,
    kaaneta, korgiga, korgita, sildiga, sildita, etiketiga, etiketita, pakendita, potita, mullata,
    kileta, pandiga, pandimärgiga, trükiga, kiletamata, külmunud, tarvik, tarvikud, tarbed, viilud,
    tükike, tükikesed`,
  links: `koos, nt, näiteks, nagu, sh, sealhulgas, kaasa arvatud, millel, milles, millega,
    mille sees`,
  conjunctions: 'ja, ning, või, ega',
  destinations: `prügikasti, prügisse, prügi hulka, konteinerisse, olmeprügisse, olmeprügi hulka,
    olmesse, segaolmesse, olmejäätmetesse, olmejäätmete hulka, segaolmejäätmetesse,
    segaolmejäätmete hulka, biojäätmetesse, biojäätmete hulka, biojäätmete konteinerisse,
    biokonteinerisse, biokasti, biosse, komposti, kompostrisse, pakenditesse, pakendisse,
    pakendite hulka, pakendite alla, pakendikonteinerisse, pakendi konteinerisse,
    pakendite konteinerisse, pakendikotti, segapakendisse, vanapaberisse, vanapaberi hulka,
    paberi hulka, paberikonteinerisse, paberi konteinerisse, papikonteinerisse,
    klaasikonteinerisse, klaasi konteinerisse, klaasi hulka, riidekonteinerisse, taaraautomaati,
    taarasse, jäätmejaama, apteeki, ohtlike jäätmete hulka, ohtlikesse jäätmetesse, kollasesse,
    sinisesse, rohelisse, pruuni konteinerisse, tavaprügisse, tavalisse`,
  negations: 'ei, mitte, pole, ilma, välja arvatud, v.a, va',
  substances: {
    plastic: `plast, plastik, plastikust, plastmass, kilest, akrüül, polüetüleen, polüpropüleen,
    hdpe, melamiin`,
    glass: 'klaas',
    metal: `metall, metalne, teras, roostevaba, roostevabast, alumiinium, plekk, raud, rauast, malm,
    vask, vasest, messing, messingust, pronks, tsink, email, emailitud`,
    paper: 'paber, papp, kartong',
    wood: 'puit, puidust, puu, puust, bambus, vineer',
    textile: `riie, riidest, tekstiil, kangas, kangast, puuvill, puuvillast, villane, villast,
    linane, siid, džuut`,
    ceramic: 'keraamiline, keraamikast, portselan, savi, fajanss',
    rubber: 'kumm, silikoon, lateks',
    leather: 'nahk, nahast, kunstnahast, seemisnahast',
    stone: 'kivi, betoon, marmor, graniit',
    foam: 'vahtplast, penoplast, vahtpolüstüreen, vahtpolüstürool',
    bioplastic: 'biolagunev, komposteeruv, kompostitav, komposteeritav, bioplast, pla',
  },
  states: {
    powered: `elektri, elektriline, elektrooniline, patarei, patareiga, patareidega, patareitoitel,
    aku, akuga, akutoitel, laetav, juhtmega, juhtmeta, juhtmevaba, digi, digitaalne, nuti, usb, led,
    bluetooth, päikesepatareiga, vilkuv, rääkiv, laulev, häälega, heliga, teeb häält, tuledega,
    soojendusega, mootoriga, puldiga`,
    not_empty: `täis, poolik, pooltäis, pooltühi, pooleldi täis, peaaegu tühi, avamata, kasutamata,
    tühjendamata, jääkidega, jäägiga, sisuga, järelejäänud`,
    dirty: `määrdunud, määrdund, toiduga määrdunud, rasvane, õline,
    plekiline, saastunud, hallitanud, hallitav, räpane, porine, märg, vettinud, niiske`,
    worn_out: `katki, katkine, kulunud, purunenud, puruks, rebenenud, mõranenud, pragunenud, auklik,
    auguga, aukudega, lagunenud, rikutud, kasutuskõlbmatu, kandmiskõlbmatu`,
    large: 'suur, suurt, suurem, suuremõõtmeline, hiiglaslik, kogukas',
    no_deposit: `pandita, pandimärgita, ilma pandita, ilma pandimärgita, pandimärki pole,
    tagatisrahata`,
    empty: 'tühi, tühjendatud, tühjaks saanud, otsas',
    clean: 'puhas, pestud, loputatud, puhastatud',
    unpowered: 'manuaalne, mehaaniline, patareita, patareideta, mootorita',
  },
};
