import type { PropsWithChildren } from 'react';

import { SettingsButton } from '../../components/SettingsButton';
import { ScreenHeader } from '../../components/ui';
import { joinFacts } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';

/** A longer hostel name would push the date out of the subtitle's two lines. */
const MAX_HOSTEL_NAME_LENGTH = 20;
/** "Sun 10 Jan", with non-breaking spaces. */
const DATE_PATTERN = 'EEE\u00a0d\u00a0MMM';

/** `children` are the round buttons before the avatar. */
export function TodayHeader({ children }: PropsWithChildren) {
  const { t, formatPattern } = useTranslation();
  const { hostel } = useAccount();
  const { view, isStale } = useBoard();
  const subtitleParts = [
    // A notice in the list would move the beds under the finger whenever the connection drops.
    isStale ? t('today.stale') : hostel.name.length <= MAX_HOSTEL_NAME_LENGTH && hostel.name,
    view && formatPattern(view.date, DATE_PATTERN),
  ];

  return (
    <ScreenHeader
      title={t('today.title')}
      subtitle={joinFacts(...subtitleParts)}
      actions={
        <>
          {children}
          <SettingsButton />
        </>
      }
    />
  );
}
