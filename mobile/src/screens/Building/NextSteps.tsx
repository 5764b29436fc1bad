import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Group, IconCircle, ListRow } from '../../components/ui';
import type { BoardView } from '../../domain/boardView';
import { getActiveHousekeepers } from '../../domain/workload';
import { useTranslation } from '../../locales';

type Props = { view: BoardView; onAddRoom: () => void };

/** The checklist of a new hostel. Once shown it stays, so that its last step can still be tapped. */
export function NextSteps({ view, onAddRoom }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRooms = view.rooms.length > 0;
  const hasTeam = getActiveHousekeepers(view).length > 0;
  const [isShown] = useState(!hasRooms || !hasTeam);
  if (!isShown) return null;

  const steps = [
    { name: 'rooms', icon: 'bed-outline', isDone: hasRooms, onPress: onAddRoom },
    {
      name: 'team',
      icon: 'people-outline',
      isDone: hasTeam,
      onPress: () => navigation.navigate('Team'),
    },
    {
      name: 'assign',
      icon: 'clipboard-outline',
      isDone: view.rooms.some((room) => room.assignments.length > 0),
      onPress: () => navigation.navigate('ManagerTabs', { screen: 'Today' }, { pop: true }),
    },
  ] as const;

  return (
    <Group title={t('building.steps.title')}>
      {steps.map(({ name, icon, isDone, onPress }) => (
        <ListRow
          key={name}
          title={t(`building.steps.${name}.title`)}
          subtitle={t(isDone ? 'building.steps.done' : `building.steps.${name}.hint`)}
          leading={
            isDone ? <IconCircle icon="checkmark" tone="success" /> : <IconCircle icon={icon} />
          }
          onPress={onPress}
        />
      ))}
    </Group>
  );
}
