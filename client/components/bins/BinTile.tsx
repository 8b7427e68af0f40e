import type { Bin } from '@binocle/common';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_PICTURES } from '../../constants/icons.ts';
import { RADIUS } from '../../constants/theme.ts';
import { useBinColours } from '../../hooks/useBinColours.ts';

export const BIN_TILE_SIZE = 48;

/** The category's icon on the bin's colour. The bin's name must stand beside it. */
export function BinTile({ bin }: { bin: Pick<Bin, 'colourHex' | 'categoryId'> }): ReactNode {
  const { fill, ink } = useBinColours(bin.colourHex);
  return (
    <View style={[styles.tile, fill]}>
      <Ionicons aria-hidden name={CATEGORY_PICTURES[bin.categoryId]} size={24} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: BIN_TILE_SIZE,
    height: BIN_TILE_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
