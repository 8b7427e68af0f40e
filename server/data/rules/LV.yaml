# Latvia. Paper, plastic and metal share one container, glass has its own, and the brown BIO bin takes
# food and soft garden waste. The contracted operator decides what they accept, so operators are the
# system layers. Packaging containers are only usually yellow, and glass ones usually green.
#
# Packaging: https://www.zalais.lv/skirot/ka-skirot
#   https://www.ecobaltiavide.lv/blog/skiro-atkritumus-atbildigi/
#   https://www.riga.lv/en/waste-sorting-guide
#   https://piejuraatkritumi.lv/skirosanas-abc/950-2/
# Glass and colours: https://www.renieuw.com/collection-in-europe/latvia
# BIO: https://zaao.lv/bio-atkritumi/
#   https://www.alaas.lv/šķirošana/bio
#   https://ziedobio.lv/buj/
# Textiles: https://www.jelgavasnovads.lv/lv/jaunums/uzstaditi-tris-jauni-tekstila-atkritumu-konteineri-0
# Hazardous waste and bulbs: https://lautusvide.lv/lv/pakalpojumi/citi-bistamie-sadzives-atkritumi/
#   https://www.ventspilnieks.lv/zinas/ventspils-novada-notiks-sadzive-radusos-bistamo-atkritumu-savaksanas-akcija/
# Medicines: https://www.valmieraszinas.lv/pavasara-tirisana-aptiecina-ko-iesakt-ar-veciem-medikamentiem
# Sorting yards: https://www.ogrenet.lv/aktuali/lidz-20-novembrim-ogre-un-lielvarde-var-bez-maksas-nodot-koku-lapas-7935
# Deposit: https://cm.tomra.com/en/reverse-vending/media-center/feature-articles/latvia-deposit-return-scheme
#   https://cesis.lv/lv/novads/aktualitates/zinas/pasvaldiba/latvija-sak-darboties-depozita-sistema-izlietotajam-dzerienu-iepakojumam
LV:
  parent: europe
  checked: 2027-01-07
  authority: { name: Šķiro viegli, url: https://skiroviegli.lv }
  bins:
    general: { category: general, name: Nešķiroti sadzīves atkritumi, takes: [residual] }
    packaging: { category: recycling, name: Vieglais iepakojums, note: lv_home_or_point, takes: [plastic_bottles, plastic_film, drink_cartons, metal, paper] }
    glass: { category: glass, name: Stikla iepakojums, dropoff: false, note: lv_home_or_point, takes: [glass] }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, takes: [food, garden] }
    green_waste: { category: garden, name: Dārzu un parku atkritumi, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Depozīta punkts, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Tekstila konteiners, note: clothes_bank, takes: [textiles] }
    hazardous: { category: hazardous, name: Bīstamie sadzīves atkritumi, note: hazardous_hand_in, takes: [hazardous, sharps] }
    batteries: { category: hazardous, name: Bateriju konteiners, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Aptieka, note: lv_pharmacy, takes: [medicines] }
    ask_first: { category: hazardous, name: Īpaša nodošana, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Nolietotā elektrotehnika, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Šķirošanas laukums, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Lielgabarīta atkritumi, note: bulky_pickup, takes: [bulky] }
  kinds:
    # Piejūra, ZAAO and AADSO list few kinds of packaging and refuse pots. So `plastic` and `light_packaging`
    # fall back to general waste, except under a layer whose packaging bin takes them.
    plastic_tub: { stream: plastic, except: { lv_on_label: plastic_bottles } }
    plastic_tube: { stream: plastic, except: { lv_on_label: plastic_bottles } }
    laminated_wrapper: { stream: plastic, except: { lv_on_label: plastic_film } }
    aluminium_foil: { stream: light_packaging, except: { lv_on_label: metal } }
    composite_packaging: { stream: light_packaging, except: { greasy: residual } }
    foam_packaging: residual
    blister_pack: { stream: residual, except: { medicine_left: medicines } } # unsourced
    empty_aerosol: { stream: residual, except: { not_empty: hazardous } }
    aerosol: { stream: hazardous, except: { fully_empty: residual } }
    empty_paint_tin: hazardous
    # These exceptions are not the BIO bin's `unless`, since garden waste never belongs in general waste.
    fruit_vegetable: { stream: food, except: { no_food_collection: residual } }
    bread_dry_food: { stream: food, except: { no_food_collection: residual } }
    cooked_food: { stream: food, except: { no_food_collection: residual } }
    meat_fish: { stream: food, except: { no_food_collection: residual } }
    eggshell: { stream: food, except: { no_food_collection: residual } }
    coffee_tea: { stream: food, except: { no_food_collection: residual } }
    solid_fat: { stream: food, except: { no_food_collection: residual } }
    cut_flowers: { stream: garden, except: { no_such_bin: green_waste } }
    soft_garden_waste: { stream: garden, except: { no_such_bin: green_waste } }
    cooking_oil: { stream: residual, except: { large_amount: cooking_oil } } # unsourced
    soft_toy: residual
    filled_bedding: { stream: textiles, except: { worn_out: residual } }
    fluorescent_lamp: hazardous
    tyre: recycling_centre
  items:
    shredded_paper: residual
    gift_bag: { stream: cardboard, except: { foil_or_glitter: residual } }
    plastic_cup: residual
    plastic_cup_lid: residual
    plastic_bottle_cap: plastic_bottles
    empty_paint_tub: hazardous
    glass_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_juice_bottle: { stream: deposit_glass, except: { no_deposit_mark: glass } }
    milk: residual
    soup: residual
    sauce: residual
    dead_animal: ask_first # unsourced
    empty_glue_container: { stream: plastic, except: { not_empty: hazardous } }
    card_blister: light_packaging
    padded_envelope: light_packaging

# Rīga's three operators share one guide, the source of its rules: https://www.riga.lv/en/waste-sorting-guide
LV-0001000: # Rīga
  parent: LV
  authority: { name: Rīgas valstspilsētas pašvaldība, url: https://www.riga.lv/lv/atkritumu-skirosanas-celvedis }
  bins:
    general: { category: general, name: Nešķiroti sadzīves atkritumi, source: https://www.riga.lv/en/article/last-year-waste-sorting-has-saved-inhabitants-riga-14-million-eur }
    packaging: { category: recycling, name: Vieglais iepakojums, colour: yellow, note: lv_home_or_point, takes: [light_packaging], source: https://www.riga.lv/en/waste-sorting-guide }
    glass: { category: glass, name: Stikla iepakojums, dropoff: false, note: lv_home_or_point, source: https://www.riga.lv/en/article/last-year-waste-sorting-has-saved-inhabitants-riga-14-million-eur }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://replay.lsm.lv/ru/statja/ltv/321417/tiekam-skaidriba-ka-skirot-bioatkritumus }
  kinds:
    receipt: paper
    laminated_wrapper: { stream: plastic_film, except: { greasy: residual } }
    printer_cartridge: hazardous # https://arhiv.bb.lv/statja/nasha-latvija/2022/10/15/zhiteli-rigi-mogut-sdavat-opasnye-othody-po-vyhodnym
  items:
    magazine: { stream: residual, except: { lv_not_glossy: paper } }
    gift_bag: { stream: residual, except: { lv_not_glossy: cardboard } }
    confidential_papers: residual
    # https://www.la.lv/riga-vietam-pazudusas-bio-miskastes-iemesls-banals-lai-izmestu-mizas-ir-japerk-speciali-maisini
    compostable_bag: { stream: residual, except: { caddy_liner: food } }

lv-zaao: # ZAAO, in northern Vidzeme
  parent: LV
  authority: { name: ZAAO, url: https://zaao.lv }
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, dropoff: true, note: lv_home_or_point }
    glass: { category: glass, name: Stikla iepakojums, dropoff: true, note: lv_home_or_point }
    centre: { category: dropoff_other, name: EKO laukums, note: recycling_centre }
  # Container labels: https://www.firmas.lv/news/post/news5f468702b9b48+zaao-jaunas-konteineru-uzlimes-versis-iedzivotaju-uzmanibu-uz-pareizu-skirosanu
  kinds:
    small_metal_object: metal
    cookware: { stream: metal, except: { too_big: scrap_metal } }
    hard_food_remains: { stream: food, except: { no_food_collection: residual } } # https://zaao.lv/bio-atkritumi/
  items:
    plastic_ketchup_bottle: residual
    plastic_oil_bottle: residual
    other_metal: { stream: metal, except: { too_big: scrap_metal } }

LV-0024000: # Balvu novads
  parent: lv-zaao
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }

LV-0026000: # Cēsu novads
  parent: lv-zaao
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    glass: { category: glass, name: Stikla iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }
    textiles: { category: textiles, name: Tekstils, note: clothes_bank, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    centre: { category: dropoff_other, name: EKO laukums, note: recycling_centre, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }

LV-0035000: # Limbažu novads
  parent: lv-zaao
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }

LV-0047000: # Saulkrastu novads
  parent: lv-zaao
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }

LV-0049000: # Smiltenes novads
  parent: lv-zaao
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }

LV-0053000: # Valkas novads
  parent: lv-zaao
  bins:
    general: { category: general, name: Nešķiroti sadzīves atkritumi, source: https://valka.lv/lv/jaunums/atkritumu-skirosanas-iespejas-valkas-novada }
    packaging: { category: recycling, name: Vieglais iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    glass: { category: glass, name: Stikla iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    textiles: { category: textiles, name: Tekstils, note: clothes_bank, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    centre: { category: dropoff_other, name: EKO laukums, note: recycling_centre, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }

LV-0054000: # Valmieras novads
  parent: lv-zaao
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    glass: { category: glass, name: Stikla iepakojums, dropoff: true, note: lv_home_or_point, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://zaao.lv/skirot-bio-logiski/ }
    textiles: { category: textiles, name: Tekstils, note: clothes_bank, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }
    centre: { category: dropoff_other, name: EKO laukums, note: recycling_centre, source: https://www.urda.lv/noderigi-materiali/atkritumu-skirosana }

lv-piejura: # Piejūra, around Tukums and Talsi
  parent: LV
  authority: { name: Atkritumu apsaimniekošanas sabiedrība “Piejūra”, url: https://piejuraatkritumi.lv }
  bins:
    packaging: { category: recycling, name: "Plastmasa, papīrs un metāls", colour: yellow, dropoff: true, note: lv_home_or_point, source: https://piejuraatkritumi.lv/jautajumi-un-atbildes-par-atkritumu-apsaimniekosanu-to-skirosanu/ }
    glass: { category: glass, name: Stikla iepakojums, colour: green, dropoff: true, note: lv_home_or_point, source: https://piejuraatkritumi.lv/jautajumi-un-atbildes-par-atkritumu-apsaimniekosanu-to-skirosanu/ }
  # https://piejuraatkritumi.lv/skirosanas-abc/950-2/
  kinds:
    drink_carton: residual
    gift_wrap: residual
    laminated_wrapper: residual
  items:
    yoghurt_pot: residual
    cream_pot: residual
    egg_box: residual
    paper_bag: residual
    gift_bag: residual
    plastic_bag: residual

LV-0051000: # Talsu novads
  parent: lv-piejura

LV-0052000: # Tukuma novads
  parent: lv-piejura

lv-alaas: # ALAAS, around Rēzekne
  parent: LV
  authority: { name: ALAAS, url: https://www.alaas.lv }
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, note: lv_home_or_point, source: https://www.alaas.lv/aktualit%C4%81tes/2024/janv%C4%81ris }
    glass: { category: glass, name: Stikla iepakojums, dropoff: false, note: lv_home_or_point, source: https://www.alaas.lv/aktualit%C4%81tes/2024/janv%C4%81ris }
    food: { category: food, name: BIO konteiners, colour: brown, note: lv_bio, source: https://www.alaas.lv/aktualit%C4%81tes/2024/janv%C4%81ris }
  # These count as liquids: https://www.alaas.lv/šķirošana/bio
  items:
    yoghurt: residual
    jam: residual

LV-0006000: # Rēzekne
  parent: lv-alaas # http://alaas.lv/index.php/atkritumu-skirosanas-laukumi/

LV-0043000: # Rēzeknes novads
  parent: lv-alaas # http://rezeknesnovads.lv/rezeknes-novada-pasvaldiba-un-sia-alaas-aicina-skirot-atkritumus/

LV-0037000: # Ludzas novads
  parent: LV
  authority: { name: Ludzas novada pašvaldība, url: https://www.ludzasnovads.lv } # Two operators share it

lv-aadso: # AADSO, in southern Latgale
  parent: LV
  authority: { name: AADSO, url: https://aadso.lv }

LV-0002000: # Daugavpils
  parent: lv-aadso
  bins:
    general: { category: general, name: Sadzīves atkritumi, source: https://www.ddzksu.lv/lv/aktualitates/jaunumi/2549/ }
    centre: { category: dropoff_other, name: Šķiroto atkritumu pieņemšanas laukums, note: recycling_centre, source: https://www.ddzksu.lv/lv/aktualitates/jaunumi/2549/ }

LV-0022000: # Augšdaugavas novads
  parent: lv-aadso
  bins:
    packaging: { category: recycling, name: Jauktais iepakojums, dropoff: true, note: lv_home_or_point, source: http://ilukste.lv/augsdaugavas-novada-uzstadis-skiroto-atkritumu-savaksanas-konteinerus/ }
    glass: { category: glass, name: Stikla atkritumi, dropoff: true, note: lv_home_or_point, source: http://ilukste.lv/augsdaugavas-novada-uzstadis-skiroto-atkritumu-savaksanas-konteinerus/ }
    textiles: { category: textiles, name: Tekstila atkritumi, note: clothes_bank, source: http://ilukste.lv/augsdaugavas-novada-uzstadis-skiroto-atkritumu-savaksanas-konteinerus/ }
  # From the packaging bin's source.
  kinds:
    aluminium_foil: residual
    laminated_wrapper: residual
  items:
    yoghurt_pot: residual
    cream_pot: residual
    margarine_tub: residual
    plastic_strapping: residual

LV-0032000: # Krāslavas novads
  parent: lv-aadso

LV-0036000: # Līvānu novads
  parent: lv-aadso

LV-0042000: # Preiļu novads
  parent: lv-aadso

lv-vlk: # Ventspils labiekārtošanas kombināts
  parent: LV
  authority: { name: Ventspils labiekārtošanas kombināts, url: http://vlk.lv }

LV-0007000: # Ventspils
  parent: lv-vlk
  bins:
    general: { category: general, name: Nešķiroti sadzīves atkritumi, source: http://vlk.lv/iedzivotajus-aicina-pareizi-apsaimniekot-atkritumus/ }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://ventspils.lv/jaunas-iespejas-ertakai-bio-atkritumu-skirosanai }
    centre: { category: dropoff_other, name: Šķiroto atkritumu savākšanas laukums, note: recycling_centre, source: https://www.ventspilnieks.lv/zinas/zalo-atkritumu-apsaimniekosana/ }
  items:
    compostable_bag: { stream: residual, except: { caddy_liner: food } } # From the BIO bin's source.

LV-0056000: # Ventspils novads
  parent: lv-vlk

# https://aluksne.lv/index.php/pasvaldiba/pakalpojumi/atkritumu-apsaimniekosana/atkritumu-apsaimniekosana-aluksnes-novada/
lv-lautus: # Lautus Vide, which took over Pilsētvides serviss in 2024
  parent: LV
  authority: { name: Lautus Vide, url: https://lautusvide.lv }

LV-0021000: # Alūksnes novads
  parent: lv-lautus

LV-0029000: # Gulbenes novads
  parent: lv-lautus
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://www.gulbene.lv/lv/jaunums/gulbene-izvietos-biologisko-atkritumu-konteinerus }
  # https://www.gulbene.lv/lv/sia-pilsetvides-serviss-uzsak-bio-atkritumu-apsaimniekosanu-gulbenes-novada
  kinds:
    meat_fish: { stream: residual, except: { cooked: food } }
  items:
    chicken_bones: residual
    cheese: residual
    yoghurt: residual
    butter: residual

lv-liepajas-ras: # Liepājas RAS, the regional centre of southern Kurzeme
  parent: LV
  authority: { name: Liepājas RAS, url: https://liepajasras.lv }

LV-0005000: # Liepāja
  parent: lv-liepajas-ras

LV-0027000: # Dienvidkurzemes novads
  parent: lv-liepajas-ras

LV-0046000: # Saldus novads
  parent: lv-liepajas-ras # unsourced

lv-getlini: # Getliņi EKO, the regional centre of central Latvia
  parent: LV
  authority: { name: Getliņi EKO, url: https://www.getlini.lv }

LV-0025000: # Bauskas novads
  parent: lv-getlini

LV-0041000: # Olaines novads
  parent: lv-getlini

LV-0044000: # Ropažu novads
  parent: lv-getlini

LV-0045000: # Salaspils novads
  parent: lv-getlini

# Municipalities with an operator of their own, or with several.

LV-0003000: # Jelgava
  parent: LV
  authority: { name: Jelgavas valstspilsētas pašvaldība, url: https://jelgava.lv }
  bins:
    general: { category: general, name: Sadzīves atkritumi, source: http://komunalie.lv/services/sadzives-atkritumu-apsaimniekosana }
    centre: { category: dropoff_other, name: Dalīto atkritumu pieņemšanas laukums, note: recycling_centre, source: https://zz.lv/arhivs/jauns-atkritumu-pienemsanas-laukums }

LV-0004000: # Jūrmala
  parent: LV
  authority: { name: CleanR, url: https://cleanr.lv }
  bins:
    general: { category: general, name: Sadzīves atkritumi, source: https://retv.lv/raksts/atkritumu-skirosana-jurmala }
    packaging: { category: recycling, name: Vieglais iepakojums, note: lv_home_or_point, source: https://retv.lv/raksts/atkritumu-skirosana-jurmala }
    glass: { category: glass, name: Stikla iepakojums, dropoff: false, note: lv_home_or_point, source: https://retv.lv/raksts/atkritumu-skirosana-jurmala }
    centre: { category: dropoff_other, name: Šķiroto atkritumu laukums, note: recycling_centre, source: https://retv.lv/raksts/atkritumu-skirosana-jurmala }

LV-0023000: # Ādažu novads
  parent: LV
  authority: { name: Ādažu novada pašvaldība, url: https://www.adazunovads.lv/lv/atkritumu-apsaimniekosana }
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: seen_in_part, source: https://www.adazunovads.lv/lv/atkritumu-apsaimniekosana }

LV-0030000: # Jelgavas novads
  parent: LV
  authority: { name: Jelgavas novada pašvaldība, url: https://www.jelgavasnovads.lv/lv/atkritumu-apsaimniekosana }
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://www.jelgavasnovads.lv/lv/atkritumu-apsaimniekosana }
    textiles: { category: textiles, name: Tekstila atkritumu konteiners, note: clothes_bank, source: https://www.jelgavasnovads.lv/lv/jaunums/uzstaditi-tris-jauni-tekstila-atkritumu-konteineri-0 }
  items:
    rug: { stream: textiles, except: { too_big: bulky, worn_out: bulky } } # From the textile container's source.

LV-0031000: # Jēkabpils novads
  parent: LV
  authority: { name: Jēkabpils pakalpojumi, url: http://www.jekabpils-pakalpojumi.lv }

LV-0033000: # Kuldīgas novads
  parent: LV
  authority: { name: Kuldīgas komunālie pakalpojumi, url: https://www.kkp.lv }
  bins:
    packaging: { category: recycling, name: "Papīrs, plastmasa, metāls", note: lv_home_or_point, source: https://www.kkp.lv/pakalpojumi/atkritumu-apsaimniekosana/sirotie-atkritumi/ }
    glass: { category: glass, name: Stikls, dropoff: false, note: lv_home_or_point, source: https://www.kkp.lv/pakalpojumi/atkritumu-apsaimniekosana/sirotie-atkritumi/ }

LV-0034000: # Ķekavas novads
  parent: LV
  authority: { name: Ķekavas novada pašvaldība, url: https://kekava.lv }
  bins:
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://kekava.lv/novads/bio-atkritumu-skirosana/ }

LV-0039000: # Mārupes novads
  parent: LV
  authority: { name: Eco Baltia vide, url: https://www.ecobaltiavide.lv }
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, note: lv_home_or_point, source: https://www.marupe.lv/index.php/lv/sabiedriba/vide-un-infrastruktura/atkritumu-apsaimniekosana/atkritumu-apsaimniekosana-marupes }
    glass: { category: glass, name: Stikla iepakojums, dropoff: false, note: lv_home_or_point, source: https://www.marupe.lv/index.php/lv/sabiedriba/vide-un-infrastruktura/atkritumu-apsaimniekosana/atkritumu-apsaimniekosana-marupes }

LV-0040000: # Ogres novads
  parent: LV
  authority: { name: Ķilupe, url: https://www.kilupe.lv }
  bins:
    food: { category: food, name: Bioatkritumu konteiners, colour: brown, note: seen_in_part, source: https://www.kilupe.lv/pakalpojumi/skiroto-atkritumu-apsaimniekosana/bio-atkritumu-apsaimniekosana/ }
    electrical: { category: electrical, name: Nolietotā elektrotehnika, note: electrical_take_back, source: https://www.ogrenet.lv/aktuali/lidz-20-novembrim-ogre-un-lielvarde-var-bez-maksas-nodot-koku-lapas-7935 }
    centre: { category: dropoff_other, name: Atkritumu šķirošanas laukums, note: recycling_centre, source: https://www.ogrenet.lv/aktuali/lidz-20-novembrim-ogre-un-lielvarde-var-bez-maksas-nodot-koku-lapas-7935 }
  # Ķilupe refuses raw meat and branches: see the BIO bin's source.
  kinds:
    meat_fish: { stream: residual, except: { cooked: food } }
  items:
    twigs: green_waste

LV-0048000: # Siguldas novads
  parent: LV
  authority: { name: Jumis, url: https://www.jumis.lv }
  # ZAAO serves Krimulda and Lēdurga.
  bins:
    packaging: { category: recycling, name: Vieglais iepakojums, colour: yellow, note: seen_in_part, source: https://www.jumis.lv/lv/pakalpojumi/atkritumu-skirosana-1/noradijumi-atkritumu-skirosanai/ }
    glass: { category: glass, name: Stikla iepakojums, colour: green, dropoff: false, note: seen_in_part, source: https://www.jumis.lv/lv/pakalpojumi/atkritumu-skirosana-1/noradijumi-atkritumu-skirosanai/ }
    food: { category: food, name: BIO atkritumi, colour: brown, note: lv_bio, source: https://jumis.lv/blog/ieverojami-pieaugusi-siguldiesu-informetiba-par-biologisko-atkritumu-skirosanu-liecina-aptauja }
