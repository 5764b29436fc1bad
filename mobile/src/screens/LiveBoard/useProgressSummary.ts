import { useBoard } from '../../hooks/useBoard';
import { useIsPaidPlan } from '../../hooks/useIsPaidPlan';
import { useTranslation } from '../../locales';

/** Returns "27 of 45 beds clean", or undefined while there is no grid to summarize. */
export function useProgressSummary(): string | undefined {
  const { t } = useTranslation();
  const { view } = useBoard();
  const isPaidPlan = useIsPaidPlan();

  if (!isPaidPlan || !view?.rooms.length) return undefined;
  const { cleanCount, totalCount } = view.progress;
  return totalCount === 0
    ? t('common.room.nothingToClean')
    : t('liveBoard.summary', { clean: cleanCount, count: totalCount });
}
