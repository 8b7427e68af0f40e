import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { PictureName } from '../../constants/icons.ts';
import { RADIUS } from '../../constants/theme.ts';
import { Text } from './Text.tsx';

type Props = { label: string; picture: PictureName; fill: ViewStyle; ink: string };

export function Badge({ label, picture, fill, ink }: Props): ReactNode {
  return (
    <View style={[styles.badge, fill]}>
      <Ionicons aria-hidden name={picture} size={14} color={ink} />
      <Text variant="badge" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
