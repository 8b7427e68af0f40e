import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** A list's ref. The list returns to its top, where the best match is, when the filter changes. */
export function useListTop<Item>(filter: string): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [filter]);
  return list;
}
