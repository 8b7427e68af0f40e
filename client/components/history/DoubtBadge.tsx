import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme.ts';
import { Badge } from '../base/Badge.tsx';

/** Marks an answer that the user has disputed, or else one that was unsure. */
export function DoubtBadge({
  disputed,
  unsure,
}: {
  disputed: boolean;
  unsure: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { caution, cautionWash } = useTheme().colours;
  if (!disputed && !unsure) return null;

  return (
    <Badge
      label={t(disputed ? 'answer.disputed' : 'answer.bestGuess')}
      picture={disputed ? 'flag-outline' : 'help-circle-outline'}
      fill={{ backgroundColor: cautionWash, borderColor: cautionWash, borderWidth: 1 }}
      ink={caution}
    />
  );
}
