import { parsePostcode, type Region } from '@binocle/common';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Failure } from '../api/failure.ts';
import { useServices } from './useServices.ts';

export function usePostcodeLookup(): UseMutationResult<Region[], Error, string> {
  const { regions } = useServices();
  return useMutation({
    async mutationFn(text) {
      if (!parsePostcode(text)) throw new Failure('rejected', 'invalid_postcode');
      return regions.findByPostcode(text.trim());
    },
  });
}
