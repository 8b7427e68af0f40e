import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../client/components/base/IconButton.tsx';
import { Text } from '../../../client/components/base/Text.tsx';
import { RADIUS, TYPE } from '../../../client/constants/theme.ts';
import type { MapViewport, MapViewProps } from '../../../client/device/types.ts';
import { themedStyles } from '../../../client/hooks/useTheme.ts';
import { clamp } from '../../../client/utils/mapGeometry.ts';
import { toPixel, toPosition } from './projection.ts';
import { Streets } from './Streets.tsx';

const MIN_ZOOM = 5;
const MAX_ZOOM = 19;
const REST_MS = 120;
const MARKER_BOX_PX = 80;

/** Takes Mapbox's place in the browser and in Expo Go. Markers lie true, on invented streets. */
export function StandInMap({
  viewport,
  insets,
  sheetHeight,
  markers,
  dark,
  onViewportChange,
}: MapViewProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Like the logo that it stands in for, the label does not grow with the text size.
  const labelSize = {
    fontSize: TYPE.caption.fontSize / fontScale,
    lineHeight: TYPE.caption.lineHeight / fontScale,
  };
  const [size, setSize] = useState({ x: 0, y: 0 });
  const [shown, setShown] = useState(viewport);
  useEffect(() => setShown(viewport), [viewport]);
  useEffect(() => {
    const timer = setTimeout(() => onViewportChange(shown), REST_MS);
    return () => clearTimeout(timer);
  }, [shown, onViewportChange]);

  const zoomBy = (levels: number): void =>
    setShown(({ centre, zoom }) => ({ centre, zoom: clamp(zoom + levels, MIN_ZOOM, MAX_ZOOM) }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => setShown((from) => dragged(from, changeX, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange)));

  const middle = { x: size.x / 2, y: (size.y + insets.top - insets.bottom) / 2 };
  const centre = toPixel(shown.centre, shown.zoom);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setSize({ x: layout.width, y: layout.height })}
        style={styles.map}
      >
        <Streets viewport={shown} middle={middle} size={size} dark={dark} />

        {markers.map(({ id, position, isOnTop, view }) => {
          const { x, y } = toPixel(position, shown.zoom);
          const left = middle.x + x - centre.x;
          const top = middle.y + y - centre.y;
          if (left < 0 || left > size.x || top < 0 || top > size.y - sheetHeight) return null;
          return (
            <View key={id} style={[styles.marker, { left, top, zIndex: isOnTop ? 1 : 0 }]}>
              {view}
            </View>
          );
        })}
        <View style={[styles.foot, { bottom: sheetHeight }]}>
          <Text variant="caption" colour="inkSoft" style={[styles.label, labelSize]}>
            Stand-in map: not real streets
          </Text>
          <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />
          <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />
        </View>
      </View>
    </GestureDetector>
  );
}

function dragged({ centre, zoom }: MapViewport, rightPx: number, downPx: number): MapViewport {
  const { x, y } = toPixel(centre, zoom);
  return { centre: toPosition({ x: x - rightPx, y: y - downPx }, zoom), zoom };
}

const useStyles = themedStyles(({ colours }) => ({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_PX,
    height: MARKER_BOX_PX,
    margin: -MARKER_BOX_PX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  foot: {
    position: 'absolute',
    zIndex: 2,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    padding: 8,
    pointerEvents: 'box-none',
  },
  label: {
    flexShrink: 1,
    maxWidth: 108,
    marginRight: 'auto',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.card,
  },
}));
