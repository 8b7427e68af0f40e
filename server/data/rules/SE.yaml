# Sweden. The first question is whether a thing is packaging, and its material comes second. Since 2027
# packaging must be collected at or near every home, and homes still waiting for their bins use an unstaffed
# recycling station. Bins come in any colour, so the national layer has none. Where no comment says
# otherwise, a rule follows the national guide or, where that is silent, Stockholm's list.
#
# The national guide, in summary: https://github.com/civictechsweden/oppna-atervinningsdata
# Stockholm's list of 2018: https://github.com/uddesson/atervinn-stan
# What is packaging: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html
#   https://ueab.se/sorteringsguiden/pappersforpackning/engangstallrik-av-papper/
#   https://fti.se/en/consumer/paper-packaging
# Packaging need not be clean: https://nodra.se/sjalvservice-och-kontakt/tips-och-inspiration/artiklar/5-tips-for-att-bli-vinnare-pa-sortering
# Collection from homes: https://www.nvaa.se/avfall-och-atervinning/atervinning-och-aterbruk/nya-regler-for-forpackningsinsamlingen-fran-2024/fastighetsnara-insamling-for-smahus-villor
# Food: https://karlstadsenergi.se/atervinning/sophamtning/sortera-matavfall/sahar-sorterar-du
# Textiles: https://www.lycksele.se/lavab/avfall-och-atervinning2/textilatervinning---nya-regler
# Bulbs, foam and soil: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/topplistan-med-extra-kluriga-sopor/
# Deposit: https://nyheter24.se/nyheter/konsument/1425094-sa-raddar-du-trasiga-pet-flaskor-blir-varda-pengar-igen
SE:
  parent: europe
  checked: 2027-01-07
  authority: { name: Sopor.nu, url: https://www.sopor.nu }
  bins:
    general: { category: general, name: Restavfall, takes: [residual] }
    food: { category: food, name: Matavfall, unless: { when: no_food_collection, bin: general }, takes: [food] }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, takes: [plastic] }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, takes: [metal] }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, takes: [cardboard] }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, takes: [paper] }
    glass: { category: glass, name: Ofärgade glasförpackningar, dropoff: false, unless: { when: no_such_bin, bin: station }, takes: [glass] }
    coloured_glass: { category: glass, name: Färgade glasförpackningar, dropoff: false, unless: { when: no_such_bin, bin: station }, takes: [coloured_glass] }
    station: { category: recycling, name: Återvinningsstation, dropoff: true }
    green_waste: { category: garden, name: Trädgårdsavfall på återvinningscentralen, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Pant, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Textilinsamling, note: clothes_bank, takes: [textiles] }
    worn_textiles: { category: textiles, name: Textilavfall, note: se_textile_waste, takes: [worn_textiles] }
    hazardous: { category: hazardous, name: Farligt avfall, note: hazardous_hand_in, takes: [hazardous] }
    batteries: { category: hazardous, name: Batterier, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Apotek, note: pharmacy, takes: [medicines] }
    ask_first: { category: hazardous, name: Särskild inlämning, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elavfall, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Återvinningscentral, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Grovavfall, note: bulky_pickup, takes: [bulky] }
    shop: { category: dropoff_other, name: Återförsäljare, note: seller_take_back, takes: [shop_return] }
  kinds:
    envelope: residual
    hardback_book: recycling_centre
    gift_wrap: { stream: cardboard, except: { foil_or_glitter: residual } }
    kitchen_paper: { stream: food, except: { se_dyed: residual } }
    cardboard_object: residual
    pizza_box: { stream: cardboard, except: { food_stuck: residual } }
    greasy_cardboard: { stream: cardboard, except: { food_stuck: residual } }
    paper_cup: cardboard
    paper_tableware: { stream: residual, except: { packaging: cardboard } }
    drink_carton: cardboard
    composite_packaging: cardboard
    foam_packaging: { stream: plastic, except: { too_big: recycling_centre } }
    compostable_plastic: { stream: plastic, except: { not_packaging: residual } } # unsourced
    coffee_capsule: { stream: residual, except: { emptied: plastic } } # unsourced
    soiled_packaging: { stream: plastic, except: { not_empty: residual } }
    pvc_object: recycling_centre
    # Some older guides take empty spray cans as metal, but the national guide makes no such exception.
    empty_aerosol: hazardous
    aerosol: hazardous
    empty_paint_tin: { stream: metal, except: { not_empty: hazardous } }
    glass_jar: { stream: glass, except: { coloured_glass: coloured_glass } }
    glass_bottle: { stream: glass, except: { coloured_glass: coloured_glass } }
    wine_bottle: { stream: coloured_glass, except: { clear_glass: glass } }
    # Glass is outside the national deposit, which leaves only the breweries' refillable bottles.
    beer_bottle: { stream: coloured_glass, except: { clear_glass: glass, refillable: deposit_glass } }
    drinking_glass: recycling_centre
    heatproof_glass: recycling_centre
    ceramics: recycling_centre
    # Only some food collections take flowers.
    cut_flowers: { stream: residual, except: { large_amount: garden } }
    invasive_plant: { stream: recycling_centre, except: { small_amount: residual } } # https://gastrikeatervinnare.se/faq/finns-det-vaxter-som-inte-far-slangas-i-tradgardsavfallet/
    soil: { stream: recycling_centre, except: { small_amount: residual } }
    underwear: { stream: residual, except: { still_usable: textiles } }
    filled_bedding: { stream: recycling_centre, except: { still_usable: textiles } }
    filament_bulb: lamps
  items:
    # Packaging, or not, unlike the rest of their kind
    plastic_plate: { stream: residual, except: { packaging: plastic } }
    paper_tablecloth: residual
    nursery_pot: { stream: plastic, except: { not_packaging: residual } }
    bin_liner: residual # unsourced
    compostable_cutlery: residual # unsourced
    compostable_capsule: residual # unsourced
    other_bioplastic: { stream: residual, except: { packaging: plastic } } # unsourced
    tea_light_cup: scrap_metal # https://www.hemab.se/nyhetsarkivaldre/arkivnyheter/varmeljuskopparskanumeraatervinnassommetallskrot.5.2d4d184f14d282612ed737.html
    # Packaging of another material, size or state than the rest of its kind
    aluminium_capsule: { stream: residual, except: { emptied: metal } } # unsourced
    dirty_foil: { stream: metal, except: { not_empty: residual } }
    crushed_can: metal # unsourced
    empty_paint_tub: { stream: plastic, except: { not_empty: hazardous } }
    plastic_canister: { stream: plastic, except: { not_empty: hazardous, too_big: recycling_centre } }
    corrugated_cardboard: { stream: cardboard, except: { too_big: recycling_centre } }
    moving_box: { stream: cardboard, except: { too_big: recycling_centre } }
    # These go to the centre, unlike the smaller things of their kinds.
    plastic_bucket: recycling_centre # https://www.sevab.com/privat/atervinning/fragor-och-svar
    inner_tube: recycling_centre
    bicycle_tyre: recycling_centre # https://borasem.se/webb/privat/avfallochatervinning/atervinningscentraler/sorteringpaavc.4.432623e119a7ba3013663d86.html
    wellington_boots: recycling_centre
    wooden_chopping_board: recycling_centre
    sawdust: { stream: recycling_centre, except: { small_amount: residual } }
    ball: recycling_centre
    umbrella: recycling_centre # Not Restavfall: https://avfallskaraborg.se/Sortering/hantering-av-sopor--och-avfallstyper2/Brannbart-avfall/
    canvas_picture: recycling_centre # https://avfallskaraborg.se/Sortering/hantering-av-sopor--och-avfallstyper2/Brannbart-avfall/
    # Residual waste
    steel_wool: residual
    worn_out_underwear: residual
    # Hazardous waste
    empty_lighter: hazardous
    alcohol_thermometer: hazardous
    cytotoxic_medicine: hazardous # http://www.nodava.se/?q=node/69

# Waste companies that serve several municipalities alike
se-aneby-eksjo-nassjo:
  parent: SE
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aen_minasidor_se.py }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aen_minasidor_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aen_minasidor_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aen_minasidor_se.py }

se-gastrike:
  parent: SE
  authority: { name: Gästrike återvinnare, url: https://gastrikeatervinnare.se }
  bins:
    general: { category: general, name: Restavfall, source: https://gastrikeatervinnare.se/fastighetsnara-insamling-av-forpackningar/ }
    food: { category: food, name: Matavfall, source: https://gastrikeatervinnare.se/fastighetsnara-insamling-av-forpackningar/ }
    plastic: { category: recycling, name: Plastförpackningar, note: some_homes, unless: { when: no_such_bin, bin: station }, source: https://gastrikeatervinnare.se/fastighetsnara-insamling-av-forpackningar/ }
    cardboard: { category: paper, name: Pappersförpackningar, note: some_homes, unless: { when: no_such_bin, bin: station }, source: https://gastrikeatervinnare.se/fastighetsnara-insamling-av-forpackningar/ }

se-kretslopp-sydost:
  parent: SE
  authority: { name: Kretslopp Sydost, url: https://kretsloppsydost.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kretsloppsydost_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kretsloppsydost_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kretsloppsydost_se.py }

se-lsr:
  parent: SE
  authority: { name: Landskrona-Svalövs Renhållning, url: https://lsr.nu }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lsr_nu.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lsr_nu.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lsr_nu.py }

se-merab:
  parent: SE
  authority: { name: MERAB, url: https://merab.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    metal: { category: recycling, name: Metallförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    paper: { category: paper, name: Tidningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.merab.se/fyrfackskarl-till-alla/ }
  kinds:
    compostable_plastic: residual # https://www.merab.se/sorteringsguide/plastforpackning-av-majsstarkelse-eller-sockerror/

se-narab: # Members: https://narab.se/sv/hushall/atervinningscentraler/invasiva-arter
  parent: SE
  authority: { name: Nårab, url: https://narab.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    food: { category: food, name: Matavfall (Kärl 2), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/narab_se.py }

se-nsr: # Helsingborg and Höganäs are members too, but have other bins.
  parent: SE
  authority: { name: NSR, url: https://nsr.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    paper: { category: paper, name: Tidningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
  # https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/topplistan-med-extra-kluriga-sopor/
  kinds:
    cut_flowers: food
  items:
    house_plant: garden

se-okrab: # Members: http://simrishamn.se/sv/om-kommunen/miljo-natur/Avfall_och_atervinning/
  parent: SE
  authority: { name: Ökrab, url: https://okrab.se }
  bins:
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/okrab_se.py }

se-rambo: # Members: https://www.rambo.se/om-rambo/organisation/
  parent: SE
  authority: { name: Rambo, url: https://rambo.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rambo_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rambo_se.py }

se-roslagsvatten:
  parent: SE
  authority: { name: Roslagsvatten, url: https://roslagsvatten.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/roslagsvatten_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/roslagsvatten_se.py }

se-sam: # Members: https://www.samiljo.se/om-sam
  parent: SE
  authority: { name: Samverkan Återvinning Miljö (SÅM), url: https://samiljo.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    paper: { category: paper, name: Tidningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/samiljo_se.py }

se-skaraborg: # Members: https://avfallskaraborg.se/matavfall--sortering/flerbostadshus2/flerbostadshus
  parent: SE
  authority: { name: Avfall & Återvinning Skaraborg, url: https://avfallskaraborg.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/skaraborg_se.py }

se-sormland: # Members: https://xn--srmlandvatten-imb.se/site/nyhet/ny-avfallsplan-foer-perioden-2018-2022
  # The bins are announced, so none is confirmed: https://sormlandvatten.se/renhallning/fastighetsnarainsamling/
  parent: SE
  authority: { name: Sörmland Vatten och Avfall, url: https://sormlandvatten.se }
  bins:
    general: { category: general, name: Restavfall, note: se_new_bins }
    food: { category: food, name: Matavfall, note: se_new_bins }
    plastic: { category: recycling, name: Plastförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    metal: { category: recycling, name: Metallförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    paper: { category: paper, name: Tidningar, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station } }
    batteries: { category: hazardous, name: Batterier, dropoff: true, note: se_hang_on_box }
    small_electrical: { category: electrical, name: Småelektronik och ljuskällor, dropoff: true, note: se_hang_on_box, takes: [small_electrical, lamps] }

se-srv: # Members: https://www.srvatervinning.se/nyheter/nyheter/2024-01-24-nu-hanterar-srv-atervinningsstationerna
  parent: SE
  authority: { name: SRV återvinning, url: https://srvatervinning.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/srvatervinning_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/srvatervinning_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/srvatervinning_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/srvatervinning_se.py }

se-ssam: # Members: https://ssam.se/om-ssam.html
  parent: SE
  authority: { name: Södra Smålands Avfall & Miljö (SSAM), url: https://ssam.se }
  bins:
    general: { category: general, name: Restavfall, colour: grey, note: se_compartment, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    food: { category: food, name: Matavfall, colour: grey, note: se_compartment, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    plastic: { category: recycling, name: Plastförpackningar, colour: grey, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    metal: { category: recycling, name: Metallförpackningar, colour: grey, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    cardboard: { category: paper, name: Pappersförpackningar, colour: grey, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    paper: { category: paper, name: Tidningar, colour: grey, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    glass: { category: glass, name: Ofärgat glas, colour: grey, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }
    coloured_glass: { category: glass, name: Färgat glas, colour: grey, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.ssam.se/vara-tjanster/sophamtning/fyrfack/karlen.html }

se-sysav: # The calendar shows addresses in each of these regions.
  parent: SE
  authority: { name: Sysav, url: https://sysav.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sysav_se.py }

se-vakin:
  parent: SE
  authority: { name: Vakin, url: https://vakin.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vakin_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vakin_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vakin_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vakin_se.py }

se-vmab: # Members: https://olofstrom.se/bygga-bo-och-miljo/avfall-och-atervinning
  parent: SE
  authority: { name: Västblekinge Miljö (VMAB), url: https://vmab.se }
  bins:
    general: { category: general, name: Restavfall (Max 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    food: { category: food, name: Matavfall (Max 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Max 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    metal: { category: recycling, name: Metallförpackningar (Max 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Max 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    paper: { category: paper, name: Tidningar (Max 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    glass: { category: glass, name: Ofärgat glas (Max 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Max 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }

SE-0115: # Vallentuna
  parent: SE
  authority: { name: Vallentuna kommun, url: https://vallentuna.se }

SE-0117: # Österåker
  parent: se-roslagsvatten

SE-0120: # Värmdö
  parent: SE
  authority: { name: Värmdö kommun, url: https://varmdo.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/varmdo_se }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/varmdo_se }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/varmdo_se }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/varmdo_se }

SE-0125: # Ekerö
  parent: se-roslagsvatten

SE-0126: # Huddinge
  parent: se-srv

SE-0127: # Botkyrka
  parent: se-srv

SE-0128: # Salem
  parent: se-srv

SE-0136: # Haninge
  parent: se-srv

SE-0138: # Tyresö
  parent: SE
  authority: { name: Tyresö kommun, url: https://tyreso.se }

SE-0139: # Upplands-Bro
  parent: SE
  authority: { name: Upplands-Bro kommun, url: https://upplands-bro.se }

SE-0162: # Danderyd
  parent: SE
  authority: { name: Danderyds kommun, url: https://danderyd.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-0163: # Sollentuna
  parent: SE
  authority: { name: SEOM, url: https://www.seom.se }

SE-0180: # Stockholm
  parent: SE
  authority: { name: Stockholm Vatten och Avfall, url: https://stockholmvattenochavfall.se }
  bins:
    general: { category: general, name: Restavfall, note: se_three_bins, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    food: { category: food, name: Matavfall, note: se_three_bins, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    metal: { category: recycling, name: Metallförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockholmvattenochavfall_se.py }
  # https://github.com/uddesson/atervinn-stan, apart from textiles and spray cans, where it is out of date
  kinds:
    kitchen_paper: { stream: residual, except: { small_amount: food } } # https://brfkofferten.se/sopor
    paper_tableware: cardboard
    shoes: { stream: textiles, except: { worn_out: recycling_centre } }
    accessory: { stream: textiles, except: { worn_out: recycling_centre } }
    worn_accessory: recycling_centre
    printer_cartridge: hazardous
    tyre: recycling_centre
  items:
    paper_tablecloth: residual
    aluminium_capsule: metal
    cassette_tape: recycling_centre
    video_tape: recycling_centre

SE-0181: # Södertälje
  parent: SE
  authority: { name: Telge Återvinning, url: https://telge.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telge_se.py }

SE-0182: # Nacka
  parent: SE
  authority: { name: Nacka Vatten och Avfall, url: https://nacka.se/nackavattenavfall }

SE-0187: # Vaxholm
  parent: se-roslagsvatten

SE-0188: # Norrtälje
  parent: SE
  authority: { name: Norrtälje Vatten & Avfall, url: https://nvaa.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nvaa_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nvaa_se.py }

SE-0191: # Sigtuna
  parent: SE
  authority: { name: Sivab, url: https://sivab.se }

SE-0192: # Nynäshamn
  parent: se-srv

SE-0305: # Håbo
  parent: SE
  authority: { name: Håbo kommun, url: https://habo.se }

SE-0319: # Älvkarleby
  parent: se-gastrike

SE-0330: # Knivsta
  parent: SE
  authority: { name: Knivsta kommun, url: https://knivsta.se }

SE-0331: # Heby
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-0360: # Tierp
  parent: SE
  authority: { name: TEMAB, url: https://temab.tierp.se }

SE-0380: # Uppsala
  parent: SE
  authority: { name: Uppsala Vatten, url: https://uppsalavatten.se }
  bins:
    general: { category: general, name: Restavfall, note: se_new_bins, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    food: { category: food, name: Matavfall, note: se_new_bins, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    plastic: { category: recycling, name: Plastförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    metal: { category: recycling, name: Metallförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    paper: { category: paper, name: Tidningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    batteries: { category: hazardous, name: Batterier, dropoff: true, note: se_hang_on_box, source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }
    small_electrical: { category: electrical, name: Småelektronik och ljuskällor, dropoff: true, note: se_hang_on_box, takes: [small_electrical, lamps], source: https://skola.uppsalavatten.se/hushall/avfall-och-atervinning/fastighetsnara-insamling/en--och-tvafamiljshus---fyrfackskarl }

SE-0381: # Enköping
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-0428: # Vingåker
  parent: se-sormland

SE-0482: # Flen
  parent: se-sormland

SE-0483: # Katrineholm
  parent: se-sormland

SE-0484: # Eskilstuna
  parent: SE
  authority: { name: Eskilstuna Energi och Miljö, url: https://eem.se }
  bins:
    general: { category: general, name: Restavfall (svart påse), colour: black, note: se_coloured_bag, source: https://www.eem.se/privat/atervinning/fargsortering/fargsortering-villa/ }
    food: { category: food, name: Matavfall (grön påse), colour: green, note: se_coloured_bag, source: https://www.eem.se/privat/atervinning/fargsortering/fargsortering-villa/ }
    plastic: { category: recycling, name: Plastförpackningar (lila påse), colour: purple, note: se_coloured_bag, unless: { when: no_such_bin, bin: station }, source: https://ekuriren.se/nyheter/eskilstuna/artikel/nu-byter-soppasarna-farg-ska-paminna-mer-om-kartong/lz47eyqr }
    metal: { category: recycling, name: Metallförpackningar (grå påse), colour: grey, note: se_coloured_bag, unless: { when: no_such_bin, bin: station } } # Colour in 2019: https://www.thealternative.org.uk/dailyalternative/2019/5/14/seven-bright-bags-mega-recycling
    cardboard: { category: paper, name: Pappersförpackningar (ljusbrun påse), colour: beige, note: se_coloured_bag, unless: { when: no_such_bin, bin: station }, source: https://ekuriren.se/nyheter/eskilstuna/artikel/nu-byter-soppasarna-farg-ska-paminna-mer-om-kartong/lz47eyqr }
    paper: { category: paper, name: Tidningar (blå påse), colour: blue, note: se_coloured_bag, unless: { when: no_such_bin, bin: station } } # Colour in 2019: https://www.thealternative.org.uk/dailyalternative/2019/5/14/seven-bright-bags-mega-recycling

SE-0486: # Strängnäs
  parent: SE
  authority: { name: SEVAB, url: https://sevab.com }
  bins:
    general: { category: general, name: Restavfall (svart påse), colour: black, note: se_coloured_bag, source: https://www.sevab.com/privat/atervinning/fargsortering/svart-pase }
    food: { category: food, name: Matavfall (grön påse), colour: green, note: se_coloured_bag, source: https://www.sevab.com/privat/om-sevab/aktuellt/2015/inga-grona-pasar-till-boende-i-lagenhet/ }
    plastic: { category: recycling, name: Plastförpackningar (lila påse), colour: purple, note: se_coloured_bag, unless: { when: no_such_bin, bin: station }, source: https://ekuriren.se/nyheter/eskilstuna/artikel/nu-byter-soppasarna-farg-ska-paminna-mer-om-kartong/lz47eyqr }
    metal: { category: recycling, name: Metallförpackningar (grå påse), colour: grey, note: se_coloured_bag, unless: { when: no_such_bin, bin: station } } # Colour in 2019: https://www.thealternative.org.uk/dailyalternative/2019/5/14/seven-bright-bags-mega-recycling
    cardboard: { category: paper, name: Pappersförpackningar (ljusbrun påse), colour: beige, note: se_coloured_bag, unless: { when: no_such_bin, bin: station }, source: https://ekuriren.se/nyheter/eskilstuna/artikel/nu-byter-soppasarna-farg-ska-paminna-mer-om-kartong/lz47eyqr }
    paper: { category: paper, name: Tidningar (blå påse), colour: blue, note: se_coloured_bag, unless: { when: no_such_bin, bin: station } } # Colour in 2019: https://www.thealternative.org.uk/dailyalternative/2019/5/14/seven-bright-bags-mega-recycling
  kinds:
    eggshell: residual # https://www.sevab.com/privat/atervinning/fargsortering/svart-pase
    cooking_oil: { stream: food, except: { large_amount: cooking_oil } } # https://www.strangnasbostadsab.se/hyresgast/sortera-dina-sopor-ratt/
  items:
    paper_napkin: residual # https://www.sevab.com/privat/atervinning/fargsortering/svart-pase

SE-0513: # Kinda
  parent: SE
  authority: { name: Kinda kommun, url: https://kinda.se }

SE-0561: # Åtvidaberg
  parent: SE
  authority: { name: Åtvidabergs kommun, url: https://atvidaberg.se }

SE-0562: # Finspång
  parent: SE
  authority: { name: Finspångs kommun, url: https://finspang.se }

SE-0580: # Linköping
  parent: SE
  authority: { name: Tekniska verken, url: https://tekniskaverken.se }
  bins:
    general: { category: general, name: Restavfall, note: se_new_bins, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    food: { category: food, name: Matavfall, note: se_new_bins, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    plastic: { category: recycling, name: Plastförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    metal: { category: recycling, name: Metallförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    paper: { category: paper, name: Tidningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    batteries: { category: hazardous, name: Batterier, dropoff: true, note: se_hang_on_box, source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }
    small_electrical: { category: electrical, name: Småelektronik och ljuskällor, dropoff: true, note: se_hang_on_box, takes: [small_electrical, lamps], source: https://www.tekniskaverken.se/privat/avfall-och-atervinning/mat-och-restavfall/fyrfackskarl/ }

SE-0581: # Norrköping
  parent: SE
  authority: { name: Nodra, url: https://nodra.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    food: { category: food, name: Matavfall (Kärl 2), note: se_compartment, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    metal: { category: recycling, name: Metallförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    glass: { category: glass, name: Ofärgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nodra.se/avfall-och-atervinning/avfall-och-atervinning-for-villa-och-fritidshus/avfallshamtning-fran-villa-och-fritidshus }

SE-0582: # Söderköping
  parent: SE
  authority: { name: Söderköpings kommun, url: https://soderkoping.se }

SE-0583: # Motala
  parent: SE
  authority: { name: Motala kommun, url: https://motala.se }

SE-0604: # Aneby
  parent: se-aneby-eksjo-nassjo

SE-0617: # Gnosjö
  parent: se-sam

SE-0642: # Mullsjö
  parent: SE
  authority: { name: June Avfall & Miljö, url: https://juneavfall.se }

SE-0643: # Habo
  parent: SE
  authority: { name: June Avfall & Miljö, url: https://juneavfall.se }

SE-0662: # Gislaved
  parent: se-sam

SE-0665: # Vaggeryd
  parent: se-sam

SE-0680: # Jönköping
  parent: SE
  authority: { name: June Avfall & Miljö, url: https://juneavfall.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/juneavfall_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/juneavfall_se }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/juneavfall_se }

SE-0682: # Nässjö
  parent: se-aneby-eksjo-nassjo

SE-0683: # Värnamo
  parent: se-sam

SE-0684: # Sävsjö
  parent: se-kretslopp-sydost

SE-0685: # Vetlanda
  parent: se-kretslopp-sydost

SE-0686: # Eksjö
  parent: se-aneby-eksjo-nassjo

SE-0760: # Uppvidinge
  parent: se-kretslopp-sydost

SE-0761: # Lessebo
  parent: se-ssam

SE-0763: # Tingsryd
  parent: se-ssam

SE-0765: # Älmhult
  parent: se-ssam

SE-0767: # Markaryd
  parent: se-ssam

SE-0780: # Växjö
  parent: se-ssam

SE-0781: # Ljungby
  parent: SE
  authority: { name: Ljungby kommun, url: https://ljungby.se }

SE-0834: # Torsås
  parent: se-kretslopp-sydost

SE-0840: # Mörbylånga
  parent: se-kretslopp-sydost

SE-0880: # Kalmar
  parent: se-kretslopp-sydost

SE-0881: # Nybro
  parent: se-kretslopp-sydost

SE-0882: # Oskarshamn
  parent: se-kretslopp-sydost

SE-0883: # Västervik
  parent: SE
  authority: { name: Västervik Miljö & Energi, url: https://vmeab.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    metal: { category: recycling, name: Metallförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    paper: { category: paper, name: Tidningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmeab_se.py }

SE-0980: # Gotland
  parent: SE
  authority: { name: Region Gotland, url: https://gotland.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/gotland_se }

SE-1060: # Olofström
  parent: se-vmab

SE-1080: # Karlskrona
  parent: SE
  authority: { name: Affärsverken, url: https://affarsverken.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/affarsverken_se.py }

SE-1081: # Ronneby
  parent: SE
  authority: { name: Ronneby Miljöteknik, url: https://fyrfackronneby.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    paper: { category: paper, name: Tidningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/miljoteknik_se.py }

SE-1082: # Karlshamn
  parent: se-vmab

SE-1083: # Sölvesborg
  parent: se-vmab

SE-1214: # Svalöv
  parent: se-lsr

SE-1231: # Burlöv
  parent: SE
  authority: { name: VA SYD, url: https://vasyd.se }

SE-1256: # Östra Göinge
  parent: SE
  authority: { name: ÖGRAB, url: https://ograb.se }

SE-1257: # Örkelljunga
  parent: se-narab

SE-1260: # Bjuv
  parent: se-nsr

SE-1261: # Kävlinge
  parent: se-sysav

SE-1262: # Lomma
  parent: SE
  authority: { name: Sysav, url: https://sysav.se }

SE-1263: # Svedala
  parent: se-sysav

SE-1265: # Sjöbo
  parent: SE
  authority: { name: Sjöbo kommun, url: https://sjobo.se }

SE-1266: # Hörby
  parent: se-merab

SE-1267: # Höör
  parent: se-merab

SE-1270: # Tomelilla
  parent: se-okrab

SE-1272: # Bromölla
  parent: SE
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    paper: { category: paper, name: Tidningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vmab_se.py }

SE-1273: # Osby
  parent: SE
  authority: { name: ÖGRAB, url: https://ograb.se }

SE-1275: # Perstorp
  parent: se-narab

SE-1276: # Klippan
  parent: se-narab

SE-1277: # Åstorp
  parent: se-nsr

SE-1278: # Båstad
  parent: se-nsr

SE-1280: # Malmö
  parent: SE
  authority: { name: VA SYD, url: https://vasyd.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vasyd_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vasyd_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vasyd_se.py }

SE-1281: # Lund
  parent: SE
  authority: { name: Lunds Renhållningsverk, url: https://lund.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lund_se }

SE-1282: # Landskrona
  parent: se-lsr

SE-1283: # Helsingborg
  parent: SE
  authority: { name: NSR, url: https://nsr.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/fyrfackskarl/sa-har-sorterar-du-i-fyrfackskarl }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
  # https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/topplistan-med-extra-kluriga-sopor/
  kinds:
    cut_flowers: food
  items:
    house_plant: garden

SE-1284: # Höganäs
  parent: SE
  authority: { name: NSR, url: https://nsr.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsr_se.py }
  # https://nsr.se/privat/allt-om-din-sophamtning/kallsortering-och-avfall/topplistan-med-extra-kluriga-sopor/
  kinds:
    cut_flowers: food
  items:
    house_plant: garden

SE-1285: # Eslöv
  parent: se-merab

SE-1287: # Trelleborg
  parent: SE
  authority: { name: Trelleborgs kommun, url: https://www.trelleborg.se }

SE-1290: # Kristianstad
  parent: SE
  authority: { name: Kristianstad Renhållning, url: https://renhallningen-kristianstad.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    metal: { category: recycling, name: Metallförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    paper: { category: paper, name: Tidningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renhallningen_kristianstad_se.py }

SE-1291: # Simrishamn
  parent: se-okrab

SE-1292: # Ängelholm
  parent: se-nsr

SE-1293: # Hässleholm
  parent: SE
  authority: { name: Hässleholm Miljö, url: https://hassleholmmiljo.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hassleholm_miljo_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hassleholm_miljo_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hassleholm_miljo_se.py }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hassleholm_miljo_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hassleholm_miljo_se.py }

SE-1380: # Halmstad
  parent: SE
  authority: { name: Halmstads Energi och Miljö (HEM), url: https://hem.se }

SE-1382: # Falkenberg
  parent: SE
  authority: { name: VIVAB, url: https://vivab.se }

SE-1383: # Varberg
  parent: SE
  authority: { name: VIVAB, url: https://vivab.se }

SE-1384: # Kungsbacka
  parent: SE
  authority: { name: Kungsbacka kommun, url: https://kungsbacka.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kungsbacka_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kungsbacka_se.py }

SE-1402: # Partille
  parent: SE
  authority: { name: Partille kommun, url: https://partille.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/partille_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/partille_se }

SE-1415: # Stenungsund
  parent: SE
  authority: { name: Stenungsunds kommun, url: https://stenungsund.se }
  bins:
    general: { category: general, name: Restavfall, note: se_new_bins, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    food: { category: food, name: Matavfall, note: se_new_bins, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    plastic: { category: recycling, name: Plastförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    metal: { category: recycling, name: Metallförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    paper: { category: paper, name: Tidningar, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_new_bins, unless: { when: no_such_bin, bin: station }, source: https://www.stenungsund.se/bygga-bo-och-miljo/avfall-och-atervinning/abonnemang-och-tillaggstjanster/fastighetsnara-insamling-av-forpackningar }

SE-1421: # Orust
  parent: SE
  authority: { name: Orust kommun, url: https://orust.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-1427: # Sotenäs
  parent: se-rambo

SE-1430: # Munkedal
  parent: se-rambo

SE-1435: # Tanum
  parent: se-rambo

SE-1441: # Lerum
  parent: SE
  authority: { name: Lerums kommun, url: https://lerum.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lerum_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/lerum_se }

SE-1444: # Grästorp
  parent: se-skaraborg

SE-1445: # Essunga
  parent: se-skaraborg

SE-1446: # Karlsborg
  parent: se-skaraborg

SE-1447: # Gullspång
  parent: se-skaraborg

SE-1463: # Mark
  parent: SE
  authority: { name: Marks kommun, url: https://mark.se }

SE-1466: # Herrljunga
  parent: SE
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-1470: # Vara
  parent: se-skaraborg

SE-1471: # Götene
  parent: se-skaraborg

SE-1472: # Tibro
  parent: se-skaraborg

SE-1473: # Töreboda
  parent: se-skaraborg

SE-1480: # Göteborg
  parent: SE
  authority: { name: 'Göteborgs Stad, Kretslopp och vatten', url: https://goteborg.se }
  bins:
    general: { category: general, name: Restavfall, note: se_three_bins, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    food: { category: food, name: Matavfall, note: se_three_bins, unless: { when: no_food_collection, bin: general }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    plastic: { category: recycling, name: Plastförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    metal: { category: recycling, name: Metallförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_three_bins, unless: { when: no_such_bin, bin: station }, source: https://goteborg.se/wps/portal/start/bygga-bo-och-leva-hallbart/avfall-och-atervinning/hemsortering/hemsortera }
  # https://www.goteborg.se/wps/portal/start/avfall-och-atervinning/sortera-avfall-hushallet/
  kinds:
    drinking_glass: { stream: recycling_centre, except: { se_broken_and_wrapped: residual } }
    ceramics: { stream: recycling_centre, except: { se_broken_and_wrapped: residual } }
    kitchen_paper: food # https://www.dalgangen.se/?page_id=288
    cut_flowers: food # https://www.dalgangen.se/?page_id=288
  items:
    broken_glass: { stream: residual, except: { large_amount: recycling_centre } }
    broken_crockery: { stream: residual, except: { large_amount: recycling_centre } }

SE-1481: # Mölndal
  parent: SE
  authority: { name: Mölndals stad, url: https://molndal.se }

SE-1482: # Kungälv
  parent: SE
  authority: { name: Kungälvs kommun, url: https://kungalv.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kungalv_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kungalv_se }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/kungalv_se }

SE-1484: # Lysekil
  parent: se-rambo

SE-1485: # Uddevalla
  parent: SE
  authority: { name: Uddevalla Energi, url: https://uddevallaenergi.se }

SE-1487: # Vänersborg
  parent: SE
  authority: { name: Vänersborgs kommun, url: https://vanersborg.se }

SE-1488: # Trollhättan
  parent: SE
  authority: { name: Trollhättan Energi, url: https://trollhattanenergi.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trollhattanenergi_se.py }

SE-1490: # Borås
  parent: SE
  authority: { name: Borås Energi och Miljö, url: https://borasem.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    cardboard: { category: paper, name: Pappersförpackningar (Kärl 1), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    paper: { category: paper, name: Tidningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    glass: { category: glass, name: Ofärgat glas (Kärl 2), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }
    coloured_glass: { category: glass, name: Färgat glas (Kärl 1), dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.borasem.se/webb/foretag/atervinning/kommunaltavfall/fastighetsagareochbrf/fastighetsnarainsamling.4.3ec48d761877923e11a1c059.html }

SE-1491: # Ulricehamn
  parent: SE
  authority: { name: Ulricehamns Energi, url: https://ueab.se }
  bins:
    general: { category: general, name: Restavfall (Kärl 2), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ueab_se.py }
    food: { category: food, name: Matavfall (Kärl 1), note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ueab_se.py }
    plastic: { category: recycling, name: Plastförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ueab_se.py }
    metal: { category: recycling, name: Metallförpackningar (Kärl 2), note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ueab_se.py }

SE-1493: # Mariestad
  parent: se-skaraborg

SE-1494: # Lidköping
  parent: SE
  authority: { name: Lidköpings kommun, url: https://lidkoping.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: 'https://lidkoping.se/sorteringsguiden?avfall=frukt' }
  # https://lidkoping.se/sorteringsguiden?avfall=frukt
  kinds:
    household_film: { stream: residual, except: { packaging: plastic_film } }
  items:
    aluminium_foil: { stream: scrap_metal, except: { packaging: metal } }
    bin_liner: residual

SE-1495: # Skara
  parent: se-skaraborg

SE-1496: # Skövde
  parent: se-skaraborg

SE-1497: # Hjo
  parent: se-skaraborg

SE-1499: # Falköping
  parent: se-skaraborg

SE-1715: # Kil
  parent: SE
  authority: { name: Kils kommun, url: https://kil.se }

SE-1730: # Eda
  parent: SE
  authority: { name: Teknik i Väst, url: https://teknikivast.se }

SE-1780: # Karlstad
  parent: SE
  authority: { name: Karlstads Energi, url: https://karlstadsenergi.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://karlstadsenergi.se/atervinning/sophamtning/sortera-matavfall/sahar-sorterar-du }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://karlstadsenergi.se/atervinning/sophamtning/sortera-matavfall/sahar-sorterar-du }

SE-1782: # Filipstad
  parent: SE
  authority: { name: Filipstads kommun, url: https://www.filipstad.se }

SE-1784: # Arvika
  parent: SE
  authority: { name: Teknik i Väst, url: https://teknikivast.se }

SE-1863: # Hällefors
  parent: SE
  authority: { name: Samhällsbyggnad Bergslagen, url: https://sbbergslagen.se }

SE-1864: # Ljusnarsberg
  parent: SE
  authority: { name: Samhällsbyggnad Bergslagen, url: https://sbbergslagen.se }

SE-1880: # Örebro
  parent: SE
  authority: { name: Örebro kommun, url: https://orebro.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-1884: # Nora
  parent: SE
  authority: { name: Samhällsbyggnad Bergslagen, url: https://sbbergslagen.se }

SE-1885: # Lindesberg
  parent: SE
  authority: { name: Samhällsbyggnad Bergslagen, url: https://sbbergslagen.se }

SE-1904: # Skinnskatteberg
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1907: # Surahammar
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1960: # Kungsör
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1961: # Hallstahammar
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1962: # Norberg
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1980: # Västerås
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sopdag_se }

SE-1981: # Sala
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1982: # Fagersta
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1983: # Köping
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-1984: # Arboga
  parent: SE
  authority: { name: VafabMiljö, url: https://vafabmiljo.se }

SE-2021: # Vansbro
  parent: SE
  authority: { name: Dala Vatten och Avfall, url: https://www.dalavattenavfall.se }

SE-2026: # Gagnef
  parent: SE
  authority: { name: Dala Vatten och Avfall, url: https://www.dalavattenavfall.se }

SE-2029: # Leksand
  parent: SE
  authority: { name: Dala Vatten och Avfall, url: https://www.dalavattenavfall.se }

SE-2031: # Rättvik
  parent: SE
  authority: { name: Dala Vatten och Avfall, url: https://www.dalavattenavfall.se }

SE-2034: # Orsa
  parent: SE
  authority: { name: Nodava, url: https://nodava.se }

SE-2039: # Älvdalen
  parent: SE
  authority: { name: Nodava, url: https://nodava.se }

SE-2061: # Smedjebacken
  parent: SE
  authority: { name: WBAB, url: https://wbab.se }

SE-2062: # Mora
  parent: SE
  authority: { name: Nodava, url: https://nodava.se }

SE-2080: # Falun
  parent: SE
  authority: { name: Falu Energi & Vatten, url: https://fev.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fev_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fev_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fev_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fev_se.py }
    garden: { category: garden, name: Trädgårdsavfall, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fev_se.py }

SE-2081: # Borlänge
  parent: SE
  authority: { name: Borlänge Energi, url: https://borlange-energi.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/borlange_energi_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/borlange_energi_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/borlange_energi_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/borlange_energi_se.py }

SE-2083: # Hedemora
  parent: SE
  authority: { name: Hedemora Energi, url: https://hedemoraenergi.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hedemora_energi_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hedemora_energi_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hedemora_energi_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hedemora_energi_se.py }

SE-2084: # Avesta
  parent: SE
  authority: { name: Avesta Vatten och Avfall, url: https://www.avestavatten.se }

SE-2085: # Ludvika
  parent: SE
  authority: { name: WBAB, url: https://wbab.se }

SE-2101: # Ockelbo
  parent: se-gastrike

SE-2104: # Hofors
  parent: se-gastrike

SE-2121: # Ovanåker
  parent: SE
  authority: { name: BORAB, url: https://borab.se }
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2132: # Nordanstig
  parent: SE
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2161: # Ljusdal
  parent: SE
  authority: { name: Ljusdal Energi, url: https://ljusdalenergi.se }
  bins:
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ljusdalenergi_se.py }
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2180: # Gävle
  parent: se-gastrike

SE-2181: # Sandviken
  parent: se-gastrike

SE-2182: # Söderhamn
  parent: SE
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2183: # Bollnäs
  parent: SE
  authority: { name: BORAB, url: https://borab.se }
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2184: # Hudiksvall
  parent: SE
  authority: { name: Hudiksvalls kommun, url: https://hudiksvall.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hudiksvall_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hudiksvall_se.py }
  items: # https://avfallhalsingland.se/vanliga-fragor-om-sortering/
    envelope: paper
    window_envelope: paper

SE-2262: # Timrå
  parent: SE
  authority: { name: Timrå kommun, url: https://timra.se }

SE-2280: # Härnösand
  parent: SE
  authority: { name: HEMAB, url: https://hemab.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    metal: { category: recycling, name: Metallförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    paper: { category: paper, name: Tidningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://www.hemab.se/atervinning/sorteringsguide/saharsorterardu.4.287b52301657c90768dec08b.html }

SE-2281: # Sundsvall
  parent: SE
  authority: { name: MittSverige Vatten & Avfall, url: https://msva.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/msva_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/msva_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/msva_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/msva_se.py }

SE-2284: # Örnsköldsvik
  parent: SE
  authority: { name: Miva, url: https://miva.se }

SE-2305: # Bräcke
  parent: SE
  authority: { name: Vatten och Miljöresurs, url: https://vattenmiljoresurs.se }

SE-2309: # Krokom
  parent: SE
  authority: { name: Krokoms kommun, url: https://krokom.se }

SE-2326: # Berg
  parent: SE
  authority: { name: Vatten och Miljöresurs, url: https://vattenmiljoresurs.se }

SE-2361: # Härjedalen
  parent: SE
  authority: { name: Vatten och Miljöresurs, url: https://vattenmiljoresurs.se }

SE-2380: # Östersund
  parent: SE
  authority: { name: Östersunds kommun, url: https://ostersund.se }
  bins:
    food: { category: food, name: Matavfall, colour: brown, note: lid_colour, source: https://ostersund.se/bygga-bo-klimat-och-miljo/avfall-och-atervinning/sortera-ditt-avfall/matavfall.html }

SE-2401: # Nordmaling
  parent: se-vakin

SE-2404: # Vindeln
  parent: se-vakin

SE-2460: # Vännäs
  parent: SE
  authority: { name: Vännäs kommun, url: https://vannas.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vannas_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vannas_se.py }
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vannas_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/vannas_se.py }

SE-2463: # Åsele
  parent: SE
  authority: { name: Åsele kommun, url: https://asele.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://asele.se/boende-och-miljo/avfall-och-atervinning/avfallshamtning/matavfall/hushall/ }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://asele.se/boende-och-miljo/avfall-och-atervinning/avfallshamtning/matavfall/hushall/ }

SE-2480: # Umeå
  parent: se-vakin

SE-2481: # Lycksele
  parent: SE
  authority: { name: Lycksele kommun, url: https://lycksele.se }
  bins:
    plastic: { category: recycling, name: Plastförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    cardboard: { category: paper, name: Pappersförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-2482: # Skellefteå
  parent: SE
  authority: { name: Skellefteå kommun, url: https://skelleftea.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/edpevent_se }

SE-2523: # Gällivare
  parent: SE
  authority: { name: Gällivare kommun, url: https://gallivare.se }

SE-2560: # Älvsbyn
  parent: SE
  authority: { name: Älvsbyns Energi, url: https://alvsbynsenergi.se }

SE-2580: # Luleå
  parent: SE
  authority: { name: Lumire, url: https://lumire.se }
  bins:
    general: { category: general, name: Restavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    food: { category: food, name: Matavfall, note: se_compartment, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    plastic: { category: recycling, name: Plastförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    metal: { category: recycling, name: Metallförpackningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    cardboard: { category: paper, name: Pappersförpackningar, note: se_compartment, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    paper: { category: paper, name: Tidningar, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    glass: { category: glass, name: Ofärgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }
    coloured_glass: { category: glass, name: Färgat glas, dropoff: false, unless: { when: no_such_bin, bin: station }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lumire_se.py }

SE-2581: # Piteå
  parent: SE
  authority: { name: Pireva, url: https://pireva.se }
  bins:
    general: { category: general, name: Restavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pireva_se.py }
    food: { category: food, name: Matavfall, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pireva_se.py }

SE-2582: # Boden
  parent: SE
  authority: { name: Bodens kommun, url: https://boden.se }

SE-2584: # Kiruna
  parent: SE
  authority: { name: Tekniska Verken i Kiruna, url: https://tekniskaverkenikiruna.se }
