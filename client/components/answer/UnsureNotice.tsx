import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { openOverHome } from '../../navigation/routes.ts';
import type { Scan } from '../../storage/scanTable.ts';
import { Notice } from '../base/Notice.tsx';

export function UnsureNotice({ scan, isFresh }: { scan: Scan; isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const advice = scan.answer.hasRule ? scan.inputType : 'noRule';
  const retake = {
    label: t('common.retakePhoto'),
    onPress: () => openOverHome(navigation, 'Capture'),
  };

  return (
    <Notice
      hue="caution"
      picture="help-circle-outline"
      title={t('answer.unsure.title')}
      text={t(`answer.unsure.${advice}`)}
      action={isFresh && advice === 'photo' ? retake : undefined}
    />
  );
}
