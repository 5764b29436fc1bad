import type { Schemas } from '../api/types';
import type { Translate } from '../locales';

export type NotePreset = NonNullable<Schemas['Note']['preset']>;

export const NOTE_PRESETS: readonly NotePreset[] = [
  'guestStillHere',
  'belongingsLeft',
  'outOfLinen',
  'somethingBroken',
];

export function describePreset(t: Translate, preset: NotePreset): string {
  return t(`notes.presets.${preset}`);
}

/**
 * Joins the preset, in the reader's language, and the text, as its author typed it. A note has
 * neither only after its author's erasure.
 */
export function describeNote(
  t: Translate,
  { preset, text }: Pick<Schemas['NoteCreate'], 'preset' | 'text'>,
): string {
  return (
    [preset && describePreset(t, preset), text].filter(Boolean).join(' – ') || t('notes.erased')
  );
}
