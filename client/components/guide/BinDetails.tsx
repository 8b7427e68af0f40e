import { listBinContents, type Bin, type RuleSet } from '@binocle/common';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemNames } from '../../hooks/useItemNames.ts';
import { useOpenItem } from '../../hooks/useOpenItem.ts';
import { useOpenSelection } from '../../hooks/useOpenSelection.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { Provenance } from '../answer/Provenance.tsx';
import { Card, RowGroup } from '../base/Card.tsx';
import { Picture } from '../base/Icons.tsx';
import { ScrollBody } from '../base/Page.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';
import { Text } from '../base/Text.tsx';
import { BinHero } from '../bins/BinHero.tsx';
import { Examples } from './Examples.tsx';
import { ItemRow } from './ItemRow.tsx';

export function BinDetails({ bin, ruleSet }: { bin: Bin; ruleSet: RuleSet }): ReactNode {
  const { t } = useTranslation();
  const region = useRegion();
  const openItem = useOpenItem(ruleSet);
  const openSelection = useOpenSelection();
  const nameItems = useItemNames();
  const { items, mistakes, cases } = useMemo(
    () => listBinContents(ruleSet, bin.id),
    [ruleSet, bin],
  );

  return (
    <ScrollBody>
      <Section>
        <BinHero bin={bin} categoryId={bin.categoryId} regionName={region.name} />
        <Card foot={<Provenance bin={bin} authority={ruleSet.authority} />}>
          {bin.note ? <Text>{bin.note}</Text> : null}
        </Card>
      </Section>
      <Examples bin={bin} title={t('guide.bin.takes')} rules={items}>
        {(rule) => (
          <Row
            key={rule.itemKey}
            leading={<Picture name="checkmark-circle" colour="action" />}
            title={rule.name}
            onPress={() => openItem(rule)}
          />
        )}
      </Examples>
      <Examples
        bin={bin}
        title={t('guide.bin.mistakes')}
        caption={t('guide.bin.elsewhere')}
        rules={mistakes}
      >
        {(rule) => (
          <ItemRow
            key={rule.itemKey}
            leading={<Picture name="close-circle" colour="danger" />}
            rule={rule}
            ruleSet={ruleSet}
          />
        )}
      </Examples>
      {cases.length > 0 && (
        <Section title={t('guide.bin.cases')} caption={t('guide.bin.ifYes')}>
          <RowGroup>
            {cases.map(({ when, items: rules }) => (
              <Row
                key={when}
                title={when}
                caption={nameItems(rules)}
                onPress={() =>
                  openSelection(rules, {
                    title: t('guide.bin.cases'),
                    caption: when,
                    exceptionBin: bin,
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollBody>
  );
}
