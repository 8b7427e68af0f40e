# Austria. Homes have bins for Restmüll, paper and organic waste, and a yellow sack or bin for all packaging
# that is not paper or glass. Glass is brought, and most other things are handed in at a staffed centre.
# Municipalities decide what the Biotonne takes, so a state's rule is that of the places named beside it.
#
# Collection calendars: https://github.com/mampfes/hacs_waste_collection_schedule
# The lists of Vienna and Linz: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon
# The list of Neunkirchen district: https://github.com/manmal/abfallfibel
#   A rule with no comment of its own rests on these three lists.
# Packaging: https://konsument.at/gelber-sack-gelbe-tonne
#   https://gvkrems.at/?p=496
#   https://www.eben-achensee.gv.at/Neuerungen_in_der_Abfalltrennung
# Hazardous waste, batteries, electricals: https://www.umweltberatung.at/problemstoffe-richtig-entsorgen
# Medicines: https://www.stockerau.at/Altmedikamente
# Deposit: https://www.spar.at/nachhaltigkeit/pfand
#   https://www.warth-noe.gv.at/Einwegpfandsystem_ab_Jaenner_2025
#   https://lagerhaus.at/haus-garten/sortiment/a/einwegpfand
#   https://www.inside.beer/news/detail/pfanderhoehung-oesterreich-hat-ein-datum
AT:
  parent: europe
  checked: 2027-01-07
  authority: { name: Österreich sammelt, url: https://www.oesterreich-sammelt.at }
  bins:
    general: { category: general, name: Restmüll, takes: [residual] }
    packaging: { category: recycling, name: Gelber Sack / Gelbe Tonne, colour: yellow, takes: [light_packaging] }
    paper: { category: paper, name: Altpapier, takes: [paper] }
    glass: { category: glass, name: Altglas, dropoff: true, note: glass_by_colour, takes: [glass] }
    food: { category: food, name: Biotonne, note: some_homes, takes: [food, garden] }
    green_waste: { category: garden, name: Grünschnittsammlung, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Pfandrückgabe, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Altkleidercontainer, note: clothes_bank, takes: [textiles] }
    hazardous: { category: hazardous, name: Problemstoffsammlung, note: hazardous_hand_in, takes: [hazardous, sharps] }
    batteries: { category: hazardous, name: Batteriesammelbox, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Problemstoffsammlung / Apotheke, note: at_medicines, takes: [medicines] }
    ask_first: { category: hazardous, name: Abgabe nach Absprache, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elektroaltgeräte, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Altstoffsammelzentrum (ASZ), note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Sperrmüll, note: bulky_pickup, takes: [bulky] }
    cooking_oil: { category: dropoff_other, name: Altspeiseölsammlung, note: at_oil_bucket, takes: [cooking_oil] }
  kinds:
    kitchen_paper: { stream: food, except: { no_such_bin: residual } }
    paper_cup: light_packaging
    composite_packaging: light_packaging
    household_film: { stream: residual, except: { packaging: plastic_film } }
    disposable_plastic: plastic
    compostable_plastic: plastic
    coffee_capsule: { stream: residual, except: { emptied: light_packaging } }
    empty_paint_tin: { stream: metal, except: { not_empty: hazardous } }
    drinking_glass: { stream: residual, except: { large_amount: recycling_centre } }
    ceramics: { stream: residual, except: { large_amount: recycling_centre } }
    cooked_food: { stream: food, except: { de_plants_only: residual, no_such_bin: residual } }
    meat_fish: { stream: residual, except: { at_meat_allowed: food } }
    solid_fat: cooking_oil
    soft_garden_waste: { stream: garden, except: { large_amount: green_waste } }
    filled_bedding: { stream: residual, except: { still_usable: textiles, too_big: bulky } }
    treated_wood: recycling_centre
    printer_cartridge: hazardous
    tyre: recycling_centre
  items:
    paper_hand_towel: residual
    paper_plate: { stream: residual, except: { clean_and_dry: paper } }
    playing_cards: { stream: paper, except: { foil_or_glitter: residual } }
    glue_stick: { stream: residual, except: { fully_empty: plastic } }
    acrylic_sheet: { stream: residual, except: { too_big: recycling_centre } }
    cd: { stream: recycling_centre, except: { small_amount: residual } }
    spark_plug: residual
    # Packaging of wood, cork, ceramic and cloth goes with the plastic.
    ceramic_packaging: light_packaging
    cork: light_packaging
    lolly_stick: light_packaging
    textile_packaging: light_packaging
    wood_wool: light_packaging
    cool_bag: { stream: residual, except: { packaging: light_packaging } }
    small_wooden_box: { stream: residual, except: { packaging: light_packaging, too_big: recycling_centre } }
    # Bulky packaging is handed in.
    wooden_packaging: { stream: light_packaging, except: { too_big: recycling_centre } }
    polystyrene_block: { stream: plastic, except: { too_big: recycling_centre } }
    plastic_canister: { stream: plastic_bottles, except: { not_empty: hazardous, too_big: recycling_centre } }
    empty_paint_tub: { stream: plastic, except: { not_empty: hazardous, too_big: recycling_centre } }
    # These are of a kind that is packaging, but are not packaging themselves.
    bin_liner: residual
    plastic_straw: residual
    compostable_capsule: residual # https://www.awv-osttirol.at/trenn-guide/biomuell/
    compostable_cutlery: residual # https://www.awv-osttirol.at/trenn-guide/biomuell/
    other_bioplastic: { stream: residual, except: { packaging: plastic } }
    nursery_pot: { stream: plastic, except: { not_packaging: residual } }
    # A deposit is paid back only on a can that has kept its shape, and on glass that is refilled.
    crushed_can: metal
    bottle_crate: { stream: deposit_glass, except: { no_deposit_mark: recycling_centre } }
    glass_bottle: { stream: glass, except: { refillable: deposit_glass } }
    glass_juice_bottle: { stream: glass, except: { refillable: deposit_glass } }
    glass_soft_drink_bottle: { stream: glass, except: { refillable: deposit_glass } }
    # The Biotonne takes no liquids: https://www.umweltv.at/abfall/bioabfall/
    milk: residual
    sauce: residual
    soup: residual
    # It takes wood and soil only in small pieces and amounts.
    branches: { stream: garden, except: { too_big: green_waste } }
    shrub: { stream: garden, except: { too_big: green_waste } }
    firewood: recycling_centre
    potting_compost: { stream: garden, except: { large_amount: recycling_centre } }
    sawdust: garden
    # Hazards.
    lighter: { stream: hazardous, except: { fully_empty: residual } }
    cytotoxic_medicine: hazardous # unsourced
    dead_animal: ask_first
    railway_sleeper: ask_first # unsourced

# Meat, fish and small bones go with the organic waste in Linz, and by these:
# https://www.salzburg.gv.at/kommunikation/marketing/nachhaltig/muelltrennentipps
# https://ikb.at/themenwelten/biomuell
# https://lustenau.at/de/buergerservice/service/abfallwirtschaft/bio-und-gartenabfall
at-meat-in-biotonne:
  parent: AT
  kinds:
    meat_fish: { stream: food, except: { de_plants_only: residual, no_such_bin: residual } }

AT-1: # Burgenland
  parent: AT
  authority: { name: Burgenländischer Müllverband, url: https://www.bmv.at }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bmv_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bmv_at }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bmv_at }
    food: { category: food, name: Biotonne, note: some_homes, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bmv_at }
    centre: { category: dropoff_other, name: Abfallsammelstelle, note: recycling_centre, source: http://recyclingportal.eu/Archive/30791 }

AT-2: # Kärnten: the bins are those of Moosburg and Krumpendorf
  parent: AT
  authority: { name: Stadt Villach, url: https://villach.at }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wsz_moosburg_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wsz_moosburg_at }
    paper: { category: paper, name: Altpapier, colour: red, note: seen_in_part, source: https://krumpendorf.gv.at/buergerservice/saubere-umwelt/abfall/abfallentsorgung/altpapier }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wsz_moosburg_at }

AT-3: # Niederösterreich: the rules are those of Neunkirchen's list
  parent: AT
  authority: { name: NÖ Umweltverbände, url: https://www.umweltverbaende.at }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/umweltverbaende_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/umweltverbaende_at }
    paper: { category: paper, name: Altpapier, colour: red, note: seen_in_part, source: https://www.gemeinde-wienerwald.at/Altpapier }
    food: { category: food, name: Biotonne, note: some_homes, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/umweltverbaende_at }
    centre: { category: dropoff_other, name: Wertstoffzentrum (WSZ), note: seen_in_part, source: https://github.com/manmal/abfallfibel }
  kinds:
    filament_bulb: recycling_centre
  items:
    cling_film: plastic_film
    freezer_bag: plastic_film
    aluminium_capsule: recycling_centre
    vitamins: residual # https://www.stockerau.at/Altmedikamente

AT-4: # Oberösterreich: the rules are those of Linz's list
  parent: at-meat-in-biotonne
  authority: { name: OÖ Umweltverbände (Umweltprofis), url: https://www.ooe-umweltverbaende.at }
  without: [textiles] # The list sends usable textiles to the ASZ, and names no street container.
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/data_umweltprofis_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/data_umweltprofis_at }
    paper: { category: paper, name: Altpapier, colour: red, note: seen_in_part, source: https://www.pettenbach.at/Rote_Tonne_Altpapier_ }
    food: { category: food, name: Bioabfall, note: some_homes, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/data_umweltprofis_at }
    centre: { category: dropoff_other, name: Altstoffsammelzentrum (ASZ), note: recycling_centre, source: https://www.umweltprofis.at/schaerding/ueber_uns/sammelsysteme_leistungen.html }
    cooking_oil: { category: dropoff_other, name: Öli, note: at_oil_bucket, source: "https://www.schlierbach.at/system/web/zusatzseite.aspx?design=cssnostyle&detailonr=225696229&menuonr=225696102" }
  kinds:
    coffee_capsule: recycling_centre
    cosmetics: hazardous
  items:
    compostable_capsule: recycling_centre
    compostable_bag: { stream: food, except: { no_such_bin: plastic } }
    paper_napkin: residual
    mirror: { stream: recycling_centre, except: { small_item: residual } }
    wallet: { stream: residual, except: { still_usable: textiles } }
    # Unlike make-up and oils, what one washes with is not handed in.
    bath_salts: residual
    mouthwash: residual # unsourced
    shampoo: residual # unsourced
    soap: residual
    toothpaste: residual
    # Glass that counts as packaging here.
    candle_glass: { stream: glass, except: { not_empty: residual } }
    preserving_jar: glass
    # The ASZ collects household goods of hard plastic.
    food_storage_box: { stream: recycling_centre, except: { small_item: residual } }
    outdoor_toy: { stream: recycling_centre, except: { small_item: residual } }
    plastic_bucket: { stream: recycling_centre, except: { small_item: residual } }
    plastic_hanger: { stream: recycling_centre, except: { small_item: residual } }
    plastic_toy: { stream: recycling_centre, except: { small_item: residual } }
    watering_can: { stream: recycling_centre, except: { small_item: residual } }
    # It also collects wax, wood and the smallest pieces of metal.
    candle: recycling_centre
    wooden_hanger: recycling_centre
    razor_blade: scrap_metal

AT-5: # Salzburg: the bins seen in part are those of Elsbethen and the city
  parent: at-meat-in-biotonne
  authority: { name: Land Salzburg, url: https://www.salzburg.gv.at/kommunikation/marketing/nachhaltig/muelltrennentipps }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/elsbethen_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://www.salzburg24.at/news/salzburg/stadt/wie-ihr-beim-muelltrennen-geld-sparen-koennt-art-261334 }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/elsbethen_at }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/elsbethen_at }
    centre: { category: dropoff_other, name: Recyclinghof, note: seen_in_part, source: https://stadt-salzburg.at/bereich-abfall/entsorgung-von-abfall-am-wohnort/organischer-und-bio-abfall-sowie-gartenabfall }
    cooking_oil: { category: dropoff_other, name: Öli, note: at_oil_bucket, source: http://www.henndorf.at/Bioabfall_-_ein_wertvoller_Rohstoff }

AT-6: # Steiermark: the bins seen in part are those of Kumberg and Graz
  parent: AT
  authority: { name: Abfallwirtschaft Steiermark, url: https://www.abfallwirtschaft.steiermark.at }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kumberg_gv_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kumberg_gv_at }
    # The red lid is in a copy of Graz's guide: http://css4.at/download/HTML_CSS/E_9/abfalltrennung.html
    paper: { category: paper, name: Altpapier, colour: red, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kumberg_gv_at }
    food: { category: food, name: Bioabfall, colour: brown, note: seen_in_part, source: https://www.holding-graz.at/bioabfall.html }
    centre: { category: dropoff_other, name: Altstoffsammelzentrum / Ressourcenpark, note: recycling_centre, source: http://abfallwirtschaft.steiermark.at/cms/ziel//162393419/DE }

AT-7: # Tirol: the bins seen in part are those of Mils
  parent: at-meat-in-biotonne
  authority: { name: Innsbrucker Kommunalbetriebe, url: https://ikb.at }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mils_tirol_at }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mils_tirol_at }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mils_tirol_at }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mils_tirol_at }
    centre: { category: dropoff_other, name: Recyclinghof, note: recycling_centre, source: https://www.stwk.at/journal/stwk_journal_40/10/ }
    cooking_oil: { category: dropoff_other, name: Öli, note: at_oil_bucket, source: https://www.stwk.at/journal/stwk_journal_40/10/ }

AT-8: # Vorarlberg
  parent: at-meat-in-biotonne
  authority: { name: UmweltV, url: https://umweltv.at }
  # Bioabfall is for kitchen waste, and many homes have only a small sack for it: https://www.gemeindeverband.at/Themen/Abfall_und_Umwelt/Sammlung_und_Verwertung/Was_wird_gesammelt
  without: [garden]
  bins:
    general: { category: general, name: Restabfall, source: https://frastanz.at/uebersicht/news/muellabholung-funktioniert-weiterhin-805.html }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://frastanz.at/uebersicht/news/muellabholung-funktioniert-weiterhin-805.html }
    paper: { category: paper, name: Altpapier, note: street_point, source: https://www.gemeindeverband.at/Themen/Abfall_und_Umwelt/Sammlung_und_Verwertung/Was_wird_gesammelt }
    food: { category: food, name: Bioabfall, source: https://www.umweltv.at/abfall/bioabfall/ }
    textiles: { category: textiles, name: Altkleidercontainer, note: clothes_bank, source: https://www.gemeindeverband.at/Themen/Abfall_und_Umwelt/Sammlung_und_Verwertung/Was_wird_gesammelt }
    cooking_oil: { category: dropoff_other, name: Öli, note: at_oil_bucket, source: https://www.gemeindeverband.at/Themen/Abfall_und_Umwelt/Sammlung_und_Verwertung/Was_wird_gesammelt }
  kinds:
    cut_flowers: food # https://www.st-gerold.at/Kein_Plastik_im_Bioabfall_
    soft_garden_waste: { stream: green_waste, except: { small_amount: food } } # The exception is Lustenau's
  items:
    paper_napkin: residual # https://lustenau.at/de/buergerservice/service/abfallwirtschaft/bio-und-gartenabfall

AT-9: # Wien
  parent: AT
  authority: { name: MA 48, url: https://www.wien.gv.at/umwelt/ma48/ }
  without: [green_waste] # What does not fit the Biotonne goes to the Mistplatz.
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
    # Few buildings have their own: https://www.wienerzeitung.at/a/volle-mistkuebel/transparenz
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, dropoff: true, note: street_point, source: https://www.wien.gv.at/spezial/klimatour/kreislaufwirtschaft/mull-trennen-macht-sinn/ }
    paper: { category: paper, name: Altpapier, colour: red, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
    glass: { category: glass, name: Altglas, dropoff: true, note: glass_by_colour, source: https://www.wenigermist.at/richtig-muell-trennen }
    food: { category: food, name: Biotonne, colour: brown, note: street_point, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
    textiles: { category: textiles, name: Altkleidersammlung, note: clothes_bank, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
    hazardous: { category: hazardous, name: Problemstoffsammlung, note: hazardous_hand_in, source: https://www.wenigermist.at/problemstoffsammlung }
    centre: { category: dropoff_other, name: Mistplatz, note: recycling_centre, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
    cooking_oil: { category: dropoff_other, name: Wöli, note: at_oil_bucket, source: https://github.com/Jan-Korytar/DevFest-Linz-AI-Hackathon }
  kinds:
    # The Biotonne takes only raw plant matter, bread, coffee and tea.
    kitchen_paper: residual
    cooked_food: residual
    meat_fish: residual
    eggshell: residual
    # Even empty spray cans are handed in: https://www.wenigermist.at/problemstoffsammlung
    aerosol: hazardous
    empty_aerosol: hazardous
  items:
    carpet: { stream: residual, except: { too_big: bulky } }
    rug: { stream: residual, except: { too_big: bulky } }
    cd: recycling_centre
    clay_pot: { stream: recycling_centre, except: { small_item: residual } }
    empty_paint_tub: { stream: recycling_centre, except: { not_empty: hazardous } }
    # Dry food that is more than plain plant matter, which the list does not name.
    biscuit: residual
    cake: residual
    crisps: residual
    dough: residual
    dry_pet_food: residual
    sweets: residual
    # The list puts a pan and the smallest metal in the Restmüll, and other metal at the Mistplatz.
    # It is followed over the Gelbe Tonne's source above, which allows metal parts under 20 cm.
    frying_pan: { stream: residual, except: { too_big: scrap_metal } }
    screw: { stream: residual, except: { large_amount: scrap_metal } }
    hairpin: { stream: residual, except: { large_amount: scrap_metal } }
    paper_clip: { stream: residual, except: { large_amount: scrap_metal } }
