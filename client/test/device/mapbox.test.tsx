import * as Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';
import { createMapboxView } from '../../device/phone/mapbox.tsx';

const mockSetCamera = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
    MapView: jest.fn((props) => <View testID="map" {...props} />),
    MarkerView: (props) => <View testID="marker" {...props} />,
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const BERLIN = { lat: 52.52, lng: 13.405 };
const firstCallOf = (mock) => mock.mock.invocationCallOrder[0];

function showMap() {
  const MapboxView = createMapboxView();
  const props = {
    viewport: { centre: BERLIN, zoom: 12 },
    insets: { top: 100, bottom: 300 },
    sheetHeight: 420,
    markers: [{ id: 'a', position: BERLIN, isOnTop: false, view: <Text>Pin</Text> }],
    dark: false,
    onViewportChange: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(<MapboxView {...props} />);
  return { ...props, change: (changes) => screen.rerender(<MapboxView {...props} {...changes} />) };
}

const findMap = () => screen.findByTestId('map');

beforeEach(() => {
  Constants.expoConfig.extra.mapboxToken = 'pk.test';
});

test('without a token there is no map', () => {
  Constants.expoConfig.extra.mapboxToken = undefined;

  expect(createMapboxView()).toBeNull();
});

test('nothing of Mapbox is called until a map is shown', () => {
  createMapboxView();

  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry goes off after the token is set and before the map is drawn', async () => {
  showMap();
  await findMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(firstCallOf(Mapbox.setAccessToken)).toBeLessThan(firstCallOf(Mapbox.setTelemetryEnabled));
  expect(firstCallOf(Mapbox.setTelemetryEnabled)).toBeLessThan(firstCallOf(Mapbox.MapView));
});

test('a failure to start is reported as a map that did not load', async () => {
  Mapbox.setAccessToken.mockRejectedValueOnce(new Error('Refused'));
  const { onLoadError } = showMap();

  await waitFor(() => expect(onLoadError).toHaveBeenCalled());
});

test('the logo and the attribution stand above the sheet', async () => {
  const { sheetHeight } = showMap();
  const { logoPosition, attributionPosition } = (await findMap()).props;

  expect(logoPosition.bottom).toBeGreaterThan(sheetHeight);
  expect(attributionPosition.bottom).toBeGreaterThan(sheetHeight);
});

test('the dark theme has a dark map', async () => {
  const { change } = showMap();
  await findMap();

  change({ dark: true });

  expect((await findMap()).props.styleURL).toContain('dark');
});

test('a marker is placed longitude first', async () => {
  showMap();

  expect((await screen.findByTestId('marker')).props.coordinate).toEqual([13.405, 52.52]);
});

test('the same viewport, sent again, moves the camera back', async () => {
  const { change, viewport } = showMap();
  await findMap();
  mockSetCamera.mockClear();

  change({ viewport: { ...viewport } });

  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [13.405, 52.52], zoomLevel: 12 }),
  );
});

test('a map at rest reports its viewport', async () => {
  const { onViewportChange } = showMap();

  fireEvent(await findMap(), 'mapIdle', { properties: { center: [13.405, 52.52], zoom: 14.5 } });

  expect(onViewportChange).toHaveBeenCalledWith({ centre: BERLIN, zoom: 14.5 });
});

test('an error before the map has loaded is reported', async () => {
  const { onLoadError } = showMap();

  fireEvent(await findMap(), 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});

test('a tile that fails later does not take the map away', async () => {
  const { onLoadError } = showMap();

  fireEvent(await findMap(), 'didFinishLoadingMap');
  fireEvent(await findMap(), 'mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});
