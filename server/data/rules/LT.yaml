# Lithuania. Flats share yard containers for plastic (with metal and cartons), paper and glass. Houses
# have a glass bin and one packaging bin that also takes paper. Answers lead with the flats' container.
# Ten regional centres are the system layers; their "-districts" layers leave out the cities, which the
# collection schedules do not cover. Yellow, blue and green are a national code, not every container's paint.
#
# Schedules, and "the sorting guide" below: https://github.com/AurimasNav/atlieku-surinkimo-grafikas
# Containers and colours: http://kompata.lt/rusiuokime-atliekas/
#   https://www.renieuw.com/collection-in-europe/lithuania
# Mixed waste: https://vasa.lt/misrios-komunalines-atliekos
# Packaging, medicines: https://www.aratc.lt/atlieku-rusiavimas/
# Food: https://atliekuetiketas.lt/en/
#   https://zarasuose.lt/maisto-atlieku-rusiavimas-nuo-2024-m/
# Textiles: https://vasa.lt/tekstile
#   https://salcininku.info/tekstiles-atliekos-ka-turi-zinoti-gyventojai/
# Hazardous waste: https://www.uabtratc.lt/buityje-susidarancios-pavojingos-atliekos/
#   https://www.plunge.lt/naujienos/kaip-sekasi-namu-ukiuose-rusiuoti-pavojingas-atliekas-kvieciame-pasidalinti-patirtimi
# Needles: https://15min.lt/m/id/gyvenimas/sveikata/ka-daryti-su-senais-vaistais-panaudotais-svirkstais-ir-termometrais-1028-902992
# Deposit: https://www.bottlebill.org/index.php/current-and-proposed-laws/worldwide/lithuania
LT:
  parent: europe
  checked: 2027-01-07
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, takes: [residual] }
    plastic: { category: recycling, name: Plastikas, colour: yellow, note: lt_colour_code, unless: { when: private_house, bin: packaging }, takes: [light_packaging] }
    paper: { category: paper, name: Popierius, colour: blue, note: lt_colour_code, unless: { when: private_house, bin: packaging }, takes: [paper] }
    packaging: { category: recycling, name: Pakuočių atliekos }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, takes: [glass] }
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, takes: [food] }
    green_waste: { category: garden, name: Žaliųjų atliekų aikštelė, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Taromatas, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Tekstilės atliekos, note: clothes_bank, takes: [textiles, worn_textiles] }
    hazardous: { category: hazardous, name: Pavojingos atliekos, note: hazardous_hand_in, takes: [hazardous, sharps] }
    batteries: { category: hazardous, name: Baterijų dėžutė, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Vaistinė, note: pharmacy, takes: [medicines] }
    ask_first: { category: hazardous, name: Specialus pridavimas, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elektros ir elektroninės įrangos atliekos, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Didelių gabaritų atliekų surinkimo aikštelė, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Didelių gabaritų atliekos, note: bulky_pickup, takes: [bulky] }
  kinds:
    kitchen_paper: food
    composite_packaging: light_packaging
    disc_or_tape: recycling_centre
    empty_aerosol: hazardous
    empty_paint_tin: hazardous
    hard_food_remains: food
    solid_fat: { stream: food, except: { large_amount: cooking_oil } }
    cut_flowers: food
    shoes: textiles
    accessory: textiles
    worn_accessory: worn_textiles
    soft_toy: textiles
    filled_bedding: recycling_centre
    aerosol: hazardous
    filament_bulb: lamps
    tyre: recycling_centre
  items:
    wallpaper: recycling_centre
    empty_paint_tub: hazardous
    glass_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_juice_bottle: { stream: deposit_glass, except: { no_deposit_mark: glass } }
    candle_glass: { stream: glass, except: { not_empty: residual } }
    dripping: cooking_oil
    bicycle_tyre: recycling_centre
    sawdust: green_waste # https://www.vaatc.lt/zaliosios-atliekos/
    dead_animal: ask_first # unsourced
    # Pharmacies refuse food supplements: https://new.etaplius.lt/naujiena/kaip-tinkamai-tvarkyti-pasibaigusio-galiojimo-vaistus
    vitamins: residual

lt-vilnius: # Vilnius region
  parent: LT
  authority: { name: Vilniaus apskrities atliekų tvarkymo centras (VAATC), url: https://vaatc.lt }
  bins:
    # https://zw.lt/litwa/nowe-przepisy-sortowania-odpadow-spozywczych-czy-sie-sprawdzaja/
    food: { category: food, name: Oranžinis maisto atliekų maišelis, colour: orange, note: lt_orange_bag, unless: { when: no_food_collection, bin: general } }
  items:
    vitamins: food # https://atliekuetiketas.lt/en/

lt-vilnius-districts:
  parent: lt-vilnius
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-13: # Vilniaus miesto savivaldybė
  parent: lt-vilnius
  authority: { name: Vilniaus atliekų sistemos administratorius (VASA), url: https://vasa.lt }
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://vasa.lt/misrios-komunalines-atliekos }
    # Black containers are replacing the coloured ones: https://radior.lt/vilnjus-planiruet-otkazatsja-ot-cvetnyh-kontejnerov-dlja-musora
    plastic: { category: recycling, name: Plastikas, colour: yellow, note: lt_colour_code, unless: { when: private_house, bin: packaging }, source: https://klaipeda.diena.lt/naujienos/vilnius/miesto-pulsas/sudetinga-atlieku-tvarkymo-sistema-supainiojo-sostines-gyventojus-1015623 }
    paper: { category: paper, name: Popierius, colour: blue, note: lt_colour_code, unless: { when: private_house, bin: packaging }, source: https://klaipeda.diena.lt/naujienos/vilnius/miesto-pulsas/sudetinga-atlieku-tvarkymo-sistema-supainiojo-sostines-gyventojus-1015623 }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://klaipeda.diena.lt/naujienos/vilnius/miesto-pulsas/sudetinga-atlieku-tvarkymo-sistema-supainiojo-sostines-gyventojus-1015623 }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://kurierwilenski.lt/2023/08/29/mieszkancy-domow-indywidualnych-w-wilnie-otrzymaja-pojemniki-do-sortowania-smieci/ }
    food: { category: food, name: Oranžinis maisto atliekų maišelis, colour: orange, note: lt_orange_bag, source: https://atliekuetiketas.lt/en/ }
    textiles: { category: textiles, name: Tekstilės atliekos, note: lt_sealed_textiles, source: https://vasa.lt/tekstile }
  kinds:
    soiled_textile: worn_textiles # https://vasa.lt/tekstile

LT-41: # Vilniaus rajono savivaldybė
  parent: lt-vilnius-districts
  bins:
    food: { category: food, name: Oranžinis maisto atliekų maišelis, colour: orange, note: lt_orange_bag, unless: { when: no_food_collection, bin: general }, source: https://zw.lt/litwa/nowe-przepisy-sortowania-odpadow-spozywczych-czy-sie-sprawdzaja/ }
  kinds:
    foam_packaging: { stream: plastic, except: { lt_nemezis: recycling_centre } } # The sorting guide

LT-42: # Elektrėnų savivaldybė
  parent: lt-vilnius-districts
  bins:
    food: { category: food, name: Oranžinis maisto atliekų maišelis, colour: orange, note: lt_orange_bag, unless: { when: no_food_collection, bin: general }, source: https://www.etaplius.lt/naujiena/elektrenu-savivaldybe-skatina-testi-maisto-atlieku-rusiavima }

LT-79: # Trakų rajono savivaldybė
  parent: lt-vilnius-districts

LT-81: # Ukmergės rajono savivaldybė
  parent: lt-vilnius-districts

LT-85: # Šalčininkų rajono savivaldybė
  parent: lt-vilnius-districts
  bins:
    food: { category: food, name: Oranžinis maisto atliekų maišelis, colour: orange, note: lt_orange_bag, unless: { when: no_food_collection, bin: general }, source: https://www.salcininkai.lt/atlieku-tvarkymas/maisto-atlieku-tvarkymas/1970 }

LT-86: # Švenčionių rajono savivaldybė
  parent: lt-vilnius-districts

LT-89: # Širvintų rajono savivaldybė
  parent: lt-vilnius-districts

lt-kaunas: # Kaunas region
  parent: LT
  authority: { name: Kauno regiono atliekų tvarkymo centras, url: https://kaunoratc.lt }
  kinds:
    # The sorting guide
    pizza_box: { stream: food, except: { clean_and_dry: cardboard } }
    greasy_cardboard: food

lt-kaunas-districts:
  parent: lt-kaunas
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-19: # Kauno miesto savivaldybė
  parent: lt-kaunas
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/grafikai_svara_lt.py }
    plastic: { category: recycling, name: Plastikas, colour: yellow, note: lt_colour_code, unless: { when: private_house, bin: packaging }, source: https://rycaproject.eu/ecoguides/waste-recycling-and-upcycling-2 }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/grafikai_svara_lt.py }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://rycaproject.eu/ecoguides/waste-recycling-and-upcycling-2 }
    food: { category: food, name: Maisto atliekos, unless: { when: no_food_collection, bin: general }, source: https://klaipeda.diena.lt/naujienos/kaunas/miesto-pulsas/demesio-nuo-rugsejo-1-dienos-kaune-bus-rusiuojamos-maisto-atliekos-1189249 }

LT-46: # Jonavos rajono savivaldybė
  parent: lt-kaunas-districts

LT-49: # Kaišiadorių rajono savivaldybė
  parent: lt-kaunas-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-52: # Kauno rajono savivaldybė
  parent: lt-kaunas-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-53: # Kėdainių rajono savivaldybė
  parent: lt-kaunas-districts

LT-72: # Raseinių rajono savivaldybė
  parent: lt-kaunas-districts
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

lt-klaipeda: # Klaipėda region
  parent: LT
  authority: { name: Klaipėdos regiono atliekų tvarkymo centras, url: https://kratc.lt }

lt-klaipeda-districts:
  parent: lt-klaipeda
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-21: # Klaipėdos miesto savivaldybė
  parent: lt-klaipeda
  bins:
    food: { category: food, name: Maisto atliekos, unless: { when: no_food_collection, bin: general }, source: https://www.kratc.lt/maisto-atlieku-rusiavimas/ }

LT-23: # Neringos savivaldybė
  parent: lt-klaipeda

LT-25: # Palangos miesto savivaldybė
  parent: lt-klaipeda
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://www.musupalanga.lt/news/3652266/gyventojams-primenama-tvarkant-privacius-sklypus-butina-atsizvelgti-ir-i-komunaliniu-atlieku-isvezimo-grafikus }

LT-55: # Klaipėdos rajono savivaldybė
  parent: lt-klaipeda-districts
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-56: # Kretingos rajono savivaldybė
  parent: lt-klaipeda-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-75: # Skuodo rajono savivaldybė
  parent: lt-klaipeda-districts

LT-88: # Šilutės rajono savivaldybė
  parent: lt-klaipeda-districts

lt-siauliai: # Šiauliai region
  parent: LT
  authority: { name: Šiaulių regiono atliekų tvarkymo centras, url: https://sratc.lt }
  kinds:
    # https://sratc.lt/naujienos/ivertinti-sausio-menesio-siaulieciu-maisto-ir-virtuves-atlieku-rusiavimo-rezultatai
    pizza_box: { stream: cardboard, except: { greasy: food } }
    greasy_cardboard: food

lt-siauliai-districts:
  parent: lt-siauliai
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-29: # Šiaulių miesto savivaldybė
  parent: lt-siauliai
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sratc_lt.py }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sratc_lt.py }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sratc_lt.py }
    food: { category: food, name: Maisto atliekos, unless: { when: no_food_collection, bin: general }, source: https://sratc.lt/naujienos/ivertinti-sausio-menesio-siaulieciu-maisto-ir-virtuves-atlieku-rusiavimo-rezultatai }

LT-32: # Akmenės rajono savivaldybė
  parent: lt-siauliai-districts

LT-47: # Joniškio rajono savivaldybė
  parent: lt-siauliai-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-54: # Kelmės rajono savivaldybė
  parent: lt-siauliai-districts

LT-65: # Pakruojo rajono savivaldybė
  parent: lt-siauliai-districts

LT-71: # Radviliškio rajono savivaldybė
  parent: lt-siauliai-districts

LT-91: # Šiaulių rajono savivaldybė
  parent: lt-siauliai-districts

lt-panevezys: # Panevėžys region
  parent: LT
  authority: { name: Panevėžio regiono atliekų tvarkymo centras, url: https://pratc.lt }

lt-panevezys-districts:
  parent: lt-panevezys
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

lt-plant-food: # The food bin is only for food that comes from plants
  parent: lt-panevezys-districts
  bins:
    food: { category: food, name: Augalinės kilmės maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://rokiskis.lt/naujienos/pradedamas-augalines-kilmes-maisto-atlieku-surinkimo-konteineriu-dalinimas-rokiskio-rajone/ }
  kinds:
    cooked_food: { stream: residual, except: { lt_plants_only: food } }
    meat_fish: residual
    hard_food_remains: residual
    eggshell: residual
    solid_fat: { stream: residual, except: { large_amount: cooking_oil } }
  items:
    cheese: residual
    egg: residual
    milk: residual
    yoghurt: residual
    ice_cream: residual
    wet_pet_food: residual
    dripping: cooking_oil

LT-27: # Panevėžio miesto savivaldybė
  parent: lt-panevezys
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: http://psa.lt/misrios-komunalines-atliekos/ }
    packaging: { category: recycling, name: Pakuočių atliekos, source: http://psa.lt/surinkimas-konteineriais/ }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: http://psa.lt/surinkimas-konteineriais/ }
    food: { category: food, name: Maisto atliekos, unless: { when: no_food_collection, bin: general }, source: https://psa.lt/pasikeitus-misriu-komunaliniu-ir-maisto-ir-viirtuves-atlieku-surinkimo-grafikams-gyventojai-raginami-atkreipti-demesi/ }

LT-36: # Biržų rajono savivaldybė
  parent: lt-plant-food

LT-57: # Kupiškio rajono savivaldybė
  parent: lt-panevezys-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-66: # Panevėžio rajono savivaldybė
  parent: lt-panevezys-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-67: # Pasvalio rajono savivaldybė
  parent: lt-panevezys-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-73: # Rokiškio rajono savivaldybė
  parent: lt-plant-food

lt-alytus: # Alytus region
  parent: LT
  authority: { name: Alytaus regiono atliekų tvarkymo centras, url: https://aratc.lt }
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://www.aratc.lt/atlieku-rusiavimas/ }
    plastic: { category: recycling, name: Plastikas, colour: yellow, note: lt_colour_code, unless: { when: private_house, bin: packaging }, source: https://www.aratc.lt/atlieku-rusiavimas/ }
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://www.aratc.lt/atlieku-rusiavimas/ }
  kinds:
    # https://aratc.lt/naujienos/seiriju-gyventojams-individualus-komplektai-maisto-atliekoms
    pizza_box: { stream: cardboard, except: { greasy: food } }
    greasy_cardboard: food
  items:
    tissue: food # https://www.aratc.lt/atlieku-rusiavimas/

lt-alytus-districts:
  parent: lt-alytus
  bins:
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-11: # Alytaus miesto savivaldybė
  parent: lt-alytus

LT-12: # Birštono savivaldybė
  parent: lt-alytus-districts

LT-15: # Druskininkų savivaldybė
  parent: lt-alytus-districts

LT-33: # Alytaus rajono savivaldybė
  parent: lt-alytus-districts

LT-38: # Varėnos rajono savivaldybė
  parent: lt-alytus-districts

LT-59: # Lazdijų rajono savivaldybė
  parent: lt-alytus-districts

LT-69: # Prienų rajono savivaldybė
  parent: lt-alytus-districts

lt-marijampole: # Marijampolė region
  parent: LT
  authority: { name: Marijampolės apskrities atliekų tvarkymo centras, url: https://maatc.lt }
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-18: # Marijampolės savivaldybė
  parent: lt-marijampole

LT-39: # Vilkaviškio rajono savivaldybė
  parent: lt-marijampole

LT-48: # Kalvarijos savivaldybė
  parent: lt-marijampole

LT-58: # Kazlų Rūdos savivaldybė
  parent: lt-marijampole

LT-84: # Šakių rajono savivaldybė
  parent: lt-marijampole

lt-utena: # Utena region
  parent: LT
  authority: { name: Utenos regiono atliekų tvarkymo centras, url: https://uratc.lt }

lt-utena-districts:
  parent: lt-utena
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-30: # Visagino savivaldybė
  parent: lt-utena
  bins:
    food: { category: food, name: Maisto atliekos, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://thelithuania.com/poslednie/v-visaginase-ustanovili-kontejnery-dlja-pishhevyh-othodov }

LT-34: # Anykščių rajono savivaldybė
  parent: lt-utena-districts
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-43: # Zarasų rajono savivaldybė
  parent: lt-utena-districts
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-45: # Ignalinos rajono savivaldybė
  parent: lt-utena-districts
  bins:
    plastic: { category: recycling, name: Plastikas, colour: yellow, note: lt_colour_code, unless: { when: private_house, bin: packaging }, source: http://kompata.lt/rusiuokime-atliekas/ }
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-62: # Molėtų rajono savivaldybė
  parent: lt-utena-districts
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-82: # Utenos rajono savivaldybė
  parent: lt-utena-districts
  bins:
    garden: { category: garden, name: Žaliosios atliekos, dropoff: false, takes: [garden], note: some_homes, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

lt-telsiai: # Telšiai region
  parent: LT
  authority: { name: Telšių regiono atliekų tvarkymo centras, url: https://tratc.lt }
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
  kinds:
    # The sorting guide
    pizza_box: { stream: food, except: { clean_and_dry: cardboard } }
    greasy_cardboard: food
    meat_fish: { stream: residual, except: { cooked: food } }
    # https://tratc.lt/atlieku-rusiavimas-2/popieriaus-plastiko-ir-metalo-pakuociu-atliekos
    coffee_capsule: { stream: residual, except: { emptied: light_packaging } }
    empty_aerosol: { stream: metal, except: { not_empty: hazardous } }
    aerosol: { stream: hazardous, except: { fully_empty: metal } }
    small_metal_object: metal
    cookware: metal
  items:
    # The sorting guide: meat, fish and eggs are refused only when raw
    sausage: food
    chicken_bones: food
    egg: { stream: residual, except: { cooked: food } }

LT-61: # Mažeikių rajono savivaldybė
  parent: lt-telsiai
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-68: # Plungės rajono savivaldybė
  parent: lt-telsiai
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-74: # Rietavo savivaldybė
  parent: lt-telsiai

LT-78: # Telšių rajono savivaldybė
  parent: lt-telsiai
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

lt-taurage: # Tauragė region
  parent: LT
  authority: { name: Tauragės regiono atliekų tvarkymo centras, url: https://uabtratc.lt }
  bins:
    general: { category: general, name: Mišrios komunalinės atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    packaging: { category: recycling, name: Pakuočių atliekos, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }
    glass: { category: glass, name: Stiklas, colour: green, dropoff: false, note: lt_colour_code, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-63: # Pagėgių savivaldybė
  parent: lt-taurage

LT-77: # Tauragės rajono savivaldybė
  parent: lt-taurage
  bins:
    food: { category: food, name: Maisto atliekos, note: some_homes, unless: { when: no_food_collection, bin: general }, source: https://github.com/AurimasNav/atlieku-surinkimo-grafikas }

LT-87: # Šilalės rajono savivaldybė
  parent: lt-taurage

LT-94: # Jurbarko rajono savivaldybė
  parent: lt-taurage
