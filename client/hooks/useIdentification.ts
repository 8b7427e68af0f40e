import { isUnsure } from '@binocle/common';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toFailure, type Failure } from '../api/failure.ts';
import { useDevice } from '../device/DeviceProvider.tsx';
import { openOverHome } from '../navigation/routes.ts';
import type { Question } from '../services/historyService.ts';
import { useAppNavigation } from './useAppNavigation.ts';
import { publishScan } from './useHistory.ts';
import { useServices } from './useServices.ts';
import { useRegion, useSetting } from './useSettings.ts';

type Identification = {
  /** Null while the answer is on its way. */
  setback: Failure | 'no_item' | null;
  retry: () => void;
};

/** Asks once for this screen, and opens the Answer. Leaving the screen cancels. */
export function useIdentification(question: Question): Identification {
  const { identify, draft, queryClient } = useServices();
  const { haptic, photos } = useDevice();
  const navigation = useAppNavigation();
  const region = useRegion();
  const language = useSetting('language');

  const { data, error, refetch } = useQuery({
    queryKey: ['identification', useRoute().key],
    queryFn: async ({ signal }) => {
      const identified = await identify(question, { region, language, signal });
      if (identified) publishScan(queryClient, identified.scan);
      return identified;
    },
    // Focus is lost at the tap on Cancel, while the screen stays mounted until it has slid away.
    subscribed: useIsFocused(),
    retry: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  useEffect(() => {
    if (!data || !navigation.isFocused()) return;
    const { scan, ...fresh } = data;
    if (scan.inputType === 'text') draft.setState('');
    haptic(isUnsure(scan.answer) ? 'warning' : 'success');
    openOverHome(navigation, 'Answer', { scanId: scan.id, fresh });
  }, [data, draft, haptic, navigation]);

  // The photo is kept for Retry until the screen goes.
  useEffect(() => {
    if (question.type === 'photo') return () => void photos.discard(question.uri);
  }, [question, photos]);

  return {
    setback: data === null ? 'no_item' : error && toFailure(error),
    retry: () => void refetch({ cancelRefetch: false }),
  };
}
