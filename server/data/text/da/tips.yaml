tip:
  empty_it: Tøm emballagen helt først.
  scrape_out: Skrab resterne ud. Det behøver ikke at være helt rent.
  drain_it: Hæld de sidste dråber ud.
  shake_out: Ryst krummer og rester ud.
  squeeze_out: Klem så meget ud, som du kan.
  quick_rinse: Skyl hurtigt i koldt vand, hvis det klistrer eller lugter.
  squash_it: Mas emballagen sammen, så den fylder mindre.
  do_not_crush: Mas den ikke, for så kan automaten måske ikke genkende den.
  keep_label: Lad etiketten sidde, så stregkoden kan læses.
  push_out_dents: Ret bulerne ud, så godt du kan, så stregkoden kan læses.
  labels_can_stay: Du behøver ikke at fjerne etiketten.
  do_not_nest: Stabl ikke emballager inden i hinanden, for sorteringsmaskinerne kan ikke skille dem ad.
  peel_off_lid: Træk låg af folie eller film helt af.
  remove_sleeve: Tag et eventuelt papomslag af, og sortér det for sig.
  remove_pad: Tag sugepuden ud, for den kan ikke genanvendes.
  remove_pump: Tag pumpen eller sprayhovedet af, hvis det kan skrues af.
  use_last_drop: Kom lidt vand i, og ryst, så du får brugt det sidste.
  separate_materials: Skil materialerne ad, hvis det er nemt.
  card_from_plastic: Skil pap og plast ad, og sortér dem hver for sig.
  no_food_left: Sørg for, at der ikke er rester af mad eller drikke.
  empty_bag: Tjek, at der ikke ligger noget i, heller ikke en bon.
  use_bag_again: Er posen ren og hel, så brug den igen først.
  keep_for_parcels: Er emballagen ren, så gem den til din næste pakke.
  break_foam: Knæk store stykker inde i en pose, så kuglerne ikke flyver rundt.
  scrunch_foil: Krøl folien løst sammen, så den ikke forsvinder under sorteringen.
  mind_tin_edge: Tryk låget ned i dåsen, så ingen skærer sig på kanten.
  reuse_for_storage: Beholderen er god til opbevaring, så overvej at bruge den igen.
  check_every_pocket: Tjek, at alle lommer er tomme. Medicinrester sorteres på en anden måde.
  check_compost_mark: Se efter et certificeringsmærke, for ordet »bio« betyder ikke i sig selv komposterbar.
  not_home_compost: Kom det kun i hjemmekomposten, hvis mærkningen siger, at du kan.
  drain_capsule: Lad kapslen køle af og dryppe af først.
  maker_take_back: Tjek, om producenten eller butikken tager de brugte retur.
  wipe_to_recycle: Kan du tørre emballagen ren, kan den sorteres som al anden tom emballage.
  leave_it_whole: Lad være med at punktere eller mase beholderen.
  spray_until_silent: Den er først tom, når den hverken hvæser eller skvulper.
  let_tin_dry: Skrab bøtten ren, og lad den stå uden låg, til det sidste lag er tørt.
  ask_about_deposit: Spørg først i butikken, for der kan være pant på.

  keep_dry: Hold det tørt, indtil det skal ud.
  remove_plastic_wrap: Fjern plastomslag og vareprøver.
  staples_can_stay: Hæfteklammer må gerne blive siddende.
  hide_details: Riv dine personlige oplysninger af, eller streg dem ud.
  shred_first: Makulér det, eller riv det i små stykker, så ingen kan læse det.
  collect_stamps: Nogle velgørende foreninger samler brugte frimærker ind.
  bag_shreds: Kom strimlerne i en papirspose eller kuvert, så de ikke flyver rundt.
  flatten_it: Tryk emballagen flad, så den fylder mindre.
  remove_packing: Tag flamingo, folie og andet fyld ud.
  peel_tape: Træk lange stykker tape af. Små stumper må gerne blive siddende.
  remove_crusts: Tag skorper, dressingbægre og papir ud.
  tear_off_clean: Riv de rene dele af, og sortér dem som almindeligt pap.
  remove_ribbons: Fjern bånd, sløjfer og tape.
  scrunch_test: Krøl papiret sammen. Folder det sig ud igen, er der plast i.
  remove_decorations: Fjern glimmer, bånd og anden pynt.
  remove_covers: Riv hårde omslag og plastomslag af.
  remove_binding: Træk spiralryg af metal eller plast ud.
  pass_on_book: Kan bogen stadig læses, så giv den til en genbrugsbutik eller en byttereol.
  lid_off_cup: Tag låget af, og sortér det for sig.
  fold_small: Fold eller rul det sammen, så det fylder mindre.
  use_sheet_again: Et ark, der ikke er brændt, kan bruges igen.
  no_cleaner_on_it: Hold papir med rengøringsmiddel eller andre kemikalier udenfor.

  do_not_smash: Du behøver ikke at knuse glasset.
  remove_cork: Tag proppen ud.
  check_real_cork: Tjek, at det er ægte kork, for plastpropper tæller som plastemballage.
  wrap_shards: Pak eventuelle skår ind i avispapir, så ingen skærer sig.
  box_shards: Saml skårene op med handsker, og bær dem i en solid kasse.
  tape_pane: Sæt tape over revner, og brug handsker, når du bærer glasset.
  remove_frame: Tag rammen af, hvis det er nemt.

  remove_packaging: Fjern al emballage først.
  remove_stickers: Fjern klistermærker, elastikker og net.
  drain_liquid: Hæld så meget væske fra, som du kan.
  let_cool: Lad det køle af først.
  wrap_in_paper: Pak det ind i lidt køkkenrulle for at undgå lugt og fluer.
  freeze_until_collection: I varmt vejr kan du gemme det i fryseren til tømmedagen.
  not_on_compost_heap: Læg det ikke i en åben kompostbunke, hvor det tiltrækker rotter.
  compost_at_home: Det bliver også fint nedbrudt i din egen kompost.
  use_stale_bread: Tørt brød uden mug kan stadig ristes eller blive til rasp.
  best_before: Mad er ofte god efter »bedst før«, men ikke efter »sidste anvendelsesdato«.
  soak_up_liquid: Sug det flydende op med køkkenrulle, så det ikke løber ud.
  crush_shells: Knus skallerne, så de fylder mindre.
  drip_dry: Lad det dryppe af, så posen ikke bliver våd.
  plastic_tea_bag: Silkeagtige teposer er ofte af plast, så riv dem op, og sortér kun tebladene her.
  let_fat_set: Lad fedtet størkne, og tør det op med køkkenrulle.
  fat_blocks_drains: Hæld det aldrig i vasken, hvor det størkner og stopper rørene.
  bottle_oil: Lad olien køle af, og hæld den i en beholder med tæt låg.
  no_other_oil: Bland den ikke med motorolie eller andre væsker.

  remove_ties: Fjern indpakning, ståltråd og bånd.
  remove_pot: Tag planten ud af potten, og ryst den løse jord af.
  no_stones_or_plastic: Fjern sten, plast og ståltråd.
  let_wilt: Lad det tørre en dag eller to, så det vejer og lugter mindre.
  leave_as_mulch: Et tyndt lag er også godt som jorddække under buske.
  shake_off_soil: Ryst jorden af rødderne.
  cut_to_length: Skær det i længder, som én person kan bære.
  strip_tree: Fjern al pynt, lys og juletræsfod.
  never_compost: Smid aldrig planten i komposten eller i naturen, for selv små stumper kan sprede sig.
  not_home_heap: Hold det ude af din egen kompost, som er for kold til at dræbe sygdommen.
  offer_firewood: Tilbyd det til en, der har brændeovn eller pejs.
  bag_plant: Luk alle dele inde i en kraftig sæk, også rødder og frø.
  cover_skin: Beskyt hud og øjne, for saften kan give forbrændinger eller være giftig.
  reuse_soil: Spred rene rester i haven, eller tilbyd dem til en nabo.
  small_loads: Det er tungt, så fyld kun sække og spande halvt.

  never_flush: Skyl det aldrig ud i toilettet.
  roll_and_close: Rul bleen stramt sammen, og luk den med tapen.
  bag_it: Kom det i en pose, og bind knude på først.
  cover_blade: Dæk den skarpe kant med pap og tape, så ingen skærer sig.
  cut_loops: Klip løkkerne over, så dyr ikke kan sidde fast i dem.
  use_it_up: Brug det op, eller giv det til en, der kan bruge det.
  not_down_drain: Hæld det ikke i vasken, toilettet eller kloakken.
  sort_empty_pack: Når beholderen er tom, kan den sorteres som emballage.
  wash_hands: Vask hænder bagefter.
  ask_vet: Spørg en dyrlæge til råds, hvis det er et kæledyr eller et større dyr.
  do_not_touch: Rør ikke ved det med bare hænder.
  cool_ash: Lad asken stå nogle dage i en metalspand, for gløder holder længe på varmen.
  bag_dust: Kom det i en pose, så det ikke støver.
  put_it_out: Sørg for, at det er helt slukket og koldt.
  wrap_gum: Pak det ind i et lille stykke papir.
  melt_down: Rester af voks og stearin kan smeltes om og bruges igen.
  soak_firework: Lad det køle af, og læg det i vand natten over.

  pass_it_on: Kan det stadig bruges, så sælg det, eller giv det væk.
  check_for_battery: Tjek for batteri, lys eller lyd. I så fald tæller det som elektronik.
  reuse_brush: En gammel børste er god til at rense vandhaner, fliser og cykelkæder.
  choking_risk: Giv den ikke videre, for slidt gummi kan gå i stykker og kvæle en baby.
  ball_up_tape: Rul tapen til en kugle, så den ikke klistrer til andre ting.
  let_air_out: Luk al luften ud først.
  coil_it: Rul det op, og bind om det, så det ikke vikler sig ind i maskinerne.
  destroy_data: Er der noget privat på, så rids eller klip det i stykker først.
  remove_case: Tag cover eller omslag fra, og sortér det for sig.
  remove_other_parts: Fjern dele af andre materialer, hvis det er nemt.
  collect_small_metal: Saml smådelene i en dåse, til du har en håndfuld.
  wipe_off_grease: Tør mad og fedt af.
  wipe_off_oil: Tør eventuel olie af.
  remove_key_tag: Fjern nøgleskilte, der viser din adresse.
  cut_card: Klip gennem chippen, nummeret og magnetstriben.
  ask_issuer: Spørg udstederen, om det skal leveres tilbage.
  ask_optician: Mange optikere samler gamle briller ind til genbrug.
  hose_down: Tøm det, og børst snavset af.
  remove_fuel: Fjern brændstof, olie og gasflaske, og aflever dem for sig.
  remove_gas_cartridge: Tag gaspatronen ud, og aflever den for sig.
  repair_bike: Cykelværksteder og foreninger tager ofte imod gamle cykler til reparation eller reservedele.
  return_if_lent: Har du det til låns fra hospitalet eller kommunen, så spørg, om det skal retur.
  cut_straps: Har det været med i en ulykke, så klip remmene over, så ingen bruger det igen.
  let_harden: Lad maling og lim tørre helt først.
  must_be_hard: Tjek, at det er hårdt hele vejen igennem. Alt, der stadig er vådt, tæller som maling.

  clean_and_dry: Sørg for, at det er rent og tørt.
  no_need_to_wash: Skal det smides ud som affald, behøver du ikke vaske det.
  bag_textiles: Kom det i en lukket pose, så fugt og snavs holdes ude.
  empty_pockets: Tøm lommerne.
  tie_pairs: Bind parrene sammen, så de ikke bliver skilt ad.
  use_as_rag: Gammelt bomuldsstof er godt som rengøringsklude.
  keep_from_clean: Hold det væk fra rene tekstiler, for ét fugtigt stykke kan ødelægge et helt læs.
  wash_if_you_can: Kan det vaskes rent, kan det sorteres som andre tekstiler.
  ask_shelter: Dyreinternater er ofte glade for dem, hvis de er rene.
  remove_hooks: Fjern kroge, ringe og lodder.
  try_cobbler: En skomager kan ofte reparere såler, remme og lynlåse.

  tape_terminals: Sæt tape over polerne på litiumbatterier og 9-voltsbatterier, så de ikke slår gnister.
  tape_contacts: Sæt tape over polerne, så de ikke slår gnister.
  store_cool_dry: Opbevar det køligt og tørt, indtil du afleverer det.
  away_from_children: Hold det væk fra børn og kæledyr, indtil det er afleveret.
  damaged_battery: Er batteriet opsvulmet eller beskadiget, så hold det væk fra alt brændbart, og sig det til personalet.
  carry_upright: Transportér det stående, så intet løber ud.
  ask_seller: Køber du nyt, så bed forhandleren om at tage det gamle retur.
  remove_batteries: Tag batterierne ud, hvis det er nemt, og aflever dem for sig.
  leave_sealed_battery: Bræk aldrig et indbygget batteri ud, for det kan bryde i brand.
  remove_bulbs: Tag pærerne ud, og sortér dem for sig.
  remove_refill: Tag refillen ud, og sortér den for sig.
  remove_electrics: Tag pumpe, varmelegeme og lys ud, for de tæller som elektronik.
  ask_provider: Har du fået udstyret af din udbyder, så spørg, om det skal retur.
  wipe_data: Tag en sikkerhedskopi, og slet dine personlige data.
  sign_out: Log ud af dine konti, og gendan fabriksindstillingerne.
  remove_cards: Tag simkort og hukommelseskort ud.
  works_pass_on: Virker det stadig, så sælg det, eller giv det væk.
  try_repair: En reparationscafé eller et værksted kan måske ordne det.
  empty_appliance: Tøm apparatet for mad, vand og støv.
  drain_machine: Tøm vandet af, og tape slangerne fast, før du flytter maskinen.
  remove_cartridges: Tag papir og blæk- eller tonerpatroner ud.
  protect_screen: Pas på, at skærmen ikke går i stykker.
  defrost_it: Tøm og afrim apparatet dagen før.
  mind_cooling_pipes: Klip eller bøj ikke rørene, for der er kølemiddel i dem.
  use_installer: Få en autoriseret installatør til at koble det fra.
  bundle_cable: Rul ledningen op, så den ikke filtrer.
  never_crush_vape: Mas den aldrig, og skil den ikke ad, for batteriet kan bryde i brand.
  remove_pod: Tag podden ud, eller tøm tanken, hvis den er lavet til at blive taget af.
  keep_bulb_whole: Transportér lyskilden i en æske eller den gamle emballage, så den ikke går i stykker.
  air_the_room: Går glasset i stykker, så luft ud, og saml stumperne op uden støvsuger.
  check_filament: Tjek mærkningen, for nogle LED-pærer er lavet til at se sådan ud.
  bag_cartridge: Læg patronen i en pose eller i æsken fra den nye, så den ikke lækker.
  do_not_open: Lad være med at åbne det eller skille det ad.
  replace_alarm: Sæt den nye alarm op, før du tager den gamle ned.

  keep_in_blister: Lad medicinen blive i blisterpakken, flasken eller tuben, og sortér æsken for sig.
  remove_name_label: Fjern etiketter med dit navn.
  remove_medicines: Tag al medicin ud, og sortér den for sig.
  remove_needle: Læg først løse nåle i en kanyleboks.
  use_sharps_box: Læg den straks i en kanyleboks eller en anden beholder, som den ikke kan stikke igennem.
  ask_pharmacy: Spørg apoteket eller lægen, hvordan det skal pakkes.
  fold_sticky_side: Fold det på midten med klæbesiderne mod hinanden.
  check_no_mercury: Se på væsken. Rød eller blå er sprit, men sølvfarvet kan være kviksølv, som er farligt.
  cap_back_on: Skru låget på igen, og skyl ikke beholderen.
  keep_cap_on: Lad hætten sidde på, så dåsen ikke sprøjter ved et uheld.
  away_from_heat: Hold det væk fra varme, gnister og direkte sol.
  original_container: Lad det blive i den originale beholder, og luk den tæt.
  never_mix: Bland det aldrig med noget andet.
  label_it: Mangler etiketten, så skriv på beholderen, hvad du ved om indholdet.
  offer_paint: Naboer og foreninger er ofte glade for brugbare rester.
  wear_gloves: Brug handsker, når du håndterer det.
  leakproof: Transportér det i en tæt, lukket beholder.
  have_tank_cleaned: Få et specialfirma til at tømme og rense tanken.
  rags_self_ignite: Opbevar kluden i et lukket glas eller en dåse, for klude med olie kan selvantænde.
  seal_in_jar: Pak det i en lufttæt beholder med polstring, så det ikke går i stykker.
  close_valve: Luk ventilen, og forsøg aldrig at tømme eller punktere beholderen.
  return_cylinder: Forhandlere tager genopfyldelige flasker af deres eget mærke retur.
  do_not_light: Forsøg aldrig at tænde det eller skille det ad.
  call_police: Flyt ikke noget, du har fundet. Ring til politiet, og spørg, hvad du skal gøre.
  ask_police: Ring til politiet, og spørg, hvordan du afleverer det.
  must_be_fired: Tjek, at patronen er affyret, for skarp ammunition skal til politiet.
  do_not_disturb: Undgå at knække, save, bore eller feje, for støvet er farligt at indånde.
  ask_before_moving: Spørg dit affaldsselskab, hvordan det skal pakkes, før du flytter det.
  never_burn: Brænd det aldrig, for røgen og asken er giftige.
  keep_from_plain_wood: Hold det adskilt fra ubehandlet træ.

  take_apart: Skil det ad, hvis det gør det lettere at bære.
  empty_drawers: Tøm møblet, og tape låger og skuffer fast.
  keep_out_of_rain: Lad det ikke stå i regnen, for vådt er det meget tungere og sværere at genanvende.
  roll_and_tie: Rul det sammen, og bind det i stykker, som én person kan bære.
  pull_nails: Træk udstikkende søm ud, eller slå dem ned.
  keep_rubble_clean: Hold det fri for træ, plast og gips.
  sort_by_material: Hold materialerne adskilt, når du læsser.
  check_limits: Tjek grænser og gebyrer, før du kommer med store mængder.
  may_hold_asbestos: Er det fra før år 2000, så undersøg, om der er asbest i, før du brækker det op.
  mask_and_bag: Brug handsker og støvmaske, og pak det i kraftige, lukkede sække.
  ask_about_rim: Spørg, om dækket skal af fælgen først.
  scrap_certificate: Brug en godkendt autoophugger, og bed om en skrotningsattest.
  call_ahead: Ring i forvejen, for ikke alle pladser tager imod det.
  ask_about_amount: Har du mere end en sækfuld, så spørg dit affaldsselskab til råds.
  seal_infested: Pak det tæt ind i plast, før du flytter det, og fortæl personalet om skadedyrene.
