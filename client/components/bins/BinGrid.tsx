import type { Bin } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { cardSurface, TYPE } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { longestWordEms } from '../../utils/longestWordEms.ts';
import { Picture } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';
import { BinTile } from './BinTile.tsx';

const PADDING = 12;

type Props = { bins: Bin[]; chosenId: string | undefined; onPress: (bin: Bin) => void };

/** Two columns of bins. One whose name has a word too long for a column takes a whole row. */
export function BinGrid({ bins, chosenId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  const widthFor = ({ localName }: Bin): number =>
    longestWordEms(localName) * TYPE.label.fontSize * fontScale + 2 * PADDING;

  return (
    <View role="radiogroup" style={styles.grid}>
      {bins.map((bin) => (
        <Touchable
          key={bin.id}
          role="radio"
          aria-checked={bin.id === chosenId}
          onPress={() => onPress(bin)}
          style={[styles.cell, { flexBasis: widthFor(bin) }, bin.id === chosenId && styles.chosen]}
        >
          <View style={styles.top}>
            <BinTile bin={bin} />
            {bin.id === chosenId && <Picture name="checkmark-circle" size={24} colour="action" />}
          </View>
          <Text variant="label">{bin.localName}</Text>
          <Text variant="caption" colour="inkSoft">
            {t(`category.${bin.categoryId}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { ...cardSurface(theme), flexGrow: 1, minWidth: '45%', maxWidth: '100%', padding: PADDING },
  chosen: { borderColor: theme.colours.action, backgroundColor: theme.colours.actionWash },
  top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 8 },
}));
