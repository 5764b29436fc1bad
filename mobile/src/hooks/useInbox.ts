import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { fetchInboxPage, markInboxRead, type InboxPage } from '../api/inbox';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';

const inboxQuery = infiniteQueryOptions({
  queryKey: queryKeys.inbox,
  queryFn: ({ pageParam }) => fetchInboxPage(pageParam),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
});

export function useInbox() {
  return useInfiniteQuery(inboxQuery);
}

export function useUnreadCount(): number {
  const { data } = useInfiniteQuery({
    ...inboxQuery,
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return data ?? 0;
}

function markPagesRead(pages: InboxPage[], ids: string[] | undefined): InboxPage[] {
  const unreadEntries = pages.flatMap((page) => page.entries).filter((entry) => !entry.read);
  const markedEntries = unreadEntries.filter((entry) => !ids || ids.includes(entry.id));
  return pages.map((page) => ({
    ...page,
    unreadCount: ids ? page.unreadCount - markedEntries.length : 0,
    entries: page.entries.map((entry) =>
      markedEntries.includes(entry) ? { ...entry, read: true } : entry,
    ),
  }));
}

/** Marks entries read on the screen at once, and restores them if the server cannot be told. */
export function useMarkInboxRead() {
  const queryClient = useQueryClient();
  const { queryKey } = inboxQuery;

  return useMutation({
    mutationFn: (body: Schemas['InboxRead']) => markInboxRead(body),
    async onMutate({ ids }) {
      await queryClient.cancelQueries({ queryKey });
      const previousData = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(
        queryKey,
        (data) => data && { ...data, pages: markPagesRead(data.pages, ids) },
      );
      return previousData;
    },
    // A sign-out empties the cache and aborts the request. The entries then stay removed.
    onError: (_error, _body, previousData) =>
      queryClient.setQueryData(queryKey, (data) => data && previousData),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
