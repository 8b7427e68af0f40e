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
