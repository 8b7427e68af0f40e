# Germany. Homes have bins for Restmüll, paper and organic waste, and a yellow bin or sack for packaging
# only. A true Wertstofftonne also takes other plastic and metal, but the name alone proves nothing.
# Glass is brought, and in parts of the south so is packaging. Each district picks its own colours.
#
# Collection calendars: https://github.com/mampfes/hacs_waste_collection_schedule
# "Gelsenkirchen's list" below: https://github.com/AkademieDirk/mamv2
# Packaging, glass: https://halle.de/leben-in-halle/klimaschutz-und-umwelt/abfall-und-abwasser/abfall-abc/verpackungsabfaelle
#   https://www.presseportal.de/pm/142102/5842524
#   https://aik.ilm-kreis.de/Abfallarten/Leichtverpackung
# Cups, receipts: http://www.postundenergie.de/aktuelles/mueltrennung2024-03/
# Pizza boxes: https://swefuererfurt.de/2025/10/17/mythen-rund-um-die-muelltrennung
# Organic waste: https://awb-wetterau.de/bioabfall.html
#   https://awm.stadt-muenster.de/verwertung-entsorgung/richtig-trennen
#   https://www.waidhaus.de/rathaus/buergerservice/muellentsorgung/
# Restmüll: https://stuttgart.de/service/entsorgung/abfall-arten/restabfall.php
# Medicines, needles: https://www.wie-entsorge-ich-was.de/muellarten/medikamente/
# Textiles: https://verbraucherzentrale.nrw/wissen/umwelt-haushalt/abfall/altkleider-im-restmuell-verboten-textilien-richtig-entsorgen-102520
#   https://ebu-ulm.de/aktuell/news/2025/20250115_Altkleider.php
# Vapes: https://www.recyclingmagazin.de/2026/01/09/ruecknahmepflicht-fuer-einweg-e-zigaretten-ab-2026/
# Deposit: https://digitalverkehr.com/verbraucher/pfandsystem-deutschland-verbraucher-wissen-muessen
DE:
  parent: europe
  checked: 2027-01-07
  authority: { name: Mülltrennung wirkt, url: https://www.muelltrennung-wirkt.de }
  bins:
    general: { category: general, name: Restmüll, takes: [residual] }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, note: de_yellow_or_brought, takes: [light_packaging] }
    paper: { category: paper, name: Altpapier, takes: [paper] }
    glass: { category: glass, name: Altglascontainer, dropoff: true, note: glass_by_colour, takes: [glass] }
    food: { category: food, name: Biotonne, takes: [food, garden] }
    green_waste: { category: garden, name: Grüngutsammlung, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Pfandrückgabe, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Altkleidercontainer, note: clothes_bank, takes: [textiles] }
    hazardous: { category: hazardous, name: Schadstoffsammlung, note: hazardous_hand_in, takes: [hazardous, sharps] }
    batteries: { category: hazardous, name: Batteriesammelbox, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Schadstoffsammlung / Apotheke, note: de_medicines, takes: [medicines] }
    ask_first: { category: hazardous, name: Abgabe nach Absprache, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elektroschrott, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Wertstoffhof, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Sperrmüll, note: bulky_pickup, takes: [bulky] }
    shop: { category: dropoff_other, name: Rückgabe im Handel, note: seller_take_back, takes: [shop_return] }
  kinds:
    receipt: residual # Blue ones too, says the Umweltbundesamt: https://print.de/?p=87757
    paper_cup: light_packaging
    paper_tableware: { stream: residual, except: { packaging: light_packaging } }
    composite_packaging: light_packaging
    plastic_milk_bottle: { stream: deposit_plastic, except: { no_deposit_mark: plastic_bottles } }
    disposable_plastic: { stream: plastic, except: { not_packaging: residual } }
    compostable_plastic: { stream: plastic, except: { not_packaging: residual } } # https://privatbau.de/artikel/22/schwarz-blau-gruen-oder-gelb
    # The big makers pay for their collection: https://www.gruener-punkt.de/de/kaffeekapseln-entsorgen
    # That EU law has made all of them packaging since August 2026 is unsourced.
    coffee_capsule: light_packaging
    empty_paint_tin: { stream: metal, except: { not_empty: hazardous } }
    small_metal_object: { stream: scrap_metal, except: { small_item: residual } }
    flat_glass: { stream: recycling_centre, except: { small_item: residual } }
    ceramics: { stream: residual, except: { large_amount: recycling_centre } }
    # Not the Biotonne's `unless`: with no such bin, food and garden waste go to different places.
    fruit_vegetable: { stream: food, except: { no_such_bin: residual } }
    bread_dry_food: { stream: food, except: { no_such_bin: residual } }
    cooked_food: { stream: food, except: { de_plants_only: residual, no_such_bin: residual } }
    meat_fish: { stream: food, except: { de_plants_only: residual, no_such_bin: residual } }
    eggshell: { stream: food, except: { no_such_bin: residual } }
    coffee_tea: { stream: food, except: { no_such_bin: residual } }
    solid_fat: residual
    cooking_oil: { stream: cooking_oil, except: { small_amount: residual } } # Handing it in is unsourced
    cut_flowers: { stream: garden, except: { no_such_bin: residual } }
    soft_garden_waste: { stream: garden, except: { large_amount: green_waste, no_such_bin: green_waste } }
    invasive_plant: { stream: residual, except: { large_amount: ask_first } } # https://www.ndr.de/nachrichten/schleswig-holstein/Riesenbaerenklau-im-Garten-loswerden,regionkielnews616.html
    filled_bedding: { stream: residual, except: { de_feathers: textiles, too_big: bulky } }
    sharps: { stream: residual, except: { de_no_sharps_container: sharps } }
    treated_wood: recycling_centre
  items:
    cake_case: residual
    paper_straw: residual
    paper_tablecloth: residual
    empty_paint_tub: { stream: plastic, except: { not_empty: hazardous } }
    nursery_pot: { stream: plastic, except: { not_packaging: residual } }
    bin_liner: residual
    plastic_straw: { stream: residual, except: { packaging: plastic } }
    compostable_bag: { stream: residual, except: { packaging: plastic } }
    compostable_cutlery: residual
    other_bioplastic: { stream: residual, except: { packaging: plastic } }
    bottle_crate: { stream: deposit_plastic, except: { no_deposit_mark: recycling_centre } } # https://www.zdf.de/nachrichten/heute/umweltbundesamt-unterstuetzt-forderung-der-brauereien-nach-pfanderhoehung-100.html
    cd: { stream: recycling_centre, except: { small_amount: residual } }
    screw: { stream: residual, except: { large_amount: scrap_metal } }
    paper_clip: { stream: residual, except: { large_amount: scrap_metal } }
    hairpin: { stream: residual, except: { large_amount: scrap_metal } }
    steel_wool: { stream: residual, except: { large_amount: scrap_metal } }
    glass_jar: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_juice_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    # The yellow bin takes all packaging that is not paper or glass.
    ceramic_packaging: light_packaging
    textile_packaging: light_packaging
    wooden_packaging: light_packaging
    # The Biotonne takes no liquids.
    milk: residual
    sauce: residual
    soup: residual
    butter: { stream: food, except: { de_plants_only: residual, no_such_bin: residual } }
    branches: { stream: green_waste, except: { small_amount: garden } }
    shrub: { stream: green_waste, except: { small_amount: garden } }
    diseased_plant: residual # https://www.nuernberg.de/internet/abfallwirtschaft/biomuell.html
    potting_compost: { stream: garden, except: { large_amount: recycling_centre, no_such_bin: residual } }
    sharps_box: residual
    cytotoxic_medicine: hazardous
    lighter: { stream: hazardous, except: { fully_empty: residual } }
    gas_bottle: { stream: hazardous, except: { deposit_mark: shop_return } } # unsourced
    co2_cylinder: { stream: hazardous, except: { still_usable: shop_return } } # unsourced
    dead_animal: ask_first
    oil_tank: ask_first
    windscreen: recycling_centre # unsourced

de-gelbe-tonne:
  parent: DE
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow }

de-gelber-sack: # A calendar may keep this name after bins have arrived
  parent: DE
  bins:
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin }

# Only where a source says that the bin takes plastic and metal that was never packaging.
# https://awista-kommunal.de/glossar/wertstofftonne
# https://www.ksta.de/koeln/koeln-wie-muell-fuer-die-wertstofftonne-richtig-getrennt-wird-1088818
# https://wbl.de/abfallentsorgung/wertstofftonne
de-wertstofftonne:
  parent: DE
  bins:
    packaging: { category: recycling, name: Wertstofftonne }
  kinds:
    household_film: plastic_film
    disposable_plastic: plastic
    small_plastic_object: plastic
    small_metal_object: metal
    cookware: metal
    blade: metal
  items:
    nursery_pot: plastic
    dish_brush: plastic
    dust_sheet: plastic_film
    shower_curtain: plastic
    laundry_basket: { stream: plastic, except: { too_big: recycling_centre } }
    storage_crate: { stream: plastic, except: { too_big: recycling_centre } }
    plastic_toy: { stream: plastic, except: { too_big: recycling_centre } }
    outdoor_toy: { stream: plastic, except: { too_big: recycling_centre } }
    plastic_plant_pot: { stream: plastic, except: { too_big: recycling_centre } }
    other_plastic: { stream: plastic, except: { too_big: recycling_centre } }
    other_metal: { stream: metal, except: { too_big: scrap_metal } }
    saw: { stream: metal, except: { too_big: scrap_metal } }
    axe: { stream: metal, except: { too_big: scrap_metal } }

de-wertstofftonne-by-name: # The bin is called so, but no source says what it takes
  parent: DE
  bins:
    packaging: { category: recycling, name: Wertstofftonne }
  kinds:
    small_plastic_object: { stream: residual, except: { de_takes_non_packaging: plastic } }
    small_metal_object: { stream: scrap_metal, except: { de_takes_non_packaging: metal, small_item: residual } }
    cookware: { stream: scrap_metal, except: { de_takes_non_packaging: metal } }
    blade: { stream: scrap_metal, except: { de_takes_non_packaging: metal } }
  items:
    plastic_toy: { stream: residual, except: { de_takes_non_packaging: plastic, too_big: recycling_centre } }
    outdoor_toy: { stream: residual, except: { de_takes_non_packaging: plastic, too_big: recycling_centre } }
    plastic_plant_pot: { stream: residual, except: { de_takes_non_packaging: plastic, too_big: recycling_centre } }
    other_plastic: { stream: residual, except: { de_takes_non_packaging: plastic, too_big: recycling_centre } }
    screw: { stream: residual, except: { de_takes_non_packaging: metal, large_amount: scrap_metal } }
    paper_clip: { stream: residual, except: { de_takes_non_packaging: metal, large_amount: scrap_metal } }
    hairpin: { stream: residual, except: { de_takes_non_packaging: metal, large_amount: scrap_metal } }
    steel_wool: { stream: residual, except: { de_takes_non_packaging: metal, large_amount: scrap_metal } }

# Packaging is brought. A district with no source of its own rests on a press survey of March 2024:
# https://www.pnp.de/nachrichten/bayern/plastikmuell-in-bayern-mehrere-kommunen-noch-immer-ohne-gelbe-saecke-oder-tonnen-15717807
de-bring:
  parent: DE
  bins:
    packaging: { category: recycling, name: Wertstoffhof / Wertstoffinsel, dropoff: true, note: de_bring_in_2024 }

de-donau-wald: # ZAW Donau-Wald keeps its bring system at least until the end of 2027
  parent: de-bring
  bins:
    packaging: { category: recycling, name: Verpackungen am Recyclinghof, dropoff: true, note: de_bring, source: https://www.awg.de/gelbe-tonne }
    centre: { category: dropoff_other, name: Recyclinghof, note: recycling_centre, source: https://www.awg.de/gelbe-tonne }

de-region-trier: # A.R.T. has shared containers for food waste, which take no garden waste
  parent: de-gelber-sack
  without: [garden]
  bins:
    food: { category: food, name: Biotüte / Biogutcontainer, dropoff: true, note: de_food_brought, source: https://lokalo.de/artikel/384553/trier-art-bioabfall-nur-bio-gehoert-in-den-bioabfall/ }
  kinds:
    fruit_vegetable: food
    bread_dry_food: food
    cooked_food: food
    meat_fish: food
    eggshell: food
    coffee_tea: food
    cut_flowers: food
    soil: recycling_centre
  items:
    butter: food
    milk: residual
    sauce: residual
    soup: residual

DE-01002: # Kiel
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb Kiel (ABK), url: https://abki.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abki_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abki_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abki_de }

DE-01003: # Lübeck
  parent: DE
  authority: { name: Entsorgungsbetriebe Lübeck, url: https://luebeck.de }

DE-01051: # Dithmarschen
  parent: DE
  authority: { name: Abfallwirtschaft Dithmarschen (AWD), url: https://awd-online.de }

DE-01053: # Herzogtum Lauenburg
  parent: de-wertstofftonne
  authority: { name: Abfallwirtschaft Südholstein, url: https://www.awsh.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: https://themenwelten.abendblatt.de/lokales/abfallwirtschaft-suedholstein-awsh-recycling-stormarn-sprecher-olaf-stoetefalke-neue-tonne-98809 }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }

DE-01055: # Ostholstein
  parent: de-gelbe-tonne
  authority: { name: ZVO Entsorgung - Zweckverband Ostholstein, url: https://www.zvo.com }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zvo_com }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zvo_com }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zvo_com }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zvo_com }

DE-01056: # Pinneberg
  parent: DE
  authority: { name: Kreis Pinneberg, url: https://kreis-pinneberg.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }

DE-01057: # Plön
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Kreis Plön, url: https://kreis-ploen.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kreis_ploen_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kreis_ploen_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kreis_ploen_de }

DE-01058: # Rendsburg-Eckernförde
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Rendsburg, url: https://www.awr.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awr_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awr_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awr_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awr_de }

DE-01059: # Schleswig-Flensburg
  parent: DE
  authority: { name: ASF Schleswig-Flensburg, url: https://asf-online.de }

DE-01060: # Segeberg
  parent: DE
  authority: { name: WZV Kreis Segeberg, url: https://wzv.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-01061: # Steinburg
  parent: de-gelber-sack
  authority: { name: Kreis Steinburg, url: https://steinburg.de }
  bins:
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://steinburg.de/kreisverwaltung/informationen-der-fachaemter/amt-fuer-umweltschutz/abfallwirtschaft/abfallarten/gelber-sack/was-darf-in-den-gelben-sack.html }

DE-01062: # Stormarn
  parent: de-wertstofftonne
  authority: { name: Abfallwirtschaft Südholstein, url: https://www.awsh.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: https://themenwelten.abendblatt.de/lokales/abfallwirtschaft-suedholstein-awsh-recycling-stormarn-sprecher-olaf-stoetefalke-neue-tonne-98809 }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awsh_de }

DE-02000: # Hamburg
  parent: de-wertstofftonne
  authority: { name: Stadtreinigung Hamburg, url: https://www.stadtreinigung.hamburg }
  bins:
    general: { category: general, name: Schwarze Restmülltonne, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_hamburg }
    packaging: { category: recycling, name: Gelbe Wertstofftonne, colour: yellow, source: https://www.abendblatt.de/ratgeber/article107745433/Fischgraeten-gehoeren-in-den-Restmuell.html }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_hamburg }
    food: { category: food, name: Grüne Biotonne, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_hamburg }
    hazardous: { category: hazardous, name: Problemstoffsammlung, note: hazardous_hand_in, source: https://www.abendblatt.de/ratgeber/wissen/article114315319/Arzneimittelreste-moeglichst-getrennt-entsorgen.html }
    centre: { category: dropoff_other, name: Recyclinghof, note: recycling_centre, source: https://www.abendblatt.de/ratgeber/wissen/article114315319/Arzneimittelreste-moeglichst-getrennt-entsorgen.html }
  kinds:
    medicine: residual # https://www.adler-apotheke-hh.de/aktuelles/arzneimittelentsorgung/
    blister_pack: { stream: plastic, except: { medicine_left: residual } }
  items:
    cytotoxic_medicine: hazardous
    inhaler: { stream: hazardous, except: { fully_empty: residual } }

DE-03101: # Braunschweig
  parent: de-wertstofftonne
  authority: { name: ALBA Braunschweig, url: https://alba-bs.de }
  bins:
    general: { category: general, name: Graue Tonne, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://regionalheute.de/braunschweig/wohin-mit-dem-wertstoffmuell-braunschweig-setzt-auf-tonnen }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }

DE-03103: # Wolfsburg
  parent: de-wertstofftonne-by-name
  authority: { name: Wolfsburger Abfallwirtschaft und Straßenreinigung, url: https://was-wolfsburg.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/was_wolfsburg_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/was_wolfsburg_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/was_wolfsburg_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/was_wolfsburg_de }

DE-03151: # Gifhorn
  parent: de-gelber-sack
  authority: { name: Landkreis Gifhorn, url: https://gifhorn.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-03153: # Goslar
  parent: de-gelbe-tonne
  authority: { name: Kreiswirtschaftsbetriebe Goslar, url: https://kwb-goslar.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwb_goslar_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwb_goslar_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwb_goslar_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwb_goslar_de }

DE-03154: # Helmstedt
  parent: de-gelbe-tonne
  authority: { name: Landkreis Helmstedt, url: https://www.landkreis-helmstedt.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_helmstedt_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_helmstedt_de }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_helmstedt_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_helmstedt_de }

DE-03155: # Northeim
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nerdbridge_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nerdbridge_de }
    paper: { category: paper, name: Papiersammlung, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nerdbridge_de.py }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nerdbridge_de }

DE-03157: # Peine
  parent: de-gelber-sack
  authority: { name: Landkreis Peine, url: https://ab-peine.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ab_peine_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ab_peine_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ab_peine_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ab_peine_de }

DE-03158: # Wolfenbüttel
  parent: DE
  authority: { name: ALW Wolfenbüttel, url: https://alw-wf.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-03159: # Göttingen
  parent: de-gelbe-tonne
  authority: { name: Landkreis Göttingen, url: https://landkreisgoettingen.de }
  bins:
    general: { category: general, name: Restabfalltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Altpapiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Komposttonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-03241: # Region Hannover
  parent: de-gelbe-tonne
  authority: { name: Zweckverband Abfallwirtschaft Region Hannover, url: https://www.aha-region.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aha_region_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aha_region_de }
    paper: { category: paper, name: Altpapiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aha_region_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aha_region_de }

DE-03251: # Diepholz
  parent: DE
  authority: { name: AWG Bassum, url: https://awg-bassum.de }

DE-03252: # Hameln-Pyrmont
  parent: DE
  authority: { name: Landkreis Hameln-Pyrmont, url: https://hameln-pyrmont.de }

DE-03254: # Hildesheim
  parent: DE
  authority: { name: ZAH Hildesheim, url: https://zah-hildesheim.de }

DE-03255: # Holzminden
  parent: DE
  authority: { name: Landkreis Holzminden, url: https://landkreis-holzminden.de }

DE-03257: # Schaumburg
  parent: DE
  authority: { name: Abfallwirtschaftsgesellschaft Landkreis Schaumburg, url: https://aws-shg.de }

DE-03351: # Celle
  parent: DE
  authority: { name: Abfallwirtschaft Celle, url: https://zacelle.de }

DE-03352: # Cuxhaven
  parent: de-gelber-sack
  authority: { name: Landkreis Cuxhaven, url: https://landkreis-cuxhaven.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }

DE-03353: # Harburg
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Landkreis Harburg, url: https://www.landkreis-harburg.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aw_harburg_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aw_harburg_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aw_harburg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/aw_harburg_de }

DE-03354: # Lüchow-Dannenberg
  parent: DE
  authority: { name: Landkreis Lüchow-Dannenberg, url: https://luechow-dannenberg.de }

DE-03355: # Lüneburg
  parent: DE
  authority: { name: GFA Lüneburg, url: https://www.gfa-lueneburg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gfa_lueneburg_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gfa_lueneburg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gfa_lueneburg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gfa_lueneburg_de }

DE-03356: # Osterholz
  parent: de-gelber-sack
  authority: { name: ASO Abfall-Service Osterholz, url: https://aso-ohz.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-03357: # Rotenburg (Wümme)
  parent: DE
  authority: { name: Landkreis Rotenburg (Wümme), url: https://lk-awr.de }

DE-03358: # Heidekreis
  parent: de-gelbe-tonne
  authority: { name: AHK Heidekreis, url: https://www.ahk-heidekreis.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ahk_heidekreis_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ahk_heidekreis_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ahk_heidekreis_de.py }

DE-03359: # Stade
  parent: DE
  authority: { name: Landkreis Stade, url: https://landkreis-stade.de }

DE-03360: # Uelzen
  parent: DE
  authority: { name: Landkreis Uelzen, url: https://muellkalender-uelzen.de }

DE-03361: # Verden
  parent: de-gelber-sack
  authority: { name: Landkreis Verden, url: https://www.landkreis-verden.de }
  bins:
    general: { category: general, name: Restabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_verden_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_verden_de }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_verden_de }

DE-03401: # Delmenhorst
  parent: DE
  authority: { name: Stadt Delmenhorst, url: https://delmenhorst.de }

DE-03402: # Emden
  parent: DE
  authority: { name: Bau- und Entsorgungsbetrieb Emden, url: https://bee-emden.de }

DE-03403: # Oldenburg (Oldb)
  parent: de-gelber-sack
  authority: { name: AWB Oldenburg, url: https://oldenburg.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_oldenburg_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_oldenburg_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_oldenburg_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_oldenburg_de }

DE-03404: # Osnabrück (Stadt)
  parent: DE
  authority: { name: Stadt Osnabrück, url: https://osnabrueck.de }

DE-03451: # Ammerland
  parent: de-gelber-sack
  authority: { name: AWB Ammerland, url: https://www.awb-ammerland.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_ammerland_de.py }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_ammerland_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_ammerland_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_ammerland_de.py }

DE-03452: # Aurich
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaftsbetrieb Landkreis Aurich, url: https://mkw-grossefehn.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-03454: # Emsland
  parent: de-wertstofftonne-by-name
  authority: { name: Abfallwirtschaftsbetrieb Emsland, url: https://www.awb-emsland.de }
  bins:
    general: { category: general, name: Restabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_emsland_de.py }
    packaging: { category: recycling, name: Wertstoffbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_emsland_de }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_emsland_de.py }
    food: { category: food, name: Bioabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awb_emsland_de.py }

DE-03456: # Grafschaft Bentheim
  parent: DE
  authority: { name: AWB Grafschaft Bentheim, url: https://awb.grafschaft-bentheim.de }

DE-03458: # Oldenburg
  parent: DE
  authority: { name: Landkreis Oldenburg, url: https://oldenburg-kreis.de }

DE-03459: # Osnabrück (Landkreis)
  parent: DE
  authority: { name: AWIGO Abfallwirtschaft Landkreis Osnabrück GmbH, url: https://www.awigo.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awigo_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awigo_de }
    paper: { category: paper, name: Papiermülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awigo_de.py }

DE-03460: # Vechta
  parent: de-gelbe-tonne
  authority: { name: AWB Abfallwirtschaft Vechta, url: https://abfallwirtschaft-vechta.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_vechta_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_vechta_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_vechta_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_vechta_de }

DE-03462: # Wittmund
  parent: de-wertstofftonne-by-name
  authority: { name: Landkreis Wittmund, url: https://landkreis-wittmund.de }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_wittmund_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_wittmund_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_wittmund_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_wittmund_de }

DE-04011: # Bremen
  parent: de-gelber-sack
  authority: { name: Bremer Stadtreinigung, url: https://die-bremer-stadtreinigung.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-04012: # Bremerhaven
  parent: de-gelber-sack
  authority: { name: Bremerhavener Entsorgungsgesellschaft mbH, url: https://beg-bhv.de }
  bins:
    general: { category: general, name: Graue Tonne, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/beg_logistics_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/beg_logistics_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/beg_logistics_de }

DE-05111: # Düsseldorf
  parent: de-wertstofftonne
  authority: { name: AWISTA Kommunal GmbH (Düsseldorf), url: https://www.awista-kommunal.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awista_kommunal_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://awista-kommunal.de/aktuelles/gelbe-tonne-wird-zur-wertstofftonne }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awista_kommunal_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awista_kommunal_de }

DE-05112: # Duisburg
  parent: de-wertstofftonne
  authority: { name: Wirtschaftsbetriebe Duisburg (WBD), url: https://wb-duisburg.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://rp-online.de/nrw/staedte/duisburg/neues-verpackungsgesetz-macht-muelltrennung-noch-wichtiger_aid-35501061 }

DE-05113: # Essen
  parent: de-gelbe-tonne
  authority: { name: Entsorgungsbetriebe Essen, url: https://ebe-essen.de }
  bins:
    general: { category: general, name: Graue Tonne, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Braune Tonne, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-05116: # Mönchengladbach
  parent: DE
  authority: { name: mags Mönchengladbach, url: https://mags.de }
  bins:
    general: { category: general, name: Restmüll, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mags_de }
    packaging: { category: recycling, name: Verpackungen, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mags_de }
    paper: { category: paper, name: Altpapier, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mags_de }
    food: { category: food, name: Bioabfall, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/mags_de }

DE-05117: # Mülheim an der Ruhr
  parent: DE
  authority: { name: MHEG Mülheim an der Ruhr, url: https://mheg.de }

DE-05119: # Oberhausen
  parent: DE
  authority: { name: WBO Wirtschaftsbetriebe Oberhausen, url: https://wbo-online.de }

DE-05120: # Remscheid
  parent: DE
  authority: { name: TBR Remscheid, url: https://tbr-info.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monaloga_de }

DE-05122: # Solingen
  parent: DE
  authority: { name: Stadt Solingen, url: https://solingen.de }

DE-05124: # Wuppertal
  parent: de-gelbe-tonne
  authority: { name: AWG Wuppertal, url: https://awg-wuppertal.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_wuppertal_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_wuppertal_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_wuppertal_de }
    food: { category: food, name: Braune Tonne, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_wuppertal_de }

DE-05154: # Kleve
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }

DE-05158: # Mettmann
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/tbv_velbert_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/tbv_velbert_de }
    paper: { category: paper, name: Altpapiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/tbv_velbert_de }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/tbv_velbert_de }

DE-05166: # Viersen
  parent: DE
  authority: { name: Kreis Viersen, url: https://kreis-viersen.de }

DE-05170: # Wesel
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asg_wesel_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asg_wesel_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asg_wesel_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asg_wesel_de }

DE-05314: # Bonn
  parent: DE
  authority: { name: bonnorange AöR, url: https://www.bonnorange.de }
  bins:
    general: { category: general, name: Restabfalltonne, colour: grey, source: https://www.bonnorange.de/service/privatpersonen/abfall-abc/verkaufsverpackungen }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://www.bonnorange.de/service/privatpersonen/abfall-abc/verkaufsverpackungen }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://www.bonnorange.de/service/privatpersonen/abfall-abc/verkaufsverpackungen }
    food: { category: food, name: Bioabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    small_electrical: { category: electrical, name: Rote Tonne, colour: red, dropoff: true, note: electrical_take_back, unless: { when: too_big, bin: electrical }, takes: [small_electrical], source: https://www.bonnorange.de/service/privatpersonen/abfall-abc/verkaufsverpackungen }
  kinds:
    # No source says that the Rote Tonne takes batteries or ink, so these go to a staffed site.
    electronics: electrical
    battery_device: electrical
    vape: electrical
    printer_cartridge: electrical

DE-05315: # Köln
  parent: de-wertstofftonne
  authority: { name: AWB Köln, url: https://www.awbkoeln.de }
  bins:
    general: { category: general, name: Restmüll, colour: grey, source: https://citynews-koeln.de/die-braune-bio-tonne-gut-fuer-koeln-und-die-umwelt-_id62762.html }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://www.report-k.de/Koeln-Nachrichten/Koeln-Nachrichten/AWB-Die-Gelbe-Tonne-wird-zur-Wertstofftonne-27055 }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awbkoeln_de.py }
    food: { category: food, name: Biotonne, colour: brown, source: https://citynews-koeln.de/die-braune-bio-tonne-gut-fuer-koeln-und-die-umwelt-_id62762.html }
    centre: { category: dropoff_other, name: Wertstoff-Center, note: recycling_centre, source: https://www.report-k.de/Koeln-Nachrichten/Koeln-Nachrichten/AWB-Die-Gelbe-Tonne-wird-zur-Wertstofftonne-27055 }

DE-05316: # Leverkusen
  parent: DE
  authority: { name: AVEA, url: https://www.avea.info }
  bins:
    general: { category: general, name: Restmülltonne, colour: grey, source: https://www.avea.info/privathaushalte/was-gehoert-wohin/restmuell/ }

DE-05334: # Städteregion Aachen
  parent: de-gelber-sack
  authority: { name: ZEW Zweckverband Entsorgungsregion West, url: https://zew-entsorgung.de }
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }

DE-05358: # Düren
  parent: DE
  authority: { name: ZEW Zweckverband Entsorgungsregion West, url: https://zew-entsorgung.de }

DE-05362: # Rhein-Erft-Kreis
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Hausmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/swbm_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/swbm_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/swbm_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/swbm_de }

DE-05370: # Heinsberg
  parent: de-gelbe-tonne
  authority: { name: Kreis Heinsberg, url: https://kreis-heinsberg.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geilenkirchen_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geilenkirchen_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geilenkirchen_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geilenkirchen_de }

DE-05374: # Oberbergischer Kreis
  parent: DE
  authority: { name: Bergischer Abfallwirtschaftsverband, url: https://bavweb.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
  kinds:
    medicine: residual # https://www.bavweb.de/index.php?ModID=7&FID=2886.91.1&object=tx%2C2886.91.1
    blister_pack: { stream: plastic, except: { medicine_left: residual } }
  items:
    cytotoxic_medicine: hazardous
    inhaler: { stream: hazardous, except: { fully_empty: residual } }

DE-05378: # Rheinisch-Bergischer Kreis
  parent: DE
  authority: { name: Bergischer Abfallwirtschaftsverband, url: https://bavweb.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
  kinds:
    medicine: residual # https://www.bavweb.de/index.php?ModID=7&FID=2886.91.1&object=tx%2C2886.91.1
    blister_pack: { stream: plastic, except: { medicine_left: residual } }
  items:
    cytotoxic_medicine: hazardous
    inhaler: { stream: hazardous, except: { fully_empty: residual } }

DE-05382: # Rhein-Sieg-Kreis
  parent: de-wertstofftonne
  authority: { name: RSAG Rhein-Sieg Abfallwirtschaftsgesellschaft, url: https://www.rsag.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rsag_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: https://recyclingmagazin.de/2011/10/04/180-000-wertstofftonnen-werden-im-rhein-sieg-kreis-aufgestellt }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rsag_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rsag_de }

DE-05512: # Bottrop
  parent: DE
  authority: { name: BEST Bottrop, url: https://best-bottrop.de }

DE-05513: # Gelsenkirchen
  parent: de-gelbe-tonne
  authority: { name: Gelsendienste Gelsenkirchen, url: https://gelsendienste.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/AkademieDirk/mamv2 }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/AkademieDirk/mamv2 }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/AkademieDirk/mamv2 }
    food: { category: food, name: Braune Tonne, colour: brown, source: https://github.com/AkademieDirk/mamv2 }
    pharmacy: { category: hazardous, name: Schadstoffsammlung / Apotheke, source: https://github.com/AkademieDirk/mamv2 }
  kinds:
    cooking_oil: { stream: residual, except: { large_amount: cooking_oil } } # Gelsenkirchen's list, as are the next two
    filled_bedding: { stream: textiles, except: { worn_out: residual } }
    tyre: recycling_centre

DE-05515: # Münster
  parent: de-wertstofftonne
  authority: { name: Abfallwirtschaftsbetriebe Münster, url: https://stadt-muenster.de }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    # No colour: the calendar calls it orange, the local press yellow.
    packaging: { category: recycling, name: Wertstofftonne, source: 'https://www.stadt-muenster.de/ms/umweltamt/umwelt_wegweiser/index_noframe.php?keywordID=18&task=searchByID' }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    food: { category: food, name: Braune Biotonne, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
  kinds:
    kitchen_paper: { stream: food, except: { no_such_bin: residual } } # https://awm.stadt-muenster.de/wohin-mit-dem-abfall/biotonne
    meat_fish: { stream: food, except: { no_such_bin: residual } }
  items:
    large_bone: { stream: food, except: { no_such_bin: residual } }

DE-05554: # Borken
  parent: de-gelbe-tonne
  authority: { name: EGW Westmünsterland, url: https://egw.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gronau_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gronau_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gronau_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gronau_de }

DE-05558: # Coesfeld
  parent: DE
  authority: { name: Kreis Coesfeld, url: https://wbc-coesfeld.de }

DE-05562: # Recklinghausen
  parent: de-wertstofftonne-by-name
  bins:
    # Dorsten's takes more than packaging. The other towns are not known.
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: seen_in_part, source: https://dorsten.de/rathaus-stadt/verwaltung/fachaemter/70-entsorgungsbetrieb-ebd/abfallbehaelter }

DE-05566: # Steinfurt
  parent: DE
  authority: { name: EGST Steinfurt, url: https://egst.de }

DE-05570: # Warendorf
  parent: DE
  authority: { name: AWG Kreis Warendorf, url: https://awg-waf.de }

DE-05711: # Bielefeld
  parent: de-wertstofftonne
  authority: { name: Stadt Bielefeld, url: https://bielefeld.de }
  bins:
    general: { category: general, name: Restabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bielefeld_de.py }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: http://www.radiobielefeld.de/nachrichten/archiv-lokales/detailansicht/zwischenbilanz-wertstofftonne.html }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bielefeld_de.py }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bielefeld_de }

DE-05754: # Gütersloh
  parent: de-gelbe-tonne
  authority: { name: Kreis Gütersloh GEG, url: https://geg-gt.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/verl_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/verl_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/verl_de }
    food: { category: food, name: Komposttonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/verl_de }

DE-05758: # Herford
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kirchlengern_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kirchlengern_de }
    paper: { category: paper, name: Papier, colour: green, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kirchlengern_de }
    food: { category: food, name: Biotonne, colour: brown, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kirchlengern_de }

DE-05762: # Höxter
  parent: de-wertstofftonne
  authority: { name: Abfallservice Kreis Höxter, url: https://abfallservice.kreis-hoexter.de }
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: https://riesenbaerenklau.kreis-hoexter.de/abfallberatung/gelbe-saecke/index.html }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }

DE-05766: # Lippe
  parent: DE
  authority: { name: Abfallwirtschaftsverband Lippe, url: https://abfall-lippe.de }

DE-05770: # Minden-Lübbecke
  parent: de-gelbe-tonne
  authority: { name: Mühlenkreis Minden-Lübbecke, url: https://muehlenkreis.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muehlenkreis_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muehlenkreis_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muehlenkreis_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muehlenkreis_de }

DE-05774: # Paderborn
  parent: de-wertstofftonne
  authority: { name: A.V.E. Kreis Paderborn, url: http://www.ave-kreis-paderborn.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: https://meine-wertstofftonne.de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-05911: # Bochum
  parent: de-wertstofftonne
  authority: { name: USB Bochum, url: https://usb-bochum.de }
  bins:
    general: { category: general, name: Restmüll, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    packaging: { category: recycling, name: Gelbe Wertstofftonne, colour: yellow, source: https://lokalkompass.de/bochum/c-ratgeber/hoer-ma-richtig-in-die-tonne-kloppen_a399963 }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }

DE-05913: # Dortmund
  parent: de-wertstofftonne
  authority: { name: EDG Entsorgung Dortmund, url: https://edg.de }
  bins:
    general: { category: general, name: Restmülltonne, colour: grey, source: https://wohindo.de/wohnung-gefunden/abfallentsorgung }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://www.lokalkompass.de/dortmund-city/c-ratgeber/elektrogeraete-werden-abgeholt_a1498998 }
    paper: { category: paper, name: Papiertonne, colour: blue, source: https://wohindo.de/wohnung-gefunden/abfallentsorgung }
    food: { category: food, name: Biotonne, source: https://wohindo.de/wohnung-gefunden/abfallentsorgung }
    centre: { category: dropoff_other, name: Recyclinghof, note: recycling_centre, source: https://www.lokalkompass.de/dortmund-city/c-ratgeber/elektrogeraete-werden-abgeholt_a1498998 }

DE-05915: # Hamm
  parent: de-wertstofftonne-by-name
  authority: { name: Stadt Hamm, url: https://hamm.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }

DE-05954: # Ennepe-Ruhr-Kreis
  parent: de-gelber-sack
  authority: { name: AHE Ennepe-Ruhr-Kreis, url: https://ahe.de }
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ahe_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ahe_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ahe_de }

DE-05958: # Hochsauerlandkreis
  parent: de-wertstofftonne-by-name
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }
    packaging: { category: recycling, name: Wertstofftonne / Gelber Sack, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lobbe_app }

DE-05962: # Märkischer Kreis
  parent: de-gelbe-tonne
  bins:
    # Iserlohn's takes packaging only, despite its name.
    packaging: { category: recycling, name: Gelbe Wertstofftonne, colour: yellow, note: seen_in_part, source: https://www.zfa-iserlohn.de/iserlohn/gelbe-wertstofftonne/ }

DE-05970: # Siegen-Wittgenstein
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_neunkirchen_siegerland_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_neunkirchen_siegerland_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_neunkirchen_siegerland_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_neunkirchen_siegerland_de }

DE-05974: # Soest
  parent: DE
  authority: { name: ESG Soest - Entsorgungswirtschaft Soest GmbH, url: https://esg-soest.de }

DE-05978: # Unna
  parent: de-wertstofftonne
  authority: { name: GWA - Kreis Unna mbH, url: https://gwa-online.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: seen_in_part, source: https://wbl.de/abfallentsorgung/wertstofftonne }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }

DE-06411: # Darmstadt
  parent: de-wertstofftonne-by-name
  authority: { name: Stadt Darmstadt, url: https://darmstadt.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-06412: # Frankfurt am Main
  parent: de-gelbe-tonne
  authority: { name: FES Frankfurter Entsorgungs- und Service GmbH, url: https://frankfurtplus.de }
  bins:
    general: { category: general, name: Restabfalltonne, colour: grey, source: http://www.gruene-nordend.de/willkommen/expand/669249/nc/1/dn/1/ }
    packaging: { category: recycling, name: Verpackungstonne, colour: yellow, source: https://frankfurt.de/themen/umwelt-und-gruen/umwelt-und-gruen-a-z/abfall/abfall-und-muellentsorgung/gelbe-tonne }
    paper: { category: paper, name: Altpapiertonne, colour: green, source: http://www.gruene-nordend.de/willkommen/expand/669249/nc/1/dn/1/ }
    food: { category: food, name: Biotonne, colour: brown, source: http://www.gruene-nordend.de/willkommen/expand/669249/nc/1/dn/1/ }

DE-06413: # Offenbach am Main
  parent: DE
  authority: { name: Stadt Offenbach am Main, url: https://www.offenbach.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/insert_it_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/insert_it_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/insert_it_de }

DE-06414: # Wiesbaden
  parent: de-wertstofftonne
  authority: { name: ELW - Entsorgungsbetriebe der Landeshauptstadt Wiesbaden, url: https://elw.de }
  bins:
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://www.elw.de/abfallarten/wertstoffe }

DE-06431: # Bergstraße
  parent: de-gelber-sack
  authority: { name: Zweckverband Abfallwirtschaft Kreis Bergstraße, url: https://www.zakb.de }
  bins:
    general: { category: general, name: Restabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zakb_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zakb_de }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zakb_de }
    food: { category: food, name: Bioabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zakb_de }

DE-06432: # Darmstadt-Dieburg
  parent: de-gelber-sack
  authority: { name: ZAW Darmstadt-Dieburg, url: https://zaw-online.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-06433: # Groß-Gerau
  parent: DE
  authority: { name: Abfallwirtschaftsverband Kreis Groß-Gerau, url: https://awv-gg.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gross_gerau_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gross_gerau_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gross_gerau_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gross_gerau_de }

DE-06434: # Hochtaunuskreis
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    paper: { category: paper, name: Altpapier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-06435: # Main-Kinzig-Kreis
  parent: de-gelbe-tonne
  authority: { name: Main-Kinzig-Kreis, url: https://abfall-mkk.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-06436: # Main-Taunus-Kreis
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Hausmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kriftel_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kriftel_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kriftel_de }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kriftel_de }

DE-06437: # Odenwaldkreis
  parent: DE
  authority: { name: RESO, url: https://reso-gmbh.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/reso_gmbh_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/reso_gmbh_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/reso_gmbh_de }

DE-06439: # Rheingau-Taunus-Kreis
  parent: DE
  authority: { name: Abfallwirtschaft Rheingau-Taunus-Kreis, url: https://eaw-rheingau-taunus.de }

DE-06440: # Wetteraukreis
  parent: DE
  authority: { name: AWB Wetterau, url: https://awb-wetterau.de }
  bins:
    food: { category: food, name: Biotonne, source: https://awb-wetterau.de/bioabfall.html }
  kinds:
    meat_fish: { stream: food, except: { no_such_bin: residual } } # The Biotonne's source
    cooking_oil: { stream: cooking_oil, except: { small_amount: food } }

DE-06531: # Gießen
  parent: de-gelbe-tonne
  authority: { name: Landkreis Gießen, url: https://lkgi.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-06532: # Lahn-Dill-Kreis
  parent: DE
  authority: { name: Abfallwirtschaft Lahn-Dill, url: https://awld.de }

DE-06533: # Limburg-Weilburg
  parent: de-gelber-sack
  authority: { name: Landkreis Limburg-Weilburg, url: https://landkreis-limburg-weilburg.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-06534: # Marburg-Biedenkopf
  parent: de-gelbe-tonne
  authority: { name: MZV Biedenkopf, url: https://mzv-biedenkopf.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }

DE-06535: # Vogelsbergkreis
  parent: DE
  authority: { name: Zweckverband Abfallwirtschaft Vogelsbergkreis, url: https://zav-online.de }

DE-06611: # Kassel (Stadt)
  parent: de-gelbe-tonne
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.spd-fraktion-kassel.de/2019/08/29/mit-der-gelben-tonne-wird-kassel-noch-ein-stueck-sauberer/ }

DE-06631: # Fulda
  parent: DE
  authority: { name: Landkreis Fulda, url: https://landkreis-fulda.de }

DE-06632: # Hersfeld-Rotenburg
  parent: DE
  authority: { name: Abfallwirtschafts-Zweckverband des Landkreises Hersfeld-Rotenburg, url: https://azv-hef-rof.de }
  bins:
    general: { category: general, name: Hausmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Bioabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-06633: # Kassel (Landkreis)
  parent: DE
  authority: { name: Abfallentsorgung Kreis Kassel, url: https://abfall-kreis-kassel.de }

DE-06634: # Schwalm-Eder-Kreis
  parent: DE
  authority: { name: Zweckverband Abfallwirtschaft Schwalm-Eder-Kreis, url: https://www.zva-sek.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_sek_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_sek_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_sek_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_sek_de }

DE-06635: # Waldeck-Frankenberg
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/frankenberg_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/frankenberg_de }
    paper: { category: paper, name: Altpapiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/frankenberg_de }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/frankenberg_de }

DE-06636: # Werra-Meißner-Kreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Werra-Meißner-Kreis, url: https://www.zva-wmk.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_wmk_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_wmk_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_wmk_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zva_wmk_de }

DE-07111: # Koblenz
  parent: DE
  authority: { name: Stadt Koblenz, url: https://koblenz.de }

DE-07131: # Ahrweiler
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb Landkreis Ahrweiler, url: https://www.meinawb.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/meinawb_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/meinawb_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/meinawb_de }

DE-07132: # Altenkirchen (Westerwald)
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaftsbetrieb Landkreis Altenkirchen, url: https://awb-ak.de }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Bioabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-07133: # Bad Kreuznach
  parent: DE
  authority: { name: AWB Bad Kreuznach, url: https://www.awb-kh.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bad_kreuznach_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bad_kreuznach_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bad_kreuznach_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bad_kreuznach_de }

DE-07134: # Birkenfeld
  parent: de-gelber-sack
  authority: { name: AWB Birkenfeld, url: https://www.awb-bir.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bir_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bir_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bir_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_bir_de }

DE-07135: # Cochem-Zell
  parent: DE
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }

DE-07137: # Mayen-Koblenz
  parent: DE
  authority: { name: Abfallzweckverband Rhein-Mosel-Eifel (Landkreis Mayen-Koblenz), url: https://azv-rme.de }

DE-07138: # Neuwied
  parent: DE
  authority: { name: Abfallwirtschaft Landkreis Neuwied, url: https://abfall-nr.de }

DE-07140: # Rhein-Hunsrück-Kreis
  parent: de-gelbe-tonne
  authority: { name: Rhein-Hunsrück Entsorgung (RHE), url: https://www.rh-entsorgung.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rh_entsorgung_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rh_entsorgung_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rh_entsorgung_de }

DE-07141: # Rhein-Lahn-Kreis
  parent: de-gelbe-tonne
  authority: { name: Rhein-Lahn-Kreis Abfallwirtschaft, url: https://rlk-abfall.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rlk_abfall_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rlk_abfall_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rlk_abfall_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rlk_abfall_de }

DE-07143: # Westerwaldkreis
  parent: DE
  authority: { name: AWB Westerwaldkreis, url: https://wab.rlp.de }

DE-07211: # Trier
  parent: de-region-trier
  authority: { name: ART Trier, url: https://art-trier.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/art_trier_de.py }

DE-07231: # Bernkastel-Wittlich
  parent: de-region-trier
  authority: { name: ART Trier, url: https://art-trier.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }

DE-07232: # Eifelkreis Bitburg-Prüm
  parent: de-region-trier
  authority: { name: ART Trier, url: https://art-trier.de }

DE-07233: # Vulkaneifel
  parent: de-region-trier
  authority: { name: ART Trier, url: https://art-trier.de }

DE-07235: # Trier-Saarburg
  parent: de-region-trier
  authority: { name: ART Trier, url: https://art-trier.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/art_trier_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/art_trier_de.py }

DE-07311: # Frankenthal (Pfalz)
  parent: DE
  authority: { name: Stadt Frankenthal, url: https://frankenthal.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }

DE-07312: # Kaiserslautern (Stadt)
  parent: DE
  authority: { name: Stadtbildpflege Kaiserslautern, url: https://stadtbildpflege-kl.de }

DE-07313: # Landau in der Pfalz
  parent: DE
  authority: { name: Entsorgungs- und Wirtschaftsbetrieb Landau in der Pfalz, url: https://ew-landau.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-07314: # Ludwigshafen am Rhein
  parent: DE
  authority: { name: Stadt Ludwigshafen am Rhein, url: https://ludwigshafen.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    packaging: { category: recycling, name: Leichtverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }

DE-07315: # Mainz
  parent: de-gelber-sack
  authority: { name: Entsorgungsbetrieb Stadt Mainz, url: https://eb-mainz.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    glass: { category: glass, name: Glastonne, dropoff: false, unless: { when: no_such_bin, bin: street_glass }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    street_glass: { category: glass, name: Altglascontainer, dropoff: true, note: glass_by_colour }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }

DE-07316: # Neustadt an der Weinstraße
  parent: DE
  authority: { name: Stadt Neustadt an der Weinstraße, url: https://neustadt.eu }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    packaging: { category: recycling, name: Leichtverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-07317: # Pirmasens
  parent: DE
  authority: { name: Stadt Pirmasens, url: https://pirmasens.de }

DE-07318: # Speyer
  parent: DE
  authority: { name: Stadtwerke Speyer, url: https://stadtwerke-speyer.de }

DE-07319: # Worms
  parent: de-gelbe-tonne
  authority: { name: ebwo Worms, url: https://www.ebwo.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.ebwo.de/de/web/ebwo/Das-gehoert-hinein.php }

DE-07320: # Zweibrücken
  parent: DE
  authority: { name: UBZ Umwelt- und Servicebetrieb Zweibrücken, url: https://www.ubzzw.com }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ubzzw_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ubzzw_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ubzzw_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ubzzw_de }

DE-07331: # Alzey-Worms
  parent: DE
  authority: { name: Landkreis Alzey-Worms, url: https://kreis-alzey-worms.de }

DE-07332: # Bad Dürkheim
  parent: DE
  authority: { name: AWB Landkreis Bad Dürkheim, url: https://awb.kreis-bad-duerkheim.de }

DE-07333: # Donnersbergkreis
  parent: DE
  authority: { name: Donnersbergkreis, url: https://donnersberg.de }

DE-07334: # Germersheim
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Germersheim, url: https://www.abfallwirtschaft-germersheim.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_germersheim_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_germersheim_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/abfallwirtschaft_germersheim_de.py }
    glass: { category: glass, name: Glasbox, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_germersheim_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_germersheim_de }

DE-07335: # Kaiserslautern (Landkreis)
  parent: DE
  authority: { name: Landkreis Kaiserslautern, url: https://kaiserslautern-kreis.de }

DE-07336: # Kusel
  parent: de-gelber-sack
  authority: { name: Landkreis Kusel, url: https://www.landkreis-kusel.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_kusel_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_kusel_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_kusel_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_kusel_de }

DE-07337: # Südliche Weinstraße
  parent: DE
  authority: { name: Landkreis Südliche Weinstraße, url: https://suedliche-weinstrasse.de }

DE-07338: # Rhein-Pfalz-Kreis
  parent: DE
  authority: { name: Rhein-Pfalz-Kreis, url: https://rhein-pfalz-kreis.de }

DE-07339: # Mainz-Bingen
  parent: DE
  authority: { name: KAW Mainz und Mainz-Bingen, url: https://kaw-mainz-bingen.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmax_de }

DE-07340: # Südwestpfalz
  parent: de-gelber-sack
  authority: { name: Landkreis Südwestpfalz, url: https://www.lksuedwestpfalz.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/suedwestpfalz_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/suedwestpfalz_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/suedwestpfalz_de.py }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/suedwestpfalz_de }

DE-08111: # Stuttgart
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Stuttgart (AWS), url: https://service.stuttgart.de }
  bins:
    general: { category: general, name: Restabfall, colour: grey, source: https://stuttgart.de/service/entsorgung/abfall-arten/restabfall.php }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stuttgart_de }
    paper: { category: paper, name: Altpapier, colour: green, source: https://movingtostuttgart.com/waste-sorting-recycling }
    food: { category: food, name: Bioabfall, colour: brown, source: http://gablenberger-klaus.de/2021/11/20/abfallkalender-2022-kommt-ab-23-november }
  kinds:
    medicine: residual # https://stuttgart.de/service/entsorgung/abfall-arten/restabfall.php
    blister_pack: { stream: plastic, except: { medicine_left: residual } }
    meat_fish: { stream: food, except: { no_such_bin: residual } } # http://gablenberger-klaus.de/2021/11/20/abfallkalender-2022-kommt-ab-23-november
  items:
    cytotoxic_medicine: hazardous
    inhaler: { stream: hazardous, except: { fully_empty: residual } }
    large_bone: { stream: food, except: { no_such_bin: residual } }

DE-08115: # Böblingen
  parent: de-bring
  authority: { name: Abfallwirtschaft Landkreis Böblingen, url: https://awb-bb.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    # The orange Wertstofftonne is a paid extra, meant for what is not packaging.
    packaging: { category: recycling, name: Verpackungen am Wertstoffhof, dropoff: true, note: de_bring, source: https://www.awb-bb.de/zwei+pop-up-wertstoffhoefe+in+weissach+und+flacht.html }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-08116: # Esslingen
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb Esslingen, url: https://www.awb-es.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_es_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_es_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_es_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_es_de }

DE-08117: # Göppingen
  parent: DE
  authority: { name: Abfallwirtschaft Landkreis Göppingen, url: https://awb-gp.de }

DE-08118: # Ludwigsburg
  parent: de-gelbe-tonne
  authority: { name: AVL Ludwigsburg, url: https://avl-ludwigsburg.de }
  bins:
    general: { category: general, name: Restmüll, colour: black, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    paper: { category: paper, name: Papiertonne, colour: green, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    glass: { category: glass, name: Glasbox / Glastonne, colour: blue, dropoff: false, source: https://www.stuttgarter-nachrichten.de/inhalt.abfall-ludwigsburg-neues-trennsystem-fuer-recyclingmuell.abe29256-9d31-4aaa-8ac0-74843527e388.html }
    food: { category: food, name: Biomüll, colour: brown, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }

DE-08119: # Rems-Murr-Kreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Rems-Murr (AWRM), url: https://abfallwirtschaft-rems-murr.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-08121: # Heilbronn (Stadt)
  parent: DE
  authority: { name: Entsorgungsbetriebe Heilbronn, url: https://heilbronn.de }

DE-08128: # Main-Tauber-Kreis
  parent: de-gelbe-tonne
  authority: { name: Landratsamt Main-Tauber-Kreis, url: https://main-tauber-kreis.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-08135: # Heidenheim
  parent: de-gelber-sack
  authority: { name: Landkreis Heidenheim, url: https://abfall-hdh.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_hdh_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_hdh_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_hdh_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_hdh_de }

DE-08136: # Ostalbkreis
  parent: DE
  authority: { name: Abfallbewirtschaftung Ostalbkreis, url: https://goa-online.de }

DE-08211: # Baden-Baden
  parent: DE
  authority: { name: Stadt Baden-Baden, url: https://baden-baden.de }

DE-08212: # Karlsruhe (Stadt)
  parent: de-wertstofftonne
  authority: { name: Stadt Karlsruhe, url: https://www.karlsruhe.de }
  bins:
    general: { category: general, name: Restmüll, colour: black, note: lid_colour, source: https://presse.karlsruhe.de/db/stadtzeitung/jahr2020/woche34/entsorgung_umweltgerecht_entsorgen.html }
    packaging: { category: recycling, name: Wertstofftonne, colour: red, note: lid_colour, source: https://bnn.de/karlsruhe/karlsruhe-stadt/bleibt-die-wertstofftonne-bei-fehlwuerfen-kuenftig-stehen-muellabfuhr-wird-teurer }
    paper: { category: paper, name: Papiertonne, colour: blue, note: lid_colour, source: https://presse.karlsruhe.de/db/stadtzeitung/jahr2020/woche34/entsorgung_umweltgerecht_entsorgen.html }
    food: { category: food, name: Biotonne, colour: green, note: lid_colour, source: https://ka.stadtwiki.net/Entsorgung_und_Abfall }
  kinds:
    soft_garden_waste: green_waste # https://ka.stadtwiki.net/Entsorgung_und_Abfall
    woody_garden_waste: green_waste
  items:
    diseased_plant: residual

DE-08215: # Karlsruhe (Landkreis)
  parent: de-wertstofftonne
  authority: { name: Abfallwirtschaftsbetrieb Landkreis Karlsruhe, url: https://awb-landkreis-karlsruhe.de }
  bins:
    packaging: { category: recycling, name: Wertstofftonne, takes: [paper], source: https://awb-landkreis-karlsruhe.de/start/entsorgen/wertstofftonne.html }

DE-08221: # Heidelberg
  parent: DE
  authority: { name: Stadt Heidelberg, url: https://www.heidelberg.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: 'https://ecoguide.de/?p=39375' }
    paper: { category: paper, name: Papiertonne, source: 'https://metropolnews.info/?p=224313' }

DE-08222: # Mannheim
  parent: de-wertstofftonne
  authority: { name: Stadt Mannheim, url: https://mannheim.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: lid_colour, source: 'https://www.mannheimer-morgen.de/orte/mannheim_artikel,-mannheim-joghurt-becher-nicht-ausspuelen-diese-muell-tipps-gibt-die-stadt-mannheim-_arid,2182896.html' }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallnavi_de }
    food: { category: food, name: Biotonne, colour: brown, source: 'https://www.mannheimer-morgen.de/orte/mannheim_artikel,-mannheim-joghurt-becher-nicht-ausspuelen-diese-muell-tipps-gibt-die-stadt-mannheim-_arid,2182896.html' }
  kinds:
    # https://mannheim.de/de/service-bieten/umwelt/stadtraumservice-mannheim/abfallwirtschaft/abfall-sperrmuell/abfalltonnen/biotonne/was-gehoert-in-die-biotonne
    meat_fish: residual
  items:
    potting_compost: residual

DE-08225: # Neckar-Odenwald-Kreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Neckar-Odenwald-Kreis, url: https://www.awn-online.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awn_de }
    packaging: { category: recycling, name: Verpackungstonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awn_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awn_de }
    food: { category: food, name: Bioenergietonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awn_de }

DE-08226: # Rhein-Neckar-Kreis
  parent: de-wertstofftonne
  authority: { name: 'AVR Kommunal, Rhein-Neckar-Kreis', url: https://avr-kommunal.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Grüne Tonne plus, colour: green, takes: [paper], source: 'https://www.morgenweb.de/schwetzinger-zeitung_artikel,-hockenheim-windeln-sind-restmuell-_arid,1301082.html' }
    glass: { category: glass, name: Glasbox, colour: blue, dropoff: false, source: 'https://www.morgenweb.de/schwetzinger-zeitung_artikel,-ketsch-behaelterglas-ohne-verschluesse-in-blaue-box-geben-_arid,1347352.html' }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
  items:
    toothbrush: residual # https://www.rnz.de/nachrichten_artikel,-hintergrund-muellentsorgung-_arid,365237.html

DE-08231: # Pforzheim
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Pforzheim, url: https://www.abfallwirtschaft-pforzheim.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_pforzheim_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_pforzheim_de }
    paper: { category: paper, name: Papierbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_pforzheim_de }
    food: { category: food, name: Biobehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_pforzheim_de }

DE-08235: # Calw
  parent: DE
  authority: { name: AWG Abfallwirtschaft Landkreis Calw, url: https://awg-info.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-08236: # Enzkreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Enzkreis, url: https://abfallwirtschaft-enzkreis.de }
  bins:
    general: { category: general, name: Restmüll, colour: black, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    paper: { category: paper, name: Papiertonne, colour: green, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    glass: { category: glass, name: Glastonne, colour: blue, dropoff: false, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }
    food: { category: food, name: Biomüll, colour: brown, source: https://www.leonberger-kreiszeitung.de/inhalt.abfallbilanz-im-enzkreis-faellt-am-meisten-muell-pro-kopf-an.854e1997-30af-41c2-b4a5-de7da07de3fb.html }

DE-08237: # Freudenstadt
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/app_abfallplus_de }

DE-08311: # Freiburg im Breisgau
  parent: DE
  authority: { name: Abfallwirtschaft Freiburg, url: https://abfallwirtschaft-freiburg.de }
  bins:
    general: { category: general, name: Restmülltonne, colour: grey, source: https://abfallwirtschaft-freiburg.de/de/private_haushalte/restmuell_2025.php }
    food: { category: food, name: Biotonne, colour: brown, source: https://abfallwirtschaft-freiburg.de/de/private_haushalte/Wertstoffsammlung/biotonne.php }
  kinds:
    kitchen_paper: { stream: food, except: { no_such_bin: residual } } # The Biotonne's source
    meat_fish: { stream: food, except: { no_such_bin: residual } }

DE-08325: # Rottweil
  parent: de-gelber-sack
  authority: { name: Landkreis Rottweil, url: https://landkreis-rottweil.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-08326: # Schwarzwald-Baar-Kreis
  parent: de-gelbe-tonne
  authority: { name: Amt für Abfallwirtschaft Schwarzwald-Baar-Kreis, url: https://lrasbk.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-08335: # Konstanz
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmann_app_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmann_app_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmann_app_de }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellmann_app_de }

DE-08415: # Reutlingen
  parent: de-gelber-sack
  authority: { name: Landkreis Reutlingen, url: https://kreis-reutlingen.de }
  bins:
    general: { category: general, name: Restmülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-08416: # Tübingen
  parent: de-gelber-sack
  authority: { name: Landkreis Tübingen, url: https://abfall-kreis-tuebingen.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-08417: # Zollernalbkreis
  parent: DE
  authority: { name: Zollernalbkreis, url: https://zollernalbkreis.de }

DE-08421: # Ulm
  parent: de-gelber-sack
  authority: { name: EBU Ulm, url: https://ebu-ulm.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-08425: # Alb-Donau-Kreis
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/buergerportal_de }

DE-08435: # Bodenseekreis
  parent: de-gelber-sack
  authority: { name: Landratsamt Bodenseekreis, url: https://www.bodenseekreis.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bodenseekreis_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bodenseekreis_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bodenseekreis_de }

DE-08436: # Ravensburg
  parent: de-gelbe-tonne
  authority: { name: Landkreis Ravensburg, url: https://www.rv.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rv_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rv_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rv_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rv_de }

DE-08437: # Sigmaringen
  parent: de-gelber-sack
  authority: { name: Landkreis Sigmaringen, url: https://landkreis-sigmaringen.de }
  bins:
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-09161: # Ingolstadt
  parent: DE
  authority: { name: Ingolstädter Kommunalbetriebe, url: https://in-kb.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/jumomind_de }

DE-09162: # München (Stadt)
  parent: de-gelbe-tonne
  authority: { name: AWM München, url: https://awm-muenchen.de }
  bins:
    general: { category: general, name: Restmülltonne, colour: grey, source: https://www.awm-muenchen.de/privathaushalte/restmuell-papier-und-bio/das-3-tonnen-system.html }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: de_munich, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gelbe_tonne_muenchen_west_de }
    paper: { category: paper, name: Papiertonne, colour: blue, source: https://www.awm-muenchen.de/privathaushalte/restmuell-papier-und-bio/das-3-tonnen-system.html }
    glass: { category: glass, name: Wertstoffinsel, dropoff: true, note: glass_by_colour, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gelbe_tonne_muenchen_west_de }
    food: { category: food, name: Biotonne, colour: brown, source: https://www.awm-muenchen.de/privathaushalte/restmuell-papier-und-bio/das-3-tonnen-system.html }

DE-09163: # Rosenheim (Stadt)
  parent: de-bring

DE-09171: # Altötting
  parent: DE
  authority: { name: Landratsamt Altötting, url: https://lra-aoe.de }
  bins:
    # There is no Biotonne. Six of the sites take food waste.
    food: { category: food, name: Bioabfall am Wertstoffhof, dropoff: true, note: recycling_centre, source: https://www.rgk-bayern.de/aktuelles/meldungen/detail/lkr-altoetting-sechs-wertstoffhoefe-nehmen-bioabfall-an }
  without: [garden]
  kinds:
    fruit_vegetable: food
    bread_dry_food: food
    cooked_food: food
    meat_fish: food
    eggshell: food
    coffee_tea: food
    cut_flowers: green_waste
    soil: recycling_centre
  items:
    butter: food
    milk: residual
    sauce: residual
    soup: residual

DE-09172: # Berchtesgadener Land
  parent: de-gelber-sack
  authority: { name: Landkreis Berchtesgadener Land, url: https://lra-bgl.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09173: # Bad Tölz-Wolfratshausen
  parent: de-gelbe-tonne
  authority: { name: WGV Recycling GmbH, url: https://wgv-quarzbichl.de }
  bins:
    packaging: { category: recycling, name: Verpackungstonne, colour: yellow, source: http://wgv-quarzbichl.de/toelzer-konzept/verpackungstonne/ }

DE-09174: # Dachau
  parent: de-gelbe-tonne
  authority: { name: Landratsamt Dachau, url: https://landratsamt-dachau.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09175: # Ebersberg
  parent: DE
  authority: { name: Landratsamt Ebersberg, url: https://lra-ebe.de }

DE-09177: # Erding
  parent: DE
  authority: { name: Landkreis Erding, url: https://landkreis-erding.de }

DE-09178: # Freising
  parent: de-gelber-sack
  authority: { name: Heinz-Entsorgung (Landkreis Freising), url: https://abfallkalender.heinz-entsorgung.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/heinz_entsorgung_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/heinz_entsorgung_de }

DE-09179: # Fürstenfeldbruck
  parent: de-bring
  authority: { name: AWB Landkreis Fürstenfeldbruck, url: https://awb-ffb.de }

DE-09182: # Miesbach
  parent: de-bring

DE-09183: # Mühldorf a.Inn
  parent: de-gelber-sack
  authority: { name: Landkreis Mühldorf a. Inn, url: https://lra-mue.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09184: # München (Landkreis)
  parent: de-gelber-sack
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ismaning_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ismaning_de }
    paper: { category: paper, name: Papier, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ismaning_de.py }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ismaning_de }

DE-09185: # Neuburg-Schrobenhausen
  parent: DE
  authority: { name: Landkreisbetriebe Neuburg-Schrobenhausen, url: https://landkreisbetriebe.de }

DE-09186: # Pfaffenhofen a.d.Ilm
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb des Landkreises Pfaffenhofen a.d.Ilm (AWP), url: https://awp-paf.de }

DE-09187: # Rosenheim (Landkreis)
  parent: de-bring
  authority: { name: Landkreis Rosenheim, url: https://abfall.landkreis-rosenheim.de }

DE-09188: # Starnberg
  parent: DE
  authority: { name: Awista Starnberg, url: https://awista-starnberg.de }

DE-09189: # Traunstein
  parent: de-bring
  authority: { name: Landratsamt Traunstein, url: https://traunstein.com }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-09190: # Weilheim-Schongau
  parent: DE
  authority: { name: EVA Abfallentsorgung, url: https://eva-abfallentsorgung.de }

DE-09261: # Landshut (Stadt)
  parent: de-gelber-sack
  authority: { name: Stadt Landshut, url: https://landshut.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }

DE-09262: # Passau (Stadt)
  parent: de-donau-wald
  authority: { name: ZAW Donau-Wald, url: https://www.awg.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }

DE-09263: # Straubing
  parent: de-bring
  authority: { name: ZAW-SR Straubing, url: https://www.zaw-sr.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zaw_sr_de }
    packaging: { category: recycling, name: Verpackungen am Wertstoffhof, dropoff: true, note: de_bring, source: https://www.zaw-sr.de/abfalltonnen/wertstoffhof-oder-gelbe-tonne }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/zaw_sr_de.py }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/zaw_sr_de.py }

DE-09271: # Deggendorf
  parent: de-donau-wald
  authority: { name: ZAW Donau-Wald, url: https://www.awg.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }

DE-09272: # Freyung-Grafenau
  parent: de-donau-wald
  authority: { name: ZAW Donau-Wald, url: https://www.awg.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }

DE-09273: # Kelheim
  parent: DE
  authority: { name: Landkreis Kelheim, url: https://landkreis-kelheim.de }

DE-09274: # Landshut (Landkreis)
  parent: de-gelber-sack
  authority: { name: Landkreis Landshut, url: https://landkreis-landshut.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }

DE-09275: # Passau (Landkreis)
  parent: de-donau-wald
  authority: { name: ZAW Donau-Wald, url: https://www.awg.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }

DE-09276: # Regen
  parent: de-donau-wald
  authority: { name: ZAW Donau-Wald, url: https://www.awg.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awg_de }

DE-09277: # Rottal-Inn
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Isar-Inn, url: https://awv-isar-inn.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.awv-isar-inn.de/abfallentsorgung/gelbe-tonne/kann-man-an-den-wertstoffhoefen-noch-leichtverpackungen-anliefern/ }

DE-09278: # Straubing-Bogen
  parent: de-bring
  authority: { name: ZAW-SR Straubing, url: https://www.zaw-sr.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zaw_sr_de }
    packaging: { category: recycling, name: Verpackungen am Wertstoffhof, dropoff: true, note: de_bring, source: https://www.zaw-sr.de/abfalltonnen/wertstoffhof-oder-gelbe-tonne }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/zaw_sr_de.py }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/zaw_sr_de.py }

DE-09279: # Dingolfing-Landau
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Isar-Inn, url: https://awv-isar-inn.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://www.awv-isar-inn.de/abfallentsorgung/gelbe-tonne/kann-man-an-den-wertstoffhoefen-noch-leichtverpackungen-anliefern/ }

DE-09361: # Amberg
  parent: de-gelber-sack
  authority: { name: Stadt Amberg, url: https://www.amberg.de }
  bins:
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/amberg_de.py }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/amberg_de.py }

DE-09362: # Regensburg (Stadt)
  parent: DE
  authority: { name: Stadt Regensburg, url: https://regensburg.de }

DE-09363: # Weiden i.d.OPf.
  parent: de-bring

DE-09371: # Amberg-Sulzbach
  parent: DE
  authority: { name: Landkreis Amberg-Sulzbach, url: https://landkreis-as.de }

DE-09372: # Cham
  parent: de-bring
  authority: { name: Landkreis Cham, url: https://entsorgung-cham.de }

DE-09373: # Neumarkt i.d.OPf.
  parent: de-gelber-sack
  authority: { name: Landkreis Neumarkt, url: https://abfuhrplan-landkreis-neumarkt.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_landkreis_neumarkt_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_landkreis_neumarkt_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_landkreis_neumarkt_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_landkreis_neumarkt_de }

DE-09374: # Neustadt a.d.Waldnaab
  parent: DE
  authority: { name: Landkreis Neustadt a.d. Waldnaab, url: https://neustadt.de }

DE-09375: # Regensburg (Landkreis)
  parent: DE
  authority: { name: Landratsamt Regensburg, url: https://landkreis-regensburg.de }

DE-09376: # Schwandorf
  parent: DE
  authority: { name: Landkreis Schwandorf, url: https://entsorgung-sad.de }

DE-09377: # Tirschenreuth
  parent: DE
  authority: { name: Landkreis Tirschenreuth, url: https://kreis-tir.de }

DE-09461: # Bamberg (Stadt)
  parent: de-gelber-sack
  authority: { name: Stadt Bamberg, url: https://www.stadt.bamberg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadt_bamberg_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadt_bamberg_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stadt_bamberg_de.py }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadt_bamberg_de }

DE-09462: # Bayreuth (Stadt)
  parent: DE
  authority: { name: Stadt Bayreuth, url: https://bayreuth.de }

DE-09463: # Coburg (Stadt)
  parent: de-gelbe-tonne
  authority: { name: Coburg Entsorgungs- und Baubetrieb CEB, url: https://www.ceb-coburg.de }
  bins:
    general: { category: general, name: Schwarze Tonne, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ceb_coburg_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ceb_coburg_de }
    paper: { category: paper, name: Grüne Tonne, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ceb_coburg_de.py }

DE-09464: # Hof (Stadt)
  parent: DE
  authority: { name: AZV Stadt und Landkreis Hof, url: https://azv-hof.de }

DE-09471: # Bamberg (Landkreis)
  parent: DE
  authority: { name: Landkreis Bamberg, url: https://abfalltermine-bamberg.de }

DE-09472: # Bayreuth (Landkreis)
  parent: de-gelbe-tonne
  authority: { name: Landkreis Bayreuth, url: https://landkreis-bayreuth.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-09473: # Coburg (Landkreis)
  parent: de-gelbe-tonne
  authority: { name: Landkreis Coburg, url: https://landkreis-coburg.de }
  bins:
    general: { category: general, name: Graue Restmülltonne, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Grüne Papiertonne, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09474: # Forchheim
  parent: de-gelbe-tonne
  authority: { name: Abfalltermine Forchheim, url: https://www.abfalltermine-forchheim.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfalltermine_forchheim_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfalltermine_forchheim_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfalltermine_forchheim_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfalltermine_forchheim_de }

DE-09475: # Hof (Landkreis)
  parent: DE
  authority: { name: AZV Stadt und Landkreis Hof, url: https://azv-hof.de }

DE-09476: # Kronach
  parent: DE
  authority: { name: Landkreis Kronach, url: https://landkreis-kronach.de }

DE-09477: # Kulmbach
  parent: DE
  authority: { name: Landkreis Kulmbach, url: https://landkreis-kulmbach.de }

DE-09478: # Lichtenfels
  parent: DE
  authority: { name: Landkreis Lichtenfels, url: https://lkr-lif.de }

DE-09561: # Ansbach (Stadt)
  parent: de-gelber-sack
  authority: { name: Stadt Ansbach, url: https://www.ansbach.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stadt_ansbach_de.py }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stadt_ansbach_de.py }
    paper: { category: paper, name: Papierabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stadt_ansbach_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stadt_ansbach_de.py }

DE-09562: # Erlangen
  parent: DE
  authority: { name: Stadt Erlangen, url: https://erlangen.de }

DE-09563: # Fürth (Stadt)
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Stadt Fürth, url: https://abfallwirtschaft.fuerth.eu }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_fuerth_eu }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_fuerth_eu }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_fuerth_eu }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_fuerth_eu }

DE-09564: # Nürnberg
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Stadt Nürnberg, url: https://nuernberg.de }
  bins:
    general: { category: general, name: Restabfallbehälter, colour: grey, source: https://www.nuernberg.de/internet/abfallwirtschaft/restmuell.html }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: 'https://www.br.de/nachrichten/bayern/gelbe-tonne-kommt-nuernberg-schafft-den-gelben-sack-ab,RczVuZM' }
    food: { category: food, name: Biotonne, colour: green, note: lid_colour, source: https://www.nuernberg.de/internet/abfallwirtschaft/biomuell.html }

DE-09565: # Schwabach
  parent: de-gelber-sack
  authority: { name: Stadt Schwabach, url: https://abfuhrplan-schwabach.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_schwabach_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_schwabach_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_schwabach_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfuhrplan_schwabach_de }

DE-09571: # Ansbach (Landkreis)
  parent: DE
  authority: { name: Landkreis Ansbach, url: https://landkreis-ansbach.de }

DE-09572: # Erlangen-Höchstadt
  parent: de-gelber-sack
  authority: { name: Landkreis Erlangen-Höchstadt, url: https://www.erlangen-hoechstadt.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/erlangen_hoechstadt_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/erlangen_hoechstadt_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/erlangen_hoechstadt_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/erlangen_hoechstadt_de }

DE-09574: # Nürnberger Land
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Nürnberger Land, url: https://nuernberger-land.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nuernberger_land_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nuernberger_land_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nuernberger_land_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nuernberger_land_de }

DE-09576: # Roth
  parent: de-gelber-sack
  authority: { name: Landkreis Roth, url: https://landratsamt-roth.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09577: # Weißenburg-Gunzenhausen
  parent: DE
  authority: { name: Landkreis Weißenburg-Gunzenhausen, url: https://landkreis-wug.de }

DE-09661: # Aschaffenburg (Stadt)
  parent: de-gelbe-tonne
  authority: { name: Stadtwerke Aschaffenburg, url: https://stwab.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09662: # Schweinfurt (Stadt)
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Stadt Schweinfurt, url: https://www.schweinfurt.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/schweinfurt_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/schweinfurt_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/schweinfurt_de }

DE-09663: # Würzburg (Stadt)
  parent: de-gelber-sack
  authority: { name: Stadt Würzburg, url: https://www.wuerzburg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wuerzburg_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wuerzburg_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wuerzburg_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wuerzburg_de }

DE-09671: # Aschaffenburg (Landkreis)
  parent: DE
  authority: { name: Landkreis Aschaffenburg, url: https://landkreis-aschaffenburg.de }

DE-09673: # Rhön-Grabfeld
  parent: de-gelbe-tonne
  authority: { name: Landkreis Rhön-Grabfeld, url: https://www.abfallinfo-rhoen-grabfeld.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_rhoen_grabfeld }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/landkreis_rhoen_grabfeld }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/landkreis_rhoen_grabfeld.py }

DE-09674: # Haßberge
  parent: DE
  authority: { name: Abfallwirtschaft Landkreis Haßberge, url: https://awhas.de }

DE-09676: # Miltenberg
  parent: DE
  authority: { name: Landratsamt Miltenberg, url: https://landkreis-miltenberg.de }

DE-09678: # Schweinfurt (Landkreis)
  parent: DE
  authority: { name: Landkreis Schweinfurt, url: https://landkreis-schweinfurt.de }

DE-09679: # Würzburg (Landkreis)
  parent: de-gelbe-tonne
  authority: { name: Team Orange (Landkreis Würzburg), url: https://www.team-orange.info }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/team_orange_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/team_orange_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/team_orange_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/team_orange_de }

DE-09761: # Augsburg (Stadt)
  parent: de-wertstofftonne
  bins:
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, source: https://radioschwaben.de/nachrichten/augsburg-wertstofftonnen-werden-ausgetauscht }

DE-09762: # Kaufbeuren
  parent: de-gelber-sack
  authority: { name: Stadt Kaufbeuren, url: https://kaufbeuren.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09764: # Memmingen
  parent: de-bring
  authority: { name: Stadt Memmingen, url: https://umwelt.memmingen.de }

DE-09771: # Aichach-Friedberg
  parent: de-gelbe-tonne
  authority: { name: Landratsamt Aichach-Friedberg, url: https://lra-aic-fdb.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-09772: # Augsburg (Landkreis)
  parent: de-wertstofftonne
  authority: { name: Abfallwirtschaftsbetrieb Landkreis Augsburg, url: https://awb-landkreis-augsburg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://awb-landkreis-augsburg.de/entsorgung/wertstofftonne }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/c_trace_de }

DE-09773: # Dillingen a.d.Donau
  parent: DE
  authority: { name: Abfall-Wirtschafts-Verband Nordschwaben, url: https://awv-nordschwaben.de }

DE-09774: # Günzburg
  parent: DE
  authority: { name: Landkreis Günzburg, url: https://kaw.landkreis-guenzburg.de }

DE-09775: # Neu-Ulm
  parent: DE
  authority: { name: AWB Landkreis Neu-Ulm, url: https://awb-neu-ulm.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_neu_ulm_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_neu_ulm_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_neu_ulm_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awb_neu_ulm_de }

DE-09777: # Ostallgäu
  parent: DE
  authority: { name: Landkreis Ostallgäu, url: https://landkreis-ostallgaeu.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-09778: # Unterallgäu
  parent: DE
  authority: { name: Landratsamt Unterallgäu, url: https://landratsamt-unterallgaeu.de }

DE-09779: # Donau-Ries
  parent: DE
  authority: { name: Abfall-Wirtschafts-Verband Nordschwaben, url: https://awv-nordschwaben.de }

DE-10041: # Regionalverband Saarbrücken
  parent: de-gelbe-tonne
  authority: { name: ZKE Saarbrücken, url: https://www.zke-sb.de }
  bins:
    general: { category: general, name: Restmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zke_sb_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zke_sb_de }
    paper: { category: paper, name: Papiertonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zke_sb_de }
    food: { category: food, name: Biomüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/zke_sb_de }

DE-10042: # Merzig-Wadern
  parent: DE
  authority: { name: EVS Entsorgungsverband Saar, url: https://evs.de }

DE-10043: # Neunkirchen
  parent: de-wertstofftonne-by-name
  authority: { name: EVS Entsorgungsverband Saar, url: https://evs.de }
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/neunkirchen_de.py }
    packaging: { category: recycling, name: Gelbe Wertstofftonne, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neunkirchen_de }
    paper: { category: paper, name: Blaue Papiertonne, colour: blue, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neunkirchen_de }
    food: { category: food, name: Biomülltonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neunkirchen_de }

DE-10044: # Saarlouis
  parent: DE
  authority: { name: EVS Entsorgungsverband Saar, url: https://evs.de }

DE-10045: # Saarpfalz-Kreis
  parent: DE
  authority: { name: EVS Entsorgungsverband Saar, url: https://evs.de }

DE-10046: # St. Wendel
  parent: DE
  authority: { name: EVS Entsorgungsverband Saar, url: https://evs.de }

DE-11000: # Berlin
  parent: de-wertstofftonne
  authority: { name: Berliner Stadtreinigung (BSR), url: https://bsr.de }
  bins:
    general: { category: general, name: Hausmüll, colour: grey, source: https://www.bsr.de/die-berliner-stadtreinigung-in-leichter-sprache-24048.php }
    packaging: { category: recycling, name: Wertstofftonne, colour: yellow, note: de_yellow_or_orange, source: http://berlin-recycling.de/wissen/muelltrennung/was-gehoert-in-welche-tonne/gelbe-tonne }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://www.bsr.de/die-berliner-stadtreinigung-in-leichter-sprache-24048.php }
    food: { category: food, name: Biogut, colour: brown, note: lid_colour, source: https://www.bsr.de/die-berliner-stadtreinigung-in-leichter-sprache-24048.php }
    centre: { category: dropoff_other, name: Recyclinghof, note: recycling_centre, source: https://stadtundland.de/wohnen/stadtundland-magazin/ausgabe-87-juni-2025/so-trennen-sie-richtig-muell }
  items:
    # Biogut takes garden waste, so no home needs the extra Laubtonne. It takes kitchen roll, but no soil:
    # https://www.berlin.de/sen/uvk/umwelt/kreislaufwirtschaft/projekte/bioabfaelle/biotonne-fuer-ein-und-zweifamilienhaeuser/was-kommt-in-die-biotonne/
    kitchen_roll: { stream: food, except: { no_such_bin: residual } }
    potting_compost: residual

DE-12051: # Brandenburg an der Havel
  parent: DE
  authority: { name: Stadt Brandenburg an der Havel, url: https://stadt-brandenburg.de }

DE-12052: # Cottbus
  parent: DE
  authority: { name: Stadt Cottbus, url: https://cottbus.de }

DE-12054: # Potsdam
  parent: DE
  authority: { name: Stadt Potsdam, url: https://www.potsdam.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/potsdam_de.py }
    packaging: { category: recycling, name: Leichtverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/potsdam_de.py }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/potsdam_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/potsdam_de.py }

DE-12060: # Barnim
  parent: DE
  authority: { name: Kreiswerke Barnim, url: https://kreiswerke-barnim.de }

DE-12061: # Dahme-Spreewald
  parent: DE
  authority: { name: Südbrandenburgischer Abfallzweckverband, url: https://sbazv.de }

DE-12063: # Havelland
  parent: de-gelbe-tonne
  authority: { name: Abfallbehandlungsgesellschaft Havelland mbH (abh), url: https://abfall-havelland.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_havelland_de }

DE-12064: # Märkisch-Oderland
  parent: de-gelbe-tonne
  authority: { name: Entsorgungsbetrieb Märkisch-Oderland, url: https://entsorgungsbetrieb-mol.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-12065: # Oberhavel
  parent: DE
  authority: { name: AWU Oberhavel, url: https://awu-oberhavel.de }

DE-12066: # Oberspreewald-Lausitz
  parent: DE
  authority: { name: KAEV Niederlausitz, url: https://www.kaev.de }
  bins:
    general: { category: general, name: Hausmüll, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kaev_niederlausitz }
    packaging: { category: recycling, name: Gelber Wertstoffbehälter, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kaev_niederlausitz }
    food: { category: food, name: Biotonne, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kaev_niederlausitz }

DE-12067: # Oder-Spree
  parent: de-gelber-sack
  authority: { name: KWU Entsorgung Landkreis Oder-Spree, url: https://www.kwu-entsorgung.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwu_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwu_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwu_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kwu_de }

DE-12068: # Ostprignitz-Ruppin
  parent: de-gelbe-tonne
  authority: { name: Landkreis Ostprignitz-Ruppin, url: https://ostprignitz-ruppin.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ostprignitz_ruppin_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ostprignitz_ruppin_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ostprignitz_ruppin_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ostprignitz_ruppin_de }

DE-12069: # Potsdam-Mittelmark
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Potsdam-Mittelmark (APM), url: https://apm-niemegk.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }

DE-12070: # Prignitz
  parent: de-gelber-sack
  authority: { name: Landkreis Prignitz, url: https://landkreis-prignitz.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }
    food: { category: food, name: Biogut, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io }

DE-12071: # Spree-Neiße
  parent: DE
  authority: { name: Eigenbetrieb Abfallwirtschaft Landkreis Spree-Neiße, url: https://eigenbetrieb-abfallwirtschaft.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eigenbetrieb_abfallwirtschaft_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eigenbetrieb_abfallwirtschaft_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eigenbetrieb_abfallwirtschaft_de }

DE-12072: # Teltow-Fläming
  parent: DE
  authority: { name: Südbrandenburgischer Abfallzweckverband, url: https://sbazv.de }

DE-12073: # Uckermark
  parent: DE
  authority: { name: UDG Uckermark, url: https://udg-uckermark.de }

DE-13003: # Rostock (Stadt)
  parent: DE
  authority: { name: Stadtentsorgung Rostock, url: https://stadtentsorgung-rostock.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://rathaus.rostock.de/de/service/aemter/amt_fuer_umwelt_und_klimaschutz/abfallwirtschaft/gelbe_tonne/250882 }

DE-13004: # Schwerin
  parent: de-gelber-sack
  authority: { name: sds Schwerin, url: https://sds-schwerin.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }

DE-13071: # Mecklenburgische Seenplatte
  parent: de-gelbe-tonne
  authority: { name: Landkreis Mecklenburgische Seenplatte, url: https://lk-mecklenburgische-seenplatte.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lk_mecklenburgische_seenplatte_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lk_mecklenburgische_seenplatte_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lk_mecklenburgische_seenplatte_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lk_mecklenburgische_seenplatte_de }

DE-13072: # Rostock (Landkreis)
  parent: de-gelbe-tonne
  authority: { name: Landkreis Rostock, url: https://www.abfall-lro.de }
  bins:
    general: { category: general, name: Schwarze Tonne, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_lro_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_lro_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_lro_de }
    food: { category: food, name: Grüne Tonne, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_lro_de }

DE-13074: # Nordwestmecklenburg
  parent: de-wertstofftonne-by-name
  authority: { name: Landkreis Nordwestmecklenburg, url: https://www.geoport-nwm.de }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geoport_nwm_de }
    packaging: { category: recycling, name: Wertstofftonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geoport_nwm_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geoport_nwm_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/geoport_nwm_de }

DE-13075: # Vorpommern-Greifswald
  parent: de-gelbe-tonne
  authority: { name: VEVG Vorpommern-Greifswald, url: https://www.vevg-karlsburg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/vevg_karlsburg_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/vevg_karlsburg_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/vevg_karlsburg_de }

DE-13076: # Ludwigslust-Parchim
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Ludwigslust-Parchim, url: https://alp-lup.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    paper: { category: paper, name: Altpapiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }

DE-14511: # Chemnitz
  parent: DE
  authority: { name: ASR Stadt Chemnitz, url: https://www.asr-chemnitz.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asr_chemnitz_de }
    packaging: { category: recycling, name: Leichtstoffverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/asr_chemnitz_de }

DE-14521: # Erzgebirgskreis
  parent: DE
  authority: { name: Zweckverband Abfallwirtschaft Südwestsachsen (ZAS), url: https://za-sws.de }

DE-14522: # Mittelsachsen
  parent: DE
  authority: { name: EKM Mittelsachsen, url: https://ekm-mittelsachsen.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ekm_mittelsachsen_de }
    packaging: { category: recycling, name: Leichtstoffe, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ekm_mittelsachsen_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ekm_mittelsachsen_de.py }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ekm_mittelsachsen_de.py }

DE-14523: # Vogtlandkreis
  parent: DE
  authority: { name: Vogtlandkreis, url: https://vogtlandkreis.de }

DE-14524: # Zwickau
  parent: DE
  authority: { name: KECL Kommunalentsorgung Chemnitzer Land, url: https://kecl.de }

DE-14612: # Dresden
  parent: de-gelbe-tonne
  authority: { name: Stadtreinigung Dresden, url: https://www.dresden.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_dresden_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_dresden_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_dresden_de }

DE-14626: # Görlitz
  parent: DE
  authority: { name: Entsorgungsgesellschaft Görlitz-Löbau-Zittau, url: https://eglz-abfall.de }

DE-14627: # Meißen
  parent: de-gelbe-tonne
  authority: { name: Zweckverband Abfallwirtschaft Oberes Elbtal, url: https://zaoe.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-14628: # Sächsische Schweiz-Osterzgebirge
  parent: de-gelbe-tonne
  authority: { name: Zweckverband Abfallwirtschaft Oberes Elbtal, url: https://zaoe.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-14713: # Leipzig (Stadt)
  parent: de-wertstofftonne
  authority: { name: Stadtreinigung Leipzig, url: https://stadtreinigung-leipzig.de }
  bins:
    general: { category: general, name: Restabfalltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_leipzig_de }
    packaging: { category: recycling, name: Gelbe Tonne PLUS, colour: yellow, source: https://stadtreinigung-leipzig.de/aktuelles/sechs-leipziger-siedlungsgebiete-erhalten-gelbe-tonnenplus }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_leipzig_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stadtreinigung_leipzig_de }

DE-14729: # Leipzig (Landkreis)
  parent: de-gelbe-tonne
  authority: { name: KELL Kommunalentsorgung Landkreis Leipzig GmbH, url: https://kell-gmbh.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-14730: # Nordsachsen
  parent: DE
  authority: { name: ASG Nordsachsen, url: https://asg-nordsachsen.de }
  bins:
    general: { category: general, name: Restabfall, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_io_graphql }

DE-15002: # Halle (Saale)
  parent: de-gelbe-tonne
  authority: { name: Hallesche Wasser und Stadtwirtschaft GmbH, url: https://hws-halle.de }
  bins:
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://halle.de/leben-in-halle/klimaschutz-und-umwelt/abfall-und-abwasser/abfall-abc/verpackungsabfaelle }
    paper: { category: paper, name: Papiertonne, source: https://halle.de/leben-in-halle/klimaschutz-und-umwelt/abfall-und-abwasser/abfall-abc/verpackungsabfaelle }
    glass: { category: glass, name: Glascontainer, dropoff: true, note: glass_by_colour, source: https://halle.de/leben-in-halle/klimaschutz-und-umwelt/abfall-und-abwasser/abfall-abc/verpackungsabfaelle }

DE-15003: # Magdeburg
  parent: de-gelbe-tonne
  authority: { name: Städtischer Abfallwirtschaftsbetrieb Magdeburg, url: https://www.magdeburg.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/magdeburg_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/magdeburg_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/magdeburg_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/magdeburg_de }

DE-15081: # Altmarkkreis Salzwedel
  parent: DE
  authority: { name: Altmarkkreis Salzwedel, url: https://altmarkkreis-salzwedel.de }

DE-15082: # Anhalt-Bitterfeld
  parent: DE
  authority: { name: Landkreis Anhalt-Bitterfeld, url: https://abikw.de }
  bins:
    general: { category: general, name: Restabfallbehälter, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    packaging: { category: recycling, name: Leichtverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }

DE-15083: # Börde
  parent: DE
  authority: { name: Kommunalservice Landkreis Börde AöR, url: https://ks-boerde.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ks_boerde_de }
    packaging: { category: recycling, name: Leichtverpackungen, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ks_boerde_de }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ks_boerde_de }

DE-15085: # Harz
  parent: DE
  authority: { name: Landkreis Harz, url: https://enwi-hz.de }

DE-15086: # Jerichower Land
  parent: de-gelbe-tonne
  authority: { name: AJL - Abfallwirtschaftsgesellschaft Jerichower Land mbH, url: https://www.ajl-mbh.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ajl_mbh_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ajl_mbh_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ajl_mbh_de.py }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ajl_mbh_de }

DE-15087: # Mansfeld-Südharz
  parent: de-gelbe-tonne
  authority: { name: Landkreis Mansfeld-Südharz, url: https://abfallwirtschaft-msh.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/wastebox_gemos_de }

DE-15088: # Saalekreis
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }

DE-15090: # Stendal
  parent: DE
  authority: { name: Landkreis Stendal, url: https://landkreis-stendal.de }

DE-16051: # Erfurt
  parent: de-gelbe-tonne
  authority: { name: Stadtwerke Erfurt, url: https://stadtwerke-erfurt.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }

DE-16052: # Gera
  parent: DE
  authority: { name: 'AWV: Abfallwirtschaftszweckverband Ostthüringen', url: https://awv-ot.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awv_ot_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awv_ot_de.py }

DE-16053: # Jena
  parent: DE
  authority: { name: Entsorgungstermine Jena, url: https://entsorgungstermine.jena.de }

DE-16054: # Suhl
  parent: de-gelbe-tonne
  authority: { name: Eigenbetrieb Kommunalwirtschaftliche Dienstleistungen Suhl, url: https://ebkds.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }

DE-16061: # Eichsfeld
  parent: de-gelber-sack
  authority: { name: Eichsfeldwerke GmbH, url: https://eichsfeldwerke.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }

DE-16062: # Nordhausen
  parent: DE
  authority: { name: Abfallwirtschaft Landkreis Nordhausen, url: https://abfall-nordhausen.de }

DE-16063: # Wartburgkreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaftszweckverband Wartburgkreis (AZV), url: https://azv-wak-ea.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/hausmuell_info }

DE-16064: # Unstrut-Hainich-Kreis
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb Unstrut-Hainich-Kreis, url: https://abfallwirtschaft-uhk.de }

DE-16065: # Kyffhäuserkreis
  parent: de-gelbe-tonne
  authority: { name: Abfallwirtschaft Kyffhäuserkreis, url: https://abfall-kyffhaeuser.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_kyffhaeuser_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_kyffhaeuser_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_kyffhaeuser_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfall_kyffhaeuser_de }

DE-16066: # Schmalkalden-Meiningen
  parent: de-gelber-sack
  authority: { name: Kreiswerke Schmalkalden-Meiningen GmbH, url: https://kwsm.de }
  bins:
    general: { category: general, name: Restmülltonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-16067: # Gotha
  parent: de-gelbe-tonne
  authority: { name: Landkreis Gotha, url: https://landkreis-gotha.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-16069: # Hildburghausen
  parent: de-gelbe-tonne
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }
    packaging: { category: recycling, name: Gelbe Tonne, colour: yellow, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }
    food: { category: food, name: Biomüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/muellabfuhr_de }

DE-16070: # Ilm-Kreis
  parent: DE
  authority: { name: Abfallwirtschaftsbetrieb Ilm-Kreis, url: https://www.ilm-kreis.de }
  bins:
    general: { category: general, name: Restabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ilm_kreis_de }
    packaging: { category: recycling, name: Gelbe Tonne / Gelber Sack, colour: yellow, source: https://aik.ilm-kreis.de/Abfallarten/Leichtverpackung }
    food: { category: food, name: Bioabfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ilm_kreis_de }

DE-16072: # Sonneberg
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Sonneberg, url: https://abfallwirtschaft-sonneberg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_sonneberg_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_sonneberg_de }
    paper: { category: paper, name: Blaue Tonne, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/abfallwirtschaft_sonneberg_de }

DE-16073: # Saalfeld-Rudolstadt
  parent: de-gelber-sack
  authority: { name: Zweckverband Abfallwirtschaft Saale-Orla, url: https://zaso-online.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-16075: # Saale-Orla-Kreis
  parent: de-gelber-sack
  authority: { name: Zweckverband Abfallwirtschaft Saale-Orla, url: https://zaso-online.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Altpapier, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }

DE-16076: # Greiz
  parent: DE
  authority: { name: 'AWV: Abfallwirtschaftszweckverband Ostthüringen', url: https://awv-ot.de }
  bins:
    general: { category: general, name: Hausmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awv_ot_de }
    paper: { category: paper, name: Papier, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/awv_ot_de.py }

DE-16077: # Altenburger Land
  parent: de-gelber-sack
  authority: { name: Abfallwirtschaft Altenburger Land, url: https://awb-altenburg.de }
  bins:
    general: { category: general, name: Restmüll, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    packaging: { category: recycling, name: Gelber Sack, colour: yellow, note: de_sack_or_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    paper: { category: paper, name: Papiertonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
    food: { category: food, name: Biotonne, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/awido_de }
