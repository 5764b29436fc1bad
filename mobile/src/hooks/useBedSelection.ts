import { useCallback, useState } from 'react';

const NO_IDS: ReadonlySet<string> = new Set();

export function useBedSelection() {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);

  /** Selects all of `bedIds`, or deselects them if they all are selected. */
  const toggleBeds = useCallback((bedIds: readonly string[]) => {
    setSelectedIds((current) => {
      if (!bedIds.every((id) => current.has(id))) return new Set([...current, ...bedIds]);
      const removedIds = new Set(bedIds);
      return new Set([...current].filter((id) => !removedIds.has(id)));
    });
  }, []);
  const toggleBed = useCallback((bedId: string) => toggleBeds([bedId]), [toggleBeds]);
  const clear = useCallback(() => setSelectedIds(NO_IDS), []);

  return { selectedIds, toggleBeds, toggleBed, clear };
}

export type BedSelection = ReturnType<typeof useBedSelection>;
