import { createScanSearch, withDayHeadings } from '../../utils/historyRows.ts';

const named = (...names) => names.map((itemName) => ({ itemName }));
const madeAt = (day, hour, minute) => ({
  createdAt: new Date(2027, 0, day, hour, minute).toISOString(),
});

test('a search forgives case and accents', () => {
  expect(createScanSearch(named('Šiukšlių maišas', 'Stiklainis'))('SIUKSLIU')).toEqual(
    named('Šiukšlių maišas'),
  );
});

test('a search finds a word inside a compound, and keeps the order', () => {
  const search = createScanSearch(named('Pizzakarton', 'Batterie', 'Karton', 'Pizzakarton'));

  expect(search('karton')).toEqual(named('Pizzakarton', 'Karton', 'Pizzakarton'));
});

test('a text that some name holds finds no near misses', () => {
  expect(createScanSearch(named('Plastic bag', 'Glass jar'))('glas')).toEqual(named('Glass jar'));
});

test('a new heading starts at local midnight', () => {
  const rows = withDayHeadings([madeAt(8, 12, 0), madeAt(8, 0, 1), madeAt(7, 23, 59)]);

  expect(rows.map(({ type }) => type)).toEqual(['day', 'scan', 'scan', 'day', 'scan']);
});
