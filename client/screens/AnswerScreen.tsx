import { isUnsure } from '@binocle/common';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Alternatives } from '../components/answer/Alternatives.tsx';
import { AnswerActions } from '../components/answer/AnswerActions.tsx';
import { AnswerBody } from '../components/answer/AnswerBody.tsx';
import { AnswerDetails } from '../components/answer/AnswerDetails.tsx';
import { UnsureNotice } from '../components/answer/UnsureNotice.tsx';
import { Header } from '../components/base/Header.tsx';
import { Notice } from '../components/base/Notice.tsx';
import { Page } from '../components/base/Page.tsx';
import { Pending } from '../components/base/Pending.tsx';
import { DoubtBadge } from '../components/history/DoubtBadge.tsx';
import { Thumbnail } from '../components/history/Thumbnail.tsx';
import { useAnnouncement } from '../hooks/useAnnouncement.ts';
import { useDates } from '../hooks/useDates.ts';
import { useScan } from '../hooks/useHistory.ts';
import type { Routes, ScreenProps } from '../navigation/routes.ts';
import type { Scan } from '../storage/scanTable.ts';

export function AnswerScreen({ route }: ScreenProps<'Answer'>): ReactNode {
  const { t } = useTranslation();
  const { data: scan, error, refetch } = useScan(route.params.scanId);

  if (scan) return <ScanPage scan={scan} fresh={route.params.fresh} />;
  return (
    <Page>
      <Header title={t('answer.title')} />
      <Pending error={error} onRetry={refetch} />
    </Page>
  );
}

function ScanPage({ scan, fresh }: { scan: Scan; fresh: Routes['Answer']['fresh'] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const scroller = useRef<ScrollView>(null);
  const { answer } = scan;

  const spoken = isUnsure(answer) ? 'answer.announcementUnsure' : 'answer.announcement';
  useAnnouncement(t(spoken, { item: answer.itemName, bin: answer.bin.localName }));

  return (
    <Page>
      <Header
        title={answer.itemName}
        caption={fresh ? undefined : dates.dayAndTime(scan.createdAt)}
        trailing={scan.thumbnailPath && <Thumbnail fileName={scan.thumbnailPath} />}
      />
      <AnswerBody answer={answer} otherActions={<AnswerActions scan={scan} />} scroller={scroller}>
        <DoubtBadge disputed={scan.disputed} unsure={isUnsure(answer)} />
        <AnswerDetails answer={answer}>
          {fresh?.isSaved === false && (
            <Notice hue="danger" picture="alert-circle-outline" text={t('answer.notSaved')} />
          )}
          {isUnsure(answer) && <UnsureNotice scan={scan} isFresh={Boolean(fresh)} />}
          {fresh && (
            <Alternatives
              scan={scan}
              candidates={fresh.candidates}
              onCorrected={() => scroller.current?.scrollTo({ y: 0, animated: false })}
            />
          )}
        </AnswerDetails>
      </AnswerBody>
    </Page>
  );
}
