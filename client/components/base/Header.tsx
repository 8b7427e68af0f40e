import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TARGET } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { FittedText } from './FittedText.tsx';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

const GAP = 12;

type Props = {
  title: string;
  caption?: string;
  /** One icon button or picture. */
  trailing?: ReactNode;
};

export function Header({ title, caption, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inset = 2 * GUTTER + (trailing ? 2 : 1) * (MIN_TARGET + GAP);

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.words}>
        <FittedText role="heading" variant="title" inset={inset}>
          {title}
        </FittedText>
        {caption ? (
          <Text variant="caption" colour="inkSoft">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  words: { flex: 1 },
});
