import type { Floor, RoomType } from '../api/types';
import type { Translate } from '../locales';
import { createBedLabels } from './bedLabels';
import type { RoomView } from './boardView';
import { getFreeName, getNameKey, getNextName, isNameTaken } from './nextName';

const FLOOR_ORDINALS = ['ground', 'first', 'second', 'third', 'fourth', 'fifth'] as const;
const DEFAULT_BED_COUNTS: Record<RoomType, number> = { dorm: 6, private: 1 };
/** A room number whose first digit is its floor, as in "Room 204". */
const FLOOR_ROOM_NUMBER = /\b([1-9])\d\d\b/;

export interface RoomProposal {
  name: string;
  type: RoomType;
  bedLabels: string[];
}

/** Returns the name of the floor above `floorNames`, in the style of the highest one. */
export function proposeFloorName(t: Translate, floorNames: readonly string[]): string {
  const topName = floorNames.at(-1) ?? '';
  if (/\d/.test(topName)) return getNextName(topName, floorNames);

  const ordinalNames = FLOOR_ORDINALS.map((ordinal) => t(`building.floorNames.${ordinal}`));
  const topIndex = ordinalNames.map(getNameKey).indexOf(getNameKey(topName));
  return (
    ordinalNames.slice(topIndex + 1).find((name) => !isNameTaken(name, floorNames)) ??
    getFreeName(t('building.floorNames.numbered', { number: ordinalNames.length }), floorNames)
  );
}

export function findNewestRoom(rooms: readonly RoomView[]): RoomView | undefined {
  return [...rooms].sort((first, second) => first.sortIndex - second.sortIndex).at(-1);
}

/** Turns "Room 104" into "Room 201" for a room that is `levelOffset` = 1 floor higher. */
function renumberForFloor(name: string, levelOffset: number): string {
  if (levelOffset <= 0) return name;
  return name.replace(
    FLOOR_ROOM_NUMBER,
    (_, floorDigit) => `${Number(floorDigit) + levelOffset}01`,
  );
}

/** Returns a room on `floor` with the type and beds of `template`, and the next free name. */
export function proposeSimilarRoom(
  template: RoomView,
  floor: Floor,
  rooms: readonly RoomView[],
): RoomProposal {
  const roomNames = rooms.map((room) => room.name);
  const firstName = renumberForFloor(template.name, floor.level - template.floor.level);
  return {
    name: getFreeName(firstName, roomNames),
    type: template.type,
    bedLabels: template.beds.map((bed) => bed.label),
  };
}

/** Returns a room like the newest one of `type`, preferably from the same floor. */
export function proposeRoom(
  t: Translate,
  type: RoomType,
  floor: Floor,
  rooms: readonly RoomView[],
): RoomProposal {
  const roomsOfType = rooms.filter((room) => room.type === type);
  const roomsOnFloor = roomsOfType.filter((room) => room.floorId === floor.id);
  const template = findNewestRoom(roomsOnFloor) ?? findNewestRoom(roomsOfType);
  if (template) return proposeSimilarRoom(template, floor, rooms);

  const roomNames = rooms.map((room) => room.name);
  return {
    name: getFreeName(t(`building.firstRoomNames.${type}`), roomNames),
    type,
    bedLabels: createBedLabels(t, 'numbers', DEFAULT_BED_COUNTS[type]),
  };
}
