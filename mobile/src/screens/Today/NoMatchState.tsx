import { EmptyState } from '../../components/ui';
import type { BoardFilter } from '../../domain/boardFilter';
import { useTranslation } from '../../locales';

type Props = { filter: BoardFilter; query: string; onShowAll: () => void };

export function NoMatchState({ filter, query, onShowAll }: Props) {
  const { t } = useTranslation();
  const action = { label: t('today.noMatch.showAll'), onPress: onShowAll };

  if (filter === 'all' || query !== '') {
    return (
      <EmptyState icon="search" title={t('today.noMatch.search', { query })} action={action} />
    );
  }
  const isSuccess = filter !== 'ready';
  return (
    <EmptyState
      icon={isSuccess ? 'checkmark' : 'hourglass'}
      tone={isSuccess ? 'success' : undefined}
      title={t(`today.noMatch.${filter}`)}
      action={action}
    />
  );
}
