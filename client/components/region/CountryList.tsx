import { COUNTRY_CODES, type CountryCode } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { useCountries } from '../../hooks/useRegionLists.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { RowGroup } from '../base/Card.tsx';
import { Row } from '../base/Row.tsx';
import { Text } from '../base/Text.tsx';

/** Shows at once, offline too. Only the counts of regions wait for the server. */
export function CountryList({ onChoose }: { onChoose: (code: CountryCode) => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const countries = useCountries().data;

  const collator = new Intl.Collator(i18n.language);
  const rows = COUNTRY_CODES.map((code) => ({
    code,
    name: t(`country.${code}`),
    count: countries?.find((country) => country.code === code)?.regionCount,
  })).sort((a, b) => collator.compare(a.name, b.name));

  return (
    <RowGroup hasTiles>
      {rows.map(({ code, name, count }) => (
        <Row
          key={code}
          leading={
            <View aria-hidden style={styles.tile}>
              <Text variant="label" colour="action" allowFontScaling={false}>
                {code}
              </Text>
            </View>
          }
          title={name}
          caption={count ? t(`regionCount.${code}`, { count }) : null}
          onPress={() => onChoose(code)}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colours.actionWash,
  },
}));
