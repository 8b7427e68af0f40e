import { useEffect } from 'react';
import type { Device, MapViewProps } from '../../../client/device/types.ts';
import { StandInMap } from './StandInMap.tsx';

/** `?map=none` previews a build with no token, and `?map=broken` one whose tiles fail. */
export function chooseMap(): Device['MapView'] {
  const choice = new URLSearchParams(window.location.search).get('map');
  if (choice === 'none') return null;
  return choice === 'broken' ? BrokenMap : StandInMap;
}

function BrokenMap({ onLoadError }: MapViewProps): null {
  useEffect(() => onLoadError(), [onLoadError]);
  return null;
}
