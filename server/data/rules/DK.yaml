# Denmark sorts by material, packaging or not, into ten fractions with the same signs everywhere.
# Municipalities differ mainly in which fractions share a two-compartment bin, so each fraction is
# a bin here, in its sign's colour, and its note says whether it shares.
#
# Criteria: https://www.vana.dk/en/knowledge/labeling-of-the-packaging/
#   https://mst.dk/affald-jord/affald/saerligt-for-borgere-om-affald/stroemlinet-affaldssortering/
#   https://dinforsyning.dk/da-dk/sorting-in-holiday-homes/residual-waste
#   https://dinforsyning.dk/da-dk/affald/sommerhuse/sorting-in-holiday-homes/plastic-waste
#   https://dinforsyning.dk/da-dk/affald/sommerhuse/sorting-in-holiday-homes/food-and-beverage-cartons
#   https://dinforsyning.dk/da-dk/affald/ny-ordning-p%c3%a5-vej-i-2023/2023-glas-metal
# Deposit: https://www.danskretursystem.dk/en/all-about-deposits/deposit-amounts/
#   https://danskretursystem.dk/en/about-deposits/questions-about-deposits/
# Municipal rules: https://github.com/OliOliKT/affaldsguide-danmark-android, an independent digest of
#   municipal guides. The national layer follows its majority where the criteria are silent, and
#   every regional `kinds`, `items` and `without` rests on it unless a comment says otherwise.
# The signs' hex values are those that public apps use, unchecked against the design manual.
DK:
  parent: europe
  checked: 2027-01-07
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", takes: [residual], note: sign_colour }
    food: { category: food, name: Madaffald, colour: "#00A04B", takes: [food], note: sign_colour }
    plastic: { category: recycling, name: Plast, colour: "#961E82", takes: [plastic], note: sign_colour }
    cartons: { category: recycling, name: Mad- og drikkekartoner, takes: [drink_cartons], note: dk_with_plastic }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", takes: [metal], note: sign_colour }
    paper: { category: paper, name: Papir, colour: "#0082BE", takes: [paper], note: sign_colour }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", takes: [cardboard], note: sign_colour }
    glass: { category: glass, name: Glas, colour: "#21B685", takes: [glass], note: sign_colour }
    garden: { category: garden, name: Haveaffald, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste } }
    green_waste: { category: garden, name: Haveaffald på genbrugspladsen, dropoff: true, takes: [green_waste], note: green_waste_site }
    deposit: { category: deposit, name: Pant, takes: [deposit_cans, deposit_plastic, deposit_glass], note: return_machine }
    textiles: { category: textiles, name: Genbrug, takes: [textiles], note: clothes_bank }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, takes: [worn_textiles], note: dk_textile_bag }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", takes: [hazardous], note: dk_hazard_box }
    batteries: { category: hazardous, name: Batterier, takes: [batteries], note: dk_batteries }
    pharmacy: { category: hazardous, name: Apotek, takes: [medicines], note: pharmacy }
    ask_first: { category: hazardous, name: Særlig aflevering, takes: [ask_first], note: ask_first }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", takes: [small_electrical], note: dk_small_electrical }
    electrical: { category: electrical, name: Elektronik på genbrugspladsen, takes: [electrical], note: electrical_take_back }
    centre: { category: dropoff_other, name: Genbrugsplads, takes: [recycling_centre], note: recycling_centre }
    bulky: { category: dropoff_other, name: Storskrald, takes: [bulky], note: bulky_pickup }
  kinds:
    hardback_book: recycling_centre
    gift_wrap: residual
    receipt: paper
    pizza_box: residual
    laminated_wrapper: residual
    foam_packaging: { stream: residual, except: { large_amount: recycling_centre } }
    blister_pack: { stream: residual, except: { medicine_left: medicines } }
    disposable_plastic: plastic
    small_plastic_object: plastic
    pvc_object: recycling_centre
    empty_aerosol: hazardous
    empty_paint_tin: hazardous
    small_metal_object: metal
    cookware: { stream: metal, except: { too_big: scrap_metal } }
    drinking_glass: glass
    heatproof_glass: recycling_centre
    ceramics: recycling_centre
    cut_flowers: food
    invasive_plant: recycling_centre
    cosmetics: hazardous
    soft_toy: { stream: textiles, except: { worn_out: worn_textiles } }
    filled_bedding: { stream: worn_textiles, except: { still_usable: textiles, too_big: recycling_centre } }
    aerosol: hazardous
    treated_wood: recycling_centre
    printer_cartridge: hazardous
    small_appliance: { stream: small_electrical, except: { too_big: electrical } }
    vape: hazardous
    led_bulb: hazardous
    fluorescent_lamp: hazardous
    filament_bulb: hazardous
    tyre: recycling_centre
  items:
    wallpaper: recycling_centre
    paper_bag: paper
    flour_bag: residual
    pill_bottle: { stream: plastic, except: { medicine_left: medicines } }
    empty_paint_tub: hazardous
    empty_glue_container: hazardous # unsourced
    vacuum_pack: plastic
    polystyrene_block: { stream: recycling_centre, except: { small_amount: residual } }
    aluminium_capsule: { stream: residual, except: { emptied: metal } }
    vinyl_record: recycling_centre
    scissors: metal
    glass_medicine_bottle: { stream: glass, except: { medicine_left: medicines } }
    crystal_glass: recycling_centre
    house_plant: garden
    skin_cream: residual
    shampoo: residual # unsourced
    soap: residual # unsourced
    toothpaste: residual
    tea_light: { stream: residual, except: { emptied: metal } }
    bicycle_tyre: recycling_centre
    wellington_boots: { stream: recycling_centre, except: { still_usable: textiles } }
    ring_binder: recycling_centre
    ball: recycling_centre
    helmet: recycling_centre
    sleeping_bag: { stream: recycling_centre, except: { still_usable: textiles } }
    pet_bed: recycling_centre # unsourced
    desktop_computer: electrical

# Glass is brought to a street container (glaskube), not collected.
dk-glass-bank:
  parent: DK
  bins:
    glass: { category: glass, name: Glas, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }

DK-0101: # København
  parent: DK
  authority: { name: Københavns Kommune, url: https://www.kk.dk/affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", note: dk_small_electrical, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    nappies: { category: general, name: Bleaffald, takes: [nappies], note: some_homes, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    # Street containers rest on an old page: https://uniavisen.dk/en/guide-the-danish-recycling-system/
    glass: { category: glass, name: Glas, dropoff: true, note: public_container }
  kinds:
    hardback_book: paper
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    kitchen_paper: { stream: residual, except: { greasy: food } }
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    blade: metal
    ceramics: hazardous
    heatproof_glass: residual
    cooking_oil: food
    invasive_plant: residual
    nappy: { stream: residual, except: { nappy_bin: nappies } }
  items:
    greasy_pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    toothbrush: residual
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }
    bicycle_tyre: residual

DK-0147: # Frederiksberg
  parent: DK
  authority: { name: Frederiksberg Kommune, url: https://www.frederiksberg.dk/by-bolig-og-miljoe/affald-og-genbrug/selvbetjening-mit-affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", note: dk_small_electrical, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
  items:
    greasy_pizza_box: { stream: cardboard, except: { food_stuck: residual } }

DK-0151: # Ballerup
  parent: DK
  authority: { name: Vestforbrænding, url: https://ballerup.dk/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0153: # Brøndby
  parent: DK
  authority: { name: Brøndby Kommune, url: https://www.brondby.dk/borger/affald-og-genbrug }
  without: [batteries]
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0155: # Dragør
  parent: DK
  authority: { name: Dragør Kommune, url: https://www.dragoer.dk/by-og-bolig/affald/affald-fra-private-husstande/saadan-sorterer-du }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0157: # Gentofte
  parent: DK
  authority: { name: Gentofte Kommune, url: https://gentofte.dk/bolig-og-by/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0159: # Gladsaxe
  parent: DK
  authority: { name: Gladsaxe Kommune, url: https://gladsaxe.dk/borger/affald-og-genbrug/sorter-dit-affald-korrekt }
  without: [batteries]
  bins:
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: food
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }
    house_plant: residual

DK-0161: # Glostrup
  parent: DK
  authority: { name: Glostrup Forsyning, url: https://www.glostrup.dk/borger/miljoe-energi-og-affald/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", note: dk_small_electrical, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0163: # Herlev
  parent: DK
  authority: { name: Herlev Kommune, url: https://herlev.dk/borger/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    ceramics: hazardous
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0165: # Albertslund
  parent: DK
  authority: { name: Albertslund Forsyning, url: https://albertslund.dk/by-og-bolig/affald }
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0167: # Hvidovre
  parent: DK
  authority: { name: Hvidovre Kommune, url: https://www.hvidovre.dk/borger/affald-og-genbrug }
  kinds:
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    filled_bedding: { stream: residual, except: { too_big: recycling_centre } }
  items:
    greasy_pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    toothbrush: residual
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0169: # Høje-Taastrup
  parent: DK
  authority: { name: HTK Forsyning, url: https://www.htk.dk/borger/bolig-byggeri-og-veje/husholdningsaffald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0173: # Lyngby-Taarbæk
  parent: DK
  authority: { name: Lyngby-Taarbæk Forsyning, url: https://www.ltk.dk/borger/bolig-og-byggeri/dit-hus-og-grund/affald-fra-boliger }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0175: # Rødovre
  parent: DK
  authority: { name: Rødovre Affald og Genbrug, url: https://rk.dk/borger/bolig-og-by/affald-miljoe-og-vand/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0183: # Ishøj
  parent: DK
  authority: { name: Ishøj Kommune, url: https://ishoj.dk/borger/bolig/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    blade: metal
    cooking_oil: residual
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0185: # Tårnby
  parent: DK
  authority: { name: Tårnby Kommune, url: https://www.taarnby.dk/borger/affald-og-genbrug/ }
  without: [batteries]
  kinds:
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
  items:
    greasy_pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0187: # Vallensbæk
  parent: DK
  authority: { name: Vallensbæk Kommune, url: https://www.vallensbaek.dk/borger/by-og-bolig/affald/affald-fra-min-bolig }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    ceramics: hazardous

DK-0190: # Furesø
  parent: DK
  authority: { name: Furesø Kommune, url: https://www.furesoe.dk/borger/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: residual
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0201: # Allerød
  parent: DK
  authority: { name: Allerød Kommune, url: https://alleroed.dk/borger/bolig-forsyning-og-udearealer/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0210: # Fredensborg
  parent: DK
  authority: { name: Fredensborg Forsyning, url: https://fredensborg.dk/borger/affald-og-miljoe }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0217: # Helsingør
  parent: dk-glass-bank
  authority: { name: Forsyning Helsingør, url: https://www.helsingor.dk/borger/affald-og-storskrald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0219: # Hillerød
  parent: DK
  authority: { name: Hillerød Forsyning, url: https://www.hillerod.dk/service-og-selvbetjening/natur-miljo-og-klima/affald/affald-fra-private-husholdninger/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0223: # Hørsholm
  parent: DK
  authority: { name: Hørsholm Kommune, url: https://www.horsholm.dk/borger/affald-kloak-og-miljoe/affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0230: # Rudersdal
  parent: DK
  authority: { name: Rudersdal Kommune, url: https://rudersdal.dk/borger/affald-miljoe-og-klima/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: food

DK-0240: # Egedal
  parent: DK
  authority: { name: Egedal Kommune, url: https://egedalsorterer.egedalkommune.dk/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    filled_bedding: recycling_centre

DK-0250: # Frederikssund
  parent: DK
  authority: { name: Frederikssund Kommune, url: https://www.frederikssund.dk/Borger/Bolig--byggeri/affald }
  without: [batteries]

DK-0253: # Greve
  parent: DK
  authority: { name: Greve Kommune, url: https://greve.dk/by-og-bolig/affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0259: # Køge
  parent: DK
  authority: { name: Køge Kommune, url: https://www.koege.dk/borger/affald-klima-og-natur/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/perfectwaste_dk }
  kinds:
    hardback_book: paper
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0260: # Halsnæs
  parent: dk-glass-bank
  authority: { name: Halsnæs Forsyning, url: https://halsnaes.dk/borger/miljoe-og-affald/affald }

DK-0265: # Roskilde
  parent: DK
  authority: { name: Roskilde Kommune, url: https://www.roskilde.dk/da-dk/service-og-selvbetjening/borger/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    filled_bedding: recycling_centre

DK-0269: # Solrød
  parent: DK
  authority: { name: Solrød Kommune, url: https://solrod.dk/service-og-selvbetjening/affald-miljoe-drikkevand-og-spildevand }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    batteries: { category: hazardous, name: Batterier, note: dk_batteries, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", note: dk_small_electrical, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: worn_textiles } }
    filled_bedding: recycling_centre

DK-0270: # Gribskov
  parent: dk-glass-bank
  authority: { name: Gribskov Forsyning, url: https://gribskovforsyning.dk/affald/ }

DK-0306: # Odsherred
  parent: DK
  authority: { name: Odsherred Kommune, url: https://www.odsherred.dk/da/bo-og-leve/affald-og-en-groen-hverdag/affald-og-genbrug/ }
  kinds:
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    filled_bedding: recycling_centre

DK-0316: # Holbæk
  parent: DK
  authority: { name: Fors A/S, url: https://holbaek.dk/service-og-selvbetjening/teknik-og-miljoe/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0320: # Faxe
  parent: DK
  authority: { name: Faxe Forsyning, url: https://www.faxekommune.dk/da/borger/affald-genbrug-jordflytning/affaldshaandtering-i-faxe-kommune }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0326: # Kalundborg
  parent: dk-glass-bank
  authority: { name: Kalundborg Kommune, url: https://www.kalundborg.dk/service-and-selvbetjening/affald-and-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    cooking_oil: food
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0329: # Ringsted
  parent: DK
  authority: { name: AffaldPlus, url: https://affaldplus.dk/mere-om-din-affaldsordning-i-ringsted-kommune }

DK-0330: # Slagelse
  parent: DK
  authority: { name: Slagelse Kommune, url: https://www.slagelse.dk/da/service-og-selvbetjening/affald-og-genbrug/ }
  kinds:
    hardback_book: paper

DK-0336: # Stevns
  parent: DK
  authority: { name: Stevns Kommune, url: https://www.stevns.dk/service-and-selvbetjening/affald-and-genbrug }
  kinds:
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0340: # Sorø
  parent: DK
  authority: { name: AffaldPlus, url: https://soroe.dk/service-og-selvbetjening/bolig-byggeri-og-affald/affald/husholdningsaffald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0350: # Lejre
  parent: dk-glass-bank
  authority: { name: Lejre Kommune, url: https://www.lejre.dk/borger/bolig-byggeri-og-affald/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: hazardous
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0360: # Lolland
  parent: DK
  authority: { name: REFA, url: https://www.lolland.dk/borger/bolig-og-byggeri/affaldsordninger/generelt-om-affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0370: # Næstved
  parent: DK
  authority: { name: Næstved Affald, url: https://www.naestved-affald.dk/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    shoes: { stream: textiles, except: { worn_out: worn_textiles } }
  items:
    broken_glass: recycling_centre

DK-0376: # Guldborgsund
  parent: DK
  authority: { name: REFA, url: https://www.guldborgsund.dk/affald }
  without: [batteries]

DK-0390: # Vordingborg
  parent: DK
  authority: { name: Vordingborg Kommune, url: https://www.vordingborg.dk/borger/miljoe-og-natur/affald-og-genbrug/sortering-af-affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    hardback_book: paper
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0400: # Bornholm
  parent: DK
  authority: { name: BOFA, url: https://bofa.dk/affaldsordninger/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    filled_bedding: recycling_centre

DK-0410: # Middelfart
  parent: DK
  authority: { name: Middelfart Affald & Genbrug, url: https://affald.middelfart.dk/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    kitchen_paper: food

DK-0420: # Assens
  parent: DK
  authority: { name: Assens Forsyning, url: https://www.assensforsyning.dk/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }

DK-0430: # Faaborg-Midtfyn
  parent: DK
  authority: { name: FFV Renovation, url: https://www.fmk.dk/borger/natur-og-miljoe/affald-og-genbrug/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    paper_cup: drink_cartons
  items:
    toothpaste_tube: residual
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0440: # Kerteminde
  parent: DK
  authority: { name: Kerteminde Forsyning, url: https://www.kertemindeforsyning.dk/genbrug-affald/regler-og-vejledninger }
  without: [batteries]
  bins:
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }
    cooking_oil: { stream: hazardous, except: { small_amount: food } }
  items:
    crisp_packet: plastic

DK-0450: # Nyborg
  parent: DK
  authority: { name: Nyborg Forsyning og Service, url: https://www.nyborg.dk/da/borger-og-selvbetjening/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    invasive_plant: residual
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    filled_bedding: recycling_centre

DK-0461: # Odense
  parent: DK
  authority: { name: Odense Renovation, url: https://www.odense.dk/borger/miljoe-og-affald/affald/affaldssortering }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/odense_ics.data }
  kinds:
    cooking_oil: { stream: hazardous, except: { small_amount: food } }
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
  items:
    screw: scrap_metal
    house_plant: residual

DK-0479: # Svendborg
  parent: DK
  authority: { name: Vand og Affald, url: https://www.svendborg.dk/borger/natur-og-miljoe/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0480: # Nordfyns
  parent: DK
  authority: { name: Nordfyns Kommune, url: https://www.nordfynskommune.dk/borger/genbrug-og-renovation/ }
  kinds:
    kitchen_paper: { stream: residual, except: { greasy: food } }

DK-0482: # Langeland
  parent: DK
  authority: { name: Langeland Forsyning, url: https://langelandkommune.dk/mit-liv/affald-natur-og-miljoe/affald-og-genbrug/information-om-affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    filled_bedding: recycling_centre

DK-0492: # Ærø
  parent: DK
  authority: { name: Ærø Forsyning, url: https://aeroeforsyning.dk/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  items:
    crisp_packet: plastic

DK-0510: # Haderslev
  parent: DK
  authority: { name: Provas, url: https://www.haderslev.dk/service/bolig-og-byggeri/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    filled_bedding: recycling_centre

DK-0530: # Billund
  parent: DK
  authority: { name: Billund Vand & Energi, url: https://www.billund.dk/borger/klima-og-miljoe/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cosmetics: residual
  items:
    house_plant: residual

DK-0540: # Sønderborg
  parent: DK
  authority: { name: SONFOR, url: https://sonderborgkommune.dk/affald-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  items:
    polystyrene_block: plastic
    screw: scrap_metal

DK-0550: # Tønder
  parent: DK
  authority: { name: Tønder Forsyning, url: https://www.toender.dk/service-og-selvbetjening/bolig-byggeri-og-affald/affald-og-miljo/affald-og-genbrug/ }
  kinds:
    cooking_oil: residual
  items:
    toothbrush: residual
    toothpaste_tube: residual
    house_plant: residual

DK-0561: # Esbjerg
  parent: DK
  authority: { name: Esbjerg Kommune, url: https://www.esbjerg.dk/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  items:
    kitchen_knife: residual
    broken_glass: residual

DK-0563: # Fanø
  parent: dk-glass-bank
  authority: { name: Fanø Kommune, url: https://fanoe.dk/borger/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    cartons: { category: recycling, name: Mad- og drikkekartoner, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    metal: { category: recycling, name: Metal, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    paper: { category: paper, name: Papir, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    cardboard: { category: paper, name: Pap, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }

DK-0573: # Varde
  parent: DK
  authority: { name: DIN Forsyning, url: https://vardekommune.dk/borger/affald-og-miljo/affald-og-genbrugspladser/ }
  bins:
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cosmetics: residual
  items:
    house_plant: residual

DK-0575: # Vejen
  parent: DK
  authority: { name: Vejen Kommune, url: https://vejen.dk/borger/natur-miljoe-klima-og-affald/affald-og-genbrug }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }

DK-0580: # Aabenraa
  parent: DK
  authority: { name: Arwos Affald, url: https://aabenraa.dk/borger/klima-natur-og-miljoe/affald/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }

DK-0607: # Fredericia
  parent: DK
  authority: { name: Affald & Genbrug Fredericia, url: https://www.fredericia.dk/da/borger/affald-miljoe-vand/affald-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0615: # Horsens
  parent: DK
  authority: { name: Horsens Kommune, url: https://horsens.dk/bolig/affald/sortering }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0621: # Kolding
  parent: DK
  authority: { name: Redux - Affald og Genbrug, url: https://www.kolding.dk/borger/affald-og-genbrug/saadan-sorterer-du-dit-affald/soeg-paa-dit-affald-sorteringsguide }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: { stream: hazardous, except: { small_amount: food } }

DK-0630: # Vejle
  parent: DK
  authority: { name: Vejle Kommune, url: https://www.vejle.dk/da/service-og-selvbetjening/borger/affald-og-genbrug }
  bins:
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    blade: metal

DK-0657: # Herning
  parent: DK
  authority: { name: Herning Kommune, url: https://www.herning.dk/borger/genbrug-og-affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }
    cooking_oil: { stream: residual, except: { small_amount: food } }
    cosmetics: residual
  items:
    polystyrene_block: { stream: residual, except: { too_big: recycling_centre } }
    house_plant: residual

DK-0661: # Holstebro
  parent: DK
  authority: { name: Nomi4s, url: https://www.holstebro.dk/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }

DK-0665: # Lemvig
  parent: DK
  authority: { name: Nomi4s, url: https://lemvig.dk/selvbetjening-og-service/natur-miljoe-og-klima/affald-og-genbrug }
  without: [batteries]
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }

DK-0671: # Struer
  parent: DK
  authority: { name: Nomi4s, url: https://struer.dk/borger/miljoe-natur-og-klima/affald-og-genbrug }
  without: [batteries]
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }

DK-0706: # Syddjurs
  parent: DK
  authority: { name: Reno Djurs, url: https://www.syddjurs.dk/borger/miljoe-og-klima/affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    hardback_book: cardboard
    filled_bedding: { stream: residual, except: { too_big: recycling_centre } }

DK-0707: # Norddjurs
  parent: DK
  authority: { name: Reno Djurs, url: https://renodjurs.dk/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    hardback_book: cardboard
    filled_bedding: { stream: residual, except: { too_big: recycling_centre } }

DK-0710: # Favrskov
  parent: DK
  authority: { name: Favrskov Forsyning, url: https://www.favrskovforsyning.dk/affald/genbrugspladser }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }
    filled_bedding: recycling_centre
  items:
    toothpaste_tube: residual

DK-0727: # Odder
  parent: DK
  authority: { name: Renosyd, url: https://odder.dk/borger/teknik-and-miljoe/natur-og-miljoe/affaldshaandtering/affald-privat }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
  items:
    cream_tube: residual

DK-0730: # Randers
  parent: DK
  authority: { name: Randers Kommune, url: https://www.randers.dk/borger/bolig/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0740: # Silkeborg
  parent: DK
  authority: { name: Silkeborg Genbrug og Affald, url: https://www.silkeborgforsyning.dk/genbrug-og-affald/affaldsordninger }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
  kinds:
    cooking_oil: hazardous
  items:
    toothpaste_tube: residual
    house_plant: residual

DK-0741: # Samsø
  parent: dk-glass-bank
  authority: { name: Samsø Kommune, url: https://www.samsoe.dk/borger/natur-miljoe-og-renovation/vores-renovation/hvordan-sorterer-du }
  bins:
    cardboard: { category: paper, name: Pap, dropoff: true, note: public_container, source: https://github.com/OliOliKT/affaldsguide-danmark-android }
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }

DK-0746: # Skanderborg
  parent: DK
  authority: { name: Renosyd, url: https://www.skanderborg.dk/borger/affald-kloak-og-miljoe/affald-og-genbrug }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/renosyd_dk }
  items:
    cream_tube: residual

DK-0751: # Aarhus
  parent: DK
  authority: { name: Kredsløb, url: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    worn_textiles: { category: textiles, name: Tekstilaffald, colour: "#A01E41", dropoff: false, note: dk_textile_bag, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    hazardous: { category: hazardous, name: Farligt affald, colour: "#E10F1E", note: dk_hazard_box, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
    small_electrical: { category: electrical, name: Småt elektronik, colour: "#F0910A", note: dk_small_electrical, source: https://www.kredslob.dk/produkter-og-services/genbrug-og-affald/waste-and-recycling-in-aarhus }
  kinds:
    cooking_oil: hazardous
    invasive_plant: { stream: residual, except: { large_amount: recycling_centre } }
    filled_bedding: recycling_centre
  items:
    toothpaste_tube: residual
    cream_tube: residual
    metal_tube: residual

DK-0756: # Ikast-Brande
  parent: DK
  authority: { name: Ikast-Brande Kommune, url: https://affald.ikast-brande.dk/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cosmetics: residual
  items:
    house_plant: residual

DK-0760: # Ringkøbing-Skjern
  parent: DK
  authority: { name: Ringkøbing-Skjern Kommune, url: https://www.rksk.dk/borger/affald-klima-energi-og-miljoe/affald-og-genbrug/affald-i-hjemmet/affaldsbeholdere }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cosmetics: residual
  items:
    house_plant: residual

DK-0766: # Hedensted
  parent: DK
  authority: { name: Hedensted Kommune, url: https://www.hedensted.dk/service-og-selvbetjening/affald-bolig-og-miljoe/affald-og-genbrug }
  kinds:
    cosmetics: residual
  items:
    house_plant: residual

DK-0773: # Morsø
  parent: DK
  authority: { name: Morsø Kommune, url: https://mors.dk/borger/by-og-bolig/affald-og-genbrug }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    ceramics: residual
    shoes: { stream: textiles, except: { worn_out: worn_textiles } }
    filled_bedding: recycling_centre
  items:
    house_plant: residual

DK-0779: # Skive
  parent: DK
  authority: { name: Nomi4s, url: https://skive.dk/borger/bygge-bo-og-flytte/affald/affaldsguide/ }
  without: [batteries]
  kinds:
    pizza_box: { stream: residual, except: { clean_and_dry: cardboard } }

DK-0787: # Thisted
  parent: DK
  authority: { name: Thy Forsyning, url: https://www.thyforsyning.dk/affald/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  items:
    toothbrush: residual

DK-0791: # Viborg
  parent: DK
  authority: { name: Revas, url: https://viborg.dk/borger/byggeri-og-bolig/affald-energi-og-miljoe/affald/revas/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    glass: { category: glass, name: Glas, colour: "#21B685", note: dk_glass_and_metal, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }

DK-0810: # Brønderslev
  parent: dk-glass-bank
  authority: { name: Nordværk, url: https://nordvaerk.dk/borger/broenderslev-kommune-borger/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    cooking_oil: residual
  items:
    screw: scrap_metal

DK-0813: # Frederikshavn
  parent: dk-glass-bank
  authority: { name: Frederikshavn Forsyning, url: https://frederikshavn.dk/borger/bolig-og-byggeri/affald-og-genbrug }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forsyningen_dk.py }
  kinds:
    drinking_glass: recycling_centre
  items:
    screw: scrap_metal
    kitchen_knife: residual

DK-0820: # Vesthimmerland
  parent: DK
  authority: { name: Vesthimmerlands Forsyning, url: https://vesthimmerland.dk/borger/affald-og-genbrug/dit-husholdningsaffald }
  kinds:
    hardback_book: paper
    paper_cup: drink_cartons
    cooking_oil: { stream: hazardous, except: { small_amount: food } }
    filled_bedding: recycling_centre

DK-0825: # Læsø
  parent: dk-glass-bank
  authority: { name: Læsø Forsyning, url: https://www.laesoe.dk/borger/natur-og-miljoe/affald }
  items:
    toothpaste_tube: residual

DK-0840: # Rebild
  parent: DK
  authority: { name: Nordværk, url: https://rebild.dk/affaldsfraktioner }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    bulky: { category: dropoff_other, name: Storskrald, note: bulky_pickup, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    cooking_oil: residual
  items:
    screw: scrap_metal

DK-0846: # Mariagerfjord
  parent: DK
  authority: { name: Mariagerfjord Kommune, url: https://www.renform.dk/affald }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    paper_cup: cardboard

DK-0849: # Jammerbugt
  parent: dk-glass-bank
  authority: { name: Nordværk, url: https://www.jammerbugt.dk/borger/affald-og-genbrug/ }
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    cooking_oil: residual
  items:
    screw: scrap_metal

DK-0851: # Aalborg
  parent: dk-glass-bank
  authority: { name: Nordværk, url: https://nordvaerk.dk/ }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: sign_colour, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    garden: { category: garden, name: Haveaffald, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    cooking_oil: hazardous
  items:
    screw: scrap_metal

DK-0860: # Hjørring
  parent: DK
  authority: { name: Nordværk, url: https://hjoerring.dk/borger/bolig/affald }
  without: [batteries]
  bins:
    general: { category: general, name: Restaffald, colour: "#141414", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    food: { category: food, name: Madaffald, colour: "#00A04B", note: dk_food_and_residual, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    plastic: { category: recycling, name: Plast, colour: "#961E82", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cartons: { category: recycling, name: Mad- og drikkekartoner, note: dk_with_plastic, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    metal: { category: recycling, name: Metal, colour: "#5A6E78", note: dk_shared_bin, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    paper: { category: paper, name: Papir, colour: "#0082BE", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
    cardboard: { category: paper, name: Pap, colour: "#BEA064", note: dk_paper_and_cardboard, source: https://github.com/briis/affalddk/blob/main/tests/data/smoketest_fractions.json }
  kinds:
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    kitchen_paper: { stream: residual, except: { greasy: food } }
    cooking_oil: residual
  items:
    screw: scrap_metal
