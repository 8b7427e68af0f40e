import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useChangeSettings, useSetting } from '../../hooks/useSettings.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { IconButton } from '../base/IconButton.tsx';
import { Picture } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';

/** Stands on Home after a change of region, until the differences are opened or it is dismissed. */
export function DifferencesOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const changeSettings = useChangeSettings();
  const isOffered = useSetting('offersDifferences');
  const [previous] = useSetting('earlierRegions');
  if (!isOffered || !previous) return null;

  return (
    <View style={styles.offer}>
      <Row
        leading={<Picture name="swap-horizontal-outline" size={20} colour="info" />}
        title={t('guide.offer.title')}
        titleColour="info"
        caption={t('guide.differences.comparedWith', { region: previous.name })}
        endIcon={null}
        onPress={() => navigation.navigate('Differences')}
        style={styles.link}
      />
      <IconButton
        variant="bare"
        icon="x"
        label={t('guide.offer.dismiss')}
        onPress={() => changeSettings({ offersDifferences: false })}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colours.infoWash,
  },
  link: { flex: 1, paddingRight: 0 },
}));
