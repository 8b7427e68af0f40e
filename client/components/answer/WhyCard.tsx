import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../base/Card.tsx';
import { Text } from '../base/Text.tsx';
import { Provenance } from './Provenance.tsx';

export function WhyCard({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card foot={<Provenance bin={answer.bin} authority={answer.authority} />}>
      <Text role="heading" variant="section">
        {t('answer.why')}
      </Text>
      <Text>{answer.reason}</Text>
    </Card>
  );
}
