import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { Icon } from '../components/ui';
import { useUnreadCount } from '../hooks/useInbox';
import { useRoomRequests } from '../hooks/useRoomRequests';
import { useTranslation } from '../locales';
import { HostelScreen } from '../screens/Hostel/HostelScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { LiveBoardScreen } from '../screens/LiveBoard/LiveBoardScreen';
import { RequestsScreen } from '../screens/Requests/RequestsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { ManagerTabParamList } from './types';
import { useOpenEmptyBuilding } from './useOpenEmptyBuilding';

const Tab = createBottomTabNavigator<ManagerTabParamList>();

type TabIconName = 'bed' | 'grid' | 'hand-left' | 'notifications' | 'business';

function getTabOptions(
  title: string,
  icon: TabIconName,
  badgeCount?: number,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} color="primary" />
      ) : (
        <Icon name={`${icon}-outline`} color="textSecondary" />
      ),
  };
}

export function ManagerTabs() {
  const { t } = useTranslation();
  const pendingRequestCount = useRoomRequests().data?.pending.length;
  const unreadCount = useUnreadCount();
  useOpenEmptyBuilding();

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={getTabOptions(t('common.tabs.today'), 'bed')}
      />
      <Tab.Screen
        name="Live"
        component={LiveBoardScreen}
        options={getTabOptions(t('common.tabs.live'), 'grid')}
      />
      <Tab.Screen
        name="Requests"
        component={RequestsScreen}
        options={getTabOptions(t('common.tabs.requests'), 'hand-left', pendingRequestCount)}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={getTabOptions(t('common.tabs.inbox'), 'notifications', unreadCount)}
      />
      <Tab.Screen
        name="Hostel"
        component={HostelScreen}
        options={getTabOptions(t('common.tabs.hostel'), 'business')}
      />
    </Tab.Navigator>
  );
}
