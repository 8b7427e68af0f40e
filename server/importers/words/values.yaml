# The words in cells, written as in materials.yaml.

yes: >-
  yes, y, true, t, x, ja, j, wahr, vorhanden, sant, sand, kyllä, k, tosi, jah, tõene, jā, ir, patiess,
  taip, tiesa, yra
no: >-
  no, n, false, f, nein, falsch, nej, falskt, falsk, ei, epätosi, väär, nē, nav, aplams, netiesa, nėra
private: >-
  private, residents only, staff only, not public, privat, nicht öffentlich, ej offentlig,
  ikke offentlig, yksityinen, privaatne, privāts, privatus
closed: >-
  closed, removed, inactive, decommissioned, planned, proposed, geschlossen, abgebaut, aufgelöst,
  inaktiv, ausser betrieb, geplant, stängd, nedlagd, planerad, lukket, nedlagt, planlagt, suljettu,
  poistettu, suletud, slēgts, uždaryt*, planuojam*, permanently closed, now closed
negation: >-
  no, not, non, except, excluding, excluded, without, cannot, unaccept*, prohibited, kein*, nicht, nein,
  ohne, ausser, ausgenommen, ej, inte, ingen, inget, inga, nej, utom, utan, ikke, undtagen, uden, ei,
  paitsi, ilman, välja arvatud, mitte, nav, izņemot, nepieņem*, bez, ne, išskyrus, nepriim*
conjunction: and, und, och, og, ja, un, ir
