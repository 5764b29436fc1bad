import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside the component tree, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
