import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { Notice, StaleLine } from '../ui';

/** Says that the board is of an earlier day, or that its refresh failed. Otherwise nothing. */
export function BoardNotice() {
  const { t } = useTranslation();
  const { isStale, isEarlierDay } = useBoard();

  if (isEarlierDay) {
    return (
      <Notice
        tone="warning"
        icon="calendar-outline"
        message={t('today.earlierDay')}
        action={{ label: t('common.retry'), onPress: refreshBoard }}
      />
    );
  }
  return isStale && <StaleLine onRetry={refreshBoard} />;
}
