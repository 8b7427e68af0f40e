import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import type { ViewfinderHandle } from '../../device/types.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { usePhotoSubmit } from '../../hooks/usePhotoSubmit.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { describeOnHome } from '../../navigation/routes.ts';
import { IconButton } from '../base/IconButton.tsx';
import { ErrorNotice } from '../base/Notice.tsx';
import { Text } from '../base/Text.tsx';
import { Shutter, SideButton } from './CameraButtons.tsx';

type Props = {
  /** The camera runs only while this is true. */
  isLive: boolean;
  onError: () => void;
};

export function CameraView({ isLive, onError }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera, photos, haptic } = useDevice();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { submit, isBusy, hasFailed } = usePhotoSubmit();
  const viewfinder = useRef<ViewfinderHandle>(null);

  const [isReady, setIsReady] = useState(false);
  if (isReady && !isLive) setIsReady(false);

  function shoot(): void {
    haptic('shutter');
    submit(async () => viewfinder.current?.takePhoto());
  }

  return (
    <View style={styles.screen}>
      {isLive && <StatusBar style="light" />}
      {isLive && (
        <camera.Viewfinder ref={viewfinder} onReady={() => setIsReady(true)} onError={onError} />
      )}

      <View style={[styles.top, { paddingTop: insets.top + 12 }]}>
        <IconButton
          variant="overCamera"
          icon="x"
          label={t('capture.close')}
          onPress={navigation.goBack}
        />
      </View>

      <View style={styles.middle}>
        <View style={styles.frame} />
        {hasFailed ? (
          <ErrorNotice text={t('capture.photoFailed')} />
        ) : (
          <Text variant="label" colour="onScrim" style={styles.hint}>
            {t('capture.hint')}
          </Text>
        )}
      </View>

      <View style={[styles.controls, { paddingBottom: insets.bottom + 20 }]}>
        <SideButton
          icon="image"
          label={t('capture.gallery')}
          onPress={() => submit(photos.pickFromGallery)}
        />
        <Shutter isReady={isReady} isBusy={isBusy} onPress={shoot} />
        <SideButton
          icon="edit-3"
          label={t('capture.describe')}
          onPress={() => describeOnHome(navigation)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.viewfinder },
  top: { paddingHorizontal: GUTTER },
  middle: {
    flex: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 32,
    paddingVertical: 20,
  },
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: 400,
    maxHeight: 400,
    alignSelf: 'center',
    borderRadius: RADIUS.hero,
    borderWidth: 2,
    borderColor: colours.onScrim,
    boxShadow: `0 0 2px ${colours.scrim}`,
  },
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
    textAlign: 'center',
    backgroundColor: colours.scrim,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 20,
    backgroundColor: colours.scrim,
  },
}));
