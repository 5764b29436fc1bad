import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { Ticket, TicketStatus } from '../../api/tickets';
import {
  CardListSkeleton,
  EmptyState,
  FailedState,
  PullToRefresh,
  ScreenScroll,
  StaleLine,
} from '../../components/ui';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import type { useTickets } from '../../hooks/useTickets';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { TicketCard } from './TicketCard';

type Props = {
  status: TicketStatus;
  query: ReturnType<typeof useTickets>;
  onEdit: (ticket: Ticket) => void;
};

export function TicketList({ status, query, onEdit }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomSpace();
  const { data, error, refetch } = query;

  if (!data || query.isPlaceholderData) {
    return (
      <ScreenScroll>
        {error ? <FailedState error={error} onRetry={refetch} /> : <CardListSkeleton />}
      </ScreenScroll>
    );
  }

  const tickets = data.pages.flatMap((page) => page.tickets);
  const refreshControl = <PullToRefresh onRefresh={refetch} />;
  const staleLine = error && <StaleLine onRetry={refetch} />;

  if (tickets.length === 0) {
    return (
      <ScreenScroll refreshControl={refreshControl}>
        {staleLine}
        <EmptyState
          icon="construct"
          title={t(`maintenance.empty.${status}.title`)}
          message={t(`maintenance.empty.${status}.message`)}
        />
      </ScreenScroll>
    );
  }

  return (
    <FlashList
      data={tickets}
      keyExtractor={(ticket) => ticket.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {/* The key keeps a recycled card from inheriting another ticket's pending save. */}
          <TicketCard key={item.id} ticket={item} onEdit={onEdit} />
        </View>
      )}
      ListHeaderComponent={staleLine && <View style={styles.item}>{staleLine}</View>}
      ListFooterComponent={query.isFetchingNextPage ? <CardListSkeleton cardCount={1} /> : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      // A reader at the top sees each new ticket; one further down keeps their position.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.sm } });
