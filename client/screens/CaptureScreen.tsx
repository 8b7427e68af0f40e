import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/base/Button.tsx';
import { CameraUnavailable } from '../components/capture/CameraUnavailable.tsx';
import { CameraView } from '../components/capture/CameraView.tsx';
import { useDevice } from '../device/DeviceProvider.tsx';
import { useCameraPermission } from '../hooks/useCameraPermission.ts';

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const [isBroken, setIsBroken] = useState(false);

  if (isGranted === false) {
    return (
      <CameraUnavailable cause="denied">
        <Button
          icon="settings"
          label={t('capture.openSettings')}
          onPress={links.openSystemSettings}
        />
      </CameraUnavailable>
    );
  }
  if (isBroken) {
    return (
      <CameraUnavailable cause="broken">
        <Button icon="refresh-cw" label={t('common.retry')} onPress={() => setIsBroken(false)} />
      </CameraUnavailable>
    );
  }
  return <CameraView isLive={isFocused && isGranted === true} onError={() => setIsBroken(true)} />;
}
