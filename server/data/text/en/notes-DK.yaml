condition:
  dk_nappy_bin: A nappy bin at your home?

note:
  dk_batteries: Keep them in a clear bag of their own. Many homes have them collected, and recycling centres take them too.
  dk_food_and_residual: Madaffald and Restaffald usually share a bin, with a side each. The colour shown is the sign's, not the bin's.
  dk_glass_and_metal: Glas and Metal usually share a bin here. The colour shown is the sign's, not the bin's.
  dk_hazard_box: Small things go in your home's hazardous waste box (miljøkasse), and large things and gas bottles to the recycling centre. The colour shown is the sign's.
  dk_paper_and_cardboard: Papir and Pap usually share a bin here. The colour shown is the sign's, not the bin's.
  dk_public_container: Take it to a public container in your area, or to the recycling centre.
  dk_shared_bin: This usually shares a bin here, so find the compartment with its sign. The colour shown is the sign's, not the bin's.
  dk_small_electrical: Many homes have it collected, often in the hazardous waste box (miljøkasse), and recycling centres take it too. The colour shown is the sign's.
  dk_textile_bag: It is collected from homes, dry and in a closed bag. The colour shown is the sign's, not the bag's.
  dk_with_plastic: Cartons usually go in the same compartment as Plast.
