tip:
  # Packaging
  empty_it: Töm ut allt först.
  scrape_out: Skrapa ur det som är kvar. Det behöver inte bli helt rent.
  drain_it: Häll ut de sista dropparna.
  shake_out: Skaka ur smulor och andra rester.
  squeeze_out: Kläm ut så mycket du kan.
  quick_rinse: Skölj snabbt i kallt vatten om det kladdar eller luktar.
  squash_it: Tryck ihop den så tar den mindre plats.
  do_not_crush: Platta inte till den, för då kanske automaten inte känner igen den.
  keep_label: Låt etiketten sitta kvar så att streckkoden går att läsa.
  push_out_dents: Tryck ut bucklorna så gott det går så att streckkoden går att läsa.
  labels_can_stay: Du behöver inte ta bort etiketten.
  do_not_nest: Stoppa inte förpackningar i varandra, för sorteringsmaskinerna kan inte dra isär dem.
  peel_off_lid: Dra av hela locket om det är av folie eller plastfilm.
  remove_sleeve: Ta av pappomslaget om det finns ett, och sortera det för sig.
  remove_pad: Ta ut den absorberande dynan, som inte går att återvinna.
  remove_pump: Ta av pumpen eller munstycket om det går att skruva loss.
  use_last_drop: Häll i en skvätt vatten och skaka, så kan du använda det sista.
  separate_materials: Skilj olika material åt om det går lätt.
  card_from_plastic: Dra isär kartong och plast och sortera dem var för sig.
  no_food_left: Se till att det inte finns mat eller dryck kvar.
  empty_bag: Kolla att inget ligger kvar i den, inte ens ett kvitto.
  use_bag_again: Är den hel och ren kan du använda den igen först.
  keep_for_parcels: Rent emballage kan du spara till nästa paket.
  break_foam: Bryt stora bitar inuti en påse så att kulorna inte blåser omkring.
  scrunch_foil: Knyckla ihop folien löst så att den inte försvinner i sorteringen.
  mind_tin_edge: Böj in locket i burken så att ingen skär sig på kanten.
  reuse_for_storage: Den är bra att förvara saker i, så använd den gärna igen.
  check_every_pocket: Kolla att alla fack är tomma. Överblivna läkemedel sorteras på annat sätt.
  check_compost_mark: Leta efter ett certifieringsmärke, för ordet ”bio” betyder inte alltid komposterbar.
  not_home_compost: Kompostera inte hemma om det inte står på etiketten att det går.
  drain_capsule: Låt kapseln svalna och rinna av först.
  maker_take_back: Kolla om tillverkaren eller butiken tar tillbaka använda.
  wipe_to_recycle: Går den att torka ren kan den sorteras som andra tomma förpackningar.
  leave_it_whole: Stick inte hål på den och tryck inte ihop den.
  spray_until_silent: Den är tom först när det varken pyser eller skvalpar.
  let_tin_dry: Skrapa ur burken och låt den stå utan lock tills det sista har torkat.
  ask_about_deposit: Fråga först i butiken, för det kan vara pant på den.

  # Paper and card
  keep_dry: Förvara torrt tills det är dags att lämna.
  remove_plastic_wrap: Ta bort plastomslag och varuprover.
  staples_can_stay: Häftklamrar kan sitta kvar.
  hide_details: Riv bort eller stryk över dina personuppgifter.
  shred_first: Strimla eller riv i småbitar så att ingen kan läsa vad det står.
  collect_stamps: En del hjälporganisationer samlar in använda frimärken.
  bag_shreds: Lägg strimlorna i en papperspåse eller ett kuvert så att de inte blåser omkring.
  flatten_it: Platta till den så tar den mindre plats.
  remove_packing: Ta ur frigolit, plast och annat packmaterial.
  peel_tape: Dra av långa tejpremsor. Små bitar kan sitta kvar.
  remove_crusts: Ta ur pizzakanter, såsburkar och mellanlägg.
  tear_off_clean: Riv av de rena delarna och sortera dem som vanlig kartong.
  remove_ribbons: Ta bort snören, rosetter och tejp.
  scrunch_test: Knyckla ihop pappret. Vecklar det ut sig igen innehåller det plast.
  remove_decorations: Ta bort glitter, band och märken.
  remove_covers: Riv av hårda pärmar och plastomslag.
  remove_binding: Dra ur spiraler av metall eller plast.
  pass_on_book: Går den fortfarande att läsa kan du skänka den till second hand eller en bokbytarhylla.
  lid_off_cup: Ta av locket och sortera det för sig.
  fold_small: Vik eller rulla ihop för att spara plats.
  use_sheet_again: Ett ark som inte är bränt kan användas igen.
  no_cleaner_on_it: Sortera bort papper som har sugit upp rengöringsmedel eller andra kemikalier.

  # Glass and ceramics
  do_not_smash: Du behöver inte krossa glaset.
  remove_cork: Dra ur korken eller proppen.
  check_real_cork: Kolla att det är äkta kork, för plastkorkar räknas som plastförpackningar.
  wrap_shards: Slå in eventuella skärvor i tidningspapper så att ingen skär sig.
  box_shards: Plocka upp skärvorna med handskar och bär dem i en stadig låda.
  tape_pane: Tejpa över sprickor och använd handskar när du bär.
  remove_frame: Ta av ramen om den lossnar lätt.

  # Food
  remove_packaging: Ta först bort alla förpackningar.
  remove_stickers: Ta bort klistermärken, gummiband och nät.
  drain_liquid: Häll av så mycket vätska du kan.
  let_cool: Låt svalna först.
  wrap_in_paper: Slå in resterna i lite hushållspapper, så slipper du lukt och flugor.
  freeze_until_collection: När det är varmt kan du ha resterna i frysen fram till hämtningsdagen.
  not_on_compost_heap: Lägg det inte i en öppen kompost, där det lockar till sig råttor.
  compost_at_home: Det bryts också ner bra i en hemkompost.
  use_stale_bread: Torrt bröd utan mögel går fint att rosta eller göra ströbröd av.
  best_before: Mat är ofta bra efter bäst före-dagen, men inte efter sista förbrukningsdag.
  soak_up_liquid: Sug upp det som rinner med hushållspapper så att det inte läcker.
  crush_shells: Krossa skalen så tar de mindre plats.
  drip_dry: Låt rinna av så att påsen inte blir blöt.
  plastic_tea_bag: Silkeslena tepåsar är ofta av plast, så riv upp dem och ta bara tebladen.
  let_fat_set: Låt fettet stelna och torka upp det med hushållspapper.
  fat_blocks_drains: Häll aldrig fett i avloppet, där det stelnar och sätter igen rören.
  bottle_oil: Låt oljan svalna och häll den i en behållare med tätt lock.
  no_other_oil: Blanda den inte med motorolja eller andra vätskor.

  # Garden
  remove_ties: Ta bort omslag, ståltråd och band.
  remove_pot: Ta växten ur krukan och skaka av den lösa jorden.
  no_stones_or_plastic: Plocka bort sten, plast och ståltråd.
  let_wilt: Låt det torka en dag eller två, så blir det lättare och luktar mindre.
  leave_as_mulch: Ett tunt lager passar också bra som marktäckning under buskar.
  shake_off_soil: Skaka av jorden från rötterna.
  cut_to_length: Kapa i längder som en person kan bära.
  strip_tree: Ta bort allt pynt, belysningen och foten.
  never_compost: Kompostera aldrig växten och dumpa den inte i naturen, för den kan spridas från små bitar.
  not_home_heap: Lägg inte växten i din egen kompost, som är för sval för att döda smittan.
  offer_firewood: Erbjud veden till någon med kamin eller öppen spis.
  bag_plant: Lägg alla delar, även rötter och frön, i en kraftig säck och förslut den.
  cover_skin: Skydda hud och ögon, för växtsaften kan ge brännskador eller förgiftning.
  reuse_soil: Sprid ut rena rester i trädgården eller erbjud dem till en granne.
  small_loads: Det är tungt, så fyll säckar och hinkar bara till hälften.

  # Bathroom, pets and sweepings
  never_flush: Spola aldrig ner det i toaletten.
  roll_and_close: Rulla ihop den hårt och stäng med flikarna.
  bag_it: Lägg det först i en påse och knyt ihop.
  cover_blade: Täck det vassa med kartong och tejp så att ingen skär sig.
  cut_loops: Klipp upp öglorna så att djur inte kan fastna i dem.
  use_it_up: Använd upp det som är kvar eller ge det till någon som behöver det.
  not_down_drain: Häll det inte i vasken, toaletten eller en dagvattenbrunn.
  sort_empty_pack: När förpackningen är tom kan den sorteras med andra förpackningar.
  wash_hands: Tvätta händerna efteråt.
  ask_vet: Gäller det ett husdjur eller ett större djur kan en veterinär berätta vad du ska göra.
  do_not_touch: Rör det inte med bara händer.
  cool_ash: Låt det stå i en plåthink i några dagar, för glöd håller sig het länge.
  bag_dust: Lägg det i en påse så att det inte dammar.
  put_it_out: Se till att allt har slocknat och kallnat.
  wrap_gum: Slå in det i en bit papper.
  melt_down: Vaxrester kan smältas och användas igen.
  soak_firework: Låt det svalna och lägg det sedan i vatten över natten.

  # Household things
  pass_it_on: Sälj eller skänk bort det som fortfarande går att använda.
  check_for_battery: Kolla om det finns batteri, ljus eller ljud. Då räknas det som elavfall.
  reuse_brush: En gammal tandborste är bra för att rengöra kranar, kakel och cykelkedjor.
  choking_risk: Ge den inte vidare, för slitet gummi kan lossna och fastna i halsen på ett barn.
  ball_up_tape: Rulla tejpen till en boll så att den inte fastnar i annat.
  let_air_out: Släpp ut all luft först.
  coil_it: Rulla ihop och knyt om så att inget trasslar in sig i maskinerna.
  destroy_data: Finns det något privat på den bör du repa eller klippa sönder den först.
  remove_case: Ta av fodralet eller omslaget och sortera det för sig.
  remove_other_parts: Ta bort delar av andra material om det går lätt.
  collect_small_metal: Samla småbitar i en burk tills du har en handfull.
  wipe_off_grease: Torka av mat och fett.
  wipe_off_oil: Torka av eventuell olja.
  remove_key_tag: Ta bort brickor som visar din adress.
  cut_card: Klipp igenom chippet, numret och magnetremsan.
  ask_issuer: Fråga myndigheten som utfärdade det om du måste lämna tillbaka det.
  ask_optician: Många optiker samlar in gamla glasögon för återbruk.
  hose_down: Töm ut allt och borsta bort smutsen.
  remove_fuel: Ta ur bränsle, olja och gasflaskor och lämna dem för sig.
  remove_gas_cartridge: Ta ur gaspatronen och lämna den för sig.
  repair_bike: Cykelverkstäder och hjälporganisationer tar ofta emot gamla cyklar för att laga dem eller ta delar.
  return_if_lent: Har du lånat hjälpmedlet av vården bör du fråga om de vill ha tillbaka det.
  cut_straps: Har den varit med om en krock bör du klippa av remmarna så att ingen använder den igen.
  let_harden: Låt färg och lim torka helt först.
  must_be_hard: Kolla att det är hårt rakt igenom. Allt som fortfarande är blött räknas som färg.

  # Clothes and fabric
  clean_and_dry: Se till att allt är rent och torrt.
  no_need_to_wash: Ska det slängas i soporna behöver du inte tvätta det.
  bag_textiles: Packa i en knuten påse som skyddar mot fukt och smuts.
  empty_pockets: Töm fickorna.
  tie_pairs: Knyt ihop paren så att de inte kommer ifrån varandra.
  use_as_rag: Gammal bomull blir bra städtrasor.
  keep_from_clean: Håll det borta från rena textilier, för ett enda fuktigt plagg kan förstöra ett helt lass.
  wash_if_you_can: Blir det rent i tvätten kan det sorteras som andra textilier.
  ask_shelter: Djurhem tar ofta gärna emot sådant som är rent.
  remove_hooks: Ta bort krokar, ringar och tyngder.
  try_cobbler: En skomakare kan ofta laga sulor, remmar och blixtlås.

  # Batteries and electrical things
  tape_terminals: Tejpa över polerna på litium- och 9-voltsbatterier så att de inte kan kortslutas.
  tape_contacts: Tejpa över kontakterna så att det inte kan slå gnistor.
  store_cool_dry: Förvara det svalt och torrt tills du lämnar in det.
  away_from_children: Förvara utom räckhåll för barn och husdjur under tiden.
  damaged_battery: Är batteriet svullet eller skadat ska du hålla det borta från allt brännbart och säga till personalen.
  carry_upright: Transportera stående så att inget läcker.
  ask_seller: Köper du nytt kan du be säljaren ta hand om det gamla.
  remove_batteries: Ta ur batterier som lossnar lätt och lämna dem för sig.
  leave_sealed_battery: Bänd aldrig loss ett inbyggt batteri, för det kan börja brinna.
  remove_bulbs: Ta ur ljuskällorna och sortera dem för sig.
  remove_refill: Ta ur refillen och sortera den för sig.
  remove_electrics: Ta ur pump, värmare och belysning, som räknas som elavfall.
  ask_provider: Har du fått den av din operatör bör du fråga om de vill ha tillbaka den.
  wipe_data: Säkerhetskopiera och radera dina personliga data.
  sign_out: Logga ut från dina konton och gör en fabriksåterställning.
  remove_cards: Ta ur simkort och minneskort.
  works_pass_on: Sälj eller skänk bort det som fortfarande fungerar.
  try_repair: Ett reparationskafé eller en verkstad kan kanske laga den.
  empty_appliance: Töm ur mat, vatten och damm.
  drain_machine: Töm ut vattnet och tejpa fast slangarna innan du flyttar den.
  remove_cartridges: Ta ur pappret och bläckpatronerna eller tonerkassetterna.
  protect_screen: Var försiktig så att skärmen inte går sönder.
  defrost_it: Töm och frosta av dagen innan.
  mind_cooling_pipes: Kapa eller buckla inte rören, för de innehåller köldmedium.
  use_installer: Låt en behörig installatör sköta bortkopplingen.
  bundle_cable: Rulla ihop sladden så att den inte trasslar sig.
  never_crush_vape: Krossa den aldrig och ta inte isär den, för batteriet kan börja brinna.
  remove_pod: Ta ur podden eller töm tanken om den är gjord för att tas av.
  keep_bulb_whole: Bär lampan i en låda eller sin gamla förpackning så att den inte går sönder.
  air_the_room: Om glaset går sönder ska du vädra och plocka upp bitarna utan dammsugare.
  check_filament: Kolla märkningen, för en del LED-lampor är gjorda för att se ut så här.
  bag_cartridge: Lägg den i en påse eller i den nyas kartong så att den inte kan läcka.
  do_not_open: Öppna inte och ta inte isär.
  replace_alarm: Sätt upp den nya varnaren innan du tar ner den gamla.

  # Medicines and hazardous things
  keep_in_blister: Låt läkemedlet vara kvar i kartan, flaskan eller tuben och sortera kartongen för sig.
  remove_name_label: Ta bort etiketter med ditt namn.
  remove_medicines: Ta ur alla läkemedel och sortera dem för sig.
  remove_needle: Lägg först lösa nålar i en kanylburk.
  use_sharps_box: Lägg den direkt i en kanylburk eller en annan sticksäker behållare.
  ask_pharmacy: Fråga apoteket eller mottagningen hur de vill att det packas.
  fold_sticky_side: Vik ihop det med de klistriga sidorna mot varandra.
  check_no_mercury: Titta på vätskan. Röd eller blå är sprit, men silverfärgad kan vara kvicksilver, som är farligt.
  cap_back_on: Skruva på korken igen och skölj inte ur förpackningen.
  keep_cap_on: Låt locket sitta kvar så att den inte kan spreja av misstag.
  away_from_heat: Skydda mot värme, gnistor och direkt sol.
  original_container: Låt det vara kvar i originalförpackningen, väl förslutet.
  never_mix: Blanda det aldrig med något annat.
  label_it: Saknas etiketten kan du skriva på behållaren vad du vet om innehållet.
  offer_paint: Grannar och föreningar tar ofta gärna emot användbara rester.
  wear_gloves: Använd handskar när du hanterar det.
  leakproof: Transportera det i en sluten behållare som inte kan läcka.
  have_tank_cleaned: Låt en saneringsfirma tömma och rengöra den.
  rags_self_ignite: Förvara den i en stängd glas- eller plåtburk, för oljigt tyg kan självantända.
  seal_in_jar: Packa i en lufttät behållare och vaddera så att inget kan gå sönder.
  close_valve: Stäng ventilen och försök aldrig tömma eller sticka hål på behållaren.
  return_cylinder: Återförsäljare tar tillbaka påfyllbara flaskor av sitt eget märke.
  do_not_light: Försök aldrig tända på eller ta isär.
  call_police: Flytta inget som du har hittat. Ring polisen och fråga vad du ska göra.
  ask_police: Ring polisen och fråga hur det ska lämnas in.
  must_be_fired: Kolla att den är avfyrad, för skarp ammunition ska lämnas till polisen.
  do_not_disturb: Undvik att bryta, såga, borra och sopa, för dammet är farligt att andas in.
  ask_before_moving: Fråga kommunen eller avfallsbolaget hur det ska packas innan du flyttar det.
  never_burn: Elda aldrig virket, för röken och askan är giftiga.
  keep_from_plain_wood: Håll det åtskilt från obehandlat trä.

  # Bulky and building waste
  take_apart: Montera isär om det gör det lättare att bära.
  empty_drawers: Töm möbeln och tejpa igen dörrar och lådor.
  keep_out_of_rain: Skydda den mot regn, för blöt är den mycket tyngre och svårare att återvinna.
  roll_and_tie: Rulla ihop och knyt om, i bitar som en person kan bära.
  pull_nails: Dra ur eller slå ner spikar som sticker ut.
  keep_rubble_clean: Håll det fritt från trä, plast och gips.
  sort_by_material: Håll isär materialen redan när du lastar.
  check_limits: Kolla mängdgränser och avgifter innan du kommer med ett stort lass.
  may_hold_asbestos: Är det från före år 2000 ska du ta reda på om det innehåller asbest innan du bryter sönder det.
  mask_and_bag: Använd handskar och andningsskydd och packa i kraftiga, förslutna säckar.
  ask_about_rim: Fråga om däcket måste tas av fälgen först.
  scrap_certificate: Anlita en auktoriserad bilskrot och be om ett skrotningsintyg.
  call_ahead: Ring i förväg, för alla anläggningar kan inte ta emot det.
  ask_about_amount: Har du mer än en påse bör du fråga kommunen eller avfallsbolaget vad som gäller.
  seal_infested: Plasta in möbeln innan du flyttar den och berätta för personalen om skadedjuren.
