import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlIconName, PictureName } from '../../constants/icons.ts';
import { RADIUS, type ColourName, type Hue } from '../../constants/theme.ts';
import { useTheme } from '../../hooks/useTheme.ts';

// Icons are hidden from screen readers: the text or label beside each says what it means.

type Props<Name> = { name: Name; size?: number; colour?: ColourName };

export function ControlIcon({
  name,
  size = 20,
  colour = 'ink',
}: Props<ControlIconName>): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useTheme().colours[colour]} />;
}

export function Picture({ name, size = 22, colour = 'ink' }: Props<PictureName>): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colours[colour]} />;
}

export function IconTile({ name, hue = 'action' }: { name: PictureName; hue?: Hue }): ReactNode {
  const backgroundColor = useTheme().colours[`${hue}Wash`];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Picture name={name} colour={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
