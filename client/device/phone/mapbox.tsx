import type { Position } from '@binocle/common';
import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  type CameraStop,
} from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Device, MapViewProps } from '../types.ts';

const LIGHT_STYLE = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE = 'mapbox://styles/mapbox/dark-v11';
const MOVE_MS = 250;
const CREDITS_MARGIN = 8;

/** Null without a token: on Android, even switching telemetry off would then crash the app. */
export function createMapboxView(): Device['MapView'] {
  const token: string | undefined = Constants.expoConfig?.extra?.mapboxToken;
  if (!token) return null;

  // Mapbox is left alone until a map is first shown.
  let starting: Promise<void> | undefined;
  const start = (): Promise<void> =>
    (starting ??= setAccessToken(token).then(() => setTelemetryEnabled(false)));

  return function MapboxView(props) {
    const [hasStarted, setHasStarted] = useState(false);
    const reportFailure = useEffectEvent(props.onLoadError);
    useEffect(() => {
      start().then(
        () => setHasStarted(true),
        () => reportFailure(),
      );
    }, []);
    return hasStarted ? <StartedMap {...props} /> : null;
  };
}

function StartedMap({
  viewport,
  insets,
  sheetHeight,
  markers,
  dark,
  onViewportChange,
  onLoadError,
}: MapViewProps): ReactNode {
  const camera = useRef<Camera>(null);
  const hasLoaded = useRef(false);
  const animationDuration = useReducedMotion() ? 0 : MOVE_MS;

  const stop: CameraStop = {
    centerCoordinate: toCoordinate(viewport.centre),
    zoomLevel: viewport.zoom,
    padding: {
      paddingTop: insets.top,
      paddingBottom: insets.bottom,
      paddingLeft: 0,
      paddingRight: 0,
    },
  };
  // As a prop, the same stop twice would not bring back a map that the user has panned away.
  const move = useEffectEvent(() => camera.current?.setCamera({ ...stop, animationDuration }));
  useEffect(() => {
    move();
  }, [viewport]);

  const bottom = Math.ceil(sheetHeight) + CREDITS_MARGIN;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={dark ? DARK_STYLE : LIGHT_STYLE}
      projection="mercator"
      logoPosition={{ bottom, left: CREDITS_MARGIN }}
      attributionPosition={{ bottom, right: CREDITS_MARGIN }}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android's SurfaceView does not fade or slide with the screen that holds it.
      surfaceView={false}
      onMapIdle={({ properties: { center, zoom } }) => {
        const [lng, lat] = center as [number, number];
        onViewportChange({ centre: { lat, lng }, zoom });
      }}
      onDidFinishLoadingMap={() => (hasLoaded.current = true)}
      // A tile that fails later leaves a blank patch, which is no reason to take the map away.
      onMapLoadingError={() => {
        if (!hasLoaded.current) onLoadError();
      }}
    >
      <Camera ref={camera} defaultSettings={stop} />
      {markers.map(({ id, position, isOnTop, view }) => (
        <MarkerView key={id} coordinate={toCoordinate(position)} isSelected={isOnTop} allowOverlap>
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}

function toCoordinate({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}
