import { useNavigation } from '@react-navigation/native';

import { ErasureWarning } from '../../components/ErasureWarning';
import { SettingsButton } from '../../components/SettingsButton';
import {
  Group,
  IconCircle,
  ListRow,
  PullToRefresh,
  Screen,
  ScreenHeader,
  ScreenScroll,
  StaleLine,
} from '../../components/ui';
import { getBeds } from '../../domain/bedGroups';
import { describeBuilding } from '../../domain/describeBuilding';
import { describeTeam } from '../../domain/describeTeam';
import { useAccount } from '../../hooks/useAccount';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { HostelCodeCard } from './HostelCodeCard';
import { MaintenanceRow } from './MaintenanceRow';

/** Each row shows its counts once the board has some, and what it is for until then. */
export function HostelScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hostel } = useAccount();
  const { view, error } = useBoard();
  const people = view?.people ?? [];
  const beds = getBeds(view?.rooms ?? []);
  const cleanedCount = beds.filter((bed) => bed.cleanStatus === 'clean' && !bed.isUnused).length;

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.hostel')}
        subtitle={hostel.name}
        actions={<SettingsButton />}
      />
      <ScreenScroll refreshControl={<PullToRefresh onRefresh={refreshBoard} />}>
        {error && <StaleLine onRetry={refreshBoard} />}
        <ErasureWarning />
        <HostelCodeCard hostel={hostel} />
        <Group>
          <ListRow
            leading={<IconCircle icon="business-outline" />}
            title={t('building.title')}
            subtitle={view?.floors.length ? describeBuilding(t, view) : t('hostel.buildingHint')}
            onPress={() => navigation.navigate('Building')}
          />
          <ListRow
            leading={<IconCircle icon="people-outline" />}
            title={t('team.title')}
            subtitle={people.length > 1 ? describeTeam(t, people) : t('hostel.teamHint')}
            onPress={() => navigation.navigate('Team')}
          />
        </Group>
        <Group>
          <MaintenanceRow />
          <ListRow
            leading={<IconCircle icon="time-outline" />}
            title={t('history.title')}
            subtitle={
              cleanedCount > 0
                ? t('hostel.history.cleanedCount', { count: cleanedCount })
                : t('hostel.history.hint')
            }
            onPress={() => navigation.navigate('History')}
          />
        </Group>
      </ScreenScroll>
    </Screen>
  );
}
