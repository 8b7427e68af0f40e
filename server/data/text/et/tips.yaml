tip:
  # Packaging
  empty_it: Tee see enne täiesti tühjaks.
  scrape_out: Kraabi jäägid välja. Laitmatult puhas ei pea see olema.
  drain_it: Vala viimased tilgad välja.
  shake_out: Raputa puru ja jäägid välja.
  squeeze_out: Pigista välja nii palju kui saad.
  quick_rinse: Kui see kleepub või lõhnab, loputa kergelt külma veega.
  squash_it: Suru see ruumi säästmiseks kokku.
  do_not_crush: Ära seda lömasta, muidu ei pruugi automaat seda ära tunda.
  keep_label: Jäta silt peale, et vöötkood oleks loetav.
  push_out_dents: Suru mõlgid võimalikult sirgeks, et vöötkood oleks loetav.
  labels_can_stay: Silti pole vaja maha leotada.
  do_not_nest: Ära pane pakendeid üksteise sisse, sest sortimismasinad ei saa neid lahti.
  peel_off_lid: Tõmba foolium- või kilekaas täiesti ära.
  remove_sleeve: Võta pappümbris ära ja sordi see eraldi.
  remove_pad: Võta välja imav padi, mida ei saa ringlusse võtta.
  remove_pump: Keera pump või pihusti võimaluse korral maha.
  use_last_drop: Lisa sorts vett ja loksuta, et viimanegi ära kasutada.
  separate_materials: Eralda eri materjalid, kui need tulevad kergesti lahti.
  card_from_plastic: Tõmba papp ja plast lahku ning sordi kumbki eraldi.
  no_food_left: Vaata, et küljes poleks toitu ega jooki.
  empty_bag: Vaata, et sisse poleks jäänud midagi, isegi mitte tšekki.
  use_bag_again: Kui see on puhas ja terve, kasuta seda enne veel.
  keep_for_parcels: Kui see on puhas, hoia see järgmise paki jaoks alles.
  break_foam: Murra suured tükid katki koti sees, et kuulikesed laiali ei lendaks.
  scrunch_foil: Kägarda see kergelt kokku, et see sortimisel kaotsi ei läheks.
  mind_tin_edge: Suru kaas sissepoole, et selle serv kedagi ei vigastaks.
  reuse_for_storage: Sellest saab hea hoiunõu, nii et võid seda veel kasutada.
  check_every_pocket: Vaata, et kõik pesad oleksid tühjad. Ravimijäägid sorditakse teisiti.
  check_compost_mark: Otsi sertifikaadimärki, sest sõna „bio“ üksi ei tähenda kompostitavust.
  not_home_compost: Ära komposti seda kodus, kui märgistus seda ei luba.
  drain_capsule: Lase sel enne jahtuda ja nõrguda.
  maker_take_back: Uuri, kas tootja või pood võtab kasutatud tooteid tagasi.
  wipe_to_recycle: Kui saad selle puhtaks pühkida, võid selle sortida nagu iga teise tühja pakendi.
  leave_it_whole: Ära seda torka ega lömasta.
  spray_until_silent: See on tühi alles siis, kui miski ei sisise ega loksu.
  let_tin_dry: Kraabi see tühjaks ja hoia kaaneta, kuni viimane kiht on kuivanud.
  ask_about_deposit: Küsi enne poest, sest sellel võib olla pant.

  # Paper and card
  keep_dry: Hoia seda äraviimiseni kuivana.
  remove_plastic_wrap: Eemalda kileümbris ja tootenäidised.
  staples_can_stay: Klambrid võivad sisse jääda.
  hide_details: Rebi oma isikuandmed ära või tee need loetamatuks.
  shred_first: Purusta või rebi see väikesteks tükkideks, et keegi seda lugeda ei saaks.
  collect_stamps: Mõni heategevusühing kogub kasutatud marke.
  bag_shreds: Pane ribad paberkotti või ümbrikusse, et need laiali ei lendaks.
  flatten_it: Voldi see ruumi säästmiseks kokku.
  remove_packing: Võta välja vahtplast, kile ja muu pakkematerjal.
  peel_tape: Tõmba pikad teibiribad maha. Väikesed tükid võivad jääda.
  remove_crusts: Võta välja pitsaääred, kastmetopsid ja aluspaber.
  tear_off_clean: Rebi puhtad osad ära ja sordi need tavalise papina.
  remove_ribbons: Eemalda paelad, lipsud ja teip.
  scrunch_test: Kägarda see kokku. Kui see vetrub tagasi, on selles plasti.
  remove_decorations: Eemalda sädelus, paelad ja märgid.
  remove_covers: Rebi kõvad või plastist kaaned ära.
  remove_binding: Tõmba traat- või plastspiraal välja.
  pass_on_book: Kui seda saab veel lugeda, paku seda taaskasutuspoele või raamatuvahetusse.
  lid_off_cup: Võta kaas ära ja sordi see eraldi.
  fold_small: Voldi või rulli see kokku, et see võtaks vähem ruumi.
  use_sheet_again: Kõrbemata lehte saab veel kasutada.
  no_cleaner_on_it: Jäta välja paber, millesse on imbunud puhastusvahendit või muid kemikaale.

  # Glass and ceramics
  do_not_smash: Seda pole vaja katki teha.
  remove_cork: Tõmba kork välja.
  check_real_cork: Vaata, kas see on ehtne kork, sest plastkorgid loetakse plastpakendiks.
  wrap_shards: Kui see on katki, keera killud ajalehe sisse, et keegi viga ei saaks.
  box_shards: Korja killud kinnastega üles ja vii ära tugevas karbis.
  tape_pane: Teibi praod üle ja kanna seda kinnastega.
  remove_frame: Võta raam ära, kui see tuleb kergesti lahti.

  # Food
  remove_packaging: Võta see enne pakendist välja.
  remove_stickers: Eemalda kleepsud, kummid ja võrgud.
  drain_liquid: Nõruta välja nii palju vedelikku kui saad.
  let_cool: Lase sel enne jahtuda.
  wrap_in_paper: Keera see majapidamispaberisse, et hoida eemal lõhna ja kärbseid.
  freeze_until_collection: Palava ilmaga hoia seda veopäevani sügavkülmas.
  not_on_compost_heap: Ära pane seda lahtisesse kompostihunnikusse, kus see meelitab rotte.
  compost_at_home: See laguneb hästi ka koduses kompostis.
  use_stale_bread: Kuivanud, kuid hallitamata leiba-saia saab veel röstida või riivida.
  best_before: Toit sünnib sageli süüa ka pärast „parim enne“, kuid mitte pärast „kõlblik kuni“ kuupäeva.
  soak_up_liquid: Imenda vedelik majapidamispaberisse, et see ei lekiks.
  crush_shells: Purusta koored, et need võtaksid vähem ruumi.
  drip_dry: Lase sel nõrguda, et kott läbi ei vettiks.
  plastic_tea_bag: Siidjad teekotid on sageli plastist, seega rebi need lahti ja võta ainult teepuru.
  let_fat_set: Lase sel hanguda ja pühi siis majapidamispaberiga kokku.
  fat_blocks_drains: Ära vala seda kunagi kraanikaussi, sest see hangub ja ummistab torud.
  bottle_oil: Lase sel jahtuda ja vala siis tihedalt suletavasse anumasse.
  no_other_oil: Ära sega seda mootoriõli ega muude vedelikega.

  # Garden
  remove_ties: Eemalda ümbris, traat ja paelad.
  remove_pot: Võta see potist välja ja raputa lahtine muld maha.
  no_stones_or_plastic: Korja välja kivid, plast ja traat.
  let_wilt: Lase sel päev-paar kuivada, siis on see kergem ja lõhnab vähem.
  leave_as_mulch: Õhukese kihina sobib see ka põõsaste alla multšiks.
  shake_off_soil: Raputa muld juurte küljest maha.
  cut_to_length: Lõika see juppideks, mida üks inimene jaksab kanda.
  strip_tree: Eemalda kõik ehted, tuled ja jalg.
  never_compost: Ära seda kunagi komposti ega vii loodusesse, sest see levib ka väikestest tükkidest.
  not_home_heap: Ära pane seda kodusesse komposti, mis on haiguse hävitamiseks liiga jahe.
  offer_firewood: Paku seda kellelegi, kel on ahi või kamin.
  bag_plant: Sulge kõik taimeosad koos juurte ja seemnetega tugevasse kotti.
  cover_skin: Kaitse nahka ja silmi, sest mahl võib põletada või mürgitada.
  reuse_soil: Laota puhas ülejääk aeda või paku naabrile.
  small_loads: See on raske, nii et täida kotid või ämbrid ainult poolenisti.

  # Bathroom, pets and sweepings
  never_flush: Ära viska seda kunagi WC-potti.
  roll_and_close: Keera see tihedalt rulli ja kinnita kleepribadega.
  bag_it: Pane see enne kotti ja seo kinni.
  cover_blade: Kata terav serv papi ja teibiga, et keegi viga ei saaks.
  cut_loops: Lõika aasad katki, et loomad neisse kinni ei jääks.
  use_it_up: Kasuta see lõpuni või anna kellelegi, kel seda vaja läheb.
  not_down_drain: Ära vala seda kraanikaussi, WC-potti ega sademeveekaevu.
  sort_empty_pack: Kui pakend on tühi, võib selle sortida pakendina.
  wash_hands: Pese pärast käsi.
  ask_vet: Lemmiklooma või suurema looma puhul küsi nõu loomaarstilt.
  do_not_touch: Ära puuduta seda palja käega.
  cool_ash: Hoia seda paar päeva metallämbris, sest söed püsivad kaua kuumad.
  bag_dust: Pane see kotti, et tolm ei lendaks.
  put_it_out: Veendu, et see on täiesti kustunud ja jahtunud.
  wrap_gum: Keera see paberitüki sisse.
  melt_down: Vahajäägid saab üles sulatada ja uuesti kasutada.
  soak_firework: Lase sel jahtuda ja leota siis öö läbi vees.

  # Household things
  pass_it_on: Kui seda saab veel kasutada, müü see maha või anna ära.
  check_for_battery: Vaata, kas selles on patarei, tuli või heli. Siis on see elektriseade.
  reuse_brush: Vana harjaga on hea puhastada kraane, plaadivahesid ja rattaketti.
  choking_risk: Ära anna seda edasi, sest kulunud kummist võib tükk murduda ja lapsele kurku minna.
  ball_up_tape: Keera see palliks, et see muude asjade külge ei kleepuks.
  let_air_out: Lase enne kogu õhk välja.
  coil_it: Keri see kokku ja seo kinni, et see masinatesse ei takerduks.
  destroy_data: Kui sellel on midagi isiklikku, kriimusta või lõika see enne katki.
  remove_case: Võta see karbist või ümbrisest välja ja sordi ümbris eraldi.
  remove_other_parts: Eemalda muust materjalist osad, kui see on lihtne.
  collect_small_metal: Kogu väikesi tükke purki, kuni neid on peotäis.
  wipe_off_grease: Pühi toit ja rasv maha.
  wipe_off_oil: Pühi õli maha.
  remove_key_tag: Eemalda silt, millel on sinu aadress.
  cut_card: Lõika läbi kiip, number ja magnetriba.
  ask_issuer: Küsi väljaandjalt, kas pead selle tagastama.
  ask_optician: Paljud prillipoed koguvad vanu prille korduskasutuseks.
  hose_down: Tee see tühjaks ja harja mustus maha.
  remove_fuel: Eemalda kütus, õli või gaasiballoon ja anna see eraldi ära.
  remove_gas_cartridge: Võta gaasiballoon välja ja anna see eraldi ära.
  repair_bike: Rattatöökojad ja heategevusühingud võtavad vanu rattaid sageli parandamiseks või varuosadeks.
  return_if_lent: Kui said selle raviasutusest laenuks, küsi, kas see tuleb tagastada.
  cut_straps: Kui see on olnud avariis, lõika rihmad läbi, et keegi seda enam ei kasutaks.
  let_harden: Lase küljes oleval värvil või liimil enne kõvaks kuivada.
  must_be_hard: Vaata, et see oleks läbinisti kõva. Kõik, mis on veel märg, loetakse värviks.

  # Clothes and fabric
  clean_and_dry: Vaata, et see oleks puhas ja kuiv.
  no_need_to_wash: Kui see läheb prügisse, pole seda vaja pesta.
  bag_textiles: Pane see kinnisesse kotti, et niiskus ja mustus ligi ei pääseks.
  empty_pockets: Tee taskud tühjaks.
  tie_pairs: Seo paarid kokku, et need lahku ei läheks.
  use_as_rag: Vanast puuvillasest riidest saab häid koristuslappe.
  keep_from_clean: Hoia see puhtast tekstiilist eemal, sest üks niiske ese võib rikkuda terve koorma.
  wash_if_you_can: Kui see läheb pesus puhtaks, võid selle sortida nagu muugi tekstiili.
  ask_shelter: Loomade varjupaigad võtavad puhtaid sageli hea meelega.
  remove_hooks: Eemalda konksud, rõngad ja raskused.
  try_cobbler: Kingsepp saab tallad, rihmad ja lukud sageli korda.

  # Batteries and electrical things
  tape_terminals: Teibi liitium- ja 9-voldiste patareide klemmid kinni, et ei tekiks sädet.
  tape_contacts: Teibi klemmid kinni, et ei tekiks sädet.
  store_cool_dry: Hoia seda äraandmiseni jahedas ja kuivas kohas.
  away_from_children: Hoia see äraviimiseni lastele ja lemmikloomadele kättesaamatus kohas.
  damaged_battery: Kui see on paisunud või kahjustatud, hoia see eemal kõigest süttivast ja ütle seda vastuvõtjale.
  carry_upright: Vea seda püstiasendis, et midagi ei lekiks.
  ask_seller: Kui ostad uue, palu müüjal vana tagasi võtta.
  remove_batteries: Võta välja kergesti eemaldatavad patareid ja akud ning anna need eraldi ära.
  leave_sealed_battery: Ära kunagi kanguta sisseehitatud akut välja, sest see võib süttida.
  remove_bulbs: Võta pirnid välja ja sordi need eraldi.
  remove_refill: Võta täide välja ja sordi see eraldi.
  remove_electrics: Võta välja pump, soojendi ja valgustid, mis on elektriseadmed.
  ask_provider: Kui said selle teenusepakkujalt, küsi, kas see tuleb tagastada.
  wipe_data: Varunda ja kustuta sellelt isiklikud andmed.
  sign_out: Logi kontodelt välja ja taasta tehaseseaded.
  remove_cards: Võta SIM- ja mälukaardid välja.
  works_pass_on: Kui see veel töötab, müü see maha või anna ära.
  try_repair: Paranduskohvik või töökoda võib selle korda saada.
  empty_appliance: Tühjenda see toidust, veest või tolmust.
  drain_machine: Lase enne vedu vesi välja ja teibi voolikud kinni.
  remove_cartridges: Võta välja paber ning tindi- või toonerikassetid.
  protect_screen: Vaata, et ekraan ei puruneks.
  defrost_it: Tee see päev varem tühjaks ja lase sulada.
  mind_cooling_pipes: Ära lõika ega mõlgi torusid, sest neis on külmaaine.
  use_installer: Lase see lahti ühendada asjatundjal.
  bundle_cable: Keri juhe kokku, et see sassi ei läheks.
  never_crush_vape: Ära seda kunagi mulju ega võta lahti, sest aku võib süttida.
  remove_pod: Võta kapsel välja või tühjenda paak, kui see on eemaldatav.
  keep_bulb_whole: Vii see karbis või vanas pakendis, et see ei puruneks.
  air_the_room: Kui see puruneb, tuuluta tuba ja korja killud kokku ilma tolmuimejata.
  check_filament: Vaata märgistust, sest mõni LED-pirn näeb välja samasugune.
  bag_cartridge: Pane see kotti või uue kasseti karpi, et see ei lekiks.
  do_not_open: Ära seda ava ega võta lahti.
  replace_alarm: Paigalda uus andur enne, kui vana maha võtad.

  # Medicines and hazardous things
  keep_in_blister: Jäta see blistrisse, pudelisse või tuubi ja sordi välimine karp eraldi.
  remove_name_label: Eemalda silt, millel on sinu nimi.
  remove_medicines: Võta ravimid välja ja sordi need eraldi.
  remove_needle: Pane lahtised nõelad enne teravate jäätmete karpi.
  use_sharps_box: Pane see kohe teravate jäätmete karpi või muusse torkekindlasse anumasse.
  ask_pharmacy: Küsi apteegist või raviasutusest, kuidas see pakkida.
  fold_sticky_side: Murra see pooleks, kleepuvad pooled vastamisi.
  check_no_mercury: Vaata vedelikku. Punane või sinine on piiritus, kuid hõbedane võib olla ohtlik elavhõbe.
  cap_back_on: Keera kork tagasi peale ja ära seda loputa.
  keep_cap_on: Hoia kork peal, et see kogemata ei pihustaks.
  away_from_heat: Hoia see eemal kuumusest, sädemetest ja otsesest päikesest.
  original_container: Jäta see tihedalt suletud originaalpakendisse.
  never_mix: Ära sega seda kunagi millegi muuga.
  label_it: Kui silti pole, kirjuta anumale, mida sa sisu kohta tead.
  offer_paint: Naabrid ja kogukonnad võtavad kasutuskõlblikke jääke sageli hea meelega.
  wear_gloves: Käsitse seda kinnastega.
  leakproof: Vea seda suletud lekkekindlas anumas.
  have_tank_cleaned: Lase see tühjendada ja puhastada eriettevõttel.
  rags_self_ignite: Hoia seda suletud purgis, sest õline riie võib ise süttida.
  seal_in_jar: Paki see õhukindlasse anumasse ja pehmenda, et see ei puruneks.
  close_valve: Sulge ventiil ning ära püüa seda kunagi tühjendada ega läbi torgata.
  return_cylinder: Müüjad võtavad oma kaubamärgi täidetavad balloonid tagasi.
  do_not_light: Ära püüa seda kunagi süüdata ega lahti võtta.
  call_police: Ära liiguta leitud eset. Helista politseisse ja küsi, mida teha.
  ask_police: Helista politseisse ja küsi, kuidas see üle anda.
  must_be_fired: Veendu, et see on tühjaks lastud, sest laskmata padrunid tuleb anda politseile.
  do_not_disturb: Ära seda murra, sae, puuri ega pühi, sest tolmu on ohtlik sisse hingata.
  ask_before_moving: Küsi enne liigutamist omavalitsusest, kuidas see pakkida.
  never_burn: Ära seda kunagi põleta, sest suits ja tuhk on mürgised.
  keep_from_plain_wood: Hoia see töötlemata puidust eraldi.

  # Bulky and building waste
  take_apart: Võta see osadeks, kui nii on kergem kanda.
  empty_drawers: Tee see tühjaks ning teibi uksed ja sahtlid kinni.
  keep_out_of_rain: Hoia seda vihma eest, sest märjana on see palju raskem ja halvemini ringlusse võetav.
  roll_and_tie: Rulli ja seo see kokku tükkidena, mida üks inimene jaksab kanda.
  pull_nails: Tõmba väljaulatuvad naelad välja või löö need sisse.
  keep_rubble_clean: Ära sega selle hulka puitu, plasti ega kipsplaati.
  sort_by_material: Hoia laadimisel iga materjal eraldi.
  check_limits: Enne suure koguse viimist uuri piiranguid ja hindu.
  may_hold_asbestos: Kui see on pärit ajast enne 2000. aastat, uuri enne lõhkumist, kas selles on asbesti.
  mask_and_bag: Kanna kindaid ja tolmumaski ning sulge see tugevatesse kottidesse.
  ask_about_rim: Küsi, kas see tuleb enne veljelt maha võtta.
  scrap_certificate: Vii see loaga lammutuskotta ja küsi lammutustõendit.
  call_ahead: Helista ette, sest igal pool seda vastu ei võeta.
  ask_about_amount: Kui seda on üle kotitäie, küsi omavalitsusest, mida teha.
  seal_infested: Paki see enne liigutamist kilesse ja räägi vastuvõtjale putukatest.
