condition:
  at_meat_allowed: Does your municipality allow meat in its organic waste?

note:
  at_medicines: Hand them in without the cardboard box. Many pharmacies take them back too, but do not have to.
  at_oil_bucket: Collect it in the bucket that your recycling centre hands out, and swap the full one for a clean one there.
  at_street_point: If your home has no such bin or sack, use the one at a street collection point.
