# United Kingdom. Each council chooses its own containers, and a colour means nothing nationally.
# There is no deposit, so cans and bottles fall back to their material. Where no source says whether
# a recycling bin takes paper or glass, that stream keeps a plain, unconfirmed bin whose note says so.
# Regions whose system is unknown sit directly under their nation.
#
# England's streams: https://gov.uk/guidance/simpler-recycling-household-recycling-in-england
#   https://clarity.eu.com/knowledge/simpler-recycling-reforms-government-response-summary/
# Gaps in food collection: https://www.letsrecycle.com/news/more-than-70-councils-not-ready-for-food-waste-collections-finds-bbc
# Film, glassware: https://www.centralbedfordshire.gov.uk/info/170/recycling_-_lets_bin_better/1282/recycle_or_not
# Recycling centres: https://aberdeenshire.gov.uk/waste/recycling/materials-that-can-be-recycled/
# Hazardous waste: https://chorley.gov.uk/article/1101/Hazardous-waste-and-asbestos
# Needles: https://www.recap.co.uk/waste-disposal/collection-and-disposal-of-used-sharps-bins
# Worn textiles: https://www.zerowastescotland.org.uk/resources/what-do-clothing-and-textiles
#
# Review when these start: kerbside film in England, planned for 31 March 2027
# (https://www.circularonline.co.uk/?p=611148), and the deposit, planned for October 2027
# (https://forecourttrader.co.uk/news/confusion-reigns-over-welsh-deposit-return-scheme/720847.article).
GB:
  parent: europe
  checked: 2027-01-07
  authority: { name: Recycle Now, url: https://www.recyclenow.com }
  bins:
    general: { category: general, name: General waste, takes: [residual] }
    packaging: { category: recycling, name: Recycling, takes: [light_packaging] }
    paper: { category: paper, name: Paper and card recycling, note: gb_paper_unknown, unless: { when: gb_no_paper_container, bin: packaging }, takes: [paper] }
    glass: { category: glass, name: Glass recycling, dropoff: false, note: gb_glass_unknown, unless: { when: gb_no_glass_collection, bin: bottle_bank }, takes: [glass] }
    food: { category: food, name: Food waste collection, note: gb_food_unknown, unless: { when: no_food_collection, bin: general }, takes: [food] }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, takes: [garden] }
    bottle_bank: { category: glass, name: Bottle bank, dropoff: true }
    soft_plastic: { category: recycling, name: Supermarket collection point, dropoff: true, note: gb_soft_plastic, takes: [plastic_film] }
    green_waste: { category: garden, name: Garden waste at the recycling centre, dropoff: true, note: green_waste_site, takes: [green_waste] }
    textiles: { category: textiles, name: Clothing bank, note: clothes_bank, takes: [textiles, worn_textiles] }
    hazardous: { category: hazardous, name: Hazardous waste, note: hazardous_hand_in, takes: [hazardous] }
    batteries: { category: hazardous, name: Battery collection point, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Pharmacy, note: pharmacy, takes: [medicines] }
    sharps: { category: hazardous, name: Sharps bin, note: sharps_bin, takes: [sharps] }
    ask_first: { category: hazardous, name: Specialist disposal, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Electrical recycling point, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Recycling centre, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Bulky waste, note: bulky_pickup, takes: [bulky] }
  kinds:
    plastic_tube: residual
    plastic_film: { stream: residual, except: { clean_and_dry: plastic_film } }
    household_film: residual
    laminated_wrapper: { stream: residual, except: { clean_and_dry: plastic_film } }
    foam_packaging: residual
    blister_pack: { stream: residual, except: { medicine_left: medicines } }
    drinking_glass: { stream: residual, except: { large_amount: recycling_centre } }
    heatproof_glass: { stream: residual, except: { large_amount: recycling_centre } }
    flat_glass: { stream: recycling_centre, except: { small_item: residual } }
    ceramics: { stream: residual, except: { large_amount: recycling_centre } }
    hard_food_remains: food
    cooking_oil: { stream: cooking_oil, except: { small_amount: residual } }
    woody_garden_waste: { stream: green_waste, except: { small_amount: garden } }
    # Councils that collect small electricals from homes may not take these two.
    printer_cartridge: electrical
    vape: electrical
  items:
    compostable_bag: { stream: residual, except: { gb_caddy_liner: food } } # unsourced
    mirror: { stream: residual, except: { too_big: recycling_centre } }
    broken_bottle: residual # https://www.cornwall.gov.uk/rubbish-recycling-and-waste/recycling/find-out-what-goes-in-each-recycling-container/
    nursery_pot: residual # https://breckland.gov.uk/rubbish/black-bins
    roll_on_deodorant: plastic # https://www.broadland.gov.uk/info/200523/what_you_can_put_in_your_bins/543/what_goes_in_your_grey_recycling_bin
    empty_paint_tub: { stream: recycling_centre, except: { not_empty: hazardous } } # unsourced
    empty_glue_container: { stream: residual, except: { not_empty: hazardous } } # unsourced
    empty_plastic_capsule: residual # unsourced
    empty_aluminium_capsule: residual # unsourced
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced
    windscreen: recycling_centre # unsourced
    tree_stump: green_waste # unsourced
    coconut_shell: residual # unsourced
    empty_cream_charger: hazardous # unsourced
    # https://www.conwy.gov.uk/en/Resident/Recycling-and-Waste/Recycling-banks-and-household-recycling-centres/What-items-must-I-pay-to-dispose-of-at-Household-Recycling-Centres1.aspx
    fence_panel: recycling_centre
    decking: recycling_centre
    garden_shed: recycling_centre

gb-england:
  parent: GB

gb-england-mixed: # One container for all dry recycling
  parent: gb-england
  bins:
    packaging: { category: recycling, name: Mixed recycling, takes: [paper, glass] }

gb-england-glass-apart: # Paper goes with cans and plastic, and glass does not
  parent: gb-england
  bins:
    packaging: { category: recycling, name: Mixed recycling, takes: [paper] }

gb-england-paper-apart: # Paper has its own container
  parent: gb-england
  bins:
    paper: { category: paper, name: Paper and card }

gb-england-boxes: # Sorted at home into several boxes and bags
  parent: gb-england
  bins:
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown }
    paper: { category: paper, name: Paper recycling, note: gb_container_unknown }
    glass: { category: glass, name: Glass recycling, dropoff: false, note: gb_container_unknown, unless: { when: gb_no_glass_collection, bin: bottle_bank } }

# https://recycleforgreatermanchester.com/faq-staff-e-learning/
# http://www.recycleforgreatermanchester.com/recycle/recycle-right
gb-greater-manchester: # Every borough but Wigan
  parent: gb-england-paper-apart
  bins:
    packaging: { category: recycling, name: Mixed recycling, takes: [glass] }
  kinds:
    drink_carton: cardboard

# Bottles are the only plastic taken until a new sorting plant opens, which is not before 2027.
# https://mhv.dailyecho.co.uk/news/25173925.council-hampshire-provides-update-bin-changes/
# https://solent.today/2025/04/17/hampshire-county-council-set-to-consider-proposals-to-boost-recycling-rates
gb-hampshire: # With Portsmouth and Southampton
  parent: gb-england-glass-apart
  bins:
    packaging: { category: recycling, name: Mixed recycling, takes: [plastic_bottles, metal] }
  without: [light_packaging]
  kinds:
    aluminium_foil: residual # http://www.havant.gov.uk/recycling

# https://www.westsussex.gov.uk/land-waste-and-housing/waste-and-recycling/recycling-and-waste-prevention-in-west-sussex/a-to-z-of-recycling/
gb-west-sussex:
  parent: gb-england-mixed
  kinds:
    blister_pack: { stream: plastic, except: { medicine_left: medicines } }
  items:
    toothpaste_tube: plastic
    shredded_paper: residual # https://horsham.gov.uk/waste-recycling-and-bins/household-bin-collections/what-goes-in-your-household-bins/recycling-bin

gb-scotland:
  parent: GB
  bins:
    bottle_bank: { category: glass, name: Glass recycling point, dropoff: true }

gb-scotland-glass-apart: # Paper goes with cans and plastic, and glass does not
  parent: gb-scotland
  bins:
    packaging: { category: recycling, name: Mixed recycling, takes: [paper] }

gb-scotland-paper-apart: # Paper has its own container
  parent: gb-scotland
  bins:
    paper: { category: paper, name: Paper and card }

gb-wales: # Mostly sorted at home into several boxes and bags
  parent: GB
  bins:
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown }
    paper: { category: paper, name: Paper and card recycling, note: gb_container_unknown, unless: { when: gb_no_paper_container, bin: packaging } }
    glass: { category: glass, name: Glass recycling, dropoff: false, note: gb_container_unknown, unless: { when: gb_no_glass_collection, bin: bottle_bank } }
    nappies: { category: general, name: Nappy collection, note: some_homes, takes: [nappies] }
  kinds:
    nappy: { stream: residual, except: { nappy_bin: nappies } }

gb-northern-ireland:
  parent: GB

gb-northern-ireland-brown-bin: # Food and garden waste share a bin
  parent: gb-northern-ireland
  bins:
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, takes: [garden] }

GB-E06000001: # Hartlepool
  parent: gb-england
  authority: { name: Hartlepool Borough Council, url: https://www.hartlepool.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hartlepool_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hartlepool_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hartlepool_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hartlepool_gov_uk.py }

GB-E06000002: # Middlesbrough
  parent: gb-england
  authority: { name: Middlesbrough Borough Council, url: https://middlesbrough.gov.uk }

GB-E06000003: # Redcar and Cleveland
  parent: gb-england
  authority: { name: Redcar and Cleveland Borough Council, url: https://redcar-cleveland.gov.uk }

GB-E06000004: # Stockton-on-Tees
  parent: gb-england-boxes
  authority: { name: Stockton-on-Tees Borough Council, url: https://www.stockton.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockton_gov_uk }
    packaging: { category: recycling, name: Recycling bags and box, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockton_gov_uk }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockton_gov_uk }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stockton_gov_uk.py }

GB-E06000005: # Darlington
  parent: gb-england
  authority: { name: Darlington Borough Council, url: https://darlington.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/darlington_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/darlington_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/darlington_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/darlington_gov_uk.py }

GB-E06000006: # Halton
  parent: gb-england
  authority: { name: Halton Borough Council, url: https://www.halton.gov.uk }

GB-E06000007: # Warrington
  parent: gb-england
  authority: { name: Warrington Borough Council, url: https://www.warrington.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warrington_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warrington_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warrington_gov_uk.py }

GB-E06000008: # Blackburn with Darwen
  parent: gb-england-paper-apart
  authority: { name: Blackburn with Darwen Borough Council, url: https://blackburn.gov.uk }
  bins:
    general: { category: general, name: Burgundy bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/blackburn_gov_uk }
    packaging: { category: recycling, name: Grey bin, colour: grey, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/blackburn_gov_uk }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/blackburn_gov_uk }

GB-E06000009: # Blackpool
  parent: gb-england-paper-apart
  authority: { name: Blackpool Borough Council, url: https://blackpool.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blackpool_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, takes: [glass], source: http://www.blackpool.gov.uk/Residents/Waste-and-recycling/Bin-collections/What-goes-in-my-bin/Blue-lid-bin.aspx }
    paper: { category: paper, name: Brown sack, colour: brown, note: seen_in_part, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blackpool_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blackpool_gov_uk.py }
    garden: { category: garden, name: Green waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blackpool_gov_uk.py }

GB-E06000010: # Kingston upon Hull, City of
  parent: gb-england
  authority: { name: Hull City Council, url: https://hull.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hull_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hull_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hull_gov_uk.py }

GB-E06000011: # East Riding of Yorkshire
  parent: gb-england
  authority: { name: East Riding of Yorkshire Council, url: https://eastriding.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastriding_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastriding_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastriding_gov_uk.py }

GB-E06000012: # North East Lincolnshire
  parent: gb-england-paper-apart
  authority: { name: North East Lincolnshire Council, url: https://www.nelincs.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nelincs_gov_uk.py }
    packaging: { category: recycling, name: "Cans, plastic and glass", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nelincs_gov_uk.py }
    paper: { category: paper, name: Paper and cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nelincs_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nelincs_gov_uk.py }

GB-E06000013: # North Lincolnshire
  parent: gb-england-boxes
  authority: { name: North Lincolnshire Council, url: https://www.northlincs.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }
    packaging: { category: recycling, name: Plastic and cardboard bin, takes: [cardboard], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue box, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, takes: [metal], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlincs_gov_uk.py }

GB-E06000014: # York
  parent: gb-england
  authority: { name: City of York Council, url: https://york.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/york_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/york_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/york_gov_uk.py }

GB-E06000015: # Derby
  parent: gb-england
  authority: { name: Derby City Council, url: https://derby.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/derby_gov_uk }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/derby_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/derby_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/derby_gov_uk }

GB-E06000016: # Leicester
  parent: gb-england-mixed
  authority: { name: Leicester City Council, url: https://www.leicester.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://www.leicester.gov.uk/your-environment/recycling-and-waste/what-can-i-recycle/ }
    packaging: { category: recycling, name: Orange bag, colour: orange, source: https://www.leicester.gov.uk/your-environment/recycling-and-waste/what-can-i-recycle/ }

GB-E06000017: # Rutland
  parent: gb-england

GB-E06000018: # Nottingham
  # What goes in: https://leftlion.extended.agency/features/2025/10/what-you-can-and-cant-recycle-recycling-items-in-nottingham-city-council-brown-grey-lid-bins
  parent: gb-england-mixed
  authority: { name: Nottingham City Council, url: https://nottinghamcity.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nottingham_city_gov_uk }
    packaging: { category: recycling, name: Grey-lid bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/nottingham_city_gov_uk }

GB-E06000019: # Herefordshire, County of
  parent: gb-england
  authority: { name: Herefordshire Council, url: https://herefordshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/herefordshire_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/herefordshire_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/herefordshire_gov_uk }

GB-E06000020: # Telford and Wrekin
  parent: gb-england
  authority: { name: Telford & Wrekin Council, url: https://www.telford.gov.uk }
  bins:
    general: { category: general, name: Red-lid bin, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telford_gov_uk.py }
    packaging: { category: recycling, name: Purple container, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telford_gov_uk.py }
    food: { category: food, name: Silver caddy, colour: silver, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telford_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/telford_gov_uk.py }

GB-E06000021: # Stoke-on-Trent
  parent: gb-england
  authority: { name: Stoke-on-Trent City Council, url: https://www.stoke.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/StokeOnTrentCityCouncil.py }

GB-E06000022: # Bath and North East Somerset
  parent: gb-england-boxes
  authority: { name: Bath and North East Somerset Council, url: https://bathnes.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bathnes_gov_uk }
    packaging: { category: recycling, name: Green box, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bathnes_gov_uk }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    cardboard: { category: paper, name: Blue bag, colour: blue, takes: [cardboard], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bathnes_gov_uk }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bathnes_gov_uk.py }

GB-E06000023: # Bristol, City of
  parent: gb-england-boxes
  authority: { name: Bristol City Council, url: https://bristol.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bristol_gov_uk.py }
    packaging: { category: recycling, name: Green box, colour: green, source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    cardboard: { category: paper, name: Blue bag, colour: blue, takes: [cardboard], source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }
    glass: { category: glass, name: Black box, colour: black, dropoff: false, takes: [paper], source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }
    food: { category: food, name: Brown food bin, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bristol_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bristol_gov_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }
    batteries: { category: hazardous, name: Batteries, note: gb_beside_bin, source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: http://www.bristolwastecompany.co.uk/household/get-it-sorted }

GB-E06000024: # North Somerset
  parent: gb-england-paper-apart
  authority: { name: North Somerset  Council, url: https://n-somerset.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsomerset_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsomerset_gov_uk.py }
    paper: { category: paper, name: Card and paper, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsomerset_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsomerset_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nsomerset_gov_uk.py }

GB-E06000025: # South Gloucestershire
  parent: gb-england
  authority: { name: South Gloucestershire Council, url: https://southglos.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/SouthGloucestershireCouncil.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southglos_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southglos_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/SouthGloucestershireCouncil.py }

GB-E06000026: # Plymouth
  # What goes in: https://www.plymouth.gov.uk/green-recycling-bin
  parent: gb-england-mixed
  authority: { name: Plymouth City Council, url: https://www.plymouth.gov.uk }
  bins:
    general: { category: general, name: Brown bin, colour: brown, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PlymouthCouncil.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PlymouthCouncil.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/plymouth_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/plymouth_gov_uk.py }

GB-E06000027: # Torbay
  parent: gb-england
  authority: { name: Torbay Council, url: https://www.torbay.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/torbay_council_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/torbay_council_gov_uk.py }

GB-E06000030: # Swindon
  parent: gb-england
  authority: { name: Swindon Borough Council, url: https://www.swindon.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swindon_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swindon_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swindon_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swindon_gov_uk.py }

GB-E06000031: # Peterborough
  parent: gb-england
  authority: { name: Peterborough City Council, url: https://peterborough.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/peterborough_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/peterborough_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/peterborough_gov_uk.py }

GB-E06000032: # Luton
  parent: gb-england
  authority: { name: Luton Borough Council, url: https://luton.gov.uk }

GB-E06000033: # Southend-on-Sea
  parent: gb-england-paper-apart
  authority: { name: Southend-on-Sea Borough Council, url: https://www.southend.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southend_gov_uk.py }
    packaging: { category: recycling, name: Pink-lid bin, colour: pink, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southend_gov_uk.py }
    paper: { category: paper, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southend_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southend_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southend_gov_uk.py }

GB-E06000034: # Thurrock
  parent: gb-england
  authority: { name: Thurrock Council, url: https://www.thurrock.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thurrock_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thurrock_gov_uk.py }

GB-E06000035: # Medway
  parent: gb-england
  authority: { name: Medway Council, url: https://www.medway.gov.uk }

GB-E06000036: # Bracknell Forest
  parent: gb-england
  authority: { name: Bracknell Forest Council, url: https://www.bracknell-forest.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bracknell_forest_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bracknell_forest_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bracknell_forest_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bracknell_forest_gov_uk.py }

GB-E06000037: # West Berkshire
  parent: gb-england
  authority: { name: West Berkshire Council, url: https://westberks.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westberks_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westberks_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westberks_gov_uk.py }

GB-E06000038: # Reading
  parent: gb-england
  authority: { name: Reading Borough Council, url: https://reading.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reading_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reading_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reading_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reading_gov_uk.py }

GB-E06000039: # Slough
  parent: gb-england
  authority: { name: Slough Borough Council, url: https://www.slough.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/slough_gov_uk.py }
    packaging: { category: recycling, name: Red bin, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/slough_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/slough_gov_uk.py }

GB-E06000040: # Windsor and Maidenhead
  parent: gb-england
  authority: { name: Royal Borough of Windsor and Maidenhead, url: https://www.rbwm.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rbwm_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rbwm_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rbwm_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rbwm_gov_uk.py }

GB-E06000041: # Wokingham
  parent: gb-england
  authority: { name: Wokingham Borough Council, url: https://wokingham.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wokingham_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wokingham_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wokingham_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wokingham_gov_uk.py }

GB-E06000042: # Milton Keynes
  parent: gb-england-paper-apart
  authority: { name: Milton Keynes Council, url: https://milton-keynes.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/milton_keynes_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/milton_keynes_gov_uk.py }
    paper: { category: paper, name: Red-lid bin, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/milton_keynes_gov_uk.py }
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/milton_keynes_gov_uk.py }

GB-E06000043: # Brighton and Hove
  parent: gb-england
  authority: { name: Brighton and Hove City Council, url: https://www.brighton-hove.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/brighton_hove_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/brighton_hove_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/brighton_hove_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/brighton_hove_gov_uk.py }

GB-E06000044: # Portsmouth
  parent: gb-hampshire
  authority: { name: Portsmouth City Council, url: https://www.portsmouth.gov.uk }

GB-E06000045: # Southampton
  parent: gb-hampshire
  authority: { name: Southampton City Council, url: https://southampton.gov.uk }
  bins:
    general: { category: general, name: Green-lid bin, colour: green, source: https://www.southampton.gov.uk/bins-recycling/recycling/a-z-recycling/j-recycling.aspx }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://www.southampton.gov.uk/bins-recycling/recycling/a-z-recycling/j-recycling.aspx }
    glass: { category: glass, name: Grey box, colour: grey, dropoff: false, source: https://www.southampton.gov.uk/bins-recycling/recycling/a-z-recycling/j-recycling.aspx }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southampton_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southampton_gov_uk.py }

GB-E06000046: # Isle of Wight
  parent: gb-england
  authority: { name: Isle of Wight Council, url: https://www.iow.gov.uk }

GB-E06000047: # County Durham
  parent: gb-england
  authority: { name: Durham County Council, url: https://durham.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/durham_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/durham_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/durham_gov_uk.py }

GB-E06000049: # Cheshire East
  parent: gb-england
  authority: { name: Cheshire East Council, url: https://cheshireeast.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_east_gov_uk.py }
    packaging: { category: recycling, name: Mixed recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_east_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_east_gov_uk.py }

GB-E06000050: # Cheshire West and Chester
  parent: gb-england
  authority: { name: Cheshire West and Chester Council, url: https://www.cheshirewestandchester.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_west_and_chester_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_west_and_chester_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheshire_west_and_chester_gov_uk.py }

GB-E06000051: # Shropshire
  parent: gb-england
  authority: { name: Shropshire Council, url: https://shropshire.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/shropshire_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/shropshire_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/shropshire_gov_uk.py }

GB-E06000052: # Cornwall
  parent: gb-england-boxes
  authority: { name: Cornwall Council, url: https://cornwall.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cornwall_gov_uk.py }
    packaging: { category: recycling, name: Red bag, colour: red, source: https://www.cornwall.gov.uk/rubbish-recycling-and-waste/recycling/find-out-what-goes-in-each-recycling-container/ }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue bag, colour: blue, source: https://www.cornwall.gov.uk/rubbish-recycling-and-waste/recycling/find-out-what-goes-in-each-recycling-container/ }
    cardboard: { category: paper, name: Orange bag, colour: orange, takes: [cardboard], source: https://www.cornwall.gov.uk/rubbish-recycling-and-waste/recycling/find-out-what-goes-in-each-recycling-container/ }
    glass: { category: glass, name: Black box, colour: black, dropoff: false, source: https://www.cornwall.gov.uk/rubbish-recycling-and-waste/recycling/find-out-what-goes-in-each-recycling-container/ }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cornwall_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cornwall_gov_uk.py }

GB-E06000053: # Isles of Scilly
  parent: gb-england

GB-E06000054: # Wiltshire
  parent: gb-england
  authority: { name: Wiltshire Council, url: https://wiltshire.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wiltshire_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wiltshire_gov_uk.py }
    glass: { category: glass, name: Black box, colour: black, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wiltshire_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wiltshire_gov_uk.py }

GB-E06000055: # Bedford
  parent: gb-england
  authority: { name: Bedford Borough Council, url: https://bedford.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bedford_gov_uk.py }
    packaging: { category: recycling, name: Orange bin, colour: orange, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bedford_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bedford_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bedford_gov_uk.py }

GB-E06000056: # Central Bedfordshire
  parent: gb-england
  authority: { name: Central Bedfordshire Council, url: https://www.centralbedfordshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/centralbedfordshire_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/centralbedfordshire_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/centralbedfordshire_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/centralbedfordshire_gov_uk.py }

GB-E06000057: # Northumberland
  parent: gb-england
  authority: { name: Northumberland County Council, url: https://www.northumberland.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northumberland_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northumberland_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, note: some_homes, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northumberland_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northumberland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northumberland_gov_uk.py }

GB-E06000058: # Bournemouth, Christchurch and Poole
  parent: gb-england
  authority: { name: "Bournemouth, Christchurch and Poole Council", url: https://www.bcpcouncil.gov.uk }

GB-E06000059: # Dorset
  parent: gb-england
  authority: { name: Dorset Council, url: https://www.dorsetcouncil.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dorset_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dorset_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dorset_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dorset_gov_uk.py }

GB-E06000060: # Buckinghamshire
  parent: gb-england
  authority: { name: Buckinghamshire Council, url: https://www.buckinghamshire.gov.uk }

GB-E06000061: # North Northamptonshire
  parent: gb-england
  authority: { name: North Northamptonshire Council, url: https://www.northnorthants.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northnorthants_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northnorthants_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northnorthants_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northnorthants_gov_uk.py }

GB-E06000062: # West Northamptonshire
  parent: gb-england
  authority: { name: West Northamptonshire Council, url: https://www.westnorthants.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westnorthants_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westnorthants_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westnorthants_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westnorthants_gov_uk.py }

GB-E06000063: # Cumberland
  parent: gb-england-paper-apart
  authority: { name: Cumberland Council, url: https://cumberland.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cumberland_gov_uk.py }
    packaging: { category: recycling, name: "Glass, cans, plastics and cartons", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cumberland_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cumberland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cumberland_gov_uk.py }

GB-E06000064: # Westmorland and Furness
  parent: gb-england
  authority: { name: Westmorland and Furness Council, url: https://westmorlandandfurness.gov.uk }

GB-E06000065: # North Yorkshire
  parent: gb-england
  authority: { name: North Yorkshire Council, url: https://www.northyorks.gov.uk }

GB-E06000066: # Somerset
  parent: gb-england-boxes
  authority: { name: Somerset Council, url: https://somerset.gov.uk }
  bins:
    packaging: { category: recycling, name: Bright Blue Bag, colour: blue, source: https://www.somerset.gov.uk/bins-recycling-and-waste/recycling-collections/ }
    paper: { category: paper, name: Black box, colour: black, source: https://content.govdelivery.com/accounts/UKSC/bulletins/402d5aa }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, takes: [drink_cartons], source: https://content.govdelivery.com/accounts/UKSC/bulletins/402d5aa }
    food: { category: food, name: Food waste bin, unless: { when: no_food_collection, bin: general }, source: https://www.somerset.gov.uk/bins-recycling-and-waste/recycling-collections/ }
    batteries: { category: hazardous, name: Batteries, note: gb_beside_bin, source: https://www.somerset.gov.uk/bins-recycling-and-waste/recycling-collections/ }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://www.somerset.gov.uk/bins-recycling-and-waste/recycling-collections/ }
  items: # From the bins' source
    toothpaste_tube: plastic

GB-E07000008: # Cambridge
  parent: gb-england
  authority: { name: Cambridge City Council, url: https://cambridge.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }

GB-E07000009: # East Cambridgeshire
  parent: gb-england
  authority: { name: East Cambridgeshire District Council, url: https://www.eastcambs.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastcambs_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastcambs_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastcambs_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastcambs_gov_uk.py }

GB-E07000010: # Fenland
  parent: gb-england
  authority: { name: Fenland District Council, url: https://fenland.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fenland_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fenland_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fenland_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fenland_gov_uk.py }

GB-E07000011: # Huntingdonshire
  parent: gb-england-mixed
  authority: { name: Huntingdonshire District Council, url: https://www.huntingdonshire.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling bin, source: https://huntsdc.gov.uk/bins-waste/what-goes-in-which-bin/what-goes-in-my-bins/ }
  kinds: # From the bins' source
    plastic_film: plastic
  items:
    cling_film: plastic
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000012: # South Cambridgeshire
  parent: gb-england-mixed
  authority: { name: South Cambridgeshire District Council, url: https://scambs.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://scambs.gov.uk/bins-and-recycling/what-are-my-bins-for }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/greater_cambridge_waste_org.py }
    batteries: { category: hazardous, name: Batteries, note: gb_beside_bin, source: https://scambs.gov.uk/bins-and-recycling/what-are-my-bins-for }
  kinds: # From the bins' source
    plastic_film: plastic
  items:
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000032: # Amber Valley
  parent: gb-england
  authority: { name: Amber Valley Borough Council, url: https://ambervalley.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ambervalley_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ambervalley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ambervalley_gov_uk.py }

GB-E07000033: # Bolsover
  parent: gb-england
  authority: { name: Bolsover District Council, url: https://www.bolsover.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolsover_gov_uk.py }
    packaging: { category: recycling, name: Burgundy bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolsover_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolsover_gov_uk.py }

GB-E07000034: # Chesterfield
  parent: gb-england
  authority: { name: Chesterfield Borough Council, url: https://www.chesterfield.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chesterfield_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chesterfield_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chesterfield_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chesterfield_gov_uk.py }

GB-E07000035: # Derbyshire Dales
  parent: gb-england
  authority: { name: Derbyshire Dales District Council, url: https://www.derbyshiredales.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/derbyshiredales_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/derbyshiredales_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/derbyshiredales_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/derbyshiredales_gov_uk.py }

GB-E07000036: # Erewash
  parent: gb-england
  authority: { name: Erewash Borough Council, url: https://www.erewash.gov.uk }

GB-E07000037: # High Peak
  parent: gb-england
  authority: { name: High Peak Borough Council, url: https://www.highpeak.gov.uk }

GB-E07000038: # North East Derbyshire
  parent: gb-england
  authority: { name: North East Derbyshire District Council, url: https://www.ne-derbyshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ne_derbyshire_gov_uk.py }
    packaging: { category: recycling, name: Burgundy bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ne_derbyshire_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ne_derbyshire_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ne_derbyshire_gov_uk.py }

GB-E07000039: # South Derbyshire
  parent: gb-england
  authority: { name: South Derbyshire District Council, url: https://www.southderbyshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southderbyshire_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southderbyshire_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southderbyshire_gov_uk.py }

GB-E07000040: # East Devon
  parent: gb-england-boxes
  authority: { name: East Devon District Council, url: https://eastdevon.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdevon_gov_uk.py }
    packaging: { category: recycling, name: Recycling sack, source: https://eastdevon.gov.uk/recycling-and-waste/recycling-and-waste-information/which-container-do-i-use/ }
    paper: { category: paper, name: Recycling box, takes: [glass], source: https://eastdevon.gov.uk/recycling-and-waste/recycling-and-waste-information/which-container-do-i-use/ }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdevon_gov_uk.py }
    garden: { category: garden, name: Green waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdevon_gov_uk.py }

GB-E07000041: # Exeter
  parent: gb-england
  authority: { name: Exeter City Council, url: https://exeter.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/exeter_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/exeter_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/exeter_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/exeter_gov_uk.py }

GB-E07000042: # Mid Devon
  parent: gb-england-boxes
  authority: { name: Mid Devon District Council, url: https://www.middevon.gov.uk }
  bins:
    general: { category: general, name: Black bin or sack, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mid_devon_gov_uk.py }
    packaging: { category: recycling, name: Black box, colour: black, takes: [paper, glass], source: https://www.middevon.gov.uk/residents/recycling-rubbish/what-can-you-put-out/recycling/ }
    cardboard: { category: paper, name: Green box, colour: green, takes: [cardboard, drink_cartons], source: https://www.middevon.gov.uk/residents/recycling-rubbish/what-can-you-put-out/recycling/ }
    food: { category: food, name: Blue caddy, colour: blue, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mid_devon_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mid_devon_gov_uk.py }

GB-E07000043: # North Devon
  parent: gb-england-boxes
  authority: { name: North Devon District Council, url: https://www.northdevon.gov.uk }
  bins:
    packaging: { category: recycling, name: Black box, colour: black, source: https://github.com/etchteam/recycling-locator }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Green sack, colour: green, source: https://github.com/etchteam/recycling-locator }
    cardboard: { category: paper, name: Brown sack, colour: brown, takes: [cardboard], source: https://github.com/etchteam/recycling-locator }
    glass: { category: glass, name: Blue box, colour: blue, dropoff: false, source: https://github.com/etchteam/recycling-locator }
    food: { category: food, name: Green caddy, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/etchteam/recycling-locator }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/etchteam/recycling-locator }

GB-E07000044: # South Hams
  parent: gb-england
  authority: { name: South Hams District Council, url: https://southhams.gov.uk }

GB-E07000045: # Teignbridge
  parent: gb-england-boxes
  authority: { name: Teignbridge District Council, url: https://www.teignbridge.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/teignbridge_gov_uk.py }
    packaging: { category: recycling, name: Black box, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/teignbridge_gov_uk.py }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Paper sack, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/teignbridge_gov_uk.py }
    cardboard: { category: paper, name: Cardboard recycling, note: gb_container_unknown, takes: [cardboard] }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/teignbridge_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/teignbridge_gov_uk.py }

GB-E07000046: # Torridge
  parent: gb-england
  authority: { name: Torridge District Council, url: https://torridge.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/torridge_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/torridge_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/torridge_gov_uk.py }

GB-E07000047: # West Devon
  parent: gb-england
  authority: { name: West Devon Borough Council, url: https://westdevon.gov.uk }

GB-E07000061: # Eastbourne
  parent: gb-england
  authority: { name: Eastbourne Borough Council, url: https://lewes-eastbourne.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }

GB-E07000062: # Hastings
  parent: gb-england
  authority: { name: Hastings Borough Council, url: https://www.hastings.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hastings_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hastings_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hastings_gov_uk.py }

GB-E07000063: # Lewes
  parent: gb-england
  authority: { name: Lewes District Council, url: https://lewes-eastbourne.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/environmentfirst_co_uk.py }

GB-E07000064: # Rother
  parent: gb-england
  authority: { name: Rother District Council, url: https://www.rother.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rother_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rother_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rother_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rother_gov_uk.py }

GB-E07000065: # Wealden
  parent: gb-england
  authority: { name: Wealden District Council, url: https://www.wealden.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wealden_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wealden_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wealden_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wealden_gov_uk.py }

GB-E07000066: # Basildon
  parent: gb-england-boxes
  authority: { name: Basildon Borough Council, url: https://basildon.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }
    packaging: { category: recycling, name: White bag, colour: white, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }
    paper: { category: paper, name: Blue bag, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }
    glass: { category: glass, name: Orange box, colour: orange, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }
    food: { category: food, name: Green caddy, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/basildon_gov_uk }

GB-E07000067: # Braintree
  parent: gb-england-paper-apart
  authority: { name: Braintree District Council, url: https://www.braintree.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/braintree_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/braintree_gov_uk.py }
    paper: { category: paper, name: Red-lid bin, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/braintree_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/braintree_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/braintree_gov_uk.py }

GB-E07000068: # Brentwood
  parent: gb-england

GB-E07000069: # Castle Point
  parent: gb-england-boxes
  authority: { name: Castle Point Borough Council, url: https://www.castlepoint.gov.uk }
  bins:
    general: { category: general, name: Black sack, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/castlepoint_gov_uk }
    packaging: { category: recycling, name: Pink sack, colour: pink, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/castlepoint_gov_uk }
    paper: { category: paper, name: Blue sack, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/castlepoint_gov_uk }
    glass: { category: glass, name: Glass, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/castlepoint_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/castlepoint_gov_uk }

GB-E07000070: # Chelmsford
  parent: gb-england-boxes
  authority: { name: Chelmsford City Council, url: https://www.chelmsford.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    packaging: { category: recycling, name: Plastic and cartons bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    metal: { category: recycling, name: Can recycling, note: gb_container_unknown, takes: [metal] }
    paper: { category: paper, name: Paper sack, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    cardboard: { category: paper, name: Card sack, takes: [cardboard], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chelmsford_gov_uk.py }

GB-E07000071: # Colchester
  parent: gb-england
  authority: { name: Colchester Borough Council, url: https://colchester.gov.uk }
  bins:
    general: { category: general, name: Non-recyclable rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/colchester_gov_uk.py }
    packaging: { category: recycling, name: Mixed recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/colchester_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/colchester_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/colchester_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/colchester_gov_uk.py }

GB-E07000072: # Epping Forest
  parent: gb-england
  authority: { name: Epping Forest District Council, url: https://www.eppingforestdc.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EppingForestDistrictCouncil.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eppingforestdc_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eppingforestdc_gov_uk.py }
    garden: { category: garden, name: Green-lid bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EppingForestDistrictCouncil.py }

GB-E07000073: # Harlow
  parent: gb-england
  authority: { name: Harlow District Council, url: https://www.harlow.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/harlow_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/harlow_gov_uk.py }
    garden: { category: garden, name: Green waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/harlow_gov_uk.py }

GB-E07000074: # Maldon
  parent: gb-england
  authority: { name: Maldon District Council, url: https://www.maldon.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maldon_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maldon_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maldon_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/maldon_gov_uk.py }

GB-E07000075: # Rochford
  parent: gb-england
  authority: { name: Rochford District Council, url: https://www.rochford.gov.uk }

GB-E07000076: # Tendring
  parent: gb-england-paper-apart
  authority: { name: Tendring District Council, url: https://www.tendringdc.gov.uk }
  bins:
    general: { category: general, name: Residual waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tendring_gov_uk.py }
    packaging: { category: recycling, name: Green box, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tendring_gov_uk.py }
    paper: { category: paper, name: Red box, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tendring_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tendring_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tendring_gov_uk.py }

GB-E07000077: # Uttlesford
  parent: gb-england
  authority: { name: Uttlesford District Council, url: https://www.uttlesford.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/uttlesford_gov_uk.py }
    packaging: { category: recycling, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/uttlesford_gov_uk.py }
    food: { category: food, name: Brown food bin, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/uttlesford_gov_uk.py }

GB-E07000078: # Cheltenham
  parent: gb-england-boxes
  authority: { name: Cheltenham Borough Council, url: https://www.cheltenham.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheltenham_gov_uk.py }
    packaging: { category: recycling, name: Green box, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheltenham_gov_uk.py }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    cardboard: { category: paper, name: Blue bag, colour: blue, takes: [cardboard], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheltenham_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheltenham_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cheltenham_gov_uk.py }

GB-E07000079: # Cotswold
  parent: gb-england-boxes
  authority: { name: Cotswold District Council, url: https://www.cotswold.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cotswold_gov_uk.py }
    packaging: { category: recycling, name: White bag, colour: white, source: https://cotswold.gov.uk/bins-and-recycling/what-to-put-in-your-bin/recycling-black-box-white-and-blue-bag/ }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Black box for paper, colour: black, source: https://cotswold.gov.uk/bins-and-recycling/what-to-put-in-your-bin/recycling-black-box-white-and-blue-bag/ }
    cardboard: { category: paper, name: Blue bag, colour: blue, takes: [cardboard], source: https://cotswold.gov.uk/bins-and-recycling/what-to-put-in-your-bin/recycling-black-box-white-and-blue-bag/ }
    glass: { category: glass, name: Black box for glass, colour: black, dropoff: false, source: https://cotswold.gov.uk/bins-and-recycling/what-to-put-in-your-bin/recycling-black-box-white-and-blue-bag/ }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cotswold_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cotswold_gov_uk.py }

GB-E07000080: # Forest of Dean
  parent: gb-england-boxes
  authority: { name: Forest of Dean District Council, url: https://www.fdean.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forest_of_dean_gov_uk.py }
    packaging: { category: recycling, name: Green box or blue bag, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forest_of_dean_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forest_of_dean_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/forest_of_dean_gov_uk.py }

GB-E07000081: # Gloucester
  parent: gb-england
  authority: { name: Gloucester City Council, url: https://www.gloucester.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gloucester_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gloucester_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gloucester_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gloucester_gov_uk.py }

GB-E07000082: # Stroud
  parent: gb-england
  authority: { name: Stroud District Council, url: https://stroud.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stroud_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stroud_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stroud_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stroud_gov_uk.py }

GB-E07000083: # Tewkesbury
  parent: gb-england
  authority: { name: Tewkesbury Borough Council, url: https://www.tewkesbury.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tewkesbury_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tewkesbury_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tewkesbury_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tewkesbury_gov_uk.py }

GB-E07000084: # Basingstoke and Deane
  parent: gb-hampshire
  authority: { name: Basingstoke and Deane Borough Council, url: https://basingstoke.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/basingstoke_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/basingstoke_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/basingstoke_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/basingstoke_gov_uk.py }

GB-E07000085: # East Hampshire
  parent: gb-hampshire
  authority: { name: East Hampshire District Council, url: https://easthants.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://easthants.gov.uk/bin-collections/what-can-and-cant-go-your-bins }
    packaging: { category: recycling, name: Recycling bin, source: https://easthants.gov.uk/bin-collections/what-can-and-cant-go-your-bins }
    glass: { category: glass, name: Glass box, dropoff: false } # unsourced
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/easthants_gov_uk.py }

GB-E07000086: # Eastleigh
  parent: gb-hampshire
  authority: { name: Eastleigh Borough Council, url: https://eastleigh.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastleigh_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastleigh_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastleigh_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastleigh_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastleigh_gov_uk.py }

GB-E07000087: # Fareham
  parent: gb-hampshire
  authority: { name: Fareham Borough Council, url: https://www.fareham.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fareham_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fareham_gov_uk.py }
    bottle_bank: { category: glass, name: Bottle bank, dropoff: true, takes: [glass], source: https://mhv.dailyecho.co.uk/news/25189145.bin-collection-plans-announced-fareham-borough-council }

GB-E07000088: # Gosport
  parent: gb-hampshire
  authority: { name: Gosport Borough Council, url: https://www.gosport.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gosport_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gosport_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gosport_gov_uk.py }

GB-E07000089: # Hart
  parent: gb-hampshire
  authority: { name: Hart District Council, url: https://www.hart.gov.uk }

GB-E07000090: # Havant
  parent: gb-hampshire
  authority: { name: Havant Borough Council, url: https://www.havant.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waste_havant_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waste_havant_gov_uk.py }

GB-E07000091: # New Forest
  parent: gb-hampshire
  authority: { name: New Forest District Council, url: https://www.newforest.gov.uk }
  bins:
    general: { category: general, name: Black-lid bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/newforest_gov_uk }
    packaging: { category: recycling, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/newforest_gov_uk }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newforest_gov_uk.py }
    food: { category: food, name: Brown caddy, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/newforest_gov_uk }
    garden: { category: garden, name: Brown-lid bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/newforest_gov_uk }

GB-E07000092: # Rushmoor
  parent: gb-hampshire
  authority: { name: Rushmoor Borough Council, url: https://rushmoor.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/RushmoorCouncil.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/RushmoorCouncil.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rushmoor_gov_uk.py }
    food: { category: food, name: Black food bin, colour: black, unless: { when: no_food_collection, bin: general }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/RushmoorCouncil.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/RushmoorCouncil.py }

GB-E07000093: # Test Valley
  parent: gb-hampshire
  authority: { name: Test Valley Borough Council, url: https://testvalley.gov.uk }

GB-E07000094: # Winchester
  parent: gb-hampshire
  authority: { name: Winchester City Council, url: https://winchester.gov.uk }

GB-E07000095: # Broxbourne
  parent: gb-england
  authority: { name: Broxbourne Borough Council, url: https://www.broxbourne.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxbourne_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxbourne_gov_uk.py }
    garden: { category: garden, name: Green waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxbourne_gov_uk.py }

GB-E07000096: # Dacorum
  parent: gb-england
  authority: { name: Dacorum Borough Council, url: https://www.dacorum.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dacorum_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dacorum_gov_uk.py }
    food: { category: food, name: Kerbside caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dacorum_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dacorum_gov_uk.py }

GB-E07000098: # Hertsmere
  parent: gb-england
  authority: { name: Hertsmere Borough Council, url: https://www.hertsmere.gov.uk }

GB-E07000099: # North Hertfordshire
  parent: gb-england
  authority: { name: North Hertfordshire District Council, url: https://www.north-herts.gov.uk }

GB-E07000102: # Three Rivers
  parent: gb-england
  authority: { name: Three Rivers District Council, url: https://www.threerivers.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/threerivers_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/threerivers_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/threerivers_gov_uk.py }

GB-E07000103: # Watford
  parent: gb-england-mixed
  authority: { name: Watford Borough Council, url: https://www.watford.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/watford_gov_uk }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://www.watford.gov.uk/info/20015/rubbish_and_recycling/79/which_bin_should_i_use/2 }
    food: { category: food, name: Brown food bin, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/watford_gov_uk }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/watford_gov_uk }

GB-E07000105: # Ashford
  parent: gb-england
  authority: { name: Ashford Borough Council, url: https://ashford.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ashford_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ashford_gov_uk }
    food: { category: food, name: Orange-lid food bin, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ashford_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/ashford_gov_uk }

GB-E07000106: # Canterbury
  parent: gb-england
  authority: { name: Canterbury City Council, url: https://canterbury.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/canterbury_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/canterbury_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/canterbury_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/canterbury_gov_uk.py }

GB-E07000107: # Dartford
  parent: gb-england
  authority: { name: Dartford Borough Council, url: https://dartford.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dartford_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dartford_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dartford_gov_uk.py }

GB-E07000108: # Dover
  parent: gb-england-paper-apart
  authority: { name: Dover District Council, url: https://www.dover.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dover_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dover_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dover_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dover_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dover_gov_uk.py }

GB-E07000109: # Gravesham
  parent: gb-england
  authority: { name: Gravesham Borough Council, url: https://www.gravesham.gov.uk }

GB-E07000110: # Maidstone
  parent: gb-england
  authority: { name: Maidstone Borough Council, url: https://maidstone.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/maidstone_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/maidstone_gov_uk }
    food: { category: food, name: Orange-lid food bin, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/maidstone_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/maidstone_gov_uk }

GB-E07000111: # Sevenoaks
  parent: gb-england
  authority: { name: Sevenoaks District Council, url: https://www.sevenoaks.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sevenoaks_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sevenoaks_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sevenoaks_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sevenoaks_gov_uk.py }

GB-E07000112: # Folkestone and Hythe
  parent: gb-england-paper-apart
  authority: { name: Folkestone and Hythe District Council, url: https://www.folkestone-hythe.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/folkestone_hythe_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/folkestone_hythe_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/folkestone_hythe_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/folkestone_hythe_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/folkestone_hythe_gov_uk.py }

GB-E07000113: # Swale
  parent: gb-england
  authority: { name: Swale Borough Council, url: https://swale.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swale_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swale_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swale_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/swale_gov_uk.py }

GB-E07000114: # Thanet
  parent: gb-england-paper-apart
  authority: { name: Thanet District Council, url: https://thanet.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thanet_gov_uk.py }
    packaging: { category: recycling, name: Blue recycling, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thanet_gov_uk.py }
    paper: { category: paper, name: Red bag, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thanet_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thanet_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/thanet_gov_uk.py }

GB-E07000115: # Tonbridge and Malling
  parent: gb-england
  authority: { name: Tonbridge and Malling Borough Council, url: https://www.tmbc.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tmbc_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tmbc_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tmbc_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tmbc_gov_uk.py }

GB-E07000116: # Tunbridge Wells
  parent: gb-england
  authority: { name: Tunbridge Wells Borough Council, url: https://tunbridgewells.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tunbridgewells_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tunbridgewells_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tunbridgewells_gov_uk.py }

GB-E07000117: # Burnley
  parent: gb-england
  authority: { name: Burnley Borough Council, url: https://burnley.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/burnley_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/burnley_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/burnley_gov_uk.py }

GB-E07000118: # Chorley
  parent: gb-england-paper-apart
  authority: { name: Chorley Borough Council, url: https://www.chorley.gov.uk }
  bins:
    general: { category: general, name: Residual waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chorley_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, takes: [glass], source: https://main.chorley.gov.uk/bluebins }
    paper: { category: paper, name: Brown bin, colour: brown, source: https://main.chorley.gov.uk/bluebins }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chorley_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chorley_gov_uk.py }

GB-E07000119: # Fylde
  parent: gb-england
  authority: { name: Fylde Borough Council, url: https://www.fylde.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fylde_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fylde_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fylde_gov_uk.py }

GB-E07000120: # Hyndburn
  parent: gb-england
  authority: { name: Hyndburn Borough Council, url: https://hyndburnbc.gov.uk }

GB-E07000121: # Lancaster
  parent: gb-england-boxes
  authority: { name: Lancaster City Council, url: https://lancaster.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lancaster_gov_uk.py }
    packaging: { category: recycling, name: Red or yellow recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lancaster_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lancaster_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lancaster_gov_uk.py }

GB-E07000122: # Pendle
  parent: gb-england-paper-apart
  authority: { name: Pendle Borough Council, url: https://www.pendle.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PendleBoroughCouncil.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, takes: [glass], source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PendleBoroughCouncil.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PendleBoroughCouncil.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pendle_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/PendleBoroughCouncil.py }

GB-E07000123: # Preston
  parent: gb-england-paper-apart
  authority: { name: Preston City Council, url: https://preston.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/preston_gov_uk.py }
    packaging: { category: recycling, name: Yellow-lid container, colour: yellow, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/preston_gov_uk.py }
    paper: { category: paper, name: Red-lid container, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/preston_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/preston_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/preston_gov_uk.py }

GB-E07000124: # Ribble Valley
  parent: gb-england

GB-E07000125: # Rossendale
  parent: gb-england
  authority: { name: Rossendale Borough Council, url: https://www.rossendale.gov.uk }

GB-E07000126: # South Ribble
  parent: gb-england-paper-apart
  authority: { name: South Ribble Borough Council, url: https://www.southribble.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://citizen.srib1-prd.gosshosted.com/article/1288/What-goes-in-which-bin }
    packaging: { category: recycling, name: Blue bin, colour: blue, takes: [glass], source: https://citizen.srib1-prd.gosshosted.com/article/1288/What-goes-in-which-bin }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southribble_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://citizen.srib1-prd.gosshosted.com/article/1288/What-goes-in-which-bin }

GB-E07000127: # West Lancashire
  parent: gb-england
  authority: { name: West Lancashire Borough Council, url: https://westlancs.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlancs_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlancs_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlancs_gov_uk.py }

GB-E07000128: # Wyre
  parent: gb-england-paper-apart
  authority: { name: Wyre Borough Council, url: https://www.wyre.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyre_gov_uk.py }
    packaging: { category: recycling, name: Red bin, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyre_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyre_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyre_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyre_gov_uk.py }

GB-E07000129: # Blaby
  # What goes in: https://www.blaby.gov.uk/waste-and-recycling/household-waste/recycling-collections
  parent: gb-england-mixed
  authority: { name: Blaby District Council, url: https://www.blaby.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blaby_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blaby_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blaby_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/blaby_gov_uk.py }
  kinds:
    plastic_film: plastic
  items:
    cling_film: plastic
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000130: # Charnwood
  parent: gb-england-mixed
  authority: { name: Charnwood Borough Council, url: https://www.charnwood.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://www.charnwood.gov.uk/pages/rightstuff }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://www.charnwood.gov.uk/pages/rightstuff }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/charnwood_gov_uk.py }

GB-E07000131: # Harborough
  parent: gb-england
  authority: { name: Harborough District Council, url: https://harborough.gov.uk }

GB-E07000132: # Hinckley and Bosworth
  parent: gb-england-mixed
  authority: { name: Hinckley and Bosworth Borough Council, url: https://www.hinckley-bosworth.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://www.hinckley-bosworth.gov.uk/whatgoesinbins }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://www.hinckley-bosworth.gov.uk/whatgoesinbins }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hinckley_bosworth_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.hinckley-bosworth.gov.uk/whatgoesinbins }
  kinds: # From the bins' source
    plastic_film: plastic
  items:
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000133: # Melton
  parent: gb-england-mixed
  authority: { name: Melton Borough Council, url: https://www.melton.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/melton_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://melton.gov.uk/waste-and-recycling/household-waste/brown-bins-recycling }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/melton_gov_uk.py }
  kinds: # From the bins' source
    plastic_film: plastic
  items:
    cling_film: plastic
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000134: # North West Leicestershire
  parent: gb-england-boxes
  authority: { name: North West Leicestershire District Council, url: https://nwleics.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nwleics_gov_uk.py }
    packaging: { category: recycling, name: Red box for plastic and cans, colour: red, source: https://www.nwleics.gov.uk/pages/recycling_containers }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue bag, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nwleics_gov_uk.py }
    cardboard: { category: paper, name: Yellow bag, colour: yellow, takes: [cardboard], source: https://www.nwleics.gov.uk/pages/recycling_containers }
    glass: { category: glass, name: Red box for glass, colour: red, dropoff: false, source: https://www.nwleics.gov.uk/pages/recycling_containers }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nwleics_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nwleics_gov_uk.py }

GB-E07000135: # Oadby and Wigston
  parent: gb-england
  authority: { name: Oadby and Wigston Borough Council, url: https://www.oadby-wigston.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oadby_wigston_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oadby_wigston_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oadby_wigston_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oadby_wigston_gov_uk.py }

GB-E07000136: # Boston
  parent: gb-england-paper-apart
  authority: { name: Boston Borough Council, url: https://www.boston.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/boston_gov_uk }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/boston_gov_uk }
    paper: { category: paper, name: Purple-lid bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/boston_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/boston_gov_uk.py }

GB-E07000137: # East Lindsey
  parent: gb-england-paper-apart
  authority: { name: East Lindsey District Council, url: https://www.e-lindsey.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EastLindseyDistrictCouncil.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EastLindseyDistrictCouncil.py }
    paper: { category: paper, name: Purple-lid bin, colour: purple, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EastLindseyDistrictCouncil.py }
    food: { category: food, name: Orange-lid caddy, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EastLindseyDistrictCouncil.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/e_lindsey_gov_uk.py }

GB-E07000138: # Lincoln
  parent: gb-england
  authority: { name: City of Lincoln Council, url: https://www.lincoln.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lincoln_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lincoln_gov_uk.py }
    food: { category: food, name: Orange food caddy, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lincoln_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lincoln_gov_uk.py }

GB-E07000139: # North Kesteven
  parent: gb-england
  authority: { name: North Kesteven District Council, url: https://n-kesteven.org.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_kesteven_org_uk.py }
    food: { category: food, name: Orange-lid caddy, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_kesteven_org_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_kesteven_org_uk.py }

GB-E07000140: # South Holland
  parent: gb-england-paper-apart
  authority: { name: South Holland District Council, url: https://www.sholland.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sholland_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sholland_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sholland_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sholland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sholland_gov_uk.py }

GB-E07000141: # South Kesteven
  parent: gb-england-paper-apart
  authority: { name: South Kesteven District Council, url: https://southkesteven.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southkesteven_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southkesteven_gov_uk.py }
    paper: { category: paper, name: Purple bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southkesteven_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southkesteven_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southkesteven_gov_uk.py }

GB-E07000142: # West Lindsey
  parent: gb-england-paper-apart
  authority: { name: West Lindsey District Council, url: https://www.west-lindsey.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_lindsey_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_lindsey_gov_uk.py }
    paper: { category: paper, name: Purple bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_lindsey_gov_uk.py }
    food: { category: food, name: Orange food caddy, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_lindsey_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_lindsey_gov_uk.py }

GB-E07000143: # Breckland
  parent: gb-england-mixed
  authority: { name: Breckland District Council, url: https://www.breckland.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/breckland_gov_uk.py }
    packaging: { category: recycling, name: Black bin, colour: black, source: https://breckland.gov.uk/rubbish/black-bins }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/breckland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/breckland_gov_uk.py }

GB-E07000144: # Broadland
  parent: gb-england-mixed
  authority: { name: Broadland District Council, url: https://www.southnorfolkandbroadland.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://www.broadland.gov.uk/info/200523/what_you_can_put_in_your_bins/543/what_goes_in_your_grey_recycling_bin }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }

GB-E07000145: # Great Yarmouth
  # What goes in: https://www.great-yarmouth.gov.uk/article/2337/What-can-I-put-in-each-bin
  parent: gb-england-mixed
  authority: { name: Great Yarmouth Borough Council, url: https://www.great-yarmouth.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/great_yarmouth_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/great_yarmouth_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/great_yarmouth_gov_uk }

GB-E07000146: # King's Lynn and West Norfolk
  parent: gb-england-mixed
  authority: { name: Borough Council of Kings Lynn and West Norfolk, url: https://www.west-norfolk.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_norfolk_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://west-norfolk.gov.uk/a_to_z/service/119/green_bin }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_norfolk_gov_uk.py }

GB-E07000147: # North Norfolk
  # What goes in: https://www.north-norfolk.gov.uk/tasks/environmental-services/what-goes-in-my-bin/
  parent: gb-england-mixed
  authority: { name: North Norfolk District Council, url: https://www.north-norfolk.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_norfolk_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_norfolk_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_norfolk_gov_uk.py }

GB-E07000148: # Norwich
  # What goes in: https://www.norwich.gov.uk/bins-and-recycling/what-goes-your-bins/blue-recycling-bins-and-bags-including-communal-recycling
  parent: gb-england-mixed
  authority: { name: Norwich City Council, url: https://www.norwich.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://www.norwich.gov.uk/bins-and-recycling/check-what-goes-each-bin }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.norwich.gov.uk/bins-and-recycling/check-what-goes-each-bin }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://www.norwich.gov.uk/bins-and-recycling/check-what-goes-each-bin }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.norwich.gov.uk/bins-and-recycling/check-what-goes-each-bin }

GB-E07000149: # South Norfolk
  # What goes in: https://www.southnorfolkandbroadland.gov.uk/recycling/goes-recycling-bin
  parent: gb-england-mixed
  authority: { name: South Norfolk District Council, url: https://www.southnorfolkandbroadland.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_norfolk_and_broadland_gov_uk.py }

GB-E07000170: # Ashfield
  parent: gb-england
  authority: { name: Ashfield District Council, url: https://www.ashfield.gov.uk }
  bins:
    general: { category: general, name: Residual waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ashfield_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ashfield_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ashfield_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ashfield_gov_uk.py }

GB-E07000171: # Bassetlaw
  parent: gb-england
  authority: { name: Bassetlaw District Council, url: https://bassetlaw.gov.uk }

GB-E07000172: # Broxtowe
  parent: gb-england
  authority: { name: Broxtowe Borough Council, url: https://www.broxtowe.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxtowe_gov_uk.py }
    packaging: { category: recycling, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/broxtowe_gov_uk }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxtowe_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/broxtowe_gov_uk.py }

GB-E07000173: # Gedling
  parent: gb-england
  authority: { name: Gedling Borough Council, url: https://www.gedling.gov.uk }

GB-E07000174: # Mansfield
  parent: gb-england
  authority: { name: Mansfield District Council, url: https://mansfield.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mansfield_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mansfield_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mansfield_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mansfield_gov_uk.py }

GB-E07000175: # Newark and Sherwood
  parent: gb-england
  authority: { name: Newark and Sherwood District Council, url: https://www.newark-sherwooddc.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newark_sherwooddc_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newark_sherwooddc_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newark_sherwooddc_gov_uk.py }

GB-E07000176: # Rushcliffe
  parent: gb-england
  authority: { name: Rushcliffe Borough Council, url: https://www.rushcliffe.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://www.rushcliffe.gov.uk/environmentandwaste/recyclingandwaste/bincollections/a-zofwaste/ }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.rushcliffe.gov.uk/environmentandwaste/recyclingandwaste/bincollections/a-zofwaste/ }
    glass: { category: glass, name: Purple-lid bin, colour: purple, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rushcliffe_gov_uk }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rushcliffe_gov_uk }

GB-E07000177: # Cherwell
  parent: gb-england
  authority: { name: Cherwell District Council, url: https://www.cherwell.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cherwell_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cherwell_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cherwell_gov_uk.py }

GB-E07000178: # Oxford
  parent: gb-england-mixed
  authority: { name: Oxford City Council, url: https://oxford.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: http://www.summertown.info/recycling.html }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.oxford.gov.uk/goes-bin/goes-blue-recycling-bin }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oxford_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: http://www.summertown.info/recycling.html }
  kinds: # From the bins' source
    plastic_film: plastic
  items:
    cling_film: plastic
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-E07000179: # South Oxfordshire
  parent: gb-england
  authority: { name: South Oxfordshire District Council, url: https://www.southoxon.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/SouthOxfordshireCouncil.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/SouthOxfordshireCouncil.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }

GB-E07000180: # Vale of White Horse
  parent: gb-england
  authority: { name: Vale of White Horse District Council, url: https://www.southandvale.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/binzone_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/binzone_uk }
    food: { category: food, name: Green food bin, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/binzone_uk }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/binzone_uk.py }

GB-E07000181: # West Oxfordshire
  parent: gb-england-glass-apart
  authority: { name: West Oxfordshire District Council, url: https://westoxon.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westoxon_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://westoxon.gov.uk/bins-recycling-links/household-recycling/ }
    glass: { category: glass, name: Black box, colour: black, dropoff: false, source: https://westoxon.gov.uk/bins-recycling-links/household-recycling/ }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westoxon_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westoxon_gov_uk.py }

GB-E07000192: # Cannock Chase
  parent: gb-england
  authority: { name: Cannock Chase District Council, url: https://www.cannockchasedc.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cannock_chase_dc_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cannock_chase_dc_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/cannock_chase_dc_gov_uk.py }

GB-E07000193: # East Staffordshire
  parent: gb-england-paper-apart
  authority: { name: East Staffordshire Borough Council, url: https://www.eaststaffsbc.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eaststaffsbc_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eaststaffsbc_gov_uk.py }
    paper: { category: paper, name: Blue bag, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eaststaffsbc_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eaststaffsbc_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eaststaffsbc_gov_uk.py }

GB-E07000194: # Lichfield
  parent: gb-england
  authority: { name: Lichfield District Council, url: https://lichfielddc.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lichfielddc_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lichfielddc_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lichfielddc_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lichfielddc_gov_uk.py }

GB-E07000195: # Newcastle-under-Lyme
  # What goes in: https://www.newcastle-staffs.gov.uk/waste/goes-container/1
  parent: gb-england-paper-apart
  authority: { name: Newcastle-under-Lyme Borough Council, url: https://www.newcastle-staffs.gov.uk }
  bins:
    general: { category: general, name: Household rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newcastle_staffs_gov_uk.py }
    packaging: { category: recycling, name: Recycling, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newcastle_staffs_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newcastle_staffs_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newcastle_staffs_gov_uk.py }

GB-E07000196: # South Staffordshire
  parent: gb-england
  authority: { name: South Staffordshire Council, url: https://sstaffs.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sstaffs_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sstaffs_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sstaffs_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sstaffs_gov_uk.py }

GB-E07000197: # Stafford
  parent: gb-england
  authority: { name: Stafford Borough Council, url: https://www.staffordbc.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/staffordbc_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/staffordbc_gov_uk.py }

GB-E07000198: # Staffordshire Moorlands
  parent: gb-england
  authority: { name: Staffordshire Moorlands District Council, url: https://www.staffsmoorlands.gov.uk }

GB-E07000199: # Tamworth
  parent: gb-england
  authority: { name: Tamworth Borough Council, url: https://www.tamworth.gov.uk }

GB-E07000200: # Babergh
  parent: gb-england-paper-apart
  authority: { name: Babergh District Council, url: https://babergh.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }

GB-E07000202: # Ipswich
  parent: gb-england-paper-apart
  authority: { name: Ipswich Borough Council, url: https://www.ipswich.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ipswich_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ipswich_gov_uk.py }
    paper: { category: paper, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ipswich_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ipswich_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ipswich_gov_uk.py }

GB-E07000203: # Mid Suffolk
  parent: gb-england-paper-apart
  authority: { name: Mid Suffolk District Council, url: https://www.midsuffolk.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/babergh_midsuffolk_gov_uk.py }

GB-E07000207: # Elmbridge
  # What goes in: https://www.jointwastesolutions.org/bin-collections/guide-to-collections/recycling-collection/2-2/
  parent: gb-england-mixed
  authority: { name: Elmbridge Borough Council, url: https://www.elmbridge.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/elmbridge_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/elmbridge_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/elmbridge_gov_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/elmbridge_gov_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/elmbridge_gov_uk.py }

GB-E07000208: # Epsom and Ewell
  parent: gb-england
  authority: { name: Epsom and Ewell Borough Council, url: https://epsom-ewell.gov.uk }

GB-E07000209: # Guildford
  parent: gb-england
  authority: { name: Guildford Borough Council, url: https://guildford.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/guildford_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/guildford_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/guildford_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/guildford_gov_uk.py }

GB-E07000210: # Mole Valley
  # What goes in: https://www.jointwastesolutions.org/bin-collections/guide-to-collections/recycling-collection/2-2/
  parent: gb-england-mixed
  authority: { name: Mole Valley District Council, url: https://www.molevalley.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mole_valley_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mole_valley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mole_valley_gov_uk.py }
    garden: { category: garden, name: Brown-lid bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/mole_valley_gov_uk.py }

GB-E07000211: # Reigate and Banstead
  parent: gb-england-paper-apart
  authority: { name: Reigate and Banstead Borough Council, url: https://reigate-banstead.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/reigatebanstead_gov_uk }
    packaging: { category: recycling, name: Mixed recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reigatebanstead_gov_uk.py }
    paper: { category: paper, name: Paper and cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reigatebanstead_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, note: some_homes, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reigatebanstead_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/reigatebanstead_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/reigatebanstead_gov_uk }

GB-E07000212: # Runnymede
  parent: gb-england
  authority: { name: Runnymede Borough Council, url: https://www.runnymede.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/runnymede_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/runnymede_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/runnymede_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/runnymede_gov_uk.py }

GB-E07000213: # Spelthorne
  parent: gb-england
  authority: { name: Spelthorne Borough Council, url: https://www.spelthorne.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/spelthorne_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/spelthorne_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/spelthorne_gov_uk.py }

GB-E07000214: # Surrey Heath
  parent: gb-england-mixed
  authority: { name: Surrey Heath Borough Council, url: https://surreyheath.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://www.surreyheath.gov.uk/fortnightly-mixed-recycling-collection }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }

GB-E07000215: # Tandridge
  parent: gb-england
  authority: { name: Tandridge District Council, url: https://www.tandridge.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tandridge_gov_uk.py }

GB-E07000216: # Waverley
  parent: gb-england
  authority: { name: Waverley Borough Council, url: https://waverley.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waverley_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waverley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waverley_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/waverley_gov_uk.py }

GB-E07000217: # Woking
  # What goes in: https://www.jointwastesolutions.org/bin-collections/guide-to-collections/recycling-collection/2-2/
  parent: gb-england-mixed
  authority: { name: Woking Borough Council, url: https://woking.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/jointwastesolutions_org.py }

GB-E07000218: # North Warwickshire
  parent: gb-england
  authority: { name: North Warwickshire Borough Council, url: https://www.northwarks.gov.uk }

GB-E07000219: # Nuneaton and Bedworth
  parent: gb-england
  authority: { name: Nuneaton and Bedworth Borough Council, url: https://www.nuneatonandbedworth.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nuneatonandbedworth_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nuneatonandbedworth_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/nuneatonandbedworth_gov_uk.py }

GB-E07000220: # Rugby
  parent: gb-england
  authority: { name: Rugby Borough Council, url: https://www.rugby.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rugby_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rugby_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rugby_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rugby_gov_uk.py }

GB-E07000221: # Stratford-on-Avon
  parent: gb-england
  authority: { name: Stratford-on-Avon District Council, url: https://www.stratford.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stratford_gov_uk.py }

GB-E07000222: # Warwick
  parent: gb-england
  authority: { name: Warwick District Council, url: https://www.warwickdc.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warwickdc_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warwickdc_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warwickdc_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/warwickdc_gov_uk.py }

GB-E07000223: # Adur
  parent: gb-west-sussex
  authority: { name: Adur District Council, url: https://www.adur-worthing.gov.uk }
  bins:
    general: { category: general, name: Grey-lid bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    food: { category: food, name: Orange-lid food bin, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    garden: { category: garden, name: Green-lid bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }

GB-E07000224: # Arun
  parent: gb-west-sussex
  authority: { name: Arun District Council, url: https://www.arun.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/arun_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/arun_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/arun_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/arun_gov_uk.py }

GB-E07000225: # Chichester
  parent: gb-west-sussex
  authority: { name: Chichester District Council, url: https://www.chichester.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chichester_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chichester_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chichester_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/chichester_gov_uk.py }

GB-E07000226: # Crawley
  parent: gb-west-sussex
  authority: { name: Crawley Borough Council, url: https://crawley.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/crawley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/crawley_gov_uk.py }

GB-E07000227: # Horsham
  parent: gb-west-sussex
  authority: { name: Horsham District Council, url: https://www.horsham.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/horsham_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/horsham_gov_uk.py }
    food: { category: food, name: Orange-lid food bin, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/horsham_gov_uk.py }
    garden: { category: garden, name: Brown-lid bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/horsham_gov_uk.py }

GB-E07000228: # Mid Sussex
  parent: gb-west-sussex
  authority: { name: Mid Sussex District Council, url: https://www.midsussex.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midsussex_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://www.midsussex.gov.uk/waste-recycling/kerbside-recycling-in-mid-sussex/ }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midsussex_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midsussex_gov_uk.py }

GB-E07000229: # Worthing
  parent: gb-west-sussex
  authority: { name: Worthing Borough Council, url: https://adur-worthing.gov.uk }
  bins:
    general: { category: general, name: Grey-lid bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    food: { category: food, name: Orange-lid food bin, colour: orange, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }
    garden: { category: garden, name: Green-lid bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/adur_worthing_gov_uk }

GB-E07000234: # Bromsgrove
  parent: gb-england
  authority: { name: Bromsgrove District Council, url: https://www.bromsgrove.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromsgrove_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromsgrove_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromsgrove_gov_uk.py }

GB-E07000235: # Malvern Hills
  parent: gb-england
  authority: { name: Malvern Hills District Council, url: https://www.malvernhills.gov.uk }

GB-E07000236: # Redditch
  parent: gb-england
  authority: { name: Redditch Borough Council, url: https://www.redditchbc.gov.uk }

GB-E07000237: # Worcester
  parent: gb-england
  authority: { name: Worcester City Council, url: https://worcester.gov.uk }

GB-E07000238: # Wychavon
  parent: gb-england
  authority: { name: Wychavon District Council, url: https://wychavon.gov.uk }

GB-E07000239: # Wyre Forest
  parent: gb-england
  authority: { name: Wyre Forest District Council, url: https://www.wyreforestdc.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/WyreForestDistrictCouncil.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/WyreForestDistrictCouncil.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wyreforestdc_gov_uk.py }

GB-E07000240: # St Albans
  # What goes in: https://stalbans.gov.uk/environmentandwaste/rubbish-waste-and-recycling/A-Z/
  parent: gb-england-paper-apart
  authority: { name: St Albans City and District Council, url: https://stalbans.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stalbans_gov_uk.py }
    packaging: { category: recycling, name: Recycling, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stalbans_gov_uk.py }
    paper: { category: paper, name: Paper and cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stalbans_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stalbans_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stalbans_gov_uk.py }

GB-E07000241: # Welwyn Hatfield
  parent: gb-england
  authority: { name: Welwyn Hatfield Borough Council, url: https://www.welhat.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/welhat_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/welhat_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/welhat_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/welhat_gov_uk.py }

GB-E07000242: # East Hertfordshire
  parent: gb-england-paper-apart
  authority: { name: East Hertfordshire District Council, url: https://www.eastherts.gov.uk }
  bins:
    general: { category: general, name: Purple bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eastherts_gov_uk }
    packaging: { category: recycling, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eastherts_gov_uk }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eastherts_gov_uk }

GB-E07000243: # Stevenage
  parent: gb-england
  authority: { name: Stevenage Borough Council, url: https://www.stevenage.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stevenage_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/stevenage_gov_uk.py }

GB-E07000244: # East Suffolk
  parent: gb-england-paper-apart
  authority: { name: East Suffolk Council, url: https://www.eastsuffolk.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastsuffolk_gov_uk.py }
    packaging: { category: recycling, name: Container recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastsuffolk_gov_uk.py }
    paper: { category: paper, name: Paper and cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastsuffolk_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastsuffolk_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastsuffolk_gov_uk.py }

GB-E07000245: # West Suffolk
  parent: gb-england-paper-apart
  authority: { name: West Suffolk Council, url: https://westsuffolk.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westsuffolk_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westsuffolk_gov_uk.py }
    paper: { category: paper, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westsuffolk_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westsuffolk_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westsuffolk_gov_uk.py }

GB-E08000001: # Bolton
  parent: gb-greater-manchester
  authority: { name: Bolton Metropolitan Borough Council, url: https://www.bolton.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolton_gov_uk.py }
    packaging: { category: recycling, name: Burgundy bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolton_gov_uk.py }
    paper: { category: paper, name: Beige bin, colour: beige, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolton_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolton_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bolton_gov_uk.py }

GB-E08000002: # Bury
  parent: gb-greater-manchester
  authority: { name: Bury Metropolitan Borough Council, url: https://bury.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bury_gov_uk }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bury_gov_uk }
    paper: { category: paper, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bury_gov_uk }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bury_gov_uk }

GB-E08000003: # Manchester
  parent: gb-greater-manchester
  authority: { name: Manchester City Council, url: https://www.manchester.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/manchester_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/manchester_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/manchester_uk.py }
    food: { category: food, name: Green bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/manchester_uk.py }

GB-E08000004: # Oldham
  parent: gb-greater-manchester
  authority: { name: Oldham Metropolitan Borough Council, url: https://oldham.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oldham_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oldham_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oldham_gov_uk.py }
    food: { category: food, name: Green bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/oldham_gov_uk.py }

GB-E08000005: # Rochdale
  parent: gb-greater-manchester
  authority: { name: Rochdale Metropolitan Borough Council, url: https://www.rochdale.gov.uk }
  bins:
    general: { category: general, name: Dark green bin, colour: dark_green, source: http://www.rochdale.gov.uk/recycling-and-bins/Pages/what-goes-in-my-bins.aspx }
    packaging: { category: recycling, name: Light green bin with blue lid, colour: green, source: http://www.rochdale.gov.uk/recycling-and-bins/Pages/what-goes-in-my-bins.aspx }
    paper: { category: paper, name: Blue bin, colour: blue, source: http://www.rochdale.gov.uk/recycling-and-bins/Pages/what-goes-in-my-bins.aspx }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: http://www.rochdale.gov.uk/recycling-and-bins/Pages/what-goes-in-my-bins.aspx }

GB-E08000006: # Salford
  parent: gb-greater-manchester
  authority: { name: Salford City Council, url: https://www.salford.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/salford_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/salford_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/salford_gov_uk.py }
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/salford_gov_uk.py }

GB-E08000007: # Stockport
  parent: gb-greater-manchester
  authority: { name: Stockport Metropolitan Borough Council, url: https://stockport.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockport_gov_uk }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockport_gov_uk }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockport_gov_uk }
    food: { category: food, name: Green bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/stockport_gov_uk }

GB-E08000008: # Tameside
  parent: gb-greater-manchester
  authority: { name: Tameside Metropolitan Borough Council, url: https://www.tameside.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tameside_gov_uk.py }
    packaging: { category: recycling, name: Black bin, colour: black, source: https://tameside.directory/bins/ }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tameside_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://tameside.directory/bins/ }

GB-E08000009: # Trafford
  parent: gb-greater-manchester
  authority: { name: Trafford Metropolitan Borough Council, url: https://www.trafford.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trafford_gov_uk.py }
    packaging: { category: recycling, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trafford_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trafford_gov_uk.py }
    food: { category: food, name: Green bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/trafford_gov_uk.py }

GB-E08000010: # Wigan
  parent: gb-england-paper-apart
  authority: { name: Wigan Metropolitan Borough Council, url: https://wigan.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wigan_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://www.leighjournal.co.uk/news/17570977.bin-collection-dates-to-change-next-week/ }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://www.wigan.gov.uk/Resident/Bins-Recycling/Which-bin-do-I-use.aspx }
    food: { category: food, name: Green bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://www.leighjournal.co.uk/news/17570977.bin-collection-dates-to-change-next-week/ }

GB-E08000011: # Knowsley
  parent: gb-england
  authority: { name: Knowsley Metropolitan Borough Council, url: https://www.knowsley.gov.uk }
  bins:
    general: { category: general, name: Maroon bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/knowsley_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/knowsley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/knowsley_gov_uk.py }
    garden: { category: garden, name: Blue bin, colour: blue, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/knowsley_gov_uk.py }

GB-E08000012: # Liverpool
  parent: gb-england-mixed
  authority: { name: Liverpool City Council, url: https://www.liverpool.gov.uk }
  bins:
    general: { category: general, name: Purple bin, colour: purple, source: https://www.wraybros.co.uk/blogs/news/bin-colour-guide-waste-recycling }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.wraybros.co.uk/blogs/news/bin-colour-guide-waste-recycling }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.wraybros.co.uk/blogs/news/bin-colour-guide-waste-recycling }

GB-E08000013: # St. Helens
  parent: gb-england
  authority: { name: St Helens Council, url: https://sthelens.gov.uk }
  bins:
    general: { category: general, name: Non-recyclable waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/st_helens_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/st_helens_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/st_helens_gov_uk.py }

GB-E08000014: # Sefton
  parent: gb-england
  authority: { name: Sefton Metropolitan Borough Council, url: https://www.sefton.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://sefton.gov.uk/bins-recycling/what-goes-in-my-bin/ }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sefton_gov_uk }

GB-E08000015: # Wirral
  parent: gb-england
  authority: { name: Wirral Borough Council, url: https://wirral.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wirral_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wirral_gov_uk.py }
    food: { category: food, name: Grey food caddy, colour: grey, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wirral_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wirral_gov_uk.py }

GB-E08000017: # Doncaster
  parent: gb-england
  authority: { name: City of Doncaster Council, url: https://doncaster.gov.uk }

GB-E08000018: # Rotherham
  parent: gb-england-paper-apart
  authority: { name: Rotherham Metropolitan Borough Council, url: https://rotherham.gov.uk }
  bins:
    general: { category: general, name: Pink-lid bin, colour: pink, source: https://www.rotherham.gov.uk/homepage/496/changes_to_your_bin_collections }
    packaging: { category: recycling, name: Black bin, colour: black, takes: [glass], source: https://www.rotherham.gov.uk/homepage/496/changes_to_your_bin_collections }
    paper: { category: paper, name: Green bin, colour: green, source: https://www.rotherham.gov.uk/homepage/496/changes_to_your_bin_collections }

GB-E08000021: # Newcastle upon Tyne
  parent: gb-england-glass-apart
  authority: { name: Newcastle City Council, url: https://www.newcastle.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://www.newcastle.gov.uk/environment-and-waste/rubbish-waste-and-recycling/what-goes-each-bin }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.newcastle.gov.uk/environment-and-waste/rubbish-waste-and-recycling/what-goes-each-bin }
    glass: { category: glass, name: Black caddy in the blue bin, colour: black, dropoff: false, source: https://www.newcastle.gov.uk/environment-and-waste/rubbish-waste-and-recycling/what-goes-each-bin }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.newcastle.gov.uk/environment-and-waste/rubbish-waste-and-recycling/what-goes-each-bin }

GB-E08000022: # North Tyneside
  parent: gb-england
  authority: { name: North Tyneside Council, url: https://northtyneside.gov.uk }
  bins:
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/NorthTynesideCouncil.py }

GB-E08000023: # South Tyneside
  parent: gb-england
  authority: { name: South Tyneside Council, url: https://southtyneside.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southtyneside_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southtyneside_gov_uk.py }

GB-E08000024: # Sunderland
  parent: gb-england
  authority: { name: Sunderland City Council, url: https://www.sunderland.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sunderland_gov_uk }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/sunderland_gov_uk }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sunderland_gov_uk.py }

GB-E08000025: # Birmingham
  parent: gb-england-paper-apart
  authority: { name: Birmingham City Council, url: https://birmingham.gov.uk }
  bins:
    general: { category: general, name: Grey-lid bin, colour: grey, source: https://www.birmingham.gov.uk/recycling }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, note: gb_changing, takes: [glass], source: https://www.birmingham.gov.uk/recycling }
    paper: { category: paper, name: Paper pod in the blue-lid bin, note: gb_changing, source: https://www.birmingham.gov.uk/recycling }
    food: { category: food, name: Food waste, note: gb_changing, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/birmingham_gov_uk.py }

GB-E08000026: # Coventry
  parent: gb-england
  authority: { name: Coventry City Council, url: https://www.coventry.gov.uk }
  bins:
    general: { category: general, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/coventry_gov_uk.py }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/coventry_gov_uk.py }
    garden: { category: garden, name: Brown-lid bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/coventry_gov_uk.py }

GB-E08000027: # Dudley
  parent: gb-england
  authority: { name: Dudley Metropolitan Borough Council, url: https://dudley.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dudley_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dudley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dudley_gov_uk.py }

GB-E08000028: # Sandwell
  parent: gb-england
  authority: { name: Sandwell Metropolitan Borough Council, url: https://www.sandwell.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sandwell_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sandwell_gov_uk.py }
    food: { category: food, name: Brown food bin, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sandwell_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sandwell_gov_uk.py }

GB-E08000029: # Solihull
  parent: gb-england
  authority: { name: Solihull Metropolitan Borough Council, url: https://www.solihull.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/solihull_gov_uk.py }
    packaging: { category: recycling, name: Mixed recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/solihull_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/solihull_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/solihull_gov_uk.py }

GB-E08000030: # Walsall
  parent: gb-england
  authority: { name: Walsall Metropolitan Borough Council, url: https://www.walsall.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/walsall_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/walsall_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/walsall_gov_uk.py }

GB-E08000031: # Wolverhampton
  parent: gb-england
  authority: { name: City of Wolverhampton Council, url: https://www.wolverhampton.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wolverhampton_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wolverhampton_gov_uk.py }

GB-E08000032: # Bradford
  parent: gb-england-mixed
  authority: { name: City of Bradford Metropolitan District Council, url: https://bradford.gov.uk }
  bins:
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://www.bradford.gov.uk/recycling-and-waste/wheeled-bins-and-recycling-containers/what-goes-in-my-recycling-and-waste-bins-and-bags/ }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.bradford.gov.uk/recycling-and-waste/wheeled-bins-and-recycling-containers/what-goes-in-my-recycling-and-waste-bins-and-bags/ }

GB-E08000033: # Calderdale
  parent: gb-england
  authority: { name: Calderdale Metropolitan Borough Council, url: https://www.calderdale.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/calderdale_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/calderdale_gov_uk.py }

GB-E08000034: # Kirklees
  parent: gb-england
  authority: { name: Kirklees Council, url: https://www.kirklees.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kirklees_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kirklees_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/kirklees_gov_uk.py }

GB-E08000035: # Leeds
  # Glass: https://beta.leeds.gov.uk/campaign/glass-glorious-glass
  # Food is collected only in a trial around Wetherby: https://www.leeds.gov.uk/bins-and-recycling/your-bins/food-waste-bin
  # Plastics, shredded paper, gas bottles: https://leeds.gov.uk/bins-and-recycling/a-to-z-of-reusing-recycling-and-waste-disposal
  parent: gb-england-mixed
  authority: { name: Leeds City Council, url: https://leeds.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/leeds_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://www.leeds.gov.uk/residents/bins-and-recycling/your-bins/green-recycling-bin }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: some_homes, unless: { when: no_such_bin, bin: green_waste }, takes: [food], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/leeds_gov_uk.py }
  kinds:
    fruit_vegetable: { stream: residual, except: { gb_given_caddy: food } }
    bread_dry_food: { stream: residual, except: { gb_given_caddy: food } }
    cooked_food: { stream: residual, except: { gb_given_caddy: food } }
    meat_fish: { stream: residual, except: { gb_given_caddy: food } }
    hard_food_remains: { stream: residual, except: { gb_given_caddy: food } }
    eggshell: { stream: residual, except: { gb_given_caddy: food } }
    coffee_tea: { stream: residual, except: { gb_given_caddy: food } }
    solid_fat: { stream: residual, except: { gb_given_caddy: food } }
    plastic_film: { stream: plastic, except: { gb_not_stretchy: residual } }
  items:
    plastic_tray: { stream: plastic, except: { gb_dark_plastic: residual } }
    meat_tray: { stream: plastic, except: { gb_dark_plastic: residual } }
    ready_meal_tray: { stream: plastic, except: { gb_dark_plastic: residual } }
    fruit_punnet: { stream: plastic, except: { gb_dark_plastic: residual } }
    plastic_food_container: { stream: plastic, except: { gb_dark_plastic: residual } }
    plastic_packaging: { stream: plastic, except: { gb_dark_plastic: residual } }
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced
    shredded_paper: residual
    gas_bottle: ask_first
    coconut_shell: residual # unsourced

GB-E08000036: # Wakefield
  parent: gb-england
  authority: { name: Wakefield Metropolitan District Council, url: https://wakefield.gov.uk }
  bins:
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wakefield_gov_uk.py }

GB-E08000037: # Gateshead
  parent: gb-england
  authority: { name: Gateshead Metropolitan Borough Council, url: https://www.gateshead.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gateshead_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gateshead_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gateshead_gov_uk.py }

GB-E08000038: # Barnsley
  # What goes in: https://www.barnsley.gov.uk/services/bins-rubbish-and-recycling/what-goes-in-your-bin/
  parent: gb-england-paper-apart
  authority: { name: Barnsley Metropolitan Borough Council, url: https://barnsley.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnsley_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnsley_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnsley_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnsley_gov_uk.py }

GB-E08000039: # Sheffield
  # What goes in: https://sheffieldnewsroom.co.uk/news/recycling-changes/
  parent: gb-england-paper-apart
  authority: { name: Sheffield City Council, url: https://sheffield.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sheffield_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sheffield_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sheffield_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sheffield_gov_uk.py }

GB-E09000001: # City of London
  parent: gb-england

GB-E09000002: # Barking and Dagenham
  # What goes in: https://lbbd.gov.uk/rubbish-recycling/a-to-z-what-do-your-rubbish-and-recycling
  parent: gb-england-mixed
  authority: { name: London Borough of Barking and Dagenham, url: https://www.lbbd.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lbbd_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lbbd_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lbbd_gov_uk.py }

GB-E09000003: # Barnet
  parent: gb-england
  authority: { name: London Borough of Barnet, url: https://www.barnet.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnet_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnet_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnet_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/barnet_gov_uk.py }

GB-E09000004: # Bexley
  parent: gb-england-paper-apart
  authority: { name: London Borough of Bexley, url: https://bexley.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bexley_gov_uk }
    packaging: { category: recycling, name: White-lid bin, colour: white, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bexley_gov_uk }
    paper: { category: paper, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bexley_gov_uk }
    food: { category: food, name: Brown caddy, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bexley_gov_uk }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/bexley_gov_uk }

GB-E09000005: # Brent
  parent: gb-england
  authority: { name: London Borough of Brent, url: https://brent.gov.uk }

GB-E09000006: # Bromley
  parent: gb-england-paper-apart
  authority: { name: London Borough of Bromley, url: https://bromley.gov.uk }
  bins:
    general: { category: general, name: Non-recyclable refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromley_gov_uk.py }
    packaging: { category: recycling, name: "Cans, plastics and glass", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromley_gov_uk.py }
    paper: { category: paper, name: Paper and cardboard, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromley_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromley_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bromley_gov_uk.py }

GB-E09000007: # Camden
  # What goes in: https://business.camden.gov.uk/web/guest/what-goes-in-bins
  parent: gb-england-mixed
  authority: { name: London Borough of Camden, url: https://www.camden.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/camden_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/camden_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/camden_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/camden_gov_uk.py }

GB-E09000008: # Croydon
  parent: gb-england-paper-apart
  authority: { name: London Borough of Croydon, url: https://croydon.gov.uk }
  bins:
    general: { category: general, name: General rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/croydon_gov_uk.py }
    packaging: { category: recycling, name: "Glass, plastics, cans and cartons", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/croydon_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/croydon_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/croydon_gov_uk.py }

GB-E09000009: # Ealing
  parent: gb-england
  authority: { name: London Borough of Ealing, url: https://www.ealing.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ealing_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ealing_gov_uk.py }
    food: { category: food, name: Food box, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ealing_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/ealing_gov_uk.py }

GB-E09000010: # Enfield
  parent: gb-england
  authority: { name: London Borough of Enfield, url: https://www.enfield.gov.uk }
  bins:
    general: { category: general, name: Black-lid bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/enfield_gov_uk }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/enfield_gov_uk }
    food: { category: food, name: Brown food bin, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/enfield_gov_uk }
    garden: { category: garden, name: Green-lid bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/enfield_gov_uk }

GB-E09000011: # Greenwich
  parent: gb-england
  authority: { name: Royal Borough of Greenwich, url: https://www.royalgreenwich.gov.uk }
  bins:
    general: { category: general, name: Black-lid bin, colour: black, source: https://www.royalgreenwich.gov.uk/info/200171/recycling_and_rubbish/1972/what_you_can_put_in_your_rubbish_bins }
    packaging: { category: recycling, name: Blue-lid bin, colour: blue, source: https://www.royalgreenwich.gov.uk/info/200171/recycling_and_rubbish/1972/what_you_can_put_in_your_rubbish_bins }
    food: { category: food, name: Green-lid bin, colour: green, note: gb_flats_differ, takes: [garden], source: https://www.royalgreenwich.gov.uk/info/200171/recycling_and_rubbish/1972/what_you_can_put_in_your_rubbish_bins }

GB-E09000012: # Hackney
  parent: gb-england
  authority: { name: London Borough of Hackney, url: https://www.hackney.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hackney_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hackney_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hackney_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hackney_gov_uk.py }

GB-E09000013: # Hammersmith and Fulham
  parent: gb-england
  authority: { name: London Borough of Hammersmith & Fulham, url: https://www.lbhf.gov.uk }

GB-E09000014: # Haringey
  parent: gb-england-mixed
  authority: { name: London Borough of Haringey, url: https://www.haringey.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/haringey_gov_uk }
    packaging: { category: recycling, name: Green-lid bin, colour: green, source: https://new.haringey.gov.uk/rubbish-recycling/bin-collections/types-rubbish-recycling-bin/about-recycling-bins-sacks }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/haringey_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/haringey_gov_uk.py }

GB-E09000015: # Harrow
  parent: gb-england
  authority: { name: London Borough of Harrow, url: https://www.harrow.gov.uk }
  bins:
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/harrow_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/harrow_gov_uk.py }

GB-E09000016: # Havering
  parent: gb-england
  authority: { name: London Borough of Havering, url: https://www.havering.gov.uk }
  bins:
    general: { category: general, name: Domestic waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/havering_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/havering_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/havering_gov_uk.py }

GB-E09000017: # Hillingdon
  parent: gb-england
  authority: { name: London Borough of Hillingdon, url: https://www.hillingdon.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hillingdon_gov_uk.py }
    packaging: { category: recycling, name: Dry mixed recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hillingdon_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hillingdon_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hillingdon_gov_uk.py }

GB-E09000018: # Hounslow
  parent: gb-england-boxes
  authority: { name: London Borough of Hounslow, url: https://hounslow.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://www.hounslow.gov.uk/recyclingrefresh }
    packaging: { category: recycling, name: Red box, colour: red, source: https://www.hounslow.gov.uk/recyclingrefresh }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue box, colour: blue, source: https://www.hounslow.gov.uk/recyclingrefresh }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, source: https://www.hounslow.gov.uk/recyclingrefresh }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/hounslow_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://www.hounslow.gov.uk/recyclingrefresh }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://www.hounslow.gov.uk/recyclingrefresh }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://www.hounslow.gov.uk/recyclingrefresh }

GB-E09000019: # Islington
  # What goes in: https://islingtonscp.org.uk/sitecore/content/home/recycling-and-rubbish/recycling/mixed-recycling
  parent: gb-england-mixed
  authority: { name: London Borough of Islington, url: https://www.islington.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/islington_gov_uk.py }
    packaging: { category: recycling, name: Green box, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/islington_gov_uk.py }
    food: { category: food, name: Brown kitchen waste box, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/islington_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/islington_gov_uk.py }

GB-E09000020: # Kensington and Chelsea
  parent: gb-england-mixed
  authority: { name: Royal Borough of Kensington and Chelsea, url: https://www.rbkc.gov.uk }
  bins:
    packaging: { category: recycling, name: Clear bag, source: https://www.rbkc.gov.uk/bins-and-recycling/rubbish-and-recycling/recycling/about-recycling }

GB-E09000021: # Kingston upon Thames
  parent: gb-england
  authority: { name: Royal Borough of Kingston upon Thames, url: https://www.kingston.gov.uk }

GB-E09000022: # Lambeth
  # What goes in: http://wrwa.gov.uk/recycle/at-home/how-do-i-recycle.aspx
  parent: gb-england-mixed
  authority: { name: London Borough of Lambeth, url: https://www.lambeth.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lambeth_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lambeth_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lambeth_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lambeth_gov_uk.py }

GB-E09000023: # Lewisham
  # What goes in: https://lewisham.gov.uk/myservices/wasterecycle/recycling/what-you-can-put-in-your-recycling-bin
  parent: gb-england-mixed
  authority: { name: London Borough of Lewisham, url: https://lewisham.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lewisham_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lewisham_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lewisham_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lewisham_gov_uk.py }

GB-E09000024: # Merton
  parent: gb-england
  authority: { name: London Borough of Merton, url: https://merton.gov.uk }

GB-E09000025: # Newham
  parent: gb-england
  authority: { name: London Borough of Newham, url: https://www.newham.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newham_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newham_gov_uk.py }

GB-E09000026: # Redbridge
  parent: gb-england
  authority: { name: London Borough of Redbridge, url: https://redbridge.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/redbridge_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/redbridge_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/redbridge_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/redbridge_gov_uk.py }

GB-E09000027: # Richmond upon Thames
  parent: gb-england-paper-apart
  authority: { name: London Borough of Richmond upon Thames, url: https://www.richmond.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/richmond_gov_uk.py }
    packaging: { category: recycling, name: "Glass, cans, plastic and cartons", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/richmond_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/richmond_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/richmond_gov_uk.py }

GB-E09000028: # Southwark
  parent: gb-england
  authority: { name: London Borough of Southwark, url: https://www.southwark.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/southwark_gov_uk }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/southwark_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southwark_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southwark_gov_uk.py }

GB-E09000029: # Sutton
  parent: gb-england-paper-apart
  authority: { name: London Borough of Sutton, url: https://sutton.gov.uk }
  bins:
    general: { category: general, name: Non-recyclable refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sutton_gov_uk.py }
    packaging: { category: recycling, name: "Cans, plastics and glass", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sutton_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sutton_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/sutton_gov_uk.py }

GB-E09000030: # Tower Hamlets
  parent: gb-england
  authority: { name: London Borough of Tower Hamlets, url: https://www.towerhamlets.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tower_hamlets_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tower_hamlets_gov_uk.py }
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/tower_hamlets_gov_uk.py }

GB-E09000031: # Waltham Forest
  parent: gb-england
  authority: { name: London Borough of Waltham Forest, url: https://walthamforest.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/walthamforest_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/walthamforest_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/walthamforest_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/walthamforest_gov_uk.py }

GB-E09000032: # Wandsworth
  parent: gb-england-mixed
  authority: { name: London Borough of Wandsworth, url: https://www.wandsworth.gov.uk }
  bins:
    general: { category: general, name: Rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wandsworth_gov_uk.py }
    packaging: { category: recycling, name: Clear sack, source: http://www.wandsworth.gov.uk/info/200502/what_you_can_recycle/1990/what_recycling_we_collect }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wandsworth_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wandsworth_gov_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wandsworth_gov_uk.py }

GB-E09000033: # Westminster
  parent: gb-england
  authority: { name: City of Westminster, url: https://www.westminster.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westminster_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westminster_gov_uk.py }

GB-N09000001: # Antrim and Newtownabbey
  parent: gb-northern-ireland-brown-bin
  authority: { name: Antrim and Newtownabbey Borough Council, url: https://antrimandnewtownabbey.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/antrimandnewtownabbey_gov_uk.py }
    packaging: { category: recycling, name: Wheelie box, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/antrimandnewtownabbey_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/antrimandnewtownabbey_gov_uk.py }

GB-N09000002: # Armagh City, Banbridge and Craigavon
  parent: gb-northern-ireland-brown-bin
  authority: { name: "Armagh City, Banbridge and Craigavon Borough Council", url: https://www.armaghbanbridgecraigavon.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/armaghbanbridgecraigavon_gov_uk.py }
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/armaghbanbridgecraigavon_gov_uk.py }

GB-N09000003: # Belfast
  parent: gb-northern-ireland-brown-bin
  authority: { name: Belfast City Council, url: https://www.belfastcity.gov.uk }
  bins:
    packaging: { category: recycling, name: Blue bin, colour: blue, note: seen_in_part, takes: [paper], source: http://www.northbelfastpartnership.com/belfast-city-council-recycling }
    food: { category: food, name: Brown bin, colour: brown, note: seen_in_part, source: http://www.northbelfastpartnership.com/belfast-city-council-recycling }

GB-N09000004: # Causeway Coast and Glens
  parent: gb-northern-ireland
  authority: { name: Causeway Coast and Glens Borough Council, url: https://causewaycoastandglens.gov.uk }

GB-N09000005: # Derry City and Strabane
  parent: gb-northern-ireland

GB-N09000006: # Fermanagh and Omagh
  parent: gb-northern-ireland-brown-bin
  authority: { name: Fermanagh and Omagh District Council, url: https://fermanaghomagh.com }
  bins:
    general: { category: general, name: Black or green bin, source: https://www.fermanaghomagh.com/services/environment-and-waste/what-goes-in-my-bin/ }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://www.fermanaghomagh.com/services/environment-and-waste/what-goes-in-my-bin/ }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, source: https://www.fermanaghomagh.com/services/environment-and-waste/what-goes-in-my-bin/ }

GB-N09000007: # Lisburn and Castlereagh
  parent: gb-northern-ireland-brown-bin
  authority: { name: Lisburn and Castlereagh City Council, url: https://lisburncastlereagh.gov.uk }
  bins:
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/lisburn_castlereagh_gov_uk.py }

GB-N09000008: # Mid and East Antrim
  parent: gb-northern-ireland
  authority: { name: Mid and East Antrim Borough Council, url: https://www.midandeastantrim.gov.uk }

GB-N09000009: # Mid Ulster
  parent: gb-northern-ireland
  authority: { name: Mid Ulster District Council, url: https://midulstercouncil.org }

GB-N09000010: # Newry, Mourne and Down
  parent: gb-northern-ireland-brown-bin
  authority: { name: "Newry, Mourne and Down District Council", url: https://newrymournedown.org }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newrymournedown_org.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newrymournedown_org.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/newrymournedown_org.py }

GB-N09000011: # Ards and North Down
  parent: gb-northern-ireland
  authority: { name: Ards and North Down Borough Council, url: https://ardsandnorthdown.gov.uk }

GB-S12000005: # Clackmannanshire
  parent: gb-scotland-paper-apart
  authority: { name: Clackmannanshire Council, url: https://clacks.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/clackmannanshire_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/clackmannanshire_gov_uk.py }
    paper: { category: paper, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/clackmannanshire_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/clackmannanshire_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/clackmannanshire_gov_uk.py }

GB-S12000006: # Dumfries and Galloway
  parent: gb-scotland
  authority: { name: Dumfries and Galloway Council, url: https://www.dumfriesandgalloway.gov.uk }

GB-S12000008: # East Ayrshire
  parent: gb-scotland
  authority: { name: East Ayrshire Council, url: https://www.east-ayrshire.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/east_ayrshire_gov_uk.py }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/east_ayrshire_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/east_ayrshire_gov_uk.py }

GB-S12000010: # East Lothian
  parent: gb-scotland
  authority: { name: East Lothian Council, url: https://www.eastlothian.gov.uk }
  bins:
    general: { category: general, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/eastlothian_gov_uk }
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastlothian_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastlothian_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastlothian_gov_uk.py }

GB-S12000011: # East Renfrewshire
  parent: gb-scotland-paper-apart
  authority: { name: East Renfrewshire Council, url: https://eastrenfrewshire.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/east_renfrewshire_gov_uk }
    packaging: { category: recycling, name: Green bin, colour: green, takes: [glass], source: https://eastrenfrewshire.gov.uk/plastics-waste }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/east_renfrewshire_gov_uk }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/east_renfrewshire_gov_uk }

GB-S12000013: # Na h-Eileanan Siar
  parent: gb-scotland
  authority: { name: Comhairle nan Eilean Siar, url: https://www.cne-siar.gov.uk }

GB-S12000014: # Falkirk
  parent: gb-scotland
  authority: { name: Falkirk Council, url: https://falkirk.gov.uk }

GB-S12000017: # Highland
  parent: gb-scotland
  authority: { name: The Highland Council, url: https://www.highland.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/highland_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/highland_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/highland_gov_uk.py }

GB-S12000018: # Inverclyde
  parent: gb-scotland
  authority: { name: Inverclyde Council, url: https://www.inverclyde.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/InverclydeCouncil.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/InverclydeCouncil.py }
    food: { category: food, name: Green caddy, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/InverclydeCouncil.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/InverclydeCouncil.py }

GB-S12000019: # Midlothian
  parent: gb-scotland-paper-apart
  authority: { name: Midlothian Council, url: https://www.midlothian.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midlothian_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midlothian_gov_uk.py }
    glass: { category: glass, name: Glass, dropoff: false, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midlothian_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midlothian_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/midlothian_gov_uk.py }

GB-S12000020: # Moray
  parent: gb-scotland-paper-apart
  authority: { name: The Moray Council, url: https://moray.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/moray_gov_uk.py }
    packaging: { category: recycling, name: Purple bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/moray_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/moray_gov_uk.py }
    glass: { category: glass, name: Orange container, colour: orange, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/moray_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/moray_gov_uk.py }

GB-S12000021: # North Ayrshire
  parent: gb-scotland
  authority: { name: North Ayrshire Council, url: https://www.north-ayrshire.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_ayrshire_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/north_ayrshire_gov_uk.py }

GB-S12000023: # Orkney Islands
  parent: gb-scotland
  authority: { name: Orkney Islands Council, url: https://www.orkney.gov.uk }

GB-S12000026: # Scottish Borders
  parent: gb-scotland
  authority: { name: Scottish Borders Council, url: https://www.scotborders.gov.uk }

GB-S12000027: # Shetland Islands
  parent: gb-scotland
  authority: { name: Shetland Islands Council, url: https://www.shetland.gov.uk }

GB-S12000028: # South Ayrshire
  parent: gb-scotland-paper-apart
  authority: { name: South Ayrshire Council, url: https://www.south-ayrshire.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }
    paper: { category: paper, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }
    glass: { category: glass, name: Purple bin, colour: purple, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/south_ayrshire_gov_uk.py }

GB-S12000029: # South Lanarkshire
  parent: gb-scotland-paper-apart
  authority: { name: South Lanarkshire Council, url: https://www.southlanarkshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southlanarkshire_gov_uk.py }
    packaging: { category: recycling, name: Light grey bin, colour: grey, takes: [glass], source: http://www.southlanarkshire.gov.uk/info/200156/bins_and_recycling/352/recycling/18 }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southlanarkshire_gov_uk.py }
    food: { category: food, name: Burgundy bin, colour: burgundy, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/southlanarkshire_gov_uk.py }

GB-S12000030: # Stirling
  parent: gb-scotland
  authority: { name: Stirling Council, url: https://www.stirling.gov.uk }

GB-S12000033: # Aberdeen City
  parent: gb-scotland
  authority: { name: Aberdeen City Council, url: https://www.aberdeencity.gov.uk }
  bins:
    packaging: { category: recycling, name: Recycling, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeencity_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeencity_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeencity_gov_uk.py }

GB-S12000034: # Aberdeenshire
  parent: gb-scotland-paper-apart
  authority: { name: Aberdeenshire Council, url: https://aberdeenshire.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeenshire_gov_uk.py }
    packaging: { category: recycling, name: Orange-lid bin, colour: orange, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeenshire_gov_uk.py }
    paper: { category: paper, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/aberdeenshire_gov_uk.py }
    bottle_bank: { category: glass, name: Glass point or recycling centre, dropoff: true, takes: [glass], source: https://aberdeenshire.gov.uk/waste/recycling/materials-that-can-be-recycled/ }
  without: [garden] # https://aberdeenshire.gov.uk/waste/recycling/materials-that-can-be-recycled/

GB-S12000035: # Argyll and Bute
  parent: gb-scotland
  authority: { name: Argyll and Bute Council, url: https://www.argyll-bute.gov.uk }

GB-S12000036: # City of Edinburgh
  parent: gb-scotland-glass-apart
  authority: { name: City of Edinburgh Council, url: https://edinburgh.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/edinburgh_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }
    glass: { category: glass, name: Blue box, colour: blue, dropoff: false, source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }
    food: { category: food, name: Grey food caddy, colour: grey, unless: { when: no_food_collection, bin: general }, source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/robbrad/UKBinCollectionData/blob/master/uk_bin_collection/uk_bin_collection/councils/EdinburghCityCouncil.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }
    batteries: { category: hazardous, name: Batteries, note: gb_beside_bin, source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://www.edinburgh.gov.uk/bins-recycling/individual-kerbside-collections }

GB-S12000038: # Renfrewshire
  parent: gb-scotland-paper-apart
  authority: { name: Renfrewshire Council, url: https://renfrewshire.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renfrewshire_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renfrewshire_gov_uk.py }
    glass: { category: glass, name: Green bin, colour: green, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renfrewshire_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/renfrewshire_gov_uk.py }

GB-S12000039: # West Dunbartonshire
  # What goes in: https://www.west-dunbarton.gov.uk/recycling-and-waste/what-goes-in-my-bins-bags/blue-bin/
  parent: gb-scotland-glass-apart
  authority: { name: West Dunbartonshire Council, url: https://www.west-dunbarton.gov.uk }
  bins:
    packaging: { category: recycling, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_dunbartonshire_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/west_dunbartonshire_gov_uk.py }

GB-S12000040: # West Lothian
  parent: gb-scotland-paper-apart
  authority: { name: West Lothian Council, url: https://www.westlothian.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlothian_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlothian_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlothian_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/westlothian_gov_uk.py }

GB-S12000041: # Angus
  parent: gb-scotland-paper-apart
  authority: { name: Angus Council, url: https://www.angus.gov.uk }
  bins:
    general: { category: general, name: Purple bin, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/angus_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/angus_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/angus_gov_uk.py }
    food: { category: food, name: Brown food caddy, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/angus_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/angus_gov_uk.py }

GB-S12000042: # Dundee City
  parent: gb-scotland-paper-apart
  authority: { name: Dundee City Council, url: https://www.dundeecity.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dundeecity_gov_uk.py }
    packaging: { category: recycling, name: Burgundy bin, colour: burgundy, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dundeecity_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dundeecity_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/dundeecity_gov_uk.py }

GB-S12000045: # East Dunbartonshire
  parent: gb-scotland-paper-apart
  authority: { name: East Dunbartonshire Council, url: https://eastdunbarton.gov.uk }
  bins:
    general: { category: general, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdunbarton_gov_uk.py }
    packaging: { category: recycling, name: Brown bin, colour: brown, takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdunbarton_gov_uk.py }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdunbarton_gov_uk.py }
    food: { category: food, name: Food caddy, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdunbarton_gov_uk.py }
    garden: { category: garden, name: Green bin, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/eastdunbarton_gov_uk.py }

GB-S12000047: # Fife
  parent: gb-scotland-paper-apart
  authority: { name: Fife Council, url: https://www.fife.gov.uk }
  bins:
    general: { category: general, name: Blue bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fife_gov_uk.py }
    packaging: { category: recycling, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fife_gov_uk.py }
    paper: { category: paper, name: Grey bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fife_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/fife_gov_uk.py }

GB-S12000048: # Perth and Kinross
  parent: gb-scotland-paper-apart
  authority: { name: Perth and Kinross Council, url: https://www.pkc.gov.uk }
  bins:
    general: { category: general, name: Green-lid bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pkc_gov_uk.py }
    packaging: { category: recycling, name: Grey-lid bin, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pkc_gov_uk.py }
    paper: { category: paper, name: Blue-lid bin, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pkc_gov_uk.py }
    food: { category: food, name: Brown-lid bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pkc_gov_uk.py }

GB-S12000049: # Glasgow City
  # What goes in: https://www.glasgow.gov.uk/index.aspx?articleid=26968
  parent: gb-scotland-paper-apart
  authority: { name: Glasgow City Council, url: https://www.glasgow.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/glasgow_gov_uk.py }
    packaging: { category: recycling, name: Grey bin, colour: grey, note: gb_flats_differ, source: https://citizen.glascc1-prd.gosshosted.com/article/8293/Grey-Bin-Recycling-Service-FAQ-s }
    paper: { category: paper, name: Blue bin, colour: blue, source: https://citizen.glascc1-prd.gosshosted.com/article/8293/Grey-Bin-Recycling-Service-FAQ-s }
    glass: { category: glass, name: Purple bin, colour: purple, dropoff: false, note: gb_flats_differ, unless: { when: gb_no_glass_collection, bin: bottle_bank }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/glasgow_gov_uk.py }
    food: { category: food, name: Brown bin, colour: brown, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/glasgow_gov_uk.py }
  kinds:
    plastic_film: plastic
  items:
    fruit_net: residual # unsourced
    plastic_strapping: residual # unsourced

GB-S12000050: # North Lanarkshire
  parent: gb-scotland-paper-apart
  authority: { name: North Lanarkshire Council, url: https://northlanarkshire.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlanarkshire_gov_uk.py }
    packaging: { category: recycling, name: "Glass, metals, plastics and cartons", takes: [glass], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlanarkshire_gov_uk.py }
    paper: { category: paper, name: Paper and card, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlanarkshire_gov_uk.py }
    food: { category: food, name: Food and garden waste, note: gb_flats_differ, takes: [garden], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/northlanarkshire_gov_uk.py }

GB-W06000001: # Isle of Anglesey
  parent: gb-wales
  authority: { name: Isle of Anglesey County Council, url: https://anglesey.gov.wales }

GB-W06000002: # Gwynedd
  parent: gb-wales
  authority: { name: Gwynedd Council, url: https://www.gwynedd.gov.uk }
  bins:
    general: { category: general, name: Green bin, colour: green, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gwynedd_gov_uk.py }
    packaging: { category: recycling, name: Blue box, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gwynedd_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/gwynedd_gov_uk.py }

GB-W06000003: # Conwy
  # Only brown card goes with the glass. Grey and white card goes with paper.
  parent: gb-wales
  authority: { name: Conwy County Borough Council, url: https://www.conwy.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/conwy_gov_uk.py }
    packaging: { category: recycling, name: Trolibocs middle box, source: https://beta.conwy.gov.uk/en/Resident/Recycling-and-Waste/Which-container-should-I-use.aspx }
    paper: { category: paper, name: Trolibocs top box, source: https://beta.conwy.gov.uk/en/Resident/Recycling-and-Waste/Which-container-should-I-use.aspx }
    glass: { category: glass, name: Trolibocs bottom box, dropoff: false, takes: [cardboard], source: https://beta.conwy.gov.uk/en/Resident/Recycling-and-Waste/Which-container-should-I-use.aspx }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/conwy_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/conwy_gov_uk.py }
    textiles: { category: textiles, name: Textiles, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/conwy_gov_uk.py }
    small_electrical: { category: electrical, name: Small electricals, note: gb_beside_bin, takes: [small_electrical], source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/conwy_gov_uk.py }
  kinds:
    cardboard_packaging: paper
    cardboard_object: paper
  items:
    cardboard_box: cardboard
    corrugated_cardboard: cardboard
    clean_pizza_box: cardboard
    toilet_roll_tube: cardboard
    packing_paper: cardboard
    cardboard_envelope: cardboard

GB-W06000004: # Denbighshire
  parent: gb-wales
  authority: { name: Denbighshire County Council, url: https://www.denbighshire.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/denbighshire_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/denbighshire_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/denbighshire_gov_uk.py }

GB-W06000005: # Flintshire
  parent: gb-wales
  authority: { name: Flintshire County Council, url: https://flintshire.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/flintshire_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/flintshire_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/flintshire_gov_uk.py }
    garden: { category: garden, name: Brown bin, colour: brown, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/flintshire_gov_uk.py }

GB-W06000006: # Wrexham
  parent: gb-wales
  authority: { name: Wrexham County Borough Council, url: https://www.wrexham.gov.uk }
  bins:
    general: { category: general, name: General waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wrexham_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wrexham_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wrexham_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/wrexham_gov_uk.py }

GB-W06000008: # Ceredigion
  parent: gb-wales
  authority: { name: Ceredigion County Council, url: https://www.ceredigion.gov.uk }

GB-W06000009: # Pembrokeshire
  parent: gb-wales
  authority: { name: Pembrokeshire County Council, url: https://www.pembrokeshire.gov.uk }
  bins:
    general: { category: general, name: Grey bag, colour: grey, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pembrokeshire_gov_uk.py }
    packaging: { category: recycling, name: Red bag, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pembrokeshire_gov_uk.py }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Blue box, colour: blue, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pembrokeshire_gov_uk.py }
    cardboard: { category: paper, name: Cardboard recycling, note: gb_container_unknown, takes: [cardboard] }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/pembrokeshire_gov_uk.py }
    food: { category: food, name: Green caddy, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/pembrokeshire_gov_uk }

GB-W06000010: # Carmarthenshire
  parent: gb-wales
  authority: { name: Carmarthenshire County Council, url: https://www.carmarthenshire.gov.wales }
  bins:
    general: { category: general, name: Black bag, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/carmarthenshire_gov_wales }
    packaging: { category: recycling, name: Blue bag, colour: blue, note: gb_changing, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/carmarthenshire_gov_wales }
    glass: { category: glass, name: Glass box, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/carmarthenshire_gov_wales }
    food: { category: food, name: Food bin, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/carmarthenshire_gov_wales }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/carmarthenshire_gov_wales.py }

GB-W06000011: # Swansea
  parent: gb-wales
  authority: { name: City and County of Swansea Council, url: https://swansea.gov.uk }
  bins:
    general: { category: general, name: Black bag, colour: black, source: https://www.swansea.gov.uk/recyclingFAQs }
    packaging: { category: recycling, name: Pink bag, colour: pink, source: https://www.swansea.gov.uk/recyclingFAQs }
    cartons: { category: recycling, name: Carton recycling, note: gb_container_unknown, takes: [drink_cartons] }
    paper: { category: paper, name: Green bag for paper and card, colour: green, source: https://www.swansea.gov.uk/recyclingFAQs }
    glass: { category: glass, name: Green bag for glass and cans, colour: green, dropoff: false, takes: [metal], source: https://www.swansea.gov.uk/recyclingFAQs }
    food: { category: food, name: Green food bin, colour: green, unless: { when: no_food_collection, bin: general }, source: https://gwalia.wales/faqs/recycling-in-swansea/ }
    garden: { category: garden, name: White bag, colour: white, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://gwalia.wales/faqs/recycling-in-swansea/ }

GB-W06000012: # Neath Port Talbot
  parent: gb-wales
  authority: { name: Neath Port Talbot County Borough Council, url: https://www.npt.gov.uk }
  bins:
    general: { category: general, name: Household rubbish, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/neath_port_talbot_gov_uk.py }
    packaging: { category: recycling, name: White bag for plastic and cans, colour: white, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
    paper: { category: paper, name: "White bag for paper, card and cartons", colour: white, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
    glass: { category: glass, name: Black box, colour: black, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
    food: { category: food, name: Green food bin, colour: green, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
    garden: { category: garden, name: Green bag, colour: green, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
    batteries: { category: hazardous, name: Battery bag, note: gb_beside_bin, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/neath_port_talbot_gov_uk }
  kinds: # From the bins' source
    drink_carton: cardboard

GB-W06000013: # Bridgend
  parent: gb-wales
  authority: { name: Bridgend County Borough Council, url: https://www.bridgend.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bridgend_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bridgend_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/bridgend_gov_uk.py }

GB-W06000014: # Vale of Glamorgan
  parent: gb-wales
  authority: { name: Vale of Glamorgan Council, url: https://valeofglamorgan.gov.uk }
  bins:
    general: { category: general, name: Black bag, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/valeofglamorgan_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/valeofglamorgan_gov_uk.py }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/valeofglamorgan_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/valeofglamorgan_gov_uk.py }

GB-W06000015: # Cardiff
  parent: gb-wales
  authority: { name: City of Cardiff Council, url: https://www.cardiff.gov.uk }
  bins:
    general: { category: general, name: Black bin, colour: black, note: seen_in_part, source: https://radyr.org.uk/updates-to-recycling-collections/ }
    packaging: { category: recycling, name: Red sack, colour: red, source: https://www.cardiff.gov.uk/ENG/resident/Rubbish-and-recycling/separate-recycling-collections/Pages/default.aspx }
    paper: { category: paper, name: Blue sack, colour: blue, source: https://www.cardiff.gov.uk/ENG/resident/Rubbish-and-recycling/separate-recycling-collections/Pages/default.aspx }
    glass: { category: glass, name: Blue caddy, colour: blue, dropoff: false, source: https://radyr.org.uk/updates-to-recycling-collections/ }
    food: { category: food, name: Brown caddy, colour: brown, unless: { when: no_food_collection, bin: general }, source: https://radyr.org.uk/updates-to-recycling-collections/ }

GB-W06000016: # Rhondda Cynon Taf
  parent: gb-wales
  authority: { name: Rhondda Cynon Taf County Borough Council, url: https://www.rctcbc.gov.uk }
  bins:
    general: { category: general, name: Black bag, colour: black, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rctcbc_gov_uk }
    packaging: { category: recycling, name: Clear bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/rctcbc_gov_uk }
    food: { category: food, name: Food waste, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rctcbc_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/rctcbc_gov_uk.py }

GB-W06000018: # Caerphilly
  parent: gb-wales
  authority: { name: Caerphilly County Borough Council, url: https://caerphilly.gov.uk }

GB-W06000019: # Blaenau Gwent
  parent: gb-wales
  authority: { name: Blaenau Gwent County Borough Council, url: https://blaenau-gwent.gov.uk }

GB-W06000020: # Torfaen
  parent: gb-wales
  authority: { name: Torfaen County Borough Council, url: https://www.torfaen.gov.uk }

GB-W06000021: # Monmouthshire
  parent: gb-wales
  authority: { name: Monmouthshire County Council, url: https://www.monmouthshire.gov.uk }
  bins:
    general: { category: general, name: Household rubbish bag, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monmouthshire_gov_uk }
    packaging: { category: recycling, name: Purple bag, colour: purple, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monmouthshire_gov_uk }
    paper: { category: paper, name: Red bag, colour: red, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monmouthshire_gov_uk }
    glass: { category: glass, name: Green box, colour: green, dropoff: false, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monmouthshire_gov_uk }
    food: { category: food, name: Blue food bin, colour: blue, unless: { when: no_food_collection, bin: general }, source: https://github.com/mampfes/hacs_waste_collection_schedule/tree/master/tests/fixtures/monmouthshire_gov_uk }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/monmouthshire_gov_uk.py }
  kinds: # From the bins' source
    kitchen_paper: food

GB-W06000022: # Newport
  parent: gb-wales
  authority: { name: Newport City Council, url: https://newport.gov.uk }

GB-W06000023: # Powys
  parent: gb-wales
  authority: { name: Powys County Council, url: https://en.powys.gov.uk }
  bins:
    general: { category: general, name: Refuse, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/powys_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/powys_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/powys_gov_uk.py }

GB-W06000024: # Merthyr Tydfil
  parent: gb-wales
  authority: { name: Merthyr Tydfil County Borough Council, url: https://www.merthyr.gov.uk }
  bins:
    general: { category: general, name: Household waste, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/merthyr_gov_uk.py }
    packaging: { category: recycling, name: Recycling, note: gb_container_unknown, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/merthyr_gov_uk.py }
    garden: { category: garden, name: Garden waste, dropoff: false, note: garden_subscription, unless: { when: no_such_bin, bin: green_waste }, source: https://github.com/mampfes/hacs_waste_collection_schedule/blob/master/custom_components/waste_collection_schedule/waste_collection_schedule/source/merthyr_gov_uk.py }
