import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { fetchTickets, updateTicket, type TicketStatus } from '../api/tickets';
import type { Schemas } from '../api/types';
import { useIsPaidPlan } from './useIsPaidPlan';

/** Fetches nothing on the free plan. While another status loads, the previous data stays. */
export function useTickets(status: TicketStatus) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.tickets, status],
    queryFn: ({ pageParam }) => fetchTickets(status, pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
    enabled: useIsPaidPlan(),
  });
}

/** The mutation stays pending until the list shows the change. */
export function useUpdateTicket(ticketId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values: Schemas['TicketUpdate']) => updateTicket(ticketId, values),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.tickets }),
  });
}
