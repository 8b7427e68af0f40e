# An id that starts with a country code was written for that country.

# A condition is the question before an exception's arrow: "No deposit mark? → Gelber Sack".
condition:
  caddy_liner: Certified compostable, and filled with food waste?
  certified_compostable: Marked as certified compostable?
  clean_and_dry: Clean and dry?
  clear_glass: Clear glass?
  coloured_glass: Coloured glass?
  cooked: Cooked, not raw?
  deposit_mark: Has a deposit mark?
  emptied: Emptied out?
  foil_or_glitter: Foil, glitter or a plastic coating?
  food_stuck: Food stuck to it?
  fully_empty: Completely empty?
  greasy: Greasy, or with food stuck on?
  large_amount: A large amount?
  medicine_left: Medicine still inside?
  nappy_bin: A nappy bin at your home?
  no_deposit_mark: No deposit mark?
  no_food_collection: No food waste collection at your home?
  no_such_bin: No such bin at your home?
  not_empty: Anything still inside?
  not_packaging: Bought as a product, not as packaging?
  packaging: Came as packaging?
  private_house: Live in a house with its own bins?
  refillable: A refillable bottle with a deposit?
  refused_by_shop: Refused by the shop?
  small_amount: Only a small amount?
  small_item: Only a small item?
  still_usable: Still usable?
  too_big: Too big for the bin?
  worn_out: Worn out?
  at_meat_allowed: Does your municipality allow meat in its organic waste?
  ch_grid_print: Printed with a grid, and filled with food waste?
  ch_pet_logo: Has the PET recycling logo?
  ch_plastics_bag: Have a paid plastics bag that takes it, such as RecyBag?
  ch_refused: Not allowed in your commune's organic waste?
  de_feathers: Clean, and filled with feathers or down?
  de_no_sharps_container: No puncture-proof container to seal it in?
  de_plants_only: Does your Biotonne take plant waste only?
  de_takes_non_packaging: Does your bin's label allow more than packaging?
  ee_no_glass_container: No glass container at the collection point?
  ee_packaging_bag: Ordered a packaging bag for your house?
  gb_caddy_liner: Used to line a food caddy?
  gb_dark_plastic: Black or brown plastic?
  gb_given_caddy: Has the council given you a food caddy?
  gb_no_glass_collection: No glass collection at your home?
  gb_no_paper_container: No separate bin, box or bag for paper?
  gb_not_stretchy: Tears instead of stretching?
  ie_not_certified: Not marked as certified compostable?
  lt_nemezis: Is your waste collected by Nemėžio komunalininkas?
  lt_plants_only: No meat, fish, egg or dairy in it?
  lv_not_glossy: Plain paper, not glossy?
  lv_on_label: Listed on your packaging container's label?
  se_broken_and_wrapped: Broken, and well wrapped?
  se_dyed: Dyed or printed?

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
  lid_colour: The colour shown is that of the lid.
  pharmacy: Hand it in at a pharmacy's counter.
  public_container: Take it to a public container in your area, or to the recycling centre.
  recycling_centre: A staffed site with a container for each material. Check opening hours and charges before you go.
  return_machine: Use the return machine or the till in a shop that sells drinks, and you get the deposit back.
  seen_in_part: We have confirmed this bin for only part of this region. Yours may have another name or colour.
  seller_take_back: Ask a shop that sells these to take it back.
  sharps_bin: Get a sharps bin from your doctor or pharmacy, and ask them or your council where to hand it in. Never put it in a household bin.
  sign_colour: The colour shown is that of the sorting sign. The bin itself may be any colour.
  some_homes: Not every home has this collection.
  street_point: If your home has no such bin or sack, use the one at a street collection point.
  at_medicines: Hand them in without the cardboard box. Many pharmacies take them back too, but do not have to.
  at_oil_bucket: Collect it in the bucket that your recycling centre hands out, and swap the full one for a clean one there.
  ch_bag_seen_in_part: Use your commune's official bag or fee sticker. We have confirmed this name for only part of the canton.
  ch_bundles: Tie it in bundles with string for collection day. In some communes you take it to a collection point.
  ch_collected_or_brought: Some communes collect this from homes. In others you take it to a collection point.
  ch_official_bag: Use your commune's official bag or fee sticker. Some communes charge by weight instead.
  ch_pet: Shops that sell drinks take these back. The container is for PET drink bottles only, and you get no money back.
  ch_plastic_bottles: Most large supermarkets collect empty plastic bottles. Keep them out of the opening for PET.
  ch_refillables: Only refillable bottles and their crates carry a deposit. Take them back to a shop that sells them.
  de_bring: Packaging is not collected from homes here. Take it in, and follow the signs on the containers.
  de_bring_in_2024: In 2024 packaging was not collected from homes here. If your home now has a yellow bin or sack, use that.
  de_food_brought: Collect food waste in a paper bag, never a plastic one, and take it to a collection point.
  de_medicines: Pharmacies may take medicines back, but do not have to. Many districts also allow them in the Restmüll.
  de_munich: New since 1 January 2027, and for packaging only. Glass and clothes still go to the Wertstoffinsel.
  de_sack_or_bin: If your home has a Gelbe Tonne instead, it takes the same things.
  de_yellow_or_brought: Most homes have a yellow bin or sack. In some districts, mainly in Bavaria, you take packaging to a collection point.
  de_yellow_or_orange: This bin may be yellow or orange. Both take the same things.
  dk_batteries: Keep them in a clear bag of their own. Many homes have them collected, and recycling centres take them too.
  dk_food_and_residual: Madaffald and Restaffald usually share a bin, with a side each. The colour shown is the sign's, not the bin's.
  dk_glass_and_metal: Glas and Metal usually share a bin here. The colour shown is the sign's, not the bin's.
  dk_hazard_box: Small things go in your home's hazardous waste box (miljøkasse), and large things and gas bottles to the recycling centre. The colour shown is the sign's.
  dk_paper_and_cardboard: Papir and Pap usually share a bin here. The colour shown is the sign's, not the bin's.
  dk_shared_bin: This usually shares a bin here, so find the compartment with its sign. The colour shown is the sign's, not the bin's.
  dk_small_electrical: Many homes have it collected, often in the hazardous waste box (miljøkasse), and recycling centres take it too. The colour shown is the sign's.
  dk_textile_bag: It is collected from homes, dry and in a closed bag. The colour shown is the sign's, not the bag's.
  dk_with_plastic: Cartons usually go in the same compartment as Plast.
  ee_packaging: Use a yellow public container, or your home's packaging bin if it has one, whatever its colour. The label may say Segapakend.
  ee_paper: Most blocks of flats have this bin, though it is not always blue. Without one, take boxes to a public container and other paper to the recycling centre.
  fi_old_colour: This is the usual colour of older bins. New bins and signs use other colours, so go by the name.
  fi_old_name: Finland is changing this name to Sekajäte, so your bin may carry either.
  fi_worn_textiles: Take them to a textile collection point, clean, dry and in a closed bag. The mixed waste bin is allowed too.
  gb_beside_bin: Many homes here can also put this out in a separate bag, never inside a bin. Check first what your council takes.
  gb_changing: Collections here are being changed. Check with your council before you put this out.
  gb_container_unknown: Homes here usually have several recycling bins, boxes or bags. We have not confirmed which one takes this, so check with your council.
  gb_flats_differ: Flats and rural homes may have a different container, or none.
  gb_food_unknown: We have not confirmed that food waste is collected here. Check with your council.
  gb_glass_unknown: We have not confirmed whether your recycling bin takes glass. Check with your council, as some use a separate box or bottle banks.
  gb_paper_unknown: We have not confirmed whether paper goes in your main recycling bin or has its own. Check with your council.
  gb_soft_plastic: Many large supermarkets collect plastic bags and wrappers.
  ie_brown_bin: This is known as the brown bin. If you have none, ask your waste collector, who must offer one on the mainland.
  ie_recycling: Put things in clean, dry and loose, not in a bag. The bin's colour depends on your waste collector.
  lt_colour_code: This is the usual colour. Some containers are black or sunk into the ground, so go by the name on the label.
  lt_orange_bag: Tie the orange bag tightly and put it in the mixed waste container. The sorting plant picks it out by its colour.
  lt_sealed_textiles: Use a street container for textiles. Anything dirty or wet must be sealed in a leak-proof bag.
  lv_bio: Not every home has this bin. Keep plastic bags, liquids and thuja clippings out of it.
  lv_home_or_point: Use the container at your building, or any public sorting point. Everything must be empty and clean.
  lv_pharmacy: Many pharmacies take medicines back, but not all. You can also hand them in as hazardous waste.
  se_coloured_bag: At a house, all the coloured bags go in one bin, each tied with a double knot. Flats may have separate bins instead.
  se_compartment: At a house, use the bin compartment with this name. Flats usually have a separate bin for it.
  se_hang_on_box: Take it to a collection box in a shop, or to the recycling centre. Some houses have a box for small items that hangs on the bin.
  se_new_bins: Houses here are getting bins with a compartment for this. Yours may not have arrived yet.
  se_textile_waste: Recycling centres take clean, dry textiles, even torn ones. Anything mouldy or ruined may go in Restavfall.
  se_three_bins: At a house with three bins, Kärl 1 is for food and residual waste, Kärl 2 for paper and plastic packaging, and Kärl 3 for glass and metal packaging.
