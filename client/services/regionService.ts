import {
  countrySchema,
  lookupReplySchema,
  postcodeReplySchema,
  regionSchema,
  type Country,
  type CountryCode,
  type LookupReply,
  type Position,
  type Region,
} from '@binocle/common';
import type { Api } from '../api/createApi.ts';
import type { Locator } from '../device/types.ts';
import { roundPosition } from '../utils/roundPosition.ts';

/** The server names neighbours within 1 km, so a rougher position may lie in none of those. */
const TRUSTED_ACCURACY_METRES = 1000;

/** Why the user has to choose the region by hand. */
export type LocateProblem = 'denied' | 'switched_off' | 'no_fix' | 'not_covered';

export type Located =
  | { status: 'found'; region: Region; nearby: Region[]; isCertain: boolean }
  | { status: LocateProblem; guessedCountry: CountryCode | null };

export type RegionService = {
  listCountries: () => Promise<Country[]>;
  listRegions: (country: CountryCode) => Promise<Region[]>;
  findByPostcode: (postcode: string) => Promise<Region[]>;
  locate: () => Promise<Located>;
};

export function createRegionService(api: Api, locator: Locator): RegionService {
  async function lookUp(params?: Position): Promise<LookupReply> {
    const { data } = await api.get('/regions/lookup', { params });
    return lookupReplySchema.parse(data);
  }

  return {
    async listCountries() {
      const { data } = await api.get('/countries');
      return countrySchema.array().parse(data);
    },

    async listRegions(country) {
      const { data } = await api.get('/regions', { params: { country } });
      return regionSchema.array().parse(data);
    },

    async findByPostcode(postcode) {
      const { data } = await api.get(`/regions/postcode/${encodeURIComponent(postcode)}`);
      return postcodeReplySchema.parse(data).regions;
    },

    async locate() {
      const result = await locator.findPosition();
      if (result.status !== 'found') {
        // The guess only saves a tap: without it the user picks the country.
        const guess = await lookUp().catch(() => null);
        return { status: result.status, guessedCountry: guess?.countryCode ?? null };
      }

      const { region, nearby } = await lookUp(roundPosition(result.position));
      if (!region) return { status: 'not_covered', guessedCountry: null };
      const isAccurate = (result.accuracyMetres ?? 0) <= TRUSTED_ACCURACY_METRES;
      return { status: 'found', region, nearby, isCertain: isAccurate && nearby.length === 0 };
    },
  };
}
