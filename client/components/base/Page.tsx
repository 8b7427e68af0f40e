import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAX_PAGE_WIDTH } from '../../constants/theme.ts';
import { themedStyles, useTheme } from '../../hooks/useTheme.ts';

/** Keeps a screen clear of the status bar and the keyboard. Its content scrolls under the home bar. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Content that stays put above a list. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().pinned}>{children}</View>;
}

/** Keeps the main button in view under content that scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().footer, { paddingBottom: bottom + 12 }]}>{children}</View>;
}

export function ScrollBody({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { contentContainerStyle, ...props } = useScrollProps();
  return (
    <ScrollView ref={ref} contentContainerStyle={[contentContainerStyle, styles.body]} {...props}>
      {children}
    </ScrollView>
  );
}

type ScrollProps = { style: ViewStyle } & Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'onScroll' | 'scrollEventThrottle'
>;

/** For whatever scrolls in a page: gutters, and a hairline along the edge that it passes under. */
export function useScrollProps(): ScrollProps {
  const { bottom } = useSafeAreaInsets();
  const { hairline } = useTheme().colours;
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? hairline : 'transparent' },
    contentContainerStyle: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: bottom + 24 },
    keyboardShouldPersistTaps: 'handled',
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
  };
}

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.canvas },
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  pinned: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 8 },
  footer: {
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
  body: { flexGrow: 1, gap: 24 },
}));
