tip:
  # Packaging
  empty_it: Zuerst ganz leeren.
  scrape_out: Kratze die Reste heraus. Löffelrein genügt.
  drain_it: Gieße die letzten Tropfen aus.
  shake_out: Schüttle Krümel und Reste heraus.
  squeeze_out: Drücke so viel wie möglich heraus.
  quick_rinse: Was klebt oder riecht, kurz kalt ausspülen.
  squash_it: Zusammendrücken spart Platz.
  do_not_crush: Nicht zerdrücken, sonst erkennt der Automat das Leergut vielleicht nicht.
  keep_label: Lass das Etikett dran, damit der Strichcode lesbar bleibt.
  push_out_dents: Drücke Dellen möglichst heraus, damit der Strichcode lesbar ist.
  labels_can_stay: Das Etikett musst du nicht ablösen.
  do_not_nest: Stecke Verpackungen nicht ineinander, denn Sortiermaschinen können sie nicht trennen.
  peel_off_lid: Ziehe Deckel aus Alu oder Folie ganz ab.
  remove_sleeve: Nimm eine Banderole aus Karton ab und entsorge sie getrennt.
  remove_pad: Nimm die Saugeinlage heraus. Sie lässt sich nicht recyceln.
  remove_pump: Schraube Pumpe oder Sprühkopf ab, wenn das geht.
  use_last_drop: Mit einem Schuss Wasser schütteln, dann lässt sich auch der letzte Rest nutzen.
  separate_materials: Trenne verschiedene Materialien, wenn das leicht geht.
  card_from_plastic: Löse Karton und Kunststoff voneinander und entsorge beides getrennt.
  no_food_left: Achte darauf, dass keine Reste von Essen oder Getränken bleiben.
  empty_bag: Sieh nach, ob noch etwas drin ist, und sei es nur ein Kassenzettel.
  use_bag_again: Was sauber und heil ist, kannst du erst noch einmal verwenden.
  keep_for_parcels: Sauberes Material kannst du für dein nächstes Paket aufheben.
  break_foam: Zerbrich große Stücke in einem Sack, damit die Kügelchen nicht herumfliegen.
  scrunch_foil: Locker zusammenknüllen, damit beim Sortieren nichts verloren geht.
  mind_tin_edge: Drücke den Deckel nach innen, damit sich niemand an der Kante schneidet.
  reuse_for_storage: Darin lässt sich gut etwas aufbewahren. Vielleicht hast du noch Verwendung dafür.
  check_every_pocket: Prüfe, ob jede Kammer leer ist. Für Medikamentenreste gelten eigene Regeln.
  check_compost_mark: Achte auf ein Prüfzeichen, denn „bio“ allein heißt nicht kompostierbar.
  not_home_compost: Nur dann zu Hause kompostieren, wenn das Etikett es erlaubt.
  drain_capsule: Lass die Kapsel erst abkühlen und abtropfen.
  maker_take_back: Frage nach, ob Hersteller oder Geschäft eine Rücknahme anbieten.
  wipe_to_recycle: Lässt sich die Verpackung sauber wischen, kannst du sie wie jede andere leere trennen.
  leave_it_whole: Nicht anstechen und nicht zerdrücken.
  spray_until_silent: Leer heißt, dass nichts mehr zischt oder schwappt.
  let_tin_dry: Auskratzen und offen stehen lassen, bis die letzte Schicht trocken ist.
  ask_about_deposit: Frage zuerst im Geschäft nach. Vielleicht ist Pfand darauf.

  # Paper and card
  keep_dry: Bis zur Entsorgung trocken lagern.
  remove_plastic_wrap: Entferne Plastikhüllen und Warenproben.
  staples_can_stay: Heftklammern dürfen drinbleiben.
  hide_details: Reiße persönliche Angaben ab oder schwärze sie.
  shred_first: Schreddern oder klein reißen, damit niemand mehr etwas lesen kann.
  collect_stamps: Manche Hilfswerke sammeln gebrauchte Briefmarken für einen guten Zweck.
  bag_shreds: Fülle die Schnipsel in einen Papierbeutel oder Umschlag, damit sie nicht wegfliegen.
  flatten_it: Flach falten spart Platz.
  remove_packing: Nimm Styropor, Folie und anderes Füllmaterial heraus.
  peel_tape: Ziehe lange Klebestreifen ab. Kleine Reste dürfen bleiben.
  remove_crusts: Nimm Pizzaränder, Dipbecher und Einlagen heraus.
  tear_off_clean: Reiße saubere Teile ab und trenne sie wie normalen Karton.
  remove_ribbons: Entferne Bänder, Schleifen und Klebestreifen.
  scrunch_test: Knülle das Papier zusammen. Springt es wieder auf, enthält es Kunststoff.
  remove_decorations: Entferne Glitzer, Bänder und Anstecker.
  remove_covers: Reiße harte Einbände und Plastikumschläge ab.
  remove_binding: Ziehe Spiralen aus Draht oder Kunststoff heraus.
  pass_on_book: Lesbare Bücher kannst du spenden oder in einen offenen Bücherschrank stellen.
  lid_off_cup: Nimm den Deckel ab und entsorge ihn getrennt.
  fold_small: Falten oder Aufrollen spart Platz.
  use_sheet_again: Einen Bogen, der nicht angebrannt ist, kannst du noch einmal verwenden.
  no_cleaner_on_it: Sortiere aus, was mit Putzmittel oder anderen Chemikalien getränkt ist.

  # Glass and ceramics
  do_not_smash: Du musst das Glas nicht zerschlagen.
  remove_cork: Ziehe Korken oder Stöpsel heraus.
  check_real_cork: Prüfe, ob es echter Kork ist. Plastikkorken zählen als Kunststoffverpackung.
  wrap_shards: Wickle Scherben in Zeitungspapier, damit sich niemand schneidet.
  box_shards: Sammle Scherben mit Handschuhen auf und transportiere sie in einem festen Karton.
  tape_pane: Überklebe Sprünge und trage beim Transport Handschuhe.
  remove_frame: Nimm den Rahmen ab, wenn er sich leicht löst.

  # Food
  remove_packaging: Entferne zuerst die Verpackung.
  remove_stickers: Entferne Aufkleber, Gummibänder und Netze.
  drain_liquid: Gieße so viel Flüssigkeit wie möglich ab.
  let_cool: Zuerst abkühlen lassen.
  wrap_in_paper: In etwas Küchenpapier wickeln. Das hilft gegen Geruch und Fliegen.
  freeze_until_collection: Bei Hitze kannst du die Reste bis zum Abholtag einfrieren.
  not_on_compost_heap: Nicht auf den offenen Kompost geben, denn das lockt Ratten an.
  compost_at_home: Das verrottet auch gut auf dem eigenen Kompost.
  use_stale_bread: Altes Brot ohne Schimmel lässt sich noch toasten oder zum Panieren reiben.
  best_before: Nach dem Mindesthaltbarkeitsdatum ist vieles noch gut, nach dem Verbrauchsdatum aber nicht.
  soak_up_liquid: Sauge Flüssiges mit Küchenpapier auf, damit nichts ausläuft.
  crush_shells: Zerdrückte Schalen brauchen weniger Platz.
  drip_dry: Abtropfen lassen, damit der Beutel nicht durchweicht.
  plastic_tea_bag: Seidige Teebeutel sind oft aus Kunststoff. Reiße sie auf und gib nur den Tee hinein.
  let_fat_set: Lass das Fett fest werden und wische es mit Küchenpapier auf.
  fat_blocks_drains: Gieße Fett nie in den Abfluss. Dort wird es hart und verstopft die Rohre.
  bottle_oil: Lass das Öl abkühlen und fülle es in ein dicht schließendes Gefäß.
  no_other_oil: Nicht mit Motoröl oder anderen Flüssigkeiten mischen.

  # Garden
  remove_ties: Entferne Folie, Draht und Bänder.
  remove_pot: Nimm die Pflanze aus dem Topf und schüttle lose Erde ab.
  no_stones_or_plastic: Sortiere Steine, Plastik und Draht aus.
  let_wilt: Ein bis zwei Tage antrocknen lassen. Das spart Gewicht und riecht weniger.
  leave_as_mulch: Eine dünne Schicht eignet sich auch als Mulch unter Sträuchern.
  shake_off_soil: Schüttle die Erde von den Wurzeln.
  cut_to_length: In Stücke schneiden, die eine Person tragen kann.
  strip_tree: Entferne allen Schmuck, die Lichter und den Ständer.
  never_compost: Nie kompostieren oder in der Natur abladen, denn schon kleine Reste können austreiben.
  not_home_heap: Nicht auf den eigenen Kompost geben. Er wird nicht heiß genug, um die Erreger abzutöten.
  offer_firewood: Biete das Holz jemandem mit Ofen oder Kamin an.
  bag_plant: Verschließe alle Teile samt Wurzeln und Samen in einem festen Sack.
  cover_skin: Schütze Haut und Augen, denn der Saft kann ätzend oder giftig wirken.
  reuse_soil: Verteile saubere Reste im Garten oder biete sie in der Nachbarschaft an.
  small_loads: Das Material ist schwer. Fülle Säcke oder Eimer nur zur Hälfte.

  # Bathroom, pets and sweepings
  never_flush: Nie in die Toilette werfen.
  roll_and_close: Fest zusammenrollen und mit den Laschen verschließen.
  bag_it: Zuerst in einen Beutel geben und zuknoten.
  cover_blade: Sichere die Schneide mit Karton und Klebeband, damit sich niemand verletzt.
  cut_loops: Schneide die Schlaufen durch, damit sich keine Tiere darin verfangen.
  use_it_up: Brauche den Rest auf oder verschenke ihn.
  not_down_drain: Nicht in den Abfluss, die Toilette oder den Gully gießen.
  sort_empty_pack: Ist der Behälter leer, zählt er als Verpackung.
  wash_hands: Wasch dir danach die Hände.
  ask_vet: Frage bei Haustieren und größeren Tieren in einer Tierarztpraxis nach.
  do_not_touch: Nicht mit bloßen Händen anfassen.
  cool_ash: Einige Tage in einem Metalleimer auskühlen lassen, denn Glut bleibt lange heiß.
  bag_dust: In einen Beutel füllen, damit es nicht staubt.
  put_it_out: Achte darauf, dass alles erloschen und kalt ist.
  wrap_gum: In ein Stück Papier wickeln.
  melt_down: Wachsreste kannst du einschmelzen und wiederverwenden.
  soak_firework: Abkühlen lassen und dann über Nacht in Wasser legen.

  # Household things
  pass_it_on: Was noch brauchbar ist, kannst du verkaufen oder verschenken.
  check_for_battery: Achte auf Batterie, Licht oder Ton. Alles, was so etwas hat, zählt als Elektrogerät.
  reuse_brush: Mit einer alten Bürste lassen sich Armaturen, Fliesen und Fahrradketten gut putzen.
  choking_risk: Nicht weitergeben. Altes Gummi kann abreißen, und Babys können daran ersticken.
  ball_up_tape: Zu einer Kugel rollen, damit nichts anderes daran klebt.
  let_air_out: Lass zuerst die ganze Luft heraus.
  coil_it: Aufwickeln und zusammenbinden, damit sich nichts in Maschinen verfängt.
  destroy_data: Ist Privates darauf gespeichert, zerkratze oder zerschneide den Datenträger.
  remove_case: Entsorge die Hülle getrennt.
  remove_other_parts: Entferne Teile aus anderem Material, wenn das leicht geht.
  collect_small_metal: Sammle Kleinteile in einer Dose, bis du eine Handvoll hast.
  wipe_off_grease: Wische Essensreste und Fett ab.
  wipe_off_oil: Wische Ölreste ab.
  remove_key_tag: Entferne Anhänger, auf denen deine Adresse steht.
  cut_card: Zerschneide Chip, Nummer und Magnetstreifen.
  ask_issuer: Frage die ausstellende Behörde, ob eine Rückgabe nötig ist.
  ask_optician: Viele Optiker sammeln alte Brillen zur Weiterverwendung.
  hose_down: Ausleeren und groben Schmutz abbürsten.
  remove_fuel: Entferne Kraftstoff, Öl oder Gasflasche und gib sie getrennt ab.
  remove_gas_cartridge: Nimm die Gaskartusche heraus und gib sie getrennt ab.
  repair_bike: Werkstätten und soziale Projekte nehmen alte Räder oft zum Reparieren oder für Ersatzteile.
  return_if_lent: Bei einer Leihgabe frage nach, ob Klinik oder Krankenkasse sie zurückhaben möchten.
  cut_straps: Schneide nach einem Unfall die Gurte durch, damit niemand das Teil weiterbenutzt.
  let_harden: Lass Farbe oder Kleber daran zuerst aushärten.
  must_be_hard: Prüfe, ob alles durchgehärtet ist. Was noch feucht ist, zählt als Farbe.

  # Clothes and fabric
  clean_and_dry: Achte darauf, dass alles sauber und trocken ist.
  no_need_to_wash: Was in den Müll kommt, musst du vorher nicht waschen.
  bag_textiles: Ein zugebundener Sack schützt vor Nässe und Schmutz.
  empty_pockets: Leere die Taschen.
  tie_pairs: Binde Paare zusammen, damit sie nicht getrennt werden.
  use_as_rag: Aus alter Baumwolle werden gute Putzlappen.
  keep_from_clean: Von sauberen Textilien fernhalten, denn ein feuchtes Stück kann eine ganze Ladung verderben.
  wash_if_you_can: Was beim Waschen sauber wird, kannst du wie andere Textilien trennen.
  ask_shelter: Tierheime freuen sich oft über saubere Stücke.
  remove_hooks: Entferne Haken, Ringe und Gewichte.
  try_cobbler: Sohlen, Riemen und Reißverschlüsse kann der Schuhmacher oft reparieren.

  # Batteries and electrical things
  tape_terminals: Klebe bei Lithium- und 9-Volt-Batterien die Pole ab, damit es keinen Kurzschluss gibt.
  tape_contacts: Klebe die Kontakte ab, damit es keinen Kurzschluss gibt.
  store_cool_dry: Bis zur Abgabe kühl und trocken lagern.
  away_from_children: Bis zur Entsorgung von Kindern und Haustieren fernhalten.
  damaged_battery: Halte aufgeblähte oder beschädigte Akkus von Brennbarem fern und sag dem Personal Bescheid.
  carry_upright: Aufrecht transportieren, damit nichts ausläuft.
  ask_seller: Frage beim Neukauf, ob das Geschäft das alte Stück zurücknimmt.
  remove_batteries: Nimm leicht entnehmbare Batterien heraus und gib sie getrennt ab.
  leave_sealed_battery: Heble fest verbaute Akkus nie heraus. Sie können Feuer fangen.
  remove_bulbs: Nimm die Leuchtmittel heraus und entsorge sie getrennt.
  remove_refill: Nimm den Nachfüller heraus und entsorge ihn getrennt.
  remove_electrics: Nimm Pumpe, Heizung und Beleuchtung heraus. Sie zählen als Elektrogeräte.
  ask_provider: Stammt das Gerät von deinem Anbieter, frage nach, ob er es zurückhaben möchte.
  wipe_data: Sichere und lösche deine persönlichen Daten.
  sign_out: Melde dich von deinen Konten ab und setze das Gerät auf die Werkseinstellungen zurück.
  remove_cards: Nimm SIM- und Speicherkarten heraus.
  works_pass_on: Was noch funktioniert, kannst du verkaufen oder verschenken.
  try_repair: Vielleicht kann ein Repair-Café oder eine Werkstatt helfen.
  empty_appliance: Entferne Essensreste, Wasser und Staub.
  drain_machine: Lass vor dem Transport das Wasser ab und klebe die Schläuche fest.
  remove_cartridges: Nimm Papier, Patronen und Toner heraus.
  protect_screen: Pass auf, dass der Bildschirm nicht bricht.
  defrost_it: Leere das Gerät und taue es am Vortag ab.
  mind_cooling_pipes: Beschädige die Leitungen nicht. Sie enthalten Kältemittel.
  use_installer: Lass das Gerät von einem Fachbetrieb abbauen.
  bundle_cable: Wickle Kabel auf, damit sie sich nicht verheddern.
  never_crush_vape: Nie zerdrücken oder zerlegen, denn der Akku kann Feuer fangen.
  remove_pod: Nimm den Pod heraus oder leere den Tank, wenn er abnehmbar ist.
  keep_bulb_whole: Transportiere die Lampe in einer Schachtel oder ihrer Verpackung, damit sie nicht bricht.
  air_the_room: Lüfte bei Bruch den Raum und sammle die Scherben ohne Staubsauger auf.
  check_filament: Prüfe den Aufdruck, denn manche LED-Lampen sehen genauso aus.
  bag_cartridge: In einen Beutel oder die Schachtel der neuen Patrone packen, damit nichts ausläuft.
  do_not_open: Nicht öffnen und nicht zerlegen.
  replace_alarm: Bring den neuen Melder an, bevor du den alten abnimmst.

  # Medicines and hazardous things
  keep_in_blister: Lass das Mittel in Blister, Flasche oder Tube und entsorge die Schachtel getrennt.
  remove_name_label: Entferne Etiketten mit deinem Namen.
  remove_medicines: Nimm Medikamente heraus und entsorge sie getrennt.
  remove_needle: Gib lose Nadeln zuerst in eine Kanülenbox.
  use_sharps_box: Sofort in eine Kanülenbox oder einen anderen stichfesten Behälter geben.
  ask_pharmacy: Frage in der Apotheke oder Arztpraxis nach der richtigen Verpackung.
  fold_sticky_side: Mit den Klebeflächen nach innen zusammenfalten.
  check_no_mercury: Sieh dir die Flüssigkeit an. Rot oder Blau ist Alkohol, Silber kann giftiges Quecksilber sein.
  cap_back_on: Wieder zuschrauben und nicht ausspülen.
  keep_cap_on: Lass die Kappe drauf, damit nichts aus Versehen sprüht.
  away_from_heat: Von Hitze, Funken und praller Sonne fernhalten.
  original_container: Gut verschlossen im Originalbehälter lassen.
  never_mix: Nie mit etwas anderem mischen.
  label_it: Fehlt das Etikett, schreibe auf den Behälter, was du über den Inhalt weißt.
  offer_paint: Nachbarn und Vereine freuen sich oft über brauchbare Reste.
  wear_gloves: Trage dabei Handschuhe.
  leakproof: In einem dicht verschlossenen Behälter transportieren.
  have_tank_cleaned: Lass den Tank von einer Fachfirma leeren und reinigen.
  rags_self_ignite: Bewahre ölige Lappen in einem geschlossenen Glas oder einer Dose auf. Sie können sich selbst entzünden.
  seal_in_jar: Luftdicht verpacken und gut polstern, damit nichts zerbricht.
  close_valve: Schließe das Ventil und versuche nie, den Behälter zu leeren oder anzustechen.
  return_cylinder: Händler nehmen Mehrwegflaschen ihrer eigenen Marke zurück.
  do_not_light: Nie anzünden oder zerlegen.
  call_police: Lass Fundstücke liegen. Ruf die Polizei an und frage, was zu tun ist.
  ask_police: Ruf die Polizei an und frage, wie die Abgabe abläuft.
  must_be_fired: Prüfe, ob die Patrone abgefeuert ist. Scharfe Munition ist ein Fall für die Polizei.
  do_not_disturb: Nicht brechen, sägen, bohren oder kehren. Es ist gefährlich, den Staub einzuatmen.
  ask_before_moving: Frage vor dem Transport die Abfallberatung nach der richtigen Verpackung.
  never_burn: Nie verbrennen, denn Rauch und Asche sind giftig.
  keep_from_plain_wood: Von unbehandeltem Holz getrennt halten.

  # Bulky and building waste
  take_apart: Zerlege das Stück, wenn es sich so leichter tragen lässt.
  empty_drawers: Räume alles aus und klebe Türen und Schubladen zu.
  keep_out_of_rain: Vor Regen schützen. Nasses ist viel schwerer und schlechter zu recyceln.
  roll_and_tie: In Stücken aufrollen und verschnüren, die eine Person tragen kann.
  pull_nails: Ziehe vorstehende Nägel heraus oder schlage sie um.
  keep_rubble_clean: Mische kein Holz, kein Plastik und keinen Gipskarton darunter.
  sort_by_material: Halte die Materialien schon beim Einladen getrennt.
  check_limits: Erkundige dich bei größeren Mengen vorher nach Obergrenzen und Gebühren.
  may_hold_asbestos: Kläre bei Material von vor 2000, ob es Asbest enthält, bevor du es zerkleinerst.
  mask_and_bag: Trage Handschuhe und Staubmaske und verschließe alles in reißfesten Säcken.
  ask_about_rim: Frage nach, ob der Reifen vorher von der Felge muss.
  scrap_certificate: Wende dich an einen zugelassenen Verwerter und verlange einen Verwertungsnachweis.
  call_ahead: Ruf vorher an, denn nicht jede Sammelstelle nimmt das.
  ask_about_amount: Ist es mehr als ein Sack voll, frage die Abfallberatung.
  seal_infested: Packe alles vor dem Transport dicht in Folie und weise das Personal auf den Befall hin.
