import type { Person } from '../api/types';
import type { RoomView } from './boardView';
import { groupBy } from './collections';
import { isToDo } from './progress';
import { getHolders } from './workload';

const CATEGORIES = ['unassigned', 'assigned', 'finished'] as const;

export interface RoomChoice {
  room: RoomView;
  toDoCount: number;
  /** The other housekeepers who would lose their beds in the room. */
  holders: Person[];
}

export interface RoomChoiceGroup {
  category: (typeof CATEGORIES)[number];
  choices: RoomChoice[];
}

function getCategory({ toDoCount, holders }: RoomChoice): RoomChoiceGroup['category'] {
  if (toDoCount === 0) return 'finished';
  return holders.length > 0 ? 'assigned' : 'unassigned';
}

/** Groups the rooms that would add a bed to the housekeeper's list, the likeliest group first. */
export function groupRoomChoices(
  rooms: readonly RoomView[],
  housekeeperId: string,
): RoomChoiceGroup[] {
  const choices = rooms.flatMap((room) => {
    const newBeds = room.beds.filter((bed) => bed.assignee?.id !== housekeeperId);
    if (newBeds.length === 0) return [];
    return { room, toDoCount: newBeds.filter(isToDo).length, holders: getHolders(newBeds) };
  });
  const choicesByCategory = groupBy(choices, getCategory);
  return CATEGORIES.map((category) => ({
    category,
    choices: choicesByCategory.get(category) ?? [],
  })).filter((group) => group.choices.length > 0);
}
