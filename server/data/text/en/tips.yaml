# What to do with an item before it goes. A tip names no bin and holds in every country.
# items/tip-categories.csv limits some tips to the categories in which they are true.
tip:
  # Packaging
  empty_it: Empty it completely first.
  scrape_out: Scrape out what is left. It does not have to be spotless.
  drain_it: Pour out the last drops.
  shake_out: Shake out any crumbs or bits left inside.
  squeeze_out: Squeeze out as much as you can.
  quick_rinse: If it is sticky or smells, give it a quick rinse in cold water.
  squash_it: Squash it to save space.
  do_not_crush: Do not crush it, or the machine may not recognise it.
  keep_label: Leave the label on so that the barcode can be read.
  push_out_dents: Push out the dents as best you can so that the barcode can be read.
  labels_can_stay: There is no need to soak off the label.
  do_not_nest: Do not push packs inside each other, as sorting machines cannot pull them apart.
  peel_off_lid: Pull any foil or film lid right off.
  remove_sleeve: Take off any cardboard sleeve and sort it on its own.
  remove_pad: Take out the absorbent pad, which cannot be recycled.
  remove_pump: Take off the pump or spray head if it unscrews.
  use_last_drop: Add a splash of water and shake to use up the last of it.
  separate_materials: Separate different materials if they come apart easily.
  card_from_plastic: Pull the card and the plastic apart and sort each on its own.
  no_food_left: Make sure that no food or drink is left on it.
  empty_bag: Check that nothing is left inside, not even a receipt.
  use_bag_again: If it is clean and whole, use it again first.
  keep_for_parcels: If it is clean, keep it for your next parcel.
  break_foam: Break large pieces inside a bag so that the beads do not blow about.
  scrunch_foil: Scrunch it loosely so that it does not get lost in sorting.
  mind_tin_edge: Push the lid down inside so that its edge cuts nobody.
  reuse_for_storage: It makes a good container, so think about using it again.
  check_every_pocket: Check that every pocket is empty. Leftover medicine is sorted differently.
  check_compost_mark: Look for a certification mark, as the word “bio” alone does not mean compostable.
  not_home_compost: Do not compost it at home unless its label says that you can.
  drain_capsule: Let it cool and drip dry first.
  maker_take_back: Check whether the maker or the shop takes used ones back.
  wipe_to_recycle: If you can wipe it clean, it can be sorted like any other empty pack.
  leave_it_whole: Do not pierce or crush it.
  spray_until_silent: It is empty only when nothing hisses or sloshes.
  let_tin_dry: Scrape it out and leave the lid off until the last film has dried.
  ask_about_deposit: Ask the shop first, as there may be a deposit on it.

  # Paper and card
  keep_dry: Keep it dry until it goes out.
  remove_plastic_wrap: Take off any plastic wrapping and free samples.
  staples_can_stay: Staples can stay in.
  hide_details: Tear off or black out your personal details.
  shred_first: Shred it or tear it up small so that nobody can read it.
  collect_stamps: Some charities collect used stamps to raise money.
  bag_shreds: Put the shreds in a paper bag or envelope so that they do not blow about.
  flatten_it: Flatten it to save space.
  remove_packing: Take out any foam, film and other packing.
  peel_tape: Pull off long strips of tape. Small bits can stay.
  remove_crusts: Take out crusts, dip pots and liners.
  tear_off_clean: Tear off any clean parts and sort them as ordinary cardboard.
  remove_ribbons: Take off ribbons, bows and sticky tape.
  scrunch_test: Scrunch it up. If it springs back, it has plastic in it.
  remove_decorations: Take off any glitter, ribbon or badges.
  remove_covers: Tear off hard or plastic covers.
  remove_binding: Pull out any wire or plastic binding.
  pass_on_book: If it can still be read, offer it to a charity shop or a book swap.
  lid_off_cup: Take off the lid and sort it on its own.
  fold_small: Fold or roll it up so that it takes less room.
  use_sheet_again: A sheet that is not scorched can be used again.
  no_cleaner_on_it: Leave out any that has soaked up cleaner or other chemicals.

  # Glass and ceramics
  do_not_smash: There is no need to break it.
  remove_cork: Pull out any cork or stopper.
  check_real_cork: Check that it is real cork, as plastic stoppers count as plastic packaging.
  wrap_shards: If it is broken, wrap the pieces in newspaper so that nobody is cut.
  box_shards: Pick up broken pieces with gloves and carry them in a sturdy box.
  tape_pane: Tape across any cracks and wear gloves to carry it.
  remove_frame: Take off the frame if it comes away easily.

  # Food
  remove_packaging: Take off any packaging first.
  remove_stickers: Take off any stickers, bands and nets.
  drain_liquid: Drain off as much liquid as you can.
  let_cool: Let it cool down first.
  wrap_in_paper: Wrap it in a little kitchen paper to keep smells and flies away.
  freeze_until_collection: In hot weather, keep it in the freezer until collection day.
  not_on_compost_heap: Keep it off an open compost heap, where it attracts rats.
  compost_at_home: It also breaks down well in a home compost heap.
  use_stale_bread: Stale bread with no mould on it still makes good toast or breadcrumbs.
  best_before: Food is often still good after its best-before date, but not after its use-by date.
  soak_up_liquid: Soak up anything runny with kitchen paper so that it does not leak.
  crush_shells: Crush the shells so that they take less room.
  drip_dry: Let it drip dry so that the bag does not get soggy.
  plastic_tea_bag: Silky tea bags are often plastic, so tear those open and use only the leaves.
  let_fat_set: Let it set, then wipe it up with kitchen paper.
  fat_blocks_drains: Never pour it down the sink, where it hardens and blocks the pipes.
  bottle_oil: Let it cool, then pour it into a container with a tight lid.
  no_other_oil: Do not mix it with engine oil or other liquids.

  # Garden
  remove_ties: Take off any wrapping, wire and ribbon.
  remove_pot: Take it out of its pot and shake off the loose soil.
  no_stones_or_plastic: Pick out any stones, plastic and wire.
  let_wilt: Let it dry for a day or two so that it is lighter and smells less.
  leave_as_mulch: A thin layer also makes good mulch under shrubs.
  shake_off_soil: Shake the soil off the roots.
  cut_to_length: Cut it into lengths that one person can carry.
  strip_tree: Take off all decorations, lights and the stand.
  never_compost: Never compost it or dump it outdoors, as it can spread from scraps.
  not_home_heap: Keep it off your own compost heap, which is too cool to kill the disease.
  offer_firewood: Offer it to someone with a stove or a fireplace.
  bag_plant: Seal every part in a strong bag, with the roots and seeds.
  cover_skin: Cover your skin and eyes, as the sap can burn or poison.
  reuse_soil: Spread clean leftovers in the garden or offer them to a neighbour.
  small_loads: It is heavy, so fill sacks or buckets only halfway.

  # Bathroom, pets and sweepings
  never_flush: Never flush it down the toilet.
  roll_and_close: Roll it up tightly and close it with its tabs.
  bag_it: Tie it up in a bag first.
  cover_blade: Cover the sharp edge with card and tape so that nobody is cut.
  cut_loops: Snip the loops so that animals cannot get caught in them.
  use_it_up: Use it up or give it to someone who will.
  not_down_drain: Do not pour it down the sink, the toilet or an outside drain.
  sort_empty_pack: Once the pack is empty, it can be sorted as packaging.
  wash_hands: Wash your hands afterwards.
  ask_vet: For a pet or any larger animal, ask a vet what to do.
  do_not_touch: Do not touch it with bare hands.
  cool_ash: Leave it in a metal bucket for a few days, as embers stay hot for a long time.
  bag_dust: Bag it so that the dust does not fly about.
  put_it_out: Make sure that it is completely out and cold.
  wrap_gum: Wrap it in a scrap of paper.
  melt_down: Leftover wax can be melted down and used again.
  soak_firework: Let it cool, then soak it in water overnight.

  # Household things
  pass_it_on: If it can still be used, sell it or give it away.
  check_for_battery: Check for a battery, light or sound. Anything with one counts as electrical.
  reuse_brush: An old one is handy for cleaning taps, tiles and bike chains.
  choking_risk: Do not pass it on, as worn rubber can break off and choke a baby.
  ball_up_tape: Roll it into a ball so that it does not stick to other things.
  let_air_out: Let all the air out first.
  coil_it: Coil it up and tie it so that it cannot tangle in machinery.
  destroy_data: If it holds anything private, scratch or cut it first.
  remove_case: Take it out of its case or sleeve and sort that on its own.
  remove_other_parts: Take off parts made of other materials if that is easy.
  collect_small_metal: Collect small pieces in a tin until you have a handful.
  wipe_off_grease: Wipe off food and grease.
  wipe_off_oil: Wipe off any oil.
  remove_key_tag: Take off any tag that shows your address.
  cut_card: Cut through the chip, the number and the magnetic strip.
  ask_issuer: Ask the office that issued it whether you must hand it back.
  ask_optician: Many opticians collect old pairs for reuse.
  hose_down: Empty it and brush off any dirt.
  remove_fuel: Take out any fuel, oil or gas bottle and hand that in separately.
  remove_gas_cartridge: Take out any gas cartridge and hand that in separately.
  repair_bike: Bicycle workshops and charities often take old ones for repair or parts.
  return_if_lent: If a clinic lent it to you, ask whether they want it back.
  cut_straps: If it has been in a crash, cut the straps so that nobody uses it again.
  let_harden: Let any paint or glue on it dry hard first.
  must_be_hard: Check that it is hard right through. Anything still wet counts as paint.

  # Clothes and fabric
  clean_and_dry: Make sure that it is clean and dry.
  no_need_to_wash: If it goes out as rubbish, there is no need to wash it.
  bag_textiles: Put it in a tied bag to keep out damp and dirt.
  empty_pockets: Empty the pockets.
  tie_pairs: Tie pairs together so that they do not get separated.
  use_as_rag: Old cotton makes good cleaning rags.
  keep_from_clean: Keep it away from clean textiles, as one damp piece can spoil a whole load.
  wash_if_you_can: If a wash would get it clean, it can be sorted like any other textile.
  ask_shelter: Animal shelters are often glad of clean ones.
  remove_hooks: Take off any hooks, rings and weights.
  try_cobbler: A cobbler can often mend soles, straps and zips.

  # Batteries and electrical things
  tape_terminals: Tape over the terminals of lithium and 9-volt batteries so that they cannot spark.
  tape_contacts: Tape over the contacts so that they cannot spark.
  store_cool_dry: Keep it somewhere cool and dry until you hand it in.
  away_from_children: Keep it away from children and pets until it is gone.
  damaged_battery: If it is swollen or damaged, keep it away from anything that burns and tell the staff.
  carry_upright: Carry it upright so that nothing leaks.
  ask_seller: If you are buying a new one, ask the seller to take the old one.
  remove_batteries: Take out any batteries that come out easily and hand them in separately.
  leave_sealed_battery: Never prise out a built-in battery, as it can catch fire.
  remove_bulbs: Take out any bulbs and sort them on their own.
  remove_refill: Take out the refill and sort it on its own.
  remove_electrics: Take out any pump, heater and lights, which count as electrical.
  ask_provider: If it came from your provider, ask whether they want it back.
  wipe_data: Back up and erase any personal data on it.
  sign_out: Sign out of your accounts and reset it to factory settings.
  remove_cards: Take out any SIM and memory cards.
  works_pass_on: If it still works, sell it or give it away.
  try_repair: A repair café or shop may be able to fix it.
  empty_appliance: Empty out any food, water or dust.
  drain_machine: Drain the water and tape up the hoses before you move it.
  remove_cartridges: Take out the paper and the ink or toner cartridges.
  protect_screen: Take care not to break the screen.
  defrost_it: Empty it and let it defrost the day before.
  mind_cooling_pipes: Do not cut or dent the pipes, which hold refrigerant gas.
  use_installer: Have it disconnected by a qualified fitter.
  bundle_cable: Wind up any lead so that it does not tangle.
  never_crush_vape: Never crush it or take it apart, as the battery can catch fire.
  remove_pod: Take out the pod or empty the tank if it is made to come off.
  keep_bulb_whole: Carry it in a box or its old pack so that it does not break.
  air_the_room: If it breaks, air the room and pick up the pieces without a vacuum cleaner.
  check_filament: Check the label, as some LED bulbs are made to look like this.
  bag_cartridge: Put it in a bag or the new one’s box so that it cannot leak.
  do_not_open: Do not open it or take it apart.
  replace_alarm: Fit the new alarm before you take down the old one.

  # Medicines and hazardous things
  keep_in_blister: Leave it in its blister, bottle or tube, and sort the outer box on its own.
  remove_name_label: Take off any label with your name on it.
  remove_medicines: Take out any medicines and sort them on their own.
  remove_needle: Put any loose needles in a sharps box first.
  use_sharps_box: Put it straight into a sharps box or another container that it cannot pierce.
  ask_pharmacy: Ask your pharmacy or clinic how they want it packed.
  fold_sticky_side: Fold it in half with the sticky sides together.
  check_no_mercury: Check the liquid. Red or blue is spirit, but silver may be mercury, which is hazardous.
  cap_back_on: Screw the cap back on, and do not rinse it out.
  keep_cap_on: Keep the cap on so that it cannot spray by accident.
  away_from_heat: Keep it away from heat, sparks and direct sun.
  original_container: Leave it in its own container, tightly closed.
  never_mix: Never mix it with anything else.
  label_it: If the label is missing, write on the container what you know about it.
  offer_paint: Neighbours and community projects are often glad of usable leftovers.
  wear_gloves: Wear gloves when you handle it.
  leakproof: Carry it in a closed container that cannot leak.
  have_tank_cleaned: Have a specialist firm empty and clean it.
  rags_self_ignite: Keep it in a closed jar or tin, as oily cloth can catch fire by itself.
  seal_in_jar: Pack it in an airtight container, padded so that it cannot break.
  close_valve: Close any valve, and never try to empty or pierce it.
  return_cylinder: Dealers take back refillable bottles of their own brand.
  do_not_light: Never try to light it or take it apart.
  call_police: Do not move anything that you have found. Call the police and ask what to do.
  ask_police: Call the police and ask how to hand it in.
  must_be_fired: Check that it has been fired, as live rounds must go to the police.
  do_not_disturb: Do not break, saw, drill or sweep it, as the dust is dangerous to breathe.
  ask_before_moving: Ask your waste authority how to pack it before you move it.
  never_burn: Never burn it, as the smoke and ash are toxic.
  keep_from_plain_wood: Keep it apart from untreated wood.

  # Bulky and building waste
  take_apart: Take it apart if that makes it easier to carry.
  empty_drawers: Empty it and tape any doors and drawers shut.
  keep_out_of_rain: Keep it out of the rain, as it is far heavier and harder to recycle when wet.
  roll_and_tie: Roll it up and tie it in pieces that one person can carry.
  pull_nails: Pull out or hammer down any nails that stick out.
  keep_rubble_clean: Keep it free of wood, plastic and plasterboard.
  sort_by_material: Keep each material apart when you load up.
  check_limits: Check for limits and charges before you bring a large amount.
  may_hold_asbestos: If it dates from before 2000, find out whether it holds asbestos before you break it.
  mask_and_bag: Wear gloves and a dust mask, and seal it in strong bags.
  ask_about_rim: Ask whether it has to come off the rim first.
  scrap_certificate: Use an authorised vehicle dismantler, and ask for a certificate of destruction.
  call_ahead: Call ahead, as not every site can take it.
  ask_about_amount: For more than a bagful, ask your waste authority what to do.
  seal_infested: Seal it in plastic before you move it, and tell the staff about the bugs.
