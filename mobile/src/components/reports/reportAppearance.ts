import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export type Appearance = { icon: IconName; tone: Tone };

/** Each kind of report has one icon and one tone on every screen. */
export const REPORT_APPEARANCE = {
  note: { icon: 'create-outline', tone: 'primary' },
  maintenance: { icon: 'construct-outline', tone: 'danger' },
  extraTime: { icon: 'timer-outline', tone: 'warning' },
  request: { icon: 'hand-left-outline', tone: 'primary' },
} as const satisfies Record<string, Appearance>;

export function getNoteAppearance(isMaintenance = false): Appearance {
  return REPORT_APPEARANCE[isMaintenance ? 'maintenance' : 'note'];
}
