import type { RoomView } from '../../domain/boardView';
import type { Translate } from '../../locales';

/** Returns, for example, "Dorm, 8 beds". */
export function describeRoom(t: Translate, { type, beds }: RoomView): string {
  return `${t(`building.roomTypes.${type}`)}, ${t('common.bedCount', { count: beds.length })}`;
}
