import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ControlIconName } from '../../constants/icons.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { ControlIcon } from '../base/Icons.tsx';
import { Spinner } from '../base/Spinner.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

const SHUTTER_SIZE = 72;

type ShutterProps = { isReady: boolean; isBusy: boolean; onPress: () => void };

export function Shutter({ isReady, isBusy, onPress }: ShutterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('capture.shutter')}
      disabled={!isReady}
      isBusy={isBusy}
      onPress={onPress}
      style={[styles.ring, !isReady && styles.waiting]}
    >
      <View style={styles.disc}>{isBusy && <Spinner colour="viewfinder" />}</View>
    </Touchable>
  );
}

type SideProps = { icon: ControlIconName; label: string; onPress: () => void };

export function SideButton({ icon, label, onPress }: SideProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.side}>
      <ControlIcon name={icon} size={24} colour="onScrim" />
      <Text variant="badge" colour="onScrim" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colours.brand,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colours.onScrim,
  },
  waiting: { opacity: 0.4 },
  side: {
    flex: 1,
    minHeight: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
}));
