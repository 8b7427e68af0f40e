# The root of every region's chain: what most of the 11 countries do with each kind.
# A country lists the kinds that it treats differently. The format is in docs/rules.md.
europe:
  checked: 2027-01-07
  kinds:
    printed_paper: paper
    envelope: paper
    hardback_book: paper
    gift_wrap: { stream: paper, except: { foil_or_glitter: residual } }
    receipt: residual
    coated_paper: residual
    kitchen_paper: residual
    cardboard_packaging: cardboard
    cardboard_object: cardboard
    pizza_box: { stream: cardboard, except: { greasy: residual } }
    greasy_cardboard: residual
    paper_cup: residual
    paper_tableware: residual
    drink_carton: drink_cartons
    composite_packaging: residual
    plastic_drink_bottle: { stream: deposit_plastic, except: { no_deposit_mark: pet_bottles } }
    plastic_milk_bottle: plastic_bottles
    plastic_bottle: plastic_bottles
    plastic_tub: plastic
    plastic_tube: plastic
    plastic_film: plastic_film
    household_film: plastic_film
    laminated_wrapper: plastic_film
    foam_packaging: plastic
    blister_pack: { stream: plastic, except: { medicine_left: medicines } }
    disposable_plastic: residual
    compostable_plastic: residual
    coffee_capsule: residual
    soiled_packaging: residual
    small_plastic_object: residual
    large_plastic_object: recycling_centre
    pvc_object: { stream: residual, except: { too_big: recycling_centre } }
    disc_or_tape: residual
    drink_can: { stream: deposit_cans, except: { no_deposit_mark: metal } }
    food_tin: metal
    aluminium_foil: metal
    empty_aerosol: { stream: metal, except: { not_empty: hazardous } }
    empty_paint_tin: { stream: recycling_centre, except: { not_empty: hazardous } }
    small_metal_object: scrap_metal
    cookware: scrap_metal
    blade: scrap_metal
    large_metal_object: recycling_centre
    glass_jar: glass
    glass_bottle: glass
    wine_bottle: coloured_glass
    beer_bottle: { stream: deposit_glass, except: { no_deposit_mark: coloured_glass } }
    drinking_glass: residual
    heatproof_glass: residual
    flat_glass: recycling_centre
    ceramics: residual
    fruit_vegetable: food
    bread_dry_food: food
    cooked_food: food
    meat_fish: food
    hard_food_remains: residual
    eggshell: food
    coffee_tea: food
    solid_fat: food
    cooking_oil: cooking_oil
    cut_flowers: garden
    soft_garden_waste: garden
    woody_garden_waste: green_waste
    invasive_plant: ask_first
    soil: recycling_centre
    nappy: nappies
    hygiene_product: residual
    cosmetics: residual
    pet_waste: residual
    ash: residual
    sweepings: residual
    wax: residual
    rubber_object: residual
    small_wood_object: residual
    mixed_small_object: residual
    clothing: { stream: textiles, except: { worn_out: worn_textiles } }
    home_textile: { stream: textiles, except: { worn_out: worn_textiles } }
    underwear: { stream: textiles, except: { worn_out: worn_textiles } }
    worn_textile: worn_textiles
    soiled_textile: residual
    shoes: { stream: textiles, except: { worn_out: residual } }
    accessory: { stream: textiles, except: { worn_out: residual } }
    worn_accessory: residual
    soft_toy: { stream: textiles, except: { worn_out: residual } }
    filled_bedding: { stream: residual, except: { too_big: bulky } }
    battery: batteries
    vehicle_battery: hazardous
    medicine: medicines
    sharps: sharps
    aerosol: { stream: hazardous, except: { fully_empty: metal } }
    paint: hazardous
    chemical: hazardous
    mild_cleaner: hazardous
    hazardous_cosmetic: hazardous
    motor_oil: hazardous
    mercury: hazardous
    gas_container: hazardous
    explosive: ask_first
    asbestos: ask_first
    treated_wood: hazardous
    printer_cartridge: small_electrical
    small_appliance: small_electrical
    electronics: small_electrical
    battery_device: small_electrical
    cable: small_electrical
    vape: small_electrical
    large_appliance: electrical
    cooling_appliance: electrical
    led_bulb: lamps
    fluorescent_lamp: lamps
    filament_bulb: residual
    furniture: bulky
    bulky_object: bulky
    timber: recycling_centre
    rubble: recycling_centre
    building_material: recycling_centre
    tyre: shop_return
  items:
    # These come in all sizes.
    plastic_toy: { stream: residual, except: { too_big: recycling_centre } }
    outdoor_toy: { stream: residual, except: { too_big: recycling_centre } }
    plastic_plant_pot: { stream: residual, except: { too_big: recycling_centre } }
    other_plastic: { stream: residual, except: { too_big: recycling_centre } }
    # What is left inside these is hazardous.
    cleaner_bottle: { stream: plastic_bottles, except: { not_empty: hazardous } }
    plastic_canister: { stream: plastic_bottles, except: { not_empty: hazardous } }
    empty_glue_container: { stream: plastic, except: { not_empty: hazardous } }
    empty_lighter: { stream: residual, except: { not_empty: hazardous } }
    # A return machine may not recognise it.
    crushed_can: { stream: deposit_cans, except: { no_deposit_mark: metal, refused_by_shop: metal } }
    # Few guides name these, so they get the safe choice.
    damaged_battery: hazardous # unsourced
    oil_tank: ask_first # unsourced
    radioactive_item: ask_first # unsourced
    scrap_vehicle: ask_first # unsourced
