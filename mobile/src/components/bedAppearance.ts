import type { BedState, CleanStatus } from '../api/types';
import { joinFacts } from '../domain/text';
import type { Translate } from '../locales';
import type { Tone } from '../theme';
import type { IconName } from './ui';

/** The color and the icon of each state, wherever the state is shown. */
export const BED_STATE_APPEARANCE: Record<BedState, { tone: Tone; icon: IconName }> = {
  stayOver: { tone: 'neutral', icon: 'moon' },
  toClean: { tone: 'primary', icon: 'bed' },
  lateCheckout: { tone: 'lateCheckout', icon: 'time' },
  earlyCheckin: { tone: 'danger', icon: 'flash' },
};

export type BedStatus = {
  label: string;
  state: BedState;
  cleanStatus: CleanStatus;
  isPendingSync?: boolean;
  /** Replaces the name of the state, for example with "Wait for guest". */
  caption?: string;
};

export type BedAppearance = {
  shape: 'made' | 'unmade' | 'occupied';
  tone: Tone;
  icon?: IconName;
  caption: string;
};

export function getBedAppearance(t: Translate, bed: BedStatus): BedAppearance {
  const appearance = getSyncedAppearance(t, bed);
  if (bed.isPendingSync) {
    return { ...appearance, icon: 'cloud-offline', caption: t('common.bed.pendingSync') };
  }
  return { ...appearance, caption: bed.caption ?? appearance.caption };
}

function getSyncedAppearance(t: Translate, { state, cleanStatus }: BedStatus): BedAppearance {
  const { tone, icon } = BED_STATE_APPEARANCE[state];
  const caption = t(`common.bedStates.${state}`);

  if (state === 'stayOver') return { shape: 'occupied', tone, icon, caption };
  if (cleanStatus === 'clean') {
    // A clean bed keeps the icon of a late or early state, so that cycling it stays visible.
    const cleanIcon = state === 'toClean' ? 'checkmark-circle' : icon;
    return { shape: 'made', tone: 'success', icon: cleanIcon, caption: t('common.bed.clean') };
  }
  return { shape: 'unmade', tone, icon: state === 'toClean' ? undefined : icon, caption };
}

/** Returns what a screen reader says, such as "A1, early check-in, not cleaned". */
export function getBedAccessibilityLabel(t: Translate, bed: BedStatus): string {
  const isClean = bed.cleanStatus === 'clean';
  const facts = [
    !(isClean && bed.state === 'toClean') && t(`common.bedStates.${bed.state}`),
    bed.state !== 'stayOver' && t(isClean ? 'common.bed.clean' : 'common.bed.notCleaned'),
    bed.caption,
    bed.isPendingSync && t('common.bed.pendingSync'),
  ];
  const description = joinFacts(...facts).toLowerCase();
  return `${bed.label}, ${description}`;
}
