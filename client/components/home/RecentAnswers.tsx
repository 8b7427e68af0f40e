import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDates } from '../../hooks/useDates.ts';
import { useScans } from '../../hooks/useHistory.ts';
import { Button } from '../base/Button.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { ErrorNotice } from '../base/Notice.tsx';
import { Section } from '../base/Section.tsx';
import { ScanRow } from '../history/ScanRow.tsx';

const RECENT_COUNT = 3;

export function RecentAnswers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { data: scans, isError } = useScans(RECENT_COUNT);

  return (
    <Section
      title={t('home.recent')}
      action={
        <Button
          variant="quiet"
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      {isError && <ErrorNotice text={t('home.historyUnreadable')} />}
      {scans?.length === 0 && <EmptyState picture="file-tray-outline" text={t('home.noAnswers')} />}
      {scans?.map((scan) => (
        <ScanRow key={scan.id} scan={scan} when={dates.brief(scan.createdAt)} />
      ))}
    </Section>
  );
}
