import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TARGET } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Touchable } from '../base/Touchable.tsx';
import { SHEET_MOTION_MS, sheetSurface } from './Sheet.tsx';

const DRAG_SLOP_PX = 8;
/** A flick counts for as far as it would carry in this time. */
const COAST_SECONDS = 0.2;

type Props = {
  restHeight: number;
  fullHeight: number;
  /** Hidden rather than removed, so that its list keeps its place. */
  isHidden: boolean;
  /** `grip` wraps the part by which the sheet is dragged. */
  children: (grip: (heading: ReactNode) => ReactNode) => ReactNode;
};

/** Pulled up, it hides the whole map, which may not show without its logo and attribution. */
export function PullUpSheet({ restHeight, fullHeight, isHidden, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isUp, setIsUp] = useState(false);
  const rise = useSharedValue(0);
  const travel = fullHeight - restHeight;

  function settle(up: boolean): void {
    setIsUp(up);
    rise.set(withTiming(up ? 1 : 0, { duration: SHEET_MOTION_MS }));
  }

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP_PX, DRAG_SLOP_PX])
    .onChange(({ changeY }) => rise.set(clamp(rise.get() - changeY / travel, 0, 1)))
    .onEnd(({ velocityY }) => {
      scheduleOnRN(settle, rise.get() - (velocityY * COAST_SECONDS) / travel > 0.5);
    });

  const size = useAnimatedStyle(() => ({ height: restHeight + rise.get() * travel }));
  const fade = useAnimatedStyle(() => ({ opacity: rise.get() }));

  const grip = (heading: ReactNode): ReactNode => (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.grip}>
        {heading}
        <Touchable
          aria-label={t(isUp ? 'map.showMap' : 'map.showList')}
          onPress={() => settle(!isUp)}
          style={styles.handleTarget}
        >
          <View style={styles.handle} />
        </Touchable>
      </View>
    </GestureDetector>
  );

  return (
    <View aria-hidden={isHidden} style={[styles.layer, isHidden && styles.hidden]}>
      <Animated.View style={[styles.curtain, !isUp && styles.untouchable, fade]} />
      <Animated.View style={[styles.sheet, size]}>{children(grip)}</Animated.View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  curtain: { position: 'absolute', inset: 0, backgroundColor: theme.colours.canvas },
  untouchable: { pointerEvents: 'none' },
  sheet: sheetSurface(theme),
  grip: { paddingTop: 20 },
  handleTarget: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    top: 0,
    width: 96,
    height: MIN_TARGET,
    paddingTop: 8,
  },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.colours.outline },
}));
