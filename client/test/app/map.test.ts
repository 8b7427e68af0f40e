import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BERLIN, launchIn, phone, VILNIUS, wire } from '../support/app.tsx';
import { FakeMap } from '../support/fakeMap.tsx';
import { server } from '../support/server.ts';
import {
  choose,
  findButton,
  lookUp,
  moveTo,
  see,
  seeAnswer,
  submitText,
  tap,
} from '../support/steps.ts';

const OSM = '© OpenStreetMap contributors';
const KM_PER_DEGREE = 111.195;
const IN_HAMBURG = { lat: 53.551234, lng: 9.993789 };

const POINTS = [
  { km: 0.3, name: '', categories: 'glass', materials: 'glass', credit: OSM },
  { km: 0.35, name: 'Kiosk', categories: 'hazardous', materials: 'batteries' },
  {
    km: 3,
    name: 'Depot',
    categories: 'hazardous',
    materials: 'paint|chemicals',
    hours: 'Mo-Fr 09:00-17:00',
  },
  { km: 5, name: 'Yard', categories: 'hazardous|textiles|electrical|dropoff_other', materials: '' },
  { km: 14, name: 'Supermarket', categories: 'deposit', materials: 'deposit' },
];

let berlin;
const northOfCentre = (km) => ({
  lat: berlin.centroidLat + km / KM_PER_DEGREE,
  lng: berlin.centroidLng,
});

const map = () => screen.getByTestId('map');
const lastSearch = () =>
  Object.fromEntries(new URLSearchParams(wire.requestsTo('/dropoff').at(-1).url.split('?')[1]));

function hasAllowedLocation(position) {
  phone.isAt(position);
  phone.device.location.hasPermission = async () => true;
}

async function openMap() {
  await launchIn(BERLIN);
  await tap('Drop-off map');
}

async function openMapAt(viewport) {
  await openMap();
  await findButton(/^Zoom in on/);
  fireEvent(map(), 'viewportChange', viewport);
}

async function findDropOff(text) {
  await launchIn(BERLIN);
  await submitText(text);
  await tap('Find drop-off');
}

beforeAll(async () => {
  berlin = await server.getRegion(BERLIN);
  for (const { km, name, categories, materials, hours = '', credit = '' } of POINTS) {
    const { lat, lng } = northOfCentre(km);
    await server.edit(`
      INSERT INTO dropoff_overrides (name, lat, lng, categories, materials, opening_hours, credit)
      VALUES ('${name}', ${lat}, ${lng}, '${categories}', '${materials}', '${hours}', '${credit}')`);
  }
});

beforeEach(() => {
  phone.device.MapView = FakeMap;
});

describe('from an answer', () => {
  test('acceptance 7: "Find drop-off" opens the map filtered, with pins', async () => {
    await findDropOff('battery');

    expect(await findButton('Pin: Kiosk')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Hazardous waste' })).toBeChecked();
    expect(screen.queryByText('Bottle bank')).toBeNull();
  });

  test('acceptance 7: with no point near, it says so', async () => {
    await findDropOff('beer can');

    expect(await see('No points found within 10 km')).toBeOnTheScreen();
  });

  test('an item that is collected from home offers no drop-off', async () => {
    await launchIn(BERLIN);
    await submitText('newspaper');
    await seeAnswer();

    expect(screen.queryByText('Find drop-off')).toBeNull();
  });

  test('paint is not sent to a battery box', async () => {
    await findDropOff('paint');
    await see('Depot');

    expect(screen.queryByText('Kiosk')).toBeNull();
  });

  test('a recycling centre that lists nothing is offered for glass as "check first"', async () => {
    await findDropOff('glass jar');

    expect(await findButton(/^Yard/)).toHaveTextContent(/Check first/);
  });

  test('another chip shows its category, whatever the item', async () => {
    await findDropOff('paint');
    await choose('Glass');

    expect(await see('Bottle bank')).toBeVisible();
  });

  test('an old answer searches the region that it was given in', async () => {
    await launchIn(BERLIN);
    await lookUp('battery');
    await moveTo(/^Lithuania/, (await server.getRegion(VILNIUS)).name);
    await tap(/^Battery/);
    await tap('Find drop-off');

    expect(await see('Kiosk')).toBeVisible();
  });
});

describe('an empty search', () => {
  beforeEach(() => findDropOff('beer can'));

  test('can be widened to 25 km', async () => {
    await see('No points found within 10 km');
    await tap('Widen to 25 km');

    expect(await see('Supermarket')).toBeVisible();
  });

  test('says where the item usually goes', async () => {
    expect(await see(/usually have a return machine/)).toBeOnTheScreen();
  });

  test('links to the authority', async () => {
    fireEvent.press(await screen.findByRole('link', { name: /can name the nearest place/ }));

    await waitFor(() =>
      expect(phone.device.links.openWebsite).toHaveBeenCalledWith(berlin.authority.url),
    );
  });
});

describe('where it searches', () => {
  test('without permission, it centres on the region', async () => {
    await openMap();
    await see('Centre of Berlin');

    expect(map().props.viewport.centre).toEqual(northOfCentre(0));
  });

  test('without permission, opening it shows no prompt', async () => {
    await openMap();
    await see('Centre of Berlin');

    expect(phone.device.location.findPosition).not.toHaveBeenCalled();
  });

  test('with permission, it centres on the user', async () => {
    hasAllowedLocation(northOfCentre(4.5));
    await openMap();
    await see('Near you');

    await waitFor(() => expect(map().props.viewport.centre).toEqual(northOfCentre(4.5)));
  });

  test('"Use my location" lists the nearest to the user first', async () => {
    phone.isAt(northOfCentre(4.5));
    await openMap();
    await tap('Use my location');
    await see('5 points');

    const names = screen.getAllByText(/^(Kiosk|Depot|Yard)$/).map(({ props }) => props.children);
    expect(names).toEqual(['Yard', 'Depot', 'Kiosk']);
  });

  test('a refusal offers the system settings', async () => {
    await openMap();
    await tap('Use my location');
    await tap('Open settings');

    expect(phone.device.links.openSystemSettings).toHaveBeenCalled();
  });

  test('the position leaves the phone at 3 decimals', async () => {
    hasAllowedLocation(IN_HAMBURG);
    await openMap();
    await see('No points found within 10 km');

    expect(lastSearch()).toEqual({ lat: '53.551', lng: '9.994', radius: '10' });
  });

  test('a traveller is warned, and can look at the region instead', async () => {
    hasAllowedLocation(IN_HAMBURG);
    await openMap();
    await see(/far from your region/);
    await tap('Show Berlin');

    expect(await see('Kiosk')).toBeVisible();
  });

  test('"Search this area" searches where the map was moved to', async () => {
    await openMapAt({ centre: northOfCentre(20), zoom: 12 });
    await tap('Search this area');

    expect(await see('Supermarket')).toBeVisible();
  });
});

describe('a place', () => {
  beforeEach(() => openMapAt({ centre: northOfCentre(0), zoom: 12 }));

  test('comes out of its cluster at a tap', async () => {
    await tap('Zoom in on 2 points');

    expect(await findButton('Pin: Bottle bank')).toBeVisible();
  });

  test.each([
    ['distance', '3 km from the region’s centre'],
    ['materials', 'Paint, Chemicals'],
    ['hours', 'Mon–Fri 09:00–17:00'],
  ])('shows its %s when its pin is tapped', async (_fact, text) => {
    await tap('Pin: Depot');

    expect(await see(text)).toBeOnTheScreen();
  });

  test('hands "Directions" to the maps app', async () => {
    await tap(/^Depot/);
    await tap('Directions');

    await waitFor(() =>
      expect(phone.device.links.openDirections).toHaveBeenCalledWith(northOfCentre(3)),
    );
  });

  test('says so when no maps app opens', async () => {
    phone.device.links.openDirections.mockRejectedValue(new Error('No activity found'));
    await tap(/^Depot/);
    await tap('Directions');

    expect(await see('No maps app on this phone could be opened.')).toBeOnTheScreen();
  });

  test('closes on Back, leaving the list', async () => {
    await tap(/^Depot/);
    await findButton('Directions');
    await tap('Back');

    expect(await see('4 points')).toBeVisible();
  });
});

describe('a failed request', () => {
  beforeEach(async () => {
    wire.breaks('/dropoff');
    await openMap();
    await see('No connection');
  });

  test('is not shown as "No points"', () => {
    expect(screen.queryByText(/^No points/)).toBeNull();
  });

  test('can be retried', async () => {
    wire.recovers();
    await tap('Retry');

    expect(await see('Kiosk')).toBeVisible();
  });
});

describe('when tiles fail', () => {
  beforeEach(async () => {
    await openMap();
    fireEvent(await screen.findByTestId('map'), 'loadError');
    await see('The map did not load');
  });

  test('the list still leads to "Directions"', async () => {
    await tap(/^Depot/);

    expect(await findButton('Directions')).toBeOnTheScreen();
  });

  test('the map can be loaded again', async () => {
    await tap('Load the map again');

    expect(await findButton('Pin: Depot')).toBeVisible();
  });
});

test('with no map token, the list links to OpenStreetMap’s licence', async () => {
  phone.device.MapView = null;
  await openMap();
  fireEvent.press(await screen.findByRole('link', { name: /OpenStreetMap contributors/ }));

  await waitFor(() =>
    expect(phone.device.links.openWebsite).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    ),
  );
});
