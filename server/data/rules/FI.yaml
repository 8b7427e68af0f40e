# Finland. Plastic, carton and glass packaging, small metal and paper each have a bin at buildings of five
# or more flats. Other homes bring them to an eco point. Packaging rules are national, while each waste
# company decides what its food and residual bins take. Old bin colours and new sign colours clash, so
# the national layer has none. Item rules follow the capital region's guide unless a comment says otherwise.
# Bilingual areas give a bin's name in Finnish and Swedish, though its source may show only one language.
#
# The capital region's guide: https://www.hsy.fi/jateopas
# Who has which bins: https://kiertokapula.fi/en/waste-management-for-properties/24105-2/
#   https://ely-keskus.fi/en/web/tuottajavastuu/ohjeita-taloyhtioille
# Packaging: https://rinkiin.fi/sv/sortering-hemma/sorteringsanvisningar
# Cartons, cups and plates: https://www.hsy.fi/jatteet-ja-kierratys/lajittelu/kartonki-ja-pahvi/
#   https://salpakierto.fi/en/household-waste-sorting-instructions/carton-packaging/
# Metal: https://salpakierto.fi/jatehaku/metalli/
#   https://www.koas.fi/en/tenants/housing-guide/sorting-waste/
# Food, soft paper and cooking oil: https://pjhoy.fi/jatelaji/biojate/
#   https://vanha.hsy.fi/en/residents/sorting/instructions/biowaste/Pages/default.aspx
# Mixed waste: http://www.kiertokapula.fi/jatelajit/sekajate/
# Deposit: https://palpa.fi/for-consumers/what-kind-of-packaging-can-be-returned
#   http://bottlebill.org/index.php/current-and-proposed-laws/worldwide/finland
FI:
  parent: europe
  checked: 2027-01-07
  authority: { name: Kierrätys.info, url: https://kierratys.info }
  bins:
    general: { category: general, name: Sekajäte, takes: [residual] }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, takes: [food] }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, takes: [plastic] }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, takes: [metal] }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, takes: [cardboard] }
    paper: { category: paper, name: Paperi, unless: { when: no_such_bin, bin: eco_point }, takes: [paper] }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, takes: [glass] }
    eco_point: { category: recycling, name: Rinki-ekopiste, dropoff: true }
    garden: { category: garden, name: Puutarhajäte, dropoff: true, note: green_waste_site, takes: [garden] }
    green_waste: { category: garden, name: Risut ja oksat, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Pullonpalautus, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Vaatekeräys, note: clothes_bank, takes: [textiles] }
    worn_textiles: { category: textiles, name: Poistotekstiili, note: fi_worn_textiles, takes: [worn_textiles] }
    hazardous: { category: hazardous, name: Vaarallinen jäte, note: hazardous_hand_in, takes: [hazardous] }
    batteries: { category: hazardous, name: Paristokeräys, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Apteekki, note: pharmacy, takes: [medicines] }
    ask_first: { category: hazardous, name: Erityiskäsittelyä vaativa jäte, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Sähkölaiteromu (SER), note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Lajitteluasema tai jäteasema, note: recycling_centre, takes: [recycling_centre] }
    shop: { category: dropoff_other, name: Myyjän tai tuottajan keräys, note: seller_take_back, takes: [shop_return] }
  kinds:
    hardback_book: residual
    gift_wrap: residual
    kitchen_paper: food
    cardboard_object: residual
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    paper_cup: cardboard
    drink_carton: cardboard
    composite_packaging: { stream: cardboard, except: { food_stuck: residual } }
    household_film: { stream: residual, except: { packaging: plastic_film } }
    compostable_plastic: { stream: plastic, except: { not_packaging: residual } }
    coffee_capsule: { stream: residual, except: { emptied: plastic } }
    empty_paint_tin: { stream: metal, except: { not_empty: hazardous } }
    small_metal_object: metal
    cookware: { stream: metal, except: { too_big: scrap_metal } }
    blade: metal
    wine_bottle: { stream: deposit_glass, except: { no_deposit_mark: glass } }
    flat_glass: { stream: recycling_centre, except: { small_item: residual } }
    cooking_oil: { stream: residual, except: { small_amount: food } }
    cut_flowers: food
    soft_garden_waste: { stream: garden, except: { small_amount: food } }
    invasive_plant: { stream: residual, except: { large_amount: recycling_centre } }
    soil: { stream: recycling_centre, except: { small_amount: residual } }
    # Poistotekstiili takes only clothes and linen, so these are either reused or burnt.
    underwear: residual
    shoes: { stream: residual, except: { still_usable: textiles } }
    accessory: { stream: residual, except: { still_usable: textiles } }
    soft_toy: { stream: residual, except: { still_usable: textiles } }
    printer_cartridge: { stream: hazardous, except: { fully_empty: residual } } # https://salpakierto.fi/tuote/mustekasetti/
    fluorescent_lamp: hazardous
  items:
    # Carton
    paper_plate: { stream: cardboard, except: { food_stuck: residual } }
    burger_box: { stream: cardboard, except: { food_stuck: residual } }
    popcorn_bag: { stream: cardboard, except: { food_stuck: residual } }
    greasy_pizza_box: { stream: cardboard, except: { food_stuck: residual } } # unsourced
    card_blister: cardboard
    gift_bag: residual
    padded_envelope: residual # unsourced
    # Plastic
    plastic_plate: { stream: plastic, except: { food_stuck: residual } }
    empty_paint_tub: { stream: plastic, except: { not_empty: hazardous } }
    bin_liner: residual
    makeup_packaging: residual
    compostable_bag: { stream: plastic, except: { caddy_liner: food, not_packaging: residual } }
    compostable_cutlery: residual
    compostable_capsule: residual
    other_bioplastic: { stream: residual, except: { packaging: plastic } }
    # Anything that is mostly metal goes in Metalli if it fits.
    aluminium_capsule: { stream: residual, except: { emptied: metal } }
    disposable_barbecue: { stream: residual, except: { emptied: metal } }
    umbrella: metal
    mechanical_clock: metal
    metal_bucket: { stream: metal, except: { too_big: scrap_metal } }
    bicycle_part: { stream: metal, except: { too_big: scrap_metal } }
    saw: scrap_metal
    # Return machines take only whole drink containers.
    crushed_can: metal
    glass_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_juice_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    # Soft paper
    tissue: food
    toilet_paper: food
    # Textiles that Poistotekstiili refuses
    worn_out_underwear: residual
    fabric_scraps: residual
    yarn: residual
    textile_packaging: residual # unsourced
    mittens: { stream: residual, except: { still_usable: textiles } }
    blanket: { stream: residual, except: { still_usable: textiles } }
    bath_mat: residual
    # Mixed waste takes these if they fit in the bin.
    mirror: { stream: residual, except: { too_big: recycling_centre } }
    artificial_christmas_tree: { stream: residual, except: { too_big: bulky } }
    rug: { stream: residual, except: { too_big: bulky } }
    sports_equipment: { stream: residual, except: { too_big: bulky } }
    skates: residual
    clay_pebbles: { stream: residual, except: { large_amount: recycling_centre } }
    # Hazardous waste and pharmacies
    cement: hazardous
    co2_cylinder: { stream: hazardous, except: { fully_empty: metal } }
    lighter: { stream: hazardous, except: { fully_empty: residual } }
    mercury_thermometer: medicines # https://karkolanapteekki.fi/laakejate
    vitamins: residual # https://karkolanapteekki.fi/laakejate
    # Cars and their parts
    scrap_vehicle: shop_return
    windscreen: recycling_centre # unsourced

FI-aland: # Åland
  parent: FI
  authority: { name: Ålands Miljöservice (Mise), url: https://mise.ax }
  # Åland has its own waste law, and not all its municipalities belong to Mise. Names with no source are plain Swedish words.
  bins:
    general: { category: general, name: Brännbart restavfall, note: seen_in_part, source: https://mise.ax/sortera-ratt }
    food: { category: food, name: Bioavfall, note: seen_in_part, source: https://mise.ax/sortera-ratt }
    plastic: { category: recycling, name: Plast, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, source: https://mise.ax/sortera-ratt }
    cartons: { category: recycling, name: Tetra, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, takes: [drink_cartons], source: https://mise.ax/sortera-ratt }
    metal: { category: recycling, name: Metall/aluminium, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, source: https://mise.ax/sortera-ratt }
    cardboard: { category: paper, name: Kartong & well, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, source: https://mise.ax/sortera-ratt }
    paper: { category: paper, name: Papper, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, source: https://mise.ax/sortera-ratt }
    glass: { category: glass, name: Glas, dropoff: false, note: seen_in_part, unless: { when: no_such_bin, bin: eco_point }, source: https://mise.ax/sortera-ratt }
    eco_point: { category: recycling, name: Återvinningsstation, dropoff: true, source: https://mise.ax/om-mise/fragor-svar }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: true, note: green_waste_site, source: https://www.mise.ax/sortera }
    green_waste: { category: garden, name: Ris, dropoff: true, note: green_waste_site, source: https://www.mise.ax/sortera }
    deposit: { category: deposit, name: Pantautomat, dropoff: true, note: return_machine }
    textiles: { category: textiles, name: Klädinsamling, note: clothes_bank }
    hazardous: { category: hazardous, name: Farligt avfall, note: hazardous_hand_in, source: https://mise.ax/sortera-ratt }
    batteries: { category: hazardous, name: Batteriinsamling, note: battery_box }
    pharmacy: { category: hazardous, name: Apotek, note: pharmacy }
    ask_first: { category: hazardous, name: Särskild inlämning, note: ask_first }
    electrical: { category: electrical, name: Elavfall, note: electrical_take_back, source: https://mise.ax/sortera-ratt }
    centre: { category: dropoff_other, name: Återvinningscentral, note: recycling_centre, source: https://mise.ax/om-mise/fragor-svar }
    shop: { category: dropoff_other, name: Retur till säljaren, note: seller_take_back }
  # Worn clothes and soft plastic are burnt, though some municipalities collect soft plastic. What does not burn stays out.
  # https://www.renhallningen.ax/sophantering/sorteringsguide/brannbart-restavfall-hushallssopor
  # https://www.vardo.ax/bygga-och-bo/renhallning/sahar-sorterar-du-bast-ditt-avfall
  without: [worn_textiles]
  kinds:
    plastic_film: residual
    household_film: residual
    laminated_wrapper: residual
    ceramics: recycling_centre
    drinking_glass: recycling_centre
    heatproof_glass: recycling_centre
    flat_glass: recycling_centre
    compostable_plastic: residual # unsourced
    # https://www.mise.ax/sortera
    drink_carton: drink_cartons
    soft_garden_waste: garden
    soil: recycling_centre
    invasive_plant: recycling_centre

FI-botniarosk: # Botniarosk Oy Ab
  parent: FI
  authority: { name: Botniarosk Oy Ab, url: http://www.botniarosk.fi }
  bins:
    food: { category: food, name: Biojäte / Bioavfall, unless: { when: no_food_collection, bin: general }, source: https://botniarosk.fi/all-types-of-waste/bio-waste }
  kinds:
    cooking_oil: food # https://botniarosk.fi/all-types-of-waste/bio-waste

FI-ekokymppi: # Ekokymppi (Kainuun jätehuollon kuntayhtymä)
  parent: FI
  authority: { name: Ekokymppi (Kainuun jätehuollon kuntayhtymä), url: http://www.ekokymppi.fi }
  bins:
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://ekokymppi.fi/tietopankki/other-languages/in-english.html }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://ekokymppi.fi/tietopankki/other-languages/in-english.html }
  kinds:
    cooking_oil: food # https://ekokymppi.fi/tietopankki/other-languages/in-english.html

FI-ekorosk: # Ekorosk Ab Oy
  parent: FI
  authority: { name: Ekorosk Ab Oy, url: http://www.ekorosk.fi }
  # The pages are undated, and may be from before 2023.
  bins:
    general: { category: general, name: Energiajäte / Energiavfall, note: fi_old_name, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/sortering/ }
    food: { category: food, name: Biojäte / Bioavfall, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/sortering/ }
    plastic: { category: recycling, name: Muovipakkaukset / Plastförpackningar, unless: { when: no_such_bin, bin: eco_point }, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/sortering/ }
    cardboard: { category: paper, name: Kartonkipakkaukset / Kartongavfall, unless: { when: no_such_bin, bin: eco_point }, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/sortering/ }
    metal: { category: recycling, name: Metalli / Metall, unless: { when: no_such_bin, bin: eco_point }, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/anslutning-till-avfallshantering/val-av-insamlingssystem/ }
    paper: { category: paper, name: Paperi / Papper, unless: { when: no_such_bin, bin: eco_point }, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/anslutning-till-avfallshantering/val-av-insamlingssystem/ }
    glass: { category: glass, name: Lasipakkaukset / Glasförpackningar, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://www.ekorosk.fi/sv/hushall/bostadsbolag/anslutning-till-avfallshantering/val-av-insamlingssystem/ }
    centre: { category: dropoff_other, name: Hyötykäyttöasema / Återvinningsstation, note: recycling_centre, source: https://www.ekorosk.fi/sv/hushall/sortering/vid-atervinningsstationen/ }
  kinds:
    # The food bin takes only food: https://www.ekorosk.fi/sv/hushall/egnahemshus/sortering/
    kitchen_paper: residual
    soft_garden_waste: garden
    # Landfill waste is brought: https://www.ekorosk.fi/sv/hushall/sortering/vid-atervinningsstationen/
    drinking_glass: recycling_centre
    heatproof_glass: recycling_centre
    flat_glass: recycling_centre
    pvc_object: recycling_centre
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    worn_accessory: recycling_centre
    ceramics: recycling_centre # unsourced
  items:
    tissue: residual
    toilet_paper: residual

FI-etela-karjalan-jatehuolto: # Etelä-Karjalan Jätehuolto Oy
  parent: FI
  authority: { name: Etelä-Karjalan Jätehuolto Oy, url: http://www.ekjh.fi }
  bins:
    general: { category: general, name: Kuivajäte, note: fi_old_name, source: https://ekjh.fi/pientalot-ja-loma-asunnot/ }
    food: { category: food, name: Biojäte, source: https://ekjh.fi/pientalot-ja-loma-asunnot/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://ekjh.fi/vuosikertomus2021_kuljetukset/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://ekjh.fi/vuosikertomus2021_kuljetukset/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://ekjh.fi/vuosikertomus2021_kuljetukset/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://ekjh.fi/vuosikertomus2021_kuljetukset/ }

FI-hsy: # Helsingin seudun ympäristöpalvelut
  parent: FI
  authority: { name: HSY, url: https://www.hsy.fi/jateopas }
  # The names are the guide's. The colours are as one Helsinki landlord gave them in 2024.
  bins:
    general: { category: general, name: Sekajäte, colour: grey, note: fi_old_colour, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    food: { category: food, name: Biojäte, colour: brown, note: fi_old_colour, unless: { when: no_food_collection, bin: general }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    plastic: { category: recycling, name: Muovipakkaukset, colour: yellow, note: fi_old_colour, unless: { when: no_such_bin, bin: eco_point }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    cardboard: { category: paper, name: Kartonkipakkaukset, colour: blue, note: fi_old_colour, unless: { when: no_such_bin, bin: eco_point }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    paper: { category: paper, name: Paperi, colour: green, note: fi_old_colour, unless: { when: no_such_bin, bin: eco_point }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://hoas.fi/en/2024/07/19/waste-sorting-and-recycling-tips-and-tricks }
    garden: { category: garden, name: Puutarhajäte, dropoff: true, note: green_waste_site, source: https://www.hsy.fi/jateopas }
    green_waste: { category: garden, name: Risut ja oksat, dropoff: true, note: green_waste_site, source: https://www.hsy.fi/jateopas }
    worn_textiles: { category: textiles, name: Poistotekstiili, note: fi_worn_textiles, source: https://www.hsy.fi/jateopas }
    hazardous: { category: hazardous, name: Vaarallinen jäte, note: hazardous_hand_in, source: https://www.hsy.fi/jateopas }
    batteries: { category: hazardous, name: Paristokeräys, note: battery_box, source: https://www.hsy.fi/jateopas }
    pharmacy: { category: hazardous, name: Apteekki, note: pharmacy, source: https://www.hsy.fi/jateopas }
    electrical: { category: electrical, name: Sähkölaiteromu (SER), note: electrical_take_back, source: https://www.hsy.fi/jateopas }
    centre: { category: dropoff_other, name: Sortti-asema, note: recycling_centre, source: https://www.hsy.fi/jateopas }
  items: # https://www.hsy.fi/jateopas
    paperback: residual
    confidential_papers: ask_first
    ink_cartridge: shop_return
    # The food bin also takes small bare wood, wood-based pet bedding and a little soil.
    lolly_stick: food
    chopsticks: food
    toothpick: food
    wooden_cutlery: food
    sawdust: { stream: food, except: { large_amount: recycling_centre } }
    cage_bedding: food
    potting_compost: { stream: food, except: { large_amount: recycling_centre } }

FI-jamsa: # Jämsän kaupunki
  parent: FI
  authority: { name: Jämsän kaupunki, url: https://jamsa.fi/asuminen-ja-ymparisto/asuminen/asumisen-huolto/jatehuolto/ }

FI-jatekukko: # Jätekukko Oy
  parent: FI
  authority: { name: Jätekukko Oy, url: http://www.jatekukko.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }
    centre: { category: dropoff_other, name: Lajitteluasema, note: recycling_centre, source: https://www.jatekukko.fi/vuosikertomus-2021/palvelutuotanto.html }

FI-keraamo: # Keräämö Oy
  parent: FI
  authority: { name: Keräämö Oy, url: http://www.keraamo.fi }

FI-keski-savon-jatehuolto: # Keski-Savon Jätehuolto liikelaitoskuntayhtymä
  parent: FI
  authority: { name: Keski-Savon Jätehuolto liikelaitoskuntayhtymä, url: https://www.keskisavonjatehuolto.fi/ }
  bins:
    general: { category: general, name: Sekajäte, source: https://www.keskisavonjatehuolto.fi/biojatteen-erilliskerays/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.keskisavonjatehuolto.fi/biojatteen-erilliskerays/ }

FI-kiertokaari: # Kiertokaari Oy
  parent: FI
  authority: { name: Kiertokaari Oy, url: http://www.kiertokaari.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://yle.fi/a/74-20051620 }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://kiertokaari.fi/materiaalit-uusiokayttoon-jatelaki-korostaa-kierratysta/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://kiertokaari.fi/materiaalit-uusiokayttoon-jatelaki-korostaa-kierratysta/ }
  kinds:
    cooking_oil: food # https://www.ouka.fi/en/news/cooking-fat-your-christmas-dishes-does-not-belong-down-drain

FI-kiertokapula: # Kiertokapula Oy
  parent: FI
  authority: { name: Kiertokapula Oy, url: https://kiertokapula.fi/ }
  bins:
    general: { category: general, name: Sekajäte, source: http://www.kiertokapula.fi/jatelajit/sekajate/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://kiertokapula.fi/kiinteiston-jatehuolto/kartta-hyotyjatteiden-erilliskeraysalueista/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://kiertokapula.fi/kiinteiston-jatehuolto/kartta-hyotyjatteiden-erilliskeraysalueista/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://kiertokapula.fi/kiinteiston-jatehuolto/kartta-hyotyjatteiden-erilliskeraysalueista/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://kiertokapula.fi/kiinteiston-jatehuolto/kartta-hyotyjatteiden-erilliskeraysalueista/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://kiertokapula.fi/kiinteiston-jatehuolto/kartta-hyotyjatteiden-erilliskeraysalueista/ }
  kinds: # no plants in the food bin: https://www.kiertokapula.fi/en/jatelajit/bio-waste/
    cut_flowers: residual
    soft_garden_waste: { stream: garden, except: { small_amount: residual } }

FI-kuhmoinen: # Kuhmoisten kunta
  parent: FI
  authority: { name: Kuhmoisten kunta, url: https://www.kuhmoinen.fi/asuminen%20ja%20ymp%C3%A4rist%C3%B6/tekniset%20palvelut/j%C3%A4tehuolto/ }

FI-kymenlaakson-jate: # Kymenlaakson Jäte Oy
  parent: FI
  authority: { name: Kymenlaakson Jäte Oy, url: http://www.kymenlaaksonjate.fi }
  bins:
    general: { category: general, name: Loppujäte, note: fi_old_name, source: https://www.kouvola.fi/asuminen-ja-ymparisto/luonto-ja-ymparisto/ymparistonsuojelu/jatehuollon-valvonta/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.kymenlaaksonjate.fi/briefly-in-english/waste-sorting/bio-waste/ }
    centre: { category: dropoff_other, name: Jäteasema, note: recycling_centre, source: https://issuu.com/kymenlaaksonjate/docs/roskaviesti_keva_t_2025 }
  kinds:
    soft_garden_waste: garden # https://www.kymenlaaksonjate.fi/briefly-in-english/waste-sorting/bio-waste/

FI-lakeuden-eko: # Lakeuden EKO
  parent: FI
  authority: { name: Lakeuden EKO, url: https://www.lakeudeneko.fi }
  bins:
    general: { category: general, name: Polttokelpoinen jäte, note: fi_old_name, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    paper: { category: paper, name: Paperi, unless: { when: no_such_bin, bin: eco_point }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://luttinen.fi/ajankohtaista/hyotyjatteiden-keraykset-muhoksen-limingan-tyrnavan-ja-utajarven-kunnissa/ }

FI-lakeuden-etappi: # Lakeuden Etappi Oy
  parent: FI
  authority: { name: Lakeuden Etappi Oy, url: http://www.etappi.com }
  bins:
    general: { category: general, name: Poltettava jäte, note: fi_old_name, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://www.etappi.com/en/services/your-waste-management-company-lakeuden-etappi/spot-services/ }
    centre: { category: dropoff_other, name: Jäteasema, note: recycling_centre, source: https://www.etappi.com/jatteiden-vastaanottopaikat-jatelajeittain/ }

FI-lapeco: # Lapeco (Lapin Jätehuolto kuntayhtymä)
  parent: FI
  authority: { name: Lapeco (Lapin Jätehuolto kuntayhtymä), url: http://www.lapeco.fi }
  bins:
    general: { category: general, name: Polttokelpoinen jäte, note: fi_old_name, source: https://lapeco.fi/viestinta/lajitteluohjeet/kasvioljyt }

FI-loimi-hameen-jatehuolto: # Loimi-Hämeen Jätehuolto Oy
  parent: FI
  authority: { name: Loimi-Hämeen Jätehuolto Oy, url: http://www.lhj.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://lhj.fi/omakotitalot-ja-vapaa-ajanasunnot/yhteinen-jateastia-omakotitalot/ }

FI-lounais-suomen-jatehuolto: # Lounais-Suomen Jätehuolto Oy
  parent: FI
  authority: { name: Lounais-Suomen Jätehuolto Oy, url: http://www.lsjh.fi }
  # Pages from before 2024 call the residual bin Polttokelpoinen jäte.
  bins:
    general: { category: general, name: Sekajäte, source: https://y-lehti.fi/jatehuolto-toimii-juhannuksena-poikkeusaikatauluin-jatteiden-tarkka-lajittelu-tasaa-jateastioiden-tayttymista }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://y-lehti.fi/jatehuolto-toimii-juhannuksena-poikkeusaikatauluin-jatteiden-tarkka-lajittelu-tasaa-jateastioiden-tayttymista }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://lsjh.fi/en/jate/plastic-packaging }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://lsjh.fi/en/jate/carton-packaging }
    centre: { category: dropoff_other, name: Lajitteluasema, note: recycling_centre, source: https://y-lehti.fi/jatehuolto-toimii-juhannuksena-poikkeusaikatauluin-jatteiden-tarkka-lajittelu-tasaa-jateastioiden-tayttymista }

FI-metsasairila: # Metsäsairila Oy
  parent: FI
  authority: { name: Metsäsairila Oy, url: http://www.metsasairila.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://www.metsasairila.fi/jatelain-muutokset.html }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.metsasairila.fi/jatelain-muutokset.html }

FI-millespakka: # Millespakka Oy
  parent: FI
  authority: { name: Millespakka Oy, url: http://www.millespakka.fi }

FI-mustankorkea: # Mustankorkea Oy
  parent: FI
  authority: { name: Mustankorkea Oy, url: http://www.mustankorkea.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://www.mustankorkea.fi/jate/laakkeet }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.mustankorkea.fi/jate/lapipainopakkaus-laaketabletit-kapselit/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://www.mustankorkea.fi/jate/lapipainopakkaus-laaketabletit-kapselit/ }
    centre: { category: dropoff_other, name: Lajittelupiha tai pienjäteasema, note: recycling_centre, source: https://www.mustankorkea.fi/blogit/mita-jatteita-kaatopaikalle-menee/ }

FI-napapiirin-residuum: # Napapiirin Residuum Oy
  parent: FI
  authority: { name: Napapiirin Residuum Oy, url: http://www.residuum.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    paper: { category: paper, name: Paperi, unless: { when: no_such_bin, bin: eco_point }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://residuum.fi/jateneuvonta/usein-kysyttya/ }

FI-perameren-jatehuolto: # Perämeren Jätehuolto Oy
  parent: FI
  authority: { name: Perämeren Jätehuolto Oy, url: http://www.jakala.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    paper: { category: paper, name: Paperi, unless: { when: no_such_bin, bin: eco_point }, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://jakala.fi/palvelut/biojatteenkerays/ }
    glass: { category: glass, name: Lasipakkaukset, dropoff: false, unless: { when: no_such_bin, bin: eco_point }, source: https://jakala.fi/palvelut/biojatteenkerays/ }

FI-pirkanmaan-jatehuolto: # Pirkanmaan Jätehuolto Oy
  parent: FI
  authority: { name: Pirkanmaan Jätehuolto Oy, url: http://www.pjhoy.fi }
  bins:
    general: { category: general, name: Sekajäte, note: seen_in_part, source: https://www.pirkkala.fi/palvelut/ymparistojaluonto/jatehuolto/jatteiden-lajittelu-ja-kierratys/ }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://pjhoy.fi/jatelaji/biojate/ }

FI-pohjois-satakunnan-jatteidenkasittely: # Pohjois-Satakunnan Jätteidenkäsittely Oy
  parent: FI
  authority: { name: Pohjois-Satakunnan Jätteidenkäsittely Oy, url: https://www.kankaanpaa.fi/asuminen-ja-ymparisto/jatehuolto/ }

FI-puhas: # Puhas Oy
  parent: FI
  authority: { name: Puhas Oy, url: http://www.puhas.fi }
  bins:
    general: { category: general, name: Poltettava jäte, note: fi_old_name, source: https://www.joensuu.fi/kiinteistojen-jatehuolto }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.joensuu.fi/kiinteistojen-jatehuolto }

FI-rauman-seudun-jatehuoltolaitos: # Rauman seudun jätehuoltolaitos
  parent: FI
  authority: { name: Rauman seudun jätehuoltolaitos, url: http://www.rauma.fi/jatehuolto }
  bins:
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://www.rauma.fi/raumanseudunjatehuoltolaitos/jatteiden-lajittelu/kartonki/ }
    centre: { category: dropoff_other, name: Jäteasema, note: recycling_centre, source: https://www.rauma.fi/raumanseudunjatehuoltolaitos/jatteiden-lajittelu/kartonki/ }

FI-rippee: # Kierrätysyhtiö Rippee Oy
  parent: FI
  authority: { name: Kierrätysyhtiö Rippee Oy, url: http://www.rippee.fi }

FI-roskn-roll: # Rosk'n Roll Oy Ab
  parent: FI
  authority: { name: Rosk'n Roll Oy Ab, url: http://www.rosknroll.fi }
  bins:
    general: { category: general, name: Sekajäte / Blandavfall, source: https://rosknroll.fi/sv/jateryhma/doda-djur-sma/ }
    food: { category: food, name: Biojäte / Bioavfall, unless: { when: no_food_collection, bin: general }, source: https://rosknroll.fi/biojate/ }
    plastic: { category: recycling, name: Muovipakkaukset / Plastförpackningar, unless: { when: no_such_bin, bin: eco_point }, source: https://rosknroll.fi/sv/vanliga-fragor/mita-voin-laittaa-muovinkeraykseen-sv/ }

FI-salpakierto: # Salpakierto Oy
  parent: FI
  authority: { name: Salpakierto Oy, url: http://www.salpakierto.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://hollola.fi/ajankohtaista/uutiset/salpakierto-kodin-jatelajitteluun-ilman-energiajatetta-vastauksia-youtube-livesta-17-10-23/ }
    plastic: { category: recycling, name: Muovipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://hollola.fi/ajankohtaista/uutiset/salpakierto-kodin-jatelajitteluun-ilman-energiajatetta-vastauksia-youtube-livesta-17-10-23/ }
    metal: { category: recycling, name: Metalli, unless: { when: no_such_bin, bin: eco_point }, source: https://salpakierto.fi/jatehaku/metalli/ }
    cardboard: { category: paper, name: Kartonkipakkaukset, unless: { when: no_such_bin, bin: eco_point }, source: https://salpakierto.fi/en/household-waste-sorting-instructions/carton-packaging/ }
    centre: { category: dropoff_other, name: Lajitteluasema, note: recycling_centre, source: https://salpakierto.fi/jatehaku/metalli/ }

FI-sammakkokangas: # Sammakkokangas Oy
  parent: FI
  authority: { name: Sammakkokangas Oy, url: http://www.sammakkokangas.fi }
  bins:
    general: { category: general, name: Sekajäte, source: https://www.sammakkokangas.fi/kiinteiston-jatehuolto/vakituinen-asuminen.html }
    food: { category: food, name: Biojäte, unless: { when: no_food_collection, bin: general }, source: https://www.sammakkokangas.fi/kiinteiston-jatehuolto/vakituinen-asuminen.html }

FI-stormossen: # Stormossen Ab Oy
  parent: FI
  authority: { name: Stormossen Ab Oy, url: http://www.stormossen.fi }
  bins:
    general: { category: general, name: Sekajäte / Blandavfall, source: https://www.stormossen.fi/en/faqs/sorting-waste/ }
    food: { category: food, name: Biojäte / Bioavfall, unless: { when: no_food_collection, bin: general }, source: https://www.stormossen.fi/sv/sortering/ }
    plastic: { category: recycling, name: Muovipakkaukset / Plastförpackningar, unless: { when: no_such_bin, bin: eco_point }, source: https://www.stormossen.fi/en/faqs/sorting-waste/ }
    metal: { category: recycling, name: Metalli / Metall, unless: { when: no_such_bin, bin: eco_point }, source: https://www.stormossen.fi/sv/sortering/ }
    cardboard: { category: paper, name: Kartonkipakkaukset / Kartongförpackningar, unless: { when: no_such_bin, bin: eco_point }, source: https://www.stormossen.fi/en/instructions/cardboard-packaging/ }
    paper: { category: paper, name: Paperi / Papper, unless: { when: no_such_bin, bin: eco_point }, source: https://www.stormossen.fi/sv/sortering/ }
  kinds:
    eggshell: residual # https://www.stormossen.fi/en/faqs/sorting-waste/

FI-vestia: # Vestia Oy
  parent: FI
  authority: { name: Vestia Oy, url: http://www.vestia.fi }
  bins:
    general: { category: general, name: Poltettava jäte, note: fi_old_name, source: https://www.vestia.fi/lajittelu/lajittele-nain/ }
    food: { category: food, name: Biojäte, note: seen_in_part, unless: { when: no_food_collection, bin: general }, source: https://www.vestia.fi/ylivieska-biojate/ }
    centre: { category: dropoff_other, name: Hyötyjäteasema, note: recycling_centre, source: https://www.vestia.fi/lajittelu/lajittele-nain/ }

FI-yla-savon-jatehuolto: # Ylä-Savon Jätehuolto Oy
  parent: FI
  authority: { name: Ylä-Savon Jätehuolto Oy, url: http://www.ylasavonjatehuolto.fi }
  bins:
    general: { category: general, name: Sekajäte, note: seen_in_part, source: https://www.ylasavonjatehuolto.fi/kiinteiston-jatehuolto/pientalot-ja-vapaa-ajan-asunnot/sekajatekerayksen-jarjestaminen-kiinteistolle-pielaveden-alueella-2.html }
    centre: { category: dropoff_other, name: Lajitteluasema, note: recycling_centre, source: https://www.ylasavonjatehuolto.fi/kiinteiston-jatehuolto/pientalot-ja-vapaa-ajan-asunnot/sekajatekerayksen-jarjestaminen-kiinteistolle-pielaveden-alueella-2.html }
