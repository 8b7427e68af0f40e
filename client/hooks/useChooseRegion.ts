import type { Region } from '@binocle/common';
import { useTranslation } from 'react-i18next';
import type { Routes } from '../navigation/routes.ts';
import { showConfirmation } from '../services/showConfirmation.ts';
import { withRegion, type RegionSource } from '../storage/settingsStore.ts';
import { useAppNavigation } from './useAppNavigation.ts';
import { useServices } from './useServices.ts';
import { useChangeSettings } from './useSettings.ts';

const PICKER_SCREENS: (keyof Routes)[] = ['Countries', 'Regions', 'NearBorder'];

/** Saves the region and closes the picker. The first region ever chosen ends onboarding instead. */
export function useChooseRegion(): (region: Region, source: RegionSource) => void {
  const { t } = useTranslation();
  const { settings } = useServices();
  const changeSettings = useChangeSettings();
  const navigation = useAppNavigation();

  return (region, source) => {
    // A look-up can end after the user has left the screen that started it.
    if (!navigation.isFocused()) return;

    const before = settings.getState();
    changeSettings(withRegion(before, region, source));
    showConfirmation(t('region.saved', { region: region.name }));

    if (!before.region) return;
    const { routes } = navigation.getState();
    navigation.pop(routes.filter(({ name }) => PICKER_SCREENS.includes(name)).length);
  };
}
