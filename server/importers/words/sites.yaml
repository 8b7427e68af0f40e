# The words by which files name kinds of site. Written as in materials.yaml.

# A staffed yard.
centre: >-
  recycling centre*, recycling center*, household waste * centre*, household waste * site*, hwrc*, hrc,
  civic amenity*, amenity site*, wertstoffhof*, recyclinghof*, recyclingzentr*, recyclingpark*,
  wertstoffzentr*, altstoffsammelzentr*, abfallsammelzentr*, abfallwirtschaftszentr*, asz, wsz,
  mistplatz*, entsorgungshof*, entsorgungspark*, entsorgungszentr*, ökihof*, återvinningscentral*,
  åvc, kretsloppspark*, genbrugsplads*, *genbrugsstation*, genbrugscent*, jäteasem*, lajitteluasem*,
  sortti asem*, jätekesku*, jäätmejaam*, keskkonnajaam*, pieņemšanas laukum*, šķirošanas laukum*,
  eko laukum*, gabarit* atliekų * aikštel*, dgasa

# A station of a national packaging scheme, where paper, glass and other packaging are brought.
packagingStation: >-
  återvinningsstation*, åvs, ekopiste*, pakendipunkt*, antrinių žaliavų

# Bins for litter or for a street's refuse, which are not drop-off points.
litterBin: >-
  litter bin*, dog bin*, dog waste bin*, grit bin*, papierkorb*, abfalleimer, mülleimer, hundekot*,
  papperskorg*, hundlatrin*, skraldespand*, affaldskurv*, papirkurv*, roska astia*, roskakori*,
  roskis*, prügikast*, atkritumu urn*, šiukšlių dėž*, šiukšliadėž*, komunalinių atliekų konteiner*
