import { expect, test } from 'vitest';
import { findRegionId } from '../../geography/locate.ts';

test.each([
  ['Graz', 47.071, 15.438, 'AT-6'],
  ['Geneva', 46.204, 6.143, 'CH-GE'],
  ['Stuttgart', 48.778, 9.18, 'DE-08111'],
  ['Aarhus', 56.157, 10.211, 'DK-0751'],
  ['Tartu', 58.38, 26.722, 'EE-0793'],
  ['Espoo', 60.205, 24.656, 'FI-hsy'],
  ['Cardiff', 51.481, -3.179, 'GB-W06000015'],
  ['Belfast', 54.597, -5.93, 'GB-N09000003'],
  ['Cork', 51.898, -8.475, 'IE-CO-CITY'],
  ['Vilnius', 54.687, 25.28, 'LT-13'],
  ['Riga', 56.949, 24.105, 'LV-0001000'],
  ['Kiruna', 67.856, 20.225, 'SE-2584'],
])('the centre of %s is in its region', (_place, lat, lng, regionId) => {
  expect(findRegionId({ lat, lng })).toBe(regionId);
});

test.each([
  ['the end of Southend Pier', 51.515, 0.722, 'GB-E06000033'],
  ['the mole at Warnemünde', 54.187, 12.087, 'DE-13003'],
  ['the pier at Palanga', 55.92, 21.043, 'LT-25'],
  ['the beach at Jūrmala', 56.98, 23.8, 'LV-0004000'],
  ['the harbour of Dún Laoghaire', 53.301, -6.128, 'IE-D-DLR'],
  ['a ferry off Helsinki', 60.12, 24.99, 'FI-hsy'],
])('%s belongs to the region on its shore', (_place, lat, lng, regionId) => {
  expect(findRegionId({ lat, lng })).toBe(regionId);
});

test.each([
  ['Heligoland', 54.182, 7.885, 'DE-01056'],
  ['Anholt', 56.705, 11.545, 'DK-0707'],
  ['Lundy', 51.17, -4.665, 'GB-E07000046'],
  ['Fair Isle', 59.53, -1.63, 'GB-S12000027'],
  ['Rathlin', 55.293, -6.195, 'GB-N09000004'],
  ['Kökar', 59.92, 20.91, 'FI-aland'],
  ['Büsingen', 47.697, 8.69, 'DE-08335'],
  ['Jungholz', 47.574, 10.447, 'AT-7'],
])('%s, cut off from its region, still belongs to it', (_place, lat, lng, regionId) => {
  expect(findRegionId({ lat, lng })).toBe(regionId);
});

test.each([
  ['Lifford', 54.833, -7.482, 'IE-DL'],
  ['Strabane', 54.827, -7.463, 'GB-N09000005'],
  ['Blacklion', 54.291, -7.877, 'IE-CN'],
  ['Belcoo', 54.297, -7.873, 'GB-N09000006'],
  ['Valga', 57.777, 26.04, 'EE-0857'],
  ['Valka', 57.775, 26.015, 'LV-0053000'],
  ['Kehl', 48.573, 7.808, 'DE-08317'],
  ['Narva', 59.376, 28.2, 'EE-0511'],
])('the border town of %s is on its own side', (_place, lat, lng, regionId) => {
  expect(findRegionId({ lat, lng })).toBe(regionId);
});

test.each([
  ['Frederiksberg', 55.679, 12.533, 'DK-0147'],
  ['Valby', 55.665, 12.513, 'DK-0101'],
  ['Smørumnedre', 55.742, 12.303, 'DK-0240'],
  ['the City of London', 51.514, -0.089, 'GB-E09000001'],
  ['Salford Cathedral', 53.484, -2.261, 'GB-E08000006'],
])('%s is told apart from the city around it', (_place, lat, lng, regionId) => {
  expect(findRegionId({ lat, lng })).toBe(regionId);
});

test.each([
  ['the port of Strasbourg', 48.573, 7.795],
  ['Słubice', 52.35, 14.562],
  ['Ivangorod', 59.374, 28.212],
  ['Vaduz', 47.141, 9.521],
  ["Campione d'Italia", 45.969, 8.971],
  ['Oslo', 59.913, 10.739],
  ['the Isle of Man', 54.15, -4.48],
  ['Jersey', 49.187, -2.107],
  ['Tórshavn', 62.01, -6.772],
  ['the middle of the North Sea', 56, 3],
  ['the North Pole', 90, 180],
])('%s is not covered', (_place, lat, lng) => {
  expect(findRegionId({ lat, lng })).toBeNull();
});

test('Raisio, which the boundary source lacks, goes to the area around it', () => {
  expect(findRegionId({ lat: 60.486, lng: 22.169 })).toBe('FI-lounais-suomen-jatehuolto');
});

test('a position on a line of the storage grid is found', () => {
  expect(findRegionId({ lat: 51.5, lng: -0.05 })).toBe('GB-E09000028');
});
