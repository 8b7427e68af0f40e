import type { Grammar } from './types.ts';

const CASE_ENDING = /^(.{2,}?)(iem|ais|ie|[aei]m|[ae]i|[aeiou]?s|[aeiou])$/;

/** The commonest cases of both genders and numbers, once accents are gone. */
const ADJECTIVE_ENDINGS = ['s', 'a', 'as', 'i', 'u', 'us', 'iem', 'am', 'ais', 'ie', 'o', 'os'];

/** Roots of adjectives that do not change an item's bin. Zaļš is left out: "zaļu" reads as "zāļu". */
const HARMLESS_ADJECTIVES = `vec, jaun, lietot, izlietot, izmantot, valkāt, nevajadzīg, nederīg,
  novecojuš, nestrādājoš, maz, neliel, sīk, parast, dažād, cit, līdzīg, vis, jebkur, jebkād, kād,
  šād, tād, paredzēt, izgatavot, plān, biez, gar, ciet, mīkst, saus, vārīt, cept, kūpināt, žāvēt,
  saldēt, svaig, saplacināt, salocīt, izlasīt, pārstrādājam, krāsain, balt, meln, pelēk, brūn,
  sarkan, zil, dzelten, tumš, gaiš, caurspīdīg, sapuvuš, sarūsējuš`;

const adjectiveForms = HARMLESS_ADJECTIVES.split(',').flatMap((root) =>
  ADJECTIVE_ENDINGS.map((ending) => root + ending),
);

export const lv: Grammar = {
  stem: (word) =>
    word
      .replace(CASE_ENDING, '$1')
      // Some cases soften the last consonant: šķīvis, šķīvji; tablete, tablešu.
      .replace(/([bmpv])j$/, '$1')
      .replace(/(...)es$/, '$1et')
      // Diminutives stand in for most nouns: burka, burciņa; spainis, spainītis, spainīši.
      .replace(/cin$/, 'k')
      .replace(/(..[^aeiou])i[nts]$/, '$1'),
  joinsNouns: true,
  fillers: `${adjectiveForms.join(',')}, kur, kurp, kā, ko, kas, kurš, kura, kuru, kuri, kuras,
    vai var, vai drīkst, es, man, mans, mana, manu, mani, manas, mēs, mums, mūsu, savu, savas, šis,
    šī, šo, šie, šos, šīs, tas, tā, to, tie, tos, tās, ir, bija, būtu, lai, lūdzu, paldies, sveiki,
    labdien, čau, sakiet, pasaki, gribu, vēlos, vajag, vajadzētu, nezinu, var, varu, varētu,
    drīkst, drīkstu, iespējams, pareizi, labāk, tagad, tad, īsti, mest, met, metu, izmest, izmet,
    izmetu, jāmet, jāizmet, metams, sviest ārā, izsviest, ārā, laukā, prom, likt, liek, lieku,
    ielikt, nolikt, jāliek, liet, izliet, jālej, bērt, izbērt, jāber, darīt, daru, jādara, iesākt,
    rīkoties, darīt ar, daru ar, jādara ar, iesākt ar, rīkoties ar, šķirot, šķiro, sašķirot,
    jāšķiro, šķirošana, nodot, nodod, nododu, jānodod, nodošana, atdot, vest, aizvest, jāved,
    izvest, izvešana, nest, aiznest, jānes, pieņem, utilizēt, utilizācija, pārstrādāt, pārstrādei,
    atbrīvoties no, tikt vaļā no, iet, der, pieder, kurā konteinerā, kādā konteinerā,
    kurā miskastē, kurā tvertnē, kuros atkritumos, kādos atkritumos, bez maksas, rīgā, ļoti,
    pilnīgi, pilnībā, pavisam, mazliet, nedaudz, daudz, vēl, jau, vairs, tikai, arī, bet, utt, uc,
    u c, u tml, viens, viena, divi, divas, daži, dažas, pāris, kaudze, kaut kas, kaut ko, lieta,
    lietas, lietu, priekšmets, priekšmeti, priekšmetu, priekšmetus, izstrādājums, izstrādājumi,
    izstrādājumu, izstrādājumus, produkti, produktu, produktus, preces, preču, materiāls,
    materiāla, materiāli, materiālu, materiālus, atkritumi, atkritumus, veida, veidu, izmēra,
    gabals, gabalu, gabali, gabalus, gabaliņi, gabaliņus, komplekts, komplektu, beidzies termiņš,
    beigušos termiņu, derīguma termiņš, derīguma termiņu, beidzies, beigušos, izdegusi, izdegušu,
    izdegušas, izdegušo, izlādējies, izlādējušās, nestrādā, nedarbojas, zaļš, zaļa, zaļas, zaļais,
    zaļo, rozā, pa, pāriem, termiski apstrādāts, termiski apstrādāta, termiski apstrādāti,
    termiski apstrādātu, bojājies, bojājušies, sabojājies, sabojājušies,
    sapuvis, sarūsējis, vakardienas, beigušos derīguma termiņu`,
  links: `no, ar, priekš, uz, pēc, par, zem, kam, kurā ir, kurā bija, kurās ir, kas satur, piem,
    piemēram, tostarp, ieskaitot, t sk, tai skaitā, tajā skaitā, kuram, kurai, kuriem`,
  conjunctions: 'un, vai, jeb, kā arī',
  destinations: `dzeltenajā, zaļajā, brūnajā, zilajā, melnajā, pelēkajā, parastajā, kopējā,
    bio konteinerā, stikla konteinerā, papīra konteinerā, tekstila konteinerā, iepakojuma konteinerā,
    šķirošanas konteinerā, sadzīves atkritumos, bio atkritumos, bioatkritumos, atkritumos,
    bioloģiskajos, bīstamajos, parastajos, nešķirotajos, šķirotajos, taromātā, pie stikla,
    pie papīra, pie plastmasas, pie metāla, pie iepakojuma, pie bio, pie sadzīves, pie tekstila`,
  negations: 'ne, nav, bez, nevis, izņemot',
  substances: {
    plastic: 'plastmasa, plastikāts, plastika, polietilēns, polipropilēns, polimērs, melamīns',
    glass: 'stikls',
    metal: `metāls, metālisks, alumīnijs, tērauds, nerūsējošs, skārds, dzelzs, čuguns, misiņš, bronza,
    kapars, emaljēts, cinkots`,
    paper: 'papīrs, kartons, pape',
    wood: 'koks, bambuss, klūgas, saplāksnis, finieris',
    textile: 'audums, tekstils, kokvilna, vilna, lins, zīds, džuta, flīss, filcs',
    ceramic: 'keramika, keramisks, porcelāns, māls, fajanss',
    rubber: 'gumija, silikons, latekss, kaučuks',
    leather: 'āda, zamšāda, dermatīns',
    stone: 'akmens, betons, marmors, granīts',
    foam: 'putuplasts, putupolistirols, putu polistirols, porolons',
    bioplastic: 'kompostējams, bioplastmasa, bionoārdāms, biodegradējams',
  },
  states: {
    powered: `elektrisks, elektronisks, elektro, baterija, akumulators, uzlādējams, lādējams,
    bezvadu, digitāls, vieds, usb, led, bluetooth, mirgojošs, runājošs, dziedošs, muzikāls,
    apsildāms, radiovadāms, ar pulti, ar gaismiņām, ar skaņu`,
    not_empty: `pilns, puspilns, pustukšs, gandrīz tukšs, daļēji izlietots, neizlietots, neizmantots,
    neatvērts, neiztukšots, atlikums, atliekas, paliekas, pārpalikums, saturs, palicis, palikusi`,
    dirty: `netīrs, taukains, eļļains, nemazgāts, neizmazgāts, neizskalots, sasmērēts, nosmērēts,
    notraipīts, traipi, piesārņots, sapelējis, sapelējusi, sapelējuši, slapjš, mitrs, samircis`,
    worn_out: `saplīsis, saplīsusi, plīsis, plīsuši, ieplīsis, ieplīsusi, saplēsts, plēsts, salauzts,
    salūzis, salūzusi, sasists, nolietots, novalkāts, nonēsāts, nodilis, nodiluši, izdiluši, caurs,
    caurums, caurumains, bojāts, sabojāts`,
    large: 'liels, milzīgs, lielizmēra, lielgabarīta',
    no_deposit: 'bez depozīta, nav depozīta, bez depozīta zīmes, nav depozīta zīmes, bezdepozīta',
    empty: 'tukšs, iztukšots, izdzerts, izpūsts',
    clean: 'tīrs, izmazgāts, nomazgāts, izskalots, iztīrīts',
    unpowered: 'manuāls, mehānisks',
  },
};
