import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { usePhotoSubmit } from '../../hooks/usePhotoSubmit.ts';
import { Button } from '../base/Button.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { Header } from '../base/Header.tsx';
import { ErrorNotice } from '../base/Notice.tsx';
import { Page, ScrollBody } from '../base/Page.tsx';
import { DescribeBox } from '../home/DescribeBox.tsx';

type Props = {
  cause: 'denied' | 'broken';
  /** The button that may bring the camera back. */
  children: ReactNode;
};

export function CameraUnavailable({ cause, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { submit, isBusy, hasFailed } = usePhotoSubmit();
  const scroller = useRef<ScrollView>(null);

  return (
    <Page>
      <Header title={t('capture.title')} />
      <ScrollBody ref={scroller}>
        <View>
          <EmptyState
            picture="camera-outline"
            title={t(`capture.${cause}.title`)}
            text={t(`capture.${cause}.body`)}
          >
            {children}
            <Button
              variant="second"
              icon="image"
              label={t('capture.chooseFromGallery')}
              isBusy={isBusy}
              onPress={() => submit(photos.pickFromGallery)}
            />
            {hasFailed && <ErrorNotice text={t('capture.photoFailed')} />}
          </EmptyState>
        </View>
        <DescribeBox scroller={scroller} />
      </ScrollBody>
    </Page>
  );
}
