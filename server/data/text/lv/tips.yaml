tip:
  empty_it: Vispirms pilnībā iztukšojiet.
  scrape_out: Izkasiet atlikumus. Nevainojama tīrība nav vajadzīga.
  drain_it: Izlejiet pēdējās lāses.
  shake_out: Izkratiet drupačas un citas paliekas.
  squeeze_out: Izspiediet, cik vien iespējams.
  quick_rinse: Ja iepakojums ir lipīgs vai ož, ātri izskalojiet to ar aukstu ūdeni.
  squash_it: Saspiediet, lai ietaupītu vietu.
  do_not_crush: Nesaspiediet, citādi taromāts to var neatpazīt.
  keep_label: Atstājiet etiķeti, lai varētu nolasīt svītrkodu.
  push_out_dents: Cik iespējams, iztaisnojiet iespiedumus, lai varētu nolasīt svītrkodu.
  labels_can_stay: Etiķete nav jāatmērcē.
  do_not_nest: Nelieciet iepakojumus citu citā, jo šķirošanas iekārtas tos nespēj atdalīt.
  peel_off_lid: Pilnībā noplēsiet folijas vai plēves vāciņu.
  remove_sleeve: Noņemiet kartona apvalku un šķirojiet to atsevišķi.
  remove_pad: Izņemiet uzsūcošo ieliktni, jo to nevar pārstrādāt.
  remove_pump: Noņemiet pumpīti vai smidzinātāju, ja to var noskrūvēt.
  use_last_drop: Ielejiet mazliet ūdens un sakratiet, lai izlietotu visu.
  separate_materials: Atdaliet dažādos materiālus, ja tas ir viegli izdarāms.
  card_from_plastic: Atdaliet kartonu no plastmasas un šķirojiet katru atsevišķi.
  no_food_left: Pārliecinieties, ka nav palicis ēdiens vai dzēriens.
  empty_bag: Pārbaudiet, vai iekšā nekas nav palicis, pat ne čeks.
  use_bag_again: Ja maisiņš ir tīrs un vesels, vispirms izmantojiet to vēlreiz.
  keep_for_parcels: Tīru iepakojumu pietaupiet nākamajam sūtījumam.
  break_foam: Lielus gabalus lauziet maisā, lai bumbiņas neaizlido.
  scrunch_foil: Viegli saburziet foliju, lai tā šķirojot nepazūd.
  mind_tin_edge: Iespiediet vāku uz iekšu, lai tā mala nevienu nesagriež.
  reuse_for_storage: Tas ir labs trauks, ko var izmantot vēlreiz.
  check_every_pocket: Pārbaudiet, vai visas ligzdas ir tukšas. Zāļu atlikumus šķiro citādi.
  check_compost_mark: Meklējiet sertifikāta zīmi, jo vārds “bio” vēl nenozīmē, ka to var kompostēt.
  not_home_compost: Nekompostējiet mājās, ja vien marķējums to neatļauj.
  drain_capsule: Vispirms ļaujiet atdzist un notecēt.
  maker_take_back: Noskaidrojiet, vai ražotājs vai veikals pieņem izlietotās atpakaļ.
  wipe_to_recycle: Ja varat to noslaucīt tīru, šķirojiet kā jebkuru tukšu iepakojumu.
  leave_it_whole: Nepārduriet un nesaspiediet.
  spray_until_silent: Baloniņš ir tukšs tikai tad, kad nekas vairs nešņāc un neskalojas.
  let_tin_dry: Izkasiet un atstājiet bez vāka, līdz pēdējā kārtiņa ir izžuvusi.
  ask_about_deposit: Vispirms pajautājiet veikalā, jo par to var būt iemaksāts depozīts.
  keep_dry: Līdz izmešanai glabājiet sausumā.
  remove_plastic_wrap: Noņemiet plēvi un preču paraugus.
  staples_can_stay: Skavas var palikt.
  hide_details: Noplēsiet vai aizkrāsojiet savus personas datus.
  shred_first: Sasmalciniet vai saplēsiet sīkos gabalos, lai neviens to nevar izlasīt.
  collect_stamps: Dažas labdarības organizācijas vāc lietotas pastmarkas, lai iegūtu līdzekļus.
  bag_shreds: Ielieciet strēmeles papīra maisiņā vai aploksnē, lai tās neaizlido.
  flatten_it: Saplaciniet, lai ietaupītu vietu.
  remove_packing: Izņemiet putuplastu, plēvi un citu pildījumu.
  peel_tape: Noplēsiet garās līmlentes sloksnes. Mazi gabaliņi var palikt.
  remove_crusts: Izņemiet picas maliņas, mērces trauciņus un paliktņus.
  tear_off_clean: Noplēsiet tīrās daļas un šķirojiet tās kā parastu kartonu.
  remove_ribbons: Noņemiet lentes, bantes un līmlenti.
  scrunch_test: Saburziet papīru. Ja tas atkal iztaisnojas, tajā ir plastmasa.
  remove_decorations: Noņemiet spīdumus, lentes un nozīmītes.
  remove_covers: Noplēsiet cietos vai plastmasas vākus.
  remove_binding: Izņemiet metāla vai plastmasas spirāli.
  pass_on_book: Ja grāmatu vēl var lasīt, piedāvājiet to labdarībai vai grāmatu maiņas punktam.
  lid_off_cup: Noņemiet vāciņu un šķirojiet to atsevišķi.
  fold_small: Salokiet vai saritiniet, lai aizņem mazāk vietas.
  use_sheet_again: Neapdegušu loksni var izmantot vēlreiz.
  no_cleaner_on_it: Nelieciet klāt papīru, kas piesūcies ar tīrīšanas līdzekli vai citu ķīmiju.
  do_not_smash: Sasist nav nepieciešams.
  remove_cork: Izņemiet korķi vai aizbāzni.
  check_real_cork: Pārbaudiet, vai tas ir īsts korķis, jo plastmasas aizbāžņi ir plastmasas iepakojums.
  wrap_shards: Ja ir lauskas, ietiniet tās avīzē, lai neviens nesagriežas.
  box_shards: Lauskas savāciet ar cimdiem un nesiet izturīgā kastē.
  tape_pane: Pārlīmējiet plaisas ar līmlenti un nesot valkājiet cimdus.
  remove_frame: Noņemiet rāmi, ja tas ir viegli izdarāms.
  remove_packaging: Vispirms noņemiet iepakojumu.
  remove_stickers: Noņemiet uzlīmes, gumijas un tīkliņus.
  drain_liquid: Nolejiet pēc iespējas vairāk šķidruma.
  let_cool: Vispirms ļaujiet atdzist.
  wrap_in_paper: Ietiniet papīra dvielī, lai nebūtu smakas un mušu.
  freeze_until_collection: Karstā laikā līdz izvešanas dienai glabājiet saldētavā.
  not_on_compost_heap: Nelieciet vaļējā komposta kaudzē, lai nepievilinātu žurkas.
  compost_at_home: Šādas atliekas labi satrūd arī mājas kompostā.
  use_stale_bread: No sakaltušas maizes bez pelējuma vēl sanāk labi grauzdiņi vai rīvmaize.
  best_before: Pēc datuma “ieteicams līdz” pārtika bieži vēl ir laba, bet pēc “izlietot līdz” vairs ne.
  soak_up_liquid: Šķidrumu uzsūciet ar papīra dvieli, lai nekas neiztek.
  crush_shells: Saspiediet čaumalas, lai tās aizņem mazāk vietas.
  drip_dry: Ļaujiet notecēt, lai maisiņš neizmirkst.
  plastic_tea_bag: Zīdainie tējas maisiņi bieži ir no plastmasas, tāpēc atplēsiet tos un izberiet tikai tēju.
  let_fat_set: Ļaujiet taukiem sacietēt un saslaukiet tos ar papīra dvieli.
  fat_blocks_drains: Nekad nelejiet izlietnē, jo tauki sacietē un aizsprosto caurules.
  bottle_oil: Ļaujiet atdzist un pārlejiet cieši noslēdzamā traukā.
  no_other_oil: Nejauciet ar motoreļļu vai citiem šķidrumiem.
  remove_ties: Noņemiet iesaiņojumu, stieples un lentes.
  remove_pot: Izņemiet augu no poda un nopuriniet zemi.
  no_stones_or_plastic: Izlasiet akmeņus, plastmasu un stieples.
  let_wilt: Ļaujiet dienu vai divas apžūt, lai mazinātos svars un smaka.
  leave_as_mulch: Plāna kārta der arī kā mulča zem krūmiem.
  shake_off_soil: Nopuriniet zemi no saknēm.
  cut_to_length: Sazāģējiet gabalos, ko var panest viens cilvēks.
  strip_tree: Noņemiet visus rotājumus, lampiņas un statīvu.
  never_compost: Nekad nekompostējiet un neizmetiet dabā, jo augs var izplatīties no sīkām daļām.
  not_home_heap: Nelieciet savā komposta kaudzē, jo tā nesakarst tik ļoti, lai iznīcinātu slimību.
  offer_firewood: Piedāvājiet kādam, kam ir krāsns vai kamīns.
  bag_plant: Visas auga daļas ar saknēm un sēklām noslēdziet izturīgā maisā.
  cover_skin: Sargājiet ādu un acis, jo sula var apdedzināt vai saindēt.
  reuse_soil: Tīrus pārpalikumus izlīdziniet dārzā vai piedāvājiet kaimiņam.
  small_loads: Materiāls ir smags, tāpēc maisus vai spaiņus piepildiet tikai līdz pusei.
  never_flush: Nekad nemetiet tualetes podā.
  roll_and_close: Cieši saritiniet un aizlīmējiet ar līplentēm.
  bag_it: Vispirms ielieciet maisiņā un aizsieniet.
  cover_blade: Nosedziet asmeni ar kartonu un līmlenti, lai neviens nesagriežas.
  cut_loops: Pārgrieziet cilpas, lai tajās nesapinas dzīvnieki.
  use_it_up: Izlietojiet vai atdodiet kādam, kam tas noderēs.
  not_down_drain: Nelejiet izlietnē, tualetes podā vai lietus kanalizācijā.
  sort_empty_pack: Kad iepakojums ir tukšs, to var šķirot kā jebkuru citu.
  wash_hands: Pēc tam nomazgājiet rokas.
  ask_vet: Ja tas ir mājdzīvnieks vai lielāks dzīvnieks, jautājiet veterinārārstam, kā rīkoties.
  do_not_touch: Neaiztieciet ar kailām rokām.
  cool_ash: Dažas dienas paturiet metāla spainī, jo ogles ilgi paliek karstas.
  bag_dust: Ielieciet maisā, lai neput.
  put_it_out: Pārliecinieties, ka viss ir pilnīgi nodzisis un atdzisis.
  wrap_gum: Ietiniet papīra gabaliņā.
  melt_down: Vaska atlikumus var izkausēt un izmantot vēlreiz.
  soak_firework: Ļaujiet atdzist un uz nakti iemērciet ūdenī.
  pass_it_on: Ja lieta vēl ir derīga, pārdodiet vai atdodiet to.
  check_for_battery: Pārbaudiet, vai nav baterijas, gaismas vai skaņas. Ja ir, tā ir elektroierīce.
  reuse_brush: Veca birste noder krānu, flīžu un velosipēda ķēdes tīrīšanai.
  choking_risk: Neatdodiet citiem, jo nolietota gumija var noplīst un mazulis var aizrīties.
  ball_up_tape: Saveliet bumbiņā, lai nepielīp citām lietām.
  let_air_out: Vispirms izlaidiet visu gaisu.
  coil_it: Saritiniet un sasieniet, lai nesapinas iekārtās.
  destroy_data: Ja tajā ir kas privāts, vispirms saskrāpējiet vai sagrieziet.
  remove_case: Izņemiet no kastītes vai apvalka un šķirojiet to atsevišķi.
  remove_other_parts: Noņemiet citu materiālu detaļas, ja tas ir viegli izdarāms.
  collect_small_metal: Krājiet sīkumus bundžā, līdz sanāk sauja.
  wipe_off_grease: Noslaukiet ēdienu un taukus.
  wipe_off_oil: Noslaukiet eļļu.
  remove_key_tag: Noņemiet piekariņu, uz kura ir jūsu adrese.
  cut_card: Pārgrieziet mikroshēmu, numuru un magnētisko joslu.
  ask_issuer: Jautājiet izdevējiestādei, vai dokuments ir jāatdod.
  ask_optician: Daudzi optikas veikali pieņem vecas brilles atkārtotai lietošanai.
  hose_down: Iztukšojiet un notīriet netīrumus.
  remove_fuel: Degvielu, eļļu vai gāzes balonu izņemiet un nododiet atsevišķi.
  remove_gas_cartridge: Izņemiet gāzes baloniņu un nododiet to atsevišķi.
  repair_bike: Velodarbnīcas un labdarības organizācijas bieži pieņem vecus braucamos remontam vai detaļām.
  return_if_lent: Ja to aizdevusi ārstniecības iestāde, pajautājiet, vai tas jāatdod.
  cut_straps: Pēc avārijas pārgrieziet siksnas, lai neviens to vairs nelietotu.
  let_harden: Vispirms ļaujiet krāsai vai līmei sacietēt.
  must_be_hard: Pārbaudiet, vai viss ir sacietējis. Kas vēl ir šķidrs, skaitās krāsa.
  clean_and_dry: Pārliecinieties, ka viss ir tīrs un sauss.
  no_need_to_wash: Ja metat atkritumos, mazgāt nevajag.
  bag_textiles: Ielieciet aizsietā maisā, lai pasargātu no mitruma un netīrumiem.
  empty_pockets: Iztukšojiet kabatas.
  tie_pairs: Sasieniet pa pāriem, lai tie neizjūk.
  use_as_rag: No vecas kokvilnas sanāk labas lupatas.
  keep_from_clean: Turiet atsevišķi no tīra tekstila, jo viens mitrs gabals var sabojāt visu kravu.
  wash_if_you_can: Ja to var izmazgāt, pēc tam šķirojiet kā jebkuru tekstilu.
  ask_shelter: Tīras lietas bieži labprāt pieņem dzīvnieku patversmes.
  remove_hooks: Noņemiet āķus, riņķus un atsvarus.
  try_cobbler: Kurpnieks bieži var salabot zoles, siksnas un rāvējslēdzējus.
  tape_terminals: Aizlīmējiet litija un 9 voltu bateriju kontaktus, lai nerastos dzirkstele.
  tape_contacts: Aizlīmējiet kontaktus, lai nerastos dzirkstele.
  store_cool_dry: Līdz nodošanai glabājiet vēsā un sausā vietā.
  away_from_children: Līdz nodošanai glabājiet bērniem un mājdzīvniekiem nepieejamā vietā.
  damaged_battery: Uzpūtušos vai bojātu akumulatoru turiet tālāk no visa degošā un brīdiniet darbiniekus.
  carry_upright: Pārvadājiet stāvus, lai nekas neiztek.
  ask_seller: Pērkot jaunu, lūdziet pārdevējam pieņemt veco.
  remove_batteries: Izņemiet viegli izņemamās baterijas un nododiet tās atsevišķi.
  leave_sealed_battery: Nekad nelauziet ārā iebūvētu akumulatoru, jo tas var aizdegties.
  remove_bulbs: Izņemiet spuldzes un šķirojiet tās atsevišķi.
  remove_refill: Izņemiet maināmo flakonu un šķirojiet to atsevišķi.
  remove_electrics: Izņemiet sūkni, sildītāju un lampas, jo tās ir elektroierīces.
  ask_provider: Ja ierīci izsniedzis pakalpojuma sniedzējs, pajautājiet, vai tā jāatdod.
  wipe_data: Izveidojiet personas datu rezerves kopiju un izdzēsiet tos no ierīces.
  sign_out: Izrakstieties no kontiem un atjaunojiet rūpnīcas iestatījumus.
  remove_cards: Izņemiet SIM un atmiņas kartes.
  works_pass_on: Ja ierīce vēl darbojas, pārdodiet vai atdodiet to.
  try_repair: Varbūt to var salabot darbnīcā vai remonta kafejnīcā.
  empty_appliance: Iztīriet no ierīces ēdienu, ūdeni un putekļus.
  drain_machine: Pirms pārvietošanas izlejiet ūdeni un nostipriniet šļūtenes ar līmlenti.
  remove_cartridges: Izņemiet papīru un tintes vai tonera kasetnes.
  protect_screen: Uzmanieties, lai nesasistu ekrānu.
  defrost_it: Iepriekšējā dienā iztukšojiet un atkausējiet.
  mind_cooling_pipes: Negrieziet un nelokiet caurulītes, jo tajās ir aukstumaģents.
  use_installer: Atvienošanu uzticiet kvalificētam meistaram.
  bundle_cable: Satiniet vadu, lai tas nesapinas.
  never_crush_vape: Nekad nesaspiediet un neizjauciet, jo baterija var aizdegties.
  remove_pod: Izņemiet kapsulu vai iztukšojiet tvertni, ja tā ir noņemama.
  keep_bulb_whole: Nesiet kastītē vai vecajā iepakojumā, lai nesaplīst.
  air_the_room: Ja saplīst, izvēdiniet telpu un savāciet lauskas bez putekļsūcēja.
  check_filament: Pārbaudiet marķējumu, jo dažas LED spuldzes izskatās tieši tāpat.
  bag_cartridge: Ielieciet maisiņā vai jaunās kasetnes kastītē, lai nekas neiztek.
  do_not_open: Neatveriet un neizjauciet.
  replace_alarm: Pirms vecā detektora noņemšanas uzstādiet jauno.
  keep_in_blister: Atstājiet zāles blisterī, pudelītē vai tūbiņā, bet kastīti šķirojiet atsevišķi.
  remove_name_label: Noņemiet uzlīmi ar savu vārdu.
  remove_medicines: Izņemiet zāles un šķirojiet tās atsevišķi.
  remove_needle: Noņemamās adatas vispirms ielieciet adatu konteinerā.
  use_sharps_box: Uzreiz ielieciet adatu konteinerā vai citā necaurduramā traukā.
  ask_pharmacy: Jautājiet aptiekā vai ārstniecības iestādē, kā to iepakot.
  fold_sticky_side: Pārlokiet uz pusēm ar lipīgo pusi uz iekšu.
  check_no_mercury: Apskatiet šķidrumu. Sarkans vai zils ir spirts, bet sudrabains var būt bīstamais dzīvsudrabs.
  cap_back_on: Uzskrūvējiet vāciņu un neskalojiet.
  keep_cap_on: Atstājiet vāciņu, lai nejauši neizsmidzinātu.
  away_from_heat: Sargājiet no karstuma, dzirkstelēm un tiešas saules.
  original_container: Atstājiet cieši noslēgtā oriģinālajā iepakojumā.
  never_mix: Nekad nejauciet kopā ar citām vielām.
  label_it: Ja etiķetes nav, uzrakstiet uz trauka, ko zināt par saturu.
  offer_paint: Derīgi atlikumi bieži noder kaimiņiem vai apkaimes projektiem.
  wear_gloves: Strādājiet ar cimdiem.
  leakproof: Pārvadājiet noslēgtā traukā, no kura nekas nevar iztecēt.
  have_tank_cleaned: Iztukšošanu un tīrīšanu uzticiet specializētam uzņēmumam.
  rags_self_ignite: Glabājiet noslēgtā burkā vai bundžā, jo eļļains audums var aizdegties pats.
  seal_in_jar: Ielieciet hermētiskā traukā ar polsterējumu, lai nesaplīst.
  close_valve: Aizveriet ventili un nekad nemēģiniet iztukšot vai pārdurt.
  return_cylinder: Tirgotāji pieņem atpakaļ sava zīmola uzpildāmos balonus.
  do_not_light: Nekad nemēģiniet aizdedzināt vai izjaukt.
  call_police: Atrastu priekšmetu nekustiniet. Zvaniet policijai un jautājiet, kā rīkoties.
  ask_police: Zvaniet policijai un jautājiet, kā to nodot.
  must_be_fired: Pārliecinieties, ka patrona ir izšauta, jo neizšautas jānodod policijai.
  do_not_disturb: Nelauziet, nezāģējiet, neurbiet un neslaukiet, jo putekļus ir bīstami ieelpot.
  ask_before_moving: Pirms pārvietošanas jautājiet atkritumu apsaimniekotājam, kā to iepakot.
  never_burn: Nekad nededziniet, jo dūmi un pelni ir indīgi.
  keep_from_plain_wood: Turiet atsevišķi no neapstrādātas koksnes.
  take_apart: Izjauciet, ja tā ir vieglāk nest.
  empty_drawers: Iztukšojiet un aizlīmējiet durvis un atvilktnes.
  keep_out_of_rain: Sargājiet no lietus, jo slapjš materiāls ir daudz smagāks un grūtāk pārstrādājams.
  roll_and_tie: Saritiniet un sasieniet ruļļos, ko var panest viens cilvēks.
  pull_nails: Izvelciet vai iedzeniet naglas, kas rēgojas ārā.
  keep_rubble_clean: Nejauciet kopā ar koku, plastmasu un ģipškartonu.
  sort_by_material: Iekraujot turiet katru materiālu atsevišķi.
  check_limits: Pirms vedat lielu daudzumu, noskaidrojiet ierobežojumus un cenas.
  may_hold_asbestos: Ja materiāls ražots pirms 2000. gada, pirms laušanas noskaidrojiet, vai tajā nav azbesta.
  mask_and_bag: Lietojiet cimdus un respiratoru un noslēdziet materiālu izturīgos maisos.
  ask_about_rim: Noskaidrojiet, vai riepa vispirms jānoņem no diska.
  scrap_certificate: Nododiet licencētam apstrādes uzņēmumam un prasiet likvidācijas sertifikātu.
  call_ahead: Iepriekš piezvaniet, jo ne visur to pieņem.
  ask_about_amount: Ja ir vairāk par vienu maisu, jautājiet atkritumu apsaimniekotājam, kā rīkoties.
  seal_infested: Pirms pārvietošanas cieši ietiniet plēvē un brīdiniet darbiniekus par kukaiņiem.
