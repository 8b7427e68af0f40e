import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GUTTER, MIN_TARGET, RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

type Props = { letters: string[]; onPress: (letter: string) => void };

export function LetterStrip({ letters, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.letters}
    >
      {letters.map((letter) => (
        <Touchable
          key={letter}
          aria-label={t('guide.jumpTo', { letter })}
          onPress={() => onPress(letter)}
          style={styles.letter}
        >
          <Text variant="row" colour="action">
            {letter}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  letters: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 8 },
  letter: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colours.actionWash,
  },
}));
