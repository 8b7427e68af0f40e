# Estonia. Every home has a mixed waste bin, and a food bin or a composter. Blocks of five flats or more
# also have a paper bin. Packaging and glass mostly go to public containers; home collection is arriving
# one municipal contract at a time. Yellow, blue and green are the public containers' colours.
#
# Packaging and colours: https://paikre.ee/klienditugi/sorteerimisjuhendid
#   https://www.renieuw.com/collection-in-europe/estonia
#   https://laaneharju.ee/jaatmete-liigiti-kogumine
# What counts as packaging: https://www.err.ee/875271/prugisorteerimine-puust-ja-punaseks-ehk-millal-on-riidepuu-pakend-ja-millal-olmejaade
# Paper: https://www.tallinn.ee/et/keskkond/paber-ja-kartong
# Mixed waste: https://www.saaremaavald.ee/et/liigiti-kogumine
#   https://www.tallinn.ee/eng/Uudis-Sorting-waste-helps-preserve-nature-and-save-resources
# Food and garden: https://www.kohtla-jarve.ee/biolagunevad-jaatmed
#   https://www.haljala.ee/et/biojaatmed
#   https://sauevald.ee/jaatmete-liigiti-kogumine
#   https://www.emu.ee/en/about-the-university/green-university/waste-management-instructions/
# Textiles: https://www.tallinn.ee/en/node/343160
#   https://www.err.ee/1609570531/tekstiili-kogutakse-kull-eraldi-kuid-laheb-see-ikka-poletusse
# Hazardous waste: http://www.kambja.ee/ohtlikud-jaatmed
#   http://www.suure-jaani.ee/ohtlikud-jaatmed
# Bulky waste, paint tins: https://news.err.ee/1608688732/tallinn-residents-can-dispose-of-bulk-waste-free-of-charge-next-week
# Deposit: https://www.eestipandipakend.ee/en/how-does-the-deposit-system-work/
#   https://eestipandipakend.ee/en/history/
EE:
  parent: europe
  checked: 2027-01-07
  authority: { name: Kliimaministeerium, url: https://envir.ee/ringmajandus/jaatmed/liigiti-kogumine }
  bins:
    general: { category: general, name: Segaolmejäätmed, takes: [residual] }
    packaging: { category: recycling, name: Plast- ja metallpakend, colour: yellow, dropoff: true, note: ee_packaging, takes: [light_packaging] }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, takes: [paper] }
    glass: { category: glass, name: Klaaspakend, colour: green, dropoff: true, note: public_container, unless: { when: ee_no_glass_container, bin: packaging }, takes: [glass] }
    food: { category: food, name: Biojäätmed, takes: [food] }
    green_waste: { category: garden, name: Aia- ja haljastujäätmed, dropoff: true, note: green_waste_site, takes: [green_waste] }
    deposit: { category: deposit, name: Taaraautomaat, dropoff: true, note: return_machine, takes: [deposit_cans, deposit_plastic, deposit_glass] }
    textiles: { category: textiles, name: Riidekonteiner, note: clothes_bank, takes: [textiles] }
    worn_textiles: { category: textiles, name: Tekstiilijäätmed jäätmejaamas, note: recycling_centre, takes: [worn_textiles] }
    hazardous: { category: hazardous, name: Ohtlikud jäätmed, note: hazardous_hand_in, takes: [hazardous, sharps] }
    batteries: { category: hazardous, name: Patareide kogumiskast, note: battery_box, takes: [batteries] }
    pharmacy: { category: hazardous, name: Apteek, note: pharmacy, takes: [medicines] }
    ask_first: { category: hazardous, name: Üleandmine erikorras, note: ask_first, takes: [ask_first] }
    electrical: { category: electrical, name: Elektroonikajäätmed, note: electrical_take_back, takes: [electrical] }
    centre: { category: dropoff_other, name: Jäätmejaam, note: recycling_centre, takes: [recycling_centre] }
    bulky: { category: dropoff_other, name: Suurjäätmed, note: bulky_pickup, takes: [bulky] }
  kinds:
    kitchen_paper: food
    paper_cup: { stream: residual, except: { clean_and_dry: light_packaging } } # The exception is unsourced
    composite_packaging: light_packaging
    household_film: { stream: residual, except: { packaging: plastic_film } }
    disposable_plastic: { stream: residual, except: { packaging: plastic } }
    empty_paint_tin: hazardous
    wine_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    cut_flowers: food
    soft_garden_waste: { stream: garden, except: { small_amount: food } }
    fluorescent_lamp: hazardous
    tyre: recycling_centre
  items:
    paper_tub: { stream: light_packaging, except: { greasy: residual } }
    aluminium_foil: { stream: residual, except: { packaging: metal } }
    plastic_hanger: { stream: residual, except: { packaging: plastic } }
    wooden_packaging: light_packaging
    textile_packaging: light_packaging
    empty_paint_tub: hazardous
    glass_bottle: { stream: glass, except: { deposit_mark: deposit_glass } }
    glass_juice_bottle: { stream: deposit_glass, except: { no_deposit_mark: glass } }
    compostable_bag: { stream: residual, except: { caddy_liner: food } }
    wallpaper: { stream: residual, except: { large_amount: recycling_centre } }
    dead_animal: ask_first # unsourced
    scrap_vehicle: ask_first # https://www.kiilivald.ee/keskkond/jaatmete-sorteerimine
    vitamins: residual # https://arhiiv.saartehaal.ee/2017/02/09/jaatmete-sorteerimisest/
    bin_liner: residual

# Where we know no page of the municipality's own, its contracted collector is the place to check.
# Contracts in 2026: https://github.com/blackfiska01-hash/ha-jaatmevedu
ee-keskkonnateenused:
  parent: EE
  authority: { name: Eesti Keskkonnateenused, url: https://www.keskkonnateenused.ee }

ee-ragn-sells:
  parent: EE
  authority: { name: Ragn-Sells, url: https://www.ragnsells.ee }

EE-0130: # Alutaguse vald
  parent: EE
  authority: { name: Alutaguse vald, url: https://www.alutagusevald.ee }

EE-0141: # Anija vald
  parent: EE
  authority: { name: Anija vald, url: https://anija.ee/et/jaatmete_liigiti_kogumine }
  bins:
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://anija.ee/jaatmevaldkonna-projektid }

EE-0184: # Haapsalu linn
  parent: ee-keskkonnateenused

EE-0191: # Haljala vald
  parent: EE
  authority: { name: Haljala vald, url: https://www.haljala.ee }
  bins:
    food: { category: food, name: Biojäätmed, source: https://www.haljala.ee/et/biojaatmed }
  items:
    dripping: cooking_oil # https://www.haljala.ee/et/biojaatmed

EE-0198: # Harku vald
  parent: EE
  authority: { name: Harku vald, url: https://www.harku.ee/et/jaatmete-sorteerimine }
  bins:
    paper: { category: paper, name: Paber ja papp, colour: blue, note: ee_paper, source: https://www.harku.ee/et/jaatmete-sorteerimine }
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://www.harku.ee/et/jaatmete-sorteerimine }

EE-0205: # Hiiumaa vald
  parent: ee-keskkonnateenused

EE-0245: # Jõelähtme vald
  parent: EE
  authority: { name: Jõelähtme vald, url: https://joelahtme.kovtp.ee }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }
    packaging: { category: recycling, name: Pakendijäätmed, colour: yellow, note: ee_packaging, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }
    paper: { category: paper, name: Paberi- ja kartongijäätmed, colour: blue, note: ee_paper, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }
    green_waste: { category: garden, name: Aia- ja haljastusjäätmed, dropoff: false, note: garden_subscription, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }
    bulky: { category: dropoff_other, name: Suurjäätmed, note: bulky_pickup, source: https://joelahtme.kovtp.ee/et/uudised-ja-teated/-/asset_publisher/5o8VvVk4Pd0R/content/kuhu-viia-erinevaid-jaatmeid- }

EE-0250: # Jõhvi vald
  parent: ee-ragn-sells

EE-0272: # Kadrina vald
  parent: EE
  authority: { name: Kadrina vald, url: https://www.kadrina.ee }

EE-0283: # Kambja vald
  parent: EE
  authority: { name: Kambja vald, url: http://www.kambja.ee }
  bins:
    hazardous: { category: hazardous, name: Ohtlikud jäätmed, note: hazardous_hand_in, takes: [electrical], source: http://www.kambja.ee/ohtlikud-jaatmed }

EE-0305: # Kiili vald
  parent: EE
  authority: { name: Kiili vald, url: https://www.kiilivald.ee/keskkond/jaatmete-sorteerimine }
  bins:
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.kiilivald.ee/keskkond/jaatmete-sorteerimine }

EE-0321: # Kohtla-Järve linn
  parent: EE
  authority: { name: Kohtla-Järve linn, url: https://www.kohtla-jarve.ee/biolagunevad-jaatmed }
  bins:
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://www.kohtla-jarve.ee/biolagunevad-jaatmed }

EE-0338: # Kose vald
  parent: ee-ragn-sells

EE-0424: # Loksa linn
  parent: EE
  authority: { name: Loksa linn, url: https://www.loksalinn.ee }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.loksalinn.ee/et/uudised-ja-teated/-/asset_publisher/3dAiMnyte0EX/content/jaatmemajandus }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.loksalinn.ee/et/uudised-ja-teated/-/asset_publisher/3dAiMnyte0EX/content/jaatmemajandus }
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://www.loksalinn.ee/et/uudised-ja-teated/-/asset_publisher/3dAiMnyte0EX/content/jaatmemajandus }

EE-0430: # Lääneranna vald
  parent: ee-ragn-sells

EE-0431: # Lääne-Harju vald
  parent: EE
  authority: { name: Lääne-Harju vald, url: https://laaneharju.ee/jaatmete-liigiti-kogumine }
  bins:
    packaging: { category: recycling, name: Pakendid, colour: yellow, dropoff: true, note: ee_packaging, source: https://laaneharju.ee/jaatmete-liigiti-kogumine }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://laaneharju.ee/jaatmete-liigiti-kogumine }
    glass: { category: glass, name: Klaaspakend, colour: green, dropoff: true, note: public_container, unless: { when: ee_no_glass_container, bin: packaging }, source: https://laaneharju.ee/jaatmete-liigiti-kogumine }

EE-0432: # Luunja vald
  parent: ee-ragn-sells

EE-0442: # Lüganuse vald
  parent: ee-ragn-sells

EE-0446: # Maardu linn
  parent: ee-keskkonnateenused

EE-0511: # Narva linn
  parent: EE
  authority: { name: Narva linn, url: https://www.narva.ee/jaatmemajandus }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.narva.ee/jaatmemajandus }
    packaging: { category: recycling, name: Segapakend, colour: yellow, note: ee_packaging, source: https://www.narva.ee/jaatmemajandus }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.narva.ee/jaatmemajandus }
    food: { category: food, name: Biolagunevad jäätmed, source: https://www.narva.ee/jaatmemajandus }

EE-0515: # Narva-Jõesuu linn
  parent: ee-ragn-sells

EE-0586: # Peipsiääre vald
  parent: ee-ragn-sells

EE-0624: # Pärnu linn
  parent: ee-ragn-sells

EE-0651: # Raasiku vald
  parent: ee-keskkonnateenused
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://sonumitooja.ee/liigiti-sorteerimise-korral-raasiku-vallas-prugivedu-ei-kalline/ }
    packaging: { category: recycling, name: Segapakend, colour: yellow, note: ee_packaging, source: https://sonumitooja.ee/liigiti-sorteerimise-korral-raasiku-vallas-prugivedu-ei-kalline/ }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://sonumitooja.ee/liigiti-sorteerimise-korral-raasiku-vallas-prugivedu-ei-kalline/ }
    glass: { category: glass, name: Klaaspakend, dropoff: false, note: street_point, source: https://sonumitooja.ee/liigiti-sorteerimise-korral-raasiku-vallas-prugivedu-ei-kalline/ }
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://sonumitooja.ee/liigiti-sorteerimise-korral-raasiku-vallas-prugivedu-ei-kalline/ }

EE-0653: # Rae vald
  parent: EE
  authority: { name: Rae vald, url: https://www.rae.ee/en/korraldatud-jaatmevedu1 }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.rae.ee/en/korraldatud-jaatmevedu1 }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.rae.ee/en/korraldatud-jaatmevedu1 }
    food: { category: food, name: Biolagunevad köögi- ja sööklajäätmed, source: https://www.rae.ee/en/korraldatud-jaatmevedu1 }

EE-0663: # Rakvere linn
  parent: EE
  authority: { name: Rakvere linn, url: https://rakvere.ee }
  bins:
    food: { category: food, name: Biojäätmed, source: https://rakvere.ee/et/biojaatmed }

EE-0668: # Rapla vald
  parent: EE
  authority: { name: Rapla vald, url: https://rapla.kovtp.ee }
  bins:
    packaging: { category: recycling, name: Segapakend, colour: yellow, dropoff: true, note: ee_packaging, source: https://rapla.kovtp.ee/uudised-ja-teated/-/asset_publisher/sJPTmAKPg162/content/otsusta-looduse-heaks-sorteeri-pakendeid- }
    glass: { category: glass, name: Klaaspakend, colour: green, dropoff: true, note: public_container, unless: { when: ee_no_glass_container, bin: packaging }, source: https://rapla.kovtp.ee/uudised-ja-teated/-/asset_publisher/sJPTmAKPg162/content/otsusta-looduse-heaks-sorteeri-pakendeid- }

EE-0708: # Räpina vald
  parent: EE
  authority: { name: Räpina vald, url: http://www.rapina.ee/jaatmete-sorteerimine }

EE-0714: # Saaremaa vald
  parent: EE
  authority: { name: Saaremaa vald, url: https://www.saaremaavald.ee/et/liigiti-kogumine }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.saaremaavald.ee/et/liigiti-kogumine }

EE-0719: # Saku vald
  parent: EE
  authority: { name: Saku vald, url: https://www.sakuvald.ee/et/jaatmete-liigiti-kogumine }
  bins:
    packaging: { category: recycling, name: Plast- ja metallpakend, colour: yellow, note: ee_packaging, unless: { when: ee_packaging_bag, bin: packaging_bag }, source: https://www.sakuvald.ee/et/jaatmete-liigiti-kogumine }
    packaging_bag: { category: recycling, name: Pakendikott, colour: yellow, note: some_homes, source: https://www.sakuvald.ee/et/jaatmete-liigiti-kogumine }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.sakuvald.ee/et/jaatmete-liigiti-kogumine }

EE-0725: # Saue vald
  parent: EE
  authority: { name: Saue vald, url: https://sauevald.ee/jaatmete-liigiti-kogumine }
  bins:
    paper: { category: paper, name: Vanapaber ja papp, colour: blue, note: ee_paper, source: https://sauevald.ee/jaatmete-liigiti-kogumine }
    food: { category: food, name: Biojäätmed, source: https://sauevald.ee/biojaatmete-kaitlemine }

EE-0736: # Sillamäe linn
  parent: EE
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://molodoi.ee/v-sillamyae-pribyvayut-finskie-kontejnera-dlya-musora }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://molodoi.ee/v-sillamyae-pribyvayut-finskie-kontejnera-dlya-musora }
    food: { category: food, name: Biojäätmed, source: https://molodoi.ee/v-sillamyae-pribyvayut-finskie-kontejnera-dlya-musora }

EE-0784: # Tallinn
  parent: EE
  authority: { name: Tallinn, url: https://www.tallinn.ee/en/guide-sorting-waste }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.tallinn.ee/en/guide-sorting-waste }
    packaging: { category: recycling, name: Segapakend, colour: yellow, dropoff: true, note: ee_packaging, unless: { when: ee_packaging_bag, bin: packaging_bag }, source: https://issuu.com/tallinna_keskkonnaamet/docs/pakendid_a5_rus_uus3 }
    packaging_bag: { category: recycling, name: Pakendikott, note: some_homes, source: https://www.tallinn.ee/en/news/separate-collection-waste-helps-preserve-environment-and-save-waste-collection-costs }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.tallinn.ee/et/keskkond/paber-ja-kartong }
    glass: { category: glass, name: Klaaspakend, colour: green, dropoff: true, note: public_container, unless: { when: ee_packaging_bag, bin: packaging_bag }, source: https://issuu.com/tallinna_keskkonnaamet/docs/pakendid_a5_rus_uus3 }
    food: { category: food, name: Biojäätmed, source: https://www.tallinn.ee/en/guide-sorting-waste }
    worn_textiles: { category: textiles, name: Tekstiilijäätmed jäätmejaamas, note: recycling_centre, source: https://www.tallinn.ee/en/node/343160 }
  kinds:
    # Packaging containers refuse spray cans: https://www.tallinn.ee/Teenus-Separate-collection-of-packaging-waste
    empty_aerosol: hazardous
    aerosol: hazardous
  items:
    christmas_tree: bulky # https://news.err.ee/1608529843/tallinn-residents-can-drop-off-bulk-waste-through-whole-of-next-week

EE-0792: # Tapa vald
  parent: ee-ragn-sells

EE-0793: # Tartu linn
  parent: EE
  authority: { name: Tartu linn, url: https://tartu.ee/et/jaatmeinfo }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://tartu.ee/et/jaatmeinfo }
    packaging: { category: recycling, name: Plast- ja metallpakend, colour: yellow, dropoff: true, note: ee_packaging, unless: { when: ee_packaging_bag, bin: packaging_bag }, source: https://tartu.ee/en/waste-management }
    packaging_bag: { category: recycling, name: Pakendikott, note: some_homes, source: https://tartu.ee/en/waste-management }
    paper: { category: paper, name: Vanapaber ja papp, colour: blue, note: ee_paper, source: https://tartu.ee/et/jaatmeinfo }
    glass: { category: glass, name: Klaaspakend, colour: green, dropoff: true, note: public_container, unless: { when: ee_no_glass_container, bin: packaging }, source: https://tartu.ee/en/waste-management }
    food: { category: food, name: Biojäätmed, source: https://tartu.ee/et/jaatmeinfo }

EE-0796: # Tartu vald
  parent: EE
  authority: { name: Tartu vald, url: https://tartuvald.ee/et/liigiti-kogutud-jaatmed }

EE-0834: # Türi vald
  parent: ee-ragn-sells

EE-0857: # Valga vald
  parent: ee-keskkonnateenused

EE-0890: # Viimsi vald
  parent: ee-keskkonnateenused

EE-0897: # Viljandi linn
  parent: EE
  authority: { name: Viljandi linn, url: https://www.viljandi.ee/mida-teha-tekkivate-jaatmetega- }
  bins:
    packaging: { category: recycling, name: Pakendikonteiner, colour: yellow, dropoff: true, note: ee_packaging, unless: { when: ee_packaging_bag, bin: packaging_bag }, source: https://www.viljandi.ee/mida-teha-tekkivate-jaatmetega- }
    packaging_bag: { category: recycling, name: Pakendikott, note: some_homes, source: https://www.viljandi.ee/mida-teha-tekkivate-jaatmetega- }
  kinds:
    disposable_plastic: plastic # https://www.viljandi.ee/mida-teha-tekkivate-jaatmetega-

EE-0899: # Viljandi vald
  parent: EE
  authority: { name: Viljandi vald, url: https://www.viljandivald.ee/et/korraldatud-jaatmevedu }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://www.viljandivald.ee/et/korraldatud-jaatmevedu }
    packaging: { category: recycling, name: Pakendijäätmed, colour: yellow, note: ee_packaging, source: https://www.viljandivald.ee/et/korraldatud-jaatmevedu }
    paper: { category: paper, name: Paber ja kartong, colour: blue, note: ee_paper, source: https://www.viljandivald.ee/et/korraldatud-jaatmevedu }

EE-0917: # Võru vald
  parent: EE
  authority: { name: Võru vald, url: https://voruvald.ee/et_EE/jaatmete-liigiti-kogumine }
  bins:
    general: { category: general, name: Segaolmejäätmed, source: https://voruvald.ee/et_EE/jaatmete-liigiti-kogumine }
