reason:
  accessory:
    textiles: Heas korras koti või vöö saab uuesti müüa ja see säästab palju rohkem kui selle osade ringlussevõtt.
    general: Selles on kokku õmmeldud nahk, riie, plast ja metall, nii et kiuks seda enam teha ei saa.
    dropoff_other: Kogumiskohas püsib see puhas ja kuiv ning sorditakse käsitsi, et keegi teine saaks seda kasutada.
  aerosol:
    hazardous: Pudelisse jäänud gaas on rõhu all ja sageli tuleohtlik, nii et see võib prügiauto pressis plahvatada.
  aluminium_foil:
    recycling: Alumiiniumi saab aina uuesti sulatada ja selleks kulub umbes kakskümmend korda vähem energiat kui uue metalli tootmiseks.
    general: Foolium on õhuke, sageli rasvane ega ole alati pakend, seega siinne metallikogumine seda tavaliselt vastu ei võta.
    dropoff_other: Alumiinium on väärt materjal, kuid sellisel kujul seda siin kodude juurest ei koguta.
  asbestos:
    hazardous: Purunedes või liigutamisel eraldab see nähtamatuid kiude, mis võivad aastakümneid hiljem põhjustada kopsuvähki.
  ash:
    general: Tuhka ja söesse on kogunenud raskmetalle, mis jõuaksid komposti ja sealt mulda.
  battery:
    hazardous: Muljutud patarei või aku võib süüdata prügiauto või sortimistehase. Eraldi kogudes saab selle metallid uuesti kasutusse.
  battery_device:
    electrical: Selles on juhtmed ja tavaliselt ka patarei või aku, mis võib muljudes süttida. Käitleja võtab selle ohutult lahti.
  beer_bottle:
    deposit: Tagastatud pudelid pestakse ja täidetakse uuesti või sulatatakse uuteks ning sina saad pandi tagasi.
    glass: Pudeliklaas ei kaota sulatades kvaliteeti, nii et sellest võib mõne nädalaga saada uus pudel.
  blade:
    dropoff_other: Terase saab vanametallina üles sulatada ja kogumiskohas ei vigasta tera kedagi, kes prügikotte tõstab.
    recycling: Sortimistehase magnetid korjavad terase välja ja see sulatatakse uuteks toodeteks.
    general: Siinne metallikogumine nuge vastu ei võta, sest need võivad sortijaid vigastada.
  blister_pack:
    recycling: See on pakend, seega on tootja maksnud selle kogumise ning fooliumi või plasti taaskasutuse eest.
    general: Plast ja foolium on nii tugevasti koos, et kohalik sortimistehas ei suuda neid eraldada.
  bread_dry_food:
    food: Tärklis ja suhkur lagunevad kiiresti ning annavad palju biogaasi või komposti.
    general: Sellist toitu siin eraldi ei koguta ja aiajäätmete hulgas meelitaks see ligi rotte.
  building_material:
    dropoff_other: Iga ehitusmaterjal vajab oma käitlust ja mõni eraldab olmejäätmete seas kahjulikku tolmu või gaasi.
    hazardous: Kivistumata kujul on see tugevalt aluseline, söövitab nahka ja kahjustab vee-elustikku.
  bulky_object:
    textiles: Siinne tekstiilikogumine võtab vastu puhtaid ja kuivi vaipu, mis mahuvad avast sisse.
    dropoff_other: See ummistaks konteineri või prügiauto pressi. Kogumiskohas saab selle materjalid eraldada.
    general: See koosneb mitmest kokku liidetud materjalist, mida ei saa ringlussevõtuks eraldada.
  cable:
    electrical: Sees on väärtuslik vask ja muude jäätmete hulgas keerduvad juhtmed sortimismasinate ümber.
  cardboard_object:
    paper: Tavaline papp on puidukiud, mille saab lahti leotada ja uueks papiks pressida.
    general: Papina kogutakse siin ainult pakendeid ja trükipaberi tegemiseks on see liiga jäme.
  cardboard_packaging:
    paper: Selle pikkadest ja tugevatest kiududest saab mitu korda uusi pakendeid teha.
    general: Siinne paberikogumine sellist pakendit vastu ei võta, sest kattekihid, jäägid või kulunud kiud rikuvad paberimassi.
  ceramics:
    general: Põletatud savi klaasiahjus ei sula, nii et üksainus kild võib rikkuda terve partii uusi pudeleid.
    dropoff_other: Põletatud savi ei põle ega sula koos klaasiga, kuid purustatult saab seda kasutada killustiku asemel.
    hazardous: Glasuur võib sisaldada pliid ja teisi raskmetalle, seepärast käideldakse seda siin eraldi.
    recycling: See müüdi pakendina, seega on tootja kogumise eest maksnud. Klaasi hulgas rikuks see sulatise.
  chemical:
    hazardous: See võib mürgitada vett, vigastada vedajaid või reageerida muude jäätmetega ja vajab seetõttu erikäitlust.
  clothing:
    textiles: Riiete edasikandmine säästab uute tootmiseks kuluvat vett ja energiat ning müügiks sobimatust saab kaltsu või täidist.
    dropoff_other: Kogumiskohas püsivad riided puhtad ja kuivad ning sorditakse käsitsi, et neid saaks edasi kanda.
    general: Vooderdatud ja mitmekihilisi esemeid ei saa puhtaks kiuks lahutada.
  coated_paper:
    general: Kattekiht, liim ja mustus ei lase paberil vees laguneda, nii et sellest ei saa paberimassi.
    dropoff_other: Liimi, värvi ja kattekihi tõttu ei saa sellest paberimassi, seega käideldakse seda koos ehitusjäätmetega.
    paper: Kattekiht on nii õhuke, et paberivabrik saab selle maha pesta ja kiud ära kasutada.
  coffee_capsule:
    general: Märja kohviga täidetud kapsel on ringlussevõtuks liiga segane materjal ja selle kest ei kõdune.
    recycling: Siin loetakse see pakendiks ja sortimistehas võtab selle alumiiniumi või plasti ringlusse.
    dropoff_other: Eraldi kogutud kapslid saab lahti lõigata ning ära kasutada nii kesta kui ka kohvi.
  coffee_tea:
    food: Kohv ja tee on lämmastikurikkad ja lagunevad kiiresti, nii et need sobivad hästi kompostiks ja biogaasiks.
    general: Seda siin eraldi ei koguta ning märg kohvipaks või teepuru rikuks kuiva materjali.
  composite_packaging:
    general: Paber on liimitud fooliumi või plasti külge ja kohalikud tehased ei suuda kihte eraldada.
    recycling: See näeb välja nagu paber, kuid selles on fooliumi- või plastikiht, seega kuulub see segapakendite hulka.
    paper: Mitmest materjalist pakend sorditakse siin põhimaterjali järgi. Vabrik leotab paberi lahti ja sõelub ülejäänu välja.
  compostable_plastic:
    general: Enamiku biojäätmetehaste jaoks laguneb see liiga aeglaselt ja tavalise plasti hulgas nõrgendaks see uut materjali.
    recycling: Siin loetakse see ikkagi plastpakendiks ja biojäätmetehase jaoks laguneks see liiga aeglaselt.
    food: Sertifitseeritud kompostitav materjal laguneb siinse tööstusliku kompostimise kuumuses.
    dropoff_other: Siin kogutakse igast materjalist kapslid koos, sest ka kompostitavad lagunevad biojäätmete jaoks liiga aeglaselt.
  cooked_food:
    food: Tehas kuumutab toitu, et hävitada pisikud, ja teeb sellest siis biogaasi või komposti.
    general: Valmistoit ja piimatooted vajavad kuumtöötlust ning vedel toit lekib, seega seda siin tavaliselt eraldi ei koguta.
  cooking_oil:
    dropoff_other: Kanalisatsioonis see hangub ja ummistab torud, kuid eraldi kogutuna saab sellest biodiislit.
    general: Kanalisatsioonis see hangub ja ummistab torud. Suletud anumas võib selle panna muu prügi hulka.
    food: Õli on energiarikas ja annab kohalikus tehases palju biogaasi. Kanalisatsioonis ummistaks see torud.
    hazardous: See ummistab torusid ja lekib konteinerist, seega kogutakse seda siin suletud anumates koos teiste vedelikega.
  cookware:
    dropoff_other: See on hea vanametall, kuid purke sortivate masinate jaoks liiga paks ja raske.
    recycling: Siin kogutakse peale pakendite ka metallesemeid ja kattekiht põleb sulatamisel ära.
    general: See pole pakend ega sobi seetõttu pakendikonteinerisse. Metall korjatakse pärast põletamist tuhast välja.
  cooling_appliance:
    electrical: Külmaaines ja soojustusvahus on kliimat kahjustavaid või tuleohtlikke gaase, mis eemaldatakse suletud seadmes.
  cosmetics:
    general: Toodet ennast ringlusse võtta ei saa ja reoveepuhasti ei eemalda kõiki selle koostisaineid.
    hazardous: See võib sisaldada säilitusaineid ja muud vee-elustikule kahjulikku, seega käideldakse jääke siin eraldi.
  cut_flowers:
    garden: Varred, lehed ja juured kõdunevad kompostiks nagu aiataimedki.
    food: Pehmed varred ja lehed lagunevad sama hästi kui köögiviljakoored.
    general: Sitked varred ja muld ummistavad masinaid, mis siin toidujäätmeid töötlevad.
  disc_or_tape:
    general: See koosneb plasti ja muude materjalide õhukestest kihtidest, mida pakenditehas ei suuda eraldada.
    dropoff_other: Eraldi kogutuna saab selle plasti kattekihtidest puhastada ja uuesti kasutada.
  disposable_plastic:
    general: See on väike ja rabe ega ole pakend, nii et sortimistehasel pole sellega midagi peale hakata.
    recycling: Siin võetakse neid vastu ning nende plasti saab purustada ja uuteks asjadeks vormida.
  drink_can:
    deposit: Tagastatud purgid on nii puhtad, et neist saavad mõne nädalaga uued purgid, ja sina saad pandi tagasi.
    recycling: Purke saab lõputult uuteks sulatada ja selleks kulub vaid murdosa uue metalli tootmise energiast.
  drink_carton:
    recycling: See näeb välja nagu papp, kuid on vooderdatud plasti ja sageli fooliumiga, seega saadetakse see vabrikusse, mis suudab kihid eraldada.
    paper: See on peamiselt tugev paberikiud ja siinne vabrik suudab selle plastvoodrist lahti leotada.
    general: Kartong on liidetud plasti ja sageli fooliumiga ning siinne tavakogumine ei suuda kihte eraldada.
  drinking_glass:
    general: See klaas sulab pudelitest erineval temperatuuril ja võib sisaldada pliid, nii et see rikub sulatise.
    dropoff_other: See klaas sulab pudelitest erineval temperatuuril ja rikuks sulatise, seega purustatakse see muuks otstarbeks.
    glass: Siin kogutakse peale pudelite ka tavalist majapidamisklaasi ja sulatatakse see uueks klaasiks.
  eggshell:
    food: Koored on peamiselt lubi, mis jõuab komposti või väetisse ja teeb mullale head.
    general: Munakoori siin eraldi ei koguta. Need ei anna biogaasi ja võivad kanda pisikuid.
  electronics:
    electrical: Selles on kulda, vaske ja teisi nappe metalle ning sees olev aku võib muljudes süttida.
  empty_aerosol:
    general: Siinne pakendikogumine aerosoole vastu ei võta, sest sisse jäänud gaas võib pressimisel süttida.
    recycling: Kui gaasi enam pole, on see lihtsalt teras- või alumiiniumpakend, mille saab üles sulatada.
    hazardous: Ka tühjana tunduvas pudelis võib olla nii palju gaasi, et see sortimistehases süttib.
    dropoff_other: Selle paks teras on hea vanametall, kuid purgipresside jaoks liiga kõva.
  empty_paint_tin:
    recycling: Kuivana on see tavaline metallpakend ja õhuke värvikiht põleb sulatusahjus ära.
    dropoff_other: See on hea vanametall, kuid värvijäägid rikuksid koduses konteineris toidupakendid.
    hazardous: Ka kuivanud värvikihis võib olla lahusteid ja raskmetalle, seega käideldakse seda siin nagu värvi.
  envelope:
    paper: Paberivabrik sõelub liimi, margid ja aknad välja ning kasutab kiud uuesti ära.
    general: Liim ja värv jätavad kleepuvaid täppe massi, millest siin tehakse uut trükipaberit.
  explosive:
    hazardous: Kuumus, hõõrdumine või löök võib selle plahvatama panna, seega tohivad seda vastu võtta ainult väljaõppega inimesed.
  filament_bulb:
    general: Selles pole elavhõbedat ega elektroonikat, kuid peened traadid ja eriklaas rikuksid pudeliklaasi.
    electrical: Siin kogutakse kõik lambipirnid koos, et ükski elavhõbedaga pirn kaotsi ei läheks.
    hazardous: Siin kogutakse kõik lambipirnid koos, et ükski elavhõbedaga pirn kaotsi ei läheks.
    dropoff_other: Peened traadid ja eriklaas rikuksid pudeliklaasi, seega hoitakse seda kogumiskohas eraldi.
  filled_bedding:
    general: Kasutatud täidist ei saa müügiks piisavalt puhtaks ja see ummistab tekstiilipurusteid.
    dropoff_other: See on koduse konteineri jaoks liiga kogukas ja täidis ummistab tekstiilipurusteid.
    textiles: Siinne tekstiilikogumine võtab vastu puhtaid tekke ja patju, mille katte ja täidise saab uuesti kasutada.
  flat_glass:
    dropoff_other: Lehtklaasil on kattekihid ja pudelitest erinev koostis, nii et see tuleb ringlusse võtta eraldi.
    general: Peegli metallikiht ja klaasi koostis rikuksid partii uusi pudeleid.
  fluorescent_lamp:
    electrical: Selles on elavhõbedaauru, mis pääseb klaasi purunedes välja. Eritehas püüab selle kinni.
    hazardous: Selles on elavhõbedaauru, mis pääseb klaasi purunedes välja. Eritehas püüab selle kinni.
  foam_packaging:
    recycling: See on plastpakend, kuigi koosneb peamiselt õhust, ja kokkupressitult saab selle uueks plastiks sulatada.
    general: See pudeneb kuulikesteks, mis jäävad sortimistehases kõige muu külge.
    dropoff_other: Muu plasti seas see pudeneb, kuid puhtana ja eraldi kogutult saab sellest uut soojustust.
  food_tin:
    recycling: Magnetid ja pöörisvoolud korjavad terase ja alumiiniumi kergesti välja ning mõlemat saab kadudeta uuesti sulatada.
    general: Sisse jääb liiga palju sisu, et siinne metallikogumine selle vastu võtaks.
  fruit_vegetable:
    food: See on peamiselt vesi ja põleb halvasti, kuid laguneb hästi biogaasiks või kompostiks.
    general: Toitu siin eraldi ei koguta ja see rikuks kuiva materjali. See kõduneb hästi ka koduses kompostis.
  furniture:
    dropoff_other: See on konteineri jaoks liiga suur. Lahtivõetult saab puidu, metalli ja polstri eraldi ära kasutada.
  gas_container:
    hazardous: Ka tühjana tundudes on see rõhu all ja võib prügiautos või põletusahjus plahvatada.
  gift_wrap:
    paper: Lihtne kinkepaber on tavaline kiud ja vabrik saab trükivärvi välja pesta.
    general: Selles on nii palju värvi, täiteainet ja teipi, et kasulikku kiudu jääb vähe.
  glass_bottle:
    glass: Pudeliklaas ei kaota sulatades kvaliteeti ja vajab vähem kuumust kui klaasi tegemine liivast.
    deposit: Tagastatud pudelid pestakse ja täidetakse uuesti või sulatatakse uuteks ning sina saad pandi tagasi.
    general: Killud võivad vigastada töötajaid, kes jäätmeid käsitsi laadivad ja sordivad.
  glass_jar:
    glass: Purgid on samast klaasist kui pudelid ja seda saab kvaliteeti kaotamata aina uuesti sulatada.
  greasy_cardboard:
    general: Rasv imbub kiududesse ega tule pestes välja, nii et uude paberisse jäävad nõrgad kohad.
    food: Rasva tõttu see paberivabrikule ei sobi, kuid tavaline papp kõduneb koos sellel oleva toiduga.
    paper: Siinne vabrik saab rasvaplekkidega hakkama, kui toitu pole külge jäänud.
  hard_food_remains:
    general: See on liiga kõva, et õigel ajal laguneda, ja võib lõhkuda biojäätmetehase purusteid.
    food: Siinne biojäätmetehas suudab kõvad jäägid peeneks jahvatada ja nende mineraalid jõuavad mulda.
  hardback_book:
    paper: Lehed on hea paberikiud ning liimi ja niidi sõelub vabrik välja.
    dropoff_other: Kõvad kaaned ja liimitud selg ei lagune koos ajalehtedega, seega kogutakse raamatuid eraldi.
    general: Kõvad kaaned, riie ja liim ei lagune vees ning rikuksid paberimassi.
  hazardous_cosmetic:
    hazardous: See sisaldab lahusteid või muid tugevaid kemikaale, mis süttivad kergesti või kahjustavad vee-elustikku.
  heatproof_glass:
    general: See on tehtud kuumust taluma, jääb klaasiahjus sulamata ja tekitab uutes pudelites vigu.
    dropoff_other: See on tehtud kuumust taluma ja tekitaks uutes pudelites vigu, seega purustatakse see muuks otstarbeks.
  home_textile:
    textiles: Puhast kodutekstiili saab uuesti kasutada, lõigata puhastuslappideks või purustada täidiseks.
    dropoff_other: Kogumiskohas püsib see puhas ja kuiv, nii et seda saab uuesti kasutada või lappideks lõigata.
    general: Paks või aluskihiga riie ummistab masinaid, mis tekstiili kiuks lahutavad.
  household_film:
    recycling: See on sama pehme plast kui pakkekile ja siin saab selle uuteks kottideks sulatada.
    general: Õhuke kile takerdub sortimismasinatesse ja rullina ostetud kilet ei loeta pakendiks.
  hygiene_product:
    general: Kasutatud hügieenitarbed võivad kanda pisikuid ning on ringlussevõtuks liiga määrdunud või mitmest materjalist.
    food: Pehme paberi kiud on ringlussevõtuks liiga lühikesed, kuid lagunevad koos toidujäätmetega kiiresti.
    dropoff_other: Terase saab vanametallina üles sulatada ja prügikotis võiks tera kedagi vigastada.
  invasive_plant:
    hazardous: See võib seemnest või juuretükist uuesti kasvama minna, nii et kompost või hooletu vedu levitaks seda.
    general: Selle seemned ja juured elavad kompostimise üle ja leviksid, seega tuleb see hävitada koos segajäätmetega.
    dropoff_other: See võib seemnest või juuretükist uuesti kasvama minna, seega hoiab kogumiskoht selle kompostist eemal ja hävitab.
  kitchen_paper:
    general: Selle kiud on uueks ringlussevõtuks liiga lühikesed ja see on töödeldud nii, et vees ei laguneks.
    food: Selle kiud on uueks ringlussevõtuks liiga lühikesed, kuid kõdunevad kiiresti ja imavad konteineris niiskust.
  laminated_wrapper:
    recycling: See on plastpakend ka siis, kui näeb välja nagu foolium, ja sortimistehas võtab sellest, mida saab.
    general: Õhukesed plasti- ja metallikihid on kokku sulatatud ning kohalikud tehased ei suuda neid eraldada.
  large_appliance:
    electrical: Selle terase, vase ja plasti saab ringlusse võtta, kui käitleja on ohtlikud osad eemaldanud.
  large_metal_object:
    dropoff_other: See on konteineri jaoks liiga suur, kuid vanametallina saab selle sulatada sama tugevaks uueks metalliks.
    recycling: Siinne metallikogumine võtab vastu kõike, mis on peamiselt metallist ja mahub avast sisse.
    hazardous: Selles on õli, kütus ja aku, mida tohib eemaldada ainult loaga lammutuskoda.
  large_plastic_object:
    dropoff_other: See on konteineri jaoks liiga suur ja ummistaks sortimismasinad, seega kogutakse kõva plasti eraldi.
    recycling: Siin kogutakse peale pakendite ka plastesemeid, kui need konteinerisse mahuvad.
    deposit: Kaste pestakse ja kasutatakse palju aastaid ning sina saad pandi tagasi.
    general: See pole pakend ega sula kokku plastidega, mida siin ringlusse võetakse.
  led_bulb:
    electrical: Tänapäeva pirnides on väike trükkplaat ja mõnes ka elavhõbedat, nii et need pole tavaline klaas.
    hazardous: Tänapäeva pirnides on väike trükkplaat ja mõnes ka elavhõbedat, nii et need pole tavaline klaas.
  meat_fish:
    food: Tehas kuumutab toitu, et hävitada pisikud, nii et ka lihast ja kalast saab ohutult biogaasi või komposti.
    general: Liha ja kala vajavad pisikute hävitamiseks kuumtöötlust, seega neid siin tavaliselt eraldi ei koguta.
  medicine:
    hazardous: Toimeained jõuavad läbi reoveepuhasti jõgedesse, seepärast põletatakse ravimijäägid kontrollitult.
    general: Segajäätmeid käideldakse siin nii, et see hävib ohutult. Kanalisatsioonist jõuaks see jõgedesse.
    food: Toidulisandeid loetakse siin toiduks, mitte ravimiks, ja apteegid neid vastu ei võta.
  mercury:
    hazardous: Elavhõbe muutub toatemperatuuril mürgiseks auruks ning koguneb kaladesse ja inimestesse.
  mild_cleaner:
    hazardous: Lahjendamata pesuvahend kahjustab vee-elustikku, seega käideldakse kasutamata jääke eraldi.
  mixed_small_object:
    general: See pole pakend ning selle materjalid on sortimistehase jaoks liiga segamini või on neid liiga vähe.
    dropoff_other: See pole pakend ega sobi siin kodustesse konteineritesse, seega sorditakse see kogumiskohas materjali järgi.
    recycling: Siin kogutakse peale pakendite ka väikesi esemeid, mis on peamiselt plastist või metallist.
    hazardous: Selles võib veel olla veidi tuleohtlikku gaasi või vedelikku, seega käideldakse seda siin eraldi.
  motor_oil:
    hazardous: Väike kogus õli võib reostada väga palju vett, kuid eraldi kogutuna saab selle puhastada ja uuesti kasutada.
  nappy:
    general: See on määrdunud segu plastist, tselluloosist ja imavast geelist, mida ei saa kompostida ega koos muuga ringlusse võtta.
  paint:
    hazardous: Kuni see pole kõvastunud, sisaldab see lahusteid või säilitusaineid, mis reostavad mulda ja vett.
  paper_cup:
    general: Õhuke plastvooder ei lase topsil lekkida, kuid ei lase ka tavalisel vabrikul sellest paberimassi teha.
    recycling: Plastvoodri tõttu on see mitmest materjalist pakend, mis sorditakse joogikartongi, mitte paberi hulka.
    paper: See on peamiselt paberikiud ja siinne vabrik suudab selle plastvoodrist lahti leotada.
  paper_tableware:
    general: Tavaliselt on see kattekihiga ja toiduga määrdunud, nii et uut paberit sellest ei saa.
    paper: Kui toitu pole küljes, saab siinne vabrik selle koos joogikartongiga paberimassiks teha.
  pet_waste:
    general: Selles võib olla parasiite ja pisikuid, mis elavad kompostimise üle.
    food: Väikeloomade taimne allapanu laguneb siinses biojäätmetehases ohutult.
    garden: Taimtoiduliste lemmikloomade põhk ja laastud kõdunevad nagu muudki aiajäätmed.
    hazardous: Surnud loom võib levitada haigusi, seega kehtivad selle kohta erireeglid.
  pizza_box:
    paper: Tühi karp on tavaline papp, mille tugevatest kiududest saab uusi karpe. Selle rikuvad ainult toit ja rohke rasv.
    general: Kasutatud karbis on peaaegu alati rasva ja juustu, mida ei saa kiududest välja pesta.
    food: Kasutatud karp on paberivabrikule liiga rasvane, kuid kõduneb koos sellel oleva toiduga.
  plastic_bottle:
    recycling: Pudelid on plastist, mille masinad kergesti ära tunnevad ja millest saab sulatada uusi pudeleid ja torusid.
    general: Siinne pudelikogumine ei võta vastu anumaid, milles võis olla õli, kastet või kemikaale, sest jäägid rikuvad plasti.
  plastic_drink_bottle:
    deposit: Tagastatud pudelid on nii puhtad, et neist saab jälle joogipudeleid, ja sina saad pandi tagasi.
    recycling: Joogipudelid on väärtuslikust PET-plastist, millest saab uusi pudeleid või polüestrit.
    dropoff_other: Selle saab tagasi võtta ja pandi tagastada ainult pood, kus seda müüakse.
  plastic_film:
    recycling: Puhta pehme plasti saab sulatada graanuliteks, millest tehakse uusi kotte ja kilet.
    general: Pehme plast keerdub sortimismasinate ümber, seega seda siin kodude juurest ei koguta.
  plastic_milk_bottle:
    recycling: See on tehtud ühest puhtast toidukõlblikust plastist, millest saab uusi pudeleid.
    deposit: Plastpudelis piimajookidel on siin pant, mille saad pudelit tagastades kätte.
  plastic_tub:
    recycling: Sortimistehase skannerid eristavad plastiliike, nii et igaühest saab sulatada uusi tooteid.
    general: Topse ja karpe tehakse paljudest eri plastidest ning siinne tavakogumine seda liiki vastu ei võta.
    dropoff_other: Värvijäägid rikuksid koduses konteineris toidupakendid.
    hazardous: Ka kuivanud värvikihis võib olla kahjulikke aineid, seega käideldakse seda siin nagu värvi.
  plastic_tube:
    recycling: See on plastpakend ja viimased jäägid pestakse pärast purustamist välja.
    general: See on mitmest materjalist ja päris tühjaks seda ei saa, nii et kohalik tehas ei saa seda ringlusse võtta.
    hazardous: Liimijääkides võib olla lahusteid, seega käideldakse seda siin nagu liimi ennast.
  printed_paper:
    paper: Vabrik peseb trükivärvi välja ja samadest kiududest saab uut paberit viis kuni seitse korda.
    general: Ribad, läikivad katted ja liimitud seljad häirivad masinaid, mis siin paberit sorteerivad ja massiks teevad.
    hazardous: Kogumiskoht hävitab selle lugemata, mida lahtine paberikonteiner tagada ei saa.
  printer_cartridge:
    electrical: Enamikus kassettides on kiip ning paljusid saab puhastada ja uuesti täita.
    hazardous: Sisse jäänud tint või peen pulber võib olla kahjulik ja tooneritolm võib süttida.
    dropoff_other: Tagastatud kassette saab puhastada ja uuesti täita.
  pvc_object:
    general: Tavaliselt on see pehme PVC või kaetud kangas, mille kloor ja pehmendid rikuvad sulatamisel muu plasti.
    dropoff_other: Sageli on see pehme PVC, mis rikub sulatamisel muu plasti ja eraldab põledes happelisi aure.
    recycling: Siin kogutakse peale pakendite ka plastesemeid, kui need on puhtad.
  receipt:
    general: See on trükitud kuumusega keemilisele kattekihile, mis ei tohiks sattuda ümbertöödeldud paberisse.
    paper: Siinne paberikogumine võtab tšekke vastu ja vabrik kasutab nende kiud uuesti ära.
  rubber_object:
    general: Kumm ja silikoon ei sula nagu plast, nii et neist ei saa midagi uut vormida.
    dropoff_other: Kumm ei sula nagu plast, seega hoitakse suuremad tükid kogumiskohas eraldi.
  rubble:
    dropoff_other: See on konteineri jaoks liiga raske ega põle, kuid purustatult saab seda kasutada killustiku asemel.
  sharps:
    hazardous: Kasutatud nõel võib kotist läbi torgata ja nakatada selle tõstjat.
    general: Segajäätmeid siin käsitsi ei sordita, nii et torkekindlas anumas nõel ei tee kellelegi viga.
  shoes:
    textiles: Jalanõusid on raske ringlusse võtta, kuid kasutatuna on need nõutud, nii et kantav paar leiab uue omaniku.
    dropoff_other: Kogumiskohas püsivad jalanõud kuivad ja paaris, nii et neid saab edasi kanda.
    general: Kokkuliimitud kummi-, vahu- ja riidekihte ei saa kiuks teha, seega päästab paari ainult taaskasutuspood.
  small_appliance:
    electrical: Selle vase ja terase saab ringlusse võtta alles siis, kui elektriosad on ohutult eemaldatud.
  small_metal_object:
    dropoff_other: See on hea vanametall, kuid pole pakend, ja massiivsed tükid võivad purke sortivaid masinaid lõhkuda.
    recycling: Siin kogutakse peale pakendite ka metallesemeid ja kõik sulatatakse uueks metalliks.
    general: See pole pakend ega sobi seetõttu pakendikonteinerisse. Väike metall korjatakse pärast põletamist tuhast välja.
  small_plastic_object:
    general: Siinne plastikogumine on rahastatud ja rajatud pakendite jaoks ning muud esemed on teistsugustest segudest.
    recycling: Siin kogutakse peale pakendite ka plastesemeid ja purustatakse need uute tegemiseks.
    dropoff_other: See pole pakend, kuid kogumiskohas kogutakse kõva plasti, et see purustada ja uuesti kasutada.
  small_wood_object:
    general: Töödeldud puit ja kork kõdunevad komposti jaoks liiga aeglaselt ning on sageli liimitud, vahatatud või lakitud.
    dropoff_other: Kogumiskohas tehakse puidust haket plaatide või kütuse jaoks.
    food: Väikesed töötlemata puidu tükid lagunevad siinses biojäätmetehases.
    garden: Töötlemata puidu laastud kõdunevad nagu muudki aiajäätmed.
    recycling: See müüdi pakendina, seega on tootja kogumise eest maksnud, olgu materjal milline tahes.
  soft_garden_waste:
    garden: See kõduneb mõne kuuga kompostiks, mis viib toitained mulda tagasi.
    general: Selles võib olla kahjureid, seemneid või taimehaigusi, mis elavad kompostimise üle.
  soft_toy:
    textiles: Puhas kaisuloom võib minna teisele lapsele või purustatakse täidiseks.
    dropoff_other: Kogumiskohas püsib see puhas ja kuiv, nii et see võib minna teisele lapsele.
    general: Täidis ja plastosad ummistavad masinaid, mis tekstiili kiuks lahutavad.
  soil:
    dropoff_other: See on konteineri jaoks liiga raske, ei kõdune ega põle, kuid sobib uuesti haljastusse.
    garden: Väike kogus lillemulda on peamiselt taimekiud ja seguneb uue kompostiga.
    food: Väike kogus lillemulda on peamiselt taimekiud ja siinne biojäätmetehas saab sellega hakkama.
    general: See enam ei kõdune ja selle liiv kulutab biojäätmeid töötlevaid masinaid.
  soiled_packaging:
    general: Külge jäänud toit läheb hallitama ja rikub ümberringi puhtad pakendid.
    recycling: Siinses tehases pakendid pestakse, nii et piisab tühjaks kraapimisest.
  soiled_textile:
    general: Niiskus, hallitus ja mustus levivad konteineris ja rikuvad ka korralikud riided.
    textiles: Siin hoitakse kogu tekstiil segajäätmetest eraldi ja sortijad otsustavad, mida saab veel kasutada.
  solid_fat:
    food: Rasv on energiarikas ja annab palju biogaasi. Kanalisatsioonis see hanguks ja ummistaks torud.
    general: Kanalisatsioonis see hangub ja ummistab torud ning eraldi seda siin ei koguta.
    dropoff_other: Kanalisatsioonis see hangub ja ummistab torud, kuid eraldi kogutuna saab sellest biodiislit.
  sweepings:
    general: See on ringlussevõtuks liiga peen, segane või määrdunud ning viiks komposti plastikiude või kahjulikke aineid.
    food: Karvad on looduslik valk, mis kõduneb ja lisab kompostile lämmastikku.
    garden: Suled on looduslik valk, mis kõduneb ja lisab kompostile lämmastikku.
  timber:
    dropoff_other: Liimi, värvi ja naelte tõttu see komposti ei sobi, kuid hakkena saab sellest uusi plaate või kütust.
  treated_wood:
    hazardous: See on immutatud vase, arseeni või tõrvaõliga ja seda tohib põletada ainult erifiltritega tehases.
    dropoff_other: See on immutatud kaitsevahenditega, seega hoitakse see puhtast puidust eraldi ja põletatakse ohutult.
  tyre:
    dropoff_other: Rehve ei tohi prügilasse ladestada, kuid nende terase saab kätte ja kummi saab uueks otstarbeks jahvatada.
  underwear:
    textiles: Isegi kui keegi seda enam ei kanna, saab puhta riide purustada täidiseks ja soojustuseks.
    dropoff_other: Kogumiskohas püsib see puhas ja kuiv, nii et seda saab uuesti kasutada või purustada.
    general: Siinne tekstiilikogumine ei võta seda hügieeni tõttu vastu ja selle elastikut ei saa ringlusse võtta.
  vape:
    electrical: Selles on liitiumaku, mis võib muljudes süttida, ja tavaliselt ka mürgise nikotiini jääke.
    hazardous: Selles on liitiumaku, mis võib muljudes süttida, ja tavaliselt ka mürgise nikotiini jääke.
  vehicle_battery:
    hazardous: Selles on pliid ja hapet või nii palju liitiumi, et tekitada suur tulekahju, ning peaaegu kõik saab ringlusse võtta.
  wax:
    general: Vaha ei kõdune ja määrib kõike, mis koos sellega ringlusse läheb.
    dropoff_other: Eraldi kogutud vahast saab sulatada uusi küünlaid.
  wine_bottle:
    glass: Pudeliklaas ei kaota sulatades kvaliteeti ja sildid põlevad ahjus lihtsalt ära.
    deposit: Enamikul veini- ja kange alkoholi pudelitel on siin pant, mille saad neid tagastades kätte.
  woody_garden_waste:
    garden: Puit kõduneb aeglaselt, seega see hakitakse ning sellest saab multš, kompost või kütus.
    dropoff_other: See on kompostimasinate jaoks liiga jäme, seega hakitakse see eraldi.
  worn_accessory:
    general: Keegi ei saa seda enam kasutada ning selle liimitud ja pargitud kihte ei saa ringlusse võtta.
    dropoff_other: Keegi ei saa seda enam kasutada ja pargitud nahas võib olla kroomi, seega tegeleb sellega kogumiskoht.
    textiles: Siinne tekstiilikogumine võtab vastu ka kulunud asju ja sortijad otsustavad, mida saab veel kasutada.
  worn_textile:
    textiles: Puhtast riidest on kasu ka katkisena, sest selle saab lõigata lappideks või purustada kiuks.
    general: Siinne tekstiilikogumine katab kulud kantavate riiete müügist ja kulunud riidega pole seal midagi teha.
    recycling: See müüdi pakendina, seega on tootja kogumise eest maksnud, olgu materjal milline tahes.

category_reason:
  recycling: Kohalik sortimistehas saab selle materjali välja korjata ja saata uute toodete tegemiseks edasi.
  food: Eraldi kogutud toidust saab põletamise või ladestamise asemel biogaas ja väetis.
  glass: Puhast klaasi saab aina uuesti sulatada ja selleks kulub vähem energiat kui uue klaasi tegemiseks.
  general: Ükski kohalik kogumine ei saa seda ringlusse võtta ja teises konteineris rikuks see kõlbliku materjali.
  paper: Puhastest ja kuivadest kiududest saab mitu korda uut paberit teha.
  hazardous: See võib põhjustada tulekahju või reostada mulda ja vett, seega peavad sellega tegelema väljaõppega töötajad.
  textiles: Puhta ja kuivana hoitud riiet saab uuesti kasutada või kiuks purustada.
  electrical: Elektriosades on nii väärtuslikke metalle kui ka kahjulikke aineid, mida oskab eraldada ainult käitleja.
  garden: Eraldi kogutud taimne materjal kõduneb kompostiks, mis toidab uusi taimi.
  deposit: Tagastatud taara on nii puhas, et sellest saab jälle joogipakendeid, ja sina saad raha tagasi.
  dropoff_other: Kodune jäätmevedu sellega toime ei tule, kuid kogumiskoht hoiab selle õigeks käitluseks eraldi.
