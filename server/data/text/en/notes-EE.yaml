condition:
  ee_no_glass_container: No glass container at the collection point?
  ee_packaging_bag: Ordered a packaging bag for your house?

note:
  ee_packaging: Use a yellow public container, or your home's packaging bin if it has one, whatever its colour. The label may say Segapakend.
  ee_paper: Most blocks of flats have this bin, though it is not always blue. Without one, take boxes to a public container and other paper to the recycling centre.
