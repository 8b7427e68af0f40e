reason:
  accessory:
    textiles: Hyväkuntoisen laukun tai vyön voi myydä uudelleen, mikä säästää paljon enemmän kuin osien kierrätys.
    general: Siinä on nahkaa, kangasta, muovia ja metallia yhteen ommeltuina, joten siitä ei saa enää kuitua.
    dropoff_other: Keräyspaikassa se pysyy puhtaana ja kuivana, ja se lajitellaan käsin seuraavalle käyttäjälle.
  aerosol:
    hazardous: Pulloon jäänyt kaasu on paineistettua ja usein syttyvää, joten pullo voi räjähtää jäteauton puristimessa.
  aluminium_foil:
    recycling: Alumiinin voi sulattaa yhä uudelleen, ja energiaa kuluu vain noin kahdeskymmenesosa uuteen metalliin verrattuna.
    general: Folio on ohutta, usein rasvaista eikä aina pakkaus, joten metallinkeräys ei täällä yleensä ota sitä vastaan.
    dropoff_other: Alumiini kannattaa ottaa talteen, mutta kotien keräystä ei ole täällä tarkoitettu tällaiselle alumiinille.
  asbestos:
    hazardous: Rikottaessa tai käsiteltäessä siitä irtoaa näkymättömiä kuituja, jotka voivat aiheuttaa keuhkosyövän vuosikymmeniä myöhemmin.
  ash:
    general: Tuhkaan ja hiileen kertyy raskasmetalleja, jotka siirtyisivät kompostiin ja sieltä maaperään.
  battery:
    hazardous: Murskaantuva paristo tai akku voi sytyttää jäteauton tai laitoksen. Erikseen kerättynä sen metallit saadaan talteen.
  battery_device:
    electrical: Siinä on johtoja ja yleensä paristo tai akku, joka voi syttyä murskaantuessaan. Ammattilainen purkaa sen turvallisesti.
  beer_bottle:
    deposit: Palautetut pullot pestään ja täytetään tai sulatetaan uusiksi, ja saat panttisi takaisin.
    glass: Pullolasin laatu ei heikkene sulatuksessa, joten se voi palata uutena pullona muutamassa viikossa.
  blade:
    dropoff_other: Teräksen voi sulattaa romuna, eikä terä pääse keräyspaikassa viiltämään pussien käsittelijöitä.
    recycling: Lajittelulaitoksen magneetit poimivat teräksen, joka sulatetaan uusiksi tuotteiksi.
    general: Veitset eivät täällä käy metallinkeräykseen, koska ne voivat vahingoittaa lajittelijoita.
  blister_pack:
    recycling: Se on pakkaus, joten valmistaja on maksanut sen keräyksen ja folion tai muovin hyödyntämisen.
    general: Muovi ja folio ovat siinä niin tiukasti yhdessä, ettei paikallinen lajittelulaitos saa niitä erilleen.
  bread_dry_food:
    food: Tärkkelys ja sokeri hajoavat nopeasti, joten niistä saadaan runsaasti biokaasua tai kompostia.
    general: Tällaiselle ruoalle ei täällä ole erilliskeräystä, ja puutarhajätteessä se houkuttelisi rottia.
  building_material:
    dropoff_other: Jokainen rakennusmateriaali vaatii oman käsittelynsä, ja osasta vapautuu kodin jätteiden seassa haitallista pölyä tai kaasua.
    hazardous: Kovettumattomana se on vahvasti emäksistä, joten se syövyttää ihoa ja vahingoittaa vesieliöitä.
  bulky_object:
    textiles: Tekstiilikeräykseen käyvät täällä puhtaat ja kuivat matot, jotka mahtuvat aukosta.
    dropoff_other: Se jumittaisi astian tai jäteauton puristimen. Keräyspaikassa sen materiaalit voidaan erotella.
    general: Se on tehty useasta yhteen liitetystä materiaalista, joita ei saa eroteltua kierrätykseen.
  cable:
    electrical: Sisällä on arvokasta kuparia, ja muissa keräyksissä johdot kietoutuvat lajittelukoneisiin.
  cardboard_object:
    paper: Tavallinen kartonki on puukuitua, jonka voi liottaa ja puristaa uudeksi kartongiksi.
    general: Kartonkikeräys on täällä vain pakkauksille, ja painopaperiksi tämä kartonki on liian karkeaa.
  cardboard_packaging:
    paper: Sen pitkistä ja vahvoista kuiduista voi tehdä uusia pakkauksia moneen kertaan.
    general: Keräys ei täällä ota tällaisia pakkauksia, koska pinnoitteet, jäämät tai kuluneet kuidut heikentävät paperimassaa.
  ceramics:
    general: Poltettu savi ei sula lasiuunissa, joten yksikin siru voi pilata kokonaisen erän uusia pulloja.
    dropoff_other: Poltettu savi ei pala eikä sula lasin mukana, mutta murskattuna se korvaa soraa.
    hazardous: Lasitteessa voi olla lyijyä ja muita raskasmetalleja, joten se käsitellään täällä erikseen.
    recycling: Se myytiin pakkauksena, joten valmistaja on maksanut tämän keräyksen. Lasin seassa se pilaisi sulatuksen.
  chemical:
    hazardous: Se voi myrkyttää vesiä, vahingoittaa jätteenkuljettajia tai reagoida muun jätteen kanssa, joten se vaatii erityiskäsittelyn.
  clothing:
    textiles: Vaatteiden uudelleenkäyttö säästää uusien valmistukseen kuluvan veden ja energian. Myyntiin kelpaamattomista tulee rättejä tai täytettä.
    dropoff_other: Keräyspaikassa vaatteet pysyvät puhtaina ja kuivina, ja ne lajitellaan käsin uudelleenkäyttöön.
    general: Topatuista ja monikerroksisista vaatteista ei saa puhdasta kuitua.
  coated_paper:
    general: Pinnoite, liima ja lika estävät paperia hajoamasta vedessä, joten paperitehdas ei saa siitä massaa.
    dropoff_other: Liisteri, maali ja pinnoite estävät sen kuiduttamisen, joten se käsitellään rakennusjätteen mukana.
    paper: Pinnoite on niin ohut, että paperitehdas saa pestyä sen pois ja kuidut talteen.
  coffee_capsule:
    general: Märkä kahvi sisällään se on liian sekalainen kierrätettäväksi, eikä sen kuori maadu.
    recycling: Se lasketaan täällä pakkaukseksi, joten lajittelulaitos ottaa sen alumiinin tai muovin talteen.
    dropoff_other: Erikseen kerätyt kapselit voidaan avata, jolloin sekä kuori että kahvi saadaan hyödyksi.
  coffee_tea:
    food: Kahvissa ja teessä on paljon typpeä ja ne maatuvat nopeasti, joten ne sopivat hyvin kompostiksi ja biokaasuksi.
    general: Tälle ei täällä ole erilliskeräystä, ja märät porot pilaisivat kuivat kierrätysmateriaalit.
  composite_packaging:
    general: Paperi on liimattu folioon tai muoviin, eivätkä paikalliset laitokset saa kerroksia erilleen.
    recycling: Se näyttää paperilta, mutta siinä on folio- tai muovikerros, joten se lajitellaan muiden yhdistelmäpakkausten kanssa.
    paper: Yhdistelmäpakkaukset lajitellaan täällä päämateriaalin mukaan. Tehdas liottaa paperin irti ja seuloo loput pois.
  compostable_plastic:
    general: Se maatuu useimmille biojätelaitoksille liian hitaasti ja heikentää tavallista muovia, jos ne kierrätetään yhdessä.
    recycling: Se lasketaan täällä silti muovipakkaukseksi, ja biojätelaitoksessa se maatuisi liian hitaasti.
    food: Kompostoituvaksi sertifioitu materiaali hajoaa täällä käytetyn laitoskompostoinnin lämmössä.
    dropoff_other: Kaikki kapselit kerätään täällä yhdessä, koska kompostoituvatkin maatuvat biojätteeseen liian hitaasti.
  cooked_food:
    food: Laitos tuhoaa taudinaiheuttajat kuumentamalla ja tekee ruoasta biokaasua tai kompostia, joten se ei mene hukkaan.
    general: Kypsä ruoka ja maitotuotteet on kuumennettava, ja nestemäinen ruoka vuotaa, joten tätä ei täällä yleensä kerätä erikseen.
  cooking_oil:
    dropoff_other: Viemärissä se jähmettyy ja tukkii putket, mutta erikseen kerättynä siitä voi tehdä biodieseliä.
    general: Viemärissä se jähmettyy ja tukkii putket. Suljetussa astiassa se kulkee turvallisesti muiden roskien mukana.
    food: Öljyssä on paljon energiaa, joten paikallinen laitos saa siitä runsaasti biokaasua. Viemärissä se tukkisi putket.
    hazardous: Se tukkii viemärit ja vuotaa astioista, joten se kerätään täällä suljetuissa pakkauksissa muiden nesteiden kanssa.
  cookware:
    dropoff_other: Se on hyvää metalliromua, mutta liian paksua ja painavaa tölkkejä lajitteleville koneille.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi metalliesineet, ja pinnoite palaa pois sulatuksessa.
    general: Se ei ole pakkaus, joten se ei käy kierrätysastiaan. Metalli otetaan talteen polton jälkeen tuhkasta.
  cooling_appliance:
    electrical: Kylmäaineessa ja eristeessä on ilmastolle haitallisia tai herkästi syttyviä kaasuja, jotka otetaan talteen suljetussa laitoksessa.
  cosmetics:
    general: Itse tuotetta ei voi kierrättää, eikä jätevedenpuhdistamo poista kaikkia sen ainesosia.
    hazardous: Siinä voi olla säilöntäaineita ja muita vesieliöille haitallisia aineita, joten jämät käsitellään täällä erikseen.
  cut_flowers:
    garden: Varret, lehdet ja juuret maatuvat kompostiksi aivan kuten puutarhan kasvit.
    food: Pehmeät varret ja lehdet hajoavat yhtä helposti kuin vihannesten kuoret.
    general: Sitkeät varret ja multa jumittavat koneet, joilla biojäte täällä käsitellään.
  disc_or_tape:
    general: Siinä on ohuita kerroksia muovia ja muita materiaaleja, joita pakkausten lajittelulaitos ei saa erilleen.
    dropoff_other: Erikseen kerättynä sen muovista voi poistaa pinnoitteet ja käyttää sen uudelleen.
  disposable_plastic:
    general: Se on pieni ja hauras eikä ole pakkaus, joten lajittelulaitos ei voi hyödyntää sitä.
    recycling: Nämä käyvät täällä keräykseen, ja niiden muovin voi rouhia ja muotoilla uusiksi tuotteiksi.
  drink_can:
    deposit: Palautetut tölkit pysyvät niin puhtaina, että niistä tulee uusia muutamassa viikossa, ja saat panttisi takaisin.
    recycling: Tölkit voi sulattaa uusiksi loputtomasti, ja energiaa kuluu vain murto-osa uuteen metalliin verrattuna.
  drink_carton:
    recycling: Se näyttää kartongilta, mutta sisällä on muovia ja usein foliota, joten se ohjataan tehtaaseen, joka saa kerrokset erilleen.
    paper: Se on enimmäkseen vahvaa puukuitua, jonka täällä käytetty tehdas saa liotettua irti muovipinnoitteesta.
    general: Kartonki on kiinni muovissa ja usein foliossa, eikä kerroksia saada täällä tavallisissa keräyksissä erilleen.
  drinking_glass:
    general: Tämä lasi sulaa eri lämpötilassa kuin pullot ja voi sisältää lyijyä, joten se pilaa koko erän.
    dropoff_other: Tämä lasi sulaa eri lämpötilassa kuin pullot ja pilaisi erän, joten se murskataan muuhun käyttöön.
    glass: Lasinkeräykseen käy täällä pullojen lisäksi tavallinen kotilasi, ja se sulatetaan uudeksi lasiksi.
  eggshell:
    food: Kuoret ovat enimmäkseen kalkkia, joka päätyy kompostiin tai lannoitteeseen ja tekee hyvää maalle.
    general: Kuorille ei täällä ole erilliskeräystä. Niistä ei synny biokaasua, ja niissä voi olla munan bakteereja.
  electronics:
    electrical: Siinä on kultaa, kuparia ja muita niukkoja metalleja, ja sisällä oleva akku voi syttyä murskaantuessaan.
  empty_aerosol:
    general: Spraypullot eivät täällä käy pakkauskeräykseen, koska niihin jäänyt kaasu voi syttyä puristettaessa.
    recycling: Ilman kaasua se on pelkkä teräs- tai alumiinipurkki, valmis sulatettavaksi.
    hazardous: Tyhjältä tuntuvassakin pullossa voi olla niin paljon kaasua, että se leimahtaa lajittelulaitoksessa.
    dropoff_other: Sen paksu teräs on hyvää romua, mutta liian kovaa tölkkejä puristaville koneille.
  empty_paint_tin:
    recycling: Kuivana se on tavallinen metallipakkaus, ja ohut maalikalvo palaa pois sulatusuunissa.
    dropoff_other: Metalli on hyvää romua, mutta maalijäämät pilaisivat kodin keräysastian elintarvikepakkaukset.
    hazardous: Kuivassakin maalikalvossa voi olla liuottimia ja raskasmetalleja, joten se käsitellään täällä maalina.
  envelope:
    paper: Paperitehdas seuloo pois liiman, postimerkit ja ikkunat ja käyttää kuidut uudelleen.
    general: Sen liima ja väri jättävät tahmeita täpliä massaan, josta täällä tehdään uutta painopaperia.
  explosive:
    hazardous: Kuumuus, hankaus tai isku voi laukaista sen, joten vain koulutettu henkilö saa ottaa sen vastaan.
  filament_bulb:
    general: Siinä ei ole elohopeaa eikä elektroniikkaa, mutta ohuet langat ja erikoislasi pilaisivat pullolasin.
    electrical: Kaikki lamput kerätään täällä yhdessä, jotta yksikään elohopeaa sisältävä ei jää huomaamatta.
    hazardous: Kaikki lamput kerätään täällä yhdessä, jotta yksikään elohopeaa sisältävä ei jää huomaamatta.
    dropoff_other: Ohuet langat ja erikoislasi pilaisivat pullolasin, joten keräyspaikka pitää sen erillään.
  filled_bedding:
    general: Käytettyä täytettä ei saa myyntikuntoon, ja se tukkii kangasta repivät koneet.
    dropoff_other: Se on liian iso kodin jäteastiaan, ja sen täyte tukkii kangasta repivät koneet.
    textiles: Tekstiilikeräykseen käyvät täällä puhtaat peitot ja tyynyt, joiden päällisen ja täytteen voi käyttää uudelleen.
  flat_glass:
    dropoff_other: Tasolasissa on pinnoitteita ja eri koostumus kuin pulloissa, joten se on kierrätettävä erikseen.
    general: Peilin metallitausta ja lasilaatu pilaisivat erän uusia pulloja.
  fluorescent_lamp:
    electrical: Siinä on elohopeahöyryä, joka vapautuu lasin rikkoutuessa. Erikoislaitos ottaa sen talteen.
    hazardous: Siinä on elohopeahöyryä, joka vapautuu lasin rikkoutuessa. Erikoislaitos ottaa sen talteen.
  foam_packaging:
    recycling: Se on muovipakkaus, vaikka onkin enimmäkseen ilmaa, ja puristettuna sen voi sulattaa uudeksi muoviksi.
    general: Se murenee rakeiksi, jotka tarttuvat lajittelulaitoksessa kaikkeen muuhun.
    dropoff_other: Muun muovin seassa se murenee, mutta puhtaana ja erillään siitä voi puristaa uutta eristettä.
  food_tin:
    recycling: Magneetit ja pyörrevirrat poimivat teräksen ja alumiinin helposti, ja molemmat voi sulattaa uudelleen laadun kärsimättä.
    general: Sisältöä jää siihen niin paljon, ettei se täällä käy metallinkeräykseen.
  fruit_vegetable:
    food: Se on enimmäkseen vettä ja palaa siksi huonosti, mutta hajoaa hyvin biokaasuksi tai kompostiksi.
    general: Biojätettä ei täällä kerätä erikseen, ja se pilaisi kuivat kierrätysmateriaalit. Se maatuu hyvin myös kotikompostissa.
  furniture:
    dropoff_other: Se on liian iso jäteastiaan. Purettuna sen puu, metalli ja pehmusteet saadaan hyödyksi.
  gas_container:
    hazardous: Tyhjältä tuntuessaankin siinä on painetta, ja se voi räjähtää jäteautossa tai polttouunissa.
  gift_wrap:
    paper: Tavallinen lahjapaperi on tavallista kuitua, ja tehdas saa pestyä siitä painovärin.
    general: Siinä on niin paljon väriä, täyteainetta ja teippiä, että käyttökelpoista kuitua jää vähän.
  glass_bottle:
    glass: Pullolasin laatu ei heikkene sulatuksessa, ja lämpöä tarvitaan vähemmän kuin tehtäessä lasia hiekasta.
    deposit: Palautetut pullot pestään ja täytetään tai sulatetaan uusiksi, ja saat panttisi takaisin.
    general: Sirut voivat viiltää työntekijöitä, jotka tyhjentävät astiat ja lajittelevat käsin.
  glass_jar:
    glass: Purkit ovat samaa lasia kuin pullot, ja sen voi sulattaa yhä uudelleen laadun kärsimättä.
  greasy_cardboard:
    general: Rasva imeytyy kuituihin eikä lähde pesussa, joten se jättää uuteen paperiin heikkoja kohtia.
    food: Rasvaisena se ei kelpaa paperitehtaalle, mutta tavallinen pahvi maatuu ruoanjämien mukana.
    paper: Täällä käytetty tehdas sietää rasvatahrat, kunhan ruokaa ei ole jäljellä.
  hard_food_remains:
    general: Se on liian kovaa ehtiäkseen maatua ja voi rikkoa biojätelaitoksen murskaimet.
    food: Biojätelaitos pystyy täällä jauhamaan kovatkin tähteet, ja niiden kivennäisaineet päätyvät maahan.
  hardback_book:
    paper: Sivut ovat hyvää paperikuitua, ja tehdas seuloo liiman ja langat pois.
    dropoff_other: Kovat kannet ja liimattu selkä eivät kuidutu lehtien mukana, joten kirjat kerätään erikseen.
    general: Kovat kannet, kangas ja liima eivät hajoa vedessä ja pilaisivat paperimassan.
  hazardous_cosmetic:
    hazardous: Siinä on liuottimia tai muita vahvoja kemikaaleja, jotka syttyvät herkästi tai vahingoittavat vesieliöitä.
  heatproof_glass:
    general: Se on tehty kestämään kuumuutta, joten se ei sula lasiuunissa ja jättää virheitä uusiin pulloihin.
    dropoff_other: Se on tehty kestämään kuumuutta ja jättäisi virheitä uusiin pulloihin, joten se murskataan muuhun käyttöön.
  home_textile:
    textiles: Puhtaat kodintekstiilit voi käyttää uudelleen, leikata räteiksi tai repiä täytteeksi.
    dropoff_other: Keräyspaikassa se pysyy puhtaana ja kuivana, joten sen voi käyttää uudelleen tai leikata räteiksi.
    general: Paksu tai pohjustettu kangas jumittaa koneet, jotka avaavat tekstiilit kuiduksi.
  household_film:
    recycling: Se on samaa pehmeää muovia kuin pakkauskalvot, ja täällä kerättynä sen voi sulattaa uusiksi pusseiksi.
    general: Ohut kalvo sotkeutuu lajittelukoneisiin, eikä rullana ostettua lasketa pakkaukseksi.
  hygiene_product:
    general: Käytetyissä hygieniatuotteissa voi olla taudinaiheuttajia, ja ne ovat kierrätykseen liian likaisia tai sekamateriaalia.
    food: Pehmopaperin kuidut ovat kierrätykseen liian lyhyitä, mutta maatuvat nopeasti biojätteen mukana.
    dropoff_other: Teräksen voi sulattaa romuna, ja pussissa terä voisi viiltää jotakuta.
  invasive_plant:
    hazardous: Se voi kasvaa uudelleen siemenestä tai juurenpalasta, joten kompostointi tai huolimaton kuljetus levittäisi sitä.
    general: Siemenet ja juuret selviävät kompostoinnista ja leviäisivät, joten se on hävitettävä sekajätteen mukana.
    dropoff_other: Se voi kasvaa uudelleen siemenestä tai juurenpalasta, joten keräyspaikka pitää sen poissa kompostista ja hävittää sen.
  kitchen_paper:
    general: Sen kuidut ovat liian lyhyitä kierrätettäviksi, ja se on käsitelty niin, ettei se hajoa vedessä.
    food: Sen kuidut ovat liian lyhyitä kierrätettäviksi, mutta ne maatuvat nopeasti ja imevät biojätteen kosteutta.
  laminated_wrapper:
    recycling: Se on muovipakkaus, vaikka näyttäisi foliolta, ja lajittelulaitos ottaa siitä talteen minkä pystyy.
    general: Ohuet muovi- ja metallikerrokset on sulatettu yhteen, eivätkä paikalliset laitokset saa niitä erilleen.
  large_appliance:
    electrical: Sen teräs, kupari ja muovi saadaan talteen, kun ammattilainen on poistanut haitalliset osat.
  large_metal_object:
    dropoff_other: Se on liian iso jäteastiaan, mutta romuna sen voi sulattaa uudeksi, yhtä lujaksi metalliksi.
    recycling: Metallinkeräykseen käy täällä kaikki, mikä on pääosin metallia ja mahtuu aukosta.
    hazardous: Siinä on öljyä, polttoainetta ja akku, jotka saa poistaa vain luvan saanut purkamo.
  large_plastic_object:
    dropoff_other: Se on liian iso jäteastiaan ja jumittaisi lajittelukoneet, joten kova muovi kerätään erikseen.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi muoviesineet, kunhan ne mahtuvat astiaan.
    deposit: Korit pestään ja niitä käytetään vuosia, ja saat panttisi takaisin.
    general: Se ei ole pakkaus eikä sula yhteen täällä kierrätettävien muovien kanssa.
  led_bulb:
    electrical: Nykylampuissa on pieni piirilevy ja osassa elohopeaa, joten ne eivät ole tavallista lasia.
    hazardous: Nykylampuissa on pieni piirilevy ja osassa elohopeaa, joten ne eivät ole tavallista lasia.
  meat_fish:
    food: Laitos tuhoaa taudinaiheuttajat kuumentamalla, joten myös lihasta ja kalasta saadaan turvallisesti biokaasua tai kompostia.
    general: Liha ja kala on kuumennettava taudinaiheuttajien tuhoamiseksi, joten niitä ei täällä yleensä kerätä erikseen.
  medicine:
    hazardous: Lääkeaineet kulkeutuvat puhdistamoiden läpi vesistöihin, joten ylijääneet lääkkeet poltetaan valvotusti.
    general: Sekajäte käsitellään täällä niin, että tämäkin häviää turvallisesti. Viemäristä se päätyisi vesistöihin.
    food: Ravintolisät ovat täällä elintarvikkeita eivätkä lääkkeitä, joten apteekit eivät ota niitä vastaan.
  mercury:
    hazardous: Elohopea muuttuu huoneenlämmössä myrkylliseksi höyryksi ja kertyy kaloihin ja ihmisiin.
  mild_cleaner:
    hazardous: Laimentamaton pesuaine vahingoittaa vesieliöitä, joten käyttämättä jäävä aine käsitellään erikseen.
  mixed_small_object:
    general: Se ei ole pakkaus, ja sen materiaalit ovat liian sekalaisia tai vähäisiä lajittelulaitoksen hyödynnettäviksi.
    dropoff_other: Se ei ole pakkaus eikä sovi täällä kodin astioihin, joten keräyspaikka lajittelee sen materiaalin mukaan.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi pienet esineet, jotka ovat pääosin muovia tai metallia.
    hazardous: Siinä voi olla vielä hieman syttyvää kaasua tai nestettä, joten se käsitellään täällä erikseen.
  motor_oil:
    hazardous: Pienikin määrä öljyä pilaa paljon vettä, mutta erikseen kerättynä sen voi puhdistaa ja käyttää uudelleen.
  nappy:
    general: Se on likaantunut sekoitus muovia, sellua ja imugeeliä, jota ei voi kompostoida eikä kierrättää muun mukana.
  paint:
    hazardous: Kovettumattomana siinä on liuottimia tai säilöntäaineita, jotka pilaavat maaperää ja vesiä.
  paper_cup:
    general: Ohut muovipinnoite pitää sen tiiviinä, mutta estää myös tavallista paperitehdasta kuiduttamasta sitä.
    recycling: Muovipinnoite tekee siitä yhdistelmäpakkauksen, joten se lajitellaan nestekartonkien eikä paperin kanssa.
    paper: Se on enimmäkseen puukuitua, jonka täällä käytetty tehdas saa liotettua irti muovipinnoitteesta.
  paper_tableware:
    general: Se on yleensä pinnoitettu ja ruoan tahrima, joten siitä ei voi tehdä uutta paperia.
    paper: Kun siinä ei ole ruokaa, täällä käytetty tehdas voi kuiduttaa sen kartonkien mukana.
  pet_waste:
    general: Siinä voi olla loisia ja taudinaiheuttajia, jotka selviävät kompostoinnista.
    food: Pienten lemmikkien kasviperäiset kuivikkeet hajoavat täällä turvallisesti biojätelaitoksessa.
    garden: Kasvinsyöjälemmikkien oljet ja purut maatuvat kuten muukin puutarhajäte.
    hazardous: Kuollut eläin voi levittää tauteja, joten sen hävittämisestä on omat määräyksensä.
  pizza_box:
    paper: Tyhjä laatikko on tavallista pahvia, jonka vahvoista kuiduista saa uusia laatikoita. Vain ruoka ja runsas rasva pilaavat sen.
    general: Käytetyssä laatikossa on lähes aina rasvaa ja juustoa, joita ei saa pestyä kuiduista.
    food: Käytetty laatikko on liian rasvainen paperitehtaalle, mutta se maatuu ruoanjämien mukana.
  plastic_bottle:
    recycling: Koneet tunnistavat pullojen muovit helposti, ja ne voi sulattaa uusiksi pulloiksi ja putkiksi.
    general: Täällä pullonkeräys ei ota vastaan astioita, joissa on voinut olla öljyä, kastiketta tai kemikaaleja, koska jäämät pilaavat muovin.
  plastic_drink_bottle:
    deposit: Palautetut pullot pysyvät niin puhtaina, että ne kelpaavat uusiin juomapulloihin, ja saat panttisi takaisin.
    recycling: Juomapullot ovat arvokasta PET-muovia, josta voi tehdä uusia pulloja tai polyesteriä.
    dropoff_other: Vain sitä myyvä kauppa voi ottaa sen takaisin ja palauttaa pantin.
  plastic_film:
    recycling: Puhtaan pehmeän muovin voi sulattaa rakeiksi, joista tehdään uusia pusseja ja kalvoja.
    general: Pehmeä muovi kietoutuu lajittelukoneisiin, joten se ei täällä käy kotien keräykseen.
  plastic_milk_bottle:
    recycling: Se on yhtä puhdasta elintarvikemuovia, josta voi tehdä uusia pulloja.
    deposit: Maitojuomien muovipulloissa on täällä pantti, jonka saat takaisin palauttamalla pullon.
  plastic_tub:
    recycling: Lajittelulaitoksen tunnistimet erottavat muovilaadut toisistaan, joten sen voi sulattaa uusiksi tuotteiksi.
    general: Purkkeja ja rasioita tehdään monesta eri muovista, eikä tavallinen keräys ota täällä tällaisia vastaan.
    dropoff_other: Maalijäämät pilaisivat kodin keräysastian elintarvikepakkaukset.
    hazardous: Kuivassakin maalikalvossa voi olla haitallisia aineita, joten se käsitellään täällä maalina.
  plastic_tube:
    recycling: Se on muovipakkaus, ja viimeiset jäämät pestään pois rouhinnan jälkeen.
    general: Se on tehty useasta materiaalista eikä tyhjene kokonaan, joten paikallinen laitos ei voi kierrättää sitä.
    hazardous: Liimajäämissä voi olla liuottimia, joten se käsitellään täällä kuten itse liima.
  printed_paper:
    paper: Tehdas pesee painovärin pois, ja samoista kuiduista voi tehdä uutta paperia 5–7 kertaa.
    general: Silppu, kiiltävät pinnoitteet ja liimatut selät haittaavat koneita, jotka lajittelevat ja kuiduttavat paperin täällä.
    hazardous: Keräyspaikka tuhoaa sen lukematta, mitä avoin paperiastia ei voi taata.
  printer_cartridge:
    electrical: Useimmissa kaseteissa on siru, ja monet voi puhdistaa ja täyttää uudelleen.
    hazardous: Sisään jäänyt muste tai hieno jauhe voi olla haitallista, ja väripöly voi syttyä.
    dropoff_other: Palautetut kasetit voi puhdistaa ja täyttää uudelleen.
  pvc_object:
    general: Se on yleensä pehmeää PVC:tä tai pinnoitettua kangasta, jonka kloori ja pehmittimet pilaavat muut muovit sulatuksessa.
    dropoff_other: Se on usein pehmeää PVC:tä, joka pilaa sulatuksessa muut muovit ja muodostaa palaessaan happamia kaasuja.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi muoviesineet, kunhan ne ovat puhtaita.
  receipt:
    general: Se tulostetaan lämmöllä kemikaalipinnoitteelle, jonka ei pidä päätyä uusiopaperiin.
    paper: Kuitit käyvät täällä paperinkeräykseen, ja tehdas käyttää niiden kuidut uudelleen.
  rubber_object:
    general: Kumi ja silikoni eivät sula muovin tavoin, joten niistä ei voi muotoilla mitään uutta.
    dropoff_other: Kumi ei sula muovin tavoin, joten keräyspaikka pitää isommat kappaleet erillään.
  rubble:
    dropoff_other: Se on liian painavaa jäteastiaan eikä pala, mutta murskattuna se korvaa soraa.
  sharps:
    hazardous: Käytetty neula voi puhkaista pussin ja tartuttaa taudin sen käsittelijään.
    general: Sekajätettä ei täällä lajitella käsin, joten pistonkestävään astiaan suljettu neula ei vahingoita ketään.
  shoes:
    textiles: Kenkiä on vaikea kierrättää, mutta käytetyille on kysyntää, joten käyttökelpoinen pari saa uuden omistajan.
    dropoff_other: Keräyspaikassa kengät pysyvät kuivina ja pareittain, joten niitä voi käyttää uudelleen.
    general: Yhteen liimatuista kumi-, vaahto- ja kangaskerroksista ei saa kuitua, joten vain uudelleenkäyttö voi pelastaa parin.
  small_appliance:
    electrical: Sen kupari ja teräs saadaan talteen, mutta vasta kun sähköosat on poistettu turvallisesti.
  small_metal_object:
    dropoff_other: Se on hyvää metalliromua mutta ei pakkaus, ja umpinaiset kappaleet voivat rikkoa tölkkejä lajittelevat koneet.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi metalliesineet, ja kaikki sulatetaan uudeksi metalliksi.
    general: Se ei ole pakkaus, joten se ei käy kierrätysastiaan. Pienmetalli otetaan talteen polton jälkeen tuhkasta.
  small_plastic_object:
    general: Muovinkeräys on täällä rahoitettu ja rakennettu pakkauksille, ja muut esineet tehdään erilaisista seoksista.
    recycling: Keräykseen käyvät täällä pakkausten lisäksi muoviesineet, ja ne rouhitaan uusien raaka-aineeksi.
    dropoff_other: Se ei ole pakkaus, mutta keräyspaikka ottaa kovan muovin talteen rouhittavaksi ja uudelleen käytettäväksi.
  small_wood_object:
    general: Työstetty puu ja korkki maatuvat kompostiin liian hitaasti ja ovat usein liimattuja, vahattuja tai lakattuja.
    dropoff_other: Keräyspaikassa puu haketetaan levyjen raaka-aineeksi tai polttoaineeksi.
    food: Pienet käsittelemättömät puunpalat maatuvat täällä biojätelaitoksessa.
    garden: Käsittelemättömän puun lastut maatuvat kuten muukin puutarhajäte.
    recycling: Se myytiin pakkauksena, joten valmistaja on maksanut tämän keräyksen materiaalista riippumatta.
  soft_garden_waste:
    garden: Se maatuu kuukausissa kompostiksi, joka palauttaa ravinteet maahan.
    general: Siinä voi olla tuholaisia, siemeniä tai kasvitauteja, jotka selviävät kompostoinnista.
  soft_toy:
    textiles: Puhdas pehmolelu voi ilahduttaa toista lasta, tai sen voi repiä täytteeksi.
    dropoff_other: Keräyspaikassa se pysyy puhtaana ja kuivana, joten se voi päätyä toiselle lapselle.
    general: Sen täyte ja muoviosat jumittavat koneet, jotka avaavat tekstiilit kuiduksi.
  soil:
    dropoff_other: Se on liian painavaa jäteastiaan eikä maadu tai pala, mutta sen voi käyttää uudelleen maisemoinnissa.
    garden: Pieni määrä kukkamultaa on enimmäkseen kasvikuitua ja sekoittuu uuteen kompostiin.
    food: Pieni määrä kukkamultaa on enimmäkseen kasvikuitua, ja biojätelaitos voi täällä ottaa sen vastaan.
    general: Se ei enää maadu, ja sen hiekka kuluttaa biojätettä käsitteleviä koneita.
  soiled_packaging:
    general: Kiinni jäänyt ruoka homehtuu ja pilaa ympärillä olevat puhtaat pakkaukset.
    recycling: Pakkaukset pestään täällä laitoksessa, joten tyhjäksi kaapiminen riittää.
  soiled_textile:
    general: Kosteus, home ja lika leviävät keräysastiassa ja pilaavat hyvätkin vaatteet.
    textiles: Kaikki tekstiilit pidetään täällä poissa sekajätteestä, ja lajittelijat päättävät, mitä voi vielä käyttää.
  solid_fat:
    food: Rasvassa on paljon energiaa, joten siitä saadaan runsaasti biokaasua. Viemärissä se jähmettyisi ja tukkisi putket.
    general: Viemärissä se jähmettyy ja tukkii putket, eikä sille ole täällä erilliskeräystä.
    dropoff_other: Viemärissä se jähmettyy ja tukkii putket, mutta erikseen kerättynä siitä voi tehdä biodieseliä.
  sweepings:
    general: Se on kierrätykseen liian hienoa, sekalaista tai likaista ja veisi kompostiin muovikuituja tai haitallisia aineita.
    food: Hiukset ovat luonnon proteiinia, joka maatuu ja tuo kompostiin typpeä.
    garden: Höyhenet ovat luonnon proteiinia, joka maatuu ja tuo kompostiin typpeä.
  timber:
    dropoff_other: Liiman, maalin ja naulojen takia se ei sovi kompostiin, mutta sen voi hakettaa levyiksi tai polttoaineeksi.
  treated_wood:
    hazardous: Se on kyllästetty kuparilla, arseenilla tai kreosootilla, joten sen saa polttaa vain erikoissuodattimin varustetussa laitoksessa.
    dropoff_other: Siinä on kyllästysaineita, joten keräyspaikka pitää sen erillään puhtaasta puusta ja toimittaa sen turvalliseen polttoon.
  tyre:
    dropoff_other: Renkaita ei saa viedä kaatopaikalle, mutta niiden teräs saadaan talteen ja kumin voi rouhia uuteen käyttöön.
  underwear:
    textiles: Vaikka kukaan ei enää pukisi sitä, puhtaan kankaan voi repiä täytteeksi ja eristeeksi.
    dropoff_other: Keräyspaikassa se pysyy puhtaana ja kuivana, joten sen voi käyttää uudelleen tai repiä kuiduksi.
    general: Se ei täällä hygieniasyistä käy tekstiilikeräykseen, eikä sen joustokuitua voi kierrättää.
  vape:
    electrical: Siinä on litiumakku, joka voi syttyä murskaantuessaan, ja yleensä myrkyllisen nikotiinin jäämiä.
    hazardous: Siinä on litiumakku, joka voi syttyä murskaantuessaan, ja yleensä myrkyllisen nikotiinin jäämiä.
  vehicle_battery:
    hazardous: Siinä on lyijyä ja happoa tai vakavaan tulipaloon riittävästi litiumia, ja lähes kaikki saadaan talteen.
  wax:
    general: Vaha ei maadu, ja se tahrii kaiken, minkä kanssa se kierrätetään.
    dropoff_other: Erikseen kerätyn vahan voi sulattaa uusiksi kynttilöiksi.
  wine_bottle:
    glass: Pullolasin laatu ei heikkene sulatuksessa, ja etiketit palavat uunissa pois.
    deposit: Useimmissa viini- ja viinapulloissa on täällä pantti, jonka saat takaisin palauttamalla pullon.
  woody_garden_waste:
    garden: Puu maatuu hitaasti, joten se haketetaan ensin ja käytetään sitten katteena, kompostina tai polttoaineena.
    dropoff_other: Se on liian paksua kompostointikoneille, joten se haketetaan erikseen.
  worn_accessory:
    general: Kukaan ei voi enää käyttää sitä, eikä sen liimattuja ja parkittuja kerroksia voi kierrättää.
    dropoff_other: Kukaan ei voi enää käyttää sitä, ja parkitussa nahassa voi olla kromia, joten keräyspaikka huolehtii siitä.
    textiles: Tekstiilikeräykseen käyvät täällä myös loppuun kuluneet, ja lajittelijat päättävät, mitä voi vielä käyttää.
  worn_textile:
    textiles: Puhtaasta kankaasta on hyötyä rikkinäisenäkin, sillä sen voi leikata räteiksi tai repiä kuiduksi.
    general: Tekstiilikeräys rahoitetaan täällä myymällä käyttökelpoisia vaatteita, eikä sillä ole käyttöä kuluneelle kankaalle.
    recycling: Se myytiin pakkauksena, joten valmistaja on maksanut tämän keräyksen materiaalista riippumatta.

category_reason:
  recycling: Paikallinen lajittelulaitos saa poimittua tämän materiaalin ja toimittaa sen uusien tuotteiden raaka-aineeksi.
  food: Erikseen kerätystä biojätteestä tulee biokaasua ja lannoitetta, eikä se päädy polttoon tai kaatopaikalle.
  glass: Puhtaan lasin voi sulattaa yhä uudelleen, ja energiaa kuluu vähemmän kuin uuteen lasiin.
  general: Mikään paikallinen keräys ei voi kierrättää tätä, ja muussa astiassa se pilaisi kierrätettävää materiaalia.
  paper: Puhtaista ja kuivista kuiduista voi tehdä uutta paperia useaan kertaan.
  hazardous: Se voi sytyttää tulipalon tai pilata maaperää ja vesiä, joten sitä saa käsitellä vain koulutettu henkilökunta.
  textiles: Puhtaana ja kuivana pidetyn kankaan voi käyttää uudelleen tai repiä kuiduksi.
  electrical: Sähköosissa on sekä arvokkaita metalleja että haitallisia aineita, jotka vain ammattilainen saa erilleen.
  garden: Erikseen kerätty kasvijäte maatuu kompostiksi uutta kasvua varten.
  deposit: Palautetut pakkaukset pysyvät niin puhtaina, että ne kelpaavat taas juomille, ja saat rahasi takaisin.
  dropoff_other: Kotien keräykset eivät pysty käsittelemään tätä, mutta keräyspaikka pitää sen erillään oikeaa käsittelyä varten.
