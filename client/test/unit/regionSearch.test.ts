import { createRegionSearch } from '../../utils/regionSearch.ts';

const region = (name, ...aliases) => ({ id: name, name, aliases });

const namesFound = (regions, query, language = 'en') =>
  createRegionSearch(regions, language)(query).map((match) => match.region.name);

test.each([
  ['MÜNCHEN', 'München (Stadt)'],
  ['munchen', 'München (Stadt)'],
  ['Muenchen', 'München (Stadt)'],
  ['Kobenhavn', 'København'],
  ['Koebenhavn', 'København'],
  ['Århus', 'Aarhus'],
  ['giessen', 'Gießen'],
  [' st gallen ', 'St. Gallen'],
  ['kings lynn', "King's Lynn and West Norfolk"],
  ['siauliu', 'Šiaulių miesto savivaldybė'],
])('"%s" finds %s', (query, name) => {
  expect(namesFound([region('Leeds'), region(name)], query)).toEqual([name]);
});

test('a whole name comes before a beginning, a later word and a part of a word', () => {
  const regions = ['Herbergen', 'Am Berg', 'Bergstraße', 'Berg'].map((name) => region(name));

  expect(namesFound(regions, 'berg')).toEqual(['Berg', 'Bergstraße', 'Am Berg', 'Herbergen']);
});

test('a region found by an alias says which', () => {
  const search = createRegionSearch([region('HSY', 'Helsinki', 'Espoo')], 'en');

  expect(search('espoo')).toMatchObject([{ alias: 'Espoo' }]);
});

test('a region whose own name matches is listed once, with no alias', () => {
  const search = createRegionSearch([region('Genève', 'Geneva', 'Genf')], 'en');

  expect(search('gen')).toMatchObject([{ alias: null }]);
});

test('with no query, regions follow the alphabet of the language', () => {
  const regions = ['Älmhult', 'Ystad', 'Ale'].map((name) => region(name));

  expect(namesFound(regions, '', 'sv')).toEqual(['Ale', 'Ystad', 'Älmhult']);
});
