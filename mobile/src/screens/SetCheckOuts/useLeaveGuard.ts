import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** While `hasChanges`, going back sets `isAsking` instead. `leave` goes back regardless. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, () => setIsAsking(true));

  // A render lifts the guard, so the navigation has to follow that render.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return {
    isAsking,
    isLeaving,
    closeQuestion: () => setIsAsking(false),
    leave: () => setIsLeaving(true),
  };
}
