import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { cardSurface, RADIUS } from '../../constants/theme.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { themedStyles } from '../../hooks/useTheme.ts';

type CardProps = {
  /** A line along the card's lower edge, which brings its own vertical padding. */
  foot?: ReactNode;
  children?: ReactNode;
};

export function Card({ foot, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {children && <View style={styles.content}>{children}</View>}
      {children && foot && <Divider bold />}
      {foot && <View style={styles.foot}>{foot}</View>}
    </View>
  );
}

/** Rows in one card, with dividers that start where the rows' text does. */
export function RowGroup({
  hasTiles,
  children,
  ...props
}: ViewProps & { hasTiles?: boolean }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const indent = hasTiles && !isLargeText ? styles.pastTile : styles.pastPadding;
  return (
    <View style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold style={indent} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: cardSurface(theme),
  content: { padding: 16, gap: 12 },
  foot: { paddingHorizontal: 16 },
  group: { ...cardSurface(theme), borderRadius: RADIUS.hero, paddingVertical: 4 },
  pastTile: { marginLeft: 68 },
  pastPadding: { marginLeft: 16 },
}));
