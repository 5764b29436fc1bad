import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationPrompt } from '../../components/NotificationPrompt';
import {
  EmptyState,
  FailedState,
  ListSkeleton,
  PullToRefresh,
  ScreenScroll,
  StaleLine,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useInbox } from '../../hooks/useInbox';
import { useTranslation } from '../../locales';
import { useOpenInboxEntry } from '../../navigation/useOpenInboxEntry';
import { spacing } from '../../theme';
import { InboxDayHeader } from './InboxDayHeader';
import { buildInboxItems } from './inboxItems';
import { InboxRow } from './InboxRow';
import { MarkAllReadButton } from './MarkAllReadButton';

export function InboxList() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const paddingBottom = useBottomSpace();
  const openEntry = useOpenInboxEntry();
  const inbox = useInbox();
  const pages = inbox.data?.pages;
  const items = useMemo(
    () => buildInboxItems(pages?.flatMap((page) => page.entries) ?? []),
    [pages],
  );
  const refreshControl = <PullToRefresh onRefresh={inbox.refetch} />;

  function loadNextPage() {
    if (inbox.hasNextPage) void inbox.fetchNextPage({ cancelRefetch: false });
  }

  if (!pages) {
    return (
      <ScreenScroll>
        {inbox.error ? (
          <FailedState error={inbox.error} onRetry={inbox.refetch} />
        ) : (
          <ListSkeleton />
        )}
      </ScreenScroll>
    );
  }

  const notices = (
    <View style={styles.notices}>
      {inbox.isRefetchError && <StaleLine onRetry={inbox.refetch} />}
      <NotificationPrompt />
    </View>
  );

  if (items.length === 0) {
    return (
      <ScreenScroll refreshControl={refreshControl}>
        {notices}
        <EmptyState
          icon="notifications"
          title={t('inbox.empty.title')}
          message={t(`inbox.empty.${user.role}`)}
        />
      </ScreenScroll>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) =>
        item.type === 'day' ? (
          <InboxDayHeader date={item.date} trailing={index === 0 && <MarkAllReadButton />} />
        ) : (
          <InboxRow
            entry={item.entry}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={openEntry}
          />
        )
      }
      ListHeaderComponent={notices}
      ListFooterComponent={
        inbox.isFetchNextPageError ? (
          <FailedState error={inbox.error} onRetry={loadNextPage} />
        ) : inbox.hasNextPage ? (
          <ListSkeleton rowCount={2} />
        ) : null
      }
      onEndReached={loadNextPage}
      // A reader at the top sees each new entry; one further down keeps their position.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, paddingBottom: spacing.xs } });
