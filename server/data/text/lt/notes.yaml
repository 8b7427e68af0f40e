condition:
  caddy_liner: Sertifikuotas kaip kompostuojamas ir pripildytas maisto atliekų?
  certified_compostable: Yra kompostuojamumo sertifikato ženklas?
  clean_and_dry: Švaru ir sausa?
  clear_glass: Bespalvis stiklas?
  coloured_glass: Spalvotas stiklas?
  cooked: Virta ar kepta, ne žalia?
  deposit_mark: Yra užstato ženklas?
  emptied: Ištuštinta?
  foil_or_glitter: Su folija, blizgučiais ar plastiko danga?
  food_stuck: Prilipę maisto?
  fully_empty: Visiškai tuščia?
  greasy: Riebaluota ar aplipę maistu?
  large_amount: Didelis kiekis?
  medicine_left: Viduje dar liko vaistų?
  nappy_bin: Turite konteinerį sauskelnėms?
  no_deposit_mark: Nėra užstato ženklo?
  no_food_collection: Jūsų maisto atliekos atskirai nerenkamos?
  no_such_bin: Neturite tokio konteinerio?
  not_empty: Viduje dar kas nors liko?
  not_packaging: Pirkta kaip prekė, o ne kaip pakuotė?
  packaging: Tai buvo prekės pakuotė?
  private_house: Gyvenate individualiame name su savo konteineriais?
  refillable: Daugkartinis butelis su užstatu?
  refused_by_shop: Parduotuvė nepriima?
  small_amount: Tik nedidelis kiekis?
  small_item: Tik nedidelis daiktas?
  still_usable: Dar tinka naudoti?
  too_big: Netelpa į konteinerį?
  worn_out: Susidėvėjo?
  at_meat_allowed: Jūsų savivaldybė leidžia mesti mėsą į biologines atliekas?
  ch_grid_print: Su tinklelio raštu ir pripildytas maisto atliekų?
  ch_pet_logo: Yra PET perdirbimo ženklas?
  ch_plastics_bag: Turite tam tinkamą mokamą plastiko maišą, pvz., „RecyBag“?
  ch_refused: Jūsų savivaldybė neleidžia to mesti į biologines atliekas?
  de_feathers: Švaru, o užpildas – plunksnos ar pūkai?
  de_no_sharps_container: Neturite sandaraus nepraduriamo indo?
  de_plants_only: Į jūsų „Biotonne“ metamos tik augalinės atliekos?
  de_takes_non_packaging: Pagal užrašą į jūsų konteinerį galima mesti ne tik pakuotes?
  ee_no_glass_container: Surinkimo vietoje nėra stiklo konteinerio?
  ee_packaging_bag: Esate užsisakę pakuočių maišą savo namui?
  gb_caddy_liner: Juo išklotas maisto atliekų kibirėlis?
  gb_dark_plastic: Juodas ar rudas plastikas?
  gb_given_caddy: Savivaldybė jums davė maisto atliekų kibirėlį?
  gb_no_glass_collection: Stiklas iš jūsų namų nerenkamas?
  gb_no_paper_container: Popieriui nėra atskiro konteinerio, dėžės ar maišo?
  gb_not_stretchy: Ne tempiasi, o plyšta?
  ie_not_certified: Nėra kompostuojamumo sertifikato ženklo?
  lt_nemezis: Jūsų atliekas išveža „Nemėžio komunalininkas“?
  lt_plants_only: Be mėsos, žuvies, kiaušinių ir pieno produktų?
  lv_not_glossy: Paprastas, neblizgus popierius?
  lv_on_label: Nurodyta ant jūsų pakuočių konteinerio?
  se_broken_and_wrapped: Sudužę ir gerai suvyniota?
  se_dyed: Dažyta ar su spaudu?

note:
  ask_first: Nemeskite į konteinerį ir niekur nevežkite nesusitarę. Paklauskite savo atliekų tvarkytojo, kaip priduoti.
  battery_box: Surinkimo dėžutės ieškokite baterijomis prekiaujančiose parduotuvėse. Jas priima ir atliekų aikštelės.
  bulky_pickup: Nuvežkite į atliekų aikštelę arba pasiteiraukite dėl išvežimo iš namų. Tai gali būti mokama.
  clothes_bank: Neškite į tekstilės konteinerį ar labdaros parduotuvę. Viskas turi būti sausa ir užrištame maiše.
  electrical_take_back: Elektros prietaisus nemokamai priima atliekų aikštelės ir daugelis jais prekiaujančių parduotuvių.
  garden_subscription: Šį konteinerį paprastai reikia užsisakyti ir už jį mokėti atskirai.
  glass_by_colour: Gatvės konteineriuose stiklas skirstomas pagal spalvą. Vadovaukitės užrašais prie angų.
  green_waste_site: Kompostuokite namuose arba nuvežkite į žaliųjų atliekų aikštelę.
  hazardous_hand_in: Atiduokite darbuotojui atliekų aikštelėje arba surinkimo dieną. Niekada nepalikite prie vartų.
  lid_colour: Rodoma dangčio spalva.
  pharmacy: Atiduokite vaistininkui.
  public_container: Neškite į viešą konteinerį netoliese arba vežkite į atliekų aikštelę.
  recycling_centre: Prižiūrima aikštelė, kurioje kiekviena medžiaga turi savo konteinerį. Prieš vykdami pasitikrinkite darbo laiką ir įkainius.
  return_machine: Grąžinkite į taromatą arba gėrimais prekiaujančios parduotuvės kasą ir atgausite užstatą.
  seen_in_part: Šį konteinerį patvirtinome tik daliai regiono. Jūsiškio pavadinimas ar spalva gali skirtis.
  seller_take_back: Paprašykite, kad priimtų tokiomis prekėmis prekiaujanti parduotuvė.
  sharps_bin: Aštrių atliekų dėžutės paprašykite gydytojo ar vaistinėje. Kur ją priduoti, klauskite jų arba savivaldybės. Niekada nemeskite jos į buitinį konteinerį.
  sign_colour: Rodoma rūšiavimo ženklo spalva. Pats konteineris gali būti bet kokios spalvos.
  some_homes: Šios atliekos renkamos ne iš visų namų.
  street_point: Jei namuose tokio konteinerio ar maišo nėra, naudokitės vieša konteinerių aikštele.
  at_medicines: Priduokite be kartoninės dėžutės. Juos priima ir daugelis vaistinių, nors neprivalo.
  at_oil_bucket: Pilkite į atliekų aikštelėje gautą kibirėlį, o pilną ten pat iškeiskite į švarų.
  ch_bag_seen_in_part: Naudokite oficialų savivaldybės maišą arba mokesčio lipduką. Šį pavadinimą patvirtinome tik daliai kantono.
  ch_bundles: Išvežimo dienai suriškite virvele į ryšulius. Kai kuriose savivaldybėse reikia nešti į surinkimo vietą.
  ch_collected_or_brought: Vienos savivaldybės tai renka iš namų, kitose reikia nešti į surinkimo vietą.
  ch_official_bag: Naudokite oficialų savivaldybės maišą arba mokesčio lipduką. Kai kur mokama pagal svorį.
  ch_pet: Juos priima gėrimais prekiaujančios parduotuvės. Konteineris skirtas tik PET gėrimų buteliams, pinigai negrąžinami.
  ch_plastic_bottles: Tuščius plastikinius butelius renka dauguma didelių prekybos centrų. Nemeskite jų į PET skirtą angą.
  ch_refillables: Užstatas taikomas tik daugkartiniams buteliams ir jų dėžėms. Grąžinkite juos į jais prekiaujančią parduotuvę.
  de_bring: Pakuotės čia iš namų nerenkamos. Nuvežkite jas patys ir vadovaukitės užrašais ant konteinerių.
  de_bring_in_2024: 2024 m. pakuotės čia iš namų nebuvo renkamos. Jei dabar turite geltoną konteinerį ar maišą, naudokite jį.
  de_food_brought: Maisto atliekas rinkite į popierinį, jokiu būdu ne plastikinį maišelį ir neškite į surinkimo vietą.
  de_medicines: Vaistinės gali priimti vaistus, bet neprivalo. Daugelyje apskričių juos leidžiama mesti ir į „Restmüll“.
  de_munich: Naudojamas nuo 2027 m. sausio 1 d. ir skirtas tik pakuotėms. Stiklą ir drabužius ir toliau neškite į „Wertstoffinsel“.
  de_sack_or_bin: Jei vietoj jo turite „Gelbe Tonne“, į jį metama tas pat.
  de_yellow_or_brought: Dauguma namų turi geltoną konteinerį ar maišą. Kai kur, daugiausia Bavarijoje, pakuotes reikia vežti į surinkimo vietą.
  de_yellow_or_orange: Šis konteineris gali būti geltonas arba oranžinis. Į abu metama tas pat.
  dk_batteries: Laikykite atskirame permatomame maišelyje. Daug kur jos renkamos iš namų, priima ir atliekų aikštelės.
  dk_food_and_residual: „Madaffald“ ir „Restaffald“ paprastai yra du vieno konteinerio skyriai. Rodoma ženklo, o ne konteinerio spalva.
  dk_glass_and_metal: „Glas“ ir „Metal“ čia paprastai turi bendrą konteinerį. Rodoma ženklo, o ne konteinerio spalva.
  dk_hazard_box: Smulkius daiktus dėkite į namų pavojingųjų atliekų dėžę (miljøkasse), o didelius ir dujų balionus vežkite į atliekų aikštelę. Rodoma ženklo spalva.
  dk_paper_and_cardboard: „Papir“ ir „Pap“ čia paprastai turi bendrą konteinerį. Rodoma ženklo, o ne konteinerio spalva.
  dk_shared_bin: Konteineris čia paprastai bendras, tad ieškokite skyriaus su šiuo ženklu. Rodoma ženklo, o ne konteinerio spalva.
  dk_small_electrical: Daug kur renkama iš namų, dažnai pavojingųjų atliekų dėžėje (miljøkasse), priima ir atliekų aikštelės. Rodoma ženklo spalva.
  dk_textile_bag: Sausa tekstilė renkama iš namų užrištame maiše. Rodoma ženklo, o ne maišo spalva.
  dk_with_plastic: Gėrimų pakeliai paprastai metami į tą patį skyrių kaip „Plast“.
  ee_packaging: Meskite į geltoną viešą konteinerį arba į bet kokios spalvos namo pakuočių konteinerį, jei toks yra. Ant jo gali būti parašyta „Segapakend“.
  ee_paper: Šį konteinerį turi dauguma daugiabučių, nors jis ne visada mėlynas. Jei jo nėra, dėžes neškite į viešą konteinerį, o kitą popierių – į atliekų aikštelę.
  fi_old_colour: Tai įprasta senesnių konteinerių spalva. Nauji konteineriai ir ženklai kitų spalvų, tad žiūrėkite į pavadinimą.
  fi_old_name: Suomija keičia šį pavadinimą į „Sekajäte“, tad ant konteinerio gali būti bet kuris iš jų.
  fi_worn_textiles: Švarią ir sausą tekstilę užrištame maiše neškite į jos surinkimo vietą. Galima mesti ir į mišrias atliekas.
  gb_beside_bin: Daug kur čia tai galima palikti ir atskirame maiše, tik ne konteineryje. Pirma pasitikrinkite, ką renka jūsų savivaldybė.
  gb_changing: Atliekų surinkimo tvarka čia keičiasi. Prieš išmesdami pasitikslinkite savivaldybėje.
  gb_container_unknown: Namai čia paprastai turi kelis rūšiavimo konteinerius, dėžes ar maišus. Nesame patvirtinę, kuris tinka, tad pasitikslinkite savivaldybėje.
  gb_flats_differ: Daugiabučiuose ir kaime konteineris gali būti kitoks arba jo gali nebūti.
  gb_food_unknown: Nesame patvirtinę, kad čia renkamos maisto atliekos. Pasitikslinkite savivaldybėje.
  gb_glass_unknown: Nesame patvirtinę, ar į jūsų rūšiavimo konteinerį metamas stiklas. Pasitikslinkite savivaldybėje, nes kai kur jam skirta atskira dėžė ar vieši konteineriai.
  gb_paper_unknown: Nesame patvirtinę, ar popierius metamas į bendrą rūšiavimo konteinerį, ar į atskirą. Pasitikslinkite savivaldybėje.
  gb_soft_plastic: Plastikinius maišelius ir plėvelę renka daugelis didelių prekybos centrų.
  ie_brown_bin: Jis vadinamas ruduoju konteineriu. Jei jo neturite, kreipkitės į atliekų vežėją. Visur, išskyrus mažąsias salas, jis privalo jį pasiūlyti.
  ie_recycling: Meskite švarius, sausus ir palaidus daiktus, be maišo. Konteinerio spalva priklauso nuo atliekų vežėjo.
  lt_colour_code: Tai įprasta spalva. Kai kurie konteineriai juodi arba įleisti į žemę, tad žiūrėkite į užrašą.
  lt_orange_bag: Oranžinį maišelį tvirtai užriškite ir meskite į mišrių atliekų konteinerį. Rūšiavimo gamykloje jis atskiriamas pagal spalvą.
  lt_sealed_textiles: Neškite į tekstilės konteinerį. Nešvarią ar šlapią tekstilę būtina sudėti į sandarų maišą.
  lv_bio: Šį konteinerį turi ne visi namai. Nemeskite į jį plastikinių maišelių, tujų šakelių ir nepilkite skysčių.
  lv_home_or_point: Meskite į savo namo arba bet kurios viešos rūšiavimo aikštelės konteinerį. Viskas turi būti tuščia ir švaru.
  lv_pharmacy: Vaistus priima daugelis vaistinių, bet ne visos. Juos galima priduoti ir kaip pavojingąsias atliekas.
  se_coloured_bag: Individualiame name visi spalvoti maišeliai, užrišti dvigubu mazgu, metami į vieną konteinerį. Daugiabučiuose gali būti atskiri konteineriai.
  se_compartment: Individualiame name meskite į taip pavadintą konteinerio skyrių. Daugiabučiai paprastai turi atskirą konteinerį.
  se_hang_on_box: Neškite į surinkimo dėžę parduotuvėje arba į atliekų aikštelę. Kai kurie namai turi ant konteinerio kabinamą dėžutę smulkiems daiktams.
  se_new_bins: Individualiems namams čia dalijami konteineriai su tam skirtu skyriumi. Jūsiškis galbūt dar neatvežtas.
  se_textile_waste: Atliekų aikštelės priima švarią ir sausą tekstilę, net suplyšusią. Supelijusią ar visai sugadintą galima mesti į „Restavfall“.
  se_three_bins: Jei namas turi tris konteinerius, „Kärl 1“ skirtas maisto ir mišrioms atliekoms, „Kärl 2“ – popierinėms ir plastikinėms, o „Kärl 3“ – stiklinėms ir metalinėms pakuotėms.
