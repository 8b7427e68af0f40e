import { listDifferences, type Region, type RuleSet } from '@binocle/common';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useLocalRules, useRuleSet } from '../../hooks/useRuleSet.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { RowGroup } from '../base/Card.tsx';
import { EmptyState } from '../base/EmptyState.tsx';
import { IconTile } from '../base/Icons.tsx';
import { Notice } from '../base/Notice.tsx';
import { Pinned, useScrollProps } from '../base/Page.tsx';
import { Row } from '../base/Row.tsx';
import { DifferenceCard } from './DifferenceCard.tsx';
import { MissingRules } from './MissingRules.tsx';

/** How the local rules differ from another region's. It fills the rest of a page. */
export function Comparison({ other }: { other: Region }): ReactNode {
  const region = useRegion();
  const here = useLocalRules();
  const there = useRuleSet(other.ruleSetId);

  if (here.ruleSet && there.ruleSet) {
    return <DifferenceList other={other} there={there.ruleSet} here={here.ruleSet} />;
  }
  return (
    <>
      <Pinned>
        <OtherRegion other={other} />
      </Pinned>
      {here.ruleSet ? (
        <MissingRules region={other} rules={there} />
      ) : (
        <MissingRules region={region} rules={here} />
      )}
    </>
  );
}

type ListProps = { other: Region; there: RuleSet; here: RuleSet };

function DifferenceList({ other, there, here }: ListProps): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const differences = useMemo(() => listDifferences(there, here), [there, here]);
  const isNational = there.coverage === 'national' || here.coverage === 'national';

  return (
    <FlashList
      {...scrollProps}
      data={differences}
      keyExtractor={({ binThere, binHere }) => `${binThere.id} ${binHere.id}`}
      renderItem={({ item }) => (
        <View style={styles.spaced}>
          <DifferenceCard difference={item} other={other} ruleSet={here} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.spaced}>
          <OtherRegion other={other} />
          {isNational && (
            <Notice hue="info" picture="globe-outline" text={t('guide.differences.national')} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          picture="checkmark-circle-outline"
          title={t('guide.differences.none.title')}
          text={t('guide.differences.none.body')}
        />
      }
    />
  );
}

function OtherRegion({ other }: { other: Region }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <Row
        leading={<IconTile name="swap-horizontal-outline" hue="info" />}
        title={t('guide.differences.comparedWith', { region: other.name })}
        caption={t('guide.differences.change')}
        onPress={() => navigation.navigate('CompareCountries')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ spaced: { gap: 12, paddingBottom: 12 } });
