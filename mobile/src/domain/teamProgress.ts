import type { Person } from '../api/types';
import { getBeds } from './bedGroups';
import type { BoardView } from './boardView';
import { groupBy } from './collections';
import { getProgress, type Progress } from './progress';
import { isUnassignedWork, sortByDisplayName } from './workload';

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
  const beds = getBeds(rooms);
  const bedsByAssigneeId = groupBy(beds, (bed) => bed.assignee?.id);
  return {
    members: sortByDisplayName(people)
      .map((person) => ({ person, progress: getProgress(bedsByAssigneeId.get(person.id) ?? []) }))
      .filter(({ progress }) => progress.totalCount > 0),
    unassignedCount: beds.filter(isUnassignedWork).length,
  };
}
