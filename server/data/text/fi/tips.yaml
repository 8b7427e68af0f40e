tip:
  empty_it: Tyhjennä se ensin kokonaan.
  scrape_out: Kaavi jämät pois. Putipuhdas sen ei tarvitse olla.
  drain_it: Valuta viimeisetkin pisarat pois.
  shake_out: Ravista murut ja muut jämät pois.
  squeeze_out: Purista se mahdollisimman tyhjäksi.
  quick_rinse: Jos se on tahmea tai haisee, huuhtaise se kylmällä vedellä.
  squash_it: Litistä se, niin säästät tilaa.
  do_not_crush: Älä rutista sitä, tai automaatti ei ehkä tunnista sitä.
  keep_label: Jätä etiketti paikalleen, jotta viivakoodin voi lukea.
  push_out_dents: Oikaise lommot parhaasi mukaan, jotta viivakoodin voi lukea.
  labels_can_stay: Etikettiä ei tarvitse liottaa irti.
  do_not_nest: Älä laita pakkauksia sisäkkäin, sillä lajittelukone ei saa niitä erilleen.
  peel_off_lid: Irrota folio- tai kalvokansi kokonaan.
  remove_sleeve: Irrota mahdollinen kartonkivyöte ja lajittele se erikseen.
  remove_pad: Poista imutyyny, sillä sitä ei voi kierrättää.
  remove_pump: Irrota pumppu- tai suihkeosa, jos sen saa kierrettyä auki.
  use_last_drop: Lisää tilkka vettä ja ravista, niin saat loputkin käyttöön.
  separate_materials: Erota materiaalit toisistaan, jos ne irtoavat helposti.
  card_from_plastic: Irrota kartonki ja muovi toisistaan ja lajittele ne erikseen.
  no_food_left: Varmista, ettei siihen jää ruokaa tai juomaa.
  empty_bag: Tarkista, ettei sisälle jää mitään, ei edes kuittia.
  use_bag_again: Jos se on puhdas ja ehjä, käytä se ensin uudelleen.
  keep_for_parcels: Jos se on puhdas, säästä se seuraavaan pakettiin.
  break_foam: Paloittele isot kappaleet pussin sisällä, etteivät murut leviä.
  scrunch_foil: Rutista se löyhäksi palloksi, ettei se huku lajittelussa.
  mind_tin_edge: Paina kansi tölkin sisään, ettei sen reuna viillä ketään.
  reuse_for_storage: Se on hyvä säilytysastia, joten harkitse uudelleenkäyttöä.
  check_every_pocket: Tarkista, että jokainen kupla on tyhjä. Lääkkeet lajitellaan eri tavalla.
  check_compost_mark: Etsi sertifiointimerkki, sillä pelkkä sana ”bio” ei tarkoita kompostoituvaa.
  not_home_compost: Älä kompostoi sitä kotona, ellei merkintä sitä salli.
  drain_capsule: Anna sen ensin jäähtyä ja valua kuivaksi.
  maker_take_back: Tarkista, ottaako valmistaja tai myyjä käytetyt takaisin.
  wipe_to_recycle: Jos saat sen pyyhittyä puhtaaksi, voit lajitella sen kuten muutkin tyhjät pakkaukset.
  leave_it_whole: Älä puhkaise tai litistä sitä.
  spray_until_silent: Se on tyhjä vasta, kun se ei pihise eikä hölsky.
  let_tin_dry: Kaavi se tyhjäksi ja jätä kansi auki, kunnes loputkin ovat kuivuneet.
  ask_about_deposit: Kysy ensin kaupasta, sillä siitä voi saada pantin.

  keep_dry: Pidä se kuivana, kunnes viet sen pois.
  remove_plastic_wrap: Poista muovikääreet ja tuotenäytteet.
  staples_can_stay: Niittejä ei tarvitse poistaa.
  hide_details: Revi irti tai mustaa henkilötietosi.
  shred_first: Silppua tai revi se niin pieneksi, ettei sitä voi lukea.
  collect_stamps: Osa hyväntekeväisyysjärjestöistä kerää käytettyjä postimerkkejä.
  bag_shreds: Laita silppu paperipussiin tai kirjekuoreen, ettei se leviä.
  flatten_it: Litistä se, niin säästät tilaa.
  remove_packing: Poista styroksit, muovit ja muut pehmusteet.
  peel_tape: Irrota pitkät teipit. Pienet palat saavat jäädä.
  remove_crusts: Poista reunapalat, dippikupit ja aluspaperit.
  tear_off_clean: Revi puhtaat osat irti ja lajittele ne tavallisena pahvina.
  remove_ribbons: Poista narut, rusetit ja teipit.
  scrunch_test: Rutista sitä. Jos se suoristuu itsestään, siinä on muovia.
  remove_decorations: Poista glitter, nauhat ja muut koristeet.
  remove_covers: Revi kovat tai muoviset kannet irti.
  remove_binding: Irrota metalli- tai muovikierre.
  pass_on_book: Jos se on lukukunnossa, vie se kirpputorille tai kirjanvaihtohyllyyn.
  lid_off_cup: Irrota kansi ja lajittele se erikseen.
  fold_small: Taita tai rullaa se, niin se vie vähemmän tilaa.
  use_sheet_again: Arkin voi käyttää uudelleen, jos se ei ole kärähtänyt.
  no_cleaner_on_it: Pidä erillään paperi, johon on imeytynyt puhdistusainetta tai muita kemikaaleja.

  do_not_smash: Sitä ei tarvitse rikkoa.
  remove_cork: Poista korkki tai tulppa.
  check_real_cork: Tarkista, että se on aitoa korkkia, sillä muovikorkit ovat muovipakkauksia.
  wrap_shards: Jos se on rikki, kääri sirut sanomalehteen, ettei kukaan saa haavaa.
  box_shards: Kerää sirut hanskat kädessä ja kuljeta ne tukevassa laatikossa.
  tape_pane: Teippaa halkeamat ja kanna se hanskat kädessä.
  remove_frame: Poista kehys, jos se irtoaa helposti.

  remove_packaging: Poista ensin pakkaus.
  remove_stickers: Poista tarrat, kuminauhat ja verkot.
  drain_liquid: Valuta nestettä pois niin paljon kuin voit.
  let_cool: Anna sen ensin jäähtyä.
  wrap_in_paper: Kääri se talouspaperiin, niin hajut ja kärpäset pysyvät poissa.
  freeze_until_collection: Helteellä voit pitää sen pakastimessa tyhjennyspäivään asti.
  not_on_compost_heap: Älä laita sitä avokompostiin, sillä se houkuttelee rottia.
  compost_at_home: Se maatuu hyvin myös kotikompostissa.
  use_stale_bread: Kuivahtaneen leivän voi vielä paahtaa tai jauhaa korppujauhoksi, jos siinä ei ole hometta.
  best_before: Ruoka on usein hyvää vielä parasta ennen -päivän jälkeen, mutta ei viimeisen käyttöpäivän jälkeen.
  soak_up_liquid: Imeytä neste talouspaperiin, ettei se valu.
  crush_shells: Murskaa kuoret, niin ne vievät vähemmän tilaa.
  drip_dry: Anna sen valua kuivaksi, ettei pussi vety.
  plastic_tea_bag: Silkkimäiset teepussit ovat usein muovia, joten avaa ne ja ota erilleen pelkät lehdet.
  let_fat_set: Anna sen jähmettyä ja pyyhi se sitten talouspaperiin.
  fat_blocks_drains: Älä koskaan kaada sitä viemäriin, sillä se jähmettyy ja tukkii putket.
  bottle_oil: Anna sen jäähtyä ja kaada se tiiviisti suljettavaan astiaan.
  no_other_oil: Älä sekoita sitä moottoriöljyyn tai muihin nesteisiin.

  remove_ties: Poista kääreet, rautalangat ja nauhat.
  remove_pot: Ota se ruukusta ja ravista irtomulta pois.
  no_stones_or_plastic: Poimi joukosta kivet, muovit ja rautalangat.
  let_wilt: Anna sen kuivahtaa päivä tai pari, niin se kevenee ja haisee vähemmän.
  leave_as_mulch: Ohut kerros sopii myös katteeksi pensaiden alle.
  shake_off_soil: Ravista multa pois juurista.
  cut_to_length: Katko se pätkiksi, jotka yksi ihminen jaksaa kantaa.
  strip_tree: Poista kaikki koristeet, valot ja jalka.
  never_compost: Älä koskaan kompostoi sitä tai vie sitä luontoon, sillä se voi levitä pienestäkin palasta.
  not_home_heap: Älä laita sitä omaan kompostiin, jonka lämpö ei riitä tuhoamaan tautia.
  offer_firewood: Tarjoa sitä jollekulle, jolla on takka tai puukiuas.
  bag_plant: Sulje kaikki osat juurineen ja siemenineen vahvaan säkkiin.
  cover_skin: Suojaa iho ja silmät, sillä kasvineste voi polttaa tai olla myrkyllistä.
  reuse_soil: Levitä puhdas ylijäämä pihalle tai tarjoa sitä naapurille.
  small_loads: Se on painavaa, joten täytä säkit ja ämpärit vain puolilleen.

  never_flush: Älä koskaan huuhtele sitä vessanpöntöstä.
  roll_and_close: Kääri se tiukalle rullalle ja sulje tarroilla.
  bag_it: Solmi se ensin pussiin.
  cover_blade: Suojaa terä pahvilla ja teipillä, ettei kukaan saa haavaa.
  cut_loops: Leikkaa lenkit auki, etteivät eläimet takerru niihin.
  use_it_up: Käytä se loppuun tai anna jollekulle, joka käyttää.
  not_down_drain: Älä kaada sitä lavuaariin, vessanpönttöön tai sadevesikaivoon.
  sort_empty_pack: Kun pakkaus on tyhjä, sen voi lajitella pakkausjätteenä.
  wash_hands: Pese kädet lopuksi.
  ask_vet: Jos kyseessä on lemmikki tai isompi eläin, kysy ohjeet eläinlääkäriltä.
  do_not_touch: Älä koske siihen paljain käsin.
  cool_ash: Pidä se muutama päivä metalliämpärissä, sillä kekäleet kytevät pitkään.
  bag_dust: Pussita se, ettei pöly leviä.
  put_it_out: Varmista, että se on täysin sammunut ja jäähtynyt.
  wrap_gum: Kääri se paperinpalaan.
  melt_down: Vahan jämät voi sulattaa ja käyttää uudelleen.
  soak_firework: Anna sen jäähtyä ja liota sitä vedessä yön yli.

  pass_it_on: Jos se on vielä käyttökelpoinen, myy tai lahjoita se.
  check_for_battery: Tarkista, onko siinä paristo, valo tai ääni. Jos on, se on sähkölaite.
  reuse_brush: Vanhalla harjalla on kätevä puhdistaa hanat, saumat ja pyörän ketjut.
  choking_risk: Älä anna sitä eteenpäin, sillä kuluneesta kumista irtoava pala voi tukehduttaa vauvan.
  ball_up_tape: Pyöritä se palloksi, ettei se tartu muuhun.
  let_air_out: Päästä ensin kaikki ilma pois.
  coil_it: Kerää se kerälle ja sido, ettei se sotkeudu koneisiin.
  destroy_data: Jos siinä on yksityisiä tietoja, naarmuta tai leikkaa se ensin.
  remove_case: Ota se kotelosta tai kansista ja lajittele ne erikseen.
  remove_other_parts: Irrota muuta materiaalia olevat osat, jos se käy helposti.
  collect_small_metal: Kerää pienet osat purkkiin, kunnes niitä on kourallinen.
  wipe_off_grease: Pyyhi ruoka ja rasva pois.
  wipe_off_oil: Pyyhi öljy pois.
  remove_key_tag: Poista lappu, jossa näkyy osoitteesi.
  cut_card: Leikkaa siru, numero ja magneettijuova poikki.
  ask_issuer: Kysy sen myöntäneeltä viranomaiselta, pitääkö se palauttaa.
  ask_optician: Monet optikot keräävät vanhoja laseja uudelleenkäyttöön.
  hose_down: Tyhjennä se ja harjaa lika pois.
  remove_fuel: Poista polttoaine, öljy tai kaasupullo ja vie ne keräykseen erikseen.
  remove_gas_cartridge: Poista kaasupatruuna ja vie se keräykseen erikseen.
  repair_bike: Pyöräpajat ja järjestöt ottavat usein vanhoja korjattaviksi tai varaosiksi.
  return_if_lent: Jos sait sen lainaan terveydenhuollosta, kysy, pitääkö se palauttaa.
  cut_straps: Jos se on ollut kolarissa, katkaise hihnat, ettei kukaan enää käytä sitä.
  let_harden: Anna siinä olevan maalin tai liiman ensin kovettua.
  must_be_hard: Tarkista, että se on läpikotaisin kovaa. Märkä aines lajitellaan maalina.

  clean_and_dry: Varmista, että se on puhdas ja kuiva.
  no_need_to_wash: Jos se menee roskiin, sitä ei tarvitse pestä.
  bag_textiles: Pakkaa se suljettuun pussiin suojaan kosteudelta ja lialta.
  empty_pockets: Tyhjennä taskut.
  tie_pairs: Sido parit yhteen, etteivät ne joudu erilleen.
  use_as_rag: Vanhasta puuvillasta saa hyviä siivousrättejä.
  keep_from_clean: Pidä se erillään puhtaista tekstiileistä, sillä yksikin kostea voi pilata koko erän.
  wash_if_you_can: Jos se puhdistuu pesussa, sen voi lajitella kuten muutkin tekstiilit.
  ask_shelter: Eläinsuojat ottavat usein mielellään puhtaita vastaan.
  remove_hooks: Poista koukut, renkaat ja painot.
  try_cobbler: Suutari saa usein korjattua pohjat, hihnat ja vetoketjut.

  tape_terminals: Teippaa litiumparistojen ja 9 voltin paristojen navat, etteivät ne kipinöi.
  tape_contacts: Teippaa navat, etteivät ne kipinöi.
  store_cool_dry: Säilytä se viileässä ja kuivassa, kunnes viet sen keräykseen.
  away_from_children: Pidä se poissa lasten ja lemmikkien ulottuvilta, kunnes viet sen pois.
  damaged_battery: Jos se on pullistunut tai vaurioitunut, pidä se erossa kaikesta syttyvästä ja kerro henkilökunnalle.
  carry_upright: Kuljeta se pystyasennossa, ettei mitään vuoda.
  ask_seller: Jos ostat uuden, pyydä myyjää ottamaan vanha vastaan.
  remove_batteries: Poista helposti irtoavat paristot ja akut ja vie ne keräykseen erikseen.
  leave_sealed_battery: Älä koskaan kampea kiinteää akkua irti, sillä se voi syttyä.
  remove_bulbs: Irrota lamput ja lajittele ne erikseen.
  remove_refill: Irrota täyttöpakkaus ja lajittele se erikseen.
  remove_electrics: Poista pumppu, lämmitin ja valot, sillä ne ovat sähkölaitteita.
  ask_provider: Jos sait sen operaattorilta, kysy, pitääkö se palauttaa.
  wipe_data: Varmuuskopioi ja poista siitä omat tietosi.
  sign_out: Kirjaudu ulos tileiltäsi ja palauta tehdasasetukset.
  remove_cards: Poista SIM- ja muistikortit.
  works_pass_on: Jos se vielä toimii, myy tai lahjoita se.
  try_repair: Korjauspaja tai huoltoliike voi saada sen kuntoon.
  empty_appliance: Tyhjennä siitä ruoka, vesi ja pöly.
  drain_machine: Valuta vesi pois ja teippaa letkut kiinni ennen siirtoa.
  remove_cartridges: Poista paperit sekä muste- tai värikasetit.
  protect_screen: Varo rikkomasta näyttöä.
  defrost_it: Tyhjennä ja sulata se edellisenä päivänä.
  mind_cooling_pipes: Älä katkaise tai kolhi putkia, sillä niissä on kylmäainetta.
  use_installer: Anna ammattilaisen irrottaa se.
  bundle_cable: Kääri johto nipulle, ettei se sotkeudu.
  never_crush_vape: Älä koskaan murskaa tai pura sitä, sillä akku voi syttyä.
  remove_pod: Irrota patruuna tai tyhjennä säiliö, jos se on tehty irrotettavaksi.
  keep_bulb_whole: Kuljeta se laatikossa tai omassa pakkauksessaan, ettei se rikkoudu.
  air_the_room: Jos se rikkoutuu, tuuleta huone ja kerää palat ilman imuria.
  check_filament: Tarkista merkinnät, sillä osa LED-lampuista näyttää samalta.
  bag_cartridge: Laita se pussiin tai uuden kasetin pakkaukseen, ettei se vuoda.
  do_not_open: Älä avaa tai pura sitä.
  replace_alarm: Asenna uusi varoitin ennen kuin irrotat vanhan.

  keep_in_blister: Jätä se läpipainolevyyn, pulloon tai tuubiin ja lajittele ulkopakkaus erikseen.
  remove_name_label: Poista tarra, jossa on nimesi.
  remove_medicines: Ota lääkkeet pois ja lajittele ne erikseen.
  remove_needle: Laita irtoneulat ensin neula-astiaan.
  use_sharps_box: Laita se heti neula-astiaan tai muuhun astiaan, jota se ei läpäise.
  ask_pharmacy: Kysy apteekista tai terveysasemalta, miten se pakataan.
  fold_sticky_side: Taita se kahtia liimapinnat vastakkain.
  check_no_mercury: Tarkista neste. Punainen tai sininen on spriitä, mutta hopeanvärinen voi olla vaarallista elohopeaa.
  cap_back_on: Kierrä korkki takaisin kiinni äläkä huuhtele pakkausta.
  keep_cap_on: Pidä korkki paikallaan, ettei se suihkua vahingossa.
  away_from_heat: Suojaa se kuumuudelta, kipinöiltä ja suoralta auringolta.
  original_container: Jätä se omaan pakkaukseensa tiiviisti suljettuna.
  never_mix: Älä koskaan sekoita sitä muihin aineisiin.
  label_it: Jos etiketti puuttuu, kirjoita pakkaukseen, mitä tiedät sisällöstä.
  offer_paint: Naapurit ja yhdistykset ottavat usein mielellään käyttökelpoiset jämät.
  wear_gloves: Käsittele sitä suojakäsineet kädessä.
  leakproof: Kuljeta se suljetussa astiassa, joka ei vuoda.
  have_tank_cleaned: Anna alan yrityksen tyhjentää ja puhdistaa se.
  rags_self_ignite: Säilytä se suljetussa lasi- tai peltipurkissa, sillä öljyinen kangas voi syttyä itsestään.
  seal_in_jar: Pakkaa se ilmatiiviiseen astiaan ja pehmusta, ettei se rikkoudu.
  close_valve: Sulje venttiili äläkä koskaan yritä tyhjentää tai puhkaista sitä.
  return_cylinder: Jälleenmyyjät ottavat takaisin oman merkkinsä täytettävät pullot.
  do_not_light: Älä koskaan yritä sytyttää tai purkaa sitä.
  call_police: Älä siirrä löytämääsi esinettä. Soita poliisille ja kysy ohjeet.
  ask_police: Soita poliisille ja kysy, miten se luovutetaan.
  must_be_fired: Tarkista, että se on ammuttu, sillä kovat patruunat kuuluvat poliisille.
  do_not_disturb: Älä riko, sahaa, poraa tai lakaise sitä, sillä pölyä on vaarallista hengittää.
  ask_before_moving: Kysy jätehuollosta pakkausohjeet ennen kuin siirrät sitä.
  never_burn: Älä koskaan polta sitä, sillä savu ja tuhka ovat myrkyllisiä.
  keep_from_plain_wood: Pidä se erillään käsittelemättömästä puusta.

  take_apart: Pura se osiin, jos se helpottaa kantamista.
  empty_drawers: Tyhjennä se ja teippaa ovet ja laatikot kiinni.
  keep_out_of_rain: Suojaa se sateelta, sillä märkänä se on paljon painavampi ja vaikeampi kierrättää.
  roll_and_tie: Rullaa ja sido se nipuiksi, jotka yksi ihminen jaksaa kantaa.
  pull_nails: Vedä törröttävät naulat irti tai lyö ne nurin.
  keep_rubble_clean: Älä päästä joukkoon puuta, muovia tai kipsilevyä.
  sort_by_material: Pidä materiaalit erillään jo kuormaa tehdessäsi.
  check_limits: Tarkista rajoitukset ja maksut ennen kuin viet suuren määrän.
  may_hold_asbestos: Jos se on ajalta ennen vuotta 2000, selvitä ennen rikkomista, onko siinä asbestia.
  mask_and_bag: Käytä käsineitä ja hengityssuojainta ja sulje se vahvoihin säkkeihin.
  ask_about_rim: Kysy, pitääkö se ensin irrottaa vanteelta.
  scrap_certificate: Vie se viralliseen romuajoneuvojen vastaanottoon ja pyydä romutustodistus.
  call_ahead: Soita etukäteen, sillä kaikki paikat eivät ota sitä vastaan.
  ask_about_amount: Jos sitä on yli pussillinen, kysy ohjeet jätehuollosta.
  seal_infested: Kääri se tiiviisti muoviin ennen siirtoa ja kerro luteista henkilökunnalle.
