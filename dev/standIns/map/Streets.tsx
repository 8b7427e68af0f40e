import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapViewport } from '../../../client/device/types.ts';
import { toPixel, type Pixel } from './projection.ts';

const LIGHT = { street: '#FFFFFF', block: '#E4EAF1', park: '#CDEBD5', water: '#C5DFF8' };
const DARK = { street: '#222E42', block: '#111A2C', park: '#122B26', water: '#10284A' };

const SMALLEST_BLOCK_PX = 44;
const TILT_RADIANS = -0.3;
const BLOCKS_BETWEEN_AVENUES = 4;

type Props = { viewport: MapViewport; middle: Pixel; size: Pixel; dark: boolean };

/** An invented grid of blocks, parks and ponds, so that panning and zooming can be seen. */
export function Streets({ viewport: { centre, zoom }, middle, size, dark }: Props): ReactNode {
  const palette = dark ? DARK : LIGHT;
  const blockPx = SMALLEST_BLOCK_PX * 2 ** (zoom % 1);
  const { x, y } = toPixel(centre, zoom);
  // The grid is drawn square, then turned about the middle, so it must reach the farthest corner.
  const reach = Math.hypot(middle.x, Math.max(middle.y, size.y - middle.y));
  const columns = spans(
    x * Math.cos(TILT_RADIANS) + y * Math.sin(TILT_RADIANS) - reach,
    2 * reach,
    blockPx * 1.5,
  );
  const rows = spans(
    y * Math.cos(TILT_RADIANS) - x * Math.sin(TILT_RADIANS) - reach,
    2 * reach,
    blockPx,
  );

  return (
    <View
      style={{
        left: middle.x - reach,
        top: middle.y - reach,
        width: 2 * reach,
        height: 2 * reach,
        transform: [{ rotate: `${TILT_RADIANS}rad` }],
        backgroundColor: palette.street,
      }}
    >
      {rows.flatMap((row) =>
        columns.map((column) => (
          <View
            key={`${column.index} ${row.index}`}
            style={{
              position: 'absolute',
              left: column.start,
              top: row.start,
              width: column.length,
              height: row.length,
              borderRadius: 4,
              backgroundColor: palette[groundAt(column.index, row.index)],
            }}
          />
        )),
      )}
    </View>
  );
}

type Span = { index: number; start: number; length: number };

/** The blocks along one side of the grid, whose edge lies `edgePx` into the world. */
function spans(edgePx: number, sidePx: number, blockPx: number): Span[] {
  const first = Math.floor(edgePx / blockPx);
  return Array.from({ length: Math.ceil(sidePx / blockPx) + 1 }, (_, step) => {
    const index = first + step;
    const streetPx = index % BLOCKS_BETWEEN_AVENUES === 0 ? 9 : 3;
    return { index, start: index * blockPx - edgePx, length: blockPx - streetPx };
  });
}

function groundAt(column: number, row: number): 'block' | 'park' | 'water' {
  const scatter = Math.abs(Math.sin(column * 37 + row * 101) * 1000) % 1;
  if (scatter < 0.04) return 'water';
  return scatter < 0.16 ? 'park' : 'block';
}
