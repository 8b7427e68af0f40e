# What a photo of each item may show. After an edit, run `npm run build:phrases`.
# An item is left out when a photo cannot tell it from a commoner one: `shampoo` looks like
# `shampoo_bottle`, and `empty_aerosol` like `aerosol_can`. docs/photos.md has more advice.

# no item
none:
  - a person
  - a man
  - a woman
  - a child
  - a baby
  - a selfie
  - a close-up of a face
  - a group of people
  - a man wearing a shirt
  - a man wearing a t-shirt
  - a man wearing a suit
  - a woman wearing a dress
  - a woman wearing a jumper
  - a person wearing a jacket
  - a person playing sport
  - a bride and groom
  - an empty hand
  - bare feet
  - a dog
  - a cat
  - a pet rabbit or hamster
  - a bird
  - a wild animal
  - a farm animal
  - a horse
  - a monkey
  - a reptile
  - a frog
  - a live insect
  - a spider
  - a butterfly
  - a fish swimming
  - an underwater scene
  - a landscape
  - mountains
  - a valley
  - a cliff
  - a beach
  - a lake
  - the sea
  - a forest
  - a field
  - a park
  - a garden with a lawn
  - a growing tree
  - the sky
  - a sunset
  - a snowy landscape
  - a street
  - a city
  - a road with traffic
  - a car
  - a bus or train
  - a boat
  - an aeroplane
  - a bridge
  - a building
  - a church or castle
  - the front of a house
  - a shop front
  - the interior of a living room
  - the interior of a bedroom
  - the interior of a kitchen
  - the interior of a bathroom
  - the interior of a dining room
  - the interior of an office
  - the interior of a restaurant
  - an empty room
  - a blank wall
  - a bare floor
  - a ceiling
  - complete darkness
  - a blank white image
  - an out-of-focus blur
  - random noise
  - a screenshot
  - a cartoon
  - a logo
  - people skiing on a mountain
  - people on a stage
  - a person posing outdoors
  - a person riding a bicycle
  - a person wearing glasses
  - a person wearing a hat
  - a person sitting on a sofa
  - a pet lying on a bed
  - a fountain
  - a field of flowers
  - a tree in autumn
  - the interior of a hallway
  - a dog or cat lying on a blanket

# printed_paper
newspaper: [a newspaper, a stack of old newspapers, a crumpled newspaper page]
magazine:
  - a magazine
  - a pile of glossy magazines
  - a torn magazine page
  - the front cover of a magazine
  - a crumpled glossy magazine page
leaflet:
  - an advertising leaflet
  - a supermarket flyer with special offers
  - a crumpled paper brochure
  - a grocery advert from a newspaper
catalogue: [a mail order catalogue, a telephone directory]
office_paper:
  - sheets of white office paper
  - a stack of printed paper documents
  - a sheet of lined paper with handwriting
  - a creased sheet of white paper
letter: [a printed letter on paper, a paper bill or form]
crumpled_paper:
  - a crumpled ball of paper
  - a crumpled sheet of paper
  - torn scraps of paper
  - a crumpled piece of printed paper
  - a dirty scrap of waste paper
  - a twisted strip of white paper
shredded_paper: [shredded paper]
paperback: [a paperback book]
notebook: [a spiral paper notebook]
instruction_manual: [an instruction booklet]
calendar: [a paper wall calendar]
poster: [a rolled-up paper poster, a folded paper map]
drawing_paper: [a child's drawing on a sheet of paper]
comic: [a comic book]

# envelope
envelope: [a paper envelope, a torn open envelope]
window_envelope: [an envelope with an address window]
sticky_note: [sticky notes]
greeting_card: [a greeting card]
postcard: [a postcard]
postage_stamp: [a postage stamp]

# hardback_book
book: [a hardback book]
board_book: [a baby's board book]
diary: [a hardcover diary]

# gift_wrap
wrapping_paper: [torn gift wrapping paper, rolls of wrapping paper]
tissue_paper: [coloured tissue wrapping paper]

# receipt
receipt: [a till receipt, a crumpled shop receipt, a hand holding a receipt]
ticket: [a paper ticket]

# coated_paper
baking_paper: [a sheet of used baking paper]
photograph: [a pile of printed photographs]
sticker: [a sheet of stickers]
wallpaper: [rolls of wallpaper]
sandpaper: [a sheet of sandpaper]
laminated_paper: [a laminated sheet of paper]
foil_gift_wrap: [shiny metallic gift wrap]
playing_cards: [playing cards]

# kitchen_paper
kitchen_roll: [a roll of paper towels, a used sheet of kitchen roll, a crumpled paper towel]
paper_napkin: [paper napkins, a crumpled used paper napkin]
paper_hand_towel: [folded paper hand towels]

# cardboard_packaging
cardboard_box:
  - a cardboard box
  - a flattened cardboard box
  - a pile of cardboard boxes
  - a cardboard parcel with a shipping label
  - a crushed cardboard box
cardboard_packaging:
  - cardboard packaging
  - a flattened printed cardboard package
  - a torn piece of printed cardboard
  - a cardboard multipack box for drinks
  - a flattened paperboard box with open flaps
  - an empty squashed cardboard food box
  - a torn-open thin cardboard box
  - a flattened cardboard beer case
  - an empty cardboard tissue box
corrugated_cardboard: [a piece of brown corrugated cardboard, a torn piece of cardboard]
cereal_box: [a cereal box, an empty flattened cereal box]
food_box:
  - a cardboard box of biscuits, pasta or tea
  - an empty cardboard box of snack bars or crackers
  - an empty cardboard tea box
  - a cardboard box with a nutrition label
frozen_food_box: [a frozen pizza box, an empty cardboard box of ice creams]
egg_box: [a cardboard egg carton, an empty pulp egg tray, a closed paper pulp egg box with a label]
toilet_roll_tube: [an empty cardboard toilet roll tube]
shoe_box: [a shoe box]
product_box: [a small cardboard product box, a hand holding a small cardboard box]
washing_powder_box: [a cardboard box of washing powder]
chocolate_box: [an empty chocolate box, a cardboard box of assorted chocolates]
paper_bag: [a brown paper bag, a crumpled paper bag, a white paper bag]
flour_bag: [a paper bag of flour or sugar]
packing_paper: [crumpled brown packing paper]
gift_bag: [a paper gift bag]
cardboard_envelope: [a cardboard mailer envelope]
cardboard_tray: [a cardboard tray]
clothing_tag: [a cardboard clothing tag]
cigarette_packet: [a cigarette packet]
wine_box: [a bag-in-box wine with a tap]
moving_box: [a large moving box]
medicine_box: [an empty flattened medicine box]
moulded_pulp: [a moulded paper pulp packaging insert, a pulp cup carrier, a moulded pulp fruit tray]
paper_sack: [a large paper sack]
advent_calendar: [a chocolate advent calendar]
postal_tube: [a long cardboard tube]

# cardboard_object
jigsaw_puzzle: [jigsaw puzzle pieces]
craft_card: [sheets of coloured card]
card_folder: [a cardboard document folder]
beer_mat: [a beer mat]

# pizza_box
pizza_box:
  - a takeaway pizza box
  - an open empty pizza box
  - a closed flat cardboard pizza box with a printed lid

# greasy_cardboard
greasy_pizza_box: [an empty pizza box with grease stains and crumbs]
burger_box: [a greasy fast food burger box]
chip_paper: [a greasy burger wrapper]
popcorn_bag: [a microwave popcorn bag]

# paper_cup
paper_cup:
  - a paper cup
  - a takeaway coffee cup
  - a crushed paper coffee cup
  - a hand holding a paper cup
paper_tub: [a paper ice cream tub]
noodle_box: [a takeaway noodle box]

# paper_tableware
paper_plate: [a paper plate]
paper_straw: [striped paper straws]
cake_case: [empty paper cupcake cases]

# drink_carton
milk_carton:
  - a milk carton
  - a gable-top carton of milk with a screw cap
  - a hand holding a carton of milk
  - a carton of Milch, mjölk, mælk or pienas
  - a small carton of flavoured milk
  - a rinsed and folded one litre milk carton
juice_carton:
  - a juice carton
  - a small juice box with a straw
  - a hand holding a carton of fruit juice
  - a one litre carton of orange or apple juice
drink_carton: [a Tetra Pak drink carton, an empty Tetra Pak carton with a plastic spout]
plant_milk_carton:
  - a carton of oat milk
  - a carton of soy milk or almond milk
  - a carton of Oatly or Alpro
yoghurt_carton: [a one litre carton of yoghurt, "a gable-top carton of yoghurt, kefir or filmjölk"]
food_carton: [a Tetra Pak carton of chopped tomatoes or soup]

# composite_packaging
crisp_tube: [a Pringles tube]
padded_envelope: [a padded bubble envelope]
butter_wrapper: [greasy butter foil]
lined_paper_bag: [a paper bakery bag with a plastic window]
card_blister: [an empty plastic blister on a hanging card]
soup_sachet: [a sachet of instant soup or spice mix]

# plastic_drink_bottle
plastic_drink_bottle:
  - a plastic bottle
  - a crushed plastic bottle
  - an empty clear PET bottle with a label
  - a dirty squashed plastic drink bottle
  - a brown or green plastic PET bottle
  - an empty plastic bottle with no cap
  - a hand holding a plastic bottle
plastic_water_bottle: [a plastic water bottle]
soft_drink_bottle: [a plastic soda bottle]
plastic_juice_bottle: [an empty plastic juice bottle]

# plastic_milk_bottle
plastic_milk_bottle: [a plastic milk bottle, a crushed plastic milk jug]
yoghurt_drink_bottle: [a small plastic bottle of drinking yoghurt]

# plastic_bottle
shampoo_bottle: [a plastic shampoo bottle, a bottle of shower gel]
detergent_bottle: [a plastic laundry detergent bottle, a bottle of fabric softener]
washing_up_bottle: [a bottle of washing-up liquid]
cleaner_bottle: [a plastic bottle of cleaning product]
spray_bottle: [a plastic trigger spray bottle, a plastic pump spray bottle]
soap_bottle: [a plastic pump bottle of hand soap or lotion, a plastic bottle of hair care product]
plastic_ketchup_bottle: [a plastic squeeze bottle of ketchup or mayonnaise]
plastic_oil_bottle: [a plastic cooking oil bottle]
pill_bottle: [an empty plastic pill bottle, an empty white plastic vitamin bottle]
plastic_canister: [a plastic jerrycan]
mouthwash_bottle: [a mouthwash bottle]
water_cooler_bottle: [a five litre plastic water bottle]

# plastic_tub
yoghurt_pot: [a plastic yoghurt pot, an empty yoghurt cup, a hand holding a yoghurt pot]
margarine_tub: [a plastic margarine tub]
ice_cream_tub: [a plastic ice cream tub]
plastic_food_container:
  - a plastic food container
  - a clear plastic takeaway container
  - a crushed clear plastic container
  - an empty round plastic deli tub
plastic_tray: [an empty plastic food tray, a dirty plastic food tray]
meat_tray: [a plastic supermarket meat tray]
fruit_punnet: [an empty clear plastic fruit punnet]
plastic_cup: [a disposable plastic cup, a crushed clear plastic cup, coloured plastic cups]
plastic_cup_lid:
  - a plastic coffee cup lid
  - a clear plastic lid for a drink cup
  - a round clear plastic container lid
plastic_bottle_cap: [plastic bottle caps, a round plastic lid]
moulded_plastic_pack: [clear moulded plastic clamshell packaging]
plastic_food_bucket: [a small plastic food bucket with a lid]
nursery_pot: [an empty black plastic plant pot]
portion_pot: [a small plastic sauce pot]
snus_can: [a can of snus]
plastic_packaging: [a piece of discarded plastic packaging]
ready_meal_tray: [a black plastic ready meal tray]
plastic_egg_box: [a clear plastic egg box, a transparent plastic egg carton]
plastic_jar: [a plastic jar, a dirty plastic jar with a label]
cream_pot: [a plastic pot of sour cream or quark]

# plastic_tube
toothpaste_tube: [a tube of toothpaste]
cream_tube: [a plastic tube of hand cream]
roll_on_deodorant: [a roll-on deodorant]
makeup_packaging: [an empty powder compact]
pump_dispenser: [a loose plastic pump head]
floss_dispenser: [a dental floss dispenser]

# plastic_film
plastic_bag: [a plastic shopping bag, a crumpled plastic bag]
bread_bag: [an empty plastic bread bag]
plastic_wrapper: [a plastic wrapper, crumpled clear plastic film]
bubble_wrap: [bubble wrap]
mailing_bag: [a plastic mailing bag]
fruit_net: [an empty mesh fruit net]
plastic_sack: [a woven plastic sack]
plastic_strapping: [plastic packing straps]
frozen_food_bag: [a plastic bag of frozen vegetables]

# household_film
cling_film: [a roll of cling film]
freezer_bag: [a ziplock bag]
bin_liner: [a roll of bin liners, a black plastic rubbish bag]

# laminated_wrapper
crisp_packet: [a packet of crisps, a hand holding a bag of crisps, an opened bag of potato chips]
sweet_wrapper: [sweet wrappers, a chocolate bar wrapper, an empty granola bar wrapper]
biscuit_wrapper:
  - a plastic packet of biscuits
  - a shiny plastic snack bag
  - a packet of instant noodles
coffee_bag: [a foil bag of coffee]
pet_food_pouch: [a cat food pouch]
food_pouch: [a squeezable food pouch with a spout]
sauce_sachet: [a sauce sachet]
vacuum_pack: [a plastic packet of sliced cheese or ham]
refill_pouch: [a plastic detergent refill pouch]

# foam_packaging
polystyrene_block: [white polystyrene packaging blocks]
packing_peanuts: [foam packing peanuts]
foam_food_container:
  - a styrofoam takeaway food container
  - a polystyrene foam tray
  - a white foam clamshell box
foam_cup: [a white styrofoam cup]
foam_packaging: [a sheet of packing foam]

# blister_pack
blister_pack: [an empty used blister pack with all its pills popped out]

# disposable_plastic
plastic_cutlery: [disposable plastic cutlery, a plastic fork or spoon]
plastic_straw: [plastic drinking straws]
plastic_plate: [a disposable plastic plate]

# compostable_plastic
compostable_bag: [a roll of compostable caddy liners]

# coffee_capsule
coffee_capsule: [plastic coffee pods, a used plastic coffee capsule]
aluminium_capsule: [Nespresso coffee capsules]

# small_plastic_object
toothbrush: [a plastic toothbrush, a used manual toothbrush]
plastic_toy: [a plastic toy]
building_bricks: [Lego bricks]
doll: [a plastic doll]
food_storage_box: [a plastic lunch box]
plastic_bowl: [a plastic bowl]
plastic_bucket: [a plastic bucket]
plastic_utensil: [a plastic spatula]
plastic_chopping_board: [a plastic chopping board]
reusable_plastic_bottle: [a reusable plastic sports bottle]
plastic_tableware: [a child's plastic plate and beaker]
baby_bottle: [a baby bottle]
plastic_hanger: [a plastic coat hanger]
comb: [a plastic comb]
clothes_peg: [clothes pegs]
plastic_plant_pot: [a plastic flower pot]
watering_can: [a plastic watering can]
ruler: [a plastic ruler]
plastic_sleeve: [a plastic document sleeve]
cd_case: [a CD jewel case]
dustpan: [a dustpan]
potty: [a child's potty]
bathroom_accessory: [a plastic soap dish]
cable_tie: [plastic zip ties]
plastic_piece: [a broken piece of hard plastic]
funnel: [a plastic funnel]
ice_cube_tray: [an ice cube tray]
toy_figure: [a plastic action figure]
outdoor_toy: [a toy bucket and spade]
litter_tray: [an empty cat litter tray]
ice_scraper: [an ice scraper]
three_d_print: [a spool of 3D printer filament]
bread_clip: [a plastic bag clip]

# large_plastic_object
plastic_garden_furniture: [a plastic garden chair]
storage_crate: [a large plastic storage crate]
bottle_crate: [an empty plastic bottle crate]
laundry_basket: [a plastic laundry basket]
sledge: [a plastic sledge]
large_plastic_toy: [a plastic toddler slide]
baby_bath: [an empty plastic baby bath]
water_butt: [a plastic water barrel]
dustbin: [a plastic dustbin]
acrylic_sheet: [a corrugated plastic roofing sheet]
plastic_car_part: [a detached car bumper]
cool_box: [a cool box]
compost_bin: [a plastic compost bin]
roof_box: [a car roof box]
pet_carrier: [an empty pet carrier]
snow_shovel: [a snow shovel]

# pvc_object
garden_hose: [a garden hose]
inflatable: [an inflatable pool toy]
air_bed: [an inflatable air bed]
paddling_pool: [an inflatable paddling pool]
shower_curtain: [a shower curtain]
tarpaulin: [a folded tarpaulin]
yoga_mat: [a yoga mat]
rubber_dinghy: [a deflated rubber dinghy]

# disc_or_tape
cd: [a compact disc]
vinyl_record: [a vinyl record]
cassette_tape: [a cassette tape]
video_tape: [a VHS tape]
floppy_disk: [a floppy disk]
photo_film: [a roll of photographic film]

# drink_can
drink_can:
  - an aluminium drink can
  - a can of soda
  - a pile of empty drink cans
  - a hand holding a drink can
beer_can: [a beer can]
energy_drink_can: [an energy drink can]
crushed_can:
  - a crushed aluminium drink can
  - a dirty flattened metal can
  - a squashed soda can
  - a crumpled beer can

# food_tin
food_tin:
  - a tin can of food
  - an empty open tin can
  - a dented steel food can
  - a tin of beans, soup or tomatoes
  - the bottom of a tin can
  - a hand holding a tin can
fish_tin: [a tin of tuna or sardines, an empty sardine tin]
pet_food_tin: [a tin of pet food]
biscuit_tin: [a metal biscuit tin]
jar_lid: [a metal jar lid, the cut-off lid of a tin can]
metal_bottle_cap: [a metal crown bottle cap]
metal_tube: [an aluminium tube of tomato paste]
oil_tin: [a tin of olive oil]
small_tin: [a small metal tin of mints]
coffee_tin: [a tin of baby formula or coffee]
mini_keg: [a mini beer keg]

# aluminium_foil
aluminium_foil:
  - aluminium foil
  - a crumpled piece of aluminium foil
  - a roll of kitchen foil
  - a ball of tin foil
foil_tray: [an aluminium foil tray, a crushed dirty foil tray]
foil_lid: [a foil yoghurt lid]
tea_light_cup: [empty aluminium tea light cups]

# empty_aerosol
whipped_cream_can: [a spray can of whipped cream]
empty_cream_charger: [small steel cream chargers]

# empty_paint_tin
empty_paint_tin: [an empty paint can]

# small_metal_object
screw: [metal screws, metal nails, nuts and bolts]
key: [metal keys]
padlock: [a padlock]
metal_cutlery: [stainless steel cutlery]
metal_utensil: [a metal whisk or ladle]
hand_tool: [metal hand tools]
metal_fitting: [a metal bracket or pipe fitting]
tap: [a detached water tap]
paper_clip: [paper clips]
stapler: [a stapler]
wire_hanger: [a wire coat hanger]
metal_wire: [a piece of bare steel wire]
chain: [a metal chain]
jewellery: [metal jewellery]
coin: [coins]
metal_bottle: [a stainless steel flask]
metal_ornament: [a brass ornament]
metal_toy: [a die-cast toy car]
knitting_needle: [knitting needles]
steel_wool: [a steel wool scourer]
metal_piece: [a small piece of scrap metal]
hammer: [a hammer]
screwdriver: [a screwdriver, a spanner]
pliers: [pliers]
drill_bit: [drill bits]
tin_opener: [a tin opener, a corkscrew]
grater: [a cheese grater]
sieve: [a metal sieve]
door_handle: [a loose metal door handle]
magnet: [magnets]
spark_plug: [a spark plug]
number_plate: [a loose number plate]
hairpin: [safety pins and hairpins]
belt_buckle: [a belt buckle]
tent_peg: [tent pegs]
candlestick: [a metal candlestick]

# cookware
frying_pan: [a frying pan]
saucepan: [a saucepan]
baking_tray: [a metal baking tray]
stovetop_kettle: [a moka pot]
metal_bowl: [a stainless steel bowl]
pan_lid: [a metal pan lid]
cake_tin: [a metal cake tin]
oven_rack: [a wire oven rack]

# blade
kitchen_knife: [a kitchen knife]
scissors: [scissors]
saw: [a hand saw]
craft_knife: [a utility knife]
axe: [an axe]
secateurs: [secateurs]
nail_clippers: [nail clippers]
penknife: [a penknife]

# large_metal_object
bicycle: [an old bicycle]
kick_scooter: [a kick scooter]
radiator: [a central heating radiator, an old cast iron radiator]
barbecue: [a charcoal barbecue grill]
ladder: [a step ladder]
wheelbarrow: [a wheelbarrow]
garden_tool: [a garden spade or rake]
clothes_airer: [an empty clothes drying rack]
ironing_board: [an ironing board]
metal_furniture: [an empty metal shelving unit]
metal_pipe: [long metal pipes]
wire_fence: [a roll of wire fencing]
metal_car_part: [a car brake disc]
weights: [dumbbells]
metal_sink: [a removed stainless steel sink]
wood_stove: [a cast iron wood stove]
petrol_mower: [a petrol lawn mower]
metal_drum: [a steel oil drum]
pet_cage: [an empty wire pet cage]
scrap_vehicle: [a wrecked car in a scrapyard]
scrap_metal: [a heap of large scrap metal]
bicycle_part: [a loose bicycle wheel]
wheel_rim: [an alloy wheel rim]
exhaust_pipe: [a removed exhaust pipe]
engine: [a removed car engine]
curtain_rail: [a curtain rail]
sheet_metal: [corrugated metal sheets]
metal_bucket: [a metal bucket]
toolbox: [a metal toolbox]
camping_stove: [a camping stove]

# glass_jar
glass_jar:
  - a glass jar
  - an empty glass jar with a lid
  - a dirty glass jar with a label
  - a glass jar of pasta sauce or pickles
  - a hand holding a glass jar
baby_food_jar: [a small glass jar of baby food or spice]
glass_cosmetic_jar: [a glass cosmetic cream jar, a glass dropper bottle of serum]
perfume_bottle: [a glass perfume bottle]
jam_jar: [a jar of jam or honey]

# glass_bottle
glass_bottle:
  - a glass bottle
  - an empty clear glass bottle
  - an empty green or brown glass bottle
  - an empty glass bottle with a label
  - a hand holding a glass bottle
glass_oil_bottle: [a glass bottle of olive oil or vinegar]
glass_ketchup_bottle: [a glass sauce bottle]
glass_juice_bottle: [a glass bottle of juice, a glass milk bottle]
glass_medicine_bottle: [a small empty brown glass bottle]
broken_bottle:
  - a broken glass bottle
  - a shard of green or brown bottle glass
  - the broken neck of a glass bottle
  - a broken glass jar
  - a curved fragment of a clear glass bottle
  - the broken base of a glass bottle
  - a piece of smashed glass bottle held together by its label

# wine_bottle
wine_bottle: [a wine bottle]
sparkling_wine_bottle: [a champagne bottle]
spirit_bottle: [a glass bottle of vodka or whisky, a frosted glass liquor bottle]

# beer_bottle
beer_bottle: [a glass beer bottle]
glass_soft_drink_bottle: [a glass soda bottle, a green glass mineral water bottle]

# drinking_glass
drinking_glass: [an empty drinking glass]
wine_glass: [a wine glass]
broken_glass:
  - shards of broken clear glass
  - a broken drinking glass
  - a single shard of glass
  - a sharp piece of thick broken glass
crystal_glass: [a cut crystal decanter]
glass_vase: [an empty glass vase]
glass_ornament: [a glass figurine]
candle_glass: [a burnt-out candle in a glass]
preserving_jar: [a clip-top preserving jar]
glass_lampshade: [a glass lampshade]
optical_lens: [a magnifying glass]

# heatproof_glass
glass_oven_dish: [a glass baking dish]
glass_lid: [a glass saucepan lid]
glass_coffee_jug: [a glass coffee jug]
laboratory_glass: [laboratory beakers and test tubes]

# flat_glass
mirror: [a framed mirror, a broken mirror]
window_glass: [a large pane of window glass]
windscreen: [a removed cracked windscreen]

# ceramics
mug: [a ceramic mug, a porcelain cup and saucer, a coffee mug with a handle]
plate: [an empty ceramic plate, an empty ceramic bowl]
broken_crockery: [shards of smashed crockery]
teapot: [a teapot]
ceramic_oven_dish: [an empty ceramic casserole dish]
clay_pot: [an empty terracotta flower pot]
ceramic_ornament: [a porcelain figurine, a ceramic vase]
ashtray: [an ashtray]

# fruit_vegetable
banana_peel: [a banana peel]
banana: [a banana]
apple: [an apple, an apple core]
orange: [an orange fruit, orange peel]
lemon: [a lemon or lime]
vegetable_peelings:
  - vegetable peelings
  - a scrap of raw vegetable
  - a pile of salad and vegetable scraps
fruit: [a piece of rotten fruit, a piece of fruit peel]
berries: [strawberries or other berries]
stone_fruit: [a peach or plum]
melon: [melon rind, a watermelon]
avocado: [an avocado, avocado skin and stone]
vegetables: [rotting vegetables, raw vegetables, a stalk of celery or leek]
potato: [potatoes, a sweet potato]
carrot: [carrots, a beetroot or radish]
onion: [an onion, garlic and onion skins]
tomato: [a tomato]
pepper: [a bell pepper, a chilli pepper]
cucumber: [a cucumber]
broccoli: [broccoli, a cauliflower]
lettuce: [a wilted lettuce leaf, salad leaves]
mushroom: [button mushrooms]
pumpkin: [a piece of pumpkin]
corn_cob: [a corn cob]
nutshell: [nutshells]
pear: [a pear]
grapes: [grapes]
pineapple: [a pineapple]
tropical_fruit: [a kiwi fruit or mango]
potato_peel: [potato peelings]
cabbage: [a cabbage, a cabbage leaf]
courgette: [a courgette or aubergine]
peas: [green beans or pea pods]
fresh_herbs: [a bunch of parsley]

# bread_dry_food
bread: [a loaf of bread, a slice of stale bread]
bread_roll: [a bread roll, a bagel]
cake: [a piece of cake or pastry]
biscuit: [biscuits, a single biscuit or cookie]
cereal: [a bowl of breakfast cereal]
flour: [a heap of flour]
dough: [raw dough]
sweets: [unwrapped sweets or chocolate]
nuts: [nuts]
spices: [heaps of ground spices]
dry_pet_food: [dry pet food kibble]
crisps: [loose crisps or popcorn]

# cooked_food
food_scraps:
  - food scraps
  - a heap of food waste for compost
  - kitchen scraps in a food waste bin
  - a piece of rotten food
  - a small scrap of leftover food
  - a green compostable bag full of food waste
leftovers: [leftover food on a plate, a cooked meal, a dirty plate with half-eaten rice and food]
pasta: [cooked pasta or noodles]
pizza: [a pizza, pizza crusts]
sandwich: [a sandwich or burger]
chips: [french fries]
cheese: [a piece of cheese]
yoghurt: [a bowl of yoghurt]
egg: [eggs]
soup: [a bowl of soup]
wet_pet_food: [a bowl of wet cat food]
rice: [cooked rice]
porridge: [a bowl of porridge]
pancake: [pancakes]
ice_cream: [a melting ice cream]
pickles: [pickled gherkins on a plate]

# meat_fish
meat: [a piece of meat]
sausage: [sausages]
chicken_bones: [chicken bones, a gnawed chicken drumstick bone]
fish: [fish skin and bones, a raw fish fillet]
prawn_shells: [prawn shells]
chicken: [a piece of cooked chicken]

# hard_food_remains
large_bone: [a large beef bone]
mussel_shell: [empty mussel or oyster shells]
coconut_shell: [a coconut shell]

# eggshell
eggshell: [broken eggshells, crushed eggshells]

# coffee_tea
coffee_grounds: [used coffee grounds, a heap of ground coffee, used espresso coffee pucks]
coffee_filter: [a used paper coffee filter]
tea_bag: [a tea bag, used tea bags]
tea_leaves: [loose tea leaves]

# solid_fat
butter: [a block of butter]

# cooking_oil
frying_oil: [used frying oil]

# cut_flowers
cut_flowers: [a bouquet of cut flowers, a wilted bouquet in a vase]
house_plant: [a dying house plant in a pot]
dried_flowers: [a bouquet of dried flowers]

# soft_garden_waste
garden_waste: [a pile of garden waste, a clump of dry plant debris]
grass_clippings: [a heap of grass clippings, a clump of dry grass]
leaves: [a pile of dead leaves, a dry fallen leaf, green leaves from a tree, a long dry brown leaf]
weeds: [pulled-up weeds with roots]
hedge_trimmings:
  - hedge trimmings
  - a cut sprig with green leaves
  - a cut palm or fern frond
  - a dead dry palm frond
twigs: [dry twigs and sticks, a twig with withered leaves, a dry wooden stick from a tree]
garden_plant:
  - an uprooted garden plant
  - a fallen flower from a garden shrub
  - a cut leaf of a succulent or yucca plant
  - a dry plant stem
windfall: [rotten windfall apples on the grass]
moss: [a clump of moss]
pine_cone: [pine cones and pine needles, dry seed pods]
bark: [a piece of tree bark, wood chip mulch, a strip of dry peeled tree bark]
hay: [a handful of straw]
flower_bulbs: [flower bulbs]
vegetable_plants: [pulled-up tomato plants]
ivy: [cut ivy vines]

# woody_garden_waste
branches: [a pile of cut tree branches]
christmas_tree: [a discarded Christmas tree]
shrub: [a dug-up shrub with its root ball]
tree_stump: [a dug-up tree stump]
firewood: [logs of firewood]

# invasive_plant
japanese_knotweed: [Japanese knotweed]
giant_hogweed: [giant hogweed]
himalayan_balsam: [Himalayan balsam]
lupin: [cut lupin flower spikes]

# soil
soil: [a heap of soil with a spade]
potting_compost: [a bag of potting compost]
turf: [rolls of turf]
sand: [a heap of builder's sand or gravel]
clay_pebbles: [expanded clay pebbles]

# nappy
nappy:
  - a disposable nappy
  - a used rolled-up diaper
  - a baby diaper with a cartoon print
  - a stack of folded disposable diapers
  - an open white diaper with tabs
incontinence_pad: [an adult incontinence pad]
changing_pad: [a disposable puppy pad]

# hygiene_product
tissue: [a used paper tissue, paper facial tissues]
toilet_paper: [a roll of toilet paper]
wet_wipe: [wet wipes, a packet of baby wipes]
sanitary_pad: [a sanitary pad]
tampon: [a tampon]
cotton_bud: [cotton buds]
cotton_pad: [cotton wool pads]
plaster: [an adhesive bandage]
face_mask:
  - a disposable face mask
  - a discarded surgical mask on the ground
  - an FFP2 respirator mask
dental_floss: [dental floss picks]
disposable_razor: [a disposable razor]
razor_blade: [a razor blade]
condom: [a condom]
contact_lens: [contact lenses]
home_test: [a covid rapid test cassette]
medical_tubing: [a catheter or stoma bag]
earplug: [foam earplugs]
bandage: [a gauze bandage]
pregnancy_test: [a pregnancy test]
makeup_sponge: [a makeup sponge]
false_nails: [false eyelashes]

# cosmetics
makeup: [an eyeshadow palette, a mascara]
lipstick: [a lipstick]
soap: [a bar of soap]

# pet_waste
cat_litter: [used cat litter]
dog_poo: [a knotted dog poo bag]
cage_bedding: [used wood shavings from a pet cage]

# ash
ash: [cold fireplace ash]
charcoal: [charcoal briquettes]

# sweepings
dust: [swept-up dust and fluff]
vacuum_bag: [a vacuum cleaner bag with a cardboard collar]
hair: [a clump of cut hair]
cigarette_end: [cigarette butts]
snus: [nicotine pouches]
chewing_gum: [chewed chewing gum]
dryer_lint: [dryer lint]
feathers: [loose feathers]
tobacco: [a cigar]

# wax
candle: [a wax candle]
tea_light: [tea light candles]
grave_candle: [a grave candle]
crayon: [wax crayons]

# rubber_object
rubber_gloves:
  - rubber gloves
  - disposable nitrile gloves
  - a discarded latex glove
  - clear disposable plastic gloves
balloon: [deflated balloons]
rubber_band: [rubber bands]
inner_tube: [a bicycle inner tube]
bicycle_tyre: [a loose bicycle tyre]
wellington_boots: [rubber wellington boots]
dummy: [a baby's pacifier]
silicone_bakeware: [a silicone baking mould]
hot_water_bottle: [a rubber hot water bottle]
eraser: [an eraser]
rubber_seal: [rubber o-rings]
rubber_toy: [a rubber duck]
menstrual_cup: [a menstrual cup]
hair_tie: [hair ties]
wiper_blade: [a wiper blade]
rubber_mat: [a rubber car mat]
swimming_gear: [swimming goggles]

# small_wood_object
cork: [wine corks]
wooden_spoon: [a wooden spoon]
wooden_cutlery: [disposable wooden cutlery]
lolly_stick: [wooden lolly sticks]
match: [matchsticks]
pencil: [pencils]
wooden_chopping_board: [a wooden chopping board]
wooden_toy: [a wooden toy]
wooden_hanger: [a wooden coat hanger]
small_wooden_box: [a small wooden box]
wicker_basket: [an empty wicker basket]
bamboo_toothbrush: [a bamboo toothbrush]
sawdust: [sawdust]
chopsticks: [wooden chopsticks]
toothpick: [toothpicks]

# mixed_small_object
pen: [a ballpoint pen, a fountain pen]
felt_tip: [felt tip marker pens]
sticky_tape: [a roll of sticky tape]
glue_stick: [a glue stick]
sponge: [a kitchen sponge]
cleaning_cloth: [a cellulose sponge cloth]
dish_brush: [a dish brush]
mop: [a mop]
hairbrush: [a hairbrush]
paintbrush: [a paintbrush, a paint roller]
umbrella: [an umbrella]
ring_binder: [a ring binder]
photo_album: [a photo album]
picture_frame: [a picture frame]
glasses: [a pair of spectacles, sunglasses]
bank_card: [a bank card]
phone_case: [an empty phone case]
ball: [a football]
tennis_ball: [a tennis ball]
racket: [a tennis racket]
helmet: [a bicycle helmet]
sports_pads: [boxing gloves]
board_game: [a board game]
modelling_clay: [modelling clay]
ribbon: [gift ribbon]
string: [a ball of string or rope]
christmas_decoration: [Christmas baubles]
artificial_flowers: [plastic artificial flowers]
wreath: [a Christmas wreath]
button: [sewing buttons]
water_filter: [a water filter cartridge]
air_filter: [a pleated air filter]
silica_gel: [silica gel sachets]
ice_pack: [a freezer ice pack]
air_freshener: [a hanging car air freshener]
used_firework: [burnt-out fireworks]
glow_stick: [glow sticks]
disposable_barbecue: [a disposable barbecue]
fishing_tackle: [fishing lures]
pet_accessory: [a dog lead and collar]
mousetrap: [a mousetrap]
dentures: [dentures]
wig: [a wig on a stand]
tape_measure: [a tape measure]
grinding_disc: [a grinding disc]
doormat: [a doormat]
lampshade: [a loose fabric lampshade]
other_foam: [a piece of upholstery foam]
correction_tape: [a correction tape dispenser]
ink_pad: [a rubber stamp and ink pad]
chalk: [sticks of chalk]
toilet_brush: [a toilet brush]
broom: [a broom]
makeup_brush: [makeup brushes]
nail_file: [a nail file]
lint_roller: [a lint roller]
shoelace: [shoe insoles]
mouse_mat: [a bare mouse pad]
screen_protector: [a loose screen protector]
passport: [a passport]
safety_glasses: [safety goggles]
golf_ball: [a golf ball]
life_jacket: [a life jacket]
bicycle_pump: [a bicycle pump]
shower_head: [a loose shower head]
tinsel: [tinsel]
party_decoration: [party hats and streamers]
cool_bag: [an insulated cool bag]
binoculars: [binoculars]
smoking_pipe: [a smoking pipe]
canvas_picture: [a painting on a stretched canvas]
trophy: [a trophy]
first_aid_kit: [a first aid kit]
bird_feeder: [an empty bird feeder]

# clothing
clothes: [a pile of clothes, a discarded garment]
t_shirt: [a t-shirt, a t-shirt laid flat, a crumpled t-shirt]
long_sleeved_top: [a long-sleeved top laid flat]
shirt: [a button-up shirt or blouse, a shirt laid flat]
jumper: [a knitted jumper]
trousers: [a pair of trousers, leggings or sweatpants laid flat]
jeans: [a pair of jeans]
shorts: [a pair of shorts, denim shorts laid flat]
dress: [a dress laid flat, a dress on a hanger]
skirt: [a skirt laid flat, a skirt on a hanger]
jacket: [a jacket, a winter jacket laid flat, a blazer on a hanger]
suit: [a suit on a hanger]
sportswear: [a football jersey laid flat]
baby_clothes: [a baby bodysuit]
pyjamas: [pyjamas laid flat]
hat: [a hat, a baseball cap, a woolly hat]
scarf: [a scarf]
mittens: [knitted mittens or gloves]
hoodie: [a hoodie]
coat: [a coat on a hanger]
leather_jacket: [a leather jacket on a hanger]
swimwear: [a swimsuit laid flat]
workwear: [a high-visibility vest]
tie: [a necktie]

# home_textile
bed_linen: [folded bed sheets]
towel: [a bath towel]
dishcloth: [a dishcloth, a tea towel]
curtains: [folded curtains]
blanket: [a blanket]
tablecloth: [a folded tablecloth]
oven_glove: [an oven glove]
bath_mat: [a bath mat]

# underwear
sock: [socks, a single balled-up sock]
underwear: [underpants]
bra: [a bra]
tights: [a crumpled pair of tights]

# worn_textile
worn_out_clothes: [torn clothes with holes]
rag: [an old cloth rag, a crumpled dirty cotton rag]
fabric_scraps: [a piece of fabric, a frayed strip of woven fabric, a crumpled piece of cotton cloth]
yarn: [a ball of yarn]
microfibre_cloth: [a microfibre cloth]

# soiled_textile
work_gloves: [dirty work gloves, a knitted gardening glove]

# shoes
shoes: [a pair of shoes, an old shoe]
trainers: [a pair of trainers]
boots: [a pair of boots]
sandals: [a pair of sandals, a flip-flop or slide sandal]
slippers: [slippers]

# accessory
handbag: [a handbag]
backpack: [a backpack]
tote_bag: [a cloth tote bag]
belt: [a leather belt]
wallet: [a wallet]
sports_bag: [a duffel bag]
pencil_case: [a pencil case]

# soft_toy
soft_toy: [a stuffed toy, a teddy bear]

# filled_bedding
pillow: [a pillow]
duvet: [a rolled-up duvet]
cushion: [a cushion]
sleeping_bag: [a sleeping bag]
pet_bed: [an empty pet bed]
stuffing: [polyester stuffing]

# battery
battery:
  - a battery
  - AA batteries
  - a pile of used batteries
  - a single alkaline battery
  - a hand holding a small battery
  - a Duracell, Varta or Energizer battery
  - a pack of AAA batteries
button_cell: [button cell batteries]
rechargeable_battery: [a rechargeable battery pack]
lithium_battery: [a lithium-ion battery cell]
tool_battery: [a power tool battery]
power_bank: [a power bank]
phone_battery: [a mobile phone battery, a laptop battery]
nine_volt_battery: [a 9 volt battery]
damaged_battery: [a corroded leaking battery]

# vehicle_battery
car_battery: [a car battery, a sealed lead-acid battery]
e_bike_battery: [an e-bike battery]

# medicine
medicine: [packets of medicine, a box of prescription medicine, medicine vials and ampoules]
tablets:
  - pills and capsules
  - tablets in a blister pack
  - a bottle of pills
  - a hand holding a strip of tablets
liquid_medicine: [a bottle of cough syrup]
ointment: [a tube of medicated ointment]
inhaler: [an asthma inhaler]
vitamins: [a jar of vitamin supplements]
eye_drops: [eye drops or nasal spray]

# sharps
syringe: [a syringe, used syringes with needles, a discarded needle on the ground]
injection_pen: [an insulin pen]
sharps_box: [a yellow sharps container]

# aerosol
aerosol_can: [an aerosol spray can, a hand holding a spray can, a used spray can with a nozzle]
spray_deodorant: [a can of spray deodorant]
hairspray: [a can of hairspray]
shaving_foam: [a can of shaving foam]
household_spray: [an aerosol can of air freshener]
spray_paint: [a can of spray paint]
lubricant_spray: [a can of WD-40]
insect_spray: [a can of insect spray]

# paint
paint:
  - a tin of paint
  - open cans of leftover paint
  - a paint can with drips down its side
  - a can of Dulux, Tikkurila or Flügger paint
paint_tub: [a plastic bucket of wall paint]
varnish: [a tin of wood varnish]
hobby_paint: [tubes of artist's paint]
glue: [a tube of glue]
resin: [two-part epoxy resin]
sealant: [a cartridge of silicone sealant]
correction_fluid: [a bottle of correction fluid]
filler: [a tub of wall filler]

# chemical
household_cleaner: [a cleaning product with a corrosive hazard label]
bleach: [a bottle of chlorine bleach]
drain_cleaner: [a bottle of drain cleaner]
descaler: [a bottle of descaler]
acid: [a bottle of hydrochloric acid]
solvent: [a bottle of white spirit or paint thinner]
fuel: [a petrol can]
lighter_fluid: [a bottle of barbecue lighter fluid]
pesticide: [a bottle of pesticide]
rat_poison: [a box of rat poison]
fertiliser: [a bag of fertiliser]
antifreeze: [a canister of antifreeze]
pool_chemical: [a tub of pool chlorine tablets]
e_liquid: [a bottle of vape e-liquid]
expanding_foam: [a can of expanding foam]
pepper_spray: [a can of pepper spray]
toilet_cleaner: [an angled-neck bottle of toilet cleaner]
oven_cleaner: [oven cleaner]
caustic_soda: [a tub of caustic soda]
methylated_spirits: [a bottle of methylated spirits]
firelighters: [firelighter cubes]
screenwash: [a canister of windscreen washer fluid]
shoe_polish: [a tin of shoe polish]
weedkiller: [a bottle of weedkiller]
mothballs: [mothballs]
chemical_container: [a chemical container with hazard warning symbols]
x_ray: [an x-ray film]

# mild_cleaner
dishwasher_tablet: [dishwasher tablets or laundry pods]

# hazardous_cosmetic
nail_varnish: [a bottle of nail polish]
nail_varnish_remover: [a bottle of nail polish remover]
hair_dye: [a box of hair dye]

# motor_oil
engine_oil: [a bottle of engine oil]
oil_filter: [a car oil filter]
shock_absorber: [a car shock absorber]

# mercury
mercury_thermometer: [a glass mercury thermometer]
barometer: [an antique barometer]

# gas_container
lighter: [a cigarette lighter]
gas_bottle: [a propane gas cylinder]
gas_cartridge: [a camping gas cartridge]
co2_cylinder: [a SodaStream gas cylinder]
helium_canister: [a balloon helium tank]
nitrous_oxide_canister: [a large nitrous oxide cylinder]
fire_extinguisher: [a fire extinguisher]
oxygen_cylinder: [a scuba or oxygen cylinder]
blowtorch: [a blowtorch]

# explosive
firework: [unlit firework rockets]
flare: [a marine distress flare]
ammunition: [live ammunition]
sparkler: [a pack of unlit sparklers]
firearm: [a gun]

# asbestos
asbestos_cement: [corrugated asbestos cement sheets]

# treated_wood
fence_panel: [a broken wooden fence panel]
railway_sleeper: [a stack of old railway sleepers]
decking: [a stack of old decking boards]

# printer_cartridge
ink_cartridge: [printer ink cartridges]
toner_cartridge: [a laser toner cartridge]

# small_appliance
small_appliance: [a small household appliance, a pile of old electrical appliances]
kettle: [an electric kettle]
toaster: [a toaster]
coffee_machine: [a coffee machine]
blender: [a blender]
air_fryer: [an air fryer]
electric_grill: [an electric grill]
iron: [a clothes iron]
hair_dryer: [a hair dryer]
hair_straightener: [a hair straightener]
lamp: [a table lamp, a desk lamp]
light_fitting: [a ceiling light fitting]
fairy_lights: [a tangle of fairy lights]
electric_fan: [an electric fan]
heater: [an electric heater]
air_purifier: [an air purifier]
power_drill: [a power drill]
power_tool: [an angle grinder]
garden_power_tool: [an electric hedge trimmer]
sewing_machine: [a sewing machine]
radio: [a radio]
loudspeaker: [a loudspeaker, a bluetooth speaker]
stereo: [a hi-fi stereo]
dvd_player: [a DVD player]
office_machine: [a laminator or label printer]
electric_blanket: [an electric blanket with its controller]
electric_pump: [an electric motor]
plug_in_freshener: [a plug-in air freshener]
electronic_instrument: [an electronic piano keyboard]
waffle_iron: [a waffle iron]
food_mixer: [an electric food mixer]
slow_cooker: [a rice cooker]
projector: [a projector]
shredder: [a paper shredder machine]
electric_saw: [a circular saw]
soldering_iron: [a soldering iron]
chainsaw: [a chainsaw]
record_player: [a record player]
car_electronics: [a car stereo unit]
microphone: [a microphone]

# electronics
mobile_phone:
  - a smartphone
  - an old mobile phone
  - a phone with a cracked screen
  - the back of a smartphone
  - a hand holding a mobile phone
laptop: [a laptop, a broken laptop]
tablet_computer: [a tablet computer]
desktop_computer: [a desktop computer tower]
hard_drive: [a hard disk drive]
usb_stick: [a USB stick]
camera: [a digital camera]
router: [a wifi router or modem]
set_top_box: [a set top box]
games_console: [a games console]
music_player: [an mp3 player, a portable cassette or CD player]
smartwatch: [a smartwatch]
landline_phone: [a landline phone]
sat_nav: [a GPS navigator]
e_reader: [an e-reader]
memory_card: [a memory card]
security_camera: [a webcam]

# battery_device
other_electrical: [an electronic device, a pile of electronic waste]
electric_toothbrush: [an electric toothbrush]
electric_shaver: [an electric shaver]
remote_control: [a remote control]
headphones: [headphones, wired earphones]
computer_mouse: [a computer mouse]
keyboard: [a computer keyboard]
game_controller: [a game controller, a joystick]
electronic_toy: [a battery-powered electronic toy]
drone: [a drone]
smoke_alarm: [a smoke alarm]
torch: [a flashlight]
watch: [a wristwatch, a digital watch]
clock: [an alarm clock, a wall clock]
calculator: [a calculator]
scales: [digital scales]
digital_thermometer: [a digital thermometer]
medical_device: [a pulse oximeter]
hearing_aid: [a hearing aid]
massager: [a massage gun]
baby_monitor: [a walkie-talkie]
smart_home_device: [a video doorbell]
key_fob: [a car key fob]
solar_light: [a solar garden light]
led_candle: [a battery LED candle]
light_up_shoes: [shoes with glowing LED soles]
robot_vacuum: [a robot vacuum]
earbuds: [wireless earbuds in their case]
bike_light: [a bike light]
hair_clippers: [hair clippers]
carbon_monoxide_alarm: [a carbon monoxide alarm]
blood_pressure_monitor: [a blood pressure monitor]
glucose_meter: [a glucose meter]
thermostat: [a thermostat]
disposable_camera: [a disposable camera]
remote_control_toy: [a remote control toy car]

# cable
cable:
  - an electrical cable
  - a tangle of cables and wires
  - a USB cable
  - a phone charging cable
  - a power cord
charger: [a phone charger, a laptop power adapter]
extension_lead: [a power strip]
plug: [an electrical plug]
fuse: [electrical fuses]
circuit_board: [a circuit board]
aerial: [a satellite dish]
light_switch: [a loose light switch or socket]
computer_part: [a computer power supply or graphics card]

# vape
vape: [a vape pen, an e-cigarette, a hand holding a vape, a vape mod with a tank]
disposable_vape:
  - a disposable vape
  - a colourful Elf Bar vape
  - a Lost Mary or Geek Bar vape
  - a slim disposable e-cigarette with a mouthpiece
tobacco_heater: [an IQOS tobacco heater]
vape_pod: [vape pod cartridges]

# large_appliance
washing_machine: [a washing machine, a top-loading washing machine]
tumble_dryer: [a tumble dryer]
dishwasher: [a dishwasher]
cooker: [a freestanding electric cooker]
microwave: [a microwave oven]
television: [a flat-screen television, an old CRT television]
monitor: [a computer monitor]
printer: [a printer, an office laser printer, a receipt printer]
vacuum_cleaner: [a vacuum cleaner]
electric_mower: [an electric lawn mower]
pressure_washer: [a pressure washer]
water_heater: [a water heater]
exercise_machine: [a treadmill or exercise bike]
electric_bike: [an electric bike]
electric_scooter: [an electric scooter]
electric_ride_on: [a child's electric ride-on car]
cooker_hood: [a removed cooker hood]
hob: [an induction hob]
solar_panel: [a solar panel]
mobility_scooter: [a mobility scooter]
scanner: [a flatbed scanner]
steam_cleaner: [a steam cleaner]

# cooling_appliance
fridge: [a refrigerator]
freezer: [a chest freezer]
air_conditioner: [an air conditioner]
dehumidifier: [a dehumidifier]

# led_bulb
light_bulb:
  - a light bulb
  - a hand holding a light bulb
  - a white frosted light bulb with a screw base
led_bulb: [an LED light bulb, an LED spotlight bulb, an LED bulb in its retail box]

# fluorescent_lamp
fluorescent_tube: [a fluorescent tube]
energy_saving_bulb: [a compact fluorescent bulb]

# filament_bulb
incandescent_bulb: [a clear incandescent bulb with a tungsten filament]
halogen_bulb: [a halogen capsule bulb]
car_bulb: [a car headlight bulb]

# furniture
furniture: [a piece of broken furniture]
sofa: [a sofa, an old couch]
armchair: [an armchair]
chair: [a chair, a wooden chair, a folding chair, a single chair standing in a room]
office_chair: [an office chair]
table: [a table, a wooden table, a dining table, a coffee table]
desk: [a desk]
bed: [a bed frame]
mattress: [a bare mattress, an old mattress leaning on a wall]
wardrobe: [a wardrobe, a wooden wardrobe with doors, an open closet with shelves]
cupboard: [a wooden cabinet]
chest_of_drawers: [a chest of drawers]
bookcase: [a bookcase]
filing_cabinet: [a filing cabinet]
cot: [a baby's crib]
garden_furniture: [a garden bench]
stool: [a stool]
bedside_table: [a bedside table]
high_chair: [a high chair]
bed_base: [a slatted bed base]
beanbag: [a beanbag]
sun_lounger: [a deckchair]

# bulky_object
carpet: [a rolled-up carpet]
rug: [a rug]
suitcase: [a suitcase]
pram: [an empty pushchair]
child_car_seat: [an empty child car seat]
skis: [a pair of skis]
skates: [a pair of skates]
surfboard: [a surfboard]
trampoline: [a trampoline]
tent: [a camping tent]
parasol: [a folded garden parasol]
blinds: [a venetian blind]
musical_instrument: [an acoustic guitar]
aquarium: [an empty fish tank]
scratching_post: [a cat scratching post]
mobility_aid: [a pair of crutches]
toilet_seat: [a loose toilet seat]
bathtub: [a discarded bathtub]
safe: [a steel safe]
ski_boots: [ski boots]
skateboard: [a skateboard]
golf_clubs: [golf clubs]
fishing_rod: [a fishing rod]
piano: [an upright piano]
wheelchair: [an empty wheelchair]
soda_maker: [a SodaStream machine]
whiteboard: [a whiteboard]
manual_typewriter: [a manual typewriter]

# timber
scrap_wood: [scrap wooden planks]
chipboard: [pieces of chipboard]
pallet: [a wooden pallet]
door: [an old door taken off its hinges]
wooden_flooring: [a stack of laminate flooring boards]

# rubble
rubble: [a pile of building rubble]
brick: [loose bricks]
concrete: [lumps of broken concrete]
tile: [loose ceramic tiles]
toilet: [a discarded toilet bowl]
roof_tile: [a stack of roof tiles]
paving_slab: [a stack of paving slabs]
washbasin: [a discarded washbasin]

# building_material
plasterboard: [offcuts of plasterboard]
mineral_wool: [mineral wool insulation]
insulation_board: [rigid foam insulation boards]
roofing_felt: [a roll of roofing felt]
plastic_pipe: [PVC drain pipes]
vinyl_flooring: [a roll of vinyl flooring]
window: [a removed window frame]
cement: [a bag of cement]

# tyre
car_tyre: [a car tyre, a stack of old tyres]
car_wheel: [a loose car wheel]
