condition:
  de_blue_receipt: A blue-grey receipt?
  de_feathers: Clean, and filled with feathers or down?
  de_no_sharps_container: No puncture-proof container to seal it in?
  de_plants_only: Does your Biotonne take plant waste only?
  de_takes_non_packaging: Does your bin's label allow more than packaging?

note:
  de_bring: Packaging is not collected from homes here. Take it in, and follow the signs on the containers.
  de_bring_in_2024: In 2024 packaging was not collected from homes here. If your home now has a yellow bin or sack, use that.
  de_food_brought: Collect food waste in a paper bag, never a plastic one, and take it to a collection point.
  de_lid_colour: The colour shown is that of the lid.
  de_medicines: Pharmacies may take medicines back, but do not have to. Many districts also allow them in the Restmüll.
  de_munich: New since 1 January 2027, and for packaging only. Glass and clothes still go to the Wertstoffinsel.
  de_sack_or_bin: If your home has a Gelbe Tonne instead, it takes the same things.
  de_yellow_or_brought: Most homes have a yellow bin or sack. In some districts, mainly in Bavaria, you take packaging to a collection point.
  de_yellow_or_orange: This bin may be yellow or orange. Both take the same things.
