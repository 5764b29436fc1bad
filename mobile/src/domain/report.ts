import type { NotePreset } from './describeNote';
import type { PendingWrite } from './pendingWrite';

export interface NoteValues {
  preset: NotePreset | null;
  text: string;
  bedId: string | null;
  maintenance: boolean;
  photoUri: string | null;
}

export interface RequestValues {
  message: string;
  photoUri: string | null;
}

/** Names a form for a note, extra time or an extra-room request, with any values it starts with. */
export type Report =
  | { kind: 'note'; roomId: string; values?: Partial<NoteValues> }
  | { kind: 'extraTime'; roomId: string }
  | { kind: 'request'; values?: Partial<RequestValues> };

export type PhotoReport = Exclude<Report, { kind: 'extraTime' }>;

/**
 * Returns the writes of `kind`, newest first. A write whose response is still on its way can
 * already be among `savedRecords`, and is then left out.
 */
export function getUnsentWrites<Kind extends Report['kind']>(
  writes: readonly PendingWrite[],
  kind: Kind,
  savedRecords: readonly { idempotencyKey: string }[],
): Extract<PendingWrite, { kind: Kind }>[] {
  const savedKeys = new Set(savedRecords.map((record) => record.idempotencyKey));
  return writes
    .filter((write) => !savedKeys.has(write.id))
    .filter((write): write is Extract<PendingWrite, { kind: Kind }> => write.kind === kind)
    .reverse();
}
