import type { Person } from '../api/types';
import { findBeds, type BedGroup } from './bedGroups';
import type { BedView, BoardView } from './boardView';
import { indexById } from './collections';
import { compareNames } from './naturalOrder';
import { isToDo } from './progress';

/** Whether `bed` is still to clean and nobody has it. */
export function isUnassignedWork(bed: BedView): boolean {
  return isToDo(bed) && bed.assignee === null;
}

export function sortByDisplayName<T extends Person>(people: readonly T[]): T[] {
  return [...people].sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** Returns the people who can be given beds, by name. */
export function getActiveHousekeepers(view: BoardView): Person[] {
  return sortByDisplayName(
    view.people.filter((person) => person.role === 'housekeeper' && person.active),
  );
}

export function findHeldBeds(view: BoardView, person: Person): BedGroup[] {
  return findBeds(view.rooms, (bed) => bed.assignee?.id === person.id);
}

/** Returns each person who holds any of `beds`, once. */
export function getHolders(beds: readonly BedView[]): Person[] {
  return [...indexById(beds.flatMap((bed) => bed.assignee ?? [])).values()];
}

/** Returns the instructions of the assignments that hold the beds, or '' if these differ. */
export function getSharedInstructions(groups: readonly BedGroup[]): string {
  const texts = groups.flatMap(({ room, beds }) =>
    beds.map((bed) => {
      const assignment = room.assignments.find(
        (candidate) => candidate.housekeeperId === bed.assignee?.id,
      );
      return assignment?.instructions ?? '';
    }),
  );
  return new Set(texts).size === 1 ? (texts[0] ?? '') : '';
}
