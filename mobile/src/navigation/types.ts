import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ManagerTabParamList = {
  Today: undefined;
  Live: undefined;
  Requests: { requestId?: string; step?: 'approve' | 'reject' } | undefined;
  Inbox: undefined;
  Hostel: undefined;
};

/** Every route of the root stack. The session decides which of them are registered. */
export type RootStackParamList = {
  Welcome: undefined;
  ManagerSignIn: undefined;
  ManagerSignUp: undefined;
  HousekeeperSignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  ChangeTemporaryPassword: undefined;

  ManagerTabs: NavigatorScreenParams<ManagerTabParamList> | undefined;
  Building: undefined;
  Team: undefined;
  FullScreenLiveBoard: undefined;
  Maintenance: undefined;
  History: undefined;
  Assign: undefined;
  SetCheckOuts: undefined;
  SplitEvenly: undefined;

  MyRooms: undefined;
  Inbox: undefined;

  RoomDetail: { roomId: string };
  Settings: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof ManagerTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<ManagerTabParamList, Route>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  // React Navigation reads this namespace to type useNavigation().
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
