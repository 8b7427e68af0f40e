import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useCorrectScan } from '../../hooks/useHistory.ts';
import { showConfirmation } from '../../services/showConfirmation.ts';
import type { Scan } from '../../storage/scanTable.ts';
import { RowGroup } from '../base/Card.tsx';
import { ErrorNotice } from '../base/Notice.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';
import { BinTile } from '../bins/BinTile.tsx';

type Props = { scan: Scan; candidates: Answer[]; onCorrected: () => void };

/** One tap corrects the answer and its record. The first answer then joins the list, as the way back. */
export function Alternatives({ scan, candidates, onCorrected }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptic } = useDevice();
  const correction = useCorrectScan(scan);

  const others = candidates.filter(({ itemKey }) => itemKey !== scan.answer.itemKey);
  if (others.length === 0) return null;

  function choose(answer: Answer): void {
    haptic('choice');
    correction.mutate(answer, {
      onSuccess() {
        showConfirmation(t('answer.corrected', { item: answer.itemName }));
        onCorrected();
      },
    });
  }

  return (
    <Section title={t('answer.alternatives')}>
      <RowGroup>
        {others.map((answer) => (
          <Row
            key={answer.itemKey}
            leading={<BinTile bin={{ ...answer.bin, categoryId: answer.categoryId }} />}
            title={answer.itemName}
            caption={answer.bin.localName}
            onPress={() => choose(answer)}
          />
        ))}
      </RowGroup>
      {correction.isError && <ErrorNotice text={t('common.saveFailed')} />}
    </Section>
  );
}
