import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a card, for a list too long to draw whole. */
export function CardSlice({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  slice: {
    backgroundColor: colours.card,
    borderColor: colours.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
