import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { openOverHome } from '../../navigation/routes.ts';
import type { Delivery } from '../../services/feedbackService.ts';
import { Button } from '../base/Button.tsx';
import { Picture } from '../base/Icons.tsx';
import { Notice } from '../base/Notice.tsx';
import { Halo, StatusPage } from '../base/StatusPage.tsx';

export function FeedbackSent({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();

  const tick = (
    <Halo hue="action">
      <Animated.View entering={ZoomIn.duration(250)} style={styles.disc}>
        <Picture name="checkmark" size={56} colour="onBrand" />
      </Animated.View>
    </Halo>
  );

  return (
    <StatusPage
      emblem={tick}
      title={t(`feedback.${delivery}.title`)}
      text={t(`feedback.${delivery}.body`)}
    >
      <Notice hue="info" picture="camera-reverse-outline" text={t('feedback.retakeAdvice')} />
      <Button
        icon="camera"
        label={t('common.retakePhoto')}
        onPress={() => openOverHome(navigation, 'Capture')}
      />
      <Button variant="quiet" label={t('feedback.backToAnswer')} onPress={navigation.goBack} />
    </StatusPage>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  disc: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 50,
    backgroundColor: colours.brand,
    boxShadow: shadows.button,
  },
}));
