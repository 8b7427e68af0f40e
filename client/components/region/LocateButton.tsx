import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../api/failure.ts';
import { useLocateRegion } from '../../hooks/useLocateRegion.ts';
import { Button } from '../base/Button.tsx';
import { ErrorNotice } from '../base/Notice.tsx';

export function LocateButton({ variant }: { variant: 'main' | 'second' }): ReactNode {
  const { t } = useTranslation();
  const { locate, isLocating, error } = useLocateRegion();
  const kind = error && toFailure(error).kind;

  return (
    <>
      {kind && <ErrorNotice title={t(`failure.${kind}.title`)} text={t(`failure.${kind}.body`)} />}
      <Button
        variant={variant}
        icon="navigation"
        label={t(isLocating ? 'region.locating' : 'region.useLocation')}
        isBusy={isLocating}
        onPress={locate}
      />
    </>
  );
}
