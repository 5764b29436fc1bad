import type { Person, Schemas } from '../api/types';
import { findBeds, type BedGroup } from './bedGroups';
import type { BoardView } from './boardView';
import { isToDo } from './progress';
import { isUnassignedWork } from './workload';

export interface PersonShare {
  person: Person;
  /** The beds that the split adds. */
  newGroups: BedGroup[];
  /** Those, and the beds that the person already has to do. */
  allGroups: BedGroup[];
}

/** The manager's changes to a proposal: the housekeeper id by bed id. */
export type SplitMoves = ReadonlyMap<string, string>;

/** Returns the share of each of `people`. A move to someone who is not among them is ignored. */
export function getShares(
  view: BoardView,
  people: readonly Person[],
  proposedShares: readonly Schemas['Share'][],
  moves: SplitMoves,
): PersonShare[] {
  const personIds = new Set(people.map((person) => person.id));
  const recipientIds = new Map([
    ...proposedShares.flatMap(({ housekeeperId, bedIds }) =>
      bedIds.map((bedId) => [bedId, housekeeperId] as const),
    ),
    ...[...moves].filter(([, personId]) => personIds.has(personId)),
  ]);

  return people.map((person) => ({
    person,
    newGroups: findBeds(
      view.rooms,
      (bed) => isUnassignedWork(bed) && recipientIds.get(bed.id) === person.id,
    ),
    allGroups: findBeds(
      view.rooms,
      (bed) => isToDo(bed) && (bed.assignee?.id ?? recipientIds.get(bed.id)) === person.id,
    ),
  }));
}
