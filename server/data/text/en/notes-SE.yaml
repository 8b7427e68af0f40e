condition:
  se_broken_and_wrapped: Broken, and well wrapped?
  se_dyed: Dyed or printed?

note:
  se_coloured_bag: At a house, all the coloured bags go in one bin, each tied with a double knot. Flats may have separate bins instead.
  se_compartment: At a house, use the bin compartment with this name. Flats usually have a separate bin for it.
  se_hang_on_box: Take it to a collection box in a shop, or to the recycling centre. Some houses have a box for small items that hangs on the bin.
  se_new_bins: Houses here are getting bins with a compartment for this. Yours may not have arrived yet.
  se_textile_waste: Recycling centres take clean, dry textiles, even torn ones. Anything mouldy or ruined may go in Restavfall.
  se_three_bins: At a house with three bins, Kärl 1 is for food and residual waste, Kärl 2 for paper and plastic packaging, and Kärl 3 for glass and metal packaging.
