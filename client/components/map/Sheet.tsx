import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAX_PAGE_WIDTH, MIN_TARGET, RADIUS, type Theme } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { Footer } from '../base/Page.tsx';

export const SHEET_MOTION_MS = 220;
const GAP = 12;
const HEADING_INSET = 2 * GUTTER + GAP + MIN_TARGET;

export function sheetSurface({ colours, shadows }: Theme): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
    backgroundColor: colours.card,
    borderColor: colours.hairline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    boxShadow: shadows.sheet,
  };
}

type SheetProps = { maxHeight: number; onHeight?: (height: number) => void; children: ReactNode };

/** A bottom sheet as tall as its content. */
export function Sheet({ maxHeight, onHeight, children }: SheetProps): ReactNode {
  return (
    <Animated.View
      entering={FadeInDown.duration(SHEET_MOTION_MS)}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
      style={[useStyles().sheet, { maxHeight }]}
    >
      {children}
    </Animated.View>
  );
}

type HeadingProps = { title: string; caption: string; button: ReactNode };

export function SheetHeading({ title, caption, button }: HeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <FittedText role="heading" variant="section" inset={HEADING_INSET} numberOfLines={3}>
          {title}
        </FittedText>
        <FittedText variant="note" colour="inkSoft" inset={HEADING_INSET}>
          {caption}
        </FittedText>
      </View>
      {button}
    </View>
  );
}

/** Content that scrolls, above a button that stays in view. */
export function SheetBody({
  action,
  children,
}: {
  action: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
      {action ? <Footer>{action}</Footer> : <View style={{ height: bottom }} />}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  sheet: { ...sheetSurface(theme), paddingTop: 16 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  words: { flex: 1 },
  body: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
}));
