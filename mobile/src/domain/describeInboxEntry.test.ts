import type { InboxEntry } from '../api/inbox';
import { createTranslate } from '../locales';
import {
  buildExtraTime,
  buildInboxEntry,
  buildNote,
  buildRoomRequest,
} from '../testing/reportBuilders';
import { describeInboxEntry } from './describeInboxEntry';

it.each<[string, string, Partial<InboxEntry>]>([
  ['Dorm 1 is clean', 'Finished by Maria', { kind: 'roomCleaned' }],
  [
    'Note on Dorm 1, bed A2',
    'Maria: Out of linen – no pillowcases',
    {
      kind: 'noteAdded',
      note: buildNote({ bedLabel: 'A2', preset: 'outOfLinen', text: 'no pillowcases' }),
    },
  ],
  [
    'Repair needed in Dorm 1',
    'Maria: The window is stuck',
    { kind: 'noteAdded', note: buildNote({ maintenance: true }) },
  ],
  ['15 min extra in Dorm 1', 'From Maria', { kind: 'extraTime', extraTime: buildExtraTime() }],
  [
    'Request for an extra room',
    'Maria: I have time',
    { kind: 'requestNew', request: buildRoomRequest({ message: 'I have time' }) },
  ],
  [
    'Request approved',
    'Maria gave you Dorm 1',
    { kind: 'requestResolved', request: buildRoomRequest({ status: 'approved' }) },
  ],
  [
    'Request not approved',
    'Maria: All covered',
    {
      kind: 'requestResolved',
      request: buildRoomRequest({ status: 'rejected', rejectReason: 'All covered' }),
    },
  ],
  ['New work in 3 rooms', 'From Maria', { kind: 'assigned', roomCount: 3 }],
  ['Beds in Dorm 1 taken off your list', 'From Maria', { kind: 'assigned', isRemoval: true }],
])('words an entry as "%s"', (title, body, overrides) => {
  const text = describeInboxEntry(createTranslate('en'), buildInboxEntry(overrides));

  expect(text).toEqual({ title, body });
});

it("words a preset in the reader's language", () => {
  const note = buildNote({ preset: 'outOfLinen', text: null });

  const text = describeInboxEntry(
    createTranslate('it'),
    buildInboxEntry({ kind: 'noteAdded', note }),
  );

  expect(text.body).toBe('Maria: Biancheria finita');
});

it('keeps typed text that looks like a placeholder', () => {
  const note = buildNote({ text: "%{name} owes $& and $' {{room}}" });

  const text = describeInboxEntry(
    createTranslate('en'),
    buildInboxEntry({ kind: 'noteAdded', note }),
  );

  expect(text.body).toBe("Maria: %{name} owes $& and $' {{room}}");
});
