condition:
  lt_cooked: Cooked, not raw?
  lt_nemezis: Is your waste collected by Nemėžio komunalininkas?
  lt_plants_only: No meat, fish, egg or dairy in it?

note:
  lt_colour_code: This is the usual colour. Some containers are black or sunk into the ground, so go by the name on the label.
  lt_orange_bag: Tie the orange bag tightly and put it in the mixed waste container. The sorting plant picks it out by its colour.
  lt_sealed_textiles: Use a street container for textiles. Anything dirty or wet must be sealed in a leak-proof bag.
