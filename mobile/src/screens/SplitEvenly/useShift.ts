import { useEffect, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { loadOffShiftIds, saveOffShiftIds } from '../../stores/shiftStorage';

export interface Shift {
  isOnShift: (personId: string) => boolean;
  togglePerson: (personId: string) => void;
}

/** Who is on shift, as this manager last left it on this phone. Null while that is being read. */
export function useShift(): Shift | null {
  const managerId = useAccount().user.id;
  const [offShiftIds, setOffShiftIds] = useState<string[] | null>(null);

  useEffect(() => {
    void loadOffShiftIds(managerId).then(setOffShiftIds);
  }, [managerId]);

  if (!offShiftIds) return null;
  return {
    isOnShift: (personId) => !offShiftIds.includes(personId),
    togglePerson: (personId) => {
      const nextIds = offShiftIds.includes(personId)
        ? offShiftIds.filter((id) => id !== personId)
        : [...offShiftIds, personId];
      setOffShiftIds(nextIds);
      saveOffShiftIds(managerId, nextIds);
    },
  };
}
