import type { Difference } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { ControlIcon } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { BinBadge } from '../bins/BinBadge.tsx';
import { BinTile } from '../bins/BinTile.tsx';

const PADDING = 16;
const TILE_AND_GAP = 60;
const INSET = 2 * (GUTTER + PADDING) + TILE_AND_GAP;

type Props = { difference: Difference; there: string; here: string };

/** The known bin small and the new one large, with its category for those who cannot read its name. */
export function BinChange({ difference, there, here }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { binThere, binHere } = difference;

  return (
    <View accessible role="heading" style={styles.change}>
      <View style={styles.place}>
        <Text variant="caption" colour="inkSoft">
          {there}
        </Text>
        <View style={styles.known}>
          <BinBadge bin={binThere} />
          <ControlIcon name="corner-right-down" size={16} colour="inkSoft" />
        </View>
      </View>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="caption" colour="inkSoft">
            {here}
          </Text>
          <FittedText variant="section" inset={INSET}>
            {binHere.localName}
          </FittedText>
          <Text variant="caption">
            {t(`category.${binHere.categoryId}`)}
            {' · '}
            {t(binHere.requiresDropoff ? 'answer.brought' : 'answer.collected')}
          </Text>
        </View>
        <BinTile bin={binHere} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  change: {
    gap: 12,
    padding: PADDING,
    // It covers the top padding of its card.
    marginTop: -4,
    borderTopLeftRadius: RADIUS.hero - 1,
    borderTopRightRadius: RADIUS.hero - 1,
    backgroundColor: colours.well,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  place: { gap: 4 },
  known: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  words: { flex: 1, gap: 2 },
}));
