import { groupBy } from './collections';
import { describeNote } from './describeNote';
import type { BedsWrite, PendingWrite, Rejection } from './pendingWrite';
import { translateError, type Translate } from '../locales';

const MAX_LISTED_ROOMS = 3;

/** The beds that did not count or, until the server has answered, all of them. */
function getUnsavedBedIds({ rejections, changes }: BedsWrite): string[] {
  return rejections.length > 0
    ? rejections.flatMap(({ bedIds }) => bedIds)
    : changes.map(({ bedId }) => bedId);
}

export function getWriteTitle(t: Translate, write: PendingWrite): string {
  switch (write.kind) {
    case 'beds': {
      const isCleaning = write.changes.every(({ cleanStatus }) => cleanStatus === 'clean');
      const count = getUnsavedBedIds(write).length;
      return t(isCleaning ? 'sync.titles.cleaned' : 'sync.titles.changed', { count });
    }
    case 'note':
      return t('sync.titles.note', { room: write.roomName });
    case 'extraTime':
      return t('sync.titles.extraTime', { room: write.roomName, minutes: write.body.minutes });
    case 'request':
      return t('sync.titles.request');
  }
}

/** "Dorm 1 (A1, A2), Dorm 2 (B1)" */
export function listBeds(t: Translate, write: BedsWrite, bedIds = getUnsavedBedIds(write)): string {
  const names = bedIds.flatMap((bedId) => write.bedNames[bedId] ?? []);
  const rooms = [...groupBy(names, ({ roomName }) => roomName)];
  const list = rooms
    .slice(0, MAX_LISTED_ROOMS)
    .map(([roomName, beds]) => `${roomName} (${beds.map(({ label }) => label).join(', ')})`)
    .join(', ');
  const count = rooms.length - MAX_LISTED_ROOMS;
  return count > 0 ? `${list} ${t('sync.moreRooms', { count })}` : list;
}

/** What the user typed or chose, or an empty string. */
export function getWriteText(t: Translate, write: PendingWrite): string {
  switch (write.kind) {
    case 'beds':
      return '';
    case 'note':
      return describeNote(t, write.body);
    case 'extraTime':
      return write.body.reason ?? '';
    case 'request':
      return write.body.message ?? '';
  }
}

export function explainRejection(t: Translate, write: PendingWrite, { reason }: Rejection): string {
  if (reason === 'superseded' || reason === 'expired') return t(`sync.reasons.${reason}`);
  if ((reason === 'forbidden' || reason === 'not_found') && write.kind !== 'request') {
    return t(write.kind === 'beds' ? 'sync.reasons.bedsForbidden' : 'sync.reasons.roomForbidden');
  }
  return translateError(t, { errorCode: reason });
}
