import { CLUSTER_BELOW_ZOOM, haversineKm, type Position } from '@binocle/common';
import Supercluster from 'supercluster';
import type { MapViewport } from '../device/types.ts';
import type { Place } from './places.ts';

const CLUSTER_RADIUS_PX = 40;
/** Each marker is a native view, and Mapbox advises no more than about this many. */
const MAX_MARKERS = 100;

export type Spot = { id: string; position: Position } & (
  { type: 'pin'; place: Place } | { type: 'cluster'; count: number; splitsAtZoom: number }
);

/** Returns the function that gives the pins and clusters around a viewport's centre. */
export function createClusterer(places: Place[]): (viewport: MapViewport) => Spot[] {
  const index = new Supercluster<{ place: Place }, object>({
    radius: CLUSTER_RADIUS_PX,
    maxZoom: CLUSTER_BELOW_ZOOM - 1,
  }).load(
    places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
      properties: { place },
    })),
  );

  function spotsAt(zoom: number): Spot[] {
    return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
      if ('place' in properties) {
        const { place } = properties;
        return { type: 'pin', id: place.id, position: place, place };
      }
      const [lng, lat] = geometry.coordinates as [number, number];
      return {
        type: 'cluster',
        id: `cluster ${properties.cluster_id}`,
        position: { lat, lng },
        count: properties.point_count,
        splitsAtZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
  }

  return ({ centre, zoom }) =>
    spotsAt(zoom)
      .map((spot) => ({ spot, distanceKm: haversineKm(centre, spot.position) }))
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .slice(0, MAX_MARKERS)
      .map(({ spot }) => spot)
      // A steady order, so that panning does not make the map detach and reattach its views.
      .sort((a, b) => b.position.lat - a.position.lat);
}
