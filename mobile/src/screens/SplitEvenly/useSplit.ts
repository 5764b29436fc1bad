import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchSplitProposal, saveSplit } from '../../api/assignments';
import { queryKeys } from '../../api/queryKeys';
import type { Person, Schemas } from '../../api/types';
import { findBeds, getBedIds, type BedGroup } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import { getShares, type SplitMoves } from '../../domain/split';
import { isUnassignedWork } from '../../domain/workload';
import { useWaitingWriteCount } from '../../hooks/useWrites';

/** The server's proposal for `people`, the manager's moves on top of it, and the save. */
export function useSplit(
  view: BoardView,
  people: readonly Person[],
  onSaved: (result: Schemas['SplitResult']) => void,
) {
  const [moves, setMoves] = useState<SplitMoves>(new Map());
  const personIds = people.map((person) => person.id);
  const openBedIds = getBedIds(findBeds(view.rooms, isUnassignedWork));
  const hasWaitingWrites = useWaitingWriteCount() > 0;

  const proposal = useQuery({
    // A new proposal is due when the open work changes, or this phone's writes reach the server.
    queryKey: [...queryKeys.split, view.date, personIds, openBedIds, hasWaitingWrites],
    queryFn: () => fetchSplitProposal(personIds),
    enabled: personIds.length > 0,
    placeholderData: keepPreviousData,
    // The poll's invalidation must not replace a proposal that the manager is reading.
    staleTime: 'static',
    gcTime: 0,
  });
  const shares = getShares(view, people, proposal.data?.shares ?? [], moves);

  const saving = useMutation({
    mutationFn: () =>
      saveSplit({
        boardDate: view.date,
        shares: shares.map(({ person, newGroups }) => ({
          housekeeperId: person.id,
          bedIds: getBedIds(newGroups),
        })),
      }),
    onSuccess: onSaved,
  });

  function moveRoom(group: BedGroup, personId: string) {
    const roomMoves = group.beds.map((bed) => [bed.id, personId] as const);
    setMoves(new Map([...moves, ...roomMoves]));
  }

  return {
    proposal,
    shares,
    saving,
    moveRoom,
    resetMoves: () => setMoves(new Map()),
    openBedCount: openBedIds.length,
  };
}
