import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/base/Header.tsx';
import { Page } from '../components/base/Page.tsx';
import { FeedbackForm } from '../components/feedback/FeedbackForm.tsx';
import { FeedbackSent } from '../components/feedback/FeedbackSent.tsx';
import { useReportScan } from '../hooks/useHistory.ts';
import { useSingleRun } from '../hooks/useSingleRun.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactNode {
  const { scan } = route.params;
  const { t } = useTranslation();
  const report = useReportScan(scan);
  const send = useSingleRun(report.mutateAsync);

  if (report.data) return <FeedbackSent delivery={report.data} />;
  return (
    <Page>
      <Header title={t('feedback.title')} caption={scan.answer.itemName} />
      <FeedbackForm
        ruleSetId={scan.answer.ruleSetId}
        isSending={report.isPending}
        hasFailed={report.isError}
        onSend={send}
      />
    </Page>
  );
}
