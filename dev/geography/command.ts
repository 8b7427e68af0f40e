import { COUNTRY_SHAPES_FILE, REGION_SHAPES_FILE } from '../../server/geography/files.ts';
import { writeAddressTable } from './addressTable.ts';
import { writeAliases } from './aliases.ts';
import { drawBritishCouncils, trimToLand } from './britishCouncils.ts';
import { drawCountries } from './countries.ts';
import { drawDanishTowns } from './danishTowns.ts';
import { writeExtents } from './extents.ts';
import { rankNorthernIrishCouncils } from './northernIreland.ts';
import { drawRegionsFromPieces } from './pieces.ts';
import { readPostcodeDirectory } from './postcodeDirectory.ts';
import { writePostcodeTable } from './postcodeTable.ts';
import { writeShapes } from './shapeFile.ts';
import { readTowns } from './towns.ts';

const postcodes = readPostcodeDirectory();
const towns = readTowns();
const countries = drawCountries();
const britishCouncils = drawBritishCouncils(postcodes, countries);
const otherRegions = drawRegionsFromPieces(drawDanishTowns(towns));

writeShapes(COUNTRY_SHAPES_FILE, countries);
writeShapes(REGION_SHAPES_FILE, [...britishCouncils, ...otherRegions]);
writeExtents([...trimToLand(britishCouncils), ...otherRegions]);
writeAddressTable();

// These place towns with the server's own lookup, so they need the shapes written above.
writePostcodeTable(postcodes, await rankNorthernIrishCouncils());
writeAliases(towns);
