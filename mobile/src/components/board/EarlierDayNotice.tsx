import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { Notice } from '../ui';

/** Renders nothing while the board is today's. */
export function EarlierDayNotice() {
  const { t } = useTranslation();
  if (!useBoard().isEarlierDay) return null;

  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      message={t('today.earlierDay')}
      action={{ label: t('common.retry'), onPress: refreshBoard }}
    />
  );
}
