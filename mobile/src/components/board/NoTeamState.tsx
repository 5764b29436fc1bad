import { useTranslation } from '../../locales';
import { EmptyState } from '../ui';

export function NoTeamState({ onAddTeam }: { onAddTeam: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      title={t('assign.noTeam.title')}
      message={t('assign.noTeam.message')}
      action={{ label: t('assign.noTeam.action'), onPress: onAddTeam }}
    />
  );
}
