import type { Grammar } from './types.ts';

/** Elsewhere -er is part of the noun: Leder is no LED, Toner no Ton and a Toaster no Toast. */
const PLURAL_IN_ER =
  /(band|bild|blatt|brett|buch|fass|feld|glas|gras|haus|holz|kleid|korn|kraut|licht|loch|rad|schild|schloss|strauch|tuch)er$/;
const ADJECTIVE_IN_ER =
  /(ig|isch|lich|bar|los|frei|en|end|ell|digital|[eu]tzt|[ei]rt|[kngl]t|et|leer|voll|gross|nass|kaputt|sauber)e[rm]$/;

/** These only look like plurals, of Eis and Leine. */
const UNINFLECTED = new Set(['eisen', 'leinen']);

function stem(word: string): string {
  if (UNINFLECTED.has(word)) return word;
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/(..(?:el|er|rl))[ns]$/, '$1')
    .replace(PLURAL_IN_ER, '$1')
    .replace(ADJECTIVE_IN_ER, '$1')
    .replace(/(...)(en|es|e)$/, '$1')
    .replace(/(...)(en|s)$/, '$1');
}

export const de: Grammar = {
  stem,
  joinsNouns: true,
  fillers: `der, die, das, den, dem, des, ein, eine, einen, einem, einer, eines, ne, nen, mein,
    meine, meinen, meinem, meiner, meines, unser, unsere, unseren, unserem, unserer, diese,
    dieser, dieses, diesen, diesem, ich, man, wir, du, es, sie, mir, mich, uns, sich, ist, sind,
    war, wird, werden, habe, hab, hat, haben, kann, können, darf, dürfen, soll, sollen, sollte,
    muss, müssen, möchte, will, wo, wohin, wohin mit, wohin damit, was, wie, welche, welcher,
    welchen, welches, welche tonne, in welche tonne, in welchen müll, in welchen container,
    in welchen sack, in welchen mülleimer, in welchen kübel, kommt, kommen, gehört, gehören, hin,
    rein, hinein, weg, damit, werfe, werf, wirft, werfen, wegwerfen, schmeiße, schmeiß, schmeißt,
    schmeißen, wegschmeißen, entsorge, entsorg, entsorgen, entsorgt, entsorgung, abgeben, gebe,
    gibt, bringe, bringen, loswerden, werde, los, trennen, trenne, mache, mach, macht, machen,
    tun, tue, tu, recyceln, recycle, recycelt, recycling, zu, richtig, am besten, eigentlich,
    denn, jetzt, mal, auch, nur, bitte, danke, hallo, mehr, noch, schon, ganz, sehr, stark,
    leicht, völlig, komplett, etwas, paar, viele, alle, aller art, zwei, drei, stück, z b, zb,
    zum beispiel, usw, etc, bzw, ca, ggf, sonstige, diverse, allgemein, normal, normale, normaler,
    normales, herkömmlich, herkömmliche, abfall, abfälle, müll, sachen, zeug, ding, dinge,
    gegenstand, gegenstände, artikel, produkte, menge, mengen, kleinmenge, kleinmengen, alt, alte,
    alter, altes, alten, altem, neu, neue, neuer, neues, neuen, gebraucht, gebrauchte,
    gebrauchter, gebrauchtes, gebrauchten, gebrauchtem, benutzt, benutzte, benutzter, benutztes,
    benutzten, benutztem, abgelaufen, abgelaufene, abgelaufener, abgelaufenes, abgelaufenen,
    verdorben, verdorbene, verdorbener, verdorbenes, faul, faule, fauler, faules, verwelkt,
    verwelkte, verwelkten, welke, vertrocknete, roh, rohe, roher, rohes, gekocht, gekochte,
    gekochter, gut erhalten, tragbar, tragbare, brauchbar, klein, kleine, kleiner, kleines,
    kleinen, mini, rot, rote, roter, rotes, blau, blaue, blauer, blaues, grün, grüne, grüner,
    grünes, gelb, gelbe, gelber, gelbes, schwarz, schwarze, schwarzer, schwarzes, weiß, weiße,
    weißer, weißes, braun, braune, brauner, braunes, grau, graue, bunt, bunte, bunter, buntes,
    farbig, farbige, durchsichtig, durchsichtige, transparent, kalt, kalte, erkaltet, lose,
    zerkleinert, zerlegt, gefaltet, gebündelt, unbeschichtet, rostig, rostige, verrostet,
    verbogen, aufgebläht, aufgequollen, ausgelaufen, übrig`,
  links: `aus, für, fürs, von, vom, mit, samt, inkl, inklusive, in, im, an, am, auf, bei, bis, ab,
    über, unter, als, sowie`,
  conjunctions: 'und, oder, bzw',
  destinations: `altpapier, altglas, biomüll, bioabfall, sperrmüll, sondermüll,
    in den, in die, in das, in der, ins, zum, zur, über den, im altpapier, im altglas,
    im biomüll, restmüll, hausmüll, papiermüll, gelber sack, gelben sack, gelbe tonne,
    blaue tonne, braune tonne, biotonne, papiertonne, restmülltonne, wertstofftonne,
    glascontainer, altglascontainer, altkleidercontainer, wertstoffhof, recyclinghof, mistplatz`,
  negations: 'nicht, kein, keine, keinen, ohne, außer, ausgenommen',
  substances: {
    plastic: `plastik, kunststoff, plaste, hartplastik, hartkunststoff, weichplastik, acryl,
    polyethylen, polypropylen, hdpe, melamin`,
    glass: 'glas, gläsern',
    metal: `metall, metallisch, stahl, edelstahl, alu, aluminium, blech, weißblech, eisen,
    gusseisen, kupfer, messing, bronze, zink, zinn, email, emaille, emailliert`,
    paper: 'papier, pappe, karton, wellpappe',
    wood: 'holz, hölzerne, bambus, rattan, sperrholz, massivholz, kork',
    textile: 'stoff, textil, textilien, baumwolle, wolle, leinen, jute, seide, filz, plüsch',
    ceramic: 'keramik, keramisch, porzellan, ton, steingut, steinzeug, terrakotta',
    rubber: 'gummi, silikon, latex, kautschuk',
    leather: 'leder, kunstleder, wildleder',
    stone: 'stein, beton, marmor, granit',
    foam: 'styropor, schaumstoff, sagex, geschäumt',
    bioplastic: 'kompostierbar, bioplastik, biokunststoff, biologisch abbaubar, maisstärke, pla',
  },
  states: {
    powered: `elektrisch, elektro, elektronisch, elektr, elektronik, batterie, batteriebetrieben,
    akku, akkubetrieben, aufladbar, wiederaufladbar, kabellos, digital, smart, led, usb,
    bluetooth, funk, solar, blinkend, leuchtend, beleuchtet, sprechend, beheizbar, beheizt,
    ferngesteuert,
    mit licht, mit sound, mit musik, mit kabel, mit stecker`,
    not_empty: `voll, halbvoll, halb voll, halbleer, halb leer, fast leer, rest, restinhalt,
    inhalt, rückstand, gefüllt, befüllt, angebrochen, ungeöffnet, teilentleert`,
    dirty: `schmutzig, verschmutzt, verunreinigt, fettig, dreckig, verdreckt, ölig, verölt,
    fleckig, schimmlig, schimmelig, verschimmelt, nass`,
    worn_out: `kaputt, defekt, zerbrochen, gebrochen, gesprungen, zerrissen, beschädigt, löchrig,
    löcherig, loch, abgetragen, abgenutzt, verschlissen, zerschlissen, unbrauchbar, untragbar,
    nicht tragbar, nicht mehr tragbar`,
    large: 'groß, sperrig, riesig',
    no_deposit: 'ohne pfand, kein pfand, pfandfrei, unbepfandet, ohne pfandlogo, ohne depot',
    empty:
      'leer, restentleert, entleert, geleert, ausgeleert, aufgebraucht, löffelrein, pinselrein',
    clean: 'sauber, ausgespült, gespült, gereinigt, gewaschen, ausgewaschen, unverschmutzt',
    unpowered: 'manuell, mechanisch, handbetrieben',
  },
};
