import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { fetchRequests, type RoomRequestList } from '../api/requests';

/** The hostel's extra-room requests for a manager, and their own for a housekeeper. */
export function useRoomRequests(): UseQueryResult<RoomRequestList> {
  return useQuery({ queryKey: queryKeys.requests, queryFn: fetchRequests });
}
