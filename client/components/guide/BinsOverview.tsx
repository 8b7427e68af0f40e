import { listCategories, type Bin, type RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { RowGroup } from '../base/Card.tsx';
import { Notice } from '../base/Notice.tsx';
import { ScrollBody } from '../base/Page.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';
import { Text } from '../base/Text.tsx';
import { WebLink } from '../base/WebLink.tsx';
import { BinGrid } from '../bins/BinGrid.tsx';
import { BinTile } from '../bins/BinTile.tsx';
import { GuideLinks } from './GuideLinks.tsx';

/** The bins at home in full, then the places to bring things as tiles. */
export function BinsOverview({ ruleSet }: { ruleSet: RuleSet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bins, coverage, authority } = ruleSet;
  const collected = bins.filter((bin) => !bin.requiresDropoff);
  const brought = bins.filter((bin) => bin.requiresDropoff);
  const open = (bin: Bin): void => navigation.navigate('Bin', { bin });

  return (
    <ScrollBody>
      <GuideLinks itemCount={ruleSet.itemRules.length} />
      <Section title={t('answer.collected')}>
        {coverage === 'national' && (
          <Notice hue="info" picture="globe-outline" text={t('guide.national')} />
        )}
        <RowGroup>
          {collected.map((bin) => (
            <Row
              key={bin.id}
              leading={<BinTile bin={bin} />}
              title={bin.localName}
              caption={listCategories(ruleSet, bin)
                .map((id) => t(`category.${id}`))
                .join(' · ')}
              onPress={() => open(bin)}
            >
              {bin.note ? (
                <Text variant="caption" colour="inkSoft" numberOfLines={2} style={styles.note}>
                  {bin.note}
                </Text>
              ) : null}
            </Row>
          ))}
        </RowGroup>
      </Section>
      <Section title={t('answer.brought')}>
        <BinGrid role="button" bins={brought} onPress={open} />
      </Section>
      {authority && (
        <WebLink caption={t('guide.authority')} label={authority.name} url={authority.url} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ note: { marginTop: 4 } });
