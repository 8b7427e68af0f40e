import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useSetting } from '../../hooks/useSettings.ts';
import { RowGroup } from '../base/Card.tsx';
import { IconTile } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';

export function GuideLinks({ itemCount }: { itemCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [previous] = useSetting('earlierRegions');

  return (
    <RowGroup hasTiles>
      <Row
        leading={<IconTile name="list-outline" />}
        title={t('guide.allItems')}
        caption={t('guide.itemCount', { count: itemCount })}
        onPress={() => navigation.navigate('Items')}
      />
      <Row
        leading={<IconTile name="swap-horizontal-outline" hue="info" />}
        title={t('guide.differences.title')}
        caption={
          previous
            ? t('guide.differences.comparedWith', { region: previous.name })
            : t('guide.differences.withAnyRegion')
        }
        onPress={() => navigation.navigate('Differences')}
      />
    </RowGroup>
  );
}
