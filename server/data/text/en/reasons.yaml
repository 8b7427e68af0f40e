# A kind has one reason for each category that some region puts it in.
reason:
  accessory:
    textiles: A bag or belt in good shape can be sold again, which saves far more than recycling its parts could.
    general: Leather, cloth, plastic and metal are stitched together in it, so it cannot be turned back into fibre.
    dropoff_other: At the collection site it stays clean and dry, and is sorted by hand so that someone else can use it.
  aerosol:
    hazardous: Any gas left in the can is under pressure and often flammable, so it can explode when a lorry crushes it.
  aluminium_foil:
    recycling: Aluminium can be melted down again and again, with about a twentieth of the energy that new metal needs.
    general: Foil is thin, often greasy and not always packaging, so the metal collection here does not usually take it.
    dropoff_other: The aluminium is worth saving, but the household collection here is not meant for this form of it.
  asbestos:
    hazardous: When it is broken or disturbed it sheds invisible fibres that can cause lung cancer decades later.
  ash:
    general: Ash and charcoal hold concentrated heavy metals, which would pass into compost and then into soil.
  battery:
    hazardous: A crushed battery can set fire to a lorry or a sorting plant, and its metals can be recovered if it is kept apart.
  battery_device:
    electrical: It holds wiring and usually a battery, which can catch fire when crushed. A specialist takes it apart safely.
  beer_bottle:
    deposit: Returned bottles are washed and refilled, or melted into new ones, and you get your deposit back.
    glass: Bottle glass loses no quality when it is melted, so it can come back as a new bottle within weeks.
  blade:
    dropoff_other: The steel can be melted down as scrap, and at a collection site the sharp edge cannot cut anyone who handles bags.
    recycling: Magnets at the sorting plant pull out the steel, which is melted down to make new things.
    general: The metal collection here refuses knives, because they can injure the people who sort it.
  blister_pack:
    recycling: It is packaging, so its maker has paid for it to be collected and for its foil or plastic to be recovered.
    general: Its plastic and foil are bonded so tightly that the local sorting plant cannot separate them.
  bread_dry_food:
    food: Starch and sugar break down quickly, so they yield plenty of biogas or compost.
    general: No separate collection here takes this kind of food, and in a garden bin it would attract rats.
  building_material:
    dropoff_other: Building materials each need their own treatment, and some give off harmful dust or gas among household waste.
    hazardous: Until it has set it is strongly alkaline, so it burns skin and harms water life.
  bulky_object:
    textiles: The textile collection here takes clean, dry rugs that fit through the opening.
    dropoff_other: It would jam a bin or the lorry's crusher. At a collection site its materials can be separated.
    general: It is made of several materials fixed together, which cannot be separated for recycling.
  cable:
    electrical: There is valuable copper inside, and in other collections wires wrap themselves round the sorting machines.
  cardboard_object:
    paper: Plain card is wood fibre, which can be soaked apart and pressed into new board.
    general: The cardboard collection here is for packaging only, and this card is too coarse to become printing paper.
  cardboard_packaging:
    paper: Its long, strong fibres can be pulped and made into new packaging many times over.
    general: The paper collection here refuses this sort of pack, because coatings, leftovers or worn-out fibres make poor pulp.
  ceramics:
    general: Fired clay does not melt in a glass furnace, so a single shard can ruin a whole batch of new bottles.
    dropoff_other: Fired clay neither burns nor melts with glass, but it can be crushed and used in place of gravel.
    hazardous: Its glaze can contain lead and other heavy metals, so it is handled separately here.
    recycling: It was sold as packaging, so its maker has paid for this collection. Among glass it would spoil the melt.
  chemical:
    hazardous: It can poison water, injure collection crews or react with other waste, so it needs special treatment.
  clothing:
    textiles: Wearing clothes again saves the water and energy of making new ones, and what cannot be sold becomes rags or filling.
    dropoff_other: At the collection site clothes stay clean and dry, and are sorted by hand so that they can be worn again.
    general: Padded and layered pieces cannot be pulled apart into clean fibre.
  coated_paper:
    general: Coatings, glue and dirt stop paper from falling apart in water, so a paper mill cannot pulp it.
    dropoff_other: Its paste, paint and coating stop it from being pulped, so it is handled with building waste.
    paper: Its coating is thin enough for the paper mill to wash off and save the fibres.
  coffee_capsule:
    general: With wet coffee sealed inside, it is too mixed to recycle, and its shell does not rot.
    recycling: It counts as packaging here, so the sorting plant recovers its aluminium or plastic.
    dropoff_other: Collected by themselves, capsules can be cut open so that both the shell and the coffee are used.
  coffee_tea:
    food: Coffee and tea are rich in nitrogen and rot quickly, which makes them good for compost and biogas.
    general: No separate collection here takes this, and wet grounds or leaves would spoil dry recycling.
  composite_packaging:
    general: Its paper is glued to foil or plastic, and the local plants cannot pull the layers apart.
    recycling: It looks like paper but has a layer of foil or plastic, so it is sorted with other mixed packaging.
    paper: Mixed packaging is sorted by its main material here. The mill soaks off the paper and screens out the rest.
  compostable_plastic:
    general: It rots too slowly for most food waste plants, and it weakens ordinary plastic if they are recycled together.
    recycling: It still counts as plastic packaging here, and it would rot too slowly for a food waste plant.
    food: Certified compostable material breaks down in the heat of the industrial composting used here.
    dropoff_other: Capsules of every material are collected together here, because even compostable ones rot too slowly for food waste.
  cooked_food:
    food: The plant heats food enough to kill germs, then turns it into biogas or compost instead of wasting it.
    general: Cooked food and dairy need heat treatment, and runny food leaks, so this is not usually collected separately here.
  cooking_oil:
    dropoff_other: In a drain it sets and blocks the pipes, but collected by itself it can be made into biodiesel.
    general: In a drain it sets and blocks the pipes. Sealed in a container, it can travel safely with other rubbish.
    food: Oil is rich in energy, so the local plant gets a lot of biogas from it. In a drain it would block the pipes.
    hazardous: It blocks drains and leaks from bins, so it is collected here in closed containers with other liquids.
  cookware:
    dropoff_other: It is good scrap metal, but too thick and heavy for the machines that sort cans.
    recycling: The collection here takes metal goods as well as packaging, and any coating burns off when the metal is melted.
    general: It is not packaging, so the recycling bin cannot take it. Its metal is recovered from the ash after burning.
  cooling_appliance:
    electrical: Its coolant and foam hold gases that harm the climate or burn easily, so they are drawn off in a sealed plant.
  cosmetics:
    general: The product itself cannot be recycled, and sewage works do not remove all of its ingredients.
    hazardous: It can contain preservatives and other substances that harm water life, so leftovers are treated separately here.
  cut_flowers:
    garden: Stems, leaves and roots rot down into compost, just like plants from the garden.
    food: Soft stems and leaves break down as readily as vegetable peel.
    general: Tough stems and soil jam the machines that treat food waste here.
  disc_or_tape:
    general: It is made of thin layers of plastic and other materials that a packaging plant cannot separate.
    dropoff_other: Collected by itself, its plastic can be stripped of its coatings and used again.
  disposable_plastic:
    general: It is small, brittle and not packaging, so the sorting plant cannot make use of it.
    recycling: The collection here accepts these, and their plastic can be shredded and moulded into new things.
  drink_can:
    deposit: Returned cans stay clean enough to become new cans within weeks, and you get your deposit back.
    recycling: Cans can be melted into new ones endlessly, with a fraction of the energy that new metal needs.
  drink_carton:
    recycling: It looks like card but is lined with plastic and often foil, so it is picked out and sent to a mill that can part the layers.
    paper: It is mostly strong paper fibre, and the mill used here can soak that away from the plastic lining.
    general: Its card is bonded to plastic and often foil, and the ordinary collections here cannot separate the layers.
  drinking_glass:
    general: This glass melts at a different temperature from bottles and may contain lead, so it spoils the batch.
    dropoff_other: This glass melts at a different temperature from bottles and would spoil the batch, so it is crushed for other uses.
    glass: The glass collection here accepts ordinary household glass as well as bottles, and melts it into new glass.
  eggshell:
    food: Shells are mostly lime, which ends up in the compost or fertiliser and is good for the soil.
    general: No separate collection here takes shells. They give no biogas and can carry germs from the egg.
  electronics:
    electrical: It holds gold, copper and other scarce metals, and any battery inside can catch fire when crushed.
  empty_aerosol:
    general: The packaging collection here refuses spray cans, because any gas left inside can catch fire when they are pressed.
    recycling: With no gas left inside it is just a steel or aluminium can, ready to be melted down.
    hazardous: Even a can that seems empty can hold enough gas to burst into flame at the sorting plant.
    dropoff_other: Its thick steel is good scrap, but too hard for the machines that press cans.
  empty_paint_tin:
    recycling: Once it is dry it is ordinary metal packaging, and the thin film of paint burns off in the furnace.
    dropoff_other: The metal is good scrap, but traces of paint would spoil the food packaging in a household bin.
    hazardous: Even a dry film of paint can hold solvents and heavy metals, so it is treated like paint here.
  envelope:
    paper: The paper mill screens out glue, stamps and windows, and uses the fibres again.
    general: Its glue and dye leave sticky specks in the pulp that is used here for new printing paper.
  explosive:
    hazardous: Heat, friction or a blow can set it off, so only people who are trained for it may take it in.
  filament_bulb:
    general: It has no mercury or electronics, but its fine wires and special glass would spoil bottle glass.
    electrical: All bulbs are collected together here, so that none with mercury is missed.
    hazardous: All bulbs are collected together here, so that none with mercury is missed.
    dropoff_other: Its fine wires and special glass would spoil bottle glass, so the collection site keeps it apart.
  filled_bedding:
    general: Used filling cannot be cleaned well enough to sell, and it clogs the machines that shred cloth.
    dropoff_other: It is too bulky for a household bin, and its filling clogs the machines that shred cloth.
    textiles: The textile collection here takes clean bedding, whose cover and filling can be used again.
  flat_glass:
    dropoff_other: Sheet glass has coatings and a different recipe from bottles, so it has to be recycled separately.
    general: A mirror's metal backing and its kind of glass would spoil a batch of new bottles.
  fluorescent_lamp:
    electrical: It holds mercury vapour, which escapes if the glass breaks. A special plant captures it.
    hazardous: It holds mercury vapour, which escapes if the glass breaks. A special plant captures it.
  foam_packaging:
    recycling: It is plastic packaging, though mostly air, and once pressed it can be melted into new plastic.
    general: It crumbles into beads that cling to everything else at the sorting plant.
    dropoff_other: It crumbles among other plastic, but kept clean and apart it can be pressed into new insulation.
  food_tin:
    recycling: Magnets and currents pick steel and aluminium out easily, and both can be melted again without loss.
    general: Too much of the contents stays inside for the metal collection here to accept it.
  fruit_vegetable:
    food: It is mostly water, so it burns badly, but it rots well into biogas or compost.
    general: Food is not collected separately here, and it would spoil dry recycling. It also rots well in a home compost heap.
  furniture:
    dropoff_other: It is too big for a bin. Taken apart, its wood, metal and filling can each be used.
  gas_container:
    hazardous: Even when it seems empty it is under pressure, and can explode in a lorry or a furnace.
  gift_wrap:
    paper: Plain wrapping paper is ordinary fibre, and the mill can wash out its ink.
    general: It holds so much dye, clay and tape that little useful fibre is left.
  glass_bottle:
    glass: Bottle glass loses no quality when it is melted, and needs less heat than making glass from sand.
    deposit: Returned bottles are washed and refilled, or melted into new ones, and you get your deposit back.
    general: Shards can cut the crews who empty and sort recycling by hand.
  glass_jar:
    glass: Jars are made of the same glass as bottles, which can be melted again and again with no loss of quality.
  greasy_cardboard:
    general: Grease soaks into the fibres and cannot be washed out, so it leaves weak spots in new paper.
    food: Grease spoils it for the paper mill, but plain card rots down together with the food on it.
    paper: The mill used here can cope with grease stains, as long as no food is left.
  hard_food_remains:
    general: It is too hard to rot in time, and can damage the shredders at a food waste plant.
    food: The food waste plant here can grind up hard remains, and their minerals end up in the soil.
  hardback_book:
    paper: The pages are good paper fibre, and the mill screens out the glue and thread.
    dropoff_other: The stiff cover and glued spine do not pulp with newspapers, so books are collected by themselves.
    general: The stiff cover, cloth and glue do not fall apart in water, and would spoil the pulp.
  hazardous_cosmetic:
    hazardous: It contains solvents or other strong chemicals that burn easily or harm water life.
  heatproof_glass:
    general: It is made not to melt, so it stays solid in a glass furnace and leaves flaws in new bottles.
    dropoff_other: It is made not to melt and would leave flaws in new bottles, so it is crushed for other uses.
  home_textile:
    textiles: Clean household cloth can be used again, or cut into wiping rags and shredded for filling.
    dropoff_other: At the collection site it stays clean and dry, so that it can be used again or cut into rags.
    general: Thick or backed cloth jams the machines that pull textiles apart into fibre.
  household_film:
    recycling: It is the same soft plastic as wrapping film, and the collection here can melt it into new bags.
    general: Thin film tangles in sorting machines, and what is bought on a roll does not count as packaging.
  hygiene_product:
    general: Used hygiene products may carry germs, and are too soiled or too mixed to be recycled.
    food: Soft paper has fibres too short to recycle, but they rot quickly with food waste.
    dropoff_other: The steel can be melted down as scrap, and in a bag the blade could cut someone.
  invasive_plant:
    hazardous: It can grow again from a seed or a scrap of root, so compost or a careless journey would spread it.
    general: Its seeds and roots survive composting and would spread, so it has to be destroyed with general waste.
    dropoff_other: It can grow again from a seed or a scrap of root, so the site keeps it out of the compost and destroys it.
  kitchen_paper:
    general: Its fibres are too short to be recycled again, and it is treated so that it does not fall apart in water.
    food: Its fibres are too short to be recycled again, but they rot quickly and soak up moisture in the food bin.
  laminated_wrapper:
    recycling: It is plastic packaging even where it looks like foil, and the sorting plant recovers what it can.
    general: Its thin layers of plastic and metal are fused together, and the local plants cannot separate them.
  large_appliance:
    electrical: Its steel, copper and plastic can be recovered, once a specialist has removed the harmful parts.
  large_metal_object:
    dropoff_other: It is too big for a bin, but as scrap it can be melted into new metal with no loss of strength.
    recycling: The metal collection here takes anything that is mostly metal and fits through the opening.
    hazardous: It holds oil, fuel and a battery, which only a licensed breaker may remove.
  large_plastic_object:
    dropoff_other: It is too big for a bin and would jam the sorting machines, so hard plastic is collected by itself.
    recycling: The collection here takes plastic goods as well as packaging, as long as they fit in the bin.
    deposit: Crates are washed and used for many years, and you get your deposit back.
    general: It is not packaging, and it does not melt together with the plastics that are recycled here.
  led_bulb:
    electrical: Modern bulbs have a small circuit board inside, and some hold mercury, so they are not ordinary glass.
    hazardous: Modern bulbs have a small circuit board inside, and some hold mercury, so they are not ordinary glass.
  meat_fish:
    food: The plant heats food enough to kill germs, so even meat and fish can safely become biogas or compost.
    general: Meat and fish need heat treatment to kill germs, so they are not usually collected separately here.
  medicine:
    hazardous: Active ingredients pass through sewage works into rivers, so leftovers are burnt under control.
    general: General waste is treated here in a way that deals with this safely. Down a drain it would reach rivers.
    food: Food supplements count as food here, not as medicine, so pharmacies do not take them.
  mercury:
    hazardous: Mercury turns into a poisonous vapour at room temperature, and builds up in fish and in people.
  mild_cleaner:
    hazardous: Undiluted detergent harms water life, so leftovers that you cannot use up are treated separately.
  mixed_small_object:
    general: It is not packaging, and its materials are too mixed or too slight for a sorting plant to recover.
    dropoff_other: It is not packaging and does not suit the household bins here, so the collection site sorts it by material.
    recycling: The collection here takes small goods made mostly of plastic or metal, not only packaging.
    hazardous: It can still hold a little flammable gas or liquid, so it is handled separately here.
  motor_oil:
    hazardous: A little oil can pollute a great deal of water, but collected by itself it can be cleaned and used again.
  nappy:
    general: It is a soiled mix of plastic, pulp and absorbent gel, which can be neither composted nor recycled with other things.
  paint:
    hazardous: Until it has hardened it holds solvents or preservatives that pollute soil and water.
  paper_cup:
    general: A thin plastic lining keeps it from leaking, and also keeps an ordinary paper mill from pulping it.
    recycling: Its plastic lining makes it mixed packaging, so it is sorted with cartons and not with paper.
    paper: It is mostly paper fibre, and the mill used here can soak that away from the plastic lining.
  paper_tableware:
    general: It is usually coated and stained with food, so it cannot be made into new paper.
    paper: Once it is free of food, the mill used here can pulp it together with cartons.
  pet_waste:
    general: It can carry parasites and germs that survive composting.
    food: Plant bedding from small pets rots down safely at the food waste plant here.
    garden: Straw and shavings from plant-eating pets rot down like other garden waste.
    hazardous: A dead animal can spread disease, so there are special rules for where it may go.
  pizza_box:
    paper: An empty box is ordinary cardboard, whose strong fibres can become new boxes. Only food and heavy grease spoil it.
    general: A used box nearly always holds grease and cheese, which cannot be washed out of the fibres.
    food: A used box is too greasy for the paper mill, but it rots down together with the food on it.
  plastic_bottle:
    recycling: Bottles are made of plastics that machines recognise easily, and that can be melted into new bottles and pipes.
    general: The bottle collection here refuses containers that may have held oil, sauce or chemicals, because the residue spoils the plastic.
  plastic_drink_bottle:
    deposit: Returned bottles stay clean enough to hold drinks again, and you get your deposit back.
    recycling: Drink bottles are made of PET, a valuable plastic that can become new bottles or polyester.
    dropoff_other: Only a shop that sells it can take it back and refund a deposit.
  plastic_film:
    recycling: Clean soft plastic can be melted into pellets for new bags and film.
    general: Soft plastic wraps itself round the sorting machines, so the household collection here does not take it.
  plastic_milk_bottle:
    recycling: It is made of one clean, food-grade plastic, which recyclers can turn into new bottles.
    deposit: Milk drinks in plastic bottles carry a deposit here, which you get back when you return the bottle.
  plastic_tub:
    recycling: Scanners at the sorting plant tell each kind of plastic apart, so it can be melted into new products.
    general: Pots, cups and trays are made of many different plastics, and the ordinary collection here does not take this sort.
    dropoff_other: Traces of paint would spoil the food packaging in a household bin.
    hazardous: Even a dry film of paint can hold harmful substances, so it is treated like paint here.
  plastic_tube:
    recycling: It is plastic packaging, and the last traces inside are washed out after it has been shredded.
    general: It is made of several materials and cannot be emptied fully, so the local plant cannot recycle it.
    hazardous: Traces of glue can hold solvents, so it is treated like the glue itself here.
  printed_paper:
    paper: The mill washes out the ink, and the same fibres can become new paper five to seven times.
    general: Shreds, glossy coatings and glued spines cause trouble for the machines that sort and pulp paper here.
    hazardous: The site destroys it unread, which an open paper bin cannot promise.
  printer_cartridge:
    electrical: Most cartridges have a chip inside, and many can be cleaned and filled again.
    hazardous: The ink or fine powder left inside can be harmful, and toner dust can catch fire.
    dropoff_other: Cartridges that are taken back can be cleaned and filled again.
  pvc_object:
    general: It is usually soft PVC or coated fabric, whose chlorine and softeners spoil other plastics when melted.
    dropoff_other: It is often soft PVC, which spoils other plastics when melted and gives off acid fumes when burnt.
    recycling: The collection here takes plastic goods as well as packaging, as long as they are clean.
  receipt:
    general: It is printed by heat on a chemical coating, which should not end up in recycled paper.
    paper: The paper collection here accepts receipts, and the mill uses their fibres again.
  rubber_object:
    general: Rubber and silicone do not melt as plastic does, so they cannot be moulded into anything new.
    dropoff_other: Rubber does not melt as plastic does, so the collection site keeps larger pieces apart.
  rubble:
    dropoff_other: It is too heavy for a bin and does not burn, but it can be crushed and used in place of gravel.
  sharps:
    hazardous: A used needle can pierce a bag and infect whoever handles it.
    general: General waste is treated here without being sorted by hand, so a needle in a puncture-proof container harms nobody.
  shoes:
    textiles: Shoes are hard to recycle but much wanted second-hand, so a wearable pair is passed on.
    dropoff_other: At the collection site shoes stay dry and in pairs, so that they can be worn again.
    general: Glued layers of rubber, foam and cloth cannot be turned back into fibre, so only a second-hand shop can save a pair.
  small_appliance:
    electrical: Its copper and steel can be recovered, but only after its electrical parts have been removed safely.
  small_metal_object:
    dropoff_other: It is good scrap metal, but it is not packaging, and solid pieces can damage the machines that sort cans.
    recycling: The collection here takes metal goods as well as packaging, and all of it is melted into new metal.
    general: It is not packaging, so the recycling bin cannot take it. Small metal is recovered from the ash after burning.
  small_plastic_object:
    general: The plastic collection here is paid for and built for packaging, and other goods are made of different blends.
    recycling: The collection here takes plastic goods as well as packaging, and shreds them to make new ones.
    dropoff_other: It is not packaging, but the collection site gathers hard plastic so that it can be shredded and used again.
  small_wood_object:
    general: Worked wood and cork rot too slowly for compost, and are often glued, waxed or varnished.
    dropoff_other: The collection site chips wood to make board or fuel.
    food: Small pieces of bare wood rot down at the food waste plant here.
    garden: Shavings of bare wood rot down like other garden waste.
    recycling: It was sold as packaging, so its maker has paid for this collection, whatever it is made of.
  soft_garden_waste:
    garden: It rots into compost within months, which returns its nutrients to the soil.
    general: It can carry pests, seeds or plant diseases that survive composting.
  soft_toy:
    textiles: A clean cuddly toy can go to another child, or be shredded for filling.
    dropoff_other: At the collection site it stays clean and dry, so that it can go to another child.
    general: Its filling and plastic parts jam the machines that pull textiles apart into fibre.
  soil:
    dropoff_other: It is too heavy for a bin, and it neither rots nor burns, but it can be used again in landscaping.
    garden: A little potting compost is mostly plant fibre, and mixes back into new compost.
    food: A little potting compost is mostly plant fibre, and the food waste plant here can take it.
    general: It does not rot any further, and its grit wears out the machines that treat organic waste.
  soiled_packaging:
    general: Food that is stuck on goes mouldy and spoils the clean packaging around it.
    recycling: Packaging is washed at the plant here, so it only needs to be scraped empty.
  soiled_textile:
    general: Damp, mould and dirt spread through a container and ruin the good clothes in it.
    textiles: All textiles are kept out of general waste here, and sorters decide what can still be used.
  solid_fat:
    food: Fat is rich in energy, so it yields a lot of biogas. In a drain it would set and block the pipes.
    general: In a drain it sets and blocks the pipes, and no separate collection here takes it.
    dropoff_other: In a drain it sets and blocks the pipes, but collected by itself it can be made into biodiesel.
  sweepings:
    general: It is too fine, mixed or dirty to recycle, and would carry plastic fibres or harmful substances into compost.
    food: Hair is a natural protein, which rots down and adds nitrogen to compost.
    garden: Feathers are a natural protein, which rots down and adds nitrogen to compost.
  timber:
    dropoff_other: Glue, paint and nails make it unfit for compost, but it can be chipped for new board or for fuel.
  treated_wood:
    hazardous: It is soaked with copper, arsenic or tar oil, so it may only be burnt in a plant with special filters.
    dropoff_other: It is soaked with preservatives, so the site keeps it apart from clean wood and has it burnt safely.
  tyre:
    dropoff_other: Tyres may not be buried, but their steel can be recovered and their rubber ground up for new uses.
  underwear:
    textiles: Even if nobody will wear it again, clean cloth can be shredded for filling and insulation.
    dropoff_other: At the collection site it stays clean and dry, so that it can be used again or shredded.
    general: The textile collection here refuses it for reasons of hygiene, and its elastic cannot be recycled.
  vape:
    electrical: It has a lithium battery that can catch fire when crushed, and usually traces of poisonous nicotine.
    hazardous: It has a lithium battery that can catch fire when crushed, and usually traces of poisonous nicotine.
  vehicle_battery:
    hazardous: It holds lead and acid, or enough lithium to start a serious fire, and nearly all of it can be recovered.
  wax:
    general: Wax does not rot, and it smears over anything that is recycled with it.
    dropoff_other: Collected by itself, wax can be melted into new candles.
  wine_bottle:
    glass: Bottle glass loses no quality when it is melted, and labels simply burn off in the furnace.
    deposit: Most wine and spirit bottles carry a deposit here, which you get back when you return them.
  woody_garden_waste:
    garden: Wood rots slowly, so it is chipped first and then becomes mulch, compost or fuel.
    dropoff_other: It is too thick for the machines that make compost, so it is chipped separately.
  worn_accessory:
    general: Nobody can use it again, and its glued and tanned layers cannot be recycled.
    dropoff_other: Nobody can use it again, and tanned leather may hold chromium, so the collection site deals with it.
    textiles: The textile collection here takes worn-out things too, and sorters decide what can still be used.
  worn_textile:
    textiles: Clean cloth is useful even when it is torn, because it can be cut into rags or shredded into fibre.
    general: The textile collection here pays for itself by selling wearable clothes, and has no use for worn-out cloth.
    recycling: It was sold as packaging, so its maker has paid for this collection, whatever it is made of.

# Given when a console edit sends a kind to a category that it has no reason of its own for.
category_reason:
  recycling: The local sorting plant can pick this material out and pass it on to be made into something new.
  food: Food that is collected by itself becomes biogas and fertiliser instead of being burnt or buried.
  glass: Clean glass can be melted again and again, with less energy than new glass needs.
  general: No local collection can recycle this, and in another bin it would spoil material that can be recycled.
  paper: Clean, dry fibres can be pulped and made into new paper several times over.
  hazardous: It can start a fire or pollute soil and water, so trained staff have to handle it.
  textiles: Cloth that is kept clean and dry can be used again, or shredded for its fibres.
  electrical: Electrical parts hold both valuable metals and harmful substances, which only a specialist can separate.
  garden: Plant matter that is collected by itself rots down into compost for new growth.
  deposit: Returned containers stay clean enough to hold drinks again, and you get your money back.
  dropoff_other: Household collections cannot handle this, but a collection site can keep it apart for proper treatment.
