import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useBoardViewStore } from '../stores/boardViewStore';

/** Opens Building once, if the first board of this launch shows a hostel without rooms. */
export function useOpenEmptyBuilding(): void {
  const navigation = useNavigation();
  const roomCount = useBoardViewStore((state) => state.view?.rooms.length);
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (roomCount === undefined || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (roomCount === 0 && navigation.isFocused()) navigation.navigate('Building');
  }, [navigation, roomCount]);
}
