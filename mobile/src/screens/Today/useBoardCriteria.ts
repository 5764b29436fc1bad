import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { BoardCriteria } from '../../domain/boardFilter';

const NO_IDS: ReadonlySet<string> = new Set();

/**
 * The filter and the search. A bed that the manager cycles is pinned, so that it does not leave
 * the filter between two taps. Changing the criteria or leaving the screen releases the pins.
 */
export function useBoardCriteria() {
  const [criteria, setCriteria] = useState<BoardCriteria>({
    filter: 'all',
    query: '',
    pinnedBedIds: NO_IDS,
  });

  const updateCriteria = useCallback((changes: Partial<BoardCriteria> = {}) => {
    setCriteria((current) => ({ ...current, ...changes, pinnedBedIds: NO_IDS }));
  }, []);

  const pinBed = useCallback((bedId: string) => {
    setCriteria((current) => ({
      ...current,
      pinnedBedIds: new Set([...current.pinnedBedIds, bedId]),
    }));
  }, []);

  useFocusEffect(useCallback(() => () => updateCriteria(), [updateCriteria]));

  return { criteria, updateCriteria, pinBed };
}
