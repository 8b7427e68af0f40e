import type { Grammar } from './types.ts';

/** The genitive, and the joint of a compound: "tidningS-papper". The s of "glas" stays. */
const JOINING_S = /(..[^aeiouys])s$/;
/** Inside a word too, so that "tallrik av papper" meets "papperStallrik". */
const INNER_S = /(papper|ning|bomull)s+/;
/** Here -er is no plural, and without it "plåster" would be "plast" and "läder" would be "låda". */
const ROOT_IN_ER = /(plast|lad|filt|papp|sock)(er|r)(et|en|na)?$/;
/** A root may itself look inflected, so "paket" and "paketet" both lose all of it. */
const ENDINGS = /^(.{3,}?)(an|en|et|or)?(arna|erna|orna|ena|ern|orn|ar|er|or|en|et|an|a|e)$/;

export const sv: Grammar = {
  stem: (word) =>
    word
      .replace(JOINING_S, '$1')
      .replace(INNER_S, '$1')
      .replace(ROOT_IN_ER, '$1r')
      .replace(ENDINGS, '$1')
      .replace(/(...)e([lr])n?$/, '$1$2')
      .replace(JOINING_S, '$1'),
  joinsNouns: true,
  // Without accents "har" and "här" are "hår", so they are fillers only in phrases.
  fillers: `en, ett, den, det, de, dem, dom, denna, detta, dessa, den här, det här, de här,
    sån här, sånt här, där, min, mitt, mina, din, ditt, dina, sin, sitt, sina, vårt, våra, jag,
    mig, man, vi, du, ni, är, blir, blivit, jag har, vi har, har jag, har en, har ett, har gått,
    gått, har blivit, kan, ska, skall, skulle, bör, måste, får, vill, behöver, vet, vet inte,
    undrar, var, vart, vad, hur, vilken, vilket, vilka, vilket kärl, vilken tunna, vilket fack,
    att, slänger, slänger jag, kastar jag, sorterar jag, slänga, slängs, slängas, kasta, kastar,
    kastas, sortera, sorterar, sorteras, sortering, källsortera, källsorterar, källsorteras,
    återvinna, återvinner, återvinns, återvinnas, återvinning, lämna, lämnar, lämnas, lägga,
    lägger, läggs, läggas, sätta, sätter, föra, gör, göra, göra av, göra med, bli av med, av med,
    jag med, man med, hör, hemma, går, bort, in, ut, någonstans, funkar inte, fungerar inte,
    inte funkar, inte fungerar, inte längre, längre, hej, tack, hjälp, snälla, gammal, gammalt,
    gamla, använd, använt, använda, begagnad, begagnat, begagnade, ny, nytt, nya, uttjänt,
    uttjänta, utgången, utgånget, utgångna, kasserad, kasserat, kasserade, urvuxen, urvuxna,
    vanlig, vanligt, vanliga, liten, litet, lilla, små, mindre, lite, mycket, många, några, hel,
    helt, hela, ganska, nästan, bara, redan, fortfarande, också, även, men, så, etc, mm, t ex, tex,
    osv, typ, annan, annat, andra, övrig, övrigt, övriga, all, allt, alla, olika, diverse,
    liknande, motsvarande, dylikt, el liknande, el motsvarande, el dylikt, ex, mängd, mängder,
    märket, liter, två, tre, par, någon, något, sorts, slags, gjord, gjort, gjorda,
    tillverkad, bit, bitar, del, delar, sak, saker, grej, grejer, pryl, prylar, föremål, produkt,
    produkter, artiklar, material, avfall, skräp, hård, hårt, hårda, mjuk, mjukt, mjuka, tunn,
    tunt, tjock, lång, långa, torr, torrt, torra, kall, kallt, avsvalnad, rå, rått, kokt, kokta,
    stekt, stekta, färsk, färska, rutten, ruttet, ruttna, vissen, visset, vissna, rostig, rostigt,
    rostiga, röd, rött, röda, blå, blått, blåa, grön, grönt, gröna, gul, gult, gula, svart, svarta,
    vit, vitt, vita, brun, brunt, bruna, grå, grått, rosa, lila, genomskinlig, genomskinligt,
    färgad, färgat, färgade, ofärgad, ofärgat, ofärgade`,
  links: `av, för, från, med, i, på, till, ur, om, runt, kring, efter, under, samt, som,
    som har, såsom, inkl, inklusive, innehåller, innehållande`,
  conjunctions: 'och, eller',
  destinations: `slängas i, slängs i, kastas i, läggas i, gå i, sorteras som, räknas som, bland,
    i soporna, i soptunnan, i återvinningen, i komposten, i matavfallet, i restavfallet,
    i bioavfallet, i blandavfallet, i plasten, i plaståtervinningen, i pappersåtervinningen,
    i glasåtervinningen, i metallåtervinningen, i toaletten, i avloppet, i roskisen`,
  negations: 'inte, ej, icke, utan, ingen, inget, inga, utom, förutom',
  substances: {
    plastic: 'plast, hårdplast, mjukplast, akryl, melamin, polyeten, polypropen',
    glass: 'glas',
    // "Koppar" is left out, as it is also the plural of "kopp".
    metal: `metall, stål, rostfri, rostfritt, aluminium, alu, plåt, järn, gjutjärn, mässing, brons,
    zink, tenn, emalj`,
    paper: 'papper, papp, kartong, wellpapp, paff',
    wood: 'trä, bambu, furu, teak, rotting, plywood',
    textile: 'tyg, textil, bomull, ull, ylle, siden, frotté, jute',
    ceramic: 'keramik, keramisk, keramiskt, porslin, lera, lergods, stengods, terrakotta',
    rubber: 'gummi, silikon, latex',
    leather: 'läder, skinn, mocka',
    stone: 'sten, betong, marmor, granit',
    foam: 'frigolit, cellplast, styrox, skumplast, skumgummi',
    bioplastic: 'komposterbar, komposterbart, nedbrytbar, nedbrytbart, bioplast, majsstärkelse',
  },
  states: {
    powered: `el, elektrisk, elektriskt, elektronisk, elektroniskt, elektronik, eldriven, batteri,
    batteridriven, inbyggt batteri, laddbar, laddbart, laddningsbar, uppladdningsbar, sladdlös,
    trådlös, trådlöst, digital, digitalt, smart, usb, led, bluetooth, solcell, blinkande, blinkar,
    lysande, lyser, spelande, talande, radiostyrd, motordriven, med ljud, med belysning,
    med lampa, med sladd`,
    not_empty: `full, fullt, halvfull, halvfullt, halvtom, halvtomma, nästan tom, nästan tomma,
    nästan slut, rester, kvar, skvätt, innehåll, oöppnad, oöppnat, oanvänd, oanvänt, överbliven,
    överblivna`,
    dirty: `smutsig, smutsigt, flottig, flottigt, kladdig, kladdigt, oljig, oljigt, fläckig,
    fläckigt, nedsmutsad, förorenad, förorenat, möglig, mögligt, blöt, blött, våt, odiskad`,
    worn_out: `trasig, trasigt, sönder, söndrig, söndrigt, utsliten, utslitna, sliten, slitna,
    sprucken, spruckna, krossad, krossat, skadad, skadat, kantstött, med hål`,
    large: 'stor, stort, större, jättestor, skrymmande',
    no_deposit: 'utan pant, ej pant, ingen pant, pantfri, pantlös, utan pantmärke, utländsk',
    empty: `tom, tomt, tomma, tömd, tömt, urdrucken, slut, urskrapad, utbrunnen, utbrunna,
    utbränd, pystom, droppfri, penseltorr, avfyrad, avfyrat`,
    clean: 'ren, rent, sköljd, ursköljd, diskad, rengjord, tvättad',
    unpowered: 'manuell, manuellt, mekanisk, mekaniskt, handdriven',
  },
};
