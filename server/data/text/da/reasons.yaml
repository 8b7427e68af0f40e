reason:
  accessory:
    textiles: En taske eller et bælte i god stand kan sælges igen, og det sparer langt mere end at genanvende delene.
    general: Læder, stof, plast og metal er syet sammen, så det kan ikke blive til nye fibre.
    dropoff_other: På genbrugspladsen holdes det rent og tørt og sorteres i hånden, så andre kan få glæde af det.
  aerosol:
    hazardous: Gasrester i dåsen er under tryk og ofte brandfarlige, så den kan eksplodere, når skraldebilen presser den.
  aluminium_foil:
    recycling: Aluminium kan smeltes om igen og igen med cirka en tyvendedel af den energi, som nyt metal kræver.
    general: Folie er tynd, ofte fedtet og ikke altid emballage, så metalindsamlingen her tager den normalt ikke.
    dropoff_other: Aluminiummet er værd at redde, men husstandsindsamlingen her er ikke beregnet til det i denne form.
  asbestos:
    hazardous: Når det knækkes eller bearbejdes, afgiver det usynlige fibre, som kan give lungekræft årtier senere.
  ash:
    general: Aske og kul indeholder koncentrerede tungmetaller, som ville ende i komposten og derefter i jorden.
  battery:
    hazardous: Et mast batteri kan sætte ild til en skraldebil eller et sorteringsanlæg, og metallerne kan genvindes, når det holdes for sig.
  battery_device:
    electrical: Der er ledninger og som regel et batteri i, som kan bryde i brand, hvis det mases. Fagfolk skiller det sikkert ad.
  beer_bottle:
    deposit: Returflasker bliver vasket og fyldt igen eller smeltet om til nye, og du får panten tilbage.
    glass: Flaskeglas mister ikke kvalitet ved omsmeltning, så det kan være en ny flaske på få uger.
  blade:
    dropoff_other: Stålet kan smeltes om som skrot, og på genbrugspladsen skærer ingen sig på det gennem en pose.
    recycling: Magneter på sorteringsanlægget trækker stålet ud, så det kan smeltes om til nye ting.
    general: Metalindsamlingen her tager ikke imod knive, fordi de kan skade dem, der sorterer.
  blister_pack:
    recycling: Det er emballage, så producenten har betalt for indsamlingen og for, at folien eller plasten bliver udnyttet.
    general: Plast og folie sidder så tæt sammen, at det lokale sorteringsanlæg ikke kan skille dem ad.
  bread_dry_food:
    food: Stivelse og sukker nedbrydes hurtigt og giver masser af biogas eller kompost.
    general: Ingen særskilt indsamling her tager imod den slags mad, og i haveaffaldet ville den tiltrække rotter.
  building_material:
    dropoff_other: Byggematerialer kræver hver sin behandling, og nogle afgiver skadeligt støv eller gas i husholdningsaffaldet.
    hazardous: Indtil det er hærdet, er det stærkt basisk, så det ætser huden og skader vandmiljøet.
  bulky_object:
    textiles: Tekstilindsamlingen her tager imod rene, tørre tæpper, der kan gå gennem indkastet.
    dropoff_other: Det ville sætte sig fast i beholderen eller skraldebilen. På genbrugspladsen kan materialerne skilles ad.
    general: Det består af flere materialer, der sidder fast sammen og ikke kan skilles ad til genanvendelse.
  cable:
    electrical: Der er værdifuldt kobber indeni, og i andet affald vikler ledninger sig om sorteringsmaskinerne.
  cardboard_object:
    paper: Almindeligt karton er træfibre, som kan opløses i vand og presses til nyt pap.
    general: Papindsamlingen her er kun til emballage, og dette karton er for groft til at blive til trykpapir.
  cardboard_packaging:
    paper: De lange, stærke fibre kan opløses og blive til ny emballage mange gange.
    general: Papirindsamlingen her afviser denne slags emballage, fordi belægninger, rester eller slidte fibre giver dårlig papirmasse.
  ceramics:
    general: Brændt ler smelter ikke i en glasovn, så et enkelt skår kan ødelægge et helt parti nye flasker.
    dropoff_other: Brændt ler kan hverken brænde eller smelte med glas, men det kan knuses og bruges i stedet for grus.
    hazardous: Glasuren kan indeholde bly og andre tungmetaller, så det håndteres for sig her.
    recycling: Det er solgt som emballage, så producenten har betalt for denne indsamling. Blandt glas ville det ødelægge smelten.
  chemical:
    hazardous: Det kan forgifte vand, skade skraldefolk eller reagere med andet affald, så det kræver særlig behandling.
  clothing:
    textiles: Genbrug af tøj sparer vand og energi til at lave nyt, og det, der ikke kan sælges, bliver til klude eller fyld.
    dropoff_other: På genbrugspladsen holdes tøjet rent og tørt og sorteres i hånden, så det kan bruges igen.
    general: Foret tøj og tøj i flere lag kan ikke rives op til rene fibre.
  coated_paper:
    general: Belægning, lim og snavs gør, at papiret ikke opløses i vand, så papirfabrikken kan ikke bruge det.
    dropoff_other: Klister, maling og belægning gør, at det ikke kan blive til papirmasse, så det håndteres som byggeaffald.
    paper: Belægningen er så tynd, at papirfabrikken kan vaske den af og redde fibrene.
  coffee_capsule:
    general: Med våd kaffe lukket inde er kapslen for blandet til genanvendelse, og skallen rådner ikke.
    recycling: Kapslen tæller som emballage her, så sorteringsanlægget udnytter aluminiummet eller plasten.
    dropoff_other: Når kapsler indsamles for sig, kan de skæres op, så både skal og kaffe bliver udnyttet.
  coffee_tea:
    food: Kaffe og te er rige på kvælstof og nedbrydes hurtigt, så de er gode til kompost og biogas.
    general: Ingen særskilt indsamling her tager imod det, og vådt grums eller teblade ville ødelægge de tørre materialer.
  composite_packaging:
    general: Papiret er limet sammen med folie eller plast, og de lokale anlæg kan ikke skille lagene ad.
    recycling: Det ligner papir, men har et lag folie eller plast, så det sorteres med anden blandet emballage.
    paper: Blandet emballage sorteres her efter hovedmaterialet. Fabrikken opløser papiret og sier resten fra.
  compostable_plastic:
    general: Det nedbrydes for langsomt til de fleste anlæg for madaffald, og det svækker almindelig plast ved genanvendelse.
    recycling: Det tæller stadig som plastemballage her, og det ville nedbrydes for langsomt i et anlæg for madaffald.
    food: Certificeret komposterbart materiale nedbrydes af varmen i den industrielle kompostering, der bruges her.
    dropoff_other: Kapsler af alle materialer indsamles sammen her, for selv de komposterbare nedbrydes for langsomt til madaffald.
  cooked_food:
    food: Anlægget varmer maden op, så bakterierne dør, og laver den til biogas eller kompost, så intet går til spilde.
    general: Tilberedt mad og mejeriprodukter skal varmebehandles, og flydende mad løber ud, så dette indsamles normalt ikke for sig her.
  cooking_oil:
    dropoff_other: I afløbet størkner olien og stopper rørene, men indsamlet for sig kan den blive til biodiesel.
    general: I afløbet størkner olien og stopper rørene. I en lukket beholder kan den trygt følge med restaffaldet.
    food: Olie er rig på energi, så det lokale anlæg får meget biogas ud af den. I afløbet ville den stoppe rørene.
    hazardous: Olie stopper afløb og løber ud af skraldespande, så her indsamles den i lukkede beholdere sammen med andre væsker.
  cookware:
    dropoff_other: Det er godt metalskrot, men for tykt og tungt til de maskiner, der sorterer dåser.
    recycling: Indsamlingen her tager både metalting og emballage, og belægningen brænder af, når metallet smeltes.
    general: Det er ikke emballage og må derfor ikke komme i genbrugsbeholderen. Metallet sorteres ud af asken efter forbrændingen.
  cooling_appliance:
    electrical: Kølemiddel og skum indeholder gasser, der skader klimaet eller let antændes, så de tappes af i et lukket anlæg.
  cosmetics:
    general: Selve produktet kan ikke genanvendes, og renseanlæg fjerner ikke alle indholdsstofferne.
    hazardous: Det kan indeholde konserveringsmidler og andre stoffer, der skader vandmiljøet, så rester behandles for sig her.
  cut_flowers:
    garden: Stilke, blade og rødder bliver til kompost ligesom planter fra haven.
    food: Bløde stilke og blade nedbrydes lige så let som grøntsagsskræller.
    general: Seje stilke og jord sætter sig fast i de maskiner, der behandler madaffald her.
  disc_or_tape:
    general: Det består af tynde lag af plast og andre materialer, som et emballageanlæg ikke kan skille ad.
    dropoff_other: Indsamlet for sig kan plasten renses for belægninger og bruges igen.
  disposable_plastic:
    general: Det er småt, skørt og ikke emballage, så sorteringsanlægget kan ikke udnytte det.
    recycling: Indsamlingen her tager imod det, og plasten kan kværnes og støbes til nye ting.
  drink_can:
    deposit: Pantdåser er rene nok til at blive til nye dåser på få uger, og du får panten tilbage.
    recycling: Dåser kan smeltes om til nye i det uendelige med en brøkdel af den energi, som nyt metal kræver.
  drink_carton:
    recycling: Kartonen ligner pap, men er foret med plast og ofte folie, så den sorteres fra og sendes til en fabrik, der kan skille lagene ad.
    paper: Kartonen er mest stærke papirfibre, og den fabrik, der bruges her, kan skille dem fra plastlaget.
    general: Pappet sidder sammen med plast og ofte folie, og de almindelige ordninger her kan ikke skille lagene ad.
  drinking_glass:
    general: Dette glas smelter ved en anden temperatur end flasker og kan indeholde bly, så det ødelægger smelten.
    dropoff_other: Dette glas smelter ved en anden temperatur end flasker og ville ødelægge smelten, så det knuses til andre formål.
    glass: Glasindsamlingen her tager både almindeligt husholdningsglas og flasker og smelter det om til nyt glas.
  eggshell:
    food: Skaller er mest kalk, som ender i kompost eller gødning og er godt for jorden.
    general: Ingen særskilt indsamling her tager imod skaller. De giver ingen biogas og kan bære bakterier fra ægget.
  electronics:
    electrical: Der er guld, kobber og andre knappe metaller i, og et batteri kan bryde i brand, hvis det mases.
  empty_aerosol:
    general: Emballageindsamlingen her tager ikke imod spraydåser, fordi gasrester kan antændes, når de presses.
    recycling: Uden gas er det bare en dåse af stål eller aluminium, som er klar til omsmeltning.
    hazardous: Selv en dåse, der virker tom, kan rumme gas nok til at bryde i brand på sorteringsanlægget.
    dropoff_other: Det tykke stål er godt skrot, men for hårdt til de maskiner, der presser dåser.
  empty_paint_tin:
    recycling: Når bøtten er tør, er den almindelig metalemballage, og det tynde lag maling brænder af i smelteovnen.
    dropoff_other: Metallet er godt skrot, men malingrester ville ødelægge mademballagen i beholderen derhjemme.
    hazardous: Selv et tørt lag maling kan indeholde opløsningsmidler og tungmetaller, så her behandles bøtten som maling.
  envelope:
    paper: Papirfabrikken sier lim, frimærker og ruder fra og bruger fibrene igen.
    general: Lim og farve giver klistrede pletter i den papirmasse, der her bruges til nyt trykpapir.
  explosive:
    hazardous: Varme, gnidning eller slag kan få det til at gå af, så kun uddannede folk må tage imod det.
  filament_bulb:
    general: Der er hverken kviksølv eller elektronik i, men de tynde tråde og specialglasset ville ødelægge flaskeglas.
    electrical: Alle pærer indsamles sammen her, så ingen med kviksølv bliver overset.
    hazardous: Alle pærer indsamles sammen her, så ingen med kviksølv bliver overset.
    dropoff_other: De tynde tråde og specialglasset ville ødelægge flaskeglas, så genbrugspladsen holder pæren for sig.
  filled_bedding:
    general: Brugt fyld kan ikke blive rent nok til salg, og det stopper de maskiner, der river stof op.
    dropoff_other: Det fylder for meget til beholderen derhjemme, og fyldet stopper de maskiner, der river stof op.
    textiles: Tekstilindsamlingen her tager imod rene dyner og puder, hvor både betræk og fyld kan bruges igen.
  flat_glass:
    dropoff_other: Planglas har belægninger og en anden sammensætning end flasker, så det skal genanvendes for sig.
    general: Spejlets metalbagside og glastype ville ødelægge et parti nye flasker.
  fluorescent_lamp:
    electrical: Der er kviksølvdamp i, som slipper ud, hvis glasset går i stykker. Et specialanlæg opfanger den.
    hazardous: Der er kviksølvdamp i, som slipper ud, hvis glasset går i stykker. Et specialanlæg opfanger den.
  foam_packaging:
    recycling: Det er plastemballage, selv om det mest er luft, og presset sammen kan det smeltes til ny plast.
    general: Det smuldrer til små kugler, der klæber til alt andet på sorteringsanlægget.
    dropoff_other: Det smuldrer blandt anden plast, men holdt rent og for sig kan det presses til ny isolering.
  food_tin:
    recycling: Magneter og hvirvelstrømme finder let stål og aluminium, og begge dele kan smeltes om uden tab.
    general: Der bliver for meget af indholdet tilbage til, at metalindsamlingen her kan tage imod det.
  fruit_vegetable:
    food: Det er mest vand og brænder derfor dårligt, men det bliver let til biogas eller kompost.
    general: Mad indsamles ikke for sig her, og den ville ødelægge de tørre materialer. Det egner sig også til hjemmekompost.
  furniture:
    dropoff_other: Møblet er for stort til en beholder. Skilt ad kan både træ, metal og fyld udnyttes.
  gas_container:
    hazardous: Selv når beholderen virker tom, er den under tryk og kan eksplodere i en skraldebil eller en ovn.
  gift_wrap:
    paper: Almindeligt gavepapir er almindelige fibre, og fabrikken kan vaske farven ud.
    general: Der er så meget farve, ler og tape i, at der kun er få brugbare fibre tilbage.
  glass_bottle:
    glass: Flaskeglas mister ikke kvalitet ved omsmeltning og kræver mindre varme end nyt glas af sand.
    deposit: Returflasker bliver vasket og fyldt igen eller smeltet om til nye, og du får panten tilbage.
    general: Skår kan skade de medarbejdere, der tømmer og sorterer i hånden.
  glass_jar:
    glass: Emballageglas er samme slags glas som flasker og kan smeltes om igen og igen uden at miste kvalitet.
  greasy_cardboard:
    general: Fedt trænger ind i fibrene og kan ikke vaskes ud, så det giver svage pletter i nyt papir.
    food: Fedtet gør det ubrugeligt for papirfabrikken, men almindeligt pap nedbrydes sammen med madresterne.
    paper: Den fabrik, der bruges her, kan klare fedtpletter, så længe der ikke er madrester.
  hard_food_remains:
    general: Det er for hårdt til at nå at blive nedbrudt og kan skade kværnene på anlægget for madaffald.
    food: Anlægget for madaffald her kan kværne hårde rester, og mineralerne ender i jorden.
  hardback_book:
    paper: Siderne er gode papirfibre, og fabrikken sier lim og tråd fra.
    dropoff_other: Det stive omslag og den limede ryg opløses ikke sammen med aviser, så bøger indsamles for sig.
    general: Stift omslag, lærred og lim opløses ikke i vand og ville ødelægge papirmassen.
  hazardous_cosmetic:
    hazardous: Der er opløsningsmidler eller andre stærke kemikalier i, som let antændes eller skader vandmiljøet.
  heatproof_glass:
    general: Glasset er lavet til ikke at smelte, så det forbliver fast i glasovnen og giver fejl i nye flasker.
    dropoff_other: Glasset er lavet til ikke at smelte og ville give fejl i nye flasker, så det knuses til andre formål.
  home_textile:
    textiles: Rene boligtekstiler kan bruges igen, klippes til klude eller rives op til fyld.
    dropoff_other: På genbrugspladsen holdes det rent og tørt, så det kan bruges igen eller klippes til klude.
    general: Tykt stof og stof med belægning stopper de maskiner, der river tekstiler op til fibre.
  household_film:
    recycling: Det er samme bløde plast som emballagefolie, og her kan den smeltes om til nye poser.
    general: Tynd film vikler sig ind i sorteringsmaskiner, og det, der købes på rulle, tæller ikke som emballage.
  hygiene_product:
    general: Brugte hygiejneprodukter kan bære smitte og er for snavsede eller for blandede til at blive genanvendt.
    food: Blødt papir har for korte fibre til genanvendelse, men de nedbrydes hurtigt sammen med madaffald.
    dropoff_other: Stålet kan smeltes om som skrot, og i en pose kunne nogen skære sig på bladet.
  invasive_plant:
    hazardous: Planten kan gro igen fra et frø eller en stump rod, så kompost eller skødesløs transport ville sprede den.
    general: Frø og rødder overlever kompostering og ville sprede sig, så planten skal destrueres med restaffaldet.
    dropoff_other: Planten kan gro igen fra et frø eller en stump rod, så pladsen holder den ude af komposten og destruerer den.
  kitchen_paper:
    general: Fibrene er for korte til at blive genanvendt igen, og papiret er behandlet, så det ikke opløses i vand.
    food: Fibrene er for korte til at blive genanvendt igen, men de nedbrydes hurtigt og suger fugt i madaffaldet.
  laminated_wrapper:
    recycling: Det er plastemballage, også når det ligner folie, og sorteringsanlægget udnytter, hvad det kan.
    general: De tynde lag af plast og metal er smeltet sammen, og de lokale anlæg kan ikke skille dem ad.
  large_appliance:
    electrical: Stål, kobber og plast kan genanvendes, når fagfolk har fjernet de skadelige dele.
  large_metal_object:
    dropoff_other: Det er for stort til en beholder, men som skrot kan det smeltes til nyt metal uden at miste styrke.
    recycling: Metalindsamlingen her tager imod alt, der mest er af metal og kan gå gennem indkastet.
    hazardous: Der er olie, brændstof og et batteri i, som kun en godkendt ophugger må fjerne.
  large_plastic_object:
    dropoff_other: Det er for stort til en beholder og ville stoppe sorteringsmaskinerne, så hård plast indsamles for sig.
    recycling: Indsamlingen her tager både plastting og emballage, så længe de kan være i beholderen.
    deposit: Kasser bliver vasket og brugt i mange år, og du får panten tilbage.
    general: Det er ikke emballage, og det kan ikke smeltes sammen med de plasttyper, der genanvendes her.
  led_bulb:
    electrical: Moderne pærer har en lille printplade indeni, og nogle indeholder kviksølv, så de er ikke almindeligt glas.
    hazardous: Moderne pærer har en lille printplade indeni, og nogle indeholder kviksølv, så de er ikke almindeligt glas.
  meat_fish:
    food: Anlægget varmer maden op, så bakterierne dør, og selv kød og fisk kan trygt blive til biogas eller kompost.
    general: Kød og fisk skal varmebehandles for at dræbe bakterier, så det indsamles normalt ikke for sig her.
  medicine:
    hazardous: Aktive stoffer slipper gennem renseanlæg og ud i vandløb, så rester brændes under kontrol.
    general: Restaffald behandles her på en måde, der uskadeliggør det. Gennem afløbet ville det ende i vandløbene.
    food: Kosttilskud tæller her som mad og ikke som medicin, så apotekerne tager ikke imod dem.
  mercury:
    hazardous: Kviksølv bliver til giftig damp ved stuetemperatur og ophobes i fisk og mennesker.
  mild_cleaner:
    hazardous: Ufortyndet vaskemiddel skader vandmiljøet, så rester, du ikke kan bruge op, behandles for sig.
  mixed_small_object:
    general: Det er ikke emballage, og materialerne er for blandede eller for små til, at et sorteringsanlæg kan udnytte dem.
    dropoff_other: Det er ikke emballage og hører ikke til i beholderne derhjemme, så genbrugspladsen sorterer det efter materiale.
    recycling: Indsamlingen her tager småting, der mest er af plast eller metal, og ikke kun emballage.
    hazardous: Der kan stadig være lidt brandfarlig gas eller væske i, så det håndteres for sig her.
  motor_oil:
    hazardous: Lidt olie kan forurene meget vand, men indsamlet for sig kan den renses og bruges igen.
  nappy:
    general: Det er en snavset blanding af plast, papirmasse og sugende gel, som hverken kan komposteres eller genanvendes med andet.
  paint:
    hazardous: Indtil det er hærdet, indeholder det opløsnings- eller konserveringsmidler, som forurener jord og vand.
  paper_cup:
    general: Et tyndt lag plast holder på væsken, men gør også, at en almindelig papirfabrik ikke kan opløse pappet.
    recycling: Plastlaget gør det til blandet emballage, så det sorteres med kartoner og ikke med papir.
    paper: Det er mest papirfibre, og den fabrik, der bruges her, kan skille dem fra plastlaget.
  paper_tableware:
    general: Der er som regel belægning og madpletter på, så det kan ikke blive til nyt papir.
    paper: Når det er fri for mad, kan den fabrik, der bruges her, opløse det sammen med kartoner.
  pet_waste:
    general: Det kan indeholde parasitter og bakterier, som overlever kompostering.
    food: Plantebaseret strøelse fra små kæledyr nedbrydes sikkert på anlægget for madaffald her.
    garden: Halm og spåner fra planteædende kæledyr nedbrydes som andet haveaffald.
    hazardous: Et dødt dyr kan sprede sygdom, så der er særlige regler for, hvor det må afleveres.
  pizza_box:
    paper: En tom bakke er almindeligt pap, hvis stærke fibre kan blive til nye kasser. Kun mad og meget fedt ødelægger det.
    general: En brugt bakke har næsten altid fedt og ost på sig, og det kan ikke vaskes ud af fibrene.
    food: En brugt bakke er for fedtet til papirfabrikken, men den nedbrydes sammen med madresterne.
  plastic_bottle:
    recycling: Flasker er lavet af plasttyper, som maskiner let genkender, og som kan smeltes til nye flasker og rør.
    general: Flaskeindsamlingen her tager ikke beholdere, der kan have indeholdt olie, sovs eller kemikalier, fordi resterne ødelægger plasten.
  plastic_drink_bottle:
    deposit: Pantflasker er rene nok til at blive til nye drikkeflasker, og du får panten tilbage.
    recycling: Drikkeflasker er lavet af PET, en værdifuld plast, der kan blive til nye flasker eller polyester.
    dropoff_other: Kun en butik, der sælger varen, kan tage den retur og udbetale pant.
  plastic_film:
    recycling: Ren, blød plast kan smeltes til granulat til nye poser og ny folie.
    general: Blød plast vikler sig om sorteringsmaskinerne, så husstandsindsamlingen her tager ikke imod den.
  plastic_milk_bottle:
    recycling: Flasken er lavet af én ren, fødevaregodkendt plasttype, som kan blive til nye flasker.
    deposit: Der er pant på mælkedrikke i plastflasker her, og du får den tilbage, når du afleverer flasken.
  plastic_tub:
    recycling: Scannere på sorteringsanlægget kender forskel på plasttyperne, så de kan smeltes til nye produkter.
    general: Bægre og bakker er lavet af mange slags plast, og den almindelige indsamling her tager ikke denne slags.
    dropoff_other: Malingrester ville ødelægge mademballagen i beholderen derhjemme.
    hazardous: Selv et tørt lag maling kan indeholde skadelige stoffer, så her behandles spanden som maling.
  plastic_tube:
    recycling: Det er plastemballage, og de sidste rester vaskes ud, når plasten er kværnet.
    general: Emballagen er af flere materialer og kan ikke tømmes helt, så det lokale anlæg kan ikke genanvende den.
    hazardous: Limrester kan indeholde opløsningsmidler, så her behandles emballagen som selve limen.
  printed_paper:
    paper: Fabrikken vasker tryksværten ud, og de samme fibre kan blive til nyt papir fem til syv gange.
    general: Strimler, blanke overflader og limede rygge giver problemer i de maskiner, der sorterer og opløser papir her.
    hazardous: Pladsen destruerer det ulæst, og det kan en åben papirbeholder ikke love.
  printer_cartridge:
    electrical: De fleste patroner har en chip, og mange kan renses og fyldes igen.
    hazardous: Rester af blæk eller fint pulver kan være skadelige, og tonerstøv kan antændes.
    dropoff_other: Patroner, der tages retur, kan renses og fyldes igen.
  pvc_object:
    general: Det er som regel blød PVC eller belagt stof, hvis klor og blødgørere ødelægger anden plast ved omsmeltning.
    dropoff_other: Det er ofte blød PVC, som ødelægger anden plast ved omsmeltning og afgiver sure dampe ved forbrænding.
    recycling: Indsamlingen her tager både plastting og emballage, så længe de er rene.
  receipt:
    general: Teksten er trykt med varme på en kemisk belægning, som ikke bør ende i genbrugspapir.
    paper: Papirindsamlingen her tager imod kvitteringer, og fabrikken bruger fibrene igen.
  rubber_object:
    general: Gummi og silikone smelter ikke som plast, så de kan ikke støbes om til noget nyt.
    dropoff_other: Gummi smelter ikke som plast, så genbrugspladsen holder større stykker for sig.
  rubble:
    dropoff_other: Det er for tungt til en beholder og kan ikke brænde, men det kan knuses og bruges i stedet for grus.
  sharps:
    hazardous: En brugt nål kan stikke gennem en pose og smitte den, der håndterer den.
    general: Restaffald behandles her uden håndsortering, så en nål i en stiksikker beholder skader ingen.
  shoes:
    textiles: Sko er svære at genanvende, men eftertragtede som genbrug, så et brugbart par bliver givet videre.
    dropoff_other: På genbrugspladsen holdes sko tørre og i par, så de kan bruges igen.
    general: Limede lag af gummi, skum og stof kan ikke blive til nye fibre, så kun en genbrugsbutik kan redde et par.
  small_appliance:
    electrical: Kobber og stål kan genanvendes, men først når de elektriske dele er fjernet forsvarligt.
  small_metal_object:
    dropoff_other: Det er godt metalskrot, men ikke emballage, og massive dele kan skade de maskiner, der sorterer dåser.
    recycling: Indsamlingen her tager både metalting og emballage, og det hele smeltes om til nyt metal.
    general: Det er ikke emballage og må derfor ikke komme i genbrugsbeholderen. Småt metal sorteres ud af asken efter forbrændingen.
  small_plastic_object:
    general: Plastindsamlingen her er betalt og bygget til emballage, og andre ting er lavet af andre plastblandinger.
    recycling: Indsamlingen her tager både plastting og emballage og kværner dem til nye produkter.
    dropoff_other: Det er ikke emballage, men genbrugspladsen samler hård plast, så den kan kværnes og bruges igen.
  small_wood_object:
    general: Forarbejdet træ og kork nedbrydes for langsomt til kompost og er ofte limet, vokset eller lakeret.
    dropoff_other: Træ fra genbrugspladsen hugges til flis og bliver til plader eller brændsel.
    food: Små stykker ubehandlet træ nedbrydes på anlægget for madaffald her.
    garden: Spåner af ubehandlet træ nedbrydes som andet haveaffald.
    recycling: Det er solgt som emballage, så producenten har betalt for denne indsamling uanset materialet.
  soft_garden_waste:
    garden: Det bliver til kompost på få måneder, så næringsstofferne kommer tilbage i jorden.
    general: Det kan indeholde skadedyr, frø eller plantesygdomme, som overlever kompostering.
  soft_toy:
    textiles: En ren bamse kan glæde et andet barn eller blive revet op til fyld.
    dropoff_other: På genbrugspladsen holdes bamsen ren og tør, så den kan glæde et andet barn.
    general: Fyld og plastdele stopper de maskiner, der river tekstiler op til fibre.
  soil:
    dropoff_other: Det er for tungt til en beholder og kan hverken rådne eller brænde, men det kan bruges igen i anlægsarbejde.
    garden: Lidt pottemuld er mest plantefibre og blander sig fint med ny kompost.
    food: Lidt pottemuld er mest plantefibre, og anlægget for madaffald her kan tage imod det.
    general: Det nedbrydes ikke yderligere, og sandet slider på de maskiner, der behandler organisk affald.
  soiled_packaging:
    general: Fastsiddende mad mugner og ødelægger den rene emballage omkring sig.
    recycling: Emballage bliver vasket på anlægget her, så den skal bare skrabes tom.
  soiled_textile:
    general: Fugt, mug og snavs breder sig i containeren og ødelægger det gode tøj.
    textiles: Alle tekstiler holdes ude af restaffaldet her, og sorteringen afgør, hvad der stadig kan bruges.
  solid_fat:
    food: Fedt er rigt på energi og giver meget biogas. I afløbet ville det størkne og stoppe rørene.
    general: I afløbet størkner det og stopper rørene, og ingen særskilt indsamling her tager imod det.
    dropoff_other: I afløbet størkner det og stopper rørene, men indsamlet for sig kan det blive til biodiesel.
  sweepings:
    general: Det er for fint, blandet eller snavset til genanvendelse og ville føre plastfibre eller skadelige stoffer med i komposten.
    food: Hår er et naturligt protein, som nedbrydes og giver komposten kvælstof.
    garden: Fjer er et naturligt protein, som nedbrydes og giver komposten kvælstof.
  timber:
    dropoff_other: Lim, maling og søm gør træet uegnet til kompost, men det kan hugges til flis til nye plader eller brændsel.
  treated_wood:
    hazardous: Træet er imprægneret med kobber, arsen eller tjæreolie, så det må kun brændes på anlæg med særlige filtre.
    dropoff_other: Træet er fyldt med imprægneringsmidler, så pladsen holder det adskilt fra rent træ og får det brændt forsvarligt.
  tyre:
    dropoff_other: Dæk må ikke deponeres, men stålet kan genvindes og gummiet kværnes til nye formål.
  underwear:
    textiles: Selv om ingen skal gå med det igen, kan rent stof rives op til fyld og isolering.
    dropoff_other: På genbrugspladsen holdes det rent og tørt, så det kan bruges igen eller rives op.
    general: Tekstilindsamlingen her afviser det af hensyn til hygiejnen, og elastikken kan ikke genanvendes.
  vape:
    electrical: Den har et litiumbatteri, der kan bryde i brand, hvis det mases, og som regel rester af giftig nikotin.
    hazardous: Den har et litiumbatteri, der kan bryde i brand, hvis det mases, og som regel rester af giftig nikotin.
  vehicle_battery:
    hazardous: Det indeholder bly og syre eller litium nok til en alvorlig brand, og næsten det hele kan genvindes.
  wax:
    general: Voks og stearin rådner ikke og smitter af på alt, hvad det genanvendes sammen med.
    dropoff_other: Indsamlet for sig kan stearin smeltes om til nye lys.
  wine_bottle:
    glass: Flaskeglas mister ikke kvalitet ved omsmeltning, og etiketterne brænder bare af i ovnen.
    deposit: Der er pant på de fleste vin- og spiritusflasker her, og du får den tilbage, når du afleverer dem.
  woody_garden_waste:
    garden: Træ nedbrydes langsomt, så det hugges først til flis og bliver så til jorddække, kompost eller brændsel.
    dropoff_other: Det er for tykt til de maskiner, der laver kompost, så det hugges til flis for sig.
  worn_accessory:
    general: Ingen kan bruge det igen, og de limede og garvede lag kan ikke genanvendes.
    dropoff_other: Ingen kan bruge det igen, og garvet læder kan indeholde krom, så genbrugspladsen tager sig af det.
    textiles: Tekstilindsamlingen her tager også udslidte ting, og sorteringen afgør, hvad der stadig kan bruges.
  worn_textile:
    textiles: Rent stof er nyttigt, selv når det er hullet, for det kan klippes til klude eller rives op til fibre.
    general: Tekstilindsamlingen her lever af at sælge brugbart tøj og kan ikke bruge udslidt stof.
    recycling: Det er solgt som emballage, så producenten har betalt for denne indsamling uanset materialet.

category_reason:
  recycling: Det lokale sorteringsanlæg kan sortere materialet fra og sende det videre, så det bliver til noget nyt.
  food: Mad, der indsamles for sig, bliver til biogas og gødning i stedet for at blive brændt eller deponeret.
  glass: Rent glas kan smeltes om igen og igen med mindre energi, end nyt glas kræver.
  general: Ingen lokal ordning kan genanvende det, og i en anden beholder ville det ødelægge materialer, der kan genanvendes.
  paper: Rene, tørre fibre kan opløses og blive til nyt papir flere gange.
  hazardous: Det kan starte en brand eller forurene jord og vand, så uddannet personale skal håndtere det.
  textiles: Stof, der holdes rent og tørt, kan bruges igen eller rives op til fibre.
  electrical: Elektronik indeholder både værdifulde metaller og skadelige stoffer, som kun fagfolk kan skille ad.
  garden: Planterester, der indsamles for sig, bliver til kompost, som giver næring til nye planter.
  deposit: Pantemballage er ren nok til at blive brugt til drikkevarer igen, og du får dine penge tilbage.
  dropoff_other: Husstandsindsamlingen kan ikke håndtere det, men på genbrugspladsen holdes det for sig og får den rette behandling.
