import type { Bin } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardSurface, GUTTER, TYPE } from '../../constants/theme.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { Picture } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';
import { BIN_TILE_SIZE, BinTile } from './BinTile.tsx';

const SPACE = 12;
const INSET = 2 * GUTTER + 5 * SPACE;

type Props = { bins: Bin[]; chosenId: string | undefined; onPress: (bin: Bin) => void };

/** Two columns of bins, or one where a name would break in the middle of a word. */
export function BinGrid({ bins, chosenId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = bins.flatMap((bin) => [bin.localName, t(`category.${bin.categoryId}`)]).join(' ');
  const fitsTwice = useFittingFontSize(names, INSET) >= 2 * TYPE.label.fontSize;

  return (
    <View role="radiogroup" style={styles.grid}>
      {bins.map((bin) => (
        <Touchable
          key={bin.id}
          role="radio"
          aria-checked={bin.id === chosenId}
          onPress={() => onPress(bin)}
          style={[
            styles.cell,
            fitsTwice ? styles.half : styles.whole,
            bin.id === chosenId && styles.chosen,
          ]}
        >
          <BinTile bin={bin} />
          <View style={styles.words}>
            <FittedText variant="label" growsFully inset={INSET + BIN_TILE_SIZE}>
              {bin.localName}
            </FittedText>
            <Text variant="caption" colour="inkSoft">
              {t(`category.${bin.categoryId}`)}
            </Text>
          </View>
          {bin.id === chosenId && (
            <View style={fitsTwice ? styles.tickInCorner : styles.tickAtEnd}>
              <Picture name="checkmark-circle" size={24} colour="action" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE },
  cell: { ...cardSurface(theme), padding: SPACE },
  half: { width: '48.3%', gap: 8 },
  whole: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE },
  chosen: { borderColor: theme.colours.action, backgroundColor: theme.colours.actionWash },
  words: { flexShrink: 1 },
  tickInCorner: { position: 'absolute', top: SPACE, right: SPACE },
  tickAtEnd: { marginLeft: 'auto' },
}));
