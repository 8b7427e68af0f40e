condition:
  ch_grid_print: Printed with a grid, and filled with food waste?
  ch_pet_logo: Has the PET recycling logo?
  ch_plastics_bag: Have a paid plastics bag that takes it, such as RecyBag?
  ch_refused: Not allowed in your commune's organic waste?

note:
  ch_bag_seen_in_part: Use your commune's official bag or fee sticker. We have confirmed this name for only part of the canton.
  ch_bundles: Tie it in bundles with string for collection day. In some communes you take it to a collection point.
  ch_collected_or_brought: Some communes collect this from homes. In others you take it to a collection point.
  ch_official_bag: Use your commune's official bag or fee sticker. Some communes charge by weight instead.
  ch_pet: Shops that sell drinks take these back. The container is for PET drink bottles only, and you get no money back.
  ch_plastic_bottles: Most large supermarkets collect empty plastic bottles. Keep them out of the opening for PET.
  ch_refillables: Only refillable bottles and their crates carry a deposit. Take them back to a shop that sells them.
