import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { fetchUsers } from '../api/team';
import type { User } from '../api/types';
import { refreshBoard } from '../stores/boardStore';

export function useTeam(): UseQueryResult<User[]> {
  return useQuery({ queryKey: queryKeys.team, queryFn: fetchUsers });
}

/** Returns a function that refetches the team and the board, which also lists people. */
export function useRefreshTeam(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([queryClient.invalidateQueries({ queryKey: queryKeys.team }), refreshBoard()]);
}
