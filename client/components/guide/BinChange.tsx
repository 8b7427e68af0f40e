import type { Difference } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Text } from '../base/Text.tsx';
import { BinBadge } from '../bins/BinBadge.tsx';
import { BinTile } from '../bins/BinTile.tsx';

/** The old bin small and the new one large. A newcomer cannot yet read its name, so its category is given. */
export function BinChange({ difference }: { difference: Difference }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { binThere, binHere } = difference;

  return (
    <View accessible role="heading" style={styles.change}>
      <View style={styles.line}>
        <Text variant="label" colour="inkSoft" style={styles.there}>
          {t('guide.differences.there')}
        </Text>
        <BinBadge bin={binThere} />
      </View>
      <View style={styles.line}>
        <BinTile bin={binHere} />
        <View style={styles.words}>
          <Text variant="section">{t('guide.differences.here', { bin: binHere.localName })}</Text>
          <Text variant="caption" colour="inkSoft">
            {t(`category.${binHere.categoryId}`)}
            {' · '}
            {t(binHere.requiresDropoff ? 'answer.brought' : 'answer.collected')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  change: {
    gap: 12,
    padding: 16,
    // It covers the top padding of its card.
    marginTop: -4,
    borderTopLeftRadius: RADIUS.hero - 1,
    borderTopRightRadius: RADIUS.hero - 1,
    backgroundColor: colours.well,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  there: { minWidth: 48 },
  words: { flex: 1 },
}));
