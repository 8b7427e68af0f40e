import type { Grammar } from './types.ts';

/** The genitive, and the joint of a compound: "papirS-pose". "Glas" and "ovnrens" keep their s. */
const JOINING_S = /(?!ren)(..[^aeiouys])s$/;
/** Here -er is no plural, and without it "plaster" would be "plast" and "filter" would be "filt". */
const ROOT_IN_ER = /(plast|filt|baeg|hylst|fib|omet)e?r(ene|et|en|e)?$/;
/** A root may itself look inflected, so "serviet" and "servietter" both lose all of it. */
const ENDINGS = /^(.{3,}?)(ett?|enn?|er|e)?(erne|ene|er|en|et|e)$/;
/** "Kartoffel" is "kartofl-er" in the plural. */
const ROOT_IN_EL = /(..)(.)\2el$|(...)el$/;
const DOUBLED_LAST_LETTER = /(..)(.)\2$/;

export const da: Grammar = {
  stem: (word) =>
    word
      .replace(/aa/g, 'a')
      .replace(JOINING_S, '$1')
      .replace(ROOT_IN_ER, '$1r')
      .replace(ENDINGS, '$1')
      .replace(DOUBLED_LAST_LETTER, '$1$2')
      .replace(ROOT_IN_EL, '$1$2$3l')
      .replace(JOINING_S, '$1')
      .replace(/oe/g, 'o'),
  joinsNouns: true,
  // Without accents "skal", "har", "bør", "som" and "nogle" are the items "skål", "hår", "bor", "søm"
  // and "nøgle", so they are fillers only in phrases.
  fillers: `en, et, den, det, de, dem, denne, dette, disse, her, der, sådan, min, mit, mine, din,
    dit, dine, sin, sit, sine, vores, jeg, mig, man, vi, du, er, var, være, bliver, blevet, gået,
    jeg har, vi har, har jeg, har en, har et, har nogle, hvor skal, hvad skal, hvordan skal,
    skal jeg, skal man, skal vi, skal den, skal det, skal de, skal en, skal et, skal min,
    skal mit, skal mine, skal hen, skal ud, skal smides, skal sorteres, skal afleveres, jeg skal,
    der skal, bør jeg, bør man, som er, som jeg, kan, må, vil, gerne, ved, ved ikke, vide, hvor,
    hvorhen, hvad, hvordan, hvilken, hvilket, hvilke, hvilken beholder, hvilken spand,
    hvilken skraldespand, hvilken container, hvilket rum, hvilken beholder skal,
    hvilken spand skal, hvilken skraldespand skal, hvilken container skal, at, smid, smide,
    smider, smides, kassere, kasseres, sortere, sorterer, sorteres, sortering, affaldssortering,
    aflevere, afleverer, afleveres, bortskaffe, bortskaffer, bortskaffes, bortskaffelse, genbruge,
    genbruges, genbrug, genanvende, genanvendes, putte, putter, puttes, lægge, lægger, lægges,
    komme, kommer, slippe, slipper, af med, gør, gøre, gøre af, gøre med, jeg med, man med,
    jeg af, hører, hører til, hen, henne, ud, væk, virker ikke, ikke virker, som ikke virker,
    duer ikke, ikke duer, ikke længere, længere, mere, hej, tak, hjælp, venligst, egentlig, lige,
    gammel, gammelt, gamle, brugt, brugte, ny, nyt, nye, udtjent, udtjente, udløbet, udløbne,
    aflagt, aflagte, kasseret, kasserede, almindelig, almindeligt, almindelige, alm, lille, små,
    småt, mindre, lidt, meget, mange, nogle gamle, nogle brugte, nogen, noget, hel, helt, hele,
    halv, halvt, næsten, kun, bare, stadig, også, men, så, osv, mm, mv, etc, fx, f eks, feks,
    lign, o l, lignende, anden, andet, andre, øvrig, øvrigt, øvrige, al, alt, alle, diverse,
    forskellige, blandet, blandede, to, tre, par, slags, type, typer, lavet, stykke, stykker, del,
    dele, ting, sager, genstand, genstande, produkt, produkter, artikler, materiale, materialer,
    affald, skrald, mængde, mængder, bunke, hård, hårdt, hårde, blød, blødt, bløde, tynd, tyndt,
    tynde, tyk, tykt, tykke, lang, lange, tør, tørt, tørre, kold, koldt, kolde, afkølet, rå, råt,
    kogt, kogte, stegt, stegte, frisk, friske, rådden, råddent, rådne, vissen, vissent, visne,
    rusten, rustent, rustne, rød, rødt, røde, blå, blåt, grøn, grønt, grønne, gul, gult, gule,
    sort, sorte, hvid, hvidt, hvide, brun, brunt, brune, grå, gråt, lyserød, lilla, klar, klart,
    klare, gennemsigtig, gennemsigtigt, gennemsigtige, farvet, farvede`,
  links: `af, for, fra, med, i, på, til, om, omkring, efter, under, samt, som har,
    der har, såsom, inkl, inklusive, herunder, indeholder, indeholdt, indeholdende`,
  conjunctions: 'og, eller',
  destinations: `skal i, smides i, smides ud i, komme i, kommes i, puttes i, lægges i, sorteres som,
    tæller som, i skraldespanden, restaffald, restaffaldet, madaffald, madaffaldet,
    haveaffald, farligt affald, i plastaffald, i glascontaineren, i papircontaineren,
    i komposten, i toilettet, i afløbet, i vasken, til genbrug, på genbrugspladsen,
    til genbrugspladsen, på genbrugsstationen`,
  negations: 'ikke, ej, uden, ingen, intet, undtagen, ekskl',
  substances: {
    plastic: 'plast, plastik, plastic, akryl, melamin, polyethylen, polypropylen',
    glass: 'glas',
    metal: `metal, stål, rustfri, rustfrit, aluminium, alu, blik, jern, støbejern, kobber, messing,
    bronze, zink, tin, emalje`,
    paper: 'papir, pap, karton, bølgepap',
    wood: 'træ, bambus, fyrretræ, egetræ, teak, flet, krydsfiner',
    textile: 'stof, tekstil, bomuld, uld, silke, frotté, jute',
    ceramic: 'keramik, keramisk, porcelæn, ler, lertøj, stentøj, fajance, terrakotta',
    rubber: 'gummi, silikone, latex',
    leather: 'læder, ruskind',
    stone: 'sten, beton, marmor, granit',
    foam: 'flamingo, polystyren, styropor, skumplast, skumgummi',
    bioplastic: `komposterbar, komposterbart, bionedbrydelig, bionedbrydeligt, nedbrydelig,
    nedbrydeligt, bioplast, majsstivelse`,
  },
  states: {
    powered: `el, elektrisk, elektronisk, elektronik, eldrevet, eldrevne, batteri, batteridrevet,
    batteridrevne, indbygget batteri, genopladelig, genopladeligt, opladelig, ledningsfri, trådløs,
    trådløst, digital, digitalt, smart, usb, led, bluetooth, solcelle, blinkende, der blinker,
    som blinker, lysende, der lyser, som lyser, talende, syngende, fjernstyret, med lyd, med lys,
    med musik, med ledning, med motor`,
    not_empty: `fuld, fuldt, fyldt, halvfuld, halvfuldt, halvt fuld, halvtom, halvt tom, næsten tom,
    rester, sjat, slat, tilbage, indhold, uåbnet, uåbnede, ubrugt, overskydende`,
    dirty: `beskidt, snavset, snavsede, fedtet, fedtede, klistret, klistrede, plettet, plettede,
    tilsmudset, tilsmudsede, forurenet, forurenede, uren, urent, muggen, muggent, mugne, våd, vådt`,
    worn_out: `ødelagt, i stykker, itu, defekt, slidt, udslidt, nedslidt, knust, smadret, smadrede,
    revnet, revnede, knækket, knækkede, flækket, hullet, hullede, med hul, beskadiget`,
    large: 'stor, stort, større, kæmpe',
    no_deposit: `uden pant, ingen pant, ikke pant, pantfri, uden pantmærke, udenlandsk, tysk,
    fra tyskland, fra grænsen`,
    empty: 'tom, tomt, tømt, opbrugt, brugt op, udbrændt, afbrændt, affyret, affyrede',
    clean: 'ren, rent, skyllet, skyllede, rengjort',
    unpowered: 'manuel, manuelt, mekanisk, hånddrevet',
  },
};
