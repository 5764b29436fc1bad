import type { Bed } from '../api/types';
import { getBeds, isWholeRoom, type BedGroup } from './bedGroups';
import { getProgress, isToDo } from './progress';
import type { Translate } from '../locales';
import { formatList } from './text';

const MAX_NAMED_BEDS = 4;
const MAX_NAMED_ROOMS = 3;
const MAX_NAMED_FLOORS = 2;

export function formatBedLabels(t: Translate, beds: readonly Bed[]): string {
  const labels = beds.map((bed) => bed.label);
  return formatList(t, labels);
}

/** "A1, A2", or "12 beds" above `maxLabelCount`. */
export function summarizeBeds(t: Translate, beds: readonly Bed[], maxLabelCount: number): string {
  if (beds.length > maxLabelCount) return t('common.bedCount', { count: beds.length });
  return beds.map((bed) => bed.label).join(', ');
}

/** "Dorm 1", or "Dorm 1, bed A2" */
export function describeLocation(t: Translate, room: string, bedLabel?: string | null): string {
  return bedLabel ? t('reports.note.roomAndBed', { room, bed: bedLabel }) : room;
}

function describeGroup(t: Translate, group: BedGroup): string {
  const { room, beds } = group;
  if (isWholeRoom(group)) return room.name;
  const bedText =
    beds.length > MAX_NAMED_BEDS
      ? t('common.bedCount', { count: beds.length })
      : formatBedLabels(t, beds);
  return t('today.beds.inRoom', { beds: bedText, room: room.name });
}

/** "Dorm 2, C1 and C2 in Dorm 7" */
export function describeBeds(t: Translate, groups: readonly BedGroup[]): string {
  const partialRooms = groups.filter((group) => !isWholeRoom(group));
  const wholeRoomsFirst = [...groups.filter(isWholeRoom), ...partialRooms];
  const parts = wholeRoomsFirst.slice(0, MAX_NAMED_ROOMS).map((group) => describeGroup(t, group));
  const count = groups.length - parts.length;
  return count > 0
    ? formatList(t, [...parts, t('today.beds.moreRooms', { count })])
    : parts.join(', ');
}

/** "Ground floor and First floor", or "3 floors" */
export function describeFloors(t: Translate, groups: readonly BedGroup[]): string {
  const names = [...new Set(groups.map(({ room }) => room.floor.name))];
  return names.length > MAX_NAMED_FLOORS
    ? t('building.floorCount', { count: names.length })
    : formatList(t, names);
}

/** "5 beds left, Second floor", or "All 12 beds done" */
export function describeLoad(t: Translate, heldGroups: readonly BedGroup[]): string {
  const { cleanCount, totalCount } = getProgress(getBeds(heldGroups));
  if (totalCount === 0) return t('assign.load.none');
  if (cleanCount === totalCount) return t('assign.load.done', { count: totalCount });
  const openGroups = heldGroups.filter(({ beds }) => beds.some(isToDo));
  const countText = t('assign.load.left', { count: totalCount - cleanCount });
  return `${countText}, ${describeFloors(t, openGroups)}`;
}

/** The tile caption of a stay-over that has been one for a night or more. */
export function getNightsCaption(t: Translate, bed: Bed): string | undefined {
  const count = bed.state === 'stayOver' ? bed.stayOverNights : 0;
  return count > 0 ? t('today.bed.nights', { count }) : undefined;
}
