import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Picture } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';

const VISIBLE_MS = 3000;

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Confirmation text={text1} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      swipeable={false}
      position="bottom"
      bottomOffset={bottom + 20}
      visibilityTime={VISIBLE_MS}
    />
  );
}

function Confirmation({ text }: { text?: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.toast}>
      <Picture name="checkmark-circle" size={20} colour="canvas" />
      <Text variant="label" colour="canvas" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colours.ink,
    boxShadow: shadows.sheet,
  },
  words: { flexShrink: 1 },
}));
