# Ireland. Each home hires a private collector for three bins: general waste, mixed recycling with
# paper and soft plastic, and food with garden waste. Glass is brought. The lists are national, but
# colours follow the collector, so bins are named by purpose and only the "brown bin" has a colour.
#
# Collection: https://www.citizensinformation.ie/en/environment/waste-and-recycling/domestic-refuse/
# Recycling, hazardous waste: https://www.citizensinformation.ie/en/environment/waste-and-recycling/recycling-household-waste/
# Food and garden waste: https://www.citizensinformation.ie/en/environment/waste-and-recycling/composting-domestic-waste/
#   http://www.brownbin.ie/faqs/
# Deposit: https://www.citizensinformation.ie/en/environment/waste-and-recycling/deposit-return-scheme/
# Soft plastic, foil: https://www.newstalk.com/news/heres-what-you-should-and-shouldnt-put-in-your-recycling-bin-1248311
#   https://www.rte.ie/lifestyle/living/2022/0926/1325544-a-step-by-step-guide-to-recycling-in-ireland/
# Polystyrene, blisters, nets: https://www.sustainabletourismnetwork.ie/what-goes-in-what-bin/
# General waste: https://greyhound.ie/what-goes-in-the-general-waste-bin-2/
# Aerosols: https://www.mywaste.ie/what-to-do-with/aerosols/
# Needles: https://mywaste.ie/ga/what-to-do-with-different-types-of-waste/mir/syringes
# Electrical take-back: https://www.tipperarycoco.ie/faqs?page=13
IE:
  parent: europe
  checked: 2027-01-07
  authority: { name: MyWaste, url: https://www.mywaste.ie }
  bins:
    general: { category: general, name: General waste bin, takes: [residual] }
    packaging: { category: recycling, name: Recycling bin, note: ie_recycling, takes: [light_packaging, paper] }
    # Food is barred from the general waste bin, so a home without this bin is not sent there.
    food: { category: food, name: Food and garden waste bin, colour: brown, note: ie_brown_bin, takes: [food, garden] }
    glass: { category: glass, name: Bring bank, dropoff: true, note: glass_by_colour, takes: [glass] }
    deposit: { category: deposit, name: Re-turn, note: return_machine, takes: [deposit_cans, deposit_plastic] }
    green_waste: { category: garden, name: Garden waste at the civic amenity site, dropoff: true, note: green_waste_site, takes: [green_waste] }
    textiles: { category: textiles, name: Clothes bank, note: clothes_bank, takes: [textiles] }
    hazardous: { category: hazardous, name: Hazardous waste at the civic amenity site, note: hazardous_hand_in, takes: [hazardous] }
    batteries: { category: hazardous, name: Battery box, colour: blue, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Pharmacy, note: pharmacy, takes: [medicines] }
    sharps: { category: hazardous, name: Sharps bin, note: sharps_bin, takes: [sharps] }
    ask_first: { category: hazardous, name: Specialist disposal, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Civic amenity site or shop, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Civic amenity site, note: recycling_centre, takes: [recycling_centre] }
  kinds:
    kitchen_paper: food
    pizza_box: { stream: cardboard, except: { greasy: food } }
    greasy_cardboard: { stream: food, except: { foil_or_glitter: residual } }
    paper_cup: { stream: residual, except: { certified_compostable: food } }
    paper_tableware: { stream: residual, except: { certified_compostable: food } } # unsourced
    foam_packaging: residual
    blister_pack: { stream: residual, except: { medicine_left: medicines } }
    compostable_plastic: { stream: food, except: { ie_not_certified: residual } }
    coffee_capsule: { stream: residual, except: { certified_compostable: food } }
    aluminium_foil: { stream: metal, except: { greasy: residual } }
    empty_aerosol: hazardous
    aerosol: hazardous
    hard_food_remains: food
    printer_cartridge: hazardous # http://laois.ie/departments/environment/waste-recycling/hazardous-waste/
    vape: batteries
  items:
    greasy_pizza_box: food
    bioplastic_packaging: { stream: residual, except: { certified_compostable: food } }
    other_bioplastic: { stream: residual, except: { certified_compostable: food } }
    aluminium_capsule: residual
    fruit_net: residual
    toothpaste_tube: residual # https://sligococo.ie/Environment/Waste/WasteManagement/WasteBye-LawsHousehold/GeneralWasteBin/
    potting_compost: garden # https://www.dlrcoco.ie/index.php/index.php/news/general-news/national-food-waste-recycling-week-learn-how-reduce-food-waste
    popcorn_bag: residual # unsourced
    plastic_strapping: residual # unsourced
    empty_paint_tub: { stream: recycling_centre, except: { not_empty: hazardous } } # unsourced
    empty_glue_container: { stream: residual, except: { not_empty: hazardous } } # unsourced
    dead_animal: ask_first # unsourced
    tea_light_cup: metal

IE-D-DLR: # Dún Laoghaire-Rathdown
  parent: IE
  bins:
    food: { category: food, name: Food and garden waste bin, colour: brown, note: ie_brown_bin, source: https://www.dlrcoco.ie/index.php/index.php/news/general-news/national-food-waste-recycling-week-learn-how-reduce-food-waste }

IE-MH: # Meath
  parent: IE
  bins:
    general: { category: general, name: General waste bin, source: https://www.meath.ie/council/council-services/environment/waste/household-bins/separating-waste }
    packaging: { category: recycling, name: Recycling bin, note: ie_recycling, source: https://www.meath.ie/council/council-services/environment/waste/household-bins/separating-waste }
    food: { category: food, name: Food and garden waste bin, colour: brown, note: ie_brown_bin, source: https://www.meath.ie/council/council-services/environment/waste/household-bins/separating-waste }
  items:
    hair: food # https://www.meath.ie/council/council-services/environment/waste/household-bins/separating-waste

IE-SO: # Sligo
  parent: IE
  bins:
    general: { category: general, name: General waste bin, source: https://sligococo.ie/Environment/Waste/WasteManagement/WasteBye-LawsHousehold/GeneralWasteBin/ }

IE-WH: # Westmeath
  parent: IE
  bins:
    food: { category: food, name: Food and garden waste bin, colour: brown, note: ie_brown_bin, source: https://www.westmeathcoco.ie/en/ourservices/environment/wastemanagement/recyclingathome/ }
