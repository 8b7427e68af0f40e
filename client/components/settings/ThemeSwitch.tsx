import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TARGET, RADIUS } from '../../constants/theme.ts';
import { useChangeSettings, useSetting } from '../../hooks/useSettings.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { THEME_CHOICES } from '../../storage/settingsStore.ts';
import { IconTile } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

export function ThemeSwitch(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = useSetting('theme');
  const changeSettings = useChangeSettings();

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <IconTile name="contrast-outline" hue="caution" />
        <Text variant="row">{t('settings.theme')}</Text>
      </View>
      <View role="radiogroup" style={styles.track}>
        {THEME_CHOICES.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === chosen}
            onPress={() => changeSettings({ theme })}
            style={[styles.part, theme === chosen && styles.chosen]}
          >
            <Text variant="label" colour={theme === chosen ? 'action' : 'inkSoft'}>
              {t(`settings.themes.${theme}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADIUS.field,
    backgroundColor: colours.well,
  },
  part: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.well,
  },
  chosen: { borderColor: colours.action, backgroundColor: colours.card },
}));
