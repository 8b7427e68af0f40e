condition:
  gb_caddy_liner: Used to line a food caddy?
  gb_dark_plastic: Black or brown plastic?
  gb_given_caddy: Has the council given you a food caddy?
  gb_no_glass_collection: No glass collection at your home?
  gb_no_paper_container: No separate bin, box or bag for paper?
  gb_not_stretchy: Tears instead of stretching?

note:
  gb_beside_bin: Many homes here can also put this out in a separate bag, never inside a bin. Check first what your council takes.
  gb_changing: Collections here are being changed. Check with your council before you put this out.
  gb_container_unknown: Homes here usually have several recycling bins, boxes or bags. We have not confirmed which one takes this, so check with your council.
  gb_flats_differ: Flats and rural homes may have a different container, or none.
  gb_food_unknown: We have not confirmed that food waste is collected here. Check with your council.
  gb_glass_unknown: We have not confirmed whether your recycling bin takes glass. Check with your council, as some use a separate box or bottle banks.
  gb_paper_unknown: We have not confirmed whether paper goes in your main recycling bin or has its own. Check with your council.
  gb_sharps: Get a sharps bin from your doctor or pharmacy, and ask them or your council where to hand it in. Never put it in a household bin.
  gb_soft_plastic: Many large supermarkets collect plastic bags and wrappers.
