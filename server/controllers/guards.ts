import type { Region } from '@binocle/common';
import type { PhotoIdentifier } from '../identification/photoIdentifier.ts';
import type { Rulebook } from '../rules/rulebook.ts';
import { ApiError } from '../utils/ApiError.ts';

export function requireRegion(rulebook: Rulebook, regionId: string): Region {
  const region = rulebook.regions.get(regionId);
  if (!region) throw new ApiError('unknown_region', 'There is no region with that id.');
  return region;
}

export function requireModel(identifier: PhotoIdentifier): void {
  const reason = identifier.unavailableReason();
  if (reason) throw new ApiError('model_unavailable', reason);
}
