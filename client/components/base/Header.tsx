import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, MIN_TARGET } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { FittedText } from './FittedText.tsx';
import { IconButton } from './IconButton.tsx';

const GAP = 12;
const TITLE_LETTER_WIDTH = 12.5;

type Props = {
  title: string;
  caption?: string;
  /** One icon button or picture. */
  trailing?: ReactNode;
};

export function Header({ title, caption, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const inset = 2 * GUTTER + (trailing ? 2 : 1) * (MIN_TARGET + GAP);
  // A title that would wrap is set smaller, so that the header leaves the page its room.
  const variant =
    title.length * TITLE_LETTER_WIDTH * fontScale > width - inset ? 'section' : 'title';

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.words}>
        <FittedText role="heading" variant={variant} inset={inset}>
          {title}
        </FittedText>
        {caption ? (
          <FittedText variant="caption" colour="inkSoft" inset={inset}>
            {caption}
          </FittedText>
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
