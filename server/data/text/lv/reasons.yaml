reason:
  accessory:
    textiles: Labi saglabātu somu vai jostu var pārdot vēlreiz, un tas ietaupa daudz vairāk nekā tās daļu pārstrāde.
    general: Tajā kopā sašūta āda, audums, plastmasa un metāls, tāpēc to nevar pārvērst atpakaļ šķiedrā.
    dropoff_other: Nodošanas vietā šādas lietas paliek tīras un sausas, un tās šķiro ar rokām, lai tās noderētu vēl kādam.
  aerosol:
    hazardous: Baloniņā palikusī gāze ir zem spiediena un bieži viegli uzliesmo, tāpēc atkritumu mašīnas presē tas var sprāgt.
  aluminium_foil:
    recycling: Alumīniju var pārkausēt atkal un atkal, patērējot apmēram divdesmito daļu no jaunam metālam vajadzīgās enerģijas.
    general: Folija ir plāna, bieži taukaina un ne vienmēr ir iepakojums, tāpēc šeit kopā ar metālu to parasti nevāc.
    dropoff_other: Alumīniju ir vērts saglabāt, taču šejienes mājsaimniecību konteineri šādam alumīnijam nav paredzēti.
  asbestos:
    hazardous: Laužot vai kustinot no tā izdalās neredzamas šķiedras, kas pēc gadu desmitiem var izraisīt plaušu vēzi.
  ash:
    general: Pelnos un oglēs ir uzkrājušies smagie metāli, kas nonāktu kompostā un pēc tam augsnē.
  battery:
    hazardous: Saspiesta baterija var aizdedzināt atkritumu mašīnu vai šķirošanas rūpnīcu, bet no atsevišķi savāktas var atgūt metālus.
  battery_device:
    electrical: Ierīcē ir vadi un parasti arī baterija, kas saspiesta var aizdegties. Speciālisti to izjauc droši.
  beer_bottle:
    deposit: Nodotās pudeles izmazgā un piepilda vēlreiz vai pārkausē jaunās, un jūs atgūstat depozīta maksu.
    glass: Pudeļu stikls kausējot nezaudē kvalitāti, tāpēc jau pēc dažām nedēļām tas var kļūt par jaunu pudeli.
  blade:
    dropoff_other: Tēraudu var pārkausēt, un nodošanas vietā asmens nesavainos tos, kas pārvieto atkritumu maisus.
    recycling: Šķirošanas rūpnīcā magnēti atdala tēraudu, un to pārkausē jaunās lietās.
    general: Šeit nažus kopā ar metālu nepieņem, jo tie var savainot šķirotājus.
  blister_pack:
    recycling: Tas ir iepakojums, tāpēc ražotājs ir samaksājis par tā savākšanu un folijas vai plastmasas atgūšanu.
    general: Plastmasa un folija ir savienotas tik cieši, ka vietējā šķirošanas rūpnīca tās nespēj atdalīt.
  bread_dry_food:
    food: Ciete un cukurs ātri sadalās, tāpēc no tiem iegūst daudz biogāzes vai komposta.
    general: Šādu pārtiku šeit atsevišķi nevāc, bet dārza atkritumu konteinerā tā pievilinātu žurkas.
  building_material:
    dropoff_other: Katram būvmateriālam vajadzīga sava apstrāde, un daži sadzīves atkritumos izdala kaitīgus putekļus vai gāzi.
    hazardous: Kamēr tas nav sacietējis, tas ir stipri sārmains, tāpēc apdedzina ādu un kaitē ūdens organismiem.
  bulky_object:
    textiles: Šeit kopā ar tekstilu pieņem tīrus, sausus paklājus, kas ietilpst konteinera atverē.
    dropoff_other: Šāda lieta iesprūstu konteinerā vai atkritumu mašīnas presē. Nodošanas vietā tās materiālus var atdalīt.
    general: Tajā savienoti vairāki materiāli, kurus nevar atdalīt pārstrādei.
  cable:
    electrical: Iekšā ir vērtīgs varš, bet kopā ar citiem atkritumiem vadi aptinas ap šķirošanas iekārtām.
  cardboard_object:
    paper: Parasts kartons ir koksnes šķiedra, ko var izmērcēt un sapresēt jaunā kartonā.
    general: Šeit vāc tikai kartona iepakojumu, bet drukas papīram šāds kartons ir par rupju.
  cardboard_packaging:
    paper: Tā garās, izturīgās šķiedras var daudzas reizes pārstrādāt jaunā iepakojumā.
    general: Šādu iepakojumu šeit kopā ar papīru nevāc, jo pārklājumi, atlikumi vai nolietotas šķiedras bojā papīra masu.
  ceramics:
    general: Apdedzināts māls stikla krāsnī nekūst, tāpēc viena lauska var sabojāt veselu jaunu pudeļu partiju.
    dropoff_other: Apdedzināts māls nedeg un nekūst kopā ar stiklu, taču to var sasmalcināt un izmantot grants vietā.
    hazardous: Glazūrā var būt svins un citi smagie metāli, tāpēc šeit keramiku apsaimnieko atsevišķi.
    recycling: Tas ir iepakojums, tāpēc ražotājs ir samaksājis par tā savākšanu. Kopā ar stiklu tas sabojātu kausējumu.
  chemical:
    hazardous: Šāda viela var saindēt ūdeni, kaitēt darbiniekiem vai reaģēt ar citiem atkritumiem, tāpēc tai vajadzīga īpaša apstrāde.
  clothing:
    textiles: Valkājot apģērbu atkārtoti, ietaupa ūdeni un enerģiju, bet no nepārdodamā top lupatas vai pildījums.
    dropoff_other: Nodošanas vietā drēbes paliek tīras un sausas, un tās šķiro ar rokām, lai tās varētu valkāt vēl.
    general: Polsterētu un daudzslāņu apģērbu nevar saplucināt tīrā šķiedrā.
  coated_paper:
    general: Pārklājums, līme un netīrumi neļauj papīram ūdenī izšķīst, tāpēc fabrika to nevar pārstrādāt.
    dropoff_other: Līme, krāsa un pārklājums neļauj šo papīru pārstrādāt, tāpēc to pieņem kopā ar būvniecības atkritumiem.
    paper: Pārklājums ir tik plāns, ka papīra fabrika to var nomazgāt un saglabāt šķiedras.
  coffee_capsule:
    general: Kapsulā ir slapja kafija, tāpēc to nevar pārstrādāt, bet tās apvalks nesatrūd.
    recycling: Šeit kapsulu uzskata par iepakojumu, tāpēc šķirošanas rūpnīca atgūst tās alumīniju vai plastmasu.
    dropoff_other: Atsevišķi savāktas kapsulas var atvērt un izmantot gan apvalku, gan kafiju.
  coffee_tea:
    food: Kafijā un tējā ir daudz slāpekļa, un tās ātri sadalās, tāpēc labi der kompostam un biogāzei.
    general: Šeit to atsevišķi nevāc, bet slapji biezumi sabojātu sausos šķirotos atkritumus.
  composite_packaging:
    general: Papīrs ir salīmēts ar foliju vai plastmasu, un vietējās rūpnīcas šos slāņus nespēj atdalīt.
    recycling: Tas izskatās pēc papīra, bet tam ir folijas vai plastmasas slānis, tāpēc to šķiro ar citu kombinēto iepakojumu.
    paper: Kombinēto iepakojumu šeit šķiro pēc galvenā materiāla. Fabrika atmērcē papīru un pārējo atsijā.
  compostable_plastic:
    general: Vairumam bioatkritumu rūpnīcu šis materiāls sadalās pārāk lēni, bet pārstrādē tas pasliktina parasto plastmasu.
    recycling: Šeit to tik un tā uzskata par plastmasas iepakojumu, un bioatkritumu rūpnīcā tas sadalītos pārāk lēni.
    food: Sertificēts kompostējams materiāls sadalās šeit izmantotās rūpnieciskās kompostēšanas karstumā.
    dropoff_other: Šeit visu materiālu kapsulas vāc kopā, jo pat kompostējamās bioatkritumos sadalās pārāk lēni.
  cooked_food:
    food: Rūpnīcā ēdienu uzkarsē, lai iznīcinātu mikrobus, un pēc tam pārvērš biogāzē vai kompostā.
    general: Gatavs ēdiens un piena produkti ir termiski jāapstrādā, bet šķidrs ēdiens iztek, tāpēc šeit to parasti atsevišķi nevāc.
  cooking_oil:
    dropoff_other: Kanalizācijā eļļa sacietē un aizsprosto caurules, bet no atsevišķi savāktas var ražot biodīzeļdegvielu.
    general: Kanalizācijā eļļa sacietē un aizsprosto caurules. Noslēgtā traukā to var droši izvest ar citiem atkritumiem.
    food: Eļļā ir daudz enerģijas, tāpēc vietējā rūpnīca no tās iegūst daudz biogāzes. Kanalizācijā tā aizsprostotu caurules.
    hazardous: Eļļa aizsprosto kanalizāciju un iztek no konteineriem, tāpēc šeit to vāc slēgtos traukos kopā ar citiem šķidrumiem.
  cookware:
    dropoff_other: Tas ir labs metāls pārkausēšanai, taču bundžu šķirošanas iekārtām par biezu un smagu.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī metāla priekšmetus, un pārklājums kausējot sadeg.
    general: Tas nav iepakojums, tāpēc šķirošanas konteinerā neder. Metālu atgūst no pelniem pēc sadedzināšanas.
  cooling_appliance:
    electrical: Aukstumaģentā un izolācijā ir klimatam kaitīgas vai degošas gāzes, tāpēc tās atsūknē slēgtā iekārtā.
  cosmetics:
    general: Pašu līdzekli pārstrādāt nevar, un notekūdeņu attīrīšanas iekārtas neaiztur visas tā sastāvdaļas.
    hazardous: Līdzeklī var būt konservanti un citas ūdens organismiem kaitīgas vielas, tāpēc atlikumus šeit apstrādā atsevišķi.
  cut_flowers:
    garden: Kāti, lapas un saknes satrūd kompostā tāpat kā dārza augi.
    food: Mīksti kāti un lapas sadalās tikpat viegli kā dārzeņu mizas.
    general: Sīksti kāti un zeme nosprosto iekārtas, kurās šeit pārstrādā pārtikas atkritumus.
  disc_or_tape:
    general: Tajā ir plāni plastmasas un citu materiālu slāņi, ko iepakojuma pārstrādes rūpnīca nespēj atdalīt.
    dropoff_other: Atsevišķi savāktu plastmasu var attīrīt no pārklājumiem un izmantot vēlreiz.
  disposable_plastic:
    general: Šādas lietas ir sīkas, trauslas un nav iepakojums, tāpēc šķirošanas rūpnīca tās nevar izmantot.
    recycling: Šeit šādas lietas pieņem, un to plastmasu var sasmalcināt un pārveidot jaunos izstrādājumos.
  drink_can:
    deposit: Nodotās skārdenes ir tik tīras, ka jau pēc dažām nedēļām kļūst par jaunām, un jūs atgūstat depozīta maksu.
    recycling: Skārdenes var pārkausēt bezgalīgi, patērējot tikai nelielu daļu no jaunam metālam vajadzīgās enerģijas.
  drink_carton:
    recycling: Paka izskatās pēc kartona, bet tai ir plastmasas un bieži arī folijas slānis, tāpēc to nosūta uz fabriku, kas slāņus spēj atdalīt.
    paper: Paka galvenokārt sastāv no izturīgas papīra šķiedras, ko šeit izmantotā fabrika spēj atmērcēt no plastmasas.
    general: Kartons ir savienots ar plastmasu un bieži arī foliju, un šejienes parastajā šķirošanā slāņus nevar atdalīt.
  drinking_glass:
    general: Šis stikls kūst citā temperatūrā nekā pudeles un var saturēt svinu, tāpēc sabojā kausējumu.
    dropoff_other: Šis stikls kūst citā temperatūrā nekā pudeles un sabojātu kausējumu, tāpēc to sasmalcina citām vajadzībām.
    glass: Šeit kopā ar pudelēm pieņem arī parastu mājsaimniecības stiklu un pārkausē to jaunā stiklā.
  eggshell:
    food: Čaumalas galvenokārt ir kaļķis, kas nonāk kompostā vai mēslojumā un nāk par labu augsnei.
    general: Čaumalas šeit atsevišķi nevāc. Tās nedod biogāzi, un uz tām var būt olas mikrobi.
  electronics:
    electrical: Ierīcē ir zelts, varš un citi reti metāli, bet tās baterija saspiesta var aizdegties.
  empty_aerosol:
    general: Šeit aerosolus kopā ar iepakojumu nepieņem, jo palikusī gāze presējot var aizdegties.
    recycling: Bez gāzes tā ir vienkārši tērauda vai alumīnija bundža, ko var pārkausēt.
    hazardous: Pat šķietami tukšā baloniņā var būt pietiekami daudz gāzes, lai šķirošanas rūpnīcā tas uzliesmotu.
    dropoff_other: Biezais tērauds labi der pārkausēšanai, taču bundžu presēm tas ir par cietu.
  empty_paint_tin:
    recycling: Izžuvusi bundža ir parasts metāla iepakojums, un plānā krāsas kārtiņa kausējot sadeg.
    dropoff_other: Metāls der pārkausēšanai, taču krāsas paliekas konteinerā sabojātu pārtikas iepakojumu.
    hazardous: Pat sausā krāsas kārtiņā var būt šķīdinātāji un smagie metāli, tāpēc šeit ar to rīkojas kā ar krāsu.
  envelope:
    paper: Papīra fabrika atsijā līmi, pastmarkas un lodziņus, bet šķiedras izmanto vēlreiz.
    general: Līme un krāsvielas atstāj lipīgus traipus masā, no kuras šeit ražo jaunu drukas papīru.
  explosive:
    hazardous: Karstums, berze vai trieciens var izraisīt sprādzienu, tāpēc to drīkst pieņemt tikai apmācīti cilvēki.
  filament_bulb:
    general: Tajā nav dzīvsudraba vai elektronikas, taču smalkās stieplītes un īpašais stikls sabojātu pudeļu stiklu.
    electrical: Šeit visas spuldzes vāc kopā, lai nepalaistu garām nevienu ar dzīvsudrabu.
    hazardous: Šeit visas spuldzes vāc kopā, lai nepalaistu garām nevienu ar dzīvsudrabu.
    dropoff_other: Smalkās stieplītes un īpašais stikls sabojātu pudeļu stiklu, tāpēc nodošanas vietā spuldzes tur atsevišķi.
  filled_bedding:
    general: Lietotu pildījumu nevar iztīrīt tik labi, lai to pārdotu, un tas nosprosto auduma smalcinātājus.
    dropoff_other: Mājas konteinerā šāda lieta aizņem par daudz vietas, un tās pildījums nosprosto auduma smalcinātājus.
    textiles: Šeit kopā ar tekstilu pieņem tīras segas un spilvenus, kuru audumu un pildījumu var izmantot vēlreiz.
  flat_glass:
    dropoff_other: Lokšņu stiklam ir pārklājumi un cits sastāvs nekā pudelēm, tāpēc tas jāpārstrādā atsevišķi.
    general: Spoguļa metāla pārklājums un stikla veids sabojātu jaunu pudeļu partiju.
  fluorescent_lamp:
    electrical: Tajā ir dzīvsudraba tvaiki, kas izplūst, ja stikls saplīst. Īpašā rūpnīcā tos savāc.
    hazardous: Tajā ir dzīvsudraba tvaiki, kas izplūst, ja stikls saplīst. Īpašā rūpnīcā tos savāc.
  foam_packaging:
    recycling: Tas ir plastmasas iepakojums, lai gan lielākoties sastāv no gaisa, un sapresētu to var pārkausēt jaunā plastmasā.
    general: Putuplasts sadrūp bumbiņās, kas šķirošanas rūpnīcā pielīp visam pārējam.
    dropoff_other: Starp citu plastmasu putuplasts sadrūp, bet tīru un atsevišķi savāktu to var sapresēt jaunā siltumizolācijā.
  food_tin:
    recycling: Magnēti un virpuļstrāvas viegli atdala tēraudu un alumīniju, un abus var pārkausēt bez zudumiem.
    general: Iekšā paliek pārāk daudz satura, lai šeit to pieņemtu kopā ar metālu.
  fruit_vegetable:
    food: Augļos un dārzeņos ir daudz ūdens, tāpēc tie slikti deg, bet labi pārtop biogāzē vai kompostā.
    general: Pārtiku šeit atsevišķi nevāc, un tā sabojātu sausos šķirotos atkritumus. Augu atliekas labi satrūd arī mājas kompostā.
  furniture:
    dropoff_other: Mēbeles konteineram ir par lielu. Tās izjaucot, var izmantot gan koku, gan metālu, gan pildījumu.
  gas_container:
    hazardous: Pat šķietami tukšā tvertnē ir spiediens, un tā var uzsprāgt atkritumu mašīnā vai krāsnī.
  gift_wrap:
    paper: Vienkāršs dāvanu papīrs ir parasta šķiedra, un fabrika spēj izmazgāt tā krāsu.
    general: Tajā ir tik daudz krāsvielu, pildvielu un līmlentes, ka derīgas šķiedras paliek maz.
  glass_bottle:
    glass: Pudeļu stikls kausējot nezaudē kvalitāti, un tam vajag mazāk siltuma nekā stikla ražošanai no smiltīm.
    deposit: Nodotās pudeles izmazgā un piepilda vēlreiz vai pārkausē jaunās, un jūs atgūstat depozīta maksu.
    general: Lauskas var savainot darbiniekus, kuri atkritumus savāc un šķiro ar rokām.
  glass_jar:
    glass: Burkas ir no tāda paša stikla kā pudeles, un to var pārkausēt atkal un atkal, nezaudējot kvalitāti.
  greasy_cardboard:
    general: Tauki iesūcas šķiedrās un nav izmazgājami, tāpēc jaunajā papīrā paliek neizturīgas vietas.
    food: Tauku dēļ tas neder papīra fabrikai, bet parasts kartons satrūd kopā ar ēdiena paliekām.
    paper: Šeit izmantotā fabrika tiek galā ar tauku traipiem, ja vien nav palicis ēdiens.
  hard_food_remains:
    general: Tik cietas atliekas nepaspēj sadalīties un var sabojāt bioatkritumu rūpnīcas smalcinātājus.
    food: Šejienes bioatkritumu rūpnīca spēj samalt cietas atliekas, un to minerālvielas nonāk augsnē.
  hardback_book:
    paper: Lapas ir laba papīra šķiedra, bet līmi un diegus fabrika atsijā.
    dropoff_other: Cietos vākus un līmēto muguriņu nevar pārstrādāt kopā ar avīzēm, tāpēc grāmatas vāc atsevišķi.
    general: Cietie vāki, audums un līme ūdenī neizšķīst un sabojātu papīra masu.
  hazardous_cosmetic:
    hazardous: Sastāvā ir šķīdinātāji vai citas spēcīgas vielas, kas viegli uzliesmo vai kaitē ūdens organismiem.
  heatproof_glass:
    general: Šis stikls ir radīts, lai nekustu, tāpēc stikla krāsnī paliek ciets un rada defektus jaunās pudelēs.
    dropoff_other: Šis stikls ir radīts, lai nekustu, un bojātu jaunas pudeles, tāpēc to sasmalcina citām vajadzībām.
  home_textile:
    textiles: Tīru mājas tekstilu var lietot vēlreiz, sagriezt lupatās vai sasmalcināt pildījumam.
    dropoff_other: Nodošanas vietā audums paliek tīrs un sauss, tāpēc to var lietot vēlreiz vai sagriezt lupatās.
    general: Biezs vai gumijots audums nosprosto iekārtas, kas tekstilu saplucina šķiedrās.
  household_film:
    recycling: Tā ir tāda pati mīkstā plastmasa kā iepakojuma plēve, un šeit to var pārkausēt jaunos maisiņos.
    general: Plāna plēve sapinas šķirošanas iekārtās, un rullī pirkto neuzskata par iepakojumu.
  hygiene_product:
    general: Lietotās higiēnas precēs var būt mikrobi, un pārstrādei tās ir pārāk netīras vai no vairākiem materiāliem.
    food: Mīkstā papīra šķiedras pārstrādei ir par īsu, bet kopā ar pārtiku tās ātri sadalās.
    dropoff_other: Tēraudu var pārkausēt, bet atkritumu maisā asmens varētu kādu savainot.
  invasive_plant:
    hazardous: Augs var ataugt no sēklas vai saknes gabaliņa, tāpēc kompostējot vai pavirši pārvadājot tas izplatītos.
    general: Sēklas un saknes kompostā izdzīvo un izplatītos, tāpēc augs jāiznīcina kopā ar sadzīves atkritumiem.
    dropoff_other: Augs var ataugt no sēklas vai saknes gabaliņa, tāpēc nodošanas vietā to nekompostē, bet iznīcina.
  kitchen_paper:
    general: Šī papīra šķiedras pārstrādei ir par īsu, un tas ir apstrādāts tā, lai ūdenī neizšķīstu.
    food: Šī papīra šķiedras pārstrādei ir par īsu, bet tās ātri sadalās un bioatkritumos uzsūc mitrumu.
  laminated_wrapper:
    recycling: Tas ir plastmasas iepakojums, pat ja izskatās pēc folijas, un šķirošanas rūpnīca atgūst, cik iespējams.
    general: Plānie plastmasas un metāla slāņi ir sakausēti kopā, un vietējās rūpnīcas tos nespēj atdalīt.
  large_appliance:
    electrical: Kad speciālisti izņēmuši kaitīgās detaļas, no ierīces var atgūt tēraudu, varu un plastmasu.
  large_metal_object:
    dropoff_other: Konteineram tas ir par lielu, bet metāllūžņus var pārkausēt jaunā, tikpat izturīgā metālā.
    recycling: Šeit kopā ar metālu pieņem visu, kas lielākoties ir no metāla un ietilpst konteinera atverē.
    hazardous: Tajā ir eļļa, degviela un akumulators, ko drīkst izņemt tikai licencēts apstrādes uzņēmums.
  large_plastic_object:
    dropoff_other: Tik liels priekšmets neietilpst konteinerā un nosprostotu šķirošanas iekārtas, tāpēc cieto plastmasu vāc atsevišķi.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī plastmasas priekšmetus, ja vien tie ietilpst konteinerā.
    deposit: Kastes mazgā un izmanto daudzus gadus, un jūs atgūstat depozīta maksu.
    general: Tas nav iepakojums, un to nevar sakausēt kopā ar šeit pārstrādājamo plastmasu.
  led_bulb:
    electrical: Mūsdienu spuldzēs ir neliela elektroniskā plate, dažās arī dzīvsudrabs, tāpēc tās nav parasts stikls.
    hazardous: Mūsdienu spuldzēs ir neliela elektroniskā plate, dažās arī dzīvsudrabs, tāpēc tās nav parasts stikls.
  meat_fish:
    food: Rūpnīcā pārtiku uzkarsē, lai iznīcinātu mikrobus, tāpēc arī gaļa un zivis var droši kļūt par biogāzi vai kompostu.
    general: Gaļa un zivis ir termiski jāapstrādā, lai iznīcinātu mikrobus, tāpēc šeit tās parasti atsevišķi nevāc.
  medicine:
    hazardous: Aktīvās vielas caur attīrīšanas iekārtām nonāk upēs, tāpēc zāļu atlikumus kontrolēti sadedzina.
    general: Sadzīves atkritumus šeit apstrādā tā, ka šīs vielas kaitējumu nerada. Pa kanalizāciju tās nonāktu upēs.
    food: Uztura bagātinātājus šeit uzskata par pārtiku, nevis zālēm, tāpēc aptiekas tos nepieņem.
  mercury:
    hazardous: Dzīvsudrabs istabas temperatūrā pārvēršas indīgos tvaikos un uzkrājas zivīs un cilvēkos.
  mild_cleaner:
    hazardous: Neatšķaidīts mazgāšanas līdzeklis kaitē ūdens organismiem, tāpēc neizlietotos atlikumus apstrādā atsevišķi.
  mixed_small_object:
    general: Tas nav iepakojums, un materiāli ir pārāk sajaukti vai to ir par maz, lai šķirošanas rūpnīca tos atgūtu.
    dropoff_other: Tas nav iepakojums un neder šejienes mājas konteineriem, tāpēc nodošanas vietā to šķiro pēc materiāla.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī nelielus priekšmetus, kas lielākoties ir no plastmasas vai metāla.
    hazardous: Iekšā vēl var būt nedaudz degošas gāzes vai šķidruma, tāpēc šeit to apsaimnieko atsevišķi.
  motor_oil:
    hazardous: Nedaudz eļļas var piesārņot ļoti daudz ūdens, bet atsevišķi savāktu to var attīrīt un izmantot vēlreiz.
  nappy:
    general: Tas ir netīrs plastmasas, celulozes un uzsūcoša gela maisījums, ko nevar ne kompostēt, ne pārstrādāt kopā ar citām lietām.
  paint:
    hazardous: Kamēr viela nav sacietējusi, tajā ir šķīdinātāji vai konservanti, kas piesārņo augsni un ūdeni.
  paper_cup:
    general: Plāns plastmasas slānis neļauj traukam tecēt, bet parastai papīra fabrikai neļauj to pārstrādāt.
    recycling: Plastmasas slāņa dēļ tas ir kombinētais iepakojums, tāpēc to šķiro kopā ar dzērienu pakām, nevis papīru.
    paper: Tā galvenokārt ir papīra šķiedra, ko šeit izmantotā fabrika spēj atmērcēt no plastmasas slāņa.
  paper_tableware:
    general: Šādam papīram parasti ir pārklājums un ēdiena traipi, tāpēc no tā nevar ražot jaunu papīru.
    paper: Ja nav ēdiena palieku, šeit izmantotā fabrika to var pārstrādāt kopā ar dzērienu pakām.
  pet_waste:
    general: Šādos atkritumos var būt parazīti un mikrobi, kas kompostā izdzīvo.
    food: Mazo mājdzīvnieku augu izcelsmes pakaiši šejienes bioatkritumu rūpnīcā droši sadalās.
    garden: Augēdāju mājdzīvnieku salmi un skaidas satrūd tāpat kā citi dārza atkritumi.
    hazardous: Beigts dzīvnieks var izplatīt slimības, tāpēc uz to attiecas īpaši noteikumi.
  pizza_box:
    paper: Tukša kaste ir parasts kartons, no kura šķiedrām var tapt jaunas kastes. To sabojā tikai ēdiens un lieli tauku traipi.
    general: Lietotā kastē gandrīz vienmēr ir tauki un siers, ko no šķiedrām nevar izmazgāt.
    food: Lietota kaste papīra fabrikai ir par taukainu, bet tā satrūd kopā ar ēdiena paliekām.
  plastic_bottle:
    recycling: Pudeļu plastmasu iekārtas viegli atpazīst, un to var pārkausēt jaunās pudelēs un caurulēs.
    general: Šeit pārstrādei pieņem tikai daļu pudeļu un kannu, jo pārējās var būt satura paliekas, kas sabojā plastmasu.
  plastic_drink_bottle:
    deposit: Nodoto pudeļu plastmasa ir tik tīra, ka atkal der dzērieniem, un jūs atgūstat depozīta maksu.
    recycling: Dzērienu pudeles ir no PET, vērtīgas plastmasas, no kuras var ražot jaunas pudeles vai poliesteru.
    dropoff_other: To pieņemt atpakaļ un atmaksāt depozītu var tikai veikals, kas to pārdod.
  plastic_film:
    recycling: Tīru mīksto plastmasu var pārkausēt granulās, no kurām ražo jaunus maisiņus un plēvi.
    general: Mīkstā plastmasa aptinas ap šķirošanas iekārtām, tāpēc šeit to šķirošanas konteineros nepieņem.
  plastic_milk_bottle:
    recycling: Tā ir no viena veida tīras pārtikas plastmasas, ko var pārstrādāt jaunās pudelēs.
    deposit: Piena dzērieniem plastmasas pudelēs šeit ir depozīta maksa, ko atgūstat, nododot pudeli.
  plastic_tub:
    recycling: Šķirošanas rūpnīcas skeneri atšķir plastmasas veidus, tāpēc to var pārkausēt jaunos izstrādājumos.
    general: Trauciņus un paliktņus ražo no daudziem plastmasas veidiem, un šejienes parastajā šķirošanā šādus nepieņem.
    dropoff_other: Krāsas paliekas konteinerā sabojātu pārtikas iepakojumu.
    hazardous: Pat sausā krāsas kārtiņā var būt kaitīgas vielas, tāpēc šeit ar to rīkojas kā ar krāsu.
  plastic_tube:
    recycling: Tas ir plastmasas iepakojums, un pēdējās satura paliekas izmazgā pēc sasmalcināšanas.
    general: Šis iepakojums ir no vairākiem materiāliem un nav pilnībā iztukšojams, tāpēc vietējā rūpnīca to nevar pārstrādāt.
    hazardous: Līmes paliekās var būt šķīdinātāji, tāpēc šeit ar to rīkojas kā ar pašu līmi.
  printed_paper:
    paper: Fabrika izmazgā krāsu, un no tām pašām šķiedrām jaunu papīru var ražot piecas līdz septiņas reizes.
    general: Šejienes papīra šķirošanā neder strēmeles, līmētas muguriņas vai glancētas lapas, jo iekārtas ar tām netiek galā.
    hazardous: Nodošanas vietā dokumentus iznīcina nelasītus, ko atvērts papīra konteiners nevar garantēt.
  printer_cartridge:
    electrical: Vairumā kasetņu ir mikroshēma, un daudzas var iztīrīt un uzpildīt vēlreiz.
    hazardous: Palikusī tinte vai smalkais pulveris var būt kaitīgs, un tonera putekļi var aizdegties.
    dropoff_other: Nodotās kasetnes var iztīrīt un uzpildīt vēlreiz.
  pvc_object:
    general: Parasti tas ir mīkstais PVC vai pārklāts audums, kura hlors un mīkstinātāji kausējot sabojā citu plastmasu.
    dropoff_other: Bieži tas ir mīkstais PVC, kas kausējot sabojā citu plastmasu, bet degot izdala skābus dūmus.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī plastmasas priekšmetus, ja vien tie ir tīri.
  receipt:
    general: To drukā ar karstumu uz ķīmiska pārklājuma, kam nevajadzētu nonākt pārstrādātā papīrā.
    paper: Šeit čekus pieņem kopā ar papīru, un fabrika to šķiedras izmanto vēlreiz.
  rubber_object:
    general: Gumija un silikons nekūst kā plastmasa, tāpēc no tiem nevar izliet neko jaunu.
    dropoff_other: Gumija nekūst kā plastmasa, tāpēc lielākus gabalus nodošanas vietā vāc atsevišķi.
  rubble:
    dropoff_other: Šāds materiāls konteineram ir par smagu un nedeg, taču to var sasmalcināt un izmantot grants vietā.
  sharps:
    hazardous: Lietota adata var pārdurt maisu un inficēt to, kurš to paņem.
    general: Sadzīves atkritumus šeit nešķiro ar rokām, tāpēc adata necaurduramā traukā nevienam nekaitē.
  shoes:
    textiles: Apavus ir grūti pārstrādāt, bet lietoti apavi ir pieprasīti, tāpēc valkājamu pāri nodod tālāk.
    dropoff_other: Nodošanas vietā apavi paliek sausi un pa pāriem, tāpēc tos var valkāt vēl.
    general: Salīmētus gumijas, putu un auduma slāņus nevar pārvērst šķiedrā, tāpēc apavus var glābt tikai lietotu preču veikals.
  small_appliance:
    electrical: Varu un tēraudu var atgūt tikai pēc tam, kad droši izņemtas ierīces elektriskās detaļas.
  small_metal_object:
    dropoff_other: Šis metāls der pārkausēšanai, taču nav iepakojums, un masīvi gabali var sabojāt bundžu šķirošanas iekārtas.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī metāla priekšmetus, un visu pārkausē jaunā metālā.
    general: Tas nav iepakojums, tāpēc šķirošanas konteinerā neder. Sīko metālu atgūst no pelniem pēc sadedzināšanas.
  small_plastic_object:
    general: Plastmasas vākšana šeit ir apmaksāta un veidota iepakojumam, bet citas preces ražo no citādas plastmasas.
    recycling: Šeit pieņem ne tikai iepakojumu, bet arī plastmasas priekšmetus, ko sasmalcina un pārstrādā jaunos.
    dropoff_other: Tas nav iepakojums, bet nodošanas vietā cieto plastmasu savāc, lai to sasmalcinātu un izmantotu vēlreiz.
  small_wood_object:
    general: Apstrādāts koks un korķis kompostā trūd pārāk lēni un bieži ir līmēts, vaskots vai lakots.
    dropoff_other: Nodoto koksni sašķeldo, lai ražotu plāksnes vai kurināmo.
    food: Nelieli neapstrādāta koka gabaliņi šejienes bioatkritumu rūpnīcā sadalās.
    garden: Neapstrādāta koka skaidas satrūd tāpat kā citi dārza atkritumi.
    recycling: Tas ir iepakojums, tāpēc ražotājs ir samaksājis par tā savākšanu neatkarīgi no materiāla.
  soft_garden_waste:
    garden: Augu atliekas dažos mēnešos pārtop kompostā, kas barības vielas atdod augsnei.
    general: Šādās atliekās var būt kaitēkļi, sēklas vai augu slimības, kas kompostā izdzīvo.
  soft_toy:
    textiles: Tīra mīkstā rotaļlieta var nonākt pie cita bērna, vai arī to sasmalcina pildījumam.
    dropoff_other: Nodošanas vietā rotaļlieta paliek tīra un sausa, tāpēc var nonākt pie cita bērna.
    general: Pildījums un plastmasas detaļas nosprosto iekārtas, kas tekstilu saplucina šķiedrās.
  soil:
    dropoff_other: Šāds materiāls konteineram ir par smagu, netrūd un nedeg, taču to var izmantot labiekārtošanā.
    garden: Puķu zeme galvenokārt ir augu šķiedra, un neliels daudzums labi sajaucas ar jauno kompostu.
    food: Puķu zeme galvenokārt ir augu šķiedra, un nelielu daudzumu šejienes bioatkritumu rūpnīca pieņem.
    general: Šāds materiāls vairs nesadalās, un tā graudi nodeldē bioatkritumu pārstrādes iekārtas.
  soiled_packaging:
    general: Pielipušais ēdiens sapelē un sabojā blakus esošo tīro iepakojumu.
    recycling: Iepakojumu šeit mazgā rūpnīcā, tāpēc pietiek to izkasīt tukšu.
  soiled_textile:
    general: Mitrums, pelējums un netīrumi izplatās pa konteineru un sabojā labās drēbes.
    textiles: Šeit nekādu tekstilu nemet sadzīves atkritumos, un šķirotāji izlemj, kas vēl ir izmantojams.
  solid_fat:
    food: Taukos ir daudz enerģijas, tāpēc no tiem iegūst daudz biogāzes. Kanalizācijā tie sacietētu un aizsprostotu caurules.
    general: Kanalizācijā tauki sacietē un aizsprosto caurules, un šeit tos atsevišķi nevāc.
    dropoff_other: Kanalizācijā tauki sacietē un aizsprosto caurules, bet no atsevišķi savāktiem var ražot biodīzeļdegvielu.
  sweepings:
    general: Šādi atkritumi pārstrādei ir pārāk smalki, jaukti vai netīri, bet kompostā ienestu plastmasas šķiedras vai kaitīgas vielas.
    food: Mati ir dabiska olbaltumviela, kas sadalās un bagātina kompostu ar slāpekli.
    garden: Spalvas ir dabiska olbaltumviela, kas sadalās un bagātina kompostu ar slāpekli.
  timber:
    dropoff_other: Līmes, krāsas un naglu dēļ šī koksne neder kompostam, bet to var sašķeldot plāksnēm vai kurināmajam.
  treated_wood:
    hazardous: Koksne ir piesūcināta ar varu, arsēnu vai darvas eļļu, tāpēc to drīkst dedzināt tikai iekārtā ar īpašiem filtriem.
    dropoff_other: Koksne ir piesūcināta ar aizsarglīdzekļiem, tāpēc to tur atsevišķi no tīra koka un droši sadedzina.
  tyre:
    dropoff_other: Riepas nedrīkst apglabāt, bet no tām var atgūt tēraudu, savukārt gumiju samalt jauniem izstrādājumiem.
  underwear:
    textiles: Pat ja to neviens vairs nevalkās, tīru audumu var sasmalcināt pildījumam un izolācijai.
    dropoff_other: Nodošanas vietā veļa paliek tīra un sausa, tāpēc to var lietot vēlreiz vai sasmalcināt.
    general: Higiēnas dēļ šeit to kopā ar tekstilu nepieņem, un elastīgās šķiedras nevar pārstrādāt.
  vape:
    electrical: Tajā ir litija baterija, kas saspiesta var aizdegties, un parasti arī indīgā nikotīna paliekas.
    hazardous: Tajā ir litija baterija, kas saspiesta var aizdegties, un parasti arī indīgā nikotīna paliekas.
  vehicle_battery:
    hazardous: Tajā ir svins un skābe vai tik daudz litija, ka var izcelties liels ugunsgrēks, un gandrīz visu var atgūt.
  wax:
    general: Vasks nesatrūd un nosmērē visu, ko pārstrādā kopā ar to.
    dropoff_other: Atsevišķi savāktu vasku var pārkausēt jaunās svecēs.
  wine_bottle:
    glass: Pudeļu stikls kausējot nezaudē kvalitāti, un etiķetes krāsnī vienkārši sadeg.
    deposit: Vairumam vīna un stipro dzērienu pudeļu šeit ir depozīta maksa, ko atgūstat, tās nododot.
  woody_garden_waste:
    garden: Koksne trūd lēni, tāpēc to vispirms sašķeldo, un tā kļūst par mulču, kompostu vai kurināmo.
    dropoff_other: Kompostēšanas iekārtām šī koksne ir par resnu, tāpēc to sašķeldo atsevišķi.
  worn_accessory:
    general: Šo lietu vairs neviens nevar izmantot, un tās līmētos un miecētos slāņus nevar pārstrādāt.
    dropoff_other: Šo lietu vairs neviens nevar izmantot, un miecētā ādā var būt hroms, tāpēc par to parūpējas nodošanas vietā.
    textiles: Šeit kopā ar tekstilu pieņem arī nolietotas lietas, un šķirotāji izlemj, kas vēl ir izmantojams.
  worn_textile:
    textiles: Tīrs audums noder arī saplēsts, jo to var sagriezt lupatās vai saplucināt šķiedrās.
    general: Tekstila vākšana šeit atmaksājas, pārdodot valkājamas drēbes, un nolietots audums tai neder.
    recycling: Tas ir iepakojums, tāpēc ražotājs ir samaksājis par tā savākšanu neatkarīgi no materiāla.

category_reason:
  recycling: Vietējā šķirošanas rūpnīca šo materiālu var atdalīt un nodot tālāk, lai no tā taptu kas jauns.
  food: Atsevišķi savākta pārtika kļūst par biogāzi un mēslojumu, nevis tiek sadedzināta vai apglabāta.
  glass: Tīru stiklu var pārkausēt atkal un atkal, patērējot mazāk enerģijas nekā jaunam stiklam.
  general: Šeit to nevar nodot pārstrādei, un citā konteinerā tas sabojātu pārstrādājamos materiālus.
  paper: Tīras, sausas šķiedras var vairākas reizes pārstrādāt jaunā papīrā.
  hazardous: Šādi atkritumi var izraisīt ugunsgrēku vai piesārņot augsni un ūdeni, tāpēc ar tiem jārīkojas apmācītiem darbiniekiem.
  textiles: Tīru un sausu audumu var lietot vēlreiz vai saplucināt šķiedrās.
  electrical: Elektriskajās detaļās ir gan vērtīgi metāli, gan kaitīgas vielas, ko spēj atdalīt tikai speciālisti.
  garden: Atsevišķi savāktas augu atliekas pārtop kompostā jauniem augiem.
  deposit: Nodotais iepakojums ir tik tīrs, ka atkal der dzērieniem, un jūs atgūstat savu naudu.
  dropoff_other: Mājas konteineriem tas neder, bet nodošanas vietā to var savākt atsevišķi un pareizi apstrādāt.
