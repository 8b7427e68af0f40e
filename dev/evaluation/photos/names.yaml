# For a label, the items that are the same thing or a sort of it: a wine bottle is a glass bottle.
# A broader or neighbouring item does not count. The list is model-written.
aerosol can:
  [
    spray_deodorant,
    hairspray,
    shaving_foam,
    household_spray,
    spray_paint,
    lubricant_spray,
    insect_spray,
    whipped_cream_can,
  ]
bag: [handbag, backpack, tote_bag, sports_bag]
battery:
  [
    button_cell,
    rechargeable_battery,
    lithium_battery,
    tool_battery,
    phone_battery,
    nine_volt_battery,
    damaged_battery,
    car_battery,
    e_bike_battery,
  ]
bottle cap: [metal_bottle_cap, plastic_bottle_cap]
bread: [bread_roll]
cardboard box: [moving_box, product_box, shoe_box]
cardboard packaging:
  [
    cardboard_box,
    corrugated_cardboard,
    cereal_box,
    food_box,
    product_box,
    shoe_box,
    cardboard_envelope,
    cardboard_tray,
  ]
chair: [armchair, office_chair, high_chair]
cup: [mug]
detergent bottle: [washing_up_bottle, cleaner_bottle]
digital watch: [watch, smartwatch]
drink can: [beer_can, energy_drink_can, crushed_can]
drink carton: [milk_carton, juice_carton, plant_milk_carton, yoghurt_carton]
drinking glass: [wine_glass]
food scraps: [leftovers, vegetable_peelings]
food tin: [fish_tin, pet_food_tin]
glass bottle:
  [
    wine_bottle,
    sparkling_wine_bottle,
    spirit_bottle,
    beer_bottle,
    glass_soft_drink_bottle,
    glass_oil_bottle,
    glass_ketchup_bottle,
    glass_juice_bottle,
    glass_medicine_bottle,
  ]
glass cosmetic container: [perfume_bottle]
glass jar: [jam_jar, baby_food_jar, preserving_jar]
jacket: [coat]
light bulb: [led_bulb, energy_saving_bulb, incandescent_bulb, halogen_bulb]
long-sleeved top: [jumper, hoodie]
medicines: [tablets, liquid_medicine, ointment]
pen: [felt_tip]
perfume bottle: [perfume_bottle]
pill bottle: [pill_bottle]
pillow: [cushion]
plastic bag: [bread_bag, freezer_bag, bin_liner]
plastic bottle:
  [
    plastic_drink_bottle,
    plastic_water_bottle,
    soft_drink_bottle,
    plastic_juice_bottle,
    plastic_milk_bottle,
    yoghurt_drink_bottle,
    plastic_oil_bottle,
    water_cooler_bottle,
  ]
plastic container: [plastic_food_container, food_storage_box, plastic_jar]
plastic food container: [food_storage_box, plastic_tray, ready_meal_tray, fruit_punnet]
plastic wrapper: [crisp_packet, sweet_wrapper, biscuit_wrapper]
shoes: [trainers, boots, sandals, slippers]
small appliance:
  [
    kettle,
    toaster,
    coffee_machine,
    blender,
    air_fryer,
    electric_grill,
    iron,
    hair_dryer,
    electric_fan,
    heater,
    waffle_iron,
    food_mixer,
    slow_cooker,
    microwave,
    vacuum_cleaner,
  ]
table: [desk, bedside_table]
trousers: [jeans]
