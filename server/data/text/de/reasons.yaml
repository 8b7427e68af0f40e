reason:
  accessory:
    textiles: Gut erhaltene Taschen und Gürtel lassen sich weiterverkaufen. Das spart weit mehr als das Recycling ihrer Teile.
    general: Leder, Stoff, Kunststoff und Metall sind darin vernäht, sodass sich keine Fasern zurückgewinnen lassen.
    dropoff_other: An der Sammelstelle bleibt alles sauber und trocken und wird von Hand sortiert, damit andere es nutzen können.
  aerosol:
    hazardous: Restgas in der Dose steht unter Druck und ist oft brennbar. Im Müllwagen kann sie beim Pressen explodieren.
  aluminium_foil:
    recycling: Aluminium lässt sich immer wieder einschmelzen, mit etwa einem Zwanzigstel der Energie für neues Metall.
    general: Folie ist dünn, oft fettig und nicht immer Verpackung. Deshalb nimmt die Metallsammlung sie hier meist nicht an.
    dropoff_other: Das Aluminium ist wertvoll, aber die Haushaltssammlung ist hier nicht für diese Form gedacht.
  asbestos:
    hazardous: Beim Brechen oder Bearbeiten lösen sich unsichtbare Fasern, die noch Jahrzehnte später Lungenkrebs auslösen können.
  ash:
    general: In Asche und Kohle sind Schwermetalle angereichert, die in den Kompost und dann in den Boden gelangen würden.
  battery:
    hazardous: Zerdrückte Batterien können Müllwagen und Sortieranlagen in Brand setzen. Getrennt gesammelt liefern sie wertvolle Metalle.
  battery_device:
    electrical: Darin stecken Drähte und meist eine Batterie, die beim Pressen Feuer fangen kann. Ein Fachbetrieb zerlegt alles sicher.
  beer_bottle:
    deposit: Zurückgegebene Flaschen werden gespült und neu befüllt oder eingeschmolzen, und du bekommst dein Pfand zurück.
    glass: Flaschenglas verliert beim Schmelzen keine Qualität und kann schon nach Wochen wieder eine Flasche sein.
  blade:
    dropoff_other: Der Stahl lässt sich einschmelzen, und an der Sammelstelle verletzt die Klinge niemanden, der Müllsäcke anfasst.
    recycling: Magnete in der Sortieranlage holen den Stahl heraus, der dann für neue Produkte eingeschmolzen wird.
    general: Die Metallsammlung nimmt hier keine Messer an, weil sich das Sortierpersonal daran verletzen kann.
  blister_pack:
    recycling: Das ist eine Verpackung. Der Hersteller hat dafür bezahlt, dass sie gesammelt und ihr Alu oder Kunststoff verwertet wird.
    general: Kunststoff und Alufolie sind so fest verbunden, dass die Sortieranlage hier sie nicht trennen kann.
  bread_dry_food:
    food: Stärke und Zucker werden schnell abgebaut und liefern viel Biogas oder Kompost.
    general: Solche Lebensmittel werden hier nicht getrennt gesammelt, und im Gartenabfall würden sie Ratten anlocken.
  building_material:
    dropoff_other: Jeder Baustoff braucht seine eigene Behandlung, und manche setzen im Hausmüll schädliche Stäube oder Gase frei.
    hazardous: Vor dem Abbinden ist das Material stark alkalisch. Es verätzt die Haut und schadet Wasserlebewesen.
  bulky_object:
    textiles: Die Textilsammlung nimmt hier saubere, trockene Teppiche an, die durch die Öffnung passen.
    dropoff_other: So etwas würde die Tonne oder die Presse im Müllwagen blockieren. An der Sammelstelle lassen sich die Materialien trennen.
    general: Mehrere Materialien sind darin fest verbunden und lassen sich fürs Recycling nicht trennen.
  cable:
    electrical: Darin steckt wertvolles Kupfer, und in anderen Sammlungen wickeln sich Kabel um die Sortiermaschinen.
  cardboard_object:
    paper: Unbeschichteter Karton besteht aus Holzfasern, die sich in Wasser lösen und zu neuem Karton pressen lassen.
    general: Die Kartonsammlung ist hier nur für Verpackungen, und für Druckpapier ist dieser Karton zu grob.
  cardboard_packaging:
    paper: Aus den langen, festen Fasern lassen sich viele Male neue Verpackungen machen.
    general: Die Papiersammlung hier nimmt solche Verpackungen nicht an, weil Beschichtungen, Reste oder verbrauchte Fasern schlechten Papierbrei ergeben.
  ceramics:
    general: Gebrannter Ton schmilzt im Glasofen nicht. Schon eine Scherbe kann eine ganze Charge neuer Flaschen verderben.
    dropoff_other: Gebrannter Ton brennt nicht und schmilzt nicht mit Glas, kann zerkleinert aber Schotter ersetzen.
    hazardous: Die Glasur kann Blei und andere Schwermetalle enthalten. Deshalb wird so etwas hier getrennt behandelt.
    recycling: Das wurde als Verpackung verkauft, also hat der Hersteller diese Sammlung bezahlt. Im Altglas würde es die Schmelze verderben.
  chemical:
    hazardous: Solche Stoffe können Wasser vergiften, das Personal verletzen oder mit anderem Abfall reagieren. Sie brauchen eine eigene Behandlung.
  clothing:
    textiles: Weitertragen spart das Wasser und die Energie für neue Kleidung. Unverkäufliches wird zu Putzlappen oder Füllstoff.
    dropoff_other: An der Sammelstelle bleibt Kleidung sauber und trocken und wird von Hand sortiert, damit sie weitergetragen werden kann.
    general: Aus wattierten und mehrlagigen Stücken lassen sich keine sauberen Fasern gewinnen.
  coated_paper:
    general: Mit Beschichtung, Kleber oder Schmutz zerfällt Papier im Wasser nicht. Die Papierfabrik kann es deshalb nicht verwerten.
    dropoff_other: Kleister, Farbe und Beschichtung verhindern das Papierrecycling. Deshalb wird so etwas wie Bauabfall behandelt.
    paper: Die Beschichtung ist so dünn, dass die Papierfabrik sie abwaschen und die Fasern nutzen kann.
  coffee_capsule:
    general: Mit nassem Kaffee darin ist die Kapsel fürs Recycling zu gemischt, und ihre Hülle verrottet nicht.
    recycling: Kapseln zählen hier als Verpackung. Die Sortieranlage gewinnt ihr Aluminium oder ihren Kunststoff zurück.
    dropoff_other: Getrennt gesammelte Kapseln werden aufgeschnitten, sodass Hülle und Kaffee verwertet werden können.
  coffee_tea:
    food: Kaffee und Tee sind reich an Stickstoff und verrotten schnell. Das ist gut für Kompost und Biogas.
    general: Das wird hier nicht getrennt gesammelt, und nasser Kaffee oder Tee würde trockene Wertstoffe verderben.
  composite_packaging:
    general: Das Papier ist mit Alu oder Kunststoff verklebt, und die Anlagen hier können die Schichten nicht trennen.
    recycling: Das sieht aus wie Papier, hat aber eine Schicht aus Alu oder Kunststoff und zählt daher zu den Verbundverpackungen.
    paper: Bei Verbundverpackungen zählt hier das Hauptmaterial. Die Fabrik löst das Papier ab und siebt den Rest aus.
  compostable_plastic:
    general: Das Material verrottet für die meisten Bioabfallanlagen zu langsam und schwächt beim Recycling normalen Kunststoff.
    recycling: Das zählt hier trotzdem als Kunststoffverpackung und würde in der Bioabfallanlage zu langsam verrotten.
    food: Zertifiziert kompostierbares Material zersetzt sich in der Hitze der hier genutzten Kompostanlagen.
    dropoff_other: Hier werden Kapseln aller Art gemeinsam gesammelt, denn auch kompostierbare verrotten für den Bioabfall zu langsam.
  cooked_food:
    food: Die Anlage erhitzt Speisereste, bis Keime absterben, und macht daraus Biogas oder Kompost.
    general: Gekochtes und Milchprodukte müssen erhitzt werden, und Flüssiges läuft aus. Deshalb wird das hier meist nicht getrennt gesammelt.
  cooking_oil:
    dropoff_other: Im Abfluss wird Öl fest und verstopft die Rohre. Getrennt gesammelt kann daraus Biodiesel werden.
    general: Im Abfluss wird Öl fest und verstopft die Rohre. In einem dichten Gefäß kann es sicher mit dem übrigen Abfall weg.
    food: Öl ist energiereich und liefert der Anlage hier viel Biogas. Im Abfluss würde es die Rohre verstopfen.
    hazardous: Öl verstopft Abflüsse und läuft aus Tonnen aus. Deshalb wird es hier wie andere Flüssigkeiten in dichten Gefäßen gesammelt.
  cookware:
    dropoff_other: Das ist gutes Altmetall, aber zu dick und zu schwer für die Maschinen, die Dosen sortieren.
    recycling: Die Sammlung nimmt hier neben Verpackungen auch Metallwaren an. Beschichtungen verbrennen beim Einschmelzen.
    general: Das ist keine Verpackung und darf daher nicht in die Verpackungssammlung. Das Metall wird nach dem Verbrennen aus der Asche geholt.
  cooling_appliance:
    electrical: Kältemittel und Dämmschaum enthalten klimaschädliche oder brennbare Gase. Sie werden in einer geschlossenen Anlage abgesaugt.
  cosmetics:
    general: Das Produkt selbst lässt sich nicht recyceln, und Kläranlagen entfernen nicht alle Inhaltsstoffe.
    hazardous: Konservierungsmittel und andere Inhaltsstoffe können Wasserlebewesen schaden. Reste werden hier deshalb getrennt behandelt.
  cut_flowers:
    garden: Stängel, Blätter und Wurzeln werden zu Kompost, genau wie Pflanzen aus dem Garten.
    food: Weiche Stängel und Blätter verrotten so leicht wie Gemüseschalen.
    general: Zähe Stängel und Erde blockieren die Maschinen, die hier Küchenabfälle verarbeiten.
  disc_or_tape:
    general: Das besteht aus dünnen Schichten von Kunststoff und anderem Material, die eine Anlage für Verpackungen nicht trennen kann.
    dropoff_other: Bei getrennter Sammlung lässt sich der Kunststoff von der Beschichtung befreien und wieder nutzen.
  disposable_plastic:
    general: Solche Teile sind klein, spröde und keine Verpackung. Die Sortieranlage kann damit nichts anfangen.
    recycling: Die Sammlung nimmt das hier an. Der Kunststoff lässt sich zerkleinern und neu formen.
  drink_can:
    deposit: Zurückgegebene Dosen bleiben so sauber, dass in wenigen Wochen neue daraus werden, und du bekommst dein Pfand zurück.
    recycling: Dosen lassen sich endlos einschmelzen, mit einem Bruchteil der Energie für neues Metall.
  drink_carton:
    recycling: Der Karton ist mit Kunststoff und oft mit Alu beschichtet. Er wird aussortiert und kommt in eine Fabrik, die die Schichten trennt.
    paper: Der Karton besteht vor allem aus festen Papierfasern, die die Fabrik hier von der Kunststoffschicht lösen kann.
    general: Der Karton ist mit Kunststoff und oft mit Alu verbunden. Die üblichen Sammlungen hier können die Schichten nicht trennen.
  drinking_glass:
    general: Dieses Glas schmilzt bei einer anderen Temperatur als Flaschen und kann Blei enthalten. Es verdirbt die Schmelze.
    dropoff_other: Dieses Glas schmilzt bei einer anderen Temperatur als Flaschen und würde die Schmelze verderben. Es wird für andere Zwecke zerkleinert.
    glass: Die Glassammlung nimmt hier neben Flaschen auch normales Haushaltsglas an und macht daraus neues Glas.
  eggshell:
    food: Eierschalen bestehen vor allem aus Kalk, der im Kompost oder Dünger landet und dem Boden guttut.
    general: Eierschalen werden hier nicht getrennt gesammelt. Sie liefern kein Biogas und können Keime vom Ei tragen.
  electronics:
    electrical: Darin stecken Gold, Kupfer und andere knappe Metalle, und ein Akku kann beim Pressen Feuer fangen.
  empty_aerosol:
    general: Die Verpackungssammlung nimmt hier keine Spraydosen an, weil sich Restgas beim Pressen entzünden kann.
    recycling: Ohne Gas ist das nur noch eine Dose aus Stahl oder Aluminium, die sich einschmelzen lässt.
    hazardous: Auch eine scheinbar leere Dose kann genug Gas enthalten, um in der Sortieranlage in Flammen aufzugehen.
    dropoff_other: Der dicke Stahl ist gutes Altmetall, aber zu hart für die Maschinen, die Dosen pressen.
  empty_paint_tin:
    recycling: Trocken ist die Dose eine normale Metallverpackung. Die dünne Farbschicht verbrennt im Schmelzofen.
    dropoff_other: Das Metall ist gut verwertbar, aber Farbspuren würden die Lebensmittelverpackungen in der Tonne verunreinigen.
    hazardous: Auch eine trockene Farbschicht kann Lösungsmittel und Schwermetalle enthalten. Die Dose wird hier deshalb wie Farbe behandelt.
  envelope:
    paper: Die Papierfabrik siebt Kleber, Briefmarken und Sichtfenster aus und nutzt die Fasern wieder.
    general: Kleber und Farbstoff hinterlassen klebrige Flecken im Faserbrei, aus dem hier neues Druckpapier wird.
  explosive:
    hazardous: Hitze, Reibung oder ein Stoß können eine Explosion auslösen. Nur geschulte Fachleute dürfen so etwas annehmen.
  filament_bulb:
    general: Die Lampe enthält weder Quecksilber noch Elektronik, aber ihre feinen Drähte und ihr Spezialglas würden das Altglas verderben.
    electrical: Hier werden alle Lampen gemeinsam gesammelt, damit keine mit Quecksilber übersehen wird.
    hazardous: Hier werden alle Lampen gemeinsam gesammelt, damit keine mit Quecksilber übersehen wird.
    dropoff_other: Die feinen Drähte und das Spezialglas würden das Altglas verderben. Die Sammelstelle hält solche Lampen deshalb getrennt.
  filled_bedding:
    general: Gebrauchte Füllungen werden für den Verkauf nicht sauber genug und verstopfen die Maschinen, die Stoff zerfasern.
    dropoff_other: Für die Tonne ist das zu sperrig, und die Füllung verstopft die Maschinen, die Stoff zerfasern.
    textiles: Die Textilsammlung nimmt hier sauberes Bettzeug an. Hülle und Füllung lassen sich wieder nutzen.
  flat_glass:
    dropoff_other: Flachglas ist beschichtet und anders zusammengesetzt als Flaschen. Es muss deshalb getrennt recycelt werden.
    general: Die Metallschicht und die Glassorte eines Spiegels würden die Schmelze für neue Flaschen verderben.
  fluorescent_lamp:
    electrical: Die Lampe enthält Quecksilberdampf, der bei Bruch entweicht. Eine Spezialanlage fängt ihn auf.
    hazardous: Die Lampe enthält Quecksilberdampf, der bei Bruch entweicht. Eine Spezialanlage fängt ihn auf.
  foam_packaging:
    recycling: Das ist eine Kunststoffverpackung, wenn auch vor allem Luft. Gepresst lässt sie sich zu neuem Kunststoff einschmelzen.
    general: Das Material zerfällt in Kügelchen, die in der Sortieranlage an allem haften.
    dropoff_other: Zwischen anderem Kunststoff zerbröselt das Material. Sauber und getrennt gesammelt kann daraus neuer Dämmstoff werden.
  food_tin:
    recycling: Magnete und Wirbelströme holen Stahl und Aluminium leicht heraus. Beides lässt sich ohne Verlust wieder einschmelzen.
    general: Darin bleibt so viel Inhalt zurück, dass die Metallsammlung hier das nicht annimmt.
  fruit_vegetable:
    food: Obst und Gemüse bestehen vor allem aus Wasser. Sie brennen schlecht, ergeben aber gutes Biogas oder Kompost.
    general: Küchenabfälle werden hier nicht getrennt gesammelt und würden trockene Wertstoffe verderben. Das verrottet auch gut auf dem eigenen Kompost.
  furniture:
    dropoff_other: Für die Tonne ist das zu groß. Nach dem Zerlegen lassen sich Holz, Metall und Polsterung einzeln verwerten.
  gas_container:
    hazardous: Auch ein scheinbar leerer Behälter steht unter Druck und kann im Müllwagen oder Ofen explodieren.
  gift_wrap:
    paper: Unbeschichtetes Geschenkpapier besteht aus normalen Fasern, und die Fabrik kann die Farbe auswaschen.
    general: Darin stecken so viel Farbe, Füllstoff und Klebeband, dass kaum brauchbare Fasern bleiben.
  glass_bottle:
    glass: Flaschenglas verliert beim Schmelzen keine Qualität und braucht weniger Hitze als neues Glas aus Sand.
    deposit: Zurückgegebene Flaschen werden gespült und neu befüllt oder eingeschmolzen, und du bekommst dein Pfand zurück.
    general: An Scherben kann sich das Personal schneiden, das Wertstoffe von Hand leert und sortiert.
  glass_jar:
    glass: Solche Gläser bestehen aus demselben Glas wie Flaschen. Es lässt sich ohne Qualitätsverlust immer wieder einschmelzen.
  greasy_cardboard:
    general: Fett zieht in die Fasern ein und lässt sich nicht auswaschen. In neuem Papier hinterlässt es Schwachstellen.
    food: Für die Papierfabrik ist das zu fettig, aber unbeschichteter Karton verrottet zusammen mit den Essensresten.
    paper: Die Papierfabrik hier kommt mit Fettflecken zurecht, solange keine Essensreste dabei sind.
  hard_food_remains:
    general: So harte Reste verrotten nicht schnell genug und können die Häcksler der Bioabfallanlage beschädigen.
    food: Die Bioabfallanlage hier kann harte Reste zermahlen, und ihre Mineralstoffe kommen dem Boden zugute.
  hardback_book:
    paper: Die Seiten liefern gute Papierfasern, und die Fabrik siebt Leim und Fäden aus.
    dropoff_other: Fester Einband und geleimter Rücken lösen sich nicht wie Zeitungen auf. Bücher werden deshalb getrennt gesammelt.
    general: Fester Einband, Leinen und Leim zerfallen im Wasser nicht und würden den Faserbrei verderben.
  hazardous_cosmetic:
    hazardous: Darin stecken Lösungsmittel oder andere scharfe Chemikalien, die leicht brennen oder Wasserlebewesen schaden.
  heatproof_glass:
    general: Dieses Glas soll Hitze aushalten. Es bleibt im Schmelzofen fest und hinterlässt Fehler in neuen Flaschen.
    dropoff_other: Dieses Glas schmilzt nicht mit und würde Fehler in neuen Flaschen hinterlassen. Es wird für andere Zwecke zerkleinert.
  home_textile:
    textiles: Saubere Heimtextilien lassen sich weiterverwenden oder zu Putzlappen und Füllstoff verarbeiten.
    dropoff_other: An der Sammelstelle bleibt der Stoff sauber und trocken und kann weiterverwendet oder zu Putzlappen werden.
    general: Dicker oder beschichteter Stoff blockiert die Maschinen, die Textilien zerfasern.
  household_film:
    recycling: Das ist derselbe weiche Kunststoff wie Verpackungsfolie. Aus der Sammlung hier können neue Säcke daraus werden.
    general: Dünne Folie verfängt sich in Sortiermaschinen, und was man auf der Rolle kauft, zählt nicht als Verpackung.
  hygiene_product:
    general: Benutzte Hygieneartikel können Keime tragen und sind für das Recycling zu verschmutzt oder zu gemischt.
    food: Die Fasern von weichem Papier sind fürs Recycling zu kurz, verrotten aber schnell mit den Küchenabfällen.
    dropoff_other: Der Stahl lässt sich einschmelzen, und im Müllsack könnte die Klinge jemanden verletzen.
  invasive_plant:
    hazardous: Die Pflanze treibt aus einem Samen oder Wurzelstück neu aus. Kompost oder ein achtloser Transport würden sie verbreiten.
    general: Samen und Wurzeln überstehen die Kompostierung und würden sich ausbreiten. Sie müssen mit dem Restabfall vernichtet werden.
    dropoff_other: Die Pflanze treibt aus einem Samen oder Wurzelstück neu aus. Die Sammelstelle hält sie vom Kompost fern und vernichtet sie.
  kitchen_paper:
    general: Die Fasern sind fürs Recycling zu kurz, und das Papier ist so behandelt, dass es im Wasser nicht zerfällt.
    food: Die Fasern sind fürs Recycling zu kurz, verrotten aber schnell und saugen im Bioabfall Feuchtigkeit auf.
  laminated_wrapper:
    recycling: Das ist eine Kunststoffverpackung, auch wenn sie wie Alu aussieht. Die Sortieranlage verwertet, was möglich ist.
    general: Dünne Schichten aus Kunststoff und Metall sind fest verbunden, und die Anlagen hier können sie nicht trennen.
  large_appliance:
    electrical: Stahl, Kupfer und Kunststoff lassen sich zurückgewinnen, sobald ein Fachbetrieb die Schadstoffe entfernt hat.
  large_metal_object:
    dropoff_other: Für die Tonne ist das zu groß. Als Altmetall lässt es sich einschmelzen, ohne an Festigkeit zu verlieren.
    recycling: Die Metallsammlung nimmt hier alles an, was überwiegend aus Metall ist und durch die Öffnung passt.
    hazardous: Darin sind Öl, Kraftstoff und eine Batterie, die nur ein zugelassener Verwerter entfernen darf.
  large_plastic_object:
    dropoff_other: Das ist zu groß für die Tonne und würde die Sortiermaschinen blockieren. Hartkunststoff wird deshalb getrennt gesammelt.
    recycling: Die Sammlung nimmt hier neben Verpackungen auch Dinge aus Kunststoff an, solange sie in die Tonne passen.
    deposit: Getränkekisten werden gewaschen und viele Jahre genutzt, und du bekommst dein Pfand zurück.
    general: Das ist keine Verpackung und lässt sich nicht mit den Kunststoffen einschmelzen, die hier recycelt werden.
  led_bulb:
    electrical: Moderne Lampen enthalten eine kleine Platine und manche auch Quecksilber. Sie sind kein normales Glas.
    hazardous: Moderne Lampen enthalten eine kleine Platine und manche auch Quecksilber. Sie sind kein normales Glas.
  meat_fish:
    food: Die Anlage erhitzt Speisereste, bis Keime absterben. So werden auch Fleisch und Fisch sicher zu Biogas oder Kompost.
    general: Fleisch und Fisch müssen gegen Keime erhitzt werden und werden hier deshalb meist nicht getrennt gesammelt.
  medicine:
    hazardous: Wirkstoffe gelangen durch Kläranlagen in die Flüsse. Reste werden deshalb kontrolliert verbrannt.
    general: Der Restabfall wird hier so behandelt, dass solche Mittel unschädlich werden. Über den Abfluss kämen sie in die Flüsse.
    food: Nahrungsergänzungsmittel gelten hier als Lebensmittel, nicht als Arznei. Apotheken nehmen sie deshalb nicht an.
  mercury:
    hazardous: Quecksilber bildet schon bei Raumtemperatur giftige Dämpfe und reichert sich in Fischen und Menschen an.
  mild_cleaner:
    hazardous: Unverdünnte Wasch- und Spülmittel schaden Wasserlebewesen. Was du nicht aufbrauchen kannst, wird getrennt behandelt.
  mixed_small_object:
    general: Das ist keine Verpackung, und das Material ist für die Sortieranlage zu gemischt oder zu kleinteilig.
    dropoff_other: Das ist keine Verpackung und passt hier zu keiner Haushaltstonne. Die Sammelstelle trennt es nach Material.
    recycling: Die Sammlung nimmt hier nicht nur Verpackungen an, sondern auch kleine Dinge, die überwiegend aus Kunststoff oder Metall sind.
    hazardous: Darin können noch brennbare Gas- oder Flüssigkeitsreste sein. Deshalb wird so etwas hier getrennt behandelt.
  motor_oil:
    hazardous: Schon wenig Öl verschmutzt sehr viel Wasser. Getrennt gesammelt lässt es sich reinigen und wieder nutzen.
  nappy:
    general: Diese verschmutzte Mischung aus Kunststoff, Zellstoff und Sauggel lässt sich weder kompostieren noch mit anderem recyceln.
  paint:
    hazardous: Bis zum Aushärten stecken darin Lösungs- oder Konservierungsmittel, die Boden und Wasser belasten.
  paper_cup:
    general: Eine dünne Kunststoffschicht hält dicht, verhindert aber auch, dass eine normale Papierfabrik die Fasern lösen kann.
    recycling: Durch die Kunststoffschicht ist das eine Verbundverpackung. Sie wird mit Getränkekartons sortiert, nicht mit Papier.
    paper: Das besteht vor allem aus Papierfasern, die die Fabrik hier von der Kunststoffschicht lösen kann.
  paper_tableware:
    general: So etwas ist meist beschichtet und mit Essen verschmutzt. Neues Papier lässt sich daraus nicht machen.
    paper: Ohne Essensreste kann die Papierfabrik hier das zusammen mit Kartons verarbeiten.
  pet_waste:
    general: Darin können Parasiten und Keime stecken, die die Kompostierung überstehen.
    food: Pflanzliche Streu von Kleintieren verrottet in der Bioabfallanlage hier ohne Risiko.
    garden: Stroh und Späne von pflanzenfressenden Haustieren verrotten wie anderer Gartenabfall.
    hazardous: Tote Tiere können Krankheiten übertragen. Für ihre Entsorgung gelten deshalb eigene Regeln.
  pizza_box:
    paper: Leer ist das normaler Karton, aus dessen festen Fasern neue Schachteln werden. Nur Essensreste und viel Fett stören.
    general: In einer gebrauchten Schachtel sind fast immer Fett und Käse, die sich nicht aus den Fasern waschen lassen.
    food: Eine gebrauchte Schachtel ist für die Papierfabrik zu fettig, verrottet aber zusammen mit den Essensresten.
  plastic_bottle:
    recycling: Flaschen bestehen aus Kunststoffen, die Maschinen leicht erkennen und aus denen neue Flaschen und Rohre werden.
    general: Die Flaschensammlung hier nimmt keine Behälter, in denen Öl, Soße oder Chemikalien gewesen sein können, denn die Reste verderben den Kunststoff.
  plastic_drink_bottle:
    deposit: Zurückgegebene Flaschen bleiben sauber genug für neue Getränkeflaschen, und du bekommst dein Pfand zurück.
    recycling: Getränkeflaschen bestehen aus PET. Aus diesem wertvollen Kunststoff werden neue Flaschen oder Polyester.
    dropoff_other: Nur ein Geschäft, das so etwas verkauft, kann es zurücknehmen und das Pfand erstatten.
  plastic_film:
    recycling: Saubere Folie lässt sich zu Granulat für neue Säcke und Folien einschmelzen.
    general: Folie wickelt sich um die Sortiermaschinen. Die Haushaltssammlung nimmt sie hier deshalb nicht an.
  plastic_milk_bottle:
    recycling: Die Flasche besteht aus einem reinen, lebensmittelechten Kunststoff, aus dem neue Flaschen werden können.
    deposit: Auf Milchgetränke in Plastikflaschen gibt es hier Pfand, das du bei der Rückgabe wiederbekommst.
  plastic_tub:
    recycling: Scanner in der Sortieranlage erkennen jede Kunststoffsorte, sodass sie für neue Produkte eingeschmolzen werden kann.
    general: Becher und Schalen bestehen aus vielen verschiedenen Kunststoffen, und die übliche Sammlung hier nimmt diese Art nicht an.
    dropoff_other: Farbspuren würden die Lebensmittelverpackungen in der Tonne verunreinigen.
    hazardous: Auch eine trockene Farbschicht kann Schadstoffe enthalten. Der Behälter wird hier deshalb wie Farbe behandelt.
  plastic_tube:
    recycling: Das ist eine Kunststoffverpackung. Die letzten Reste werden nach dem Zerkleinern ausgewaschen.
    general: Die Verpackung besteht aus mehreren Materialien und wird nie ganz leer. Die Anlage hier kann sie nicht recyceln.
    hazardous: Kleberreste können Lösungsmittel enthalten. Die Verpackung wird hier deshalb wie der Kleber selbst behandelt.
  printed_paper:
    paper: Die Fabrik wäscht die Druckfarbe aus, und aus denselben Fasern wird fünf- bis siebenmal neues Papier.
    general: Schnipsel, Glanzbeschichtungen und geklebte Buchrücken stören die Maschinen, die hier Papier sortieren und auflösen.
    hazardous: Die Sammelstelle vernichtet die Unterlagen ungelesen. Das kann eine offene Papiertonne nicht versprechen.
  printer_cartridge:
    electrical: Die meisten Patronen haben einen Chip, und viele lassen sich reinigen und neu befüllen.
    hazardous: Reste von Tinte oder feinem Pulver können schädlich sein, und Tonerstaub kann sich entzünden.
    dropoff_other: Zurückgegebene Patronen lassen sich reinigen und neu befüllen.
  pvc_object:
    general: Das ist meist Weich-PVC oder beschichtetes Gewebe. Chlor und Weichmacher verderben beim Einschmelzen andere Kunststoffe.
    dropoff_other: Das ist oft Weich-PVC. Es verdirbt beim Einschmelzen andere Kunststoffe und bildet beim Verbrennen saure Gase.
    recycling: Die Sammlung nimmt hier neben Verpackungen auch Dinge aus Kunststoff an, solange sie sauber sind.
  receipt:
    general: Die Schrift entsteht durch Hitze auf einer chemischen Beschichtung, die nicht ins Recyclingpapier gelangen soll.
    paper: Die Papiersammlung nimmt hier Kassenzettel an, und die Fabrik nutzt ihre Fasern wieder.
  rubber_object:
    general: Gummi und Silikon schmelzen nicht wie Kunststoff und lassen sich deshalb nicht neu formen.
    dropoff_other: Gummi schmilzt nicht wie Kunststoff. Die Sammelstelle hält größere Stücke deshalb getrennt.
  rubble:
    dropoff_other: Das ist zu schwer für die Tonne und brennt nicht, kann zerkleinert aber Schotter ersetzen.
  sharps:
    hazardous: Eine gebrauchte Nadel kann durch den Sack stechen und Menschen infizieren, die ihn anfassen.
    general: Restabfall wird hier nicht von Hand sortiert. In einem stichfesten Behälter verletzt eine Nadel deshalb niemanden.
  shoes:
    textiles: Schuhe sind schwer zu recyceln, aber gebraucht sehr gefragt. Tragbare Paare werden weitergegeben.
    dropoff_other: An der Sammelstelle bleiben Schuhe trocken und paarweise beisammen, damit sie weitergetragen werden können.
    general: Aus verklebtem Gummi, Schaum und Stoff lassen sich keine Fasern gewinnen. Retten kann ein Paar nur ein Secondhandladen.
  small_appliance:
    electrical: Kupfer und Stahl lassen sich zurückgewinnen, aber erst, wenn die elektrischen Teile sicher entfernt sind.
  small_metal_object:
    dropoff_other: Das ist gutes Altmetall, aber keine Verpackung, und massive Teile können die Sortiermaschinen für Dosen beschädigen.
    recycling: Die Sammlung nimmt hier neben Verpackungen auch Metallwaren an. Alles wird zu neuem Metall eingeschmolzen.
    general: Das ist keine Verpackung und darf daher nicht in die Verpackungssammlung. Kleinmetall wird nach dem Verbrennen aus der Asche geholt.
  small_plastic_object:
    general: Die Kunststoffsammlung ist hier nur für Verpackungen bezahlt und gebaut. Andere Dinge bestehen aus anderen Mischungen.
    recycling: Die Sammlung nimmt hier neben Verpackungen auch Dinge aus Kunststoff an. Sie werden für neue Produkte zerkleinert.
    dropoff_other: Das ist keine Verpackung, aber die Sammelstelle nimmt Hartkunststoff an, damit er zerkleinert und wieder genutzt wird.
  small_wood_object:
    general: Verarbeitetes Holz und Kork verrotten für den Kompost zu langsam und sind oft verleimt, gewachst oder lackiert.
    dropoff_other: Holz von der Sammelstelle wird zu Spänen für Platten oder zu Brennstoff verarbeitet.
    food: Kleine Stücke aus unbehandeltem Holz verrotten in der Bioabfallanlage hier.
    garden: Späne von unbehandeltem Holz verrotten wie anderer Gartenabfall.
    recycling: Das wurde als Verpackung verkauft, also hat der Hersteller diese Sammlung bezahlt, unabhängig vom Material.
  soft_garden_waste:
    garden: Daraus wird in wenigen Monaten Kompost, der dem Boden die Nährstoffe zurückgibt.
    general: Darin können Schädlinge, Samen oder Pflanzenkrankheiten stecken, die die Kompostierung überstehen.
  soft_toy:
    textiles: Ein sauberes Kuscheltier kann zu einem anderen Kind kommen oder zu Füllstoff werden.
    dropoff_other: An der Sammelstelle bleibt es sauber und trocken und kann zu einem anderen Kind kommen.
    general: Füllung und Plastikteile blockieren die Maschinen, die Textilien zerfasern.
  soil:
    dropoff_other: Das ist zu schwer für die Tonne, verrottet nicht und brennt nicht, lässt sich aber im Landschaftsbau wieder nutzen.
    garden: Etwas Blumenerde besteht vor allem aus Pflanzenfasern und geht in neuem Kompost auf.
    food: Etwas Blumenerde besteht vor allem aus Pflanzenfasern, und die Bioabfallanlage hier kommt damit zurecht.
    general: Das verrottet nicht weiter, und die Körnchen verschleißen die Maschinen, die Bioabfall verarbeiten.
  soiled_packaging:
    general: Anhaftende Essensreste schimmeln und verderben die sauberen Verpackungen ringsum.
    recycling: Verpackungen werden hier in der Anlage gewaschen. Auskratzen genügt also.
  soiled_textile:
    general: Nässe, Schimmel und Schmutz breiten sich im Container aus und verderben die gute Kleidung darin.
    textiles: Hier gehören Textilien nie in den Restabfall. Was noch brauchbar ist, entscheidet sich beim Sortieren.
  solid_fat:
    food: Fett ist energiereich und liefert viel Biogas. Im Abfluss würde es fest werden und die Rohre verstopfen.
    general: Im Abfluss wird Fett fest und verstopft die Rohre, und getrennt gesammelt wird es hier nicht.
    dropoff_other: Im Abfluss wird Fett fest und verstopft die Rohre. Getrennt gesammelt kann daraus Biodiesel werden.
  sweepings:
    general: Das ist fürs Recycling zu fein, gemischt oder schmutzig und brächte Plastikfasern oder Schadstoffe in den Kompost.
    food: Haare bestehen aus natürlichem Eiweiß, das verrottet und dem Kompost Stickstoff liefert.
    garden: Federn bestehen aus natürlichem Eiweiß, das verrottet und dem Kompost Stickstoff liefert.
  timber:
    dropoff_other: Wegen Leim, Farbe und Nägeln taugt das Holz nicht für Kompost, wohl aber für neue Spanplatten oder als Brennstoff.
  treated_wood:
    hazardous: Das Holz ist mit Kupfer, Arsen oder Teeröl getränkt und darf nur in Anlagen mit Spezialfiltern verbrannt werden.
    dropoff_other: Das Holz ist mit Schutzmitteln getränkt. Die Sammelstelle trennt es von sauberem Holz und lässt es sicher verbrennen.
  tyre:
    dropoff_other: Reifen dürfen nicht auf die Deponie. Ihr Stahl lässt sich zurückgewinnen und ihr Gummi für neue Zwecke mahlen.
  underwear:
    textiles: Auch wenn niemand das mehr trägt, kann aus sauberem Stoff Füll- und Dämmmaterial werden.
    dropoff_other: An der Sammelstelle bleibt die Wäsche sauber und trocken und kann weiterverwendet oder zerfasert werden.
    general: Die Textilsammlung nimmt das hier aus Hygienegründen nicht an, und der Gummizug lässt sich nicht recyceln.
  vape:
    electrical: Darin stecken ein Lithium-Akku, der beim Pressen Feuer fangen kann, und meist Reste von giftigem Nikotin.
    hazardous: Darin stecken ein Lithium-Akku, der beim Pressen Feuer fangen kann, und meist Reste von giftigem Nikotin.
  vehicle_battery:
    hazardous: Darin stecken Blei und Säure oder genug Lithium für einen schweren Brand. Fast alles lässt sich zurückgewinnen.
  wax:
    general: Wachs verrottet nicht und verschmiert alles, was mit ihm recycelt wird.
    dropoff_other: Getrennt gesammeltes Wachs lässt sich zu neuen Kerzen einschmelzen.
  wine_bottle:
    glass: Flaschenglas verliert beim Schmelzen keine Qualität, und Etiketten verbrennen einfach im Ofen.
    deposit: Auf die meisten Wein- und Spirituosenflaschen gibt es hier Pfand, das du bei der Rückgabe wiederbekommst.
  woody_garden_waste:
    garden: Holz verrottet langsam. Es wird erst gehäckselt und dann zu Mulch, Kompost oder Brennstoff.
    dropoff_other: Das Holz ist zu dick für die Maschinen der Kompostanlage und wird deshalb getrennt gehäckselt.
  worn_accessory:
    general: Das kann niemand mehr nutzen, und die verklebten und gegerbten Schichten lassen sich nicht recyceln.
    dropoff_other: Das kann niemand mehr nutzen, und gegerbtes Leder kann Chrom enthalten. Darum kümmert sich die Sammelstelle.
    textiles: Die Textilsammlung nimmt hier auch Verschlissenes an. Was noch brauchbar ist, entscheidet sich beim Sortieren.
  worn_textile:
    textiles: Sauberer Stoff ist auch zerrissen noch nützlich, denn daraus werden Putzlappen oder neue Fasern.
    general: Die Textilsammlung finanziert sich hier durch den Verkauf tragbarer Kleidung und kann verschlissenen Stoff nicht brauchen.
    recycling: Das wurde als Verpackung verkauft, also hat der Hersteller diese Sammlung bezahlt, unabhängig vom Material.

category_reason:
  recycling: Die Sortieranlage hier kann dieses Material heraussuchen, damit daraus etwas Neues wird.
  food: Getrennt gesammelte Küchenabfälle werden zu Biogas und Dünger, statt verbrannt oder deponiert zu werden.
  glass: Sauberes Glas lässt sich immer wieder einschmelzen, mit weniger Energie als für neues Glas.
  general: Keine Sammlung hier kann das recyceln, und in einer anderen Tonne würde es Wertstoffe verderben.
  paper: Aus sauberen, trockenen Fasern lässt sich mehrmals neues Papier machen.
  hazardous: Das kann Brände auslösen oder Boden und Wasser belasten und gehört deshalb in geschulte Hände.
  textiles: Sauberer, trockener Stoff lässt sich weiterverwenden oder zu Fasern verarbeiten.
  electrical: Elektrische Teile enthalten wertvolle Metalle und Schadstoffe, die nur ein Fachbetrieb trennen kann.
  garden: Getrennt gesammelte Pflanzenreste werden zu Kompost, auf dem Neues wächst.
  deposit: Zurückgegebenes Leergut bleibt sauber genug für neue Getränke, und du bekommst dein Geld zurück.
  dropoff_other: Die Haushaltssammlung ist dafür nicht geeignet, aber eine Sammelstelle kann es getrennt annehmen und richtig entsorgen.
