import type { Schemas } from '../api/types';

export type NotePreset = NonNullable<Schemas['Note']['preset']>;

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
