import type { Bin, Difference } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { ControlIcon } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { BIN_TILE_SIZE, BinTile } from '../bins/BinTile.tsx';

const PADDING = 16;
const GAP = 12;
const INSET = 2 * (GUTTER + PADDING) + BIN_TILE_SIZE + GAP;

type Props = { difference: Difference; there: string };

/** From the known bin down to the new one, with its category for those who cannot read its name. */
export function BinChange({ difference, there }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { binThere, binHere } = difference;

  return (
    <View accessible role="heading" style={styles.change}>
      <BinLine bin={binThere}>
        <Text variant="caption" colour="inkSoft">
          {there}
        </Text>
        <FittedText variant="row" colour="inkSoft" growsFully inset={INSET}>
          {binThere.localName}
        </FittedText>
      </BinLine>
      <View style={styles.arrow}>
        <ControlIcon name="arrow-down" />
      </View>
      <BinLine bin={binHere}>
        <Text variant="badge" colour="action">
          {t('guide.differences.here')}
        </Text>
        <FittedText variant="section" growsFully inset={INSET}>
          {binHere.localName}
        </FittedText>
        <Text variant="caption" colour="inkSoft">
          {t(`category.${binHere.categoryId}`)}
          {' · '}
          {t(binHere.requiresDropoff ? 'answer.brought' : 'answer.collected')}
        </Text>
      </BinLine>
    </View>
  );
}

function BinLine({ bin, children }: { bin: Bin; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <BinTile bin={bin} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  change: {
    gap: 4,
    padding: PADDING,
    // It covers the top padding of its card.
    marginTop: -4,
    borderTopLeftRadius: RADIUS.hero - 1,
    borderTopRightRadius: RADIUS.hero - 1,
    backgroundColor: colours.well,
  },
  line: { flexDirection: 'row', gap: GAP },
  arrow: { width: BIN_TILE_SIZE, alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center' },
}));
