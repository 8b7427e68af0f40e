# Words of addresses that show which country a file is about. Written as in materials.yaml.

AT: &german '*strasse, *str, *gasse, *platz, *weg'
CH: *german
DE: *german
DK: '*vej, *gade, *plads, *torv, *stræde'
EE: tänav, tn, tee, mnt, maantee, pst, küla
FI: '*tie, *katu, *kuja, *vägen, *gatan'
GB: &english road, rd, street, lane, avenue, drive, way, car park, centre
IE: *english
LT: g, gatvė, pr
LV: iela, gatve, pag, nov
SE: '*vägen, *gatan, *väg, *gata'
