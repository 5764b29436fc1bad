import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { Role } from '../api/types';
import { MyRoomsScreen } from '../screens/MyRooms/MyRoomsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { receiveBeds } from '../stores/boardStore';
import { buildAccount, buildBed, buildLargeBoard } from './builders';
import { seedStores } from './stores';

interface BoardScreen {
  name: string;
  role: Role;
  component: ComponentType;
}

export const BOARD_SCREENS: BoardScreen[] = [
  { name: 'Today', role: 'manager', component: TodayScreen },
  { name: 'My rooms', role: 'housekeeper', component: MyRoomsScreen },
];

const Stack = createNativeStackNavigator();

const ROOM_CARD_LAYOUT = { x: 0, y: 0, width: 390, height: 400 };

export function seedLargeBoard({ role }: BoardScreen, bedCount: number): void {
  // The Jest set-up's short rows would mount four times as many cards as a phone does.
  const measureLayout = jest.requireMock(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  );
  measureLayout.measureItemLayout = () => ROOM_CARD_LAYOUT;
  seedStores({ account: buildAccount({ role }), board: buildLargeBoard(bedCount) });
}

export function createScreenElement({ component }: BoardScreen): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Board" component={component} />
    </Stack.Navigator>
  );
}

/** Delivers a `bed.updated` event for B1, the first bed of Dorm 1. */
export function receiveBedEvent(): Promise<void> {
  const bed = buildBed({ label: 'B1', cleanStatus: 'clean', revision: 2 });
  return receiveBeds({ date: '2027-01-10', revision: 2, beds: [bed] });
}
