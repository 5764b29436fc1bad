import { useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Text } from 'react-native';

import type { Board } from '../api/types';
import type { RootStackParamList } from '../navigation/types';
import { AssignScreen } from '../screens/Assign/AssignScreen';
import { SetCheckOutsScreen } from '../screens/SetCheckOuts/SetCheckOutsScreen';
import { SplitEvenlyScreen } from '../screens/SplitEvenly/SplitEvenlyScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { renderWithProviders } from './renderWithProviders';
import { seedStores } from './stores';

const Stack = createNativeStackNavigator<RootStackParamList>();

function RouteStub() {
  const { name, params } = useRoute();
  return <Text>{['Route', name, ...Object.values(params ?? {})].join(' ')}</Text>;
}

/** Renders Today and the screens of the morning. Any other screen is the text "Route <name>". */
export function renderToday(board: Board | null) {
  seedStores({ board });
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ManagerTabs" component={TodayScreen} />
      <Stack.Screen name="Assign" component={AssignScreen} />
      <Stack.Screen name="SetCheckOuts" component={SetCheckOutsScreen} />
      <Stack.Screen name="SplitEvenly" component={SplitEvenlyScreen} />
      <Stack.Screen name="Building" component={RouteStub} />
      <Stack.Screen name="Team" component={RouteStub} />
      <Stack.Screen name="RoomDetail" component={RouteStub} />
    </Stack.Navigator>,
  );
}
