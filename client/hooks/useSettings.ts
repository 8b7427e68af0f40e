import type { Region } from '@binocle/common';
import { useStore } from 'zustand';
import { useDevice } from '../device/DeviceProvider.tsx';
import type { Settings } from '../storage/settingsStore.ts';
import { useServices } from './useServices.ts';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

/** For the screens that come after onboarding. */
export function useRegion(): Region {
  const region = useSetting('region');
  if (!region) throw new Error('No region has been chosen yet.');
  return region;
}

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { settings } = useServices();
  const { haptic } = useDevice();
  return (change) => {
    haptic('choice');
    settings.setState(change);
  };
}
