# The usual headings of columns, written as in materials.yaml. The first in a list is preferred.

# One word of the heading is enough for these, as in "X koordināta (LKS92)".
lat: >-
  lat, *latitud*, latt*, *breitengrad, *breite, breddegrad, bredde, leveysaste, leveyspiiri, leveys,
  laiuskraad, laius, platums, platuma
lng: >-
  lng, lon, long, *longitud*, longt*, *längengrad, *länge, længdegrad, længde, pituusaste,
  pituuspiiri, pituus, pikkuskraad, pikkus, garums, ilguma
north: >-
  north, *northing*, hochwert, hoch, hw, nordwert, nord, norr, nordlig, pohjoinen, pohjoiskoord*, n,
  nkoord*, ncoord*
east: >-
  east, *easting*, rechtswert, rechts, rw, ostwert, ost, östlig, itä, itäkoord*, e, ekoord*, ecoord*
x: x, xcoord*, xcord*, xkoord*, *coordx, *koordx, *koordinatex, utmx, itmx, posx, xpos, geox, xwert, xref
y: y, ycoord*, ycord*, ykoord*, *coordy, *koordy, *koordinatey, utmy, itmy, posy, ypos, geoy, ywert, yref
position: >-
  geom*, shape, wkt, geo, geopoint, point, position, coord*, koord*, latlng, latlon*, gps, sijainti

# For the rest, the whole heading must match.
name: >-
  name, site name, location name, facility name, centre name, place name, station name, shop name,
  store name, name of *, *site, *centre, facility, bring bank, title, bezeichnung, standortname,
  standortbezeichnung, einrichtung, titel, namn, stationsnamn, platsnamn, anläggning*, benämning, navn,
  pladsnavn, stednavn, nimi, nimi fi, kohteen nimi, pisteen nimi, nimetus, *nosaukums, *pavadinimas,
  sammelstelle, wertstoffhof, recyclinghof, station, inhalt, label
address: >-
  address, address 1, address line 1, full address*, site address*, street address, addr, adresse,
  stadtplanadresse, standortadresse, anschrift, adress, gatuadress, besöksadress, osoite, katuosoite,
  käyntiosoite, lähiosoite, aadress, lähiaadress, täisaadress, adrese, pilna adrese, adresas,
  *aikštelės adresas, konteinerio adresas, objekto adresas, vietos adresas
place: >-
  standort, location, site loc*, location desc*, standortbeschreibung, standplatz, stellplatz,
  aufstellort, containerstandort, lage, lagebez*, lagebeschreibung, place, plats, placering, sted,
  lokation, beliggenhed, sijainti, paikka, kohde, asukoht, atrašanās vieta, vieta
street: >-
  street, street name, road, road name, strasse*, str, str name, gata, gatunamn, vej, vejnavn, gade,
  katu, tänav, iela, gatvė
streetSide: bezug
houseNumber: >-
  house number, house no, street number, hausnummer, haus nr, hnr, hsnr, onr, gatunummer, husnummer,
  hus nr, talon numero, maja nr, mājas nr, namo nr, namo numeris
hours: >-
  *opening, *opening hours*, *opening time*, opening h*, open* hours, open* times, open, hours,
  hours of *, summer*, winter*, *öff*zeit*, öffnungs*, einwurfzeit*, einwurfszeit*, annahmezeit*,
  öppettid*, öppet, åbningstid*, aabningstid*, aukiolo*, avoinna, lahtioleku*, avatud, darba laik*,
  darbo laik*, darbo valand*
weekday: >-
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, fri, sat, sun,
  montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag, mo, di, mi, do, fr, sa, so,
  måndag, tisdag, tirsdag, onsdag, torsdag, fredag, lördag, söndag, maanantai, tiistai, keskiviikko,
  torstai, perjantai, lauantai, sunnuntai, esmaspäev, teisipäev, kolmapäev, neljapäev, reede, laupäev,
  pühapäev, pirmdiena, otrdiena, trešdiena, ceturtdiena, piektdiena, sestdiena, svētdiena,
  pirmadienis, antradienis, trečiadienis, ketvirtadienis, penktadienis, šeštadienis, sekmadienis
materials: >-
  *material*, *accept*, *takes*, *items, facilities, recycling, recyclables, recycling facilities,
  waste, *stream*, *type, *types, type of *,
  *categor*, banks, containers, *fraction*, *fraktion*, *typ, *typen, *art, *arten, *sorte, *sorten,
  *kategori*, rubrik, wertstoff, wertstoffe, abfall, abfälle, sammelgut, *avfallsslag, *typer, affald,
  *jätelaji*, *jakeet, *jae, *tyyppi, *liik, *liigid, *tüüp, *veid*, *tips, *rūšis, *rūšys, *tipas,
  *atliekos, *frakcij*
public: >-
  public, public access, is public, open to *public, öffentlich*, offentlig*, julkinen, avalik,
  publisk*, viešas
private: private, is private, privat, yksityinen, privaatne, privāts, privatus
access: access, access type, zugang, zugänglichkeit, tillgång, adgang, pääsy, ligipääs, pieeja, prieiga
active: active, is active, in use, aktiv, in betrieb, i drift, käytössä, aktiivne, aktīvs, aktyvus
closed: closed, removed, geschlossen, stängd, lukket, suljettu, suletud, slēgts, uždaryta
status: status, site status, tila, staatus, olek, statuss, būsena, statusas
