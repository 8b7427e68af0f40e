reason:
  accessory:
    textiles: Geros būklės rankinę ar diržą galima parduoti dar kartą, o tai sutaupo kur kas daugiau nei perdirbimas.
    general: Čia susiūta oda, audinys, plastikas ir metalas, todėl vėl paversti pluoštu neįmanoma.
    dropoff_other: Aikštelėje daiktai lieka švarūs ir sausi, o rankomis atrinkti gali praversti kitiems.
  aerosol:
    hazardous: Balionėlyje likusios dujos yra suslėgtos ir dažnai degios, todėl šiukšliavežėje suspaustas jis gali sprogti.
  aluminium_foil:
    recycling: Aliuminį galima lydyti vėl ir vėl, o energijos tam reikia maždaug dvidešimt kartų mažiau nei naujam metalui.
    general: Folija plona, dažnai riebaluota ir ne visada yra pakuotė, todėl čia su metalu paprastai nerenkama.
    dropoff_other: Aliuminį verta išsaugoti, bet tokio pavidalo jis čia iš namų nerenkamas.
  asbestos:
    hazardous: Laužomas ar judinamas asbestas skleidžia nematomas skaidulas, kurios po dešimtmečių gali sukelti plaučių vėžį.
  ash:
    general: Pelenuose ir anglyse susikaupia sunkiųjų metalų, kurie patektų į kompostą, o iš jo – į dirvą.
  battery:
    hazardous: Sutraiškyta baterija gali padegti šiukšliavežę ar rūšiavimo gamyklą, o surinkus atskirai atgaunami jos metalai.
  battery_device:
    electrical: Viduje yra laidų ir dažniausiai baterija, kuri suspausta gali užsidegti. Specialistai viską saugiai išardo.
  beer_bottle:
    deposit: Grąžinti buteliai išplaunami ir vėl pripildomi arba perlydomi į naujus, o jūs atgaunate užstatą.
    glass: Lydomas butelių stiklas nepraranda kokybės, tad po kelių savaičių gali tapti nauju buteliu.
  blade:
    dropoff_other: Plieną galima perlydyti, o aikštelėje ašmenys nesužeis maišus kilnojančių darbuotojų.
    recycling: Rūšiavimo gamykloje magnetai atskiria plieną, ir jis perlydomas į naujus gaminius.
    general: Peilių čia su metalu mesti negalima, nes jie gali sužeisti rūšiuotojus.
  blister_pack:
    recycling: Tai pakuotė, todėl gamintojas jau sumokėjo už jos surinkimą ir folijos ar plastiko panaudojimą.
    general: Plastikas ir folija sujungti taip tvirtai, kad vietinė rūšiavimo gamykla jų neatskiria.
  bread_dry_food:
    food: Krakmolas ir cukrus greitai suyra, todėl iš jų gaunama daug biodujų ar komposto.
    general: Toks maistas čia atskirai nerenkamas, o žaliųjų atliekų konteineryje priviliotų žiurkių.
  building_material:
    dropoff_other: Kiekviena statybinė medžiaga tvarkoma savaip, o tarp buitinių atliekų kai kurios skleidžia kenksmingas dulkes ar dujas.
    hazardous: Nesukietėjusi ši medžiaga yra stipriai šarminė, todėl nudegina odą ir kenkia vandens gyvūnijai.
  bulky_object:
    textiles: Su tekstile čia renkami ir švarūs, sausi kilimai, telpantys pro konteinerio angą.
    dropoff_other: Toks daiktas įstrigtų konteineryje ar šiukšliavežės prese. Aikštelėje jo medžiagas galima atskirti.
    general: Daiktas pagamintas iš kelių sujungtų medžiagų, kurių neįmanoma atskirti ir perdirbti.
  cable:
    electrical: Viduje yra vertingo vario, o tarp kitų atliekų laidai apsivynioja aplink rūšiavimo įrenginius.
  cardboard_object:
    paper: Paprastas kartonas yra medienos plaušai, kuriuos galima išmirkyti ir supresuoti į naują kartoną.
    general: Su kartonu čia renkamos tik pakuotės, o spaudos popieriui šis kartonas per šiurkštus.
  cardboard_packaging:
    paper: Ilgus ir tvirtus plaušus galima daug kartų perdirbti į naujas pakuotes.
    general: Tokios pakuotės čia su popieriumi nerenkamos, nes dangos, likučiai ar susidėvėjęs pluoštas gadina popieriaus masę.
  ceramics:
    general: Degtas molis stiklo krosnyje neišsilydo, todėl viena šukė gali sugadinti visą naujų butelių partiją.
    dropoff_other: Degtas molis nedega ir nesilydo su stiklu, bet sutrupintas gali pakeisti žvyrą.
    hazardous: Glazūroje gali būti švino ir kitų sunkiųjų metalų, todėl keramika čia tvarkoma atskirai.
    recycling: Tai parduota kaip pakuotė, todėl už surinkimą sumokėjo gamintojas. Tarp stiklo ji sugadintų lydalą.
  chemical:
    hazardous: Ši medžiaga gali užnuodyti vandenį, sužaloti vežėjus ar reaguoti su kitomis atliekomis, todėl tvarkoma specialiai.
  clothing:
    textiles: Dėvint drabužius pakartotinai taupomas vanduo ir energija, o neparduoti tampa šluostėmis ar užpildu.
    dropoff_other: Aikštelėje drabužiai lieka švarūs ir sausi, o rankomis atrinktus galima vėl dėvėti.
    general: Pašiltintų ir daugiasluoksnių drabužių neįmanoma išardyti į švarų pluoštą.
  coated_paper:
    general: Dėl dangos, klijų ar purvo popierius vandenyje neištyžta, todėl fabrikas negali jo perdirbti.
    dropoff_other: Klijai, dažai ir danga trukdo perdirbti į popierių, todėl tai tvarkoma su statybinėmis atliekomis.
    paper: Danga tokia plona, kad popieriaus fabrikas gali ją nuplauti ir išsaugoti plaušus.
  coffee_capsule:
    general: Kapsulės su šlapia kava viduje perdirbti neįmanoma, o jos apvalkalas nesuyra.
    recycling: Čia kapsulė laikoma pakuote, todėl rūšiavimo gamykla atskiria jos aliuminį ar plastiką.
    dropoff_other: Atskirai surinktas kapsules galima perpjauti ir panaudoti tiek apvalkalą, tiek kavą.
  coffee_tea:
    food: Kavoje ir arbatoje daug azoto, jos greitai suyra, todėl tinka kompostui ir biodujoms.
    general: Čia tai atskirai nerenkama, o šlapi tirščiai ar arbatžolės sugadintų sausas antrines žaliavas.
  composite_packaging:
    general: Popierius suklijuotas su folija ar plastiku, o vietinės gamyklos šių sluoksnių neatskiria.
    recycling: Atrodo kaip popierius, bet turi folijos ar plastiko sluoksnį, todėl rūšiuojama su kitomis kombinuotomis pakuotėmis.
    paper: Kombinuotos pakuotės čia rūšiuojamos pagal pagrindinę medžiagą. Fabrikas išmirko popierių, o kita atskiria.
  compostable_plastic:
    general: Daugumoje maisto atliekų gamyklų toks plastikas nespėja suirti, o perdirbamas su įprastu jį susilpnina.
    recycling: Čia tai vis tiek laikoma plastiko pakuote, o su maisto atliekomis ji irtų per lėtai.
    food: Sertifikuota kompostuojama medžiaga suyra čia taikomo pramoninio kompostavimo karštyje.
    dropoff_other: Visų rūšių kapsulės čia renkamos kartu, nes net kompostuojamos su maisto atliekomis suirtų per lėtai.
  cooked_food:
    food: Gamykloje maistas pakaitinamas, kad žūtų mikrobai, ir paverčiamas biodujomis ar kompostu.
    general: Pagamintą maistą ir pieno produktus reikia apdoroti karščiu, o skystas maistas išteka, todėl čia tai paprastai atskirai nerenkama.
  cooking_oil:
    dropoff_other: Kanalizacijoje aliejus sustingsta ir užkemša vamzdžius, o surinktas atskirai gali tapti biodyzelinu.
    general: Kanalizacijoje aliejus sustingsta ir užkemša vamzdžius. Sandariame inde jį saugu mesti su kitomis šiukšlėmis.
    food: Aliejuje daug energijos, tad vietinė gamykla iš jo gauna daug biodujų. Kanalizacijoje jis užkimštų vamzdžius.
    hazardous: Aliejus kemša vamzdžius ir teka iš konteinerių, todėl čia renkamas uždarytuose induose su kitais skysčiais.
  cookware:
    dropoff_other: Tai geras metalo laužas, bet per storas ir per sunkus skardines rūšiuojantiems įrenginiams.
    recycling: Čia renkamos ne tik pakuotės, bet ir metaliniai daiktai, o danga lydant metalą sudega.
    general: Tai ne pakuotė, todėl į rūšiavimo konteinerį netinka. Sudeginus atliekas, metalas išrenkamas iš pelenų.
  cooling_appliance:
    electrical: Šaltnešyje ir izoliacijoje yra klimatui kenksmingų ar degių dujų, todėl jos išsiurbiamos sandariame įrenginyje.
  cosmetics:
    general: Pačios priemonės perdirbti negalima, o nuotekų valyklos pašalina ne visas jos sudedamąsias dalis.
    hazardous: Sudėtyje gali būti konservantų ir kitų vandens gyvūnijai kenksmingų medžiagų, todėl likučiai čia tvarkomi atskirai.
  cut_flowers:
    garden: Stiebai, lapai ir šaknys virsta kompostu taip pat, kaip sodo augalai.
    food: Minkšti stiebai ir lapai suyra taip pat lengvai, kaip daržovių lupenos.
    general: Kieti stiebai ir žemės kemša įrenginius, kuriais čia apdorojamos maisto atliekos.
  disc_or_tape:
    general: Tai ploni plastiko ir kitų medžiagų sluoksniai, kurių pakuočių rūšiavimo gamykla neatskiria.
    dropoff_other: Surinkus atskirai, nuo plastiko galima pašalinti dangą ir jį panaudoti dar kartą.
  disposable_plastic:
    general: Tai smulkus, trapus daiktas ir ne pakuotė, todėl rūšiavimo gamykla jo nepanaudos.
    recycling: Čia tokie daiktai renkami, o jų plastiką galima susmulkinti ir paversti naujais gaminiais.
  drink_can:
    deposit: Grąžintos skardinės lieka švarios ir per kelias savaites tampa naujomis, o jūs atgaunate užstatą.
    recycling: Skardines galima be galo lydyti į naujas, sunaudojant tik dalelę naujam metalui reikalingos energijos.
  drink_carton:
    recycling: Atrodo kaip kartonas, bet viduje yra plastiko, dažnai ir folijos, todėl pakelis siunčiamas į sluoksnius atskiriantį fabriką.
    paper: Tai daugiausia tvirti popieriaus plaušai, kuriuos čionykštis perdirbėjas gali atmirkyti nuo plastiko.
    general: Kartonas sujungtas su plastiku, dažnai ir folija, o čia įprastai renkant atliekas šie sluoksniai neatskiriami.
  drinking_glass:
    general: Šis stiklas lydosi kitokioje temperatūroje nei buteliai ir gali turėti švino, todėl sugadina visą partiją.
    dropoff_other: Šis stiklas lydosi kitokioje temperatūroje nei buteliai ir sugadintų partiją, todėl trupinamas kitoms reikmėms.
    glass: Čia su buteliais renkamas ir paprastas buitinis stiklas, ir viskas perlydoma į naują stiklą.
  eggshell:
    food: Lukštus daugiausia sudaro kalkės, kurios su kompostu ar trąšomis pagerina dirvą.
    general: Lukštai čia atskirai nerenkami. Biodujų iš jų negaunama, be to, ant jų gali būti mikrobų.
  electronics:
    electrical: Viduje yra aukso, vario ir kitų retų metalų, o suspausta baterija gali užsidegti.
  empty_aerosol:
    general: Aerozolių čia su pakuotėmis mesti negalima, nes presuojant dujų likučiai gali užsidegti.
    recycling: Kai dujų nebelieka, tai tik plieninė ar aliumininė skardinė, kurią galima perlydyti.
    hazardous: Net iš pažiūros tuščiame balionėlyje gali būti tiek dujų, kad rūšiavimo gamykloje kiltų gaisras.
    dropoff_other: Storas plienas yra geras laužas, bet per kietas skardinių presams.
  empty_paint_tin:
    recycling: Išdžiūvusi tai įprasta metalinė pakuotė, o plonas dažų sluoksnis sudega lydymo krosnyje.
    dropoff_other: Metalas tinka perdirbti, bet dažų likučiai konteineryje užterštų maisto pakuotes.
    hazardous: Net išdžiūvusiuose dažuose gali būti tirpiklių ir sunkiųjų metalų, todėl tara čia tvarkoma kaip dažai.
  envelope:
    paper: Popieriaus fabrikas atskiria klijus, pašto ženklus ir langelius, o plaušus panaudoja dar kartą.
    general: Klijai ir dažai palieka lipnių dėmelių masėje, iš kurios čia gaminamas naujas spaudos popierius.
  explosive:
    hazardous: Nuo karščio, trinties ar smūgio gali sprogti, todėl priimti gali tik tam parengti žmonės.
  filament_bulb:
    general: Gyvsidabrio ar elektronikos joje nėra, bet plonos vielelės ir specialus stiklas sugadintų butelių stiklą.
    electrical: Visos lemputės čia renkamos kartu, kad nepasimestų nė viena su gyvsidabriu.
    hazardous: Visos lemputės čia renkamos kartu, kad nepasimestų nė viena su gyvsidabriu.
    dropoff_other: Plonos vielelės ir specialus stiklas sugadintų butelių stiklą, todėl aikštelėje lemputės laikomos atskirai.
  filled_bedding:
    general: Naudoto užpildo neįmanoma išvalyti tiek, kad tiktų parduoti, be to, jis kemša tekstilės smulkintuvus.
    dropoff_other: Buitiniam konteineriui tai per stambu, o užpildas kemša tekstilės smulkintuvus.
    textiles: Su tekstile čia renkami ir švarūs patalai, kurių audinį ir užpildą galima panaudoti dar kartą.
  flat_glass:
    dropoff_other: Lakštinis stiklas turi dangų ir yra kitokios sudėties nei buteliai, todėl perdirbamas atskirai.
    general: Metalinė veidrodžio danga ir kitoks stiklas sugadintų naujų butelių partiją.
  fluorescent_lamp:
    electrical: Viduje yra gyvsidabrio garų, kurie sudužus stiklui pasklinda. Speciali gamykla juos surenka.
    hazardous: Viduje yra gyvsidabrio garų, kurie sudužus stiklui pasklinda. Speciali gamykla juos surenka.
  foam_packaging:
    recycling: Nors joje daugiausia oro, tai plastiko pakuotė, kurią supresavus galima perlydyti į naują plastiką.
    general: Putplastis subyra į granules, kurios rūšiavimo gamykloje limpa prie visko.
    dropoff_other: Tarp kito plastiko putplastis sutrupa, o švarus ir surinktas atskirai gali tapti šiltinimo medžiaga.
  food_tin:
    recycling: Magnetai ir sūkurinės srovės lengvai atskiria plieną ir aliuminį, o abu galima perlydyti be nuostolių.
    general: Viduje lieka per daug turinio, kad čia būtų galima mesti su metalu.
  fruit_vegetable:
    food: Tai daugiausia vanduo, todėl dega prastai, bet puikiai virsta biodujomis ar kompostu.
    general: Maistas čia atskirai nerenkamas, o sausas antrines žaliavas jis sugadintų. Gerai suyra ir namų kompostinėje.
  furniture:
    dropoff_other: Baldas į konteinerį netelpa. Jį išardžius galima panaudoti ir medieną, ir metalą, ir užpildą.
  gas_container:
    hazardous: Net iš pažiūros tuščioje talpykloje lieka slėgio, tad šiukšliavežėje ar krosnyje ji gali sprogti.
  gift_wrap:
    paper: Paprastas dovanų popierius yra įprasti plaušai, o dažus fabrikas gali išplauti.
    general: Jame tiek dažų, molio ir lipnios juostos, kad naudingų plaušų beveik nelieka.
  glass_bottle:
    glass: Lydomas butelių stiklas nepraranda kokybės, o karščio reikia mažiau nei gaminant stiklą iš smėlio.
    deposit: Grąžinti buteliai išplaunami ir vėl pripildomi arba perlydomi į naujus, o jūs atgaunate užstatą.
    general: Šukės gali sužeisti darbuotojus, kurie antrines žaliavas renka ir rūšiuoja rankomis.
  glass_jar:
    glass: Stiklainiai gaminami iš tokio pat stiklo kaip buteliai, o jį galima lydyti vėl ir vėl neprarandant kokybės.
  greasy_cardboard:
    general: Riebalai įsigeria į plaušus ir neišsiplauna, todėl naujame popieriuje lieka silpnų vietų.
    food: Riebaluotas kartonas perdirbti nebetinka, bet suyra kartu su maisto likučiais.
    paper: Čionykščiam perdirbėjui riebalų dėmės netrukdo, jei tik nelikę maisto.
  hard_food_remains:
    general: Tokios kietos liekanos nespėja suirti ir gali sugadinti maisto atliekų smulkintuvus.
    food: Čionykštė maisto atliekų gamykla sumala ir kietas liekanas, o jų mineralai grįžta į dirvą.
  hardback_book:
    paper: Puslapiai yra geri popieriaus plaušai, o klijus ir siūlus fabrikas atskiria.
    dropoff_other: Kieti viršeliai ir klijuota nugarėlė neištyžta kartu su laikraščiais, todėl knygos renkamos atskirai.
    general: Kieti viršeliai, audinys ir klijai vandenyje neištyžta ir sugadintų popieriaus masę.
  hazardous_cosmetic:
    hazardous: Sudėtyje yra tirpiklių ar kitų stiprių chemikalų, kurie lengvai užsidega arba kenkia vandens gyvūnijai.
  heatproof_glass:
    general: Šis stiklas atsparus karščiui, todėl krosnyje neišsilydo ir naujuose buteliuose palieka defektų.
    dropoff_other: Šis stiklas atsparus karščiui ir naujuose buteliuose paliktų defektų, todėl trupinamas kitoms reikmėms.
  home_textile:
    textiles: Švarią namų tekstilę galima naudoti dar kartą, sukarpyti į šluostes ar susmulkinti užpildui.
    dropoff_other: Aikštelėje tekstilė lieka švari ir sausa, tad ją galima naudoti dar kartą ar sukarpyti į šluostes.
    general: Storas ar dengtas audinys kemša įrenginius, kurie tekstilę ardo į pluoštą.
  household_film:
    recycling: Tai toks pat minkštas plastikas kaip pakavimo plėvelė, tad čia surinktas jis gali tapti naujais maišeliais.
    general: Plona plėvelė įsipainioja į rūšiavimo įrenginius, o pirkta ritinėliu ji nelaikoma pakuote.
  hygiene_product:
    general: Panaudotose higienos priemonėse gali būti mikrobų, o perdirbti jos per nešvarios arba iš mišrių medžiagų.
    food: Minkšto popieriaus plaušai per trumpi perdirbti, bet greitai suyra su maisto atliekomis.
    dropoff_other: Plieną galima perlydyti, o šiukšlių maiše peiliukas galėtų ką nors sužeisti.
  invasive_plant:
    hazardous: Augalas atželia iš sėklos ar šaknies gabalėlio, tad kompostuojamas ar neatsargiai vežamas išplistų.
    general: Sėklos ir šaknys komposte nežūsta ir plistų toliau, todėl augalą reikia sunaikinti su mišriomis atliekomis.
    dropoff_other: Augalas atželia iš sėklos ar šaknies gabalėlio, todėl aikštelėje jis ne kompostuojamas, o sunaikinamas.
  kitchen_paper:
    general: Plaušai per trumpi dar kartą perdirbti, o popierius apdorotas taip, kad vandenyje neištižtų.
    food: Plaušai per trumpi dar kartą perdirbti, bet greitai suyra ir sugeria maisto atliekų drėgmę.
  laminated_wrapper:
    recycling: Tai plastiko pakuotė, net jei atrodo kaip folija, ir rūšiavimo gamykla atskiria, ką gali.
    general: Ploni plastiko ir metalo sluoksniai sulydyti, o vietinės gamyklos jų neatskiria.
  large_appliance:
    electrical: Specialistams pašalinus kenksmingas dalis, galima atgauti plieną, varį ir plastiką.
  large_metal_object:
    dropoff_other: Į konteinerį netelpa, bet iš laužo galima išlydyti naują, tokį pat tvirtą metalą.
    recycling: Su metalu čia renkama viskas, kas daugiausia iš metalo ir telpa pro konteinerio angą.
    hazardous: Viduje yra alyvos, degalų ir akumuliatorius, kuriuos pašalinti gali tik leidimą turintis ardytojas.
  large_plastic_object:
    dropoff_other: Į konteinerį netelpa ir įstrigtų rūšiavimo įrenginiuose, todėl kietas plastikas renkamas atskirai.
    recycling: Čia renkamos ne tik pakuotės, bet ir plastikiniai daiktai, jei jie telpa į konteinerį.
    deposit: Dėžės plaunamos ir naudojamos daug metų, o jūs atgaunate užstatą.
    general: Tai ne pakuotė, be to, šis plastikas nesilydo kartu su tais, kurie čia perdirbami.
  led_bulb:
    electrical: Šiuolaikinėse lemputėse yra elektronikos, kai kuriose ir gyvsidabrio, todėl tai ne paprastas stiklas.
    hazardous: Šiuolaikinėse lemputėse yra elektronikos, kai kuriose ir gyvsidabrio, todėl tai ne paprastas stiklas.
  meat_fish:
    food: Gamykloje maistas pakaitinamas, kad žūtų mikrobai, tad net mėsa ir žuvis saugiai virsta biodujomis ar kompostu.
    general: Mėsą ir žuvį reikia apdoroti karščiu, kad žūtų mikrobai, todėl čia jos paprastai atskirai nerenkamos.
  medicine:
    hazardous: Veikliosios medžiagos pro nuotekų valyklas patenka į upes, todėl vaistų likučiai saugiai sudeginami.
    general: Mišrios atliekos čia tvarkomos taip, kad tai nekelia pavojaus. Per kanalizaciją tai patektų į upes.
    food: Maisto papildai čia laikomi maistu, o ne vaistais, todėl vaistinės jų nepriima.
  mercury:
    hazardous: Gyvsidabris kambario temperatūroje virsta nuodingais garais ir kaupiasi žuvų bei žmonių organizme.
  mild_cleaner:
    hazardous: Neskiestas ploviklis kenkia vandens gyvūnijai, todėl nesunaudoti likučiai tvarkomi atskirai.
  mixed_small_object:
    general: Tai ne pakuotė, o medžiagos pernelyg sumišusios arba jų per mažai, kad rūšiavimo gamykla jas atskirtų.
    dropoff_other: Tai ne pakuotė ir čionykščiams buitiniams konteineriams netinka, todėl aikštelėje rūšiuojama pagal medžiagą.
    recycling: Čia renkamos ne tik pakuotės, bet ir smulkūs daiktai, pagaminti daugiausia iš plastiko ar metalo.
    hazardous: Viduje dar gali būti šiek tiek degių dujų ar skysčio, todėl čia tai tvarkoma atskirai.
  motor_oil:
    hazardous: Truputis alyvos gali užteršti daugybę vandens, o surinktą atskirai ją galima išvalyti ir vėl naudoti.
  nappy:
    general: Tai suteptas plastiko, celiuliozės ir sugeriamojo gelio mišinys, kurio negalima nei kompostuoti, nei perdirbti su kitomis atliekomis.
  paint:
    hazardous: Kol medžiaga nesukietėjusi, joje yra dirvą ir vandenį teršiančių tirpiklių ar konservantų.
  paper_cup:
    general: Plonas plastiko sluoksnis neleidžia pratekėti, bet ir trukdo perdirbti įprastame popieriaus fabrike.
    recycling: Dėl plastiko sluoksnio tai kombinuota pakuotė, todėl rūšiuojama su gėrimų pakeliais, o ne su popieriumi.
    paper: Tai daugiausia popieriaus plaušai, kuriuos čionykštis perdirbėjas gali atmirkyti nuo plastiko.
  paper_tableware:
    general: Toks popierius paprastai dengtas ir suteptas maistu, todėl naujam popieriui netinka.
    paper: Jei nelikę maisto, čionykštis perdirbėjas gali tai perdirbti kartu su gėrimų pakeliais.
  pet_waste:
    general: Tokiose atliekose gali būti parazitų ir mikrobų, kurie kompostuojant nežūsta.
    food: Augaliniai smulkių gyvūnų pakratai saugiai suyra čionykštėje maisto atliekų gamykloje.
    garden: Žolėdžių augintinių šiaudai ir drožlės suyra kaip kitos žaliosios atliekos.
    hazardous: Nugaišęs gyvūnas gali platinti ligas, todėl jam taikomos specialios taisyklės.
  pizza_box:
    paper: Tuščia dėžė yra įprastas kartonas, iš kurio galima gaminti naujas dėžes. Trukdo tik maistas ir gausūs riebalai.
    general: Panaudotoje dėžėje beveik visada lieka riebalų ir sūrio, kurių iš plaušų išplauti neįmanoma.
    food: Panaudota dėžė per riebi popieriaus fabrikui, bet suyra kartu su maisto likučiais.
  plastic_bottle:
    recycling: Butelių plastiką įrenginiai lengvai atpažįsta, o iš jo galima gaminti naujus butelius ir vamzdžius.
    general: Čia renkant butelius nepriimamos talpyklos, kuriose galėjo būti aliejaus, padažo ar chemikalų, nes likučiai gadina plastiką.
  plastic_drink_bottle:
    deposit: Grąžinti buteliai lieka tokie švarūs, kad vėl gali tapti gėrimų tara, o jūs atgaunate užstatą.
    recycling: Gėrimų buteliai gaminami iš PET – vertingo plastiko, kuris gali tapti naujais buteliais ar poliesteriu.
    dropoff_other: Priimti tarą ir grąžinti užstatą gali tik ja prekiaujanti parduotuvė.
  plastic_film:
    recycling: Švarų minkštą plastiką galima perlydyti į granules naujiems maišeliams ir plėvelei.
    general: Minkštas plastikas apsivynioja aplink rūšiavimo įrenginius, todėl čia iš namų atskirai nerenkamas.
  plastic_milk_bottle:
    recycling: Butelis pagamintas iš vienos rūšies švaraus maistinio plastiko, kurį galima perdirbti į naujus butelius.
    deposit: Pieno gėrimų plastikiniams buteliams čia taikomas užstatas, kurį atgaunate grąžinę butelį.
  plastic_tub:
    recycling: Rūšiavimo gamyklos skaitytuvai atskiria plastiko rūšis, tad jį galima perlydyti į naujus gaminius.
    general: Indeliai ir dėklai gaminami iš įvairaus plastiko, o tokie čia įprastai nerenkami.
    dropoff_other: Dažų likučiai konteineryje užterštų maisto pakuotes.
    hazardous: Net išdžiūvusiuose dažuose gali būti kenksmingų medžiagų, todėl tara čia tvarkoma kaip dažai.
  plastic_tube:
    recycling: Tai plastiko pakuotė, o paskutiniai likučiai išplaunami ją susmulkinus.
    general: Pakuotė pagaminta iš kelių medžiagų ir visiškai neištuštinama, todėl vietinė gamykla jos neperdirba.
    hazardous: Klijų likučiuose gali būti tirpiklių, todėl pakuotė čia tvarkoma kaip patys klijai.
  printed_paper:
    paper: Fabrikas išplauna dažus, o tie patys plaušai nauju popieriumi gali tapti nuo penkių iki septynių kartų.
    general: Skiautelės, blizgi danga ir klijuotos nugarėlės trukdo įrenginiams, kurie čia rūšiuoja ir perdirba popierių.
    hazardous: Aikštelėje dokumentai sunaikinami neskaityti, o atviras popieriaus konteineris to neužtikrina.
  printer_cartridge:
    electrical: Daugumoje kasečių yra lustas, o daugelį jų galima išvalyti ir vėl pripildyti.
    hazardous: Likęs rašalas ar smulkūs milteliai gali būti kenksmingi, o tonerio dulkės gali užsidegti.
    dropoff_other: Grąžintas kasetes galima išvalyti ir vėl pripildyti.
  pvc_object:
    general: Paprastai tai minkštas PVC ar dengtas audinys, kurio chloras ir minkštikliai lydant gadina kitą plastiką.
    dropoff_other: Dažnai tai minkštas PVC, kuris lydomas gadina kitą plastiką, o deginamas išskiria rūgščius garus.
    recycling: Čia renkamos ne tik pakuotės, bet ir plastikiniai daiktai, jei jie švarūs.
  receipt:
    general: Spausdinama karščiu ant cheminės dangos, kuri neturėtų patekti į perdirbtą popierių.
    paper: Čekius čia galima mesti su popieriumi, ir fabrikas jų plaušus panaudoja dar kartą.
  rubber_object:
    general: Guma ir silikonas nesilydo kaip plastikas, todėl iš jų nieko naujo suformuoti negalima.
    dropoff_other: Guma nesilydo kaip plastikas, todėl didesni jos gaminiai aikštelėje renkami atskirai.
  rubble:
    dropoff_other: Konteineriui tai per sunku ir nedega, bet sutrupinus galima naudoti vietoj žvyro.
  sharps:
    hazardous: Panaudota adata gali pradurti maišą ir užkrėsti jį paėmusį žmogų.
    general: Mišrios atliekos čia rankomis nerūšiuojamos, todėl adata nepraduriamame inde niekam nepakenks.
  shoes:
    textiles: Batus perdirbti sunku, bet dėvėti jie paklausūs, todėl tinkama avėti pora atitenka kitiems.
    dropoff_other: Aikštelėje batai lieka sausi ir poromis, tad juos galima vėl avėti.
    general: Suklijuotų gumos, putų ir audinio sluoksnių pluoštu nebepaversi, tad porą gali išgelbėti tik dėvėtų daiktų parduotuvė.
  small_appliance:
    electrical: Varį ir plieną galima atgauti, bet tik saugiai pašalinus elektrines dalis.
  small_metal_object:
    dropoff_other: Tai geras metalo laužas, bet ne pakuotė, o masyvūs daiktai gali sugadinti skardinių rūšiavimo įrenginius.
    recycling: Čia renkamos ne tik pakuotės, bet ir metaliniai daiktai, ir viskas perlydoma į naują metalą.
    general: Tai ne pakuotė, todėl į rūšiavimo konteinerį netinka. Sudeginus atliekas, smulkus metalas išrenkamas iš pelenų.
  small_plastic_object:
    general: Plastiko surinkimas čia sukurtas ir apmokamas pakuotėms, o kiti daiktai gaminami iš kitokių mišinių.
    recycling: Čia renkamos ne tik pakuotės, bet ir plastikiniai daiktai, kurie susmulkinti tampa naujais.
    dropoff_other: Tai ne pakuotė, bet aikštelėje kietas plastikas renkamas, kad būtų susmulkintas ir vėl panaudotas.
  small_wood_object:
    general: Apdirbta mediena ir kamštis komposte suirtų per lėtai, be to, dažnai būna klijuoti, vaškuoti ar lakuoti.
    dropoff_other: Aikštelėje surinkta mediena susmulkinama plokštėms arba kurui.
    food: Smulkūs neapdorotos medienos gabalėliai suyra čionykštėje maisto atliekų gamykloje.
    garden: Neapdorotos medienos drožlės suyra kaip kitos žaliosios atliekos.
    recycling: Tai parduota kaip pakuotė, todėl už surinkimą sumokėjo gamintojas, kad ir iš ko ji būtų.
  soft_garden_waste:
    garden: Per kelis mėnesius virsta kompostu, kuris grąžina maisto medžiagas į dirvą.
    general: Tokiose atliekose gali būti kenkėjų, sėklų ar augalų ligų sukėlėjų, kurie kompostuojant nežūsta.
  soft_toy:
    textiles: Švarus minkštas žaislas gali atitekti kitam vaikui arba būti susmulkintas užpildui.
    dropoff_other: Aikštelėje žaislas lieka švarus ir sausas, tad gali atitekti kitam vaikui.
    general: Užpildas ir plastikinės dalys kemša įrenginius, kurie tekstilę ardo į pluoštą.
  soil:
    dropoff_other: Konteineriui tai per sunku, be to, nepūva ir nedega, bet tinka aplinkai tvarkyti.
    garden: Vazonų žemė daugiausia sudaryta iš augalinio pluošto, tad nedidelis kiekis susimaišo su nauju kompostu.
    food: Vazonų žemė daugiausia sudaryta iš augalinio pluošto, tad nedidelį kiekį čionykštė maisto atliekų gamykla priima.
    general: Žemė toliau nebeyra, o jos smiltys dėvi biologinių atliekų apdorojimo įrenginius.
  soiled_packaging:
    general: Prilipęs maistas supelija ir sugadina šalia esančias švarias pakuotes.
    recycling: Pakuotės čia plaunamos gamykloje, tad pakanka jas išgrandyti.
  soiled_textile:
    general: Drėgmė, pelėsis ir purvas pasklinda po konteinerį ir sugadina gerus drabužius.
    textiles: Jokia tekstilė čia nemetama į mišrias atliekas, o kas dar tinka naudoti, sprendžia rūšiuotojai.
  solid_fat:
    food: Riebaluose daug energijos, tad iš jų gaunama daug biodujų. Kanalizacijoje jie sustingtų ir užkimštų vamzdžius.
    general: Kanalizacijoje riebalai sustingsta ir užkemša vamzdžius, o atskirai čia jie nerenkami.
    dropoff_other: Kanalizacijoje riebalai sustingsta ir užkemša vamzdžius, o surinkti atskirai gali tapti biodyzelinu.
  sweepings:
    general: Tai per smulku, mišru ar nešvaru perdirbti, o į kompostą patektų plastiko plaušelių ar kenksmingų medžiagų.
    food: Plaukai yra natūralus baltymas, kuris suyra ir praturtina kompostą azotu.
    garden: Plunksnos yra natūralus baltymas, kuris suyra ir praturtina kompostą azotu.
  timber:
    dropoff_other: Dėl klijų, dažų ir vinių mediena kompostui netinka, bet ją galima susmulkinti plokštėms ar kurui.
  treated_wood:
    hazardous: Mediena įmirkyta variu, arsenu ar kreozotu, todėl ją galima deginti tik gamykloje su specialiais filtrais.
    dropoff_other: Mediena įmirkyta konservantais, todėl aikštelėje atskiriama nuo švarios ir išvežama saugiai sudeginti.
  tyre:
    dropoff_other: Padangų užkasti negalima, bet jų plieną galima atgauti, o gumą sumalti naujiems gaminiams.
  underwear:
    textiles: Net jei niekas nebedėvės, švarų audinį galima susmulkinti užpildui ir izoliacijai.
    dropoff_other: Aikštelėje tekstilė lieka švari ir sausa, tad ją galima naudoti dar kartą arba susmulkinti.
    general: Dėl higienos čia to su tekstile mesti negalima, o elastinės gijos neperdirbamos.
  vape:
    electrical: Viduje yra ličio baterija, kuri suspausta gali užsidegti, o dažniausiai ir nuodingo nikotino likučių.
    hazardous: Viduje yra ličio baterija, kuri suspausta gali užsidegti, o dažniausiai ir nuodingo nikotino likučių.
  vehicle_battery:
    hazardous: Viduje yra švino ir rūgšties arba tiek ličio, kad kiltų didelis gaisras, o beveik visas medžiagas galima atgauti.
  wax:
    general: Vaškas nepūva ir ištepa viską, kas perdirbama kartu.
    dropoff_other: Atskirai surinktą vašką galima perlydyti į naujas žvakes.
  wine_bottle:
    glass: Lydomas butelių stiklas nepraranda kokybės, o etiketės krosnyje tiesiog sudega.
    deposit: Daugumai vyno ir stipriųjų gėrimų butelių čia taikomas užstatas, kurį atgaunate juos grąžinę.
  woody_garden_waste:
    garden: Mediena pūva lėtai, todėl pirma susmulkinama ir tada tampa mulčiu, kompostu ar kuru.
    dropoff_other: Kompostavimo įrenginiams tokia mediena per stora, todėl smulkinama atskirai.
  worn_accessory:
    general: Daiktas niekam nebetiks, o suklijuotų ir raugintų sluoksnių perdirbti neįmanoma.
    dropoff_other: Daiktas niekam nebetiks, o raugintoje odoje gali būti chromo, todėl juo pasirūpina aikštelė.
    textiles: Su tekstile čia renkami ir sudėvėti daiktai, o kas dar tinka naudoti, sprendžia rūšiuotojai.
  worn_textile:
    textiles: Švarus audinys naudingas net suplyšęs, nes jį galima sukarpyti į šluostes ar išardyti į pluoštą.
    general: Tekstilės surinkimas čia išsilaiko parduodant tinkamus dėvėti drabužius, tad sudėvėtų jam nereikia.
    recycling: Tai parduota kaip pakuotė, todėl už surinkimą sumokėjo gamintojas, kad ir iš ko ji būtų.

category_reason:
  recycling: Vietinė rūšiavimo gamykla gali atskirti šią medžiagą ir perduoti ją naujiems gaminiams.
  food: Atskirai surinktas maistas ne sudeginamas ar užkasamas, o virsta biodujomis ir trąšomis.
  glass: Švarų stiklą galima lydyti vėl ir vėl, sunaudojant mažiau energijos nei naujam stiklui.
  general: Čia to perdirbti negalima, o kitame konteineryje tai sugadintų perdirbamas žaliavas.
  paper: Švarius ir sausus plaušus galima kelis kartus perdirbti į naują popierių.
  hazardous: Tai gali sukelti gaisrą arba užteršti dirvą ir vandenį, todėl tvarkyti turi tam parengti darbuotojai.
  textiles: Švarų ir sausą audinį galima naudoti dar kartą arba išardyti į pluoštą.
  electrical: Elektrinėse dalyse yra ir vertingų metalų, ir kenksmingų medžiagų, kuriuos atskirti gali tik specialistai.
  garden: Atskirai surinktos augalų liekanos virsta kompostu naujiems augalams.
  deposit: Grąžinta tara lieka tokia švari, kad vėl gali būti naudojama gėrimams, o jūs atgaunate pinigus.
  dropoff_other: Iš namų tai nerenkama, bet aikštelėje galima laikyti atskirai ir tinkamai sutvarkyti.
