import { NO_ITEM } from '@binocle/common';

/** Stands in for the photo model. It sees a glass jar until it is told otherwise. */
export function createFakeIdentifier() {
  let probabilities = { glass_jar: 0.95 };
  let reason = null;
  let released = Promise.resolve();

  const fake = {
    photosSeen: 0,
    unavailableReason: () => reason,
    async identify() {
      fake.photosSeen += 1;
      await released;
      return new Map(Object.entries(probabilities));
    },
    sees(itemProbabilities) {
      probabilities = itemProbabilities;
    },
    seesNoItem() {
      probabilities = { [NO_ITEM]: 0.99 };
    },
    becomesUnavailable(why) {
      reason = why;
    },
    /** Delays every answer until the returned function is called. */
    hold() {
      let release;
      released = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
  return fake;
}
