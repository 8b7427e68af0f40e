
condition:
  caddy_liner: Sertifioitu kompostoituvaksi ja täytetty biojätteellä?
  certified_compostable: Onko siinä kompostoituvuusmerkki?
  clean_and_dry: Puhdas ja kuiva?
  clear_glass: Kirkasta lasia?
  coloured_glass: Värillistä lasia?
  cooked: Kypsennettyä eikä raakaa?
  deposit_mark: Onko siinä panttimerkki?
  emptied: Tyhjennetty?
  foil_or_glitter: Foliota, glitteriä tai muovipinnoite?
  food_stuck: Onko siihen tarttunut ruokaa?
  fully_empty: Täysin tyhjä?
  greasy: Rasvainen tai ruoan tahrima?
  large_amount: Suuri määrä?
  medicine_left: Lääkettä vielä jäljellä?
  nappy_bin: Onko kotonasi vaippa-astia?
  no_deposit_mark: Ei panttimerkkiä?
  no_food_collection: Eikö kotonasi kerätä biojätettä?
  no_such_bin: Eikö kotonasi ole tätä astiaa?
  not_empty: Onko sisällä vielä jotain?
  not_packaging: Ostettu tuotteena eikä pakkauksena?
  packaging: Tuliko se pakkauksena?
  private_house: Asutko omakotitalossa, jolla on omat astiat?
  refillable: Pantillinen uudelleentäytettävä pullo?
  refused_by_shop: Eikö kauppa ota sitä vastaan?
  small_amount: Vain pieni määrä?
  small_item: Vain pieni esine?
  still_usable: Vielä käyttökelpoinen?
  too_big: Liian iso astiaan?
  worn_out: Loppuun kulunut?
  at_meat_allowed: Saako kunnassasi laittaa lihaa biojätteeseen?
  ch_grid_print: Ruutukuvioitu ja täytetty biojätteellä?
  ch_pet_logo: Onko siinä PET-kierrätysmerkki?
  ch_plastics_bag: Onko sinulla maksullinen muovinkeräyssäkki, johon se käy, kuten RecyBag?
  ch_refused: Eikö se käy kuntasi biojätteeseen?
  de_feathers: Puhdas ja höyhen- tai untuvatäytteinen?
  de_no_sharps_container: Eikö sinulla ole pistonkestävää astiaa?
  de_plants_only: Saako Biotonne-astiaasi laittaa vain kasvijätettä?
  de_takes_non_packaging: Salliiko astiasi ohje muutakin kuin pakkauksia?
  ee_no_glass_container: Eikö keräyspisteessä ole lasinkeräysastiaa?
  ee_packaging_bag: Oletko tilannut talollesi pakkaussäkin?
  gb_caddy_liner: Käytetty biojäteastian pussina?
  gb_dark_plastic: Mustaa tai ruskeaa muovia?
  gb_given_caddy: Oletko saanut kunnalta biojäteastian?
  gb_no_glass_collection: Eikö kotonasi kerätä lasia?
  gb_no_paper_container: Eikö paperille ole omaa astiaa, laatikkoa tai säkkiä?
  gb_not_stretchy: Repeääkö se venymättä?
  ie_not_certified: Eikö siinä ole kompostoituvuusmerkkiä?
  lt_nemezis: Noutaako jätteesi Nemėžio komunalininkas?
  lt_plants_only: Eikö siinä ole lihaa, kalaa, munaa tai maitotuotteita?
  lv_not_glossy: Tavallista paperia eikä kiiltävää?
  lv_on_label: Mainitaanko se pakkausastiasi ohjeessa?
  se_broken_and_wrapped: Rikki ja hyvin kääritty?
  se_dyed: Värjätty tai painettu?

note:
  ask_first: Älä laita tätä jäteastiaan äläkä vie sitä minnekään ilmoittamatta. Kysy jätehuollosta, miten se luovutetaan.
  battery_box: Etsi keräyslaatikko paristoja myyvästä kaupasta. Myös jäteasemat ottavat niitä vastaan.
  bulky_pickup: Vie se jäteasemalle tai kysy noutopalvelua. Siitä voidaan periä maksu.
  clothes_bank: Vie se vaatekeräyslaatikkoon tai hyväntekeväisyyskirpputorille. Kaiken on oltava kuivaa ja suljetussa pussissa.
  electrical_take_back: Jäteasemat ottavat sähkölaitteet vastaan maksutta, samoin monet niitä myyvät kaupat.
  garden_subscription: Tämä astia on yleensä erikseen tilattava maksullinen lisäpalvelu.
  glass_by_colour: Keräysastioissa lasi erotellaan värin mukaan. Noudata aukkojen merkintöjä.
  green_waste_site: Kompostoi se kotona tai vie se puutarhajätteen vastaanottopaikkaan.
  hazardous_hand_in: Anna se henkilökunnalle jäteasemalla tai kiertävässä keräyksessä. Älä koskaan jätä sitä portin ulkopuolelle.
  lid_colour: Näytetty väri on kannen väri.
  pharmacy: Palauta se apteekin tiskille.
  public_container: Vie se alueesi yleiseen keräysastiaan tai jäteasemalle.
  recycling_centre: Paikalla on henkilökuntaa ja oma lava joka materiaalille. Tarkista aukioloajat ja maksut ennen lähtöä.
  return_machine: Palauta se juomia myyvän kaupan automaattiin tai kassalle, niin saat pantin takaisin.
  seen_in_part: Olemme vahvistaneet tämän astian vain osassa aluetta. Omallasi voi olla eri nimi tai väri.
  seller_take_back: Pyydä näitä myyvää liikettä ottamaan se vastaan.
  sharps_bin: Pyydä neula-astia lääkäriltä tai apteekista ja kysy sieltä tai kunnasta, minne se palautetaan. Älä koskaan laita sitä kodin jäteastiaan.
  sign_colour: Näytetty väri on lajittelumerkin väri. Itse astia voi olla minkä värinen tahansa.
  some_homes: Kaikissa kodeissa ei ole tätä keräystä.
  street_point: Jos kotonasi ei ole tällaista astiaa tai säkkiä, käytä kadun varren keräyspistettä.
  at_medicines: Vie ne ilman pahvikoteloa. Myös monet apteekit ottavat niitä vastaan, vaikka niiden ei ole pakko.
  at_oil_bucket: Kerää se jäteasemalta saatavaan sankoon ja vaihda täysi sanko siellä puhtaaseen.
  ch_bag_seen_in_part: Käytä kuntasi virallista säkkiä tai maksutarraa. Olemme vahvistaneet tämän nimen vain osassa kantonia.
  ch_bundles: Sido se narulla nipuiksi keräyspäivää varten. Joissakin kunnissa se viedään keräyspisteeseen.
  ch_collected_or_brought: Osa kunnista noutaa tämän kotoa. Muualla se viedään keräyspisteeseen.
  ch_official_bag: Käytä kuntasi virallista säkkiä tai maksutarraa. Osa kunnista laskuttaa sen sijaan painon mukaan.
  ch_pet: Juomia myyvät kaupat ottavat nämä takaisin. Astia on vain PET-juomapulloille, eikä niistä saa rahaa.
  ch_plastic_bottles: Useimmat isot ruokakaupat keräävät tyhjiä muovipulloja. Älä laita niitä PET-aukkoon.
  ch_refillables: Pantti on vain uudelleentäytettävissä pulloissa ja niiden koreissa. Palauta ne niitä myyvään kauppaan.
  de_bring: Pakkauksia ei täällä noudeta kotoa. Vie ne keräyspisteeseen ja noudata astioiden opasteita.
  de_bring_in_2024: Vuonna 2024 pakkauksia ei täällä noudettu kotoa. Jos kotonasi on nyt keltainen astia tai säkki, käytä sitä.
  de_food_brought: Kerää biojäte paperipussiin, älä koskaan muovipussiin, ja vie se keräyspisteeseen.
  de_medicines: Apteekit voivat ottaa lääkkeitä vastaan, mutta niiden ei ole pakko. Monissa piirikunnissa ne saa laittaa myös Restmüll-astiaan.
  de_munich: Käytössä 1.1.2027 alkaen ja vain pakkauksille. Lasi ja vaatteet viedään edelleen Wertstoffinsel-pisteeseen.
  de_sack_or_bin: Jos kotonasi on sen sijaan Gelbe Tonne, siihen käyvät samat jätteet.
  de_yellow_or_brought: Useimmissa kodeissa on keltainen astia tai säkki. Joissakin piirikunnissa, lähinnä Baijerissa, pakkaukset viedään keräyspisteeseen.
  de_yellow_or_orange: Astia voi olla keltainen tai oranssi. Molempiin käyvät samat jätteet.
  dk_batteries: Pidä ne omassa läpinäkyvässä pussissaan. Monista kodeista ne noudetaan, ja myös jäteasemat ottavat niitä vastaan.
  dk_food_and_residual: Madaffald ja Restaffald ovat yleensä saman astian eri lokeroissa. Näytetty väri on merkin väri, ei astian.
  dk_glass_and_metal: Glas ja Metal kerätään täällä yleensä samaan astiaan. Näytetty väri on merkin väri, ei astian.
  dk_hazard_box: Pienet esineet kuuluvat kodin vaarallisen jätteen laatikkoon (miljøkasse), isot esineet ja kaasupullot jäteasemalle. Näytetty väri on merkin väri.
  dk_paper_and_cardboard: Papir ja Pap kerätään täällä yleensä samaan astiaan. Näytetty väri on merkin väri, ei astian.
  dk_shared_bin: Tämä kerätään täällä yleensä lokeroastiaan, joten etsi oikealla merkillä varustettu lokero. Näytetty väri on merkin väri, ei astian.
  dk_small_electrical: Monista kodeista se noudetaan, usein vaarallisen jätteen laatikossa (miljøkasse), ja myös jäteasemat ottavat sen vastaan. Näytetty väri on merkin väri.
  dk_textile_bag: Se noudetaan kotoa kuivana ja suljetussa pussissa. Näytetty väri on merkin väri, ei pussin.
  dk_with_plastic: Kartonkitölkit kuuluvat yleensä samaan lokeroon kuin Plast.
  ee_packaging: Käytä keltaista yleistä keräysastiaa tai kotisi pakkausastiaa sen väristä riippumatta. Astiassa voi lukea Segapakend.
  ee_paper: Useimmissa kerrostaloissa on tämä astia, vaikka se ei aina ole sininen. Jos sitä ei ole, vie laatikot yleiseen keräysastiaan ja muu paperi jäteasemalle.
  fi_old_colour: Tämä on vanhojen astioiden tavallinen väri. Uusissa astioissa ja merkeissä on eri värit, joten katso nimeä.
  fi_old_name: Nimi on vaihtumassa Suomessa muotoon Sekajäte, joten astiassasi voi lukea kumpi tahansa.
  fi_worn_textiles: Vie ne poistotekstiilin keräyspisteeseen puhtaina, kuivina ja suljetussa pussissa. Ne saa laittaa myös sekajätteeseen.
  gb_beside_bin: Monissa kodeissa tämän voi jättää noudettavaksi myös erillisessä pussissa, ei koskaan astian sisällä. Tarkista ensin, mitä kuntasi kerää.
  gb_changing: Keräys on täällä muuttumassa. Tarkista asia kunnastasi ennen kuin jätät tämän noudettavaksi.
  gb_container_unknown: Kodeissa on täällä yleensä useita keräysastioita, laatikoita tai säkkejä. Emme ole vahvistaneet, mihin niistä tämä kuuluu, joten tarkista asia kunnastasi.
  gb_flats_differ: Kerrostaloissa ja maaseudulla astia voi olla erilainen tai puuttua.
  gb_food_unknown: Emme ole vahvistaneet, kerätäänkö täällä biojätettä. Tarkista asia kunnastasi.
  gb_glass_unknown: Emme ole vahvistaneet, käykö lasi kierrätysastiaasi. Tarkista asia kunnastasi, sillä osa kunnista käyttää erillistä laatikkoa tai lasinkeräyspisteitä.
  gb_paper_unknown: Emme ole vahvistaneet, kuuluuko paperi yhteiseen kierrätysastiaan vai omaansa. Tarkista asia kunnastasi.
  gb_soft_plastic: Monet isot ruokakaupat keräävät muovipusseja ja -kääreitä.
  ie_brown_bin: Tämä tunnetaan nimellä brown bin. Jos sinulla ei ole sitä, kysy jätteenkuljettajaltasi, jonka on tarjottava se pääsaarella.
  ie_recycling: Laita jätteet astiaan puhtaina, kuivina ja irrallaan, ei pussissa. Astian väri riippuu jätteenkuljettajasta.
  lt_colour_code: Tämä on tavallinen väri. Osa astioista on mustia tai maahan upotettuja, joten katso astian nimeä.
  lt_orange_bag: Solmi oranssi pussi tiukasti ja laita se sekajäteastiaan. Lajittelulaitos poimii sen erilleen värin perusteella.
  lt_sealed_textiles: Käytä kadun varren tekstiiliastiaa. Likaiset ja märät on suljettava tiiviiseen pussiin.
  lv_bio: Kaikissa kodeissa ei ole tätä astiaa. Älä laita siihen muovipusseja, nesteitä tai tuijan oksia.
  lv_home_or_point: Käytä talosi astiaa tai mitä tahansa yleistä lajittelupistettä. Kaiken on oltava tyhjää ja puhdasta.
  lv_pharmacy: Monet apteekit ottavat lääkkeitä vastaan, mutta eivät kaikki. Voit viedä ne myös vaarallisen jätteen keräykseen.
  se_coloured_bag: Omakotitalossa kaikki värilliset pussit laitetaan samaan astiaan umpisolmulla suljettuina. Kerrostaloissa voi olla erilliset astiat.
  se_compartment: Käytä omakotitalossa astian lokeroa, jossa on tämä nimi. Kerrostaloissa sille on yleensä oma astia.
  se_hang_on_box: Vie se kaupan keräyslaatikkoon tai jäteasemalle. Joissakin omakotitaloissa on pienille esineille astiaan ripustettava laatikko.
  se_new_bins: Alueen omakotitalot ovat saamassa astiat, joissa on lokero tälle. Omasi ei ehkä ole vielä tullut.
  se_textile_waste: Jäteasemat ottavat vastaan puhtaat ja kuivat tekstiilit, rikkinäisetkin. Homeiset ja pilalle menneet saa laittaa Restavfall-astiaan.
  se_three_bins: Kolmen astian talossa Kärl 1 on bio- ja sekajätteelle, Kärl 2 kartonki- ja muovipakkauksille ja Kärl 3 lasi- ja metallipakkauksille.
