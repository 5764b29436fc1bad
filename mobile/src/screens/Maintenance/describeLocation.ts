import type { Ticket } from '../../api/tickets';
import type { Translate } from '../../locales';

/** "Dorm 1", or "Dorm 1, bed A2". */
export function describeLocation(t: Translate, { roomName, note }: Ticket): string {
  return note.bedLabel
    ? t('maintenance.roomAndBed', { room: roomName, bed: note.bedLabel })
    : roomName;
}
