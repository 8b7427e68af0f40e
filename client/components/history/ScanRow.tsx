import { isUnsure } from '@binocle/common';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { cardSurface } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import type { ScanSummary } from '../../storage/scanTable.ts';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';
import { BinBadge } from '../bins/BinBadge.tsx';
import { BinTile } from '../bins/BinTile.tsx';
import { DoubtBadge } from './DoubtBadge.tsx';
import { Thumbnail } from './Thumbnail.tsx';

type Props = AccessibilityProps & { scan: ScanSummary; when: string };

/** Opens the stored answer. */
export function ScanRow({ scan, when, ...props }: Props): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const picture = scan.thumbnailPath ? (
    <Thumbnail fileName={scan.thumbnailPath} />
  ) : (
    <BinTile bin={scan} />
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('Answer', { scanId: scan.id })}
      style={styles.row}
      {...props}
    >
      {!isLargeText && picture}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="row" style={styles.name}>
            {scan.itemName}
          </Text>
          <Text variant="caption" colour="inkSoft">
            {when}
          </Text>
        </View>
        <View style={styles.badges}>
          <BinBadge bin={{ ...scan, localName: scan.localBinName }} />
          <DoubtBadge disputed={scan.disputed} unsure={isUnsure(scan)} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    ...cardSurface(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
}));
