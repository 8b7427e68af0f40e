condition:
  fi_caddy_liner: Certified compostable, and filled with food waste?
  fi_food_stuck: Food stuck to it?

note:
  fi_old_colour: This is the usual colour of older bins. New bins and signs use other colours, so go by the name.
  fi_old_name: Finland is changing this name to Sekajäte, so your bin may carry either.
  fi_worn_textiles: Take them to a textile collection point, clean, dry and in a closed bag. The mixed waste bin is allowed too.
