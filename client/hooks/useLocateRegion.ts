import { useMutation } from '@tanstack/react-query';
import type { Located } from '../services/regionService.ts';
import { useAppNavigation } from './useAppNavigation.ts';
import { useChooseRegion } from './useChooseRegion.ts';
import { useServices } from './useServices.ts';

type Locating = { locate: () => void; isLocating: boolean; error: Error | null };

/** "Use my location": the region if it can be found, else the country, else the list of countries. */
export function useLocateRegion(): Locating {
  const { regions } = useServices();
  const navigation = useAppNavigation();
  const chooseRegion = useChooseRegion();
  const { mutate, isPending, error } = useMutation({ mutationFn: regions.locate });

  function follow(located: Located): void {
    if (!navigation.isFocused()) return;

    if (located.status !== 'found') {
      const { status: problem, guessedCountry: countryCode } = located;
      navigation.navigate('Countries', { problem });
      if (countryCode) navigation.navigate('Regions', { countryCode, problem });
    } else if (located.isCertain) {
      chooseRegion(located.region, 'gps');
    } else {
      navigation.navigate('NearBorder', { region: located.region, nearby: located.nearby });
    }
  }

  return { locate: () => mutate(undefined, { onSuccess: follow }), isLocating: isPending, error };
}
