import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scan } from '../../storage/scanTable.ts';
import { Notice } from '../base/Notice.tsx';

export function UnsureNotice({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const advice = scan.answer.hasRule ? scan.inputType : 'noRule';
  return (
    <Notice
      hue="caution"
      picture="help-circle-outline"
      title={t('answer.unsure.title')}
      text={t(`answer.unsure.${advice}`)}
    />
  );
}
