import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createFloor } from '../../api/building';
import { NameSheet } from '../../components/NameSheet';
import { FailedState, IconButton, Screen, ScreenHeader, ScreenScroll } from '../../components/ui';
import type { BoardView } from '../../domain/boardView';
import { proposeFloorName } from '../../domain/buildingProposals';
import { describeBuilding } from '../../domain/describeBuilding';
import { useAccount } from '../../hooks/useAccount';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { BuildingList } from './BuildingList';
import type { BuildingSheet } from './buildingSheet';
import { BuildingSkeleton } from './BuildingSkeleton';
import { EditFloorSheet } from './EditFloorSheet';
import { NewRoomSheet } from './NewRoomSheet';
import { ReorderFloorsSheet } from './ReorderFloorsSheet';
import { RoomSheet } from './RoomSheet';

export function BuildingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hostel } = useAccount();
  const { view, status, error, isStale } = useBoard();
  const [sheet, setSheet] = useState<BuildingSheet | null>(null);
  const floorCount = view?.floors.length ?? 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('building.title')}
        subtitle={view && floorCount > 0 ? describeBuilding(t, view) : hostel.name}
        onBack={navigation.goBack}
        actions={
          floorCount > 1 && (
            <IconButton
              icon="swap-vertical"
              label={t('building.order.title')}
              onPress={() => setSheet({ kind: 'reorderFloors' })}
            />
          )
        }
      />
      {view ? (
        <BuildingList view={view} isStale={isStale} onOpenSheet={setSheet} />
      ) : (
        <ScreenScroll>
          {status === 'failed' ? (
            <FailedState error={error} onRetry={refreshBoard} />
          ) : (
            <BuildingSkeleton />
          )}
        </ScreenScroll>
      )}
      {view && sheet && <OpenSheet sheet={sheet} view={view} onChange={setSheet} />}
    </Screen>
  );
}

type OpenSheetProps = {
  sheet: BuildingSheet;
  view: BoardView;
  onChange: (sheet: BuildingSheet | null) => void;
};

/** Reads its floor or room from `view`, so a sheet follows live edits and closes on a deletion. */
function OpenSheet({ sheet, view, onChange }: OpenSheetProps) {
  const { t } = useTranslation();
  const onClose = () => onChange(null);
  const findFloor = (floorId: string) => view.floors.find((floor) => floor.id === floorId);

  switch (sheet.kind) {
    case 'newFloor': {
      const floorNames = view.floors.map((floor) => floor.name);
      return (
        <NameSheet
          title={t('building.floor.addTitle')}
          label={t('building.floor.name')}
          initialName={proposeFloorName(t, floorNames)}
          onSave={(name) => createFloor(name).then(refreshBoard)}
          onClose={onClose}
        />
      );
    }
    case 'editFloor': {
      const floor = findFloor(sheet.floorId);
      return floor && <EditFloorSheet floor={floor} onClose={onClose} />;
    }
    case 'reorderFloors':
      return <ReorderFloorsSheet floors={view.floors} onClose={onClose} />;
    case 'newRoom': {
      const floor = findFloor(sheet.floorId);
      return (
        floor && (
          <NewRoomSheet
            floor={floor}
            rooms={view.rooms}
            template={sheet.template}
            onClose={onClose}
          />
        )
      );
    }
    case 'room': {
      const room = view.roomsById.get(sheet.roomId);
      return (
        room && (
          <RoomSheet
            room={room}
            view={view}
            onAddSimilar={() =>
              onChange({ kind: 'newRoom', floorId: room.floorId, template: room })
            }
            onClose={onClose}
          />
        )
      );
    }
  }
}
