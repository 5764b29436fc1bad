import { useState } from 'react';

import { AssignSheet } from '../../components/board/AssignSheet';
import { BedMenuSheet } from '../../components/board/BedMenuSheet';
import { EarlierDayNotice } from '../../components/board/EarlierDayNotice';
import { CleaningActions } from '../../components/cleaning/CleaningActions';
import { CleaningBeds } from '../../components/cleaning/CleaningBeds';
import { RoomCard } from '../../components/RoomCard';
import { Button, ButtonRow } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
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
      <EarlierDayNotice />
      <Beds room={room} isReadOnly={isEarlierDay} onReport={onReport} />
      <AssigneeList room={room} />
    </>
  );
}

type BedsProps = Props & { isReadOnly: boolean };

/** Never shortened, since "Room done" may mark only beds that the housekeeper can see. */
function HousekeeperBeds({ room, isReadOnly, onReport }: BedsProps) {
  const { t } = useTranslation();
  return (
    <RoomCard
      {...room.progress}
      name={t('common.bedCount', { count: room.beds.length })}
      footer={!isReadOnly && <CleaningActions room={room} onReport={onReport} />}
    >
      <CleaningBeds room={room} isReadOnly={isReadOnly} onReport={onReport} />
    </RoomCard>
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
        onPressBed={isReadOnly ? undefined : setMenuBedId}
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
