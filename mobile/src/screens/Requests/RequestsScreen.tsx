import { useCallback, useEffect } from 'react';

import type { RoomRequest, RoomRequestList } from '../../api/requests';
import { NotificationPrompt } from '../../components/NotificationPrompt';
import { SettingsButton } from '../../components/SettingsButton';
import {
  CardListSkeleton,
  FailedState,
  PullToRefresh,
  Screen,
  ScreenHeader,
  ScreenScroll,
  showToast,
  StaleLine,
} from '../../components/ui';
import { useRoomRequests } from '../../hooks/useRoomRequests';
import { useTranslation } from '../../locales';
import type { TabScreenProps } from '../../navigation/types';
import { RequestList } from './RequestList';
import { RequestSheet } from './RequestSheet';

function findRequest(list: RoomRequestList, requestId?: string): RoomRequest | undefined {
  return [...list.pending, ...list.answered].find(({ id }) => id === requestId);
}

/** The route's parameters hold the open sheet, so that an inbox entry or a push can open one. */
export function RequestsScreen({ navigation, route }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRoomRequests();
  const { requestId, step } = route.params ?? {};
  const request = data && findRequest(data, requestId);
  const pendingCount = data?.pending.length ?? 0;
  const closeSheet = useCallback(() => navigation.replaceParams({}), [navigation]);
  const isUnlisted = Boolean(requestId && data && !request);

  // The cached list may predate the request, so only a fresh list shows that it is too old.
  useEffect(() => {
    if (!isUnlisted) return;
    let isCurrent = true;
    void refetch().then((result) => {
      if (!isCurrent || !result.isSuccess || findRequest(result.data, requestId)) return;
      showToast(t('requests.noLongerListed'));
      closeSheet();
    });
    return () => {
      isCurrent = false;
    };
  }, [isUnlisted, requestId, refetch, closeSheet, t]);

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.requests')}
        subtitle={pendingCount ? t('requests.waitingCount', { count: pendingCount }) : undefined}
        actions={<SettingsButton />}
      />
      <ScreenScroll refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {!data && (error ? <FailedState error={error} onRetry={refetch} /> : <CardListSkeleton />)}
        {data && error && <StaleLine onRetry={refetch} />}
        {data && pendingCount === 0 && <NotificationPrompt />}
        {data && (
          <RequestList
            {...data}
            onOpen={(id, firstStep) => navigation.replaceParams({ requestId: id, step: firstStep })}
          />
        )}
      </ScreenScroll>
      {request && (
        <RequestSheet
          key={request.id}
          request={request}
          step={step}
          onAnswer={(nextStep) => navigation.setParams({ step: nextStep })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
