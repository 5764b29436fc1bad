import { useState } from 'react';

import { approveRequest, type RoomRequest } from '../../api/requests';
import {
  EmptyState,
  ErrorNotice,
  FailedState,
  ListSkeleton,
  SearchField,
  Sheet,
  showToast,
} from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { groupRoomChoices } from '../../domain/roomChoices';
import { normalizeSearchText } from '../../domain/searchText';
import { useBoard } from '../../hooks/useBoard';
import { translateError, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { RoomChoiceList } from './RoomChoiceList';
import { useAnswerRequest } from './useAnswerRequest';

const MAX_ROOMS_WITHOUT_SEARCH = 10;

type Props = { request: RoomRequest; onClose: () => void };

/** The room picker. Choosing a room approves the request. */
export function ApproveSheet({ request, onClose }: Props) {
  const { t } = useTranslation();
  const board = useBoard();
  const [searchText, setSearchText] = useState('');
  const name = request.housekeeper.displayName;
  const approval = useAnswerRequest(async (room: RoomView) => {
    const answered = await approveRequest(request.id, { roomId: room.id });
    showToast(t('requests.picker.saved', { room: room.name, name }), 'success');
    void refreshBoard();
    return answered;
  });

  const rooms = board.view?.rooms ?? [];
  const hasSearch = rooms.length > MAX_ROOMS_WITHOUT_SEARCH;
  const query = normalizeSearchText(searchText);
  const groups = groupRoomChoices(
    rooms.filter((room) => normalizeSearchText(room.name).includes(query)),
    request.housekeeper.id,
  );

  return (
    <Sheet
      title={t('requests.picker.title')}
      subtitle={t('requests.picker.subtitle', { name })}
      isFullHeight={hasSearch}
      footer={approval.error && <ErrorNotice message={translateError(t, approval.error)} />}
      onClose={onClose}
    >
      {hasSearch && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('requests.picker.search')}
        />
      )}
      {board.status === 'loading' && <ListSkeleton />}
      {board.status === 'failed' && <FailedState error={board.error} onRetry={refreshBoard} />}
      {board.status === 'ready' && groups.length === 0 && (
        <EmptyState
          icon="search"
          title={t(query ? 'requests.picker.noMatch' : 'requests.picker.noRooms')}
          message={query ? undefined : t('requests.picker.noRoomsHint')}
        />
      )}
      {groups.map((group) => (
        <RoomChoiceList
          key={group.category}
          {...group}
          savingRoomId={approval.isPending ? approval.variables.id : null}
          onChoose={approval.mutate}
        />
      ))}
    </Sheet>
  );
}
