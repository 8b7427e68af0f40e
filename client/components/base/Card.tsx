import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { cardSurface, RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** Rows in one card, with dividers that start where the rows' text does. */
export function RowGroup({
  hasTiles,
  children,
  ...props
}: ViewProps & { hasTiles?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold style={hasTiles ? styles.pastTile : styles.pastPadding} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { ...cardSurface(theme), padding: 16, gap: 12 },
  group: { ...cardSurface(theme), borderRadius: RADIUS.hero, paddingVertical: 4 },
  pastTile: { marginLeft: 68 },
  pastPadding: { marginLeft: 16 },
}));
