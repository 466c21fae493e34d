import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { playSelectionHaptic } from '../../components/feedback';

export type Selection<Item extends { id: string }> = ReturnType<typeof useSelection<Item>>;

/**
 * A list's selection mode. An item that leaves `items` leaves the selection too. While the mode is
 * active, going back ends it and keeps the screen.
 */
export function useSelection<Item extends { id: string }>(items: Item[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const includesAll = (group: Item[]) => group.every(({ id }) => selectedIds?.has(id));
  const isActive = selectedIds !== undefined;
  const end = () => setSelectedIds(undefined);
  usePreventRemove(isActive, end);
  return {
    isActive,
    selectedItems: items.filter(({ id }) => selectedIds?.has(id)),
    includesAll,
    start: () => setSelectedIds(new Set()),
    end,

    /** Selects `group`, or deselects it if all of it is selected. It starts the mode if necessary. */
    toggleItems(group: Item[]) {
      playSelectionHaptic();
      const nextIds = new Set(selectedIds);
      if (includesAll(group)) group.forEach(({ id }) => nextIds.delete(id));
      else group.forEach(({ id }) => nextIds.add(id));
      setSelectedIds(nextIds);
    },

    /** Selects `group` too. It has no effect once the mode has ended. */
    addItems(group: Item[]) {
      setSelectedIds((current) => current && new Set([...current, ...group.map(({ id }) => id)]));
    },

    /** Deselects all but `group`. It has no effect once the mode has ended. */
    keepItems(group: Item[]) {
      setSelectedIds((current) => current && new Set(group.map(({ id }) => id)));
    },
  };
}
