import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListPage } from '../components/map/ListPage.tsx';
import { MapChips } from '../components/map/MapChips.tsx';
import { MapPage } from '../components/map/MapPage.tsx';
import { useDevice } from '../device/DeviceProvider.tsx';
import { useDropOffSearch } from '../hooks/useDropOffSearch.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactNode {
  const { MapView } = useDevice();
  const answer = route.params?.answer;
  const search = useDropOffSearch(answer);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  // Back closes an open place before it leaves the screen.
  usePreventRemove(search.chosen !== null, search.closePlace);

  const page = { search, chips: <MapChips search={search} firstId={answer?.categoryId} /> };
  if (!MapView) return <ListPage {...page} />;
  if (hasMapFailed) return <ListPage {...page} onRetryMap={() => setHasMapFailed(false)} />;
  return <MapPage {...page} MapView={MapView} onLoadError={() => setHasMapFailed(true)} />;
}
