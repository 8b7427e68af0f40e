condition:
  lv_not_glossy: Plain paper, not glossy?
  lv_on_label: Listed on your packaging container's label?

note:
  lv_bio: Not every home has this bin. Keep plastic bags, liquids and thuja clippings out of it.
  lv_home_or_point: Use the container at your building, or any public sorting point. Everything must be empty and clean.
  lv_pharmacy: Many pharmacies take medicines back, but not all. You can also hand them in as hazardous waste.
