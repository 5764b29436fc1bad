import { getBeds } from './bedGroups';
import type { BoardView, RoomView } from './boardView';
import type { Translate } from '../locales';

/** Returns, for example, "Dorm, 8 beds". */
export function describeRoom(t: Translate, { type, beds }: RoomView): string {
  return `${t(`building.roomTypes.${type}`)}, ${t('common.bedCount', { count: beds.length })}`;
}

/** Returns, for example, "6 rooms, 35 beds". */
export function describeRooms(t: Translate, rooms: readonly RoomView[]): string {
  const bedCount = getBeds(rooms).length;
  const roomText = t('common.roomCount', { count: rooms.length });
  return `${roomText}, ${t('common.bedCount', { count: bedCount })}`;
}

/** Returns, for example, "4 floors, 24 rooms, 140 beds". */
export function describeBuilding(t: Translate, { floors, rooms }: BoardView): string {
  return `${t('building.floorCount', { count: floors.length })}, ${describeRooms(t, rooms)}`;
}
