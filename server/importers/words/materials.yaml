# The words by which files name materials, in English, German, Swedish, Danish, Finnish, Estonian,
# Latvian and Lithuanian. Model-written.
#
# Letter case, accents and spaces do not count, and * stands for any letters. The longest term wins,
# so "food tins" is not food. A key with | names several materials at once.
materials:
  glass: >-
    glass, glass bottles, bottle bank*, bottles and jars, jars, glas, glasflasch*, verpackungsglas,
    hohlglas, behälterglas, ofärgat glas, glasflask*, flaskecontainer*, flaskekube*, lasi, klaas,
    klaastaara, stikl*, glasboble*
  paper: >-
    paper, papers, newspaper*, news and pams, magazines, papier, zeitung*, papper, tidning*,
    returpapper, papir, aviser, paperi, paber, papīr*, makulatūr*, popieri*
  cardboard: >-
    card, cardboard, karton, kartons, kartonage*, pappe, kartong, wellpapp, pap, pahvi, papp,
    kartona, kartonas, kartono
  paper|cardboard: ppk
  cardboard|drink_cartons: pappersförpackning*, kartonki
  drink_cartons: >-
    cartons, drink* carton*, food * drink* carton*, beverage carton*, tetra pa*, tetra,
    getränkekarton*, dryckeskartong*, mad og drikkekarton*, drikkekarton*, madkarton*, mdk,
    joogikartong*
  plastic: >-
    plastic, plastics, pet, polystyrene, kunststoff*, plastik, plastikflasch*, styropor, plast,
    hårdplast, mjukplast, muovi, plastmas*, plastik*
  cans: >-
    cans, can bank*, tins, food cans, food tins, food * drink* cans, food * drink* tins, drink* cans,
    steel cans, ali cans, alu cans, aluminium, aluminum, alu, foil, metal, metals, dosen, aludosen,
    weissblech, stahlblech, büchsen, metall, metalle, kleinmetall*, dåser, metalli, pienmetalli,
    metāls, metāla, skārden*, metalas, metalo, skardin*
  plastic|cans|drink_cartons: leichtverpackung*, lvp, gelbe* tonne*, gelbe* sack, gelbe* säcke, segapakend*
  deposit: >-
    deposit return*, reverse vending*, rvm, pfand, pfandautomat*, pfandflasch*, einwegpfand,
    leergut*, pant, pantautomat*, pantstation*, pantmaskin*, pullonpalautus*, palautusautomaat*,
    taaraautomaa*, taarapunkt*, pandipakend*, depozīt*, taromāt*, užstat*
  clothes: >-
    clothes, clothing, textil*, kleider, kleidung, kläder, tekstil*, tøj, vaatteet, vaate, tekstiil*,
    poistotekstiil*, riided, riide, rõiva*, apģērb*, drabuž*
  shoes: shoe, shoes, footwear, schuhe, skor, sko, kengät, jalkineet, jalanõud, apavi, apavu, avalyn*
  food: >-
    food, organic, organics, bio, biogut, speisereste, küchenabf*, matavfall, madaffald, biolagunev*,
    toidujäätm*, bioloģisk*, pārtikas atkritum*, maisto atliek*, virtuvės atliek*, mad
  garden: >-
    garden, green waste, gr waste, christmas tree*, grünschnitt, grüngut, grünabf*, gartenabf*,
    strauchschnitt, baumschnitt, rasenschnitt, christbaum, weihnachtsbaum, trädgårdsavfall,
    haveaffald, puutarhajät*, haravointijät*, risut, aiajäätm*, haljastusjäätm*, dārz* atkritum*,
    zaļ* atkritum*, žali* atliek*
  general: >-
    general waste, residual waste, restmüll, restabf*, hausmüll, kehricht, restavfall, restaffald,
    dagrenovation, sekajät*, segaolme*, olmejäätm*, nešķirot*, mišr* komunalin*, komunalin* atliek*,
    rest
  hazardous_waste: >-
    hazardous, sonderabf*, sondermüll, schadstoff*, problemstoff*, problemabf*, problemmüll,
    farligt avfall, farligt affald, vaaralli* jät*, ongelmajät*, ohtlik* jäätm*, bīstam*, pavojing*
  batteries: >-
    battery, batteries, hhold bat*, batterie, batterien, akkus, batteri, batterier, småbatterier,
    paristo*, pienakut, patarei*, baterij*, baterijas un akumulatori
  car_batteries: >-
    car bat*, vehicle batter*, automotive batter*, lead acid batter*, autobatterie*, starterbatterie*,
    fahrzeugbatterie*, bilbatteri*, blybatteri*, lyijyak*, ajoneuvoak*, autoaku*, pliiaku*
  bulbs: >-
    bulb*, light bulb*, fluorescent*, flo tubes, leuchtmittel, leuchtstoff*, energiesparlampe*,
    ljuskäll*, lysrör, glödlamp*, lyskilde*, elpærer, lysstofrør, lamput, loisteput*, lambipirn*,
    spuldz*, lemput*
  medicines: >-
    medicine*, medikament*, arznei*, läkemedel, medicin, lääkkeet, lääke, ravim*, vaistai, vaistų
  paint: paint, paints, farben, lacke, färgrester, målarfärg, maling, maalit, värvid, krāsas, dažai
  chemicals: chemical*, chemikalie*, kemikalie*, kemikaal*, ķimikālij*, chemikal*
  engine_oil: >-
    engine oil*, motor oil*, waste oil, altöl, motor* öl, spillolja, motorolja, spildolie, motorolie,
    jäteöljy*, vanaõli, mootoriõli, smēreļļ*, motoreļļ*, eļļas filtri, alyva, alyvos
  cooking_oil: >-
    cooking oil*, vegetable oil*, speiseöl*, speisefett*, matolja, matfett, frityrolja, madolie,
    fritureolie, ruokaöljy*, toiduõli, cepam* eļļ*, aliej*
  electricals: >-
    electrical*, electronic*, weee, e waste, elektro, elektroschrott, elektrogerät*,
    elektroaltgerät*, elektronik, e schrott, elavfall, ser, sähkölait*, elektroniikka, elektroonika*,
    elektrisk*, elektronisk*, elektros ir elektronin*, elektronika, elektronikos
  small_appliances: >-
    small appliance*, small electrical*, small weee, small domestic appliance*, mob* phone*,
    computers, elektrokleingerät*, kleingerät*, kleinelektro*, småelektronik, småt elektronik
  large_appliances: >-
    large appliance*, large electrical*, large domestic appliance*, white goods, whit gds, fridge*,
    freezer*, television*, tvs, elektrogrossgerät*, grossgerät*, haushaltsgrossgerät*, kühlgerät*,
    vitvaror, hvidevarer, stort elektronik, kylmälait*, külmik*
  scrap_metal: >-
    scrap, scrap met*, altmetall*, schrott, metallschrott, alteisen, metallskrot, skrot,
    jern og metal, metalliromu, vanametall, metāllūžņ*, metalo lauž*
  wood: wood, timber, holz, trä, puu, puit, puidu, koksn*, koka, medien*
  rubble: >-
    rubble, hardcore, bauschutt, byggavfall, byggeaffald, murbrokker, rakennusjät*, ehitusjäätm*,
    būvniecīb*, būvgruž*, statybin*
  bulky: >-
    bulky, furniture, garden furniture, mattress*, sperrmüll, sperrgut, möbel, grovavfall, möbler,
    storskrald, huonekalu*, suurjäätm*, mööbel, lielgabarīt*, didel* gabarit*, stambiagabari*,
    didžiosios atliek*, baldai
  tyres: tyre, tyres, tires, reifen, pneus, däck, dæk, renkaat, rehvid, riepas, padang*

# Terms that hold one of the words above and mean something else.
others: >-
  flat glass, sheet glass, window glass, plate glass, flat glas, fenster glas, plan glas, lokšņu stikl*,
  lakštin* stikl*, food tray*, food tub*, food pot*, food packaging, food bank, pet food, pet waste,
  card payment*, card required, id card, access card, credit card, paper cups, metal detector, rest area,
  rest stop, rest of

# What may stand before and after a term in one word, as in "Altglascontainer".
prefixes: alt, weiss, braun, grün, bunt, haushalts, geräte, keräys, vana, mixed, accepts
suffixes: >-
  bank*, bin, bins, skip*, waste, recycl*, packaging, container*, behält*, tonne*, iglu*, igloo*,
  samm*, verpackung*, abfall*, müll, annahme*, förpackning*, avfall, insamling*, behållare, emballage*,
  affald, kube*, beholder*, pakkau*, keräy*, jäte, jätteet, astia*, pakend*, jäätme*, konteiner*,
  mahuti*
