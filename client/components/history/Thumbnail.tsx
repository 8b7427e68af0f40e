import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Picture } from '../base/Icons.tsx';

/** The scan's photo, or a mark that the item was described. */
export function Thumbnail({ fileName }: { fileName: string | null }): ReactNode {
  const { thumbnails } = useDevice();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      {fileName ? (
        // A disk cache would keep a copy after the scan is deleted.
        <Image
          source={{ uri: thumbnails.uriOf(fileName) }}
          recyclingKey={fileName}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Picture name="text-outline" colour="inkSoft" />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colours.well,
  },
}));
