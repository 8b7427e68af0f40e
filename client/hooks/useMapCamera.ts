import { haversineKm } from '@binocle/common';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MapViewport } from '../device/types.ts';
import { zoomToSpan } from '../utils/mapGeometry.ts';
import type { DropOffSearch } from './useDropOffSearch.ts';

const TOWN_ZOOM = 12;
const STREET_ZOOM = 15;
const PLACES_IN_VIEW = 3;
const STRAYED_KM = 2;

export type MapCamera = {
  /** Where the app last sent the map. */
  target: MapViewport;
  /** Where the map is, after any panning. */
  viewport: MapViewport;
  hasLeftOrigin: boolean;
  moveTo: (viewport: MapViewport) => void;
  noteViewport: (viewport: MapViewport) => void;
};

/** Frames the nearest places of each search within `reachPx`, and goes to the chosen one. */
export function useMapCamera(search: DropOffSearch, reachPx: number): MapCamera {
  const { places, chosen, radiusKm } = search;
  const { centre } = search.origin;
  const [target, setTarget] = useState({ centre, zoom: TOWN_ZOOM });
  const [viewport, setViewport] = useState(target);

  function moveTo(next: MapViewport): void {
    setTarget(next);
    setViewport(next);
  }

  const reachKm = places && (places.slice(0, PLACES_IN_VIEW).at(-1)?.distanceKm ?? radiusKm);
  const frameSearch = useEffectEvent(() => {
    const zoom = reachKm === null ? viewport.zoom : zoomToSpan(centre, reachKm, reachPx);
    moveTo({ centre, zoom: Math.min(zoom, STREET_ZOOM) });
  });
  useEffect(() => frameSearch(), [centre, reachKm]);

  const showChosen = useEffectEvent(() => {
    if (chosen) moveTo({ centre: chosen, zoom: Math.max(viewport.zoom, STREET_ZOOM) });
  });
  useEffect(() => showChosen(), [chosen?.id]);

  const hasLeftOrigin = haversineKm(centre, viewport.centre) > STRAYED_KM;
  return { target, viewport, hasLeftOrigin, moveTo, noteViewport: setViewport };
}
