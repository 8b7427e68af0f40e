import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme.ts';
import { Badge } from '../base/Badge.tsx';

export function DisputedBadge(): ReactNode {
  const { t } = useTranslation();
  const { caution, cautionWash } = useTheme().colours;
  const fill = { backgroundColor: cautionWash, borderColor: cautionWash, borderWidth: 1 };
  return <Badge label={t('answer.disputed')} picture="flag-outline" fill={fill} ink={caution} />;
}
