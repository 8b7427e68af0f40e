condition:
  caddy_liner: Sertificēti kompostējams un pildīts ar pārtikas atkritumiem?
  certified_compostable: Ir kompostējamības sertifikāta zīme?
  clean_and_dry: Tīrs un sauss?
  clear_glass: Bezkrāsains stikls?
  coloured_glass: Krāsains stikls?
  cooked: Termiski apstrādāts, nevis jēls?
  deposit_mark: Ir depozīta zīme?
  emptied: Iztukšots?
  foil_or_glitter: Ar foliju, spīdumiem vai plastmasas pārklājumu?
  food_stuck: Ir pielipis ēdiens?
  fully_empty: Pilnīgi tukšs?
  greasy: Taukains vai ar ēdiena paliekām?
  large_amount: Liels daudzums?
  medicine_left: Iekšā vēl ir zāles?
  nappy_bin: Pie mājas ir autiņbiksīšu konteiners?
  no_deposit_mark: Nav depozīta zīmes?
  no_food_collection: Pie mājas nevāc pārtikas atkritumus?
  no_such_bin: Pie mājas nav šāda konteinera?
  not_empty: Iekšā vēl kaut kas palicis?
  not_packaging: Pirkts kā prece, nevis kā iepakojums?
  packaging: Bija preces iepakojums?
  private_house: Dzīvojat privātmājā ar saviem konteineriem?
  refillable: Atkārtoti uzpildāma depozīta pudele?
  refused_by_shop: Veikals nepieņem?
  small_amount: Tikai neliels daudzums?
  small_item: Tikai neliels priekšmets?
  still_usable: Vēl var lietot?
  too_big: Neietilpst konteinerā?
  worn_out: Nolietots?
  at_meat_allowed: Jūsu pašvaldība atļauj bioatkritumos mest gaļu?
  ch_grid_print: Ar režģa apdruku un pildīts ar pārtikas atkritumiem?
  ch_pet_logo: Ir PET pārstrādes logotips?
  ch_plastics_bag: Jums ir maksas plastmasas maiss, kurā tas der, piemēram, RecyBag?
  ch_refused: Jūsu pašvaldībā to nedrīkst mest bioatkritumos?
  de_feathers: Tīrs un ar spalvu vai dūnu pildījumu?
  de_no_sharps_container: Nav necaurdurama trauka, kurā to noslēgt?
  de_plants_only: Jūsu Biotonne ir tikai augu atkritumiem?
  de_takes_non_packaging: Konteinera uzlīme atļauj ne tikai iepakojumu?
  ee_no_glass_container: Šķirošanas punktā nav stikla konteinera?
  ee_packaging_bag: Esat savai mājai pasūtījuši iepakojuma maisu?
  gb_caddy_liner: Ieklāts pārtikas atkritumu spainītī?
  gb_dark_plastic: Melna vai brūna plastmasa?
  gb_given_caddy: Pašvaldība jums izsniegusi pārtikas atkritumu spainīti?
  gb_no_glass_collection: Pie mājas nevāc stiklu?
  gb_no_paper_container: Papīram nav atsevišķa konteinera, kastes vai maisa?
  gb_not_stretchy: Plīst, nevis stiepjas?
  ie_not_certified: Nav kompostējamības sertifikāta zīmes?
  lt_nemezis: Jūsu atkritumus izved Nemėžio komunalininkas?
  lt_plants_only: Bez gaļas, zivīm, olām un piena produktiem?
  lv_not_glossy: Parasts, neglancēts papīrs?
  lv_on_label: Norādīts uz jūsu iepakojuma konteinera uzlīmes?
  se_broken_and_wrapped: Saplīsis un rūpīgi ietīts?
  se_dyed: Krāsots vai apdrukāts?

note:
  ask_first: Nemetiet to konteinerā un nekur nevediet bez pieteikšanas. Jautājiet atkritumu apsaimniekotājam, kā to nodot.
  battery_box: Meklējiet savākšanas kasti veikalos, kas pārdod baterijas. Tās pieņem arī šķirošanas laukumos.
  bulky_pickup: Nogādājiet šķirošanas laukumā vai piesakiet izvešanu no mājām. Tas var būt maksas pakalpojums.
  clothes_bank: Izmantojiet publisko konteineru vai labdarības veikalu. Visam jābūt sausam un aizsietā maisā.
  electrical_take_back: Elektroierīces bez maksas pieņem šķirošanas laukumos un daudzos veikalos, kas tās pārdod.
  garden_subscription: Šis konteiners parasti jāpasūta atsevišķi un par maksu.
  glass_by_colour: Publiskajos konteineros stiklu šķiro pēc krāsas. Sekojiet uzrakstiem pie atverēm.
  green_waste_site: Kompostējiet mājās vai nogādājiet dārza atkritumu pieņemšanas vietā.
  hazardous_hand_in: Nododiet darbiniekam šķirošanas laukumā vai savākšanas akcijā. Nekad neatstājiet pie vārtiem.
  lid_colour: Parādīta vāka krāsa.
  pharmacy: Nododiet aptiekā farmaceitam.
  public_container: Nogādājiet tuvākajā publiskajā konteinerā vai šķirošanas laukumā.
  recycling_centre: Laukums ar darbiniekiem un konteineru katram materiālam. Pirms braukšanas noskaidrojiet darba laiku un cenas.
  return_machine: Nododiet taromātā vai pie kases veikalā, kas pārdod dzērienus, un atgūstiet depozīta maksu.
  seen_in_part: Šo konteineru esam apstiprinājuši tikai daļā reģiona. Jūsējam var būt cits nosaukums vai krāsa.
  seller_take_back: Lūdziet to pieņemt veikalā, kas pārdod šādas preces.
  sharps_bin: Palūdziet ārstam vai aptiekā adatu konteineru un jautājiet tur vai pašvaldībā, kur to nodot. Nekad nemetiet to mājas konteinerā.
  sign_colour: Parādīta šķirošanas zīmes krāsa. Pats konteiners var būt jebkurā krāsā.
  some_homes: Šādus atkritumus nevāc pie katras mājas.
  street_point: Ja pie mājas nav šāda konteinera vai maisa, izmantojiet publisko šķirošanas punktu.
  at_medicines: Nododiet zāles bez kartona kastītes. Tās pieņem arī daudzas aptiekas, lai gan tas nav to pienākums.
  at_oil_bucket: Krājiet šķirošanas laukumā izsniegtajā spainītī un turpat apmainiet pilno pret tīru.
  ch_bag_seen_in_part: Izmantojiet pašvaldības oficiālo maisu vai maksas uzlīmi. Šo nosaukumu esam apstiprinājuši tikai daļā kantona.
  ch_bundles: Izvešanas dienai sasieniet saiņos ar auklu. Dažās pašvaldībās tie jānes uz savākšanas punktu.
  ch_collected_or_brought: Dažās pašvaldībās to savāc no mājām, citās tas jānes uz savākšanas punktu.
  ch_official_bag: Izmantojiet pašvaldības oficiālo maisu vai maksas uzlīmi. Dažās pašvaldībās maksā pēc svara.
  ch_pet: Tās pieņem veikalos, kas pārdod dzērienus. Konteiners ir tikai PET dzērienu pudelēm, un naudu neatmaksā.
  ch_plastic_bottles: Tukšas plastmasas pudeles pieņem vairumā lielveikalu. Nemetiet tās PET atverē.
  ch_refillables: Depozīts ir tikai atkārtoti uzpildāmām pudelēm un to kastēm. Nododiet tās veikalā, kas tās pārdod.
  de_bring: Iepakojumu šeit no mājām neizved. Nogādājiet to paši un sekojiet norādēm uz konteineriem.
  de_bring_in_2024: 2024. gadā iepakojumu šeit no mājām neizveda. Ja tagad jums ir dzeltenais konteiners vai maiss, izmantojiet to.
  de_food_brought: Krājiet pārtikas atkritumus papīra, nevis plastmasas maisiņā un nogādājiet savākšanas punktā.
  de_medicines: Aptiekas var pieņemt zāles, bet tas nav to pienākums. Daudzos apriņķos tās drīkst mest arī Restmüll konteinerā.
  de_munich: Ieviests 2027. gada 1. janvārī un paredzēts tikai iepakojumam. Stikls un drēbes joprojām jānes uz Wertstoffinsel.
  de_sack_or_bin: Ja pie jūsu mājas ir Gelbe Tonne, tajā met to pašu.
  de_yellow_or_brought: Vairumam māju ir dzeltenais konteiners vai maiss. Dažos apriņķos, galvenokārt Bavārijā, iepakojums jānes uz savākšanas punktu.
  de_yellow_or_orange: Šis konteiners var būt dzeltens vai oranžs. Abos met vienu un to pašu.
  dk_batteries: Glabājiet tās atsevišķā caurspīdīgā maisiņā. No daudzām mājām tās savāc, un tās pieņem arī šķirošanas laukumos.
  dk_food_and_residual: Madaffald un Restaffald parasti ir vienā konteinerā, katrs savā pusē. Parādīta zīmes, nevis konteinera krāsa.
  dk_glass_and_metal: Glas un Metal šeit parasti ir vienā konteinerā. Parādīta zīmes, nevis konteinera krāsa.
  dk_hazard_box: Sīkas lietas lieciet mājas bīstamo atkritumu kastē (miljøkasse), bet lielas lietas un gāzes balonus vediet uz šķirošanas laukumu. Parādīta zīmes krāsa.
  dk_paper_and_cardboard: Papir un Pap šeit parasti ir vienā konteinerā. Parādīta zīmes, nevis konteinera krāsa.
  dk_shared_bin: Konteiners šeit parasti ir dalīts, tāpēc meklējiet nodalījumu ar šo zīmi. Parādīta zīmes, nevis konteinera krāsa.
  dk_small_electrical: No daudzām mājām to savāc, bieži bīstamo atkritumu kastē (miljøkasse), un to pieņem arī šķirošanas laukumos. Parādīta zīmes krāsa.
  dk_textile_bag: Tekstilu savāc no mājām, sausu un aizsietā maisā. Parādīta zīmes, nevis maisa krāsa.
  dk_with_plastic: Dzērienu pakas parasti met nodalījumā ar uzrakstu Plast.
  ee_packaging: Izmantojiet dzelteno publisko konteineru vai savas mājas iepakojuma konteineru neatkarīgi no tā krāsas. Uz tā var būt rakstīts Segapakend.
  ee_paper: Šāds konteiners ir pie vairuma daudzdzīvokļu māju, bet ne vienmēr zils. Ja tā nav, kastes nesiet uz publisko konteineru, bet citu papīru uz šķirošanas laukumu.
  fi_old_colour: Šādā krāsā parasti ir vecākie konteineri. Jaunajiem konteineriem un zīmēm ir citas krāsas, tāpēc vadieties pēc nosaukuma.
  fi_old_name: Somijā šo nosaukumu maina uz Sekajäte, tāpēc uz konteinera var būt jebkurš no abiem.
  fi_worn_textiles: Nogādājiet tekstila savākšanas punktā tīrus, sausus un aizsietā maisā. Drīkst mest arī jauktajos atkritumos.
  gb_beside_bin: Pie daudzām mājām to var arī nolikt atsevišķā maisiņā, bet nekad ne konteinerā. Vispirms noskaidrojiet, ko pieņem jūsu pašvaldība.
  gb_changing: Atkritumu vākšanas kārtība šeit mainās. Pirms izmešanas noskaidrojiet to pašvaldībā.
  gb_container_unknown: Mājām šeit parasti ir vairāki šķirošanas konteineri, kastes vai maisi. Neesam apstiprinājuši, kurā tas jāliek, tāpēc jautājiet pašvaldībai.
  gb_flats_differ: Daudzdzīvokļu un lauku mājām var būt cits konteiners vai nebūt nekāda.
  gb_food_unknown: Neesam apstiprinājuši, ka šeit vāc pārtikas atkritumus. Jautājiet pašvaldībai.
  gb_glass_unknown: Neesam apstiprinājuši, vai jūsu šķirošanas konteinerā drīkst mest stiklu. Jautājiet pašvaldībai, jo dažviet tam ir atsevišķa kaste vai publiski konteineri.
  gb_paper_unknown: Neesam apstiprinājuši, vai papīrs jāmet kopējā šķirošanas konteinerā vai atsevišķā. Jautājiet pašvaldībai.
  gb_soft_plastic: Plastmasas maisiņus un plēves pieņem daudzos lielveikalos.
  ie_brown_bin: To sauc par brūno konteineru. Ja jums tāda nav, jautājiet atkritumu izvedējam, kam tas jāpiedāvā visur, izņemot piekrastes salas.
  ie_recycling: Metiet visu tīru, sausu un bez maisa. Konteinera krāsa ir atkarīga no atkritumu izvedēja.
  lt_colour_code: Šī ir ierastā krāsa. Daži konteineri ir melni vai iedziļināti zemē, tāpēc vadieties pēc uzraksta.
  lt_orange_bag: Cieši aizsieniet oranžo maisiņu un metiet to jaukto atkritumu konteinerā. Šķirošanas rūpnīcā to atlasa pēc krāsas.
  lt_sealed_textiles: Izmantojiet publisko tekstila konteineru. Viss netīrais vai slapjais jāieliek noslēgtā, ūdensnecaurlaidīgā maisā.
  lv_bio: Šāds konteiners nav pie katras mājas. Tajā nedrīkst nonākt plastmasas maisiņi, šķidrumi un tūju zari.
  lv_home_or_point: Izmantojiet konteineru pie savas mājas vai jebkuru publisko šķirošanas punktu. Visam jābūt tukšam un tīram.
  lv_pharmacy: Zāles pieņem daudzas aptiekas, bet ne visas. Tās var nodot arī kā bīstamos atkritumus.
  se_coloured_bag: Privātmājā visus krāsainos maisiņus aizsien ar dubultu mezglu un met vienā konteinerā. Daudzdzīvokļu mājām var būt atsevišķi konteineri.
  se_compartment: Privātmājā izmantojiet konteinera nodalījumu ar šo nosaukumu. Daudzdzīvokļu mājām parasti ir atsevišķs konteiners.
  se_hang_on_box: Nogādājiet savākšanas kastē veikalā vai šķirošanas laukumā. Dažām mājām pie konteinera ir piekarināma kastīte sīkām lietām.
  se_new_bins: Privātmājas šeit saņem konteinerus ar šim nolūkam paredzētu nodalījumu. Jūsējais var vēl nebūt piegādāts.
  se_textile_waste: Šķirošanas laukumos pieņem tīru, sausu tekstilu, arī saplēstu. Sapelējušu vai sabojātu drīkst mest Restavfall konteinerā.
  se_three_bins: Ja mājai ir trīs konteineri, Kärl 1 ir pārtikas un nešķirotajiem atkritumiem, Kärl 2 papīra un plastmasas iepakojumam, bet Kärl 3 stikla un metāla iepakojumam.
