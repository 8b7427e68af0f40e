import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewport } from '../../../client/device/types.ts';
import { toPixel, type Pixel } from './projection.ts';

const LIGHT = { street: '#FFFFFF', block: '#E4EAF1', park: '#CDEBD5', water: '#C5DFF8' };
const DARK = { street: '#222E42', block: '#111A2C', park: '#122B26', water: '#10284A' };

const SMALLEST_BLOCK_PX = 56;
const BLOCKS_BETWEEN_AVENUES = 4;

type Props = { viewport: MapViewport; middle: Pixel; size: Pixel; dark: boolean };

/** An invented grid of blocks, parks and ponds, so that panning and zooming can be seen. */
export function Streets({ viewport: { centre, zoom }, middle, size, dark }: Props): ReactNode {
  const palette = dark ? DARK : LIGHT;
  const blockPx = SMALLEST_BLOCK_PX * 2 ** (zoom % 1);
  const world = toPixel(centre, zoom);
  const columns = spans(world.x - middle.x, size.x, blockPx * 1.3);
  const rows = spans(world.y - middle.y, size.y, blockPx);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.street }]}>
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
              borderRadius: 6,
              backgroundColor: palette[groundAt(column.index, row.index)],
            }}
          />
        )),
      )}
    </View>
  );
}

type Span = { index: number; start: number; length: number };

/** The blocks along one side of the screen, whose edge lies `edgePx` into the world. */
function spans(edgePx: number, screenPx: number, blockPx: number): Span[] {
  const first = Math.floor(edgePx / blockPx);
  return Array.from({ length: Math.ceil(screenPx / blockPx) + 1 }, (_, step) => {
    const index = first + step;
    const streetPx = index % BLOCKS_BETWEEN_AVENUES === 0 ? 10 : 3;
    return { index, start: index * blockPx - edgePx, length: blockPx - streetPx };
  });
}

function groundAt(column: number, row: number): 'block' | 'park' | 'water' {
  const scatter = Math.abs(Math.sin(column * 37 + row * 101) * 1000) % 1;
  if (scatter < 0.04) return 'water';
  return scatter < 0.16 ? 'park' : 'block';
}
