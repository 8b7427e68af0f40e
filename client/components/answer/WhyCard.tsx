import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../base/Card.tsx';
import { Text } from '../base/Text.tsx';

export function WhyCard({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="section">
        {t('answer.why')}
      </Text>
      <Text>{reason}</Text>
    </Card>
  );
}
