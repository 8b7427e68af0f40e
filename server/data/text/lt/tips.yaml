tip:
  # Packaging
  empty_it: Pirma visiškai ištuštinkite.
  scrape_out: Išgrandykite likučius. Idealios švaros nereikia.
  drain_it: Išpilkite paskutinius lašus.
  shake_out: Iškratykite trupinius ir kitus likučius.
  squeeze_out: Išspauskite, kiek tik galite.
  quick_rinse: Jei limpa ar turi kvapą, praskalaukite šaltu vandeniu.
  squash_it: Suspauskite, kad užimtų mažiau vietos.
  do_not_crush: Nesuspauskite, nes taromatas gali neatpažinti.
  keep_label: Nenuplėškite etiketės, kad būtų galima nuskaityti brūkšninį kodą.
  push_out_dents: Kiek galite, ištiesinkite įlenkimus, kad būtų galima nuskaityti brūkšninį kodą.
  labels_can_stay: Etiketės atmirkyti nereikia.
  do_not_nest: Nekiškite pakuočių vienos į kitą, nes rūšiavimo įrenginiai jų neatskirs.
  peel_off_lid: Visiškai nuplėškite folijos ar plėvelės dangtelį.
  remove_sleeve: Nuimkite kartoninę movą ir išrūšiuokite ją atskirai.
  remove_pad: Išimkite sugeriamąjį įklotą, nes jis neperdirbamas.
  remove_pump: Jei pompelė ar purkštukas atsisuka, nuimkite.
  use_last_drop: Įpilkite šlakelį vandens ir suplakite, kad sunaudotumėte likutį.
  separate_materials: Atskirkite skirtingas medžiagas, jei tai lengva padaryti.
  card_from_plastic: Atskirkite kartoną nuo plastiko ir išrūšiuokite juos atskirai.
  no_food_left: Įsitikinkite, kad neliko maisto ar gėrimo.
  empty_bag: Patikrinkite, ar viduje nieko neliko, net čekio.
  use_bag_again: Jei maišelis švarus ir nesuplyšęs, pirma panaudokite jį dar kartą.
  keep_for_parcels: Švarią pakuotę pasilikite kitai siuntai.
  break_foam: Didelius gabalus laužykite maiše, kad neišsibarstytų granulės.
  scrunch_foil: Laisvai suglamžykite, kad rūšiuojant nepasimestų.
  mind_tin_edge: Įspauskite dangtelį į vidų, kad niekas neįsipjautų.
  reuse_for_storage: Puikiai tinka daiktams laikyti, tad gal dar pravers.
  check_every_pocket: Patikrinkite, ar visi lizdeliai tušti. Vaistų likučiai rūšiuojami kitaip.
  check_compost_mark: Ieškokite sertifikato ženklo, nes vien žodis „bio“ nereiškia, kad galima kompostuoti.
  not_home_compost: Nekompostuokite namuose, nebent etiketėje nurodyta, kad galima.
  drain_capsule: Pirma leiskite atvėsti ir nuvarvėti.
  maker_take_back: Pasidomėkite, ar panaudotų nepriima gamintojas arba parduotuvė.
  wipe_to_recycle: Jei pavyks švariai išvalyti, rūšiuokite kaip bet kurią tuščią pakuotę.
  leave_it_whole: Nepradurkite ir nesuspauskite.
  spray_until_silent: Balionėlis tuščias tik tada, kai nebešnypščia ir nebeteliūskuoja.
  let_tin_dry: Išgrandykite ir palikite be dangčio, kol išdžius paskutinis sluoksnis.
  ask_about_deposit: Pirma pasiteiraukite parduotuvėje, nes gali būti taikomas užstatas.

  # Paper and card
  keep_dry: Kol išnešite, laikykite sausai.
  remove_plastic_wrap: Nuimkite plėvelę ir išimkite mėginėlius.
  staples_can_stay: Sankabėlių išimti nereikia.
  hide_details: Nuplėškite arba užtušuokite savo asmens duomenis.
  shred_first: Susmulkinkite arba smulkiai suplėšykite, kad niekas neperskaitytų.
  collect_stamps: Kai kurios labdaros organizacijos renka panaudotus pašto ženklus.
  bag_shreds: Skiautes suberkite į popierinį maišelį ar voką, kad jų neišnešiotų vėjas.
  flatten_it: Suplokite, kad užimtų mažiau vietos.
  remove_packing: Išimkite putplastį, plėvelę ir kitą užpildą.
  peel_tape: Nuplėškite ilgas lipnios juostos atkarpas. Maži gabalėliai gali likti.
  remove_crusts: Išimkite picos kraštus, padažų indelius ir įklotus.
  tear_off_clean: Švarias dalis nuplėškite ir rūšiuokite kaip įprastą kartoną.
  remove_ribbons: Nuimkite juosteles, kaspinus ir lipnią juostą.
  scrunch_test: Suglamžykite. Jei išsitiesina, sudėtyje yra plastiko.
  remove_decorations: Nuimkite blizgučius, juosteles ir ženkliukus.
  remove_covers: Nuplėškite kietus ar plastikinius viršelius.
  remove_binding: Ištraukite vielinę ar plastikinę spiralę.
  pass_on_book: Jei knygą dar galima skaityti, pasiūlykite ją labdarai ar knygų mainams.
  lid_off_cup: Nuimkite dangtelį ir išrūšiuokite jį atskirai.
  fold_small: Sulankstykite ar susukite, kad užimtų mažiau vietos.
  use_sheet_again: Neapdegusį lapą galima naudoti dar kartą.
  no_cleaner_on_it: Atskirkite popierių, į kurį įsigėrė valiklio ar kitų chemikalų.

  # Glass and ceramics
  do_not_smash: Daužyti nereikia.
  remove_cork: Ištraukite kamštį.
  check_real_cork: Patikrinkite, ar kamštis natūralus, nes plastikiniai laikomi plastiko pakuote.
  wrap_shards: Jei sudužo, šukes suvyniokite į laikraštį, kad niekas neįsipjautų.
  box_shards: Šukes surinkite su pirštinėmis ir neškite tvirtoje dėžėje.
  tape_pane: Įtrūkimus užklijuokite lipnia juosta, o nešdami mūvėkite pirštines.
  remove_frame: Nuimkite rėmą, jei tai lengva padaryti.

  # Food
  remove_packaging: Pirma išimkite iš pakuotės.
  remove_stickers: Nuimkite lipdukus, gumeles ir tinklelius.
  drain_liquid: Nupilkite kuo daugiau skysčio.
  let_cool: Pirma leiskite atvėsti.
  wrap_in_paper: Suvyniokite į popierinį rankšluostį, kad neskleistų kvapo ir neviliotų musių.
  freeze_until_collection: Per karščius iki išvežimo dienos laikykite šaldiklyje.
  not_on_compost_heap: Nemeskite į atvirą komposto krūvą, nes priviliosite žiurkių.
  compost_at_home: Gerai suyra ir namų kompostinėje.
  use_stale_bread: Sužiedėjusi, bet nesupelijusi duona dar tinka skrebučiams ar džiūvėsiams.
  best_before: Po datos „Geriausias iki“ maistas dažnai dar geras, o po „Tinka vartoti iki“ – jau ne.
  soak_up_liquid: Skystį sugerkite popieriniu rankšluosčiu, kad neištekėtų.
  crush_shells: Sutrupinkite lukštus, kad užimtų mažiau vietos.
  drip_dry: Leiskite nuvarvėti, kad nepermirktų maišelis.
  plastic_tea_bag: Šilką primenantys maišeliai dažnai būna plastikiniai, tad juos praplėškite ir išberkite tik arbatžoles.
  let_fat_set: Leiskite sustingti, tada išvalykite popieriniu rankšluosčiu.
  fat_blocks_drains: Niekada nepilkite į kriauklę, nes sustingę riebalai užkemša vamzdžius.
  bottle_oil: Leiskite atvėsti ir supilkite į sandariai uždaromą indą.
  no_other_oil: Nemaišykite su variklio alyva ar kitais skysčiais.

  # Garden
  remove_ties: Nuimkite įpakavimą, vielutes ir juosteles.
  remove_pot: Išimkite iš vazono ir nupurtykite žemes.
  no_stones_or_plastic: Išrinkite akmenis, plastiką ir vielą.
  let_wilt: Dieną ar dvi padžiovinkite, kad mažiau svertų ir neskleistų kvapo.
  leave_as_mulch: Plonu sluoksniu galima mulčiuoti ir krūmus.
  shake_off_soil: Nupurtykite žemes nuo šaknų.
  cut_to_length: Supjaustykite taip, kad paneštų vienas žmogus.
  strip_tree: Nuimkite visus papuošimus, lemputes ir stovą.
  never_compost: Niekada nekompostuokite ir neišmeskite gamtoje, nes augalas plinta net iš liekanų.
  not_home_heap: Nemeskite į savo kompostinę, nes ji įkaista per mažai, kad žūtų ligos sukėlėjai.
  offer_firewood: Pasiūlykite tiems, kas turi krosnį ar židinį.
  bag_plant: Visą augalą su šaknimis ir sėklomis sandariai užriškite tvirtame maiše.
  cover_skin: Saugokite odą ir akis, nes sultys gali nudeginti ar apnuodyti.
  reuse_soil: Švarius likučius paskleiskite sode arba pasiūlykite kaimynui.
  small_loads: Svoris didelis, tad maišus ar kibirus pildykite tik iki pusės.

  # Bathroom, pets and sweepings
  never_flush: Niekada nemeskite į unitazą.
  roll_and_close: Standžiai susukite ir užklijuokite lipdukais.
  bag_it: Pirma įdėkite į maišelį ir jį užriškite.
  cover_blade: Ašmenis uždenkite kartonu ir apklijuokite, kad niekas neįsipjautų.
  cut_loops: Perkirpkite kilpas, kad neįsipainiotų gyvūnai.
  use_it_up: Sunaudokite arba atiduokite tam, kas sunaudos.
  not_down_drain: Nepilkite į kriauklę, unitazą ar lietaus kanalizaciją.
  sort_empty_pack: Ištuštintą tarą galima rūšiuoti kaip pakuotę.
  wash_hands: Po to nusiplaukite rankas.
  ask_vet: Jei tai augintinis ar didesnis gyvūnas, paklauskite veterinaro, ką daryti.
  do_not_touch: Nelieskite plikomis rankomis.
  cool_ash: Kelias dienas palaikykite metaliniame kibire, nes žarijos ilgai išlieka karštos.
  bag_dust: Sudėkite į maišelį, kad nedulkėtų.
  put_it_out: Įsitikinkite, kad visiškai užgeso ir atvėso.
  wrap_gum: Suvyniokite į popieriaus skiautę.
  melt_down: Vaško likučius galima išlydyti ir panaudoti dar kartą.
  soak_firework: Leiskite atvėsti, tada per naktį pamirkykite vandenyje.

  # Household things
  pass_it_on: Jei dar tinka naudoti, parduokite arba padovanokite.
  check_for_battery: Patikrinkite, ar nėra baterijos, lemputės ar garso. Jei yra, tai elektronikos atlieka.
  reuse_brush: Senas šepetėlis pravers čiaupams, plytelėms ar dviračio grandinei valyti.
  choking_risk: Neatiduokite kitiems, nes atplyšusiu gumos gabalėliu kūdikis gali užspringti.
  ball_up_tape: Susukite į kamuoliuką, kad neliptų prie kitų daiktų.
  let_air_out: Pirma išleiskite visą orą.
  coil_it: Suvyniokite ir suriškite, kad neįsipainiotų į įrenginius.
  destroy_data: Jei yra asmeninių įrašų, pirma subraižykite arba sukarpykite.
  remove_case: Išimkite iš dėžutės ar voko ir juos išrūšiuokite atskirai.
  remove_other_parts: Jei nesunku, nuimkite dalis iš kitų medžiagų.
  collect_small_metal: Smulkmenas rinkite į skardinę, kol susikaups sauja.
  wipe_off_grease: Nuvalykite maistą ir riebalus.
  wipe_off_oil: Nuvalykite alyvą.
  remove_key_tag: Nuimkite pakabuką, jei ant jo yra jūsų adresas.
  cut_card: Perkirpkite lustą, numerį ir magnetinę juostelę.
  ask_issuer: Dokumentą išdavusios įstaigos paklauskite, ar nereikia jo grąžinti.
  ask_optician: Daugelis optikos salonų renka senus akinius pakartotinai naudoti.
  hose_down: Ištuštinkite ir nuvalykite purvą.
  remove_fuel: Išleiskite degalus ir alyvą, išimkite dujų balioną ir priduokite juos atskirai.
  remove_gas_cartridge: Išimkite dujų balionėlį ir priduokite jį atskirai.
  repair_bike: Dirbtuvės ir labdaros organizacijos dažnai priima senus dviračius taisyti ar dalims.
  return_if_lent: Jei paskolino gydymo įstaiga, paklauskite, ar nereikia grąžinti.
  cut_straps: Jei daiktas buvo patekęs į avariją, nukirpkite diržus, kad niekas jo nebenaudotų.
  let_harden: Pirma leiskite dažams ar klijams visiškai sukietėti.
  must_be_hard: Patikrinkite, ar sukietėjo iki pat dugno. Kas dar neišdžiūvę, laikoma dažais.

  # Clothes and fabric
  clean_and_dry: Įsitikinkite, kad viskas švaru ir sausa.
  no_need_to_wash: Jei metate į šiukšles, skalbti nereikia.
  bag_textiles: Sudėkite į maišą ir užriškite, kad nesudrėktų ir neišsiteptų.
  empty_pockets: Ištuštinkite kišenes.
  tie_pairs: Suriškite poromis, kad neišsiskirtų.
  use_as_rag: Iš senos medvilnės išeina geros šluostės.
  keep_from_clean: Laikykite atskirai nuo švarios tekstilės, nes vienas drėgnas daiktas gali sugadinti visus.
  wash_if_you_can: Jei pavyks išskalbti, rūšiuokite kaip bet kurią kitą tekstilę.
  ask_shelter: Švarūs dažnai praverčia gyvūnų prieglaudoms.
  remove_hooks: Nuimkite kabliukus, žiedus ir svarelius.
  try_cobbler: Batsiuvys dažnai gali sutaisyti padus, dirželius ir užtrauktukus.

  # Batteries and electrical things
  tape_terminals: Ličio ir 9 voltų baterijų kontaktus užklijuokite, kad nesukibirkščiuotų.
  tape_contacts: Užklijuokite kontaktus, kad nesukibirkščiuotų.
  store_cool_dry: Kol priduosite, laikykite vėsiai ir sausai.
  away_from_children: Kol atsikratysite, saugokite nuo vaikų ir gyvūnų.
  damaged_battery: Išsipūtusią ar pažeistą bateriją laikykite atokiai nuo degių daiktų ir įspėkite darbuotojus.
  carry_upright: Neškite nepaversdami, kad niekas neištekėtų.
  ask_seller: Jei perkate naują, paprašykite pardavėjo paimti seną.
  remove_batteries: Lengvai išimamas baterijas išimkite ir priduokite atskirai.
  leave_sealed_battery: Niekada nelupkite įmontuotos baterijos, nes ji gali užsidegti.
  remove_bulbs: Išsukite lemputes ir išrūšiuokite jas atskirai.
  remove_refill: Išimkite užpildą ir išrūšiuokite jį atskirai.
  remove_electrics: Išimkite pompą, šildytuvą ir lempas, nes tai elektros prietaisai.
  ask_provider: Jei gavote iš paslaugų teikėjo, paklauskite, ar nereikia grąžinti.
  wipe_data: Pasidarykite asmeninių duomenų kopiją ir juos ištrinkite.
  sign_out: Atsijunkite nuo paskyrų ir atkurkite gamyklinius nustatymus.
  remove_cards: Išimkite SIM ir atminties korteles.
  works_pass_on: Jei dar veikia, parduokite arba padovanokite.
  try_repair: Galbūt dar pavyktų sutaisyti taisykloje.
  empty_appliance: Pašalinkite maisto likučius, vandenį ar dulkes.
  drain_machine: Prieš nešdami išleiskite vandenį ir priklijuokite žarnas.
  remove_cartridges: Išimkite popierių ir rašalo ar tonerio kasetes.
  protect_screen: Saugokite, kad nesudužtų ekranas.
  defrost_it: Išvakarėse ištuštinkite ir atitirpinkite.
  mind_cooling_pipes: Nepjaukite ir nelankstykite vamzdelių, nes juose yra šaltnešio.
  use_installer: Atjungti patikėkite kvalifikuotam meistrui.
  bundle_cable: Suvyniokite laidą, kad nesipainiotų.
  never_crush_vape: Niekada netraiškykite ir neardykite, nes baterija gali užsidegti.
  remove_pod: Išimkite kapsulę arba ištuštinkite talpyklą, jei ji nuimama.
  keep_bulb_whole: Neškite dėžutėje ar senoje pakuotėje, kad nesudužtų.
  air_the_room: Jei sudužo, išvėdinkite kambarį ir surinkite šukes be dulkių siurblio.
  check_filament: Patikrinkite užrašą, nes kai kurios LED lemputės atrodo taip pat.
  bag_cartridge: Įdėkite į maišelį ar naujos kasetės dėžutę, kad neištekėtų.
  do_not_open: Neatidarykite ir neardykite.
  replace_alarm: Prieš nuimdami seną detektorių, įrenkite naują.

  # Medicines and hazardous things
  keep_in_blister: Palikite plokštelėje, buteliuke ar tūbelėje, o išorinę dėžutę išrūšiuokite atskirai.
  remove_name_label: Nuplėškite etiketę su savo vardu ir pavarde.
  remove_medicines: Išimkite vaistus ir išrūšiuokite juos atskirai.
  remove_needle: Palaidas adatas pirma sudėkite į aštrių atliekų dėžutę.
  use_sharps_box: Iškart dėkite į aštrių atliekų dėžutę ar kitą nepraduriamą indą.
  ask_pharmacy: Vaistinėje ar gydymo įstaigoje paklauskite, kaip supakuoti.
  fold_sticky_side: Perlenkite pusiau lipnia puse į vidų.
  check_no_mercury: Pažiūrėkite į skystį. Raudonas ar mėlynas yra spiritas, o sidabrinis gali būti pavojingas gyvsidabris.
  cap_back_on: Užsukite kamštelį ir neskalaukite.
  keep_cap_on: Palikite dangtelį, kad netyčia nepradėtų purkšti.
  away_from_heat: Saugokite nuo karščio, kibirkščių ir tiesioginės saulės.
  original_container: Palikite sandariai uždarytoje originalioje taroje.
  never_mix: Niekada su niekuo nemaišykite.
  label_it: Jei etiketės nėra, ant taros užrašykite, ką žinote apie turinį.
  offer_paint: Tinkami naudoti likučiai dažnai praverčia kaimynams ar bendruomenei.
  wear_gloves: Tvarkydami mūvėkite pirštines.
  leakproof: Neškite uždarytame sandariame inde.
  have_tank_cleaned: Ištuštinti ir išvalyti patikėkite specializuotai įmonei.
  rags_self_ignite: Laikykite uždarytame stiklainyje ar skardinėje, nes aliejuotas audinys gali savaime užsidegti.
  seal_in_jar: Įdėkite į sandarų indą ir apkamšykite, kad nesudužtų.
  close_valve: Užsukite vožtuvą ir niekada nebandykite ištuštinti ar pradurti.
  return_cylinder: Prekybininkai priima savo ženklo daugkartinius balionus.
  do_not_light: Niekada nebandykite uždegti ar ardyti.
  call_police: Radinio nejudinkite. Paskambinkite policijai ir paklauskite, ką daryti.
  ask_police: Paskambinkite policijai ir paklauskite, kaip priduoti.
  must_be_fired: Įsitikinkite, kad šovinys iššautas, nes neiššautus reikia atiduoti policijai.
  do_not_disturb: Nelaužykite, nepjaukite, negręžkite ir nešluokite, nes dulkių įkvėpti pavojinga.
  ask_before_moving: Prieš judindami paklauskite atliekų tvarkytojo, kaip supakuoti.
  never_burn: Niekada nedeginkite, nes dūmai ir pelenai nuodingi.
  keep_from_plain_wood: Laikykite atskirai nuo neapdorotos medienos.

  # Bulky and building waste
  take_apart: Išardykite, jei taip bus lengviau nešti.
  empty_drawers: Ištuštinkite, o dureles ir stalčius užklijuokite.
  keep_out_of_rain: Saugokite nuo lietaus, nes sušlapusį daiktą daug sunkiau ir nešti, ir perdirbti.
  roll_and_tie: Susukite ir suriškite tokiais ritiniais, kad paneštų vienas žmogus.
  pull_nails: Kyšančias vinis ištraukite arba užlenkite.
  keep_rubble_clean: Nemaišykite su mediena, plastiku ir gipso kartonu.
  sort_by_material: Kraudami kiekvieną medžiagą dėkite atskirai.
  check_limits: Prieš veždami didelį kiekį, pasitikrinkite ribojimus ir įkainius.
  may_hold_asbestos: Jei pagaminta iki 2000 m., prieš laužydami išsiaiškinkite, ar nėra asbesto.
  mask_and_bag: Užsimaukite pirštines, užsidėkite respiratorių ir sandariai sudėkite į tvirtus maišus.
  ask_about_rim: Paklauskite, ar pirma reikia nuimti nuo ratlankio.
  scrap_certificate: Kreipkitės į leidimą turintį ardytoją ir paprašykite sunaikinimo pažymėjimo.
  call_ahead: Pirma paskambinkite, nes priima ne visos aikštelės.
  ask_about_amount: Jei turite daugiau nei maišą, paklauskite atliekų tvarkytojo, ką daryti.
  seal_infested: Prieš nešdami sandariai apvyniokite plėvele ir įspėkite darbuotojus apie blakes.
