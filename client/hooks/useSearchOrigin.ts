import { DEFAULT_RADIUS_KM, type Position, type Region } from '@binocle/common';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceProvider.tsx';
import type { PositionResult } from '../device/types.ts';
import { kmOutside } from '../utils/mapGeometry.ts';

type Origin = { source: 'user' | 'region' | 'map'; centre: Position };

export type SearchOrigin = Origin & {
  /** False until it is known whether the phone will give its position. */
  isSettled: boolean;
  isLocating: boolean;
  isFarFromRegion: boolean;
  userPosition: Position | null;
  problem: Exclude<PositionResult['status'], 'found'> | null;
  moveToUser: () => void;
  moveToRegion: () => void;
  moveTo: (centre: Position) => void;
};

/** Where the map searches. Opening it shows no permission prompt: only `moveToUser` does. */
export function useSearchOrigin(region: Region): SearchOrigin {
  const { location } = useDevice();
  const [origin, setOrigin] = useState(() => centreOf(region));
  const [isSettled, setIsSettled] = useState(false);
  const [userPosition, setUserPosition] = useState<Position | null>(null);

  const { mutate, data, isPending, reset } = useMutation({
    mutationFn: async ({ mayAsk }: { mayAsk: boolean }) =>
      mayAsk || (await location.hasPermission()) ? location.findPosition() : null,
  });
  const onSettled = useCallback((result: PositionResult | null | undefined) => {
    setIsSettled(true);
    if (result?.status !== 'found') return;
    setUserPosition(result.position);
    setOrigin({ source: 'user', centre: result.position });
  }, []);
  useEffect(() => mutate({ mayAsk: false }, { onSettled }), [mutate, onSettled]);

  function choose(chosen: Origin): void {
    // A fix that comes late must not undo the choice.
    reset();
    setIsSettled(true);
    setOrigin(chosen);
  }

  return {
    ...origin,
    isSettled,
    isLocating: isPending,
    isFarFromRegion: kmOutside(region, origin.centre) > DEFAULT_RADIUS_KM,
    userPosition,
    problem: data && data.status !== 'found' ? data.status : null,
    moveToUser: () => mutate({ mayAsk: true }, { onSettled }),
    moveToRegion: () => choose(centreOf(region)),
    moveTo: (centre) => choose({ source: 'map', centre }),
  };
}

function centreOf(region: Region): Origin {
  return { source: 'region', centre: { lat: region.centroidLat, lng: region.centroidLng } };
}
