import { createNavigationContainerRef } from '@react-navigation/native';

import type { DrawerParamList, StackParamList } from './routes';

/** Navigation for code outside a screen, such as a push handler. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Closes any pushed screens and shows a drawer screen. */
export function openDrawerScreen(screen: keyof DrawerParamList): void {
  navigationRef.navigate('Main', { screen }, { pop: true });
}
