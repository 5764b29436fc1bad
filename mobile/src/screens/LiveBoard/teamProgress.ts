import type { Person } from '../../api/types';
import type { BoardView } from '../../domain/boardView';
import { groupBy } from '../../domain/collections';
import { compareNames } from '../../domain/naturalOrder';
import { getProgress, isToDo, type Progress } from '../../domain/progress';

export interface MemberProgress {
  person: Person;
  progress: Progress;
}

export interface TeamProgress {
  /** Everyone who holds a bed that needs cleaning, by name, so that rows never swap. */
  members: MemberProgress[];
  /** The beds that are still to do and that nobody holds. */
  unassignedCount: number;
}

export function getTeamProgress({ rooms, people }: BoardView): TeamProgress {
  const beds = rooms.flatMap((room) => room.beds);
  const bedsByAssigneeId = groupBy(beds, (bed) => bed.assignee?.id);
  return {
    members: people
      .map((person) => ({ person, progress: getProgress(bedsByAssigneeId.get(person.id) ?? []) }))
      .filter(({ progress }) => progress.totalCount > 0)
      .sort((first, second) => compareNames(first.person.displayName, second.person.displayName)),
    unassignedCount: beds.filter((bed) => !bed.assignee && isToDo(bed)).length,
  };
}
