# Switzerland. Communes set the rules, and most charge for Kehricht by the bag. There is no mixed recycling
# bin: plastic bottles go back to shops, glass and cans to street containers, and other plastic and drink
# cartons are burnt unless the home buys a plastics bag. Only refillables carry a deposit, never PET.
#
# "Schaffhausen's list" below: https://github.com/priscilla-sfgz/abfall-schaffhausen
# Collection calendars: https://github.com/mampfes/hacs_waste_collection_schedule
# Bag fees: https://www.menegalli.ch/article/containers-pour-presque-tous-dechets
# Kehricht: https://bern.ch/themen/abfall/abfuhr/abfallarten/kehricht-und-kleinsperrgut
#   https://stadt-zuerich.ch/de/umwelt-und-energie/entsorgung/was-entsorgen/hauskehricht.html
# Plastic bottles: https://www.petrecycling.ch/de/nur-pet-getraenkeflaschen-duerfen-in-die-pet-sammlung
#   https://revo-vs.ch/abfalle/pet-getrankeflaschen
#   https://abfall-oberwallis.ch/entsorgungsberatung/abfallwegweiser/plastikflaschen/
# Deposit: https://www.auswandern-schweiz.net/blog/102-recycling-in-der-schweiz
# Paper, card: https://abfall-oberwallis.ch/entsorgungsberatung/abfallwegweiser/papier-und-karton/
#   https://dietikon.ch/_rte/abfallart/6414
# Cans, aerosols, capsules: https://revo-vs.ch/abfalle/aluminium-konservenbuchsen-stahlblech
# Glass, ceramics, bulbs: https://regensdorf.ch/_rte/abfallart/4136
# Organic waste: https://bern.ch/themen/abfall/abfuhr/container/containerarten/container-gruengut
#   https://www.responsables.ch/nos-restes-de-cuisine/
# Invasive plants: https://neobiotasuisse.ch/node/28
# Vapes: https://www.vape-recycler.ch/
# Oil, textiles: https://taxe-au-sac-valais.ch/tri-mode-d-emploi/ce-qui-peut-etre-recycle

# The national names are German, so German-speaking cantons need no language layer.
CH:
  parent: europe
  checked: 2027-01-07
  authority: { name: Swiss Recycle, url: https://swissrecycle.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_official_bag, takes: [residual] }
    pet: { category: recycling, name: PET-Sammlung, dropoff: true, note: ch_pet, takes: [pet_bottles] }
    plastic_bottles: { category: recycling, name: Plastikflaschen, dropoff: true, note: ch_plastic_bottles, takes: [plastic_bottles] }
    plastic: { category: recycling, name: Kunststoff-Sammelsack, dropoff: true, takes: [plastic, drink_cartons] }
    metal: { category: recycling, name: Alu und Weissblech, dropoff: true, note: public_container, takes: [metal] }
    paper: { category: paper, name: Papier, note: ch_bundles, takes: [paper] }
    cardboard: { category: paper, name: Karton, note: ch_bundles, takes: [cardboard] }
    glass: { category: glass, name: Altglas, dropoff: true, note: glass_by_colour, takes: [glass] }
    food: { category: food, name: Grüngut / Bioabfall, note: some_homes, takes: [food] }
    garden: { category: garden, name: Grüngut, takes: [garden] }
    green_waste: { category: garden, name: Grüngutsammelstelle, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Depot, dropoff: true, note: ch_refillables, takes: [deposit_glass] }
    textiles: { category: textiles, name: Altkleider, note: clothes_bank, takes: [textiles] }
    hazardous: { category: hazardous, name: Sonderabfall, note: hazardous_hand_in, takes: [hazardous] }
    batteries: { category: hazardous, name: Batteriesammlung, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Apotheke, note: pharmacy, takes: [medicines] } # That it takes needles is unsourced
    ask_first: { category: hazardous, name: Abgabe nach Absprache, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elektrogeräte, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Entsorgungshof, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Sperrgut, note: bulky_pickup, takes: [bulky] }
    scrap_metal: { category: dropoff_other, name: Altmetall, note: ch_collected_or_brought, takes: [scrap_metal] }
    cooking_oil: { category: dropoff_other, name: Altölsammlung, note: public_container, takes: [cooking_oil] }
    shop: { category: dropoff_other, name: Verkaufsstelle, note: seller_take_back, takes: [shop_return] }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }
    drink_carton: { stream: residual, except: { ch_plastics_bag: drink_cartons } }
    plastic_drink_bottle: pet_bottles
    plastic_milk_bottle: { stream: plastic_bottles, except: { ch_pet_logo: pet_bottles, ch_plastics_bag: plastic } }
    plastic_bottle: { stream: plastic_bottles, except: { ch_plastics_bag: plastic } }
    plastic_tub: { stream: residual, except: { ch_plastics_bag: plastic } }
    plastic_tube: { stream: residual, except: { ch_plastics_bag: plastic } }
    plastic_film: { stream: residual, except: { ch_plastics_bag: plastic_film } }
    household_film: { stream: residual, except: { ch_plastics_bag: plastic_film } }
    laminated_wrapper: { stream: residual, except: { ch_plastics_bag: plastic_film } }
    foam_packaging: residual
    blister_pack: { stream: residual, except: { medicine_left: medicines } } # unsourced
    large_plastic_object: bulky
    pvc_object: { stream: residual, except: { too_big: bulky } }
    drink_can: metal
    empty_aerosol: hazardous
    empty_paint_tin: hazardous
    large_metal_object: scrap_metal
    wine_bottle: { stream: coloured_glass, except: { refillable: deposit_glass } }
    beer_bottle: { stream: coloured_glass, except: { refillable: deposit_glass } }
    drinking_glass: recycling_centre
    heatproof_glass: recycling_centre
    ceramics: recycling_centre
    # Not the bin's `unless`: where food and garden waste share a bin, they part ways in a home without one.
    fruit_vegetable: { stream: food, except: { no_food_collection: residual } }
    bread_dry_food: { stream: food, except: { no_food_collection: residual } }
    cooked_food: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    meat_fish: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    eggshell: { stream: food, except: { no_food_collection: residual } }
    coffee_tea: { stream: food, except: { no_food_collection: residual } }
    solid_fat: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    cut_flowers: { stream: garden, except: { no_such_bin: residual } }
    soft_garden_waste: { stream: garden, except: { no_such_bin: green_waste } }
    woody_garden_waste: { stream: garden, except: { large_amount: green_waste, no_such_bin: green_waste } }
    invasive_plant: { stream: residual, except: { large_amount: ask_first } }
    aerosol: hazardous
  items:
    sticky_note: residual
    frozen_food_box: residual
    washing_powder_box: residual
    deposit_container: { stream: shop_return, except: { refillable: deposit_glass } }
    no_deposit_plastic_bottle: pet_bottles
    water_cooler_bottle: { stream: plastic_bottles, except: { ch_pet_logo: pet_bottles } }
    plastic_canister: { stream: residual, except: { ch_plastics_bag: plastic, not_empty: hazardous } }
    empty_paint_tub: { stream: residual, except: { not_empty: hazardous } } # unsourced
    empty_glue_container: { stream: residual, except: { not_empty: hazardous } } # unsourced
    compostable_bag: { stream: residual, except: { ch_grid_print: food } }
    aluminium_capsule: shop_return
    empty_aluminium_capsule: shop_return
    empty_cream_charger: { stream: shop_return, except: { not_empty: hazardous } }
    bottle_crate: { stream: bulky, except: { deposit_mark: deposit_glass } } # The exception is unsourced
    scrap_vehicle: ask_first # unsourced
    glass_bottle: { stream: glass, except: { refillable: deposit_glass } }
    glass_juice_bottle: { stream: glass, except: { refillable: deposit_glass } }
    tea_bag: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    diseased_plant: { stream: garden, except: { ch_refused: residual } }
    christmas_tree: { stream: garden, except: { ch_refused: residual } }
    tree_stump: green_waste
    firewood: green_waste
    potting_compost: { stream: residual, except: { large_amount: recycling_centre } }
    dead_animal: ask_first # https://www.zebazug.ch/entsorgen/abfallarten/tierkadaver
    gas_bottle: { stream: hazardous, except: { deposit_mark: shop_return } } # unsourced
    plastic_toy: { stream: residual, except: { too_big: bulky } }
    outdoor_toy: { stream: residual, except: { too_big: bulky } }
    plastic_plant_pot: { stream: residual, except: { too_big: bulky } }
    other_plastic: { stream: residual, except: { too_big: bulky } }
    cleaner_bottle: { stream: plastic_bottles, except: { not_empty: hazardous, ch_plastics_bag: plastic } }

# Names: https://fr.readkong.com/page/guide-des-dechets-des-menages-que-trier-et-comment-6502843
# and https://www.memodechets.ch/MemoDechets/Haute-Sorne-Undervelier. Those not found there are model-written.
ch-french:
  parent: CH
  bins:
    general: { category: general, name: Sac taxé, note: ch_official_bag }
    pet: { category: recycling, name: Collecte du PET, dropoff: true, note: ch_pet }
    plastic_bottles: { category: recycling, name: Flaconnages, dropoff: true, note: ch_plastic_bottles }
    plastic: { category: recycling, name: Sac pour plastiques, dropoff: true }
    metal: { category: recycling, name: Alu et fer-blanc, dropoff: true, note: public_container }
    paper: { category: paper, name: Papier, note: ch_collected_or_brought }
    cardboard: { category: paper, name: Carton, note: ch_collected_or_brought }
    glass: { category: glass, name: Verre, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Déchets de cuisine, note: some_homes }
    garden: { category: garden, name: Déchets verts, note: ch_collected_or_brought }
    green_waste: { category: garden, name: Benne à déchets verts, dropoff: true, note: green_waste_site }
    deposit: { category: deposit, name: Consigne, dropoff: true, note: ch_refillables }
    textiles: { category: textiles, name: Textiles, note: clothes_bank }
    hazardous: { category: hazardous, name: Déchets spéciaux, note: hazardous_hand_in }
    batteries: { category: hazardous, name: Collecte des piles, note: battery_box }
    pharmacy: { category: hazardous, name: Pharmacie, note: pharmacy }
    ask_first: { category: hazardous, name: Remise sur demande, note: ask_first }
    electrical: { category: electrical, name: Appareils électriques, note: electrical_take_back }
    centre: { category: dropoff_other, name: Déchetterie, note: recycling_centre }
    bulky: { category: dropoff_other, name: Encombrants, note: bulky_pickup }
    scrap_metal: { category: dropoff_other, name: Ferraille, note: ch_collected_or_brought }
    cooking_oil: { category: dropoff_other, name: Huiles usagées, note: public_container }
    shop: { category: dropoff_other, name: Point de vente, note: seller_take_back }

# Names: https://www.tresa.ch/?p=15213 and https://docslib.org/doc/4678621/quartiere-di-castagnola-cassarate-ruvigliana.
# Those not found there are model-written. Both places have paper brought, not collected.
ch-italian:
  parent: CH
  without: [cardboard]
  bins:
    general: { category: general, name: Sacco ufficiale, note: ch_official_bag }
    pet: { category: recycling, name: Raccolta PET, dropoff: true, note: ch_pet }
    plastic_bottles: { category: recycling, name: Flaconi di plastica, dropoff: true, note: ch_plastic_bottles }
    plastic: { category: recycling, name: Sacco per la plastica, dropoff: true }
    metal: { category: recycling, name: Alluminio e latta, dropoff: true, note: public_container }
    paper: { category: paper, name: Carta e cartone, dropoff: true, note: public_container }
    glass: { category: glass, name: Vetro, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Umido, note: ch_collected_or_brought }
    garden: { category: garden, name: Scarti vegetali, note: ch_collected_or_brought }
    green_waste: { category: garden, name: Raccolta del verde, dropoff: true, note: green_waste_site }
    deposit: { category: deposit, name: Deposito, dropoff: true, note: ch_refillables }
    textiles: { category: textiles, name: Tessili, note: clothes_bank }
    hazardous: { category: hazardous, name: Rifiuti speciali, note: hazardous_hand_in }
    batteries: { category: hazardous, name: Raccolta pile, note: battery_box }
    pharmacy: { category: hazardous, name: Farmacia, note: pharmacy }
    ask_first: { category: hazardous, name: Consegna su richiesta, note: ask_first }
    electrical: { category: electrical, name: Apparecchi elettrici, note: electrical_take_back }
    centre: { category: dropoff_other, name: Ecocentro, note: recycling_centre }
    bulky: { category: dropoff_other, name: Ingombranti, note: bulky_pickup }
    scrap_metal: { category: dropoff_other, name: Metalli, note: ch_collected_or_brought }
    cooking_oil: { category: dropoff_other, name: Oli usati, note: public_container }
    shop: { category: dropoff_other, name: Punto vendita, note: seller_take_back }

# Bilingual cantons name each bin twice, the majority's language first.
ch-french-german:
  parent: CH
  bins:
    general: { category: general, name: Sac taxé / Kehricht, note: ch_official_bag }
    pet: { category: recycling, name: Collecte du PET / PET-Sammlung, dropoff: true, note: ch_pet }
    plastic_bottles: { category: recycling, name: Flaconnages / Plastikflaschen, dropoff: true, note: ch_plastic_bottles }
    plastic: { category: recycling, name: Sac pour plastiques / Kunststoff-Sammelsack, dropoff: true }
    metal: { category: recycling, name: Alu et fer-blanc / Alu und Weissblech, dropoff: true, note: public_container }
    paper: { category: paper, name: Papier, note: ch_collected_or_brought }
    cardboard: { category: paper, name: Carton / Karton, note: ch_collected_or_brought }
    glass: { category: glass, name: Verre / Altglas, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Déchets de cuisine / Bioabfall, note: some_homes }
    garden: { category: garden, name: Déchets verts / Grüngut, note: ch_collected_or_brought }
    green_waste: { category: garden, name: Benne à déchets verts / Grüngutsammelstelle, dropoff: true, note: green_waste_site }
    deposit: { category: deposit, name: Consigne / Depot, dropoff: true, note: ch_refillables }
    textiles: { category: textiles, name: Textiles / Altkleider, note: clothes_bank }
    hazardous: { category: hazardous, name: Déchets spéciaux / Sonderabfall, note: hazardous_hand_in }
    batteries: { category: hazardous, name: Collecte des piles / Batteriesammlung, note: battery_box }
    pharmacy: { category: hazardous, name: Pharmacie / Apotheke, note: pharmacy }
    ask_first: { category: hazardous, name: Remise sur demande / Abgabe nach Absprache, note: ask_first }
    electrical: { category: electrical, name: Appareils électriques / Elektrogeräte, note: electrical_take_back }
    centre: { category: dropoff_other, name: Déchetterie / Entsorgungshof, note: recycling_centre }
    bulky: { category: dropoff_other, name: Encombrants / Sperrgut, note: bulky_pickup }
    scrap_metal: { category: dropoff_other, name: Ferraille / Altmetall, note: ch_collected_or_brought }
    cooking_oil: { category: dropoff_other, name: Huiles usagées / Altölsammlung, note: public_container }
    shop: { category: dropoff_other, name: Point de vente / Verkaufsstelle, note: seller_take_back }

ch-german-french:
  parent: CH
  bins:
    general: { category: general, name: Kehricht / Sac taxé, note: ch_official_bag }
    pet: { category: recycling, name: PET-Sammlung / Collecte du PET, dropoff: true, note: ch_pet }
    plastic_bottles: { category: recycling, name: Plastikflaschen / Flaconnages, dropoff: true, note: ch_plastic_bottles }
    plastic: { category: recycling, name: Kunststoff-Sammelsack / Sac pour plastiques, dropoff: true }
    metal: { category: recycling, name: Alu und Weissblech / Alu et fer-blanc, dropoff: true, note: public_container }
    paper: { category: paper, name: Papier, note: ch_bundles }
    cardboard: { category: paper, name: Karton / Carton, note: ch_bundles }
    glass: { category: glass, name: Altglas / Verre, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Bioabfall / Déchets de cuisine, note: some_homes }
    garden: { category: garden, name: Grüngut / Déchets verts }
    green_waste: { category: garden, name: Grüngutsammelstelle / Benne à déchets verts, dropoff: true, note: green_waste_site }
    deposit: { category: deposit, name: Depot / Consigne, dropoff: true, note: ch_refillables }
    textiles: { category: textiles, name: Altkleider / Textiles, note: clothes_bank }
    hazardous: { category: hazardous, name: Sonderabfall / Déchets spéciaux, note: hazardous_hand_in }
    batteries: { category: hazardous, name: Batteriesammlung / Collecte des piles, note: battery_box }
    pharmacy: { category: hazardous, name: Apotheke / Pharmacie, note: pharmacy }
    ask_first: { category: hazardous, name: Abgabe nach Absprache / Remise sur demande, note: ask_first }
    electrical: { category: electrical, name: Elektrogeräte / Appareils électriques, note: electrical_take_back }
    centre: { category: dropoff_other, name: Entsorgungshof / Déchetterie, note: recycling_centre }
    bulky: { category: dropoff_other, name: Sperrgut / Encombrants, note: bulky_pickup }
    scrap_metal: { category: dropoff_other, name: Altmetall / Ferraille, note: ch_collected_or_brought }
    cooking_oil: { category: dropoff_other, name: Altölsammlung / Huiles usagées, note: public_container }
    shop: { category: dropoff_other, name: Verkaufsstelle / Point de vente, note: seller_take_back }

ch-german-italian:
  parent: CH
  bins:
    general: { category: general, name: Kehricht / Sacco ufficiale, note: ch_official_bag }
    pet: { category: recycling, name: PET-Sammlung / Raccolta PET, dropoff: true, note: ch_pet }
    plastic_bottles: { category: recycling, name: Plastikflaschen / Flaconi di plastica, dropoff: true, note: ch_plastic_bottles }
    plastic: { category: recycling, name: Kunststoff-Sammelsack / Sacco per la plastica, dropoff: true }
    metal: { category: recycling, name: Alu und Weissblech / Alluminio e latta, dropoff: true, note: public_container }
    paper: { category: paper, name: Papier / Carta, note: ch_bundles }
    cardboard: { category: paper, name: Karton / Cartone, note: ch_bundles }
    glass: { category: glass, name: Altglas / Vetro, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Bioabfall / Umido, note: some_homes }
    garden: { category: garden, name: Grüngut / Scarti vegetali }
    green_waste: { category: garden, name: Grüngutsammelstelle / Raccolta del verde, dropoff: true, note: green_waste_site }
    deposit: { category: deposit, name: Depot / Deposito, dropoff: true, note: ch_refillables }
    textiles: { category: textiles, name: Altkleider / Tessili, note: clothes_bank }
    hazardous: { category: hazardous, name: Sonderabfall / Rifiuti speciali, note: hazardous_hand_in }
    batteries: { category: hazardous, name: Batteriesammlung / Raccolta pile, note: battery_box }
    pharmacy: { category: hazardous, name: Apotheke / Farmacia, note: pharmacy }
    ask_first: { category: hazardous, name: Abgabe nach Absprache / Consegna su richiesta, note: ask_first }
    electrical: { category: electrical, name: Elektrogeräte / Apparecchi elettrici, note: electrical_take_back }
    centre: { category: dropoff_other, name: Entsorgungshof / Ecocentro, note: recycling_centre }
    bulky: { category: dropoff_other, name: Sperrgut / Ingombranti, note: bulky_pickup }
    scrap_metal: { category: dropoff_other, name: Altmetall / Metalli, note: ch_collected_or_brought }
    cooking_oil: { category: dropoff_other, name: Altölsammlung / Oli usati, note: public_container }
    shop: { category: dropoff_other, name: Verkaufsstelle / Punto vendita, note: seller_take_back }

CH-AG: # Aargau
  parent: CH
  authority: { name: GAF Fricktal, url: https://www.abfall-gaf.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/staffelbach_ch.py }
    garden: { category: garden, name: Grüngut, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/staffelbach_ch.py }

CH-AI: # Appenzell Innerrhoden
  parent: CH
  authority: { name: A-Region, url: https://www.a-region.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_official_bag, source: https://www.tagblatt.ch/amp/ostschweiz/appenzellerland/zukunft-fuer-die-unterflurbehaelter-ist-ungewiss-ld.2206611 }
    centre: { category: dropoff_other, name: Ökohof, note: seen_in_part, source: https://www.appenzellerzeitung.ch/ostschweiz/appenzellerland/bringen-ausladen-entsorgen-ld.631123 }

CH-AR: # Appenzell Ausserrhoden
  parent: CH
  authority: { name: A-Region, url: https://www.a-region.ch }
  bins:
    general: { category: general, name: Hauskehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/tests/fixtures/a_region_ch/speicher.json }
    paper: { category: paper, name: Altpapier und Karton, takes: [cardboard], note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/tests/fixtures/a_region_ch/speicher.json }

CH-BE: # Bern
  parent: ch-german-french
  authority: { name: Stadt Bern, url: https://www.bern.ch/themen/umwelt-natur-und-energie/abfall-und-recycling }
  bins:
    # The city's bag is blue, but most of the canton lives elsewhere.
    general: { category: general, name: Gebührensack / Sac taxé, note: ch_bag_seen_in_part, source: https://bern.ch/themen/gesundheit-alter-und-soziales/behinderung-und-invaliditat/informationen-in-leichter-sprache/abfall-in-der-stadt-bern/diesen-abfall-holt-die-kehricht-abfuhr-ab }
    paper: { category: paper, name: Papier und Karton / Papier et carton, takes: [cardboard], note: seen_in_part, source: https://bern.ch/themen/gesundheit-alter-und-soziales/behinderung-und-invaliditat/informationen-in-leichter-sprache/abfall-in-der-stadt-bern/diesen-abfall-holt-die-kehricht-abfuhr-ab }
    food: { category: food, name: Grüngut / Déchets verts, colour: green, takes: [garden], note: seen_in_part, source: http://www.bern.ch/themen/abfall/was-entsorge-ich-wie/gruengutundgartenabfaelle }
  items: # https://bern.ch/themen/abfall/abfuhr/container/containerarten/container-gruengut
    large_bone: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    tea_bag: residual
    cage_bedding: { stream: garden, except: { large_amount: residual, ch_refused: residual } }

CH-BL: # Basel-Landschaft
  parent: CH
  bins:
    general: { category: general, name: Hauskehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reinach_bl_ch.py }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reinach_bl_ch.py }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reinach_bl_ch.py }
    food: { category: food, name: Grünabfuhr / Bioabfall, takes: [garden], note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reinach_bl_ch.py }

CH-BS: # Basel-Stadt
  parent: CH
  authority: { name: Kanton Basel-Stadt, url: https://www.aue.bs.ch/abfaelle/haushaltsabfaelle/abfallentsorgung-in-basel.html }
  # The city collected no food waste in 2022, though Riehen and Bettingen do:
  # https://www.bazonline.ch/bald-koennen-basler-haushalte-bioabfall-beim-kannenfeldpark-entsorgen-545890063175
  without: [food]
  bins:
    general: { category: general, name: Bebbi-Sagg, colour: blue, note: ch_bag_seen_in_part, source: https://www.srf.ch/news/schweiz/10-liter-muellsack-basel-erhaelt-den-kleinsten-abfallsack-der-schweiz }
    paper: { category: paper, name: Papierabfuhr, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/data_bs_ch.py }
    garden: { category: garden, name: Grünabfuhr, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/data_bs_ch.py }

CH-FR: # Fribourg
  parent: ch-french-german
  bins:
    general: { category: general, name: Ordures ménagères / Hauskehricht, note: ch_bag_seen_in_part, source: https://www.ville-fr.ch/de/dechets/hauskehricht }

CH-GE: # Genève
  parent: ch-french
  authority: { name: Canton de Genève, url: https://www.ge.ch }
  bins:
    general: { category: general, name: Incinérables, source: https://www.menegalli.ch/article/containers-pour-presque-tous-dechets } # No bag fee in 2023
    paper: { category: paper, name: Papier et carton, takes: [cardboard], note: ch_collected_or_brought, source: https://www.ge.ch/dossier/reduire-dechets-accelerer-transition-ecologique/gerer-durablement-dechets/je-trie-apres }
    food: { category: food, name: P'tite Poubelle Verte, colour: green, source: https://www.ge.ch/node/24326 }
    centre: { category: dropoff_other, name: Espace de récupération (ESREC), note: recycling_centre, source: https://www.ge.ch/espaces-recuperation-esrec-points-collecte-communaux/espaces-recuperation-horaires-ouverture }
  items: # https://www.geneve.ch/fr/themes/environnement-urbain-espaces-verts/recyclage-dechets-menagers/aluminiumfer-blanc
    empty_deodorant_can: { stream: metal, except: { not_empty: hazardous } }

CH-GL: # Glarus
  parent: CH
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://www.glarus24.ch/artikel/bereitstellung-von-kehrichtabfaellen-im-gemeindegebiet-glarus-sued-2431902/ }
    garden: { category: garden, name: Grüngut, note: seen_in_part, source: https://nau.ch/ort/glarus/neuerungen-beim-grun-und-sperrgut-in-glarus-66880591 }

CH-GR: # Graubünden
  parent: ch-german-italian
  bins:
    general: { category: general, name: Hauskehricht / Sacco ufficiale, note: ch_bag_seen_in_part, source: https://www.chur.ch/_rte/abfallart/6934 }

CH-JU: # Jura
  parent: ch-french
  bins:
    general: { category: general, name: Sac taxé, note: ch_bag_seen_in_part, source: http://seod.ch/guide-des-dechets/tri-par-dechet/ordures-menageres.html }
  kinds:
    meat_fish: residual # https://www.memodechets.ch/MemoAbfall/Abfallarten/Chatillon-JU

CH-LU: # Luzern
  parent: CH
  authority: { name: REAL Luzern, url: https://www.real-luzern.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/real_luzern_ch.py }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/real_luzern_ch.py }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/real_luzern_ch.py }
    garden: { category: garden, name: Grüngut, takes: [food], note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/real_luzern_ch.py }
  kinds: # Peelings, but no leftovers: https://umweltberatung-luzern.ch/themen/konsum-abfall/ernaehrung/foodwaste-vermeiden/speisereste
    bread_dry_food: residual
    cooked_food: residual
    meat_fish: residual
    solid_fat: residual

CH-NE: # Neuchâtel
  parent: ch-french
  bins:
    general: { category: general, name: Sac taxé, note: ch_official_bag, source: https://pages.rts.ch/emissions/abe/3785410-poubelles-le-grand-deballage.html }

CH-NW: # Nidwalden
  parent: CH
  authority: { name: Suibr!, url: https://www.suibr.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_official_bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/suibr_ch.py }
    paper: { category: paper, name: Papier, note: ch_bundles, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/suibr_ch.py }
    cardboard: { category: paper, name: Karton, note: ch_bundles, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/suibr_ch.py }
    garden: { category: garden, name: Grüngut, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/suibr_ch.py }

CH-OW: # Obwalden
  parent: CH
  authority: { name: Entsorgungszweckverband Obwalden, url: http://www.ezvow.ch }
  bins:
    general: { category: general, name: Obwaldner Gebührensack, note: ch_official_bag, source: http://www.ezvow.ch }

CH-SG: # St. Gallen
  parent: CH
  authority: { name: A-Region, url: https://www.a-region.ch }
  bins:
    general: { category: general, name: Hauskehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/tests/fixtures/a_region_ch/rorschach.json }

CH-SH: # Schaffhausen
  parent: CH
  authority: { name: KBA Hard, url: https://www.abfall-sh.ch }
  bins:
    general: { category: general, name: Kehricht / Böcklisack, note: ch_bag_seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    pet: { category: recycling, name: PET-Sammlung, dropoff: true, note: ch_pet, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    plastic: { category: recycling, name: RecyBag, dropoff: true, note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    metal: { category: recycling, name: Alu/Weissblech, dropoff: true, note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    glass: { category: glass, name: Quartier-Sammelstelle, dropoff: true, note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
    food: { category: food, name: Grünabfall, takes: [garden], note: seen_in_part, source: https://github.com/priscilla-sfgz/abfall-schaffhausen }
  kinds: # Schaffhausen's list, and https://m.stadt-schaffhausen.ch/index.php?apid=1133998044
    drinking_glass: { stream: residual, except: { large_amount: recycling_centre } }
    heatproof_glass: { stream: residual, except: { large_amount: recycling_centre } }
    meat_fish: { stream: residual, except: { cooked: food } }
  items:
    sausage: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    chicken_bones: residual
    hay: residual
    clay_pebbles: residual

CH-SO: # Solothurn
  parent: CH
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/buchegg_so_ch.py }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/grenchen_ch.py }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/grenchen_ch.py }
    garden: { category: garden, name: Grünabfälle, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/grenchen_ch.py }

CH-SZ: # Schwyz
  parent: CH
  authority: { name: ZKRI, url: https://zkri.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/tests/fixtures/sammelkalender_ch/zkri_schwyz_alte_gasse_seewen.json }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://zkri.ch/wertstoffe }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://zkri.ch/wertstoffe }
    garden: { category: garden, name: Grüngut, takes: [food], note: seen_in_part, source: https://www.gemeindeschwyz.ch/_rte/abfallart/24811 }
  kinds: # Peelings are the only food listed: https://www.gemeindeschwyz.ch/_rte/abfallart/24811
    cooked_food: residual
    meat_fish: residual
    solid_fat: residual

CH-TG: # Thurgau
  parent: CH
  authority: { name: KVA Thurgau, url: https://www.kvatg.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kvatg_ch.py }
    paper: { category: paper, name: Papier / Karton, takes: [cardboard], note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kvatg_ch.py }
    garden: { category: garden, name: Grüngut, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kvatg_ch.py }

CH-TI: # Ticino
  parent: ch-italian
  bins:
    general: { category: general, name: Sacco ufficiale, note: ch_bag_seen_in_part, source: https://www.benvenutialocarno.ch/alloggio/rifiuti.html }

CH-UR: # Uri
  parent: CH
  authority: { name: ZAKU, url: https://www.zaku.ch }
  without: [food] # The green container refuses all kitchen waste: https://www.zaku.ch/holen/gartenabfaelle/
  bins:
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/tests/fixtures/sammelkalender_ch/zaku_altdorf_dag.json }
    garden: { category: garden, name: Gartenabfälle, colour: green, source: https://www.zaku.ch/holen/gartenabfaelle/ }

CH-VD: # Vaud
  parent: ch-french
  bins:
    general: { category: general, name: Sac taxé, note: ch_official_bag, source: https://www.menegalli.ch/article/containers-pour-presque-tous-dechets }

CH-VS: # Valais
  parent: ch-french-german
  authority: { name: Taxe au sac Valais, url: https://taxe-au-sac-valais.ch }
  bins:
    general: { category: general, name: Sac taxé / Kehricht, note: ch_bag_seen_in_part, source: https://www.menegalli.ch/article/containers-pour-presque-tous-dechets }
    centre: { category: dropoff_other, name: Déchetterie / Entsorgungshof, note: recycling_centre, source: https://taxe-au-sac-valais.ch/tri-mode-d-emploi/ce-qui-peut-etre-recycle }

CH-ZG: # Zug
  parent: CH
  authority: { name: Zeba, url: https://www.zebazug.ch }
  bins:
    general: { category: general, name: Kehricht, note: ch_official_bag, source: https://www.zebazug.ch/entsorgen/daten/richtig-bereitstellen }
    # It takes leftovers too: https://expydoc.com/doc/11681556/entsorgungsmerkblatt-2017
    garden: { category: garden, name: Grüngut, takes: [food], source: https://www.zebazug.ch/entsorgen/daten/richtig-bereitstellen }
    centre: { category: dropoff_other, name: Ökihof, note: recycling_centre, source: https://www.zebazug.ch/beratung/haeufige-fragen }

CH-ZH: # Zürich
  parent: CH
  bins:
    # Not "Züri-Sack", which only the city uses.
    general: { category: general, name: Kehricht, note: ch_bag_seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maur_ch.py }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maur_ch.py }
    cardboard: { category: paper, name: Karton, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maur_ch.py }
    food: { category: food, name: Grüngut / Bioabfall, takes: [garden], note: seen_in_part, source: https://www.unterengstringen.ch/abfallarten/4298 }
  kinds: # https://stadt-zuerich.ch/de/umwelt-und-energie/entsorgung/was-entsorgen/hauskehricht.html
    drinking_glass: { stream: recycling_centre, except: { small_amount: residual } }
  items: # The same, and https://www.stadt-zuerich.ch/web/de/umwelt-und-energie/entsorgung/was-entsorgen/bioabfall.html
    shredded_paper: residual
    tights: residual
    large_bone: { stream: food, except: { ch_refused: residual, no_food_collection: residual } }
    tea_bag: residual
    cage_bedding: { stream: garden, except: { ch_refused: residual } }
    feathers: { stream: garden, except: { ch_refused: residual } }
    sawdust: { stream: garden, except: { ch_refused: residual } }
