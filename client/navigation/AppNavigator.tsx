import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { toNavigationTheme } from '../constants/libraryThemes.ts';
import { useSetting } from '../hooks/useSettings.ts';
import { useTheme } from '../hooks/useTheme.ts';
import { useUpkeep } from '../hooks/useUpkeep.ts';
import { AnswerScreen } from '../screens/AnswerScreen.tsx';
import { BinScreen } from '../screens/BinScreen.tsx';
import { BinsScreen } from '../screens/BinsScreen.tsx';
import { CaptureScreen } from '../screens/CaptureScreen.tsx';
import { CompareCountriesScreen } from '../screens/CompareCountriesScreen.tsx';
import { CompareRegionsScreen } from '../screens/CompareRegionsScreen.tsx';
import { CountriesScreen } from '../screens/CountriesScreen.tsx';
import { CreditsScreen } from '../screens/CreditsScreen.tsx';
import { DifferencesScreen } from '../screens/DifferencesScreen.tsx';
import { FeedbackScreen } from '../screens/FeedbackScreen.tsx';
import { HistoryScreen } from '../screens/HistoryScreen.tsx';
import { HomeScreen } from '../screens/HomeScreen.tsx';
import { IdentifyingScreen } from '../screens/IdentifyingScreen.tsx';
import { ItemScreen } from '../screens/ItemScreen.tsx';
import { ItemsScreen } from '../screens/ItemsScreen.tsx';
import { LanguageScreen } from '../screens/LanguageScreen.tsx';
import { MapScreen } from '../screens/MapScreen.tsx';
import { NearBorderScreen } from '../screens/NearBorderScreen.tsx';
import { OnboardingScreen } from '../screens/OnboardingScreen.tsx';
import { PrivacyScreen } from '../screens/PrivacyScreen.tsx';
import { RegionsScreen } from '../screens/RegionsScreen.tsx';
import { SettingsScreen } from '../screens/SettingsScreen.tsx';
import type { Routes } from './routes.ts';

const Stack = createStackNavigator<Routes>();

export function AppNavigator(): ReactNode {
  useUpkeep();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : undefined;
  const firstScreen = useSetting('region') ? 'Home' : 'Onboarding';

  // The key starts a new stack when onboarding ends, and when all local data is deleted.
  return (
    <NavigationContainer key={firstScreen} theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Countries" component={CountriesScreen} />
        <Stack.Screen name="Regions" component={RegionsScreen} />
        <Stack.Screen name="NearBorder" component={NearBorderScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Identifying" component={IdentifyingScreen} />
        <Stack.Screen name="Answer" component={AnswerScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Bins" component={BinsScreen} />
        <Stack.Screen name="Bin" component={BinScreen} />
        <Stack.Screen name="Items" component={ItemsScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="Differences" component={DifferencesScreen} />
        <Stack.Screen name="CompareCountries" component={CompareCountriesScreen} />
        <Stack.Screen name="CompareRegions" component={CompareRegionsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
