condition:
  caddy_liner: Zertifiziert kompostierbar und mit Bioabfall gefüllt?
  certified_compostable: Als zertifiziert kompostierbar gekennzeichnet?
  clean_and_dry: Sauber und trocken?
  clear_glass: Weißglas?
  coloured_glass: Buntglas?
  cooked: Gekocht statt roh?
  deposit_mark: Mit Pfandzeichen?
  emptied: Ausgeleert?
  foil_or_glitter: Mit Folie, Glitzer oder Kunststoff beschichtet?
  food_stuck: Kleben Essensreste daran?
  fully_empty: Ganz leer?
  greasy: Fettig oder mit Essensresten?
  large_amount: Eine große Menge?
  medicine_left: Noch Arznei drin?
  nappy_bin: Hast du eine Windeltonne?
  no_deposit_mark: Kein Pfandzeichen?
  no_food_collection: Werden bei dir keine Küchenabfälle gesammelt?
  no_such_bin: Hast du keine solche Tonne?
  not_empty: Noch etwas darin?
  not_packaging: Als Produkt gekauft, nicht als Verpackung?
  packaging: War es eine Verpackung?
  private_house: Wohnst du in einem Haus mit eigenen Tonnen?
  refillable: Eine Mehrwegflasche mit Pfand?
  refused_by_shop: Im Geschäft abgelehnt?
  small_amount: Nur eine kleine Menge?
  small_item: Nur ein kleines Teil?
  still_usable: Noch brauchbar?
  too_big: Zu groß für die Tonne?
  worn_out: Verschlissen?
  at_meat_allowed: Erlaubt deine Gemeinde Fleisch im Biomüll?
  ch_grid_print: Mit Gitterdruck und mit Küchenabfällen gefüllt?
  ch_pet_logo: Mit PET-Recycling-Logo?
  ch_plastics_bag: Hast du einen kostenpflichtigen Sammelsack dafür, etwa RecyBag?
  ch_refused: Im Grüngut deiner Gemeinde nicht erlaubt?
  de_feathers: Sauber und mit Federn oder Daunen gefüllt?
  de_no_sharps_container: Kein stichfester, verschließbarer Behälter zur Hand?
  de_plants_only: Darf nur Pflanzliches in deine Biotonne?
  de_takes_non_packaging: Erlaubt die Aufschrift deiner Tonne mehr als Verpackungen?
  ee_no_glass_container: Kein Glascontainer an der Sammelstelle?
  ee_packaging_bag: Hast du für dein Haus einen Verpackungssack bestellt?
  gb_caddy_liner: Als Beutel im Bioeimer benutzt?
  gb_dark_plastic: Schwarzer oder brauner Kunststoff?
  gb_given_caddy: Hast du vom Bezirk einen Bioeimer bekommen?
  gb_no_glass_collection: Wird Glas bei dir nicht abgeholt?
  gb_no_paper_container: Kein eigener Behälter oder Sack für Papier?
  gb_not_stretchy: Reißt die Folie, statt sich zu dehnen?
  ie_not_certified: Nicht als zertifiziert kompostierbar gekennzeichnet?
  lt_nemezis: Holt Nemėžio komunalininkas deinen Abfall ab?
  lt_plants_only: Ohne Fleisch, Fisch, Ei und Milchprodukte?
  lv_not_glossy: Normales Papier ohne Hochglanz?
  lv_on_label: Steht es auf deinem Verpackungscontainer?
  se_broken_and_wrapped: Zerbrochen und gut eingewickelt?
  se_dyed: Gefärbt oder bedruckt?

note:
  ask_first: Wirf das in keine Tonne und bring es nirgends unangemeldet hin. Frage die Abfallberatung, wie du es abgeben kannst.
  battery_box: Sammelboxen stehen in Geschäften, die Batterien verkaufen. Auch Recyclinghöfe nehmen sie an.
  bulky_pickup: Bring es zum Recyclinghof oder frage nach einer Abholung. Das kann etwas kosten.
  clothes_bank: Nutze einen Container oder einen Sozialladen. Alles muss trocken und in einem verschlossenen Sack sein.
  electrical_take_back: Recyclinghöfe nehmen Elektrogeräte kostenlos an, ebenso viele Geschäfte, die welche verkaufen.
  garden_subscription: Diese Tonne musst du meist extra bestellen und bezahlen.
  glass_by_colour: Am Container wird Glas nach Farben getrennt. Achte auf die Aufschrift an den Öffnungen.
  green_waste_site: Kompostiere es selbst oder bring es zu einem Sammelplatz für Grünschnitt.
  hazardous_hand_in: Gib es beim Personal der Sammelstelle oder der mobilen Sammlung ab. Stell es nie vor das Tor.
  lid_colour: Gezeigt wird die Farbe des Deckels.
  pharmacy: Gib es beim Personal einer Apotheke ab.
  public_container: Bring es zu einem öffentlichen Container in deiner Nähe oder zum Recyclinghof.
  recycling_centre: Eine betreute Sammelstelle mit Containern für jedes Material. Prüfe vorher Öffnungszeiten und Gebühren.
  return_machine: Dein Pfand bekommst du am Automaten oder an der Kasse eines Geschäfts zurück, das Getränke verkauft.
  seen_in_part: Diese Tonne ist nur für einen Teil der Region bestätigt. Deine kann anders heißen oder aussehen.
  seller_take_back: Bitte ein Geschäft, das so etwas verkauft, um Rücknahme.
  sharps_bin: Hol dir in der Arztpraxis oder Apotheke eine Kanülenbox und frage dort oder bei der Gemeinde, wo du sie abgibst. Wirf sie nie in eine Mülltonne.
  sign_colour: Gezeigt wird die Farbe des Trennsymbols. Die Tonne selbst kann jede Farbe haben.
  some_homes: Nicht jeder Haushalt hat diese Sammlung.
  street_point: Hast du keine solche Tonne und keinen Sack, nutze eine öffentliche Sammelstelle.
  at_medicines: Gib sie ohne Schachtel ab. Viele Apotheken nehmen sie freiwillig ebenfalls zurück.
  at_oil_bucket: Sammle es im Kübel vom Altstoffsammelzentrum und tausche dort den vollen gegen einen sauberen.
  ch_bag_seen_in_part: Nutze den Gebührensack oder die Gebührenmarke deiner Gemeinde. Dieser Name ist nur für einen Teil des Kantons bestätigt.
  ch_bundles: Schnüre für den Sammeltag Bündel. In manchen Gemeinden bringst du sie zur Sammelstelle.
  ch_collected_or_brought: Manche Gemeinden holen das ab. In anderen bringst du es zur Sammelstelle.
  ch_official_bag: Nutze den Gebührensack oder die Gebührenmarke deiner Gemeinde. Manche Gemeinden rechnen nach Gewicht ab.
  ch_pet: Läden, die Getränke verkaufen, nehmen sie zurück. Der Container ist nur für PET-Getränkeflaschen, und Geld gibt es dafür nicht.
  ch_plastic_bottles: Die meisten großen Supermärkte sammeln leere Plastikflaschen. Wirf sie nicht in die Öffnung für PET.
  ch_refillables: Depot gibt es nur auf Mehrwegflaschen und ihre Harasse. Bring sie in einen Laden zurück, der sie verkauft.
  de_bring: Verpackungen werden hier nicht abgeholt. Bring sie selbst weg und achte auf die Schilder an den Containern.
  de_bring_in_2024: 2024 wurden Verpackungen hier nicht abgeholt. Hast du inzwischen eine Gelbe Tonne oder einen Gelben Sack, nutze diese Sammlung.
  de_food_brought: Sammle Küchenabfälle in einer Papiertüte, nie in Plastik, und bring sie zu einer Sammelstelle.
  de_medicines: Apotheken dürfen Medikamente zurücknehmen, müssen aber nicht. Viele Kreise erlauben sie auch im Restmüll.
  de_munich: Neu seit 1. Januar 2027 und nur für Verpackungen. Glas und Kleidung kommen weiter zur Wertstoffinsel.
  de_sack_or_bin: Hast du stattdessen eine Gelbe Tonne, gehört dort dasselbe hinein.
  de_yellow_or_brought: Die meisten Haushalte haben Gelbe Tonne oder Gelben Sack. In einigen Kreisen, vor allem in Bayern, bringst du Verpackungen zur Sammelstelle.
  de_yellow_or_orange: Diese Tonne kann gelb oder orange sein. In beide gehört dasselbe.
  dk_batteries: Sammle sie in einem eigenen durchsichtigen Beutel. Oft werden sie abgeholt, und auch Recyclinghöfe nehmen sie an.
  dk_food_and_residual: Madaffald und Restaffald teilen sich meist eine Tonne mit zwei Fächern. Gezeigt wird die Farbe des Symbols, nicht der Tonne.
  dk_glass_and_metal: Glas und Metal teilen sich hier meist eine Tonne. Gezeigt wird die Farbe des Symbols, nicht der Tonne.
  dk_hazard_box: Kleines kommt in deine Schadstoffbox (miljøkasse), Großes und Gasflaschen zum Recyclinghof. Gezeigt wird die Farbe des Symbols.
  dk_paper_and_cardboard: Papir und Pap teilen sich hier meist eine Tonne. Gezeigt wird die Farbe des Symbols, nicht der Tonne.
  dk_shared_bin: Die Tonne ist hier meist geteilt. Suche das Fach mit dem passenden Symbol. Gezeigt wird dessen Farbe, nicht die der Tonne.
  dk_small_electrical: Das wird vielerorts abgeholt, oft in der Schadstoffbox (miljøkasse), und auch Recyclinghöfe nehmen es an. Gezeigt wird die Farbe des Symbols.
  dk_textile_bag: Textilien werden trocken und im verschlossenen Sack abgeholt. Gezeigt wird die Farbe des Symbols, nicht des Sacks.
  dk_with_plastic: Getränkekartons kommen meist in dasselbe Fach wie Plast.
  ee_packaging: Nutze einen gelben öffentlichen Container oder, falls vorhanden, deine Verpackungstonne, gleich welcher Farbe. Darauf kann Segapakend stehen.
  ee_paper: Die meisten Mehrfamilienhäuser haben diese Tonne, sie ist aber nicht immer blau. Sonst kommen Kartons in öffentliche Container und anderes Papier zum Recyclinghof.
  fi_old_colour: Das ist die übliche Farbe älterer Tonnen. Neue Tonnen und Schilder haben andere Farben, richte dich also nach dem Namen.
  fi_old_name: Finnland ändert diesen Namen gerade in Sekajäte. Auf deiner Tonne kann beides stehen.
  fi_worn_textiles: Bring sie sauber, trocken und im verschlossenen Sack zur Textilsammlung. Auch der Restabfall ist erlaubt.
  gb_beside_bin: Viele Haushalte können das hier auch in einem eigenen Beutel bereitstellen, nie in der Tonne. Prüfe vorher, was dein Bezirk mitnimmt.
  gb_changing: Die Abfuhr wird hier gerade umgestellt. Frage bei deinem Bezirk nach, bevor du das bereitstellst.
  gb_container_unknown: Haushalte haben hier meist mehrere Tonnen, Boxen oder Säcke für Wertstoffe. Wohin das gehört, ist nicht bestätigt. Frage bei deinem Bezirk nach.
  gb_flats_differ: Wohnungen und Häuser auf dem Land haben vielleicht einen anderen oder gar keinen Behälter.
  gb_food_unknown: Ob Küchenabfälle hier abgeholt werden, ist nicht bestätigt. Frage bei deinem Bezirk nach.
  gb_glass_unknown: Ob Glas in deine Wertstofftonne darf, ist nicht bestätigt. Frage bei deinem Bezirk nach, denn manche nutzen eigene Boxen oder Glascontainer.
  gb_paper_unknown: Ob Papier in deine Wertstofftonne oder in eine eigene kommt, ist nicht bestätigt. Frage bei deinem Bezirk nach.
  gb_soft_plastic: Viele große Supermärkte sammeln Plastikbeutel und Folien.
  ie_brown_bin: Sie ist als „brown bin“ bekannt. Hast du keine, frage deinen Entsorger. Auf der Hauptinsel muss er eine anbieten.
  ie_recycling: Wirf alles sauber, trocken und lose ein, nicht im Sack. Die Farbe der Tonne hängt vom Entsorger ab.
  lt_colour_code: Das ist die übliche Farbe. Manche Container sind schwarz oder im Boden versenkt, richte dich also nach der Aufschrift.
  lt_orange_bag: Knote den orangen Beutel fest zu und wirf ihn in den Restabfallcontainer. Die Sortieranlage erkennt ihn an der Farbe.
  lt_sealed_textiles: Nutze einen Textilcontainer. Schmutziges oder Nasses muss in einem dichten Sack verschlossen sein.
  lv_bio: Nicht jeder Haushalt hat diese Tonne. Plastikbeutel, Flüssigkeiten und Thujenschnitt gehören nicht hinein.
  lv_home_or_point: Nutze den Container an deinem Haus oder eine öffentliche Sammelstelle. Alles muss leer und sauber sein.
  lv_pharmacy: Viele Apotheken nehmen Medikamente zurück, aber nicht alle. Du kannst sie auch bei der Schadstoffsammlung abgeben.
  se_coloured_bag: Bei Einfamilienhäusern kommen alle farbigen Beutel doppelt verknotet in eine Tonne. Mehrfamilienhäuser haben oft getrennte Tonnen.
  se_compartment: Nutze im Einfamilienhaus das Tonnenfach mit diesem Namen. Mehrfamilienhäuser haben dafür meist eine eigene Tonne.
  se_hang_on_box: Bring es zur Sammelbox im Geschäft oder zum Recyclinghof. Manche Häuser haben für Kleinteile eine Box an der Tonne.
  se_new_bins: Die Häuser hier bekommen gerade Tonnen mit einem Fach dafür. Deine ist vielleicht noch nicht da.
  se_textile_waste: Recyclinghöfe nehmen saubere, trockene Textilien an, auch zerrissene. Schimmliges oder Verdorbenes darf in den Restavfall.
  se_three_bins: Bei drei Tonnen am Haus ist Kärl 1 für Küchen- und Restabfall, Kärl 2 für Verpackungen aus Papier und Kunststoff und Kärl 3 für solche aus Glas und Metall.
