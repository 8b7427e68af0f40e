import type { Strings } from '../locales/resources.ts';

type Credit = {
  use: keyof Strings['credits']['use'];
  notice: string;
  licence: string;
  url: string;
};

export const OPEN_STREET_MAP: Credit = {
  use: 'openStreetMap',
  notice: '© OpenStreetMap contributors',
  licence: 'Open Database License (ODbL)',
  url: 'https://www.openstreetmap.org/copyright',
};

/** Notices are in the words that their licences ask for, so they are not translated. */
export const CREDITS: Credit[] = [
  {
    use: 'boundaries',
    notice:
      'geoBoundaries (CC BY 4.0), © GeoBasis-DE / BKG 2021 (dl-de/by-2-0), © swisstopo and other national sources',
    licence: 'geoboundaries.org',
    url: 'https://www.geoboundaries.org',
  },
  OPEN_STREET_MAP,
  {
    use: 'postcodes',
    notice:
      'Contains OS data © Crown copyright and database right 2025. Contains Royal Mail data © Royal Mail copyright and database right 2025. Source: Office for National Statistics licensed under the Open Government Licence v3.0.',
    licence: 'Open Government Licence v3.0',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  {
    use: 'placeNames',
    notice: 'GeoNames',
    licence: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    use: 'addresses',
    notice: 'IPFire Location, IPFire Project',
    licence: 'CC BY-SA 4.0',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  {
    use: 'model',
    notice: 'SigLIP 2, Google',
    licence: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
  {
    use: 'typeface',
    notice: 'Inter, © The Inter Project Authors',
    licence: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
];
