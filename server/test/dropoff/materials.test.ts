import { acceptanceOf } from '@binocle/common';
import { expect, test } from 'vitest';
import { materialsIn } from '../../importers/words/materialsIn.ts';

test.each([
  ['Glass - Clear/Green & Textiles', ['glass', 'clothes']],
  ['Food and drink cans, plastic bottles', ['cans', 'plastic']],
  ['Plastic food trays, garden furniture', ['plastic', 'bulky']],
  ['Car batteries, cooking oil', ['car_batteries', 'cooking_oil']],
  ['Gruenglascontainer, Altkleider, Grünschnitt', ['glass', 'clothes', 'garden']],
  ['Elektroschrott, Altmetall', ['electricals', 'scrap_metal']],
  ['Glasförpackningar, tidningar, metallförpackningar', ['glass', 'paper', 'cans']],
  ['Pap, madaffald, farligt affald', ['cardboard', 'food', 'hazardous_waste']],
  ['Lasipakkaukset, muovipakkaukset, biojäte', ['glass', 'plastic', 'food']],
  ['Klaaspakend, vanapaber, patareid', ['glass', 'paper', 'batteries']],
  ['Stikla iepakojums, Depozīta iepakojums', ['glass', 'deposit']],
  ['Stiklas, popierius, padangos', ['glass', 'paper', 'tyres']],
  ['Mad, rest, glasbobler', ['food', 'general', 'glass']],
  ['Segapakend', ['plastic', 'cans', 'drink_cartons']],
  ['Maisto ir virtuvės atliekos', ['food']],
  ['Glass, no cans, foil or paper', ['glass']],
  ['Papier (keine Kartons), Glas', ['paper', 'glass']],
  ['Paint is not accepted. Batteries', ['batteries']],
  ['Glasgow, Woodside, Cardiff, Flachglas, window glass', []],
])('"%s" states %j', (text, materials) => {
  expect(materialsIn(text)).toEqual(materials);
});

test.each([
  [['batteries'], 'batteries', 'yes'],
  [['batteries'], 'paint', 'no'],
  [[], 'paint', 'unknown'],
  [['glass'], 'paint', 'unknown'],
  [['hazardous_waste', 'engine_oil'], 'paint', 'unknown'],
  [['paper'], 'cardboard', 'unknown'],
])('a point that lists %j takes %s: %s', (materials, material, acceptance) => {
  expect(acceptanceOf({ materials }, material)).toBe(acceptance);
});
