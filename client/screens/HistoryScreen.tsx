import { HISTORY_MAX_SCANS } from '@binocle/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/base/Button.tsx';
import { ConfirmDialog } from '../components/base/ConfirmDialog.tsx';
import { EmptyState } from '../components/base/EmptyState.tsx';
import { Header } from '../components/base/Header.tsx';
import { IconButton } from '../components/base/IconButton.tsx';
import { ErrorNotice } from '../components/base/Notice.tsx';
import { Page, Pinned, ScrollBody } from '../components/base/Page.tsx';
import { Pending } from '../components/base/Pending.tsx';
import { HistoryList } from '../components/history/HistoryList.tsx';
import { useClearHistory, useRemoveScan, useScans } from '../hooks/useHistory.ts';
import type { ScreenProps } from '../navigation/routes.ts';
import { showConfirmation } from '../services/showConfirmation.ts';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const { data: scans, error, refetch } = useScans(HISTORY_MAX_SCANS);
  const removal = useRemoveScan();
  const clearing = useClearHistory();
  const [isAsking, setIsAsking] = useState(false);
  const count = scans?.length ?? 0;

  const remove = (scanId: string): void =>
    removal.mutate(scanId, { onSuccess: () => showConfirmation(t('history.deleted')) });
  const clear = (): void =>
    clearing.mutate(undefined, { onSuccess: () => showConfirmation(t('history.cleared')) });

  return (
    <Page>
      <Header
        title={t('history.title')}
        caption={count > 0 ? t('history.count', { count }) : undefined}
        trailing={
          count > 0 && (
            <IconButton
              icon="trash-2"
              label={t('history.clearAll')}
              onPress={() => setIsAsking(true)}
            />
          )
        }
      />
      {(removal.isError || clearing.isError) && (
        <Pinned>
          <ErrorNotice text={t('common.deleteFailed')} />
        </Pinned>
      )}
      {!scans && <Pending error={error} onRetry={refetch} />}
      {scans && count > 0 && <HistoryList scans={scans} onDelete={remove} />}
      {scans && count === 0 && (
        <ScrollBody>
          <EmptyState picture="time-outline" text={t('history.empty')}>
            <Button
              icon="camera"
              label={t('history.firstPhoto')}
              onPress={() => navigation.navigate('Capture')}
            />
          </EmptyState>
        </ScrollBody>
      )}
      {isAsking && (
        <ConfirmDialog
          question="history.clear"
          onConfirm={clear}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}
