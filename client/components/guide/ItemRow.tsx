import { binForRule, type Bin, type ItemRule, type RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem.ts';
import { Row } from '../base/Row.tsx';
import { BinBadge } from '../bins/BinBadge.tsx';

type Props = { rule: ItemRule; ruleSet: RuleSet; exceptionBin?: Bin; leading?: ReactNode };

/** An item over the badge of its bin. */
export function ItemRow({ rule, ruleSet, exceptionBin, leading }: Props): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem(ruleSet);
  const bin = exceptionBin ?? binForRule(ruleSet, rule);

  return (
    <Row
      aria-label={t('answer.announcement', { item: rule.name, bin: bin.localName })}
      leading={leading}
      title={rule.name}
      onPress={() => openItem(rule)}
    >
      <View style={styles.badge}>
        <BinBadge bin={bin} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4 } });
