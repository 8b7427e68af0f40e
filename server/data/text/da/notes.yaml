condition:
  caddy_liner: Certificeret komposterbar og fyldt med madaffald?
  certified_compostable: Mærket som certificeret komposterbar?
  clean_and_dry: Rent og tørt?
  clear_glass: Klart glas?
  coloured_glass: Farvet glas?
  cooked: Tilberedt, ikke råt?
  deposit_mark: Har den pantmærke?
  emptied: Tømt?
  foil_or_glitter: Folie, glimmer eller plastbelægning?
  food_stuck: Sidder der mad fast?
  fully_empty: Helt tom?
  greasy: Fedtet eller med madrester?
  large_amount: En stor mængde?
  medicine_left: Stadig medicin i?
  nappy_bin: Har du en beholder til bleer?
  no_deposit_mark: Intet pantmærke?
  no_food_collection: Bliver madaffald ikke hentet hos dig?
  no_such_bin: Har du ikke sådan en beholder?
  not_empty: Er der stadig noget i?
  not_packaging: Købt som vare, ikke som emballage?
  packaging: Var det emballage?
  private_house: Bor du i hus med egne beholdere?
  refillable: En genpåfyldelig flaske med pant?
  refused_by_shop: Afvist i butikken?
  small_amount: Kun en lille mængde?
  small_item: Kun en lille ting?
  still_usable: Kan det stadig bruges?
  too_big: For stort til beholderen?
  worn_out: Slidt op?
  at_meat_allowed: Tillader din kommune kød i bioaffaldet?
  ch_grid_print: Med påtrykt gittermønster og fyldt med madaffald?
  ch_pet_logo: Har den PET-genbrugslogoet?
  ch_plastics_bag: Har du en betalt plastsæk, som det må komme i, fx RecyBag?
  ch_refused: Ikke tilladt i din kommunes bioaffald?
  de_feathers: Ren og fyldt med fjer eller dun?
  de_no_sharps_container: Ingen stiksikker beholder at lukke den inde i?
  de_plants_only: Er din Biotonne kun til planteaffald?
  de_takes_non_packaging: Tillader skiltet på din beholder andet end emballage?
  ee_no_glass_container: Ingen glascontainer på indsamlingsstedet?
  ee_packaging_bag: Har du bestilt en emballagesæk til dit hus?
  gb_caddy_liner: Brugt som pose i madaffaldsspanden?
  gb_dark_plastic: Sort eller brun plast?
  gb_given_caddy: Har kommunen givet dig en spand til madaffald?
  gb_no_glass_collection: Bliver glas ikke hentet hos dig?
  gb_no_paper_container: Ingen særskilt beholder, kasse eller sæk til papir?
  gb_not_stretchy: Går det i stykker i stedet for at strække sig?
  ie_not_certified: Ikke mærket som certificeret komposterbar?
  lt_nemezis: Bliver dit affald hentet af Nemėžio komunalininkas?
  lt_plants_only: Uden kød, fisk, æg og mejeriprodukter?
  lv_not_glossy: Almindeligt papir, ikke glittet?
  lv_on_label: Nævnt på skiltet på din emballagebeholder?
  se_broken_and_wrapped: Knust og godt pakket ind?
  se_dyed: Farvet eller med tryk?

note:
  ask_first: Smid det ikke i en beholder, og aflever det ikke uden aftale. Spørg dit affaldsselskab, hvordan det skal afleveres.
  battery_box: Se efter indsamlingsboksen i butikker, der sælger batterier. Genbrugspladsen tager også imod dem.
  bulky_pickup: Kør det på genbrugspladsen, eller spørg, om det kan hentes. Det kan koste et gebyr.
  clothes_bank: Brug en tøjcontainer eller en genbrugsbutik. Alt skal være tørt og i en lukket pose.
  electrical_take_back: Genbrugspladsen tager gratis imod elektronik, og det gør mange forhandlere også.
  garden_subscription: Denne beholder er som regel et tilvalg, som du bestiller og betaler for.
  glass_by_colour: Glascontainerne er delt op efter farve. Følg skiltene ved indkastene.
  green_waste_site: Kompostér det derhjemme, eller aflever det på en plads til haveaffald.
  hazardous_hand_in: Giv det til personalet på genbrugspladsen eller ved en indsamling. Stil det aldrig uden for porten.
  lid_colour: Den viste farve er lågets.
  pharmacy: Aflever det ved skranken på et apotek.
  public_container: Aflever det i en offentlig container i nærheden eller på genbrugspladsen.
  recycling_centre: En bemandet plads med en container til hvert materiale. Tjek åbningstider og gebyrer, før du tager af sted.
  return_machine: Brug flaskeautomaten eller kassen i en butik, der sælger drikkevarer, så får du panten tilbage.
  seen_in_part: Vi har kun bekræftet denne beholder for en del af området. Din kan have et andet navn eller en anden farve.
  seller_take_back: Bed en butik, der sælger den slags, om at tage det retur.
  sharps_bin: Få en kanyleboks hos lægen eller på apoteket, og spørg dem eller kommunen, hvor den skal afleveres. Smid den aldrig i husholdningsaffaldet.
  sign_colour: Den viste farve er piktogrammets. Selve beholderen kan have en hvilken som helst farve.
  some_homes: Ikke alle husstande har denne ordning.
  street_point: Har du ikke sådan en beholder eller sæk derhjemme, så brug et offentligt indsamlingssted.
  at_medicines: Aflever medicinen uden papæsken. Mange apoteker tager den også retur, men har ikke pligt til det.
  at_oil_bucket: Saml det i spanden, som genbrugspladsen udleverer, og byt den fulde spand til en ren samme sted.
  ch_bag_seen_in_part: Brug kommunens officielle sæk eller gebyrmærke. Vi har kun bekræftet dette navn for en del af kantonen.
  ch_bundles: Bind det i bundter med snor til afhentningsdagen. I nogle kommuner afleverer du det på et indsamlingssted.
  ch_collected_or_brought: Nogle kommuner henter det ved boligen. I andre afleverer du det på et indsamlingssted.
  ch_official_bag: Brug kommunens officielle sæk eller gebyrmærke. Nogle kommuner opkræver i stedet efter vægt.
  ch_pet: Butikker, der sælger drikkevarer, tager dem retur. Beholderen er kun til PET-drikkeflasker, og du får ingen penge tilbage.
  ch_plastic_bottles: De fleste store supermarkeder indsamler tomme plastflasker. Kom dem ikke i indkastet til PET.
  ch_refillables: Der er kun pant på genpåfyldelige flasker og deres kasser. Aflever dem i en butik, der sælger dem.
  de_bring: Emballage bliver ikke hentet ved boligen her. Aflever den selv, og følg skiltene på containerne.
  de_bring_in_2024: I 2024 blev emballage ikke hentet ved boligen her. Har du nu en gul beholder eller sæk, så brug den.
  de_food_brought: Saml madaffald i en papirspose, aldrig en plastpose, og aflever det på et indsamlingssted.
  de_medicines: Apoteker kan tage medicin retur, men har ikke pligt til det. Mange distrikter tillader den også i Restmüll.
  de_munich: Ny fra 1. januar 2027 og kun til emballage. Glas og tøj skal stadig til en Wertstoffinsel.
  de_sack_or_bin: Har du en Gelbe Tonne i stedet, er den til de samme ting.
  de_yellow_or_brought: De fleste har en gul beholder eller sæk. I nogle distrikter, især i Bayern, afleverer du emballage på et indsamlingssted.
  de_yellow_or_orange: Beholderen kan være gul eller orange. Begge er til de samme ting.
  dk_batteries: Saml dem i en klar pose for sig. Mange får dem hentet ved boligen, og genbrugspladsen tager også imod dem.
  dk_food_and_residual: Madaffald og Restaffald deler som regel en beholder med hver sit rum. Farven er piktogrammets, ikke beholderens.
  dk_glass_and_metal: Glas og Metal deler som regel en beholder her. Farven er piktogrammets, ikke beholderens.
  dk_hazard_box: Små ting skal i din miljøkasse, mens store ting og gasflasker skal på genbrugspladsen. Farven er piktogrammets.
  dk_paper_and_cardboard: Papir og Pap deler som regel en beholder her. Farven er piktogrammets, ikke beholderens.
  dk_shared_bin: Det deler som regel beholder med andet affald her, så find rummet med piktogrammet. Farven er piktogrammets, ikke beholderens.
  dk_small_electrical: Mange får det hentet ved boligen, ofte i miljøkassen, og genbrugspladsen tager også imod det. Farven er piktogrammets.
  dk_textile_bag: Det hentes ved boligen og skal være tørt og i en lukket pose. Farven er piktogrammets, ikke posens.
  dk_with_plastic: Kartoner skal som regel i samme rum som Plast.
  ee_packaging: Brug en gul offentlig container eller boligens emballagebeholder uanset dens farve. Der kan stå Segapakend på skiltet.
  ee_paper: De fleste etageejendomme har denne beholder, men den er ikke altid blå. Har du ingen, så aflever kasser i en offentlig container og andet papir på genbrugspladsen.
  fi_old_colour: Det er den sædvanlige farve på ældre beholdere. Nye beholdere og skilte har andre farver, så gå efter navnet.
  fi_old_name: Finland er ved at ændre navnet til Sekajäte, så begge navne kan stå på din beholder.
  fi_worn_textiles: Aflever dem rene, tørre og i en lukket pose på et indsamlingssted for tekstiler. De må også komme i restaffaldet.
  gb_beside_bin: Mange her kan også stille det ud i en pose for sig, men aldrig i en beholder. Tjek først, hvad din kommune tager med.
  gb_changing: Ordningerne her er ved at blive ændret. Spørg din kommune, før du stiller det ud.
  gb_container_unknown: Her har man som regel flere beholdere, kasser eller sække til genanvendelse. Vi har ikke bekræftet, hvilken det skal i, så spørg din kommune.
  gb_flats_differ: Lejligheder og boliger på landet kan have en anden beholder eller slet ingen.
  gb_food_unknown: Vi har ikke bekræftet, at madaffald bliver indsamlet her. Spørg din kommune.
  gb_glass_unknown: Vi har ikke bekræftet, om glas må komme i din genbrugsbeholder. Spørg din kommune, for nogle bruger en særskilt kasse eller glascontainere.
  gb_paper_unknown: Vi har ikke bekræftet, om papir skal i din almindelige genbrugsbeholder eller har sin egen. Spørg din kommune.
  gb_soft_plastic: Mange store supermarkeder indsamler plastposer og blød plast.
  ie_brown_bin: Den kaldes den brune beholder. Har du ingen, så spørg din renovatør, som på hovedøen skal tilbyde en.
  ie_recycling: Læg tingene i rene, tørre og løse, ikke i en pose. Beholderens farve afhænger af din renovatør.
  lt_colour_code: Det er den sædvanlige farve. Nogle containere er sorte eller nedgravede, så gå efter navnet på skiltet.
  lt_orange_bag: Bind den orange pose godt til, og læg den i containeren til restaffald. Sorteringsanlægget finder den på farven.
  lt_sealed_textiles: Brug en offentlig tekstilcontainer. Alt snavset eller vådt skal være i en tæt, lukket pose.
  lv_bio: Ikke alle har denne beholder. Kom ikke plastposer, væsker eller afklip fra thuja i den.
  lv_home_or_point: Brug containeren ved din ejendom eller et offentligt sorteringssted. Alt skal være tomt og rent.
  lv_pharmacy: Mange apoteker tager medicin retur, men ikke alle. Du kan også aflevere den som farligt affald.
  se_coloured_bag: Ved huse skal alle de farvede poser i samme beholder, hver med dobbeltknude. Lejligheder kan have særskilte beholdere.
  se_compartment: Ved huse bruger du rummet med dette navn. Lejligheder har som regel en særskilt beholder til det.
  se_hang_on_box: Aflever det i en indsamlingsboks i en butik eller på genbrugspladsen. Nogle huse har en boks til småting, som hænger på beholderen.
  se_new_bins: Husene her er ved at få beholdere med et rum til dette. Din er måske ikke kommet endnu.
  se_textile_waste: Genbrugspladsen tager imod rene, tørre tekstiler, også hullede. Mugne eller helt ødelagte ting må komme i Restavfall.
  se_three_bins: Ved huse med tre beholdere er Kärl 1 til mad- og restaffald, Kärl 2 til papir- og plastemballage og Kärl 3 til glas- og metalemballage.
