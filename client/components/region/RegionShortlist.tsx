import type { Region } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../base/Card.tsx';
import { IconTile } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';

type Props = { regions: Region[]; onChoose: (region: Region) => void };

/** A few regions, which may lie in different countries. */
export function RegionShortlist({ regions, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup hasTiles>
      {regions.map((region) => (
        <Row
          key={region.id}
          leading={<IconTile name="location-outline" hue="info" />}
          title={region.name}
          caption={t(`country.${region.countryCode}`)}
          onPress={() => onChoose(region)}
        />
      ))}
    </RowGroup>
  );
}
