import type { InboxEntry } from '../api/inbox';
import type { Translate } from '../locales';
import { describeLocation } from './describeBeds';
import { describeNote } from './describeNote';

export interface InboxEntryText {
  title: string;
  body: string;
}

/** Words `entry` in the reader's language, for the inbox and for a push alike. */
export function describeInboxEntry(t: Translate, entry: InboxEntry): InboxEntryText {
  const { note, extraTime, request, roomCount: count } = entry;
  const name = entry.actor.displayName;
  const room = entry.room?.name ?? '';
  const quoteActor = (text: string | null | undefined) =>
    text ? t('inbox.entry.quote', { name, text }) : t('inbox.entry.from', { name });

  switch (entry.kind) {
    case 'roomCleaned':
      return {
        title: t('inbox.entry.roomCleaned', { room }),
        body: t('inbox.entry.finishedBy', { name }),
      };
    case 'noteAdded':
      return {
        title: t(note?.maintenance ? 'inbox.entry.maintenance' : 'inbox.entry.note', {
          location: describeLocation(t, room, note?.bedLabel),
        }),
        body: quoteActor(note && describeNote(t, note)),
      };
    case 'extraTime':
      return {
        title: t('inbox.entry.extraTime', { room, minutes: extraTime?.minutes ?? 0 }),
        body: quoteActor(extraTime?.reason),
      };
    case 'requestNew':
      return { title: t('inbox.entry.requestNew'), body: quoteActor(request?.message) };
    case 'requestResolved':
      return request?.status === 'approved'
        ? { title: t('inbox.entry.approved'), body: t('inbox.entry.roomGiven', { name, room }) }
        : { title: t('inbox.entry.rejected'), body: quoteActor(request?.rejectReason) };
    case 'assigned':
      return {
        title: t(entry.isRemoval ? 'inbox.entry.unassigned' : 'inbox.entry.assigned', {
          room,
          count,
        }),
        body: t('inbox.entry.from', { name }),
      };
  }
}
