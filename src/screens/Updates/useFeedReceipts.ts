import { useEffect, useRef, useState } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { sendReadMark, useIsScreenVisible } from '../../hooks/useReadState';
import { useIsOffline } from '../../offline/connection';
import { recordOpening } from '../../services/alerts';
import type { Update } from '../../services/updates';

const READING_TIME_MS = 2000;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

/** A parent can read an update in the feed without opening it, so a card that stays in view counts. */
export function useFeedReceipts(updates: Update[]) {
  const isParent = useCurrentUser().role === 'parent';
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const [viewableIndexes, setViewableIndexes] = useState<(number | null)[]>([]);
  const recordedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isParent || !isVisible || isOffline) return undefined;
    const timer = setTimeout(() => {
      for (const [index, { id }] of updates.entries()) {
        if (!viewableIndexes.includes(index) || recordedIds.current.has(id)) continue;
        const opening = recordOpening({ targetType: 'update', targetId: id });
        sendReadMark(opening.then(() => recordedIds.current.add(id)));
      }
    }, READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [isParent, isVisible, isOffline, updates, viewableIndexes]);

  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }: { viewableItems: { index: number | null }[] }) =>
      setViewableIndexes(viewableItems.map(({ index }) => index)),
  };
}
