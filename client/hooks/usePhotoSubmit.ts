import { PHOTO_LONG_EDGE_PX } from '@binocle/common';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceProvider.tsx';
import { useAppNavigation } from './useAppNavigation.ts';
import { useSingleRun } from './useSingleRun.ts';

/** Gives a temporary photo, or nothing if the user thought better of it. */
type PhotoSource = () => Promise<string | null | undefined>;

type PhotoSubmit = {
  submit: (source: PhotoSource) => void;
  isBusy: boolean;
  hasFailed: boolean;
};

/** Resizes a photo, discards the original and opens Identifying. */
export function usePhotoSubmit(): PhotoSubmit {
  const { photos } = useDevice();
  const navigation = useAppNavigation();

  const { mutateAsync, isPending, isError } = useMutation({
    async mutationFn(source: PhotoSource) {
      const original = await source();
      if (!original) return;

      const uri = await photos
        .resize(original, PHOTO_LONG_EDGE_PX)
        .finally(() => photos.discard(original));
      if (!navigation.isFocused()) return photos.discard(uri);
      navigation.navigate('Identifying', { question: { type: 'photo', uri } });
    },
  });

  return { submit: useSingleRun(mutateAsync), isBusy: isPending, hasFailed: isError };
}
