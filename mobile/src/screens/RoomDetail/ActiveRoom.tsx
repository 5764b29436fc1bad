import { useState } from 'react';

import { AssignSheet } from '../../components/board/AssignSheet';
import { BedMenuSheet } from '../../components/board/BedMenuSheet';
import { getNightsCaption } from '../../components/board/bedText';
import { BoardNotice } from '../../components/board/BoardNotice';
import { BedGrid } from '../../components/BedGrid';
import { BedTile } from '../../components/BedTile';
import { CleaningActions } from '../../components/cleaning/CleaningActions';
import { CleaningBeds } from '../../components/cleaning/CleaningBeds';
import { Button, ButtonRow } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { sortEarlyCheckinsFirst } from '../../domain/cleaningOrder';
import type { Report } from '../../domain/report';
import { useAccount } from '../../hooks/useAccount';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { AssigneeList } from './AssigneeList';
import { BedsCard } from './BedsCard';

type Props = { room: RoomView; onReport: (report: Report) => void };

/** The beds and assignees of a room on the board, with the actions of the user's role. */
export function ActiveRoom({ room, onReport }: Props) {
  const { isEarlierDay } = useBoard();
  const Beds = useAccount().user.role === 'manager' ? ManagerBeds : HousekeeperBeds;

  return (
    <>
      {isEarlierDay && <BoardNotice />}
      <Beds room={room} isReadOnly={isEarlierDay} onReport={onReport} />
      <AssigneeList room={room} />
    </>
  );
}

type BedsProps = Props & { isReadOnly: boolean };

function HousekeeperBeds({ room, isReadOnly, onReport }: BedsProps) {
  return (
    <BedsCard
      beds={sortEarlyCheckinsFirst(room.beds)}
      renderBeds={(beds) => (
        <CleaningBeds room={{ ...room, beds }} isReadOnly={isReadOnly} onReport={onReport} />
      )}
      footer={!isReadOnly && <CleaningActions room={room} onReport={onReport} />}
    />
  );
}

function ManagerBeds({ room, isReadOnly, onReport }: BedsProps) {
  const { t } = useTranslation();
  const [menuBedId, setMenuBedId] = useState<string | null>(null);
  const [isAssigning, setIsAssigning] = useState(false);

  const actions = (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('reports.note.title')}
        onPress={() => onReport({ kind: 'note', roomId: room.id })}
      />
      {room.beds.length > 0 && (
        <Button
          label={t(room.assignments.length > 0 ? 'roomDetail.reassign' : 'roomDetail.assign')}
          onPress={() => setIsAssigning(true)}
        />
      )}
    </ButtonRow>
  );

  return (
    <>
      <BedsCard
        beds={room.beds}
        renderBeds={(beds) => (
          <BedGrid
            beds={beds}
            renderBed={(bed) => (
              <BedTile
                id={bed.id}
                label={bed.label}
                state={bed.state}
                cleanStatus={bed.cleanStatus}
                isPendingSync={bed.isPendingSync}
                caption={getNightsCaption(t, bed)}
                onPress={isReadOnly ? undefined : setMenuBedId}
                onLongPress={setMenuBedId}
              />
            )}
          />
        )}
        footer={!isReadOnly && actions}
      />
      {menuBedId && <BedMenuSheet bedId={menuBedId} onClose={() => setMenuBedId(null)} />}
      {isAssigning && (
        <AssignSheet
          bedIds={room.beds.map((bed) => bed.id)}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
