import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { themedStyles } from '../../hooks/useTheme.ts';

export function Thumbnail({ fileName }: { fileName: string }): ReactNode {
  const { thumbnails } = useDevice();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={{ uri: thumbnails.uriOf(fileName) }}
        recyclingKey={fileName}
        // A disk cache would keep a copy after the scan is deleted.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    width: 48,
    height: 48,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colours.well,
  },
}));
