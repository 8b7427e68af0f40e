export const lines = (...rows) => `${rows.join('\n')}\n`;

/** Bottle banks about 110 m apart, northwards from the middle of Leeds. */
export function bankRows(count, { lat = 53.8, lng = -1.55, takes = 'Glass' } = {}) {
  return Array.from(
    { length: count },
    (_, index) => `Site ${index + 1},${(lat + index / 1000).toFixed(4)},${lng},${takes}`,
  );
}

export const bankList = (rows) => lines('Name,Latitude,Longitude,Materials', ...rows);

export function feature(coordinates, properties, type = 'Point') {
  return { type: 'Feature', geometry: coordinates && { type, coordinates }, properties };
}

export const collection = (...features) => ({ type: 'FeatureCollection', features });
