# A condition is the question before an exception's arrow: "No deposit mark? → Gelber Sack".
condition:
  block_of_flats: Live in a block of flats?
  certified_compostable: Marked as certified compostable?
  clean_and_dry: Clean and dry?
  clear_glass: Clear glass?
  coloured_glass: Coloured glass?
  deposit_mark: Has a deposit mark?
  emptied: Emptied out?
  foil_or_glitter: Foil, glitter or a plastic coating?
  fully_empty: Completely empty?
  greasy: Greasy, or with food stuck on?
  large_amount: A large amount?
  medicine_left: Medicine still inside?
  no_deposit_mark: No deposit mark?
  no_food_collection: No food waste collection at your home?
  no_such_bin: No such bin at your home?
  not_empty: Not completely empty?
  not_packaging: Bought as a product, not as packaging?
  packaging: Came as packaging?
  private_house: Live in a house with its own bins?
  refillable: A refillable bottle with a deposit?
  small_amount: Only a small amount?
  still_usable: Still usable?
  too_big: Too big for the bin?
  worn_out: Worn out?

# A note stands under a bin's name on every answer that names the bin.
note:
  ask_first: Do not put this in a bin or take it anywhere unannounced. Ask your waste authority how to hand it in.
  battery_box: Look for the collection box in shops that sell batteries. Recycling centres take them too.
  bulky_pickup: Take it to the recycling centre, or ask about a collection from home. There may be a charge.
  clothes_bank: Use a street container or a charity shop. Everything must be dry and in a closed bag.
  electrical_take_back: Recycling centres take electrical items free of charge, and so do many shops that sell them.
  garden_subscription: This bin is usually an extra that you order and pay for.
  glass_by_colour: Street containers keep glass apart by colour. Follow the labels on the openings.
  green_waste_site: Compost it at home, or take it to a collection site for garden waste.
  hazardous_hand_in: Hand it to the staff at a recycling centre or a collection day. Never leave it outside the gate.
  pharmacy: Hand it in at a pharmacy's counter.
  recycling_centre: A staffed site with a container for each material. Check opening hours and charges before you go.
  return_machine: Use the return machine or the till in a shop that sells drinks, and you get the deposit back.
  seen_in_part: We have confirmed this bin for only part of this region. Yours may have another name or colour.
  seller_take_back: Ask a shop that sells these to take it back.
  sign_colour: The colour shown is that of the sorting sign. The bin itself may be any colour.
  some_homes: Not every home has this collection.
