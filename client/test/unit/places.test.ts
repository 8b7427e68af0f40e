import { createClusterer } from '../../utils/clusters.ts';
import { toPlaces } from '../../utils/places.ts';

const CENTRE = { lat: 52.5, lng: 13.4 };
const GREEN_BIN = { categoryId: 'glass', colourHex: '#2E8B57', requiresDropoff: false };
const SEARCH = {
  centre: CENTRE,
  categoryId: null,
  answer: null,
  region: { bbox: [13, 52, 14, 53] },
  bins: [GREEN_BIN],
};

const point = (fields) => ({ id: 'a', ...CENTRE, categories: ['glass'], materials: [], ...fields });
const placeOf = (fields, search) => toPlaces([point(fields)], { ...SEARCH, ...search })[0];

/** A row of places that runs north from the centre, 11 m apart. */
const rowOf = (length) =>
  Array.from({ length }, (_, step) => placeOf({ id: `${step}`, lat: CENTRE.lat + step / 10_000 }));

test.each([
  ['bottleBank', ['glass'], []],
  ['batteryBox', ['hazardous'], ['batteries']],
  ['recyclingPoint', ['glass', 'paper'], []],
  ['recyclingCentre', ['hazardous', 'dropoff_other'], []],
  ['collectionPoint', ['dropoff_other'], ['cooking_oil']],
])('a point is a %s when it has the categories %j and lists %j', (type, categories, materials) => {
  expect(placeOf({ categories, materials }).type).toBe(type);
});

test('the item’s own material is named first', () => {
  const answer = { categoryId: 'hazardous', material: 'paint', bin: { categoryId: 'hazardous' } };

  const place = placeOf(
    { categories: ['hazardous'], materials: ['batteries', 'paint'] },
    { answer },
  );

  expect(place.materials).toEqual(['paint', 'batteries']);
});

describe('a pin', () => {
  test('has the colour of the region’s bin', () => {
    expect(placeOf().look.colourHex).toBe('#2E8B57');
  });

  test('is plain outside the region', () => {
    expect(placeOf({ lat: 54 }).look.colourHex).toBeNull();
  });

  test('is plain where the public container’s colour is unknown', () => {
    const bins = [GREEN_BIN, { categoryId: 'glass', colourHex: null, requiresDropoff: true }];

    expect(placeOf({}, { bins }).look.colourHex).toBeNull();
  });
});

describe('neighbouring pins', () => {
  test('cluster below zoom 14', () => {
    const spots = createClusterer(rowOf(3))({ centre: CENTRE, zoom: 13.9 });

    expect(spots).toMatchObject([{ type: 'cluster', count: 3, splitsAtZoom: 14 }]);
  });

  test('stand alone from zoom 14', () => {
    const spots = createClusterer(rowOf(3))({ centre: CENTRE, zoom: 14 });

    expect(spots.map(({ type }) => type)).toEqual(['pin', 'pin', 'pin']);
  });

  test('are limited to the 100 nearest to the middle of the map', () => {
    const places = rowOf(300);

    const spots = createClusterer(places)({ centre: places.at(-1), zoom: 18 });

    expect(spots.map(({ place }) => place)).toEqual(places.slice(-100).reverse());
  });
});
