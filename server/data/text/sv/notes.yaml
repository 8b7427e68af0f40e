condition:
  caddy_liner: Certifierat komposterbar och fylld med matavfall?
  certified_compostable: Märkt som certifierat komposterbar?
  clean_and_dry: Rent och torrt?
  clear_glass: Ofärgat glas?
  coloured_glass: Färgat glas?
  cooked: Tillagat, inte rått?
  deposit_mark: Har den pantmärke?
  emptied: Tömd?
  foil_or_glitter: Folie, glitter eller plastbeläggning?
  food_stuck: Sitter det mat kvar?
  fully_empty: Helt tom?
  greasy: Flottig eller med matrester?
  large_amount: En stor mängd?
  medicine_left: Finns det läkemedel kvar?
  nappy_bin: Har du ett kärl för blöjor hemma?
  no_deposit_mark: Inget pantmärke?
  no_food_collection: Samlas matavfall inte in där du bor?
  no_such_bin: Inget sådant kärl där du bor?
  not_empty: Finns det något kvar i?
  not_packaging: Köpt som en vara, inte som förpackning?
  packaging: Har det varit en förpackning?
  private_house: Bor du i småhus med egna kärl?
  refillable: En återfyllbar flaska med pant?
  refused_by_shop: Tar butiken inte emot den?
  small_amount: Bara en liten mängd?
  small_item: Bara ett litet föremål?
  still_usable: Går det fortfarande att använda?
  too_big: För stort för kärlet?
  worn_out: Utslitet?
  at_meat_allowed: Tillåter din kommun kött i bioavfallet?
  ch_grid_print: Tryckt med rutmönster och fylld med matavfall?
  ch_pet_logo: Har den symbolen för PET-återvinning?
  ch_plastics_bag: Har du en avgiftsbelagd plastsäck som tar emot det, som RecyBag?
  ch_refused: Inte tillåtet i din kommuns bioavfall?
  de_feathers: Rent och fyllt med fjäder eller dun?
  de_no_sharps_container: Ingen sticksäker behållare att lägga det i?
  de_plants_only: Tar din Biotonne bara emot växtavfall?
  de_takes_non_packaging: Tillåter skylten på ditt kärl annat än förpackningar?
  ee_no_glass_container: Ingen glasbehållare på insamlingsplatsen?
  ee_packaging_bag: Har du beställt en förpackningssäck till ditt hus?
  gb_caddy_liner: Använd som påse i matavfallshinken?
  gb_dark_plastic: Svart eller brun plast?
  gb_given_caddy: Har du fått en matavfallshink av kommunen?
  gb_no_glass_collection: Hämtas inte glas där du bor?
  gb_no_paper_container: Varken kärl, låda eller säck för papper?
  gb_not_stretchy: Går den sönder i stället för att töjas?
  ie_not_certified: Inte märkt som certifierat komposterbar?
  lt_nemezis: Hämtas ditt avfall av Nemėžio komunalininkas?
  lt_plants_only: Fritt från kött, fisk, ägg och mejeriprodukter?
  lv_not_glossy: Vanligt papper, inte glättat?
  lv_on_label: Står det på skylten på din förpackningsbehållare?
  se_broken_and_wrapped: Trasigt och väl inslaget?
  se_dyed: Färgat eller med tryck?

note:
  ask_first: Lägg det inte i något kärl och åk inte iväg med det utan att höra av dig först. Fråga din kommun eller ditt avfallsbolag hur det ska lämnas.
  battery_box: Leta efter batteriholken eller insamlingslådan i butiker som säljer batterier. Återvinningscentraler tar också emot dem.
  bulky_pickup: Lämna det på återvinningscentralen eller fråga om hämtning hemma. Det kan kosta en avgift.
  clothes_bank: Lämna det i en insamlingsbehållare eller en secondhandbutik. Allt ska vara torrt och ligga i en knuten påse.
  electrical_take_back: Återvinningscentraler tar emot elavfall gratis, och det gör också många butiker som säljer elprodukter.
  garden_subscription: Det här kärlet är oftast ett tillval som du beställer och betalar för.
  glass_by_colour: I behållarna sorteras glaset efter färg. Följ skyltarna vid inkasten.
  green_waste_site: Kompostera det hemma eller lämna det på en mottagningsplats för trädgårdsavfall.
  hazardous_hand_in: Lämna det till personalen på en återvinningscentral eller vid en insamling. Ställ det aldrig utanför grinden.
  lid_colour: Färgen som visas är lockets.
  pharmacy: Lämna in det på ett apotek.
  public_container: Lämna det i en allmän behållare nära dig eller på återvinningscentralen.
  recycling_centre: En bemannad anläggning med en container för varje material. Kolla öppettider och avgifter innan du åker.
  return_machine: Lämna den i pantautomaten eller kassan i en butik som säljer drycker, så får du tillbaka panten.
  seen_in_part: Vi har bara bekräftat kärlet för en del av området. Ditt kan ha ett annat namn eller en annan färg.
  seller_take_back: Be en butik som säljer sådana att ta emot det.
  sharps_bin: Hämta en kanylburk på vårdcentralen eller apoteket, och fråga där eller hos kommunen var den ska lämnas. Lägg den aldrig i hushållets kärl.
  sign_colour: Färgen som visas är sorteringsskyltens. Själva kärlet kan ha vilken färg som helst.
  some_homes: Alla hushåll har inte den här insamlingen.
  street_point: Har du inget sådant kärl eller ingen sådan säck hemma kan du använda en allmän insamlingsplats.
  at_medicines: Lämna dem utan kartongen. Många apotek tar också emot dem, men måste inte göra det.
  at_oil_bucket: Samla det i hinken som återvinningscentralen delar ut, och byt den fulla mot en ren där.
  ch_bag_seen_in_part: Använd kommunens officiella säck eller avgiftsmärke. Vi har bara bekräftat namnet för en del av kantonen.
  ch_bundles: Bunta ihop det med snöre till hämtningsdagen. I vissa kommuner lämnar du det på en insamlingsplats.
  ch_collected_or_brought: Vissa kommuner hämtar det vid bostaden. I andra lämnar du det på en insamlingsplats.
  ch_official_bag: Använd kommunens officiella säck eller avgiftsmärke. Vissa kommuner tar i stället betalt efter vikt.
  ch_pet: Butiker som säljer drycker tar emot dem. Behållaren är bara för dryckesflaskor av PET, och du får inga pengar tillbaka.
  ch_plastic_bottles: De flesta stora mataffärer samlar in tomma plastflaskor. Lägg dem inte i inkastet för PET.
  ch_refillables: Bara återfyllbara flaskor och deras backar har pant. Lämna dem i en butik som säljer dem.
  de_bring: Här hämtas inte förpackningar vid bostaden. Lämna in dem och följ skyltarna på behållarna.
  de_bring_in_2024: År 2024 hämtades inte förpackningar vid bostaden här. Har du nu ett gult kärl eller en gul säck lägger du dem där.
  de_food_brought: Samla matavfallet i en papperspåse, aldrig en plastpåse, och lämna det på en insamlingsplats.
  de_medicines: Apotek kan ta emot läkemedel, men måste inte göra det. Många distrikt tillåter dem också i Restmüll.
  de_munich: Nytt sedan den 1 januari 2027 och bara för förpackningar. Glas och kläder lämnas fortfarande vid en Wertstoffinsel.
  de_sack_or_bin: Har du i stället en Gelbe Tonne hemma tar den emot samma saker.
  de_yellow_or_brought: De flesta hushåll har ett gult kärl eller en gul säck. I vissa distrikt, främst i Bayern, lämnar du förpackningar på en insamlingsplats.
  de_yellow_or_orange: Kärlet kan vara gult eller orange. Båda tar emot samma saker.
  dk_batteries: Samla dem i en egen genomskinlig påse. De hämtas hos många hushåll, och återvinningscentraler tar också emot dem.
  dk_food_and_residual: Madaffald och Restaffald delar oftast kärl, med var sitt fack. Färgen som visas är skyltens, inte kärlets.
  dk_glass_and_metal: Glas och Metal delar oftast kärl här. Färgen som visas är skyltens, inte kärlets.
  dk_hazard_box: Små saker läggs i hushållets låda för farligt avfall (miljøkasse). Stora saker och gasflaskor lämnas på återvinningscentralen. Färgen som visas är skyltens.
  dk_paper_and_cardboard: Papir och Pap delar oftast kärl här. Färgen som visas är skyltens, inte kärlets.
  dk_shared_bin: Det här delar oftast kärl med annat, så leta efter facket med rätt skylt. Färgen som visas är skyltens, inte kärlets.
  dk_small_electrical: Det hämtas hos många hushåll, ofta i lådan för farligt avfall (miljøkasse), och återvinningscentraler tar också emot det. Färgen som visas är skyltens.
  dk_textile_bag: Det hämtas vid bostaden, torrt och i en knuten påse. Färgen som visas är skyltens, inte påsens.
  dk_with_plastic: Mat- och dryckeskartonger läggs oftast i samma fack som Plast.
  ee_packaging: Använd en gul allmän behållare eller bostadens förpackningskärl om det finns ett, oavsett färg. Det kan stå Segapakend på skylten.
  ee_paper: De flesta flerbostadshus har det här kärlet, men det är inte alltid blått. Saknas det lämnar du kartonger i en allmän behållare och annat papper på återvinningscentralen.
  fi_old_colour: Det här är den vanliga färgen på äldre kärl. Nya kärl och skyltar har andra färger, så gå efter namnet.
  fi_old_name: Finland byter det här namnet till Sekajäte (blandavfall), så det kan stå vilketdera som helst på ditt kärl.
  fi_worn_textiles: Lämna dem på en insamlingsplats för textilier, rena, torra och i en knuten påse. De får också läggas i blandavfallet.
  gb_beside_bin: Många hushåll här kan också ställa ut det i en egen påse, aldrig i ett kärl. Kolla först vad din kommun tar emot.
  gb_changing: Insamlingen här håller på att ändras. Fråga kommunen innan du ställer ut det.
  gb_container_unknown: Hushållen här har oftast flera kärl, lådor eller säckar för återvinning. Vi har inte bekräftat var det här ska ligga, så fråga kommunen.
  gb_flats_differ: Lägenheter och hus på landsbygden kan ha en annan behållare, eller ingen alls.
  gb_food_unknown: Vi har inte bekräftat att matavfall samlas in här. Fråga kommunen.
  gb_glass_unknown: Vi har inte bekräftat om ditt återvinningskärl tar emot glas. Fråga kommunen, för en del använder en egen låda eller glasigloor.
  gb_paper_unknown: Vi har inte bekräftat om papper läggs i det vanliga återvinningskärlet eller har ett eget. Fråga kommunen.
  gb_soft_plastic: Många stora mataffärer samlar in plastpåsar och plastomslag.
  ie_brown_bin: Det här kallas ”the brown bin”. Saknar du ett kan du fråga ditt avfallsbolag, som måste erbjuda det på fastlandet.
  ie_recycling: Lägg i allt rent, torrt och löst, inte i en påse. Kärlets färg beror på ditt avfallsbolag.
  lt_colour_code: Det här är den vanliga färgen. En del behållare är svarta eller nedgrävda, så gå efter namnet på skylten.
  lt_orange_bag: Knyt ihop den orange påsen ordentligt och lägg den i behållaren för blandat avfall. Sorteringsanläggningen plockar ut den på färgen.
  lt_sealed_textiles: Använd en insamlingsbehållare för textilier. Allt som är smutsigt eller blött ska ligga i en tät, försluten påse.
  lv_bio: Alla hushåll har inte det här kärlet. Lägg inte plastpåsar, vätskor eller tujaklipp i det.
  lv_home_or_point: Använd behållaren vid ditt hus eller en allmän sorteringsplats. Allt ska vara tomt och rent.
  lv_pharmacy: Många apotek tar emot läkemedel, men inte alla. Du kan också lämna dem som farligt avfall.
  se_coloured_bag: I villa läggs alla färgade påsar i samma kärl, knutna med dubbelknut. Flerbostadshus kan i stället ha separata kärl.
  se_compartment: I villa använder du facket med det här namnet. Flerbostadshus har oftast ett eget kärl för det.
  se_hang_on_box: Lämna det i en insamlingslåda i en butik eller på återvinningscentralen. En del villor har en box för småsaker som hänger på kärlet.
  se_new_bins: Villorna här får kärl med ett fack för det här. Ditt har kanske inte kommit än.
  se_textile_waste: Återvinningscentraler tar emot rena, torra textilier, även trasiga. Det som är mögligt eller förstört får läggas i Restavfall.
  se_three_bins: I villa med tre kärl är Kärl 1 för mat- och restavfall, Kärl 2 för pappers- och plastförpackningar och Kärl 3 för glas- och metallförpackningar.
