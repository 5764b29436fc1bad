import type { InboxEntry } from '../../api/inbox';
import { groupBy } from '../../domain/collections';

export type InboxItem =
  | { type: 'day'; key: string; date: string }
  | { type: 'entry'; key: string; entry: InboxEntry; isFirst: boolean; isLast: boolean };

/** Flattens `entries` into list items, with a heading before the entries of each hostel day. */
export function buildInboxItems(entries: readonly InboxEntry[]): InboxItem[] {
  return [...groupBy(entries, (entry) => entry.boardDate)].flatMap(
    ([date, dayEntries]): InboxItem[] => [
      { type: 'day', key: date, date },
      ...dayEntries.map((entry, index) => ({
        type: 'entry' as const,
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ],
  );
}
