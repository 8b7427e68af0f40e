import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, MIN_TARGET, RADIUS } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { FittedText } from '../base/FittedText.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { ControlIcon } from '../base/Icons.tsx';
import { LogoTile } from '../base/LogoTile.tsx';
import { Touchable } from '../base/Touchable.tsx';

/** The gutters, the logo, the gear, and the chip's own icons and padding. */
const NAME_INSET = 2 * (GUTTER + MIN_TARGET) + 78;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const region = useRegion();

  return (
    <View style={styles.header}>
      <LogoTile size={MIN_TARGET} />
      <Touchable
        aria-label={t('home.changeRegion', { region: region.name })}
        onPress={() => navigation.navigate('Countries')}
        style={styles.chip}
      >
        <ControlIcon name="map-pin" size={16} colour="action" />
        <FittedText variant="label" inset={NAME_INSET} numberOfLines={2} style={styles.name}>
          {region.name}
        </FittedText>
        <ControlIcon name="chevron-down" size={16} colour="inkSoft" />
      </Touchable>
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  chip: {
    flex: 1,
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  name: { flex: 1, marginLeft: 8 },
}));
