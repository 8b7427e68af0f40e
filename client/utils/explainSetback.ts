import type { Failure, FailureKind } from '../api/failure.ts';
import { FAILURE_LOOKS, type Look } from '../constants/icons.ts';

export type WayOn = 'retry' | 'describe' | 'reword' | 'retake' | 'photograph';

type Explanation = {
  /** The strings that hold its title and body. */
  words:
    | `failure.${FailureKind}`
    | `identifying.${'offline' | 'noItemInPhoto' | 'noItemInText' | 'photosUnavailable' | 'photoRefused'}`;
  look: Look;
  /** The likeliest to help comes first. */
  waysOn: WayOn[];
};

const NOTHING_FOUND: Look = { picture: 'search-outline', hue: 'caution' };
const NO_PHOTO: Look = { picture: 'image-outline', hue: 'caution' };

export function explainSetback(setback: Failure | 'no_item', input: 'photo' | 'text'): Explanation {
  if (setback === 'no_item') {
    return input === 'photo'
      ? { words: 'identifying.noItemInPhoto', look: NOTHING_FOUND, waysOn: ['retake', 'describe'] }
      : {
          words: 'identifying.noItemInText',
          look: NOTHING_FOUND,
          waysOn: ['reword', 'photograph'],
        };
  }

  const { kind, code } = setback;
  if (code === 'model_unavailable') {
    return {
      words: 'identifying.photosUnavailable',
      look: NO_PHOTO,
      waysOn: ['describe', 'retry'],
    };
  }
  if (code?.startsWith('photo_')) {
    return { words: 'identifying.photoRefused', look: NO_PHOTO, waysOn: ['retake', 'describe'] };
  }
  return {
    words: kind === 'offline' ? 'identifying.offline' : `failure.${kind}`,
    look: FAILURE_LOOKS[kind],
    waysOn: ['retry', input === 'photo' ? 'describe' : 'reword'],
  };
}
