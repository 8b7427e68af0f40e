reason:
  accessory:
    textiles: En väska eller ett bälte i gott skick kan säljas igen, vilket sparar mycket mer än att återvinna delarna.
    general: Läder, tyg, plast och metall är hopsydda, så det går inte att göra nya fibrer av materialet.
    dropoff_other: På insamlingsplatsen hålls allt rent och torrt och sorteras för hand så att någon annan kan använda det.
  aerosol:
    hazardous: Gas som finns kvar i burken står under tryck och är ofta brandfarlig, så den kan explodera när sopbilen pressar den.
  aluminium_foil:
    recycling: Aluminium kan smältas om gång på gång, med ungefär en tjugondel av energin som ny metall kräver.
    general: Folie är tunn, ofta flottig och inte alltid en förpackning, så metallinsamlingen här tar oftast inte emot den.
    dropoff_other: Aluminiumet är värt att ta vara på, men hushållens insamling här är inte avsedd för det i den här formen.
  asbestos:
    hazardous: När asbest bryts eller rubbas sprids osynliga fibrer som kan ge lungcancer flera decennier senare.
  ash:
    general: Aska och kol innehåller koncentrerade tungmetaller, som skulle följa med till komposten och sedan ut i jorden.
  battery:
    hazardous: Ett krossat batteri kan sätta eld på en sopbil eller en anläggning, och metallerna kan återvinnas om det sorteras för sig.
  battery_device:
    electrical: Inuti finns ledningar och oftast ett batteri, som kan börja brinna om det krossas. En specialist tar isär allt på ett säkert sätt.
  beer_bottle:
    deposit: Pantade flaskor diskas och fylls på igen eller smälts till nya, och du får tillbaka panten.
    glass: Flaskglas blir inte sämre av att smältas, så det kan vara en ny flaska inom några veckor.
  blade:
    dropoff_other: Stålet kan smältas om som skrot, och på insamlingsplatsen kan eggen inte skada någon som hanterar soppåsar.
    recycling: Magneter på sorteringsanläggningen drar ut stålet, som smälts om till nya saker.
    general: Metallinsamlingen här tar inte emot knivar, eftersom de kan skada dem som sorterar.
  blister_pack:
    recycling: Det är en förpackning, så tillverkaren har betalat för att den samlas in och för att folien eller plasten tas till vara.
    general: Plasten och folien sitter ihop så hårt att sorteringsanläggningen här inte kan skilja dem åt.
  bread_dry_food:
    food: Stärkelse och socker bryts ner snabbt och ger mycket biogas eller kompost.
    general: Ingen separat insamling här tar emot sådan mat, och i ett trädgårdskärl skulle den locka till sig råttor.
  building_material:
    dropoff_other: Varje byggmaterial behöver sin egen behandling, och en del avger skadligt damm eller gas bland hushållsavfallet.
    hazardous: Innan det har härdat är det starkt basiskt, så det fräter på huden och skadar livet i vatten.
  bulky_object:
    textiles: Textilinsamlingen här tar emot rena, torra mattor som går in genom inkastet.
    dropoff_other: Det skulle fastna i kärlet eller i sopbilens press. På insamlingsplatsen kan materialen skiljas åt.
    general: Det består av flera material som sitter ihop och inte kan skiljas åt för återvinning.
  cable:
    electrical: Inuti finns värdefull koppar, och i andra insamlingar lindar sig sladdar runt sorteringsmaskinerna.
  cardboard_object:
    paper: Vanlig kartong är träfiber, som kan lösas upp och pressas till ny kartong.
    general: Kartonginsamlingen här är bara för förpackningar, och den här pappen är för grov för att bli tidningspapper.
  cardboard_packaging:
    paper: De långa, starka fibrerna kan lösas upp och bli nya förpackningar många gånger om.
    general: Pappersinsamlingen här tar inte emot sådana förpackningar, eftersom beläggningar, rester eller slitna fibrer ger dålig massa.
  ceramics:
    general: Bränd lera smälter inte i en glasugn, så en enda skärva kan förstöra en hel sats nya flaskor.
    dropoff_other: Bränd lera varken brinner eller smälter med glas, men kan krossas och användas i stället för grus.
    hazardous: Glasyren kan innehålla bly och andra tungmetaller, så keramik hanteras för sig här.
    recycling: Det såldes som förpackning, så tillverkaren har betalat för insamlingen. Bland glaset skulle det förstöra smältan.
  chemical:
    hazardous: Det kan förgifta vatten, skada personalen eller reagera med annat avfall och måste därför behandlas särskilt.
  clothing:
    textiles: När kläder används igen sparas vattnet och energin som nya kräver, och det som inte kan säljas blir trasor eller stoppning.
    dropoff_other: På insamlingsplatsen hålls kläderna rena och torra och sorteras för hand så att de kan användas igen.
    general: Vadderade plagg och plagg i flera lager går inte att riva till rena fibrer.
  coated_paper:
    general: Beläggningar, lim och smuts hindrar pappret från att lösas upp i vatten, så bruket kan inte göra massa av det.
    dropoff_other: Klister, färg och beläggning gör att det inte kan bli pappersmassa, så det hanteras som byggavfall.
    paper: Beläggningen är så tunn att pappersbruket kan tvätta bort den och ta vara på fibrerna.
  coffee_capsule:
    general: Med blött kaffe inuti är kapseln för blandad för att återvinnas, och höljet bryts inte ner.
    recycling: Kapseln räknas som förpackning här, så sorteringsanläggningen tar vara på aluminiumet eller plasten.
    dropoff_other: Kapslar som samlas in för sig kan skäras upp så att både höljet och kaffet kommer till nytta.
  coffee_tea:
    food: Kaffe och te är rika på kväve och bryts ner snabbt, så de passar bra till kompost och biogas.
    general: Ingen separat insamling här tar emot det, och blöt sump skulle förstöra torrt återvinningsmaterial.
  composite_packaging:
    general: Pappret är limmat mot folie eller plast, och anläggningarna här kan inte skilja lagren åt.
    recycling: Den ser ut som papper men har ett lager folie eller plast, så den sorteras med andra blandade förpackningar.
    paper: Här sorteras blandade förpackningar efter det material de mest består av. Bruket löser upp pappret och silar bort resten.
  compostable_plastic:
    general: Materialet bryts ner för långsamt för de flesta matavfallsanläggningar och försvagar vanlig plast i återvinningen.
    recycling: Det räknas ändå som plastförpackning här och skulle brytas ner för långsamt bland matavfallet.
    food: Certifierat komposterbart material bryts ner i värmen i den industriella kompostering som används här.
    dropoff_other: Här samlas kapslar av alla material in tillsammans, eftersom även komposterbara bryts ner för långsamt bland matavfallet.
  cooked_food:
    food: Anläggningen hettar upp maten så att smittämnen dör och gör sedan biogas eller kompost av den.
    general: Tillagad mat och mejeriprodukter måste värmebehandlas och flytande mat läcker, så detta samlas oftast inte in för sig här.
  cooking_oil:
    dropoff_other: I avloppet stelnar oljan och sätter igen rören, men samlas den in för sig kan den bli biodiesel.
    general: I avloppet stelnar oljan och sätter igen rören. I en tät behållare kan den tryggt följa med övriga sopor.
    food: Olja är energirik, så anläggningen här får mycket biogas av den. I avloppet skulle den sätta igen rören.
    hazardous: Oljan sätter igen avlopp och läcker ur kärl, så här samlas den in i slutna behållare tillsammans med andra vätskor.
  cookware:
    dropoff_other: Det är bra metallskrot, men för tjockt och tungt för maskinerna som sorterar burkar.
    recycling: Insamlingen här tar emot både metallföremål och förpackningar, och beläggningen brinner upp när metallen smälts.
    general: Det är ingen förpackning och får därför inte ligga i återvinningskärlet. Metallen sorteras ut ur askan efter förbränningen.
  cooling_appliance:
    electrical: Köldmediet och isoleringen innehåller gaser som skadar klimatet eller lätt antänds, så de sugs ut i en sluten anläggning.
  cosmetics:
    general: Själva produkten går inte att återvinna, och reningsverken får inte bort alla ämnen i den.
    hazardous: Produkten kan innehålla konserveringsmedel och annat som skadar livet i vatten, så här behandlas resterna för sig.
  cut_flowers:
    garden: Stjälkar, blad och rötter blir kompost, precis som växter från trädgården.
    food: Mjuka stjälkar och blad bryts ner lika lätt som grönsaksskal.
    general: Sega stjälkar och jord fastnar i maskinerna som behandlar matavfallet här.
  disc_or_tape:
    general: Det består av tunna lager plast och andra material som en anläggning för förpackningar inte kan skilja åt.
    dropoff_other: När det samlas in för sig kan beläggningarna tas bort och plasten användas igen.
  disposable_plastic:
    general: Det är smått, sprött och ingen förpackning, så sorteringsanläggningen har ingen nytta av det.
    recycling: Insamlingen här tar emot sådant, och plasten kan malas ner och formas till nya saker.
  drink_can:
    deposit: Pantade burkar hålls så rena att de kan bli nya burkar inom några veckor, och du får tillbaka panten.
    recycling: Burkar kan smältas till nya hur många gånger som helst, med en bråkdel av energin som ny metall kräver.
  drink_carton:
    recycling: Den ser ut som papp men är fodrad med plast och ofta folie, så den sorteras ut och skickas till ett bruk som kan skilja lagren åt.
    paper: Den består mest av starka pappersfibrer, som bruket kan lösa upp och skilja från plastskiktet.
    general: Kartongen sitter ihop med plast och ofta folie, och de vanliga insamlingarna här kan inte skilja lagren åt.
  drinking_glass:
    general: Det här glaset smälter vid en annan temperatur än flaskor och kan innehålla bly, så det förstör smältan.
    dropoff_other: Det här glaset smälter vid en annan temperatur än flaskor och skulle förstöra smältan, så det krossas och används till annat.
    glass: Glasinsamlingen här tar emot både vanligt hushållsglas och flaskor och smälter allt till nytt glas.
  eggshell:
    food: Skalen består mest av kalk, som hamnar i komposten eller gödseln och gör nytta i jorden.
    general: Ingen separat insamling här tar emot äggskal. De ger ingen biogas och kan bära smitta från ägget.
  electronics:
    electrical: Inuti finns guld, koppar och andra knappa metaller, och ett batteri kan börja brinna om det krossas.
  empty_aerosol:
    general: Förpackningsinsamlingen här tar inte emot sprejburkar, eftersom gasrester kan antändas när de pressas.
    recycling: Utan gas är den bara en burk av stål eller aluminium, redo att smältas om.
    hazardous: Även en burk som verkar tom kan innehålla så mycket gas att den fattar eld på sorteringsanläggningen.
    dropoff_other: Det tjocka stålet är bra skrot, men för hårt för maskinerna som pressar burkar.
  empty_paint_tin:
    recycling: När burken är torr är den en vanlig metallförpackning, och det tunna färglagret brinner upp i smältugnen.
    dropoff_other: Metallen är bra skrot, men färgresterna skulle förstöra matförpackningarna i hushållets kärl.
    hazardous: Även ett torrt färglager kan innehålla lösningsmedel och tungmetaller, så här behandlas burken som färg.
  envelope:
    paper: Pappersbruket silar bort lim, frimärken och fönster och använder fibrerna igen.
    general: Limmet och färgen ger klibbiga prickar i massan som här blir nytt tidningspapper.
  explosive:
    hazardous: Värme, friktion eller en stöt kan utlösa det, så bara utbildad personal får ta emot det.
  filament_bulb:
    general: Lampan har varken kvicksilver eller elektronik, men de tunna trådarna och specialglaset skulle förstöra flaskglaset.
    electrical: Här samlas alla ljuskällor in tillsammans, så att ingen med kvicksilver hamnar fel.
    hazardous: Här samlas alla ljuskällor in tillsammans, så att ingen med kvicksilver hamnar fel.
    dropoff_other: De tunna trådarna och specialglaset skulle förstöra flaskglaset, så insamlingsplatsen håller lampan för sig.
  filled_bedding:
    general: Använd stoppning blir inte ren nog att sälja, och den sätter igen maskinerna som river tyg.
    dropoff_other: Det är för skrymmande för hushållets kärl, och stoppningen sätter igen maskinerna som river tyg.
    textiles: Textilinsamlingen här tar emot rena täcken och kuddar, där både tyg och fyllning kan användas igen.
  flat_glass:
    dropoff_other: Planglas har beläggningar och en annan sammansättning än flaskor, så det måste återvinnas för sig.
    general: En spegels metallskikt och glassort skulle förstöra en sats nya flaskor.
  fluorescent_lamp:
    electrical: Inuti finns kvicksilverånga, som läcker ut om glaset går sönder. En specialanläggning tar hand om den.
    hazardous: Inuti finns kvicksilverånga, som läcker ut om glaset går sönder. En specialanläggning tar hand om den.
  foam_packaging:
    recycling: Det är en plastförpackning, om än mest luft, och hoppressad kan den smältas till ny plast.
    general: Materialet smulas till små kulor som fastnar på allt annat på sorteringsanläggningen.
    dropoff_other: Materialet smulas sönder bland annan plast, men rent och för sig kan det pressas till ny isolering.
  food_tin:
    recycling: Magneter och virvelströmmar sorterar lätt ut stål och aluminium, och båda kan smältas om utan att bli sämre.
    general: För mycket av innehållet blir kvar för att metallinsamlingen här ska ta emot förpackningen.
  fruit_vegetable:
    food: Frukt och grönt är mest vatten och brinner dåligt, men blir bra biogas eller kompost.
    general: Matavfall samlas inte in för sig här och skulle förstöra torrt återvinningsmaterial. Det bryts också ner bra i en hemkompost.
  furniture:
    dropoff_other: Möbler är för stora för kärlet. När de tas isär kan trä, metall och stoppning komma till nytta var för sig.
  gas_container:
    hazardous: Även en behållare som verkar tom står under tryck och kan explodera i en sopbil eller en ugn.
  gift_wrap:
    paper: Vanligt presentpapper består av vanliga fibrer, och bruket kan tvätta bort färgen.
    general: Det innehåller så mycket färg, lera och tejp att få användbara fibrer blir kvar.
  glass_bottle:
    glass: Flaskglas blir inte sämre av att smältas och kräver mindre värme än nytt glas av sand.
    deposit: Pantade flaskor diskas och fylls på igen eller smälts till nya, och du får tillbaka panten.
    general: Skärvor kan skada dem som tömmer och sorterar återvinningen för hand.
  glass_jar:
    glass: Burkar görs av samma glas som flaskor, och det kan smältas om gång på gång utan att bli sämre.
  greasy_cardboard:
    general: Fettet sugs in i fibrerna och går inte att tvätta bort, så det ger svaga fläckar i nytt papper.
    food: Fettet gör den oanvändbar för pappersbruket, men vanlig kartong bryts ner tillsammans med matresterna.
    paper: Bruket som används här klarar fettfläckar, så länge det inte finns mat kvar.
  hard_food_remains:
    general: Det är för hårt för att hinna brytas ner och kan skada kvarnarna på en matavfallsanläggning.
    food: Matavfallsanläggningen här kan mala hårda rester, och mineralerna hamnar till sist i jorden.
  hardback_book:
    paper: Sidorna är bra pappersfiber, och bruket silar bort lim och tråd.
    dropoff_other: Hårda pärmar och limmade ryggar löses inte upp tillsammans med tidningar, så böcker samlas in för sig.
    general: Hårda pärmar, tyg och lim löses inte upp i vatten och skulle förstöra pappersmassan.
  hazardous_cosmetic:
    hazardous: Produkten innehåller lösningsmedel eller andra starka kemikalier som lätt antänds eller skadar livet i vatten.
  heatproof_glass:
    general: Glaset är gjort för att inte smälta, så det förblir fast i glasugnen och ger fel i nya flaskor.
    dropoff_other: Glaset är gjort för att inte smälta och skulle ge fel i nya flaskor, så det krossas och används till annat.
  home_textile:
    textiles: Rena hemtextilier kan användas igen, klippas till trasor eller rivas till stoppning.
    dropoff_other: På insamlingsplatsen hålls tyget rent och torrt, så att det kan användas igen eller klippas till trasor.
    general: Tjockt eller belagt tyg fastnar i maskinerna som river textilier till fibrer.
  household_film:
    recycling: Det är samma mjukplast som i förpackningar, och insamlingen här kan smälta den till nya påsar.
    general: Tunn plast trasslar in sig i sorteringsmaskinerna, och det som köps på rulle räknas inte som förpackning.
  hygiene_product:
    general: Använda hygienartiklar kan bära smitta och är för smutsiga eller för blandade för att återvinnas.
    food: Mjukpapper har för korta fibrer för att återvinnas, men de bryts snabbt ner med matavfallet.
    dropoff_other: Stålet kan smältas om som skrot, och i en soppåse kunde någon skära sig på bladet.
  invasive_plant:
    hazardous: Växten kan gro igen från ett frö eller en rotbit, så kompostering eller en slarvig transport skulle sprida den.
    general: Frön och rötter överlever kompostering och skulle spridas, så växten måste förstöras tillsammans med restavfallet.
    dropoff_other: Växten kan gro igen från ett frö eller en rotbit, så anläggningen håller den borta från komposten och förstör den.
  kitchen_paper:
    general: Fibrerna är för korta för att återvinnas igen, och pappret är behandlat för att inte lösas upp i vatten.
    food: Fibrerna är för korta för att återvinnas igen, men de bryts snabbt ner och suger upp fukt i matavfallet.
  laminated_wrapper:
    recycling: Det är en plastförpackning även när den ser ut som folie, och sorteringsanläggningen tar vara på det som går.
    general: De tunna lagren av plast och metall är hopsmälta, och anläggningarna här kan inte skilja dem åt.
  large_appliance:
    electrical: Stål, koppar och plast kan återvinnas när en specialist har tagit bort de farliga delarna.
  large_metal_object:
    dropoff_other: Det är för stort för kärlet, men som skrot kan det smältas till ny metall som är lika stark.
    recycling: Metallinsamlingen här tar emot allt som mest består av metall och går in genom inkastet.
    hazardous: Fordonet innehåller olja, bränsle och ett batteri, som bara en auktoriserad bilskrot får ta ur.
  large_plastic_object:
    dropoff_other: Det är för stort för kärlet och skulle fastna i sorteringsmaskinerna, så hårdplast samlas in för sig.
    recycling: Insamlingen här tar emot både plastföremål och förpackningar, så länge de får plats i kärlet.
    deposit: Backar tvättas och används i många år, och du får tillbaka panten.
    general: Det är ingen förpackning, och plasten går inte att smälta ihop med de sorter som återvinns här.
  led_bulb:
    electrical: Moderna lampor har ett litet kretskort, och en del innehåller kvicksilver, så de är inte vanligt glas.
    hazardous: Moderna lampor har ett litet kretskort, och en del innehåller kvicksilver, så de är inte vanligt glas.
  meat_fish:
    food: Anläggningen hettar upp maten så att smittämnen dör, så även kött och fisk kan tryggt bli biogas eller kompost.
    general: Kött och fisk måste värmebehandlas för att smittämnen ska dö, så de samlas oftast inte in för sig här.
  medicine:
    hazardous: De verksamma ämnena passerar reningsverken och når vattendragen, så resterna bränns under kontroll.
    general: Restavfallet behandlas här på ett sätt som tar hand om det säkert. Via avloppet skulle det nå vattendragen.
    food: Kosttillskott räknas här som livsmedel och inte som läkemedel, så apoteken tar inte emot dem.
  mercury:
    hazardous: Kvicksilver blir till giftig ånga redan i rumstemperatur och lagras i fiskar och människor.
  mild_cleaner:
    hazardous: Outspädda tvätt- och diskmedel skadar livet i vatten, så rester som du inte kan använda upp behandlas för sig.
  mixed_small_object:
    general: Det är ingen förpackning, och materialen är för blandade eller för små för att kunna sorteras ut.
    dropoff_other: Det är ingen förpackning och passar inte i hushållens kärl här, så insamlingsplatsen sorterar det efter material.
    recycling: Insamlingen här tar emot småsaker som mest består av plast eller metall, inte bara förpackningar.
    hazardous: Det kan finnas lite brandfarlig gas eller vätska kvar, så här hanteras sådant för sig.
  motor_oil:
    hazardous: Lite olja kan förorena väldigt mycket vatten, men samlas den in för sig kan den renas och användas igen.
  nappy:
    general: Det är en smutsig blandning av plast, pappersmassa och absorberande gel, som varken kan komposteras eller återvinnas med annat.
  paint:
    hazardous: Innan produkten har härdat innehåller den lösningsmedel eller konserveringsmedel som förorenar mark och vatten.
  paper_cup:
    general: Ett tunt plastskikt gör den tät, men hindrar också ett vanligt pappersbruk från att lösa upp den.
    recycling: Plastskiktet gör den till en blandad förpackning, så den sorteras med dryckeskartonger och inte med papper.
    paper: Den består mest av pappersfibrer, som bruket kan lösa upp och skilja från plastskiktet.
  paper_tableware:
    general: Pappret är oftast belagt och nedsmutsat av mat, så det kan inte bli nytt papper.
    paper: När maten är borta kan bruket som används här lösa upp pappret tillsammans med kartonger.
  pet_waste:
    general: Det kan bära på parasiter och smittämnen som överlever kompostering.
    food: Växtbaserat strö från smådjur bryts ner säkert på matavfallsanläggningen här.
    garden: Halm och spån från växtätande husdjur bryts ner som annat trädgårdsavfall.
    hazardous: Ett dött djur kan sprida sjukdomar, så det finns särskilda regler för var det får lämnas.
  pizza_box:
    paper: En tom pizzakartong är vanlig kartong, vars starka fibrer kan bli nya lådor. Bara mat och mycket fett förstör den.
    general: I en använd kartong finns nästan alltid fett och ost, som inte går att tvätta ur fibrerna.
    food: En använd kartong är för flottig för pappersbruket, men bryts ner tillsammans med matresterna.
  plastic_bottle:
    recycling: Flaskor görs av plast som maskinerna lätt känner igen och som kan smältas till nya flaskor och rör.
    general: Flaskinsamlingen här tar inte emot behållare som kan ha innehållit olja, sås eller kemikalier, eftersom resterna förstör plasten.
  plastic_drink_bottle:
    deposit: Pantade flaskor hålls så rena att plasten kan användas till dryck igen, och du får tillbaka panten.
    recycling: Dryckesflaskor görs av PET, en värdefull plast som kan bli nya flaskor eller polyester.
    dropoff_other: Bara en butik som säljer den kan ta emot den och betala tillbaka panten.
  plastic_film:
    recycling: Ren mjukplast kan smältas till granulat och bli nya påsar och ny plastfilm.
    general: Mjukplast lindar sig runt sorteringsmaskinerna, så hushållens insamling här tar inte emot den.
  plastic_milk_bottle:
    recycling: Den består av en enda ren, livsmedelsgodkänd plast, som kan bli nya flaskor.
    deposit: Här är det pant på mjölkdrycker i plastflaska, och du får tillbaka den när du lämnar flaskan.
  plastic_tub:
    recycling: Skannrar på sorteringsanläggningen skiljer plastsorterna åt, så att de kan smältas till nya produkter.
    general: Burkar och tråg görs av många olika plaster, och den vanliga insamlingen här tar inte emot den här sorten.
    dropoff_other: Färgresterna skulle förstöra matförpackningarna i hushållets kärl.
    hazardous: Även ett torrt färglager kan innehålla skadliga ämnen, så här behandlas hinken som färg.
  plastic_tube:
    recycling: Det är en plastförpackning, och de sista resterna tvättas bort när den har malts ner.
    general: Den består av flera material och går inte att tömma helt, så anläggningen här kan inte återvinna den.
    hazardous: Limrester kan innehålla lösningsmedel, så här behandlas förpackningen som själva limmet.
  printed_paper:
    paper: Bruket tvättar bort trycksvärtan, och samma fibrer kan bli nytt papper fem till sju gånger.
    general: Strimlor, blanka ytor och limmade ryggar stör maskinerna som sorterar och löser upp papper här.
    hazardous: Anläggningen förstör pappren olästa, vilket ett öppet papperskärl inte kan garantera.
  printer_cartridge:
    electrical: De flesta patroner har ett chip, och många kan rengöras och fyllas på igen.
    hazardous: Bläcket eller det fina pulvret som finns kvar kan vara skadligt, och tonerdamm kan antändas.
    dropoff_other: Patroner som lämnas tillbaka kan rengöras och fyllas på igen.
  pvc_object:
    general: Det är oftast mjuk PVC eller belagd väv, vars klor och mjukgörare förstör annan plast i smältan.
    dropoff_other: Det är ofta mjuk PVC, som förstör annan plast i smältan och avger sura gaser när den bränns.
    recycling: Insamlingen här tar emot både plastföremål och förpackningar, så länge de är rena.
  receipt:
    general: Texten trycks med värme på ett kemiskt skikt, som inte bör hamna i returpapper.
    paper: Pappersinsamlingen här tar emot kvitton, och bruket använder fibrerna igen.
  rubber_object:
    general: Gummi och silikon smälter inte som plast, så de kan inte formas till något nytt.
    dropoff_other: Gummi smälter inte som plast, så insamlingsplatsen håller större bitar för sig.
  rubble:
    dropoff_other: Det är för tungt för kärlet och brinner inte, men kan krossas och användas i stället för grus.
  sharps:
    hazardous: En använd nål kan sticka igenom påsen och smitta den som hanterar den.
    general: Restavfallet sorteras inte för hand här, så en nål i en sticksäker behållare skadar ingen.
  shoes:
    textiles: Skor är svåra att återvinna men eftertraktade i andra hand, så ett användbart par går vidare till någon annan.
    dropoff_other: På insamlingsplatsen hålls skorna torra och i par, så att de kan användas igen.
    general: Limmade lager av gummi, skum och tyg kan inte bli nya fibrer, så bara en secondhandbutik kan rädda paret.
  small_appliance:
    electrical: Kopparn och stålet kan återvinnas, men först när de elektriska delarna har tagits bort på ett säkert sätt.
  small_metal_object:
    dropoff_other: Det är bra metallskrot men ingen förpackning, och massiva bitar kan skada maskinerna som sorterar burkar.
    recycling: Insamlingen här tar emot både metallföremål och förpackningar, och allt smälts till ny metall.
    general: Det är ingen förpackning och får därför inte ligga i återvinningskärlet. Småmetall sorteras ut ur askan efter förbränningen.
  small_plastic_object:
    general: Plastinsamlingen här är betald och byggd för förpackningar, och andra saker görs av andra plastblandningar.
    recycling: Insamlingen här tar emot både plastföremål och förpackningar och maler ner dem till nya saker.
    dropoff_other: Det är ingen förpackning, men insamlingsplatsen tar emot hårdplast så att den kan malas ner och användas igen.
  small_wood_object:
    general: Bearbetat trä och kork bryts ner för långsamt för komposten och är ofta limmat, vaxat eller lackat.
    dropoff_other: Trä från insamlingsplatsen flisas och blir skivor eller bränsle.
    food: Små bitar obehandlat trä bryts ner på matavfallsanläggningen här.
    garden: Spån av obehandlat trä bryts ner som annat trädgårdsavfall.
    recycling: Det såldes som förpackning, så tillverkaren har betalat för insamlingen, oavsett material.
  soft_garden_waste:
    garden: Det blir kompost på några månader, och näringen går tillbaka till jorden.
    general: Det kan bära på skadedjur, frön eller växtsjukdomar som överlever kompostering.
  soft_toy:
    textiles: Ett rent gosedjur kan gå vidare till ett annat barn eller rivas till stoppning.
    dropoff_other: På insamlingsplatsen hålls det rent och torrt, så att det kan gå vidare till ett annat barn.
    general: Stoppningen och plastdelarna fastnar i maskinerna som river textilier till fibrer.
  soil:
    dropoff_other: Det är för tungt för kärlet och varken bryts ner eller brinner, men kan användas igen vid markarbeten.
    garden: Lite blomjord består mest av växtfibrer och kan blandas in i ny kompost.
    food: Lite blomjord består mest av växtfibrer, och matavfallsanläggningen här kan ta emot den.
    general: Det bryts inte ner mer, och gruset sliter på maskinerna som behandlar bioavfall.
  soiled_packaging:
    general: Mat som sitter kvar möglar och förstör de rena förpackningarna runt omkring.
    recycling: Förpackningarna tvättas på anläggningen här, så det räcker att skrapa ur dem.
  soiled_textile:
    general: Fukt, mögel och smuts sprider sig i behållaren och förstör de fina kläderna.
    textiles: Här hålls alla textilier borta från restavfallet, och de som sorterar avgör vad som går att använda.
  solid_fat:
    food: Fett är energirikt och ger mycket biogas. I avloppet skulle det stelna och sätta igen rören.
    general: I avloppet stelnar fettet och sätter igen rören, och ingen separat insamling här tar emot det.
    dropoff_other: I avloppet stelnar fettet och sätter igen rören, men samlas det in för sig kan det bli biodiesel.
  sweepings:
    general: Det är för smått, blandat eller smutsigt för att återvinnas och skulle föra med sig plastfibrer eller skadliga ämnen till komposten.
    food: Hår är ett naturligt protein, som bryts ner och ger komposten kväve.
    garden: Fjädrar är ett naturligt protein, som bryts ner och ger komposten kväve.
  timber:
    dropoff_other: Lim, färg och spik gör att träet inte kan komposteras, men det kan flisas till nya skivor eller bränsle.
  treated_wood:
    hazardous: Virket är indränkt med koppar, arsenik eller kreosot och får bara brännas i en anläggning med särskild rening.
    dropoff_other: Virket är indränkt med träskyddsmedel, så det hålls åtskilt från rent trä och bränns på ett säkert sätt.
  tyre:
    dropoff_other: Däck får inte deponeras, men stålet kan återvinnas och gummit malas ner och användas till annat.
  underwear:
    textiles: Även om ingen ska bära plagget igen kan rent tyg rivas till stoppning och isolering.
    dropoff_other: På insamlingsplatsen hålls tyget rent och torrt, så att det kan användas igen eller rivas till fibrer.
    general: Textilinsamlingen här tar av hygienskäl inte emot sådana plagg, och resåren går inte att återvinna.
  vape:
    electrical: Den har ett litiumbatteri som kan börja brinna om det krossas, och oftast rester av giftigt nikotin.
    hazardous: Den har ett litiumbatteri som kan börja brinna om det krossas, och oftast rester av giftigt nikotin.
  vehicle_battery:
    hazardous: Batteriet innehåller bly och syra eller nog med litium för en allvarlig brand, och nästan allt kan återvinnas.
  wax:
    general: Vax bryts inte ner och smetar ner allt som återvinns tillsammans med det.
    dropoff_other: Vax som samlas in för sig kan smältas till nya ljus.
  wine_bottle:
    glass: Flaskglas blir inte sämre av att smältas, och etiketterna brinner helt enkelt upp i ugnen.
    deposit: Här är det pant på de flesta vin- och spritflaskor, och du får tillbaka den när du lämnar dem.
  woody_garden_waste:
    garden: Trä bryts ner långsamt, så det flisas först och blir sedan täckmaterial, kompost eller bränsle.
    dropoff_other: Det är för grovt för maskinerna som gör kompost, så det flisas för sig.
  worn_accessory:
    general: Ingen kan använda det igen, och de limmade och garvade lagren går inte att återvinna.
    dropoff_other: Ingen kan använda det igen, och garvat läder kan innehålla krom, så insamlingsplatsen tar hand om det.
    textiles: Textilinsamlingen här tar också emot utslitna saker, och de som sorterar avgör vad som går att använda.
  worn_textile:
    textiles: Rent tyg gör nytta även när det är trasigt, eftersom det kan klippas till trasor eller rivas till fibrer.
    general: Textilinsamlingen här bekostas genom försäljning av användbara kläder och har ingen nytta av utslitet tyg.
    recycling: Det såldes som förpackning, så tillverkaren har betalat för insamlingen, oavsett material.

category_reason:
  recycling: Sorteringsanläggningen här kan plocka ut materialet och skicka det vidare så att det blir något nytt.
  food: Matavfall som samlas in för sig blir biogas och gödsel i stället för att brännas eller deponeras.
  glass: Rent glas kan smältas om gång på gång, med mindre energi än nytt glas kräver.
  general: Ingen insamling här kan återvinna det, och i ett annat kärl skulle det förstöra material som går att återvinna.
  paper: Rena, torra fibrer kan lösas upp och bli nytt papper flera gånger om.
  hazardous: Det kan orsaka brand eller förorena mark och vatten, så utbildad personal måste ta hand om det.
  textiles: Tyg som hålls rent och torrt kan användas igen eller rivas till fibrer.
  electrical: Elektriska delar innehåller både värdefulla metaller och skadliga ämnen, som bara en specialist kan skilja åt.
  garden: Växtdelar som samlas in för sig blir kompost som ger näring åt nya växter.
  deposit: Pantade förpackningar hålls så rena att de kan användas till dryck igen, och du får tillbaka pengarna.
  dropoff_other: Hushållens insamling klarar inte det här, men på en insamlingsplats kan det hållas för sig och behandlas rätt.
