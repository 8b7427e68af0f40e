import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_THEME } from '../../constants/theme.ts';

// The mark is dark, so its tile is the same in both themes.
const { brand, card } = LIGHT_THEME.colours;

export function LogoTile({ size, isOnBrand }: { size: number; isOnBrand?: boolean }): ReactNode {
  const tile = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: isOnBrand ? card : brand,
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Image source={require('../../assets/mark.png')} style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  mark: { width: '62%', height: '62%' },
});
