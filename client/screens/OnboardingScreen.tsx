import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/base/Button.tsx';
import { RowGroup } from '../components/base/Card.tsx';
import { FittedText } from '../components/base/FittedText.tsx';
import { LogoTile } from '../components/base/LogoTile.tsx';
import { Section } from '../components/base/Section.tsx';
import { Text } from '../components/base/Text.tsx';
import { LocateButton } from '../components/region/LocateButton.tsx';
import { LanguageRow } from '../components/settings/LanguageRow.tsx';
import { MAX_PAGE_WIDTH, RADIUS } from '../constants/theme.ts';
import { useScreenRoom } from '../hooks/useScreenRoom.ts';
import { themedStyles } from '../hooks/useTheme.ts';
import type { ScreenProps } from '../navigation/routes.ts';

/** The band's padding, and the logo where it stands beside the name. */
const NAME_INSET = 108;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isTall = useScreenRoom() === 'tall';

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.band}>
          <View style={[styles.logo, !isTall && styles.logoInLine]}>
            <LogoTile size={isTall ? 72 : 48} isOnBrand />
            <FittedText role="heading" variant="display" colour="onBrand" inset={NAME_INSET}>
              Binocle
            </FittedText>
          </View>
          <Text variant="row" colour="onBrand" style={styles.centred}>
            {t('onboarding.promise')}
          </Text>
        </View>

        <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
          <View style={styles.column}>
            <RowGroup>
              <LanguageRow />
            </RowGroup>
            <Section title={t('onboarding.title')} caption={t('onboarding.reason')}>
              <LocateButton variant="main" />
              <Button
                variant="second"
                label={t('onboarding.chooseManually')}
                onPress={() => navigation.navigate('Countries')}
              />
            </Section>
            <Text variant="caption" colour="inkSoft" style={styles.centred}>
              {t('onboarding.privacy')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.brand },
  content: { flexGrow: 1 },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
  logo: { alignItems: 'center', gap: 12 },
  logoInLine: { flexDirection: 'row' },
  panel: {
    padding: 24,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colours.canvas,
  },
  column: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center', gap: 20 },
  centred: { textAlign: 'center' },
}));
