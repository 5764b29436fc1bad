import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Account } from '../api/types';
import { InterruptedReportSheet } from '../components/reports/InterruptedReportSheet';
import { SyncStatus } from '../components/sync/SyncStatus';
import { BehindSheets } from '../components/ui';
import { AssignScreen } from '../screens/Assign/AssignScreen';
import { ChangeTemporaryPasswordScreen } from '../screens/Auth/ChangeTemporaryPasswordScreen';
import { ForgotPasswordScreen } from '../screens/Auth/ForgotPasswordScreen';
import { HousekeeperSignInScreen } from '../screens/Auth/HousekeeperSignInScreen';
import { ManagerSignInScreen } from '../screens/Auth/ManagerSignInScreen';
import { ManagerSignUpScreen } from '../screens/Auth/ManagerSignUpScreen';
import { ResetPasswordScreen } from '../screens/Auth/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { BuildingScreen } from '../screens/Building/BuildingScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { FullScreenLiveBoardScreen } from '../screens/LiveBoard/FullScreenLiveBoardScreen';
import { MaintenanceScreen } from '../screens/Maintenance/MaintenanceScreen';
import { MyRoomsScreen } from '../screens/MyRooms/MyRoomsScreen';
import { RoomDetailScreen } from '../screens/RoomDetail/RoomDetailScreen';
import { SetCheckOutsScreen } from '../screens/SetCheckOuts/SetCheckOutsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SplitEvenlyScreen } from '../screens/SplitEvenly/SplitEvenlyScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';
import { ManagerTabs } from './ManagerTabs';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { useOpenTappedNotifications } from './useOpenTappedNotifications';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="ManagerSignIn" component={ManagerSignInScreen} />
    <Stack.Screen name="ManagerSignUp" component={ManagerSignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="HousekeeperSignIn" component={HousekeeperSignInScreen} />
  </>
);

const temporaryPasswordScreens = (
  <Stack.Screen name="ChangeTemporaryPassword" component={ChangeTemporaryPasswordScreen} />
);

const sharedScreens = (
  <>
    <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);

const managerScreens = (
  <>
    <Stack.Screen name="ManagerTabs" component={ManagerTabs} />
    <Stack.Screen name="Building" component={BuildingScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen
      name="FullScreenLiveBoard"
      component={FullScreenLiveBoardScreen}
      options={{ animation: 'fade', autoHideHomeIndicator: true }}
    />
    <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Assign" component={AssignScreen} />
    <Stack.Screen name="SetCheckOuts" component={SetCheckOutsScreen} />
    <Stack.Screen name="SplitEvenly" component={SplitEvenlyScreen} />
    {sharedScreens}
  </>
);

const housekeeperScreens = (
  <>
    <Stack.Screen name="MyRooms" component={MyRoomsScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    {sharedScreens}
  </>
);

/** Returns the screens that `account` may open. The first one is the start screen. */
function getScreens(account: Account | null) {
  if (!account) return signedOutScreens;
  if (account.mustChange) return temporaryPasswordScreens;
  return account.user.role === 'manager' ? managerScreens : housekeeperScreens;
}

export function RootNavigator({ account }: { account: Account | null }) {
  const theme = useNavigationTheme();
  useOpenTappedNotifications(account);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <BottomSheetModalProvider>
        <BehindSheets>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {getScreens(account)}
          </Stack.Navigator>
          {account && !account.mustChange && <SyncStatus />}
        </BehindSheets>
        {account && <InterruptedReportSheet userId={account.user.id} />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
