import {
  lookupQuerySchema,
  parsePostcode,
  regionsQuerySchema,
  type LookupReply,
  type Position,
  type PostcodeReply,
  type Region,
} from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { findCountryOfAddress } from '../geography/addresses.ts';
import { findRegionId, findRegionIdsNear } from '../geography/locate.ts';
import { findCouncilIds } from '../geography/postcodes.ts';
import { listCountries } from '../models/regionModel.ts';
import type { Rulebook } from '../rules/rulebook.ts';
import { ApiError } from '../utils/ApiError.ts';
import { parseInput } from '../utils/parseInput.ts';

export function getCountries({ database }: Context): RequestHandler {
  return (_request, response) => {
    response.json(listCountries(database));
  };
}

export function getRegions({ currentRulebook }: Context): RequestHandler {
  return (request, response) => {
    const { country } = parseInput(regionsQuerySchema, request.query);
    const regions = [...currentRulebook().regions.values()];
    response.json(regions.filter(({ countryCode }) => countryCode === country));
  };
}

export function lookUpRegion({ currentRulebook }: Context): RequestHandler {
  return (request, response) => {
    const { lat, lng } = parseInput(lookupQuerySchema, request.query);
    response.json(
      lat === undefined || lng === undefined
        ? placeAddress(request.ip ?? '')
        : placePosition(currentRulebook(), { lat, lng }),
    );
  };
}

export function lookUpPostcode({ currentRulebook }: Context): RequestHandler<{ postcode: string }> {
  return (request, response) => {
    const postcode = parsePostcode(request.params.postcode);
    if (!postcode) {
      throw new ApiError('invalid_postcode', 'Give a whole UK postcode or its first half.');
    }
    const regions = toRegions(currentRulebook(), findCouncilIds(postcode));
    if (regions.length === 0) {
      throw new ApiError('postcode_unlisted', 'No UK council is listed for that postcode.');
    }
    response.json({ regions } satisfies PostcodeReply);
  };
}

function placeAddress(address: string): LookupReply {
  return { countryCode: findCountryOfAddress(address), region: null, nearby: [] };
}

function placePosition(rulebook: Rulebook, position: Position): LookupReply {
  const regionId = findRegionId(position);
  const [region = null] = toRegions(rulebook, regionId ? [regionId] : []);
  const nearbyIds = findRegionIdsNear(position).filter((id) => id !== regionId);
  return {
    countryCode: region?.countryCode ?? null,
    region,
    nearby: toRegions(rulebook, nearbyIds),
  };
}

function toRegions(rulebook: Rulebook, regionIds: string[]): Region[] {
  return regionIds.flatMap((id) => rulebook.regions.get(id) ?? []);
}
