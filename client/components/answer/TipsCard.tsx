import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Card } from '../base/Card.tsx';
import { Text } from '../base/Text.tsx';

export function TipsCard({ tips }: { tips: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (tips.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="section">
        {t('answer.tips')}
      </Text>
      {tips.map((tip, index) => (
        <View key={tip} accessible style={styles.tip}>
          <View style={styles.number}>
            <Text variant="badge" colour="action">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{tip}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 24,
    padding: 4,
    alignItems: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colours.actionWash,
  },
  words: { flex: 1 },
}));
