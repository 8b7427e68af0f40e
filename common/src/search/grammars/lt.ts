import type { Grammar } from './types.ts';

const CASE_ENDING =
  /^(.{3,}?)i?(asis|osios|oji|eji|uju|ojo|uose|[oe]se|[oey]je|[oe]mis|[aoe]ms|ais|aus|[aeu]i|[aeiouy]s?)$/;

/** The commonest cases of both genders and numbers, once accents are gone. */
const ADJECTIVE_ENDINGS = ['as', 'a', 'o', 'os', 'i', 'u', 'us', 'ais', 'omis'];

/** Roots of adjectives that do not change an item's bin. */
const HARMLESS_ADJECTIVES = `sen, nauj, naudot, panaudot, dėvėt, nešiot, nereikaling, netinkam,
  nebereikaling, nebetinkam, nenaudojam, nebenaudojam, atliekam, maž, paprast, įprast, kit, vis,
  skirt, pagamint, plon, stor, ilg, trump, kiet, minkšt, saus, virt, kept, rūkyt, šaldyt, džiovint,
  suglamžyt, prirašyt, perskaityt, spalvot, balt, juod, pilk, rud, raudon, mėlyn, gelton, žali,
  permatom`;

const adjectiveForms = HARMLESS_ADJECTIVES.split(',').flatMap((root) =>
  ADJECTIVE_ENDINGS.map((ending) => root + ending),
);

export const lt: Grammar = {
  stem: (word) =>
    word
      // Before some endings t and d soften: laikraštis, laikraščiai; veidrodis, veidrodžio.
      .replace(/ci(?=[aou])/g, 'ti')
      .replace(/dzi(?=[aou])/g, 'di')
      // Akmuo, akmens, akmenys.
      .replace(/(...)(uo|ens)$/, '$1en')
      .replace(CASE_ENDING, '$1'),
  joinsNouns: false,
  fillers: `${adjectiveForms.join(',')}, kur, kaip, ką, kas, kam, ar, gal, aš, man, mano, mes, mūsų,
    savo, šis, ši, šį, šitas, šitą, šie, tas, tą, tai, jį, ją, juos, toks, tokį, tokie, yra, buvo,
    būtų, turiu, noriu, norėčiau, nežinau, galima, galiu, galėčiau, reikia, reikėtų, reiktų, mesti,
    mest, išmesti, išmest, metama, metamas, metami, metamos, metasi, dėti, dėt, padėti, pilti,
    išpilti, vežti, nuvežti, išvežti, nešti, nunešti, priduoti, priduot, atiduoti, palikti, priima,
    rūšiuoti, rūšiuot, išrūšiuoti, rūšiuojama, rūšiuojamas, rūšiuojami, rūšiuojamos, rūšiuojasi,
    perdirbti, perdirbama, perdirbamas, perdirbami, utilizuoti, utilizavimas, atsikratyti, tvarkyti,
    sutvarkyti, šalinti, daryti, daryt, daryti su, daryt su, elgtis su, keliauja, tinka, priklauso,
    teisingai, tinkamai, nemokamai, į kur, į ką, į kurį, į kokį, į kurią dėžę, kuris konteineris,
    koks konteineris, konteinerį, prašau, ačiū, labas, sveiki, labai, visai, visiškai, dar, jau, tik,
    bet, taip pat, pan, kt, vienas, viena, du, dvi, keli, kelios, daug, pora, krūva, kažkas, daiktas,
    daiktai, daiktą, daiktus, dalykas, gaminys, gaminiai, dirbinys, dirbiniai, atlieka, atliekos,
    atliekas, gabalas, gabalai, gabalėlis, gabalėliai, gabaliukai, rinkinys, komplektas,
    įvairūs, įvairios, įvairių, smulkus, smulki, smulkios, nedidelis, nedidelė, nedideli, nedidelės,
    buitinis, buitinė, buitiniai, buitinės, skaidrus, skaidri, skaidrios, žali, oranžinis, rožinis,
    violetinis, vakarykštis, vakarykštė, vakarykščiai, pasenęs, pasenę, pasenusi, pasenusios,
    pasenusius, perdegęs, perdegusi, perdegusią, perdegusios, perdegusias, išsikrovusi,
    išsikrovusios, surūdijęs, surūdiję, surūdijusi, pasibaigusio galiojimo, nebegaliojantys,
    negaliojantis, supuvęs, supuvę, supuvusi, supuvusios, nuvytęs, nuvytę, nuvytusi, nuvytusios,
    likęs, likę, likusi, likusios, veikiantis, veikiantį, veikianti, veikiančią, su kuo, Vilniuje,
    Kaune, Klaipėdoje, Šiauliuose, Panevėžyje, Alytuje, Lietuvoje`,
  links: 'iš, su, nuo, po, ant, prie, pvz, pavyzdžiui, įskaitant, kuriame, kuriuose',
  conjunctions: 'ir, arba, bei',
  destinations: `į, į plastiką, į plastiko, į popierių, į popieriaus, į stiklą, į stiklo,
    į pakuočių, į mišrias, į mišrių, į buitines, į buitinių, į maisto, į tekstilės, prie plastiko,
    prie popieriaus, prie stiklo`,
  negations: 'ne, be, nėra, išskyrus',
  // "Medžių lapai" are not wooden, nor "odos kremas" leather, so those nouns count only after "iš".
  substances: {
    plastic: `plastikas, plastikinis, plastmasė, plastmasinis, polietilenas, polietileninis,
    polipropilenas, celofaninis, hdpe, ldpe, melamininis`,
    glass: 'stiklas, stiklinis',
    metal: `metalas, metalinis, aliuminis, aliumininis, plienas, plieninis, geležinis, ketaus,
    špižinis, varinis, žalvarinis, bronzinis, alavinis, skardinis, cinkuotas, emaliuotas`,
    paper: 'popierius, popierinis, kartonas, kartoninis',
    wood: 'medinis, mediena, iš medžio, bambukas, bambukinis, ąžuolinis, fanerinis, pintas',
    textile: `tekstilė, tekstilinis, medžiaginis, audeklinis, medvilninis, vilnonis, lininis,
    drobinis, šilkinis, džiutas, megztas, iš audinio`,
    ceramic: `keramika, keraminis, keramikinis, porcelianas, porcelianinis, molinis, iš molio,
    fajansas, fajansinis`,
    rubber: 'guminis, iš gumos, silikoninis, lateksas, lateksinis, kaučiukinis',
    leather: 'odinis, iš odos, zomšinis',
    stone: 'akmeninis, iš akmens, betoninis, marmurinis, granitinis',
    foam: 'putplastis, putplastinis, polistirolas, polistirolinis, putų polistirenas, poroloninis',
    bioplastic: 'kompostuojamas, bioskaidus, biologiškai skaidus, bioplastikas, bioplastikinis',
  },
  states: {
    // "LED" is left out: it has the stem of "ledai", ice cream.
    powered: `elektrinis, elektros, elektroninis, el, baterija, baterinis, su elementais,
    akumuliatorinis, įkraunamas, pakraunamas, belaidis, bevielis, skaitmeninis, išmanus, usb,
    bluetooth, šviečiantis, mirksintis, grojantis, kalbantis, šildomas, valdomas, su lemputėmis`,
    not_empty: `pilnas, nepilnas, puspilnis, pustuštis, netuščias, beveik tuščias, likučiai, liko,
    nebaigtas, nepanaudotas, nesunaudotas, neišnaudotas, neatidarytas, neištuštintas, su turiniu`,
    dirty: `nešvarus, purvinas, riebaluotas, taukuotas, aliejuotas, užterštas, suteptas, išteptas,
    išsitepęs, išsitepusi, dėmėtas, neplautas, neišplautas, supelijęs, supelijusi, šlapias`,
    worn_out: `sudužęs, sudužusi, dužęs, dužusi, sudaužytas, įskilęs, įskilusi, suskilęs, suskilusi,
    sulūžęs, sulūžusi, sulaužytas, suplyšęs, suplyšusi, suplėšytas, skylėtas, kiauras, prakiuręs,
    prakiurusi, sudėvėtas, nudėvėtas, susidėvėjęs, susidėvėjusi, sunešiotas, sugedęs, sugedusi,
    sugadintas, pažeistas, neveikiantis, nebeveikiantis`,
    large: 'didelis, didžiulis, stambus, stambiagabaritis, didelių gabaritų',
    no_deposit: `be užstato, be užstato ženklo, be depozito, be depozito ženklo, neužstatinis,
    nedepozitinis`,
    empty: 'tuščias, ištuštintas, išnaudotas, sunaudotas, išgertas',
    clean: 'švarus, išplautas, nuplautas, išskalautas, praskalautas, neužterštas, neriebaluotas',
    unpowered: 'mechaninis, neelektrinis',
  },
};
