import type { Country, CountryCode, Region } from '@binocle/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './useServices.ts';

export function useCountries(): UseQueryResult<Country[]> {
  const { regions } = useServices();
  return useQuery({ queryKey: ['countries'], queryFn: regions.listCountries, staleTime: Infinity });
}

export function useRegionsOf(countryCode: CountryCode): UseQueryResult<Region[]> {
  const { regions } = useServices();
  return useQuery({
    queryKey: ['regions', countryCode],
    queryFn: () => regions.listRegions(countryCode),
    staleTime: Infinity,
  });
}
