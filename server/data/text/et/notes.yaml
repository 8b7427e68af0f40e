condition:
  caddy_liner: Kompostitavuse sertifikaadiga ja toidujäätmeid täis?
  certified_compostable: Kas sellel on kompostitavuse märgis?
  clean_and_dry: Puhas ja kuiv?
  clear_glass: Värvitu klaas?
  coloured_glass: Värviline klaas?
  cooked: Kuumtöödeldud, mitte toores?
  deposit_mark: Kas sellel on pandimärk?
  emptied: Tühjaks tehtud?
  foil_or_glitter: Fooliumi, sädeluse või kilekihiga?
  food_stuck: Kas toitu on küljes?
  fully_empty: Täiesti tühi?
  greasy: Rasvane või toiduga määrdunud?
  large_amount: Suur kogus?
  medicine_left: Kas ravimit on veel sees?
  nappy_bin: Kas su kodus on mähkmekonteiner?
  no_deposit_mark: Pandimärki pole?
  no_food_collection: Sinu kodu juures toidujäätmeid ei koguta?
  no_such_bin: Sinu kodu juures sellist konteinerit pole?
  not_empty: Kas midagi on veel sees?
  not_packaging: Ostetud tootena, mitte pakendina?
  packaging: Kas see oli pakend?
  private_house: Elad oma konteineritega eramajas?
  refillable: Pandiga korduskasutuspudel?
  refused_by_shop: Pood ei võta vastu?
  small_amount: Ainult väike kogus?
  small_item: Ainult väike ese?
  still_usable: Veel kasutuskõlblik?
  too_big: Ei mahu konteinerisse?
  worn_out: Kulunud või katki?
  at_meat_allowed: Kas sinu omavalitsus lubab liha biojäätmete hulka?
  ch_grid_print: Ruudustikumustriga ja toidujäätmeid täis?
  ch_pet_logo: Kas sellel on PET-ringluse logo?
  ch_plastics_bag: Kas sul on tasuline plastikogumiskott, kuhu see sobib, näiteks RecyBag?
  ch_refused: Sinu omavalitsus ei luba seda biojäätmete hulka?
  de_feathers: Puhas ning sule- või udusuletäidisega?
  de_no_sharps_container: Pole torkekindlat anumat, kuhu see sulgeda?
  de_plants_only: Kas sinu Biotonne on ainult taimsetele jäätmetele?
  de_takes_non_packaging: Kas konteineri silt lubab ka muud peale pakendite?
  ee_no_glass_container: Kogumiskohas pole klaasikonteinerit?
  ee_packaging_bag: Oled tellinud oma majale pakendikoti?
  gb_caddy_liner: Kasutatud toidujäätmete nõu vooderdamiseks?
  gb_dark_plastic: Musta või pruuni värvi plast?
  gb_given_caddy: Kas omavalitsus on andnud sulle toidujäätmete nõu?
  gb_no_glass_collection: Sinu kodu juures klaasi ei koguta?
  gb_no_paper_container: Paberi jaoks pole eraldi konteinerit, kasti ega kotti?
  gb_not_stretchy: Rebeneb, mitte ei veni?
  ie_not_certified: Kompostitavuse märgist pole?
  lt_nemezis: Kas sinu jäätmeid veab Nemėžio komunalininkas?
  lt_plants_only: Ei sisalda liha, kala, muna ega piimatooteid?
  lv_not_glossy: Tavaline, läiketa paber?
  lv_on_label: Kas see on pakendikonteineri sildil kirjas?
  se_broken_and_wrapped: Katki ja korralikult sisse pakitud?
  se_dyed: Värvitud või trükiga?

note:
  ask_first: Ära pane seda konteinerisse ega vii kuhugi ette teatamata. Küsi omavalitsusest, kuidas see üle anda.
  battery_box: Otsi kogumiskasti patareisid müüvast poest. Neid võtavad vastu ka jäätmejaamad.
  bulky_pickup: Vii see jäätmejaama või telli äravedu. Teenus võib olla tasuline.
  clothes_bank: Vii riidekonteinerisse või taaskasutuspoodi. Kõik peab olema kuiv ja kinnises kotis.
  electrical_take_back: Elektriseadmeid võtavad tasuta vastu jäätmejaamad ja paljud neid müüvad poed.
  garden_subscription: See konteiner tuleb tavaliselt eraldi tellida ja on tasuline.
  glass_by_colour: Avalikes konteinerites kogutakse klaasi värvi järgi. Järgi avade juures olevaid silte.
  green_waste_site: Komposti see kodus või vii aiajäätmete kogumiskohta.
  hazardous_hand_in: Anna see jäätmejaamas või kogumisringil töötaja kätte. Ära jäta seda kunagi värava taha.
  lid_colour: Näidatud on kaane värv.
  pharmacy: Anna see apteegis apteekri kätte.
  public_container: Vii see lähimasse avalikku konteinerisse või jäätmejaama.
  recycling_centre: Kohapeal on töötaja ja igal materjalil oma konteiner. Vaata enne minekut lahtiolekuaegu ja hindu.
  return_machine: Vii see jooke müüva poe taaraautomaati või kassasse ja saad pandi tagasi.
  seen_in_part: Oleme selle konteineri kinnitanud vaid osas piirkonnast. Sinu omal võib olla teine nimi või värv.
  seller_take_back: Palu see tagasi võtta poel, kus selliseid müüakse.
  sharps_bin: Küsi arstilt või apteegist teravate jäätmete karp ning uuri sealt või omavalitsusest, kuhu see viia. Ära pane seda kunagi kodusesse konteinerisse.
  sign_colour: Näidatud on sortimismärgi värv. Konteiner ise võib olla mis tahes värvi.
  some_homes: Seda ei koguta kõigi kodude juurest.
  street_point: Kui sul kodus sellist konteinerit või kotti pole, kasuta avalikku kogumiskohta.
  at_medicines: Anna need ära ilma pappkarbita. Ka paljud apteegid võtavad neid vastu, kuigi ei pea.
  at_oil_bucket: Kogu see jäätmejaamast saadud ämbrisse ja vaheta täis ämber seal puhta vastu.
  ch_bag_seen_in_part: Kasuta omavalitsuse ametlikku kotti või tasukleebist. Oleme selle nime kinnitanud vaid osas kantonist.
  ch_bundles: Seo see veopäevaks nööriga pakkidesse. Mõnes omavalitsuses tuleb see viia kogumiskohta.
  ch_collected_or_brought: Mõnes omavalitsuses kogutakse seda kodude juurest. Mujal tuleb see viia kogumiskohta.
  ch_official_bag: Kasuta omavalitsuse ametlikku kotti või tasukleebist. Mõnel pool makstakse hoopis kaalu järgi.
  ch_pet: Neid võtavad tagasi jooke müüvad poed. Konteiner on ainult PET-joogipudelitele ja raha tagasi ei saa.
  ch_plastic_bottles: Enamik suuri toidupoode kogub tühje plastpudeleid. Ära pane neid PET-pudelite avasse.
  ch_refillables: Pant on ainult korduskasutuspudelitel ja nende kastidel. Vii need tagasi poodi, kus neid müüakse.
  de_bring: Siin pakendeid kodude juurest ei koguta. Vii need kogumiskohta ja järgi konteinerite silte.
  de_bring_in_2024: 2024. aastal siin pakendeid kodude juurest ei kogutud. Kui sul on nüüd kollane konteiner või kott, kasuta seda.
  de_food_brought: Kogu toidujäätmed paberkotti, mitte kunagi kilekotti, ja vii kogumiskohta.
  de_medicines: Apteegid võivad ravimeid vastu võtta, kuid ei pea. Paljudes piirkondades sobib neile ka Restmüll.
  de_munich: Kasutusel alates 1. jaanuarist 2027 ja ainult pakenditele. Klaasi ja riiete koht on endiselt Wertstoffinsel.
  de_sack_or_bin: Kui sul on selle asemel Gelbe Tonne, sobivad sinna samad asjad.
  de_yellow_or_brought: Enamikul kodudel on kollane konteiner või kott. Mõnel pool, peamiselt Baieris, tuleb pakendid viia kogumiskohta.
  de_yellow_or_orange: See konteiner võib olla kollane või oranž. Mõlemasse sobivad samad asjad.
  dk_batteries: Hoia neid eraldi läbipaistvas kotis. Neid kogutakse paljude kodude juurest ja võetakse vastu ka jäätmejaamas.
  dk_food_and_residual: Madaffald ja Restaffald on tavaliselt ühe konteineri eri pooltes. Näidatud on märgi, mitte konteineri värv.
  dk_glass_and_metal: Glas ja Metal on siin tavaliselt ühes konteineris. Näidatud on märgi, mitte konteineri värv.
  dk_hazard_box: Väikesed asjad pane kodusesse ohtlike jäätmete kasti (miljøkasse), suured asjad ja gaasiballoonid vii jäätmejaama. Näidatud on märgi värv.
  dk_paper_and_cardboard: Papir ja Pap on siin tavaliselt ühes konteineris. Näidatud on märgi, mitte konteineri värv.
  dk_shared_bin: Siin on konteiner tavaliselt mitmeosaline, seega otsi õige märgiga sektsiooni. Näidatud on märgi, mitte konteineri värv.
  dk_small_electrical: Seda kogutakse paljude kodude juurest, sageli ohtlike jäätmete kastiga (miljøkasse), ja võetakse vastu ka jäätmejaamas. Näidatud on märgi värv.
  dk_textile_bag: Seda kogutakse kodude juurest, kuivana ja kinnises kotis. Näidatud on märgi, mitte koti värv.
  dk_with_plastic: Joogikartong käib tavaliselt samasse sektsiooni kui Plast.
  ee_packaging: Kasuta kollast avalikku konteinerit või oma maja pakendikonteinerit, olgu see mis värvi tahes. Sildil võib olla kirjas Segapakend.
  ee_paper: See konteiner on enamikul kortermajadel, kuigi pole alati sinine. Kui seda pole, vii karbid avalikku konteinerisse ja muu paber jäätmejaama.
  fi_old_colour: See on vanemate konteinerite tavaline värv. Uutel konteineritel ja siltidel on teised värvid, seega lähtu nimest.
  fi_old_name: Soomes saab selle uueks nimeks Sekajäte, nii et konteineril võib olla kumb tahes.
  fi_worn_textiles: Vii need puhta ja kuivana kinnises kotis tekstiili kogumiskohta. Lubatud on ka segajäätmete konteiner.
  gb_beside_bin: Paljud kodud võivad selle siin välja panna ka eraldi kotis, kuid mitte konteineri sees. Uuri enne, mida sinu omavalitsus kogub.
  gb_changing: Jäätmevedu on siin muutumas. Küsi enne väljapanekut omavalitsusest üle.
  gb_container_unknown: Siin on kodudel tavaliselt mitu sortimiskonteinerit, kasti või kotti. Me pole kinnitanud, millisesse see sobib, seega küsi omavalitsusest.
  gb_flats_differ: Kortermajades ja maal võib mahuti olla teistsugune või üldse puududa.
  gb_food_unknown: Me pole kinnitanud, et siin toidujäätmeid kogutakse. Küsi omavalitsusest.
  gb_glass_unknown: Me pole kinnitanud, kas sinu sortimiskonteinerisse sobib klaas. Küsi omavalitsusest, sest mõnel pool on selleks eraldi kast või avalik konteiner.
  gb_paper_unknown: Me pole kinnitanud, kas paber käib üldisesse sortimiskonteinerisse või eraldi. Küsi omavalitsusest.
  gb_soft_plastic: Paljud suured toidupoed koguvad kilekotte ja kilepakendeid.
  ie_brown_bin: Seda tuntakse pruuni konteinerina. Kui sul seda pole, küsi jäätmevedajalt, kes peab seda pakkuma kõikjal peale väikesaarte.
  ie_recycling: Pane asjad sisse puhta ja kuivana ning lahtiselt, mitte kotis. Konteineri värv sõltub jäätmevedajast.
  lt_colour_code: See on tavaline värv. Mõni konteiner on must või maasse süvistatud, seega lähtu sildil olevast nimest.
  lt_orange_bag: Seo oranž kott kõvasti kinni ja pane segaolmejäätmete konteinerisse. Sortimistehas leiab selle värvi järgi üles.
  lt_sealed_textiles: Kasuta avalikku tekstiilikonteinerit. Määrdunud või märjad asjad peavad olema lekkekindlas kotis.
  lv_bio: Seda konteinerit pole kõigil kodudel. Ära pane sinna kilekotte, vedelikke ega elupuuoksi.
  lv_home_or_point: Kasuta oma maja konteinerit või mõnda avalikku sortimispunkti. Kõik peab olema tühi ja puhas.
  lv_pharmacy: Ravimeid võtavad vastu paljud apteegid, kuid mitte kõik. Võid need ära anda ka ohtlike jäätmetena.
  se_coloured_bag: Eramajas käivad kõik värvilised kotid ühte konteinerisse, igaüks topeltsõlmega kinni. Kortermajadel võivad olla eraldi konteinerid.
  se_compartment: Eramajas kasuta konteineri sellenimelist sektsiooni. Kortermajadel on selleks tavaliselt eraldi konteiner.
  se_hang_on_box: Vii see poe kogumiskasti või jäätmejaama. Mõnel eramajal ripub konteineri küljes kast väikeste asjade jaoks.
  se_new_bins: Siinsed eramajad on saamas konteinereid, kus on selle jaoks sektsioon. Sinu oma ei pruugi veel kohal olla.
  se_textile_waste: Jäätmejaamad võtavad vastu puhast ja kuiva tekstiili, ka katkist. Hallitanud või rikutud asjadele sobib Restavfall.
  se_three_bins: Kolme konteineriga eramajas on Kärl 1 toidu- ja segajäätmetele, Kärl 2 paber- ja plastpakendile ning Kärl 3 klaas- ja metallpakendile.
